home: [MA, DZ]
family: meatball
classic: true
serves: 4
prep: 10
aka: [tajine de kefta, tajine kefta, kefta mkaouara]
items:
  meat: ground-beef or ground-lamb 500 g, core
  tomato: 800 g, core, grated
  onion: 1, grated
  garlic: 3 clove, minor, crushed
  herb: cilantro or parsley 4 tbsp, chopped
  cumin: 2 tsp, minor
  paprika: 3 tsp, minor
  egg: 4, optional
  oil: olive-oil 3 tbsp
  salt: 1.5 tsp
steps: { sauce: 15, shape: "10, during", simmer: 20 }
en:
  title: "Kefta tagine"
  sauce: "Simmer {the tomato+garlic+oil} with half each of {the cumin+paprika+salt} in a tagine or wide pan for {time}."
  shape: "Knead {the meat+onion+herb} with the remaining spices and salt, and roll into {3 cm} balls."
  simmer: "Add the meatballs to the sauce, cover and simmer for {time}, turning once, until cooked through.[ Towards the end, break in {the egg} and let the whites set.]"
  tips: "Squeeze the onion dry, so that the balls hold together."
  serve: "With {bread}."
es:
  title: "Tajín de kefta"
  sauce: "Cocina {el tomato+garlic+oil} con la mitad {del cumin+paprika+salt} {time} en un tajín o una cazuela ancha."
  shape: "Amasa {el meat+onion+herb} con el resto de las especias y de la sal y forma bolitas de {3 cm}."
  simmer: "Añádelas a la salsa, tapa y guisa {time}, dándoles la vuelta una vez, hasta que estén bien cocidas.[ Hacia el final, casca {el egg} sobre la salsa y deja que cuajen las claras.]"
  tips: "Escurre bien la cebolla para que las bolitas no se deshagan."
  serve: "Con {bread}."
pt:
  title: "Tagine de kefta"
  sauce: "Cozinhe {o tomato+garlic+oil} com metade {do cumin+paprika+salt} por {time} em uma tagine ou panela larga."
  shape: "Amasse {o meat+onion+herb} com o resto do tempero e faça bolinhas de {3 cm}."
  simmer: "Junte as almôndegas ao molho, tampe e cozinhe por {time}, virando-as uma vez, até ficarem bem cozidas.[ Perto do fim, quebre {o egg} por cima e deixe as claras firmarem.]"
  tips: "Esprema bem a cebola para as bolinhas não se desfazerem."
  serve: "Com {bread}."
pt-PT:
  sauce: "Cozinhe {o tomato+garlic+oil} com metade {do cumin+paprika+salt} durante {time}, numa tagine ou num tacho largo."
  simmer: "Junte as almôndegas ao molho, tape e cozinhe durante {time}, virando-as uma vez, até ficarem bem cozidas.[ Perto do fim, parta {o egg} por cima e deixe as claras prender.]"
fr:
  title: "Tajine de kefta"
  aka: [tajine de boulettes]
  sauce: "Faites mijoter {le tomato+garlic+oil} {time} avec la moitié {du cumin+paprika+salt}, dans un tajine ou une sauteuse."
  shape: "Malaxez {le meat+onion+herb} avec le reste de l'assaisonnement et roulez des boulettes de {3 cm}."
  simmer: "Posez-les dans la sauce, couvrez et laissez mijoter {time} en les retournant une fois, jusqu'à ce qu'elles soient cuites à cœur.[ En fin de cuisson, cassez {le egg} par-dessus et laissez prendre les blancs.]"
  tips: "Pressez bien l'oignon pour que les boulettes se tiennent."
  serve: "Avec {du bread}."
de:
  title: "Kefta-Tajine"
  sauce: "{Den tomato+garlic+oil} mit der Hälfte von {cumin+paprika+salt} in einer Tajine oder Pfanne {time} köcheln."
  shape: "{Den meat+onion+herb} mit den übrigen Gewürzen verkneten und Bällchen von {3 cm} formen."
  simmer: "Die Bällchen in der Sauce zugedeckt {time} schmoren, bis sie durchgegart sind, dabei einmal wenden.[ Gegen Ende {den egg} hineinschlagen und stocken lassen.]"
  tips: "Die Zwiebel gut ausdrücken, damit die Bällchen halten."
  serve: "Mit {bread}."
it:
  title: "Tajine di kefta"
  sauce: "Cuocete {il tomato+garlic+oil} con metà di {cumin+paprika+salt} per {time} in una tajine o in un tegame."
  shape: "Impastate {il meat+onion+herb} con le spezie e il sale rimasti e formate delle polpettine di {3 cm}."
  simmer: "Unite le polpettine al sugo, coprite e cuocetele per {time}, girandole una volta, finché sono ben cotte.[ Verso la fine sgusciate {il egg} nel sugo e fate rapprendere gli albumi.]"
  tips: "Strizzate bene la cipolla perché le polpette tengano."
  serve: "Con {bread}."
