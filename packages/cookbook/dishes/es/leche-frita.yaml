home: [ES]
family: dessert
serves: 6
prep: 5
aka: [leche frita]
items:
  milk: 750 ml, core
  zest: lemon-zest 1 tsp, minor
  starch: cornstarch 90 g, core
  sugar: 140 g
  flour: or gluten-free-flour 50 g
  egg: 2, beaten
  oil: for-frying
  cinnamon: 2 tsp, minor
steps: { cook: 8 + 6, chill: 4h, fry: "2 + 10, 180C" }
en:
  title: "Leche frita"
  aka: [Spanish fried milk]
  cook: "Dissolve {the starch} in a quarter of {the milk}. Heat the rest in a saucepan with {the zest} and most of {the sugar}. Whisk in the dissolved {starch} and stir over a low heat for about {time}, until very thick. Spread {2 cm} deep in a greased dish."
  fry: "Cut into squares and dip them in {the flour}, then in {the egg}. Heat {the oil} to {temp} and fry the squares for about {time}, turning once, until golden. Drain and roll in {the cinnamon} mixed with the remaining {sugar}."
  tips: "Fry the squares while cold so that they hold their shape."
es:
  title: "Leche frita"
  cook: "Disuelve {el starch} en una cuarta parte {del milk}. Calienta el resto {del milk} con {el zest} y la mayor parte {del sugar}, añade {el starch} {starch=disuelto} y remueve {time} a fuego suave, hasta que la crema espese mucho. Extiéndela en una fuente engrasada, en una capa de {2 cm}."
  fry: "Corta la crema en cuadrados y pásalos por {el flour+egg}. Dóralos {time} en {el oil} a {temp}, escúrrelos y rebózalos en {el cinnamon} con el resto {del sugar}."
  tips: "Fríe las porciones bien frías para que no se rompan."
pt:
  title: "Leite frito"
  cook: "Dissolva {o starch} em um quarto {do milk}. Aqueça o restante {do milk} com {o zest} e a maior parte {do sugar}. Junte {o starch} {starch=dissolvido} e mexa em fogo baixo por cerca de {time}, até engrossar bem. Espalhe o creme em uma travessa untada, formando uma camada de {2 cm}."
  fry: "Corte o creme em quadrados e passe-os {no flour} e {no egg}. Frite-os {no oil} a {temp} por cerca de {time}, até dourarem. Escorra e passe-os {no cinnamon} {cinnamon=misturado} com o restante {do sugar}."
  tips: "Frite os quadrados bem frios, para não se desfazerem."
pt-PT:
  fry: "Corte o creme em quadrados e passe-os {pelo flour} e {pelo egg}. Frite-os {no oil} a {temp} durante cerca de {time}, até ficarem dourados. Escorra-os e passe-os {pelo cinnamon} {cinnamon=misturado} com o resto {do sugar}."
fr:
  title: "Leche frita"
  aka: [lait frit]
  cook: "Délayez {le starch} dans un quart {du milk}. Faites chauffer le reste avec {le zest} et la plus grande partie {du sugar}, ajoutez {le starch} {starch=délayé} et faites bien épaissir environ {time} à feu doux, en remuant. Étalez la préparation sur {2 cm} d'épaisseur dans un plat graissé."
  fry: "Coupez la préparation en carrés et passez-les dans {le flour}, puis dans {le egg}. Faites-les dorer environ {time} dans {le oil} à {temp}, égouttez-les et roulez-les dans {le cinnamon} et le reste {du sugar}."
  tips: "Les carrés doivent être bien froids au moment de la friture, sinon ils se défont."
de:
  title: "Leche frita"
  aka: [frittierte Milch]
  cook: "{Den starch} mit einem Viertel {vom milk} glatt rühren. Den Rest {vom milk} mit {dem zest} und dem Großteil {vom sugar} erhitzen. {Den starch} einrühren und alles bei milder Hitze unter Rühren in etwa {time} zu einer sehr dicken Creme kochen. Die Creme {2 cm} hoch in eine gefettete Form streichen."
  fry: "Die feste Creme in Quadrate schneiden und erst {im flour}, dann {im egg} wenden. {Im oil} bei {temp} in etwa {time} goldbraun ausbacken. {Den cinnamon} mit dem Rest {vom sugar} mischen und die Schnitten darin wälzen."
  tips: "Die Schnitten gut gekühlt ausbacken, so bleiben sie in Form."
it:
  title: "Latte fritto spagnolo"
  aka: [latte fritto]
  cook: "Stemperate {il starch} in un quarto {del milk}. Scaldate il resto {del milk} con {il zest} e gran parte {del sugar}, unite {il starch} {starch=stemperato} e fate addensare bene a fuoco dolce per circa {time}, mescolando. Stendete la crema in una pirofila unta, in uno strato di {2 cm}."
  fry: "Tagliate la crema a quadrati e passateli {nel flour} e {nel egg}. Dorateli {nel oil} a {temp} per circa {time}, scolateli e passateli nel resto {del sugar} mescolato con {il cinnamon}."
  tips: "Friggete i quadrati ben freddi, così non si rompono."
