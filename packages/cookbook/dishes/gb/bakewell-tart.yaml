home: [GB]
family: tart
classic: true
serves: 8
prep: 10
aka: [Bakewell tart, Bakewell, cherry Bakewell]
items:
  pastry: shortcrust-pastry 300 g, core
  jam: raspberry-jam 120 g, core
  almond: ground-almond 150 g, core
  butter: 150 g, softened
  sugar: 150 g
  egg: 3
  extract: almond-extract 0.5 tsp, optional
  flakes: flaked-almond 25 g, optional
steps: { heat-oven: 180C, blind: 15 + 5, fill: 8, bake: 35 }
en:
  title: Bakewell tart
  blind: "Line a {pan 23} tart tin with {the pastry}. Cover with baking paper, fill with baking beans and bake for {time}, then remove both and bake for {time2} more."
  fill: "Beat {the butter+sugar} until pale, then add {the egg+almond+extract}. Spread {the jam} over the base and cover right to the edge with the mixture."
  bake: "[Scatter with {the flakes}. ]Bake for {time}, until golden and springy. Cool in the tin."
  tips: "Dot the filling over the jam in small spoonfuls and spread it from the edge inwards, so that the layers do not mix."
es:
  title: Tarta Bakewell
  blind: "Forra un molde de {pan 23} con {el pastry}. Cubre la base con papel de horno, ponle peso encima y hornéala {time}. Retira el peso y el papel y hornéala {time2} más."
  fill: "Bate {el butter+sugar} y añade {el egg+almond+extract}. Unta la base con {el jam} y cubre hasta el borde con la mezcla."
  bake: "[Reparte {el flakes} por encima. ]Hornea la tarta {time}, hasta que esté dorada y firme. Déjala enfriar en el molde."
  tips: "Reparte el relleno a cucharaditas y extiéndelo del borde al centro, para que las capas no se mezclen."
pt:
  title: Torta Bakewell
  blind: "Forre uma forma de {pan 23} com {o pastry}, cubra com papel-manteiga e pesos de cerâmica e asse por {time}. Retire o papel com os pesos e asse por mais {time2}."
  fill: "Bata {o butter} com {o sugar} e junte {o egg+almond+extract}. Espalhe {o jam} sobre a massa e cubra com esse creme, até a borda."
  bake: "[Polvilhe com {o flakes}. ]Asse por {time}, até dourar e firmar. Deixe esfriar na forma."
  tips: "Distribua o recheio em pequenas colheradas e espalhe da borda para o centro, para as camadas não se misturarem."
pt-PT:
  title: "Tarte Bakewell"
fr:
  title: Tarte Bakewell
  blind: "Foncez un moule de {pan 23} avec {le pastry}. {pastry=Couvrez-le} de papier cuisson et de billes de cuisson, puis {pastry=faites-le} cuire à blanc {time}. Retirez le papier et les billes, et poursuivez la cuisson {time2}."
  fill: "Battez {le butter+sugar} en crème, puis incorporez {le egg+almond+extract}. Étalez {le jam} sur la pâte précuite et recouvrez de cette préparation jusqu'au bord."
  bake: "[Parsemez le dessus {de flakes}. ]Enfournez pour {time}, jusqu'à ce que la tarte soit dorée et souple au toucher. Laissez-la refroidir dans le moule."
  tips: "Déposez la garniture par petites cuillerées et étalez-la du bord vers le centre, pour ne pas mélanger les couches."
de:
  title: Bakewell Tart
  blind: "Eine Tarteform ({pan 23}) mit {dem pastry} auslegen. Mit Backpapier belegen, beschweren und {time} blindbacken, dann offen {time2} weiterbacken."
  fill: "{Den butter+sugar} cremig schlagen, {den egg+almond+extract} unterrühren. {Den jam} auf den Boden streichen und bis zum Rand mit der Mandelmasse bedecken."
  bake: "[Mit {dem flakes} bestreuen. ]{time} goldbraun backen, bis die Füllung federt. In der Form abkühlen lassen."
  tips: "Die Mandelmasse in Klecksen verteilen und vom Rand zur Mitte streichen, so vermischt sie sich nicht mit {dem jam}."
it:
  title: Crostata Bakewell
  blind: "Foderate uno stampo da {pan 23} con {il pastry}. Coprite con carta forno e pesi e cuocete in bianco per {time}, poi toglieteli e proseguite per altri {time2}."
  fill: "Montate {il butter+sugar} e unite {il egg+almond+extract}. Spalmate {il jam} sul fondo e coprite fino al bordo con il composto."
  bake: "[Cospargete con {il flakes}. ]Infornate per {time}, finché la superficie è dorata ed elastica al tatto. Fate raffreddare nello stampo."
  tips: "Distribuite il composto a cucchiaini e stendetelo dal bordo al centro, perché gli strati non si mescolino."
