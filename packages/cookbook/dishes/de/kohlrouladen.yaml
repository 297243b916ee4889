home: [DE, AT]
family: stuffed
serves: 4
difficulty: medium
prep: 10
aka: [Kohlrouladen, Krautwickel]
items:
  cabbage: or savoy-cabbage 900 g, core, leaves
  meat: ground-mixed or ground-beef 500 g, core
  crumbs: breadcrumbs 40 g
  egg: 1
  onion: 1, chopped-fine
  mustard: 2 tsp, minor
  caraway: 0.5 tsp, optional
  stock: beef-stock 500 ml
  starch: cornstarch 1 tbsp, minor
  oil: 2 tbsp
  salt: 1 tsp
steps: { blanch: 4, roll: 15, braise: 10 + 45, sauce: 3 }
en:
  title: German cabbage rolls
  aka: [stuffed cabbage rolls]
  blanch: "Blanch the largest leaves of {the cabbage} for {time}, until pliable, and pare down the ribs. Chop the remaining leaves."
  roll: "Knead together {the meat+crumbs+egg+onion+mustard+caraway+salt}. Wrap portions of the mixture in overlapping leaves, tucking in the sides, and tie with kitchen string."
  braise: "Brown the rolls well in {the oil} in a wide pot for {time}. Add the chopped leaves and {the stock}, cover and braise for {time2}, until cooked through."
  sauce: "Lift out the rolls. Mix {the starch} with a little cold water, stir it into the sauce and boil for {time}, until thickened. Serve the rolls with the sauce."
  tips: "Let the leaves go dark brown in places, for a richer gravy."
es:
  title: "Rollos de {cabbage.sg} alemanes"
  aka: [niños envueltos alemanes]
  blanch: "Escalda las hojas más grandes {del cabbage} {time} y rebaja los nervios gruesos con un cuchillo. Pica las demás hojas."
  roll: "Amasa {el meat+crumbs+egg+onion+mustard+caraway+salt}. Superpón unas hojas escaldadas, pon encima una porción de relleno, dobla los lados y enróllalas. Repite con las demás y ata los rollos."
  braise: "Dóralos bien en una olla ancha con {el oil} {time}. Añade las hojas picadas y {el stock}, tapa y guisa {time2}, hasta que el relleno esté bien hecho."
  sauce: "Saca los rollos. Liga la salsa con {el starch} {starch=disuelto} en agua fría y déjala hervir {time}."
  tips: "Deja que las hojas se tuesten: la salsa gana sabor."
pt:
  title: "Rolinhos alemães de {cabbage.sg}"
  blanch: "Escalde as folhas maiores {do cabbage} por {time} e apare os talos. Pique as folhas restantes."
  roll: "Amasse {o meat+crumbs+egg+onion+mustard+caraway+salt}. Sobreponha as folhas escaldadas duas a duas e ponha uma porção de recheio no centro. Dobre as laterais, enrole e amarre."
  braise: "Doure bem os rolinhos {no oil} por {time}. Junte as folhas picadas e {o stock}, tampe e deixe por {time2} em fogo baixo, até o recheio cozinhar por completo."
  sauce: "Retire os rolinhos. Junte ao molho {o starch} {starch=dissolvido} em água fria e ferva por {time}, até engrossar."
  tips: "Deixe os rolinhos dourarem bem, pois isso dá mais sabor ao molho."
pt-PT:
  roll: "Amasse {o meat+crumbs+egg+onion+mustard+caraway+salt}. Sobreponha as folhas escaldadas duas a duas e ponha uma porção de recheio no centro. Dobre os lados, enrole as folhas e ate os rolinhos."
  braise: "Aloure bem os rolinhos {no oil} durante {time}. Junte as folhas picadas e {o stock}, tape e deixe estufar durante {time2} em lume brando, até o recheio estar bem cozinhado."
  sauce: "Retire os rolinhos. Junte ao molho {o starch} {starch=dissolvido} em água fria e deixe ferver durante {time}, até engrossar."
  tips: "Deixe alourar bem os rolinhos, pois isso dá mais sabor ao molho."
fr:
  title: Roulades de chou à l'allemande
  aka: [feuilles de chou farcies]
  blanch: "Blanchissez les grandes feuilles {du cabbage} pendant {time} et amincissez leurs côtes. Hachez les feuilles restantes."
  roll: "Malaxez {le meat+crumbs+egg+onion+mustard+caraway+salt}. Déposez chaque portion de farce sur des feuilles superposées, rabattez les côtés, puis roulez et ficelez."
  braise: "Dans une cocotte, faites bien dorer les roulades {time} dans {le oil}. Ajoutez les feuilles hachées et {le stock}, couvrez et laissez braiser {time2}, jusqu'à ce que la farce soit cuite à cœur."
  sauce: "Retirez les roulades. Liez la sauce avec {le starch} {starch=délayé} dans un peu d'eau froide et laissez-la bouillir {time}."
  tips: "Laissez brunir les feuilles : la sauce n'en sera que meilleure."
de:
  title: Kohlrouladen
  aka: [Krautrouladen, Wirsingrouladen]
  blanch: "Die größten Blätter {vom cabbage} {time} blanchieren und die Rippen flach schneiden. Die übrigen Blätter hacken."
  roll: "{Den meat+crumbs+egg+onion+mustard+caraway+salt} verkneten. Die blanchierten Blätter überlappend auslegen und je eine Portion Füllung daraufsetzen. Die Seiten einschlagen, die Blätter aufrollen und mit Küchengarn binden."
  braise: "Die Rouladen im Bräter {im oil} {time} kräftig anbraten. Die gehackten Blätter und {den stock} zugeben und zugedeckt {time2} schmoren, bis die Füllung durchgegart ist."
  sauce: "Die Rouladen herausheben. {Den starch} kalt anrühren, in den Sud geben und {time} kochen."
  tips: "Die Rouladen beim Anbraten stellenweise dunkel werden lassen, das gibt die beste Sauce."
it:
  title: Involtini di cavolo alla tedesca
  blanch: "Sbollentate le foglie più grandi {del cabbage} per {time} e assottigliate le coste. Tritate il resto."
  roll: "Impastate {il meat+crumbs+egg+onion+mustard+caraway+salt}. Dividete il ripieno in porzioni e avvolgete ciascuna in foglie sovrapposte, ripiegando i lati, poi legate gli involtini."
  braise: "Rosolate bene gli involtini {nel oil} per {time}. Unite le foglie tritate e {il stock}, coprite e stufate per {time2}, finché il ripieno è ben cotto."
  sauce: "Togliete gli involtini. Addensate il fondo con {il starch} {starch=sciolto} in acqua fredda, facendolo bollire per {time}."
  tips: "Lasciate brunire le foglie: il sugo sarà più saporito."
