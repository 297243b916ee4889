home: [IT, FR, US, DE, GB, AR]
family: empanada
serves: 4
prep: 8
aka: [calzone, pizza calzone, calzoni]
items:
  dough: pizza-dough 700 g, core, room-temperature
  mozzarella: 250 g, core, diced
  ricotta: 250 g
  ham: or salami 120 g, optional, strips
  tomato: passata 150 g
  oil: olive-oil 2 tbsp
  pepper: to-taste
steps: { heat-oven: 240C, stretch: 8, fill: 8, bake: 14-16 }
en:
  title: "Calzone"
  aka: [folded pizza]
  stretch: "Divide {the dough} into one piece per person and stretch each piece into a round {24 cm} across."
  fill: "Mash {the ricotta} with {pepper} and spread over half of each round, leaving a border. Add {the mozzarella+ham}, then a spoonful of {the tomato}, fold over and crimp tightly."
  bake: "Set on a lined baking tray, prick the tops and brush with {the oil} and the rest of {the tomato}. Bake for {time}, until puffed and well browned."
  tips: "Keep the edges of the dough clean and dry, or the calzones will open up in the oven."
es:
  title: "Calzone"
  aka: [pizza cerrada]
  stretch: "Divide {el dough} en porciones, una por persona, y estíralas en discos de {24 cm}."
  fill: "Aplasta {el ricotta} con {pepper} y extiende la mezcla sobre la mitad de cada disco, dejando el borde libre. Añade {el mozzarella+ham} y después una cucharada {del tomato}. Dobla los discos y séllalos bien."
  bake: "Pasa los calzones a una bandeja forrada, pincha la superficie y píntalos con {el oil} y el resto {del tomato}. Hornéalos {time}, hasta que se inflen y se doren."
  tips: "Mantén el borde limpio y seco, o el calzone se abrirá en el horno."
pt:
  title: "Calzone"
  aka: [pizza fechada]
  stretch: "Divida {o dough} em uma porção por pessoa e estenda cada uma em um disco de {24 cm}."
  fill: "Amasse {o ricotta} com {pepper} e espalhe sobre metade de cada disco, deixando a borda livre. Distribua {o mozzarella+ham} por cima e regue com uma colher {do tomato}. Dobre a massa sobre o recheio e feche bem."
  bake: "Passe os calzones para uma assadeira forrada, fure a parte de cima e pincele com {o oil} e o resto {do tomato}. Asse por {time}, até crescerem e dourarem bem."
  tips: "Mantenha a borda limpa e seca, senão o calzone abre no forno."
pt-PT:
  fill: "Esmague {o ricotta} com {pepper} e {ricotta=espalhe-o} sobre metade de cada disco, deixando a borda livre. Distribua {o mozzarella+ham} por cima e regue com uma colher {do tomato}. Dobre a massa sobre o recheio e feche bem."
fr:
  title: "Calzone"
  aka: [pizza chausson, pizza soufflée]
  stretch: "Divisez {le dough} en un pâton par personne et étirez chacun en un disque de {24 cm}."
  fill: "Écrasez {le ricotta} avec {du pepper} et {ricotta=étalez-le} sur la moitié de chaque disque, en laissant le bord libre. Ajoutez {le mozzarella+ham}, puis une cuillerée {de tomato}. Repliez la pâte et soudez bien les bords."
  bake: "Posez les chaussons sur une plaque tapissée de papier cuisson, piquez le dessus et badigeonnez-les avec {le oil} et le reste {du tomato}. Enfournez {time}, jusqu'à ce que la pâte soit gonflée et dorée."
  tips: "Gardez le bord propre et sec, sinon le chausson s'ouvrira à la cuisson."
de:
  title: "Calzone"
  aka: [Pizzatasche]
  stretch: "{Den dough} in Portionen teilen, eine pro Person, und jede zu einem runden Fladen von {24 cm} ausziehen."
  fill: "{Den ricotta} mit {pepper} verrühren und jeweils auf eine Hälfte der Fladen streichen, dabei einen Rand frei lassen. {Den mozzarella+ham} sowie je einen Löffel {tomato} daraufgeben. Die Fladen zuklappen und die Ränder fest zusammendrücken."
  bake: "Die Teigtaschen auf ein Blech mit Backpapier legen, oben einstechen und mit {dem oil} und dem Rest {vom tomato} bestreichen. In {time} kräftig braun backen."
  tips: "Der Rand muss sauber und trocken bleiben, sonst öffnet sich die Calzone im Ofen."
it:
  title: "Calzone al forno"
  aka: [calzone napoletano, pizza ripiena]
  stretch: "Dividete {il dough} in panetti, uno a testa, e stendeteli in dischi di {24 cm}."
  fill: "Lavorate {il ricotta} con un po' di {pepper} e spalmate la crema su metà di ogni disco, lasciando libero il bordo. Unite {il mozzarella+ham}, poi un cucchiaio di {tomato}, ripiegate e sigillate bene."
  bake: "Trasferite su una teglia foderata, bucate la superficie e spennellate con {il oil} e il resto {del tomato}. Infornate per {time}, finché i calzoni sono gonfi e ben dorati."
  tips: "Tenete il bordo pulito e asciutto, o il calzone si aprirà in cottura."
