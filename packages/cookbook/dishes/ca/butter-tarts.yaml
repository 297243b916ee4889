home: [CA]
family: tart
classic: true
serves: 12
prep: 5
aka: [butter tarts]
items:
  pastry: shortcrust-pastry 400 g, core
  sugar: brown-sugar 150 g, core
  butter: 60 g, core, melted, keep
  syrup: maple-syrup or golden-syrup 120 ml
  egg: 2
  vinegar: 1 tsp, minor
  salt: 0.25 tsp
  raisin: or pecan 70 g, optional
steps: { line: 10 + 20, heat-oven: "200C, during", fill: 5, bake: 15-18 + 20 }
en:
  title: Canadian butter tarts
  line: "Cut {10 cm} rounds from {the pastry}, press into a greased muffin tin and chill for {time2}."
  fill: "Stir {the sugar+butter+syrup+egg+vinegar+salt} until smooth. [Divide {the raisin} among the pastry shells. ]Pour in the mixture, filling each shell a little over halfway."
  bake: "Bake in the lower part of the oven for {time}, until domed and bubbling. Loosen the edges and cool in the tin for {time2}."
  tips: "Bake the tarts for the shorter time if you like a runny centre, or the longer time if you prefer it set."
es:
  title: Butter tarts canadienses
  line: "Corta {el pastry} en discos de {10 cm}, forra con ellos los huecos de un molde de muffins engrasado y refrigéralo {time2}."
  fill: "Mezcla {el sugar+butter+syrup+egg+vinegar+salt}. [Reparte {el raisin} en las bases. ]Llena las tartaletas con la mezcla hasta un poco más de la mitad."
  bake: "Hornéalas {time} en la parte baja del horno, hasta que se inflen y burbujeen. Despega los bordes y déjalas enfriar {time2} en el molde."
  tips: "Si las horneas un poco menos, el centro queda fluido; si las dejas un poco más, cuajado."
pt:
  title: Butter tarts do Canadá
  line: "Corte {o pastry} em discos de {10 cm}, forre com eles as cavidades de uma forma de muffins untada e leve à geladeira por {time2}."
  fill: "Para o recheio, misture {o sugar+butter+syrup+egg+vinegar+salt}. [Distribua {o raisin} sobre a massa. ]Despeje o recheio nas cavidades, até pouco mais da metade da altura."
  bake: "Asse na parte baixa do forno por {time}, até o recheio crescer e borbulhar. Solte as bordas e deixe esfriar na forma por {time2}."
  tips: "Com menos tempo de forno, o centro fica cremoso; com mais, firme."
fr:
  title: Tartelettes au beurre
  line: "Découpez des disques de {10 cm} dans {le pastry}, foncez-en les alvéoles d'un moule à muffins graissé et réfrigérez {time2}."
  fill: "Mélangez {le sugar+butter+syrup+egg+vinegar+salt}. [Répartissez {le raisin} sur les fonds de pâte. ]Versez la préparation dans les tartelettes, un peu au-delà de la mi-hauteur."
  bake: "Faites cuire {time} en bas du four, jusqu'à ce que la garniture gonfle. Décollez les bords et laissez tiédir {time2} dans le moule."
  tips: "Raccourcissez la cuisson si vous aimez les tartelettes coulantes ; prolongez-la pour une garniture plus ferme."
de:
  title: Kanadische Butter Tarts
  line: "Aus {dem pastry} Kreise von {10 cm} ausstechen, in ein gefettetes Muffinblech drücken und {time2} kühlen."
  fill: "{Den sugar+butter+syrup+egg+vinegar+salt} glatt rühren. [{Den raisin} auf die Mulden verteilen. ]Die Törtchen gut zur Hälfte mit der Masse füllen."
  bake: "Unten im Ofen {time} backen, bis sich die Füllung wölbt. Die Ränder lösen und {time2} im Blech abkühlen lassen."
  tips: "Kürzer gebacken bleibt der Kern flüssig, länger gebacken wird er fest."
it:
  title: Butter tarts canadesi
  line: "Ricavate {dal pastry} dischi di {10 cm}, foderate uno stampo da muffin unto e tenete in frigorifero per {time2}."
  fill: "Mescolate {il sugar+butter+syrup+egg+vinegar+salt}. [Distribuite {il raisin} sul fondo delle tartellette. ]Versate il composto nei gusci, riempiendoli fino a poco oltre la metà."
  bake: "Cuocete {time} nella parte bassa del forno, finché il ripieno si gonfia. Staccate i bordi e fate intiepidire {time2} nello stampo."
  tips: "Con una cottura più breve il cuore resta fluido, con una più lunga si rassoda."
