home: [IE, GB, US]
family: stew
serves: 6
prep: 15
aka: [Guinness stew, beef and Guinness stew]
items:
  beef: stewing-beef 1 kg, core, chunks
  stout: dark-beer 440 ml, core
  onion: 2, chopped
  carrot: 4, chunks
  flour: 3 tbsp, minor
  paste: tomato-paste 2 tbsp, minor
  stock: beef-stock 400 ml, minor
  thyme: 4 sprig, optional
  oil: 3 tbsp
  salt: 1 tsp
steps: { brown: 12, base: 6, simmer: 2h + 20 }
en:
  title: Irish beef and stout stew
  brown: "Season {the beef} with {the salt} and brown in batches in {the oil} in a heavy pot, allowing about {time} in all. Transfer to a plate."
  base: "Soften {the onion} in the pot for {time}. Stir in {the flour+paste}, then {the stout}, scraping the bottom clean."
  simmer: "Return the meat to the pot with {the carrot+stock+thyme}. Cover and simmer very gently for {time}, until tender, then simmer uncovered for {time2} to thicken the sauce."
  tips: "If it tastes too bitter, add a pinch of {brown-sugar}."
es:
  title: "Estofado irlandés de {beef} con {stout}"
  brown: "Sazona {el beef} con {el salt} y {beef=dóralo} por tandas en una olla con {el oil}, {time} en total. {beef=Retíralo} de la olla."
  base: "Sofríe {el onion} {time} en la misma olla. Añade {el flour+paste}; luego vierte {el stout} y raspa bien el fondo."
  simmer: "Devuelve la carne a la olla y añade {el carrot+stock+thyme}. Tapa y cuece {time} a fuego muy suave, hasta que la carne esté tierna. Destapa y cuece {time2} más."
  tips: "Si la salsa queda demasiado amarga, añade una pizca de {brown-sugar}."
pt:
  title: Ensopado irlandês de carne com cerveja preta
  brown: "Tempere {o beef} com {o salt} e doure aos poucos {no oil}, por {time} no total. Retire e reserve."
  base: "Refogue {o onion} na mesma panela por {time}. Misture {o flour+paste} e regue com {o stout}, raspando o fundo."
  simmer: "Devolva a carne à panela e junte {o carrot+stock+thyme}. Cozinhe com tampa, em fogo baixo, por {time}, até a carne ficar macia, e por mais {time2} sem tampa."
  tips: "Se o molho ficar muito amargo, junte uma pitada de {brown-sugar}."
pt-PT:
  title: "Estufado irlandês de vaca com cerveja preta"
  brown: "Tempere {o beef} com {o salt} e {beef=aloure-o} {no oil}, por partes, durante {time} no total. Retire e reserve."
  base: "Refogue {o onion} no mesmo tacho durante {time}. Misture {o flour+paste} e regue com {o stout}, raspando o fundo."
  simmer: "Volte a pôr a carne no tacho e junte {o carrot+stock+thyme}. Tape e deixe estufar em lume brando durante {time}, até a carne ficar tenra; depois, destape e deixe apurar durante mais {time2}."
fr:
  title: Ragoût de bœuf irlandais à la stout
  aka: [bœuf à la Guinness]
  brown: "Assaisonnez {le beef} avec {le salt}. Dans une cocotte, {beef=faites-le} dorer en plusieurs fois dans {le oil}, {time} en tout, puis {beef=réservez-le}."
  base: "Faites fondre {le onion} {time} dans la cocotte. Ajoutez {le flour+paste}, puis {le stout}, en grattant les sucs."
  simmer: "Remettez la viande avec {le carrot+stock+thyme}. Laissez frémir {time} à couvert, jusqu'à ce qu'elle soit tendre, puis {time2} à découvert."
  tips: "Si la sauce est trop amère, ajoutez une pincée {de brown-sugar}."
de:
  title: Irischer Rindereintopf mit Stout
  aka: [Guinness-Gulasch]
  brown: "{Den beef} mit {dem salt} würzen und portionsweise {im oil} anbraten, insgesamt {time}. Herausnehmen."
  base: "{Den onion} im Topf {time} andünsten. {Den flour+paste} einrühren, mit {dem stout} ablöschen und den Bratensatz lösen."
  simmer: "Das Fleisch mit {dem carrot+stock+thyme} zugeben und zugedeckt bei kleiner Hitze {time} weich schmoren. Dann den Eintopf offen {time2} einkochen lassen."
  tips: "Schmeckt der Eintopf zu bitter, hilft eine Prise {sugar}."
it:
  title: Spezzatino irlandese alla birra scura
  aka: [stufato alla Guinness]
  brown: "Condite {il beef} con {il salt} e {beef=rosolatelo} {nel oil} in più riprese, per {time} in tutto, poi {beef=mettetelo} da parte."
  base: "Fate appassire {il onion} nella pentola per {time}. Unite {il flour+paste}, poi {il stout}, raschiando il fondo."
  simmer: "Rimettete la carne in pentola con {il carrot+stock+thyme}. Fate sobbollire con il coperchio per {time}, finché la carne è tenera, poi scoprite e proseguite per {time2}."
  tips: "Se il sugo è troppo amaro, aggiungete un pizzico di {brown-sugar}."
