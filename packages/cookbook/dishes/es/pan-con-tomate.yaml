home: [ES]
family: toast
serves: 2
prep: 2
aka: [pan con tomate, pa amb tomàquet, pan tumaca]
items:
  bread: 4 slice, core
  tomato: 2, core, very-ripe, halved, keep
  garlic: 1 clove, optional, halved
  oil: olive-oil 2 tbsp
  salt: 1 pinch
steps: { toast: 3, rub: 2, dress: 1 }
en:
  title: Pan con tomate
  aka: [Catalan tomato bread]
  toast: "Toast {the bread} until crisp on the outside[, then rub lightly with {the garlic}]."
  rub: "Rub with the cut side of {the tomato}, squeezing until only the skin is left."
  dress: "Sprinkle with {the salt}, pour {the oil} over and eat at once."
  serve: "As it is, or with {serrano-ham}."
es:
  title: Pan con tomate
  aka: [tostada con tomate, pantumaca]
  toast: "Tuesta {el bread} hasta que {bread=esté crujiente} por fuera[ y {bread=frótalo} ligeramente con {el garlic}]."
  rub: "Restriega {el tomato} sobre el pan por el lado del corte, apretando hasta que solo quede la piel."
  dress: "Espolvorea {el salt} por encima, riega con {el oil} y sirve enseguida."
  serve: "Tal cual o con {serrano-ham}."
pt:
  title: Pão com tomate à catalã
  toast: "Toste {o bread} até ficar crocante por fora[ e esfregue de leve {o garlic} nas fatias]."
  rub: "Esfregue o lado cortado {do tomato} nas torradas, apertando até sobrar só a pele."
  dress: "Tempere com {o salt}, regue com {o oil} e sirva em seguida."
  serve: "Simples ou com {serrano-ham}."
pt-PT:
  toast: "Toste {o bread} até {bread=ficar/ficarem} {bread=estaladiço} por fora[ e esfregue ligeiramente {o garlic} nas fatias]."
fr:
  title: Pan con tomate
  aka: [pain à la tomate]
  toast: "Faites griller {le bread}[, puis {bread=frottez-le} légèrement avec {le garlic}]."
  rub: "Frottez les tranches avec {le tomato}, côté chair, en pressant jusqu'à ce qu'il ne reste que la peau."
  dress: "Saupoudrez {de salt}, arrosez avec {le oil} et servez aussitôt."
  serve: "Nature ou avec {du serrano-ham}."
de:
  title: Pan con tomate
  aka: [katalanisches Tomatenbrot]
  toast: "{Den bread} knusprig rösten[ und leicht mit {dem garlic} einreiben]."
  rub: "{Den tomato} mit der Schnittfläche darüberreiben, bis nur die Haut übrig ist."
  dress: "Mit {dem salt} bestreuen, mit {dem oil} beträufeln und sofort essen."
  serve: "Pur oder mit {serrano-ham}."
it:
  title: Pan con tomate
  aka: [pane e pomodoro alla catalana]
  toast: "Tostate {il bread} finché la superficie è croccante[ e {bread=strofinatelo} appena con {il garlic}]."
  rub: "Sfregatevi sopra {il tomato} dal lato del taglio, premendo finché resta solo la buccia."
  dress: "Condite con {il salt+oil} e servite subito."
  serve: "Così com'è o con {serrano-ham}."
