home: [KE, TZ, UG]
family: doughnut
classic: true
serves: 6
prep: 5
aka: [mandazi, maandazi, mahamri]
items:
  flour: 375 g, core
  milk: coconut-milk or milk 240 ml, core, lukewarm
  sugar: 70 g
  yeast: 5 g
  cardamom: 1 tsp, minor
  oil: for-frying
steps: { knead: 10, rise: 75, cut: 5 + 15, heat-frying-oil: "5, 175C, of oil, during", fry: 12 }
en:
  title: Mandazi
  knead: "Knead {the flour+sugar+yeast+cardamom} with {the milk} for {time}, until soft and smooth."
  cut: "Divide into balls, roll into rounds {6 mm} thick and cut each into quarters. Rest under a cloth for {time2}."
  fry: "Fry a few at a time, spooning oil over the top so that they puff. Turn when golden, brown the other side and drain."
  tips: "Brush off any loose flour before frying, and start spooning oil over the mandazi at once, as they can only puff up before the top sets."
es:
  title: Mandazi
  knead: "Amasa {el flour+sugar+yeast+cardamom} con {el milk} {time}, hasta obtener una masa suave y lisa."
  cut: "Divide la masa en bolas, estíralas en discos de {6 mm} de grosor y corta cada disco en cuartos. Déjalos reposar {time2} bajo un paño."
  fry: "Fríe los mandazi en tandas pequeñas, bañándolos con el aceite para que se inflen. Dóralos por ambos lados y escúrrelos."
  tips: "Sacude el exceso de harina antes de freír los mandazi y báñalos con el aceite desde el primer momento: una vez que se forma la costra, ya no se inflan."
pt:
  title: Mandazi
  knead: "Sove {o flour+sugar+yeast+cardamom} com {o milk} por {time}, até a massa ficar macia e lisa."
  cut: "Divida a massa em bolas, estenda-as em discos de {6 mm} de espessura e corte em quartos. Deixe descansar sob um pano por {time2}."
  fry: "Frite poucos mandazis de cada vez, regando-os com o óleo quente para que inchem. Doure dos dois lados e escorra."
  tips: "Antes de fritar, sacuda o excesso de {flour}. Regue os mandazis com o óleo desde o início, pois eles só incham antes de criar crosta."
pt-PT:
  cut: "Divida a massa em bolas, estenda-as em discos de {6 mm} de espessura e corte-os em quartos. Deixe-os repousar, tapados com um pano, durante {time2}."
  tips: "Antes de fritar, sacuda o excesso de {flour}. Regue os mandazis com o óleo desde o início, pois só incham antes de ganharem crosta."
fr:
  title: Mandazi
  knead: "Pétrissez {le flour+sugar+yeast+cardamom} avec {le milk} {time}, jusqu'à obtenir une pâte souple et lisse."
  cut: "Divisez-la en boules, étalez-les en disques de {6 mm} d'épaisseur et coupez chaque disque en quatre. Laissez reposer {time2} sous un linge."
  fry: "Faites frire les beignets par petites quantités, en les arrosant d'huile pour qu'ils gonflent. Laissez-les dorer des deux côtés, puis égouttez-les."
  tips: "Ôtez l'excès de farine des beignets avant de les faire frire, et arrosez-les d'huile aussitôt : une fois la croûte formée, ils ne gonflent plus."
de:
  title: Mandazi
  knead: "{Den flour+sugar+yeast+cardamom} mit {dem milk} {time} weich und glatt kneten."
  cut: "Den Teig zu Kugeln formen, zu {6 mm} dicken Kreisen ausrollen und vierteln. Unter einem Tuch {time2} ruhen lassen."
  fry: "Die Teigecken portionsweise frittieren und dabei mit heißem Öl begießen, damit sie aufgehen. Von beiden Seiten goldbraun backen und abtropfen lassen."
  tips: "Die Teigecken im Topf sofort mit heißem Öl begießen, denn sie gehen nur auf, solange die Oberseite weich ist. Überschüssiges Mehl vorher abklopfen."
it:
  title: Mandazi
  knead: "Impastate {il flour+sugar+yeast+cardamom} con {il milk} per {time}, finché l'impasto è morbido e liscio."
  cut: "Dividete l'impasto in palline, stendetele in dischi spessi {6 mm} e tagliate ogni disco in quattro spicchi. Fateli riposare per {time2} sotto un telo."
  fry: "Friggete pochi mandazi alla volta, irrorandoli d'olio perché si gonfino. Fateli dorare da entrambi i lati e scolateli."
  tips: "Prima di friggere i mandazi, scuoteteli per eliminare {il flour} in eccesso. Irrorateli subito d'olio: una volta formata la crosta, non si gonfiano più."
