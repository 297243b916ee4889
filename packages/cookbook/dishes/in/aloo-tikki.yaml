home: [IN, PK]
family: fritter
serves: 4
prep: 8
aka: [aloo tikki, alu tikki]
items:
  potato: boiled-potato 600 g, core, grated, cold
  starch: cornstarch or rice-flour 3 tbsp
  hot: green-chilli 1, minor, chopped-fine
  ginger: 10 g, optional, grated
  masala: garam-masala 1 tsp, minor
  cilantro: 10 g, optional, chopped
  oil: 5 tbsp
  salt: 1 tsp
steps: { shape: 7, fry: 6 + 6 }
en:
  title: Aloo tikki
  shape: "Work {the potato+starch+hot+ginger+masala+cilantro+salt} into a smooth dough and shape into patties {15 mm} thick."
  fry: "Fry in {the oil} in a wide frying pan over a medium heat for {time} a side, without moving them, until a deep golden crust forms."
  tips: "Boil {the potato} unpeeled the day before: a dry, cold mixture holds together and crisps best."
  serve: "With green chutney, tamarind chutney and {yogurt}."
es:
  title: Aloo tikki
  shape: "Amasa {el potato+starch+hot+ginger+masala+cilantro+salt} y forma discos de {15 mm} de grosor."
  fry: "Fríelos en una sartén amplia con {el oil} a fuego medio, {time} por lado y sin moverlos, hasta que tengan una costra dorada."
  tips: "Hierve {el potato} con piel el día anterior: si la masa está seca y fría, los tikkis no se rompen y se doran mejor."
  serve: "Con chutney verde, chutney de tamarindo y {yogurt}."
pt:
  title: Aloo tikki
  shape: "Amasse {o potato+starch+hot+ginger+masala+cilantro+salt} e modele discos de {15 mm} de espessura."
  fry: "Frite os discos {no oil}, em uma frigideira larga, em fogo médio, por {time} de cada lado e sem mexer, até formarem uma crosta dourada."
  tips: "Cozinhe {o potato} com casca na véspera: a massa seca e fria não se desfaz e doura melhor."
  serve: "Com chutney verde, chutney de tamarindo e {yogurt}."
pt-PT:
  tips: "Coza {o potato} com casca na véspera: a massa seca e fria não se desfaz e aloura melhor."
fr:
  title: Aloo tikki
  shape: "Malaxez {le potato+starch+hot+ginger+masala+cilantro+salt} et façonnez des palets de {15 mm} d'épaisseur."
  fry: "Faites-les dorer dans une grande poêle avec {le oil}, à feu moyen, {time} par face et sans y toucher, jusqu'à obtenir une croûte dorée."
  tips: "Cuisez {le potato} avec la peau, la veille : une pâte sèche et froide se tient et dore mieux."
  serve: "Avec du chutney vert, du chutney de tamarin et {du yogurt}."
de:
  title: Aloo Tikki
  shape: "{Den potato+starch+hot+ginger+masala+cilantro+salt} verkneten und zu {15 mm} dicken Talern formen."
  fry: "Die Taler in einer großen Pfanne {im oil} bei mittlerer Hitze pro Seite {time} braten, ohne sie zu bewegen, bis sich eine goldbraune Kruste bildet."
  tips: "{Den potato} schon am Vortag mit Schale garen. So wird die Masse trockener, die Taler halten besser zusammen und werden knuspriger."
  serve: "Mit grünem Chutney, Tamarindenchutney und {yogurt}."
it:
  title: Aloo tikki
  shape: "Impastate {il potato+starch+hot+ginger+masala+cilantro+salt} e formate medaglioni spessi {15 mm}."
  fry: "Friggeteli in una padella larga con {il oil} a fuoco medio, {time} per lato e senza muoverli, finché hanno una crosta dorata."
  tips: "Lessate {il potato} con la buccia il giorno prima: con un impasto asciutto e freddo i medaglioni tengono la forma e si dorano meglio."
  serve: "Con chutney verde, chutney di tamarindo e {yogurt}."
