home: [FR, MC]
family: pizza
serves: 6
prep: 15
aka: [pissaladière]
items:
  dough: pizza-dough 450 g, core
  onion: 1300 g, core, sliced-thin
  anchovy: 12, optional
  olive: black-olive 60 g
  thyme: 1 tsp, optional
  oil: olive-oil 5 tbsp
  salt: 0.5 tsp
steps: { stew: 40 + 15, spread: 15, heat-oven: 220C, bake: 20-25 }
en:
  title: Pissaladière
  aka: [Provençal onion tart]
  stew: "Cook {the onion} with {the oil+thyme+salt}, covered, over a low heat for {time}, then uncovered for {time2}, until soft, pale gold and dry."
  spread: "Press {the dough} out {5 mm} thick on an oiled baking tray, leave for {time} and cover with the topping."
  bake: "Arrange {the anchovy+olive} on top and bake for {time}, until the crust is golden underneath."
  tips: "Cook the topping until it is meltingly soft rather than brown, and spread it in a layer as thick as the base."
es:
  title: Pissaladière
  aka: [coca de cebolla de Niza]
  stew: "Cocina {el onion} con {el oil+thyme+salt} a fuego suave, {time} con tapa y {time2} sin ella, hasta que no quede líquido."
  spread: "Extiende {el dough} en una bandeja aceitada hasta que tenga {5 mm} de grosor, {dough=déjalo} reposar {time} y {dough=cúbrelo} con {el onion}."
  bake: "Reparte {el anchovy+olive} y hornea {time}, hasta que la base esté dorada por debajo."
  tips: "Deja que {el onion} {onion=se confite/confiten} sin llegar a tostarse y {onion=repártelo} en una capa tan gruesa como la masa."
pt:
  title: Pissaladière
  stew: "Cozinhe {o onion} com {o oil+thyme+salt} em fogo baixo por {time}, com a panela tampada. Destampe e cozinhe por mais {time2}, até {onion=ficar/ficarem} bem {onion=macio} e o líquido secar."
  spread: "Estenda {o dough} com {5 mm} de espessura em uma assadeira untada, espere {time} e cubra com o refogado."
  bake: "Distribua {o anchovy+olive} por cima e asse por {time}, até a massa dourar por baixo."
  tips: "{O onion} {onion=deve/devem} amolecer sem dourar. A camada de cobertura deve ficar tão grossa quanto a massa."
pt-PT:
  tips: "{O onion} {onion=deve/devem} amolecer sem alourar. A cobertura deve ficar tão grossa como a massa."
fr:
  title: Pissaladière
  stew: "Faites compoter {le onion} à feu doux avec {le oil+thyme+salt}, {time} à couvert puis {time2} à découvert, jusqu'à évaporation du jus."
  spread: "Étalez {le dough} sur une plaque huilée, à {5 mm} d'épaisseur. {dough=Laissez-le} reposer {time}, puis {dough=couvrez-le} de compotée."
  bake: "Disposez {le anchovy+olive} sur la pissaladière, puis enfournez-la pour {time}, jusqu'à ce que le dessous soit doré."
  tips: "La compotée doit blondir sans brunir, et former une couche aussi épaisse que la pâte."
de:
  title: Pissaladière
  aka: [provenzalischer Zwiebelkuchen]
  stew: "{Den onion} mit {dem oil+thyme+salt} bei kleiner Hitze zugedeckt {time} schmoren, dann offen {time2}, bis der Saft verdampft ist."
  spread: "{Den dough} auf einem geölten Blech {5 mm} dick ausziehen, {time} ruhen lassen und {den onion} darauf verteilen."
  bake: "Mit {dem anchovy+olive} belegen und {time} backen, bis der Boden unten goldbraun ist."
  tips: "{Den onion} ganz weich schmoren, aber nicht bräunen. Der Belag soll etwa so dick sein wie der Boden."
it:
  title: Pissaladière
  stew: "Stufate {il onion} con {il oil+thyme+salt} a fuoco basso, {time} con il coperchio e {time2} senza, finché il fondo è asciutto."
  spread: "Stendete {il dough} in una teglia unta, a uno spessore di {5 mm}. Fate riposare la base per {time} e copritela con {il onion}."
  bake: "Distribuite {il anchovy+olive} e infornate per {time}, finché la base è dorata sotto."
  tips: "Fate imbiondire {il onion} senza {onion=lasciarlo} scurire e stendetene uno strato alto quanto la base."
