home: [IN, GB, PK]
family: curry
serves: 4
prep: 12
aka: [rogan josh, roghan josh]
items:
  lamb: lamb-shoulder or goat 800 g, core, chunks
  yogurt: 200 g, core, beaten
  onion: 2, chopped-fine
  garlic: 4 clove, minor, grated
  ginger: ground-ginger 2 tsp, minor
  paprika: 1.5 tbsp, minor
  fennel: fennel-seed 2 tsp, optional, ground
  cardamom: cardamom-pod 5, optional
  masala: garam-masala 2 tsp, minor
  oil: 4 tbsp
  water: 350 ml
  salt: 1 tsp
steps: { brown: 8 + 8, spice: 6, simmer: 80 }
en:
  title: Lamb rogan josh
  aka: [lamb curry, mutton curry]
  brown: "Brown {the lamb} in {the oil}[ with {the cardamom}] for {time}. Add {the onion+garlic} and fry for {time2}, until golden."
  spice: "Lower the heat and stir in {the paprika+ginger+fennel+salt}. Add {the yogurt} a spoonful at a time, letting each one be absorbed before adding the next."
  simmer: "Add {the water}, cover and simmer for {time}, until the meat is tender and red oil rises to the top. Stir in {the masala}."
  serve: "With {basmati-rice}."
es:
  title: Cordero rogan josh
  aka: [curry de cordero]
  brown: "Dora {el lamb} en {el oil}[ con {el cardamom}] {time}. Añade {el onion+garlic} y sofríe {time2}."
  spice: "Baja el fuego y agrega {el paprika+ginger+fennel+salt}. Incorpora {el yogurt} cucharada a cucharada, removiendo bien."
  simmer: "Vierte {el water}, tapa y cuece {time}, hasta que la carne esté tierna y aparezca un aceite rojo en la superficie. Añade {el masala}."
  serve: "Con {basmati-rice}."
pt:
  title: Rogan josh
  aka: [curry de cordeiro, caril de borrego]
  brown: "Doure {o lamb} {no oil}[ com {o cardamom}] por {time}. Junte {o onion+garlic} e refogue por {time2}."
  spice: "Em fogo baixo, acrescente {o paprika+ginger+fennel+salt}. Incorpore {o yogurt}, uma colherada de cada vez, mexendo bem."
  simmer: "Junte {o water}, tampe e cozinhe por {time}, até a carne ficar macia e um óleo vermelho subir à superfície. Acrescente {o masala} e mexa."
  serve: "Com {basmati-rice}."
fr:
  title: Agneau rogan josh
  aka: [curry d'agneau]
  brown: "Faites dorer {le lamb} {time} dans {le oil}[ avec {le cardamom}]. Ajoutez {le onion+garlic}, puis poursuivez la cuisson {time2}."
  spice: "Baissez le feu et ajoutez {le paprika+ginger+fennel+salt}. Incorporez {le yogurt} cuillerée par cuillerée."
  simmer: "Versez {le water}, couvrez et laissez mijoter {time}, jusqu'à ce que la viande soit tendre et qu'une huile rouge affleure. Ajoutez {le masala}."
  serve: "Avec {du basmati-rice}."
de:
  title: Rogan Josh mit Lamm
  aka: [Lammcurry]
  brown: "{Den lamb}[ mit {dem cardamom}] {time} {im oil} anbraten. {Den onion+garlic} {time2} goldgelb mitbraten."
  spice: "Bei kleiner Hitze {den paprika+ginger+fennel+salt} einrühren. {Den yogurt} löffelweise zugeben und nach jedem Löffel kurz einkochen lassen."
  simmer: "{Den water} angießen und zugedeckt {time} schmoren, bis das Fleisch zart ist und sich rotes Öl absetzt. {Den masala} einrühren."
  serve: "Mit {basmati-rice}."
it:
  title: Agnello rogan josh
  aka: [curry di agnello]
  brown: "Rosolate {il lamb} {nel oil}[ con {il cardamom}] per {time}. Unite {il onion+garlic} e fate dorare per {time2}."
  spice: "Abbassate il fuoco e aggiungete {il paprika+ginger+fennel+salt}. Incorporate {il yogurt} un cucchiaio alla volta."
  simmer: "Versate {il water}, coprite e cuocete per {time}, finché la carne è tenera e l'olio, ormai rosso, affiora in superficie. Unite {il masala}."
  serve: "Con {basmati-rice}."
