home: [FR, BE, CH]
family: pastry
serves: 12
least: 6
difficulty: hard
prep: 10
aka: [croissants, croissant]
items:
  flour: bread-flour or flour 500 g, core, keep
  butter: 280 g, core, keep, cold
  milk: 150 ml, cold
  water: 130 ml, cold
  sugar: 55 g, minor
  yeast: 9 g, core
  salt: 1.5 tsp
  egg: 1, minor, for-brushing
steps: { knead: 8 + 8h, lock: 10, turns: 20 + 40 + 80, shape: 20 + 150, heat-oven: 200C, bake: 17-20 }
en:
  title: Homemade croissants
  knead: "Knead {the flour+sugar+yeast+salt+milk+water} for {time}, until smooth. Flatten, wrap and chill for {time2}."
  lock: "Beat {the butter} between sheets of baking paper into a pliable square {1 cm} thick. Roll the dough into a rectangle as wide as the square and twice as long. Lay the square on one half, fold the other half over it and seal the edges."
  turns: "Roll out until three times as long as it is wide, fold in three, wrap and chill for {time2}. Do this twice more, giving it a quarter turn each time."
  shape: "Roll out {4 mm} thick, cut long triangles {10 cm} wide at the base and roll them up. Prove, covered, on lined trays for {time2}, until puffy and wobbly."
  bake: "Brush with {the egg} and bake for {time}, until deep golden."
  tips: "Let the croissants rise at cool room temperature, or the fat between the layers will melt."
es:
  title: "{croissant.pl} de hojaldre"
  aka: [cruasán, cuernitos]
  knead: "Amasa {el flour+sugar+yeast+salt+milk+water} {time}. Aplana la masa, envuélvela y refrigérala {time2}."
  lock: "Golpea {el butter} entre dos hojas de papel de horno hasta formar un cuadrado flexible de {1 cm} de grosor. Estira la masa hasta que sea el doble de larga que el cuadrado, envuélvelo con ella y sella los bordes."
  turns: "Estira la masa hasta que sea tres veces más larga que ancha, pliégala en tres, envuélvela y enfríala {time2}. Repite la operación dos veces más, girándola cada vez un cuarto de vuelta."
  shape: "Estira la masa hasta que tenga {4 mm} de grosor, corta triángulos largos de {10 cm} de base y enróllalos. Colócalos en bandejas forradas con papel de horno, tápalos y déjalos levar {time2}, hasta que estén hinchados y tiemblen al moverlos."
  bake: "Pinta la superficie con {el egg} y hornea {time}, hasta que esté bien dorada."
  tips: "Deja levar la masa lejos de cualquier fuente de calor, para que {el butter} no se derrita entre las capas."
pt:
  title: Croissants caseiros
  knead: "Sove {o flour+sugar+yeast+salt+milk+water} por {time}. Achate a massa, embrulhe-a e leve-a à geladeira por {time2}."
  lock: "Com o rolo, bata {o butter} entre duas folhas de papel-manteiga até formar um quadrado maleável com {1 cm} de espessura. Estenda a massa com o dobro do comprimento desse quadrado, ponha-o no centro, dobre a massa por cima e feche bem as bordas."
  turns: "Estenda a massa até ficar três vezes mais comprida do que larga, dobre-a em três, embrulhe e leve à geladeira por {time2}. Repita mais duas vezes, girando a massa um quarto de volta antes de estendê-la."
  shape: "Estenda a massa com {4 mm} de espessura, corte triângulos compridos com {10 cm} de base e enrole-os. Cubra e deixe crescer por {time2} em assadeiras forradas, até ficarem fofos."
  bake: "Pincele os croissants com {o egg} e asse por {time}, até dourarem bem."
  tips: "Deixe os croissants crescerem longe de fontes de calor, para que {o butter} não derreta entre as camadas."
pt-PT:
  turns: "Estenda a massa até ficar três vezes mais comprida do que larga, dobre-a em três, embrulhe-a e leve-a ao frigorífico durante {time2}. Repita mais duas vezes, rodando a massa um quarto de volta antes de a estender."
  tips: "Deixe os croissants levedar longe de fontes de calor, para que {o butter} não derreta entre as camadas."
fr:
  title: Croissants maison
  aka: [croissants au beurre]
  knead: "Pétrissez {le flour+sugar+yeast+salt+milk+water} pendant {time}. Aplatissez la pâte, couvrez-la de film alimentaire et réfrigérez-la {time2}."
  lock: "Placez {le butter} entre deux feuilles de papier cuisson et {butter=aplatissez-le} au rouleau pour former un carré souple de {1 cm} d'épaisseur. Étalez la pâte en un rectangle deux fois plus long, enfermez-y le carré et soudez les bords."
  turns: "Abaissez la pâte en un rectangle trois fois plus long que large et pliez-la en trois. Couvrez-la de film alimentaire et réfrigérez-la {time2}. Recommencez deux fois, en tournant à chaque fois la pâte d'un quart de tour."
  shape: "Abaissez la pâte à {4 mm} d'épaisseur, taillez-y de longs triangles de {10 cm} de base et roulez-les. Posez-les sur des plaques chemisées, couvrez-les et laissez-les lever {time2}, jusqu'à ce qu'ils tremblotent quand on secoue la plaque."
  bake: "Dorez les croissants avec {le egg} et enfournez-les pour {time}, jusqu'à ce qu'ils soient bien colorés."
  tips: "Laissez lever les croissants loin de toute source de chaleur, sinon {le butter} du feuilletage fondra."
de:
  title: "Selbst gemachte {croissant.pl}"
  aka: [Gipfeli, Buttercroissants]
  knead: "{Den flour+sugar+yeast+salt+milk+water} {time} zu einem glatten Teig kneten. Flach drücken, einwickeln und {time2} kühlen."
  lock: "{Den butter} zwischen Backpapier zu einer biegsamen, {1 cm} dicken, quadratischen Platte klopfen. Den Teig auf die doppelte Länge der Platte ausrollen. Die Platte darin einschlagen und die Ränder verschließen."
  turns: "Den Teig dreimal so lang wie breit ausrollen, wie einen Brief in drei Lagen falten und eingewickelt {time2} kühlen. Diesen Vorgang noch zweimal wiederholen und den Teig vorher jeweils um ein Viertel drehen."
  shape: "Den Teig {4 mm} dick ausrollen, in lange Dreiecke mit {10 cm} breiter Basis schneiden und diese aufrollen. Auf einem Blech mit Backpapier zugedeckt {time2} gehen lassen, bis die Hörnchen leicht wackeln, wenn man am Blech rüttelt."
  bake: "Mit {dem egg} bestreichen und {time} goldbraun backen."
  tips: "Die Hörnchen nicht zu warm gehen lassen, sonst schmilzt {der butter} zwischen den Teigschichten."
it:
  title: Croissant fatti in casa
  aka: [cornetti sfogliati]
  knead: "Impastate {il flour+sugar+yeast+salt+milk+water} per {time}. Appiattite il panetto, avvolgetelo nella pellicola e tenetelo in frigo per {time2}."
  lock: "Battete {il butter} tra due fogli di carta forno fino a ottenere un quadrato flessibile spesso {1 cm}. Stendete l'impasto in un rettangolo lungo il doppio, racchiudetevi {il butter} e sigillate i bordi."
  turns: "Stendete una sfoglia tre volte più lunga che larga, piegatela in tre, avvolgetela e fatela raffreddare in frigo per {time2}. Ripetete altre due volte, ruotando ogni volta il panetto di un quarto di giro."
  shape: "Stendete l'impasto a {4 mm} di spessore, tagliate dei triangoli allungati con la base di {10 cm} e arrotolateli. Disponeteli su teglie foderate, copriteli e fateli lievitare per {time2}, finché sono ben gonfi."
  bake: "Spennellate con {il egg} e infornate per {time}, fino a piena doratura."
  tips: "Fate lievitare i croissant lontano da fonti di calore, altrimenti {il butter} tra gli strati si scioglie."
