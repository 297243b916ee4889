home: [FR, BE]
family: stuffed
serves: 4
prep: 10
aka: [tomates farcies]
items:
  tomato: 8, core, keep
  meat: sausage-meat or ground-meat 500 g, core
  bread: 50 g, minor, stale
  milk: 80 ml, minor
  onion: 1, chopped-fine
  garlic: 2 clove, minor, chopped
  parsley: 15 g, optional, chopped
  oil: olive-oil 2 tbsp
  salt: to-taste
steps: { hollow: 15, mix: "8, during", heat-oven: 180C, bake: 50-55 }
en:
  title: French stuffed tomatoes
  hollow: "Slice the tops off {the tomato} to make lids, then scoop out and keep the pulp. Sprinkle the insides with {salt} and leave upside down to drain."
  mix: "Soak {the bread} in {the milk}. Soften {the onion+garlic} in half of {the oil}, then mix with the soaked {bread} and {the meat+parsley}. Season lightly."
  bake: "Chop the pulp and spread it in an ovenproof dish. Stuff the tomatoes, replace the lids and set them on the pulp. Drizzle with the remaining oil and bake for {time}, until browned and cooked through."
  serve: "With {rice} to soak up the juices."
es:
  title: "{tomato.pl} rellenos a la francesa"
  aka: [tomates rellenos de carne]
  hollow: "Corta la parte superior {del tomato} a modo de tapa y {tomato=vacíalo}; guarda la pulpa. {tomato=Sazónalo} por dentro con {salt} y {tomato=déjalo} escurrir boca abajo."
  mix: "Remoja {el bread} en {el milk}. Sofríe {el onion+garlic} con la mitad {del oil}, mezcla todo con {el meat+parsley} y sazona."
  bake: "Rellena {el tomato} con la carne, {tomato=cúbrelo} con las tapas y {tomato=colócalo} en una fuente, sobre la pulpa picada. Riega con el resto del aceite y hornea {time}, hasta que la carne esté bien cocida."
  serve: "Con {rice}, para aprovechar la salsa."
pt:
  title: Tomates recheados à francesa
  aka: [tomate recheado com carne]
  hollow: "Corte uma tampa no topo {do tomato} e retire a polpa, reservando-a. Polvilhe o interior com {salt} e deixe escorrer com a abertura para baixo."
  mix: "Molhe {o bread} {no milk}. Refogue {o onion+garlic} em metade {do oil}, misture tudo com {o meat+parsley} e tempere."
  bake: "Recheie {o tomato}, recoloque as tampas e {tomato=arrume-o} em uma travessa, sobre a polpa picada. Regue com o azeite restante e asse por {time}, até o recheio ficar bem cozido."
  serve: "Com {rice}, para aproveitar o molho."
pt-PT:
  hollow: "Corte uma tampa no topo {do tomato} e retire a polpa, reservando-a. Polvilhe o interior com {salt} e {tomato=deixe-o} escorrer com a abertura para baixo."
  mix: "Demolhe {o bread} {no milk}. Refogue {o onion+garlic} em metade {do oil}, misture tudo com {o meat+parsley} e tempere."
  bake: "Recheie {o tomato}, volte a pôr as tampas e {tomato=disponha-o} numa travessa, sobre a polpa picada. Regue com o azeite restante e leve ao forno durante {time}, até o recheio ficar bem cozinhado."
fr:
  title: Tomates farcies
  hollow: "Découpez un chapeau sur {le tomato} et {tomato=évidez-le} en gardant la pulpe. Saupoudrez l'intérieur {de salt}, puis {tomato=retournez-le} et {tomato=laissez-le} dégorger."
  mix: "Faites tremper {le bread} dans {le milk}. Faites fondre {le onion+garlic} dans la moitié {du oil}. Mélangez le tout avec {le meat+parsley}, puis assaisonnez."
  bake: "Farcissez les tomates, remettez les chapeaux et rangez-les dans un plat sur la pulpe hachée. Arrosez du reste d'huile et enfournez {time}, jusqu'à ce que la farce soit cuite à cœur."
  serve: "Avec {du rice}, qui s'imprégnera du jus de cuisson."
de:
  title: "Gefüllte {tomato.pl} auf französische Art"
  aka: [gefüllte Tomaten mit Hackfleisch]
  hollow: "{Vom tomato} jeweils einen Deckel abschneiden und das Innere herauslöffeln. Die Früchte innen mit {salt} bestreuen und kopfüber abtropfen lassen."
  mix: "{Den bread} {im milk} einweichen. {Den onion+garlic} in der Hälfte {vom oil} dünsten, alles mit {dem meat+parsley} verkneten und würzen."
  bake: "Das Fruchtfleisch hacken und in einer Form verteilen. {Den tomato} füllen, hineinsetzen und die Deckel auflegen. Mit dem übrigen Öl beträufeln und {time} backen, bis die Füllung durchgegart ist."
  serve: "Dazu passt {rice}, der den Bratensaft gut aufnimmt."
it:
  title: Pomodori ripieni alla francese
  aka: [pomodori ripieni di carne]
  hollow: "Tagliate la calotta {al tomato} e {tomato=svuotatelo}, conservando la polpa. Cospargete l'interno di {salt} e {tomato=lasciatelo} scolare {tomato=capovolto}."
  mix: "Ammollate {il bread} {nel milk}. Fate appassire {il onion+garlic} in metà {del oil}, poi mescolate il tutto con {il meat+parsley} e regolate di {salt}."
  bake: "Farcite {il tomato}, rimettete le calotte e {tomato=disponetelo} in una pirofila sopra la polpa tritata. Irrorate con l'olio rimasto e infornate per {time}, finché il ripieno è ben cotto."
  serve: "Con {rice}, per raccogliere il sugo."
