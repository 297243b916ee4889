home: [DE, AT, CH]
family: doughnut
serves: 12
difficulty: medium
prep: 5
aka: [Berliner, Krapfen]
items:
  flour: or bread-flour 500 g, core, keep
  milk: 220 ml, lukewarm
  yeast: 7 g, core
  sugar: 60 g
  egg: 2
  butter: 60 g, softened
  salt: 0.5 tsp
  jam: 250 g, core
  oil: for-frying
  icing: icing-sugar or sugar 40 g, for-dusting
steps: { knead: 10, rise: 60, shape: 10 + 40, heat-frying-oil: "5, 165C, of oil", fry: 3, fill: 20 }
en:
  title: Berliner doughnuts
  aka: [jam doughnuts, jelly donuts]
  knead: "Knead {the flour+milk+yeast+sugar+egg+salt} with {the butter} for {time}, until soft and glossy."
  shape: "Shape into smooth {6 cm} balls, flatten slightly and leave under a cloth for {time2}, until very puffy."
  fry: "Fry a few at a time, top side down first, for {time} a side, until golden with a pale band. Drain."
  fill: "Using a piping bag with a long nozzle, pipe {the jam} into the side of each doughnut, then dust with {the icing}."
  tips: "A pale band around the middle shows that the doughnuts rose for long enough to float high in the oil."
es:
  title: Berlinesas
  aka: [berlinas, berlines, bolas de fraile]
  knead: "Amasa {el flour+milk+yeast+sugar+egg+salt} con {el butter} {time}, hasta obtener una masa suave y brillante."
  shape: "Forma bolas lisas de {6 cm}, aplánalas un poco y déjalas {time2} bajo un paño, hasta que estén muy hinchadas."
  fry: "Fríe las berlinesas en tandas pequeñas, {time} por lado, hasta que estén doradas y les quede una franja clara alrededor. Escúrrelas."
  fill: "Rellénalas por un lado con {el jam}, usando una boquilla larga, y espolvoréalas con {el icing}."
  tips: "La franja clara indica que han crecido lo suficiente."
pt:
  title: "Sonho alemão (Berliner)"
  aka: [sonho alemão]
  knead: "Sove {o flour+milk+yeast+sugar+egg+salt} com {o butter} por {time}, até a massa ficar macia e brilhante."
  shape: "Molde bolas lisas de {6 cm}, achate um pouco e deixe crescer bem sob um pano por {time2}."
  fry: "Frite poucas bolas de cada vez, por {time} de cada lado, até ficarem douradas, com uma faixa clara no meio. Escorra."
  fill: "Com um saco de confeitar de bico longo, recheie as bolas pela lateral com {o jam}. Polvilhe com {o icing}."
  tips: "A faixa clara que se forma no meio, ao fritar, é sinal de que a massa cresceu o suficiente."
pt-PT:
  title: "Bolas de Berlim à alemã (Berliner)"
  shape: "Molde bolas lisas de {6 cm}, achate-as um pouco e deixe-as levedar bem, tapadas com um pano, durante {time2}."
  fill: "Com um saco de pasteleiro de bico comprido, recheie as bolas de lado com {o jam}. Polvilhe-as com {o icing}."
fr:
  title: Boules de Berlin
  aka: [beignets à la confiture]
  knead: "Pétrissez {le flour+milk+yeast+sugar+egg+salt} avec {le butter} pendant {time}, jusqu'à obtenir une pâte souple et brillante."
  shape: "Formez des boules lisses de {6 cm}, aplatissez-les un peu et laissez-les bien gonfler {time2} sous un torchon."
  fry: "Faites frire les boules par petites quantités, {time} de chaque côté, jusqu'à ce qu'elles soient dorées, avec une bande claire tout autour. Égouttez-les."
  fill: "Fourrez-les {de jam} par le côté, à l'aide d'une poche munie d'une douille longue, puis saupoudrez-les {de icing}."
  tips: "La bande claire autour des beignets est le signe d'une pâte bien levée."
de:
  title: Berliner
  aka: [Berliner Pfannkuchen, Kreppel, Faschingskrapfen, Berliner Ballen]
  knead: "{Den flour+milk+yeast+sugar+egg+salt} mit {dem butter} {time} zu einem weichen, glänzenden Teig kneten."
  shape: "Aus dem Teig glatte, {6 cm} große Kugeln formen, etwas flach drücken und unter einem Tuch {time2} gut aufgehen lassen."
  fry: "Die Kugeln portionsweise pro Seite {time} goldbraun ausbacken. Abtropfen lassen."
  fill: "{Den jam} mit einer langen Tülle seitlich einspritzen und die Berliner mit {dem icing} bestäuben."
  tips: "Der helle Streifen rund um die Mitte zeigt, dass der Teig lange genug gegangen ist."
it:
  title: Krapfen
  knead: "Impastate {il flour+milk+yeast+sugar+egg+salt} con {il butter} per {time}, finché l'impasto è morbido e lucido."
  shape: "Formate palline lisce di {6 cm}, schiacciatele appena e fatele gonfiare {time2} sotto un telo."
  fry: "Friggete pochi krapfen alla volta, {time} per lato, finché sono dorati e hanno un anello chiaro tutto intorno. Scolateli."
  fill: "Farcite i krapfen di lato con {il jam}, usando una bocchetta lunga, e spolverate con {il icing}."
  tips: "L'anello chiaro indica che hanno lievitato abbastanza."
