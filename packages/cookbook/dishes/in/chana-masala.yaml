home: [IN, PK, GB]
family: curry
classic: true
serves: 4
prep: 5
aka: [chana masala, chole, chole masala, channa masala]
items:
  chickpea: 500 g, core, drained
  onion: 1, chopped-fine
  tomato: canned-tomato or passata 300 g, core
  garlic: 3 clove, minor, grated
  ginger: 20 g, optional, grated
  hot: green-chilli or chilli 1, optional, chopped-fine
  cumin: 1 tsp, minor
  coriander: ground-coriander 2 tsp, optional
  masala: garam-masala or curry-powder 2 tsp
  lemon: lemon-juice 1 tbsp, optional
  oil: 3 tbsp
  water: 250 ml
  salt: 1 tsp
steps: { fry: 7 + 1, reduce: 5, simmer: 12 }
en:
  title: Chana masala
  aka: [chickpea curry]
  fry: "Brown {the onion} in {the oil} over a medium-high heat for {time}. Stir in {the garlic+ginger+hot+cumin+coriander} and cook for {time2}."
  reduce: "Add {the tomato+salt} and cook for {time}, until the oil separates."
  simmer: "Add {the chickpea+water} and simmer for {time}, crushing some of the chickpeas to thicken the sauce. Stir in {the masala+lemon}."
  serve: "With {chapati} or {basmati-rice}, and rings of raw {onion.sg}."
es:
  title: Chana masala (curry de garbanzos)
  aka: [curry de garbanzos, garbanzos al curry]
  fry: "Dora {el onion} en {el oil} {time} a fuego medio-alto. Añade {el garlic+ginger+hot+cumin+coriander} y remueve {time2}."
  reduce: "Agrega {el tomato+salt} y cocina {time}, hasta que se separe el aceite."
  simmer: "Añade {el chickpea+water} y cuece {time}, aplastando una parte para espesar la salsa. Termina con {el masala+lemon}."
  serve: "Con {chapati} o {basmati-rice} y aros de {onion.sg}."
pt:
  title: Chana masala de grão-de-bico
  aka: [curry de grão-de-bico, caril de grão]
  fry: "Doure {o onion} {no oil} por {time}. Junte {o garlic+ginger+hot+cumin+coriander} e mexa por {time2}."
  reduce: "Acrescente {o tomato+salt} e cozinhe por {time}, até o óleo se separar."
  simmer: "Junte {o chickpea+water} e cozinhe por {time}, amassando uma parte para engrossar o molho. Finalize com {o masala+lemon}."
  serve: "Com {chapati} ou {basmati-rice} e rodelas de {onion.sg}."
fr:
  title: Chana masala (curry de pois chiches)
  aka: [curry de pois chiches]
  fry: "Faites dorer {le onion} {time} dans {le oil} à feu assez vif. Ajoutez {le garlic+ginger+hot+cumin+coriander} et remuez {time2}."
  reduce: "Ajoutez {le tomato+salt} et laissez réduire {time}, jusqu'à ce que l'huile se sépare."
  simmer: "Ajoutez {le chickpea+water} et laissez mijoter {time}. Écrasez-en une partie pour lier la sauce. Terminez par {le masala+lemon}."
  serve: "Avec {du chapati} ou {du basmati-rice} et des rondelles {de onion.sg}."
de:
  title: Chana Masala (Kichererbsencurry)
  aka: [Kichererbsencurry]
  fry: "{Den onion} {im oil} bei kräftiger Hitze {time} bräunen. {Den garlic+ginger+hot+cumin+coriander} {time2} mitbraten."
  reduce: "{Den tomato+salt} zugeben und {time} einkochen, bis sich das Öl absetzt."
  simmer: "{Den chickpea+water} zugeben und {time} köcheln lassen. Dabei etwa eine Kelle {chickpea} zerdrücken, damit die Sauce bindet. {Den masala+lemon} einrühren."
  serve: "Mit {chapati} oder {basmati-rice} und rohen {onion~ringen}."
it:
  title: Chana masala (curry di ceci)
  aka: [curry di ceci, ceci al curry]
  fry: "Fate dorare {il onion} {nel oil} per {time} a fuoco vivace. Unite {il garlic+ginger+hot+cumin+coriander} e mescolate {time2}."
  reduce: "Aggiungete {il tomato+salt} e cuocete {time}, finché l'olio affiora."
  simmer: "Unite {il chickpea+water} e fate sobbollire per {time}, schiacciando una parte {del chickpea} per addensare il sugo. Completate con {il masala+lemon}."
  serve: "Con {chapati} o {basmati-rice} e anelli di {onion.sg}."
