home: [CH, DE, AT, LI, GB, AU]
family: porridge
classic: true
serves: 4
prep: 5
aka: [Birchermüesli, bircher, bircher muesli, Birchermüsli]
items:
  oats: 140 g, core
  apple: 3, core
  milk: 200 ml
  yogurt: 350 g
  lemon: lemon-juice 1 tbsp, minor
  nuts: hazelnut or almond 40 g, optional, chopped
  honey: 2 tbsp, optional
  berries: 200 g, optional
steps: { steep: 15, grate: 5, finish: 1 }
en:
  title: "Bircher muesli"
  aka: [Swiss muesli]
  steep: "Stir {the oats} into {the milk} and leave to soak for {time}, or overnight in the fridge."
  grate: "Mix in {the yogurt+lemon+honey}. Coarsely grate in {the apple}, skin and all, stirring as you go to prevent browning."
  finish: "Spoon into bowls[ and top with {the nuts+berries}]."
  tips: "It thickens as it stands, so loosen it with a splash more liquid."
es:
  title: "Muesli Bircher"
  aka: [muesli suizo]
  steep: "Mezcla {el oats} con {el milk} y deja en remojo {time}, o toda la noche en la nevera."
  grate: "Añade {el yogurt+lemon+honey}. Ralla encima {el apple} sin pelar y mezcla enseguida para que no {apple=se oxide/oxiden}."
  finish: "Sirve en cuencos individuales[ y decora con {el nuts+berries}]."
  tips: "La mezcla se espesa al reposar; si hace falta, aligérala con un poco más de {milk}."
pt:
  title: "Muesli Bircher"
  aka: [muesli suíço]
  steep: "Misture {o oats} com {o milk} e deixe hidratar por {time}, ou de um dia para o outro na geladeira."
  grate: "Junte {o yogurt+lemon+honey}. Rale por cima {o apple} com casca, mexendo logo para não escurecer."
  finish: "Distribua em tigelas[ e finalize com {o nuts+berries}]."
  tips: "O muesli engrossa com o tempo; se precisar, junte mais um pouco de {milk}."
fr:
  title: "Bircher muesli"
  aka: [muesli suisse]
  steep: "Mélangez {le oats} avec {le milk} et laissez gonfler {time}, ou toute la nuit au frais."
  grate: "Incorporez {le yogurt+lemon+honey}. Râpez-y grossièrement {le apple} avec la peau, en remuant au fur et à mesure pour éviter l'oxydation."
  finish: "Répartissez dans des bols[ et garnissez avec {le nuts+berries}]."
  tips: "Le bircher épaissit en reposant : détendez-le au besoin avec un peu {de milk}."
de:
  title: "Birchermüesli"
  aka: [Bircher Müsli]
  steep: "{Den oats} mit {dem milk} verrühren und {time} quellen lassen (oder über Nacht in den Kühlschrank stellen)."
  grate: "{Den yogurt+lemon+honey} einrühren. {Den apple} samt Schale grob raspeln und sofort untermischen, damit nichts braun wird."
  finish: "Auf Schalen verteilen[ und mit {dem nuts+berries} bestreuen]."
  tips: "Das Müesli dickt beim Stehen nach. Bei Bedarf noch etwas {milk} einrühren."
it:
  title: "Bircher muesli"
  aka: [muesli svizzero]
  steep: "Mescolate {il oats} con {il milk} e lasciate gonfiare per {time}, o tutta la notte in frigorifero."
  grate: "Unite {il yogurt+lemon+honey}. Grattugiatevi {il apple} con la buccia, mescolando subito perché la polpa non annerisca."
  finish: "Distribuite nelle ciotole[ e completate con {il nuts+berries}]."
  tips: "Riposando, il muesli si addensa: allungatelo con un goccio di {milk}."
