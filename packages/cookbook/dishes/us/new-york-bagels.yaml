home: [US, CA]
family: bread
classic: true
serves: 8
difficulty: medium
prep: 5
aka: [bagel, bagels]
items:
  flour: bread-flour 500 g, core
  yeast: 5 g, core
  salt: 1.5 tsp
  water: 290 ml, lukewarm
  syrup: malt-extract or brown-sugar 2 tbsp, minor
  sesame: sesame-seed or poppy-seed 2 tbsp, optional
steps: { knead: 12, rise: 60, shape: 10 + 20, heat-oven: "220C, during", boil: 8, bake: 20 }
en:
  title: "New York bagels"
  knead: "Knead {the flour+yeast+salt+water} with half of {the syrup} for {time} to make a stiff, smooth dough."
  shape: "Shape the dough into tight, fist-sized balls. Poke a hole through each one and stretch the hole until it is {4 cm} wide. Cover and leave to rest for {time2}."
  boil: "Bring a wide pan of water to the boil with the remaining {syrup}. Poach the rings in batches for a minute on each side and drain.[ Sprinkle with {the sesame}.]"
  bake: "Bake on a lined tray for {time}, until deep golden."
  tips: "They are ready to poach when one floats in cold water."
es:
  title: "Bagels neoyorquinos"
  knead: "Amasa {el flour+yeast+salt+water} con la mitad {del syrup} {time}, hasta tener una masa dura y lisa."
  shape: "Forma bolas del tamaño de un puño. Haz un agujero en cada una y ensánchalo hasta que mida {4 cm}. Tapa los aros y déjalos reposar {time2}."
  boil: "Hierve agua con el resto {del syrup}. Escalda los aros por tandas, un minuto por lado, y escúrrelos.[ Espolvoréalos con {el sesame}.]"
  bake: "Hornéalos {time} en una bandeja forrada, hasta que estén bien dorados."
  tips: "Para saber si ya puedes escaldar los aros, echa uno en agua fría: si flota, están listos."
pt:
  title: "Bagels de Nova York"
  knead: "Sove {o flour+yeast+salt+water} com metade {do syrup} por {time}, até obter uma massa firme e lisa."
  shape: "Divida a massa em bolas do tamanho de um punho. Faça um furo no centro de cada uma, alargue-o até {4 cm} e deixe as argolas descansarem, cobertas, por {time2}."
  boil: "Ferva água com o restante {do syrup}. Escalde as argolas aos poucos, por um minuto de cada lado, e escorra.[ Polvilhe com {o sesame}.]"
  bake: "Asse em uma assadeira forrada por {time}, até dourarem bem."
  tips: "Os bagels estão prontos para escaldar quando um deles flutua em água fria."
pt-PT:
  title: "Bagels de Nova Iorque"
  shape: "Divida a massa em bolas do tamanho de um punho. Faça um buraco no centro de cada uma, alargue-o até {4 cm} e deixe as argolas repousar, tapadas, durante {time2}."
  boil: "Ferva água com o restante {do syrup}. Escalde as argolas aos poucos, durante um minuto de cada lado, e escorra-as.[ Polvilhe-as com {o sesame}.]"
  bake: "Leve os bagels ao forno, num tabuleiro forrado, durante {time}, até dourarem bem."
fr:
  title: "Bagels new-yorkais"
  knead: "Pétrissez {le flour+yeast+salt+water} {time} avec la moitié {du syrup}, jusqu'à obtenir une pâte ferme et lisse."
  shape: "Façonnez des boules de la taille d'un poing. Percez-les au centre, élargissez le trou jusqu'à {4 cm} de diamètre et laissez-les reposer {time2} à couvert."
  boil: "Faites bouillir de l'eau avec le reste {du syrup}. Pochez-y les bagels une minute de chaque côté, puis égouttez-les.[ Parsemez-les {de sesame}.]"
  bake: "Posez les bagels sur une plaque tapissée de papier cuisson et enfournez-les pour {time}, jusqu'à ce qu'ils soient bien dorés."
  tips: "Les bagels sont prêts à être pochés quand l'un d'eux flotte dans l'eau froide."
de:
  title: "New York Bagels"
  knead: "{Den flour+yeast+salt+water} mit der Hälfte {vom syrup} {time} zu einem festen, glatten Teig kneten."
  shape: "Aus dem Teig faustgroße Kugeln formen, jeweils mit dem Finger ein Loch in die Mitte drücken und es auf {4 cm} weiten. Abgedeckt {time2} ruhen lassen."
  boil: "Wasser mit dem Rest {vom syrup} aufkochen. Die Ringe je Seite eine Minute darin sieden und abtropfen lassen.[ Mit {sesame} bestreuen.]"
  bake: "Die Bagels auf einem Blech mit Backpapier {time} goldbraun backen."
  tips: "Die Ringe sind genug gegangen, wenn einer davon in kaltem Wasser schwimmt."
it:
  title: "Bagel newyorkesi"
  knead: "Impastate {il flour+yeast+salt+water} con metà {del syrup} per {time}, fino a ottenere un impasto sodo e liscio."
  shape: "Formate delle palline grandi come un pugno. Bucatele al centro con un dito e allargate il foro fino a {4 cm}, poi copritele e fatele riposare per {time2}."
  boil: "Fate bollire dell'acqua con il resto {del syrup}. Sbollentate gli anelli un minuto per lato e scolate.[ Cospargete con {il sesame}.]"
  bake: "Infornate su una teglia foderata per {time}, finché sono ben dorati."
  tips: "I bagel sono pronti da sbollentare quando, immersi in acqua fredda, galleggiano."
