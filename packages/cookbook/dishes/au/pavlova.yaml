home: [AU, NZ, GB, FR]
family: dessert
classic: true
serves: 8
least: 4
difficulty: medium
prep: 10
aka: [pavlova, pav]
items:
  white: egg-white 6, core, room-temperature
  sugar: 330 g, core, keep
  cornstarch: 1 tbsp, minor
  vinegar: 1 tsp, minor
  cream: 300 ml, cold
  berry: strawberry or berries 300 g, hulled
  kiwi: 2, optional, peeled-sliced
  passion-fruit: 3, optional
steps: { heat-oven: 120C, whisk: 12, shape: 4, bake: 90 + 2h, top: 8 }
en:
  title: Pavlova
  whisk: "Whisk {the white} to soft peaks. Add {the sugar} a spoonful at a time and whisk until stiff, glossy and no longer gritty. Fold in {the cornstarch+vinegar}."
  shape: "Heap the mixture onto a lined tray in a {pan 20} round, flatten the top and smooth the sides with upward strokes."
  bake: "Bake for {time}, until dry to the touch. Turn off the oven and leave the pavlova inside for {time2}."
  top: "Just before serving, whip {the cream}, pile on top and cover with {the berry+kiwi}.[ Spoon over the pulp of {the passion-fruit}.]"
  tips: "Rub a little of the mixture between your fingers to check that it is smooth: undissolved sugar makes a pavlova weep."
es:
  title: Pavlova
  aka: [tarta pavlova]
  whisk: "Bate {el white} a punto de nieve. Añade {el sugar} a cucharadas y bate hasta que el merengue esté firme, brillante y sin granos. Incorpora {el cornstarch+vinegar}."
  shape: "Forma con el merengue un disco grueso de {pan 20} sobre papel de horno y alisa la superficie."
  bake: "Hornéalo {time}, hasta que esté seco al tacto, y déjalo {time2} dentro del horno apagado."
  top: "Justo antes de servir, bate {el cream} hasta que espese, {cream=repártelo} sobre el merengue y decora con {el berry+kiwi}.[ Termina con la pulpa {del passion-fruit}.]"
  tips: "Frota un poco de merengue entre los dedos: si notas granos de azúcar, sigue batiendo."
pt:
  title: Pavlova
  whisk: "Bata {o white} em neve. Junte {o sugar} às colheradas e continue a bater até obter um merengue firme, brilhante e sem cristais. Incorpore {o cornstarch+vinegar}."
  shape: "Em uma assadeira forrada, forme com o merengue um disco alto de {pan 20} de diâmetro e alise o topo."
  bake: "Asse por {time}, até secar por fora, e deixe {time2} no forno desligado."
  top: "Na hora de servir, bata {o cream} até formar picos suaves e espalhe sobre o merengue. Cubra com {o berry+kiwi}.[ Finalize com a polpa {do passion-fruit}.]"
  tips: "Antes de assar, esfregue um pouco do merengue entre os dedos: se ainda sentir os grãos de açúcar, bata mais."
pt-PT:
  whisk: "Bata {o white} em castelo. Junte {o sugar} às colheradas e continue a bater até obter um merengue firme, brilhante e sem cristais. Envolva {o cornstarch+vinegar}."
  bake: "Leve ao forno durante {time}, até o merengue secar por fora, e deixe-o {time2} no forno desligado."
  top: "No momento de servir, bata {o cream} até obter picos suaves e {cream=espalhe-o} sobre o merengue. Cubra com {o berry+kiwi}.[ Termine com a polpa {do passion-fruit}.]"
  tips: "Antes de levar a pavlova ao forno, esfregue um pouco do merengue entre os dedos: se ainda sentir os grãos de açúcar, bata mais."
fr:
  title: Pavlova
  aka: [pavlova aux fruits rouges]
  whisk: "Montez {le white} en neige. Ajoutez {le sugar} cuillerée par cuillerée et fouettez jusqu'à obtenir une texture ferme, brillante et sans grains. Incorporez {le cornstarch+vinegar}."
  shape: "Sur une plaque chemisée, dressez la meringue en un disque épais de {pan 20} de diamètre et lissez le dessus."
  bake: "Enfournez {time}, jusqu'à ce que la meringue soit sèche au toucher, puis laissez-la {time2} dans le four éteint."
  top: "Au moment de servir, fouettez {le cream}, garnissez-en le dessus et ajoutez {le berry+kiwi}[, puis la pulpe {du passion-fruit}]."
  tips: "Frottez un peu d'appareil entre vos doigts : si vous sentez du sucre, fouettez encore."
de:
  title: Pavlova
  aka: [Pawlowa, Baisertorte]
  whisk: "{Den white} halbsteif schlagen. {Den sugar} löffelweise zugeben und weiterschlagen, bis die Masse fest ist und glänzt und sich alle Kristalle aufgelöst haben. {Den cornstarch+vinegar} unterheben."
  shape: "Die Masse auf ein Blech mit Backpapier häufen, zu einem hohen, runden Boden ({pan 20}) formen und oben glatt streichen."
  bake: "{time} backen, bis die Oberfläche trocken ist, und {time2} im ausgeschalteten Ofen lassen."
  top: "Erst zum Servieren {den cream} steif schlagen und daraufgeben. Die Pavlova mit {dem berry+kiwi}[ sowie dem Fruchtmark {vom passion-fruit}] belegen."
  tips: "Etwas Masse zwischen den Fingern reiben: Spürt man noch Zucker, weiterschlagen."
it:
  title: Pavlova
  aka: [torta pavlova]
  whisk: "Montate {il white} a neve morbida. Unite {il sugar} a cucchiaiate e montate finché la massa è soda, lucida e senza granelli. Incorporate {il cornstarch+vinegar}."
  shape: "Su una teglia foderata di carta forno formate con la meringa un disco alto, di {pan 20} di diametro, e livellatene la superficie."
  bake: "Infornate per {time}, finché la meringa è asciutta al tatto, e lasciatela per {time2} nel forno spento."
  top: "Al momento di servire montate {il cream}, {cream=distribuitelo} sulla meringa e completate con {il berry+kiwi}.[ Irrorate con la polpa {del passion-fruit}.]"
  tips: "Strofinate un po' di composto tra le dita: se sentite lo zucchero, montate ancora."
