home: [CH]
family: pasta
classic: true
serves: 4
prep: 5
aka: [Ghackets mit Hörnli, Hörnli mit Gehacktem, Gehacktes mit Hörnli]
items:
  pasta: macaroni 350 g, core
  beef: ground-beef or plant-mince 450 g, core
  onion: 1, chopped-fine
  paste: tomato-paste 2 tbsp
  wine: red-wine 100 ml, optional
  stock: 300 ml
  paprika: 1 tsp, minor
  cheese: gruyere or parmesan 50 g, optional, grated
  apple: apple-sauce 300 g, optional
  oil: 1 tbsp
  salt: to-taste
  pepper: to-taste
steps: { brown: 7, simmer: 15, boil-pasta: "15, of pasta, during", plate: 2 }
en:
  title: "Swiss macaroni with meat sauce"
  brown: "Brown {the beef} in {the oil} over a high heat until no longer pink. Add {the onion+paste+paprika} and fry briefly."
  simmer: "Add {the wine+stock} and simmer for {time}, until the sauce thickens a little. Season with {salt+pepper}."
  plate: "Spoon the sauce over {the pasta}[ and sprinkle with {the cheese}].[ Serve {the apple} on the side.]"
  boil-pasta: "Cook {the pasta} in plenty of boiling salted water for the shortest time given on the packet, then drain well."
  tips: "Let the meat brown before you stir, for a darker gravy."
es:
  title: "Hörnli suizos con carne"
  brown: "Dora {el beef} en {el oil} a fuego fuerte, hasta que {beef=esté} bien {beef=cocido}. Añade {el onion+paste+paprika} y sofríe un momento."
  simmer: "Vierte {el wine+stock} y cocina {time} a fuego suave, hasta que la salsa ligue. Sazona con {salt+pepper}."
  plate: "Sirve la salsa sobre {el pasta}[ y espolvorea con {el cheese}].[ Acompaña con {el apple}.]"
  boil-pasta: "Cuece {el pasta} en abundante agua hirviendo con sal durante el tiempo mínimo que indique el paquete y {pasta=escúrrelo} bien."
  tips: "Deja que la carne se dore antes de removerla: la salsa saldrá más oscura."
pt:
  title: "Hörnli suíço com carne"
  brown: "Doure {o beef} {no oil} em fogo alto, até tudo ficar bem cozido. Junte {o onion+paste+paprika} e refogue um pouco."
  simmer: "Regue com {o wine+stock} e cozinhe em fogo baixo por {time}, até o molho encorpar. Tempere com {salt+pepper}."
  plate: "Sirva o molho sobre {o pasta}[ e polvilhe com {o cheese}].[ Acompanhe com {o apple}.]"
  boil-pasta: "Cozinhe {o pasta} em bastante água fervente com sal, pelo tempo mínimo indicado na embalagem, e {pasta=escorra-o} bem."
  tips: "Deixe {o beef} dourar bem antes de mexer: assim o molho fica mais escuro."
pt-PT:
  brown: "Aloure {o beef} {no oil} em lume forte, até {beef=estar} bem {beef=cozinhado}. Junte {o onion+paste+paprika} e refogue um pouco."
  boil-pasta: "Coza {o pasta} em bastante água a ferver com sal, durante o tempo mínimo indicado na embalagem, e {pasta=escorra-o} bem."
fr:
  title: "Cornettes à la viande hachée"
  brown: "Saisissez {le beef} dans {le oil} à feu vif, jusqu'à ce que tout soit cuit à cœur. Ajoutez {le onion+paste+paprika} et faites revenir un instant."
  simmer: "Mouillez avec {le wine+stock} et laissez mijoter {time}, jusqu'à ce que la sauce se lie. Assaisonnez avec {le salt+pepper}."
  plate: "Servez cette sauce sur {le pasta}[ et parsemez {de cheese}].[ Présentez {le apple} à côté.]"
  boil-pasta: "Faites cuire {le pasta} dans un grand volume d'eau bouillante salée pendant le temps minimal indiqué sur le paquet, puis {pasta=égouttez-le} bien."
  tips: "Laissez bien dorer {le beef} avant de remuer : la sauce sera plus corsée."
de:
  title: "Ghackets mit Hörnli"
  brown: "{Den beef} {im oil} scharf anbraten, bis {beef=er} durchgegart {beef=ist/sind}. {Den onion+paste+paprika} kurz mitbraten."
  simmer: "Mit {wine+stock} ablöschen und {time} köcheln lassen, bis die Sauce leicht bindet. Mit {salt+pepper} abschmecken."
  plate: "Die Sauce auf {dem pasta} anrichten[ und mit {cheese} bestreuen].[ {Den apple} dazu reichen.]"
  boil-pasta: "{Den pasta} in reichlich kochendem Salzwasser nach Packungsangabe bissfest garen, abgießen und gut abtropfen lassen."
  tips: "{Den beef} erst kräftig bräunen lassen und dann umrühren, so wird die Sauce dunkler."
it:
  title: "Hörnli svizzeri al ragù"
  brown: "Rosolate {il beef} {nel oil} a fuoco vivo, finché {beef=è ben cotto}. Unite {il onion+paste+paprika} e soffriggete brevemente."
  simmer: "Bagnate con {il wine+stock} e fate sobbollire {time}, finché il sugo si addensa. Condite con {salt+pepper}."
  plate: "Servite il ragù {sul pasta}[ e cospargete di {cheese}].[ Accompagnate con {il apple}.]"
  boil-pasta: "Cuocete {il pasta} in abbondante acqua bollente salata per il tempo minimo indicato sulla confezione, poi {pasta=scolatelo} bene."
  tips: "Lasciate rosolare bene {il beef} prima di mescolare: il sugo verrà più scuro."
