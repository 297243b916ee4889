home: [ID, MY]
family: curry
classic: true
serves: 6
difficulty: medium
prep: 20
aka: [rendang, rendang daging]
items:
  beef: stewing-beef 1 kg, core, chunks
  coconut: coconut-milk 800 ml, core
  shallot: 8, chopped
  garlic: 5 clove, minor
  chilli: red-chilli or chilli 6, chopped
  ginger: 30 g, minor, chopped
  galangal: 30 g, optional, chopped
  grass: lemongrass 3 stalk, bruised
  leaf: makrut-lime-leaf 5, optional
  coriander: ground-coriander 1 tbsp, minor
  turmeric: 1 tsp, minor
  dry: desiccated-coconut 50 g, optional
  oil: 2 tbsp
  salt: 1.5 tsp
steps: { paste: 8, simmer: 2h, dry-fry: 40 }
en:
  title: "Beef rendang"
  paste: "Blend {the shallot+garlic+chilli+ginger+galangal+coriander+turmeric} to a paste. Fry in {the oil} in a wide, heavy pot for {time}, until fragrant."
  simmer: "Add {the beef+coconut+grass+leaf+salt}. Simmer uncovered over a low heat for {time}, stirring now and then, until the sauce is thick and the oil separates."
  dry-fry: "[Toast {the dry} until deep brown, pound to a paste and stir into the pot. ]Cook for {time} more, turning often, until the meat is tender, coated in a dark, almost dry sauce and frying in the oil that has separated out."
  tips: "If the pot dries out before the meat is soft, add a little hot water and carry on."
  serve: "With {rice}."
es:
  title: "Rendang de carne"
  aka: [rendang de ternera]
  paste: "Tritura {el shallot+garlic+chilli+ginger+galangal+coriander+turmeric} hasta obtener una pasta. Sofríela {time} con {el oil} en una olla ancha de fondo grueso."
  simmer: "Añade {el beef+coconut+grass+leaf+salt}. Cuece {time} sin tapa, a fuego suave y removiendo de vez en cuando, hasta que la salsa espese y el aceite se separe."
  dry-fry: "[Tuesta bien {el dry}, {dry=machácalo} hasta obtener una pasta y añádela a la olla. ]Cocina {time} más, removiendo a menudo, hasta que la carne esté tierna y la salsa quede oscura y casi seca."
  tips: "Si la salsa se seca antes de que la carne esté tierna, añade un poco de agua caliente."
  serve: "Con {rice}."
pt:
  title: "Rendang de carne"
  paste: "Triture {o shallot+garlic+chilli+ginger+galangal+coriander+turmeric}. Frite a pasta {no oil} por {time} em uma panela larga e pesada."
  simmer: "Junte {o beef+coconut+grass+leaf+salt}. Cozinhe sem tampa em fogo baixo por {time}, mexendo de vez em quando, até o molho engrossar e a gordura se separar."
  dry-fry: "[Toste bem {o dry}, {dry=soque-o} no pilão e {dry=junte-o} à panela. ]Cozinhe por mais {time}, mexendo sempre, até a carne ficar macia e o molho, escuro e quase seco."
  tips: "Se o molho secar antes de a carne ficar macia, junte um pouco de água quente."
  serve: "Com {rice}."
pt-PT:
  paste: "Triture {o shallot+garlic+chilli+ginger+galangal+coriander+turmeric}. Frite a pasta {no oil} durante {time}, num tacho largo de fundo grosso."
  dry-fry: "[Toste bem {o dry}, {dry=pise-o} no almofariz e {dry=junte-o} ao tacho. ]Cozinhe durante mais {time}, mexendo sempre, até a carne ficar tenra e o molho, escuro e quase seco."
fr:
  title: "Bœuf rendang"
  aka: [rendang de bœuf]
  paste: "Mixez {le shallot+garlic+chilli+ginger+galangal+coriander+turmeric}. Dans une large cocotte, faites revenir cette pâte {time} dans {le oil}."
  simmer: "Ajoutez {le beef+coconut+grass+leaf+salt}. Laissez mijoter {time} à découvert, en remuant de temps en temps, jusqu'à ce que l'huile remonte à la surface."
  dry-fry: "[Faites bien brunir {le dry} à sec, {dry=pilez-le} et {dry=ajoutez-le} dans la cocotte. ]Poursuivez la cuisson {time} en remuant souvent, jusqu'à ce que la viande soit fondante et la sauce sombre, presque sèche."
  tips: "Si la sauce réduit trop vite, ajoutez un peu d'eau chaude."
  serve: "Avec {du rice}."
de:
  title: "Rindfleisch-Rendang"
  aka: [Beef Rendang]
  paste: "{Den shallot+garlic+chilli+ginger+galangal+coriander+turmeric} zu einer Paste mixen und in einem weiten, schweren Topf {time} {im oil} braten."
  simmer: "{Den beef+coconut+grass+leaf+salt} zugeben. Offen bei milder Hitze {time} köcheln und ab und zu rühren, bis sich das Öl absetzt."
  dry-fry: "[{Den dry} tiefbraun rösten, zerstoßen und einrühren. ]Unter häufigem Wenden noch {time} schmoren, bis das Fleisch mürbe und die Sauce dunkel und fast trocken ist."
  tips: "Wird das Rendang zu früh trocken, etwas heißes Wasser nachgießen."
  serve: "Mit {rice}."
it:
  title: "Rendang di manzo"
  paste: "Frullate {il shallot+garlic+chilli+ginger+galangal+coriander+turmeric}. Soffriggete il composto {nel oil} per {time} in una casseruola larga."
  simmer: "Unite {il beef+coconut+grass+leaf+salt}. Fate sobbollire per {time} senza coperchio, mescolando ogni tanto, finché l'olio si separa."
  dry-fry: "[Tostate bene {il dry}, {dry=pestatelo} e {dry=unitelo} alla carne. ]Proseguite la cottura per {time}, mescolando spesso, finché la carne è tenera e la salsa scura e quasi asciutta."
  tips: "Se la salsa si asciuga troppo presto, aggiungete poca acqua calda."
  serve: "Con {rice}."
