home: [CA]
family: tart
classic: true
serves: 8
prep: 10
aka: [tarte au sucre, tarte au sucre québécoise]
items:
  pastry: shortcrust-pastry 250 g, core
  sugar: brown-sugar 300 g, core
  cream: 300 ml, core
  flour: or cornstarch 2 tbsp, minor
  egg: 1
  vanilla: 1 tsp, optional
steps: { heat-oven: 180C, fill: 5, bake: 40-45 + 2h }
en:
  title: Quebec sugar pie
  aka: [sugar pie]
  fill: "Line a {pan 23} pie dish with {the pastry}. Mix {the sugar+flour}, whisk in {the cream+egg+vanilla} until smooth and pour the filling into the dish."
  bake: "Bake on the bottom shelf for {time}, until the filling is bubbling at the edge but still wobbles slightly in the middle. Leave to set for {time2}."
  tips: "Do not prick the base, or the filling seeps under it. Bake on a preheated tray to crisp the bottom and catch drips."
es:
  title: Tarta de azúcar de Quebec
  fill: "Forra un molde de {pan 23} con {el pastry}. Mezcla {el sugar+flour}, incorpora {el cream+egg+vanilla} sin dejar grumos y vierte la mezcla en el molde."
  bake: "Hornea la tarta {time} en la parte baja del horno, hasta que el relleno burbujee por los bordes y el centro tiemble solo un poco. Déjala reposar {time2} para que cuaje."
  tips: "No pinches la base, porque el relleno se saldría por debajo. Hornea la tarta sobre una bandeja precalentada para que el fondo quede crujiente."
pt:
  title: Torta de açúcar do Quebec
  fill: "Forre uma forma de {pan 23} com {o pastry}. Misture {o sugar+flour}, junte {o cream+egg+vanilla} e mexa até obter um creme liso. Despeje-o sobre a massa."
  bake: "Asse na parte baixa do forno por {time}, até o recheio borbulhar nas bordas e tremer só de leve no centro. Deixe firmar por {time2}."
  tips: "Não fure a massa, senão o recheio vaza. Para o fundo ficar crocante, coloque a forma sobre uma assadeira já quente."
pt-PT:
  title: "Tarte de açúcar do Quebeque"
  fill: "Forre uma tarteira de {pan 23} com {o pastry}. Misture {o sugar+flour}, junte {o cream+egg+vanilla} e mexa até obter um creme liso. Deite-o sobre a massa."
  tips: "Não pique a massa, senão o recheio escorre. Para a base ficar estaladiça, coloque a tarteira sobre um tabuleiro já quente."
fr:
  title: Tarte au sucre québécoise
  fill: "Foncez un moule de {pan 23} avec {le pastry}. Mélangez {le sugar+flour}, incorporez {le cream+egg+vanilla} au fouet et versez sur la pâte."
  bake: "Cuisez {time} dans le bas du four, jusqu'à ce que le bord bouillonne et que le centre tremble à peine. Laissez figer {time2}."
  tips: "Ne piquez pas la pâte : la garniture passerait dessous. Posez le moule sur une plaque préchauffée pour obtenir un fond croustillant."
de:
  title: Zuckertarte aus Québec
  fill: "Eine Form ({pan 23}) mit {dem pastry} auslegen. {Den sugar+flour} mischen, mit {dem cream+egg+vanilla} glatt rühren und einfüllen."
  bake: "Die Tarte auf der untersten Schiene {time} backen, bis die Füllung am Rand Blasen wirft und in der Mitte nur noch leicht wackelt. {time2} abkühlen und fest werden lassen."
  tips: "Den Boden nicht einstechen, sonst läuft die Füllung darunter. Auf einem vorgeheizten Blech wird er knusprig."
it:
  title: Crostata allo zucchero del Québec
  fill: "Foderate uno stampo da {pan 23} con {il pastry}. Mescolate {il sugar+flour}, incorporate {il cream+egg+vanilla} con la frusta e versate nello stampo."
  bake: "Cuocete per {time} nella parte bassa del forno, finché il ripieno sobbolle ai bordi e trema appena al centro. Lasciate rassodare per {time2}."
  tips: "Non bucherellate la base, o il ripieno cola sotto. Cuocete su una teglia già calda per un fondo croccante."
