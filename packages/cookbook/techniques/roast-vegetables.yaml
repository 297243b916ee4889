family: roast
serves: 4
prep: 5
apart:
  - [beetroot, zucchini]
  - [beetroot, tomato]
  - [beetroot, broccoli]
  - [beetroot, bell-pepper]
  - [beetroot, eggplant]
  - [beetroot, mushroom]
  - [beetroot, asparagus]
  - [beetroot, green-bean]
  - [halloumi, topping]
  - [garlic, garlic-powder]
  - [chestnut, cooked-chestnut]
  - [chestnut, tomato]
  - [chestnut, zucchini]
  - [chestnut, bell-pepper]
  - [chestnut, eggplant]
  - [chestnut, asparagus]
  - [chestnut, tofu]
  - [chestnut, chickpea]
  - [chestnut, halloumi]
  - [cooked-chestnut, tomato]
  - [cooked-chestnut, zucchini]
  - [cooked-chestnut, bell-pepper]
  - [cooked-chestnut, eggplant]
  - [cooked-chestnut, asparagus]
  - [cooked-chestnut, tofu]
  - [cooked-chestnut, chickpea]
  - [cooked-chestnut, halloumi]
  - [tofu, feta]
  - [tofu, goat-cheese]
  - [tofu, mozzarella]
  - [tofu, parmesan]
  - [pesto, spice]
  - [tahini, cured]
  - [tahini, mozzarella]
  - [tahini, parmesan]
  - [mozzarella, curry-powder]
  - [mozzarella, garam-masala]
  - [mozzarella, ras-el-hanout]
  - [mozzarella, honey]
  - [parmesan, curry-powder]
  - [parmesan, garam-masala]
  - [parmesan, ras-el-hanout]
  - [balsamic-vinegar, curry-powder]
  - [balsamic-vinegar, garam-masala]
  - [mozzarella, potato]
  - [mozzarella, carrot]
  - [mozzarella, parsnip]
  - [mozzarella, celeriac]
  - [mozzarella, swede]
  - [mozzarella, turnip]
  - [mozzarella, kohlrabi]
  - [mozzarella, jerusalem-artichoke]
  - [mozzarella, cabbage]
  - [mozzarella, napa-cabbage]
  - [mozzarella, brussels-sprout]
  - [napa-cabbage, cabbage]
  - [napa-cabbage, beetroot]
  - [napa-cabbage, tomato]
  - [asparagus, swede]
  - [asparagus, turnip]
  - [asparagus, cabbage]
  - [asparagus, napa-cabbage]
  - [asparagus, brussels-sprout]
  - [mustard, tahini]
  - [mustard, pesto]
  - [mustard, tomato]
  - [tahini, marjoram]
  - [tahini, sage]
  - [tahini, tarragon]
  - [mixed-herbs, thyme]
  - [mixed-herbs, oregano]
  - [mixed-herbs, marjoram]
  - [mixed-herbs, herbes-de-provence]
  - [herbes-de-provence, thyme]
  - [onion, onion-powder]
  - [paprika, smoked-paprika]
  - [eggplant, marjoram]
  - [mozzarella, new-potato]
  - [mozzarella, andean-yellow-potato]
  - [beetroot, chanterelle]
  - [beetroot, oyster-mushroom]
  - [beetroot, broccolini]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, levantine, maghreb, mexican, andean, caribbean, west-african, indian]
items:
  oil: olive-oil or oil 3 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  veg:
    pick: 1-3
    role: core
    use: [roast-veg]
    from:
      potato: 1100 g, wedges, 20 min, as firm
      new-potato: 1100 g, halved, 15 min, as firm
      andean-yellow-potato: 1100 g, halved, 10 min, as firm
      cauliflower: 900 g, florets, as tender
      eggplant: 900 g, cubed, 10 min, as firm
      napa-cabbage: 900 g, wedges, as tender
      brussels-sprout: 800 g, halved, as tender
      celeriac: 900 g, peeled-chunks, 15 min, as firm
      swede: 900 g, peeled-chunks, 15 min, as firm
      turnip: 900 g, peeled-chunks, 15 min, as firm
      kohlrabi: 900 g, peeled-chunks, 15 min, as firm
      green-bean: 600 g, trimmed, as tender
      broccolini: 600 g, trimmed, as brief
      chanterelle: 600 g, cleaned, as brief
      oyster-mushroom: 600 g, torn, as brief
  more:
    pick: 0-2
    role: minor
    from:
      onion: 2, peeled-wedges, as tender
      chestnut: 300 g, scalded-peeled, 10 min, as firm
      cooked-chestnut: 200 g, as brief
  protein:
    pick: 0-1
    from:
      chickpea: 400 g, drained-rinsed, as tender
      halloumi: 225 g, cubed, as brief
      tofu: 300 g, patted-dry, cubed, as tender
      bacon: 120 g, diced, as cured
      chorizo: 120 g, diced, as cured
  aromatic:
    pick: 0-1
    seasoning: true
    usually: 1
    from:
      garlic: 3 clove, crushed, as fresh
      chilli: 1, seeded-chopped, as fresh
      mustard: 1 tbsp
  spice:
    pick: 0-2
    seasoning: true
    usually: 1
    use: [spices]
    from:
      zaatar: 1 tbsp
  drizzle:
    pick: 0-1
    role: minor
    from:
      balsamic-vinegar: 1 tbsp
      honey: 1 tbsp
      lemon-juice: 1 tbsp
      tahini: 2 tbsp
      pesto: 2 tbsp
  topping:
    pick: 0-1
    role: minor
    from:
      feta: 120 g, crumbled
      goat-cheese: 120 g, crumbled
      mozzarella: 125 g, torn, as melting
      parmesan: 40 g, grated
      walnut: 40 g, toasted
      hazelnut: 40 g, toasted
      almond: 40 g, toasted
      pine-nut: 40 g, toasted
      pumpkin-seed: 40 g, toasted
      sunflower-seed: 40 g, toasted
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
steps:
  heat-oven: 210C
  head: firm, if firm
  roast: 20-25, if firm tender
  spears: 10-12, during, if brief
  melt: 5, if melting
  finish: 1
en:
  aka: ["roasted", "roast", "baked"]
  title: "Roasted {veg}[ with {cured.sg}// with {protein}// with {topping}]"
  head: "[Stir {the mustard} into {the oil}. ]Toss {the firm} with [{?tender}half of ]{the oil} on a baking tray and season with {salt+pepper+spice}. Spread out and roast for {time}."
  roast: "[{?firm}[{?tender}Toss {the tender+bacon} with the rest of {the oil}[, {the fresh}] and a pinch of {salt}, and add to the tray. //Add {the bacon+fresh}. ]Turn everything over and roast for another {time}//Toss {the tender+bacon} with {the oil+aromatic+spice} on a baking tray and season with {salt+pepper}. Spread out and roast for {time}], until tender and browned at the edges.[ Halfway through, add {the brief+chorizo} and toss to coat in the oil.]"
  spears: "[{!firm+tender}Toss {the brief+cured} with {the oil+aromatic+spice} on a baking tray and season with {salt+pepper}. Roast for {time}, until just tender and lightly browned.]"
  melt: "Scatter {the melting} over the top and return to the oven for {time}, until melted."
  finish: "[Drizzle with {the drizzle}[{!melting} and scatter with {the topping+herb}// and scatter with {the herb}].//{!melting}Scatter with {the topping+herb}.//Scatter with {the herb}.]"
  tips: ["{!aromatic+spice}For more flavour, add a little {garlic+paprika} to the oil.", "{!single}Keep everything in one layer, on two trays if needed, so that it browns instead of steaming."]
  serve: "[{?protein}As a light meal, with {bread} and a green salad.//As a side dish.]"
es:
  aka: ["al horno", "asado", "asada"]
  title: "{veg} al horno[ con {protein}// con {topping}]"
  head: "[Disuelve {el mustard} en {el oil}. ]En una bandeja de horno, mezcla {el firm} con [{?tender}la mitad {del oil}//{el oil}]. Sazona con {salt+pepper+spice}, {firm=extiéndelo} en una sola capa y hornea {time}."
  roast: "[{?firm}[Añade a la bandeja {el tender+bacon+fresh}[{?tender}, con el resto {del oil} y una pizca de {salt}]. ]Remueve y hornea {time} más//En una bandeja de horno, mezcla {el tender+bacon} con {el oil+aromatic+spice}. Sazona con {salt+pepper}, {tender+bacon=extiéndelo} en una sola capa y hornea {time}], hasta que [{?firm}{el firm+tender} {firm+tender=esté tierno} y {firm+tender=dorado}//todo esté tierno y dorado] por los bordes.[ A media cocción, incorpora {el brief+chorizo} y remueve.]"
  spears: "[{!firm+tender}En una bandeja de horno, mezcla {el brief+cured} con {el oil+aromatic+spice}. Sazona con {salt+pepper} y hornea {time}, hasta que [{?protein+more}todo esté tierno y ligeramente dorado//{brief=esté tierno} y ligeramente {brief=dorado}].]"
  melt: "Reparte por encima {el melting} y hornea {time} más, hasta que {melting=se derrita/derritan}."
  finish: "[Al sacar la bandeja del horno, riega todo con {el drizzle}. ][{!melting}Reparte por encima {el topping+herb} antes de servir.//Sirve con {el herb} por encima.]"
  tips: ["{!aromatic+spice}Para darle más sabor, añade al aceite un poco de {garlic+paprika}.", "{!single}No amontones los ingredientes en la bandeja: si quedan muy juntos, sueltan vapor y no se doran."]
  serve: "[{?protein}Como plato ligero, con {bread} y una ensalada verde.//Como guarnición.]"
pt:
  aka: ["assado", "assada", "ao forno"]
  title: "{veg} {veg=assado}[ com {protein}// com {topping}]"
  head: "[Dissolva {o mustard} {no oil}. ]Em uma assadeira, misture {o firm} [{?tender}com metade {do oil}//com {o oil}] e tempere com {salt+pepper+spice}. Espalhe bem e asse por {time}."
  roast: "[{?firm}[Junte {o tender+bacon+fresh}[{?tender}, regue com o restante {do oil} e tempere com uma pitada de {salt}]. ]Mexa e asse por mais {time}//Em uma assadeira, misture {o tender+bacon} com {o oil+aromatic} e tempere com {salt+pepper+spice}. Espalhe bem e asse por {time}], até [{!firm+protein}{tender=ficar macio e dourado}//{!tender}{o firm} {firm=ficar macio e dourado}//tudo ficar macio e dourado] nas bordas.[ Na metade desse tempo, acrescente {o brief+chorizo} e misture.]"
  spears: "[{!firm+tender}Em uma assadeira, misture {o brief+cured} com {o oil+aromatic} e tempere com {salt+pepper+spice}. Asse por {time}, até [{?protein+more}tudo ficar macio e levemente dourado//{brief=ficar macio} e levemente {brief=dourado}].]"
  melt: "Espalhe {o melting} por cima e asse por mais {time}, até {melting=derreter/derreterem}."
  finish: "[{!melting}{?topping+herb}Retire do forno[, regue com {o drizzle}] e espalhe por cima {o topping+herb}.//{?drizzle+herb}Retire do forno[, regue com {o drizzle}][ e espalhe por cima {o herb}// e sirva].]"
  tips: ["{!aromatic+spice}Para dar mais sabor, junte ao tempero um pouco de {garlic+paprika}.", "{!single}Espalhe tudo em uma só camada, sem amontoar, para dourar em vez de cozinhar no vapor."]
  serve: "[{?protein}Como refeição leve, com {bread} e uma salada verde.//Como acompanhamento.]"
pt-PT:
  head: "[Dissolva {o mustard} {no oil}. ]Em uma assadeira, envolva {o firm} [{?tender}em metade {do oil}//{no oil}] e tempere com {salt+pepper+spice}. Espalhe bem e asse por {time}."
  roast: "[{?firm}[Junte {o tender+bacon+fresh}[{?tender}, regue com o restante {do oil} e tempere com uma pitada de {salt}]. ]Mexa e deixe assar durante mais {time}//Em uma assadeira, misture {o tender+bacon} com {o oil+aromatic} e tempere com {salt+pepper+spice}. Espalhe bem e asse por {time}], até [{!firm+protein}{tender=ficar tenro e dourado}//{!tender}{o firm} {firm=ficar tenro e dourado}//tudo ficar tenro e dourado].[ A meio desse tempo, acrescente {o brief+chorizo} e misture.]"
  spears: "[{!firm+tender}Em uma assadeira, misture {o brief+cured} com {o oil+aromatic} e tempere com {salt+pepper+spice}. Asse por {time}, até [{?protein+more}tudo ficar tenro e levemente dourado//{brief=ficar tenro} e levemente {brief=dourado}].]"
  melt: "Espalhe {o melting} por cima e deixe no forno mais {time}, até {melting=derreter/derreterem}."
  tips: ["{!aromatic+spice}Para dar mais sabor, junte ao tempero um pouco de {garlic+paprika}.", "{!single}Espalhe tudo em uma só camada, sem amontoar, para dourar em vez de cozer no próprio vapor."]
fr:
  aka: ["rôti", "rôtie", "au four"]
  title: "{veg} {veg=rôti} [{au protein}//{au topping}//au four]"
  head: "[Délayez {le mustard} dans {le oil}. ]Sur une plaque, mélangez {le firm} avec [{?tender}la moitié {du oil}//{le oil}], puis assaisonnez {de salt+pepper+spice}. Étalez bien le tout et enfournez pour {time}."
  roast: "[{?firm}[{?tender}Mélangez {le tender+bacon} avec le reste {du oil}[, {le fresh}] et une pincée {de salt}, puis {tender+bacon=ajoutez-le} sur la plaque. Remuez//Ajoutez {le bacon+fresh}, remuez//Remuez] et poursuivez la cuisson {time}//Sur une plaque, mélangez {le tender+bacon} avec {le oil+aromatic+spice}, puis assaisonnez {de salt+pepper}. Étalez bien le tout et faites rôtir {time}], jusqu'à ce [{!firm+protein}{tender=qu'il soit tendre et doré}//{!tender}que {le firm} {firm=soit/soient} {firm=tendre et doré}//que tout soit tendre et doré] sur les bords.[ À mi-cuisson, ajoutez {le brief+chorizo}, puis mélangez.]"
  spears: "[{!firm+tender}Sur une plaque, mélangez {le brief+cured} avec {le oil+aromatic+spice}, puis assaisonnez {de salt+pepper}. Faites rôtir {time}, jusqu'à ce [{?protein+more}que tout soit tendre et légèrement doré//{brief=qu'il soit tendre} et légèrement {brief=doré}].]"
  melt: "Répartissez {le melting} sur le dessus et remettez au four {time}, jusqu'à ce {melting=qu'il soit fondu}."
  finish: "[À la sortie du four, arrosez le tout {de drizzle}[{!melting}, puis parsemez {de topping+herb}//, puis parsemez {de herb}].//{!melting}À la sortie du four, parsemez le tout {de topping+herb}.//À la sortie du four, parsemez le tout {de herb}.]"
  tips: ["{!aromatic+spice}Pour plus de goût, ajoutez à l'huile un peu {de garlic+paprika}.", "{!single}Étalez tout en une seule couche, sur deux plaques au besoin, pour obtenir une belle coloration."]
  serve: "[{?protein}Avec {du bread} et une salade verte, pour un repas léger.//En accompagnement.]"
de:
  aka: ["aus dem Ofen", "Ofengemüse", "geröstet"]
  title: "{veg} aus dem Ofen[ mit {protein}// mit {topping}]"
  head: "[{Den mustard} mit {dem oil} verrühren. ]{Den firm} auf einem Backblech mit [{?tender}der Hälfte {vom oil}[ und {dem spice}]//{dem oil+spice}] mischen und mit {salt+pepper} würzen. Gleichmäßig verteilen und {time} im Ofen rösten."
  roast: "[{?firm}[{?tender}{Den tender+bacon+fresh} mit dem Rest {vom oil} und einer Prise {salt} mischen und mit auf das Blech geben. //{Den bacon+fresh} unter das Gemüse mischen. ]Alles wenden und weitere {time} rösten//{Den tender+bacon} auf einem Backblech mit {dem oil+aromatic+spice} mischen und mit {salt+pepper} würzen. Gleichmäßig verteilen und {time} im Ofen rösten], bis das Gemüse weich und an den Rändern gebräunt ist.[ Nach der Hälfte dieser Zeit {den brief+chorizo} zugeben.]"
  spears: "[{!firm+tender}{Den brief+cured} auf einem Backblech mit {dem oil+aromatic+spice} mischen und mit {salt+pepper} würzen. Im Ofen {time} rösten, bis das Gemüse gar und leicht gebräunt ist.]"
  melt: "{Den melting} darauf verteilen und in {time} im Ofen schmelzen lassen."
  finish: "[Das Gemüse vor dem Servieren mit {dem drizzle} beträufeln[{!melting} und mit {topping+herb} bestreuen// und mit {herb} bestreuen].//{!melting}Das Gemüse vor dem Servieren mit {topping+herb} bestreuen.//Das Gemüse vor dem Servieren mit {herb} bestreuen.]"
  tips: ["{!aromatic+spice}Für mehr Würze etwas {garlic+paprika} unter das Öl rühren.", "{!single}Das Gemüse sollte nebeneinanderliegen, sonst dünstet es nur und bräunt nicht. Bei Bedarf ein zweites Blech verwenden."]
  serve: "[{?protein}Mit {bread} und grünem Salat wird daraus ein leichtes Hauptgericht.//Passt als Beilage zu vielen Hauptgerichten.]"
it:
  aka: ["al forno", "arrosto"]
  title: "{veg} al forno[ con {protein}// con {topping}]"
  head: "[Stemperate {il mustard} {nel oil}. ]Mettete {il firm} in una teglia, {firm=conditelo} con [{?tender}metà {del oil}//{il oil}] e insaporite con {salt+pepper+spice}. {firm=Distribuitelo} in un solo strato e infornate per {time}."
  roast: "[{?firm}[{?tender}Condite {il tender+bacon} con il resto {del oil}[, {il fresh}] e un pizzico di {salt}, poi {tender+bacon=aggiungetelo} nella teglia. //Aggiungete nella teglia {il bacon+fresh}. ][{!tender+bacon+fresh}Girate {il firm}//Mescolate] e proseguite la cottura per {time}//Mettete {il tender+bacon} in una teglia, {tender+bacon=conditelo} con {il oil+aromatic+spice}, poi insaporite con {salt+pepper}. {tender+bacon=Distribuitelo} in un solo strato e infornate per {time}], finché [{!firm+protein}{tender=sarà tenero e dorato}//{!tender+bacon+fresh}{firm=sarà tenero e dorato}//{!tender}{il firm} {firm=sarà tenero e dorato}//tutto sarà tenero e dorato] ai bordi.[ A metà di questo tempo unite {il brief+chorizo} e date una mescolata.]"
  spears: "[{!firm+tender}Mettete {il brief+cured} in una teglia, {brief+cured=conditelo} con {il oil+aromatic+spice}, poi insaporite con {salt+pepper}. Infornate per {time}, finché [{?protein}tutto sarà tenero e appena dorato//{brief=sarà tenero} e appena {brief=dorato}].]"
  melt: "Distribuite in superficie {il melting} e rimettete in forno per {time}, finché si {melting=sarà sciolto}."
  finish: "[Sfornate e condite con {il drizzle}[{!melting}, poi completate con {il topping+herb}//, poi completate con {il herb}].//{!melting}Sfornate e completate con {il topping+herb}.//Sfornate e completate con {il herb}.]"
  tips: ["{!aromatic+spice}Per dare più sapore, aggiungete all'olio un po' di {garlic+paprika}.", "{!single}Non ammassate gli ingredienti e, se serve, usate due teglie: in un solo strato si rosolano meglio."]
  serve: "[{?protein}Come piatto leggero, con un po' di {bread} e un'insalata verde.//Come contorno.]"
