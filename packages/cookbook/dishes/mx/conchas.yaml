home: [MX, US]
family: sweet-bread
classic: true
serves: 10
difficulty: medium
prep: 10
aka: [conchas, conchas mexicanas]
items:
  flour: 500 g, core, for-dough
  yeast: 8 g, core
  sugar: 100 g
  salt: 1 tsp
  milk: 160 ml, lukewarm
  egg: 3, core
  butter: 90 g, softened
  top: flour 110 g, for-topping
  icing: icing-sugar 100 g
  fat: shortening or butter 100 g, for-topping
  vanilla: 1 tsp, optional
steps: { knead: 20, rise: 90, shape: 20 + 60, heat-oven: "180C, during", bake: 18-20 }
en:
  title: "Mexican conchas"
  aka: [Mexican sweet bread]
  knead: "For the dough, knead {the flour+yeast+sugar+salt+milk+egg} until smooth, then work in {the butter} until the dough is elastic and comes away from the sides of the bowl."
  shape: "Shape into fist-sized balls on lined trays. For the topping, mix {the top+icing+fat+vanilla} to a paste, pat into thin discs and lay one over each ball. Score a shell pattern and leave for {time2}, until doubled."
  bake: "Bake for {time}, until golden underneath and still pale on top."
  tips: "The discs of topping are easiest to flatten between two sheets of cling film."
es:
  title: "Conchas de vainilla"
  knead: "Amasa {el flour+yeast+sugar+salt+milk+egg}. Integra {el butter} y sigue amasando hasta que la masa esté elástica y se despegue de las manos."
  shape: "Forma bolas del tamaño de un puño y ponlas en bandejas forradas. Para la costra, mezcla {el top+icing+fat+vanilla}, haz discos finos con esta pasta y pon uno sobre cada bola. Marca el dibujo de concha con un cuchillo y deja reposar las bolas {time2}, hasta que doblen su tamaño."
  bake: "Hornea {time}, hasta que la base esté dorada y la costra siga pálida."
  tips: "Aplana los discos entre dos hojas de plástico para que no se peguen."
pt:
  title: "Conchas mexicanas"
  knead: "Sove {o flour+yeast+sugar+salt+milk+egg}. Incorpore {o butter} e continue a sovar até a massa ficar elástica e se soltar da tigela."
  shape: "Faça bolas do tamanho de um punho e ponha-as em assadeiras forradas. Para a cobertura, misture {o top+icing+fat+vanilla}. Abra essa pasta em discos finos e ponha um sobre cada bola. Risque com uma faca o desenho de uma concha e deixe crescer por {time2}, até dobrarem de volume."
  bake: "Asse por {time}, até a base dourar; a cobertura deve continuar clara."
  tips: "Estenda os discos entre duas folhas de plástico para não grudarem."
pt-PT:
  shape: "Faça bolas do tamanho de um punho e ponha-as em tabuleiros forrados. Para a cobertura, misture {o top+icing+fat+vanilla}. Estenda esta pasta em discos finos e ponha um sobre cada bola. Risque com uma faca o desenho de uma concha e deixe levedar durante {time2}, até duplicarem de volume."
  tips: "Estenda os discos entre duas folhas de película aderente, para não se colarem."
fr:
  title: "Conchas mexicaines"
  knead: "Pétrissez {le flour+yeast+sugar+salt+milk+egg}, puis incorporez {le butter} et continuez de pétrir jusqu'à ce que la pâte se décolle des parois."
  shape: "Façonnez des boules de la taille d'un poing et déposez-les sur des plaques. Pour le dessus, amalgamez {le top+icing+fat+vanilla}. Aplatissez cette pâte en disques fins et coiffez-en les boules. Striez le dessus au couteau et laissez lever {time2}, jusqu'à ce que les conchas doublent de volume."
  bake: "Enfournez {time} : le dessous doit dorer et la croûte rester claire."
  tips: "Aplatissez les disques sous du film alimentaire pour qu'ils ne collent pas."
de:
  title: "Mexikanische Conchas"
  knead: "{Den flour+yeast+sugar+salt+milk+egg} glatt kneten, dann {den butter} einarbeiten, bis sich der Teig von der Schüssel löst."
  shape: "Aus dem Teig faustgroße Kugeln formen und auf mit Backpapier belegte Bleche setzen. Für den Belag {den top+icing+fat+vanilla} verkneten, zu dünnen Scheiben formen und auf die Kugeln legen. Ein Fächermuster einritzen und die Conchas {time2} gehen lassen."
  bake: "Die Conchas {time} backen, bis die Unterseite goldbraun und die Kruste noch hell ist."
  tips: "Die Scheiben für den Belag am besten zwischen zwei Lagen Folie flach drücken."
it:
  title: "Conchas messicane"
  knead: "Impastate {il flour+yeast+sugar+salt+milk+egg}, poi incorporate {il butter} finché l'impasto è incordato."
  shape: "Formate delle palline grandi come un pugno e disponetele su teglie foderate. Per la copertura amalgamate {il top+icing+fat+vanilla}, formate dei dischi sottili e adagiateli sulle palline. Incideteli con un motivo a conchiglia e fate lievitare per {time2}, fino al raddoppio."
  bake: "Infornate per {time}: la base deve dorarsi e la crosta restare pallida."
  tips: "Appiattite i dischi della copertura tra due fogli di pellicola."
