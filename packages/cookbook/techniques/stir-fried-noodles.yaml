family: noodles
home: [CN, TH, JP, US, GB, AU, PE, BR, DE]
serves: 4
prep: 2
needs: [noodle, protein, veg, eggs]
apart:
  - [fiery, fiery]
  - [ginger, ground-ginger]
  - [nutty, nutty]
  - [fresh, fresh]
  - [salty, salty]
  - [salty, gochujang]
  - [leafy, leafy]
  - [coleslaw-mix, cabbage]
  - [coleslaw-mix, red-cabbage]
  - [coleslaw-mix, brussels-sprout]
  - [cabbage, red-cabbage]
  - [cabbage, brussels-sprout]
  - [mirin, rice-wine]
  - [rice-vinegar, lime-juice]
  - [sweet, mirin]
  - [sweet, sweet-chilli-sauce]
  - [sweet, hoisin-sauce]
  - [sweet, teriyaki-sauce]
  - [mixed-vegetables, veg]
  - [mixed-vegetables, more]
  - [baby-corn, sweetcorn]
  - [cauliflower, coleslaw-mix]
palettes: [chinese, japanese, korean, thai]
fewest: 3
items:
  oil: 3 tbsp, minor
  soy: soy-sauce or tamari or teriyaki-sauce or oyster-sauce 4 tbsp
slots:
  strands:
    pick: 1
    role: core
    from:
      egg-noodles: 300 g, as noodle
      rice-noodles: 300 g, as noodle
      ramen-noodles: 300 g, as noodle
      instant-noodles: 300 g, as noodle
      soba-noodles: 300 g, as noodle
      udon-noodles: 600 g, as noodle
      glass-noodles: 250 g, as noodle
      spaghetti: 320 g
  protein:
    pick: 0-1
    use: [stir-fry-protein]
    # Less than in a stir-fry, to leave room in the pan for the noodles.
    from:
      boneless-chicken: 350 g, strips, 6 min, as raw
      pork-tenderloin: 350 g, strips, 5 min, as raw
      pork-loin: 350 g, strips, 5 min, as raw
      pork-escalope: 350 g, strips, 5 min, as raw
      pork-shoulder: 350 g, strips, 5 min, as raw
  veg:
    pick: 0-2
    usually: 2
    use: [stir-fry-veg]
    from:
      bell-pepper: 320 g, strips, 4 min, as firm
      broccoli: 350 g, florets, 2 min, as hard
      carrot: 300 g, matchsticks, 4 min, as firm
      mushroom: 300 g, sliced, 6 min, as firm
      cabbage: 350 g, shredded, 5 min, as firm
      zucchini: 350 g, half-moons, 4 min, as firm
      green-bean: 300 g, bite-size, 4 min, as hard
      mixed-vegetables: 400 g, 5 min, as firm
      snow-pea: 250 g, trimmed, 3 min, as firm
      pak-choi: 400 g, sliced, 3 min, as firm
      cauliflower: 350 g, florets, 4 min, as hard
      eggplant: 350 g, sticks, 5 min, as hard
  more:
    pick: 0-1
    use: [stir-fry-extra]
  eggs:
    pick: 0-1
    from:
      egg: 3, beaten
  base:
    pick: 0-1
    role: minor
    from:
      onion: 1, sliced, 3 min, as firm
  aromatic:
    pick: 0-2
    seasoning: true
    usually: 1
    use: [stir-fry-aromatics]
  sauce:
    pick: 0-2
    seasoning: true
    use: [stir-fry-sauces]
  herb:
    pick: 0-2
    role: minor
    usually: 1
    use: [stir-fry-garnish]
  sweet:
    pick: 0-1
    role: minor
    usually: 1
    from: { sugar: 2 tsp, honey: 2 tsp, brown-sugar: 2 tsp }
steps:
  boil-noodles: 10, of strands
  sear: protein, if raw seared sea
  steam: hard + 2, if hard
  fry: firm, by-load, if firm
  last: quick, by-load, if quick
  wilt: leafy, by-load, if leafy
  scramble: 2, if eggs
  toss: 3
en:
  title: "Stir-fried {strands}[ with {protein+veg}// with {eggs.sg}]"
  sear: "Heat half of {the oil} in a wok or frying pan until very hot. Fry {the protein} for {time}, until [{?raw}golden and cooked through//{?sea}just opaque//lightly browned].[{?hard+firm+quick+leafy+eggs} Transfer to a plate and add the rest of {the oil} to the pan.// Add the rest of {the oil}.]"
  steam: "[{!raw+seared+sea}Heat {the oil} in a wok or frying pan until very hot. ]Stir-fry {the hard} for a couple of minutes. Add a good splash of water, cover and steam for {time}, until almost tender, then uncover and let the water cook off.[{?firm} Transfer to a plate, and add a little more {oil} if the pan is dry.]"
  fry: "[{!raw+seared+sea+hard}Heat {the oil} in a wok or frying pan until very hot. ]Add {the firm} and stir-fry over a high heat for {time}, until just tender. Add a splash of water if anything sticks.[ Return {the hard} to the pan.]"
  last: "[{!raw+seared+sea+hard+firm}Heat {the oil} in a wok or frying pan until very hot. ]Add {the quick} and stir-fry for {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Heat {the oil} in a wok or frying pan until very hot. ]Add {the leafy} a handful at a time and stir until wilted and tender, about {time}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}Heat {the oil} in a wok or frying pan until very hot. //{?hard+firm+quick+leafy}Push everything to one side. ]Pour in {the eggs} and stir until just set."
  toss: "[{!eggs}[{!raw+seared+sea+hard+firm+quick+leafy}Heat {the oil} in a wok or frying pan until very hot. ]][Add {the aromatic} and stir for a minute. ]Put [{?hard+firm+quick+leafy+eggs+ready}{the strands+protein}//{the strands}] in the pan, followed by {the soy+sauce+sweet}. Toss over a high heat with a splash of water for {time}, until hot and evenly coated.[ Scatter with {the herb}.]"
  tips: "After draining, toss {the strands} with a few drops of oil to prevent sticking."
  serve: "Straight away, in warm bowls."
es:
  title: "{strands} al wok[ con {veg} y {raw.sg}// con {raw.sg}// con {protein+veg}// con {eggs.sg}]"
  sear: "Calienta muy bien la mitad {del oil} en un wok o una sartén y saltea {el protein} durante {time}, hasta que [{?raw}{protein=esté dorado} y bien {protein=cocinado} por dentro//{?sea}{protein=cambie/cambien} de color//{protein=se dore/doren}].[{?hard+firm+quick+leafy+eggs} {protein=Resérvalo} en un plato y calienta el resto {del oil}.// Agrega el resto {del oil}.]"
  steam: "[{!raw+seared+sea}Calienta muy bien {el oil} en un wok o una sartén y saltea//Saltea] {el hard} un par de minutos. Añade un buen chorro de agua, tapa y cocina durante {time}, hasta que {hard=esté} casi {hard=tierno}. Destapa y deja que se evapore el agua.[{?firm} Reserva {el hard} en un plato y, si hace falta, echa un poco más de {oil} en la sartén.]"
  fry: "[{!raw+seared+sea+hard}Calienta muy bien {el oil} en un wok o una sartén y saltea {el firm}//Añade {el firm} y {firm=saltéalo}] a fuego fuerte durante {time}, hasta que {firm=empiece} a ablandarse. Si {firm=se pega/pegan}, echa un chorrito de agua.[ Incorpora de nuevo {el hard}.]"
  last: "[{!raw+seared+sea+hard+firm}Calienta muy bien {el oil} en un wok o una sartén y saltea {el quick}//Agrega {el quick} y {quick=saltéalo}] durante {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Calienta muy bien {el oil} en un wok o una sartén. ]Ve agregando {el leafy} poco a poco y {leafy=saltéalo} unos {time}, hasta que {leafy=esté tierno}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}Calienta muy bien {el oil} en un wok o una sartén. //{?hard+firm+quick+leafy}Haz un hueco en el centro de la sartén. ]Vierte {el eggs} y {eggs=remuévelo} hasta que {eggs=cuaje/cuajen}."
  toss: "[{!eggs}[{!raw+seared+sea+hard+firm+quick+leafy}Calienta muy bien {el oil} en un wok o una sartén. ]][Añade {el aromatic} y remueve durante un minuto. ]Incorpora [{?hard+firm+quick+leafy+eggs+ready}{el strands+protein}//{el strands}]. A continuación, agrega {el soy+sauce+sweet} junto con un chorrito de agua y saltea a fuego fuerte durante {time}, hasta que todo esté caliente y bien impregnado de salsa.[ Sirve con {el herb} por encima.]"
  tips: "Después de escurrir {el strands}, {strands=mézclalo} con unas gotas de aceite para que no {strands=se pegue/peguen}."
  serve: "Enseguida, en platos calientes."
pt:
  title: "{strands} {strands=salteado}[ com {protein+veg}// com {eggs.sg}]"
  sear: "Aqueça bem metade {do oil} em um wok ou frigideira. Frite {o protein} por {time}, até [{?raw}{protein=dourar e ficar} bem {protein=cozido}//{?sea}{protein=ficar opaco}//{protein=dourar}].[{?hard+firm+quick+leafy+eggs} {protein=Passe-o} para um prato, reserve e aqueça o restante {do oil}.// Regue com o restante {do oil}.]"
  steam: "[{!raw+seared+sea}Aqueça bem {o oil} em um wok ou frigideira. ]Salteie {o hard} por cerca de dois minutos. Junte um pouco de água, tampe e cozinhe por {time}, até {hard=ficar} quase {hard=macio}. Destampe e deixe a água evaporar.[{?firm} Reserve em um prato e, se for preciso, acrescente mais um pouco de {oil}.]"
  fry: "[{!raw+seared+sea+hard}Aqueça bem {o oil} em um wok ou frigideira. ]Junte {o firm} e salteie em fogo alto por {time}, até {firm=ficar macio}, mas ainda {firm=firme}. Se começar a grudar, pingue um pouco de água.[ Acrescente {o hard} que reservou.]"
  last: "[{!raw+seared+sea+hard+firm}Aqueça bem {o oil} em um wok ou frigideira. ]Adicione {o quick} e cozinhe por {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Aqueça bem {o oil} em um wok ou frigideira. ]Adicione {o leafy} aos poucos e refogue por cerca de {time}, até {leafy=murchar e ficar macio}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}Aqueça bem {o oil} em um wok ou frigideira. //{?hard+firm+quick+leafy}Empurre tudo para um lado. ]Despeje {o eggs} e mexa até {eggs=ficar firme}."
  toss: "[{!eggs}[{!raw+seared+sea+hard+firm+quick+leafy}Aqueça bem {o oil} em um wok ou frigideira. ]][Adicione {o aromatic} e mexa por um minuto. ]Acrescente [{?hard+firm+quick+leafy+eggs+ready}{o strands+protein}//{o strands}]. Junte {o soy+sauce+sweet}, regue com um pouco de água e salteie em fogo alto por {time}, até tudo ficar bem quente e envolvido no molho.[ Finalize com {o herb}.]"
  tips: "Depois de escorrer {o strands}, {strands=regue-o} com um fio de óleo para que não {strands=grude/grudem}."
  serve: "Sirva na hora, em pratos aquecidos."
fr:
  title: "{strands} {strands=sauté}[ {au protein+veg}// {au eggs}]"
  sear: "Faites chauffer la moitié {du oil} à feu vif dans un wok ou une poêle. Faites-y revenir {le protein} {time}, jusqu'à ce [{?raw}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} tout juste {protein=cuit}//{protein=qu'il soit doré}].[{?hard+firm+quick+leafy+eggs} Réservez-{protein|le|la|les|les} sur une assiette, puis faites chauffer le reste {du oil}.// Versez le reste {du oil}.]"
  steam: "[{!raw+seared+sea}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le hard}, puis faites-{hard|le|la|les|les} sauter deux minutes. Versez un bon filet d'eau, couvrez et laissez cuire {time}, jusqu'à ce {hard=qu'il soit} presque {hard=tendre}. Retirez le couvercle et laissez l'eau s'évaporer.[{?firm} Réservez {le hard} sur une assiette et remettez un peu {de oil} si nécessaire.]"
  fry: "[{!raw+seared+sea+hard}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le firm}, puis faites-{firm|le|la|les|les} sauter {time}[{?raw+seared+sea+hard} à feu vif], jusqu'à ce {firm=qu'il soit} tout juste {firm=tendre}. Si le fond commence à attacher, versez un filet d'eau.[ Remettez ensuite {le hard} dans le wok ou la poêle.]"
  last: "[{!raw+seared+sea+hard+firm}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le quick}, puis laissez cuire {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le leafy} poignée par poignée et faites-{leafy|le|la|les|les} cuire environ {time} en remuant, jusqu'à ce {leafy=qu'il soit tendre}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. //{?hard+firm+quick+leafy}Repoussez le tout sur les côtés. ]Versez {le eggs}[{?hard+firm+quick+leafy} au centre] et remuez jusqu'à ce {eggs=qu'il soit} tout juste {eggs=cuit}."
  toss: "[{!eggs}[{!raw+seared+sea+hard+firm+quick+leafy}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]][Ajoutez {le aromatic}, puis faites revenir une minute en remuant. ]Incorporez [{?hard+firm+quick+leafy+eggs+ready}{le strands+protein}//{le strands}], puis {le soy+sauce+sweet}. Versez un filet d'eau et faites sauter le tout {time} à feu vif, jusqu'à ce que les ingrédients soient chauds et bien enrobés de sauce.[ Parsemez {de herb}.]"
  tips: "Mélangez {le strands} avec un filet d'huile juste après l'égouttage : {strands|il ne collera|elle ne collera|ils ne colleront|elles ne colleront} pas."
  serve: "Sans attendre, dans des assiettes chaudes."
de:
  title: "Gebratene {strands}[ mit {protein+veg}// mit {eggs.sg}]"
  sear: "Die Hälfte {vom oil} im Wok oder in einer Pfanne stark erhitzen. {Den protein} darin {time} [{?raw}braten, bis {protein|er|sie|es|sie} gebräunt und durchgegart {protein=ist/sind}//{?sea}braten, bis {protein|er|sie|es|sie} gerade gar {protein=ist/sind}//anbraten].[{?hard+firm+quick+leafy+eggs} Herausnehmen und beiseitestellen, dann den Rest {vom oil} erhitzen.// Den Rest {vom oil} zugießen.]"
  steam: "[{!raw+seared+sea}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den hard} unter Rühren kurz anbraten. Einen guten Schuss Wasser angießen und das Gemüse zugedeckt {time} bissfest dünsten. Dann den Deckel abnehmen und das Wasser verdampfen lassen.[{?firm} Das Gemüse herausnehmen und bei Bedarf noch etwas {oil} erhitzen.]"
  fry: "[{!raw+seared+sea+hard}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den firm} hineingeben und bei starker Hitze {time} unter ständigem Rühren braten. Falls das Gemüse ansetzt, einen Schuss Wasser angießen.[ Dann {den hard} wieder untermischen.]"
  last: "[{!raw+seared+sea+hard+firm}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den quick} zugeben und {time} unter Rühren braten."
  wilt: "[{!raw+seared+sea+hard+firm+quick}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den leafy} nach und nach zugeben und unter Rühren etwa {time} dünsten, bis {leafy|er|sie|es|sie} zusammengefallen {leafy=ist/sind}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}{Den oil} im Wok oder in einer Pfanne stark erhitzen. //{?hard+firm+quick+leafy}Alles an den Rand schieben. ]{Den eggs} [{?hard+firm+quick+leafy}in die Mitte geben//hineingeben] und unter Rühren stocken lassen."
  toss: "[{!eggs}[{!raw+seared+sea+hard+firm+quick+leafy}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]][{Den aromatic} hinzufügen und eine Minute unter Rühren anbraten. ][{?hard+firm+quick+leafy+eggs+ready}{Den strands+protein}//{Den strands}] zugeben und mit {dem soy+sauce+sweet} würzen. Einen Schuss Wasser angießen und alles bei starker Hitze {time} schwenken, bis es heiß und gleichmäßig mit Sauce überzogen ist.[ Mit {herb} bestreuen.]"
  tips: "{Den strands} nach dem Abgießen mit ein paar Tropfen Öl mischen, damit sie nicht zusammenkleben."
  serve: "Am besten sofort auf vorgewärmten Tellern servieren."
it:
  title: "{strands} {strands=saltato}[ con {veg} e {raw.sg}// con {raw.sg}// con {protein+veg}// con {eggs}]"
  sear: "Scaldate bene metà {del oil} in un wok o in una padella. Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw}{protein=è dorato} e ben {protein=cotto}//{?sea}{protein=è cotto} al punto giusto//{protein=è dorato}].[{?hard+firm+quick+leafy+eggs} {protein=Trasferitelo} in un piatto e aggiungete in padella il resto {del oil}.// Versate il resto {del oil}.]"
  steam: "[{!raw+seared+sea}Scaldate bene {il oil} in un wok o in una padella. ]Fate saltare {il hard} per un paio di minuti. Bagnate con un po' d'acqua, coprite e cuocete per {time}, finché {hard=è} quasi {hard=tenero}. Togliete il coperchio e lasciate evaporare il liquido.[{?firm} Mettete da parte {il hard} e, se la padella è asciutta, ungetela con un altro po' di {oil}.]"
  fry: "[{!raw+seared+sea+hard}Scaldate bene {il oil} in un wok o in una padella. ]Unite {il firm} e {firm=fatelo} saltare per {time} a fuoco alto, senza {firm=cuocerlo} troppo. Se {firm=tende/tendono} ad attaccarsi, bagnate con un goccio d'acqua.[ Rimettete in padella {il hard}.]"
  last: "[{!raw+seared+sea+hard+firm}Scaldate bene {il oil} in un wok o in una padella. ]Aggiungete {il quick} e cuocete per {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Scaldate bene {il oil} in un wok o in una padella. ][{?quick}Unite anche//Aggiungete] {il leafy} una manciata alla volta e {leafy=cuocetelo} per circa {time}, mescolando, finché {leafy=è tenero}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}Scaldate bene {il oil} in un wok o in una padella. //{?hard+firm+quick+leafy}Spostate il tutto verso i bordi della padella. ]Versate {il eggs} e {eggs=strapazzatelo} finché {eggs=si rapprende/rapprendono}."
  toss: "[{!eggs}[{!raw+seared+sea+hard+firm+quick+leafy}Scaldate bene {il oil} in un wok o in una padella. ]][Unite {il aromatic} e fate insaporire per un minuto. ]Aggiungete [{?hard+firm+quick+leafy+eggs+ready}{il strands+protein}//{il strands}], poi condite con {il soy+sauce+sweet}. Bagnate con un goccio d'acqua e fate saltare per {time} a fuoco alto, finché il tutto è caldo e ben insaporito.[ Completate con {il herb}.]"
  tips: "Dopo aver scolato {il strands}, {strands=conditelo} con un filo d'olio perché non {strands=si attacchi/attacchino}."
  serve: "Da portare subito in tavola, in piatti caldi."
pt-PT:
  title: "{strands} {strands=salteado}[ com {protein+veg}// com {eggs.sg}]"
  sear: "Aqueça bem metade {do oil} num wok ou frigideira. Frite {o protein} durante {time}, até [{?raw}{protein=dourar e ficar} bem {protein=cozinhado}//{?sea}{protein=ficar opaco}//{protein=dourar}].[{?hard+firm+quick+leafy+eggs} {protein=Passe-o} para um prato, reserve e aqueça o resto {do oil}.// Regue com o resto {do oil}.]"
  steam: "[{!raw+seared+sea}Aqueça bem {o oil} num wok ou frigideira. ]Salteie {o hard} durante cerca de dois minutos. Junte um pouco de água, tape e deixe cozinhar durante {time}, até {hard=ficar} quase {hard=macio}. Destape e deixe a água evaporar.[{?firm} Reserve num prato e, se for preciso, acrescente mais um pouco de {oil}.]"
  fry: "[{!raw+seared+sea+hard}Aqueça bem {o oil} num wok ou frigideira. ]Junte {o firm} e salteie em lume forte durante {time}, até {firm=ficar macio}, mas ainda {firm=firme}. Se começar a pegar ao fundo, deite um pouco de água.[ Acrescente {o hard} que reservou.]"
  last: "[{!raw+seared+sea+hard+firm}Aqueça bem {o oil} num wok ou frigideira. ]Adicione {o quick} e deixe cozinhar durante {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Aqueça bem {o oil} num wok ou frigideira. ]Adicione {o leafy} aos poucos e salteie durante cerca de {time}, até {leafy=murchar e ficar macio}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}Aqueça bem {o oil} num wok ou frigideira. //{?hard+firm+quick+leafy}Afaste tudo para um lado. ]Deite {o eggs} e mexa até {eggs=ficar firme}."
  tips: "Depois de escorrer {o strands}, {strands=regue-o} com um fio de óleo para que não {strands=cole/colem}."
