family: stir-fry
home: [CN, TH, VN, US, CA, GB, AU, PE, DE]
serves: 4
prep: 2
needs: [veg, protein]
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
items:
  oil: 3 tbsp, minor
  soy: soy-sauce or tamari or teriyaki-sauce or oyster-sauce 3 tbsp
  water: 4 tbsp, minor
slots:
  protein:
    pick: 0-1
    role: core
    use: [stir-fry-protein]
  veg:
    pick: 1-2
    role: core
    usually: 2
    use: [stir-fry-veg]
  more:
    pick: 0-2
    use: [stir-fry-extra]
  base:
    pick: 0-1
    role: minor
    from:
      onion: 1, wedges, 3 min, as firm
  aromatic:
    pick: 0-3
    seasoning: true
    usually: 2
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
  grain: { pick: 0-1, role: minor, from: { rice: 280 g } }
  sweet:
    pick: 0-1
    role: minor
    usually: 1
    from: { sugar: 1 tsp, honey: 1 tsp, brown-sugar: 1 tsp }
  starch:
    pick: 0-1
    role: minor
    usually: 1
    from: { cornstarch: 2 tsp, potato-starch: 2 tsp }
steps:
  cook-rice: 12 + 5, of rice, if grain
  mix: 1, during
  sear: protein + 1, if raw seared sea, during
  steam: hard + 2, if hard, during
  fry: firm, by-load, if firm, during
  last: quick, by-load, if quick, during
  wilt: leafy, by-load, if leafy, during
  toss: 2, during
en:
  title: "{protein+veg.sg} stir-fry"
  mix: "[{?grain}Meanwhile, make//Make] the sauce by mixing {the soy+sauce+starch+sweet} with {the water} in a small bowl."
  sear: "Heat half of {the oil} in a wok or frying pan until very hot. Fry {the protein} for {time}, until [{?raw}golden and cooked through//{?sea}just opaque//lightly browned]. Transfer to a plate and add the rest of {the oil} to the pan."
  steam: "[{!raw+seared+sea}Heat {the oil} in a wok or frying pan until very hot. ]Stir-fry {the hard} for a couple of minutes. Add a good splash of water, cover and steam for {time}, until almost tender, then uncover and let the water cook off.[{?firm} Transfer to a plate, and add a little more {oil} if the pan is dry.]"
  fry: "[{!raw+seared+sea+hard}Heat {the oil} in a wok or frying pan until very hot. ]Add {the firm} and stir-fry over a high heat for {time}, until just tender. Add a splash of water if anything sticks.[ Return {the hard} to the pan.]"
  last: "[{!raw+seared+sea+hard+firm}Heat {the oil} in a wok or frying pan until very hot. ]Add {the quick} and stir-fry for {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Heat {the oil} in a wok or frying pan until very hot. ]Add {the leafy} a handful at a time and stir until wilted and tender, about {time}."
  toss: "[Add {the aromatic} and stir for a minute. ][{?ready}Add {the protein}. //Return {the protein} to the pan. ]Pour in the sauce and toss for {time}, until everything is hot and well coated.[ Scatter with {the herb}.][ Serve with {the grain}.]"
  tips: "Cut everything up before you heat the pan: once you start, the cooking goes very quickly."
  serve: "{!grain}[{?protein}With steamed rice.//As a side dish, or with steamed rice as a light meal.]"
es:
  title: "Wok de [{protein}[ con {veg}]//{veg}]"
  mix: "[{?grain}Mientras tanto, prepara//Prepara] la salsa: mezcla en una taza {el soy+sauce+starch+sweet} con {el water}."
  sear: "Calienta muy bien la mitad {del oil} en un wok o una sartén y saltea {el protein} durante {time}, hasta que [{?raw}{protein=esté dorado} y bien {protein=cocinado} por dentro//{?sea}{protein=cambie/cambien} de color//{protein=se dore/doren}]. {protein=Resérvalo} en un plato y calienta el resto {del oil}."
  steam: "[{!raw+seared+sea}Calienta muy bien {el oil} en un wok o una sartén y saltea//Saltea] {el hard} un par de minutos. Añade un buen chorro de agua, tapa y cocina durante {time}, hasta que {hard=esté} casi {hard=tierno}. Destapa y deja que se evapore el agua.[{?firm} Reserva {el hard} en un plato y, si hace falta, echa un poco más de {oil} en la sartén.]"
  fry: "[{!raw+seared+sea+hard}Calienta muy bien {el oil} en un wok o una sartén y saltea {el firm}//Añade {el firm} y {firm=saltéalo}] a fuego fuerte durante {time}, hasta que {firm=empiece} a ablandarse. Si {firm=se pega/pegan}, echa un chorrito de agua.[ Incorpora de nuevo {el hard}.]"
  last: "[{!raw+seared+sea+hard+firm}Calienta muy bien {el oil} en un wok o una sartén y saltea {el quick}//Agrega {el quick} y {quick=saltéalo}] durante {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Calienta muy bien {el oil} en un wok o una sartén. ]Ve agregando {el leafy} poco a poco y {leafy=saltéalo} unos {time}, hasta que {leafy=esté tierno}."
  toss: "[Añade {el aromatic} y remueve durante un minuto. ][{?ready}Incorpora {el protein}. //Devuelve {el protein} a la sartén. ]Vierte la salsa que has preparado y saltea durante {time}, hasta que todo esté caliente y bien impregnado.[ Esparce {el herb} por encima.][ Sirve con {el grain}.]"
  tips: "Ten todos los ingredientes cortados antes de encender el fuego, porque después no tendrás tiempo."
  serve: "{!grain}[{?protein}Con arroz blanco.//Como guarnición o como plato ligero, con arroz blanco.]"
es-MX:
  title: "Salteado oriental de [{protein}[ con {veg}]//{veg}]"
pt:
  title: "[{protein} {protein=salteado}[ com {veg}]//{veg} {veg=salteado} no wok]"
  mix: "[{?grain}Enquanto isso, prepare//Prepare] o molho: em uma tigela pequena, misture {o soy+sauce+starch+sweet} com {o water}."
  sear: "Aqueça bem metade {do oil} em um wok ou frigideira. Frite {o protein} por {time}, até [{?raw}{protein=dourar e ficar} bem {protein=cozido}//{?sea}{protein=ficar opaco}//{protein=dourar}]. {protein=Passe-o} para um prato, reserve e aqueça o restante {do oil}."
  steam: "[{!raw+seared+sea}Aqueça bem {o oil} em um wok ou frigideira. ]Salteie {o hard} por cerca de dois minutos. Junte um pouco de água, tampe e cozinhe por {time}, até {hard=ficar} quase {hard=macio}. Destampe e deixe a água evaporar.[{?firm} Reserve em um prato e, se for preciso, acrescente mais um pouco de {oil}.]"
  fry: "[{!raw+seared+sea+hard}Aqueça bem {o oil} em um wok ou frigideira. ]Junte {o firm} e salteie em fogo alto por {time}, até {firm=ficar macio}, mas ainda {firm=firme}. Se começar a grudar, pingue um pouco de água.[ Acrescente {o hard} que reservou.]"
  last: "[{!raw+seared+sea+hard+firm}Aqueça bem {o oil} em um wok ou frigideira. ]Adicione {o quick} e cozinhe por {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Aqueça bem {o oil} em um wok ou frigideira. ]Adicione {o leafy} aos poucos e refogue por cerca de {time}, até {leafy=murchar e ficar macio}."
  toss: "[Junte {o aromatic} e mexa por um minuto. ][{?raw+seared+sea}Acrescente {o protein} que reservou. //Acrescente {o protein}. ]Regue com o molho e salteie por {time}, misturando os ingredientes, até ficar tudo bem quente.[ Finalize com {o herb}.][ Sirva com {o grain}.]"
  tips: "Deixe todos os ingredientes cortados antes de acender o fogo, porque o preparo é muito rápido."
  serve: "{!grain}[{?protein}Com arroz soltinho.//Como acompanhamento ou como refeição leve, com arroz.]"
pt-PT:
  sear: "Aqueça bem metade {do oil} num wok ou frigideira. Frite {o protein} durante {time}, até [{?raw}{protein=dourar e ficar} bem {protein=cozinhado}//{?sea}{protein=ficar opaco}//{protein=dourar}]. {protein=Passe-o} para um prato, reserve e aqueça o resto {do oil}."
  steam: "[{!raw+seared+sea}Aqueça bem {o oil} num wok ou frigideira. ]Salteie {o hard} durante cerca de dois minutos. Junte um pouco de água, tape e deixe cozinhar durante {time}, até {hard=ficar} quase {hard=macio}. Destape e deixe a água evaporar.[{?firm} Reserve num prato e, se for preciso, acrescente mais um pouco de {oil}.]"
  fry: "[{!raw+seared+sea+hard}Aqueça bem {o oil} num wok ou frigideira. ]Junte {o firm} e salteie em lume forte durante {time}, até {firm=ficar macio}, mas ainda {firm=firme}. Se começar a pegar ao fundo, deite um pouco de água.[ Acrescente {o hard} que reservou.]"
  last: "[{!raw+seared+sea+hard+firm}Aqueça bem {o oil} num wok ou frigideira. ]Adicione {o quick} e deixe cozinhar durante {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Aqueça bem {o oil} num wok ou frigideira. ]Adicione {o leafy} aos poucos e salteie durante cerca de {time}, até {leafy=murchar e ficar macio}."
  tips: "Corte todos os ingredientes antes de acender o lume, porque a confeção é muito rápida."
  toss: "[Junte {o aromatic} e mexa durante um minuto. ][{?raw+seared+sea}Acrescente {o protein} que reservou. //Acrescente {o protein}. ]Regue com o molho e salteie durante {time}, envolvendo os ingredientes, até ficar tudo bem quente.[ Termine com {o herb}.][ Sirva com {o grain}.]"
fr:
  title: "Wok [{de protein}[ {au veg}]//{de veg}]"
  mix: "[{?grain}Pendant ce temps, préparez//Préparez] la sauce : dans un bol, mélangez {le soy+sauce+starch+sweet} avec {le water}."
  sear: "Faites chauffer la moitié {du oil} à feu vif dans un wok ou une poêle. Faites-y revenir {le protein} {time}, jusqu'à ce [{?raw}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} tout juste {protein=cuit}//{protein=qu'il soit doré}]. Réservez-{protein|le|la|les|les} sur une assiette, puis faites chauffer le reste {du oil}."
  steam: "[{!raw+seared+sea}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le hard}, puis faites-{hard|le|la|les|les} sauter deux minutes. Versez un bon filet d'eau, couvrez et laissez cuire {time}, jusqu'à ce {hard=qu'il soit} presque {hard=tendre}. Retirez le couvercle et laissez l'eau s'évaporer.[{?firm} Réservez {le hard} sur une assiette et remettez un peu {de oil} si nécessaire.]"
  fry: "[{!raw+seared+sea+hard}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le firm}, puis faites-{firm|le|la|les|les} sauter {time}[{?raw+seared+sea+hard} à feu vif], jusqu'à ce {firm=qu'il soit} tout juste {firm=tendre}. Si le fond commence à attacher, versez un filet d'eau.[ Remettez ensuite {le hard} dans le wok ou la poêle.]"
  last: "[{!raw+seared+sea+hard+firm}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le quick}, puis laissez cuire {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le leafy} poignée par poignée et faites-{leafy|le|la|les|les} cuire environ {time} en remuant, jusqu'à ce {leafy=qu'il soit tendre}."
  toss: "[Ajoutez {le aromatic}, puis faites revenir une minute en remuant. ][Incorporez {le protein}. ]Versez la sauce et faites sauter le tout {time}, jusqu'à ce que les ingrédients soient chauds et bien enrobés.[ Parsemez {de herb}.][ Servez avec {le grain}.]"
  tips: "Découpez tous les ingrédients avant d'allumer le feu, car la cuisson est très rapide."
  serve: "{!grain}[{?protein}Avec du riz nature.//En accompagnement, ou en plat léger avec du riz nature.]"
fr-CA:
  title: "Sauté [{de protein}[ {au veg}]//{de veg}]"
de:
  title: "[{?pork-escalope}Schweinefleisch[ mit {veg}]//{protein}[ mit {veg}]//{veg}] aus dem Wok"
  mix: "[{?grain}Inzwischen für//Für] die Sauce {den soy+sauce+starch+sweet} mit {dem water} verrühren."
  sear: "Die Hälfte {vom oil} im Wok oder in einer Pfanne stark erhitzen. [{?pork-escalope}Die Fleischstreifen darin {time} braten, bis sie gebräunt und durchgegart sind//{Den protein} darin {time} [{?raw}braten, bis {protein|er|sie|es|sie} gebräunt und durchgegart {protein=ist/sind}//{?sea}braten, bis {protein|er|sie|es|sie} gerade gar {protein=ist/sind}//anbraten]]. Herausnehmen und beiseitestellen, dann den Rest {vom oil} erhitzen."
  steam: "[{!raw+seared+sea}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den hard} unter Rühren kurz anbraten. Einen guten Schuss Wasser angießen und das Gemüse zugedeckt {time} bissfest dünsten. Dann den Deckel abnehmen und das Wasser verdampfen lassen.[{?firm} Das Gemüse herausnehmen und bei Bedarf noch etwas {oil} erhitzen.]"
  fry: "[{!raw+seared+sea+hard}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den firm} hineingeben und bei starker Hitze {time} unter ständigem Rühren braten. Falls das Gemüse ansetzt, einen Schuss Wasser angießen.[ Dann {den hard} wieder untermischen.]"
  last: "[{!raw+seared+sea+hard+firm}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den quick} zugeben und {time} unter Rühren braten."
  wilt: "[{!raw+seared+sea+hard+firm+quick}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den leafy} nach und nach zugeben und unter Rühren etwa {time} dünsten, bis {leafy|er|sie|es|sie} zusammengefallen {leafy=ist/sind}."
  toss: "[{Den aromatic} hinzufügen und eine Minute mitbraten. ][{?pork-escalope}Die Fleischstreifen wieder untermischen. //{Den protein} [{!ready}wieder ]untermischen. ]Die Sauce angießen und alles {time} schwenken, bis es heiß und gleichmäßig überzogen ist.[ Mit {herb} bestreuen[ und mit {dem grain} servieren].// Mit {dem grain} servieren.]"
  tips: "Am besten alle Zutaten schneiden und bereitstellen, bevor der Wok heiß ist, denn danach geht es sehr schnell."
  serve: "{!grain}[{?protein}Dazu passt Reis.//Schmeckt als Beilage oder mit Reis als leichtes Hauptgericht.]"
it:
  title: "[{protein} {protein=saltato} al wok[ con {veg}]//{veg} {veg=saltato} al wok]"
  mix: "[{?grain}Intanto preparate//Preparate] il condimento: in una ciotolina mescolate {il soy+sauce+starch+sweet} con {il water}."
  sear: "Scaldate bene metà {del oil} in un wok o in una padella. Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw}{protein=è dorato} e ben {protein=cotto}//{?sea}{protein=è cotto} al punto giusto//{protein=è dorato}]. {protein=Trasferitelo} in un piatto e aggiungete in padella il resto {del oil}."
  steam: "[{!raw+seared+sea}Scaldate bene {il oil} in un wok o in una padella. ]Fate saltare {il hard} per un paio di minuti. Bagnate con un po' d'acqua, coprite e cuocete per {time}, finché {hard=è} quasi {hard=tenero}. Togliete il coperchio e lasciate evaporare il liquido.[{?firm} Mettete da parte {il hard} e, se la padella è asciutta, ungetela con un altro po' di {oil}.]"
  fry: "[{!raw+seared+sea+hard}Scaldate bene {il oil} in un wok o in una padella. ]Unite {il firm} e {firm=fatelo} saltare per {time} a fuoco alto, senza {firm=cuocerlo} troppo. Se {firm=tende/tendono} ad attaccarsi, bagnate con un goccio d'acqua.[ Rimettete in padella {il hard}.]"
  last: "[{!raw+seared+sea+hard+firm}Scaldate bene {il oil} in un wok o in una padella. ]Aggiungete {il quick} e cuocete per {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Scaldate bene {il oil} in un wok o in una padella. ][{?quick}Unite anche//Aggiungete] {il leafy} una manciata alla volta e {leafy=cuocetelo} per circa {time}, mescolando, finché {leafy=è tenero}."
  toss: "[Unite {il aromatic} e fate insaporire per un minuto. ][{?raw+seared+sea}Rimettete in padella {il protein}, versate//Aggiungete {il protein}, versate//Versate] il condimento e fate saltare per {time}, finché tutti gli ingredienti sono ben caldi e insaporiti.[ Completate con {il herb}[ e servite con {il grain}].// Servite con {il grain}.]"
  tips: "Tagliate tutti gli ingredienti prima di accendere il fuoco: la cottura è così rapida che dopo non ne avrete il tempo."
  serve: "{!grain}[{?protein}Con riso bianco.//Come contorno oppure, con del riso bianco, come piatto leggero.]"
