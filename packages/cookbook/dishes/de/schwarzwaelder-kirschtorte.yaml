home: [DE, AT, CH, FR, GB, BR, CL]
family: cake
classic: true
serves: 12
difficulty: hard
least: 8
prep: 10
aka: [Schwarzwälder Kirschtorte, Schwarzwälder]
items:
  egg: 6, core
  sugar: 200 g
  flour: or gluten-free-flour 150 g
  cocoa: 50 g, core
  powder: baking-powder 2 tsp, minor
  cherry: sour-cherry or cherry 500 g, core, pitted
  juice: grape-juice or water 250 ml
  starch: cornstarch 30 g
  kirsch: 80 ml, optional
  cream: 800 ml, cold
  icing: icing-sugar 50 g
  chocolate: dark-chocolate 80 g, shaved
steps: { heat-oven: 175C, sponge: 8, bake: 30-35 + 60, fruit: "5, during", layer: 15, coat: 10, chill: 4h }
en:
  title: Black Forest gateau
  aka: [Black Forest cake]
  sponge: "Whisk {the egg+sugar} for {time}, until pale and very thick. Sift {the flour+cocoa+powder} over the mixture and fold in."
  bake: "Bake in a {pan 26} springform tin, its base lined with baking paper, for {time}, until springy. Cool for {time2} and cut into three layers."
  fruit: "Set aside a few of {the cherry}. Stir {the starch} into {the juice}, add the rest of the fruit and simmer for {time}, until thick. Leave to cool."
  layer: "Whip {the cream+icing} until stiff. [Sprinkle the layers with {the kirsch}. ]Spread the first layer with the fruit and a quarter of {the cream}, the second with another quarter, and top with the third."
  coat: "Coat the cake with most of the remaining cream and press on {the chocolate}. Pipe the last of the cream in rosettes on top and decorate them with the reserved fruit."
  tips: "Fruit from a jar works well: use its juice for the filling."
es:
  title: Tarta Selva Negra
  aka: [selva negra, torta selva negra, pastel selva negra]
  sponge: "Bate {el egg+sugar} {time}, hasta que la mezcla esté pálida y muy espesa. Tamiza por encima {el flour+cocoa+powder} y mezcla con movimientos envolventes."
  bake: "Vierte la masa en un molde desmontable de {pan 26} con la base forrada y hornea {time}, hasta que el bizcocho recupere su forma al presionarlo. Déjalo enfriar {time2} y córtalo en tres capas."
  fruit: "Reserva un puñado de {cherry} para decorar. Cuece el resto {time} con {el starch} {starch=disuelto} en {el juice}, hasta que el líquido espese, y deja enfriar."
  layer: "Bate {el cream} con {el icing} hasta que forme picos firmes. [Humedece las capas de bizcocho con {el kirsch}. ]Cubre la primera capa con la fruta cocida y una cuarta parte {del cream}. Coloca encima la segunda, úntala con otra cuarta parte y termina con la tercera."
  coat: "Cubre la superficie y los lados con {el cream} restante, reservando un poco, y reparte {el chocolate} por encima. Decora con unos rosetones de {cream} y con la fruta reservada."
  tips: "También puedes usar fruta en conserva; en ese caso, aprovecha su almíbar para el relleno."
pt:
  title: Bolo floresta negra
  aka: [floresta negra]
  sponge: "Bata {o egg+sugar} por {time}, até obter um creme claro e bem volumoso. Peneire {o flour+cocoa+powder} por cima e incorpore com delicadeza."
  bake: "Asse por {time} em uma forma de {pan 26} com o fundo forrado, até firmar. Deixe esfriar por {time2} e corte em três camadas."
  fruit: "Reserve um punhado {do cherry}. Cozinhe o resto por {time} com {o starch} {starch=dissolvido} {no juice}, até engrossar, e deixe esfriar."
  layer: "Bata {o cream+icing} em ponto firme. [Regue as camadas de bolo com {o kirsch}. ]Cubra a primeira camada com o recheio de {cherry} e um quarto do creme. Ponha a segunda por cima, espalhe mais um quarto do creme e termine com a terceira."
  coat: "Cubra o bolo com quase todo o creme restante e espalhe {o chocolate} por cima. Decore com rosetas de creme e com {o cherry} que reservou."
  tips: "Você também pode usar {cherry} em conserva; nesse caso, aproveite a calda no recheio."
pt-PT:
  sponge: "Bata {o egg+sugar} durante {time}, até obter um creme claro e bem volumoso. Peneire {o flour+cocoa+powder} por cima e envolva delicadamente."
  bake: "Leve ao forno durante {time}, numa forma de {pan 26} com o fundo forrado, até o bolo ficar firme. Deixe-o arrefecer durante {time2} e corte-o em três camadas."
  layer: "Bata {o cream} com {o icing} até obter um creme firme. [Regue as camadas de bolo com {o kirsch}. ]Cubra a primeira camada com o recheio de {cherry} e um quarto do creme. Ponha a segunda por cima, espalhe mais um quarto do creme e termine com a terceira."
  tips: "Também pode usar {cherry} em conserva; nesse caso, aproveite a calda no recheio."
fr:
  title: Forêt-noire
  aka: [gâteau forêt-noire]
  sponge: "Fouettez {le egg+sugar} {time}, jusqu'à ce que le mélange forme un ruban. Tamisez {le flour+cocoa+powder}, puis incorporez-les délicatement."
  bake: "Versez la pâte dans un moule de {pan 26} au fond chemisé et enfournez pour {time}, jusqu'à ce que le gâteau soit souple sous le doigt. Laissez-le refroidir {time2} et coupez-le en trois disques."
  fruit: "Réservez une poignée {de cherry}. Faites cuire le reste des fruits {time} avec {le starch} {starch=délayé} dans {le juice}, jusqu'à ce que la préparation épaississe, puis laissez-la refroidir."
  layer: "Montez {le cream} avec {le icing}. [Imbibez les disques {de kirsch}. ]Étalez les fruits cuits et un quart de la crème sur le premier disque. Posez le deuxième par-dessus, garnissez-le d'un autre quart de la crème et couvrez avec le dernier disque."
  coat: "Recouvrez le gâteau de presque toute la crème restante, puis parsemez-le {de chocolate}. Décorez-le de rosaces de crème et des fruits réservés."
  tips: "Des fruits en bocal conviennent : utilisez leur jus pour la garniture."
de:
  title: Schwarzwälder Kirschtorte
  aka: [Schwarzwälder Torte]
  sponge: "{Den egg+sugar} {time} hell und dickschaumig schlagen. {Den flour+cocoa+powder} darübersieben und unterheben."
  bake: "Den Teig in einer mit Backpapier ausgelegten Springform ({pan 26}) {time} backen, bis der Biskuit auf leichten Druck zurückfedert. {time2} auskühlen lassen und waagerecht in drei Böden schneiden."
  fruit: "Eine Handvoll {cherry} beiseitelegen. {Den starch} mit {dem juice} verrühren, mit den übrigen Früchten {time} dicklich kochen und abkühlen lassen."
  layer: "{Den cream} mit {dem icing} steif schlagen. [Die Böden mit {dem kirsch} tränken. ]Den ersten Boden mit dem Kompott und einem Viertel {vom cream} bestreichen. Den zweiten Boden auflegen, mit einem weiteren Viertel bestreichen und mit dem dritten Boden bedecken."
  coat: "Die Torte rundum mit {cream} einstreichen und mit {dem chocolate} bestreuen. Den Rest {vom cream} als Tupfen aufspritzen und mit den beiseitegelegten Früchten verzieren."
  tips: "Auch Früchte aus dem Glas eignen sich gut. Ihren Saft dann für die Füllung verwenden."
it:
  title: Torta Foresta Nera
  aka: [foresta nera]
  sponge: "Montate {il egg+sugar} per {time}, finché il composto è chiaro e gonfio. Setacciate {il flour+cocoa+powder} e incorporate il tutto con delicatezza."
  bake: "Versate l'impasto in uno stampo da {pan 26} con il fondo foderato di carta forno e cuocete per {time}, finché la torta è elastica al tatto. Fatela raffreddare per {time2} e tagliatela in tre dischi."
  fruit: "Tenete da parte una manciata di {cherry}. Cuocete le altre per {time} con {il starch} {starch=sciolto} {nel juice}, finché il liquido si addensa, e lasciate raffreddare."
  layer: "Montate {il cream} con {il icing}. [Bagnate i dischi con {il kirsch}. ]Farcite il primo disco con la frutta cotta e un quarto {del cream}, sovrapponete il secondo, spalmatelo con un altro quarto e chiudete con il terzo disco."
  coat: "Rivestite la torta con il resto {del cream}, tenendone un po' per la decorazione, e fatevi aderire {il chocolate}. Decorate con ciuffi di {cream} e con la frutta tenuta da parte."
  tips: "Va bene anche la frutta sciroppata: usate il suo succo per la farcitura."
