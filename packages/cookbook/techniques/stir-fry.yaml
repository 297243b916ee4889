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
  fry: firm, if firm, during
  last: quick, if quick, during
  wilt: leafy, if leafy, during
  toss: 2, during
en:
  title: "{protein+veg.sg} stir-fry"
  mix: "[{?grain}Meanwhile, make//Make] the sauce by mixing {the soy+sauce+starch+sweet} with {the water} in a small bowl."
  sear: "Heat half of {the oil} in a wok or frying pan until very hot. Fry {the protein} for {time}, until [{?raw}golden and cooked through//{?sea}just opaque//lightly browned]. Transfer to a plate and add the rest of {the oil} to the pan."
  steam: "[{!raw+seared+sea}Heat {the oil} in a wok or frying pan until very hot. ]Stir-fry {the hard} for a couple of minutes. Add a good splash of water, cover and steam for {time}, until almost tender, then uncover and let the water cook off.[{?firm} Transfer to a plate, and add a little more {oil} if the pan is dry.]"
  fry: "[{!raw+seared+sea+hard}Heat {the oil} in a wok or frying pan until very hot. ]Add {the firm} and stir-fry over a high heat for {time}, until just tender. Add a splash of water if anything catches.[ Return {the hard} to the pan.]"
  last: "[{!raw+seared+sea+hard+firm}Heat {the oil} in a wok or frying pan until very hot. ]Add {the quick} and stir-fry for {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Heat {the oil} in a wok or frying pan until very hot. ]Add {the leafy} a handful at a time and stir until wilted and tender, about {time}."
  toss: "[Add {the aromatic} and stir for a minute. ][{?ready}Add {the protein}. //Return {the protein} to the pan. ]Pour in the sauce and toss for {time}, until everything is hot and well coated.[ Scatter with {the herb}.][ Serve with {the grain}.]"
  tips: "Cut everything before you heat the pan: once you start, there is no time."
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
  title: "[{protein} {protein=salteado}[ com {veg.sg}]//{veg} {veg=salteado}] no wok"
  mix: "[{?grain}Enquanto isso, prepare//Prepare] o molho: misture em uma tigela {o soy+sauce+starch+sweet} com {o water}."
  sear: "Aqueça bem metade {do oil} em um wok ou frigideira. Frite {o protein} por {time}, até [{?raw}dourar e cozinhar por dentro//{?sea}perder a transparência//dourar]. Reserve em um prato e coloque na frigideira o restante {do oil}."
  steam: "[{!raw+seared+sea}Aqueça bem {o oil} em um wok ou frigideira. ]Salteie {o hard} por uns dois minutos. Junte um pouco de água, tampe e cozinhe por {time}, até {hard=ficar} quase no ponto. Depois deixe a água secar sem a tampa.[{?firm} Reserve em um prato e junte mais um pouco de {oil}, se precisar.]"
  fry: "[{!raw+seared+sea+hard}Aqueça bem {o oil} em um wok ou frigideira. ]Junte {o firm} e salteie por {time} em fogo alto, até {firm=ficar} no ponto. Se pegar no fundo, junte um pouco de água.[ Junte de novo {o hard}.]"
  last: "[{!raw+seared+sea+hard+firm}Aqueça bem {o oil} em um wok ou frigideira. ]Acrescente {o quick} e cozinhe por {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Aqueça bem {o oil} em um wok ou frigideira. ]Adicione {o leafy} aos punhados e mexa até murchar e {leafy=ficar macio}, cerca de {time}."
  toss: "[Junte {o aromatic} e mexa por um minuto. ][Acrescente {o protein}. ]Regue com o molho e salteie por {time}, até ficar tudo quente e brilhante.[ Finalize com {o herb}.][ Sirva com {o grain}.]"
  tips: "Deixe tudo cortado antes de acender o fogo: depois não dá tempo."
  serve: "{!grain}[{?protein}Com arroz soltinho.//Como acompanhamento ou como refeição leve, com arroz.]"
fr:
  title: "Wok [{de protein}[ {au veg}]//{de veg}]"
  mix: "[{?grain}Pendant ce temps, préparez//Préparez] la sauce : dans un bol, mélangez {le soy+sauce+starch+sweet} avec {le water}."
  sear: "Faites chauffer la moitié {du oil} à feu vif dans un wok ou une poêle. Faites-y revenir {le protein} {time}, jusqu'à ce [{?raw}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} tout juste {protein=cuit}//{protein=qu'il soit doré}]. Réservez-{protein|le|la|les|les} sur une assiette, puis faites chauffer le reste {du oil}."
  steam: "[{!raw+seared+sea}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le hard}, puis faites-{hard|le|la|les|les} sauter deux minutes. Versez un bon filet d'eau, couvrez et laissez cuire {time}, jusqu'à ce {hard=qu'il soit} presque {hard=tendre}. Retirez le couvercle et laissez l'eau s'évaporer.[{?firm} Réservez {le hard} sur une assiette et remettez un peu {de oil} si nécessaire.]"
  fry: "[{!raw+seared+sea+hard}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le firm}, puis faites-{firm|le|la|les|les} sauter {time}[{?raw+seared+sea+hard} à feu vif], jusqu'à ce {firm=qu'il soit} tout juste {firm=tendre}. Si le fond commence à attacher, versez un filet d'eau.[ Remettez ensuite {le hard} avec les autres légumes.]"
  last: "[{!raw+seared+sea+hard+firm}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le quick}, puis laissez cuire {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le leafy} poignée par poignée et faites-{leafy|le|la|les|les} cuire environ {time} en remuant, jusqu'à ce {leafy=qu'il soit tendre}."
  toss: "[Ajoutez {le aromatic}, puis faites revenir une minute en remuant. ][Incorporez {le protein}. ]Versez la sauce et faites sauter le tout {time}, jusqu'à ce que les ingrédients soient chauds et bien enrobés.[ Parsemez {de herb}.][ Servez avec {le grain}.]"
  tips: "Découpez tous les ingrédients avant d'allumer le feu, car la cuisson est très rapide."
  serve: "{!grain}[{?protein}Avec du riz nature.//En accompagnement, ou en plat léger avec du riz nature.]"
fr-CA:
  title: "Sauté [{de protein}[ {au veg}]//{de veg}]"
de:
  title: "[{protein}[ mit {veg}]//{veg}] aus dem Wok"
  mix: "[{?grain}Inzwischen für//Für] die Sauce {den soy+sauce+starch+sweet} mit {dem water} verrühren."
  sear: "Die Hälfte {vom oil} im Wok oder in einer Pfanne stark erhitzen. {Den protein} darin {time} [{?raw}goldbraun braten und ganz durchgaren//{?sea}braten, bis nichts mehr glasig ist//anbraten]. Herausnehmen und den Rest {vom oil} in die Pfanne geben."
  steam: "[{!raw+seared+sea}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den hard} unter Rühren kurz anbraten. Einen guten Schuss Wasser zugeben und zugedeckt {time} knapp gar dünsten. Dann das Wasser offen verdampfen lassen.[{?firm} Herausnehmen und bei Bedarf noch etwas {oil} zugeben.]"
  fry: "[{!raw+seared+sea+hard}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den firm} zugeben und bei starker Hitze {time} unter Rühren gerade gar braten. Setzt etwas an, einen Schuss Wasser zugeben.[ {Den hard} wieder zugeben.]"
  last: "[{!raw+seared+sea+hard+firm}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den quick} zugeben und {time} garen."
  wilt: "[{!raw+seared+sea+hard+firm+quick}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den leafy} portionsweise zugeben und unter Rühren zusammenfallen lassen, etwa {time}."
  toss: "[{Den aromatic} zugeben und eine Minute rühren. ][{Den protein} untermischen. ]Die Sauce angießen und {time} schwenken, bis alles heiß ist und glänzt.[ Mit {herb} bestreuen.][ Mit {dem grain} servieren.]"
  tips: "Alles fertig schneiden, bevor der Wok heiß wird: Danach geht es sehr schnell."
  serve: "{!grain}[{?protein}Dazu passt Reis.//Als Beilage oder mit Reis als leichtes Hauptgericht.]"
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
