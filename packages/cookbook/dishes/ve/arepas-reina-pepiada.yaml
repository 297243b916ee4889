home: [VE]
family: sandwich
classic: true
serves: 4
prep: 8
aka: [reina pepiada, arepa reina pepiada, arepas venezolanas, arepas rellenas, arepas]
items:
  meal: arepa-flour 280 g, core
  water: 480 ml, lukewarm
  chicken: cooked-chicken 300 g, core, pulled
  avocado: 2, core, ripe
  mayonnaise: 3 tbsp
  onion: 0.25, optional, chopped-fine
  cilantro: 4 sprig, optional, chopped
  oil: 1 tbsp
  salt: 1.5 tsp
steps: { dough: 6, cook: 7 + 7, filling: "5, during", fill: 3 }
en:
  title: Arepas reina pepiada
  aka: [Venezuelan arepas]
  dough: "Stir two thirds of {the salt} into {the water}, sprinkle in {the meal} and knead until smooth. Rest briefly and shape into one disc per person, {15 mm} thick."
  cook: "Grease a griddle with {the oil} and cook the arepas over a medium heat for {time} on each side, until they are crusty and sound hollow when tapped."
  filling: "Meanwhile, mash {the avocado} and mix with {the chicken+mayonnaise+onion+cilantro}, then season with the remaining salt."
  fill: "Split each arepa open to make a pocket and fill it generously."
  tips: "If the arepas are still gummy inside, give them a few minutes in a hot oven."
es:
  title: Arepas reina pepiada
  aka: [reina pepeada]
  dough: "Disuelve dos tercios {del salt} en {el water}, agrega {el meal} en forma de lluvia y amasa hasta que no haya grumos. Deja reposar la masa un momento y forma una arepa por persona, de {15 mm} de grosor."
  cook: "Engrasa un budare o una plancha con {el oil} y asa las arepas {time} por lado a fuego medio, hasta que tengan costra y suenen huecas."
  filling: "Mientras tanto, aplasta {el avocado} y {avocado=mézclalo} con {el chicken+mayonnaise+onion+cilantro}. Sazona con el resto de la sal."
  fill: "Abre cada arepa como un bolsillo y rellénala bien."
  tips: "Si las arepas siguen húmedas por dentro, mételas unos minutos en el horno bien caliente."
pt:
  title: Arepas reina pepiada
  aka: [arepa venezuelana]
  dough: "Dissolva dois terços {do salt} {no water}, junte {o meal} aos poucos e amasse até obter uma massa lisa. Deixe descansar um pouco e modele um disco por pessoa, com {15 mm} de espessura."
  cook: "Unte uma chapa com {o oil} e doure as arepas em fogo médio por {time} de cada lado, até criarem crosta e soarem ocas."
  filling: "Enquanto isso, amasse {o avocado} e misture com {o chicken+mayonnaise+onion+cilantro}. Tempere com o resto do sal."
  fill: "Abra cada arepa pela lateral, sem separar as metades, e recheie bem."
  tips: "Se as arepas ainda estiverem úmidas por dentro, leve-as ao forno quente por alguns minutos."
pt-PT:
  filling: "Entretanto, esmague {o avocado} e {avocado=misture-o} com {o chicken+mayonnaise+onion+cilantro}. Tempere com o resto do sal."
  fill: "Abra as arepas de lado, sem separar as metades, e recheie-as bem."
fr:
  title: Arepas reina pepiada
  aka: [arepas vénézuéliennes]
  dough: "Dissolvez les deux tiers {du salt} dans {le water}, versez {le meal} en pluie et pétrissez. Laissez gonfler un instant et formez un disque de {15 mm} d'épaisseur par personne."
  cook: "Graissez une poêle avec {le oil} et faites-y cuire les arepas {time} par face à feu moyen, jusqu'à ce qu'elles sonnent creux."
  filling: "Pendant ce temps, écrasez {le avocado} et {avocado=mélangez-le} avec {le chicken+mayonnaise+onion+cilantro}, puis ajoutez le reste du sel."
  fill: "Fendez chaque arepa sur le côté pour former une poche et garnissez-la généreusement."
  tips: "Si le cœur reste pâteux, passez les arepas quelques minutes à four chaud."
de:
  title: Arepas Reina pepiada
  aka: [venezolanische Arepas]
  dough: "Zwei Drittel {vom salt} {im water} auflösen, {den meal} einrieseln lassen und glatt kneten. Kurz quellen lassen und pro Person einen {15 mm} dicken Fladen formen."
  cook: "Eine Pfanne mit {dem oil} fetten und die Fladen bei mittlerer Hitze je Seite {time} backen, bis sie hohl klingen."
  filling: "Inzwischen {den avocado} zerdrücken und mit {dem chicken+mayonnaise+onion+cilantro} sowie dem übrigen Salz mischen."
  fill: "Jede Arepa wie eine Tasche aufschneiden und üppig füllen."
  tips: "Sind die Arepas innen noch teigig, kann man sie ein paar Minuten im heißen Ofen nachbacken."
it:
  title: Arepas reina pepiada
  aka: [arepas venezuelane]
  dough: "Sciogliete due terzi {del salt} {nel water}, versate {il meal} a pioggia e impastate. Attendete un momento e formate per ogni persona un disco spesso {15 mm}."
  cook: "Ungete una piastra con {il oil} e cuocete le arepas a fuoco medio, {time} per lato, finché, picchiettandole, suonano vuote."
  filling: "Intanto schiacciate {il avocado} e {avocado=mescolatelo} con {il chicken+mayonnaise+onion+cilantro}, poi unite il sale rimasto."
  fill: "Aprite ogni arepa a tasca e farcitela bene."
  tips: "Se dentro sono ancora umide, passatele qualche minuto in forno caldo."
