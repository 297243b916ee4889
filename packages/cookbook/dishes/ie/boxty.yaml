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
steps: { mix: 4, fry: 4 + 12 }
en:
  title: Boxty
  aka: [Irish potato pancakes]
  mix: "Wring {the potato} dry in a cloth. Mix with {the mash+flour+powder+salt}, then stir in {the milk} to make a thick batter."
  fry: "Melt {the butter} in a large frying pan over a medium heat. Drop in large spoonfuls of the batter, flatten them to {1 cm} and fry for about {time} a side, until well browned and set in the middle."
  serve: "With {bacon} and fried {egg.pl}."
es:
  title: Boxty irlandés
  mix: "Exprime {el potato} en un paño y {potato=mézclalo} con {el mash+flour+powder+salt}. Añade {el milk} hasta obtener una masa espesa."
  fry: "Derrite {el butter} en una sartén grande a fuego medio. Echa cucharadas grandes de masa, aplánalas hasta que tengan {1 cm} de grosor y cocínalas {time} por cada lado, hasta que estén bien doradas y el centro haya cuajado."
  serve: "Con {bacon} y {egg.pl} fritos."
pt:
  title: Boxty irlandês
  mix: "Esprema {o potato} em um pano. Misture com {o mash+flour+powder+salt} e junte {o milk} até obter uma massa grossa."
  fry: "Derreta {o butter} em uma frigideira grande, em fogo médio. Coloque colheradas de massa, achate-as até ficarem com {1 cm} de espessura e frite por {time} de cada lado, até dourarem bem e o centro firmar."
  serve: "Com {bacon} e {egg.pl}."
pt-PT:
  mix: "Esprema {o potato} num pano. {potato=Misture-o} com {o mash+flour+powder+salt} e junte {o milk} até obter uma massa espessa."
  fry: "Derreta {o butter} numa frigideira grande, em lume médio. Coloque colheradas de massa, achate-as até ficarem com {1 cm} de espessura e frite-as durante {time} de cada lado, até dourarem bem e o centro ficar firme."
fr:
  title: Boxty irlandais
  aka: [galettes irlandaises]
  mix: "Essorez {le potato} dans un linge. {potato=Mélangez-le} avec {le mash+flour+powder+salt}, puis délayez avec {le milk} pour obtenir une pâte épaisse."
  fry: "Faites fondre {le butter} dans une grande poêle, à feu moyen. Déposez-y de grosses cuillerées de pâte, aplatissez-les à {1 cm} et faites-les dorer {time} par face, jusqu'à ce que le centre soit pris."
  serve: "Avec {du bacon} et {du egg.pl} au plat."
de:
  title: Boxty
  aka: [irische Kartoffelpuffer]
  mix: "{Den potato} in einem Tuch ausdrücken. Mit {dem mash+flour+powder+salt} mischen und mit {dem milk} zu einem dicken Teig rühren."
  fry: "{Den butter} in einer großen Pfanne bei mittlerer Hitze zerlassen. Den Teig portionsweise hineingeben und zu {1 cm} dicken Puffern verstreichen. Pro Seite etwa {time} backen, bis sie goldbraun und in der Mitte fest sind."
  serve: "Mit {bacon} und {egg.sg}."
it:
  title: Boxty irlandesi
  mix: "Strizzate {il potato} in un telo. {potato=Mescolatelo} con {il mash+flour+powder+salt} e unite {il milk}, fino a ottenere una pastella densa."
  fry: "Fate sciogliere {il butter} in un'ampia padella a fuoco medio. Versate la pastella a cucchiaiate abbondanti, appiattite le frittelle a uno spessore di {1 cm} e cuocetele {time} per lato, finché sono ben dorate e cotte al centro."
  serve: "Con {bacon} e {egg.pl} al tegamino."
