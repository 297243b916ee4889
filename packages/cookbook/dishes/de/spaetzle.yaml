home: [DE, AT, CH, FR]
family: pasta
classic: true
serves: 4
prep: 0
aka: [Spätzle, Knöpfle]
items:
  flour: 400 g, core
  egg: 5, core
  water: 100 ml
  salt: 1 tsp
  nutmeg: 1 pinch, optional
  butter: 30 g, minor
steps: { beat: 5 + 10, boil: 10, toss: 2 }
en:
  title: Homemade spätzle
  aka: [spaetzle, German egg noodles]
  beat: "Beat {the flour+egg+water+salt+nutmeg} with a wooden spoon for {time}, until the batter forms bubbles and drops slowly from the spoon. Let it rest for {time2}."
  boil: "Working in batches, scrape thin strips of batter from a wet board into boiling salted water, or use a spätzle press. Lift out the spätzle as soon as they float."
  toss: "Drain well and toss in {the butter} over a medium heat for {time}."
  tips: "Rinse the board and tools in cold water: hot water cooks the batter onto them."
es:
  title: Spätzle caseros
  beat: "Bate {el flour+egg+water+salt+nutmeg} con una cuchara de madera {time}, hasta que la masa haga burbujas. Deja reposar {time2}."
  boil: "Pon a hervir agua con sal. Extiende un poco de masa sobre una tabla mojada y, con un cuchillo, ve cortando tiras finas y dejándolas caer en el agua. Cuécelas por tandas y sácalas en cuanto floten."
  toss: "Escúrrelas bien y saltéalas en {el butter} {time} a fuego medio."
  tips: "Lava los utensilios con agua fría: con la caliente, la masa se pega."
pt:
  title: Spätzle caseiro
  beat: "Bata {o flour+egg+water+salt+nutmeg} com uma colher de pau por {time}, até formar bolhas. Deixe descansar por {time2}."
  boil: "Ponha um pouco de massa de cada vez em uma tábua molhada e, com uma faca, corte tiras finas, deixando-as cair em água fervente com sal. Retire-as assim que subirem à superfície."
  toss: "Escorra bem e salteie {no butter} por {time}, em fogo médio."
  tips: "Lave os utensílios com água fria: a quente faz a massa colar."
fr:
  title: Spätzle maison
  aka: [spaetzle, spaetzles]
  beat: "Battez {le flour+egg+water+salt+nutmeg} {time} à la cuillère en bois, jusqu'à ce que la pâte fasse des bulles. Laissez reposer {time2}."
  boil: "Étalez-la sur une planche mouillée et faites-en tomber de fines lanières dans l'eau bouillante salée, en plusieurs fois. Retirez-les dès qu'elles remontent."
  toss: "Égouttez-les et faites-les sauter {time} dans {le butter}, à feu moyen."
  tips: "Rincez les ustensiles à l'eau froide : l'eau chaude fait coller la pâte."
de:
  title: "Schwäbische {spaetzle}"
  aka: [Spätzleteig, Spätzli, Knöpfli, Spatzen]
  beat: "{Den flour+egg+water+salt+nutmeg} mit dem Kochlöffel {time} schlagen, bis der Teig Blasen wirft und zäh vom Löffel reißt. {time2} ruhen lassen."
  boil: "Den Teig portionsweise vom nassen Brett in siedendes Salzwasser schaben oder durch die Presse drücken. Die Spätzle nach dem Aufsteigen mit der Schaumkelle herausheben."
  toss: "Gut abtropfen lassen und {im butter} bei mittlerer Hitze {time} schwenken."
  tips: "Brett und Presse nach Gebrauch kalt abspülen, denn durch heißes Wasser klebt der Teig fest."
it:
  title: Spätzle fatti in casa
  aka: [spatzle]
  beat: "Sbattete {il flour+egg+water+salt+nutmeg} con un cucchiaio di legno per {time}, finché l'impasto fa le bolle. Fate riposare {time2}."
  boil: "Con l'apposita grattugia fate cadere l'impasto, poco per volta, in acqua bollente salata. Raccogliete gli spätzle appena vengono a galla."
  toss: "Scolateli bene e saltateli {nel butter} per {time} a fuoco medio."
  tips: "Sciacquate gli utensili con acqua fredda: con quella calda l'impasto diventa colloso."
