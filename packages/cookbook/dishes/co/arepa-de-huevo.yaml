home: [CO]
family: fried
classic: true
serves: 4
difficulty: medium
prep: 5
aka: [arepa de huevo, arepa e huevo, arepas de huevo]
items:
  flour: arepa-flour 160 g, core
  water: 230 ml, lukewarm
  egg: 4, core
  salt: 0.75 tsp
  oil: for-frying
steps: { dough: 8, heat-frying-oil: "5, 180C, of oil", puff: 6, fill: 4 + 4 }
en:
  title: "Arepa de huevo (egg-stuffed arepas)"
  dough: "Knead {the flour+water+salt} until smooth. Keep a small piece back and pat the rest into discs {5 mm} thick, one for each egg."
  puff: "Fry the arepas one at a time, spooning oil over the top, until puffed but still pale. Drain and let them cool a little."
  fill: "Cut a slit in the side of each arepa. Crack {the egg} into a cup, one at a time, pour one into each pocket and patch the slit with the spare dough. Fry again for {time}, turning once, until golden and set inside."
  tips: "Smooth over any cracks in the dough, or the arepas will not puff up."
es:
  title: "Arepa de huevo"
  dough: "Amasa {el flour+water+salt} hasta obtener una masa lisa, sin grietas. Reserva un poco y forma con el resto discos de {5 mm} de grosor, uno por cada huevo."
  puff: "Fríe las arepas de una en una, bañándolas con el aceite, hasta que se inflen sin dorarse. Escúrrelas y déjalas templar."
  fill: "Haz una abertura en el borde de cada arepa, vierte dentro {el egg} con ayuda de una taza, uno por arepa, y séllalas con la masa reservada. Fríelas {time}, dándoles la vuelta una vez, hasta que estén doradas y el huevo haya cuajado."
  tips: "Alisa bien los bordes de las arepas; si tienen grietas, no se inflarán."
pt:
  title: "Arepa de huevo (arepa com ovo)"
  dough: "Amasse {o flour+water+salt} até a massa ficar lisa. Reserve um pouco dela e, com o restante, faça discos de {5 mm} de espessura, um para cada ovo."
  puff: "Frite as arepas uma a uma, regando com o óleo, até incharem sem dourar. Escorra e deixe amornar."
  fill: "Faça uma abertura na lateral de cada arepa, despeje dentro um {egg.sg} com a ajuda de uma xícara e feche com a massa reservada. Frite por {time}, virando uma vez, até a massa dourar e o recheio ficar firme."
  tips: "Alise bem as rachaduras da massa, senão as arepas não incham."
pt-PT:
  puff: "Frite as arepas uma a uma, regando-as com o óleo, até incharem sem dourar. Escorra-as e deixe-as amornar."
  fill: "Faça uma abertura de lado em cada arepa, deite dentro um {egg.sg} com a ajuda de uma chávena e feche-a com a massa reservada. Frite as arepas durante {time}, virando-as uma vez, até a massa dourar e o recheio ficar firme."
  tips: "Alise bem as fendas da massa, senão as arepas não incham."
fr:
  title: "Arepa de huevo (arepa à l'œuf)"
  dough: "Pétrissez {le flour+water+salt} jusqu'à obtenir une pâte lisse. Réservez-en un peu et façonnez le reste en disques de {5 mm} d'épaisseur, à raison d'un par œuf."
  puff: "Faites frire les disques un à un en les arrosant d'huile, jusqu'à ce qu'ils gonflent sans colorer. Égouttez-les et laissez-les tiédir."
  fill: "Fendez chaque arepa sur le côté, glissez-y un {egg.sg} préalablement cassé dans une tasse et rebouchez l'ouverture avec la pâte réservée. Faites de nouveau frire les arepas {time} en les retournant, jusqu'à ce qu'elles soient dorées et que l'intérieur soit pris."
  tips: "Lissez la moindre fissure, sinon les arepas ne gonfleront pas."
de:
  title: "Arepa de huevo (Arepa mit Ei)"
  dough: "{Den flour+water+salt} glatt kneten. Etwas Teig zurückbehalten und pro Ei einen {5 mm} dicken Fladen formen."
  puff: "Die Fladen einzeln frittieren und mit Öl begießen, bis sie sich aufblähen, aber noch hell sind. Etwas abkühlen lassen."
  fill: "Die Fladen seitlich aufschlitzen, je ein Ei aus einer Tasse hineingleiten lassen und die Öffnung mit dem übrigen Teig verschließen. {time} goldbraun frittieren, bis {der egg} gestockt {egg=ist/sind}, dabei einmal wenden."
  tips: "Alle Risse glatt streichen, sonst gehen die Arepas nicht auf."
it:
  title: "Arepa de huevo (arepa all'uovo)"
  dough: "Lavorate {il flour+water+salt} fino a ottenere un impasto liscio. Tenetene un po' da parte e con il resto formate dei dischi spessi {5 mm}, uno per ogni uovo."
  puff: "Friggete i dischi uno alla volta, irrorandoli d'olio, finché si gonfiano senza colorire. Scolateli e fateli intiepidire."
  fill: "Incidete ogni arepa su un lato, fatevi scivolare dentro un {egg.sg} aiutandovi con una tazza e sigillate l'apertura con l'impasto tenuto da parte. Friggete le arepas per {time}, girandole una volta, finché sono dorate e l'interno è rappreso."
  tips: "Richiudete bene ogni crepa dell'impasto, altrimenti le arepas non si gonfiano."
