home: [US, GB, CA, AU, NZ, ES]
family: cake
classic: true
serves: 12
prep: 15
aka: [carrot cake]
items:
  egg: 4
  sugar: brown-sugar or sugar 280 g
  oil: 240 ml
  flour: or gluten-free-flour 280 g, core
  baking-powder: 1 tbsp, minor
  cinnamon: 3 tsp, minor
  salt: 0.5 tsp
  carrot: 350 g, core, peeled-grated
  walnut: or pecan 100 g, optional, chopped
  butter: 80 g, softened
  icing: icing-sugar 200 g
  frosting: cream-cheese 225 g, cold
steps: { heat-oven: 175C, mix: 6, bake: 35-40 + 60, frost: 8 }
en:
  title: Carrot cake
  mix: "Whisk {the egg+sugar+oil} until smooth. Fold in {the flour+baking-powder+cinnamon+salt}, then {the carrot+walnut}."
  bake: "Pour into a lined {pan 23x33} tin and bake for {time}, until a skewer comes out clean. Cool for {time2}."
  frost: "Beat {the butter+icing} until pale, then briefly beat in {the frosting}. Swirl the topping over the cooled cake."
  tips: "Stop beating as soon as the topping is smooth, or it goes runny."
es:
  title: Carrot cake (pastel de zanahoria)
  aka: [tarta de zanahoria, pastel de zanahoria, torta de zanahoria]
  mix: "Bate {el egg+sugar+oil}. Incorpora {el flour+baking-powder+cinnamon+salt} y después {el carrot+walnut}."
  bake: "Vierte la masa en un molde forrado de {pan 23x33} y hornea {time}, hasta que un palillo salga limpio. Deja enfriar {time2}."
  frost: "Bate {el butter+icing} hasta que la mezcla blanquee, añade {el frosting}, bate un momento y extiende la crema por encima."
  tips: "Deja de batir la cobertura en cuanto esté lisa, o se volverá líquida."
pt:
  title: Bolo de cenoura americano
  mix: "Bata {o egg+sugar+oil}. Incorpore {o flour+baking-powder+cinnamon+salt} e depois {o carrot+walnut}."
  bake: "Despeje em uma forma forrada de {pan 23x33} e asse por {time}, até um palito sair limpo. Deixe esfriar por {time2}."
  frost: "Bata {o butter+icing} até clarear, junte {o frosting}, bata rapidamente e espalhe sobre o bolo frio."
  tips: "Pare de bater a cobertura assim que ficar lisa, senão ela amolece."
pt-PT:
  bake: "Deite a massa numa forma forrada de {pan 23x33} e leve ao forno durante {time}, até um palito sair limpo. Deixe arrefecer durante {time2}."
  frost: "Bata {o butter+icing} até obter um creme esbranquiçado, junte {o frosting}, bata rapidamente e espalhe a cobertura sobre o bolo frio."
  tips: "Pare de bater a cobertura assim que ficar lisa, senão amolece."
fr:
  title: Carrot cake
  aka: [gâteau aux carottes, gâteau à la carotte]
  mix: "Fouettez {le egg+sugar+oil}. Incorporez {le flour+baking-powder+cinnamon+salt}, puis {le carrot+walnut}."
  bake: "Versez dans un moule chemisé de {pan 23x33} et enfournez {time}, jusqu'à ce qu'une lame ressorte sèche. Laissez refroidir {time2}."
  frost: "Battez {le butter+icing} en crème, incorporez brièvement {le frosting} et étalez ce glaçage sur le gâteau froid."
  tips: "Cessez de battre dès que le glaçage est lisse, sinon il se liquéfie."
de:
  title: Carrot Cake mit Frosting
  aka: [Karottenkuchen, Möhrenkuchen]
  mix: "{Den egg+sugar+oil} glatt rühren. Zuerst {den flour+baking-powder+cinnamon+salt}, dann {den carrot+walnut} unterheben."
  bake: "Den Teig in einer mit Backpapier ausgelegten Form ({pan 23x33}) {time} backen, bis ein Stäbchen sauber herauskommt. {time2} auskühlen lassen."
  frost: "{Den butter+icing} hell aufschlagen, {den frosting} kurz unterrühren und die Creme auf den kalten Kuchen streichen."
  tips: "Das Frosting nur rühren, bis es glatt ist, sonst wird es flüssig."
it:
  title: Carrot cake americana
  aka: [torta di carote americana]
  mix: "Sbattete {il egg+sugar+oil} finché il composto è liscio. Incorporate {il flour+baking-powder+cinnamon+salt}, poi {il carrot+walnut}."
  bake: "Versate in uno stampo foderato da {pan 23x33} e infornate per {time}, finché uno stecchino esce asciutto. Fate raffreddare per {time2}."
  frost: "Montate {il butter+icing} finché la crema è chiara, incorporate brevemente {il frosting} e spalmate la glassa sulla torta ormai fredda."
  tips: "Smettete di montare appena la glassa è liscia, o diventa liquida."
