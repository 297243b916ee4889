home: [US, GB]
family: cake
classic: true
serves: 12
difficulty: medium
prep: 15
aka: [red velvet, red velvet cake]
items:
  flour: 320 g, core
  cocoa: 2 tbsp
  soda: baking-soda 1 tsp, minor
  sugar: 300 g
  oil: 240 ml
  egg: 2, core
  buttermilk: 240 ml
  colour: food-colouring 2 tsp, minor
  vinegar: 1 tsp, minor
  butter: 120 g, softened
  icing: icing-sugar 300 g
  cheese: cream-cheese 400 g, core, cold
steps: { heat-oven: 175C, mix: 8, bake: 30 + 60, frost: 15 }
en:
  title: "Red velvet cake"
  mix: "Whisk {the sugar+oil+egg+buttermilk+vinegar} and tint deep red with {the colour}. Sift in {the flour+cocoa+soda} and stir just until smooth."
  bake: "Divide between two lined {pan 22} tins and bake for {time}, until a skewer comes out clean. Cool on a rack for {time2}."
  frost: "Beat {the butter+icing} until pale, then briefly beat in {the cheese}. Level the cakes, then fill and cover them with the icing."
  tips: "Crumble the cake trimmings over the top to decorate."
es:
  title: "Tarta red velvet"
  aka: [pastel red velvet, torta red velvet, pastel de terciopelo rojo]
  mix: "Bate {el sugar+oil+egg+buttermilk+vinegar} y tiñe la mezcla de rojo intenso con {el colour}. Tamiza encima {el flour+cocoa+soda} y remueve solo hasta integrar."
  bake: "Reparte la masa en dos moldes forrados de {pan 22} y hornea {time}, hasta que, al pinchar el centro con un palillo, este salga limpio. Deja enfriar las capas {time2} sobre una rejilla."
  frost: "Bate {el butter+icing} hasta que la mezcla blanquee e incorpora {el cheese}. Nivela las capas con un cuchillo, únelas con parte de esta crema y cúbrelas con el resto."
  tips: "Desmenuza los recortes que sobren al nivelar las capas y úsalos para decorar."
es-AR:
  title: "Torta red velvet"
es-MX:
  title: "Pastel red velvet"
pt:
  title: "Bolo red velvet"
  aka: [bolo veludo vermelho]
  mix: "Bata {o sugar+oil+egg+buttermilk+vinegar} e tinja de vermelho vivo com {o colour}. Peneire por cima {o flour+cocoa+soda} e misture só até ficar liso."
  bake: "Divida a massa por duas formas forradas de {pan 22} e asse por {time}, até o palito sair limpo. Deixe esfriar por {time2}."
  frost: "Bata {o butter+icing} até obter um creme claro e incorpore {o cheese}. Nivele os bolos com uma faca, recheie com parte do creme e cubra com o restante."
  tips: "Para decorar, esfarele sobre a cobertura as aparas que sobraram dos bolos."
pt-PT:
  mix: "Bata {o sugar+oil+egg+buttermilk+vinegar} e tinja a mistura de vermelho vivo com {o colour}. Peneire por cima {o flour+cocoa+soda} e misture só até a massa ficar lisa."
  frost: "Bata {o butter+icing} até obter um creme claro e incorpore {o cheese}. Nivele os bolos com uma faca, recheie-os com parte do creme e cubra-os com o restante."
fr:
  title: "Gâteau red velvet"
  mix: "Fouettez {le sugar+oil+egg+buttermilk+vinegar}, puis teintez le mélange en rouge vif avec {le colour}. Tamisez par-dessus {le flour+cocoa+soda} et mélangez sans trop travailler la pâte."
  bake: "Répartissez dans deux moules chemisés de {pan 22} et enfournez {time} : une lame doit ressortir sèche. Laissez refroidir {time2}."
  frost: "Battez {le butter+icing} en pommade, puis incorporez {le cheese}. Égalisez les gâteaux, fourrez-les et recouvrez-les de cette crème."
  tips: "Émiettez les chutes de gâteau sur le dessus pour décorer."
de:
  title: "Red-Velvet-Torte"
  aka: [Red Velvet Kuchen]
  mix: "{Den sugar+oil+egg+buttermilk+vinegar} verquirlen und mit {dem colour} tiefrot färben. {Den flour+cocoa+soda} darübersieben und kurz glatt rühren."
  bake: "Den Teig in zwei mit Backpapier ausgelegten Formen ({pan 22}) {time} backen, dann die Stäbchenprobe machen. {time2} auskühlen lassen."
  frost: "{Den butter+icing} hell aufschlagen und {den cheese} kurz unterrühren. Die Böden begradigen und mit einem Teil der Creme zusammensetzen. Die Torte mit der übrigen Creme einstreichen."
  tips: "Die Kuchenreste vom Begradigen zerbröseln und über die Torte streuen."
it:
  title: "Torta red velvet"
  mix: "Sbattete {il sugar+oil+egg+buttermilk+vinegar} e tingete di rosso intenso con {il colour}. Setacciatevi {il flour+cocoa+soda} e mescolate appena."
  bake: "Dividete l'impasto in due stampi da {pan 22} foderati di carta forno e infornate per {time}, verificando la cottura con uno stecchino. Fate raffreddare per {time2}."
  frost: "Montate {il butter+icing} finché la crema è chiara, poi incorporate brevemente {il cheese}. Livellate le basi, farcitele con una parte della crema e usate il resto per ricoprire la torta."
  tips: "Sbriciolate i ritagli delle basi e usateli per decorare la superficie della torta."
