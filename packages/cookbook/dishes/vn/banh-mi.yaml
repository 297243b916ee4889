home: [VN]
family: sandwich
classic: true
serves: 4
prep: 12
aka: [banh mi, bánh mì]
items:
  bread: baguette 400 g, core
  meat: pork-shoulder or chicken-thigh or tofu 400 g, core, sliced-thin
  carrot: 2, matchsticks
  daikon: 150 g, optional, matchsticks
  cucumber: 0.5, sticks
  cilantro: 1 handful, minor
  chilli: 1, optional, sliced-thin
  mayo: mayonnaise 4 tbsp, minor
  soy: soy-sauce or fish-sauce 2 tbsp, minor
  garlic: 2 clove, minor, grated
  vinegar: rice-vinegar or vinegar 5 tbsp, minor
  sugar: 3 tbsp, minor
  oil: 1 tbsp
steps: { pickle: 20, marinate: "12, during", fry: "7, during", build: 5 }
en:
  title: "Bánh mì"
  aka: [Vietnamese sandwich]
  pickle: "Dissolve most of {the sugar} in {the vinegar}. Toss with {the carrot+daikon}, leave for {time} and drain."
  marinate: "Meanwhile, marinate {the meat} with {the soy+garlic}, plus the remaining sugar."
  fry: "Fry the slices in {the oil} over a high heat for {time}, until caramelised and cooked through."
  build: "Warm {the bread} until crisp, cut into lengths and split. Spread with {the mayo} and fill with the hot slices and the pickles, then {the cucumber+cilantro+chilli}."
  tips: "Choose a light, thin-crusted loaf, and pull out some crumb to make room."
es:
  title: "Bánh mì"
  aka: [bocadillo vietnamita, sándwich vietnamita]
  pickle: "Para el encurtido, disuelve la mayor parte {del sugar} en {el vinegar}. Añade {el carrot+daikon}, deja macerar {time} y escurre la verdura."
  marinate: "Mientras, marina {el meat} con {el soy+garlic}, más el resto {del sugar}."
  fry: "Dora {el meat} en {el oil} {time} a fuego fuerte, hasta que {meat=se caramelice/caramelicen} y {meat=esté bien hecho}."
  build: "Calienta {el bread}, {bread=córtalo} en porciones y ábrelas. Úntalas con {el mayo} y rellénalas con {el meat} y el encurtido; termina con {el cucumber+cilantro+chilli}."
  tips: "Elige un pan ligero, de corteza fina, y quita algo de miga."
pt:
  title: "Bánh mì"
  aka: [sanduíche vietnamita]
  pickle: "Dissolva a maior parte {do sugar} {no vinegar}. Misture com {o carrot+daikon}, deixe por {time} e escorra."
  marinate: "Enquanto isso, polvilhe {o meat} com o resto do açúcar e deixe marinar com {o soy+garlic}."
  fry: "Doure {o meat} {no oil} por {time} em fogo alto, até {meat=ficar/ficarem} {meat=caramelizado} e bem {meat=cozido}."
  build: "Aqueça {o bread}, corte em porções e abra-as ao meio. Espalhe {o mayo} e recheie com {o meat} e os legumes marinados. Finalize com {o cucumber+cilantro+chilli}."
  tips: "Escolha um pão leve, de crosta fina, e retire um pouco do miolo."
pt-PT:
  pickle: "Dissolva a maior parte {do sugar} {no vinegar}. Misture com {o carrot+daikon}, deixe marinar durante {time} e escorra."
  marinate: "Entretanto, polvilhe {o meat} com o resto do açúcar e {meat=deixe-o} marinar com {o soy+garlic}."
  fry: "Aloure {o meat} {no oil} durante {time} em lume forte, até {meat=ficar/ficarem} {meat=caramelizado} e bem {meat=cozinhado}."
  build: "Aqueça {o bread}, {bread=corte-o} em porções e abra-as ao meio. Barre-as com {o mayo} e recheie-as com {o meat} e os legumes marinados. Termine com {o cucumber+cilantro+chilli}."
  tips: "Escolha um pão leve, de côdea fina, e retire um pouco do miolo."
fr:
  title: "Bánh mì"
  aka: [sandwich vietnamien]
  pickle: "Faites dissoudre la plus grande partie {du sugar} dans {le vinegar}. Ajoutez {le carrot+daikon}, laissez-les mariner {time}, puis égouttez-les."
  marinate: "Pendant ce temps, faites mariner {le meat} avec {le soy+garlic}, ainsi que le reste du sucre."
  fry: "Saisissez {le meat} dans {le oil} {time} à feu vif, jusqu'à ce que les tranches soient caramélisées et cuites à cœur."
  build: "Réchauffez {le bread}, {bread=coupez-le} en tronçons et ouvrez ceux-ci en deux. Tartinez-les {de mayo}, garnissez-les {de meat} et de légumes marinés, puis ajoutez {le cucumber+cilantro+chilli}."
  tips: "Choisissez un pain léger, à croûte fine, et ôtez un peu de mie."
de:
  title: "Bánh mì"
  aka: [vietnamesisches Sandwich]
  pickle: "Den Großteil {vom sugar} {im vinegar} auflösen. Mit {dem carrot+daikon} mischen, {time} ziehen lassen und abgießen."
  marinate: "Inzwischen {den meat} mit {dem soy+garlic} sowie dem übrigen Zucker marinieren."
  fry: "{Den meat} {im oil} bei starker Hitze {time} braten, bis {meat|er|sie|es|sie} karamellisiert und durchgegart {meat=ist/sind}."
  build: "{Den bread} aufbacken, in Portionen teilen und längs aufschneiden. Mit {dem mayo} bestreichen und mit {dem meat}, dem eingelegten Gemüse sowie {dem cucumber+cilantro+chilli} füllen."
  tips: "Ein luftiges Brot mit dünner Kruste wählen und etwas Krume herauszupfen."
it:
  title: "Bánh mì"
  aka: [panino vietnamita]
  pickle: "Sciogliete gran parte {del sugar} {nel vinegar}. Mescolate con {il carrot+daikon}, lasciate marinare per {time} e scolate."
  marinate: "Intanto marinate {il meat} con {il soy+garlic}, unendo lo zucchero rimasto."
  fry: "Rosolate le fettine {nel oil} per {time} a fuoco vivo, finché sono caramellate e ben cotte."
  build: "Scaldate {il bread}, {bread=dividetelo} in porzioni e aprite ciascuna per il lungo. Spalmate l'interno con {il mayo} e farcite con {il meat} e le verdure marinate, poi con {il cucumber+cilantro+chilli}."
  tips: "Scegliete un pane leggero, dalla crosta sottile, e togliete un po' di mollica."
