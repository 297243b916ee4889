home: [AT, DE]
family: stew
serves: 4
prep: 12
aka: [Erdäpfelgulasch, Kartoffelgulasch]
items:
  potato: 1 kg, core, peeled-chunks
  onion: 3, core, chopped-fine
  paprika: 2 tbsp, core, keep
  sausage: smoked-sausage or frankfurter 250 g, optional, sliced
  oil: 3 tbsp
  vinegar: 1 tbsp, minor
  garlic: 2 clove, minor, crushed
  marjoram: 1 tsp, optional, dried
  caraway: 0.5 tsp, optional
  stock: vegetable-stock 750 ml
  salt: to-taste
steps: { fry: 10, spice: 1, simmer: 25, finish: 5 }
en:
  title: Austrian potato goulash
  aka: [potato goulash]
  fry: "Fry {the onion} in {the oil} over a medium heat for {time}, until golden."
  spice: "Off the heat, stir in {the paprika}, then immediately add {the vinegar+stock}."
  simmer: "Add {the potato+garlic+marjoram+caraway} and simmer with the lid ajar for {time}, until soft."
  finish: "Crush a few of the chunks against the side of the pot to thicken the sauce[, add {the sausage}] and simmer for {time}. Season with {salt}."
  serve: "With {rye-bread} and {gherkin.pl}."
es:
  title: "Gulash de {potato.pl}"
  fry: "Dora {el onion} en {el oil} {time} a fuego medio."
  spice: "Fuera del fuego, añade {el paprika} y, enseguida, {el vinegar+stock}."
  simmer: "Agrega {el potato+garlic+marjoram+caraway} y cuece {time} a medio tapar, hasta que todo esté tierno."
  finish: "Aplasta unos trozos de {potato.sg} para espesar la salsa[, añade {el sausage}] y cuece {time}. Ajusta de {salt}."
  serve: "Con {rye-bread} y {gherkin.pl}."
pt:
  title: Goulash de batata
  fry: "Doure {o onion} {no oil} por {time}, em fogo médio."
  spice: "Fora do fogo, junte {o paprika} e, logo em seguida, {o vinegar+stock}."
  simmer: "Acrescente {o potato+garlic+marjoram+caraway} e cozinhe com a tampa entreaberta por {time}, até {o potato} {potato=ficar/ficarem} {potato=macio}."
  finish: "Amasse alguns pedaços de {potato.sg} para engrossar o caldo[, junte {o sausage}] e cozinhe por {time}. Acerte {o salt}."
  serve: "Com {rye-bread} e {gherkin.pl}."
fr:
  title: Goulasch de pommes de terre
  fry: "Faites dorer {le onion} {time} dans {le oil}, à feu moyen."
  spice: "Hors du feu, ajoutez {le paprika}, puis aussitôt {le vinegar+stock}."
  simmer: "Ajoutez {le potato+garlic+marjoram+caraway} et laissez mijoter {time} à demi couvert, jusqu'à ce que tout soit tendre."
  finish: "Écrasez quelques morceaux {de potato} pour lier la sauce[, ajoutez {le sausage}] et poursuivez la cuisson {time}. Rectifiez l'assaisonnement en {salt}."
  serve: "Avec {du rye-bread} et {du gherkin.pl}."
de:
  title: "{Potato~gulasch}"
  fry: "{Den onion} {im oil} bei mittlerer Hitze {time} goldgelb rösten."
  spice: "Vom Herd ziehen, {den paprika} einrühren und sofort mit {dem vinegar+stock} ablöschen."
  simmer: "{Den potato+garlic+marjoram+caraway} zugeben und halb zugedeckt {time} weich köcheln."
  finish: "Einen kleinen Teil {vom potato} zum Binden zerdrücken[, {den sausage} zugeben] und alles noch {time} köcheln lassen. Mit {salt} abschmecken."
  serve: "Mit {rye-bread} und {gherkin.pl}."
it:
  title: Gulasch di patate
  fry: "Dorate {il onion} {nel oil} per {time} a fuoco medio."
  spice: "Fuori dal fuoco unite {il paprika} e subito dopo {il vinegar+stock}."
  simmer: "Aggiungete {il potato+garlic+marjoram+caraway} e cuocete per {time} con il coperchio socchiuso, finché tutto è tenero."
  finish: "Schiacciate qualche pezzo di {potato.sg} per addensare il sugo[, unite {il sausage}] e cuocete per altri {time}. Regolate di {salt}."
  serve: "Con {rye-bread} e {gherkin.pl}."
