home: [NZ, AU, US]
family: fritter
serves: 4
prep: 6
aka: [corn fritters]
items:
  corn: sweetcorn 400 g, core
  flour: or gluten-free-flour 130 g
  baking-powder: 1.5 tsp, minor
  egg: 2
  milk: 80 ml, minor
  spring-onion: 3, optional, sliced-thin
  cilantro: or parsley 3 tbsp, optional, chopped
  salt: 0.5 tsp
  oil: 4 tbsp
steps: { mix: 4, fry: 3 + 12 }
en:
  title: "Corn fritters"
  aka: [sweetcorn fritters]
  mix: "Whisk {the flour+baking-powder+salt+egg+milk} to a thick batter and fold in {the corn+spring-onion+cilantro}."
  fry: "Heat {the oil} over a medium heat, drop in heaped spoonfuls and flatten a little. Fry in batches for {time} a side, until golden and firm."
  tips: "Dry the kernels well, or they spit."
  serve: "With {avocado.sg} and {sweet-chilli-sauce}."
es:
  title: "Tortitas australianas de {sweetcorn}"
  mix: "Bate {el flour+baking-powder+salt+egg+milk} hasta tener una masa espesa e incorpora {el corn+spring-onion+cilantro}."
  fry: "Calienta {el oil} en una sartén a fuego medio, echa cucharadas colmadas de masa y aplánalas un poco. Fríe las tortitas por tandas, {time} por lado, hasta que se doren."
  tips: "Seca bien los granos para que no salten."
  serve: "Con {avocado.sg} y {sweet-chilli-sauce}."
es-MX:
  title: "Tortitas australianas de elote"
pt:
  title: Panquequinhas australianas de milho
  mix: "Bata {o flour+baking-powder+salt+egg+milk} até formar uma massa grossa. Junte {o corn+spring-onion+cilantro}."
  fry: "Aqueça {o oil} em uma frigideira, em fogo médio. Ponha colheradas cheias de massa e achate-as um pouco. Frite poucas de cada vez, por {time} de cada lado, até dourarem."
  tips: "Seque bem {o corn}, para os grãos não estourarem na frigideira."
  serve: "Com {avocado.sg} e {sweet-chilli-sauce}."
pt-PT:
  title: "Pataniscas de milho australianas"
fr:
  title: Galettes de maïs australiennes
  aka: [beignets de maïs]
  mix: "Fouettez {le flour+baking-powder+salt+egg+milk} jusqu'à obtenir une pâte épaisse, puis incorporez {le corn+spring-onion+cilantro}."
  fry: "Faites chauffer {le oil} à feu moyen dans une poêle, déposez-y de grosses cuillerées de pâte et aplatissez-les un peu. Faites dorer les galettes {time} de chaque côté, en plusieurs fois."
  tips: "Séchez bien {le corn} pour éviter les projections d'huile."
  serve: "Avec {du avocado.sg} et {du sweet-chilli-sauce}."
de:
  title: "Australische Maispuffer"
  aka: [Maispuffer]
  mix: "{Den flour+baking-powder+salt+egg+milk} zu einem dicken Teig rühren und {den corn+spring-onion+cilantro} unterheben."
  fry: "{Den oil} in einer Pfanne auf mittlerer Stufe erhitzen. Pro Puffer einen gehäuften Löffel Teig hineinsetzen und etwas flach drücken. Portionsweise pro Seite {time} goldbraun braten."
  tips: "{Den corn} gut trocken tupfen, sonst spritzt es beim Braten."
  serve: "Dazu {avocado.sg} und {sweet-chilli-sauce}."
it:
  title: Frittelle australiane di mais
  mix: "Sbattete {il flour+baking-powder+salt+egg+milk} fino a ottenere una pastella densa e incorporate {il corn+spring-onion+cilantro}."
  fry: "Scaldate {il oil} a fuoco medio, versate la pastella a cucchiaiate colme e appiattitela un poco. Dorate le frittelle a più riprese, {time} per lato."
  tips: "Asciugate bene {il corn} per evitare schizzi."
  serve: "Con {avocado.sg} e {sweet-chilli-sauce}."
variants:
  vegan:
    items: { egg: chickpea-flour 40 g, milk: plant-milk 180 ml }
    en: { title: Vegan corn fritters }
    es: { title: "Tortitas veganas de {sweetcorn}" }
    es-MX:
      title: "Tortitas veganas de elote"
    pt: { title: Panquequinhas veganas de milho }
    pt-PT:
      title: "Pataniscas de milho veganas"
    fr: { title: Galettes de maïs véganes }
    de: { title: "Vegane Maispuffer" }
    it: { title: Frittelle vegane di mais }
