home: [BR]
family: beans
serves: 4
prep: 6
aka: [tutu de feijão, tutu à mineira]
items:
  beans: pinto-bean or black-bean 500 g, core, drained
  flour: cassava-flour 60 g, core
  water: 450 ml
  bacon: 100 g, optional, diced-small
  onion: 1, chopped-fine
  garlic: 3 clove, minor, chopped-fine
  parsley: 2 tbsp, optional, chopped
  oil: 2 tbsp
  salt: to-taste
steps: { blend: 2, fry: 7, thicken: 8 }
en:
  title: Tutu de feijão
  aka: [Brazilian bean purée]
  blend: "Blend {the beans} with {the water} until almost smooth."
  fry: "Fry {the bacon+onion+garlic} in {the oil} over a medium heat for {time}, until golden. Add the purée and bring to a simmer."
  thicken: "Sprinkle in {the flour}, stirring constantly, and cook over a low heat for {time}, until the mixture drops softly from the spoon. Season with {salt}.[ Scatter with {the parsley}.]"
  tips: "Take the tutu off the heat while it is still a little loose, as it firms up on the plate."
  serve: "With {rice} and shredded {collard-greens}."
es:
  title: Tutu de feijão
  aka: [puré de frijoles brasileño]
  blend: "Tritura {el beans} con {el water} hasta obtener un puré casi liso."
  fry: "Dora {el bacon+onion+garlic} en {el oil} {time} a fuego medio. Añade el puré y lleva a ebullición."
  thicken: "Echa {el flour} en forma de lluvia, sin dejar de remover, y cuece {time} a fuego suave, hasta que el puré caiga lentamente de la cuchara. Ajusta de {salt}.[ Termina con {el parsley}.]"
  tips: "Deja el tutu algo líquido, porque sigue espesando en el plato."
  serve: "Con {rice} y {collard-greens} en tiras."
pt:
  title: Tutu de feijão
  aka: [tutu, tutu mineiro, virado de feijão]
  blend: "Triture {o beans} com {o water} no liquidificador até ficar quase liso."
  fry: "Doure {o bacon+onion+garlic} {no oil} em fogo médio por {time}. Junte {o beans} que triturou e deixe ferver."
  thicken: "Acrescente {o flour} em chuva, mexendo sem parar, e cozinhe em fogo baixo por {time}, até o tutu engrossar e cair devagar da colher. Acerte {o salt}.[ Finalize com {o parsley}.]"
  tips: "Retire do fogo ainda um pouco mole, pois o tutu engrossa no prato."
  serve: "Com {rice} e {collard-greens} refogada."
fr:
  title: Tutu de feijão
  aka: [purée de haricots brésilienne]
  blend: "Mixez {le beans} avec {le water} en une purée presque lisse."
  fry: "Faites dorer {le bacon+onion+garlic} {time} dans {le oil} à feu moyen. Ajoutez la purée et portez à frémissement."
  thicken: "Versez {le flour} en pluie sans cesser de remuer et laissez épaissir {time} à feu doux. Goûtez et ajoutez {du salt} si nécessaire.[ Parsemez {de parsley}.]"
  tips: "Arrêtez la cuisson quand la purée est encore un peu coulante : elle épaissit dans l'assiette."
  serve: "Avec {du rice} et {du collard-greens} en lanières."
de:
  title: Tutu de feijão
  aka: [brasilianisches Bohnenpüree]
  blend: "{Den beans} mit {dem water} fast glatt pürieren."
  fry: "{Den bacon+onion+garlic} {im oil} bei mittlerer Hitze {time} goldgelb braten. Das Püree zugeben und aufkochen."
  thicken: "{Den flour} unter ständigem Rühren einrieseln lassen und {time} sanft kochen, bis die Masse schwer vom Löffel fällt. Mit {salt} abschmecken.[ Mit {dem parsley} bestreuen.]"
  tips: "Das Püree lieber etwas weicher lassen, denn es dickt auf dem Teller nach."
  serve: "Mit {rice} und {collard-greens} in feinen Streifen."
it:
  title: Tutu de feijão
  aka: [purè di fagioli brasiliano]
  blend: "Frullate {il beans} con {il water} fino a ottenere una purea quasi liscia."
  fry: "Dorate {il bacon+onion+garlic} {nel oil} per {time} a fuoco medio. Unite la purea e portate a bollore."
  thicken: "Versate {il flour} a pioggia, mescolando sempre, e fate addensare per {time} a fuoco basso. Regolate di {salt}.[ Completate con {il parsley}.]"
  tips: "Lasciatelo un po' morbido, perché nel piatto si rassoda."
  serve: "Con {rice} e {collard-greens} a striscioline."
