home: [CA]
family: cookie
serves: 12
prep: 8
aka: [date squares, carrés aux dattes]
items:
  date: 400 g, core, pitted
  water: 300 ml
  lemon: lemon-juice 1 tbsp, optional
  oats: 170 g, core
  flour: or gluten-free-flour 140 g
  sugar: brown-sugar 130 g
  soda: baking-soda 0.5 tsp, minor
  butter: 170 g, softened
steps: { heat-oven: 180C, stew: 8, layer: 7, bake: 40-45 + 2h }
en:
  title: Date squares
  aka: [matrimonial cake]
  stew: "Simmer {the date+water+lemon} for {time}, mashing to a thick paste."
  layer: "Rub {the butter} into {the oats+flour+sugar+soda}. Press just over half into a lined {pan 20x20} tin, spread with the paste and crumble the rest on top."
  bake: "Bake for {time}, until golden. Cool for {time2} and cut into squares."
  tips: "They cut most cleanly when chilled."
es:
  title: Cuadrados de dátil y avena
  stew: "Cuece {el date} con {el water+lemon} durante {time}, {date=aplastándolo} hasta formar un puré espeso."
  layer: "Mezcla con los dedos {el butter+oats+flour+sugar+soda} hasta formar migas. Presiona algo más de la mitad de esta masa en un molde forrado de {pan 20x20}, cúbrela con el puré y desmenuza el resto por encima."
  bake: "Hornea {time}, hasta que la superficie se dore. Deja enfriar {time2} y corta en cuadrados."
  tips: "Bien fríos se cortan mejor."
pt:
  title: Quadrados de tâmara e aveia
  stew: "Cozinhe {o date+water+lemon} por {time}, amassando até formar uma pasta."
  layer: "Com a ponta dos dedos, misture {o butter} com {o oats+flour+sugar+soda}, até formar uma farofa. Aperte pouco mais da metade dessa massa em uma forma forrada de {pan 20x20}, cubra com a pasta de {date} e espalhe o restante da massa por cima."
  bake: "Asse por {time}, até dourar. Deixe esfriar por {time2} e corte em quadrados."
  tips: "Os quadrados ficam mais fáceis de cortar quando o doce está bem frio."
pt-PT:
  stew: "Cozinhe {o date+water+lemon} durante {time}, esmagando a fruta até obter uma pasta."
  layer: "Com a ponta dos dedos, misture {o butter} com {o oats+flour+sugar+soda}, até obter uma massa areada. Calque pouco mais de metade dessa massa numa forma forrada de {pan 20x20}, cubra-a com a pasta de {date} e espalhe o resto da massa por cima."
fr:
  title: Carrés aux dattes
  stew: "Faites compoter {le date} {time} avec {le water+lemon}, en écrasant les fruits pour obtenir une purée épaisse."
  layer: "Sablez {le butter} avec {le oats+flour+sugar+soda}. Tassez une bonne moitié de cette pâte dans un moule de {pan 20x20} tapissé de papier cuisson, étalez la purée dessus et couvrez-la du reste de pâte émiettée."
  bake: "Faites dorer le gâteau {time} au four. Laissez-le refroidir {time2} et coupez-le en carrés."
  tips: "Les carrés se découpent plus nettement quand le gâteau est bien froid."
de:
  title: Kanadische Dattelschnitten
  stew: "{Den date+water+lemon} {time} köcheln lassen und zu einem dicken Mus zerdrücken."
  layer: "{Den butter} mit {dem oats+flour+sugar+soda} zu Streuseln verreiben. Gut die Hälfte davon in eine mit Backpapier ausgelegte Form ({pan 20x20}) drücken, das Mus daraufstreichen und die übrigen Streusel darüberstreuen."
  bake: "{time} goldbraun backen. {time2} auskühlen lassen und in Quadrate schneiden."
  tips: "Gekühlt lassen sich die Schnitten am saubersten schneiden."
it:
  title: Quadrotti ai datteri
  stew: "Cuocete {il date+water+lemon} per {time}, schiacciando fino a ottenere una purea densa."
  layer: "Lavorate {il butter} con {il oats+flour+sugar+soda} fino a ottenere un composto a briciole. Pressatene poco più di metà in uno stampo da {pan 20x20} foderato di carta forno, spalmatevi la purea e coprite con le briciole rimaste."
  bake: "Fate dorare in forno per {time}. Lasciate raffreddare per {time2} e tagliate a quadrotti."
  tips: "I quadrotti si tagliano meglio quando il dolce è ben freddo."
