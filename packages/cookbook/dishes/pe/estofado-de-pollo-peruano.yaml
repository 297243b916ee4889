home: [PE]
family: stew
classic: true
serves: 4
prep: 12
aka: [estofado de pollo, estofado de pollo peruano]
items:
  chicken: chicken-pieces 1 kg, core
  potato: 600 g, core, peeled-halved
  onion: red-onion 1, chopped-fine
  garlic: 3 clove, minor, crushed
  panca: aji-panca-paste 1 tbsp, minor
  tomato: 3, grated
  carrot: 2, rounds
  pea: 100 g, optional
  bay: bay-leaf 2 leaf, optional
  mushroom: dried-porcini 7 g, optional
  water: 400 ml
  oil: 2 tbsp
  salt: 1.5 tsp
steps: { brown: 8, fry: 8, simmer: 35 }
en:
  title: "Peruvian chicken stew"
  brown: "Brown {the chicken} in {the oil} over a medium-high heat for {time} and lift out."
  fry: "Soften {the onion+garlic+panca}, add {the tomato+bay+mushroom} and cook until thick."
  simmer: "Return the meat to the pan with {the potato+carrot+water+salt}. Cover and simmer for {time}, until cooked through to the bone[, adding {the pea} near the end]."
  tips: "Crush a piece of {potato.sg} into the sauce to thicken it."
  serve: "With {rice}."
es:
  title: "Estofado de pollo peruano"
  brown: "Dora {el chicken} en {el oil} {time} a fuego medio-alto y {chicken=retíralo}."
  fry: "Sofríe {el onion+garlic+panca}, añade {el tomato+bay+mushroom} y cocina hasta que el aderezo espese."
  simmer: "Devuelve el pollo a la olla y agrega {el potato+carrot+water+salt}. Tapa y cocina {time} a fuego suave, hasta que la carne esté bien cocida.[ Añade {el pea} en los últimos minutos.]"
  tips: "Aplasta un trozo de {potato.sg} en el jugo para espesarlo."
  serve: "Con {rice}."
pt:
  title: "Ensopado de frango à peruana"
  brown: "Doure {o chicken} {no oil} por {time} em fogo médio-alto e retire."
  fry: "Refogue {o onion+garlic+panca}, junte {o tomato+bay+mushroom} e cozinhe até encorpar."
  simmer: "Devolva a carne à panela com {o potato+carrot+water+salt}. Tampe e cozinhe em fogo baixo por {time}, até a carne ficar bem cozida[, pondo {o pea} no fim]."
  tips: "Para engrossar o molho, amasse nele um pedaço de {potato.sg}."
  serve: "Com {rice}."
pt-PT:
  title: "Frango estufado à peruana"
  brown: "Aloure {o chicken} {no oil} durante {time} em lume médio-forte e {chicken=retire-o}."
  simmer: "Volte a pôr a carne no tacho com {o potato+carrot+water+salt}. Tape e cozinhe em lume brando durante {time}, até a carne ficar bem cozida[, juntando {o pea} no fim]."
  tips: "Para engrossar o molho, esmague nele um pedaço de {potato.sg}."
fr:
  title: "Ragoût de poulet péruvien"
  brown: "Faites dorer {le chicken} {time} dans {le oil} à feu assez vif et réservez."
  fry: "Faites fondre {le onion+garlic+panca}, ajoutez {le tomato+bay+mushroom} et laissez épaissir."
  simmer: "Remettez la viande avec {le potato+carrot+water+salt}. Couvrez et laissez mijoter {time}, jusqu'à ce qu'elle soit cuite à cœur[, en ajoutant {le pea} vers la fin]."
  tips: "Écrasez un morceau {de potato.sg} dans la sauce pour la lier."
  serve: "Avec {du rice}."
de:
  title: "Peruanischer Hühnereintopf"
  brown: "{Den chicken} {im oil} {time} kräftig anbraten und herausnehmen."
  fry: "{Den onion+garlic+panca} andünsten, {den tomato+bay+mushroom} zugeben und dick einkochen."
  simmer: "Das Fleisch mit {potato+carrot+water+salt} zugeben. Zugedeckt {time} schmoren, bis es durchgegart ist[, gegen Ende {den pea} zufügen]."
  tips: "Zum Binden ein Stück {potato.sg} in der Sauce zerdrücken."
  serve: "Mit {rice}."
it:
  title: "Stufato di pollo peruviano"
  brown: "Rosolate {il chicken} {nel oil} per {time} a fuoco vivace e togliete la carne dal tegame."
  fry: "Fate appassire {il onion+garlic+panca}, unite {il tomato+bay+mushroom} e fate restringere."
  simmer: "Rimettete la carne nel tegame con {il potato+carrot+water+salt}. Coprite e stufate per {time}, finché la carne è ben cotta[, unendo {il pea} verso la fine]."
  tips: "Schiacciate un pezzo di {potato.sg} nel sugo per addensarlo."
  serve: "Con {rice}."
