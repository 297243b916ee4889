home: [PT]
family: fritter
serves: 4
prep: 6
aka: [peixinhos da horta]
items:
  beans: green-bean or runner-bean 400 g, core, trimmed
  flour: or gluten-free-flour 150 g, core
  egg: 1, optional
  water: sparkling-water or water 180 ml, ice-cold
  oil: for-frying
  salt: 0.75 tsp
steps: { blanch: 6, batter: 3, heat-frying-oil: "5, 180C, of oil, during", fry: 3 + 6 }
en:
  title: Peixinhos da horta
  aka: [Portuguese green bean fritters, Portuguese tempura green beans]
  blanch: "Boil {the beans} for {time}, until barely tender. Cool in cold water and dry well."
  batter: "Whisk {the flour+salt+egg} with enough of {the water} to make a batter that coats a spoon."
  fry: "Dip {the beans} in the batter, singly or in pairs, and fry in batches for {time}, until golden and crisp. Drain on kitchen paper."
  tips: "Batter slides off anything damp, so dry the beans well in a cloth."
es:
  title: Peixinhos da horta
  aka: [judías verdes rebozadas, ejotes rebozados]
  blanch: "Hierve {el beans} {time}, hasta que {beans=esté tierno} pero {beans=firme/firmes}. {beans=Enfríalo} en agua y {beans=sécalo} bien."
  batter: "Bate {el flour+salt+egg} añadiendo {el water} poco a poco, hasta que la masa cubra la cuchara."
  fry: "Pasa {el beans} por la masa, por separado o de dos en dos, y {beans=fríelo} por tandas {time}, hasta que {beans=esté dorado}. {beans=Escúrrelo} sobre papel de cocina."
  tips: "Seca bien {el beans} con un paño: con la humedad, la masa no se adhiere."
pt:
  title: Peixinhos da horta
  aka: [feijão-verde frito, vagem empanada]
  blanch: "Cozinhe {o beans} em água por {time}, sem deixar amolecer demais. Passe por água fria e seque bem."
  batter: "Bata {o flour+salt+egg}, juntando {o water} aos poucos, até obter uma massa fluida que cubra a colher."
  fry: "Passe {o beans} pela massa e frite em pequenas porções por {time}, até {beans=dourar/dourarem}. Escorra em papel-toalha."
  tips: "Seque bem {o beans} com um pano, senão a massa não adere."
pt-PT:
  blanch: "Coza {o beans} em água durante {time}, sem {beans|o|a|os|as} deixar amolecer demasiado. {beans=Passe-o} por água fria e {beans=seque-o} bem."
  batter: "Bata {o flour+salt+egg}, juntando {o water} aos poucos, até obter um polme fluido que cubra a colher."
  fry: "Passe {o beans} pelo polme e {beans=frite-o}, em pequenas porções, durante {time}, até {beans=ficar dourado}. {beans=Escorra-o} em papel absorvente."
  tips: "Seque bem {o beans} com um pano, senão o polme não agarra."
fr:
  title: Peixinhos da horta
  aka: [beignets de haricots verts]
  blanch: "Faites cuire {le beans} {time} à l'eau bouillante, en les gardant croquants. Passez-les sous l'eau froide et séchez-les bien."
  batter: "Fouettez {le flour+salt+egg} en versant {le water} peu à peu, jusqu'à ce que la pâte nappe la cuillère."
  fry: "Trempez {le beans} dans la pâte et faites-les frire {time}, par petites quantités, jusqu'à ce que les beignets soient bien dorés. Égouttez-les."
  tips: "Séchez bien les légumes dans un torchon : s'ils sont humides, la pâte n'adhère pas."
de:
  title: Peixinhos da horta
  aka: [grüne Bohnen im Backteig]
  blanch: "{Den beans} {time} knapp gar kochen, kalt abschrecken und gut trocknen."
  batter: "{Den flour+salt+egg} mit so viel {vom water} verrühren, dass der Teig einen Löffel überzieht."
  fry: "{Den beans} einzeln oder paarweise in den Teig tauchen und portionsweise {time} goldgelb frittieren. Auf Küchenpapier abtropfen lassen."
  tips: "{Den beans} gründlich trocken tupfen, sonst haftet der Teig nicht."
it:
  title: Peixinhos da horta
  aka: [fagiolini in pastella]
  blanch: "Lessate {il beans} per {time}, {beans=lasciandolo} al dente. {beans=Raffreddatelo} in acqua e {beans=asciugatelo} bene."
  batter: "Sbattete {il flour+salt+egg} versando {il water} poco alla volta, finché la pastella vela il cucchiaio."
  fry: "Immergete {il beans} nella pastella e friggete in più riprese per {time}, fino a doratura. Scolate su carta da cucina."
  tips: "Sulle verdure umide la pastella scivola: asciugatele con un telo."
