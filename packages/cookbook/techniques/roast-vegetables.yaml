family: roast
serves: 4
prep: 2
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
  - [brief, cured]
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
  more:
    pick: 0-2
    role: minor
    from:
      onion: 2, peeled-wedges, as tender
      chestnut: 300 g, scalded-peeled, 10 min, as firm
      cooked-chestnut: 200 g, as tender
  protein:
    pick: 0-1
    from:
      chickpea: 400 g, drained-rinsed, as tender
      halloumi: 225 g, cubed, as tender
      tofu: 300 g, patted-dry, cubed, as tender
      bacon: 120 g, diced, as cured
      chorizo: 120 g, diced, as cured
  aromatic:
    pick: 0-1
    seasoning: true
    usually: 1
    use: [roast-garlic]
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
      mozzarella: 125 g, torn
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
  toss: 3
  head: firm, if firm
  roast: 20-25, if firm tender
  spears: 10-12, during, if brief
  finish: 1
en:
  aka: ["roasted", "roast", "baked"]
  title: "Roasted {veg}[ with {protein}// with {topping}]"
  toss: "[Mix {the oil+aromatic+spice} with {salt+pepper}. Toss {the firm} with half of it, and {the tender+brief} with the rest in another bowl.//Toss {the firm+tender+brief} with {the oil+aromatic+spice}. Season with {salt+pepper}.][{?firm+tender} Set {the brief} aside.]"
  head: "Spread {the firm} on a large baking tray and roast for {time}."
  roast: "[{?firm}Turn[, add {the tender+cured}] and roast for {time} more//Spread on a large baking tray[ with {the cured}] and roast for {time}], until tender and browned at the edges."
  spears: "[{?firm+tender}Add {the brief} to the tray for the last {time}.//Spread on a large baking tray and roast for {time}, until just tender.]"
  finish: "[Drizzle with {the drizzle}.][ Scatter with {the topping+herb}.]"
  tips: ["{!aromatic+spice}For more flavour, add a little {garlic+paprika} to the oil.", "Keep everything in one layer, on two trays if needed, so that it browns instead of steaming."]
  serve: "As a side dish, or as a light meal with a green salad."
es:
  aka: ["al horno", "asado", "asada"]
  title: "{veg} al horno[ con {protein}// con {topping}]"
  toss: "[Mezcla {el oil+aromatic+spice} con {salt+pepper}. Aliña {el firm} con la mitad y, aparte, {el tender+brief} con el resto.//Mezcla {el firm+tender+brief} con {el oil+aromatic+spice}. Sazona con {salt+pepper}.][{?firm+tender} Reserva {el brief}.]"
  head: "Extiende {el firm} en una bandeja de horno y hornea {time}."
  roast: "[{?firm}Remueve[, añade {el tender+cured}] y hornea {time} más//Extiende en una bandeja de horno[ con {el cured}] y hornea {time}], hasta que todo esté tierno y con los bordes dorados."
  spears: "[{?firm+tender}Añade {el brief} a la bandeja en los últimos {time}.//Extiende en una bandeja de horno y hornea {time}, hasta que {brief=esté tierno}.]"
  finish: "[Riega con {el drizzle}.][ Termina con {el topping+herb}.]"
  tips: ["{!aromatic+spice}Para darle más sabor, añade al aceite un poco de {garlic+paprika}.", "Coloca todo en una sola capa, sin amontonar, para que se dore en vez de cocerse."]
  serve: "Como guarnición o como plato ligero, con una ensalada verde."
pt:
  aka: ["assado", "assada", "ao forno"]
  title: "{veg} {veg=assado}[ com {protein}// com {topping}]"
  toss: "[Misture {o oil+aromatic+spice} com {salt+pepper}. Envolva {o firm} em metade do tempero e, à parte, {o tender+brief} no restante.//Misture {o firm+tender+brief} com {o oil+aromatic+spice}. Tempere com {salt+pepper}.][{?firm+tender} Reserve {o brief}.]"
  head: "Espalhe {o firm} em uma assadeira e asse por {time}."
  roast: "[{?firm}Mexa[, junte {o tender+cured}] e asse por mais {time}//Espalhe em uma assadeira[ com {o cured}] e asse por {time}], até tudo ficar macio e dourado nas bordas."
  spears: "[{?firm+tender}Junte {o brief} à assadeira nos últimos {time}.//Espalhe em uma assadeira e asse por {time}, até {brief=ficar macio}.]"
  finish: "[Regue com {o drizzle}.][ Finalize com {o topping+herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, junte ao tempero um pouco de {garlic+paprika}.", "Deixe tudo em uma só camada, sem amontoar, para dourar em vez de cozinhar no vapor."]
  serve: "Como acompanhamento ou como refeição leve, com uma salada verde."
fr:
  aka: ["rôti", "rôtie", "au four"]
  title: "{veg} {veg=rôti} [{au protein}//{au topping}//au four]"
  toss: "[Mélangez {le oil+aromatic+spice} avec {du salt+pepper}. Enrobez {le firm} de la moitié de ce mélange et, à part, {le tender+brief} de l'autre moitié.//Mélangez {le firm+tender+brief} avec {le oil+aromatic+spice}. Assaisonnez {de salt+pepper}.][{?firm+tender} Réservez {le brief}.]"
  head: "Étalez {le firm} sur une grande plaque et enfournez {time}."
  roast: "[{?firm}Remuez[, ajoutez {le tender+cured}] et poursuivez la cuisson {time}//Étalez sur une grande plaque[ avec {le cured}] et enfournez {time}], jusqu'à ce que tout soit tendre et doré sur les bords."
  spears: "[{?firm+tender}Ajoutez {le brief} sur la plaque {time} avant la fin.//Étalez sur une grande plaque et enfournez {time}, jusqu'à ce {brief=qu'il soit tendre}.]"
  finish: "[Arrosez {de drizzle}.][ Parsemez {de topping+herb}.]"
  tips: ["{!aromatic+spice}Pour plus de goût, ajoutez à l'huile un peu {de garlic+paprika}.", "Gardez tout en une seule couche, sur deux plaques au besoin, pour que cela dore bien."]
  serve: "En accompagnement, ou en plat léger avec une salade verte."
de:
  aka: ["aus dem Ofen", "Ofengemüse", "geröstet"]
  title: "{veg} aus dem Ofen[ mit {protein}// mit {topping}]"
  toss: "[{Den oil+aromatic+spice} mit {salt+pepper} verrühren. {Den firm} mit der Hälfte mischen, in einer zweiten Schüssel {den tender+brief} mit dem Rest.//{Den firm+tender+brief} mit {dem oil+aromatic+spice} mischen. Mit {salt+pepper} würzen.][{?firm+tender} {Den brief} beiseitelegen.]"
  head: "{Den firm} auf einem Blech verteilen und {time} backen."
  roast: "[{?firm}Wenden[, {den tender+cured} zugeben] und {time} weiterbacken//[Mit {dem cured} auf//Auf] einem Blech verteilen und {time} backen], bis alles weich und an den Rändern gebräunt ist."
  spears: "[{?firm+tender}{Den brief} für die letzten {time} mit auf das Blech legen.//Auf einem Blech verteilen und {time} bissfest backen.]"
  finish: "[Mit {drizzle} beträufeln.][ Mit {topping+herb} bestreuen.]"
  tips: ["{!aromatic+spice}Würziger wird es mit etwas {garlic+paprika} im Öl.", "Alles in einer Lage verteilen, notfalls auf zwei Blechen, damit es röstet statt zu dünsten."]
  serve: "Als Beilage oder mit grünem Salat als leichtes Hauptgericht."
it:
  aka: ["al forno", "arrosto"]
  title: "{veg} al forno[ con {protein}// con {topping}]"
  toss: "[Mescolate {il oil+aromatic+spice} con {salt+pepper}. Condite {il firm} con metà del composto e, a parte, {il tender+brief} con il resto.//Condite {il firm+tender+brief} con {il oil+aromatic+spice}. Regolate di {salt+pepper}.][{?firm+tender} Tenete da parte {il brief}.]"
  head: "Allargate {il firm} su una teglia e infornate per {time}."
  roast: "[{?firm}Mescolate[, unite {il tender+cured}] e cuocete ancora per {time}//Allargate su una teglia[ con {il cured}] e infornate per {time}], finché tutto è tenero e dorato ai bordi."
  spears: "[{?firm+tender}Aggiungete {il brief} nella teglia per gli ultimi {time}.//Allargate su una teglia e infornate per {time}, finché {brief=è tenero}.]"
  finish: "[Irrorate con {il drizzle}.][ Completate con {il topping+herb}.]"
  tips: ["{!aromatic+spice}Per dare più sapore, aggiungete all'olio un po' di {garlic+paprika}.", "Tenete tutto in un solo strato, se serve su due teglie, perché si rosoli bene."]
  serve: "Come contorno o come piatto leggero, con un'insalata verde."
