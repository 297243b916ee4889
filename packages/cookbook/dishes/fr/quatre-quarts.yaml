home: [FR, BE]
family: cake
classic: true
serves: 8
prep: 5
aka: [quatre-quarts, quatre-quarts breton]
items:
  egg: 4, core
  butter: 220 g, core, melted
  sugar: 220 g
  flour: or gluten-free-flour 220 g, core
  powder: baking-powder 1 tsp, optional
  salt: 0.5 tsp
steps: { heat-oven: 170C, beat: 5, fold: 6, bake: 50-55, cool-in-tin: 15 }
en:
  title: "Quatre-quarts (Breton pound cake)"
  beat: "Separate {the egg}. Beat the yolks with {the sugar} until pale, then add {the butter+flour+powder}."
  fold: "Whisk the whites with {the salt} until stiff and fold them in gently."
  bake: "Pour into a greased {pan 26} loaf tin and bake for {time}, until a skewer comes out clean."
  tips: "Weigh the eggs in their shells, and use the same weight of each of the other three main ingredients."
es:
  title: "Cuatro cuartos bretón"
  aka: [cuatro cuartos]
  beat: "Separa las claras de las yemas {del egg}. Bate las yemas con {el sugar} hasta que blanqueen y añade {el butter+flour+powder}."
  fold: "Bate las claras a punto de nieve con {el salt} e incorpóralas a la masa con suavidad."
  bake: "Vierte la masa en un molde alargado de {pan 26}, engrasado, y hornéala {time}, hasta que al pincharla con un palillo este salga limpio."
  tips: "Pesa los huevos con su cáscara y usa ese mismo peso de {butter}, de {sugar} y de {flour}."
pt:
  title: "Bolo quatro quartos"
  beat: "Separe as claras das gemas {do egg}. Bata as gemas com {o sugar} até obter um creme claro. Junte {o butter+flour+powder}."
  fold: "Bata as claras em neve com {o salt} e incorpore-as delicadamente à massa."
  bake: "Despeje em uma forma retangular untada de {pan 26} e asse por {time}, até o palito sair limpo."
  tips: "Pese os ovos com casca e use o mesmo peso de cada um dos outros três ingredientes principais."
pt-PT:
  beat: "Parta {o egg} e separe as gemas das claras. Bata as gemas com {o sugar} até obter um creme esbranquiçado. Junte {o butter+flour+powder}."
  fold: "Bata as claras em castelo com {o salt} e envolva-as delicadamente na massa."
fr:
  title: "Quatre-quarts"
  beat: "Cassez {le egg} en séparant les blancs des jaunes. Fouettez les jaunes avec {le sugar} jusqu'à ce que le mélange blanchisse, puis ajoutez {le butter+flour+powder}."
  fold: "Montez les blancs en neige avec {le salt} et incorporez-les délicatement."
  bake: "Versez dans un moule à cake graissé de {pan 26} et enfournez {time}, jusqu'à ce qu'une lame ressorte sèche."
  tips: "Pesez les œufs avec leur coquille, puis prenez le même poids de chacun des trois autres ingrédients principaux."
de:
  title: "Quatre-quarts (bretonischer Rührkuchen)"
  aka: [Eischwerkuchen]
  beat: "{Den egg} trennen. Das Eigelb mit {dem sugar} hell aufschlagen, dann {den butter+flour+powder} einrühren."
  fold: "Das Eiweiß mit {dem salt} steif schlagen und behutsam unterheben."
  bake: "Den Teig in eine gefettete Kastenform ({pan 26}) füllen und {time} backen, bis ein Stäbchen sauber bleibt."
  tips: "Die Eier mit Schale wiegen und {den butter+sugar+flour} jeweils in derselben Menge abwiegen."
it:
  title: "Torta quattro quarti"
  aka: [quattro quarti]
  beat: "Separate i tuorli dagli albumi {del egg}. Montate i tuorli con {il sugar} finché sono chiari, poi unite {il butter+flour+powder}."
  fold: "Montate gli albumi a neve con {il salt} e incorporateli con delicatezza."
  bake: "Versate in uno stampo da plumcake unto da {pan 26} e infornate per {time}, finché uno stecchino esce asciutto."
  tips: "Pesate le uova con il guscio e usate lo stesso peso per ciascuno degli altri tre ingredienti principali."
