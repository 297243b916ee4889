family: fried-rice
home: [CN, TH, JP, KR, PE]
serves: 4
prep: 2
needs: [protein, eggs, veg]
apart:
  - [fiery, fiery]
  - [ginger, ground-ginger]
  - [nutty, nutty]
  - [fresh, fresh]
  - [pineapple, tuna]
  - [pineapple, salmon]
  - [pineapple, kimchi]
  - [pineapple, mushroom]
  - [pineapple, leafy]
  - [pineapple, leek]
  - [pineapple, asparagus]
  - [canned-pineapple, tuna]
  - [canned-pineapple, salmon]
  - [canned-pineapple, kimchi]
  - [canned-pineapple, mushroom]
  - [canned-pineapple, leafy]
  - [canned-pineapple, leek]
  - [canned-pineapple, asparagus]
  - [pineapple, canned-pineapple]
  - [mixed-vegetables, veg]
  - [mixed-vegetables, more]
palettes: [chinese, japanese, korean, thai]
fewest: 3
items:
  oil: 3 tbsp, minor
  soy-sauce: or tamari 2.5 tbsp, optional
  salt: to-taste
  pepper: to-taste
slots:
  grain:
    pick: 1
    role: core
    from:
      cooked-rice: 750 g, cold, as leftover
      rice: 280 g, 12 min, as uncooked
      short-grain-rice: 280 g, 12 min, as uncooked
      sushi-rice: 280 g, 12 min, as uncooked
      brown-rice: 280 g, 30 min, as uncooked
  protein:
    pick: 0-1
    from:
      boneless-chicken: 300 g, diced, 6 min, as raw
      pork-loin: 300 g, diced, 6 min, as raw
      pork-tenderloin: 300 g, diced, 6 min, as raw
      ground-meat: 250 g, 7 min, as raw
      ground-chicken: 250 g, 7 min, as raw
      sausage: 250 g, sliced, 8 min, as raw
      shrimp: 300 g, deveined, 3 min, as sea
      seafood-mix: 300 g, thawed, 4 min, as sea
      salmon: 300 g, skinless, cubed, 4 min, as sea
      ham: 150 g, diced, 3 min, as seared
      bacon: 150 g, diced, 3 min, as seared
      luncheon-meat: 150 g, diced, 3 min, as seared
      chinese-sausage: 150 g, diced, 3 min, as seared
      frankfurter: 200 g, sliced, 3 min, as seared
      smoked-sausage: 200 g, sliced, 3 min, as seared
      beef-steak: 250 g, strips, 3 min, as seared
      tofu: 300 g, patted-dry, diced, 7 min, as seared
      cooked-chicken: 250 g, diced, as ready
      cooked-beef: 250 g, diced, as ready
      tuna: 160 g, drained, as ready
      cooked-shrimp: 200 g, chopped, as ready
      crab-meat: 200 g, chopped, as ready
      surimi: 200 g, chopped, as ready
  eggs:
    pick: 0-1
    usually: 1
    from:
      egg: 4, beaten
  veg:
    pick: 0-2
    usually: 2
    from:
      pea: 200 g, 3 min, as quick
      carrot: 200 g, diced-small, 5 min, as firm
      bell-pepper: 250 g, diced-small, 4 min, as firm
      zucchini: 250 g, diced-small, 4 min, as firm
      mixed-vegetables: 300 g, 5 min, as firm
      mushroom: 250 g, sliced, 5 min, as firm
      broccoli: 250 g, chopped, 2 min, as hard
      green-bean: 250 g, chopped, 3 min, as hard
      asparagus: 250 g, chopped, 5 min, as firm
      cabbage: 250 g, shredded, 4 min, as firm
      pak-choi: 250 g, shredded, 4 min, as firm
      leek: 250 g, shredded, 4 min, as firm
      kimchi: 200 g, chopped, 3 min, as quick
      sweetcorn: 200 g, drained, 2 min, as quick
      spinach: 150 g, washed, 2 min, as leafy
      bean-sprout: 150 g, rinsed, 2 min, as quick
      edamame: 150 g, shelled, 3 min, as quick
      pineapple: 200 g, diced, 2 min, as quick
      canned-pineapple: 200 g, drained, diced, 2 min, as quick
  more:
    pick: 0-2
    from:
      carrot: 1, diced-small, 4 min, as firm
      bell-pepper: 1, diced-small, 4 min, as firm
      mushroom: 100 g, sliced, 4 min, as firm
      celery: 1 stalk, diced-small, 3 min, as firm
      pea: 100 g, 3 min, as quick
      sweetcorn: 100 g, drained, 3 min, as quick
  base:
    pick: 0-1
    usually: 1
    from:
      onion: 1, chopped, 3 min, as firm
  aromatic:
    pick: 0-2
    seasoning: true
    usually: 1
    use: [stir-fry-aromatics]
  sauce:
    pick: 0-1
    seasoning: true
    from:
      sesame-oil: 2 tsp
      oyster-sauce: 1 tbsp
      fish-sauce: 2 tsp
      gochujang: 1 tbsp, as fiery
      sriracha: 2 tsp, as fiery
  herb:
    pick: 0-2
    role: minor
    usually: 1
    use: [stir-fry-garnish]
steps:
  boil: uncooked + 12, if uncooked
  sear: protein, during, if raw seared sea
  steam: hard + 2, if hard
  fry: firm, by-load, if firm
  last: quick, by-load, if quick
  wilt: leafy, by-load, if leafy
  scramble: 2, if eggs
  toss: 4
en:
  title: "[{protein+veg.sg} fried rice//{eggs.sg} fried rice//Simple fried rice]"
  boil: "Rinse {the uncooked} and boil in plenty of salted water for about {time}, until just tender. Drain well, spread out on a tray and leave to steam dry for {time2}."
  sear: "Heat half of {the oil} in a wok or frying pan until very hot. Fry {the protein} for {time}, until [{?raw}golden and cooked through//{?sea}just opaque//lightly browned].[{?hard+firm+quick+leafy+eggs} Transfer to a plate and add the rest of {the oil} to the pan.// Add the rest of {the oil}.]"
  steam: "[{!raw+seared+sea}Heat {the oil} in a wok or frying pan until very hot. ]Stir-fry {the hard} for a couple of minutes. Add a good splash of water, cover and steam for {time}, until almost tender, then uncover and let the water cook off.[{?firm} Transfer to a plate, and add a little more {oil} if the pan is dry.]"
  fry: "[{!raw+seared+sea+hard}Heat {the oil} in a wok or frying pan until very hot. ]Add {the firm} and stir-fry over a high heat for {time}, until just tender. Add a splash of water if anything sticks.[ Return {the hard} to the pan.]"
  last: "[{!raw+seared+sea+hard+firm}Heat {the oil} in a wok or frying pan until very hot. ]Add {the quick} and stir-fry for {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Heat {the oil} in a wok or frying pan until very hot. ]Add {the leafy} a handful at a time and stir until wilted and tender, about {time}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}Heat {the oil} in a wok or frying pan until very hot. //{?hard+firm+quick+leafy}Push everything to one side. ]Pour in {the eggs} and stir until just set."
  toss: "[{!raw+seared+sea+hard+firm+quick+leafy+eggs}Heat {the oil} in a wok or frying pan until very hot. ][Add {the aromatic} and stir for a minute. ]Add [{?hard+firm+quick+leafy+eggs+ready}{the grain+protein}//{the grain}] and toss over a high heat for {time}, breaking up any lumps, until piping hot. [Stir in {the soy-sauce+sauce}. ]Taste and season with {salt+pepper}.[ Scatter with {the herb}.]"
  tips: ["{!aromatic}For more flavour, fry a little {garlic+ginger} in the pan for the last minute.", "Yesterday's rice fries best. Chill it within an hour of cooking, and reheat it only once."]
  serve: "With sliced {cucumber.sg} and something spicy on the side."
es:
  title: "Arroz frito[ con {veg} y {raw.sg}// con {raw.sg}// con {protein+veg}// con {eggs.sg}]"
  boil: "Lava {el uncooked} y cuécelo en abundante agua con sal unos {time}, hasta que esté en su punto. Escúrrelo, extiéndelo en una bandeja y déjalo secar {time2}."
  sear: "Calienta muy bien la mitad {del oil} en un wok o una sartén y saltea {el protein} durante {time}, hasta que [{?raw}{protein=esté dorado} y bien {protein=cocinado} por dentro//{?sea}{protein=cambie/cambien} de color//{protein=se dore/doren}].[{?hard+firm+quick+leafy+eggs} {protein=Resérvalo} en un plato y calienta el resto {del oil}.// Agrega el resto {del oil}.]"
  steam: "[{!raw+seared+sea}Calienta muy bien {el oil} en un wok o una sartén y saltea//Saltea] {el hard} un par de minutos. Añade un buen chorro de agua, tapa y cocina durante {time}, hasta que {hard=esté} casi {hard=tierno}. Destapa y deja que se evapore el agua.[{?firm} Reserva {el hard} en un plato y, si hace falta, echa un poco más de {oil} en la sartén.]"
  fry: "[{!raw+seared+sea+hard}Calienta muy bien {el oil} en un wok o una sartén y saltea {el firm}//Añade {el firm} y {firm=saltéalo}] a fuego fuerte durante {time}, hasta que {firm=empiece} a ablandarse. Si {firm=se pega/pegan}, echa un chorrito de agua.[ Incorpora de nuevo {el hard}.]"
  last: "[{!raw+seared+sea+hard+firm}Calienta muy bien {el oil} en un wok o una sartén y saltea {el quick}//Agrega {el quick} y {quick=saltéalo}] durante {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Calienta muy bien {el oil} en un wok o una sartén. ]Ve agregando {el leafy} poco a poco y {leafy=saltéalo} unos {time}, hasta que {leafy=esté tierno}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}Calienta muy bien {el oil} en un wok o una sartén. //{?hard+firm+quick+leafy}Haz un hueco en el centro de la sartén. ]Vierte {el eggs} y {eggs=remuévelo} hasta que {eggs=cuaje/cuajen}."
  toss: "[{!raw+seared+sea+hard+firm+quick+leafy+eggs}Calienta muy bien {el oil} en un wok o una sartén. ][Añade {el aromatic} y remueve durante un minuto. ]Incorpora [{?hard+firm+quick+leafy+eggs+ready}{el grain+protein}//{el grain}] y saltea a fuego fuerte durante {time}, separando bien los granos, hasta que todo esté muy caliente. [Agrega {el soy-sauce+sauce} y mezcla. ]Prueba el arroz y sazónalo con {salt+pepper}.[ Sírvelo con {el herb} por encima.]"
  tips: ["{!aromatic}Para darle más sabor, saltea un poco de {garlic+ginger} justo antes de añadir el arroz.", "Queda más suelto con arroz del día anterior. Guárdalo en la nevera antes de que pase una hora desde la cocción y recaliéntalo solo una vez."]
  serve: "Con {cucumber.sg} en rodajas y un toque de picante."
pt:
  title: "Arroz frito[ com {protein+veg}// com {eggs.sg}]"
  boil: "Lave {o uncooked} e cozinhe-o em bastante água com sal por cerca de {time}, até ficar al dente. Escorra-o bem, espalhe-o em uma travessa e deixe secar por {time2}."
  sear: "Aqueça bem metade {do oil} em um wok ou frigideira. Frite {o protein} por {time}, até [{?raw}{protein=dourar e ficar} bem {protein=cozido}//{?sea}{protein=ficar opaco}//{protein=dourar}].[{?hard+firm+quick+leafy+eggs} {protein=Passe-o} para um prato, reserve e aqueça o restante {do oil}.// Regue com o restante {do oil}.]"
  steam: "[{!raw+seared+sea}Aqueça bem {o oil} em um wok ou frigideira. ]Salteie {o hard} por cerca de dois minutos. Junte um pouco de água, tampe e cozinhe por {time}, até {hard=ficar} quase {hard=macio}. Destampe e deixe a água evaporar.[{?firm} Reserve em um prato e, se for preciso, acrescente mais um pouco de {oil}.]"
  fry: "[{!raw+seared+sea+hard}Aqueça bem {o oil} em um wok ou frigideira. ]Junte {o firm} e salteie em fogo alto por {time}, até {firm=ficar macio}, mas ainda {firm=firme}. Se começar a grudar, pingue um pouco de água.[ Acrescente {o hard} que reservou.]"
  last: "[{!raw+seared+sea+hard+firm}Aqueça bem {o oil} em um wok ou frigideira. ]Adicione {o quick} e cozinhe por {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Aqueça bem {o oil} em um wok ou frigideira. ]Adicione {o leafy} aos poucos e refogue por cerca de {time}, até {leafy=murchar e ficar macio}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}Aqueça bem {o oil} em um wok ou frigideira. //{?hard+firm+quick+leafy}Empurre tudo para um lado. ]Despeje {o eggs} e mexa até {eggs=ficar firme}."
  toss: "[{!raw+seared+sea+hard+firm+quick+leafy+eggs}Aqueça bem {o oil} em um wok ou frigideira. ][Adicione {o aromatic} e mexa por um minuto. ]Acrescente [{?hard+firm+quick+leafy+eggs+ready}{o grain+protein}//{o grain}] e salteie em fogo alto por {time}, soltando os grãos, até ficar tudo bem quente. [Junte {o soy-sauce+sauce} e misture. ]Prove e tempere com {salt+pepper}.[ Finalize com {o herb}.]"
  tips: ["{!aromatic}Para dar mais sabor, junte um pouco de {garlic+ginger} no último minuto.", "O arroz da véspera fica mais solto. Depois de cozinhá-lo, não espere mais de uma hora para guardá-lo na geladeira, e reaqueça-o apenas uma vez."]
  serve: "Com {cucumber.sg} em rodelas e, se gostar, um pouco de molho picante."
fr:
  title: "Riz sauté[ {au protein+veg}// {au eggs}]"
  boil: "Rincez {le uncooked} et faites-le cuire environ {time} dans un grand volume d'eau bouillante salée. Égouttez-le, étalez-le sur un plateau et laissez-le sécher {time2}."
  sear: "Faites chauffer la moitié {du oil} à feu vif dans un wok ou une poêle. Faites-y revenir {le protein} {time}, jusqu'à ce [{?raw}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} tout juste {protein=cuit}//{protein=qu'il soit doré}].[{?hard+firm+quick+leafy+eggs} Réservez-{protein|le|la|les|les} sur une assiette, puis faites chauffer le reste {du oil}.// Versez le reste {du oil}.]"
  steam: "[{!raw+seared+sea}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le hard}, puis faites-{hard|le|la|les|les} sauter deux minutes. Versez un bon filet d'eau, couvrez et laissez cuire {time}, jusqu'à ce {hard=qu'il soit} presque {hard=tendre}. Retirez le couvercle et laissez l'eau s'évaporer.[{?firm} Réservez {le hard} sur une assiette et remettez un peu {de oil} si nécessaire.]"
  fry: "[{!raw+seared+sea+hard}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le firm}, puis faites-{firm|le|la|les|les} sauter {time}[{?raw+seared+sea+hard} à feu vif], jusqu'à ce {firm=qu'il soit} tout juste {firm=tendre}. Si le fond commence à attacher, versez un filet d'eau.[ Remettez ensuite {le hard} dans le wok ou la poêle.]"
  last: "[{!raw+seared+sea+hard+firm}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le quick}, puis laissez cuire {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le leafy} poignée par poignée et faites-{leafy|le|la|les|les} cuire environ {time} en remuant, jusqu'à ce {leafy=qu'il soit tendre}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. //{?hard+firm+quick+leafy}Repoussez le tout sur les côtés. ]Versez {le eggs}[{?hard+firm+quick+leafy} au centre] et remuez jusqu'à ce {eggs=qu'il soit} tout juste {eggs=cuit}."
  toss: "[{!raw+seared+sea+hard+firm+quick+leafy+eggs}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ][Ajoutez {le aromatic}, puis faites revenir une minute en remuant. ][{?aromatic}Incorporez//Ajoutez] [{?hard+firm+quick+leafy+eggs+ready}{le grain+protein}//{le grain}], puis faites sauter {time} à feu vif en séparant bien les grains, jusqu'à ce que le tout soit très chaud. [Ajoutez {le soy-sauce+sauce}, puis mélangez. ]Goûtez, puis assaisonnez {de salt+pepper}.[ Parsemez {de herb}.]"
  tips: ["{!aromatic}Pour plus de goût, ajoutez un peu {de garlic+ginger} à la dernière minute de cuisson.", "Le riz de la veille est idéal. Mettez-le au réfrigérateur dans l'heure qui suit sa cuisson et ne le réchauffez qu'une fois."]
  serve: "Avec des rondelles {de cucumber.sg} et, si vous aimez, un condiment pimenté."
de:
  title: "Gebratener Reis[ mit {veg} und {raw.sg}// mit {raw.sg}// mit {protein+veg}// mit {eggs.sg}]"
  boil: "{Den uncooked} waschen und in reichlich Salzwasser etwa {time} bissfest kochen. Abgießen, auf einem Blech ausbreiten und {time2} ausdampfen lassen."
  sear: "Die Hälfte {vom oil} im Wok oder in einer Pfanne stark erhitzen. {Den protein} darin {time} [{?raw}braten, bis {protein|er|sie|es|sie} gebräunt und durchgegart {protein=ist/sind}//{?sea}braten, bis {protein|er|sie|es|sie} gerade gar {protein=ist/sind}//anbraten].[{?hard+firm+quick+leafy+eggs} Herausnehmen und beiseitestellen, dann den Rest {vom oil} erhitzen.// Den Rest {vom oil} zugießen.]"
  steam: "[{!raw+seared+sea}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den hard} unter Rühren kurz anbraten. Einen guten Schuss Wasser angießen und das Gemüse zugedeckt {time} bissfest dünsten. Dann den Deckel abnehmen und das Wasser verdampfen lassen.[{?firm} Das Gemüse herausnehmen und bei Bedarf noch etwas {oil} erhitzen.]"
  fry: "[{!raw+seared+sea+hard}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den firm} hineingeben und bei starker Hitze {time} unter ständigem Rühren braten. Falls das Gemüse ansetzt, einen Schuss Wasser angießen.[ Dann {den hard} wieder untermischen.]"
  last: "[{!raw+seared+sea+hard+firm}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den quick} zugeben und {time} unter Rühren braten."
  wilt: "[{!raw+seared+sea+hard+firm+quick}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den leafy} nach und nach zugeben und unter Rühren etwa {time} dünsten, bis {leafy|er|sie|es|sie} zusammengefallen {leafy=ist/sind}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}{Den oil} im Wok oder in einer Pfanne stark erhitzen. //{?hard+firm+quick+leafy}Alles an den Rand schieben. ]{Den eggs} [{?hard+firm+quick+leafy}in die Mitte geben//hineingeben] und unter Rühren stocken lassen."
  toss: "[{!raw+seared+sea+hard+firm+quick+leafy+eggs}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ][{Den aromatic} hinzufügen und eine Minute unter Rühren anbraten. ][{?hard+firm+quick+leafy+eggs+ready}{Den grain+protein}//{Den grain}] zugeben und bei starker Hitze {time} unter Wenden braten, bis die Körner locker und durch und durch heiß sind. [{Den soy-sauce+sauce} untermischen. ]Mit {salt+pepper} abschmecken[ und mit {herb} bestreuen]."
  tips: ["{!aromatic}Wer es würziger mag, brät in der letzten Minute etwas {garlic+ginger} mit.", "Am besten eignet sich Reis vom Vortag. Er sollte nach dem Kochen innerhalb einer Stunde in den Kühlschrank kommen und nur einmal aufgewärmt werden."]
  serve: "Dazu passen ein paar Scheiben {cucumber.sg} und eine scharfe Sauce."
it:
  title: "Riso saltato[ con {veg} e {raw.sg}// con {raw.sg}// con {protein+veg}// con {eggs}]"
  boil: "Sciacquate {il uncooked} e lessatelo al dente in abbondante acqua salata per circa {time}. Scolatelo, allargatelo su un vassoio e fatelo asciugare per {time2}."
  sear: "Scaldate bene metà {del oil} in un wok o in una padella. Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw}{protein=è dorato} e ben {protein=cotto}//{?sea}{protein=è cotto} al punto giusto//{protein=è dorato}].[{?hard+firm+quick+leafy+eggs} {protein=Trasferitelo} in un piatto e aggiungete in padella il resto {del oil}.// Versate il resto {del oil}.]"
  steam: "[{!raw+seared+sea}Scaldate bene {il oil} in un wok o in una padella. ]Fate saltare {il hard} per un paio di minuti. Bagnate con un po' d'acqua, coprite e cuocete per {time}, finché {hard=è} quasi {hard=tenero}. Togliete il coperchio e lasciate evaporare il liquido.[{?firm} Mettete da parte {il hard} e, se la padella è asciutta, ungetela con un altro po' di {oil}.]"
  fry: "[{!raw+seared+sea+hard}Scaldate bene {il oil} in un wok o in una padella. ]Unite {il firm} e {firm=fatelo} saltare per {time} a fuoco alto, senza {firm=cuocerlo} troppo. Se {firm=tende/tendono} ad attaccarsi, bagnate con un goccio d'acqua.[ Rimettete in padella {il hard}.]"
  last: "[{!raw+seared+sea+hard+firm}Scaldate bene {il oil} in un wok o in una padella. ]Aggiungete {il quick} e cuocete per {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Scaldate bene {il oil} in un wok o in una padella. ][{?quick}Unite anche//Aggiungete] {il leafy} una manciata alla volta e {leafy=cuocetelo} per circa {time}, mescolando, finché {leafy=è tenero}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}Scaldate bene {il oil} in un wok o in una padella. //{?hard+firm+quick+leafy}Spostate il tutto verso i bordi della padella. ]Versate {il eggs} e {eggs=strapazzatelo} finché {eggs=si rapprende/rapprendono}."
  toss: "[{!raw+seared+sea+hard+firm+quick+leafy+eggs}Scaldate bene {il oil} in un wok o in una padella. ][Unite {il aromatic} e fate insaporire per un minuto. ]Mettete in padella [{?hard+firm+quick+leafy+eggs+ready}{il grain+protein}//{il grain}] e fate saltare per {time} a fuoco alto, separando bene i chicchi, finché il tutto è ben caldo. [Condite con {il soy-sauce+sauce}. ]Assaggiate e regolate di {salt+pepper}.[ Completate con {il herb}.]"
  tips: ["{!aromatic}Per dare più sapore, unite un po' di {garlic+ginger} nell'ultimo minuto di cottura.", "Il riso del giorno prima è l'ideale: mettetelo in frigorifero entro un'ora dalla cottura e riscaldatelo una volta sola."]
  serve: "Con qualche fettina di {cucumber.sg} e, se vi piace, un condimento piccante."
pt-PT:
  title: "Arroz frito[ com {protein+veg}// com {eggs.sg}]"
  boil: "Lave {o uncooked} e coza-o em bastante água com sal durante cerca de {time}, até ficar al dente. Escorra-o bem, espalhe-o numa travessa e deixe secar durante {time2}."
  sear: "Aqueça bem metade {do oil} num wok ou frigideira. Frite {o protein} durante {time}, até [{?raw}{protein=dourar e ficar} bem {protein=cozinhado}//{?sea}{protein=ficar opaco}//{protein=dourar}].[{?hard+firm+quick+leafy+eggs} {protein=Passe-o} para um prato, reserve e aqueça o resto {do oil}.// Regue com o resto {do oil}.]"
  steam: "[{!raw+seared+sea}Aqueça bem {o oil} num wok ou frigideira. ]Salteie {o hard} durante cerca de dois minutos. Junte um pouco de água, tape e deixe cozinhar durante {time}, até {hard=ficar} quase {hard=macio}. Destape e deixe a água evaporar.[{?firm} Reserve num prato e, se for preciso, acrescente mais um pouco de {oil}.]"
  fry: "[{!raw+seared+sea+hard}Aqueça bem {o oil} num wok ou frigideira. ]Junte {o firm} e salteie em lume forte durante {time}, até {firm=ficar macio}, mas ainda {firm=firme}. Se começar a pegar ao fundo, deite um pouco de água.[ Acrescente {o hard} que reservou.]"
  last: "[{!raw+seared+sea+hard+firm}Aqueça bem {o oil} num wok ou frigideira. ]Adicione {o quick} e deixe cozinhar durante {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Aqueça bem {o oil} num wok ou frigideira. ]Adicione {o leafy} aos poucos e salteie durante cerca de {time}, até {leafy=murchar e ficar macio}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}Aqueça bem {o oil} num wok ou frigideira. //{?hard+firm+quick+leafy}Afaste tudo para um lado. ]Deite {o eggs} e mexa até {eggs=ficar firme}."
  toss: "[{!raw+seared+sea+hard+firm+quick+leafy+eggs}Aqueça bem {o oil} num wok ou frigideira. ][Adicione {o aromatic} e mexa durante um minuto. ]Acrescente [{?hard+firm+quick+leafy+eggs+ready}{o grain+protein}//{o grain}] e salteie em lume forte durante {time}, soltando os bagos, até ficar tudo bem quente. [Junte {o soy-sauce+sauce} e envolva. ]Prove e tempere com {salt+pepper}.[ Termine com {o herb}.]"
  tips: ["{!aromatic}Para dar mais sabor, junte um pouco de {garlic+ginger} no último minuto.", "O arroz da véspera fica mais solto. Depois de o cozer, não espere mais de uma hora para o guardar no frigorífico, e reaqueça-o apenas uma vez."]
  serve: "Com {cucumber.sg} em rodelas e, se gostar, um pouco de picante."
