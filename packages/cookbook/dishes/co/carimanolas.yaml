home: [CO, PA]
family: fritter
serves: 6
prep: 15
aka: [carimañolas, carimañola]
items:
  cassava: 1 kg, core, peeled-chunks
  beef: ground-beef 300 g, core
  onion: 1, chopped-fine
  tomato: 1, chopped-fine
  garlic: 2 clove, minor, crushed
  cumin: 1 tsp, minor
  salt: 1 tsp
  oil: for-frying
steps: { boil-until-tender: "25, of cassava", filling: "15, during", shape: 20, heat-frying-oil: "5, 180C, of oil", fry: 10 }
en:
  title: "Carimañolas"
  filling: "Brown {the beef} in a pan, add {the onion+tomato+garlic+cumin} and cook for {time}, until dry and no longer pink."
  shape: "Remove the woody cores from {the cassava}, then mash the flesh while it is warm and knead it with {the salt}. Shape into egg-sized balls, make a hollow in each and spoon in some filling. Pinch closed and shape into ovals with pointed ends."
  fry: "Fry the fritters in batches, turning them, until golden and crisp all over. Drain on kitchen paper."
  tips: "Let {the cassava} steam dry thoroughly, as wet dough will burst in the oil."
es:
  title: "Carimañolas"
  filling: "Dora {el beef} en una sartén, añade {el onion+tomato+garlic+cumin} y cocina {time}, hasta que la carne esté seca y bien cocida."
  shape: "Quita la fibra central {del cassava}, muele la pulpa aún tibia y amásala con {el salt}. Forma bolas, ahuécalas, rellénalas con la carne y ciérralas dándoles forma alargada, con los extremos en punta."
  fry: "Fríelas por tandas, girándolas, hasta que estén doradas y crujientes."
  tips: "Deja que {el cassava} suelte bien el vapor antes de amasar: si la masa está húmeda, revienta al freírse."
pt:
  title: "Carimañolas"
  filling: "Doure {o beef} em uma frigideira, junte {o onion+tomato+garlic+cumin} e cozinhe por {time}, até a carne ficar seca e bem cozida."
  shape: "Tire a fibra central {do cassava}, {cassava=amasse-o} ainda {cassava=quente} e sove com {o salt}. Faça bolas, abra uma cavidade em cada uma e recheie. Feche, formando bolinhos alongados, de pontas finas."
  fry: "Frite as carimañolas aos poucos, virando-as, até ficarem douradas e crocantes."
  tips: "Depois de escorrer {o cassava}, deixe sair bem o vapor: se a massa ficar úmida, os bolinhos estouram no óleo."
pt-PT:
  shape: "Retire o fio central {do cassava}, {cassava=esmague-o} ainda {cassava=quente} e {cassava=amasse-o} com {o salt}. Faça bolas, abra uma cavidade em cada uma e recheie-as. Feche-as, formando bolinhos alongados, de pontas finas."
  tips: "Depois de escorrer {o cassava}, deixe sair bem o vapor: se a massa ficar húmida, os bolinhos rebentam no óleo."
fr:
  title: "Carimañolas"
  filling: "Faites dorer {le beef} à la poêle, ajoutez {le onion+tomato+garlic+cumin}, puis laissez cuire {time}, jusqu'à ce que la farce soit sèche et cuite à cœur."
  shape: "Ôtez la fibre centrale {du cassava}, {cassava=écrasez-le} encore {cassava=chaud} et pétrissez cette purée avec {le salt}. Formez des boules, creusez-les, farcissez-les et refermez-les en leur donnant une forme de fuseau."
  fry: "Faites frire les carimañolas en plusieurs fois, jusqu'à ce qu'elles soient dorées et croustillantes."
  tips: "Après avoir égoutté {le cassava}, laissez bien la vapeur s'échapper : une pâte trop humide éclate à la friture."
de:
  title: "Carimañolas"
  filling: "{Den beef} anbraten, {den onion+tomato+garlic+cumin} zugeben und {time} braten, bis die Füllung trocken und durchgegart ist."
  shape: "{Den cassava} von der Mittelfaser befreien, noch warm zerstampfen und mit {dem salt} verkneten. Eigroße Kugeln formen, jeweils eine Mulde hineindrücken und etwas Füllung hineingeben. Den Teig darüber verschließen und zu länglichen Kroketten mit spitzen Enden formen."
  fry: "Die Kroketten portionsweise goldbraun und knusprig frittieren."
  tips: "Den Maniok gut ausdampfen lassen, feuchter Teig platzt im Öl."
it:
  title: "Carimañolas"
  filling: "Rosolate {il beef} in padella, unite {il onion+tomato+garlic+cumin} e cuocete {time}, finché la carne è asciutta e ben cotta."
  shape: "Togliete la fibra centrale {del cassava}, schiacciate la polpa ancora calda e impastatela con {il salt}. Formate delle palline, incavatele, farcitele e chiudetele a fuso."
  fry: "Friggete le carimañolas, poche alla volta, finché sono dorate e croccanti."
  tips: "Fate asciugare bene {il cassava} dopo la lessatura: se l'impasto è umido, le carimañolas scoppiano nell'olio."
