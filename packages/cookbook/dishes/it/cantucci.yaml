home: [IT]
family: cookie
serves: 10
prep: 5
aka: [cantucci, cantuccini, biscotti di Prato]
items:
  flour: 280 g, core
  almond: 150 g, core, whole
  sugar: 170 g
  egg: 2, core
  butter: 30 g, optional, melted
  powder: baking-powder 1 tsp, minor
  zest: orange-zest or lemon-zest 1 tsp, optional
  salt: 1 pinch
steps: { heat-oven: 180C, dough: 6, logs: 22-25, slice: 10, dry: "12, 160C" }
en:
  title: "Cantucci"
  aka: [almond biscotti, biscotti]
  dough: "Stir {the egg+sugar+salt} together[ with {the butter+zest}]. Work in {the flour+powder}, then {the almond}, to make a stiff, sticky dough."
  logs: "With damp hands, shape into logs {4 cm} wide and set them well apart on a lined baking tray. Bake for {time}, until golden and firm."
  slice: "Cool for {time}, then cut on the diagonal into {15 mm} slices with a serrated knife."
  dry: "Lay cut side up and bake at {temp} for {time}, until dry. They harden as they cool."
  tips: "They keep for weeks in an airtight jar."
es:
  title: "Cantucci de almendra"
  aka: [biscotti de almendra, biscotti]
  dough: "Mezcla {el egg+sugar+salt}[ con {el butter+zest}]. Incorpora {el flour+powder} y después {el almond}, hasta tener una masa firme y pegajosa."
  logs: "Con las manos húmedas, forma barras de {4 cm} de ancho, bien separadas en una bandeja forrada. Hornea {time}, hasta que estén doradas y firmes."
  slice: "Cuando las barras hayan reposado {time}, córtalas en diagonal con un cuchillo de sierra, en rebanadas de {15 mm}."
  dry: "Colócalas con el corte hacia arriba y hornea {time} a {temp}, hasta que se sequen. Se endurecen al enfriarse."
  tips: "Se conservan semanas en un frasco hermético."
pt:
  title: "Cantucci de amêndoa"
  aka: [biscotti de amêndoa, biscotti]
  dough: "Misture {o egg+sugar+salt}[ com {o butter+zest}]. Incorpore {o flour+powder} e depois {o almond}, até obter uma massa firme e pegajosa."
  logs: "Com as mãos molhadas, forme rolos de {4 cm} de largura, bem afastados, em uma assadeira forrada. Asse por {time}, até dourar e firmar."
  slice: "Deixe os rolos amornarem por {time} e, com uma faca de serra, corte-os na diagonal em fatias de {15 mm}."
  dry: "Disponha as fatias deitadas na assadeira e asse a {temp} por {time}, até secarem. Elas endurecem ao esfriar."
  tips: "Os cantucci duram semanas em um frasco bem fechado."
pt-PT:
  slice: "Deixe amornar os rolos durante {time} e, com uma faca de serrilha, corte-os na diagonal em fatias de {15 mm}."
  dry: "Disponha as fatias deitadas no tabuleiro e leve-as ao forno a {temp} durante {time}, até secarem. Vão endurecer ao arrefecer."
fr:
  title: "Cantucci aux amandes"
  aka: [croquants italiens aux amandes, biscotti]
  dough: "Mélangez {le egg+sugar+salt}[ avec {le butter+zest}]. Incorporez {le flour+powder}, puis {le almond}, pour obtenir une pâte ferme et collante."
  logs: "Les mains humides, formez des boudins de {4 cm} de large, bien espacés sur une plaque chemisée. Enfournez {time}, jusqu'à ce qu'ils soient dorés et fermes."
  slice: "Laissez tiédir {time}, puis coupez en biais des tranches de {15 mm} au couteau-scie."
  dry: "Posez-les à plat et faites-les sécher {time} à {temp}. Elles durcissent en refroidissant."
  tips: "Les cantucci se gardent des semaines dans une boîte hermétique."
de:
  title: "Cantuccini"
  aka: [italienisches Mandelgebäck, Biscotti]
  dough: "{Den egg+sugar+salt}[ mit {dem butter+zest}] verrühren. {Den flour+powder}, dann {den almond} einarbeiten, bis ein fester, klebriger Teig entsteht."
  logs: "Mit feuchten Händen {4 cm} breite Rollen formen und mit Abstand auf ein Blech mit Backpapier legen. In {time} goldgelb und fest backen."
  slice: "{time} abkühlen lassen, dann mit dem Sägemesser schräg in {15 mm} dicke Scheiben schneiden."
  dry: "Die Scheiben mit der Schnittfläche nach oben bei {temp} noch {time} im Ofen trocknen. Beim Abkühlen werden sie hart."
  tips: "In einer dichten Dose halten sich die Cantuccini wochenlang."
it:
  title: "Cantucci alle mandorle"
  aka: [cantucci toscani, tozzetti]
  dough: "Mescolate {il egg+sugar+salt} in una ciotola[ con {il butter+zest}]. Incorporate {il flour+powder}, poi {il almond}, e lavorate finché l'impasto è sodo e un po' appiccicoso."
  logs: "Con le mani umide formate dei filoncini larghi {4 cm}, ben distanziati su una teglia foderata. Infornate per {time}, finché sono dorati e sodi."
  slice: "Fate intiepidire per {time}, poi tagliate in diagonale fette di {15 mm} con un coltello seghettato."
  dry: "Adagiatele sul lato del taglio e fatele biscottare per {time} a {temp}. I cantucci induriranno raffreddandosi."
  tips: "In una scatola di latta si conservano per settimane."
