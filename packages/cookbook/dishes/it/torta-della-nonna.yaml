home: [IT]
family: tart
classic: true
serves: 8
prep: 10
aka: [torta della nonna]
items:
  milk: 600 ml, core
  zest: lemon-zest 2 tsp, minor
  yolk: egg-yolk 5, core
  sugar: 140 g
  starch: cornstarch 50 g
  pastry: sweet-pastry 550 g, core
  pine: pine-nut or flaked-almond 50 g
  icing: icing-sugar 1 tbsp, optional
steps: { cook: 12 + 40, heat-oven: 175C, fill: "12, during", bake: 45 + 2h }
en:
  title: "Torta della nonna"
  aka: [Italian custard and pine nut tart]
  cook: "Heat {the milk+zest} until steaming. Beat {the yolk+sugar+starch} together and whisk in the hot liquid. Return to the pan and stir over a medium heat until thick and bubbling, then cover the surface and cool for {time2}."
  fill: "Roll out just over half of {the pastry}, line a {pan 24} tart tin with it and fill with the custard. Roll out the rest and lay it on top, then seal the edge, prick the lid and press on {the pine}."
  bake: "Bake for {time}, until golden. Cool for {time2} before unmoulding.[ Dust with {the icing}.]"
  tips: "Wet {the pine} first to prevent burning."
es:
  title: "Torta della nonna"
  cook: "Calienta {el milk+zest} y vierte el líquido, batiendo, sobre {el yolk+sugar+starch}. Remueve a fuego medio hasta que espese y hierva; tapa la crema a ras de la superficie y enfríala {time2}."
  fill: "Forra un molde de {pan 24} con algo más de la mitad {del pastry} y rellena. Cubre con el resto, sella, pincha y reparte {el pine}."
  bake: "Hornea {time}, hasta que se dore. Enfría {time2} antes de desmoldar.[ Espolvorea {el icing}.]"
  tips: "Moja antes {el pine} para evitar que {pine=se queme/quemen}."
pt:
  title: "Torta della nonna"
  cook: "Aqueça {o milk+zest} e despeje, batendo, sobre {o yolk+sugar+starch}. Mexa em fogo médio até engrossar e ferver; cubra o creme rente à superfície e deixe esfriar por {time2}."
  fill: "Forre uma forma de {pan 24} com pouco mais da metade {do pastry} e recheie. Cubra com o restante, feche, fure e espalhe {o pine}."
  bake: "Asse por {time}, até dourar. Deixe esfriar por {time2} antes de desenformar.[ Polvilhe {o icing}.]"
  tips: "Molhe antes {o pine}, para não {pine=queimar/queimarem}."
fr:
  title: "Torta della nonna"
  cook: "Chauffez {le milk+zest} et versez en fouettant sur {le yolk+sugar+starch}. Faites épaissir à feu moyen jusqu'à ébullition, filmez au contact et laissez refroidir {time2}."
  fill: "Foncez un moule de {pan 24} avec une bonne moitié {du pastry} et garnissez de crème. Couvrez du reste de pâte, soudez, piquez et parsemez {de pine}."
  bake: "Enfournez {time}. Laissez refroidir {time2} avant de démouler.[ Poudrez {de icing}.]"
  tips: "Mouillez d'abord {le pine} pour éviter que le dessus ne brûle."
de:
  title: "Torta della nonna"
  cook: "{Den milk+zest} erhitzen und unter {den yolk+sugar+starch} rühren. Unter Rühren dick aufkochen, die Creme direkt auf der Oberfläche abdecken und {time2} abkühlen lassen."
  fill: "Eine Tarteform ({pan 24}) mit gut der Hälfte {vom pastry} auslegen und die Creme einfüllen. Mit dem übrigen Teig verschließen, einstechen und {den pine} aufdrücken."
  bake: "Den Kuchen {time} goldbraun backen. {time2} in der Form auskühlen lassen.[ Mit {icing} bestäuben.]"
  tips: "{Den pine} vorher anfeuchten, damit nichts verbrennt."
it:
  title: "Torta della nonna"
  cook: "Scaldate {il milk} con {il zest} e versate a filo {sul yolk+sugar+starch}, mescolando con la frusta. Cuocete a fuoco medio finché la crema si addensa e sobbolle, poi copritela a contatto e fatela raffreddare per {time2}."
  fill: "Foderate uno stampo da {pan 24} con poco più di metà {del pastry} e farcite. Coprite con il resto, sigillate, bucherellate e distribuite {il pine}."
  bake: "Infornate per {time}. Fate raffreddare per {time2} prima di sformare.[ Spolverate con {il icing}.]"
  tips: "Bagnate prima {il pine}, per evitare che {pine=bruci/brucino}."
