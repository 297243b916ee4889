family: roast
serves: 4
prep: 3
needs: [protein]
apart:
  - [beetroot, zucchini]
  - [beetroot, tomato]
  - [beetroot, broccoli]
  - [beetroot, bell-pepper]
  - [apple, tomato]
  - [apple, zucchini]
  - [apple, bell-pepper]
  - [apple, eggplant]
  - [apple, broccoli]
  - [apple, asparagus]
  - [apple, green-bean]
  - [apple, artichoke]
  - [apple, chickpea]
  - [apple, merguez]
  - [apple, lamb-chop]
  - [apple, meatball]
  - [apple, pesto]
  - [light, veg]
  - [light, more]
  - [garlic, garlic-powder]
  - [protein, nutmeg]
  - [glaze, alheira]
  - [glaze, merguez]
  - [glaze, fresh-chorizo]
  - [glaze, curry-powder]
  - [glaze, garam-masala]
  - [glaze, taco-seasoning]
  - [glaze, cajun-seasoning]
  - [pesto, spice]
  - [pesto, beetroot]
  - [pesto, cabbage]
  - [pesto, swede]
  - [barbecue-sauce, acid]
  - [barbecue-sauce, herb]
  - [barbecue-sauce, artichoke]
  - [barbecue-sauce, fennel]
  - [harissa, apple]
  - [harissa, basil]
  - [harissa, dill]
  - [harissa, tarragon]
  - [chestnut, cooked-chestnut]
  - [chestnut, tomato]
  - [chestnut, zucchini]
  - [chestnut, bell-pepper]
  - [chestnut, eggplant]
  - [chestnut, asparagus]
  - [chestnut, chickpea]
  - [cooked-chestnut, tomato]
  - [cooked-chestnut, zucchini]
  - [cooked-chestnut, bell-pepper]
  - [cooked-chestnut, eggplant]
  - [cooked-chestnut, asparagus]
  - [cooked-chestnut, chickpea]
  - [beetroot, eggplant]
  - [beetroot, mushroom]
  - [beetroot, asparagus]
  - [seasoned, lime-juice]
  - [sesame-seed, seasoned]
  - [barbecue-sauce, lamb-chop]
  - [napa-cabbage, cabbage]
  - [napa-cabbage, pesto]
  - [napa-cabbage, beetroot]
  - [chilli, harissa]
  - [chilli, apple]
  - [mixed-herbs, thyme]
  - [mixed-herbs, oregano]
  - [mixed-herbs, marjoram]
  - [mixed-herbs, herbes-de-provence]
  - [herbes-de-provence, thyme]
  - [onion, onion-powder]
  - [paprika, smoked-paprika]
  - [seasoned, ground-ginger]
  - [beetroot, chanterelle]
  - [beetroot, oyster-mushroom]
  - [beetroot, broccolini]
  - [apple, broccolini]
  - [fast, medium]
  - [thin, medium]
  - [rabbit, medium]
  - [eggplant, medium]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, levantine, maghreb, mexican, andean, caribbean, west-african, indian]
items:
  salt: to-taste
  pepper: to-taste
slots:
  protein:
    pick: 1
    role: core
    from:
      chicken-leg: 1100 g, 45 min, as slow
      chicken-pieces: 1100 g, 45 min, as slow
      chicken-wing: 1100 g, 40 min, as slow
      rabbit: 1200 g, jointed, 40 min, as slow
      pork-belly: 700 g, sliced-thick, 45 min, as slow
      pork-neck: 700 g, sliced-thick, 40 min, as slow
      chicken-breast: 650 g, 22 min, as fast
      turkey-breast: 600 g, 15 min, as thin
      chicken-thigh: 700 g, 28 min, as fast
      sausage: 600 g, 28 min, as seasoned
      merguez: 600 g, 20 min, as seasoned
      alheira: 4, 22 min, as seasoned
      fresh-chorizo: 600 g, 28 min, as seasoned
      smoked-sausage: 450 g, chunks, 20 min, as seasoned
      veggie-sausage: 450 g, chunks, 20 min, as seasoned
      pork-chop: 4, 20 min, as fast
      pork-tenderloin: 600 g, 25 min, as fast
      lamb-chop: 8, 18 min, as fast
      meatball: 500 g, 22 min, as seasoned
  veg:
    pick: 0-2
    role: core
    usually: 1
    from:
      potato: 1000 g, wedges, 25 min, as firm
      new-potato: 1000 g, halved, 20 min, as firm
      andean-yellow-potato: 1000 g, halved, 10 min, as firm
      sweet-potato: 800 g, peeled-chunks, 15 min, as firm
      pumpkin: 800 g, peeled-chunks, 15 min, as firm
      carrot: 600 g, peeled-chunks, 20 min, as firm
      parsnip: 600 g, peeled-chunks, 20 min, as firm
      celeriac: 600 g, peeled-chunks, 20 min, as firm
      swede: 600 g, peeled-chunks, 20 min, as firm
      turnip: 600 g, peeled-chunks, 20 min, as firm
      beetroot: 600 g, peeled-wedges, 30 min, as firm
      fennel: 600 g, wedges, 20 min, as firm
      cabbage: 600 g, wedges, 10 min, as firm
      eggplant: 700 g, chunks, 15 min, as firm
      cauliflower: 700 g, florets, as tender
      napa-cabbage: 600 g, wedges, as tender
      savoy-cabbage: 600 g, wedges, as tender
      artichoke: 8, pared-quartered, 10 min, as firm
      bell-pepper: 600 g, chunks, as tender
      zucchini: 720 g, chunks, as tender
      broccoli: 500 g, florets, as tender
      broccolini: 400 g, trimmed, as brief
      brussels-sprout: 500 g, halved, as tender
      mushroom: 500 g, halved, as tender
      chanterelle: 400 g, cleaned, as brief
      oyster-mushroom: 400 g, torn, as brief
      tomato: 500 g, halved, as tender
      green-bean: 400 g, trimmed, as tender
      asparagus: 400 g, trimmed, as brief
      leek: 600 g, sliced-thick, as tender
      chickpea: 480 g, drained-rinsed, as tender
  more:
    pick: 0-2
    from:
      onion: 2, peeled-wedges, 10 min, as firm
      carrot: 2, peeled-chunks, 20 min, as firm
      bell-pepper: 1, chunks, as tender
      zucchini: 1, chunks, as tender
      tomato: 200 g, halved, as tender
      mushroom: 200 g, halved, as tender
      chanterelle: 200 g, cleaned, as brief
      apple: 2, cored, wedges, as tender
      chestnut: 250 g, scalded-peeled, 10 min, as firm
      cooked-chestnut: 200 g, as tender
  # Meat that is roasted alone, or gives up its own fat, needs less oil.
  fat:
    pick: 1
    role: minor
    from:
      light: olive-oil or oil 1 tbsp
      medium: olive-oil or oil 2 tbsp
      olive-oil: or oil 3 tbsp
  aromatic:
    pick: 0-1
    seasoning: true
    usually: 1
    from:
      garlic: 3 clove, crushed
      chilli: 1, seeded-chopped
  spice:
    pick: 0-2
    seasoning: true
    usually: 1
    use: [spices]
  glaze:
    pick: 0-1
    role: minor
    from:
      mustard: 1 tbsp
      honey: 1 tbsp
      harissa: 1 tbsp
      barbecue-sauce: 3 tbsp
      pesto: 3 tbsp
  acid: { pick: 0-1, seasoning: true, use: [saute-citrus] }
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
steps:
  heat-oven: 200C
  toss: 3
  head: firm, if fast seasoned thin
  lead: 10, if thin
  roast: protein
  finish: 3
en:
  aka: ["traybake", "tray bake", "sheet pan", "roast", "baked"]
  title: "[{?veg}{protein+veg.sg} traybake//Baked {protein}[ with {more}]]"
  toss: "[Cut {the thin} into steaks about {2 cm} thick, if needed. ][{!veg+more}Rub {the protein} with {the fat+aromatic+spice}, and season[{?seasoned} very lightly] with {salt+pepper}.//{?seasoned}Toss {the veg+more} with {the fat+aromatic+spice}, and season with {salt+pepper}.//[{?aromatic+spice}Mix {the fat+aromatic+spice}. Rub half of the mixture//Rub half of {the fat}] over {the protein}, and toss {the veg+more} in the rest. Season everything with {salt+pepper}.]"
  head: "[{!slow}Spread {the firm} in a roasting tin and roast for {time}.]"
  lead: "[{?firm}Add {the tender} to the tin and roast for another {time}.//Spread {the tender} in a roasting tin and roast for {time}.]"
  roast: "[{?thin}{?firm+tender}Add {the protein} to the tin//{!slow}{?firm}Add {the protein+tender} to the tin//{!slow}Arrange {the protein+tender} in a roasting tin//Arrange {the protein+firm} in a roasting tin] and roast for {time}, until [{?veg+more}everything is browned, tender and cooked through//browned and cooked through]. Halfway through, turn the pieces over[{?slow} and add {the tender}].[{?brief+glaze} About ten minutes before the end, [add {the brief} and brush {the protein} with {the glaze}//add {the brief}//brush {the protein} with {the glaze}].]"
  finish: "[{!seasoned}Leave to rest for {time}, then [{?pork-tenderloin}slice {the protein} and ]spoon the juices over the top.][ Sprinkle with {the acid+herb}.]"
  tips: ["{!aromatic+spice+glaze+seasoned}For more flavour, add a little {garlic+paprika} to the oil.", "{?veg+more}{!single}Keep everything in one layer, on two trays if needed, so that it browns instead of steaming."]
  serve: "[{?veg}With a crisp green salad.//{?seasoned}With {bread} and a green salad.//With rice or {bread}, and a green salad.]"
es:
  aka: ["al horno", "asado"]
  title: "[{?seasoned}{protein.pl}//{protein}] al horno[ con {veg}// con {more}]"
  toss: "[Si hace falta, corta {el thin} en filetes de unos {2 cm} de grosor. ][{!veg+more}Unta {el protein} con {el fat+aromatic+spice}. {protein=Sazónalo}[{?seasoned} muy ligeramente] con {salt+pepper}.//{?seasoned}Mezcla {el veg+more} con {el fat+aromatic+spice}. Sazona con {salt+pepper}.//[Mezcla {el fat} con {el aromatic+spice}. ]Unta {el protein} con la mitad [{?aromatic+spice}de este adobo//{del fat}] y aliña {el veg+more} con el resto. Sazona todo con {salt+pepper}.]"
  head: "[{!slow}Extiende {el firm} en una bandeja de horno y {firm=ásalo} durante {time}.]"
  lead: "[{?firm}Incorpora {el tender} y hornea {time} más.//Extiende {el tender} en una bandeja de horno y {tender=ásalo} durante {time}.]"
  roast: "[{?thin}{?firm+tender}Añade {el protein} a la bandeja//{!slow}{?firm}Añade {el protein+tender} a la bandeja//{!slow}Coloca {el protein+tender} en una bandeja de horno//Coloca {el protein+firm} en una bandeja de horno] y hornea {time}, hasta que [{?veg+more}{el protein} ]{protein=esté dorado} y bien {protein=hecho} por dentro. A media cocción, [{!veg+more}{protein|dale|dale|dales|dales} la vuelta//dale la vuelta a todo][{?slow} e incorpora {el tender}].[{?brief+glaze} Cuando falten unos diez minutos, [agrega {el brief} y pinta {el protein} con {el glaze}//agrega {el brief}//pinta {el protein} con {el glaze}].]"
  finish: "[{!seasoned}Deja reposar {el protein} {time} fuera del horno[{?pork-tenderloin}, {protein=córtalo} en medallones] y {protein=riégalo} con los jugos de la bandeja.][ Justo antes de servir, añade {el acid+herb} por encima.]"
  tips: ["{!aromatic+spice+glaze+seasoned}Para darle más sabor, añade al aceite un poco de {garlic+paprika}.", "{?veg+more}{!single}Coloca todo en una sola capa, sin amontonarlo, para que se dore bien."]
  serve: "[{?veg}Con una ensalada verde.//{?seasoned}Con {bread} y una ensalada verde.//Con una ensalada verde y un poco de arroz o {bread}.]"
pt:
  aka: ["assado", "ao forno"]
  title: "{protein} {protein=assado}[ com {veg.sg}// com {more.sg}]"
  toss: "[Se for preciso, corte {o thin} em bifes de cerca de {2 cm} de espessura. ][{!veg+more}Tempere {o protein} com [{?seasoned}{pepper+spice}, junte só uma pitada de {salt}//{salt+pepper+spice}] e {protein=besunte-o} com {o fat}[ e {o aromatic}].//{?seasoned}Misture {o veg+more} com {o fat+aromatic} e tempere com {salt+pepper+spice}.//[Misture {o fat} com {o aromatic+spice}. ]Besunte {o protein} com metade [{?aromatic+spice}dessa mistura//{do fat}] e envolva {o veg+more} na outra metade. Tempere tudo com {salt+pepper}.]"
  head: "[{!slow}Espalhe {o firm} em uma assadeira e asse por {time}.]"
  lead: "[{?firm}Acrescente {o tender} e asse por mais {time}.//Espalhe {o tender} em uma assadeira e asse por {time}.]"
  roast: "[{?thin}{?firm+tender}Junte {o protein} à assadeira//{!slow}{?firm}Junte {o protein+tender} à assadeira//{!veg+more}{protein=coloque-o} em uma assadeira//{!slow}Disponha {o protein+tender} em uma assadeira//Disponha {o protein+firm} em uma assadeira] e asse por {time}, até [{?veg+more}tudo ficar dourado e bem cozido//{protein=ficar dourado} por fora e {protein=cozido} por dentro]. Na metade do tempo, [{?veg+more}vire tudo//{protein=vire-o}][{?slow} e acrescente {o tender}].[{?brief+glaze} Quando faltarem cerca de dez minutos, [junte {o brief} e pincele {o protein} com {o glaze}//junte {o brief}//pincele {o protein} com {o glaze}].]"
  finish: "[{!seasoned}Retire do forno, deixe descansar por {time}[{?pork-tenderloin}, corte {o protein} em fatias] e regue com o molho que se formou na assadeira.][ Finalize com {o acid+herb}.{?acid}// Salpique {o herb} e sirva.]"
  tips: ["{!aromatic+spice+glaze+seasoned}Para dar mais sabor, junte ao tempero um pouco de {garlic+paprika}.", "{?veg+more}{!single}Espalhe tudo em uma só camada, sem amontoar, para dourar em vez de cozinhar no vapor."]
  serve: "[{?veg}Com uma salada verde.//{?seasoned}Com {bread} e uma salada verde.//Com arroz ou {bread} e uma salada verde.]"
fr:
  aka: ["au four", "rôti"]
  title: "[{?thin}Escalopes {de thin} au four[ {au veg}// {au more}]//{!veg+more}{protein} au four//{?seasoned}[{?veg}{protein+veg}//{protein+more}] au four//{protein} {protein=rôti} [{au veg}//{au more}]]"
  toss: "[Si besoin, recoupez {le thin} en tranches de {2 cm} d'épaisseur. ][{!veg+more}[Mélangez {le fat} avec {le aromatic+spice}. Badigeonnez-en {le protein}//Badigeonnez {le protein} {de fat}], puis {protein=assaisonnez-le}[{?seasoned} très légèrement] {de salt+pepper}.//{?seasoned}Mélangez {le veg+more} avec {le fat+aromatic+spice}, puis assaisonnez {de salt+pepper}.//[Mélangez {le fat} avec {le aromatic+spice}. ]Badigeonnez {le protein} avec la moitié [{?aromatic+spice}de ce mélange//{du fat}], puis enrobez {le veg+more} avec le reste. Assaisonnez le tout {de salt+pepper}.]"
  head: "[{!slow}Étalez {le firm} dans un plat à four, puis enfournez pour {time}.]"
  lead: "[{?firm}Ajoutez {le tender} et poursuivez la cuisson {time}.//Étalez {le tender} dans un plat à four, puis enfournez pour {time}.]"
  roast: "[{?thin}{?firm+tender}Ajoutez {le protein} dans le plat//{!slow}{?firm}Ajoutez {le protein+tender} dans le plat//{!slow}Disposez {le protein+tender} dans un plat à four//Disposez {le protein+firm} dans un plat à four] et faites rôtir {time}, jusqu'à ce [{?veg+more}que tout soit doré et bien cuit//{protein=qu'il soit doré} et {protein=cuit} à cœur]. [{!veg+more}{protein=Retournez-le} à mi-cuisson//À mi-cuisson, [{?firm}retournez le tout//{!slow}{?tender}retournez le tout//retournez {le protein}][{?slow}, puis ajoutez {le tender}]].[{?brief+glaze} Environ dix minutes avant la fin, [ajoutez {le brief} et badigeonnez {le protein} {de glaze}//ajoutez {le brief}//{!veg+more}{protein=badigeonnez-le} {de glaze}//badigeonnez {le protein} {de glaze}].]"
  finish: "[{!seasoned}Laissez reposer {le protein} {time}, puis [{?pork-tenderloin}{protein=coupez-le} en tranches et ]{protein=arrosez-le} de {protein|son|leur} jus de cuisson.][{?acid+herb} Au moment de servir, [ajoutez {le acid}[ et parsemez {de herb}]//parsemez {de herb}].]"
  tips: ["{!aromatic+spice+glaze+seasoned}Pour plus de goût, ajoutez à l'huile un peu {de garlic+paprika}.", "{?veg+more}{!single}Disposez tout en une seule couche, dans deux plats au besoin, pour obtenir une belle coloration."]
  serve: "[{?veg}Avec une salade verte.//{?seasoned}Avec {du bread} et une salade verte.//Avec du riz ou {du bread}, et une salade verte.]"
de:
  aka: ["vom Blech", "aus dem Ofen"]
  title: "{protein}[{!veg+more} aus dem Ofen// vom Blech][{?beetroot} mit {veg.sg}// mit {veg}// mit {more}]"
  toss: "[{Den thin} bei Bedarf in etwa {2 cm} dicke Scheiben schneiden. ][{!veg+more}{Den protein} mit {dem fat+aromatic+spice} einreiben und[{?seasoned} ganz leicht] mit {salt+pepper} würzen.//{?seasoned}{Den veg+more} mit {dem fat+aromatic+spice} mischen und mit {salt+pepper} würzen.//[{Den fat} mit {dem aromatic+spice} verrühren. ]{Den protein} mit der Hälfte [{?aromatic+spice}des Würzöls//{vom fat}] einreiben. {Den veg+more} mit der anderen Hälfte mischen. Alles mit {salt+pepper} würzen.]"
  head: "[{!slow}Zuerst [{?tender+brief}nur ]{den firm} auf einem Backblech verteilen und {time} im Ofen vorgaren.]"
  lead: "[{?firm}{Den tender} zugeben und weitere {time} garen.//Zuerst {den tender} auf einem Backblech verteilen und {time} im Ofen vorgaren.]"
  roast: "[{?thin}{?firm+tender}{Den protein} mit auf das Blech legen und weitere//{!slow}{?firm}{Den protein+tender} mit auf das Blech legen und weitere//{!slow}{Den protein+tender} auf ein Backblech legen und im Ofen//{Den protein+firm} auf ein Backblech legen und im Ofen] {time} braten, bis [{!veg+more}{protein|er|sie|es|sie} goldbraun und durchgegart {protein=ist/sind}//alles goldbraun und durchgegart ist]. Nach der Hälfte der Zeit einmal wenden[{?slow} und {den tender} mit auf das Blech geben].[{?brief+glaze} Etwa zehn Minuten vor Ende der Garzeit [{den brief} dazulegen und {den protein} mit {dem glaze} bestreichen//{den brief} dazulegen//{den protein} mit {dem glaze} bestreichen].]"
  finish: "[{!seasoned}{Den protein} {time} ruhen lassen[{?pork-tenderloin}, in Scheiben schneiden] und mit dem Bratensaft vom Blech übergießen.][ Vor dem Servieren [alles mit {dem acid} beträufeln und mit {herb} bestreuen//alles mit {dem acid} beträufeln//alles mit {herb} bestreuen].{?acid+herb}]"
  tips: ["{!aromatic+spice+glaze+seasoned}Für mehr Würze etwas {garlic+paprika} unter das Öl rühren.", "{?veg+more}{!single}Die Zutaten sollten auf dem Blech nebeneinanderliegen, sonst bräunen sie nicht. Bei Bedarf ein zweites Blech verwenden."]
  serve: "[{?veg}Dazu passt ein grüner Salat.//{?seasoned}Dazu passen {bread} und ein grüner Salat.//Dazu passen Reis oder {bread} und ein grüner Salat.]"
it:
  aka: ["al forno"]
  title: "{protein} al forno[ con {veg}// con {more}]"
  toss: "[Se serve, tagliate {il thin} a fette spesse circa {2 cm}. ][{!veg+more}Condite {il protein} con {il fat+aromatic+spice}, poi {protein=insaporitelo} con [{?seasoned}appena un pizzico di ]{salt+pepper}.//{?seasoned}Condite {il veg+more} con {il fat+aromatic+spice}, poi insaporite con {salt+pepper}.//[Mescolate {il fat} con {il aromatic+spice}. ]Massaggiate {il protein} con metà [{?aromatic+spice}di questo condimento//{del fat}] e usate il resto per condire {il veg+more}. Insaporite tutto con {salt+pepper}.]"
  head: "[{!slow}Distribuite {il firm} in una teglia e {firm=infornatelo} per {time}.]"
  lead: "[{?firm}Unite {il tender} e cuocete per altri {time}.//Distribuite {il tender} in una teglia e {tender=infornatelo} per {time}.]"
  roast: "[{?thin}{?firm+tender}Aggiungete nella teglia {il protein} e proseguite la cottura//{!slow}{?firm}Aggiungete nella teglia {il protein+tender} e proseguite la cottura//{!veg+more}{protein=Disponetelo} in una teglia e infornate//{!slow}Disponete {il protein+tender} in una teglia e infornate//Disponete {il protein+firm} in una teglia e infornate] per {time}, finché [{?veg+more}tutto sarà dorato e ben cotto//{protein=sarà dorato e ben cotto} all'interno]. A metà cottura [{?veg+more}girate {il protein}//{protein=giratelo}][{?slow} e unite {il tender}].[{?brief+glaze} Circa dieci minuti prima di sfornare, [aggiungete {il brief} e spennellate {il protein} con {il glaze}//aggiungete {il brief}//spennellate {il protein} con {il glaze}].]"
  finish: "[{!seasoned}Sfornate, lasciate riposare {il protein} per {time}[{?pork-tenderloin}, {protein=affettatelo}] e {protein=irroratelo} con il fondo di cottura.][ Prima di servire, completate con {il acid+herb}.]"
  tips: ["{!aromatic+spice+glaze+seasoned}Per dare più sapore, aggiungete all'olio un po' di {garlic+paprika}.", "{?veg+more}{!single}Non ammassate gli ingredienti e, se serve, usate due teglie: in un solo strato si rosolano meglio."]
  serve: "[{?veg}Con un'insalata verde.//{?seasoned}Con un po' di {bread} e un'insalata verde.//Con un'insalata verde e un po' di riso o di {bread}.]"
en-US:
  title: "[{?veg}Sheet-pan {protein} with {veg}//Baked {protein}[ with {more}]]"
pt-PT:
  title: "{protein} {protein=assado}[ com {veg}// com {more}]"
  tips: ["{!aromatic+spice+glaze+seasoned}Para dar mais sabor, junte ao tempero um pouco de {garlic+paprika}.", "{?veg+more}{!single}Espalhe tudo em uma só camada, sem amontoar, para dourar em vez de cozer no próprio vapor."]
  toss: "[Se for preciso, corte {o thin} em bifes de cerca de {2 cm} de espessura. ][{!veg+more}Tempere {o protein} com [{?seasoned}{pepper+spice}, junte só uma pitada de {salt}//{salt+pepper+spice}] e {protein=pincele-o} com {o fat}[ e {o aromatic}].//{?seasoned}Misture {o veg+more} com {o fat+aromatic} e tempere com {salt+pepper+spice}.//[Misture {o fat} com {o aromatic+spice}. ]Barre {o protein} com metade [{?aromatic+spice}dessa mistura//{do fat}] e envolva {o veg+more} na outra metade. Tempere tudo com {salt+pepper}.]"
  roast: "[{?thin}{?firm+tender}Junte {o protein} à assadeira//{!slow}{?firm}Junte {o protein+tender} à assadeira//{!veg+more}{protein=coloque-o} em uma assadeira//{!slow}Disponha {o protein+tender} em uma assadeira//Disponha {o protein+firm} em uma assadeira] e asse por {time}, até [{?veg+more}tudo ficar dourado e bem cozinhado//{protein=ficar dourado} por fora e {protein=cozinhado} por dentro]. Na metade do tempo, [{?veg+more}vire tudo//{protein=vire-o}][{?slow} e acrescente {o tender}].[{?brief+glaze} Quando faltarem cerca de dez minutos, [junte {o brief} e pincele {o protein} com {o glaze}//junte {o brief}//pincele {o protein} com {o glaze}].]"
  finish: "[{!seasoned}Retire do forno, deixe descansar por {time}[{?pork-tenderloin}, corte {o protein} em fatias] e regue com o molho que se formou na assadeira.][ Finalize com {o acid+herb}.{?acid}// Polvilhe com {o herb} e sirva.]"
