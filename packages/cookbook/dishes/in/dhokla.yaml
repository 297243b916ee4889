home: [IN]
family: snack
serves: 4
least: 4
prep: 3
aka: [dhokla, khaman, khaman dhokla]
items:
  besan: chickpea-flour 180 g, core, sifted
  lemon: lemon-juice 3 tbsp
  soda: baking-soda 0.75 tsp
  sugar: 2 tbsp, minor
  seed: mustard-seed 1 tsp, minor
  hot: green-chilli 2, optional, halved-lengthwise
  leaf: curry-leaf 10, optional
  oil: 3 tbsp
  water: 300 ml
  salt: 0.75 tsp
steps: { mix: 5, steam: 18, temper: 4 }
en:
  title: Khaman dhokla
  mix: "Set up a steamer and bring it to the boil. Whisk {the besan+lemon+salt} with two thirds of {the water} and half of {the oil}, until smooth."
  steam: "Stir in {the soda} and, as soon as the batter foams, pour it into a greased {pan 18} tin. Steam, covered, for {time}, until a skewer comes out clean."
  temper: "Let {the seed+hot+leaf} crackle in the remaining oil. Off the heat, carefully add {the sugar} and the remaining water, then bring to the boil. Spoon over the dhokla and cut into squares."
  tips: "Have the tin greased before the batter starts to foam. Wrap the steamer lid in a cloth and tie the ends on top, so that no water drips onto the dhokla."
es:
  title: Khaman dhokla
  mix: "Pon agua a hervir en una vaporera. Bate {el besan+lemon+salt} con dos tercios {del water} y la mitad {del oil}, sin dejar grumos."
  steam: "Añade {el soda} y, en cuanto la masa haga espuma, viértela en un molde engrasado de {pan 18}. Cocínala al vapor {time}, hasta que al pincharla el palillo salga limpio."
  temper: "Fríe {el seed+hot+leaf} en el resto del aceite hasta que chisporroteen. Fuera del fuego, añade con cuidado {el sugar} y el agua restante, y dale un hervor a la mezcla. Riega el dhokla con este líquido y córtalo en cuadrados."
  tips: "Engrasa el molde antes de que la masa espume y envuelve la tapa en un paño, anudado arriba, para que no gotee."
pt:
  title: Khaman dhokla
  mix: "Ponha água para ferver em uma panela de vapor. Bata {o besan+lemon+salt} com dois terços {do water} e metade {do oil}, até obter uma massa lisa."
  steam: "Junte {o soda} e, assim que a massa espumar, despeje-a em uma forma untada de {pan 18}. Cozinhe no vapor por {time}, até um palito sair limpo."
  temper: "Frite {o seed+hot+leaf} no restante do óleo até começarem a estalar. Fora do fogo, junte com cuidado {o sugar} e a água que sobrou e leve para ferver. Regue o dhokla com essa calda e corte-o em quadrados."
  tips: "Deixe a forma untada antes de começar. Envolva a tampa da panela em um pano, com o nó para cima, para que não pingue água na massa."
pt-PT:
  mix: "Ponha água a ferver numa panela de cozer a vapor. Bata {o besan+lemon+salt} com dois terços {do water} e metade {do oil}, até obter uma massa lisa."
  temper: "Frite {o seed+hot+leaf} no resto do óleo até começarem a estalar. Fora do lume, junte com cuidado {o sugar} e a água que sobrou e deixe levantar fervura. Regue o dhokla com essa calda e corte-o em quadrados."
  tips: "Unte a forma antes de começar. Envolva a tampa da panela num pano, com o nó para cima, para que não pingue água na massa."
fr:
  title: Khaman dhokla
  mix: "Faites chauffer un cuit-vapeur. Fouettez {le besan+lemon+salt} avec les deux tiers {du water} et la moitié {du oil}."
  steam: "Ajoutez {le soda} et, dès que la pâte mousse, versez-la dans un moule huilé de {pan 18}. Faites-la cuire {time} à la vapeur, jusqu'à ce qu'une pique ressorte sèche."
  temper: "Faites crépiter {le seed+hot+leaf} dans le reste d'huile. Hors du feu, ajoutez prudemment {le sugar} et l'eau restante, puis portez à ébullition. Arrosez le dhokla de ce sirop et coupez-le en carrés."
  tips: "Huilez le moule à l'avance, et nouez un linge autour du couvercle pour que la condensation ne retombe pas sur la pâte."
de:
  title: Khaman Dhokla
  mix: "Einen Dämpftopf aufsetzen. {Den besan+lemon+salt} mit zwei Dritteln {vom water} und der Hälfte {vom oil} glatt rühren."
  steam: "{Den soda} einrühren und den schäumenden Teig sofort in eine geölte Form ({pan 18}) gießen. {time} dämpfen, bis an einem Holzstäbchen nichts mehr haftet."
  temper: "{Den seed+hot+leaf} im übrigen Öl anrösten, bis es knistert. Vom Herd nehmen, vorsichtig {den sugar} und das restliche Wasser zugeben, dann aufkochen. Das Dhokla mit dem Sud beträufeln und in Quadrate schneiden."
  tips: "Die Form schon vor dem Anrühren des Teigs einölen und ein Tuch um den Topfdeckel knoten, damit kein Kondenswasser auf den Teig tropft."
it:
  title: Khaman dhokla
  mix: "Scaldate una vaporiera. Sbattete {il besan+lemon+salt} con due terzi {del water} e metà {del oil}, senza lasciare grumi."
  steam: "Unite {il soda} e, appena il composto fa la schiuma, versate in uno stampo unto da {pan 18}. Cuocete a vapore {time}, finché uno stecchino esce pulito."
  temper: "Soffriggete {il seed+hot+leaf} nell'olio rimasto, finché i semi scoppiettano. Fuori dal fuoco unite con cautela {il sugar} e l'acqua rimasta, poi portate a bollore. Irrorate il dhokla con questo condimento e tagliatelo a quadrotti."
  tips: "Ungete lo stampo prima di unire {il soda} alla pastella e avvolgete il coperchio in un telo, perché la condensa non goccioli sul dhokla."
