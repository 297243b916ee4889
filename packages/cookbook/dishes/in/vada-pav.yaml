home: [IN]
family: sandwich
serves: 4
prep: 10
aka: [vada pav, wada pav, batata vada]
items:
  potato: 450 g, core, peeled-chunks
  besan: chickpea-flour 120 g, core
  roll: bread-roll 4, core, halved
  garlic: 4 clove, minor, crushed
  hot: green-chilli 2, minor, chopped-fine
  seed: mustard-seed 1 tsp, minor
  turmeric: 0.5 tsp, minor
  water: 130 ml
  salt: 1 tsp
  oil: for-frying
steps: { boil-until-tender: "18, of potato", fill: 10, heat-frying-oil: "5, 180C, of oil", batter: "3, during", fry: 4 + 5 }
en:
  title: Vada pav
  fill: "Let {the seed} pop in a little of {the oil} and stir in {the garlic+hot+turmeric}. Mash with {the potato} and two thirds of {the salt}, cool a little and shape into {6 cm} balls."
  batter: "Whisk {the besan} with the rest of {the salt}, adding {the water} gradually, to make a thick, smooth batter."
  fry: "Dip the balls in the batter and fry for {time}, until golden. Press into {the roll}."
  tips: "The batter should coat a finger without running off. Fry the leftover drips too, and tuck them in for crunch."
  serve: "With green chutney and dry garlic chutney."
es:
  title: Vada pav
  fill: "Calienta {el seed} en una cucharada {del oil} hasta que {seed=empiece/empiecen} a saltar y añade {el garlic+hot+turmeric}. Aplasta {el potato} con este sofrito y dos tercios {del salt}. Cuando la mezcla esté tibia, forma bolas de {6 cm}."
  batter: "Mezcla {el besan} con el resto {del salt} y añade {el water} poco a poco, hasta obtener una masa espesa y lisa."
  fry: "Baña las bolas en la masa y fríelas {time}, hasta que se doren. Sírvelas dentro {del roll}."
  tips: "La masa debe ser tan espesa que cubra el dedo sin escurrirse. Si sobra, fríela en gotas y añádelas para dar un toque crujiente."
  serve: "Con chutney verde y chutney seco de ajo."
pt:
  title: Vada pav
  fill: "Frite {o seed} em uma colher {do oil} até {seed=estalar/estalarem} e junte {o garlic+hot+turmeric}. Amasse esse refogado com {o potato} e dois terços {do salt}, deixe amornar e faça bolas de {6 cm}."
  batter: "Misture {o besan} com o restante {do salt} e junte {o water} aos poucos, até obter uma massa grossa e lisa."
  fry: "Passe as bolas na massa e frite-as por {time}, até dourarem. Sirva-as dentro {do roll}."
  tips: "A massa deve cobrir o dedo sem escorrer. Frite também os pingos que sobrarem e junte-os ao recheio, para dar um toque crocante."
  serve: "Com chutney verde e chutney seco de alho."
pt-PT:
  fill: "Frite {o seed} numa colher {do oil} até {seed=estalar/estalarem} e junte {o garlic+hot+turmeric}. Esmague {o potato} com este refogado e dois terços {do salt}, deixe amornar e faça bolas de {6 cm}."
  batter: "Misture {o besan} com o resto {do salt} e junte {o water} aos poucos, até obter um polme grosso e liso."
  fry: "Passe as bolas pelo polme e frite-as durante {time}, até ficarem douradas. Sirva-as dentro {do roll}."
  tips: "O polme deve cobrir o dedo sem escorrer. Frite também os pingos que sobrarem e junte-os ao recheio, para dar um toque estaladiço."
fr:
  title: Vada pav
  fill: "Faites éclater {le seed} dans une cuillerée {de oil}, puis ajoutez {le garlic+hot+turmeric}. Écrasez {le potato} avec ce mélange et les deux tiers {du salt}. Laissez tiédir et formez des boules de {6 cm}."
  batter: "Mélangez {le besan} avec le reste {du salt} et ajoutez {le water} peu à peu, pour obtenir une pâte épaisse et lisse."
  fry: "Trempez les boules dans cette pâte et faites-les frire {time}, jusqu'à ce qu'elles soient dorées. Glissez-les dans {le roll}."
  tips: "La pâte doit napper le doigt sans couler. S'il en reste, faites-en tomber des gouttes dans la friture et ajoutez-les aux sandwichs pour leur donner du croquant."
  serve: "Avec du chutney vert et du chutney sec à l'ail."
de:
  title: Vada Pav
  fill: "{Den seed} in einem Löffel {oil} erhitzen, bis {seed=er} {seed=knistert/knistern}, und {den garlic+hot+turmeric} einrühren. {Den potato} und zwei Drittel {vom salt} zugeben und alles zerdrücken. Etwas abkühlen lassen und {6 cm} große Kugeln formen."
  batter: "{Den besan} mit dem Rest {vom salt} mischen und nach und nach mit {dem water} zu einem dicken, glatten Teig rühren."
  fry: "Die Kugeln in den Teig tauchen, {time} goldgelb frittieren und in {den roll} drücken."
  tips: "Der Teig soll am Finger haften, ohne abzulaufen. Teigreste tropfenweise frittieren und als knusprige Krümel mit in die Füllung geben."
  serve: "Mit grünem Chutney und trockenem Knoblauchchutney."
it:
  title: Vada pav
  fill: "Fate scoppiettare {il seed} in un cucchiaio {del oil} e unite {il garlic+hot+turmeric}. Aggiungete {il potato} e due terzi {del salt}, schiacciate il tutto, fate intiepidire e formate delle palline di {6 cm}."
  batter: "Mescolate {il besan} con il resto {del salt} e unite {il water} poco alla volta, fino a ottenere una pastella densa e liscia."
  fry: "Tuffate le palline nella pastella e friggetele {time}, finché sono dorate. Servitele {nel roll}."
  tips: "La pastella deve velare il dito senza colare. Se ne avanza, fatela cadere a gocce nell'olio caldo e aggiungete queste briciole croccanti al ripieno."
  serve: "Con chutney verde e chutney secco all'aglio."
