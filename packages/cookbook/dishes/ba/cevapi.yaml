home: [BA, RS, HR, SI, AT, DE]
family: grill
classic: true
serves: 4
prep: 5
aka: [ćevapi, ćevapčići, cevapcici]
items:
  meat: ground-beef or ground-lamb 700 g, core
  garlic: 3 clove, minor, crushed
  water: sparkling-water or water 60 ml
  soda: baking-soda 0.5 tsp, minor
  paprika: 1 tsp, optional
  salt: 1.5 tsp
  pepper: to-taste
  oil: 1 tbsp
  onion: 1, chopped
steps: { knead: 5, chill: 2h, shape: 8, grill: 8-10 }
en:
  title: Ćevapi
  aka: [Balkan grilled sausages]
  knead: "Knead {the meat+garlic+water+soda+paprika+salt+pepper} for {time}, until sticky."
  shape: "With wet hands, roll the mixture into logs {8 cm} long and {2 cm} thick, and brush with {the oil}."
  grill: "Cook on a barbecue or griddle over a medium-high heat for {time}, turning often, until cooked through. Serve with {the onion}."
  serve: "In warm {pitta}, with {ajvar}."
es:
  title: Ćevapi
  knead: "Amasa {el meat+garlic+water+soda+paprika+salt+pepper} durante {time}, hasta obtener una mezcla compacta."
  shape: "Con las manos mojadas, forma cilindros de {8 cm} de largo y {2 cm} de grosor y píntalos con {el oil}."
  grill: "Ásalos a la parrilla o a la plancha {time} a fuego medio-alto, girándolos, hasta que estén bien hechos. Sirve con {el onion}."
  serve: "En {pitta}, con {ajvar}."
pt:
  title: Ćevapi
  knead: "Amasse {o meat+garlic+water+soda+paprika+salt+pepper} por {time}, até a mistura ficar homogênea."
  shape: "Com as mãos molhadas, molde rolinhos de {8 cm} por {2 cm} e pincele com {o oil}."
  grill: "Grelhe por {time} em fogo médio-alto, virando sempre, até cozinharem por completo. Sirva com {o onion}."
  serve: "Com {pitta.sg} e {ajvar}."
pt-PT:
  shape: "Com as mãos molhadas, molde rolinhos de {8 cm} por {2 cm} e pincele-os com {o oil}."
  grill: "Grelhe-os durante {time} em lume médio-forte, virando-os com frequência, até ficarem bem passados. Sirva-os com {o onion}."
fr:
  title: Ćevapi
  knead: "Malaxez {le meat+garlic+water+soda+paprika+salt+pepper} pendant {time}, jusqu'à ce que la farce devienne collante."
  shape: "Avec les mains mouillées, façonnez la farce en rouleaux de {8 cm} de long et {2 cm} d'épaisseur, puis badigeonnez-les {de oil}."
  grill: "Faites-les griller {time} à feu assez vif en les retournant souvent, jusqu'à ce qu'ils soient cuits à cœur. Servez-les avec {le onion}."
  serve: "Avec {du pitta} et {du ajvar}."
de:
  title: Ćevapčići
  knead: "{Den meat+garlic+water+soda+paprika+salt+pepper} {time} kneten, bis die Masse klebt."
  shape: "Mit nassen Händen {8 cm} lange, {2 cm} dicke Röllchen formen und mit {dem oil} bepinseln."
  grill: "Auf dem Grill oder in der Pfanne bei kräftiger Hitze {time} rundum bräunen und durchgaren. Mit {dem onion} servieren."
  serve: "Mit {pitta.sg} und {ajvar}."
it:
  title: Ćevapčići
  knead: "Impastate {il meat+garlic+water+soda+paprika+salt+pepper} per {time}, finché il composto lega."
  shape: "Con le mani bagnate formate cilindretti di {8 cm} per {2 cm} e spennellateli con {il oil}."
  grill: "Grigliateli {time} a fuoco medio-alto, girandoli spesso, finché sono ben cotti. Servite con {il onion}."
  serve: "Con {pitta} e {ajvar}."
