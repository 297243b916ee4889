home: [ES]
family: seafood
serves: 4
least: 2
prep: 5
aka: [pulpo a la gallega, pulpo a feira, polbo á feira]
items:
  octopus: 1.2 kg, core, thawed, cleaned
  potato: 500 g, optional, peeled-halved
  paprika: smoked-paprika or paprika 2 tsp
  oil: olive-oil 5 tbsp
  salt: 1 tsp
steps: { dip: 10, simmer: "35-40 + 15, by-size", slice: 4, dress: 1 }
en:
  title: Galician-style octopus
  aka: [Galician octopus]
  dip: "Bring a large pan of unsalted water to the boil. Using tongs, dip {the octopus} into the water three times, so that the tentacles curl."
  simmer: "Lower it in and simmer for {time}, until a skewer slides into the thickest part[, adding {the potato} halfway through]. Leave in the water for {time2}."
  slice: "Snip into {1 cm} slices and lay on a warm plate[, over thick slices of {the potato}]."
  dress: "Sprinkle with {the salt+paprika} and pour {the oil} over."
  tips: "Freezing tenderises octopus, so freeze a fresh one for two days first."
es:
  title: Pulpo a la gallega
  dip: "Hierve agua sin sal en una olla grande. Con unas pinzas, mete y saca {el octopus} tres veces, para que se ricen los tentáculos."
  simmer: "Sumérgelo y cuece {time}, hasta que un palillo entre con facilidad en la parte más gruesa[; añade {el potato} a media cocción]. Deja reposar {time2} en el agua."
  slice: "Corta el pulpo con unas tijeras en rodajas de {1 cm} y ponlas en un plato caliente[, sobre {el potato} en rodajas]."
  dress: "Espolvorea con {el salt+paprika} y riega con {el oil}."
  tips: "Si el pulpo es fresco, congélalo con dos días de antelación para que se ablande."
pt:
  title: Polvo à galega
  dip: "Ferva água sem sal em uma panela grande. Com uma pinça, mergulhe {o octopus} na água três vezes seguidas, para que os tentáculos se enrolem."
  simmer: "Cozinhe {o octopus} por {time}, até um palito entrar com facilidade na parte mais grossa[; junte {o potato} na metade do tempo]. Desligue o fogo e deixe descansar na água por {time2}."
  slice: "Com uma tesoura, corte os tentáculos em rodelas de {1 cm} e arrume-as em um prato quente[, sobre {o potato} em fatias]."
  dress: "Polvilhe com {o salt+paprika} e regue com {o oil}."
  tips: "Se comprar {o octopus} fresco, congele-o por dois dias antes de cozinhar, para que fique mais macio."
pt-PT:
  simmer: "Coza {o octopus} durante {time}, até um palito entrar com facilidade na parte mais grossa[; junte {o potato} a meio da cozedura]. Apague o lume e deixe repousar na água durante {time2}."
  tips: "Se comprar {o octopus} fresco, congele-o durante dois dias antes de o cozer, para que fique mais tenro."
fr:
  title: Poulpe à la galicienne
  dip: "Faites bouillir une marmite d'eau non salée. À l'aide d'une pince, plongez-y {le octopus} trois fois de suite, pour que les tentacules s'enroulent."
  simmer: "Immergez entièrement le poulpe et laissez-le frémir {time}, jusqu'à ce que la pointe d'un couteau s'y enfonce sans effort[ ; ajoutez {le potato} à mi-cuisson]. Laissez reposer {time2} dans l'eau."
  slice: "Avec des ciseaux, coupez les tentacules en rondelles de {1 cm} et dressez-les dans un plat chaud[, sur {le potato} {potato=coupé} en tranches]."
  dress: "Saupoudrez {de salt+paprika}, puis arrosez {de oil}."
  tips: "Si le poulpe est frais, congelez-le deux jours pour l'attendrir."
de:
  title: Pulpo a la gallega
  aka: [galicischer Oktopus]
  dip: "Einen großen Topf ungesalzenes Wasser aufkochen. {Den octopus} mit einer Zange dreimal eintauchen, bis sich die Arme kringeln."
  simmer: "{Den octopus} dann ganz hineinlegen und {time} köcheln lassen, bis ein Spieß leicht hineingleitet.[ Nach der Hälfte der Zeit {den potato} zugeben.] {time2} im Kochwasser ruhen lassen."
  slice: "[{Den potato} in Scheiben schneiden und auf einer Platte auslegen. ]{Den octopus} mit der Schere in {1 cm} dicke Scheiben schneiden und warm anrichten."
  dress: "Mit {dem salt+paprika} bestreuen und mit {dem oil} beträufeln."
  tips: "Frischen Oktopus vorher zwei Tage einfrieren, das macht ihn zart."
it:
  title: Polpo alla gallega
  aka: [polpo alla galiziana]
  dip: "Fate bollire una pentola d'acqua non salata. Con le pinze immergete tre volte {il octopus}, per arricciare i tentacoli."
  simmer: "{octopus=Calatelo} in pentola e fate sobbollire per {time}, finché uno stecchino entra facilmente[; unite {il potato} a metà cottura]. Lasciate riposare per {time2} nell'acqua."
  slice: "Con le forbici tagliate i tentacoli a rondelle di {1 cm} e disponetele su un piatto caldo[, sopra {il potato} a fette]."
  dress: "Cospargete con {il salt+paprika} e irrorate con {il oil}."
  tips: "Se {il octopus} è fresco, congelatelo per due giorni: diventerà più tenero."
