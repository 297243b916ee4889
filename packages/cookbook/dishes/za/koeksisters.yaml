home: [ZA]
family: doughnut
serves: 10
difficulty: medium
prep: 5
aka: [koeksisters, koeksister]
items:
  flour: 300 g, core
  powder: baking-powder 4 tsp, minor
  butter: 40 g, cold-cubed
  milk: 180 ml
  sugar: 600 g, core
  water: 300 ml
  ginger: 20 g, optional, sliced
  lemon: lemon-juice 2 tbsp, minor
  oil: for-frying
steps: { syrup: 8 + 4h, dough: "8 + 60, during", plait: 20, heat-frying-oil: "5, 175C, of oil, during", fry: 3-4 + 16 }
en:
  title: Koeksisters
  syrup: "For the syrup, boil {the sugar+water+ginger+lemon} for {time}. Cool, then chill for {time2}."
  dough: "Rub {the butter} into {the flour+powder}, add {the milk} and knead until smooth. Rest, covered, for {time2}."
  plait: "Roll out the dough {5 mm} thick and cut it into strips {8 cm} long and {1 cm} wide. Plait the strips in threes, pinching the ends together firmly."
  fry: "Fry a few at a time for {time}, turning, until deep gold. Plunge them straight into the cold syrup, let them soak briefly and drain on a rack."
  tips: "Stand the syrup in a bowl of ice: it must stay cold."
en-US:
  plait: "Roll out the dough {5 mm} thick and cut it into strips {8 cm} long and {1 cm} wide. Braid the strips in threes, pinching the ends together firmly."
es:
  title: Koeksisters
  syrup: "Hierve {el sugar+water+ginger+lemon} {time}. Deja enfriar el almíbar y refrigéralo {time2}."
  dough: "Mezcla {el butter} con {el flour+powder}, frotando con los dedos. Añade {el milk} y amasa hasta que la masa quede lisa. Tápala y déjala reposar {time2}."
  plait: "Estira la masa hasta que tenga {5 mm} de grosor y corta tiras de {8 cm} de largo y {1 cm} de ancho. Trénzalas de tres en tres y sella las puntas."
  fry: "Fríe las trenzas en tandas pequeñas durante {time}, hasta que estén bien doradas, y sumérgelas enseguida en el almíbar frío. Deja que se empapen un momento y escúrrelas en una rejilla."
  tips: "Mantén el almíbar sobre hielo: no debe calentarse."
pt:
  title: Koeksisters
  syrup: "Para a calda, ferva {o sugar+water+ginger+lemon} por {time}. Deixe esfriar e leve à geladeira por {time2}."
  dough: "Esfarele {o butter} com {o flour+powder}, junte {o milk} e sove até a massa ficar lisa. Cubra e deixe descansar por {time2}."
  plait: "Estenda a massa com {5 mm} de espessura e corte tiras de {8 cm} de comprimento e {1 cm} de largura. Faça tranças com três tiras cada uma e aperte as pontas."
  fry: "Frite poucas tranças de cada vez por {time}, até dourarem bem, e mergulhe-as logo na calda gelada. Espere que absorvam um pouco da calda e deixe-as escorrer sobre uma grade."
  tips: "Mantenha a tigela da calda sobre gelo, para que ela continue bem fria."
pt-PT:
  tips: "Mantenha a taça da calda sobre gelo, para que continue bem fria."
fr:
  title: Koeksisters
  syrup: "Faites bouillir {le sugar+water+ginger+lemon} pendant {time}. Laissez refroidir ce sirop, puis réfrigérez-le {time2}."
  dough: "Sablez {le butter} avec {le flour+powder}, ajoutez {le milk} et pétrissez jusqu'à obtenir une pâte lisse. Couvrez-la et laissez-la reposer {time2}."
  plait: "Abaissez la pâte à {5 mm} et taillez des lanières de {8 cm} de long et {1 cm} de large. Tressez-les par trois en soudant les bouts."
  fry: "Faites bien dorer les tresses {time}, par petites quantités, et plongez-les aussitôt dans le sirop froid. Laissez-les s'imbiber un instant, puis égouttez-les sur une grille."
  tips: "Posez le récipient de sirop sur des glaçons pour qu'il reste bien froid."
de:
  title: Koeksisters
  syrup: "{Den sugar+water+ginger+lemon} {time} zu einem Sirup kochen. Abkühlen lassen und {time2} kalt stellen."
  dough: "{Den butter} mit {dem flour+powder} verreiben und mit {dem milk} glatt kneten. Zugedeckt {time2} ruhen lassen."
  plait: "Den Teig {5 mm} dick ausrollen und in {8 cm} lange, {1 cm} breite Streifen schneiden. Je drei Streifen zu einem Zopf flechten und die Enden festdrücken."
  fry: "Die Zöpfe portionsweise {time} goldbraun frittieren und sofort in den kalten Sirup tauchen. Kurz darin ziehen lassen, dann zum Abtropfen auf ein Gitter legen."
  tips: "Den Sirup ins Eiswasserbad stellen, er muss kalt bleiben."
it:
  title: Koeksisters
  syrup: "Fate bollire {il sugar+water+ginger+lemon} per {time}. Lasciate raffreddare lo sciroppo e tenetelo in frigorifero per {time2}."
  dough: "Sabbiate {il butter} con {il flour+powder}, unite {il milk} e impastate bene. Coprite e fate riposare {time2}."
  plait: "Stendete l'impasto a {5 mm} e tagliate strisce lunghe {8 cm} e larghe {1 cm}. Intrecciatele a tre a tre, sigillando le estremità."
  fry: "Friggete poche treccine alla volta per {time}, finché sono ben dorate, e tuffatele subito nello sciroppo freddo. Lasciatele inzuppare un momento e scolatele su una gratella."
  tips: "Tenete lo sciroppo sul ghiaccio: deve restare freddo."
