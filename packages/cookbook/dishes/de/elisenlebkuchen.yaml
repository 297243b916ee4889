home: [DE, AT, CH]
family: cookie
classic: true
serves: 12
prep: 10
aka: [Lebkuchen, Elisenlebkuchen, Nürnberger Lebkuchen]
items:
  egg: 3
  sugar: brown-sugar 180 g
  hazelnut: ground-hazelnut 200 g, core
  almond: ground-almond 150 g
  peel: candied-peel 150 g, core, chopped-fine
  spice: mixed-spice 3 tsp
  salt: 1 pinch
  chocolate: dark-chocolate 150 g, optional, melted
steps: { whisk: 8, shape: 12 + 60, heat-oven: 160C, bake: 18-20 + 30, glaze: 30 }
en:
  title: Nuremberg lebkuchen
  aka: [German gingerbread]
  whisk: "Whisk {the egg+sugar+salt} for {time}, until thick and pale. Fold in {the hazelnut+almond+peel+spice}."
  shape: "Spoon onto lined trays and smooth with a wet knife into domes {7 cm} wide and {1 cm} high. Leave to dry for {time2}."
  bake: "Bake for {time}, until dry on top but still soft inside. Cool on the paper for {time2}."
  glaze: "[Brush with {the chocolate} and leave to set. ]Store in an airtight container."
  tips: "They are at their best after a week."
es:
  title: Lebkuchen de Núremberg
  aka: [galletas alemanas de especias]
  whisk: "Bate {el egg+sugar+salt} {time}, hasta que la mezcla esté espesa y pálida. Incorpora {el hazelnut+almond+peel+spice}."
  shape: "Pon cucharadas de masa en bandejas con papel de horno y alísalas con un cuchillo mojado hasta formar discos de {7 cm} de diámetro y {1 cm} de grosor. Déjalos secar {time2}."
  bake: "Hornea {time}, hasta que estén secos por fuera y tiernos por dentro. Déjalos enfriar {time2} sobre el papel."
  glaze: "[Pinta los lebkuchen con {el chocolate} y deja que se endurezca. ]Guárdalos en una lata hermética."
  tips: "Están en su punto al cabo de una semana."
pt:
  title: Lebkuchen de Nuremberg
  whisk: "Bata {o egg+sugar+salt} por {time}, até obter um creme claro e volumoso. Incorpore {o hazelnut+almond+peel+spice}."
  shape: "Ponha colheradas de massa em assadeiras forradas e alise-as com uma faca molhada, formando discos de {7 cm} de diâmetro e {1 cm} de altura. Deixe secar por {time2}."
  bake: "Asse por {time}, até os discos ficarem secos por fora e macios por dentro. Deixe-os esfriar sobre o papel por {time2}."
  glaze: "[Pincele com {o chocolate} e deixe firmar. ]Guarde em uma lata bem fechada."
  tips: "Ficam melhores depois de uma semana."
pt-PT:
  title: "Lebkuchen de Nuremberga"
  glaze: "[Pincele-os com {o chocolate} e deixe solidificar. ]Guarde-os numa lata bem fechada."
fr:
  title: Lebkuchen de Nuremberg
  aka: [pains d'épices de Nuremberg]
  whisk: "Fouettez {le egg+sugar+salt} {time}, jusqu'à ce que le mélange fasse le ruban. Incorporez {le hazelnut+almond+peel+spice}."
  shape: "Déposez des cuillerées de pâte sur des plaques chemisées et lissez-les avec un couteau mouillé pour former des dômes de {7 cm} de diamètre et de {1 cm} de haut. Laissez croûter {time2}."
  bake: "Enfournez {time} : le dessus doit être sec et le cœur moelleux. Laissez refroidir {time2} sur le papier."
  glaze: "[Nappez les lebkuchen avec {le chocolate} et laissez prendre. ]Rangez-les dans une boîte hermétique."
  tips: "Les lebkuchen sont meilleurs au bout d'une semaine."
de:
  title: Elisenlebkuchen
  aka: [Lebkuchen ohne Mehl, Oblatenlebkuchen, Pfefferkuchen]
  whisk: "{Den egg+sugar+salt} {time} hell und dickschaumig schlagen. {Den hazelnut+almond+peel+spice} unterheben."
  shape: "Die Masse löffelweise auf Bleche mit Backpapier setzen und mit einem nassen Messer zu {7 cm} breiten, {1 cm} hohen Kuppeln streichen. {time2} antrocknen lassen."
  bake: "{time} backen, bis die Lebkuchen oben trocken und innen noch weich sind. {time2} auf dem Papier auskühlen lassen."
  glaze: "[Mit {dem chocolate} überziehen und fest werden lassen. ]In einer dicht schließenden Dose aufbewahren."
  tips: "Nach einer Woche schmecken die Lebkuchen am besten."
it:
  title: Lebkuchen di Norimberga
  aka: [panpepato di Norimberga]
  whisk: "Montate {il egg+sugar+salt} per {time}, finché il composto è chiaro e gonfio. Incorporate {il hazelnut+almond+peel+spice}."
  shape: "Distribuite l'impasto a cucchiaiate su teglie foderate e lisciatelo con un coltello bagnato, formando cupolette larghe {7 cm} e alte {1 cm}. Fatele asciugare per {time2}."
  bake: "Cuocete {time}, finché i biscotti sono asciutti sopra e morbidi dentro. Fate raffreddare {time2} sulla carta."
  glaze: "[Spennellate con {il chocolate} e fate rapprendere. ]Conservate in una scatola di latta."
  tips: "Dopo una settimana sono più buoni."
