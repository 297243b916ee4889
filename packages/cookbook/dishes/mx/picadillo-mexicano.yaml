home: [MX]
family: saute
serves: 4
prep: 10
aka: [picadillo, picadillo mexicano]
items:
  meat: ground-beef or ground-meat 500 g, core
  potato: 2, core, peeled, diced-small
  carrot: 2, diced-small
  pea: 80 g, optional
  tomato: 4, chunks
  onion: 1, chopped-fine
  garlic: 2 clove, minor
  chilli: serrano-chilli or chilli 1, optional
  oil: 1 tbsp
  water: 250 ml
  salt: 1 tsp
steps: { brown: 8, blend: "2, during", simmer: 18, finish: 4 }
en:
  title: Mexican picadillo
  brown: "Fry {the meat+onion} in {the oil} over a high heat for {time}, breaking up any lumps, until well browned."
  blend: "Blend {the tomato+garlic+chilli+salt} with {the water}."
  simmer: "Pour the sauce into the pan and add {the potato+carrot}. Cover and simmer for {time}, until everything is tender and cooked through."
  finish: "[Add {the pea}. ]Cook uncovered for {time}, until the sauce is thick enough to coat everything."
  serve: "With {rice} and warm {corn-tortilla}."
es:
  title: Picadillo a la mexicana
  aka: [picadillo de res, picadillo con papas]
  brown: "Fríe {el meat+onion} {time} en {el oil}, a fuego fuerte, deshaciendo los grumos, hasta que todo se dore."
  blend: "Tritura {el tomato+garlic+chilli+salt} con {el water}."
  simmer: "Vierte la salsa en la sartén y añade {el potato+carrot}. Tapa y cuece {time}, hasta que todo esté tierno y bien cocido."
  finish: "[Añade {el pea}. ]Cocina {time} sin tapar, hasta que espese el caldillo."
  serve: "Con {rice} y {corn-tortilla} calientes."
pt:
  title: Picadillo mexicano
  brown: "Frite {o meat+onion} {no oil} em fogo alto por {time}, soltando os grumos, até dourar."
  blend: "Triture {o tomato+garlic+chilli+salt} com {o water}."
  simmer: "Despeje esse molho na panela e junte {o potato+carrot}. Tampe e cozinhe por {time}, até tudo ficar macio e bem cozido."
  finish: "[Acrescente {o pea}. ]Cozinhe sem tampa por {time}, até o molho encorpar."
  serve: "Com {rice} e {corn-tortilla} quentes."
fr:
  title: Picadillo mexicain
  brown: "Dans une sauteuse, faites dorer {le meat+onion} {time} dans {le oil}, à feu vif, en émiettant {le meat} à la spatule."
  blend: "Mixez {le tomato+garlic+chilli+salt} avec {le water}."
  simmer: "Versez cette sauce dans la sauteuse et ajoutez {le potato+carrot}. Couvrez et laissez mijoter {time}, jusqu'à ce que tout soit tendre et cuit à cœur."
  finish: "[Ajoutez {le pea}. ]Laissez réduire {time} à découvert."
  serve: "Avec {du rice} et {du corn-tortilla} chaudes."
de:
  title: Mexikanisches Picadillo
  brown: "{Den meat+onion} {im oil} bei starker Hitze {time} braun und krümelig braten."
  blend: "{Den tomato+garlic+chilli+salt} mit {dem water} pürieren."
  simmer: "Das Püree mit {dem potato+carrot} in die Pfanne geben. Zugedeckt {time} köcheln lassen, bis alles weich und durchgegart ist."
  finish: "[{Den pea} zugeben. ]Offen {time} sämig einkochen."
  serve: "Mit {rice} und warmen {corn-tortilla}."
it:
  title: Picadillo messicano
  brown: "Rosolate {il meat+onion} {nel oil} per {time} a fuoco vivo, sgranando bene."
  blend: "Frullate {il tomato+garlic+chilli+salt} con {il water}."
  simmer: "Versate la salsa in padella e unite {il potato+carrot}. Coprite e cuocete per {time}, finché tutto è tenero e ben cotto."
  finish: "[Unite {il pea}. ]Fate restringere {time} senza coperchio."
  serve: "Con {rice} e {corn-tortilla} calde."
