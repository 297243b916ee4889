home: [HU, AT, CZ, US]
family: stew
serves: 4
prep: 10
aka: [paprikás csirke, csirkepaprikás, paprikash]
items:
  chicken: chicken-pieces 1.1 kg, core
  onion: 2, chopped-fine
  paprika: 2 tbsp, core, keep
  bell: bell-pepper 1, diced
  tomato: 1, optional, diced
  cream: sour-cream 200 g
  flour: or cornstarch 1 tbsp, minor
  fat: lard or oil 2 tbsp, minor
  water: 250 ml
  salt: 1.25 tsp
steps: { soften: 8 + 5, stew: 40, finish: 3 }
en:
  title: Chicken paprikash
  aka: [paprika chicken]
  soften: "Soften {the onion} in {the fat} over a medium heat for {time}. Add {the chicken} and cook for {time2}, turning, until lightly browned."
  stew: "Off the heat, stir in {the paprika}, then {the bell+tomato+water+salt}. Cover and simmer for {time}, until tender and cooked through."
  finish: "Whisk {the cream+flour} with a ladleful of the hot sauce, stir into the pot and simmer for {time}."
  serve: "With {spaetzle} and {cucumber.sg} salad."
es:
  title: Pollo paprikash
  aka: [pollo a la húngara, pollo a la páprika]
  soften: "Sofríe {el onion} en {el fat} {time} a fuego medio. Añade {el chicken} y {chicken=dóralo} ligeramente durante {time2}."
  stew: "Fuera del fuego, agrega {el paprika} y luego {el bell+tomato+water+salt}. Vuelve a poner la olla al fuego, tápala y guisa {time}, hasta que la carne esté tierna y bien hecha."
  finish: "Bate {el cream+flour} con un cucharón de salsa caliente, vierte la mezcla en la olla y cuece {time}."
  serve: "Con {spaetzle} y ensalada de {cucumber.sg}."
pt:
  title: Frango paprikash
  aka: [frango à húngara]
  soften: "Refogue {o onion} {no fat} por {time}, em fogo médio. Junte {o chicken} e doure de leve por {time2}."
  stew: "Fora do fogo, misture {o paprika}. Junte {o bell+tomato+water+salt}, tampe e cozinhe em fogo baixo por {time}, até a carne ficar macia e bem cozida."
  finish: "Bata {o cream+flour} com uma concha do molho quente, despeje na panela e cozinhe por {time}."
  serve: "Com {spaetzle} e salada de {cucumber.sg}."
pt-PT:
  finish: "Bata {o cream+flour} com uma concha do molho quente, deite a mistura no tacho e cozinhe durante {time}."
fr:
  title: Poulet au paprika à la hongroise
  aka: [poulet au paprika]
  soften: "Dans une cocotte, faites fondre {le onion} {time} dans {le fat}, à feu moyen. Ajoutez {le chicken} et {chicken=faites-le} légèrement dorer {time2}."
  stew: "Hors du feu, ajoutez {le paprika}, puis {le bell+tomato+water+salt}. Remettez sur le feu, couvrez et laissez mijoter {time}, jusqu'à ce que la viande soit cuite à cœur."
  finish: "Fouettez {le cream+flour} avec une louche de sauce chaude, versez ce mélange dans la cocotte et laissez frémir {time}."
  serve: "Avec {du spaetzle} et une salade {de cucumber.sg}."
de:
  title: Ungarisches Paprikahuhn
  aka: [Paprikahendl, Paprikahähnchen, Hähnchenpaprikasch]
  soften: "{Den onion} {im fat} bei mittlerer Hitze {time} dünsten. {Den chicken} zugeben und {time2} hell anbraten."
  stew: "Den Topf vom Herd nehmen und {den paprika} einrühren, dann {den bell+tomato+water+salt} zugeben. Zugedeckt {time} schmoren, bis das Fleisch weich und durchgegart ist."
  finish: "{Den cream+flour} mit einer Kelle heißer Sauce glatt rühren, in den Topf geben und {time} köcheln lassen."
  serve: "Dazu {spaetzle} und {cucumber~salat}."
it:
  title: "Pollo alla paprika all'ungherese"
  aka: [pollo alla paprika]
  soften: "Fate appassire {il onion} {nel fat} per {time} a fuoco medio. Unite {il chicken} e fate colorire {time2}."
  stew: "Fuori dal fuoco aggiungete {il paprika}, poi {il bell+tomato+water+salt}. Coprite e stufate {time}, finché la carne è tenera e ben cotta."
  finish: "Stemperate {il cream+flour} con un mestolo di sugo caldo, versate in pentola e fate sobbollire {time}."
  serve: "Con {spaetzle} e insalata di {cucumber}."
