home: [NZ]
family: cookie
serves: 12
prep: 5
aka: [ginger crunch, ginger slice]
items:
  flour: or gluten-free-flour 210 g, core
  butter: 125 g, core, softened, for-dough
  sugar: 100 g
  powder: baking-powder 1 tsp, minor
  ginger: ground-ginger 4 tsp, core
  fat: butter 75 g, for-icing
  icing: icing-sugar 120 g
  syrup: golden-syrup 2 tbsp
steps: { heat-oven: 180C, base: 6 + 22, top: 4 + 40 }
en:
  title: Ginger crunch
  base: "Beat the softened {butter} with {the sugar} until pale. Work in {the flour+powder} with a quarter of {the ginger}. Press into a lined {pan 20x30} tin and bake for {time2}, until light brown."
  top: "For the icing, melt {the fat+syrup} together, then stir in {the icing} and the rest of {the ginger}. Pour the mixture over the hot base, cut into bars while warm and leave to set for {time2}."
  tips: "Make the topping while the base bakes: the layers only stick together if both are hot."
es:
  title: Ginger crunch neozelandés
  base: "Bate {el butter+sugar}. Añade {el flour+powder} con un cuarto {del ginger}. Presiona la masa en un molde forrado de {pan 20x30} y hornéala {time2}, hasta que se dore."
  top: "Funde {el fat+syrup} con {el icing} y el resto {del ginger}. Vierte esta cobertura sobre la base caliente, corta en barritas y deja que se endurezcan {time2}."
  tips: "Prepara la cobertura mientras se hornea la base: solo se unen si ambas están calientes."
pt:
  title: Ginger crunch neozelandês
  base: "Bata {o butter+sugar}. Junte {o flour+powder} com um quarto {do ginger}. Pressione a massa no fundo de uma forma forrada de {pan 20x30} e asse por {time2}, até dourar."
  top: "Derreta {o fat+syrup} com {o icing} e o restante {do ginger}. Despeje sobre a base quente, corte em barrinhas e deixe firmar por {time2}."
  tips: "Faça a cobertura enquanto a base assa: para aderirem, ambas devem estar quentes."
pt-PT:
  tips: "Faça a cobertura enquanto a base está no forno: para aderirem, ambas devem estar quentes."
fr:
  title: Ginger crunch néo-zélandais
  base: "Battez {le butter} avec {le sugar}. Incorporez {le flour+powder} avec un quart {du ginger}. Tassez la pâte dans un moule de {pan 20x30} tapissé de papier cuisson et faites-la dorer {time2} au four."
  top: "Pour le glaçage, faites fondre {le fat+syrup} avec {le icing} et le reste {du ginger}. Versez-le sur la pâte encore chaude, découpez des barres et laissez figer {time2}."
  tips: "Préparez le glaçage pendant la cuisson de la pâte : il n'y adhère bien que si tous deux sont chauds."
de:
  title: Neuseeländische Ingwerschnitten
  base: "{Den butter} für den Teig mit {dem sugar} hellcremig schlagen. {Den flour+powder} sowie ein Viertel {vom ginger} unterkneten. Den Teig in eine mit Backpapier ausgelegte Form ({pan 20x30}) drücken und {time2} hellbraun backen."
  top: "Für die Glasur {den fat+syrup} mit {dem icing} und dem Rest {vom ginger} unter Rühren schmelzen. Die Glasur auf den heißen Boden gießen, den Kuchen noch warm in Riegel schneiden und {time2} fest werden lassen."
  tips: "Die Glasur zubereiten, während der Boden im Ofen ist: Sie haftet nur gut, wenn beide noch heiß sind."
it:
  title: Ginger crunch neozelandese
  base: "Montate {il butter+sugar}. Unite {il flour+powder} con un quarto {del ginger}. Pressate l'impasto in uno stampo foderato da {pan 20x30} e fatelo dorare in forno per {time2}."
  top: "Sciogliete {il fat+syrup} con {il icing} e il resto {del ginger}. Versate la glassa sulla base calda, tagliate a barrette e fate rassodare per {time2}."
  tips: "Preparate la glassa mentre la base cuoce: aderisce bene solo se sono entrambe calde."
