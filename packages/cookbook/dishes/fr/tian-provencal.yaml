home: [FR]
family: vegetables
serves: 4
prep: 15
aka: [tian, tian provençal]
items:
  zucchini: 2, core, sliced-thin
  eggplant: 1, sliced-thin
  tomato: 5, core, sliced-thin, keep
  onion: 2, sliced-thin
  garlic: 2 clove, minor, chopped
  herbs: thyme or herbes-de-provence 2 tsp, minor
  oil: olive-oil 6 tbsp
  salt: 1 tsp
steps: { heat-oven: 180C, base: 10, arrange: 8, bake: 30 + 35 }
en:
  title: Provençal vegetable tian
  aka: [vegetable tian]
  base: "Soften {the onion+garlic} in a third of {the oil} for {time} and spread in an ovenproof dish."
  arrange: "Stand {the zucchini+eggplant+tomato} upright on top in tight, alternating rows. Sprinkle with {the herbs}, {the salt} and the remaining oil."
  bake: "Cover with foil and bake for {time}, then bake uncovered for {time2}, until meltingly soft and browned at the edges."
  tips: "Choose vegetables of about the same width."
es:
  title: Tian de verduras provenzal
  base: "Sofríe {el onion+garlic} {time} con un tercio {del oil} y extiende el sofrito en una fuente."
  arrange: "Coloca de canto las láminas de {zucchini.sg}, {eggplant.sg} y {tomato.sg}, alternándolas en filas apretadas. Reparte por encima {el herbs}, {el salt} y el resto del aceite."
  bake: "Hornea {time} con la fuente cubierta con papel de aluminio y {time2} sin él, hasta que todo esté muy tierno y los bordes dorados."
  tips: "Elige verduras de un diámetro parecido."
pt:
  title: Tian de legumes provençal
  base: "Refogue {o onion+garlic} em um terço {do oil} por {time} e espalhe em uma travessa."
  arrange: "Disponha por cima as fatias {do zucchini+eggplant+tomato}, em pé e alternadas, em fileiras bem juntas. Tempere com {o herbs}, {o salt} e o azeite restante."
  bake: "Cubra com papel-alumínio e asse por {time}. Descubra e asse por mais {time2}, até os legumes ficarem bem macios e dourados nas bordas."
  tips: "Escolha legumes de diâmetro parecido."
pt-PT:
  arrange: "Disponha por cima as rodelas {do zucchini+eggplant+tomato}, ao alto e alternadas, em filas bem juntas. Tempere com {o herbs}, {o salt} e o azeite restante."
  bake: "Tape com papel de alumínio e leve ao forno durante {time}. Destape e asse durante mais {time2}, até os legumes ficarem bem tenros e dourados nas bordas."
fr:
  title: Tian de légumes provençal
  aka: [tian de légumes]
  base: "Faites fondre {le onion+garlic} {time} dans un tiers {du oil}, puis étalez-les au fond d'un plat."
  arrange: "Rangez {le zucchini+eggplant+tomato} à la verticale, en alternant les tranches et en les serrant bien. Ajoutez {le herbs}, {le salt} et le reste d'huile."
  bake: "Enfournez {time} sous un papier d'aluminium, puis {time2} à découvert, jusqu'à ce que les légumes soient confits."
  tips: "Choisissez des légumes de même diamètre."
de:
  title: Provenzalischer Gemüse-Tian
  base: "{Den onion+garlic} in einem Drittel {vom oil} {time} dünsten und in einer Auflaufform verteilen."
  arrange: "{Den zucchini+eggplant+tomato} abwechselnd hochkant und dicht an dicht in die Form schichten. {Den herbs}, {den salt} und das übrige Öl darübergeben."
  bake: "Mit Alufolie bedeckt {time} backen, dann offen {time2}, bis alles weich und an den Rändern gebräunt ist."
  tips: "Gemüse von ähnlichem Durchmesser wählen."
it:
  title: Tian di verdure provenzale
  base: "Fate appassire {il onion+garlic} in un terzo {del oil} per {time} e distribuite il soffritto sul fondo di una pirofila."
  arrange: "Disponetevi sopra {il zucchini+eggplant+tomato}, alternando le fette in verticale, in file serrate. Condite con {il herbs}, {il salt} e l'olio rimasto."
  bake: "Coprite con un foglio di alluminio e infornate per {time}, poi scoprite e proseguite per {time2}, finché le verdure sono morbide e dorate ai bordi."
  tips: "Scegliete verdure dello stesso diametro."
