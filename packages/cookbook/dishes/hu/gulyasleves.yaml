home: [HU, AT, DE]
family: soup
classic: true
serves: 4
prep: 15
aka: [gulyás, gulyásleves]
items:
  beef: stewing-beef 600 g, core, cubed
  onion: 2, chopped-fine
  fat: lard or oil 2 tbsp, minor
  paprika: 2 tbsp, core
  caraway: 1 tsp, minor
  garlic: 2 clove, minor, crushed
  tomato: 1, optional, diced
  bell: bell-pepper 1, diced
  carrot: 2, sliced
  potato: 500 g, peeled-diced
  water: 1.5 l
  salt: 1.5 tsp
steps: { soften: 10, sear: 5, simmer: 80, veg: 25 }
en:
  title: Hungarian goulash soup
  aka: [goulash soup, Hungarian goulash]
  soften: "Cook {the onion} in {the fat} in a large pot over a medium-low heat for {time}, until golden."
  sear: "Add {the beef} and stir over a high heat for {time}. Off the heat, stir in {the paprika+caraway+garlic}."
  simmer: "Add {the tomato+bell+salt+water}, cover and simmer for {time}, until the meat is nearly tender."
  veg: "Add {the carrot+potato} and simmer for {time}, until soft."
  tips: "Always take the pot off the heat before adding {the paprika}: scorching turns the soup bitter."
es:
  title: Sopa gulash húngara
  aka: [gulash húngaro, sopa goulash]
  soften: "Dora {el onion} en una olla con {el fat} {time} a fuego medio-bajo."
  sear: "Añade {el beef} y remueve {time} a fuego fuerte. Fuera del fuego, incorpora {el paprika+caraway+garlic}."
  simmer: "Agrega {el tomato+bell+salt+water}, tapa y cuece {time} a fuego suave, hasta que la carne esté casi tierna."
  veg: "Añade {el carrot+potato} y cuece {time}, hasta que todo esté blando."
  tips: "Aparta siempre la olla del fuego para añadir {el paprika}: si se quema, amarga."
pt:
  title: Sopa goulash húngara
  aka: [goulash húngaro]
  soften: "Doure {o onion} {no fat} por {time}, em fogo baixo."
  sear: "Junte {o beef} e mexa por {time} em fogo alto. Fora do fogo, misture {o paprika+caraway+garlic}."
  simmer: "Acrescente {o tomato+bell+salt+water}, tampe e cozinhe em fogo baixo por {time}, até a carne ficar quase macia."
  veg: "Junte {o carrot+potato} e cozinhe por {time}, até os legumes ficarem macios."
  tips: "Tire sempre a panela do fogo antes de juntar {o paprika}, pois {paprika=ele} fica {paprika=amargo} se queimar."
pt-PT:
  tips: "Retire sempre a panela do lume antes de juntar {o paprika}, pois fica {paprika=amargo} se queimar."
fr:
  title: Soupe goulasch hongroise
  aka: [goulasch hongrois]
  soften: "Dans une marmite, faites blondir {le onion} {time} dans {le fat}, à feu moyen-doux."
  sear: "Ajoutez {le beef} et remuez {time} à feu vif. Hors du feu, incorporez {le paprika+caraway+garlic}."
  simmer: "Ajoutez {le tomato+bell+salt+water}, couvrez et laissez frémir {time}, jusqu'à ce que la viande soit presque tendre."
  veg: "Ajoutez {le carrot+potato}, puis poursuivez la cuisson {time}, jusqu'à ce que tout soit fondant."
  tips: "Ajoutez toujours {le paprika} hors du feu, pour éviter {paprika=qu'il devienne/deviennent} {paprika|amer|amère|amers|amères}."
de:
  title: Ungarische Gulaschsuppe
  aka: [Gulaschsuppe, Kesselgulasch]
  soften: "{Den onion} in einem großen Topf {im fat} bei mäßiger Hitze {time} goldgelb dünsten."
  sear: "{Den beef} bei starker Hitze {time} mitbraten. Vom Herd ziehen und {den paprika+caraway+garlic} einrühren."
  simmer: "{Den tomato+bell+salt+water} zugeben und zugedeckt {time} köcheln lassen, bis das Fleisch fast weich ist."
  veg: "{Den carrot+potato} zugeben und in {time} weich garen."
  tips: "{Den paprika} nie anbrennen lassen, sonst wird die Suppe bitter."
it:
  title: Zuppa di gulasch ungherese
  aka: [gulasch ungherese]
  soften: "Fate imbiondire {il onion} {nel fat} per {time} a fuoco medio-basso."
  sear: "Unite {il beef} e mescolate {time} a fuoco vivo. Fuori dal fuoco aggiungete {il paprika+caraway+garlic}."
  simmer: "Unite {il tomato+bell+salt+water}, coprite e fate sobbollire {time}, finché la carne è quasi tenera."
  veg: "Aggiungete {il carrot+potato} e cuocete {time}, finché tutto è morbido."
  tips: "Unite sempre {il paprika} fuori dal fuoco: se brucia, diventa {paprika=amaro}."
