home: [DE, AT, CH, US]
family: bread
classic: true
serves: 8
difficulty: medium
prep: 5
aka: [Brezel, Brezeln, Laugenbrezeln, Brezn]
items:
  flour: or bread-flour 500 g, core, keep
  water: 290 ml, lukewarm
  yeast: 7 g, core
  butter: 30 g, softened
  sugar: 1 tsp, optional
  salt: 2 tsp
  soda: baking-soda 50 g, core
  bath: water 1.5 l, boiling
steps: { knead: 10, rise: 45, shape: 15 + 30, heat-oven: 220C, dip: 30s, bake: 16-18 }
en:
  title: German soft pretzels
  aka: [pretzels, soft pretzels]
  knead: "Knead {the flour+yeast+butter+sugar} with the lukewarm {water} and most of {the salt} for {time} to make a firm, smooth dough."
  shape: "Divide the dough into portions and roll each into a {55 cm} rope that is thicker in the middle. Curve each rope into a loop, twist the ends around each other and press them onto the thick part. Refrigerate uncovered for {time2}, until a skin forms."
  dip: "Pour the boiling {bath} into a tall pot and add {the soda} a little at a time, because it foams up. Simmer each piece for {time} and lift onto a lined tray."
  bake: "Slash the thick part, sprinkle with the remaining salt and bake for {time}, until deep brown."
  tips: "Do not use an aluminium pot or a bare tray: the soda solution corrodes them."
es:
  title: Pretzels alemanes
  aka: [bretzel, pretzel]
  knead: "Amasa {el flour+water+yeast+butter+sugar} con la mayor parte {del salt} {time}, hasta obtener una masa firme y lisa."
  shape: "Forma cordones de {55 cm}, más gruesos en el centro. Curva cada uno en forma de herradura, cruza las puntas y pégalas sobre la parte gruesa. Refrigera los pretzels sin tapar {time2}."
  dip: "En una olla alta, añade {el soda} {al bath} hirviendo; hazlo poco a poco, porque se forma espuma. Escalda cada pretzel {time} y pásalo a una bandeja forrada con papel de horno."
  bake: "Haz un corte en la parte gruesa de los pretzels, espolvoréalos con la sal restante y hornéalos {time}, hasta que tomen un color dorado oscuro."
  tips: "No uses una olla de aluminio para escaldarlos, porque {el soda} la corroe."
pt:
  title: Pretzels alemães
  aka: [pretzel]
  knead: "Sove {o flour+water+yeast+butter+sugar} com a maior parte {do salt} por {time}, até a massa ficar firme e lisa."
  shape: "Modele a massa em cordões de {55 cm}, mais grossos no meio. Curve cada um, cruze as pontas e prenda-as na parte grossa, formando um laço. Leve à geladeira, sem cobrir, por {time2}."
  dip: "Em uma panela alta, junte {o soda} {ao bath} fervente, aos poucos, pois a mistura espuma. Escalde cada pretzel por {time} e passe para uma assadeira forrada."
  bake: "Faça um corte na parte grossa, polvilhe com o sal restante e asse por {time}, até dourar bem."
  tips: "Não use panela de alumínio, pois {o soda} corrói o metal."
pt-PT:
  shape: "Molde a massa em cordões de {55 cm}, mais grossos no meio. Curve cada um, cruze as pontas e prenda-as na parte grossa, formando um laço. Leve os pretzels ao frigorífico, sem os tapar, durante {time2}."
  dip: "Numa panela alta, junte {o soda} {ao bath} a ferver, aos poucos, pois a mistura faz espuma. Escalde cada pretzel durante {time} e passe-o para um tabuleiro forrado."
  bake: "Faça um corte na parte grossa de cada pretzel, polvilhe-os com o sal restante e leve-os ao forno durante {time}, até ficarem bem dourados."
  tips: "Não use uma panela de alumínio, pois {o soda} corrói o metal."
fr:
  title: Bretzels maison
  aka: [bretzel]
  knead: "Mélangez {le flour+water+yeast+butter+sugar} avec la plus grande partie {du salt}, puis pétrissez {time}, jusqu'à obtenir une pâte ferme et lisse."
  shape: "Façonnez des boudins de pâte de {55 cm}, plus épais au centre. Formez une boucle avec chacun, croisez les deux extrémités et soudez-les sur la boucle. Réfrigérez les bretzels {time2} à découvert."
  dip: "Dans une casserole haute, versez peu à peu {le soda} dans {le bath} bouillante : attention, le mélange mousse. Pochez-y les bretzels {time}, puis posez-les sur une plaque tapissée de papier cuisson."
  bake: "Incisez la partie épaisse des bretzels, parsemez-les du reste de sel et enfournez-les pour {time}, jusqu'à ce que la croûte soit d'un beau brun."
  tips: "N'utilisez pas de casserole en aluminium : {le soda} attaque ce métal."
de:
  title: Laugenbrezeln
  aka: [Laugenbrezel, Brezen, Laugengebäck]
  knead: "{Den flour+water+yeast+butter+sugar} mit dem Großteil {vom salt} {time} zu einem festen, glatten Teig kneten."
  shape: "Den Teig zu {55 cm} langen Strängen rollen, die in der Mitte dicker sind. Jeden Strang zu einer Brezel schlingen und die Enden andrücken. Offen {time2} kalt stellen, bis sich eine Haut bildet."
  dip: "{Den soda} in einem hohen Topf nach und nach in das kochende {bath} geben (Vorsicht, es schäumt). Jeden Teigling {time} darin sieden lassen und auf Backpapier legen."
  bake: "Die Brezeln an der dicksten Stelle einschneiden, mit dem übrigen Salz bestreuen und in {time} kräftig braun backen."
  tips: "Keinen Topf und kein blankes Blech aus Aluminium verwenden, denn die Lauge greift das Metall an."
it:
  title: Brezel bavaresi
  aka: [pretzel, bretzel]
  knead: "Impastate {il flour+water+yeast+butter+sugar} con gran parte {del salt} per {time}, finché l'impasto è sodo e liscio."
  shape: "Formate dei cordoncini lunghi {55 cm}, più spessi al centro. Curvateli a U, incrociate le estremità e ripiegatele sulla parte centrale, premendo per fissarle. Tenete i brezel in frigorifero per {time2}, senza coprirli."
  dip: "Versate {il soda} poco per volta {nel bath} bollente, in una pentola alta perché fa schiuma. Scottate ogni brezel per {time} e mettetelo su una teglia foderata."
  bake: "Incidete la parte spessa, cospargete con il sale rimasto e cuocete {time}, finché i brezel sono di un bel colore bruno."
  tips: "Non usate pentole di alluminio: {il soda} le corrode."
