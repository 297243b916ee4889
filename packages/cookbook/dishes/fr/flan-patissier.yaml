home: [FR]
family: tart
classic: true
serves: 8
prep: 5
aka: [flan pâtissier, flan parisien]
items:
  pastry: shortcrust-pastry or puff-pastry 250 g, core
  milk: 800 ml, core
  cream: 200 ml
  egg: 4, core
  sugar: 160 g
  starch: cornstarch 90 g
  vanilla: vanilla-pod 1, minor, halved-lengthwise
steps: { line: 8, heat-oven: 180C, cook: 10, bake: 45 + 60, chill: 4h }
en:
  title: "Parisian flan"
  line: "Line the base and sides of a deep {pan 22} tin with {the pastry}, right up to the rim, and keep it in the freezer while you make the filling."
  cook: "Heat {the milk+cream+vanilla} in a saucepan until steaming. Whisk {the egg+sugar+starch} in a bowl and strain in the hot liquid, whisking as you pour. Return to the saucepan and whisk over a medium heat until thick and bubbling."
  bake: "Pour into the case and bake for {time}, until blotched with brown but still wobbly. Cool for {time2}."
  tips: "Wait until the flan is completely cold before taking it out of the tin."
es:
  title: "Flan parisino"
  line: "Forra un molde alto de {pan 22} con {el pastry}, hasta el borde, y guárdalo en el congelador."
  cook: "Calienta {el milk+cream+vanilla}. Aparte, bate {el egg+sugar+starch} y añade el líquido caliente, pasándolo por un colador. Cocina la mezcla a fuego medio, sin dejar de batir, hasta que espese y borbotee."
  bake: "Vierte la mezcla en el molde y hornea {time}, hasta que el flan tenga manchas tostadas y aún tiemble. Déjalo enfriar {time2}."
  tips: "No desmoldes el flan hasta que esté bien frío."
pt:
  title: "Flan parisiense"
  line: "Forre uma forma alta de {pan 22} com {o pastry}, até a borda, e deixe no congelador."
  cook: "Aqueça {o milk+cream+vanilla}. Bata {o egg+sugar+starch} e coe o líquido quente por cima. Leve ao fogo médio e mexa até o creme engrossar e borbulhar."
  bake: "Despeje o creme na forma e asse por {time}, até a superfície ganhar manchas tostadas; o centro ainda deve tremer um pouco. Deixe esfriar por {time2}."
  tips: "Só desenforme o flan quando estiver bem frio."
pt-PT:
  line: "Forre uma forma alta de {pan 22} com {o pastry}, até à borda, e reserve-a no congelador."
  cook: "Aqueça {o milk+cream+vanilla}. Bata {o egg+sugar+starch} e coe o líquido quente por cima. Leve a lume médio e mexa até o creme engrossar e borbulhar."
fr:
  title: "Flan pâtissier"
  line: "Foncez un moule haut de {pan 22} avec {le pastry} et placez-le au congélateur."
  cook: "Faites chauffer {le milk+cream+vanilla}. Fouettez {le egg+sugar+starch}, versez dessus le liquide chaud en le filtrant, puis faites épaissir à feu moyen en fouettant, jusqu'aux premiers bouillons."
  bake: "Versez la préparation sur le fond de pâte et enfournez {time} : le flan doit être taché de brun et encore tremblotant. Laissez refroidir {time2}."
  tips: "Attendez que le flan soit bien froid pour le démouler."
de:
  title: "Pariser Flan"
  line: "Eine hohe Form ({pan 22}) bis zum Rand mit {dem pastry} auslegen und ins Gefrierfach stellen."
  cook: "{Den milk+cream} mit {dem vanilla} erhitzen. {Den egg+sugar+starch} verquirlen und die heiße Flüssigkeit durch ein Sieb zugießen. Bei mittlerer Hitze unter Rühren aufkochen, bis eine dicke Creme entsteht."
  bake: "Die Creme einfüllen und {time} backen, bis der Flan braune Flecken hat und noch wackelt. {time2} abkühlen lassen."
  tips: "Den Flan erst aus der Form lösen, wenn er ganz kalt ist."
it:
  title: "Flan parigino"
  line: "Foderate uno stampo alto da {pan 22} con {il pastry} fino al bordo e mettetelo in freezer."
  cook: "Scaldate {il milk+cream+vanilla}. Sbattete {il egg+sugar+starch}, versatevi sopra il liquido caldo filtrandolo e cuocete a fuoco medio, mescolando, finché la crema si addensa e sobbolle."
  bake: "Versate la crema nel guscio e infornate per {time}, finché il flan presenta delle macchie brune in superficie ed è ancora tremolante. Fatelo raffreddare per {time2}."
  tips: "Sformate il flan solo quando è ben freddo."
