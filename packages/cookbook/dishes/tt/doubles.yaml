home: [TT]
family: snack
classic: true
serves: 6
difficulty: medium
prep: 10
aka: [doubles, Trini doubles]
items:
  flour: 300 g, core
  yeast: 3 g
  turmeric: 0.5 tsp, minor
  warm: water 210 ml, lukewarm, for-dough
  chickpea: 500 g, core, drained
  onion: 1, chopped-fine
  garlic: 3 clove, minor, crushed
  curry: curry-powder 1 tbsp, minor
  water: 400 ml, for-filling
  sauce: hot-sauce 2 tsp, optional
  salt: 1.5 tsp
  oil: for-frying
steps: { dough: 5, rise: 90, channa: "5 + 25, during", heat-frying-oil: "5, 190C, of oil", fry: 12, build: 3 }
en:
  title: Trinidad doubles
  dough: "For the dough, mix {the flour+yeast+turmeric+warm} with half of {the salt} and work until soft and sticky."
  channa: "For the filling, fry {the onion+garlic+curry} in a little of {the oil} for {time}. Add {the chickpea+water} with the rest of {the salt} and simmer for {time2}, crushing some of the chickpeas, until they are soft and the stew is thick."
  fry: "With greased hands, pat the dough into very thin {12 cm} rounds, two per person. Fry them one at a time for a few seconds a side, until puffed, and stack them under a cloth."
  build: "Overlap the breads in pairs and top with the stew[ and {the sauce}]."
  tips: "The flatbreads, called bara, should be pale and floppy rather than crisp, so take them out before they brown."
  serve: "With grated {cucumber.sg} and tamarind chutney."
es:
  title: Doubles de Trinidad
  dough: "Amasa {el flour+yeast+turmeric+warm} con la mitad {del salt} hasta obtener una masa blanda y pegajosa."
  channa: "Sofríe {el onion+garlic+curry} {time} en una cucharada {del oil}. Añade {el chickpea+water} con el resto {del salt} y cuece {time2}, aplastando una parte {del chickpea}, hasta que el guiso espese."
  fry: "Con las manos engrasadas, forma con la masa los bara: dos discos muy finos de {12 cm} por persona. Fríelos de uno en uno, unos segundos por cada lado, hasta que se inflen, y apílalos bajo un paño."
  build: "Coloca los discos de dos en dos, ligeramente superpuestos, y cúbrelos con el guiso[ y {el sauce}]."
  tips: "Los bara deben quedar pálidos y flexibles, no crujientes: sácalos antes de que se doren."
  serve: "Con {cucumber.sg} en juliana y chutney de tamarindo."
pt:
  title: Doubles de Trinidad
  dough: "Amasse {o flour+yeast+turmeric+warm} com metade {do salt} até obter uma massa mole e pegajosa."
  channa: "Refogue {o onion+garlic+curry} em uma colherada {do oil} por {time}. Junte {o chickpea+water} com o restante {do salt} e cozinhe por {time2}, amassando parte dos grãos, até engrossar."
  fry: "Com as mãos untadas, abra a massa em discos bem finos de {12 cm}, dois por pessoa. Frite um de cada vez, por alguns segundos de cada lado, até inchar. Empilhe-os e cubra com um pano."
  build: "Sobreponha os discos aos pares e cubra com o recheio[ e {o sauce}]."
  tips: "Os discos, chamados bara, devem ficar claros e maleáveis, e não crocantes: retire-os antes de dourarem."
  serve: "Com {cucumber.sg} em tirinhas e chutney de tamarindo."
pt-PT:
  title: "Doubles de Trindade e Tobago"
fr:
  title: "Doubles de Trinité-et-Tobago"
  dough: "Travaillez {le flour+yeast+turmeric+warm} avec la moitié {du salt} en une pâte souple et collante."
  channa: "Faites revenir {le onion+garlic+curry} {time} dans une cuillerée {de oil}. Ajoutez {le chickpea+water} avec le reste {du salt}, puis laissez épaissir {time2} en écrasant légèrement {le chickpea}."
  fry: "Avec les mains huilées, étirez la pâte en disques très fins de {12 cm}, à raison de deux par personne. Faites-les frire un à un, quelques secondes par face, et empilez-les sous un linge."
  build: "Disposez les galettes deux par deux en les faisant se chevaucher et ajoutez la garniture[ et {le sauce}]."
  tips: "Les galettes, appelées baras, doivent rester pâles et souples : sortez-les avant qu'elles ne dorent."
  serve: "Avec {du cucumber.sg} en julienne et un chutney de tamarin."
de:
  title: Doubles aus Trinidad
  dough: "{Den flour+yeast+turmeric+warm} mit der Hälfte {vom salt} zu einem weichen, klebrigen Teig kneten."
  channa: "{Den onion+garlic+curry} in einem Löffel {oil} {time} braten. {Den chickpea+water} sowie den Rest {vom salt} zugeben und {time2} dick einkochen lassen, dabei einen Teil {vom chickpea} zerdrücken."
  fry: "Aus dem Teig mit geölten Händen pro Person zwei hauchdünne Fladen von {12 cm} Durchmesser formen. Einzeln wenige Sekunden pro Seite frittieren und unter einem Tuch stapeln."
  build: "Je zwei Fladen überlappend auslegen und mit der Füllung[ und {dem sauce}] anrichten."
  tips: "Die Fladen sollen hell und weich bleiben. Deshalb aus dem Öl nehmen, bevor sie bräunen."
  serve: "Mit {cucumber~raspeln} und Tamarindenchutney."
it:
  title: Doubles di Trinidad
  dough: "Lavorate {il flour+yeast+turmeric+warm} con metà {del salt} fino a ottenere un impasto morbido e appiccicoso."
  channa: "Soffriggete {il onion+garlic+curry} per {time} in un cucchiaio di {oil}. Unite {il chickpea+water} con il resto {del salt} e fate addensare per {time2}, schiacciando una parte {del chickpea}."
  fry: "Con le mani unte stendete l'impasto in dischi sottilissimi di {12 cm}, due a persona. Friggeteli uno alla volta, pochi secondi per lato, e impilateli sotto un telo."
  build: "Sovrapponete i dischi a coppie e completate con il ripieno[ e {il sauce}]."
  tips: "I dischi fritti, detti bara, devono restare chiari e morbidi, non croccanti: scolateli prima che prendano colore."
  serve: "Con {cucumber.sg} a julienne e chutney di tamarindo."
