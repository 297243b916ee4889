home: [CA]
family: sweets
serves: 16
least: 16
prep: 10
aka: [Nanaimo bars, Nanaimo]
items:
  butter: 115 g
  cocoa: 30 g
  sugar: 50 g, minor
  egg: 1, beaten
  biscuit: plain-biscuit 200 g, core, crushed
  coconut: desiccated-coconut 80 g
  soft: butter 110 g, softened, for-filling
  icing: icing-sugar 250 g, core
  custard: custard-powder 2 tbsp
  milk: 3 tbsp, minor
  chocolate: dark-chocolate 150 g, core, chopped
  oil: 1 tbsp
steps: { base: 4 + 20, fill: 6 + 30, top: 5, chill: 60 }
en:
  title: Nanaimo bars
  base: "For the base, melt the first quantity of {butter} with {the cocoa+sugar} over a low heat. Whisk in {the egg} and cook until thickened. Mix in {the biscuit+coconut}, press the mixture into a lined {pan 20x20} tin and chill for {time2}."
  fill: "Beat the softened {soft} with {the icing+custard+milk} until fluffy, spread over the base and chill for {time2}."
  top: "Melt {the chocolate} with {the oil}, leave to cool until barely warm and spread quickly on top."
  tips: "Cut the bars with a hot, dry knife so that the top does not crack."
es:
  title: Barritas de Nanaimo
  base: "Derrite {el butter} con {el cocoa+sugar} a fuego suave. Añade {el egg} sin dejar de batir y cocina hasta que la mezcla espese. Incorpora {el biscuit+coconut}, presiona la masa en un molde forrado de {pan 20x20} y refrigérala {time2}."
  fill: "Bate {el soft+icing+custard+milk} hasta obtener un relleno esponjoso, extiéndelo sobre la base y refrigera {time2}."
  top: "Funde {el chocolate} con {el oil}, deja templar esta cobertura y extiéndela rápidamente sobre el relleno."
  tips: "Corta las barritas con un cuchillo caliente y seco para no romper la cobertura."
pt:
  title: Barras de Nanaimo
  base: "Derreta {o butter} com {o cocoa+sugar} em fogo baixo. Junte {o egg}, mexendo, e cozinhe até engrossar. Acrescente {o biscuit+coconut}. Pressione a massa no fundo de uma forma forrada de {pan 20x20} e leve à geladeira por {time2}."
  fill: "Para o recheio, bata {o soft+icing+custard+milk} até obter um creme fofo. Espalhe-o sobre a base e leve de novo à geladeira por {time2}."
  top: "Derreta {o chocolate} com {o oil}, deixe amornar e espalhe depressa por cima."
  tips: "Corte as barras com uma faca quente e seca, para não rachar a cobertura."
pt-PT:
  top: "Derreta {o chocolate} com {o oil}, {chocolate=deixe-o} amornar e {chocolate=espalhe-o} depressa por cima."
fr:
  title: Barres Nanaimo
  aka: [carrés Nanaimo]
  base: "Faites fondre {le butter+cocoa+sugar} à feu doux. Ajoutez {le egg} en fouettant et laissez épaissir. Incorporez {le biscuit+coconut}, tassez la préparation dans un moule chemisé de {pan 20x20} et réfrigérez-la {time2}."
  fill: "Battez {le soft+icing+custard+milk} jusqu'à obtenir une garniture légère. Étalez-la sur la première couche et réfrigérez {time2}."
  top: "Faites fondre {le chocolate} avec {le oil}. Laissez tiédir ce glaçage, puis étalez-le rapidement sur la garniture."
  tips: "Découpez les barres avec une lame chaude et sèche pour ne pas fendre le glaçage."
de:
  title: Nanaimo Bars
  base: "{Den butter+cocoa+sugar} bei kleiner Hitze schmelzen. {Den egg} einrühren und die Masse erhitzen, bis sie andickt. {Den biscuit+coconut} untermischen, alles in eine mit Backpapier ausgelegte Form ({pan 20x20}) drücken und {time2} kühlen."
  fill: "Für die Füllung {den soft+icing+custard+milk} luftig aufschlagen, auf den Boden streichen und {time2} kühlen."
  top: "{Den chocolate} mit {dem oil} schmelzen, lauwarm werden lassen und zügig daraufstreichen."
  tips: "Mit einem heißen, trockenen Messer schneiden, dann bricht der Guss nicht."
it:
  title: Barrette Nanaimo
  base: "Sciogliete a fuoco dolce {il butter} con {il cocoa+sugar}. Unite {il egg} e cuocete finché il composto si addensa. Incorporate {il biscuit+coconut}, pressate il tutto in uno stampo da {pan 20x20} foderato di carta forno e fate raffreddare per {time2}."
  fill: "Montate {il soft+icing+custard+milk}, spalmate la crema sulla base e tenete in frigorifero per {time2}."
  top: "Fondete {il chocolate} con {il oil}, fate intiepidire la glassa e stendetela rapidamente sulla crema."
  tips: "Tagliate con una lama calda e asciutta per non rompere la copertura."
