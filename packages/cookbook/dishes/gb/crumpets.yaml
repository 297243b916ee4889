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
  beat: "Bate {el flour+yeast+sugar+salt} con {el water} {time}. Tapa y deja {time2} en un lugar cálido, hasta que espume, y añade {el powder}."
  cook: "Engrasa una sartén y aros de {9 cm} con {el oil}. Llénalos hasta {15 mm} de altura y cocina a fuego medio-bajo durante {time}, hasta que la superficie esté seca y agujereada; desmolda y cocina un momento el otro lado. Repite."
  tips: "Si no salen agujeros, aligera la masa con una cucharada de agua."
pt:
  title: Crumpets
  beat: "Bata {o flour+yeast+sugar+salt} com {o water} por {time}. Cubra e deixe em lugar morno por {time2}, até espumar, e junte {o powder}."
  cook: "Unte uma frigideira e aros de {9 cm} com {o oil}. Encha os aros com {15 mm} de massa e cozinhe em fogo baixo por {time}, até o topo ficar seco e furadinho; desenforme e vire por um instante. Repita."
  tips: "Se não surgirem furos, dilua a massa com uma colher de água."
fr:
  title: Crumpets
  beat: "Battez {le flour+yeast+sugar+salt} {time} avec {le water}. Couvrez et laissez mousser {time2} au chaud, puis ajoutez {le powder}."
  cook: "Graissez une poêle et des cercles de {9 cm} avec {le oil}. Remplissez les cercles sur {15 mm} et faites cuire {time} à feu assez doux, jusqu'à ce que le dessus soit sec et troué ; décerclez et retournez un instant. Recommencez."
  tips: "Si les trous ne se forment pas, détendez la pâte d'une cuillerée d'eau."
de:
  title: Crumpets
  beat: "{Den flour+yeast+sugar+salt} mit {dem water} {time} kräftig schlagen. Zugedeckt {time2} warm stellen, bis der Teig schäumt, dann {den powder} einrühren."
  cook: "Eine Pfanne und Metallringe von {9 cm} Durchmesser mit {dem oil} fetten. Die Ringe in die Pfanne setzen und {15 mm} hoch mit Teig füllen. Die Crumpets portionsweise bei mäßiger Hitze {time} backen, bis die Oberfläche löchrig und trocken ist. Aus den Ringen lösen, wenden und kurz bräunen."
  tips: "Bleiben die Löcher aus, den Teig mit einem Löffel Wasser verdünnen."
it:
  title: Crumpets
  beat: "Sbattete {il flour+yeast+sugar+salt} con {il water} per {time}. Coprite e lasciate riposare per {time2} al caldo, finché la pastella fa la schiuma, poi unite {il powder}."
  cook: "Ungete una padella e degli anelli da {9 cm} con {il oil}. Riempiteli fino a {15 mm} di altezza e cuocete a fuoco medio-basso per {time}, finché la superficie è asciutta e bucherellata; sformate e girate i crumpets per un attimo. Ripetete."
  tips: "Se i buchi non compaiono, allungate la pastella con un cucchiaio d'acqua."
