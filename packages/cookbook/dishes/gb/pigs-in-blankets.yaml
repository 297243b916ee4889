home: [GB, IE]
family: sausage
serves: 6
prep: 2
aka: [pigs in blankets]
items:
  sausage: 400 g, core
  bacon: or pancetta 200 g, core, sliced-thin, keep
  honey: 1 tbsp, optional
steps: { heat-oven: 190C, wrap: "10, during", bake: 25-30 }
en:
  title: Pigs in blankets
  wrap: "Twist and snip {the sausage} into {5 cm} lengths. Stretch {the bacon} with the back of a knife, cut it into shorter strips and wrap one around each piece."
  bake: "Arrange seam side down on a baking tray and roast for {time}, until crisp and cooked through[, brushing with {the honey} near the end]."
  tips: "Thin chipolatas work best."
es:
  title: Pigs in blankets ingleses
  wrap: "Retuerce {el sausage} cada {5 cm} y {sausage=córtalo} por esos puntos. Estira {el bacon} con el dorso de un cuchillo y {bacon=enróllalo} alrededor de cada trozo."
  bake: "Hornea los rollitos {time} con la unión hacia abajo, hasta que estén crujientes y bien hechos[; píntalos con {el honey} poco antes de sacarlos]."
  tips: "Los rollitos quedan mejor si {el sausage} {sausage=es/son} {sausage=fino}."
pt:
  title: Pigs in blankets ingleses
  wrap: "Torça {o sausage} a cada {5 cm} e corte nos pontos torcidos. Estique {o bacon} com as costas de uma faca e enrole uma tira em volta de cada pedaço."
  bake: "Asse os rolinhos, com a emenda para baixo, por {time}, até dourarem e cozinharem por completo.[ Perto do fim, pincele-os com {o honey}.]"
  tips: "Os rolinhos ficam melhores com {sausage.pl} bem finas."
pt-PT:
  wrap: "Torça {o sausage} a cada {5 cm} e {sausage=corte-o} nos pontos torcidos. Estique {o bacon} com as costas de uma faca e enrole uma tira à volta de cada pedaço."
  bake: "Asse os rolinhos, com a união virada para baixo, durante {time}, até dourarem e ficarem bem cozinhados.[ Perto do fim, pincele-os com {o honey}.]"
fr:
  title: Pigs in blankets anglais
  wrap: "Tordez {le sausage} tous les {5 cm} et coupez à chaque torsion. Étirez les tranches {de bacon} avec le dos d'un couteau et enveloppez-en chaque tronçon."
  bake: "Posez les rouleaux sur une plaque, jointure en dessous, et enfournez {time}, jusqu'à ce qu'ils soient croustillants et cuits à cœur[, en les laquant avec {le honey} en fin de cuisson]."
  tips: "Ce sont les chipolatas fines qui conviennent le mieux."
de:
  title: Englische Pigs in Blankets
  wrap: "{Den sausage} alle {5 cm} abdrehen und durchschneiden. {Den bacon} mit dem Messerrücken dehnen und jedes Würstchen damit umwickeln."
  bake: "Die Würstchen mit der Naht nach unten {time} backen, bis sie knusprig und durchgegart sind[, kurz vor Schluss mit {dem honey} bestreichen]."
  tips: "Dünne Chipolatas eignen sich am besten."
it:
  title: Pigs in blankets inglesi
  wrap: "Torcete {il sausage} ogni {5 cm} e {sausage=tagliatelo} in quei punti. Assottigliate {il bacon} con il dorso di un coltello e {bacon=avvolgetelo} intorno a ogni pezzo."
  bake: "Infornate gli involtini per {time} con la chiusura in basso, finché sono croccanti e ben cotti[, spennellando con {il honey} verso la fine]."
  tips: "Vengono meglio con la luganega sottile."
