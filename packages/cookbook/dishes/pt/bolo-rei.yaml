home: [PT]
family: sweet-bread
classic: true
serves: 12
difficulty: medium
prep: 15
aka: [bolo-rei]
items:
  fruit: candied-fruit 280 g, core
  raisin: 70 g
  port: 60 ml, optional
  flour: 500 g, core
  yeast: 9 g, core
  milk: 160 ml, lukewarm
  sugar: 100 g
  salt: 1 tsp
  egg: 3, beaten
  butter: 100 g, softened
  nuts: 120 g, chopped
steps: { knead: 20, rise: 2h, shape: 10 + 60, heat-oven: "180C, during", bake: 30-35 }
en:
  title: "Bolo-rei"
  aka: [Portuguese king cake]
  knead: "Chop half of {the fruit} and mix with {the raisin+port}. Knead {the flour+yeast+milk+sugar+salt} with most of {the egg} until elastic. Work in {the butter}, then the chopped mixture and most of {the nuts}."
  shape: "Shape into a ring with a wide hole on a lined tray and leave for {time2}. Brush with the remaining {egg} and decorate with the rest of {the fruit+nuts}."
  bake: "Bake for {time}, until deep golden."
  tips: "A greased ramekin in the middle keeps the hole open."
es:
  title: "Bolo-rei portugués"
  knead: "Pica la mitad {del fruit} y {fruit=mézclalo} con {el raisin+port}. Amasa {el flour+yeast+milk+sugar+salt} con la mayor parte {del egg}. Incorpora {el butter}, la mezcla de frutas y la mayor parte {del nuts}."
  shape: "Forma una corona con un agujero amplio en una bandeja con papel de horno y déjala crecer {time2}. Píntala con el resto {del egg} y decórala con el resto {del fruit+nuts}."
  bake: "Hornea el bolo-rei {time}, hasta que esté bien dorado."
  tips: "Coloca un aro engrasado en el centro de la corona para que el agujero no se cierre."
pt:
  title: "Bolo-rei"
  knead: "Pique metade {do fruit} e misture com {o raisin+port}. Amasse {o flour+yeast+milk+sugar+salt} com a maior parte {do egg}. Incorpore {o butter}, as frutas maceradas e a maior parte {do nuts}."
  shape: "Modele a massa em forma de coroa, com um buraco largo no centro, coloque na assadeira forrada e deixe crescer por {time2}. Pincele com o restante {do egg} e decore com o que sobrou {do fruit+nuts}."
  bake: "Asse por {time}, até dourar bem."
  tips: "Coloque um aro untado no centro da coroa para que o buraco não se feche."
pt-PT:
  knead: "Pique metade {do fruit} e {fruit=misture-o} com {o raisin+port}. Amasse {o flour+yeast+milk+sugar+salt} com a maior parte {do egg}. Incorpore {o butter}, as frutas maceradas e a maior parte {do nuts}."
  shape: "Molde a massa em forma de coroa, com um buraco largo no centro, coloque-a num tabuleiro forrado e deixe-a levedar durante {time2}. Pincele-a com o resto {do egg} e decore-a com o que sobrou {do fruit+nuts}."
  bake: "Leve ao forno durante {time}, até o bolo ficar bem dourado."
fr:
  title: "Bolo-rei"
  aka: [couronne des rois portugaise]
  knead: "Hachez la moitié {du fruit} et mélangez-la avec {le raisin+port}. Pétrissez {le flour+yeast+milk+sugar+salt} avec la plus grande partie {du egg}. Incorporez {le butter}, les fruits macérés et la plus grande partie {du nuts}."
  shape: "Formez une large couronne sur une plaque et laissez lever {time2}. Dorez avec le reste {du egg} et décorez avec le reste {du fruit+nuts}."
  bake: "Enfournez {time}, jusqu'à ce que la couronne soit bien dorée."
  tips: "Placez un ramequin graissé au centre de la couronne pour que le trou ne se referme pas."
de:
  title: "Bolo-rei"
  aka: [portugiesischer Königskuchen]
  knead: "Die Hälfte {vom fruit} hacken und mit {dem raisin+port} mischen. {Den flour+yeast+milk+sugar+salt} mit dem Großteil {vom egg} zu einem elastischen Teig kneten. {Den butter}, die Fruchtmischung und den Großteil {vom nuts} einarbeiten."
  shape: "Den Teig auf einem Blech zu einem weiten Kranz formen und {time2} gehen lassen. Mit dem Rest {vom egg} bestreichen und mit dem Rest {vom fruit+nuts} belegen."
  bake: "Den Kranz {time} goldbraun backen."
  tips: "Ein gefettetes Förmchen in der Mitte hält das Loch offen."
it:
  title: "Bolo-rei"
  knead: "Tritate metà {del fruit} e mescolate con {il raisin+port}. Impastate {il flour+yeast+milk+sugar+salt} con gran parte {del egg}. Incorporate {il butter}, la frutta macerata e gran parte {del nuts}."
  shape: "Su una teglia formate con l'impasto una corona dal foro largo e fatela lievitare per {time2}. Spennellatela con il resto {del egg} e decoratela con il resto {del fruit+nuts}."
  bake: "Infornate per {time}, finché il dolce è ben dorato."
  tips: "Mettete uno stampino unto al centro della corona, così il foro non si chiude."
