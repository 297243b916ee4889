home: [CO]
family: potatoes
serves: 4
prep: 8
aka: [papas chorreadas, papa chorreada]
items:
  potato: waxy-potato or potato 800 g, core, halved
  tomato: 3, core, chopped-fine
  scallion: spring-onion 4, sliced
  cream: 150 ml
  cheese: fresh-cheese or mozzarella 120 g, core, grated
  cumin: 0.5 tsp, minor
  butter: 20 g, minor
  salt: 0.5 tsp
steps: { boil-until-tender: "20, of potato", base: "10, during", sauce: 2 }
en:
  title: Papas chorreadas
  base: "Meanwhile, cook {the scallion+tomato+cumin+salt} gently in {the butter} for {time}, until soft."
  sauce: "Add {the cream+cheese} and stir for {time} without boiling, until half melted. Pour over {the potato}."
  tips: "In Bogotá the potatoes are only partly peeled, in stripes."
es:
  title: Papas chorreadas
  base: "Mientras tanto, sofríe {el scallion+tomato+cumin+salt} en {el butter} {time} a fuego bajo."
  sauce: "Agrega {el cream+cheese} y remueve {time}, sin dejar que hierva, hasta que la salsa empiece a quedar cremosa. Viértela sobre {el potato}."
  tips: "En Bogotá, {el potato.pl} se pelan solo a medias, dejando franjas de piel."
pt:
  title: Papas chorreadas
  base: "Enquanto isso, refogue {o scallion+tomato+cumin+salt} {no butter} em fogo baixo por {time}."
  sauce: "Junte {o cream+cheese} e mexa por {time}, sem deixar ferver, até {o cheese} começar a derreter. Despeje o molho sobre {o potato}."
  tips: "Em Bogotá, costuma-se descascar {o potato} só em parte, deixando faixas de casca."
pt-PT:
  tips: "Em Bogotá, é costume descascar {o potato} só em parte, deixando tiras de casca."
fr:
  title: Papas chorreadas
  base: "Pendant ce temps, faites fondre {le scallion+tomato} dans {le butter} avec {le cumin+salt}, {time} à feu doux."
  sauce: "Ajoutez {le cream+cheese}, puis remuez {time} sans laisser bouillir. Versez cette sauce sur {le potato}."
  tips: "À Bogota, on n'épluche les pommes de terre qu'à moitié, en laissant des bandes de peau."
de:
  title: Papas chorreadas
  base: "Inzwischen {den scallion+tomato+cumin+salt} {im butter} {time} sanft dünsten."
  sauce: "{Den cream+cheese} zugeben und {time} rühren, ohne dass die Sauce kocht. Über {den potato} gießen."
  tips: "In Bogotá schält man {den potato} für dieses Gericht nur streifenweise."
it:
  title: Papas chorreadas
  base: "Intanto stufate {il scallion+tomato+cumin+salt} {nel butter} per {time} a fuoco dolce."
  sauce: "Unite {il cream+cheese} e mescolate per {time} senza far bollire. Versate la salsa {sul potato}."
  tips: "A Bogotà le patate si sbucciano solo in parte, a strisce."
