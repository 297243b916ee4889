home: [DE, AT]
family: potatoes
classic: true
serves: 4
prep: 5
aka: [Bratkartoffeln]
items:
  potato: waxy-potato or potato 1 kg, core, unpeeled
  onion: 1, diced
  bacon: 100 g, optional, diced
  oil: 4 tbsp
  marjoram: 0.5 tsp, optional, dried
  salt: 1 tsp
  pepper: to-taste
steps: { boil-until-tender: "20, of potato", slice: 20, fry: 6 + 8, finish: 5 }
en:
  title: German fried potatoes
  aka: [pan-fried potatoes]
  slice: "Let {the potato} cool for {time}, then peel and cut into {5 mm} slices."
  fry: "Heat {the oil} in your widest frying pan over a medium-high heat and spread out the slices. Leave untouched for {time}, then turn and fry for {time2} more, until crisp."
  finish: "Add {the onion+bacon} and fry for {time}, until golden. Only then season with {the salt+pepper+marjoram}."
  tips: "For the crispest result, do the boiling the day before, and never cover the pan while frying."
es:
  title: Bratkartoffeln
  aka: [patatas salteadas alemanas, papas salteadas alemanas]
  slice: "Deja enfriar {el potato} {time}, {potato=pélalo} y {potato=córtalo} en rodajas de {5 mm}."
  fry: "Calienta {el oil} en tu sartén más ancha a fuego medio-alto y extiende las rodajas. No las muevas durante {time}; gíralas y dóralas {time2} más."
  finish: "Añade {el onion+bacon} y saltea {time}, hasta que todo tome color. Sazona solo al final con {el salt+pepper+marjoram}."
  tips: "Quedan más crujientes si las hierves la víspera. No tapes la sartén."
pt:
  title: Batatas salteadas alemãs
  slice: "Deixe {o potato} {potato=esfriar/esfriarem} por {time}, {potato=descasque-o} e corte em rodelas de {5 mm}."
  fry: "Aqueça {o oil} em uma frigideira larga, em fogo médio-alto, e espalhe as rodelas. Não mexa por {time}; vire e doure por mais {time2}."
  finish: "Junte {o onion+bacon} e frite por {time}, até dourar. Tempere só no fim com {o salt+pepper+marjoram}."
  tips: "Para um resultado mais crocante, cozinhe {o potato} na véspera e não tampe a frigideira."
pt-PT:
  slice: "Deixe {o potato} arrefecer durante {time}, {potato=descasque-o} e {potato=corte-o} em rodelas de {5 mm}."
  fry: "Aqueça {o oil} numa frigideira larga, em lume médio-forte, e espalhe as rodelas. Não mexa durante {time}; vire-as e aloure-as durante mais {time2}."
  tips: "Para um resultado mais crocante, coza {o potato} na véspera e não tape a frigideira."
fr:
  title: Pommes de terre sautées à l'allemande
  slice: "Laissez refroidir {le potato} {time}, puis {potato=pelez-le} et {potato=coupez-le} en rondelles de {5 mm}."
  fry: "Chauffez {le oil} dans une très grande poêle à feu assez vif et étalez les rondelles. N'y touchez pas pendant {time}, puis retournez-les et laissez-les dorer {time2}."
  finish: "Ajoutez {le onion+bacon} et faites revenir {time}. Assaisonnez seulement à la fin avec {le salt+pepper+marjoram}."
  tips: "Cuites la veille, les pommes de terre seront plus croustillantes. Ne couvrez jamais la poêle."
de:
  title: Bratkartoffeln
  aka: [Röstkartoffeln, geröstete Erdäpfel, Braterdäpfel]
  slice: "{Den potato} {time} abkühlen lassen, pellen und in {5 mm} dicke Scheiben schneiden."
  fry: "{Den oil} in einer weiten Pfanne gut erhitzen und die Scheiben darin verteilen. {time} braten, ohne zu rühren, dann wenden und in {time2} knusprig bräunen."
  finish: "{Den onion+bacon} zugeben und {time} goldgelb mitbraten. Erst jetzt mit {salt+pepper+marjoram} würzen."
  tips: "Am knusprigsten werden {der potato}, wenn man sie schon am Vortag kocht. Beim Braten keinen Deckel auflegen."
it:
  title: Patate saltate alla tedesca
  slice: "Fate raffreddare {il potato} per {time}, poi {potato=pelatelo} e {potato=tagliatelo} a fette di {5 mm}."
  fry: "Scaldate {il oil} in una padella molto larga a fuoco medio-alto e distribuite le fette. Non toccatele per {time}, poi giratele e doratele per altri {time2}."
  finish: "Unite {il onion+bacon} e rosolate {time}. Condite solo ora con {il salt+pepper+marjoram}."
  tips: "Se lessate {il potato} il giorno prima, le fette verranno più croccanti. Non coprite mai la padella."
variants:
  quick:
    items: { potato: "boiled-potato 900 g, core, cold" }
    steps: { cut: 3, fry: 6 + 8, finish: 5 }
    en: { title: German fried potatoes from leftovers, cut: "Peel {the potato} and cut into {5 mm} slices." }
    es: { title: Bratkartoffeln de aprovechamiento, cut: "Pela {el potato} y {potato=córtalo} en rodajas de {5 mm}." }
    pt: { title: Batatas salteadas alemãs com sobras, cut: "Descasque {o potato} e corte em rodelas de {5 mm}." }
    pt-PT:
      cut: "Descasque {o potato} e {potato=corte-o} em rodelas de {5 mm}."
    fr: { title: Bratkartoffeln express, cut: "Pelez {le potato} et {potato=coupez-le} en rondelles de {5 mm}." }
    de: { title: Schnelle Bratkartoffeln, cut: "{Den potato} pellen und in {5 mm} dicke Scheiben schneiden." }
    it: { title: "Patate saltate alla tedesca veloci", cut: "Pelate {il potato} e {potato=tagliatelo} a fette di {5 mm}." }
