home: [DE]
family: cake
serves: 12
least: 12
difficulty: hard
prep: 15
aka: [Frankfurter Kranz]
items:
  butter: 400 g, core, softened
  sugar: 360 g, keep
  egg: 4, core
  flour: 275 g, core
  powder: baking-powder 1 tbsp, minor
  milk: 500 ml
  custard: custard-powder or cornstarch 40 g
  nuts: hazelnut or almond 150 g, chopped
  jelly: redcurrant-jelly or raspberry-jam 100 g
steps: { heat-oven: 175C, bake: 40 + 90, cook: "8, during", brittle: "8, during", whip: 8, fill: 15, chill: 2h }
en:
  title: Frankfurter Kranz
  bake: "Beat half each of {the butter+sugar} until fluffy. Mix in {the egg}, then {the flour+powder}. Bake in a greased {pan 24} ring tin for {time}, until a skewer comes out clean. Turn out and cool."
  cook: "Whisk {the custard} and half of the remaining sugar into {the milk} and boil, stirring, until thick. Cover the surface and cool to room temperature."
  brittle: "For the brittle, melt the last of the sugar until amber and stir in {the nuts}. Leave to cool on baking paper, then crush."
  whip: "For the filling, beat the rest of {the butter} until pale, then beat in the cooled milk mixture a spoonful at a time. Both must be at the same temperature, or the filling will curdle."
  fill: "Cut the cake into three layers and sandwich them together with {the jelly} and half of the filling. Coat the cake with the remaining filling and press the brittle all over it."
  tips: "It slices best the next day."
es:
  title: Corona de Fráncfort
  bake: "Bate la mitad {del butter} con la mitad {del sugar}. Añade {el egg} y luego {el flour+powder}. Vierte la masa en un molde de corona de {pan 24} engrasado y hornea {time}, hasta que, al pincharla con un palillo, este salga limpio. Desmolda la corona y déjala enfriar."
  cook: "Disuelve {el custard} y la mitad del azúcar restante en {el milk} y hierve, removiendo, hasta obtener una crema espesa. Cúbrela con film pegado a la superficie y déjala enfriar a temperatura ambiente."
  brittle: "Funde el azúcar que queda hasta que se dore y añade {el nuts}. Deja enfriar este crocante sobre papel de horno y machácalo."
  whip: "Bate el resto {del butter} hasta que blanquee y añade la crema a cucharadas. Ambas deben estar a la misma temperatura para que la mezcla no se corte."
  fill: "Corta la corona en tres capas y rellénala con {el jelly} y la mitad de la crema. Cúbrela con la crema restante y reparte el crocante por toda la superficie."
  tips: "Se corta mejor al día siguiente."
pt:
  title: Coroa de Frankfurt
  bake: "Bata metade {do butter} com metade {do sugar}. Junte {o egg} e depois {o flour+powder}. Asse por {time} em uma forma de {pan 24} com furo no meio, untada, até o palito sair limpo. Desenforme e deixe esfriar."
  cook: "Dissolva {o custard} e metade do açúcar restante {no milk} e ferva, mexendo, até engrossar. Cubra a superfície do creme e deixe chegar à temperatura ambiente."
  brittle: "Derreta o açúcar que sobrou até dourar e junte {o nuts}. Deixe esfriar sobre um tapete de silicone e parta em pedacinhos."
  whip: "Bata o restante {do butter} até clarear e junte o creme cozido às colheradas. Os dois devem estar à mesma temperatura, senão a mistura talha."
  fill: "Corte o bolo em três camadas e recheie-o com {o jelly} e metade do creme. Cubra-o com o restante do creme e espalhe o crocante por toda a superfície."
  tips: "O bolo fica mais fácil de cortar no dia seguinte."
pt-PT:
  bake: "Bata metade {do butter} com metade {do sugar}. Junte {o egg} e depois {o flour+powder}. Leve ao forno durante {time}, numa forma de chaminé de {pan 24}, untada, até um palito sair limpo. Desenforme e deixe arrefecer."
  whip: "Bata o resto {do butter} até esbranquiçar e junte o creme cozido às colheradas. Devem estar ambos à mesma temperatura, senão a mistura talha."
fr:
  title: Couronne de Francfort
  bake: "Fouettez la moitié {du butter} avec la moitié {du sugar}. Ajoutez {le egg}, puis {le flour+powder}. Versez la pâte dans un moule à savarin graissé de {pan 24} et enfournez pour {time} : la lame d'un couteau doit ressortir sèche. Démoulez le gâteau et laissez-le refroidir."
  cook: "Délayez {le custard} et la moitié du sucre restant dans {le milk}, puis faites épaissir sur le feu en fouettant. Filmez au contact et laissez revenir à température ambiante."
  brittle: "Faites fondre le reste du sucre en un caramel blond et ajoutez {le nuts}. Laissez durcir ce pralin sur du papier cuisson, puis concassez-le."
  whip: "Fouettez le reste {du butter}, puis incorporez la crème pâtissière cuillerée par cuillerée. Tout doit être à la même température, sinon la garniture risque de trancher."
  fill: "Coupez la couronne en trois dans l'épaisseur et fourrez-la avec {le jelly} et la moitié de la garniture. Recouvrez-la du reste de garniture, puis de pralin."
  tips: "Ce gâteau se découpe plus facilement le lendemain."
de:
  title: Frankfurter Kranz
  bake: "Jeweils die Hälfte {vom butter+sugar} schaumig schlagen. {Den egg}, dann {den flour+powder} unterrühren. Den Teig in einer gefetteten Kranzform ({pan 24}) {time} backen, bis ein Stäbchen sauber bleibt. Stürzen und auskühlen lassen."
  cook: "{Den custard} und die Hälfte des übrigen Zuckers in {den milk} geben und unter Rühren zu einem dicken Pudding kochen. Folie direkt auf die Oberfläche legen und den Pudding auf Zimmertemperatur abkühlen lassen."
  brittle: "Den restlichen Zucker goldbraun schmelzen und {den nuts} einrühren. Auf Backpapier erkalten lassen und zerstoßen."
  whip: "Den Rest {vom butter} hell aufschlagen und den Pudding löffelweise unterrühren. Beides muss gleich warm sein, sonst gerinnt die Creme."
  fill: "Den Kranz zweimal waagerecht durchschneiden und mit {dem jelly} und der Hälfte der Creme füllen. Mit der übrigen Creme einstreichen und den Krokant andrücken."
  tips: "Am nächsten Tag lässt sich der Kranz am besten schneiden."
it:
  title: Corona di Francoforte
  bake: "Montate metà {del butter} con metà {del sugar}. Unite {il egg}, poi {il flour+powder}. Infornate per {time} in uno stampo a ciambella unto da {pan 24}, finché uno stecchino esce asciutto. Sformate e fate raffreddare."
  cook: "Sciogliete {il custard} e metà dello zucchero rimasto {nel milk} e fate addensare sul fuoco, mescolando. Coprite con pellicola a contatto e portate a temperatura ambiente."
  brittle: "Fate caramellare lo zucchero restante e unite {il nuts}. Lasciate indurire il croccante su carta forno, poi tritatelo."
  whip: "Montate il resto {del butter} e incorporate la crema a cucchiaiate. Tutto deve avere la stessa temperatura, altrimenti la crema impazzisce."
  fill: "Tagliate la ciambella in tre strati e farcitela con {il jelly} e metà della crema. Rivestitela con la crema rimasta e fatevi aderire il croccante."
  tips: "Si taglia meglio il giorno dopo."
