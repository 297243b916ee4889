home: [IN, BD]
family: dessert
serves: 6
least: 3
difficulty: medium
prep: 2
aka: [rasgulla, rosogolla, rasagola]
items:
  milk: 1 l, core, keep
  lemon: lemon-juice 3 tbsp
  sugar: 300 g, core, keep
  water: 1 l
  cardamom: cardamom-pod 3, optional
steps: { curdle: 12 + 45, knead: 8, boil: 15, cool: 3h }
en:
  title: Rasgulla
  curdle: "Bring {the milk} to the boil, take it off the heat and add {the lemon}, stirring until it curdles. Strain through muslin, then rinse the curds, squeeze them and hang them in the cloth to drain for {time2}."
  knead: "Knead the curds with the heel of your hand for {time}, until smooth. Roll into {25 mm} balls with no cracks."
  boil: "Boil {the sugar+water+cardamom} in a wide pan. Add the balls, cover and boil for {time}, until doubled."
  cool: "Let the rasgullas cool, then chill them in the syrup for {time}."
  tips: "The curds should be moist but not dripping: too wet and the balls break up, too dry and they turn rubbery."
es:
  title: Rasgulla
  curdle: "Hierve {el milk}, {milk=retíralo} del fuego y añade {el lemon} poco a poco, hasta que se corte. Cuela la cuajada con un paño, enjuágala, exprímela y déjala colgada {time2} para que escurra."
  knead: "Amasa la cuajada con la palma de la mano durante {time}, hasta que quede lisa. Forma bolas de {25 mm} sin grietas."
  boil: "Hierve {el sugar+water+cardamom} en una olla ancha. Añade las bolas, tapa y hierve {time}, hasta que doblen su tamaño."
  cool: "Déjalas enfriar y refrigéralas {time} en el almíbar."
  tips: "La cuajada debe estar húmeda sin gotear: si está muy mojada, las bolas se deshacen, y si está muy seca, quedan gomosas."
pt:
  title: Rasgulla
  curdle: "Ferva {o milk}, tire do fogo e junte {o lemon}, mexendo até talhar. Coe em um pano, enxágue a massa que ficou nele e esprema. Amarre o pano e deixe-o pendurado por {time2}, para escorrer."
  knead: "Sove a massa com a palma da mão por {time}, até ficar lisa. Faça bolinhas de {25 mm}, sem rachaduras."
  boil: "Ferva {o sugar+water+cardamom} em uma panela larga. Junte as bolinhas, tampe e ferva por {time}, até dobrarem de tamanho."
  cool: "Deixe esfriar e leve à geladeira, na calda, por {time}."
  tips: "A massa deve estar úmida, sem pingar: se estiver molhada demais, as bolinhas podem se desmanchar; se estiver seca demais, ficam duras."
pt-PT:
  curdle: "Ferva {o milk}, {milk=retire-o} do lume e junte {o lemon}, mexendo até talhar. Coe por um pano, passe por água a coalhada que ficou nele e esprema-a. Ate o pano e deixe-o pendurado durante {time2}, para escorrer."
  knead: "Amasse a coalhada com a palma da mão durante {time}, até obter uma massa lisa. Faça bolinhas de {25 mm} sem fendas."
  boil: "Ferva {o sugar+water+cardamom} num tacho largo. Junte as bolinhas, tape e deixe ferver durante {time}, até duplicarem de tamanho."
  cool: "Deixe arrefecer as bolinhas e leve-as ao frigorífico, na calda, durante {time}."
  tips: "A massa deve estar húmida, sem pingar: se estiver demasiado molhada, as bolinhas podem desfazer-se; se estiver demasiado seca, ficam duras."
fr:
  title: Rasgulla
  curdle: "Faites bouillir {le milk}, puis ajoutez {le lemon} hors du feu pour le faire cailler. Versez-le dans une étamine, rincez et pressez la pâte obtenue, puis suspendez-la {time2} dans le tissu pour qu'elle s'égoutte."
  knead: "Travaillez cette pâte {time} avec la paume de la main, jusqu'à ce qu'elle soit lisse. Façonnez des boules de {25 mm}, sans aucune fissure."
  boil: "Faites bouillir {le sugar+water+cardamom} dans une large casserole. Plongez-y les boules et faites bouillir {time} à couvert : elles doublent de volume."
  cool: "Laissez refroidir les rasgullas dans leur sirop, puis réfrigérez-les {time}."
  tips: "La pâte doit être humide sans goutter : si elle est trop mouillée, les boules se défont ; si elle est trop sèche, elles durcissent."
de:
  title: Rasgulla
  curdle: "{Den milk} aufkochen, vom Herd nehmen und mit {dem lemon} gerinnen lassen. Durch ein Tuch abseihen. Den Käsebruch abspülen, ausdrücken und im Tuch {time2} zum Abtropfen aufhängen."
  knead: "Den Käsebruch mit dem Handballen {time} glatt kneten. Daraus {25 mm} große Kugeln rollen, die keine Risse haben."
  boil: "{Den sugar+water+cardamom} in einem weiten Topf aufkochen. Die Kugeln darin zugedeckt {time} kochen, bis sie doppelt so groß sind."
  cool: "Im Sirup abkühlen lassen und {time} kalt stellen."
  tips: "Der Bruch soll feucht sein, aber nicht tropfen: Ist er zu nass, zerfallen die Kugeln, ist er zu trocken, werden sie zäh."
it:
  title: Rasgulla
  curdle: "Fate bollire {il milk}, spegnete e unite {il lemon} per farlo cagliare. Raccogliete la cagliata in un telo, sciacquatela, strizzatela e lasciatela sgocciolare appesa per {time2}."
  knead: "Lavorate la cagliata con il palmo della mano per {time}, finché è liscia. Formate delle palline di {25 mm}, senza crepe."
  boil: "Fate bollire {il sugar+water+cardamom} in una pentola larga. Unite le palline, coprite e cuocete {time}, finché raddoppiano."
  cool: "Fate raffreddare le palline nello sciroppo e lasciatele in frigorifero per {time}."
  tips: "La cagliata deve essere umida senza gocciolare: se è troppo bagnata le palline si disfano, se è troppo asciutta diventano gommose."
