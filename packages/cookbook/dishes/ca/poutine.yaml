home: [CA]
family: potatoes
classic: true
serves: 4
difficulty: medium
prep: 15
aka: [poutine]
items:
  potato: 1000 g, core, sticks
  curd: cheese-curd or mozzarella 300 g, core, room-temperature
  butter: 45 g
  flour: or gluten-free-flour 40 g, minor
  stock: beef-stock or stock 600 ml
  soy: soy-sauce 2 tsp, optional
  oil: for-frying
  salt: to-taste
  pepper: to-taste
steps:
  {
    rinse: 30,
    gravy: "5 + 12, during",
    heat-frying-oil: "8, 150C, of oil",
    fry: "7 + 3 + 15, 190C",
    build: 2,
  }
en:
  title: Poutine
  rinse: "Soak {the potato} in cold water for {time}, then dry thoroughly."
  gravy: "Cook {the butter+flour} over a medium heat for {time}, stirring, until nut-brown. Whisk in {the stock+soy}, simmer for {time2} and season with {pepper}."
  fry: "Fry {the potato} in batches for {time}, until soft but pale. Heat the oil to {temp}, fry again for {time2}, until crisp, and sprinkle with {salt}."
  build: "Pile into bowls, tear {the curd} into rough pieces over the top and ladle on the piping-hot sauce."
  tips: "The cheese should soften but keep its shape, so never grate it."
es:
  title: "Poutine"
  rinse: "Remoja {el potato} {time} en agua fría y {potato=sécalo} muy bien."
  gravy: "Derrite {el butter} a fuego medio y tuesta {el flour} {time}, removiendo, hasta que tome un color marrón. Añade {el stock+soy} sin dejar de batir, cuece la salsa {time2} y sazónala con {pepper}."
  fry: "Fríe {el potato} por tandas durante {time}, sin que {potato=llegue/lleguen} a dorarse. Sube la temperatura del aceite a {temp} y {potato=fríelo} de nuevo {time2}, hasta que {potato=esté crujiente}. Sazona con {salt}."
  build: "Reparte {el potato} en platos hondos, pon encima {el curd} en trozos y báñalo todo con la salsa muy caliente."
  tips: "El queso debe ablandarse sin perder la forma: no lo ralles."
pt:
  title: "Poutine"
  rinse: "Deixe {o potato} de molho em água fria por {time} e seque muito bem."
  gravy: "Derreta {o butter} em fogo médio, junte {o flour} e mexa por {time}, até escurecer. Acrescente {o stock+soy} aos poucos, ferva por {time2} e tempere com {pepper}."
  fry: "Frite {o potato} aos poucos, por {time} de cada vez, sem dourar. Aqueça o óleo a {temp}, frite de novo por {time2}, até dourar, e polvilhe com {salt}."
  build: "Distribua {o potato} em pratos fundos, espalhe por cima {o curd} em pedaços e regue com o molho fervente."
  tips: "O queijo deve amolecer sem perder a forma: não o rale."
pt-PT: { title: Poutine canadiana, rinse: "Deixe {o potato} de molho em água fria durante {time} e {potato=seque-o} muito bem.", fry: "Frite {o potato} aos poucos, durante {time} de cada vez, sem {potato=o} deixar alourar. Aqueça o óleo a {temp}, {potato=frite-o} de novo durante {time2}, até {potato=ficar/ficarem} {potato=dourado}, e {potato=polvilhe-o} com {salt}." }
fr:
  title: "Poutine"
  aka: [poutine maison]
  rinse: "Faites tremper {le potato} {time} dans l'eau froide, puis {potato=séchez-le} soigneusement."
  gravy: "Faites brunir {le butter+flour} {time} à feu moyen en remuant. Versez {le stock+soy} en fouettant, laissez mijoter {time2} et relevez {de pepper}."
  fry: "Faites frire {le potato} {time}, en plusieurs fois et sans coloration. Portez l'huile à {temp}, replongez-y les frites {time2} pour les dorer, puis saupoudrez-les {de salt}."
  build: "Répartissez les frites dans des bols, émiettez grossièrement {le curd} dessus et nappez de sauce brune bouillante."
  tips: "Le fromage doit ramollir en gardant sa forme : ne le râpez jamais."
de:
  title: "Poutine"
  rinse: "{Den potato} {time} in kaltes Wasser legen und gründlich abtrocknen."
  gravy: "{Den butter+flour} bei mittlerer Hitze unter Rühren {time} nussbraun rösten. {Den stock+soy} einrühren, {time2} köcheln lassen und mit {pepper} würzen."
  fry: "{Den potato} portionsweise {time} hell vorfrittieren. Das Öl auf {temp} erhitzen, die Pommes nochmals {time2} knusprig frittieren und mit {salt} bestreuen."
  build: "Die Pommes auf Schalen verteilen, {den curd} in groben Stücken daraufgeben und die kochend heiße Sauce darübergießen."
  tips: "Den Käse nicht reiben, denn er soll weich werden, aber stückig bleiben."
it:
  title: "Poutine"
  rinse: "Lasciate {il potato} in acqua fredda per {time} e {potato=asciugatelo} con cura."
  gravy: "Tostate {il butter+flour} a fuoco medio per {time}, mescolando, fino a ottenere un colore bruno. Versate {il stock+soy}, fate sobbollire {time2} e insaporite con {pepper}."
  fry: "Friggete {il potato} a più riprese per {time}, senza {potato=farlo} dorare. Portate l'olio a {temp}, {potato=friggetelo} di nuovo per {time2} e {potato=cospargetelo} di {salt}."
  build: "Distribuite {il potato} nelle ciotole, unite {il curd} a pezzetti e irrorate con la salsa bollente."
  tips: "Il formaggio deve ammorbidirsi restando a pezzi: non grattugiatelo."
