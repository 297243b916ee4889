home: [PE, CL]
family: ceviche
serves: 4
prep: 12
aka: [ceviche de champiñones, ceviche vegano]
items:
  mushroom: 500 g, core, sliced-thick
  lime: 6, core
  onion: red-onion 1, sliced-thin
  celery: 1 stalk, optional, chopped-fine
  chilli: aji-limo or chilli 1, minor, seeded-chopped
  ginger: 5 g, optional, grated
  cilantro: 5 sprig, minor, chopped
  salt: 1 tsp
steps: { blanch: 1 + 5, marinate: 10 }
en:
  title: Mushroom ceviche
  blanch: "Blanch {the mushroom} in boiling water for {time}, cool in very cold water and dry well. Rinse {the onion}."
  marinate: "Toss {the mushroom+celery+chilli+ginger+salt} with the juice of {the lime} and refrigerate for {time}. Fold in {the onion+cilantro} and serve cold."
  serve: "With boiled {sweet-potato.pl}."
es:
  title: Ceviche de champiñones
  blanch: "Blanquea {el mushroom} {time} en agua hirviendo, {mushroom=pásalo} por agua muy fría y {mushroom=sécalo} bien. Enjuaga {el onion}."
  marinate: "Mezcla {el mushroom+celery+chilli+ginger+salt}, exprime encima {el lime} y refrigera {time}. Agrega {el onion+cilantro} y sirve frío."
  serve: "Con rodajas de {sweet-potato.sg}."
pt:
  title: "Ceviche de {mushroom.pl}"
  blanch: "Escalde {o mushroom} por {time}, passe por água gelada e seque bem. Lave {o onion}."
  marinate: "Misture {o mushroom+celery+chilli+ginger+salt}, esprema {o lime} por cima e leve à geladeira por {time}. Junte {o onion+cilantro} e sirva frio."
  serve: "Com {sweet-potato.sg} cozida."
pt-PT:
  blanch: "Escalde {o mushroom} durante {time}, {mushroom=passe-o} por água gelada e {mushroom=seque-o} bem. Lave {o onion}."
fr:
  title: Ceviche de champignons
  blanch: "Faites blanchir {le mushroom} {time}, passez-les sous l'eau froide et séchez-les bien. Rincez {le onion}."
  marinate: "Mélangez {le mushroom+celery+chilli+ginger+salt} avec le jus {du lime} et réfrigérez {time}. Ajoutez {le onion+cilantro} et servez frais."
  serve: "Avec {du sweet-potato.pl} à l'eau."
de:
  title: Pilz-Ceviche
  blanch: "{Den mushroom} {time} blanchieren, kalt abschrecken und gut trocknen. {Den onion} abspülen."
  marinate: "{Den mushroom+celery+chilli+ginger+salt} mischen, {den lime} darüber auspressen und {time} kalt stellen. {Den onion+cilantro} unterheben."
  serve: "Mit gekochten {sweet-potato.pl}."
it:
  title: Ceviche di funghi
  blanch: "Sbollentate {il mushroom} per {time}, {mushroom=raffreddatelo} in acqua ghiacciata e {mushroom=asciugatelo}. Sciacquate {il onion}."
  marinate: "Mescolate {il mushroom+celery+chilli+ginger}, condite con {il salt} e il succo {del lime} e tenete in frigorifero per {time}. Unite {il onion+cilantro} e servite il ceviche freddo."
  serve: "Con {sweet-potato.pl} lesse."
