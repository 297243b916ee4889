home: [US, CA]
family: braise
serves: 6
least: 4
prep: 15
aka: [pot roast, Yankee pot roast]
items:
  beef: beef-chuck or beef-brisket or beef-roast 1400 g, core, whole, keep
  salt: 2 tsp
  pepper: 1 tsp
  oil: 2 tbsp
  onion: 2, wedges
  paste: tomato-paste 2 tbsp, optional
  stock: beef-stock 600 ml
  thyme: 4 sprig, optional
  carrot: 5, peeled-chunks
  potato: 800 g, peeled-chunks
  cornstarch: 1 tbsp, optional
steps: { heat-oven: 150C, sear: 12, braise: "2h, by-size", veg: 75, finish: 5 }
en:
  title: American pot roast
  sear: "Season {the beef} with {the salt+pepper} and brown all over in {the oil} in a heavy ovenproof pot for {time}, adding {the onion} towards the end."
  braise: "Add {the paste+stock+thyme}, scrape the bottom clean, cover and cook in the oven for {time}."
  veg: "Tuck in {the carrot+potato} and cook, covered, for {time} more, until the meat pulls apart with a fork."
  finish: "Lift everything onto a platter and skim the juices. Boil them for {time}[ with {the cornstarch}, first mixed with a little cold water,] and pour them over the meat."
  tips: "Choose a well-marbled piece: lean cuts turn dry."
es:
  title: Pot roast (asado a la olla americano)
  sear: "Sazona {el beef} con {el salt+pepper} y {beef=dóralo} {time} en {el oil}, en una olla para horno. Añade {el onion} hacia el final."
  braise: "Agrega {el paste+stock+thyme}, raspa el fondo, tapa y hornea {time}."
  veg: "Añade {el carrot+potato} y hornea {time} más con tapa, hasta que la carne se deshaga con un tenedor."
  finish: "Pasa la carne y las verduras a una fuente y desgrasa la salsa. Hiérvela {time}[ con {el cornstarch}, {cornstarch=disuelto} en agua fría,] y viértela por encima."
  tips: "Elige una pieza veteada: las magras quedan secas."
pt:
  title: Pot roast (carne de panela americana)
  sear: "Tempere {o beef} com {o salt+pepper} e doure {no oil} por {time}, em uma panela que vá ao forno. Junte {o onion} no final."
  braise: "Acrescente {o paste+stock+thyme}, raspe o fundo, tampe e leve ao forno por {time}."
  veg: "Junte {o carrot+potato} e asse com tampa por mais {time}, até a carne se desfazer com um garfo."
  finish: "Passe tudo para uma travessa e tire a gordura do molho. Ferva-o por {time}[ com {o cornstarch}, {cornstarch=dissolvido} em água fria,] e regue a carne."
  tips: "Escolha uma peça entremeada de gordura: as magras ficam secas."
pt-PT:
  title: "Pot roast (carne estufada à americana)"
  sear: "Tempere {o beef} com {o salt+pepper} e {beef=aloure-o} {no oil} durante {time}, num tacho que possa ir ao forno. Junte {o onion} no final."
fr:
  title: Rôti de bœuf braisé à l'américaine
  aka: [rôti de palette]
  sear: "Assaisonnez {le beef} avec {le salt+pepper}. Dans une cocotte, faites dorer la viande {time} dans {le oil}. Ajoutez {le onion} vers la fin."
  braise: "Ajoutez {le paste+stock+thyme}, décollez les sucs, couvrez et enfournez {time}."
  veg: "Ajoutez {le carrot+potato} et poursuivez {time} à couvert, jusqu'à ce que la viande se défasse à la fourchette."
  finish: "Dressez la viande et les légumes sur un plat. Dégraissez le jus, faites-le bouillir {time}[ avec {le cornstarch}, {cornstarch=délayé} à l'eau froide,] et nappez-en la viande."
  tips: "Choisissez un morceau persillé : les morceaux maigres se dessèchent."
de:
  title: Amerikanischer Schmorbraten
  sear: "{Den beef} mit {dem salt+pepper} würzen und im Bräter {im oil} {time} rundum anbraten. Gegen Ende {den onion} zugeben."
  braise: "{Den paste+stock+thyme} zugeben, den Bratsatz lösen und zugedeckt {time} im Ofen schmoren."
  veg: "{Den carrot+potato} dazulegen und zugedeckt weitere {time} schmoren, bis das Fleisch zerfällt."
  finish: "Fleisch und Gemüse auf eine Platte heben. Den Sud entfetten und {time} einkochen.[ {Den cornstarch} kalt anrühren und den Sud damit binden.] Die Sauce über den Braten gießen."
  tips: "Ein durchwachsenes Stück wählen, denn mageres Fleisch wird trocken."
it:
  title: Brasato all'americana
  sear: "Condite {il beef} con {il salt+pepper} e {beef=rosolatelo} {nel oil} per {time}, in una casseruola da forno. Verso la fine unite {il onion}."
  braise: "Aggiungete {il paste+stock+thyme}, raschiate il fondo, coprite e infornate per {time}."
  veg: "Unite {il carrot+potato} e cuocete con il coperchio per altri {time}, finché la carne si sfalda con la forchetta."
  finish: "Trasferite la carne e le verdure su un piatto e sgrassate il fondo di cottura. Fatelo bollire per {time}[ con {il cornstarch}, {cornstarch=sciolto} in acqua fredda,] e versatelo sul brasato."
  tips: "Scegliete un taglio marezzato: quelli magri si asciugano."
