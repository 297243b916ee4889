home: [MX]
family: pudding
serves: 8
prep: 10
aka: [capirotada]
items:
  bread: bread-roll 5, core, stale, sliced-thick
  butter: 50 g, melted
  panela: or brown-sugar 300 g, core
  water: 850 ml
  cinnamon: cinnamon-stick 2, minor
  clove: 3, optional
  raisin: 90 g
  peanut: 90 g
  cheese: cotija or chihuahua-cheese 120 g, optional, grated
steps: { heat-oven: 180C, toast: 12, syrup: "12, during", bake: 25 + 10 }
en:
  title: "Capirotada"
  aka: [Mexican bread pudding]
  toast: "Brush {the bread} with {the butter} and toast in the oven for {time}."
  syrup: "Simmer {the panela+cinnamon+clove} in {the water} for {time} and strain."
  bake: "Layer the slices in a deep dish with {the raisin+peanut+cheese}, soaking each layer with syrup. Bake covered for {time}, then uncovered for {time2}."
  tips: "Pour slowly, so that the top soaks up as much syrup as the bottom."
es:
  title: "Capirotada"
  toast: "Unta {el bread} con {el butter} y {bread=tuéstalo} {time} en el horno."
  syrup: "Hierve {el panela+cinnamon+clove} en {el water} durante {time} y cuela el almíbar."
  bake: "Coloca las rebanadas por capas en una fuente honda, alternándolas con {el raisin+peanut+cheese}, y baña cada capa con el almíbar. Hornea {time} con la fuente tapada y {time2} más sin tapar."
  tips: "Vierte el almíbar despacio para que también se empape la capa de arriba."
pt:
  title: "Capirotada"
  toast: "Pincele {o bread} com {o butter} e toste no forno por {time}."
  syrup: "Ferva {o panela+cinnamon+clove} {no water} por {time} e coe."
  bake: "Em um refratário fundo, faça camadas com as fatias tostadas, {o raisin+peanut+cheese}, regando cada camada com a calda. Cubra e asse por {time}; descubra e asse por mais {time2}."
  tips: "Despeje a calda devagar, para que as fatias de cima também a absorvam."
pt-PT:
  toast: "Pincele {o bread} com {o butter} e {bread=torre-o} no forno durante {time}."
  bake: "Num recipiente fundo, faça camadas com as fatias torradas, {o raisin+peanut+cheese}, regando cada camada com a calda. Tape e leve ao forno durante {time}; destape e deixe cozer durante mais {time2}."
fr:
  title: "Capirotada"
  toast: "Badigeonnez les tranches {de bread} avec {le butter} et faites-les griller {time} au four."
  syrup: "Faites frémir {le panela+cinnamon+clove} {time} dans {le water} et filtrez."
  bake: "Alternez les tranches avec {le raisin+peanut+cheese} dans un plat creux, en arrosant chaque couche de sirop. Enfournez {time} à couvert, puis {time2} à découvert."
  tips: "Versez le sirop lentement pour bien imbiber la couche du dessus."
de:
  title: "Capirotada"
  toast: "{Den bread} mit {dem butter} bestreichen und {time} im Ofen rösten."
  syrup: "{Den panela+cinnamon+clove} {time} {im water} köcheln lassen und den Sirup durch ein Sieb gießen."
  bake: "Die gerösteten Scheiben mit {dem raisin+peanut+cheese} in eine tiefe Form schichten, dabei jede Lage mit Sirup tränken. {time} abgedeckt und {time2} offen backen."
  tips: "Den Sirup langsam angießen, damit sich auch die obere Lage vollsaugt."
it:
  title: "Capirotada"
  toast: "Spennellate le fette di {bread.sg} con {il butter} e tostatele in forno per {time}."
  syrup: "Fate sobbollire {il panela+cinnamon+clove} {nel water} per {time} e filtrate."
  bake: "Alternate le fette con {il raisin+peanut+cheese} in una pirofila, bagnando ogni strato di sciroppo. Coprite e infornate per {time}, poi scoprite e proseguite per {time2}."
  tips: "Versate lo sciroppo lentamente, così si inzuppa anche la superficie."
