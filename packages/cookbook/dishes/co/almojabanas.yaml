home: [CO]
family: bread
classic: true
serves: 6
prep: 5
aka: [almojábanas, almojábana]
items:
  cheese: fresh-cheese 400 g, core, crumbled
  flour: arepa-flour 100 g, core
  egg: 2
  butter: 25 g, softened
  sugar: 1 tbsp, minor
  powder: baking-powder 1 tsp, minor
  salt: 0.5 tsp
steps: { heat-oven: 200C, knead: 5, bake: 20 }
en:
  title: "Almojábanas"
  knead: "Grind {the cheese} finely and knead with {the flour+egg+butter+sugar+powder+salt} into a soft, smooth dough."
  bake: "Roll into {5 cm} balls, flatten slightly on a lined tray and bake for {time}, until puffed and speckled brown."
  tips: "If the dough cracks, work in a spoonful of water."
es:
  title: "Almojábanas"
  knead: "Muele bien {el cheese} y {cheese=amásalo} con {el flour+egg+butter+sugar+powder+salt} hasta obtener una masa suave y lisa."
  bake: "Forma bolas de {5 cm}, colócalas en una bandeja con papel de horno y aplánalas un poco. Hornéalas {time}, hasta que crezcan y se doren."
  tips: "Si la masa se agrieta, añade una cucharada de agua."
pt:
  title: "Almojábanas"
  knead: "Triture bem {o cheese} e amasse com {o flour+egg+butter+sugar+powder+salt} até obter uma massa macia e lisa."
  bake: "Faça bolas de {5 cm}, coloque-as em uma assadeira forrada e achate-as de leve. Asse por {time}, até crescerem e dourarem."
  tips: "Se a massa rachar, junte uma colher de água."
pt-PT:
  knead: "Triture bem {o cheese} e {cheese=amasse-o} com {o flour+egg+butter+sugar+powder+salt} até obter uma massa macia e lisa."
fr:
  title: "Almojábanas"
  knead: "Mixez finement {le cheese}, puis {cheese=pétrissez-le} avec {le flour+egg+butter+sugar+powder+salt}, jusqu'à obtenir une pâte souple et lisse."
  bake: "Formez des boules de {5 cm}, aplatissez-les un peu sur une plaque chemisée et enfournez {time}, jusqu'à ce qu'elles gonflent et dorent."
  tips: "Si la pâte se fendille, ajoutez une cuillerée d'eau."
de:
  title: "Almojábanas"
  knead: "{Den cheese} fein zerkleinern und mit {flour+egg+butter+sugar+powder+salt} zu einem weichen, glatten Teig kneten."
  bake: "Aus dem Teig {5 cm} große Kugeln formen, auf Backpapier leicht flach drücken und {time} backen, bis sie aufgegangen und gebräunt sind."
  tips: "Reißt der Teig, einen Löffel Wasser einarbeiten."
it:
  title: "Almojábanas"
  knead: "Tritate finemente {il cheese} e {cheese=impastatelo} con {flour+egg+butter+sugar+powder+salt} fino a ottenere un composto morbido e liscio."
  bake: "Formate palline di {5 cm}, schiacciatele appena su una teglia foderata e infornate per {time}, finché sono gonfie e dorate."
  tips: "Se l'impasto si crepa, unite un cucchiaio d'acqua."
