home: [TN, DZ, FR]
family: fried
serves: 4
prep: 10
aka: [brik, brick, brik à l'œuf]
items:
  wrapper: brick-pastry or filo-pastry or spring-roll-wrapper 4 sheet, core
  egg: 4, core
  tuna: 120 g, optional, drained
  onion: 60 g, minor, chopped-fine
  parsley: 20 g, minor, chopped
  caper: 1 tbsp, optional
  oil: 200 ml, for-frying
  salt: to-taste
steps: { mix: 2, heat: 4, fill: 4, fry: 10 }
en:
  title: Tunisian brik
  aka: [egg brik, tuna brik]
  mix: "Mix {the tuna+onion+parsley+caper} and season with {salt}."
  heat: "Heat {the oil} in a wide frying pan over a medium-high heat."
  fill: "Make one brik at a time, using one sheet for each. Lay {the wrapper} in a soup plate, spoon a ring of filling onto one half, crack one {egg.sg} into the ring and fold the sheet into a triangle."
  fry: "Slide straight into the oil, press the edges shut and fry, basting and turning once, until the pastry is golden and the white is set. Drain."
  tips: "Fill each parcel just before frying, or it will go soggy and tear."
es:
  title: Brik tunecino
  aka: [brik de huevo, brik de atún]
  mix: "Mezcla {el tuna+onion+parsley+caper} y sazona con {salt}."
  heat: "Calienta {el oil} en una sartén ancha a fuego medio-alto."
  fill: "Prepara los briks de uno en uno: extiende una lámina de {wrapper} en un plato hondo, forma un aro de relleno sobre una mitad, casca dentro {el egg.sg} y dobla la masa en forma de triángulo."
  fry: "Desliza enseguida el brik en el aceite, presiona los bordes y fríelo por ambos lados hasta que esté dorado y la clara haya cuajado. Sácalo y escúrrelo."
  tips: "Rellena cada brik justo antes de freírlo; si espera, se humedece y se rompe."
pt:
  title: Brik da Tunísia
  aka: [brik de ovo, brik de atum]
  mix: "Misture {o tuna+onion+parsley+caper} e tempere com {salt}."
  heat: "Aqueça bem {o oil} em uma frigideira larga."
  fill: "Monte um brik de cada vez: estenda uma folha de massa em um prato fundo e forme um anel de recheio sobre uma das metades. Quebre {o egg.sg} no centro do anel e dobre {o wrapper} em triângulo."
  fry: "Passe o brik imediatamente do prato para o óleo, aperte as bordas e frite dos dois lados, até a massa dourar e a clara firmar. Escorra."
  tips: "Recheie cada brik só na hora de fritar, senão a massa umedece e rasga."
pt-PT:
  fill: "Monte um brik de cada vez: estenda uma folha de massa num prato fundo e forme um anel de recheio sobre uma das metades. Parta {o egg.sg} no centro do anel e dobre {o wrapper} em triângulo."
  fry: "Passe o brik imediatamente do prato para o óleo, aperte as bordas e frite-o dos dois lados, até a massa dourar e a clara prender. Escorra-o."
  tips: "Recheie cada brik só no momento de fritar, senão a massa amolece e rasga-se."
fr:
  title: Brick à l'œuf
  aka: [brick au thon, brick tunisienne, bricks]
  mix: "Mélangez {le tuna+onion+parsley+caper} et ajoutez {du salt}."
  heat: "Chauffez {le oil} dans une grande poêle à feu assez vif."
  fill: "Préparez les bricks un par un : étalez {le wrapper.sg} dans une assiette creuse, formez un anneau de farce sur une moitié, cassez un {egg.sg} au centre et repliez la feuille en triangle."
  fry: "Glissez aussitôt le brick dans la poêle, pressez les bords et faites-le dorer des deux côtés en l'arrosant d'huile, jusqu'à ce que le blanc soit pris. Égouttez-le."
  tips: "Ne garnissez chaque brick qu'au moment de la cuisson, sinon la feuille se détrempe et se déchire."
de:
  title: Tunesisches Brik
  aka: [Brik mit Ei, Brik mit Thunfisch]
  mix: "{Den tuna+onion+parsley+caper} mischen und mit {salt} würzen."
  heat: "{Den oil} in einer weiten Pfanne gut erhitzen."
  fill: "{Den wrapper} Blatt für Blatt füllen: Jeweils ein Blatt in einen tiefen Teller legen, auf einer Hälfte einen Ring aus Füllung formen, ein {egg.sg} hineinschlagen und das Blatt zu einem Dreieck falten."
  fry: "Die Teigtasche sofort ins Öl gleiten lassen und die Ränder andrücken. Von beiden Seiten goldbraun braten, bis das Eiweiß fest ist, und abtropfen lassen."
  tips: "Jedes Blatt erst direkt vor dem Braten füllen, sonst weicht es durch und reißt."
it:
  title: Brik tunisino
  aka: [brik all'uovo, brik al tonno]
  mix: "Mescolate {il tuna+onion+parsley+caper} e regolate di {salt}."
  heat: "Scaldate bene {il oil} in una padella larga."
  fill: "Preparate un brik alla volta: stendete {il wrapper} in un piatto fondo, formate un anello di ripieno su una metà, rompetevi {il egg.sg} e piegate a triangolo."
  fry: "Fate scivolare subito il brik nell'olio, premetene i bordi e doratelo da entrambi i lati, finché l'albume è rappreso, poi scolatelo."
  tips: "Farcite ogni brik solo al momento di friggere, altrimenti la sfoglia si inumidisce e si rompe."
