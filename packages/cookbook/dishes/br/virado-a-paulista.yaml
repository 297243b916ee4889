home: [BR]
family: beans
serves: 4
prep: 10
aka: [virado à paulista, virado de feijão]
items:
  pork: pork-chop 4, core
  beans: pinto-bean 480 g, core, drained
  meal: cassava-flour or flaked-cornmeal 80 g, core
  onion: 1, chopped-fine
  garlic: 3 clove, chopped
  greens: collard-greens or kale 200 g, shredded
  banana: 2, optional, halved-lengthwise
  egg: 4
  water: 400 ml
  oil: 4 tbsp
  salt: 1 tsp
steps: { chops: 12, mash: 5 + 5, sides: 8 }
en:
  title: Virado à paulista
  chops: "Season {the pork} with half of {the salt} and fry in a little of {the oil} over a medium-high heat for {time}, turning once, until cooked through. Keep warm."
  mash: "Soften {the onion+garlic} in the same pan for {time}. Add {the beans+water} and the remaining salt, mash roughly and bring to the boil. Sprinkle in {the meal} and stir for {time2}, until thick but moist."
  sides: "In another pan, with the remaining oil, wilt {the greens}, then fry {the banana+egg}. Put some of everything on each plate."
  serve: "With {rice}."
es:
  title: Virado à paulista
  chops: "Sazona {el pork} con la mitad {del salt} y {pork=fríelo} por ambos lados con parte {del oil}, {time} a fuego medio-alto, hasta que la carne esté bien hecha. Resérvala en un lugar caliente."
  mash: "Sofríe {el onion+garlic} {time} en la misma sartén. Añade {el beans}, {el water} y el resto de la sal, aplasta un poco {el beans} y lleva a ebullición. Echa {el meal} en forma de lluvia y remueve {time2}, hasta que la mezcla espese sin secarse."
  sides: "En otra sartén, con el aceite restante, saltea {el greens} y luego fríe {el banana+egg}. Sirve un poco de todo en cada plato."
  serve: "Con {rice}."
pt:
  title: Virado à paulista
  chops: "Tempere {o pork} com metade {do salt} e {pork=frite-o} em parte {do oil} por {time}, em fogo médio-alto, virando uma vez, até a carne cozinhar por dentro. Reserve em local aquecido."
  mash: "Refogue {o onion+garlic} na mesma frigideira por {time}. Junte {o beans}, {o water} e o restante do sal, amasse um pouco os grãos e deixe ferver. Acrescente {o meal} aos poucos e mexa por {time2}, até o virado engrossar, sem ficar seco."
  sides: "Em outra frigideira, com a gordura restante, refogue {o greens} e depois frite {o banana+egg}. Monte os pratos com um pouco de tudo."
  serve: "Com {rice}."
pt-PT:
  chops: "Tempere {o pork} com metade {do salt} e {pork=frite-o} em parte {do oil} durante {time}, em lume médio-forte, {pork=virando-o} uma vez, até a carne ficar cozinhada por dentro. Reserve num local quente."
  mash: "Refogue {o onion+garlic} na mesma frigideira durante {time}. Junte {o beans}, {o water} e o resto do sal, esmague um pouco os grãos e deixe ferver. Acrescente {o meal} aos poucos e mexa durante {time2}, até o virado engrossar, sem ficar seco."
fr:
  title: Virado à paulista
  chops: "Assaisonnez {le pork} avec la moitié {du salt} et {pork=faites-le} dorer {time} des deux côtés dans une partie {du oil}, jusqu'à ce que la viande soit cuite à cœur. Gardez au chaud."
  mash: "Faites revenir {le onion+garlic} {time} dans la même poêle. Ajoutez {le beans+water} avec le reste du sel, écrasez grossièrement le tout et portez à ébullition. Versez {le meal} en pluie et remuez {time2}, sans laisser la purée se dessécher."
  sides: "Dans une autre poêle, avec le reste d'huile, faites tomber {le greens}, puis faites frire {le banana+egg}. Servez un peu de tout dans chaque assiette."
  serve: "Avec {du rice}."
de:
  title: Virado à paulista
  chops: "{Den pork} mit etwas {salt} würzen und in etwas {oil} {time} von beiden Seiten braten, bis das Fleisch durchgegart ist. Warm halten."
  mash: "{Den onion+garlic} im Bratfett {time} dünsten. {Den beans+water} sowie das übrige Salz zugeben, {den beans} grob zerdrücken und alles aufkochen. {Den meal} einrieseln lassen und {time2} rühren, bis ein geschmeidiger Brei entsteht."
  sides: "In einer zweiten Pfanne im übrigen Öl {den greens} kurz schwenken, dann {den banana+egg} braten. Alles nebeneinander anrichten."
  serve: "Mit {rice}."
it:
  title: Virado à paulista
  chops: "Condite {il pork} con metà {del salt} e {pork=rosolatelo} sui due lati in parte {del oil} per {time}, finché la carne è ben cotta. Tenete in caldo."
  mash: "Soffriggete {il onion+garlic} nella stessa padella per {time}. Unite {il beans}, {il water} e il sale rimasto, schiacciate un po' i legumi e portate a bollore. Versate {il meal} a pioggia e mescolate per {time2}, senza far asciugare troppo il composto."
  sides: "In un'altra padella, con l'olio rimasto, saltate {il greens}, poi friggete {il banana+egg}. Mettete un po' di tutto in ogni piatto."
  serve: "Con {rice}."
