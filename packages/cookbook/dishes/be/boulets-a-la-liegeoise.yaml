home: [BE]
family: meatball
classic: true
serves: 4
prep: 12
aka: [boulets à la liégeoise, boulets liégeois, boulets sauce lapin]
items:
  meat: ground-mixed 600 g, core
  bread: 60 g, torn
  milk: 80 ml
  egg: 1
  onion: 3, sliced-thin
  syrup: apple-pear-syrup or date-syrup 3 tbsp, core
  beer: dark-beer or stock 330 ml
  vinegar: 2 tbsp, minor
  raisin: 40 g, optional
  flour: 2 tbsp, minor
  butter: 30 g, minor
  salt: 1 tsp
steps: { shape: 8, brown: 10, sauce: 10, simmer: 35 }
en:
  title: "Liège meatballs"
  shape: "Soak {the bread} in {the milk} and knead with {the meat+egg+salt}. Shape two large balls per person and roll in {the flour}."
  brown: "Brown the meatballs all over in {the butter} in a wide, heavy pan over a medium heat, then lift them out."
  sauce: "Brown {the onion} in the pan, then stir in {the vinegar+beer+syrup+raisin} with a little water."
  simmer: "Return the meatballs to the pan and simmer, half covered, for {time}, until they are cooked through and the sauce is glossy."
  tips: "Balance the sauce at the end: it should be both sweet and sharp."
  serve: "With chips."
en-US:
  serve: "With {fries}."
es:
  title: "Albóndigas de Lieja"
  shape: "Remoja {el bread} en {el milk} y {bread=amásalo} con {el meat+egg+salt}. Forma dos albóndigas grandes por persona y pásalas por {el flour}."
  brown: "Dóralas en una cazuela con {el butter}, a fuego medio, y retíralas."
  sauce: "Dora {el onion} en la misma cazuela y añade {el vinegar+beer+syrup+raisin} con un vaso de agua."
  simmer: "Vuelve a poner las albóndigas en la cazuela y guísalas {time} a medio tapar, hasta que estén bien cocidas y la salsa quede brillante."
  tips: "Prueba la salsa al final: debe ser agridulce."
  serve: "Con {fries}."
pt:
  title: "Almôndegas de Liège"
  shape: "Deixe {o bread} de molho {no milk} e depois {bread=amasse-o} com {o meat+egg+salt}. Faça duas almôndegas grandes por pessoa e passe-as {no flour}."
  brown: "Doure as almôndegas {no butter}, em fogo médio, e retire-as da panela."
  sauce: "Doure {o onion} na mesma panela e junte {o vinegar+beer+syrup+raisin} com um copo de água."
  simmer: "Devolva as almôndegas à panela e cozinhe por {time}, com a tampa entreaberta, até ficarem bem cozidas e o molho ganhar brilho."
  tips: "Prove o molho no fim: deve ser agridoce."
  serve: "Com {fries}."
pt-PT:
  shape: "Deixe {o bread} de molho {no milk} e depois {bread=amasse-o} com {o meat+egg+salt}. Faça duas almôndegas grandes por pessoa e passe-as {pelo flour}."
  brown: "Aloure as almôndegas {no butter}, em lume médio, e retire-as do tacho."
  sauce: "Aloure {o onion} no mesmo tacho e junte {o vinegar+beer+syrup+raisin} com um copo de água."
  simmer: "Volte a pôr as almôndegas no tacho e cozinhe durante {time}, com a tampa entreaberta, até ficarem bem cozidas e o molho ganhar brilho."
fr:
  title: "Boulets à la liégeoise"
  aka: [boulets, boulets frites]
  shape: "Faites tremper {le bread} dans {le milk}, puis {bread=malaxez-le} avec {le meat+egg+salt}. Formez deux gros boulets par personne et roulez-les dans {le flour}."
  brown: "Dans une cocotte, faites-les dorer dans {le butter} à feu moyen, puis réservez-les."
  sauce: "Faites brunir {le onion} dans la cocotte, puis ajoutez {le vinegar+beer+syrup+raisin} avec un verre d'eau."
  simmer: "Remettez les boulets et laissez mijoter {time} à demi couvert, jusqu'à ce qu'ils soient cuits à cœur et la sauce brillante."
  tips: "Goûtez la sauce à la fin : elle doit être aigre-douce."
  serve: "Avec {du fries}."
de:
  title: "Lütticher Bouletten"
  shape: "{Den bread} {im milk} einweichen und mit {meat+egg+salt} verkneten. Pro Person zwei große Kugeln formen und {im flour} wenden."
  brown: "Die Kugeln in {dem butter} bei mittlerer Hitze rundum bräunen und herausnehmen."
  sauce: "{Den onion} im Topf bräunen, dann {den vinegar+beer+syrup+raisin} sowie ein Glas Wasser einrühren."
  simmer: "Die Kugeln darin halb zugedeckt {time} schmoren, bis sie durchgegart sind und die Sauce glänzt."
  tips: "Die Sauce zum Schluss süßsauer abschmecken."
  serve: "Mit {fries}."
it:
  title: "Polpette di Liegi"
  shape: "Ammollate {il bread} {nel milk} e {bread=impastatelo} con {il meat+egg+salt}. Formate due grosse polpette a testa e passatele {nel flour}."
  brown: "Rosolatele {nel butter} a fuoco medio e toglietele."
  sauce: "Dorate {il onion} nel tegame, poi unite {il vinegar+beer+syrup+raisin} con un bicchiere d'acqua."
  simmer: "Rimettete le polpette e stufatele con il coperchio socchiuso per {time}, finché sono ben cotte e la salsa è lucida."
  tips: "Assaggiate la salsa alla fine: deve essere agrodolce."
  serve: "Con {fries}."
