home: [MA, DZ, TN, FR]
family: flatbread
serves: 4
difficulty: medium
prep: 5
aka: [msemen, msemmen, rghaif, mlawi]
items:
  flour: 250 g, core
  semolina: 130 g, core
  water: 220 ml, lukewarm
  butter: 40 g, minor, melted
  oil: 4 tbsp
  salt: 1 tsp
steps: { knead: 12, rest: 25, fold: 15, cook: 4-5 + 15 }
en:
  title: Msemen
  aka: [Moroccan square flatbread, Moroccan pancakes]
  knead: "Knead {the flour}, three quarters of {the semolina}, {the salt} and {the water} for {time}, until very soft and elastic."
  rest: "Shape the dough into pieces the size of a golf ball, coat them with some of {the oil}, cover and leave to rest for {time}."
  fold: "On an oiled surface, press each ball out until you can see through it. Dab with {the butter}, sprinkle with the rest of {the semolina} and fold in thirds both ways to make a square."
  cook: "Flatten each square to twice its width and cook in a frying pan over a medium heat for {time}, turning several times, until golden and flaky."
  serve: "Hot, with {honey} or {jam}."
es:
  title: Msemen
  aka: [pan marroquí hojaldrado]
  knead: "Mezcla {el flour} con tres cuartas partes {del semolina}, {el salt} y {el water}. Amasa {time}, hasta que la masa esté muy blanda y elástica."
  rest: "Forma bolas del tamaño de una pelota de golf y úntalas con parte {del oil}. Tápalas y déjalas reposar {time}."
  fold: "Sobre la mesa aceitada, estira cada bola hasta que la masa quede casi transparente. Úntala con {el butter}, espolvoréala con el resto {del semolina} y pliégala en tres, primero a lo largo y luego a lo ancho, para formar un cuadrado."
  cook: "Aplana cada cuadrado hasta que doble su tamaño y cocínalo en una sartén a fuego medio durante {time}, dándole la vuelta varias veces, hasta que se dore."
  serve: "Caliente, con {honey} o {jam}."
pt:
  title: Msemen
  aka: [pão folhado marroquino]
  knead: "Sove {o flour}, três quartos {do semolina}, {o salt} e {o water} por {time}, até a massa ficar bem macia e elástica."
  rest: "Forme porções do tamanho de uma bola de golfe, unte-as com parte {do oil}, cubra e deixe descansar por {time}."
  fold: "Na bancada untada, estique cada bola até a massa ficar quase transparente. Pincele com {o butter}, polvilhe o restante {do semolina} e dobre em três nos dois sentidos, formando um quadrado."
  cook: "Achate cada quadrado até ficar com o dobro da largura e doure-o em uma frigideira, em fogo médio, por {time}, virando várias vezes."
  serve: "Quente, com {honey} ou {jam}."
pt-PT:
  rest: "Forme porções do tamanho de uma bola de golfe, unte-as com parte {do oil}, tape-as e deixe-as repousar durante {time}."
  fold: "Na bancada untada, estique cada bola até a massa ficar quase transparente. Pincele-a com {o butter}, polvilhe-a com o resto {do semolina} e dobre-a em três nos dois sentidos, formando um quadrado."
  cook: "Achate cada quadrado até ficar com o dobro da largura e aloure-o numa frigideira, em lume médio, durante {time}, virando-o várias vezes."
fr:
  title: Msemen
  aka: [crêpes feuilletées marocaines, crêpe marocaine]
  knead: "Pétrissez {le flour}, les trois quarts {du semolina}, {le salt} et {le water} {time}, jusqu'à ce que la pâte soit très souple et élastique."
  rest: "Formez des boules grosses comme des balles de golf, enduisez-les d'une partie {du oil}, couvrez et laissez reposer {time}."
  fold: "Sur un plan de travail huilé, étirez chaque boule jusqu'à ce que la pâte soit translucide. Badigeonnez-la {de butter}, saupoudrez-la du reste {du semolina} et pliez-la en trois dans les deux sens pour former un carré."
  cook: "Aplatissez chaque carré pour doubler sa largeur et faites-le dorer {time} à la poêle à feu moyen, en le retournant plusieurs fois."
  serve: "Bien chauds, avec {du honey} ou {du jam}."
de:
  title: Msemen
  aka: [marokkanische Blätterfladen]
  knead: "{Den flour}, drei Viertel {vom semolina}, {den salt} und {den water} {time} zu einem sehr weichen, elastischen Teig kneten."
  rest: "Aus dem Teig golfballgroße Kugeln formen, mit etwas {oil} einreiben und zugedeckt {time} ruhen lassen."
  fold: "Jede Kugel auf geölter Fläche hauchdünn ausziehen. Mit {dem butter} betupfen, mit dem Rest {vom semolina} bestreuen und von allen Seiten zu einem Quadrat falten."
  cook: "Die Quadrate flach drücken, bis sie doppelt so breit sind, und in der Pfanne bei mittlerer Hitze {time} unter mehrmaligem Wenden goldbraun backen."
  serve: "Heiß mit {honey} oder {jam}."
it:
  title: Msemen
  aka: [pane sfogliato marocchino]
  knead: "Impastate {il flour}, tre quarti {del semolina}, {il salt} e {il water} per {time}, finché l'impasto è molto morbido ed elastico."
  rest: "Formate sfere grandi come palline da golf, ungetele con parte {del oil}, coprite e fate riposare per {time}."
  fold: "Sul piano di lavoro unto allargate ogni pallina in una sfoglia quasi trasparente. Spennellatela con {il butter}, spolveratela con il resto {del semolina} e piegatela in tre, prima in un senso e poi nell'altro, in modo da ottenere un quadrato."
  cook: "Appiattite ogni quadrato fino a raddoppiarne la larghezza e doratelo in padella a fuoco medio per {time}, girando più volte."
  serve: "Caldi, con {honey} o {jam}."
