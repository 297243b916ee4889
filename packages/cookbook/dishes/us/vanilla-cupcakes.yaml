home: [US, CA, GB, AU, MX, BR]
family: muffin
serves: 12
prep: 5
aka: [cupcakes, vanilla cupcakes]
items:
  butter: 115 g, core, softened, for-batter
  sugar: 160 g
  egg: 2, core
  vanilla: 3 tsp, minor
  flour: or gluten-free-flour 180 g, core
  baking-powder: 1.5 tsp, minor
  milk: 120 ml
  soft: butter 150 g, softened, for-buttercream
  icing: icing-sugar 300 g
steps: { heat-oven: 175C, mix: 8, bake: 18-20 + 40, frost: 10 }
en:
  title: Vanilla cupcakes
  mix: "For the batter, beat {the butter} with {the sugar} until pale, then gradually beat in {the egg} and half of {the vanilla}. Fold in {the flour+baking-powder} alternately with {the milk}."
  bake: "Fill paper cases in a muffin tin a little over halfway and bake for {time}, until springy. Cool on a rack for {time2}."
  frost: "For the icing, beat {the soft+icing} with the remaining {vanilla} until very fluffy and pipe on top."
  tips: "Let the cupcakes cool completely before decorating them, or the topping will slide off."
es:
  title: Cupcakes de vainilla
  mix: "Bate {el butter} de la masa con {el sugar} hasta que blanquee y añade poco a poco {el egg} y la mitad {del vanilla}. Incorpora {el flour+baking-powder}, alternando con {el milk}."
  bake: "Coloca cápsulas de papel en un molde para cupcakes y llénalas de masa hasta algo más de la mitad. Hornea los cupcakes {time}, hasta que al pincharlos el palillo salga limpio, y déjalos enfriar {time2}."
  frost: "Para el glaseado, bate {el soft+icing} con el resto {del vanilla} hasta que quede esponjoso. Decora con él los cupcakes, usando una manga pastelera."
  tips: "Decóralos solo cuando estén fríos del todo."
pt:
  title: Cupcakes de baunilha
  mix: "Bata {o butter} da massa com {o sugar} até clarear e junte aos poucos {o egg} e metade {do vanilla}. Incorpore {o flour+baking-powder}, alternando com {o milk}."
  bake: "Encha as forminhas até pouco mais da metade e asse por {time}, até um palito sair limpo. Deixe esfriar por {time2}."
  frost: "Para a cobertura, bata {o soft+icing} com o restante {do vanilla} até obter um creme bem fofo. Decore os cupcakes com ele."
  tips: "Só decore os cupcakes quando estiverem completamente frios."
pt-PT:
  mix: "Bata {o butter} da massa com {o sugar} até obter um creme esbranquiçado e junte aos poucos {o egg} e metade {do vanilla}. Incorpore {o flour+baking-powder}, alternando com {o milk}."
fr:
  title: Cupcakes à la vanille
  mix: "Pour la pâte, battez en mousse {le butter} avec {le sugar}, puis ajoutez peu à peu {le egg} et la moitié {du vanilla}. Incorporez {le flour+baking-powder} en alternant avec {le milk}."
  bake: "Garnissez un moule à muffins de caissettes et remplissez-les de pâte un peu plus qu'à moitié. Enfournez {time}, jusqu'à ce que la lame d'un couteau ressorte sèche. Laissez refroidir {time2}."
  frost: "Pour le glaçage, fouettez longuement {le soft+icing} avec le reste {du vanilla}, puis décorez-en les cupcakes à la poche à douille."
  tips: "Ne décorez qu'une fois les gâteaux bien froids."
de:
  title: Vanille-Cupcakes
  mix: "{Den butter} für den Teig mit {dem sugar} hell schlagen, nach und nach {den egg} und die Hälfte {vom vanilla} zugeben. {Den flour+baking-powder} abwechselnd mit {dem milk} unterheben."
  bake: "Papierförmchen im Muffinblech gut zur Hälfte mit Teig füllen und {time} backen, bis ein Stäbchen sauber herauskommt. {time2} auskühlen lassen."
  frost: "Für die Creme {den soft+icing} mit dem Rest {vom vanilla} sehr luftig aufschlagen und auf die Cupcakes spritzen."
  tips: "Die Cupcakes erst verzieren, wenn sie ganz kalt sind, sonst zerläuft die Haube."
it:
  title: Cupcake alla vaniglia
  mix: "Montate {il butter} per l'impasto con {il sugar} finché il composto è chiaro, poi unite a poco a poco {il egg} e metà {del vanilla}. Incorporate {il flour+baking-powder}, alternando con {il milk}."
  bake: "Sistemate i pirottini in uno stampo da muffin, riempiteli poco oltre la metà e infornate per {time}, finché uno stecchino esce asciutto. Fate raffreddare per {time2}."
  frost: "Montate {il soft} per la glassa con {il icing} e il resto {del vanilla}, finché la crema è molto soffice. Decorate i cupcake con una tasca da pasticciere."
  tips: "Decorate i cupcake solo quando sono del tutto freddi."
