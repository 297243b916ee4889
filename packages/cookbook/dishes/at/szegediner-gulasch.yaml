home: [AT, DE, HU, CZ, SK]
family: stew
serves: 4
prep: 12
aka: [Szegediner Gulasch, Szegedinergulasch, székelygulyás, Krautfleisch]
items:
  pork: pork-shoulder 700 g, core, cubed
  kraut: sauerkraut 500 g, core, drained
  onion: 2, chopped
  garlic: 2 clove, minor, crushed
  paprika: 2 tbsp
  caraway: 1 tsp, minor
  fat: lard or oil 2 tbsp, minor
  water: 500 ml
  cream: sour-cream 150 g
  flour: or cornstarch 1 tbsp, minor
  salt: 1 tsp
steps: { fry: 8 + 5, stew: 40, cabbage: 40, bind: 4 }
en:
  title: Szegedin goulash
  aka: [pork and sauerkraut goulash]
  fry: "Fry {the onion} in {the fat} in a heavy pot over a medium heat for {time}, until golden. Add {the pork} and stir for {time2}."
  stew: "Off the heat, stir in {the paprika+garlic+caraway+salt}. Add {the water}, cover and simmer for {time}."
  cabbage: "Stir in {the kraut} and simmer for {time}, until the meat is tender and cooked through."
  bind: "Whisk {the cream+flour} with a ladleful of the sauce, stir in and simmer for {time}."
  serve: "With boiled {potato.pl} or {bread-dumpling}."
es:
  title: Gulash de Szeged
  aka: [gulash con chucrut]
  fry: "Dora {el onion} en una olla con {el fat} {time} a fuego medio. Añade {el pork} y remueve {time2}."
  stew: "Fuera del fuego, incorpora {el paprika+garlic+caraway+salt}. Agrega {el water}, tapa y guisa {time} a fuego suave."
  cabbage: "Añade {el kraut} y cuece {time} más, hasta que la carne esté tierna y bien hecha."
  bind: "Bate {el cream+flour} con un cucharón de la salsa, vierte la mezcla en la olla y cuece {time}."
  serve: "Con {potato.pl} cocidas o {bread-dumpling}."
pt:
  title: Goulash de Szeged
  aka: [goulash com chucrute]
  fry: "Doure {o onion} {no fat} por {time}, em fogo médio. Junte {o pork} e mexa por {time2}."
  stew: "Fora do fogo, junte {o paprika+garlic+caraway+salt} e mexa. Acrescente {o water}, tampe e cozinhe em fogo baixo por {time}."
  cabbage: "Junte {o kraut} e cozinhe por mais {time}, até a carne ficar macia e bem cozida."
  bind: "Bata {o cream+flour} com uma concha do molho, despeje na panela e cozinhe por {time}."
  serve: "Com {potato.pl} cozidas ou {bread-dumpling}."
pt-PT:
  cabbage: "Junte {o kraut} e cozinhe durante mais {time}, até a carne ficar tenra e bem cozida."
  bind: "Bata {o cream+flour} com uma concha do molho, deite a mistura no tacho e cozinhe durante {time}."
fr:
  title: Goulasch de Szeged
  aka: [goulasch à la choucroute]
  fry: "Dans une cocotte, faites dorer {le onion} {time} dans {le fat}, à feu moyen. Ajoutez {le pork} et remuez {time2}."
  stew: "Hors du feu, incorporez {le paprika+garlic+caraway+salt}. Versez {le water}, couvrez et laissez mijoter {time}."
  cabbage: "Ajoutez {le kraut} et poursuivez la cuisson {time}, jusqu'à ce que la viande soit fondante et cuite à cœur."
  bind: "Fouettez {le cream+flour} avec une louche de sauce, versez ce mélange dans la cocotte et laissez frémir {time}."
  serve: "Avec {du potato.pl} à l'eau ou {du bread-dumpling}."
de:
  title: Szegediner Gulasch
  aka: [Sauerkrautgulasch, Krautgulasch, Szegediner Krautfleisch]
  fry: "{Den onion} in einem schweren Topf {im fat} bei mittlerer Hitze {time} goldgelb rösten. {Den pork} {time2} mitbraten."
  stew: "Vom Herd ziehen und {den paprika+garlic+caraway+salt} einrühren. {Den water} angießen und zugedeckt {time} schmoren."
  cabbage: "{Den kraut} untermischen und weitere {time} schmoren, bis das Fleisch weich und durchgegart ist."
  bind: "{Den cream+flour} mit einer Kelle Sauce glatt rühren, in den Topf geben und {time} köcheln lassen."
  serve: "Dazu gekochte {potato.pl} oder {bread-dumpling}."
it:
  title: Gulasch di Szeged
  aka: [gulasch con crauti]
  fry: "Dorate {il onion} in casseruola {nel fat} per {time} a fuoco medio. Unite {il pork} e mescolate {time2}."
  stew: "Fuori dal fuoco aggiungete {il paprika+garlic+caraway+salt}. Versate {il water}, coprite e stufate {time}."
  cabbage: "Unite {il kraut} e proseguite la cottura per {time}, finché la carne è tenera e ben cotta."
  bind: "Stemperate {il cream+flour} con un mestolo di sugo, versate in pentola e fate sobbollire {time}."
  serve: "Con {potato.pl} lesse o {bread-dumpling}."
