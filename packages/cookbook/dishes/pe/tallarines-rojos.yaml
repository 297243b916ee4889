home: [PE]
family: pasta
serves: 4
prep: 12
aka: [tallarines rojos, tallarines rojos con pollo, tallarines con tuco]
items:
  pasta: spaghetti 400 g, core
  chicken: chicken-pieces 800 g, core
  tomato: 6, core, chopped
  carrot: 1, grated
  onion: red-onion 1, chopped-fine
  garlic: 3 clove, minor, crushed
  panca: aji-panca-paste or tomato-paste 1 tbsp, minor
  porcini: dried-porcini 7 g, optional
  bay-leaf: 2, minor
  oil: 2 tbsp
  salt: 1.5 tsp
steps: { brown: 8, base: 6, simmer: 35, boil-pasta: "15, of pasta, during", toss: 2 }
en:
  title: Tallarines rojos
  aka: [Peruvian red spaghetti]
  brown: "Season {the chicken} with {the salt}, brown in {the oil} for {time} and lift out."
  base: "Soften {the onion+garlic+panca} in the same pot for {time}. Blend {the tomato+carrot} with a splash of water and pour in."
  simmer: "Return the meat to the pot with {the bay-leaf+porcini}. Simmer half covered for {time}, until the meat is cooked through and the sauce thick."
  toss: "Toss {the pasta} in the sauce and serve with the meat on top."
  boil-pasta: "Cook {the pasta} in plenty of boiling salted water for the shortest time given on the packet, then drain well."
  serve: "With papa a la huancaína on the same plate."
es:
  title: Tallarines rojos
  brown: "Sazona {el chicken} con {el salt}, {chicken=dóralo} en {el oil} {time} y {chicken=retíralo}."
  base: "Sofríe {el onion+garlic+panca} en la misma olla {time}. Licúa {el tomato+carrot} con un chorro de agua y agrega la mezcla a la olla."
  simmer: "Devuelve {el chicken} a la olla y añade {el bay-leaf+porcini}. Cocina {time} con la olla medio tapada, hasta que la carne esté bien cocida y la salsa espese."
  toss: "Mezcla {el pasta} con la salsa y sirve con {el chicken} encima."
  boil-pasta: "Cuece {el pasta} en abundante agua hirviendo con sal durante el tiempo mínimo que indique el paquete y {pasta=escúrrelo} bien."
  serve: "Con salsa huancaína en el mismo plato."
pt:
  title: Tallarines rojos
  brown: "Tempere {o chicken} com {o salt}, doure {no oil} por {time} e retire."
  base: "Refogue {o onion+garlic+panca} na mesma panela por {time}. Triture {o tomato+carrot} com um pouco de água e junte ao refogado."
  simmer: "Devolva {o chicken} à panela e junte {o bay-leaf+porcini}. Cozinhe com a tampa entreaberta por {time}, até a carne ficar bem cozida e o molho engrossar."
  toss: "Envolva {o pasta} no molho e sirva com a carne por cima."
  boil-pasta: "Cozinhe {o pasta} em bastante água fervente com sal, pelo tempo mínimo indicado na embalagem, e {pasta=escorra-o} bem."
  serve: "Com papa a la huancaína no mesmo prato."
pt-PT:
  brown: "Tempere {o chicken} com {o salt}, {chicken=aloure-o} {no oil} durante {time} e {chicken=retire-o}."
  base: "Refogue {o onion+garlic+panca} no mesmo tacho durante {time}. Triture {o tomato+carrot} com um pouco de água e junte ao refogado."
  simmer: "Volte a pôr {o chicken} no tacho e junte {o bay-leaf+porcini}. Cozinhe com a tampa entreaberta durante {time}, até a carne ficar bem cozida e o molho engrossar."
  boil-pasta: "Coza {o pasta} em bastante água a ferver com sal, durante o tempo mínimo indicado na embalagem, e {pasta=escorra-o} bem."
fr:
  title: Tallarines rojos
  brown: "Assaisonnez {le chicken} avec {le salt}. Dans une cocotte, faites dorer la viande {time} dans {le oil}, puis réservez-la."
  base: "Faites revenir {le onion+garlic+panca} {time} dans la cocotte. Mixez {le tomato+carrot} avec un filet d'eau et ajoutez cette purée."
  simmer: "Remettez la viande dans la cocotte et ajoutez {le bay-leaf+porcini}. Laissez mijoter {time} à demi couvert, jusqu'à ce que la viande soit cuite à cœur."
  toss: "Enrobez {le pasta} de sauce et servez avec la viande par-dessus."
  boil-pasta: "Faites cuire {le pasta} dans un grand volume d'eau bouillante salée pendant le temps minimal indiqué sur le paquet, puis {pasta=égouttez-le} bien."
  serve: "Avec de la papa a la huancaína dans la même assiette."
de:
  title: Tallarines rojos
  brown: "{Den chicken} mit {dem salt} würzen, {im oil} {time} anbraten und herausnehmen."
  base: "{Den onion+garlic+panca} im selben Topf {time} dünsten. {Den tomato+carrot} mit einem Schuss Wasser pürieren und zugießen."
  simmer: "Das Fleisch mit {dem bay-leaf+porcini} zugeben. Halb zugedeckt {time} köcheln, bis es durchgegart und die Sauce dick ist."
  toss: "{Den pasta} in der Sauce schwenken und mit dem Fleisch anrichten."
  boil-pasta: "{Den pasta} in reichlich kochendem Salzwasser nach Packungsangabe bissfest garen, abgießen und gut abtropfen lassen."
  serve: "Mit Papa a la huancaína auf demselben Teller."
it:
  title: Tallarines rojos
  brown: "Condite {il chicken} con {il salt}, {chicken=rosolatelo} in una pentola con {il oil} per {time} e {chicken=tenetelo} da parte."
  base: "Fate appassire {il onion+garlic+panca} nella stessa pentola per {time}. Frullate {il tomato+carrot} con un goccio d'acqua e versate la salsa sul soffritto."
  simmer: "Rimettete la carne con {il bay-leaf+porcini}. Cuocete {time} con il coperchio socchiuso, finché è ben cotta e il sugo è denso."
  toss: "Condite {il pasta} con il sugo e servite con la carne sopra."
  boil-pasta: "Cuocete {il pasta} in abbondante acqua bollente salata per il tempo minimo indicato sulla confezione, poi {pasta=scolatelo} bene."
  serve: "Con papa a la huancaína nello stesso piatto."
