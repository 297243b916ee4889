home: [BR]
family: flatbread
classic: true
serves: 6
prep: 15
aka: [esfiha, esfirra, sfiha]
items:
  flour: 500 g, core
  yeast: 7 g, core
  sugar: 1 tbsp, minor
  water: 290 ml, lukewarm
  oil: 4 tbsp
  salt: 2 tsp
  meat: ground-beef 450 g, core
  onion: 1, chopped-fine
  tomato: 2, seeded-chopped, keep
  lime: lime-juice or lemon-juice 2 tbsp, minor
  spice: baharat or allspice 1 tsp, optional
steps: { knead: 10, rise: 60, fill: 20, heat-oven: "240C, during", bake: 12-15 }
en:
  title: "Brazilian beef esfihas"
  knead: "Knead {the flour+yeast+sugar+water+oil} with half of {the salt} for {time}, until smooth."
  fill: "Mix {the meat+onion+tomato+lime+spice} with the remaining {salt} and drain in a sieve. Divide the dough into small balls and press each into a {10 cm} round with a raised rim. Cover with a thin layer of the filling."
  bake: "Arrange on trays and bake for {time}, until the rims are golden and the meat is cooked through."
  tips: "Squeeze as much liquid as you can out of the filling, or the bases will be soggy."
es:
  title: "Esfihas de carne"
  aka: [fatay, empanadas árabes]
  knead: "Amasa durante {time} {el flour+yeast+sugar+water+oil} con la mitad {del salt}."
  fill: "Mezcla {el meat+onion+tomato+lime+spice} con el resto {del salt} y escurre este relleno. Divide la masa en bolitas y aplánalas en discos de {10 cm}, con el borde algo más grueso. Cúbrelos con una capa fina de relleno."
  bake: "Hornea {time}, hasta que el borde se dore y la carne esté bien cocida."
  tips: "Exprime bien el relleno para que no moje la base."
pt:
  title: "Esfiha de carne"
  aka: [esfiha aberta, esfirra de carne]
  knead: "Sove {o flour+yeast+sugar+water+oil} com metade {do salt} por {time}."
  fill: "Misture {o meat+onion+tomato+lime+spice} com o restante {do salt} e escorra na peneira. Divida a massa em bolinhas, abra-as em discos de {10 cm}, deixando a borda mais alta, e cubra com uma camada fina de recheio."
  bake: "Asse por {time}, até a borda dourar e a carne ficar bem cozida."
  tips: "Esprema bem o recheio para não encharcar a massa."
pt-PT:
  fill: "Misture {o meat+onion+tomato+lime+spice} com o restante {do salt} e deixe escorrer num passador. Divida a massa em bolinhas, estenda-as em discos de {10 cm}, deixando a borda mais alta, e cubra-os com uma camada fina de recheio."
  bake: "Leve ao forno durante {time}, até à borda dourar e a carne ficar bem cozinhada."
fr:
  title: "Sfihas à la viande"
  knead: "Pétrissez {le flour+yeast+sugar+water+oil} {time} avec la moitié {du salt}."
  fill: "Mélangez {le meat+onion+tomato+lime+spice} avec le reste {du salt}, puis égouttez cette farce. Aplatissez de petites boules de pâte en disques de {10 cm}, en formant un léger rebord, et garnissez-les d'une fine couche de farce."
  bake: "Enfournez {time}, jusqu'à ce que les bords soient dorés et la viande cuite à cœur."
  tips: "Pressez bien la farce pour ne pas détremper la pâte."
de:
  title: "Brasilianische Esfihas"
  knead: "{Den flour+yeast+sugar+water+oil} mit der Hälfte {vom salt} {time} zu einem glatten Teig kneten."
  fill: "{Den meat+onion+tomato+lime+spice} mit dem Rest {vom salt} mischen und in einem Sieb abtropfen lassen. Den Teig zu Kugeln formen und zu {10 cm} großen Fladen mit leicht erhöhtem Rand drücken. Die Füllung dünn darauf verteilen."
  bake: "{time} backen, bis der Rand goldbraun und das Fleisch durchgegart ist."
  tips: "Die Füllung gut ausdrücken, sonst weicht der Boden durch."
it:
  title: "Sfiha di carne"
  knead: "Impastate {il flour+yeast+sugar+water+oil} con metà {del salt} per {time}."
  fill: "Mescolate {il meat+onion+tomato+lime+spice} con il resto {del salt} e fate scolare il ripieno in un colino. Dividete l'impasto in palline, schiacciatele in dischi di {10 cm} con il bordo rialzato e copriteli con un sottile strato di ripieno."
  bake: "Infornate per {time}, finché il bordo è dorato e la carne è ben cotta."
  tips: "Strizzate bene il ripieno, altrimenti bagnerà la base."
