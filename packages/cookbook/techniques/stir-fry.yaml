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
  sear: "Calienta muy bien la mitad {del oil} en un wok o una sartén. Saltea {el protein} {time}, hasta que [{?raw}{protein=esté dorado} y bien {protein=hecho} por dentro//{?sea}{protein=esté opaco}//{protein=se dore/doren}]. Reserva en un plato y añade a la sartén el resto {del oil}."
  steam: "[{!raw+seared+sea}Calienta muy bien {el oil} en un wok o una sartén. ]Saltea {el hard} un par de minutos. Añade un buen chorro de agua, tapa y cocina {time}, hasta que {hard=esté} casi en su punto. Destapa y deja que se evapore el agua.[{?firm} Reserva en un plato y añade un poco más de {oil} si hace falta.]"
  fry: "[{!raw+seared+sea+hard}Calienta muy bien {el oil} en un wok o una sartén. ]Añade {el firm} y saltea {time} a fuego fuerte, hasta que {firm=esté} en su punto. Si se pega, añade un chorrito de agua.[ Incorpora de nuevo {el hard}.]"
  last: "[{!raw+seared+sea+hard+firm}Calienta muy bien {el oil} en un wok o una sartén. ]Añade {el quick} y cocina {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Calienta muy bien {el oil} en un wok o una sartén. ]Agrega {el leafy} a puñados y remueve hasta que {leafy=esté tierno}, unos {time}."
  toss: "[Añade {el aromatic} y remueve un minuto. ][Agrega {el protein}. ]Vierte la salsa y saltea {time}, hasta que todo quede caliente y brillante.[ Termina con {el herb}.][ Sirve con {el grain}.]"
  tips: "Ten todo cortado antes de encender el fuego: después no da tiempo."
  serve: "{!grain}[{?protein}Con arroz blanco.//Como guarnición o como plato ligero, con arroz blanco.]"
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
  mix: "[{?grain}Pendant ce temps, préparez//Préparez] la sauce : dans un bol, délayez {le soy+sauce+starch+sweet} avec {le water}."
  sear: "Faites chauffer la moitié {du oil} à feu vif dans un wok ou une poêle. Faites-y revenir {le protein} {time}, jusqu'à ce [{?raw}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} juste {protein=opaque}//{protein=qu'il soit doré}]. Réservez sur une assiette et ajoutez le reste {du oil} dans la poêle."
  steam: "[{!raw+seared+sea}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Faites sauter {le hard} deux minutes. Ajoutez un bon filet d'eau, couvrez et laissez cuire {time}, jusqu'à ce {hard=qu'il soit} presque {hard=tendre}. Découvrez et laissez l'eau s'évaporer.[{?firm} Réservez sur une assiette et ajoutez un peu {de oil} si nécessaire.]"
  fry: "[{!raw+seared+sea+hard}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le firm} et faites sauter {time} à feu vif, jusqu'à ce {firm=qu'il soit} juste {firm=tendre}. Ajoutez un filet d'eau si cela attache.[ Remettez {le hard}.]"
  last: "[{!raw+seared+sea+hard+firm}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le quick} et laissez cuire {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le leafy} par poignées et remuez jusqu'à ce {leafy=qu'il soit tendre}, environ {time}."
  toss: "[Ajoutez {le aromatic} et remuez une minute. ][Incorporez {le protein}. ]Versez la sauce et faites sauter {time}, jusqu'à ce que tout soit chaud et bien enrobé.[ Parsemez {de herb}.][ Servez avec {le grain}.]"
  tips: "Découpez tout avant d'allumer le feu : ensuite, tout va très vite."
  serve: "{!grain}[{?protein}Avec du riz nature.//En accompagnement, ou en plat léger avec du riz nature.]"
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
  title: "[{protein} {protein=saltato}[ con {veg}]//{veg} {veg=saltato}] al wok"
  mix: "[{?grain}Intanto preparate//Preparate] la salsa: in una ciotolina mescolate {il soy+sauce+starch+sweet} con {il water}."
  sear: "Scaldate bene metà {del oil} in un wok o in una padella. Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw}{protein=è dorato} e ben {protein=cotto} all'interno//{?sea}{protein=è} appena {protein=cotto}//{protein=è dorato}]. Tenete da parte in un piatto e mettete in padella il resto {del oil}."
  steam: "[{!raw+seared+sea}Scaldate bene {il oil} in un wok o in una padella. ]Saltate {il hard} per un paio di minuti. Unite un po' d'acqua, coprite e cuocete per {time}, finché {hard=è} quasi {hard=tenero}. Scoprite e fate evaporare l'acqua.[{?firm} Tenete da parte in un piatto e, se serve, aggiungete un po' di {oil}.]"
  fry: "[{!raw+seared+sea+hard}Scaldate bene {il oil} in un wok o in una padella. ]Unite {il firm} e saltate per {time} a fuoco alto, senza cuocere troppo. Se attacca, unite un goccio d'acqua.[ Unite di nuovo {il hard}.]"
  last: "[{!raw+seared+sea+hard+firm}Scaldate bene {il oil} in un wok o in una padella. ]Aggiungete {il quick} e cuocete per {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Scaldate bene {il oil} in un wok o in una padella. ]Aggiungete {il leafy} una manciata alla volta e mescolate finché {leafy=è tenero}, circa {time}."
  toss: "[Unite {il aromatic} e mescolate per un minuto. ][Aggiungete {il protein}. ]Versate la salsa e saltate per {time}, finché tutto è caldo e lucido.[ Completate con {il herb}.][ Servite con {il grain}.]"
  tips: "Tagliate tutto prima di accendere il fuoco: dopo non ce n'è il tempo."
  serve: "{!grain}[{?protein}Con riso bianco.//Come contorno o come piatto leggero, con riso bianco.]"
