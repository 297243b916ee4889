home: [LB, SY, JO, IL, BR]
family: dip
classic: true
serves: 4
prep: 3
aka: [baba ghanoush, baba ganoush, mutabbal, moutabal, babaganush, baba ganush, baba ghanouj]
items:
  eggplant: 700 g, core
  tahini: 3 tbsp, core
  lemon: lemon-juice 2 tbsp
  garlic: 1 clove, minor, grated
  oil: olive-oil 2 tbsp
  seeds: pomegranate-seed 2 tbsp, optional
  salt: 0.5 tsp
steps: { char: 20-25, drain: 15, mash: 3 }
en:
  title: "Baba ghanoush"
  aka: [smoky aubergine dip, eggplant dip]
  char: "Prick {the eggplant} and roast over a gas flame or under a very hot grill for {time}, turning, until the skin is black and the flesh has collapsed."
  drain: "Split open, scoop the flesh into a sieve and drain for {time}."
  mash: "Mash with a fork and beat in {the tahini+lemon+garlic+salt}. Spread on a plate and top with {the oil+seeds}."
  tips: "Char the skin properly: all the smoky flavour comes from it."
  serve: "With {pitta.sg}."
es:
  title: "Baba ganush"
  aka: [paté de berenjena, hummus de berenjena]
  char: "Pincha {el eggplant} y {eggplant=ásalo} {time} sobre la llama o bajo el gratinador, {eggplant=dándole/dándoles} vueltas, hasta que la piel esté negra y la pulpa, muy blanda."
  drain: "Abre {el eggplant}, pasa la pulpa a un colador y déjala escurrir {time}."
  mash: "Aplástala con un tenedor y mézclala con {el tahini+lemon+garlic+salt}. Extiende la crema en un plato y termina con {el oil+seeds}."
  tips: "Quema bien la piel: de ahí sale el sabor ahumado."
  serve: "Con {pitta.sg}."
pt:
  title: "Babaganuche"
  aka: [pasta de berinjela]
  char: "Fure {o eggplant} e asse por {time} na chama do fogão, virando, até a casca queimar e a polpa murchar."
  drain: "Abra {o eggplant} ao meio, passe a polpa para uma peneira e deixe escorrer por {time}."
  mash: "Amasse a polpa com um garfo e misture {o tahini+lemon+garlic+salt}. Espalhe em um prato e finalize com {o oil+seeds}."
  tips: "Queime bem a casca: é dela que vem o sabor defumado."
  serve: "Com {pitta.sg}."
pt-PT:
  title: "Baba ganoush"
  char: "Pique {o eggplant} com um garfo e {eggplant=asse-o} durante {time} na chama do fogão, {eggplant=virando-o}, até a pele ficar queimada e a polpa mole."
  drain: "Abra {o eggplant} ao meio, passe a polpa para um passador e deixe-a escorrer durante {time}."
  mash: "Esmague a polpa com um garfo e misture {o tahini+lemon+garlic+salt}. Espalhe num prato e termine com {o oil+seeds}."
  tips: "Queime bem a pele: é dela que vem o sabor fumado."
fr:
  title: "Baba ganoush"
  aka: [caviar d'aubergine libanais]
  char: "Piquez {le eggplant} et {eggplant=faites-le} griller {time} de tous côtés, sur la flamme ou sous le gril, jusqu'à ce que la peau noircisse et que la chair s'affaisse."
  drain: "Ouvrez {le eggplant}, recueillez la chair dans une passoire et laissez-la s'égoutter {time}."
  mash: "Écrasez la chair à la fourchette avec {le tahini+lemon+garlic+salt}. Étalez cette purée sur une assiette et garnissez-la avec {le oil+seeds}."
  tips: "Brûlez franchement la peau : tout le goût fumé vient de là."
  serve: "Avec {du pitta.sg}."
de:
  title: "Baba Ganoush"
  aka: [Auberginencreme, Auberginendip]
  char: "{Den eggplant} einstechen und über der Gasflamme oder unter dem heißen Grill {time} unter Wenden rösten, bis die Haut schwarz und das Innere ganz weich ist."
  drain: "{Den eggplant} aufschneiden, das Fruchtfleisch mit einem Löffel herauslösen und in einem Sieb {time} abtropfen lassen."
  mash: "Mit der Gabel zerdrücken und {den tahini+lemon+garlic+salt} unterrühren. Auf einen Teller streichen und {den oil+seeds} daraufgeben."
  tips: "Die Haut muss richtig verkohlen, denn nur so entsteht das Raucharoma."
  serve: "Mit {pitta.sg}."
it:
  title: "Baba ganoush"
  aka: [crema di melanzane libanese]
  char: "Bucherellate {il eggplant} e {eggplant=arrostitelo} per {time} sulla fiamma o sotto il grill, {eggplant=rigirandolo}, finché la buccia è nera e la polpa è morbidissima."
  drain: "{eggplant=Apritelo}, raccogliete la polpa in un colino e fate sgocciolare per {time}."
  mash: "Schiacciate la polpa con una forchetta e unite {il tahini+lemon+garlic+salt}. Stendete la crema su un piatto e completate con {il oil+seeds}."
  tips: "Bruciate bene la buccia: il sapore affumicato viene tutto da lì."
  serve: "Con {pitta.sg}."
