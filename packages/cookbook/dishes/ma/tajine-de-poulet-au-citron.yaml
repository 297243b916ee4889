home: [MA, FR, DZ]
family: braise
classic: true
serves: 4
prep: 15
aka: [tajine, tagine, djaj mqualli]
items:
  chicken: chicken-pieces 1100 g, core
  onion: 3, chopped-fine
  lemon: preserved-lemon or lemon 1, core, wedges
  olive: green-olive 100 g
  garlic: 3 clove, minor, crushed
  ginger: ground-ginger 2 tsp, minor
  turmeric: 1 tsp, minor
  saffron: 1 pinch, optional
  cilantro: or parsley 15 g, optional, chopped
  oil: olive-oil 4 tbsp
  water: 250 ml
  salt: 0.5 tsp
steps: { rub: 15, brown: 10, braise: 40, finish: 12 }
en:
  title: Chicken tagine with lemon and olives
  aka: [chicken tagine, Moroccan chicken]
  rub: "Rub {the chicken} with {the garlic+ginger+turmeric+saffron+cilantro+salt} and leave for {time}."
  brown: "Heat {the oil} in a tagine or heavy pot, add {the onion} and the meat and cook over a medium heat for {time}, turning the pieces."
  braise: "Pour in {the water}, cover and simmer gently for {time}, until the meat is tender."
  finish: "Add {the lemon+olive} and simmer uncovered for {time}, until the sauce is thick and the oil separates."
  serve: "Straight from the pot, with {bread} to mop up the sauce."
es:
  title: "Tajine de pollo con {lemon.sg} y {olive}"
  aka: [tajín de pollo, tajine de pollo, pollo marroquí]
  rub: "Frota {el chicken} con {el garlic+ginger+turmeric+saffron+cilantro+salt} y {chicken=déjalo} reposar {time}."
  brown: "Calienta {el oil} en un tajine o una olla, añade {el onion} y la carne y rehoga {time} a fuego medio."
  braise: "Vierte {el water}, tapa y cuece {time} a fuego suave, hasta que la carne esté tierna."
  finish: "Añade {el lemon+olive} y cuece {time} sin tapa, hasta que la salsa espese y suelte el aceite."
  serve: "En el mismo recipiente, con {bread} para mojar en la salsa."
pt:
  title: Tagine de frango com limão e azeitonas
  aka: [tagine de frango, tajine de frango, frango marroquino]
  rub: "Esfregue {o chicken} com {o garlic+ginger+turmeric+saffron+cilantro+salt} e deixe marinar por {time}."
  brown: "Aqueça {o oil} em uma tagine ou panela de fundo grosso, junte {o onion} e a carne e refogue por {time}, em fogo médio."
  braise: "Acrescente {o water}, tampe e cozinhe em fogo baixo por {time}, até a carne ficar macia."
  finish: "Junte {o lemon+olive} e cozinhe sem tampa por {time}, até o molho engrossar e soltar o azeite."
  serve: "Na própria panela, com {bread} para passar no molho."
pt-PT:
  brown: "Aqueça {o oil} numa tagine ou num tacho de fundo grosso, junte {o onion} e a carne e refogue durante {time}, em lume médio."
  serve: "No próprio tacho, com {bread} para ensopar no molho."
fr:
  title: Tajine de poulet au citron et aux olives
  aka: [tajine de poulet, tajine de poulet au citron confit, poulet aux olives]
  rub: "Frottez {le chicken} avec {le garlic+ginger+turmeric+saffron+cilantro+salt} et laissez mariner {time}."
  brown: "Chauffez {le oil} dans un tajine ou une cocotte, ajoutez {le onion} et la viande et faites revenir {time} à feu moyen."
  braise: "Versez {le water}, couvrez et laissez mijoter {time}, jusqu'à ce que la viande soit tendre."
  finish: "Ajoutez {le lemon+olive} et faites réduire {time} à découvert, jusqu'à ce que la sauce soit confite et que l'huile remonte."
  serve: "Dans le plat de cuisson, avec {du bread} pour saucer."
de:
  title: "Tajine mit {chicken}, Zitrone und Oliven"
  aka: [Hähnchen-Tajine, marokkanisches Hähnchen]
  rub: "{Den chicken} mit {garlic+ginger+turmeric+saffron+cilantro+salt} einreiben und {time} ziehen lassen."
  brown: "{Den oil} in einer Tajine oder einem Schmortopf erhitzen. {Den onion} und das Fleisch bei mittlerer Hitze {time} anbraten."
  braise: "{Den water} angießen und zugedeckt {time} sanft schmoren, bis das Fleisch weich ist."
  finish: "{Den lemon+olive} zugeben und offen {time} einkochen, bis die Sauce dick ist und sich das Öl absetzt."
  serve: "Im Topf, mit {bread} zum Tunken."
it:
  title: Tajine di pollo con limone e olive
  aka: [tajine di pollo, pollo alla marocchina]
  rub: "Massaggiate {il chicken} con {garlic+ginger+turmeric+saffron+cilantro+salt} e fate riposare per {time}."
  brown: "Scaldate {il oil} in una tajine o in una casseruola, unite {il onion} e la carne e rosolate per {time} a fuoco medio."
  braise: "Versate {il water}, coprite e cuocete per {time} a fuoco dolce, finché la carne è tenera."
  finish: "Unite {il lemon+olive} e fate restringere per {time} senza coperchio, finché l'olio affiora."
  serve: "Direttamente nel tegame, con {bread} per raccogliere il sugo."
