home: [SE, FI, NO, DK]
family: meatball
classic: true
serves: 4
prep: 5
aka: [köttbullar]
items:
  meat: ground-mixed or ground-beef 500 g, core
  crumbs: breadcrumbs 40 g
  milk: 100 ml
  onion: 1, grated
  egg: 1
  allspice: 0.5 tsp, minor
  salt: 1 tsp
  butter: 40 g, minor
  flour: or gluten-free-flour 2 tbsp, minor
  stock: beef-stock 350 ml
  cream: 150 ml
  soy: soy-sauce 2 tsp, optional
steps: { shape: 5 + 8, fry: 10, sauce: 5 }
en:
  title: Swedish meatballs
  shape: "Soak {the crumbs} in {the milk} for {time}. Mix with {the meat+onion+egg+allspice+salt} and roll into {3 cm} balls with wet hands."
  fry: "Fry the meatballs in {the butter} over a medium heat for {time}, shaking the pan, until browned and cooked through. Transfer to a plate."
  sauce: "Stir {the flour} into the fat, whisk in {the stock+cream+soy} and simmer for {time}. Return the meatballs to the sauce."
  serve: "With {mashed-potato} and lingonberries."
es:
  title: Albóndigas suecas
  shape: "Remoja {el crumbs} en {el milk} {time}. Añade {el meat+onion+egg+allspice+salt}, mezcla bien y, con las manos mojadas, forma albóndigas de {3 cm}."
  fry: "Dóralas en {el butter} {time} a fuego medio, moviendo la sartén, hasta que estén bien hechas, sin partes rosadas. Sácalas."
  sauce: "Tuesta {el flour} en la grasa de la sartén, añade {el stock+cream+soy} sin dejar de batir y cuece {time}. Incorpora las albóndigas a la salsa."
  serve: "Con {mashed-potato} y arándanos rojos."
pt:
  title: Almôndegas suecas
  shape: "Deixe {o crumbs} de molho {no milk} por {time}. Misture com {o meat+onion+egg+allspice+salt} e faça bolinhas de {3 cm} com as mãos molhadas."
  fry: "Doure as almôndegas {no butter} por {time} em fogo médio, sacudindo a frigideira, até ficarem cozidas por dentro. Retire-as e reserve."
  sauce: "Misture {o flour} com a gordura que ficou na frigideira. Junte {o stock+cream+soy}, mexendo sempre, e cozinhe por {time}. Ponha as almôndegas no molho."
  serve: "Com {mashed-potato} e {jam} de {cranberry.sg}."
pt-PT:
  shape: "Deixe {o crumbs} de molho {no milk} durante {time}. {crumbs=Misture-o} com {o meat+onion+egg+allspice+salt} e faça bolinhas de {3 cm} com as mãos molhadas."
fr:
  title: Boulettes suédoises
  shape: "Faites gonfler {le crumbs} {time} dans {le milk}. Ajoutez {le meat+onion+egg+allspice+salt}, mélangez, puis façonnez des boulettes de {3 cm} avec les mains mouillées."
  fry: "Faites-les dorer {time} dans {le butter} à feu moyen, en secouant la poêle, jusqu'à ce qu'elles soient cuites à cœur. Réservez-les."
  sauce: "Versez {le flour} dans le gras de cuisson, délayez au fouet avec {le stock+cream+soy}, puis laissez frémir {time}. Remettez les boulettes dans la sauce."
  serve: "Avec {du mashed-potato} et des airelles."
de:
  title: Köttbullar
  aka: [schwedische Hackbällchen, schwedische Fleischbällchen]
  shape: "{Den crumbs} {time} {im milk} quellen lassen. Mit {dem meat+onion+egg+allspice+salt} verkneten und mit nassen Händen {3 cm} große Bällchen rollen."
  fry: "Die Bällchen {im butter} bei mittlerer Hitze {time} rundum bräunen und durchgaren, dabei die Pfanne rütteln. Herausnehmen."
  sauce: "{Den flour} im Bratfett anschwitzen, {den stock+cream+soy} einrühren und {time} köcheln lassen. Die Bällchen in die Sauce geben."
  serve: "Mit {mashed-potato} und Preiselbeeren."
it:
  title: Polpette svedesi
  shape: "Ammollate {il crumbs} {nel milk} per {time}. Impastate con {il meat+onion+egg+allspice+salt} e formate palline di {3 cm} con le mani bagnate."
  fry: "Rosolatele {nel butter} per {time} a fuoco medio, scuotendo la padella, finché sono ben cotte, poi mettetele da parte."
  sauce: "Tostate {il flour} nel fondo di cottura, unite {il stock+cream+soy} mescolando con la frusta e fate sobbollire per {time}. Rimettete le polpette in padella con la salsa."
  serve: "Con {mashed-potato} e mirtilli rossi."
