home: [DE, AT]
family: cake
classic: true
serves: 12
least: 8
difficulty: medium
prep: 10
aka: [Donauwelle, Schneewittchenkuchen]
items:
  butter: 160 g, softened
  sugar: 200 g
  egg: 3
  flour: 240 g, core
  baking: baking-powder 2 tsp
  cocoa: 20 g
  cherry: sour-cherry 400 g, core, pitted, drained
  milk: 400 ml
  powder: custard-powder 35 g
  fat: butter 160 g, keep, for-filling
  chocolate: dark-chocolate 150 g, core
  oil: 1 tbsp
steps: { heat-oven: 180C, batter: 8, layer: 6, bake: 30-35 + 60, custard: "5, during", spread: 8 + 60, glaze: 6 + 30 }
en:
  title: Donauwelle
  aka: [Danube wave cake]
  batter: "Beat the softened {butter} with three quarters of {the sugar} until fluffy. Beat in {the egg}, then {the flour+baking}."
  layer: "Spread half of the batter in a lined {pan 20x30} tin. Stir {the cocoa} and a splash of {the milk} into the rest, spread it on top and press in {the cherry}."
  bake: "Bake for {time}, until a skewer comes out clean. Cool in the tin for {time2}."
  custard: "Meanwhile whisk {the powder} with the rest of {the milk+sugar} and boil until thick. Cover the surface and cool to room temperature."
  spread: "Beat {the fat} for the filling until pale, then beat in the cooled mixture a spoonful at a time. Spread on the cake and chill for {time2}."
  glaze: "Melt {the chocolate} with {the oil}, spread over the cake while lukewarm and draw waves with a fork. Leave to set for {time2}."
  tips: "Both parts of the filling must be at room temperature, or it curdles."
es:
  title: Donauwelle
  aka: [pastel olas del Danubio]
  batter: "Bate {el butter} {butter=ablandado} con tres cuartos {del sugar} hasta obtener una mezcla esponjosa. Añade {el egg} y luego {el flour+baking}."
  layer: "Extiende la mitad de la masa en un molde forrado de {pan 20x30}. Mezcla la otra mitad con {el cocoa} y un chorrito {del milk}, repártela encima y hunde en ella {el cherry}."
  bake: "Hornea la masa {time}, hasta que, al pincharla con un palillo, este salga limpio. Déjala enfriar {time2} en el molde."
  custard: "Mientras, mezcla {el powder} con el resto {del milk+sugar} y lleva a ebullición, sin dejar de batir, hasta obtener una crema espesa. Cúbrela con film pegado a la superficie y déjala enfriar a temperatura ambiente."
  spread: "Bate {el fat} para el relleno hasta que blanquee y añade la crema a cucharadas. Extiende el relleno sobre la base horneada y refrigera {time2}."
  glaze: "Derrite {el chocolate} con {el oil} y deja templar la mezcla. Extiéndela sobre el relleno, dibuja olas con un tenedor y deja que se endurezca {time2}."
  tips: "Al mezclar la crema con {el fat}, procura que estén a la misma temperatura, o el relleno se cortará."
pt:
  title: Donauwelle
  aka: [bolo ondas do Danúbio]
  batter: "Bata {o butter} {butter=amolecido} com três quartos {do sugar} até obter um creme fofo. Junte {o egg} e, em seguida, incorpore {o flour+baking}."
  layer: "Espalhe metade da massa em uma forma forrada de {pan 20x30}. Misture a outra metade com {o cocoa} e um pouco {do milk} e espalhe-a por cima. Distribua {o cherry}, pressionando de leve."
  bake: "Asse por {time}, até um palito sair limpo. Deixe esfriar na forma por {time2}."
  custard: "Enquanto isso, misture {o powder} com o resto {do milk+sugar} e ferva, mexendo, até engrossar. Cubra o creme com filme plástico, rente à superfície, e deixe-o chegar à temperatura ambiente."
  spread: "Bata {o fat} do recheio até clarear e junte o creme às colheradas. Espalhe sobre o bolo e leve à geladeira por {time2}."
  glaze: "Derreta {o chocolate} com {o oil} e deixe amornar. Espalhe sobre o creme e desenhe ondas com um garfo. Deixe firmar por {time2}."
  tips: "O creme e {o fat} devem estar à mesma temperatura, senão o recheio talha."
pt-PT:
  custard: "Entretanto, misture {o powder} com o resto {do milk+sugar} e leve ao lume, mexendo, até ferver e engrossar. Cubra o creme com película aderente, rente à superfície, e deixe-o chegar à temperatura ambiente."
  spread: "Bata {o fat} do recheio até {fat=ficar/ficarem} {fat=esbranquiçado} e junte o creme às colheradas. Espalhe sobre o bolo e leve ao frigorífico durante {time2}."
fr:
  title: Donauwelle
  aka: [vagues du Danube]
  batter: "Battez {le butter} {butter=ramolli} avec les trois quarts {du sugar}. Ajoutez {le egg}, puis {le flour+baking}."
  layer: "Étalez la moitié de la pâte dans un moule chemisé de {pan 20x30}. Incorporez {le cocoa} et un trait {de milk} à l'autre moitié, étalez-la sur la première et enfoncez-y {le cherry}."
  bake: "Enfournez {time}, jusqu'à ce qu'une lame ressorte sèche. Laissez refroidir {time2} dans le moule."
  custard: "Pendant ce temps, délayez {le powder} avec le reste {du milk+sugar}, puis faites épaissir sur le feu en fouettant. Filmez au contact et laissez revenir à température ambiante."
  spread: "Pour la garniture, fouettez {le fat} en pommade, puis incorporez la crème pâtissière cuillerée par cuillerée. Étalez cette garniture sur le gâteau et réfrigérez {time2}."
  glaze: "Faites fondre {le chocolate} avec {le oil}. Étalez ce glaçage tiède sur le gâteau et dessinez-y des vagues à la fourchette. Laissez prendre {time2}."
  tips: "Veillez à ce que {le fat} et la crème pâtissière soient à la même température, sinon la garniture risque de trancher."
de:
  title: Donauwelle
  aka: [Donauwellen]
  batter: "Die weiche {butter} mit drei Vierteln {vom sugar} schaumig schlagen. {Den egg} unterrühren, dann {den flour+baking}."
  layer: "Die Hälfte des Teigs in eine mit Backpapier ausgelegte Form ({pan 20x30}) streichen. Den übrigen Teig mit {dem cocoa} und einem Schuss {milk} verrühren, daraufgeben und {den cherry} hineindrücken."
  bake: "{time} backen, bis ein Holzstäbchen sauber bleibt. {time2} in der Form auskühlen lassen."
  custard: "Inzwischen {den powder} mit dem Rest {vom milk+sugar} verquirlen und unter Rühren zu einer dicken Creme kochen. Frischhaltefolie direkt auf die Oberfläche legen und die Creme auf Zimmertemperatur abkühlen lassen."
  spread: "{Den fat} für die Füllung hell aufschlagen und die Creme löffelweise unterrühren. Die Füllung auf den Kuchen streichen und {time2} kalt stellen."
  glaze: "{Den chocolate} mit {dem oil} schmelzen, lauwarm aufstreichen und mit einer Gabel Wellen ziehen. {time2} fest werden lassen."
  tips: "Für die Füllung müssen {der fat} und die gekochte Creme zimmerwarm sein, sonst gerinnt die Masse."
it:
  title: Donauwelle
  aka: [torta onde del Danubio]
  batter: "Montate {il butter} {butter=ammorbidito} con tre quarti {del sugar}. Unite {il egg}, poi {il flour+baking}."
  layer: "Stendete metà dell'impasto in una teglia da {pan 20x30} foderata di carta forno. Mescolate il resto con {il cocoa} e un goccio di {milk}, distribuitelo sopra e affondatevi {il cherry}."
  bake: "Cuocete per {time}, finché uno stecchino esce asciutto. Fate raffreddare per {time2} nella teglia."
  custard: "Intanto stemperate {il powder} con il resto {del milk+sugar} e fate addensare sul fuoco, mescolando. Coprite la crema con pellicola a contatto e lasciatela raffreddare a temperatura ambiente."
  spread: "Montate {il fat} per il ripieno e incorporate la crema a cucchiaiate. Spalmate il composto sulla torta e tenetela in frigorifero per {time2}."
  glaze: "Sciogliete {il chocolate} con {il oil}. Fate intiepidire la glassa, stendetela sulla torta e disegnate delle onde con una forchetta. Lasciate rapprendere per {time2}."
  tips: "La crema e {il fat} devono avere la stessa temperatura, altrimenti il composto si separa."
