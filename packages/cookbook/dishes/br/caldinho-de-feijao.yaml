home: [BR]
family: soup
serves: 4
prep: 8
aka: [caldinho de feijão, caldo de feijão]
items:
  beans: black-bean or pinto-bean 600 g, core, drained
  stock: vegetable-stock 650 ml
  bacon: 100 g, optional, diced-small
  onion: 120 g, chopped
  garlic: 3 clove, minor, chopped
  oil: 1 tbsp
  green: spring-onion 2, optional, sliced-thin
  salt: to-taste
steps: { fry: 9, simmer: 10 }
en:
  title: "Caldinho de feijão"
  aka: [Brazilian bean soup]
  fry: "Heat {the oil} in a large saucepan.[ Fry {the bacon} in it until crisp, then lift out.] Add {the onion+garlic} and fry until golden."
  simmer: "Blend {the beans+stock} until smooth, pour into the pan and simmer for {time}. Season with {salt} and serve in cups[ with {the bacon+green}]."
  tips: "For the silky texture you get in Brazilian bars, pass the soup through a sieve."
es:
  title: "Caldinho de feijão"
  fry: "Calienta {el oil}[, dora {el bacon} y {bacon=retíralo}]. Sofríe {el onion+garlic} hasta que tomen color."
  simmer: "Tritura {el beans} con {el stock}, vierte la mezcla en la olla y cuece {time}. Ajusta de {salt} y sirve el caldinho en tazas[ con {el bacon+green}]."
  tips: "Cuélalo para que quede tan fino como el de los bares de Brasil."
pt:
  title: "Caldinho de feijão"
  fry: "Aqueça {o oil}[, doure {o bacon} e reserve]. Refogue {o onion+garlic} até dourar."
  simmer: "Triture {o beans+stock} até obter um creme liso, despeje na panela e cozinhe por {time}. Acerte {o salt} e sirva em copinhos[ com {o bacon+green}]."
  tips: "Passe o caldinho pela peneira para que fique bem liso, como o de boteco."
pt-PT:
  simmer: "Triture {o beans+stock} até obter um creme liso, deite-o no tacho e cozinhe durante {time}. Retifique {o salt} e sirva em copinhos[ com {o bacon+green}]."
  tips: "Coe o caldinho por um passador, para que fique bem liso, como o dos bares brasileiros."
fr:
  title: "Caldinho de feijão"
  fry: "Faites chauffer {le oil} dans une casserole[, faites-y dorer {le bacon}, puis {bacon=réservez-le}]. Faites blondir {le onion+garlic} dans cette casserole."
  simmer: "Mixez {le beans+stock}, versez dans la casserole et laissez frémir {time}. Rectifiez l'assaisonnement en {salt} et servez dans des tasses[ avec {le bacon+green}]."
  tips: "Passez la soupe au tamis pour obtenir une texture soyeuse."
de:
  title: "Caldinho de feijão"
  fry: "{Den oil} erhitzen[, {den bacon} darin knusprig braten und herausnehmen]. {Den onion+garlic} im Topf goldgelb braten."
  simmer: "{Den beans+stock} fein pürieren, zugießen und {time} köcheln lassen. Mit {salt} abschmecken und in Tassen[ mit {dem bacon+green}] servieren."
  tips: "Durch ein Sieb gestrichen wird die Suppe samtig."
it:
  title: "Caldinho de feijão"
  fry: "Scaldate {il oil} in una pentola[, rosolate {il bacon} e {bacon=tenetelo} da parte]. Dorate {il onion+garlic}."
  simmer: "Frullate {il beans} con {il stock}, versate la crema nella pentola e cuocete per {time}. Regolate di {salt} e servite in tazza[ con {il bacon+green}]."
  tips: "Passatelo al colino per renderlo vellutato."
