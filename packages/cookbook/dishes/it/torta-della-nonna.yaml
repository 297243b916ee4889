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
  cook: "Calienta {el milk} con {el zest} y {milk=viértelo} sobre {el yolk+sugar+starch}, sin dejar de batir. Cocina la crema a fuego medio, removiendo, hasta que espese y hierva. Cúbrela con film pegado a la superficie y déjala enfriar {time2}."
  fill: "Forra un molde de {pan 24} con algo más de la mitad {del pastry} y rellénalo con la crema. Cubre con el resto de la masa, sella los bordes, pincha la superficie y reparte {el pine} por encima."
  bake: "Hornea {time}, hasta que la masa se dore. Deja enfriar {time2} antes de desmoldar.[ Espolvorea con {el icing}.]"
  tips: "Moja antes {el pine} para evitar que {pine=se queme/quemen}."
pt:
  title: "Torta della nonna"
  cook: "Aqueça {o milk+zest} e despeje sobre {o yolk+sugar+starch}, batendo sempre. Leve ao fogo médio e mexa até engrossar e ferver. Cubra com filme plástico, encostando-o no creme, e deixe esfriar por {time2}."
  fill: "Forre uma forma de {pan 24} com pouco mais da metade {do pastry} e recheie com o creme. Cubra com o restante da massa, feche as bordas, fure a superfície e espalhe {o pine} por cima."
  bake: "Asse por {time}, até dourar. Deixe esfriar por {time2} antes de desenformar.[ Polvilhe com {o icing}.]"
  tips: "Molhe antes {o pine}, para não {pine=queimar/queimarem}."
pt-PT:
  cook: "Aqueça {o milk+zest} e deite a mistura sobre {o yolk+sugar+starch}, batendo sempre. Leve a lume médio e mexa até engrossar e ferver. Cubra o creme com película aderente, rente à superfície, e deixe-o arrefecer durante {time2}."
  fill: "Forre uma forma de {pan 24} com pouco mais de metade {do pastry} e recheie-a com o creme. Cubra com o resto da massa, feche as bordas, fure a superfície e espalhe {o pine} por cima."
  tips: "Molhe antes {o pine}, para não se {pine=queimar/queimarem}."
fr:
  title: "Torta della nonna"
  cook: "Faites chauffer {le milk} avec {le zest}, puis {milk=versez-le} sur {le yolk+sugar+starch} en fouettant. Faites épaissir à feu moyen jusqu'à ébullition, filmez au contact et laissez refroidir {time2}."
  fill: "Foncez un moule de {pan 24} avec un peu plus de la moitié {du pastry} et garnissez-le de crème. Couvrez du reste de pâte, soudez les bords, piquez le dessus et parsemez-le {de pine}."
  bake: "Enfournez {time}. Laissez refroidir {time2} avant de démouler.[ Poudrez {de icing}.]"
  tips: "Mouillez d'abord {le pine} pour éviter que le dessus ne brûle."
de:
  title: "Torta della nonna"
  cook: "{Den milk} mit {dem zest} erhitzen. {Den yolk+sugar+starch} verrühren und nach und nach {den milk} zugießen. Alles unter Rühren aufkochen, bis eine dicke Creme entsteht. Direkt auf der Oberfläche mit Folie abdecken und {time2} abkühlen lassen."
  fill: "Eine Tarteform ({pan 24}) mit gut der Hälfte {vom pastry} auslegen und die Creme einfüllen. Mit dem übrigen Teig bedecken, die Ränder verschließen und den Deckel mehrmals einstechen. {Den pine} darüberstreuen und leicht andrücken."
  bake: "Den Kuchen {time} goldbraun backen. {time2} in der Form auskühlen lassen.[ Mit {icing} bestäuben.]"
  tips: "{Den pine} vorher anfeuchten, damit {pine=er} im Ofen nicht {pine=verbrennt/verbrennen}."
it:
  title: "Torta della nonna"
  cook: "Scaldate {il milk} con {il zest} e {milk=versatelo} a filo {sul yolk+sugar+starch}, mescolando con la frusta. Cuocete a fuoco medio finché la crema si addensa e sobbolle, poi copritela con pellicola a contatto e fatela raffreddare per {time2}."
  fill: "Foderate uno stampo da {pan 24} con poco più di metà {del pastry} e versatevi la crema. Coprite con il resto {del pastry}, sigillate i bordi, bucherellate la superficie e cospargetela con {il pine}."
  bake: "Infornate per {time}. Fate raffreddare per {time2} prima di sformare.[ Spolverate con {il icing}.]"
  tips: "Bagnate prima {il pine}, per evitare che {pine=bruci/brucino}."
