home: [CL]
family: sandwich
serves: 4
prep: 8
aka: [completo italiano, completo, completos, completo chileno]
items:
  sausage: frankfurter or veggie-sausage 4, core
  bun: hot-dog-bun 4, core
  avocado: 2, core, ripe
  tomato: 2, diced-small
  mayonnaise: 4 tbsp
  salt: 0.5 tsp
steps: { heat: 5, mash: "3, during", build: 3 }
en:
  title: Completo italiano
  aka: [Chilean hot dog]
  heat: "Heat {the sausage} in barely simmering water for {time}, until piping hot, and warm {the bun}."
  mash: "Mash {the avocado} with half {the salt} until smooth. Season {the tomato} with the remaining salt and drain."
  build: "Put {the sausage} in {the bun} and top with {the tomato}, a thick layer of {avocado.sg} and a stripe of {mayonnaise}."
  tips: "For the classic completo, swap the avocado for {sauerkraut}."
es:
  title: Completo italiano
  heat: "Calienta {el sausage} {time} en agua a punto de hervir y entibia {el bun}."
  mash: "Aplasta {el avocado} con la mitad {del salt}. Sazona {el tomato} con la sal restante y {tomato=escúrrelo}."
  build: "Pon {el sausage} en los panes y añade {el tomato}, una buena capa de {avocado.sg} y, por último, una franja de {mayonnaise}."
  tips: "Para preparar el completo clásico, cambia {el avocado.sg} por {sauerkraut}."
pt:
  title: Completo italiano
  aka: [cachorro-quente chileno]
  heat: "Aqueça {o sausage} em água quase fervente por {time} e aqueça ligeiramente {o bun}."
  mash: "Amasse {o avocado} com metade {do salt}. Tempere {o tomato} com o sal restante e escorra o líquido que se formar."
  build: "Recheie cada pão com {o sausage.sg} e cubra com {o tomato}, uma camada farta de {avocado.sg} e um pouco de {mayonnaise}."
  tips: "No completo clássico, usa-se {sauerkraut} no lugar {do avocado.sg}."
pt-PT:
  heat: "Aqueça {o sausage} em água quase a ferver durante {time} e aqueça ligeiramente {o bun}."
  mash: "Esmague {o avocado} com metade {do salt}. Tempere {o tomato} com o sal restante e escorra o líquido que se formar."
  tips: "No completo clássico, usa-se {sauerkraut} em vez {do avocado.sg}."
fr:
  title: Completo italiano
  aka: [hot-dog chilien]
  heat: "Pochez {le sausage} {time} dans l'eau frémissante et tiédissez {le bun}."
  mash: "Écrasez {le avocado} avec la moitié {du salt}. Assaisonnez {le tomato} avec le sel restant et {tomato=égouttez-le}."
  build: "Glissez une {sausage.sg} dans chaque pain, puis ajoutez {le tomato}, une couche épaisse {de avocado.sg} et un trait {de mayonnaise}."
  tips: "Pour le completo classique, remplacez {le avocado.sg} par {du sauerkraut}."
de:
  title: Completo italiano
  aka: [chilenischer Hotdog]
  heat: "{Den sausage} {time} in siedendem Wasser erhitzen und {den bun} erwärmen."
  mash: "{Den avocado} mit der Hälfte {vom salt} zerdrücken. {Den tomato} mit dem Rest {vom salt} würzen und abtropfen lassen."
  build: "{Den sausage} in {den bun} legen. {Den tomato}, reichlich {avocado.sg} und je einen Streifen {mayonnaise} daraufgeben."
  tips: "Beim klassischen Completo nimmt man {sauerkraut} statt {avocado.sg}."
it:
  title: Completo italiano
  aka: [hot dog cileno]
  heat: "Scaldate {il sausage} per {time} in acqua che sobbolle appena e intiepidite {il bun}."
  mash: "Schiacciate {il avocado} con metà {del salt}. Condite {il tomato} con il sale rimasto e {tomato=fatelo} scolare."
  build: "Farcite ogni panino con {il sausage.sg}, poi {il tomato}, uno strato generoso di {avocado.sg} e una striscia di {mayonnaise}."
  tips: "Nel completo classico, al posto {del avocado.sg} si usano {il sauerkraut}."
