home: [US, CA]
family: sandwich
classic: true
serves: 2
prep: 2
aka: [grilled cheese, grilled cheese sandwich]
items:
  bread: sandwich-bread or bread 4 slice, core
  cheese: cheddar or gouda or cheese 120 g, core, grated
  butter: or mayonnaise 25 g
steps: { build: 2, fry: 3-4 + 3 }
en:
  title: Grilled cheese sandwich
  build: "Spread {the butter} on one side of each slice of {bread}, right to the edges. Sandwich {the cheese} between the slices, with the coated sides facing out."
  fry: "Cook in a frying pan over a medium-low heat for {time}, pressing lightly. Flip and cook for {time2}, until deep golden and melted inside."
  tips: "Cover the pan for a moment if the outside browns before the middle melts."
es:
  title: Sándwich de queso a la plancha
  aka: [sándwich de queso fundido, sándwich de queso]
  build: "Unta {el bread} con {el butter} por una sola cara, hasta los bordes. Forma los sándwiches con {el cheese} dentro y la cara untada hacia fuera."
  fry: "Dóralos en una sartén a fuego medio-bajo {time}, presionándolos un poco. Dales la vuelta y cocínalos {time2} más, hasta que el queso se derrita."
  tips: "Si el pan se dora antes de que se derrita el queso, tapa la sartén un momento."
pt:
  title: Queijo quente americano
  aka: [queijo quente, tosta de queijo]
  build: "Passe {o butter} em um dos lados de cada fatia, até a borda. Monte os sanduíches com {o cheese}, deixando o lado untado {do bread} para fora."
  fry: "Doure os sanduíches em uma frigideira, em fogo baixo, por {time}, apertando de leve. Vire-os e doure o outro lado por {time2}, até o recheio derreter."
  tips: "Tampe a frigideira um instante se o pão dourar antes de o recheio derreter."
pt-PT: { title: Tosta de queijo americana, build: "Barre um dos lados de cada fatia com {o butter}, até à borda. Monte as sanduíches com {o cheese}, deixando o lado barrado {do bread} para fora.", fry: "Aloure as sanduíches numa frigideira, em lume brando, durante {time}, pressionando ligeiramente. Vire-as e aloure o outro lado durante {time2}, até o recheio derreter." }
fr:
  title: Grilled cheese
  aka: [sandwich au fromage fondu]
  build: "Étalez {le butter} sur une face de chaque tranche {de bread}, jusqu'aux bords. Assemblez les tranches deux par deux, face tartinée à l'extérieur, en les garnissant {de cheese}."
  fry: "Faites dorer les sandwichs à la poêle {time} à feu moyen-doux en les pressant un peu, puis {time2} de l'autre côté, jusqu'à ce que {le cheese} {cheese=soit fondu}."
  tips: "Si {le bread} dore avant que {le cheese} ne fonde, couvrez la poêle un instant."
de:
  title: Grilled Cheese Sandwich
  aka: [Käsetoast aus der Pfanne, Käsesandwich]
  build: "{Den bread} auf einer Seite bis zum Rand mit {dem butter} bestreichen. Je zwei Scheiben mit {dem cheese} dazwischen so zusammensetzen, dass die bestrichenen Seiten außen liegen."
  fry: "Die Sandwiches in einer Pfanne bei mäßiger Hitze {time} braten und leicht andrücken. Wenden und {time2} braten, bis die Füllung geschmolzen ist."
  tips: "Kurz den Deckel auflegen, wenn das Sandwich bräunt, bevor die Füllung schmilzt."
it:
  title: Grilled cheese (toast al formaggio)
  aka: [toast al formaggio]
  build: "Spalmate {il butter} su un lato di ogni fetta di {bread}, fino ai bordi. Accoppiate le fette farcendole con {il cheese} e tenendo il lato unto all'esterno."
  fry: "Dorate i toast in padella a fuoco medio-basso per {time}, premendoli un poco, poi girateli e cuocete ancora per {time2}, finché il ripieno è filante."
  tips: "Se i toast si dorano prima che il ripieno sia fuso, coprite la padella per qualche istante."
