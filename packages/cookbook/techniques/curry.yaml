family: curry
home: [IN, GB, IE, AU, NZ, US, CA, DE, AT, CH, FR, PT]
serves: 4
prep: 2
needs: [protein, veg]
apart:
  - [sea, yogurt]
  - [sea, mushroom]
  - [thai, yogurt]
  - [thai, paneer]
  - [thai, spice]
  - [thai, canned-tomato]
  - [thai, tomato]
  - [thai, rich]
  - [sea, cabbage]
  - [coconut-cream, rich]
  - [coconut-milk, rich]
  - [canned-tomato, tomato]
  - [medley, green]
  - [coconut-milk, coconut-cream]
  - [mixed-vegetables, cabbage]
  - [ginger, ginger-garlic-paste]
  - [garlic, ginger-garlic-paste]
  - [slow, little]
  - [coconut-cream, little]
fewest: 3
items:
  oil: oil or ghee or coconut-oil or butter 2 tbsp, minor
  base: onion or shallot 1, minor, chopped
  salt: to-taste
slots:
  protein:
    pick: 0-1
    role: core
    from:
      boneless-chicken: 600 g, bite-size, as meaty
      chicken-pieces: 1000 g, 25 min, as slow
      lamb-shoulder: 600 g, cubed, 60 min, as slow
      lamb-leg: 600 g, cubed, 60 min, as slow
      pork-shoulder: 600 g, cubed, 60 min, as slow
      stewing-beef: 600 g, cubed, 95 min, as slow
      goat: 600 g, cubed, 95 min, as slow
      pork-tenderloin: 550 g, cubed, as meaty
      pork-loin: 550 g, cubed, as meaty
      ground-meat: 500 g, as meaty
      ground-beef: 500 g, as mince
      ground-pork: 500 g, as mince
      ground-lamb: 500 g, as mince
      ground-chicken: 500 g, as mince
      shrimp: 500 g, deveined, as sea
      white-fish: 550 g, skinless, chunks, as sea
      salmon: 550 g, skinless, chunks, as sea
      seafood-mix: 500 g, thawed, as sea
      chickpea: 480 g, drained-rinsed, as ready
      cooked-lentil: 480 g, drained-rinsed, as ready
      kidney-bean: 480 g, drained-rinsed, as ready
      white-bean: 480 g, drained-rinsed, as ready
      black-eyed-pea: 480 g, drained-rinsed, as ready
      tofu: 350 g, cubed, as ready
      paneer: 350 g, cubed, as ready
      tempeh: 350 g, cubed, as meaty
      cooked-chicken: 400 g, pulled, as ready
      young-jackfruit: 450 g, drained, as ready
  veg:
    pick: 0-2
    role: core
    from:
      potato: 600 g, peeled-diced, 18 min, as firm
      cauliflower: 600 g, florets, 12 min, as firm
      sweet-potato: 700 g, peeled-diced, 15 min, as firm
      pumpkin: 800 g, peeled-diced, 15 min, as firm
      eggplant: 500 g, cubed, 10 min, as fried
      carrot: 500 g, peeled-sliced, 18 min, as firm
      bell-pepper: 500 g, chunks, 10 min, as firm
      mushroom: 500 g, quartered, 8 min, as fried
      green-bean: 450 g, bite-size, 12 min, as firm
      okra: 400 g, bite-size, 8 min, as fried
      cabbage: 550 g, shredded, 12 min, as firm
      zucchini: 500 g, chunks, 8 min, as green
      broccoli: 450 g, florets, 7 min, as green
      mixed-vegetables: 500 g, 8 min, as medley
      spinach: 450 g, washed, 3 min, as leafy
      pea: 350 g, 4 min, as quick
      kale: 300 g, shredded, 8 min, as green
      chard: 450 g, shredded, 4 min, as leafy
      snow-pea: 400 g, sliced, 4 min, as quick
      pak-choi: 500 g, sliced, 4 min, as leafy
  more:
    pick: 0-2
    from:
      carrot: 1, peeled-sliced, 15 min, as firm
      bell-pepper: 1, chunks, 10 min, as firm
      zucchini: 1, chunks, 8 min, as green
      pea: 120 g, 4 min, as quick
      spinach: 120 g, washed, 2 min, as quick
  blend:
    pick: 1
    from:
      curry-powder: 2 tbsp
      garam-masala: 1 tbsp
      tandoori-masala: 1 tbsp
      indian-curry-paste: 3 tbsp
      thai-curry-paste: 3 tbsp, as thai
  body:
    pick: 1-2
    from:
      coconut-milk: 400 ml
      canned-tomato: 400 g
      tomato: 400 g, chopped
      coconut-cream: 200 ml
  rich:
    pick: 0-1
    role: minor
    from:
      yogurt: 120 g
      cream: 100 ml
      cooking-cream: 100 ml
  aromatic:
    pick: 0-3
    seasoning: true
    usually: 2
    from:
      garlic: 3 clove, chopped-fine
      ginger: 20 g, peeled-grated
      chilli: 1, seeded-chopped
      ginger-garlic-paste: 1 tbsp
  spice:
    pick: 0-2
    seasoning: true
    from:
      cumin: 1 tsp
      ground-coriander: 1 tsp
      turmeric: 0.5 tsp
      chilli-powder: 0.5 tsp
  acid:
    pick: 0-1
    seasoning: true
    from:
      lime-juice: 1 tbsp
      lemon-juice: 1 tbsp
  herb:
    pick: 0-1
    seasoning: true
    usually: 1
    from:
      cilantro: 2 tbsp, chopped
      spring-onion: 2, sliced-thin
      cashew: 40 g, toasted
      peanut: 40 g, toasted
  grain: { pick: 0-1, role: minor, from: { rice: 280 g } }
  liquid: { pick: 1, role: minor, from: { little: water or stock 150 ml, plenty: water or stock 300 ml } }
steps:
  brown: 5, if meaty mince slow, during
  soften: 6, during, by-load
  fry: fried, if fried, during, by-load
  start: 2, during
  braise: slow, if slow, during
  cook-rice: 12 + 5, of rice, if grain
  stew: 10, during
  simmer: firm, if firm, during
  warm: 8, if green medley, during
  last: 4, if quick leafy, during
  add: 5, if sea ready, during
  finish: 1, during
en:
  title: "[{?thai}Thai-style ][{?mince}minced ][{?medley}[{protein.sg} and vegetable//mixed vegetable]//{protein+veg.sg}] curry"
  brown: "Heat {the oil} in a deep, heavy pan. Brown {the meaty+mince+slow} over a medium-high heat for {time}, stirring now and then."
  soften: "[{!meaty+mince+slow}Heat {the oil} in a deep, heavy pan. ]Add {the base} and soften for {time} over a medium heat."
  fry: "Add {the fried}, raise the heat and fry for {time}, until any liquid has evaporated and the edges are golden."
  start: "Stir in {the blend+aromatic+spice} and fry for a minute, until fragrant. Add {the body+liquid} and bring to a simmer."
  braise: "Cover and cook gently for {time}, until {the slow} {slow=is/are} tender and cooked through. Add water if the pan gets dry."
  stew: "[{?grain}While the rice cooks, simmer//Simmer] the curry uncovered for {time}, until the sauce starts to thicken[ and {the meaty+mince} {meaty+mince=is/are} cooked through].[{!firm+slow} Add a splash of water if it gets too dry.]"
  simmer: "Add {the firm}, cover and simmer for {time}, until [{?green+medley}almost ]tender. Add a splash of water if the sauce gets too thick."
  warm: "Add {the green+medley}, bring back to a simmer and cook for {time}, until tender."
  add: "Add {the sea+ready} and simmer gently for {time}, until [{?sea}just cooked through//hot right through]."
  last: "Stir in {the quick+leafy}[{?leafy}, a handful at a time,] and cook for {time}."
  finish: "[Off the heat, stir in {the rich}. ]Season to taste with {salt+acid}.[ Scatter with {the herb}.][ Serve with {the grain}.]"
  tips: "Blends and pastes vary in heat, so start with a little less if you like it mild."
  serve: "{!grain}With steamed rice."
es:
  title: "Curry de [{protein}[ con {veg}]//{veg}]"
  brown: "Calienta {el oil} en una cazuela y dora {el meaty+mince+slow} a fuego medio-alto durante {time}, removiendo de vez en cuando."
  soften: "[{!meaty+mince+slow}Calienta {el oil} en una cazuela y sofríe {el base}//Agrega {el base} y {base=sofríelo}] a fuego medio durante {time}."
  fry: "Sube el fuego, incorpora {el fried} y {fried=saltéalo} durante {time}, hasta que no quede líquido y {fried=empiece/empiecen} a dorarse."
  start: "Añade {el blend+aromatic+spice} y rehoga durante un minuto, hasta que {blend+aromatic+spice=suelte} su aroma. Incorpora {el body+liquid} y calienta hasta que la salsa empiece a hervir suavemente."
  braise: "Tapa y cocina a fuego suave durante {time}, hasta que {el slow} {slow=esté tierno} y bien {slow=cocido}. Si falta líquido, añade un poco de agua."
  stew: "[{?grain}Mientras se hace el arroz, cocina//Cocina] la salsa sin tapar durante {time}, hasta que empiece a espesar[ y {el meaty+mince} {meaty+mince=esté} bien {meaty+mince=cocido}].[{!firm+slow} Si se reduce demasiado, añade un chorrito de agua.]"
  simmer: "Incorpora {el firm} a la salsa, tapa y cuece a fuego suave durante {time}, hasta que {el firm} {firm=esté} [{?green+medley}casi ]{firm=tierno}. Si la salsa espesa demasiado, añade un chorrito de agua."
  warm: "Agrega {el green+medley} y, cuando la salsa vuelva a hervir, {green+medley=cuécelo} durante {time}, hasta que {green+medley=esté tierno}."
  add: "Añade {el sea+ready} y cuece a fuego suave durante {time}[{?sea}, hasta que {sea=esté} en su punto]."
  last: "Echa {el quick+leafy}[{?leafy} poco a poco] y cocina {time} más."
  finish: "[Fuera del fuego, incorpora {el rich}. ]Prueba la salsa y sazónala con {salt+acid}.[ Esparce {el herb} por encima.][ Sirve con {el grain}.]"
  tips: "No todas las mezclas de especias pican igual: si prefieres un sabor suave, empieza con menos cantidad de la indicada."
  serve: "{!grain}Con arroz blanco."
pt:
  title: "Curry de [{sea.sg}[ com {veg}]//{protein}[ com {veg}]//{veg}]"
  brown: "Aqueça {o oil} em uma panela. Doure {o meaty+mince+slow} em fogo médio-alto por {time}, mexendo de vez em quando."
  soften: "[{!meaty+mince+slow}Aqueça {o oil} em uma panela. ]Junte {o base} e refogue em fogo médio por {time}."
  fry: "Acrescente {o fried}, aumente o fogo e refogue por {time}, até {fried=perder/perderem} a água e {fried=começar/começarem} a dourar."
  start: "Adicione {o blend+aromatic+spice} e refogue por um minuto, até liberar o aroma. Acrescente {o body+liquid} e deixe levantar fervura."
  braise: "Tampe e cozinhe em fogo baixo por {time}, até {o slow} {slow=ficar} bem {slow=cozido e macio}. Se começar a secar, acrescente um pouco de água."
  stew: "[{?grain}Enquanto o arroz cozinha, deixe//Deixe] o molho apurar sem tampa por {time}, até começar a engrossar[ e {o meaty+mince} {meaty+mince=estar} bem {meaty+mince=cozido}].[{!firm+slow} Se secar demais, junte um pouco de água.]"
  simmer: "Junte {o firm}, tampe e cozinhe em fogo baixo por {time}, até {firm=ficar/ficarem} [{?green+medley}quase ]{firm=macio}. Se o molho engrossar demais, acrescente um pouco de água."
  warm: "Junte {o green+medley} e, quando voltar a ferver, cozinhe por {time}, até {green+medley=ficar macio}."
  add: "Adicione {o sea+ready} e cozinhe em fogo baixo por {time}[{?sea}, até {sea=ficar cozido}]."
  last: "Acrescente {o quick+leafy}[{?leafy} aos poucos] e cozinhe por {time}."
  finish: "[Fora do fogo, incorpore {o rich}. ]Prove e tempere com {salt+acid}.[ Finalize com {o herb}.][ Sirva com {o grain}.]"
  tips: "Algumas misturas de especiarias são mais picantes do que outras. Se preferir um prato mais suave, comece com uma quantidade menor."
  serve: "{!grain}Com arroz soltinho."
fr:
  title: "Curry [{de protein}[ {au veg}]//{de veg}]"
  brown: "Faites chauffer {le oil} dans une cocotte. Faites-y dorer {le meaty+mince+slow} {time} à feu assez vif, en remuant."
  soften: "[{!meaty+mince+slow}Faites chauffer {le oil} dans une cocotte. ]Ajoutez {le base} et faites-{base|le|la|les|les} fondre {time} à feu moyen."
  fry: "Augmentez le feu, ajoutez {le fried}, puis faites-{fried|le|la|les|les} sauter {time}, jusqu'à ce {fried=qu'il soit} légèrement {fried=doré} et qu'il ne reste plus de liquide."
  start: "Incorporez {le blend+aromatic+spice}, puis faites revenir une minute pour libérer les arômes. Ajoutez {le body+liquid}, puis portez à légère ébullition."
  braise: "Couvrez et laissez mijoter {time}, jusqu'à ce que {le slow} {slow=soit/soient} {slow=tendre} et {slow=cuit} à cœur. Ajoutez de l'eau si nécessaire."
  stew: "[{?grain}Pendant la cuisson du riz, laissez//Laissez] mijoter la sauce {time} à découvert, jusqu'à ce qu'elle commence à épaissir[ et que {le meaty+mince} {meaty+mince=soit/soient} {meaty+mince=cuit} à cœur].[{!firm+slow} Ajoutez un peu d'eau en cours de cuisson si nécessaire.]"
  simmer: "Ajoutez {le firm}, couvrez et laissez mijoter {time}, jusqu'à ce {firm=qu'il soit} [{?green+medley}presque ]{firm=tendre}. Si la sauce épaissit trop, allongez-la avec un peu d'eau."
  warm: "Incorporez {le green+medley}, puis laissez mijoter {time} à partir de la reprise de l'ébullition."
  add: "Ajoutez {le sea+ready} et laissez frémir {time}[{?sea}, jusqu'à ce que la chair soit opaque]."
  last: "Incorporez {le quick+leafy}[{?leafy} poignée par poignée], puis laissez cuire {time}."
  finish: "[Hors du feu, incorporez {le rich}. ]Goûtez, puis ajoutez {du salt+acid} à votre convenance.[ Parsemez {de herb}.][ Servez avec {le grain}.]"
  tips: "Les mélanges d'épices sont plus ou moins piquants : si vous aimez les plats doux, commencez par en mettre un peu moins."
  serve: "{!grain}Avec du riz nature."
de:
  title: "[{?protein}{?veg}Curry mit {protein+veg}//{protein+veg~curry}]"
  brown: "{Den oil} in einem Topf erhitzen. {Den meaty+mince+slow} darin bei kräftiger Hitze {time} rundum anbraten."
  soften: "[{!meaty+mince+slow}{Den oil} in einem Topf erhitzen. ]{Den base} zugeben und bei mittlerer Hitze {time} andünsten."
  fry: "{Den fried} hinzufügen und bei starker Hitze {time} braten, bis {fried|er|sie|es|sie} leicht gebräunt {fried=ist/sind} und die Flüssigkeit verdampft ist."
  start: "{Den blend+aromatic+spice} einrühren und eine Minute anrösten, bis es duftet. {Den body+liquid} hinzufügen und alles aufkochen."
  braise: "Zugedeckt bei kleiner Hitze {time} schmoren lassen, bis {der slow} zart und durchgegart {slow=ist/sind}. Bei Bedarf Wasser nachgießen."
  stew: "[{?grain}Während der Reis gart, das//Das] Curry ohne Deckel {time} köcheln lassen, bis die Sauce sämig wird[ und {der meaty+mince} durchgegart {meaty+mince=ist/sind}].[{!firm+slow} Bei Bedarf etwas Wasser nachgießen.]"
  simmer: "{Den firm} in den Topf geben und zugedeckt {time} köcheln lassen, bis {firm|er|sie|es|sie} [{?green+medley}fast ]weich {firm=ist/sind}. Wird die Sauce zu dick, etwas Wasser zugeben."
  warm: "{Den green+medley} zugeben, das Curry wieder aufkochen und {time} köcheln lassen, bis das Gemüse gar ist."
  add: "{Den sea+ready} in die Sauce geben und bei kleiner Hitze {time} [{?sea}gar ziehen lassen//erwärmen]."
  last: "{Den quick+leafy}[{?leafy} nach und nach] unterrühren und {time} mitgaren."
  finish: "[Den Topf vom Herd nehmen und {den rich} einrühren. ]Zum Schluss mit {salt+acid} abschmecken[ und mit {herb} bestreuen].[ Mit {dem grain} servieren.]"
  tips: "Würzmischungen sind unterschiedlich scharf: Wer es mild mag, nimmt zunächst etwas weniger."
  serve: "{!grain}Dazu passt Reis."
it:
  title: "Curry di [{protein}[ con {veg}]//{veg}]"
  brown: "Scaldate {il oil} in una casseruola. Rosolate {il meaty+mince+slow} per {time} a fuoco vivace, mescolando."
  soften: "[{!meaty+mince+slow}Scaldate {il oil} in una casseruola e fatevi appassire {il base}//Aggiungete {il base} e {base=fatelo} appassire] per {time} a fuoco medio."
  fry: "Unite {il fried}, alzate la fiamma e {fried=fatelo} rosolare per {time}, finché {fried=ha/hanno} perso l'acqua e {fried=comincia/cominciano} a dorarsi."
  start: "Unite {il blend+aromatic+spice} e {blend+aromatic+spice=fatelo} soffriggere per un minuto, finché {blend+aromatic+spice=sprigiona/sprigionano} il profumo. Versate {il body+liquid}, poi portate a leggero bollore."
  braise: "Coprite e cuocete per {time} a fuoco basso, finché {il slow} {slow=è tenero} e ben {slow=cotto}. Se il fondo si asciuga troppo, aggiungete un po' d'acqua."
  stew: "[{?grain}Mentre il riso cuoce, fate//Fate] sobbollire il tutto senza coperchio per {time}, finché la salsa comincia ad addensarsi[ e {il meaty+mince} {meaty+mince=è} ben {meaty+mince=cotto}].[{!firm+slow} Se la salsa si restringe troppo, allungatela con un po' d'acqua.]"
  simmer: "Aggiungete {il firm}, coprite e cuocete a fuoco dolce per {time}, finché {firm=è} [{?green+medley}quasi ]{firm=tenero}. Se la salsa si restringe troppo, allungatela con un po' d'acqua."
  warm: "Unite {il green+medley}, riportate a bollore e cuocete per {time}, finché {green+medley=è tenero}."
  add: "Unite {il sea+ready} alla salsa e fate sobbollire per {time}[, finché {sea=è cotto}]."
  last: "Aggiungete {il quick+leafy}[{?leafy} una manciata alla volta] e cuocete per {time}."
  finish: "[Fuori dal fuoco incorporate {il rich}. ]Assaggiate e regolate di {salt}[, poi profumate con {il acid}].[ Completate con {il herb}.][ Servite il curry con {il grain}.]"
  tips: "Alcune miscele di spezie sono più piccanti di altre: se preferite un sapore delicato, riducete un po' la dose."
  serve: "{!grain}Con riso bianco."
en-US:
  title: "[{?thai}Thai-style ][{?mince}ground ][{?medley}[{protein.sg} and vegetable//mixed vegetable]//{protein+veg.sg}] curry"
pt-PT:
  title: "Caril de [{sea.sg}[ com {veg}]//{protein}[ com {veg}]//{veg}]"
  brown: "Aqueça {o oil} num tacho. Aloure {o meaty+mince+slow} em lume médio-forte durante {time}, mexendo de vez em quando."
  soften: "[{!meaty+mince+slow}Aqueça {o oil} num tacho. ]Junte {o base} e refogue em lume médio durante {time}."
  fry: "Acrescente {o fried}, aumente o lume e salteie durante {time}, até {fried=perder/perderem} a água e {fried=começar/começarem} a dourar."
  start: "Adicione {o blend+aromatic+spice} e refogue durante um minuto, até libertar o aroma. Acrescente {o body+liquid} e deixe levantar fervura."
  braise: "Tape e deixe cozinhar em lume brando durante {time}, até {o slow} {slow=ficar} bem {slow=cozinhado e tenro}. Se começar a secar, acrescente um pouco de água."
  stew: "[{?grain}Enquanto o arroz coze, deixe//Deixe] o molho apurar sem tampa durante {time}, até começar a engrossar[ e {o meaty+mince} {meaty+mince=estar} bem {meaty+mince=cozinhado}].[{!firm+slow} Se secar demasiado, junte um pouco de água.]"
  simmer: "Junte {o firm}, tape e deixe cozinhar em lume brando durante {time}, até {firm=ficar/ficarem} [{?green+medley}quase ]{firm=macio}. Se o molho engrossar demasiado, acrescente um pouco de água."
  warm: "Junte {o green+medley} e, quando voltar a ferver, deixe cozinhar durante {time}, até {green+medley=ficar macio}."
  add: "Adicione {o sea+ready} e deixe cozinhar em lume brando durante {time}[{?sea}, até {sea=ficar cozinhado}]."
  last: "Acrescente {o quick+leafy}[{?leafy} aos poucos] e deixe cozinhar durante {time}."
  finish: "[Fora do lume, envolva {o rich}. ]Prove e tempere com {salt+acid}.[ Termine com {o herb}.][ Sirva com {o grain}.]"
  tips: "Algumas misturas de especiarias são mais picantes do que outras. Se preferir um prato mais suave, comece por usar uma quantidade menor."
