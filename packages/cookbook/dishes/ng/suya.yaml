home: [NG, GH]
family: skewer
classic: true
serves: 4
prep: 15
aka: [suya, beef suya, tsire, chichinga]
items:
  beef: beef-steak or sirloin-steak 600 g, core, sliced-thin
  peanut: 80 g, core, toasted
  cayenne: 2 tsp, minor
  paprika: 1 tbsp, minor
  ginger: ground-ginger 2 tsp, minor
  garlic: garlic-powder 1 tsp, optional
  oil: 2 tbsp
  salt: 1 tsp
steps: { spice: 5, coat: 60, grill: 8 }
en:
  title: Suya
  spice: "Grind {the peanut} in short bursts, blot with kitchen paper and mix with {the cayenne+paprika+ginger+garlic+salt}. Set a little aside."
  coat: "Weave {the beef} onto skewers, brush with {the oil} and press into the spices. Chill for {time}."
  grill: "Cook over hot coals or on a griddle for {time}, turning, until crisp at the edges. Dust with the reserved spices."
  tips: "Half freeze the meat to slice it very thinly, and soak wooden skewers so that they do not burn."
  serve: "With sliced raw {onion.sg} and {tomato.sg}."
es:
  title: Suya (brochetas nigerianas)
  spice: "Muele {el peanut} en un procesador, con pulsaciones cortas. {peanut=Presiónalo} con papel de cocina para quitar el exceso de grasa y {peanut=mézclalo} con {el cayenne+paprika+ginger+garlic+salt}. Reserva una cucharada de esta mezcla de especias."
  coat: "Ensarta {el beef} en zigzag en unas brochetas, píntalas con {el oil} y rebózalas en las especias. Refrigéralas {time}."
  grill: "Ásalas {time} a la brasa o a la plancha, girándolas, hasta que se tuesten los bordes. Espolvoréalas con las especias reservadas."
  tips: "Congela ligeramente la carne para poder cortarla muy fina. Remoja los palitos de madera para que no se quemen."
  serve: "Con rodajas de {onion.sg} y {tomato.sg}."
pt:
  title: Suya (espetos nigerianos)
  spice: "Triture {o peanut} no processador, no modo pulsar, e tire o excesso de gordura com papel absorvente. Misture com {o cayenne+paprika+ginger+garlic+salt}. Reserve uma colherada desse tempero."
  coat: "Enfie as fatias {do beef} em espetos, em zigue-zague, pincele-as com {o oil} e passe-as no tempero. Leve à geladeira por {time}."
  grill: "Asse os espetos na brasa ou na chapa por {time}, virando-os, até as bordas da carne tostarem. Polvilhe com o tempero reservado."
  tips: "Congele ligeiramente a carne para conseguir cortá-la em fatias bem finas. Deixe os espetos de madeira de molho em água, para não queimarem."
  serve: "Com rodelas de {onion.sg} e {tomato.sg}."
pt-PT:
  title: "Suya (espetadas nigerianas)"
  spice: "Triture {o peanut} no robô de cozinha, por impulsos, e tire o excesso de gordura com papel absorvente. {peanut=Misture-o} com {o cayenne+paprika+ginger+garlic+salt}. Reserve uma colherada desse tempero."
  coat: "Enfie as fatias {do beef} em espetos, em ziguezague, pincele-as com {o oil} e passe-as pelo tempero. Leve ao frigorífico durante {time}."
  grill: "Grelhe as espetadas na brasa ou na chapa durante {time}, virando-as, até as bordas da carne tostarem. Polvilhe-as com o tempero reservado."
  tips: "Congele ligeiramente a carne para a conseguir cortar em fatias bem finas. Deixe os espetos de madeira de molho em água, para não se queimarem."
fr:
  title: Suya (brochettes nigérianes)
  spice: "Mixez {le peanut} par à-coups, épongez la poudre obtenue dans du papier absorbant et mélangez-la avec {le cayenne+paprika+ginger+garlic+salt}. Réservez une cuillerée de ce mélange."
  coat: "Enfilez {le beef} en accordéon sur des piques. Badigeonnez les brochettes {de oil} et enrobez-les d'épices en appuyant bien. Réfrigérez-les {time}."
  grill: "Faites griller les brochettes {time} sur la braise ou au gril, en les retournant, jusqu'à ce que les bords soient croustillants. Saupoudrez-les des épices réservées."
  tips: "Raffermissez la viande au congélateur pour la trancher très finement, et faites tremper les piques en bois pour qu'elles ne brûlent pas."
  serve: "Avec des rondelles {de onion.sg} et {de tomato.sg}."
de:
  title: Suya (nigerianische Spieße)
  spice: "{Den peanut} in kurzen Intervallen mahlen, trocken tupfen und mit {dem cayenne+paprika+ginger+garlic+salt} mischen. Einen Löffel davon aufheben."
  coat: "{Den beef} wellenförmig aufspießen, mit {dem oil} bestreichen und in die Gewürze drücken. {time} kalt stellen."
  grill: "Die Spieße über heißer Glut oder in der Grillpfanne {time} rundum knusprig grillen. Mit den übrigen Gewürzen bestreuen."
  tips: "Angefroren lässt sich das Fleisch hauchdünn schneiden. Holzspieße wässern, damit sie nicht verbrennen."
  serve: "Mit rohen {onion~ringen} und {tomato~scheiben}."
it:
  title: Suya (spiedini nigeriani)
  spice: "Tritate {il peanut} nel mixer a impulsi, tamponate il trito con carta da cucina e mescolatelo con {il cayenne+paprika+ginger+garlic+salt}. Tenete da parte un cucchiaio di questa miscela."
  coat: "Infilzate {il beef} a fisarmonica, spennellate gli spiedini con {il oil} e premeteli nelle spezie. Lasciate {time} in frigorifero."
  grill: "Cuocete {time} sulla brace o alla piastra, girando, finché i bordi sono croccanti. Spolverate con le spezie rimaste."
  tips: "Fate congelare parzialmente la carne per affettarla sottilissima e ammollate gli stecchi di legno perché non brucino."
  serve: "Con fette di {onion.sg} e {tomato.sg}."
