home: [FR, BE, CH, CA, GB, ES]
family: cake
classic: true
serves: 8
difficulty: medium
prep: 10
aka: [bûche de Noël]
items:
  egg: 4, core
  sugar: 100 g
  flour: or gluten-free-flour 100 g
  chocolate: dark-chocolate 250 g, core, chopped
  cream: 350 ml, core
  icing: icing-sugar 1 tbsp, optional
steps: { ganache: 5 + 90, heat-oven: 180C, bake: 8 + 10, roll: 20, fill: 15, chill: 2h }
en:
  title: "Yule log"
  aka: [chocolate log]
  ganache: "Heat {the cream}, pour over {the chocolate} and stir until smooth. Chill for {time2}, until spreadable."
  bake: "Separate {the egg}. Whisk the whites with {the sugar} until stiff, then fold in the yolks and {the flour}. Spread evenly in a shallow, lined {pan 30x40} tin and bake for {time2}, until springy."
  roll: "Turn out onto a damp tea towel, peel off the paper, roll the sponge up in the towel and leave to cool."
  fill: "Whisk the ganache briefly. Unroll the sponge, spread with half of the ganache and roll up again. Coat with the rest and mark a bark pattern with a fork[, then dust with {the icing}]."
  tips: "Cut one end on the slant and set it against the side as a branch."
es:
  title: "Tronco de Navidad"
  ganache: "Para la ganache, calienta {el cream}, {cream=viértelo} sobre {el chocolate} y mezcla. Refrigera {time2}, hasta que se pueda untar."
  bake: "Separa las claras de las yemas {del egg}. Bate las claras a punto de nieve con {el sugar} e incorpora las yemas y {el flour}. Extiende la masa en una bandeja de {pan 30x40} forrada con papel de horno y hornea {time2}, hasta que el bizcocho esté esponjoso."
  roll: "Vuélcalo sobre un paño húmedo, quita el papel, enróllalo con el paño y déjalo enfriar."
  fill: "Bate un poco la ganache. Desenrolla el bizcocho, úntalo con la mitad de la ganache y vuelve a enrollarlo. Cúbrelo con el resto y dibuja con un tenedor las vetas de la corteza[; espolvorea con {el icing}]."
  tips: "Corta un extremo al bies y pégalo a un lado a modo de rama."
pt:
  title: "Tronco de Natal"
  ganache: "Para a ganache, aqueça {o cream}, despeje sobre {o chocolate} e misture. Leve à geladeira por {time2}, até ficar firme o bastante para espalhar."
  bake: "Separe as claras das gemas {do egg}. Bata as claras em neve com {o sugar} e incorpore delicadamente as gemas e {o flour}. Espalhe a massa em uma assadeira forrada de {pan 30x40} e asse por {time2}, até firmar."
  roll: "Vire o bolo sobre um pano úmido, tire o papel, enrole-o com o pano e deixe esfriar."
  fill: "Bata um pouco a ganache. Desenrole o bolo, espalhe metade dela por cima e enrole-o de novo. Cubra com a ganache restante e risque com um garfo, imitando a casca de uma árvore.[ Polvilhe com {o icing}.]"
  tips: "Corte uma ponta do tronco na diagonal e encoste-a na lateral, para imitar um ramo."
pt-PT:
  ganache: "Para a ganache, aqueça {o cream}, {cream=deite-o} sobre {o chocolate} e misture. Leve ao frigorífico durante {time2}, até ficar suficientemente firme para barrar."
  bake: "Parta {o egg} e separe as gemas das claras. Bata as claras em castelo com {o sugar} e envolva delicadamente as gemas e {o flour}. Espalhe a massa num tabuleiro forrado de {pan 30x40} e leve ao forno durante {time2}, até ficar firme."
  tips: "Corte uma ponta do tronco na diagonal e encoste-a a um dos lados, para imitar um ramo."
fr:
  title: "Bûche de Noël au chocolat"
  aka: [bûche, bûche au chocolat, bûche roulée]
  ganache: "Chauffez {le cream}, {cream=versez-le} sur {le chocolate} et remuez jusqu'à obtenir une ganache lisse. Réfrigérez-la {time2}, jusqu'à ce qu'elle soit assez ferme pour être étalée."
  bake: "Cassez {le egg} en séparant les blancs des jaunes. Montez les blancs en neige avec {le sugar}, puis incorporez les jaunes et {le flour}. Étalez la pâte sur une plaque de {pan 30x40} tapissée de papier cuisson et enfournez {time2} : le biscuit doit rester souple."
  roll: "Retournez-le sur un linge humide, ôtez le papier, roulez-le dans le linge et laissez refroidir."
  fill: "Fouettez brièvement la ganache. Déroulez le biscuit, étalez-y la moitié de la ganache et roulez-le de nouveau. Recouvrez la bûche du reste de ganache et striez-la à la fourchette[, puis saupoudrez-la {de icing}]."
  tips: "Coupez une extrémité en biais et collez-la sur le côté pour figurer une branche."
de:
  title: "Bûche de Noël"
  aka: [Weihnachtsbaumstamm]
  ganache: "Für die Ganache {den cream} erhitzen, über {den chocolate} gießen und glatt rühren. {time2} kühlen, bis die Masse streichfähig ist."
  bake: "{Den egg} trennen. Das Eiweiß mit {dem sugar} steif schlagen, das Eigelb und {den flour} unterheben. Die Masse auf ein Blech ({pan 30x40}) mit Backpapier streichen und {time2} hell backen."
  roll: "Die Biskuitplatte auf ein feuchtes Tuch stürzen und das Papier abziehen. Die Platte mit dem Tuch aufrollen und auskühlen lassen."
  fill: "Die Ganache kurz aufschlagen. Die Biskuitplatte entrollen, mit der Hälfte der Ganache bestreichen und wieder aufrollen. Mit der übrigen Ganache überziehen und mit einer Gabel Rillen ziehen, sodass die Rolle wie ein Baumstamm aussieht.[ Mit {icing} bestäuben.]"
  tips: "Ein Ende schräg abschneiden und als Ast ansetzen."
it:
  title: "Tronchetto di Natale"
  ganache: "Scaldate {il cream}, {cream=versatelo} {sul chocolate} e mescolate. Tenete in frigo per {time2}, finché la ganache è spalmabile."
  bake: "Sgusciate {il egg} separando i tuorli dagli albumi. Montate gli albumi con {il sugar}, poi incorporate i tuorli e {il flour}. Stendete l'impasto in una teglia da {pan 30x40} foderata di carta forno e infornate per {time2}: la base deve restare soffice."
  roll: "Capovolgete la base su un telo umido e togliete la carta. Arrotolate la base insieme al telo e fatela raffreddare."
  fill: "Montate brevemente la ganache. Srotolate la base, spalmatevi metà della ganache e riarrotolatela. Ricoprite il tronchetto con la ganache rimasta e rigatelo con una forchetta[, poi spolveratelo con {il icing}]."
  tips: "Tagliate un'estremità di sbieco e attaccatela di lato come un ramo."
