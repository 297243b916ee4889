home: [AU, NZ]
family: cake
classic: true
serves: 12
difficulty: medium
prep: 5
aka: [lamingtons, lamington]
items:
  butter: 125 g, softened
  sugar: 180 g
  egg: 3
  flour: or gluten-free-flour 240 g, core
  baking-powder: 1 tbsp, minor
  milk: 125 ml
  icing: icing-sugar 400 g
  cocoa: 40 g, core
  water: 150 ml, boiling
  coconut: desiccated-coconut 220 g, core
steps: { heat-oven: 180C, batter: 8, bake: 25-28 + 90, dip: 20 + 60 }
en:
  title: Lamingtons
  batter: "Beat {the butter+sugar} until pale and gradually beat in {the egg}. Fold in {the flour+baking-powder} alternately with {the milk}."
  bake: "Bake in a lined {pan 20x30} tin for {time}, until springy. Cool for {time2} and cut into {5 cm} squares."
  dip: "Whisk {the icing+cocoa+water} until smooth. Using two forks, dip each square in the mixture and let the excess drip off. Roll in {the coconut} and leave to set on a rack for {time2}."
  tips: "Briefly freeze the squares and they will not crumble as you dip them."
es:
  title: "Lamingtons"
  batter: "Bate {el butter+sugar} hasta que la mezcla blanquee y añade {el egg} poco a poco. Incorpora {el flour+baking-powder}, alternando con {el milk}."
  bake: "Vierte la masa en un molde forrado de {pan 20x30} y hornéala {time}, hasta que al pincharla con un palillo este salga limpio. Deja enfriar el bizcocho {time2} y córtalo en cuadrados de {5 cm}."
  dip: "Bate {el icing+cocoa+water}. Baña cada cuadrado con ayuda de dos tenedores, escúrrelo, pásalo por {el coconut} y déjalo secar {time2} en una rejilla."
  tips: "Congela un rato los cuadrados y no se romperán al bañarlos."
pt:
  title: "Lamingtons"
  batter: "Bata {o butter+sugar} até clarear e junte {o egg} aos poucos. Incorpore {o flour+baking-powder}, alternando com {o milk}."
  bake: "Asse em uma forma forrada de {pan 20x30} por {time}, até um palito sair limpo. Deixe esfriar por {time2} e corte quadrados de {5 cm}."
  dip: "Para a cobertura, misture {o icing+cocoa+water}. Com a ajuda de dois garfos, mergulhe nela cada quadrado e deixe escorrer o excesso. Passe {no coconut} e deixe secar sobre uma grade por {time2}."
  tips: "Congele um pouco os quadrados, para não se desfazerem na cobertura."
pt-PT:
  batter: "Bata {o butter+sugar} até obter um creme esbranquiçado e junte {o egg} aos poucos. Envolva {o flour+baking-powder}, alternando com {o milk}."
  dip: "Para a cobertura, misture {o icing+cocoa+water}. Com a ajuda de dois garfos, mergulhe nela os quadrados, um a um, e deixe escorrer o excesso. Passe-os {pelo coconut} e deixe-os secar sobre uma grelha durante {time2}."
fr:
  title: "Lamingtons"
  batter: "Battez {le butter+sugar} en crème et ajoutez peu à peu {le egg}. Incorporez {le flour+baking-powder} en alternant avec {le milk}."
  bake: "Versez la pâte dans un moule chemisé de {pan 20x30} et enfournez {time}, jusqu'à ce que la lame d'un couteau ressorte sèche. Laissez refroidir le gâteau {time2}, puis coupez-le en carrés de {5 cm}."
  dip: "Fouettez {le icing+cocoa+water}. Trempez-y chaque carré à la fourchette, égouttez-le, roulez-le dans {le coconut} et laissez sécher {time2} sur une grille."
  tips: "Placez les carrés un moment au congélateur avant de les tremper : ils ne s'émietteront pas."
de:
  title: "Lamingtons"
  batter: "{Den butter+sugar} hell aufschlagen und nach und nach {den egg} zugeben. {Den flour+baking-powder} abwechselnd mit {dem milk} unterheben."
  bake: "Den Teig in eine mit Backpapier ausgelegte Form ({pan 20x30}) füllen und {time} backen, bis ein Stäbchen sauber herauskommt. Den Kuchen {time2} auskühlen lassen und in Würfel von {5 cm} schneiden."
  dip: "{Den icing+cocoa+water} glatt rühren. Die Würfel mit Gabeln eintauchen, abtropfen lassen, {im coconut} wälzen und auf einem Gitter {time2} trocknen lassen."
  tips: "Die Würfel kurz anfrieren, dann krümeln sie beim Eintauchen in die Glasur nicht."
it:
  title: "Lamingtons"
  batter: "Montate {il butter+sugar} e unite a poco a poco {il egg}. Incorporate {il flour+baking-powder} alternando con {il milk}."
  bake: "Versate l'impasto in uno stampo foderato da {pan 20x30} e infornate per {time}, finché uno stecchino esce asciutto. Fate raffreddare la torta per {time2} e tagliatela a cubi di {5 cm}."
  dip: "Mescolate {il icing+cocoa+water}. Aiutandovi con due forchette, immergete ogni cubo nella glassa, sgocciolatelo, passatelo {nel coconut} e fatelo asciugare per {time2} su una griglia."
  tips: "Dopo un passaggio in freezer i cubi non si sbriciolano."
