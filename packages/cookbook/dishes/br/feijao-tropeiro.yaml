home: [BR]
family: beans
serves: 4
prep: 10
aka: [feijão tropeiro, tropeiro]
items:
  beans: pinto-bean 500 g, core, drained-rinsed
  flour: cassava-flour 100 g, core
  bacon: 120 g, diced
  sausage: calabresa or smoked-sausage 200 g, diced
  egg: 3
  onion: 1, chopped-fine
  garlic: 3 clove, minor, chopped-fine
  greens: collard-greens 100 g, optional, shredded
  oil: 1 tbsp
  salt: to-taste
steps: { meats: 6, soften: 6, beans: 3, finish: 3 }
en:
  title: Feijão tropeiro
  aka: [Brazilian cattle drover's beans]
  meats: "Fry {the bacon+sausage} in {the oil} in a wide pan for {time}, until well browned."
  soften: "Add {the onion+garlic} and cook until golden. Push to one side, crack in {the egg} and scramble into large, firm curds."
  beans: "Fold in {the beans+greens} and heat through for {time}, taking care not to crush the beans."
  finish: "Sprinkle in {the flour} and toss over a low heat for {time}, until the mixture is crumbly but still moist. Season with {salt}."
  serve: "With {rice} and {pork-crackling}."
es:
  title: Feijão tropeiro
  aka: [frijol tropeiro]
  meats: "Dora {el bacon+sausage} en {el oil} {time}, en una sartén amplia."
  soften: "En la misma sartén, sofríe {el onion+garlic}. Aparta todo a un lado, añade {el egg} y remueve hasta que {egg=cuaje/cuajen} en trozos grandes."
  beans: "Incorpora {el beans+greens} y calienta {time}, sin romper los granos."
  finish: "Echa {el flour} en forma de lluvia y remueve {time} a fuego suave, hasta que la mezcla quede suelta, pero húmeda. Ajusta de {salt}."
  serve: "Con {rice} y {pork-crackling}."
pt:
  title: Feijão tropeiro
  aka: [feijão tropeiro mineiro]
  meats: "Frite {o bacon+sausage} {no oil} por {time}, em uma panela larga, até dourar bem."
  soften: "Na mesma panela, refogue {o onion+garlic}. Afaste tudo para o lado, quebre {o egg} no espaço livre e mexa até {egg=firmar/firmarem}, deixando pedaços grandes."
  beans: "Junte {o beans+greens} e aqueça por {time}, sem amassar os grãos."
  finish: "Acrescente {o flour} aos poucos e misture em fogo baixo por {time}, até o tropeiro ficar soltinho, mas ainda úmido. Acerte {o salt}."
  serve: "Com {rice} e {pork-crackling}."
pt-PT:
  meats: "Num tacho largo, frite {o bacon+sausage} {no oil} durante {time}, até alourarem bem."
  soften: "No mesmo tacho, refogue {o onion+garlic}. Afaste tudo para o lado, parta {o egg} no espaço livre e {egg=mexa-o} até {egg=prender/prenderem}, deixando pedaços grandes."
  beans: "Junte {o beans+greens} e aqueça durante {time}, sem esmagar os grãos."
fr:
  title: Feijão tropeiro
  aka: [haricots des muletiers]
  meats: "Dans une grande sauteuse, faites rissoler {le bacon+sausage} {time} dans {le oil}."
  soften: "Ajoutez {le onion+garlic} et laissez dorer. Poussez le tout sur le côté, cassez {le egg} dans la sauteuse et {egg=brouillez-le} pour obtenir de gros morceaux bien cuits."
  beans: "Ajoutez {le beans+greens}, puis faites chauffer {time} en remuant délicatement pour ne rien écraser."
  finish: "Versez {le flour} en pluie et mélangez {time} à feu doux : le tout doit rester moelleux. Goûtez et ajoutez {du salt} si nécessaire."
  serve: "Avec {du rice} et {du pork-crackling}."
de:
  title: Feijão tropeiro
  aka: [brasilianische Bohnenpfanne]
  meats: "{Den bacon+sausage} in einer großen Pfanne {im oil} {time} kräftig anbraten."
  soften: "{Den onion+garlic} goldgelb mitbraten. Zur Seite schieben, {den egg} hineinschlagen und in großen Stücken stocken lassen."
  beans: "{Den beans+greens} vorsichtig unterheben und {time} erhitzen."
  finish: "{Den flour} einrieseln lassen und bei kleiner Hitze {time} wenden, bis alles locker, aber noch saftig ist. Mit {salt} abschmecken."
  serve: "Mit {rice} und {pork-crackling}."
it:
  title: Feijão tropeiro
  aka: [fagioli tropeiro]
  meats: "Rosolate {il bacon+sausage} {nel oil} per {time}, in una padella larga."
  soften: "Unite {il onion+garlic} e fate dorare. Spostate tutto di lato, rompete {il egg} in padella e {egg=strapazzatelo} grossolanamente, {egg=facendolo} rapprendere bene."
  beans: "Unite {il beans+greens} e scaldate {time}, mescolando con delicatezza."
  finish: "Versate {il flour} a pioggia e mescolate {time} a fuoco basso: il tutto deve restare sgranato ma umido. Regolate di {salt}."
  serve: "Con {rice} e {pork-crackling}."
variants:
  vegan:
    drop: [bacon, egg]
    items:
      sausage: smoked-tofu 250 g, diced
      oil: 5 tbsp
    en:
      title: Vegan feijão tropeiro
      meats: "Fry {the sausage} in {the oil} in a wide pan for {time}, until well browned."
      soften: "Add {the onion+garlic} and cook for {time}, until golden."
    es:
      title: Feijão tropeiro vegano
      meats: "Dora {el sausage} en {el oil} {time}, en una sartén amplia."
      soften: "Añade {el onion+garlic} y sofríe {time}."
    pt:
      title: Feijão tropeiro vegano
      meats: "Doure bem {o sausage} {no oil} por {time}, em uma panela larga."
      soften: "Junte {o onion+garlic} e refogue por {time}."
    pt-PT:
      title: "Feijão tropeiro vegan"
    fr:
      title: Feijão tropeiro végan
      meats: "Dans une grande sauteuse, faites rissoler {le sausage} {time} dans {le oil}."
      soften: "Ajoutez {le onion+garlic} et laissez dorer {time}."
    de:
      title: Veganer Feijão tropeiro
      meats: "{Den sausage} in einer großen Pfanne {im oil} {time} kräftig anbraten."
      soften: "{Den onion+garlic} {time} goldgelb mitbraten."
    it:
      title: Feijão tropeiro vegano
      meats: "Rosolate {il sausage} {nel oil} per {time}, in una padella larga."
      soften: "Unite {il onion+garlic} e fate dorare {time}."
