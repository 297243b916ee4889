home: [CA]
family: pie
classic: true
serves: 6
least: 4
prep: 10
aka: [tourtière]
items:
  meat: ground-pork or ground-meat 750 g, core
  pastry: shortcrust-pastry 460 g, core
  onion: 1, chopped-fine
  oil: 1 tbsp
  potato: 1, peeled-grated
  stock: or water 200 ml
  cinnamon: 0.5 tsp, minor
  clove: ground-clove or allspice 0.25 tsp, minor
  salt: 1 tsp
  pepper: to-taste
  egg: 1, optional, for-brushing
steps: { brown: 8, simmer: 30 + 60, heat-oven: 190C, fill: 10, bake: 45-50 }
en:
  title: Tourtière (Quebec meat pie)
  brown: "Fry {the onion+meat} in {the oil} over a medium-high heat for {time}, breaking up the lumps."
  simmer: "Add {the potato+stock+cinnamon+clove+salt+pepper}. Simmer for {time}, until cooked through and almost dry, then cool for {time2}."
  fill: "Line a {pan 23} pie dish with half of {the pastry}, fill and cover with the rest. Crimp the edge and cut a vent[, then brush with {the egg}]."
  bake: "Bake on the bottom shelf for {time}, until deep golden."
  tips: "It freezes well unbaked."
  serve: "With {ketchup} and {pickled-beetroot}."
es:
  title: Tourtière (pastel de carne de Quebec)
  brown: "Sofríe {el onion+meat} en {el oil} {time} a fuego medio-alto, deshaciendo los grumos."
  simmer: "Añade {el potato+stock+cinnamon+clove+salt+pepper}. Cuece {time}, hasta que el relleno esté bien cocido y casi seco, y deja enfriar {time2}."
  fill: "Forra un molde de {pan 23} con la mitad {del pastry}, reparte el relleno y cúbrelo con la otra mitad. Sella el borde y haz un agujero en el centro para que salga el vapor.[ Pinta la superficie con {el egg}.]"
  bake: "Hornea {time} en la parte baja del horno, hasta que la masa esté bien dorada."
  tips: "Puedes congelar la tourtière antes de hornearla."
  serve: "Con {ketchup} y {pickled-beetroot}."
pt:
  title: Tourtière do Quebec
  aka: [torta de carne canadense]
  brown: "Refogue {o onion+meat} {no oil} por {time}, em fogo alto, desfazendo os grumos."
  simmer: "Junte {o potato+stock+cinnamon+clove+salt+pepper}. Cozinhe em fogo baixo por {time}, até o recheio ficar bem cozido e quase seco. Deixe esfriar por {time2}."
  fill: "Forre uma forma de {pan 23} com metade {do pastry}, espalhe o recheio e cubra com a outra metade. Aperte as bordas e faça um furo no centro, para o vapor sair.[ Pincele com {o egg}.]"
  bake: "Asse na parte baixa do forno por {time}, até dourar bem."
  tips: "A tourtière pode ser congelada já montada, antes de ir ao forno."
  serve: "Com {ketchup} e {pickled-beetroot}."
pt-PT:
  title: "Tourtière do Quebeque"
  simmer: "Junte {o potato+stock+cinnamon+clove+salt+pepper}. Cozinhe em lume brando durante {time}, até o recheio ficar bem cozinhado e quase seco. Deixe arrefecer durante {time2}."
  bake: "Coza na parte de baixo do forno durante {time}, até a massa ficar bem dourada."
fr:
  title: "Tourtière"
  aka: [pâté à la viande]
  brown: "Faites revenir {le onion+meat} {time} dans {le oil} à feu assez vif, en égrenant la viande."
  simmer: "Ajoutez {le potato+stock+cinnamon+clove+salt+pepper}. Laissez mijoter {time}, jusqu'à ce que tout soit bien cuit et presque sec, puis laissez refroidir {time2}."
  fill: "Foncez un moule de {pan 23} avec la moitié {du pastry}, étalez-y la garniture et couvrez-la du reste de la pâte. Pincez le bord et percez une cheminée[, puis dorez avec {le egg}]."
  bake: "Faites cuire {time} dans le bas du four, jusqu'à ce que la tourtière soit bien dorée."
  tips: "Elle se congèle très bien avant cuisson."
  serve: "Avec {du ketchup} et {du pickled-beetroot}."
de:
  title: Tourtière aus Québec
  aka: [kanadische Fleischpastete]
  brown: "{Den onion+meat} {im oil} bei kräftiger Hitze {time} krümelig braten."
  simmer: "{Den potato+stock+cinnamon+clove+salt+pepper} zugeben. {time} köcheln lassen, bis alles gar und die Flüssigkeit fast verdampft ist. Die Füllung {time2} abkühlen lassen."
  fill: "Eine Pieform ({pan 23}) mit der Hälfte {vom pastry} auslegen, die Füllung hineingeben und mit dem übrigen Teig bedecken. Den Rand andrücken und in die Mitte ein Loch schneiden[, dann die Oberfläche mit {dem egg} bestreichen]."
  bake: "Die Tourtière auf der untersten Schiene {time} goldbraun backen."
  tips: "Ungebacken lässt sich die Tourtière gut einfrieren."
  serve: "Dazu {ketchup} und {pickled-beetroot}."
it:
  title: Tourtière del Québec
  brown: "Rosolate {il onion+meat} {nel oil} per {time} a fuoco medio-alto, sgranando il composto."
  simmer: "Unite {il potato+stock+cinnamon+clove+salt+pepper}. Fate sobbollire {time}, finché il ripieno è ben cotto e quasi asciutto, e lasciate raffreddare {time2}."
  fill: "Foderate uno stampo da {pan 23} con metà {del pastry}, versatevi il ripieno e coprite con l'altra metà. Sigillate i bordi e praticate un foro al centro[, poi spennellate con {il egg}]."
  bake: "Fate dorare nella parte bassa del forno per {time}."
  tips: "Potete congelare la tourtière prima di cuocerla."
  serve: "Con {ketchup} e {pickled-beetroot}."
