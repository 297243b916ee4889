home: [CL]
family: cake
classic: true
serves: 12
prep: 10
aka: [pan de Pascua, pan de Pascua chileno]
items:
  flour: 450 g, core
  butter: 180 g, softened
  sugar: brown-sugar 180 g
  honey: 80 g
  egg: 3
  milk: 150 ml
  powder: baking-powder 1 tbsp, minor
  spice: mixed-spice or cinnamon 3 tsp, minor
  fruit: candied-fruit 150 g, core
  raisin: 120 g
  walnut: 120 g, chopped
  rum: or pisco 50 ml, optional
steps: { heat-oven: 160C, cream: 7, fold: 5, bake: 75-85, cool-in-tin: 30 }
en:
  title: "Pan de Pascua (Chilean Christmas cake)"
  cream: "Beat {the butter+sugar+honey} until fluffy, then beat in {the egg} gradually."
  fold: "Fold in {the flour+powder+spice} alternately with {the milk+rum}, then {the fruit+raisin+walnut}."
  bake: "Spread the batter in a deep, lined {pan 22} tin and bake for {time}, until a skewer comes out clean. Cover the cake if the top browns too quickly."
  tips: "Wrap the cake and keep it for two days before cutting it."
es:
  title: "Pan de Pascua"
  cream: "Bate {el butter+sugar+honey} hasta obtener una mezcla esponjosa y añade {el egg} poco a poco."
  fold: "Incorpora {el flour+powder+spice} alternando con {el milk+rum}, y después {el fruit+raisin+walnut}."
  bake: "Pasa la masa a un molde alto de {pan 22} forrado con papel de horno y hornéala {time}, hasta que, al pincharla con un palillo, este salga limpio. Cubre el pan si se oscurece demasiado pronto."
  tips: "Envuélvelo y espera dos días antes de cortarlo."
pt:
  title: "Pan de Pascua (bolo de Natal chileno)"
  cream: "Bata {o butter+sugar+honey} até obter um creme fofo. Junte {o egg} aos poucos."
  fold: "Incorpore {o flour+powder+spice}, alternando com {o milk+rum}. Por último, junte {o fruit+raisin+walnut}."
  bake: "Passe a massa para uma forma alta e forrada de {pan 22} e asse por {time}, até o palito sair limpo. Se o bolo escurecer depressa demais, cubra-o com papel-alumínio."
  tips: "Depois de frio, embrulhe o bolo e espere dois dias antes de cortá-lo."
pt-PT:
  tips: "Depois de frio, embrulhe o bolo e espere dois dias antes de o cortar."
fr:
  title: "Pan de Pascua (gâteau de Noël chilien)"
  cream: "Battez {le butter+sugar+honey} en mousse, puis ajoutez {le egg} peu à peu."
  fold: "Incorporez {le flour+powder+spice} en alternant avec {le milk+rum}. Ajoutez ensuite {le fruit+raisin+walnut}."
  bake: "Versez la pâte dans un moule haut de {pan 22} de diamètre, préalablement chemisé, et enfournez {time}, jusqu'à ce que la lame d'un couteau ressorte sèche. Couvrez le gâteau s'il brunit trop vite."
  tips: "Emballez-le et attendez deux jours avant de le couper."
de:
  title: "Pan de Pascua (chilenischer Weihnachtskuchen)"
  cream: "{Den butter+sugar+honey} schaumig schlagen und {den egg} nach und nach einrühren."
  fold: "{Den flour+powder+spice} abwechselnd mit {milk+rum} unterheben, dann {den fruit+raisin+walnut}."
  bake: "Den Teig in eine hohe, mit Backpapier ausgelegte Form ({pan 22}) füllen und {time} backen, bis ein Stäbchen sauber bleibt. Den Kuchen abdecken, falls er zu schnell bräunt."
  tips: "Den Kuchen gut einwickeln und vor dem Anschneiden zwei Tage durchziehen lassen."
it:
  title: "Pan de Pascua (dolce di Natale cileno)"
  cream: "Montate {il butter+sugar+honey} e unite {il egg} poco alla volta."
  fold: "Incorporate {il flour+powder+spice}, alternandoli con {il milk+rum}, poi unite {il fruit+raisin+walnut}."
  bake: "Versate in uno stampo alto foderato da {pan 22} e infornate per {time}, finché uno stecchino esce asciutto. Coprite il dolce se scurisce troppo presto."
  tips: "Avvolgetelo e aspettate due giorni prima di tagliarlo."
