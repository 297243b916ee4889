home: [US, MX, GB, FR, ES, CA]
family: wrap
classic: true
serves: 4
prep: 10
aka: [fajitas]
items:
  filling: chicken-breast or chicken-thigh or skirt-steak 500 g, core, strips
  lime: or lemon 1, minor, juiced
  cumin: 1.5 tsp, minor
  paprika: 2 tsp, minor
  garlic: 2 clove, optional, grated
  salt: 1 tsp
  oil: 3 tbsp
  peppers: bell-pepper 3, core, strips
  onion: 1, sliced
  tortilla: flour-tortilla or corn-tortilla 8, core
  sour-cream: 120 g, optional, to-serve
steps: { season: 2, char: 6, sear: 7, wrap: 3 }
en:
  title: Tex-Mex fajitas
  aka: [chicken fajitas]
  season: "Toss {the filling} with {the cumin+paprika+garlic+salt}, plus half of {the oil}."
  char: "Fry {the peppers+onion} in the rest of {the oil} over a very high heat for {time}, until charred at the edges, and lift out."
  sear: "Sear {the filling} for {time}, until browned and cooked through. Return the vegetables to the pan and add the juice of {the lime}."
  wrap: "Warm {the tortilla} in a dry pan and fill at the table[, topping with {the sour-cream}]."
  tips: "Cook in batches if the pan is crowded, so that the filling sizzles rather than steams."
  serve: "With {guacamole}."
es:
  title: Fajitas tex-mex
  aka: [fajitas de pollo]
  season: "Mezcla {el filling} con {el cumin+paprika+garlic+salt} y añade la mitad {del oil}."
  char: "Saltea {el peppers+onion} {time} a fuego muy fuerte en el resto {del oil}, hasta que se tuesten los bordes, y retira las verduras de la sartén."
  sear: "Dora {el filling} {time}, hasta que {filling=esté bien cocido}. Devuelve las verduras a la sartén y rocía con el zumo {del lime}."
  wrap: "Calienta {el tortilla} en una sartén seca y {tortilla=llévalo} a la mesa para que cada comensal {tortilla|lo|la|los|las} rellene[ y añada {el sour-cream}]."
  tips: "Si la sartén queda muy llena, cocina por tandas: el relleno debe dorarse, no cocerse en su jugo."
  serve: "Con {guacamole}."
pt:
  title: Fajitas tex-mex
  aka: [fajitas de frango]
  season: "Misture {o filling} com {o cumin+paprika+garlic+salt} e junte metade {do oil}."
  char: "Salteie {o peppers+onion} no restante {do oil}, em fogo alto, por {time}, até tostar as bordas, e retire."
  sear: "Doure {o filling} por {time}, até {filling=estar/estarem} bem {filling=cozido}. Devolva os legumes à frigideira e regue com o suco {do lime}."
  wrap: "Aqueça {o tortilla} em uma frigideira seca e recheie à mesa[, com {o sour-cream} por cima]."
  tips: "Não encha a frigideira: o recheio deve dourar sem soltar água."
  serve: "Com {guacamole}."
pt-PT:
  char: "Salteie {o peppers+onion} no resto {do oil}, em lume forte, durante {time}, até as pontas ficarem tostadas, e reserve."
  sear: "Aloure {o filling} durante {time}, até {filling=estar/estarem} bem {filling=cozinhado}. Volte a pôr os legumes na frigideira e regue com o sumo {do lime}."
  wrap: "Aqueça {o tortilla} numa frigideira sem gordura e {tortilla=recheie-o} à mesa[, com {o sour-cream} por cima]."
fr:
  title: Fajitas tex-mex
  aka: [fajitas au poulet]
  season: "Mélangez {le filling} avec {le cumin+paprika+garlic+salt}, ainsi que la moitié {du oil}."
  char: "Faites sauter {le peppers+onion} {time} à feu très vif dans le reste {du oil}, puis réservez."
  sear: "Saisissez {le filling} {time}, jusqu'à ce que tout soit doré et cuit à cœur. Remettez les légumes et arrosez du jus {du lime}."
  wrap: "Réchauffez {le tortilla} à sec dans une poêle et {tortilla=garnissez-le} à table[, en ajoutant {le sour-cream}]."
  tips: "Ne surchargez pas la poêle : la garniture doit griller, pas bouillir."
  serve: "Avec {du guacamole}."
de:
  title: Tex-Mex-Fajitas
  aka: [Hähnchen-Fajitas]
  season: "{Den filling} mit {dem cumin+paprika+garlic+salt} sowie der Hälfte {vom oil} mischen."
  char: "{Den peppers+onion} im Rest {vom oil} bei sehr starker Hitze {time} braten, bis die Ränder dunkel werden, und herausnehmen."
  sear: "{Den filling} {time} scharf braten, bis alles gebräunt und durchgegart ist. Das Gemüse und den Saft {vom lime} zugeben."
  wrap: "{Den tortilla} in einer trockenen Pfanne erwärmen und am Tisch füllen[, dazu {den sour-cream} reichen]."
  tips: "Die Pfanne nicht zu voll machen, sonst dünsten die Zutaten, statt zu braten."
  serve: "Mit {guacamole}."
it:
  title: Fajitas tex-mex
  aka: [fajitas di pollo]
  season: "Mescolate {il filling} con {il cumin+paprika+garlic+salt}, unendo metà {del oil}."
  char: "Saltate {il peppers+onion} nel resto {del oil} a fuoco vivissimo per {time}, poi togliete le verdure dalla padella."
  sear: "Rosolate {il filling} per {time}, finché {filling=è/sono} {filling=dorato} e ben {filling=cotto}. Rimettete in padella le verdure e bagnate con il succo {del lime}."
  wrap: "Scaldate {il tortilla} in una padella senza condimento e {tortilla=farcitelo} a tavola[, completando con {il sour-cream}]."
  tips: "Non riempite troppo la padella: gli ingredienti devono rosolare, non lessarsi."
  serve: "Con {guacamole}."
variants:
  vegan:
    items: { filling: "portobello or mushroom 500 g, core, sliced-thick" }
    en: { title: Veggie fajitas, aka: [mushroom fajitas] }
    es: { title: Fajitas vegetarianas }
    pt: { title: Fajitas vegetarianas }
    fr: { title: Fajitas végétariennes }
    de: { title: Vegetarische Fajitas }
    it: { title: Fajitas vegetariane }
