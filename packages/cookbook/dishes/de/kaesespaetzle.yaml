home: [DE, AT, CH]
family: pasta
classic: true
serves: 4
prep: 8
aka: [Käsespätzle, Kässpätzle, Kasspatzen]
items:
  flour: 400 g, core
  egg: 5, core
  water: 100 ml
  salt: 1 tsp
  cheese: alpine-cheese or emmental or cheese 250 g, core, grated
  onion: 3, rings
  butter: 50 g, minor
  pepper: to-taste
steps: { beat: 5 + 10, brown: "15, during", boil: 10, layer: 5 }
en:
  title: Käsespätzle
  aka: [cheese spaetzle]
  beat: "Beat {the flour+egg+water+salt} with a wooden spoon for {time}, until the batter blisters. Rest for {time2}."
  brown: "Meanwhile, fry {the onion} in {the butter} over a medium heat for {time}, until deep brown."
  boil: "Press the batter in batches through a spätzle maker or a large-holed colander into boiling salted water. Lift out each batch when it floats."
  layer: "Immediately layer the spätzle in a hot dish with {the cheese+pepper}. Cover for {time} to melt the cheese, then top with {the onion}."
  tips: "A spoonful of the cooking water between the layers makes the dish creamier."
es:
  title: Käsespätzle
  aka: [spätzle con queso]
  beat: "Bate {el flour+egg+water+salt} con una cuchara de madera {time}, hasta que la masa haga burbujas. Deja reposar {time2}."
  brown: "Mientras, dora bien {el onion} en {el butter} {time} a fuego medio."
  boil: "Pon un colador de agujeros grandes sobre una olla de agua hirviendo con sal y haz pasar la masa por él, por tandas. Saca los spätzle en cuanto suban a la superficie."
  layer: "Colócalos enseguida por capas en una fuente caliente, alternándolos con {el cheese+pepper}. Tapa {time} para que {el cheese} {cheese=se derrita/derritan} y reparte {el onion} por encima."
  tips: "Para que queden más cremosos, añade una cucharada del agua de cocción entre capa y capa."
pt:
  title: Käsespätzle
  aka: [spätzle com queijo]
  beat: "Bata {o flour+egg+water+salt} com uma colher de pau por {time}, até a massa formar bolhas. Deixe descansar por {time2}."
  brown: "Enquanto isso, doure bem {o onion} {no butter} por {time}, em fogo médio."
  boil: "Passe a massa aos poucos por um escorredor de furos grandes, deixando-a cair em uma panela de água fervente com sal. Retire os spätzle à medida que boiarem."
  layer: "Disponha logo os spätzle em uma travessa quente, em camadas alternadas com {o cheese+pepper}. Tampe por {time}, para {o cheese} derreter, e cubra com {o onion}."
  tips: "Uma colher da água do cozimento entre as camadas dá mais cremosidade."
pt-PT:
  boil: "Passe a massa aos poucos por um escorredor de furos grandes, deixando-a cair numa panela de água a ferver com sal. Retire os spätzle à medida que vierem à superfície."
fr:
  title: Spätzle au fromage
  beat: "Battez {le flour+egg+water+salt} {time} à la cuillère en bois, jusqu'à ce que la pâte fasse des bulles. Laissez reposer {time2}."
  brown: "Pendant ce temps, faites brunir {le onion} {time} dans {le butter}, à feu moyen."
  boil: "Pressez la pâte en plusieurs fois à travers une passoire à gros trous, au-dessus d'une casserole d'eau bouillante salée. Retirez les spätzle dès qu'ils remontent à la surface."
  layer: "Dans un plat chaud, disposez aussitôt les spätzle en couches, en alternant avec {le cheese+pepper}, laissez fondre {time} à couvert et garnissez avec {le onion}."
  tips: "Une cuillerée d'eau de cuisson entre les couches apporte du crémeux."
de:
  title: Käsespätzle
  aka: [Käsknöpfle, Kasnocken, Allgäuer Kässpatzen]
  beat: "{Den flour+egg+water+salt} mit dem Kochlöffel {time} schlagen, bis der Teig Blasen wirft. {time2} ruhen lassen."
  brown: "Inzwischen {den onion} {im butter} bei mittlerer Hitze {time} kräftig bräunen."
  boil: "Den Teig portionsweise in siedendes Salzwasser hobeln oder pressen. Die Spätzle nach dem Aufsteigen mit der Schaumkelle herausheben."
  layer: "Die Spätzle sofort abwechselnd mit {dem cheese+pepper} in eine heiße Form schichten. Zugedeckt {time} stehen lassen, bis der Käse geschmolzen ist, und {den onion} darauf verteilen."
  tips: "Ein Löffel Kochwasser zwischen den Schichten macht alles cremiger."
it:
  title: Spätzle al formaggio
  beat: "Sbattete {il flour+egg+water+salt} con un cucchiaio di legno per {time}, finché l'impasto fa le bolle. Fate riposare per {time2}."
  brown: "Intanto fate brunire {il onion} {nel butter} per {time} a fuoco medio."
  boil: "Fate cadere l'impasto, poco per volta, dall'apposita grattugia in acqua bollente salata. Scolate gli spätzle man mano che vengono a galla."
  layer: "Disponeteli subito in una pirofila calda, alternandoli a strati con {il cheese+pepper}. Coprite per {time}, perché il formaggio fonda, e completate con {il onion}."
  tips: "Un cucchiaio di acqua di cottura tra gli strati li rende più cremosi."
