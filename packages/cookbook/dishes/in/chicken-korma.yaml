home: [IN, PK, GB, BD]
family: curry
serves: 4
prep: 10
aka: [korma, qorma, murgh korma]
items:
  main: boneless-chicken 600 g, core, bite-size
  yogurt: 200 g, core
  cashew: or ground-almond 60 g
  onion: 2, sliced-thin
  garlic: 3 clove, minor, grated
  ginger: 20 g, minor, grated
  cardamom: cardamom-pod 5, optional, crushed
  masala: garam-masala 2 tsp, minor
  ghee: or oil 3 tbsp
  water: 150 ml
  salt: 1 tsp
steps: { fry: 12, blend: 3, sear: 4, simmer: 18 }
en:
  title: Chicken korma
  fry: "Fry {the onion} in {the ghee} for {time}, until golden, and lift out, leaving the fat."
  blend: "Blend the fried {onion} with {the cashew+yogurt+water} until smooth."
  sear: "Fry {the main+cardamom+garlic+ginger} in the same pan for {time}, without browning."
  simmer: "Lower the heat, stir in the paste with {the masala+salt}, cover and simmer for {time}, until cooked through."
  tips: "Do not let the sauce boil, or it may split."
es:
  title: Pollo korma
  fry: "Dora {el onion} en {el ghee} {time} y {onion=retíralo}, dejando la grasa en la sartén."
  blend: "Tritura {el onion} con {el cashew+yogurt+water} hasta obtener una salsa fina."
  sear: "Saltea {el main+cardamom+garlic+ginger} {time} en la misma sartén, sin dorar."
  simmer: "Baja el fuego, añade la salsa con {el masala+salt}, tapa y cuece {time}, hasta que todo esté bien cocido."
  tips: "No dejes que la salsa hierva a borbotones, porque puede cortarse."
pt:
  title: Frango korma
  fry: "Doure {o onion} {no ghee} por {time} e {onion=retire-o}, deixando a gordura na panela."
  blend: "Triture {o onion} com {o cashew+yogurt+water} até obter uma pasta lisa."
  sear: "Refogue {o main+cardamom+garlic+ginger} na mesma panela por {time}, sem dourar."
  simmer: "Junte a pasta, {o masala+salt}. Tampe e deixe em fogo baixo por {time}, até tudo ficar bem cozido."
  tips: "Evite a fervura forte, porque o molho pode talhar."
fr:
  title: Poulet korma
  fry: "Faites dorer {le onion} {time} dans {le ghee} et {onion=retirez-le} en laissant le gras dans la sauteuse."
  blend: "Mixez finement {le onion} avec {le cashew+yogurt+water}."
  sear: "Faites revenir {le main+cardamom+garlic+ginger} {time} dans la même sauteuse, sans coloration."
  simmer: "Baissez le feu, ajoutez la sauce avec {le masala+salt}, couvrez et laissez frémir {time}, jusqu'à ce que {le main} {main=soit cuit} à cœur."
  tips: "Évitez l'ébullition, qui ferait trancher la sauce."
de:
  title: Chicken Korma
  aka: [Hähnchen-Korma]
  fry: "{Den onion} {time} {im ghee} goldbraun braten und herausheben."
  blend: "Anschließend mit {dem cashew+yogurt+water} zu einer feinen Paste pürieren."
  sear: "{Den main+cardamom+garlic+ginger} im verbliebenen Fett {time} hell anbraten."
  simmer: "Die Paste mit {dem masala+salt} einrühren und alles zugedeckt bei kleiner Hitze {time} köcheln lassen, bis {der main} gar {main=ist/sind}."
  tips: "Nicht sprudelnd kochen, sonst gerinnt die Sauce."
it:
  title: Pollo korma
  fry: "Dorate {il onion} {nel ghee} per {time} e {onion=toglietelo} dal tegame, lasciandovi il condimento."
  blend: "Frullate finemente {il onion} con {il cashew+yogurt+water}."
  sear: "Rosolate {il main+cardamom+garlic+ginger} nello stesso tegame per {time}, senza far colorire."
  simmer: "Abbassate il fuoco, unite la crema con {il masala+salt}, coprite e fate sobbollire per {time}, fino a cottura completa."
  tips: "Non fate bollire forte, altrimenti la salsa si separa."
variants:
  vegetarian:
    aka: [navratan korma]
    items: { main: "mixed-vegetables 650 g, core" }
    steps: { fry: 12, blend: 3, sear: 4, simmer: 10 }
    en: { title: Vegetable korma }
    es: { title: Korma de verduras }
    pt: { title: Korma de legumes }
    fr: { title: Korma de légumes }
    de: { title: Gemüse-Korma }
    it: { title: Korma di verdure }
