home: [FR, BE, GB]
family: tart
serves: 6
difficulty: medium
prep: 15
aka: [tarte Tatin, tatin]
items:
  apple: 1200 g, core, peeled-wedges
  pastry: puff-pastry or shortcrust-pastry 250 g, core
  sugar: 130 g, keep
  butter: 70 g
steps: { caramel: 7, stew: 15, heat-oven: 190C, bake: 35, turn: 10 }
en:
  title: Tarte Tatin
  aka: [upside-down apple tart]
  caramel: "Melt {the sugar} in a {pan 24} ovenproof frying pan over a medium heat, without stirring, until amber. Off the heat, stir in {the butter}."
  stew: "Pack in {the apple} very tightly and cook over a medium-low heat for {time}, until the juices are syrupy."
  bake: "Cut {the pastry} into a round, lay it over the fruit, tuck in the edge and prick it with a fork. Bake for {time}, until deep golden."
  turn: "Let the tart stand for {time}, then cover the pan with a rimmed plate and turn it over. Wear oven gloves, as the syrup is scalding hot."
  tips: "Choose a firm variety that keeps its shape, such as Golden Delicious."
es:
  title: Tarta Tatin
  aka: [tatin de manzana, tarta invertida de manzana]
  caramel: "Funde {el sugar} a fuego medio y sin remover en una sartén de {pan 24} apta para horno, hasta que tome color ámbar. Fuera del fuego, incorpora {el butter}."
  stew: "Coloca {el apple} sobre el caramelo, sin dejar huecos, y cocina {time} a fuego medio-bajo, hasta que el líquido tenga consistencia de almíbar."
  bake: "Cubre la fruta con un disco de {pastry}, mete el borde hacia dentro y pínchalo con un tenedor. Hornea {time}, hasta que se dore bien."
  turn: "Espera {time}, tapa la sartén con un plato y da la vuelta a la tarta. Usa guantes, porque el almíbar quema."
  tips: "Elige una variedad de {apple.sg} firme, que no se deshaga, como la golden."
pt:
  title: Tarte Tatin
  aka: [torta tatin, torta invertida de maçã]
  caramel: "Em uma frigideira de {pan 24} que possa ir ao forno, derreta {o sugar} em fogo médio, sem mexer, até obter um caramelo cor de âmbar. Fora do fogo, incorpore {o butter}."
  stew: "Arrume {o apple} sobre o caramelo, sem deixar espaços, e cozinhe em fogo baixo por {time}, até a calda engrossar."
  bake: "Cubra a fruta com um disco {do pastry}, dobre a borda para dentro e faça alguns furos com um garfo. Asse por {time}, até dourar bem."
  turn: "Espere {time}, cubra a frigideira com um prato e vire para desenformar. Use luvas, porque a calda quente pode causar queimaduras."
  tips: "Escolha {apple.pl} de polpa firme, que não se desmanchem no cozimento."
pt-PT:
  tips: "Escolha {apple.pl} de polpa firme, que não se desfaçam na cozedura."
fr:
  title: Tarte Tatin
  aka: [tatin de pommes, tarte renversée aux pommes]
  caramel: "Dans une poêle de {pan 24} allant au four, faites fondre {le sugar} à feu moyen sans remuer, jusqu'à obtenir une couleur ambrée. Hors du feu, incorporez {le butter}."
  stew: "Rangez {le apple} dans la poêle en {apple|le|la|les|les} serrant bien et laissez cuire {time} à feu moyen-doux, jusqu'à ce que le jus soit sirupeux."
  bake: "Couvrez les fruits d'un disque {de pastry}, rentrez-en le bord dans la poêle et piquez-le à la fourchette. Enfournez pour {time}, jusqu'à ce que la pâte soit bien dorée."
  turn: "Attendez {time}, puis posez un plat sur la poêle et retournez la tarte. Protégez vos mains avec des gants : le jus est brûlant."
  tips: "Choisissez une variété qui se tient à la cuisson, comme la reine des reinettes ou la golden."
de:
  title: Tarte Tatin
  aka: [gestürzter Apfelkuchen]
  caramel: "{Den sugar} in einer ofenfesten Pfanne ({pan 24}) bei mittlerer Hitze ohne Rühren bernsteinfarben schmelzen. Vom Herd nehmen und {den butter} einrühren."
  stew: "{Den apple} dicht an dicht einschichten und bei mäßiger Hitze {time} garen, bis der Saft sirupartig ist."
  bake: "{Den pastry} rund zuschneiden, auf {den apple} legen und am Rand nach unten drücken. Den Teig mehrmals einstechen und die Tarte {time} goldbraun backen."
  turn: "Die Tarte {time} ruhen lassen und auf eine Platte stürzen. Dabei Ofenhandschuhe tragen, denn der Sirup ist sehr heiß."
  tips: "Eine feste Apfelsorte nehmen, die nicht zerfällt, etwa Braeburn."
it:
  title: Tarte Tatin
  aka: [tatin di mele, torta di mele rovesciata]
  caramel: "In una padella da {pan 24} adatta al forno sciogliete {il sugar} a fuoco medio, senza mescolare, fino a ottenere un colore ambrato. Fuori dal fuoco unite {il butter}."
  stew: "Disponete {il apple} senza lasciare spazi e cuocete {time} a fuoco medio-basso, finché il succo è sciropposo."
  bake: "Coprite con un disco di {pastry}, rimboccate il bordo e bucherellate. Infornate per {time}, fino a piena doratura."
  turn: "Aspettate {time}, coprite la padella con un piatto e capovolgetela usando i guanti da forno, perché il caramello scotta."
  tips: "Scegliete mele sode che tengano la cottura, come le golden."
