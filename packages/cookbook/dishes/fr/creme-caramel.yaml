home: [FR, BE, CH, GB, IT]
family: custard
classic: true
serves: 6
prep: 3
aka: [crème caramel, crème renversée]
items:
  milk: 600 ml, core
  egg: 5, core
  sugar: 80 g
  vanilla: vanilla-pod 1, minor, halved-lengthwise
  caramel: sugar 120 g, for-caramel, keep
steps: { heat-oven: 150C, melt: 8, mix: 8, bake: 40 + 40, chill: 4h, turn: 2 }
en:
  title: "Crème caramel"
  melt: "For the caramel, cook {the caramel} with a splash of water in a small pan, without stirring, until amber. Pour into ramekins at once."
  mix: "Heat {the milk} with {the vanilla} until steaming. Stir {the egg+sugar} together in a bowl, gradually stir in the hot liquid and strain into the ramekins."
  bake: "Bake in a hot water bath for {time}, until just set, and leave to cool."
  turn: "To serve, run a knife around the edge of each ramekin and turn it out onto a plate."
  tips: "Do not let the water bath boil, or the texture will be full of holes."
es:
  title: "Crème caramel (flan francés)"
  melt: "Para el caramelo, calienta {el caramel} con una cucharada de agua, sin remover, hasta que tome un color ámbar. Repártelo enseguida en flaneras individuales."
  mix: "Calienta {el milk} con {el vanilla}. Mezcla {el egg+sugar} y añade poco a poco {el milk} caliente. Cuela la mezcla y repártela en los moldes."
  bake: "Hornea los flanes {time} al baño maría, justo hasta que cuajen, y déjalos enfriar."
  turn: "Para servir, pasa un cuchillo por el borde de cada molde y vuelca el flan sobre un plato."
  tips: "No dejes que hierva el agua del baño maría, o el flan quedará lleno de agujeros."
pt:
  title: "Crème caramel"
  melt: "Aqueça {o caramel} com uma colher de água, sem mexer, até ficar cor de âmbar. Distribua logo o caramelo pelas forminhas."
  mix: "Aqueça {o milk} com {o vanilla}. Misture {o egg} com {o sugar} e junte aos poucos {o milk} quente. Coe o creme e distribua-o pelas forminhas."
  bake: "Asse em banho-maria por {time}, só até firmar, e deixe esfriar."
  turn: "Para servir, passe uma faca na borda de cada forminha e desenforme sobre um prato."
  tips: "Não deixe a água do banho-maria ferver, ou o pudim ficará cheio de furos."
pt-PT:
  bake: "Leve ao forno, em banho-maria, durante {time}, só até os pudins ficarem firmes, e deixe-os arrefecer."
  turn: "Para servir, passe uma faca à volta de cada forminha e desenforme o pudim para um prato."
  tips: "Não deixe a água do banho-maria ferver, ou o pudim ficará cheio de buracos."
fr:
  title: "Crème caramel"
  aka: [œufs au lait, crème aux œufs, flan au caramel]
  melt: "Pour le caramel, faites cuire {le caramel} avec une cuillerée d'eau, sans remuer, jusqu'à obtenir une couleur ambrée. Versez-le aussitôt dans des ramequins."
  mix: "Chauffez {le milk} avec {le vanilla}. Mélangez {le egg+sugar}, puis versez peu à peu {le milk} par-dessus. Filtrez la préparation et répartissez-la dans les ramequins."
  bake: "Enfournez {time} au bain-marie, jusqu'à ce que la préparation soit tout juste prise, puis laissez refroidir."
  turn: "Pour servir, passez une lame sur le pourtour de chaque ramequin et retournez-le sur une assiette."
  tips: "Ne laissez pas bouillir l'eau du bain-marie, sinon les flans seront pleins de petits trous."
de:
  title: "Crème caramel"
  aka: [Karamellköpfli]
  melt: "Für den Karamell {den caramel} mit einem Löffel Wasser ohne Rühren bernsteinfarben kochen. Sofort in Förmchen gießen."
  mix: "{Den milk} mit {dem vanilla} erhitzen. {Den egg+sugar} verrühren, langsam {den milk} zugießen und alles durch ein Sieb in die Förmchen füllen."
  bake: "Die Creme im heißen Wasserbad {time} im Ofen garen, bis sie gerade gestockt ist, und abkühlen lassen."
  turn: "Zum Servieren die Creme mit einem Messer vom Rand lösen und auf Teller stürzen."
  tips: "Das Wasserbad darf nicht kochen, sonst bekommt die Creme Löcher."
it:
  title: "Crème caramel"
  melt: "Cuocete {il caramel} con un cucchiaio d'acqua, senza mescolare, fino a ottenere un caramello ambrato. Versatelo subito negli stampini."
  mix: "Scaldate {il milk} con {il vanilla}. Mescolate {il egg+sugar}, unite poco alla volta {il milk} {milk=caldo} e versate il composto negli stampini, filtrandolo con un colino."
  bake: "Infornate a bagnomaria per {time}, finché il composto è appena rappreso, e fate raffreddare."
  turn: "Per servire, passate una lama lungo il bordo di ogni stampino e capovolgetelo su un piatto."
  tips: "Non fate bollire l'acqua del bagnomaria, altrimenti la crema si riempie di buchi."
