home: [MX, US]
family: sauce
classic: true
serves: 6
prep: 5
aka: [salsa verde, salsa verde mexicana]
items:
  tomatillo: 450 g, core, washed
  chilli: serrano-chilli or chilli 3
  garlic: 1 clove, minor
  onion: 0.5, minor
  cilantro: 1 handful, optional
  salt: 1 tsp
steps: { boil: 8, cool: 5, blend: 2 }
en:
  title: Mexican salsa verde
  aka: [tomatillo salsa, green salsa]
  boil: "Simmer {the tomatillo+chilli} in water for {time}, until olive green but not split."
  cool: "Lift out and cool for {time}, keeping the water."
  blend: "Pulse with {the garlic+onion+cilantro+salt}, adding a little of the water to make a spoonable sauce."
  tips: "For a smoky version, char the vegetables in a dry pan instead of boiling them."
en-US: { title: Salsa verde }
es:
  title: Salsa verde mexicana
  aka: [salsa verde para tacos, salsa verde taquera]
  boil: "Cuece {el tomatillo+chilli} en agua {time} a fuego suave, hasta que cambien de color sin reventar."
  cool: "Sácalos y déjalos entibiar {time}; guarda el agua de cocción."
  blend: "Tritura brevemente {el tomatillo+chilli} con {el garlic+onion+cilantro+salt}, y aligera la salsa con un poco del agua de cocción."
  tips: "Para darle a la salsa un sabor ahumado, asa {el tomatillo+chilli} en el comal en lugar de hervirlos."
es-MX: { title: Salsa verde }
pt:
  title: Molho verde mexicano
  boil: "Cozinhe {o tomatillo+chilli} em água por {time}, em fogo baixo, até mudarem de cor sem estourar."
  cool: "Escorra, reservando a água do cozimento, e deixe amornar por {time}."
  blend: "Triture rapidamente os legumes cozidos com {o garlic+onion+cilantro+salt}, diluindo o molho com um pouco da água reservada."
  tips: "Para um sabor defumado, toste os legumes em uma frigideira sem gordura, em vez de cozinhá-los na água."
pt-PT:
  boil: "Coza {o tomatillo+chilli} em água durante {time}, em lume brando, até mudarem de cor sem rebentar."
  tips: "Para um sabor fumado, toste os legumes numa frigideira sem gordura, em vez de os cozer em água."
fr:
  title: Salsa verde mexicaine
  boil: "Pochez {le tomatillo+chilli} {time} dans l'eau frémissante, sans les laisser éclater, jusqu'à ce que leur peau devienne vert olive."
  cool: "Égouttez-les en réservant l'eau de cuisson et laissez-les tiédir {time}."
  blend: "Mixez-les par à-coups avec {le garlic+onion+cilantro+salt}, en détendant la sauce avec un peu d'eau de cuisson."
  tips: "Pour un goût fumé, grillez les légumes à sec au lieu de les pocher."
de:
  title: Mexikanische Salsa verde
  aka: [grüne Salsa]
  boil: "{Den tomatillo+chilli} {time} in Wasser köcheln, bis sie olivgrün, aber nicht geplatzt sind."
  cool: "Das Gemüse herausheben und {time} abkühlen lassen. Das Kochwasser aufbewahren."
  blend: "{Den tomatillo+chilli} mit {dem garlic+onion+cilantro+salt} kurz mixen und die Salsa mit etwas Kochwasser verdünnen."
  tips: "Rauchiger wird die Salsa, wenn man das Gemüse ohne Fett röstet."
it:
  title: Salsa verde messicana
  boil: "Fate sobbollire {il tomatillo+chilli} in acqua per {time}, finché cambiano colore senza spaccarsi."
  cool: "Scolateli, tenendo da parte l'acqua di cottura, e fateli intiepidire per {time}."
  blend: "Frullateli a impulsi con {il garlic+onion+cilantro+salt}, allungando la salsa con poca acqua di cottura."
  tips: "Per un gusto affumicato, abbrustolite le verdure in padella invece di lessarle."
