home: [BR]
family: braise
serves: 4
prep: 15
aka: [carne de panela, carne de panela com batata]
items:
  beef: stewing-beef 800 g, core, chunks
  potato: 500 g, peeled-chunks
  carrot: 2, optional, sliced-thick
  onion: 1, chopped
  garlic: 4 clove, minor, chopped-fine
  tomato: 2, chopped
  annatto: paprika or ground-annatto 2 tsp, minor
  bay: bay-leaf 2, optional
  oil: 2 tbsp
  water: 700 ml, hot
  salt: 1.5 tsp
steps: { brown: 12, base: 6, simmer: 80, finish: 25 }
en:
  title: Carne de panela
  aka: [Brazilian pot roast, Brazilian beef stew]
  brown: "Season {the beef} with {the salt} and brown in batches in {the oil} over a high heat for {time}."
  base: "Add {the onion+garlic}, then {the tomato+annatto+bay}, and cook for {time}, scraping up the browned bits from the bottom of the pot."
  simmer: "Add {the water}, cover and simmer for {time}, until the meat is nearly tender."
  finish: "Add {the potato+carrot} and simmer, partly covered, for {time}, until the vegetables are soft and the gravy is thick."
  tips: "In a pressure cooker the meat needs only about half an hour."
es:
  title: Carne de panela
  aka: [carne guisada brasileña]
  brown: "Sazona {el beef} con {el salt} y {beef=dóralo} por tandas en {el oil} {time} a fuego fuerte."
  base: "Añade {el onion+garlic}, luego {el tomato+annatto+bay}, y sofríe {time} raspando el fondo."
  simmer: "Agrega {el water}, tapa y cuece {time} a fuego suave, hasta que la carne esté casi tierna."
  finish: "Añade {el potato+carrot} y cuece {time} con la olla medio tapada, hasta que todo esté tierno y la salsa espese."
  tips: "En una olla a presión, la carne se cuece en una media hora."
pt:
  title: Carne de panela
  aka: [carne de panela de pressão, carne cozida com batata, picadinho]
  brown: "Tempere {o beef} com {o salt} e doure aos poucos {no oil}, em fogo alto, por {time}."
  base: "Junte {o onion+garlic}, depois {o tomato+annatto+bay}, e refogue por {time}, raspando o fundo."
  simmer: "Acrescente {o water}, tampe e cozinhe em fogo baixo por {time}, até a carne estar quase macia."
  finish: "Junte {o potato+carrot} e cozinhe por {time}, com a tampa entreaberta, até tudo ficar macio e o molho encorpar."
  tips: "Na panela de pressão, a carne leva cerca de meia hora."
pt-PT:
  title: "Carne estufada à brasileira"
  brown: "Tempere {o beef} com {o salt} e {beef=aloure-o} aos poucos {no oil}, em lume forte, durante {time}."
  base: "Junte {o onion+garlic}, depois {o tomato+annatto+bay}, e refogue durante {time}, raspando o fundo do tacho."
  simmer: "Acrescente {o water}, tape e cozinhe em lume brando durante {time}, até a carne estar quase tenra."
  finish: "Junte {o potato+carrot} e cozinhe durante {time}, com a tampa entreaberta, até tudo ficar macio e o molho engrossar."
  tips: "Na panela de pressão, a carne demora cerca de meia hora."
fr:
  title: Carne de panela
  aka: [ragoût de bœuf brésilien]
  brown: "Assaisonnez {le beef} avec {le salt} et {beef=faites-le} dorer {time} dans {le oil} à feu vif, en plusieurs fois."
  base: "Ajoutez {le onion+garlic}, puis {le tomato+annatto+bay}, et faites revenir {time} en grattant les sucs."
  simmer: "Versez {le water}, couvrez et laissez mijoter {time}, jusqu'à ce que la viande soit presque tendre."
  finish: "Ajoutez {le potato+carrot} et poursuivez {time} à demi couvert, jusqu'à ce que tout soit fondant et la sauce liée."
  tips: "À l'autocuiseur, une demi-heure suffit pour la viande."
de:
  title: Carne de panela
  aka: [brasilianischer Schmortopf]
  brown: "{Den beef} mit {dem salt} würzen und portionsweise {im oil} {time} scharf anbraten."
  base: "{Den onion+garlic}, dann {den tomato+annatto+bay} {time} mitbraten und den Bratensatz lösen."
  simmer: "{Den water} angießen und zugedeckt {time} schmoren, bis das Fleisch fast weich ist."
  finish: "{Den potato+carrot} zugeben und halb zugedeckt {time} garen, bis alles weich und die Sauce sämig ist."
  tips: "Im Schnellkochtopf braucht das Fleisch nur etwa eine halbe Stunde."
it:
  title: Carne de panela
  aka: [spezzatino brasiliano]
  brown: "Condite {il beef} con {il salt} e {beef=rosolatelo} {nel oil} per {time} a fuoco vivo, in più riprese."
  base: "Unite {il onion+garlic}, poi {il tomato+annatto+bay}, e cuocete {time} staccando il fondo."
  simmer: "Versate {il water}, coprite e fate sobbollire {time}, finché la carne è quasi tenera."
  finish: "Unite {il potato+carrot} e cuocete {time} con il coperchio socchiuso, finché tutto è tenero e il sugo denso."
  tips: "In pentola a pressione alla carne basta circa mezz'ora."
