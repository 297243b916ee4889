home: [ES]
family: potatoes
serves: 4
prep: 4
aka: [papas arrugadas, papas con mojo, mojo picón]
items:
  potato: new-potato or potato 800 g, core, scrubbed
  garlic: 4 clove
  chilli: dried-chilli 1, minor
  paprika: 1 tbsp
  cumin: 1 tsp, minor
  vinegar: 2 tbsp, minor
  oil: olive-oil 100 ml
  salt: to-taste
steps: { boil: 20, mojo: "6, during", dry: 5 }
en:
  title: Papas arrugadas with mojo picón
  aka: [Canarian potatoes, wrinkly potatoes]
  boil: "Barely cover {the potato} with water, add a big handful of {salt} and boil for {time}, until tender."
  mojo: "For the sauce, pound {the garlic+chilli+cumin} with a pinch of {salt}. Work in {the paprika+vinegar}, then {the oil}."
  dry: "Pour off the water and shake the pan over a low heat for {time}, until the skins wrinkle and turn white. Serve with the sauce."
  tips: "Choose small potatoes of equal size, with unbroken skins."
es:
  title: "{potato} arrugadas con mojo picón"
  boil: "Cubre apenas {el potato} con agua, añade un buen puñado de {salt} y cuece {time}, hasta que estén tiernas."
  mojo: "Para el mojo, machaca {el garlic+chilli+cumin} con una pizca de {salt}. Añade {el paprika+vinegar} y liga la salsa con {el oil}."
  dry: "Escurre {el potato} y déjalas en la olla {time} a fuego suave, sacudiéndola, hasta que la piel se arrugue y se vuelva blanquecina. Sírvelas con el mojo."
  tips: "Elige {potato.pl} pequeñas, de tamaño parecido y con la piel intacta."
pt:
  title: Papas arrugadas com mojo picón
  aka: [batatas das Canárias]
  boil: "Ponha {o potato} em uma panela com água apenas suficiente para cobrir. Junte um bom punhado de {salt} e cozinhe por {time}, até que {potato=fique/fiquem} {potato=macio}."
  mojo: "Para o molho, esmague {o garlic+chilli+cumin} com uma pitada de {salt}. Junte {o paprika+vinegar} e incorpore {o oil} aos poucos."
  dry: "Escorra a água e deixe {o potato} em fogo baixo por {time}, sacudindo a panela, até a casca enrugar e ficar esbranquiçada. Sirva com o molho."
  tips: "Escolha batatas pequenas, do mesmo tamanho e com a casca intacta."
pt-PT:
  boil: "Ponha {o potato} num tacho, só com a água suficiente para {potato|o|a|os|as} cobrir. Junte um bom punhado de {salt} e deixe cozer durante {time}, até que {potato=fique/fiquem} {potato=macio}."
  dry: "Escorra a água e deixe {o potato} em lume brando durante {time}, agitando o tacho, até a casca enrugar e ficar esbranquiçada. Sirva com o molho."
fr:
  title: Papas arrugadas au mojo picón
  aka: [pommes de terre canariennes]
  boil: "Couvrez {le potato} d'eau à hauteur, ajoutez une bonne poignée {de salt} et cuisez {time}, jusqu'à ce que la chair soit tendre."
  mojo: "Pilez {le garlic+chilli+cumin} avec une pincée {de salt}. Ajoutez {le paprika+vinegar}, puis montez la sauce en versant {le oil} en filet."
  dry: "Égouttez {le potato}, {potato=remettez-le} dans la casserole et secouez celle-ci {time} à feu doux, jusqu'à ce que leur peau se ride et blanchisse. Servez avec la sauce."
  tips: "Choisissez de petites pommes de terre, de même taille, à la peau intacte."
de:
  title: Papas arrugadas mit Mojo picón
  aka: [Runzelkartoffeln, kanarische Kartoffeln]
  boil: "{Den potato} knapp mit Wasser bedecken, eine gute Handvoll {salt} zugeben und {time} weich kochen."
  mojo: "Für die Sauce {den garlic+chilli+cumin} mit einer Prise {salt} im Mörser zerstoßen. Erst {den paprika+vinegar}, dann {den oil} einarbeiten."
  dry: "Das Kochwasser abgießen und den Topf bei schwacher Hitze {time} rütteln, bis die Schale runzlig und weiß wird. Mit der Sauce servieren."
  tips: "Kleine, gleich große Knollen mit unverletzter Schale wählen."
it:
  title: Papas arrugadas con mojo picón
  aka: [patate delle Canarie]
  boil: "Mettete {il potato} in pentola, {potato=copritelo} a filo con acqua, unite una bella manciata di {salt} e {potato=lessatelo} per {time}, finché sono tenere."
  mojo: "Per la salsa, pestate {il garlic+chilli+cumin} con un pizzico di {salt}. Unite {il paprika+vinegar} e legate con {il oil}."
  dry: "Scolate {il potato}, {potato=rimettetelo} in pentola e {potato=fatelo} asciugare per {time} a fuoco basso, scuotendo spesso, finché la buccia raggrinzisce e diventa bianca. Servite con la salsa."
  tips: "Scegliete {potato} piccole, tutte della stessa misura e con la buccia intatta."
