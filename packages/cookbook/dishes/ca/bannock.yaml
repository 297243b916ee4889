home: [CA]
family: flatbread
serves: 6
prep: 3
aka: [bannock, bannique]
items:
  flour: 375 g, core
  baking-powder: 1 tbsp, core
  salt: 1 tsp
  water: 240 ml
  oil: 5 tbsp
steps: { mix: 4, fry: 8-10 + 10 }
en:
  title: Canadian bannock
  mix: "Mix {the flour+baking-powder+salt}. Stir in {the water} and half of {the oil}, knead very briefly and pat into a round {2 cm} thick."
  fry: "Prick all over and cook in the remaining {oil} in a heavy pan over a medium-low heat for {time} a side, until golden and hollow-sounding."
  tips: "The less you handle the dough, the softer it is."
  serve: "Warm, with {jam}."
es:
  title: Bannock canadiense
  mix: "Mezcla {el flour+baking-powder+salt}. Añade {el water} y la mitad {del oil}, amasa lo justo para unir los ingredientes y forma un disco de {2 cm} de grosor."
  fry: "Pínchalo con un tenedor y cocínalo en una sartén de fondo grueso con el resto {del oil}, {time} por lado a fuego medio-bajo, hasta que se dore y suene hueco al golpearlo."
  tips: "Cuanto menos trabajes la masa, más tierno quedará el pan."
  serve: "Tibio, con {jam}."
pt:
  title: Bannock do Canadá
  mix: "Misture {o flour+baking-powder+salt}. Junte {o water} e metade {do oil}, amasse rapidamente e forme um disco de {2 cm} de altura."
  fry: "Fure a massa com um garfo e doure-a no restante {do oil}, em uma frigideira de fundo grosso, em fogo baixo, por {time} de cada lado, até o bannock soar oco."
  tips: "Quanto menos você trabalhar a massa, mais macio fica o bannock."
  serve: "Morno, com {jam}."
pt-PT:
  tips: "Quanto menos trabalhar a massa, mais macio fica o bannock."
fr:
  title: Bannique
  aka: [banique]
  mix: "Mélangez {le flour+baking-powder+salt}. Ajoutez {le water} et la moitié {du oil}, pétrissez à peine et formez une galette de {2 cm} d'épaisseur."
  fry: "Piquez-la et faites-la dorer dans une poêle épaisse avec le reste {du oil}, {time} par face à feu moyen-doux, jusqu'à ce qu'elle sonne creux."
  tips: "Moins la pâte est travaillée, plus elle est tendre."
  serve: "Tiède, avec {du jam}."
de:
  title: Kanadisches Bannock
  mix: "{Den flour+baking-powder+salt} mischen. {Den water} und die Hälfte {vom oil} kurz unterkneten und einen {2 cm} dicken Fladen formen."
  fry: "Den Fladen einstechen und in einer schweren Pfanne im Rest {vom oil} bei mäßiger Hitze pro Seite {time} backen, bis er goldbraun ist und hohl klingt."
  tips: "Je weniger geknetet wird, desto lockerer wird das Brot."
  serve: "Warm mit {jam}."
it:
  title: Bannock canadese
  mix: "Mescolate {il flour+baking-powder+salt}. Unite {il water} e metà {del oil}, impastate appena e formate un disco alto {2 cm}."
  fry: "Bucherellatelo e cuocetelo in una padella pesante con il resto {del oil}, {time} per lato a fuoco medio-basso, finché è dorato e, battendolo, suona vuoto."
  tips: "Meno lavorate l'impasto, più resta morbido."
  serve: "Tiepido, con {jam}."
