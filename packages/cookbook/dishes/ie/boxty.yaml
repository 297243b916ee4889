home: [IE]
family: fritter
serves: 4
prep: 10
aka: [boxty]
items:
  potato: 250 g, core, peeled-grated
  mash: mashed-potato 250 g, cold
  flour: or gluten-free-flour 150 g, core
  powder: baking-powder 1 tsp, minor
  milk: 220 ml
  butter: 30 g, minor
  salt: 0.75 tsp
steps: { mix: 4, fry: 16 }
en:
  title: Boxty
  aka: [Irish potato pancakes]
  mix: "Wring {the potato} dry in a cloth. Mix with {the mash+flour+powder+salt}, then stir in {the milk} to make a thick batter."
  fry: "Fry large spoonfuls, flattened to {1 cm}, in {the butter} over a medium heat. Turn when well browned and cook until set in the middle, about {time} for all the batches."
  serve: "With {bacon} and fried {egg.pl}."
es:
  title: Boxty irlandés
  mix: "Exprime {el potato} en un paño. Mezcla con {el mash+flour+powder+salt} y añade {el milk} hasta tener una masa espesa."
  fry: "Cocina cucharadas grandes de masa, aplanadas a {1 cm}, en {el butter} a fuego medio. Dóralas por ambos lados hasta que cuaje el centro, {time} en total."
  serve: "Con {bacon} y {egg.pl} fritos."
pt:
  title: Boxty irlandês
  mix: "Esprema {o potato} em um pano. Misture com {o mash+flour+powder+salt} e junte {o milk} até obter uma massa grossa."
  fry: "Frite colheradas achatadas, com {1 cm} de espessura, {no butter} em fogo médio. Doure de ambos os lados até o centro firmar, {time} ao todo."
  serve: "Com {bacon} e {egg.pl}."
fr:
  title: Boxty irlandais
  aka: [galettes irlandaises]
  mix: "Essorez {le potato} dans un linge. Mélangez avec {le mash+flour+powder+salt}, puis délayez avec {le milk} pour obtenir une pâte épaisse."
  fry: "Faites cuire de grosses cuillerées de pâte aplaties à {1 cm} dans {le butter}, à feu moyen. Dorez chaque face jusqu'à ce que le centre soit pris, {time} en tout."
  serve: "Avec {du bacon} et {du egg.pl} au plat."
de:
  title: Boxty
  aka: [irische Kartoffelpuffer]
  mix: "{Den potato} in einem Tuch ausdrücken. Mit {dem mash+flour+powder+salt} mischen und mit {dem milk} zu einem dicken Teig rühren."
  fry: "Den Teig als {1 cm} dicke Puffer {im butter} bei mittlerer Hitze beidseitig goldbraun durchbacken, insgesamt etwa {time}."
  serve: "Mit {bacon} und {egg.sg}."
it:
  title: Boxty irlandesi
  mix: "Strizzate {il potato} in un telo. Mescolate con {il mash+flour+powder+salt} e unite {il milk} fino a ottenere una pastella densa."
  fry: "Cuocete grosse cucchiaiate, appiattite a {1 cm}, {nel butter} a fuoco medio. Doratele su entrambi i lati finché il centro è cotto, {time} in tutto."
  serve: "Con {bacon} e {egg.pl} al tegamino."
