home: [AT, DE, CH, FR]
family: tart
serves: 12
prep: 5
aka: [Linzer Torte, Linzertorte]
items:
  flour: 250 g, core
  nuts: ground-hazelnut or ground-almond 200 g, core
  butter: 200 g, cold-cubed
  sugar: 150 g
  egg: 1
  cinnamon: 2 tsp, minor
  clove: ground-clove 1 pinch, optional
  jam: redcurrant-jelly or raspberry-jam 300 g, core
  flakes: flaked-almond 30 g, optional
steps: { knead: 6, set: 60, heat-oven: 175C, fill: 4, lattice: 10, bake: 40-45 + 2h }
en:
  title: Linzer torte
  aka: [Linzer tart]
  knead: "Knead {the flour+nuts+butter+sugar+egg+cinnamon+clove} quickly into a dough."
  set: "Wrap the dough and chill for at least {time}."
  fill: "Press two thirds of the dough into a lined {pan 26} springform tin and spread with {the jam}, leaving a narrow border."
  lattice: "Roll the remaining dough into thin ropes and lay them on top to form a lattice and a rim.[ Scatter {the flakes} around the edge.]"
  bake: "Bake for {time}, until browned, and cool in the tin for {time2}."
  tips: "Wrap the torte and keep it for a couple of days before serving: it will soften and the spices will develop."
es:
  title: Tarta Linzer
  knead: "Amasa rápido {el flour+nuts+butter+sugar+egg+cinnamon+clove}."
  set: "Envuelve la masa y refrigérala al menos {time}."
  fill: "Extiende dos tercios de la masa en un molde forrado de {pan 26}, presionando con los dedos, y úntala con {el jam} sin llegar al borde."
  lattice: "Forma cordones finos con el resto de la masa. Colócalos encima a modo de enrejado y pon el último alrededor del borde.[ Esparce {el flakes} por el contorno.]"
  bake: "Hornea {time}, hasta que la masa se dore, y deja enfriar {time2} en el molde."
  tips: "Si la envuelves y la dejas reposar un par de días, quedará más tierna y aromática."
pt:
  title: Torta Linzer
  knead: "Amasse rapidamente {o flour+nuts+butter+sugar+egg+cinnamon+clove}."
  set: "Embrulhe a massa e leve-a à geladeira por pelo menos {time}."
  fill: "Pressione dois terços da massa em uma forma forrada de {pan 26} e espalhe {o jam}, sem chegar à borda."
  lattice: "Faça cordões finos com o resto da massa e disponha-os sobre o recheio, formando uma treliça, e ao redor da borda.[ Espalhe {o flakes} pela borda.]"
  bake: "Asse por {time}, até dourar, e deixe esfriar na forma por {time2}."
  tips: "Embrulhe a torta e espere alguns dias para servir: ela fica mais macia e perfumada."
pt-PT:
  set: "Embrulhe a massa e leve-a ao frigorífico durante pelo menos {time}."
  title: "Tarte de Linz"
  fill: "Calque dois terços da massa numa forma forrada de {pan 26} e espalhe por cima {o jam}, sem chegar à borda."
  lattice: "Faça rolinhos finos com o resto da massa. Cruze alguns sobre o recheio, formando uma grade, e disponha os outros a toda a volta da tarte.[ Espalhe {o flakes} pela borda.]"
  tips: "Embrulhe a tarte e espere alguns dias antes de a servir: fica mais macia e perfumada."
fr:
  title: Tarte de Linz
  aka: [tarte Linzer]
  knead: "Pétrissez rapidement {le flour+nuts+butter+sugar+egg+cinnamon+clove}."
  set: "Emballez la pâte et réservez-la au moins {time} au réfrigérateur."
  fill: "Tassez les deux tiers de la pâte dans un moule chemisé de {pan 26} et étalez {le jam} dessus, sans aller jusqu'au bord."
  lattice: "Roulez le reste de la pâte en fins cordons et disposez-les en croisillons sur la tarte, ainsi que sur le pourtour.[ Parsemez le bord {de flakes}.]"
  bake: "Faites dorer la tarte {time} au four et laissez-la refroidir {time2} dans le moule."
  tips: "Emballez la tarte et attendez quelques jours avant de la déguster : elle sera plus fondante."
de:
  title: Linzer Torte
  knead: "{Den flour+nuts+butter+sugar+egg+cinnamon+clove} rasch verkneten."
  set: "Den Teig einwickeln und mindestens {time} kalt stellen."
  fill: "Zwei Drittel des Teigs in eine mit Backpapier ausgelegte Springform ({pan 26}) drücken und mit {dem jam} bestreichen, dabei einen schmalen Rand frei lassen."
  lattice: "Den übrigen Teig zu dünnen Rollen formen und als Gitter und Rand auflegen.[ Den Rand mit {dem flakes} bestreuen.]"
  bake: "{time} braun backen und {time2} in der Form auskühlen lassen."
  tips: "Die Torte gut einpacken und ein paar Tage durchziehen lassen, dann wird sie schön mürbe."
it:
  title: Torta Linzer
  aka: [torta di Linz]
  knead: "Impastate in fretta {il flour+nuts+butter+sugar+egg+cinnamon+clove}."
  set: "Avvolgete l'impasto e lasciatelo in frigorifero per almeno {time}."
  fill: "Premete due terzi dell'impasto in uno stampo da {pan 26} foderato di carta forno e spalmate {il jam}, lasciando libero il bordo."
  lattice: "Con l'impasto rimasto formate dei cordoncini e disponeteli a griglia sulla torta e lungo il bordo.[ Cospargete il bordo con {il flakes}.]"
  bake: "Infornate la torta per {time}, fino a doratura, e fatela raffreddare nello stampo per {time2}."
  tips: "Avvolgetela e aspettate un paio di giorni: sarà più morbida e profumata."
