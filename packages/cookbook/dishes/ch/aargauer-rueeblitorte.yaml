home: [CH, DE, LI]
family: cake
serves: 12
prep: 15
aka: [Rüeblitorte, Aargauer Rüeblitorte, Rüeblikuchen]
items:
  carrot: 300 g, core, grated-fine
  almond: ground-almond or ground-hazelnut 300 g, core
  egg: 5, core
  sugar: 200 g
  flour: or cornstarch 60 g
  powder: baking-powder 2 tsp, minor
  lemon: 1, zested-juiced
  icing: icing-sugar 200 g
  salt: 1 pinch
steps: { heat-oven: 180C, cream: 6, fold: 8, bake: 50-55 + 90, ice: 5 }
en:
  title: "Swiss carrot cake (Rüeblitorte)"
  aka: [Aargau carrot cake]
  cream: "Separate {the egg}. Whisk the yolks with {the sugar} until pale and thick, then stir in {the carrot}, {the almond}, {the flour}, {the powder} and the zest of {the lemon}."
  fold: "Whisk the whites with {the salt} until stiff and fold in gently. Spread in a lined {pan 24} springform tin."
  bake: "Bake for {time}, until a skewer comes out clean. Cool on a rack for {time2}."
  ice: "Stir {the icing} with just enough of the juice to make a thick glaze, and spread over the cake."
  tips: "The cake is even moister after a day or two."
es:
  title: "Pastel suizo de zanahoria (Rüeblitorte)"
  aka: [tarta de zanahoria suiza]
  cream: "Separa las claras de las yemas {del egg}. Bate las yemas con {el sugar} hasta que blanqueen y añade {el carrot}, {el almond}, {el flour}, {el powder} y la ralladura {del lemon}."
  fold: "Bate las claras a punto de nieve con {el salt} e incorpóralas con suavidad. Vierte la masa en un molde desmontable de {pan 24} forrado con papel de horno."
  bake: "Hornea el pastel {time}, hasta que al pincharlo con un palillo este salga limpio. Déjalo enfriar {time2} sobre una rejilla."
  ice: "Mezcla {el icing} con el zumo necesario para obtener un glaseado espeso y extiéndelo sobre el pastel."
  tips: "Está aún más jugoso al cabo de uno o dos días."
pt:
  title: "Bolo suíço de cenoura (Rüeblitorte)"
  aka: [bolo de cenoura com amêndoas]
  cream: "Separe as claras das gemas {do egg}. Bata as gemas com {o sugar} até obter um creme claro e junte {o carrot}, {o almond}, {o flour}, {o powder} e as raspas {do lemon}."
  fold: "Bata as claras em neve firme com {o salt} e incorpore-as delicadamente. Espalhe a massa em uma forma de aro removível de {pan 24}, forrada."
  bake: "Asse por {time}, até um palito sair limpo. Deixe esfriar sobre uma grade por {time2}."
  ice: "Esprema {o lemon} aos poucos sobre {o icing}, mexendo, só até obter uma cobertura espessa. Espalhe-a sobre o bolo."
  tips: "Fica ainda melhor depois de um ou dois dias."
pt-PT:
  cream: "Parta {o egg} e separe as claras das gemas. Bata as gemas com {o sugar} até obter um creme esbranquiçado e junte {o carrot}, {o almond}, {o flour}, {o powder} e a raspa {do lemon}."
fr:
  title: "Gâteau aux carottes d'Argovie"
  aka: [tourte aux carottes, gâteau suisse aux carottes]
  cream: "Séparez les blancs et les jaunes {du egg}. Blanchissez les jaunes avec {le sugar}, puis ajoutez {le carrot}, {le almond}, {le flour}, {le powder} et le zeste {du lemon}."
  fold: "Montez les blancs en neige avec {le salt} et incorporez-les délicatement. Versez dans un moule à charnière chemisé de {pan 24}."
  bake: "Enfournez {time}, jusqu'à ce qu'une lame ressorte sèche. Laissez refroidir {time2} sur une grille."
  ice: "Délayez {le icing} avec juste assez de jus {de lemon.sg} pour obtenir un glaçage épais et nappez-en le gâteau."
  tips: "Il est encore plus moelleux après un jour ou deux."
de:
  title: "Aargauer Rüeblitorte"
  aka: [Rüblitorte, Rüblikuchen, Schweizer Karottenkuchen]
  cream: "{Den egg} trennen. Die Eigelbe mit {dem sugar} hell aufschlagen, dann {den carrot}, {den almond}, {den flour}, {den powder} und die Schale {vom lemon} unterrühren."
  fold: "Das Eiweiß mit {dem salt} steif schlagen und vorsichtig unterheben. Den Teig in eine mit Backpapier ausgelegte Springform ({pan 24}) füllen."
  bake: "{time} backen, bis an einem Holzstäbchen nichts mehr klebt. Auf einem Gitter {time2} auskühlen lassen."
  ice: "{Den icing} mit so viel {lemon~saft} verrühren, dass eine dicke Glasur entsteht, und die Torte damit überziehen."
  tips: "Nach ein bis zwei Tagen ist die Torte am saftigsten."
it:
  title: "Torta di carote argoviese"
  aka: [torta di carote svizzera, torta di carote e mandorle]
  cream: "Separate {il egg}. Montate i tuorli con {il sugar} finché sono chiari, poi unite {il carrot}, {il almond}, {il flour}, {il powder} e la scorza {del lemon}."
  fold: "Montate a neve gli albumi con {il salt} e incorporateli delicatamente. Versate in uno stampo a cerniera foderato da {pan 24}."
  bake: "Infornate per {time}, finché uno stecchino esce asciutto. Fate raffreddare {time2} su una gratella."
  ice: "Mescolate {il icing} con il succo {del lemon}, quanto basta per ottenere una glassa densa, e stendetela sulla torta."
  tips: "Dopo un giorno o due è ancora più morbida."
