home: [US, CA]
family: tart
serves: 8
prep: 5
aka: [pecan pie]
items:
  pastry: shortcrust-pastry 250 g, core
  pecan: or walnut 220 g, core
  egg: 3, core
  syrup: corn-syrup or golden-syrup or maple-syrup 240 ml
  sugar: brown-sugar 120 g
  butter: 60 g, melted
  vanilla: 2 tsp, optional
  salt: 0.5 tsp
steps: { heat-oven: 175C, line: 5 + 20, fill: 5, bake: 50-55 + 3h }
en:
  title: Pecan pie
  line: "Line a {pan 23} pie dish with {the pastry}, crimp the edge and chill for {time2}."
  fill: "Whisk {the egg+syrup+sugar+butter+vanilla+salt} without frothing. Scatter {the pecan} in the pastry case and pour the mixture over the top."
  bake: "Bake on the bottom shelf for {time}, until the filling has puffed up and wobbles only slightly. Cool for {time2} before slicing."
  tips: "Cover loosely with foil halfway through if the top is darkening."
es:
  title: "Pecan pie (pastel de {pecan.pl})"
  aka: [pay de nuez, tarta de nueces pecanas]
  line: "Forra un molde de {pan 23} con {el pastry}, pellizca el borde y refrigera {time2}."
  fill: "Mezcla {el egg+syrup+sugar+butter+vanilla+salt} sin hacer espuma. Reparte {el pecan} sobre la base y vierte la mezcla por encima."
  bake: "Hornea {time} en la parte baja del horno, hasta que el relleno se infle y apenas tiemble. Deja enfriar {time2} antes de cortar."
  tips: "Si la superficie se oscurece demasiado, cúbrela con papel de aluminio a media cocción."
pt:
  title: "Pecan pie (torta de {pecan.sg})"
  line: "Forre uma forma de {pan 23} com {o pastry}, ondule a borda com os dedos e leve à geladeira por {time2}."
  fill: "Misture {o egg+syrup+sugar+butter+vanilla+salt}, sem fazer espuma. Espalhe {o pecan} sobre a massa e despeje a mistura por cima."
  bake: "Asse na parte baixa do forno por {time}, até o recheio crescer e ficar quase firme no centro. Deixe esfriar por {time2} antes de cortar."
  tips: "Se a superfície dourar depressa demais, cubra-a com papel-alumínio na metade do tempo de forno."
pt-PT: { title: "Tarte de {pecan.sg}", bake: "Leve a cozer na parte inferior do forno durante {time}, até o recheio crescer e ficar quase firme no centro. Deixe arrefecer durante {time2} antes de cortar.", tips: "Se a superfície alourar demasiado depressa, cubra-a com papel de alumínio a meio da cozedura." }
fr:
  title: "Tarte {au pecan.pl}"
  line: "Foncez un moule de {pan 23} avec {le pastry}, pincez le bord et réfrigérez {time2}."
  fill: "Mélangez {le egg+syrup+sugar+butter+vanilla+salt} sans faire mousser. Répartissez {le pecan} sur la pâte et versez l'appareil par-dessus."
  bake: "Faites cuire {time} en bas du four, jusqu'à ce que la garniture gonfle et tremble à peine. Laissez refroidir {time2}."
  tips: "Si la tarte dore trop vite, couvrez-la de papier d'aluminium à mi-cuisson."
de:
  title: Pecan Pie
  aka: [Pekannusskuchen]
  line: "Eine Pieform ({pan 23}) mit {dem pastry} auslegen und den Rand wellenförmig eindrücken. Die Form {time2} kalt stellen."
  fill: "{Den egg+syrup+sugar+butter+vanilla+salt} verrühren, ohne dass Schaum entsteht. {Den pecan} auf dem Boden verteilen und mit der Masse übergießen."
  bake: "Unten im Ofen {time} backen, bis sich die Füllung wölbt und kaum noch wackelt. {time2} auskühlen lassen."
  tips: "Nach der Hälfte der Zeit abdecken, falls die Oberfläche zu dunkel wird."
it:
  title: Pecan pie
  aka: [crostata di noci pecan]
  line: "Foderate uno stampo da {pan 23} con {il pastry}, pizzicate il bordo e tenete in frigorifero per {time2}."
  fill: "Mescolate {il egg+syrup+sugar+butter+vanilla+salt} senza fare schiuma. Distribuite {il pecan} nel guscio e versate il composto."
  bake: "Cuocete nella parte bassa del forno per {time}, finché il ripieno è gonfio e trema appena. Fate raffreddare per {time2}."
  tips: "Se a metà cottura la torta scurisce troppo, copritela con un foglio di alluminio."
