home: [CL]
family: gratin
classic: true
serves: 4
prep: 10
aka: [pastel de jaiba, chupe de jaiba]
items:
  crab: crab-meat 400 g, core
  bread: 120 g, core, torn
  milk: 250 ml
  cream: 200 ml
  onion: 1, chopped-fine
  garlic: 2 clove, minor, crushed
  merken: or paprika 1 tsp, minor
  wine: white-wine 80 ml, optional
  cheese: parmesan 50 g, grated
  butter: 30 g, minor
  salt: to-taste
steps: { heat-oven: 210C, fry: 8, simmer: 6, bake: 12 }
en:
  title: "Pastel de jaiba (Chilean crab gratin)"
  fry: "Soak {the bread} in {the milk}. Soften {the onion+garlic+merken} in {the butter} for {time}[, then add {the wine} and let it boil away]."
  simmer: "Mash the soaked {bread} and add it to the pan with {the crab+cream}. Stir over a low heat for {time}, until thick, and season with {salt}."
  bake: "Divide among small ovenproof dishes, cover with {the cheese} and bake for {time}, until browned."
  tips: "Before you start, pick through the meat with your fingers and remove any bits of shell."
es:
  title: "Pastel de jaiba"
  fry: "Remoja {el bread} en {el milk}. Sofríe {el onion+garlic+merken} en {el butter} {time}[, añade {el wine} y deja evaporar]."
  simmer: "Deshaz el pan remojado y agrégalo al sofrito con {el crab+cream}. Remueve {time} a fuego suave, hasta que la mezcla espese, y ajusta de {salt}."
  bake: "Reparte la mezcla en cazuelitas, cúbrela con {el cheese} y gratínala {time}."
  tips: "Revisa antes la carne con los dedos por si quedan trozos de caparazón."
pt:
  title: "Pastel de jaiba"
  fry: "Deixe {o bread} de molho {no milk}. Refogue {o onion+garlic+merken} {no butter} por {time}[, junte {o wine} e deixe evaporar]."
  simmer: "Desmanche {o bread} e {bread=junte-o} ao refogado, com {o crab+cream}. Mexa em fogo baixo por {time}, até engrossar, e acerte {o salt}."
  bake: "Distribua em tigelinhas que possam ir ao forno, cubra com {o cheese} e gratine por {time}."
  tips: "Verifique antes se não ficaram pedaços de casca na carne."
pt-PT:
  simmer: "Desfaça {o bread} e {bread=junte-o} ao refogado, com {o crab+cream}. Mexa em lume brando durante {time}, até engrossar, e retifique {o salt}."
  bake: "Distribua o preparado por tigelinhas que possam ir ao forno, cubra com {o cheese} e gratine durante {time}."
  tips: "Comece por confirmar que não ficaram pedaços de casca na carne."
fr:
  title: "Pastel de jaiba (gratin de crabe chilien)"
  fry: "Faites tremper {le bread} dans {le milk}. Faites fondre {le onion+garlic+merken} {time} dans {le butter}[, puis versez {le wine} et laissez évaporer]."
  simmer: "Écrasez {le bread} {bread=trempé} et {bread=ajoutez-le} dans la poêle avec {le crab+cream}. Faites épaissir {time} à feu doux en remuant et rectifiez l'assaisonnement en {salt}."
  bake: "Répartissez dans des cassolettes, couvrez avec {le cheese} et faites gratiner {time}."
  tips: "Triez d'abord la chair pour ôter les éclats de carapace."
de:
  title: "Pastel de jaiba (Krebsgratin aus Chile)"
  fry: "{Den bread} in {dem milk} einweichen. {Den onion+garlic+merken} in {dem butter} {time} dünsten[ und mit {dem wine} ablöschen]."
  simmer: "Das eingeweichte Brot zerdrücken und mit {dem crab+cream} zugeben. Bei milder Hitze {time} rühren, bis die Masse eindickt, und mit {salt} abschmecken."
  bake: "In Förmchen füllen, mit {dem cheese} bestreuen und {time} goldbraun überbacken."
  tips: "Das Fleisch vorher auf Schalenreste abtasten."
it:
  title: "Pastel de jaiba (gratin cileno di granchio)"
  fry: "Ammollate {il bread} {nel milk}. Fate appassire {il onion+garlic+merken} {nel butter} per {time}[ e sfumate con {il wine}]."
  simmer: "Schiacciate {il bread} e {bread=unitelo} al soffritto insieme {al crab+cream}. Fate addensare per {time} a fuoco dolce e regolate di {salt}."
  bake: "Distribuite in cocottine, coprite con {il cheese} e gratinate per {time}."
  tips: "Prima di iniziare, controllate che nella polpa non siano rimasti frammenti di guscio."
