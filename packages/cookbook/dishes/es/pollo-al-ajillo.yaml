home: [ES]
family: saute
serves: 4
prep: 5
aka: [pollo al ajillo]
items:
  chicken: chicken-pieces 1 kg, core
  garlic: 10 clove, core, bruised
  wine: white-wine or sherry 200 ml
  bay: bay-leaf 1, optional
  parsley: 1 tbsp, optional, chopped
  oil: olive-oil 5 tbsp
  salt: 1 tsp
steps: { infuse: 4, brown: 15, simmer: 15, reduce: 3 }
en:
  title: Pollo al ajillo
  aka: [Spanish garlic chicken]
  infuse: "Fry {the garlic} gently in {the oil} for {time}, until golden, then remove from the pan and set aside."
  brown: "Season {the chicken} with {the salt} and fry over a medium-high heat for {time}, until deeply browned."
  simmer: "Add {the garlic+wine+bay}, cover and simmer for {time}, until the meat is cooked through to the bone."
  reduce: "Uncover and boil for {time}, shaking the pan, until the sauce is glossy.[ Scatter with {the parsley}.]"
  tips: "Small pieces brown better and take up more sauce."
es:
  title: Pollo al ajillo
  infuse: "Dora {el garlic} {time} en {el oil}, a fuego suave, y {garlic=resérvalo}."
  brown: "Sazona {el chicken} con {el salt} y {chicken=fríelo} {time} a fuego medio-alto, hasta que la piel esté bien dorada."
  simmer: "Añade {el garlic+wine+bay}, tapa y cocina {time}, hasta que la carne esté bien cocida junto al hueso."
  reduce: "Destapa y reduce {time}, moviendo la sartén para ligar la salsa.[ Espolvorea con {el parsley}.]"
  tips: "Si cortas el pollo en trozos pequeños, se dora mejor y toma más sabor."
pt:
  title: Frango al ajillo
  aka: [frango ao alho espanhol]
  infuse: "Doure {o garlic} {no oil} em fogo baixo por {time} e reserve."
  brown: "Tempere {o chicken} com {o salt} e frite em fogo alto por {time}, até dourar bem."
  simmer: "Junte {o garlic+wine+bay}, tampe e cozinhe por {time}, até a carne estar bem cozida junto ao osso."
  reduce: "Destampe e deixe o molho reduzir por {time}, balançando a panela para que ele encorpe.[ Polvilhe com {o parsley}.]"
  tips: "Pedaços pequenos douram melhor e ganham mais sabor."
pt-PT:
  brown: "Tempere {o chicken} com {o salt} e {chicken=frite-o} em lume forte durante {time}, até {chicken=ficar} bem {chicken=dourado}."
  reduce: "Destape e deixe o molho reduzir durante {time}, agitando o tacho para que engrosse.[ Polvilhe com {o parsley}.]"
  tips: "Os pedaços pequenos alouram melhor e ganham mais sabor."
fr:
  title: Poulet à l'ail à l'espagnole
  infuse: "Dans une sauteuse, faites blondir {le garlic} {time} dans {le oil}, à feu doux, puis {garlic=réservez-le}."
  brown: "Assaisonnez {le chicken} avec {le salt} et {chicken=faites-le} bien dorer {time} dans la même sauteuse, à feu assez vif."
  simmer: "Ajoutez {le garlic+wine+bay}, couvrez et laissez mijoter {time}, jusqu'à ce que la chair soit cuite à cœur."
  reduce: "Découvrez et faites réduire {time} en secouant la sauteuse pour lier le jus.[ Parsemez {de parsley}.]"
  tips: "De petits morceaux dorent mieux et prennent plus de goût."
de:
  title: Pollo al ajillo
  aka: [spanisches Knoblauchhähnchen]
  infuse: "{Den garlic} {im oil} bei milder Hitze in {time} goldgelb braten und herausnehmen."
  brown: "{Den chicken} mit {dem salt} würzen und bei kräftiger Hitze {time} rundum bräunen."
  simmer: "{Den garlic+wine+bay} zugeben und zugedeckt {time} schmoren, bis das Fleisch am Knochen durchgegart ist."
  reduce: "Offen {time} einkochen und die Pfanne schwenken, bis die Sauce glänzt.[ Mit {dem parsley} bestreuen.]"
  tips: "Kleine Stücke bräunen besser und nehmen mehr Sauce auf."
it:
  title: Pollo al ajillo
  aka: [pollo all'aglio spagnolo]
  infuse: "Dorate {il garlic} {nel oil} per {time} a fuoco dolce e tenete da parte."
  brown: "Condite {il chicken} con {il salt} e {chicken=rosolatelo} bene per {time} a fuoco vivace."
  simmer: "Unite {il garlic+wine+bay}, coprite e cuocete {time}, finché la carne è ben cotta fino all'osso."
  reduce: "Scoprite e fate restringere {time}, scuotendo la padella per legare il fondo.[ Cospargete con {il parsley}.]"
  tips: "I pezzi piccoli si rosolano meglio e prendono più sapore."
