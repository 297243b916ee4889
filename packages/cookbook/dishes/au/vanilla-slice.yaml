home: [AU, NZ, GB]
family: pastry
classic: true
serves: 9
least: 9
difficulty: medium
prep: 5
aka: [vanilla slice, custard square, custard slice]
items:
  pastry: puff-pastry 340 g, core
  milk: 750 ml, core
  cream: 250 ml
  yolk: egg-yolk 4
  sugar: 150 g
  starch: cornstarch 95 g
  vanilla: 1 tbsp, minor
  icing: icing-sugar 200 g
  passion: passion-fruit 2, optional
steps: { heat-oven: 200C, bake: 25, thicken: 10, set: 5h, glaze: 20 }
en:
  title: Vanilla slice
  bake: "Cut {the pastry} into two sheets to fit a {pan 22x22} tin. Prick them all over, sandwich them between two trays and bake for {time}, until deep golden."
  thicken: "Whisk {the yolk+sugar+starch} with {the cream} until smooth, then add {the milk+vanilla}. Whisk over a medium heat for {time}, until very thick and bubbling."
  set: "Lay one sheet in the lined tin, spread with the hot filling and press the other on top. Cool, then chill for {time}."
  glaze: "Mix {the icing} with [the pulp of {the passion}//a little water] and spread on top. Once set, cut with a serrated knife."
  tips: "Cut the top sheet into portions before laying it on, and the filling will not squeeze out when you slice."
es:
  title: Milhojas australiano de vainilla
  bake: "Corta {el pastry} en dos láminas del tamaño de un molde de {pan 22x22}. Pínchalas y hornéalas {time} entre dos bandejas, hasta que se doren bien."
  thicken: "Bate {el yolk+sugar+starch} con {el cream} y añade {el milk+vanilla}. Cuece {time} a fuego medio, batiendo, hasta que espese mucho y borbotee."
  set: "Pon una lámina en el molde forrado, extiende encima el relleno caliente y cúbrelo con la otra lámina. Deja enfriar el milhojas y refrigéralo {time}."
  glaze: "Mezcla {el icing} con [la pulpa {del passion}//un poco de agua] y extiende este glaseado por encima. Cuando se seque, corta el milhojas con un cuchillo de sierra."
  tips: "Corta la lámina de arriba en porciones antes de colocarla y el relleno no se saldrá al servir."
pt:
  title: Mil-folhas australiano de baunilha
  bake: "Corte {o pastry} em duas placas do tamanho de uma forma de {pan 22x22}. Fure-as com um garfo e asse-as entre duas assadeiras por {time}, até dourarem bem."
  thicken: "Bata {o yolk+sugar+starch} com {o cream}. Junte {o milk+vanilla}, leve ao fogo médio e mexa por {time}, até o creme engrossar bem e borbulhar."
  set: "Ponha uma placa na forma forrada, espalhe o recheio quente e cubra com a outra. Deixe esfriar e leve à geladeira por {time}."
  glaze: "Misture {o icing} com [a polpa {do passion}//um pouco de água] e espalhe por cima. Quando secar, corte com faca de serra."
  tips: "Corte a placa de cima em porções antes de a colocar, para o recheio não escapar ao servir."
pt-PT:
  bake: "Corte {o pastry} em duas placas do tamanho de uma forma de {pan 22x22}. Pique-as com um garfo e leve-as ao forno entre dois tabuleiros durante {time}, até ficarem bem douradas."
  glaze: "Misture {o icing} com [a polpa {do passion}//um pouco de água] e espalhe por cima. Quando secar, corte com uma faca de serrilha."
fr:
  title: Millefeuille australien à la vanille
  bake: "Découpez dans {le pastry} deux abaisses aux dimensions d'un moule de {pan 22x22}. Piquez-les et faites-les bien dorer {time} au four, entre deux plaques."
  thicken: "Fouettez {le yolk+sugar+starch} avec {le cream}, puis ajoutez {le milk+vanilla}. Fouettez {time} à feu moyen, jusqu'à ce que l'appareil soit très épais et bouillonne."
  set: "Posez une abaisse dans le moule chemisé, étalez l'appareil chaud et recouvrez-le de la seconde abaisse. Laissez refroidir et réfrigérez {time}."
  glaze: "Délayez {le icing} avec [la pulpe {du passion}//un peu d'eau] et étalez ce glaçage sur le dessus. Une fois le glaçage pris, coupez au couteau-scie."
  tips: "Prédécoupez l'abaisse du dessus avant de la poser : la garniture ne s'échappera pas à la coupe."
de:
  title: Australische Vanilleschnitten
  bake: "Aus {dem pastry} zwei Platten für eine Form ({pan 22x22}) schneiden. Einstechen und zwischen zwei Blechen {time} goldbraun backen."
  thicken: "{Den yolk+sugar+starch} mit {dem cream} glatt rühren, {den milk+vanilla} zugeben. Bei mittlerer Hitze {time} rühren, bis die Masse sehr dick ist und blubbert."
  set: "Eine Platte in die mit Backpapier ausgelegte Form legen, die heiße Masse aufstreichen, die zweite Platte auflegen und andrücken. Abkühlen lassen und {time} kalt stellen."
  glaze: "{Den icing} mit [dem ausgelöffelten Fruchtfleisch {vom passion}//wenig Wasser] zu einem Guss verrühren und auf die obere Platte streichen. Fest werden lassen und mit einem Sägemesser in Stücke schneiden."
  tips: "Die obere Platte vor dem Auflegen in Portionen teilen, dann quillt beim Schneiden nichts heraus."
it:
  title: Millefoglie australiana alla vaniglia
  bake: "Ricavate {dal pastry} due quadrati della misura di uno stampo da {pan 22x22}. Bucherellateli e dorateli in forno per {time} tra due teglie."
  thicken: "Sbattete {il yolk+sugar+starch} con {il cream} e unite {il milk+vanilla}. Mescolate {time} a fuoco medio, finché il composto è molto denso e sobbolle."
  set: "Mettete un quadrato nello stampo foderato, stendetevi la crema calda e coprite con l'altro. Fate raffreddare e lasciate in frigorifero per {time}."
  glaze: "Stemperate {il icing} con [la polpa {del passion}//poca acqua] e spalmate la glassa in superficie. Quando è asciutta, tagliate con un coltello seghettato."
  tips: "Dividete in porzioni il quadrato superiore prima di posarlo sulla crema: così il ripieno non uscirà al taglio."
