home: [MX, US]
family: taco
classic: true
serves: 4
prep: 15
aka: [tacos al pastor, al pastor]
items:
  pork: pork-shoulder or pork-neck 700 g, core, sliced-thin
  tortilla: corn-tortilla 12, core
  chilli: guajillo-chilli or ancho-chilli 4, seeded
  achiote: achiote-paste or paprika 1 tbsp
  garlic: 3 clove, minor
  vinegar: 3 tbsp, minor
  oregano: 1 tsp, optional
  pineapple: 300 g, sliced
  onion: 1, minor, chopped-fine
  cilantro: 1 handful, optional, chopped
  oil: 2 tbsp
  salt: 1.5 tsp
steps: { paste: 15, marinate: 4h, sear: 12 + 4, fill: 5 }
en:
  title: Tacos al pastor
  paste: "Soak {the chilli} in hot water for {time}. Blend with {the achiote}, {garlic}, {vinegar}, {salt}[, {oregano}] and enough soaking water to make a paste."
  marinate: "Coat {the pork} in the paste and refrigerate for {time}."
  sear: "Sear the meat in batches in {the oil} over a high heat for {time}, until cooked through and charred at the edges. Brown {the pineapple} for {time2}, then chop the meat and the fruit."
  fill: "Warm {the tortilla} in the pan and fill with the meat and fruit, then top with {onion+cilantro}."
  serve: "With wedges of {lime.sg} and {salsa-verde}."
es:
  title: Tacos al pastor
  aka: [carne al pastor, tacos de pastor]
  paste: "Remoja {el chilli} {time} en agua caliente. {chilli=Tritúralo} con {el achiote}, {el garlic}, {el vinegar}, {el salt}[, {el oregano}] y el agua justa para obtener un adobo espeso."
  marinate: "Unta {el pork} con el adobo y {pork=refrigéralo} {time}."
  sear: "Cocina la carne por tandas en una sartén con {el oil}, {time} a fuego fuerte, hasta que esté bien hecha y tenga los bordes tostados. Dora {el pineapple} {time2} y {pineapple=pícalo} junto con la carne."
  fill: "Calienta {el tortilla} en la misma sartén y {tortilla=rellénalo} con la carne y {el pineapple}. Reparte por encima {el onion+cilantro}."
  serve: "Con {lime.sg} y {salsa-verde}."
pt:
  title: Tacos al pastor
  paste: "Deixe {o chilli} em água quente por {time}. Triture com {o achiote}, {o garlic}, {o vinegar}, {o salt}[, {o oregano}] e água suficiente para formar uma pasta."
  marinate: "Cubra {o pork} com a pasta e leve à geladeira por {time}."
  sear: "Sele a carne aos poucos {no oil}, em fogo alto, por {time}, até ficar bem cozida e tostada nas bordas. Doure {o pineapple} por {time2} e pique tudo."
  fill: "Aqueça {o tortilla} na frigideira, recheie com a carne e {o pineapple} e finalize com {o onion+cilantro}."
  serve: "Com {lime.sg} e {salsa-verde}."
pt-PT:
  paste: "Demolhe {o chilli} em água quente durante {time}. {chilli=Triture-o} com {o achiote}, {o garlic}, {o vinegar}, {o salt}[, {o oregano}] e água suficiente para formar uma pasta."
  fill: "Aqueça {o tortilla} na frigideira, {tortilla=recheie-o} com a carne e {o pineapple} e termine com {o onion+cilantro}."
fr:
  title: Tacos al pastor
  paste: "Faites tremper {le chilli} {time} dans l'eau chaude. {chilli=Mixez-le} avec {le achiote}, {le garlic}, {le vinegar}, {le salt}[, {le oregano}] et juste assez d'eau pour obtenir une pâte."
  marinate: "Enrobez-en {le pork} et réfrigérez {time}."
  sear: "Saisissez la viande {time} dans {le oil}, en plusieurs fois, jusqu'à ce qu'elle soit cuite à cœur et grillée sur les bords. Faites dorer {le pineapple} {time2}, puis hachez le tout au couteau."
  fill: "Chauffez {le tortilla} dans la poêle, garnissez-les de viande et terminez par {le onion+cilantro}."
  serve: "Avec {du lime.sg} et {du salsa-verde}."
de:
  title: Tacos al pastor
  paste: "{Den chilli} {time} in heißem Wasser einweichen. Mit {dem achiote}, {dem garlic}, {dem vinegar}, {dem salt}[, {dem oregano}] und etwas Einweichwasser zu einer Paste pürieren."
  marinate: "{Den pork} damit einreiben und {time} kalt stellen."
  sear: "Das Fleisch portionsweise {im oil} {time} scharf braten, bis es durchgegart und am Rand kross ist. {Den pineapple} {time2} bräunen und alles klein schneiden."
  fill: "{Den tortilla} in der Pfanne erwärmen, mit dem Fleisch und {dem pineapple} füllen und mit {dem onion+cilantro} bestreuen."
  serve: "Mit {lime~spalten} und {salsa-verde}."
it:
  title: Tacos al pastor
  paste: "Ammollate {il chilli} in acqua calda per {time}. {chilli=Frullatelo} con {il achiote}, {il garlic}, {il vinegar}, {il salt}[, {il oregano}] e l'acqua necessaria a ottenere una pasta."
  marinate: "Spalmatela {sul pork} e tenete in frigo per {time}."
  sear: "Rosolate la carne {nel oil} in più riprese, per {time} a fuoco vivo, finché è ben cotta e abbrustolita ai bordi. Dorate {il pineapple} per {time2} e sminuzzate tutto."
  fill: "Scaldate {il tortilla} in padella, {tortilla=farcitelo} con la carne e {il pineapple} e completate con {il onion+cilantro}."
  serve: "Con {lime.sg} e {salsa-verde}."
