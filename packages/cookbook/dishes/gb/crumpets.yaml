home: [GB, AU, NZ, IE]
family: pancake
serves: 4
difficulty: medium
prep: 2
aka: [crumpets, crumpet]
items:
  flour: 225 g, core
  yeast: 1.5 tsp, core
  powder: baking-powder 1.5 tsp
  water: 300 ml, lukewarm
  sugar: 1 tsp, minor
  oil: 1 tbsp
  salt: 0.75 tsp
steps: { beat: 3 + 40, cook: 8-10 + 14 }
en:
  title: Crumpets
  beat: "Beat {the flour+yeast+sugar+salt} with {the water} for {time}. Cover and leave somewhere warm for {time2}, until frothy, then stir in {the powder}."
  cook: "Grease a frying pan and some {9 cm} metal rings with {the oil}. Set the rings in the pan over a medium-low heat and fill them {15 mm} deep with batter. Cook for {time}, until the tops are dry and full of holes, then remove the rings, flip the crumpets and brown briefly. Repeat with the remaining batter."
  tips: "If no holes appear, thin the batter with a spoonful of water."
es:
  title: Crumpets
  beat: "Bate {el flour+yeast+sugar+salt} con {el water} durante {time}. Tapa la masa y déjala reposar {time2} en un lugar cálido, hasta que esté espumosa. Después, añade {el powder}."
  cook: "Engrasa con {el oil} una sartén y unos aros de {9 cm}. Coloca los aros en la sartén, llénalos de masa hasta {15 mm} de altura y cocina a fuego medio-bajo durante {time}, hasta que la superficie esté seca y llena de agujeros. Desmolda los crumpets y dóralos un momento por el otro lado. Repite la operación con el resto de la masa."
  tips: "Si no salen agujeros, aligera la masa con una cucharada de agua."
pt:
  title: Crumpets
  beat: "Bata {o flour+yeast+sugar+salt} com {o water} por {time}. Cubra e deixe em lugar morno por {time2}, até a massa espumar. Junte então {o powder}."
  cook: "Unte com {o oil} uma frigideira e alguns aros de {9 cm}. Ponha os aros na frigideira, encha-os com {15 mm} de massa e cozinhe em fogo baixo por {time}, até a superfície ficar seca e cheia de furinhos. Retire os aros, vire os crumpets e doure rapidamente o outro lado. Repita com o restante da massa."
  tips: "Se não surgirem furos, dilua a massa com uma colher de água."
fr:
  title: Crumpets
  beat: "Battez {le flour+yeast+sugar+salt} {time} avec {le water}. Couvrez et laissez reposer {time2} dans un endroit tiède, jusqu'à ce que la pâte mousse, puis ajoutez {le powder}."
  cook: "Graissez une poêle et des cercles de {9 cm} avec {le oil}. Versez la pâte dans les cercles sur {15 mm} de hauteur et faites cuire {time} à feu assez doux, jusqu'à ce que le dessus soit sec et criblé de trous. Retirez les cercles et retournez les crumpets un instant. Recommencez avec le reste de la pâte."
  tips: "Si les trous ne se forment pas, détendez la pâte d'une cuillerée d'eau."
de:
  title: Crumpets
  beat: "{Den flour+yeast+sugar+salt} mit {dem water} {time} kräftig schlagen. Zugedeckt {time2} warm stellen, bis der Teig schäumt, dann {den powder} einrühren."
  cook: "Eine Pfanne und Metallringe von {9 cm} Durchmesser mit {dem oil} fetten. Die Ringe in die Pfanne setzen und {15 mm} hoch mit Teig füllen. Die Crumpets portionsweise bei mäßiger Hitze {time} backen, bis die Oberfläche löchrig und trocken ist. Aus den Ringen lösen, wenden und kurz bräunen."
  tips: "Bleiben die Löcher aus, den Teig mit einem Löffel Wasser verdünnen."
it:
  title: Crumpets
  beat: "Sbattete {il flour+yeast+sugar+salt} con {il water} per {time}. Coprite e lasciate riposare per {time2} al caldo, finché la pastella fa la schiuma, poi unite {il powder}."
  cook: "Ungete con {il oil} una padella e degli anelli da {9 cm}. Disponete gli anelli in padella, riempiteli di pastella fino a {15 mm} di altezza e cuocete a fuoco medio-basso per {time}, finché la superficie è asciutta e bucherellata. Sformate i crumpets, girateli e cuoceteli ancora un attimo. Ripetete fino a esaurire la pastella."
  tips: "Se i buchi non compaiono, allungate la pastella con un cucchiaio d'acqua."
