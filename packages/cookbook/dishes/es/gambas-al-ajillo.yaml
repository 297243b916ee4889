home: [ES, MX, AR, CL]
family: seafood
classic: true
serves: 4
prep: 8
aka: [gambas al ajillo, camarones al ajillo]
items:
  shrimp: 500 g, core, peeled, patted-dry
  garlic: 6 clove, core, sliced-thin
  chilli: chilli-flakes 0.5 tsp, optional
  parsley: 1 tbsp, optional, chopped
  oil: olive-oil 120 ml
  salt: 0.5 tsp
steps: { infuse: 4, cook: 2-3, finish: 1 }
en:
  title: Gambas al ajillo
  aka: [garlic prawns, Spanish garlic shrimp]
  infuse: "Put {the garlic+chilli} in a pan with {the oil} and warm gently for {time}, until just turning gold."
  cook: "Turn the heat to high, add {the shrimp+salt} and cook for {time}, turning once, until pink and opaque."
  finish: "[Scatter with {the parsley}. ]Take to the table still sizzling."
  serve: "With {bread} to mop up the oil."
es:
  title: "{shrimp} al ajillo"
  aka: [langostinos al ajillo, gambas al pil pil]
  infuse: "Pon {el garlic+chilli} en una sartén con {el oil} y calienta {time} a fuego suave, hasta que {el garlic} {garlic=empiece/empiecen} a tomar color."
  cook: "Sube el fuego, añade {el shrimp+salt} y cocina {time}, {shrimp=dándole/dándoles} la vuelta una vez, hasta que {shrimp=pierda/pierdan} la transparencia."
  finish: "[Espolvorea con {el parsley}. ]Lleva la sartén a la mesa mientras aún chisporrotea."
  serve: "Con {bread} para mojar en el aceite."
pt:
  title: Gambas al ajillo
  aka: [camarão al ajillo, camarão ao alho espanhol]
  infuse: "Ponha {o garlic+chilli} em uma frigideira com {o oil} e aqueça em fogo baixo por {time}, até começar a dourar."
  cook: "Aumente o fogo, junte {o shrimp+salt} e cozinhe por {time}, virando uma vez, até {o shrimp} {shrimp=ficar/ficarem} {shrimp=opaco}."
  finish: "[Polvilhe com {o parsley}. ]Leve à mesa com o azeite ainda borbulhando."
  serve: "Com {bread} para molhar no azeite."
pt-PT:
  cook: "Aumente o lume, junte {o shrimp+salt} e cozinhe durante {time}, {shrimp=virando-o} uma vez, até {shrimp=ficar/ficarem} {shrimp=opaco}."
fr:
  title: Gambas al ajillo
  aka: [gambas à l'ail, crevettes à l'ail]
  infuse: "Mettez {le garlic+chilli} dans un poêlon avec {le oil} et laissez blondir {time} à feu doux."
  cook: "Passez à feu vif, ajoutez {le shrimp+salt} et faites cuire {time}, en retournant {le shrimp} une fois, jusqu'à ce que leur chair soit opaque."
  finish: "[Parsemez {de parsley}. ]Servez aussitôt, pendant que l'huile grésille encore."
  serve: "Avec {du bread} pour saucer."
de:
  title: Gambas al ajillo
  aka: [Knoblauchgarnelen, Garnelen in Knoblauchöl]
  infuse: "{Den garlic+chilli} mit {dem oil} in eine Pfanne geben und bei milder Hitze in {time} hellgelb werden lassen."
  cook: "Die Hitze erhöhen, {den shrimp+salt} zugeben und {time} braten, bis das Fleisch nicht mehr glasig ist. Einmal wenden."
  finish: "[Mit {dem parsley} bestreuen. ]Noch brutzelnd servieren."
  serve: "Mit {bread} zum Auftunken."
it:
  title: Gambas al ajillo
  aka: [gamberi all'aglio]
  infuse: "Mettete {il garlic+chilli} in un tegame con {il oil} e fate imbiondire {time} a fuoco dolce."
  cook: "Alzate la fiamma, unite {il shrimp+salt} e cuocete {time}, girando una volta, finché la polpa è opaca."
  finish: "[Cospargete con {il parsley}. ]Portate in tavola il tegame mentre ancora sfrigola."
  serve: "Con {bread} per la scarpetta."
