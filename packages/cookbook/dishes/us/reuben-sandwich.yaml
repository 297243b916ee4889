home: [US, CA]
family: sandwich
serves: 2
prep: 5
aka: [Reuben, Reuben sandwich]
items:
  mayonnaise: 3 tbsp
  ketchup: 1 tbsp, minor
  gherkin: 1, optional, chopped-fine
  bread: rye-bread 4 slice, core
  cheese: emmental 4 slice
  beef: pastrami 200 g, core, sliced-thin
  sauerkraut: 140 g, core, squeezed-dry
  butter: 20 g, minor, softened
steps: { build: 4, toast: 4 }
en:
  title: "Reuben sandwich"
  build: "Mix {the mayonnaise+ketchup+gherkin} and spread on {the bread}. Fill with {the cheese+beef+sauerkraut}, close and spread the outsides with {the butter}."
  toast: "Toast the sandwiches in a frying pan over a medium-low heat for {time} on each side, pressing them down, until crisp outside and melted inside."
  tips: "Cover the pan at first so that the middle heats through."
es:
  title: "Sándwich Reuben"
  build: "Mezcla {el mayonnaise+ketchup+gherkin} y unta {el bread} con esta salsa. Rellena los sándwiches con {el cheese+beef+sauerkraut}, ciérralos y úntalos por fuera con {el butter}."
  toast: "Dora cada sándwich en una sartén a fuego medio-bajo {time} por lado, presionando, hasta que el pan esté crujiente y el relleno, fundido."
  tips: "Tapa la sartén al principio para que se caliente el centro."
pt:
  title: "Sanduíche Reuben"
  build: "Misture {o mayonnaise+ketchup+gherkin} e passe {no bread}. Recheie com {o cheese+beef+sauerkraut}, feche e passe {o butter} por fora."
  toast: "Doure os sanduíches na frigideira, em fogo baixo, por {time} de cada lado, apertando-os, até o pão tostar e {o cheese} derreter."
  tips: "Tampe a frigideira no início, para o recheio aquecer bem."
pt-PT:
  build: "Misture {o mayonnaise+ketchup+gherkin} e barre {o bread} com este molho. Recheie as sanduíches com {o cheese+beef+sauerkraut}, feche-as e barre-as por fora com {o butter}."
  toast: "Aloure as sanduíches na frigideira, em lume brando, durante {time} de cada lado, apertando-as, até o pão tostar e {o cheese} derreter."
fr:
  title: "Sandwich Reuben"
  build: "Mélangez {le mayonnaise+ketchup+gherkin}, puis tartinez {le bread} de cette sauce. Garnissez la moitié des tranches avec {le cheese+beef+sauerkraut}, refermez les sandwichs et étalez {le butter} sur leurs faces extérieures."
  toast: "Faites dorer les sandwichs à la poêle à feu moyen-doux, {time} de chaque côté, en appuyant dessus."
  tips: "Couvrez la poêle en début de cuisson pour bien réchauffer la garniture."
de:
  title: "Reuben-Sandwich"
  build: "{Den mayonnaise+ketchup+gherkin} verrühren und auf {den bread} streichen. Mit {dem cheese+beef+sauerkraut} belegen, zuklappen und außen mit {dem butter} bestreichen."
  toast: "Die Sandwiches in der Pfanne bei mäßiger Hitze je Seite {time} knusprig braten, dabei andrücken."
  tips: "Anfangs einen Deckel auf die Pfanne legen, damit auch die Füllung heiß wird."
it:
  title: "Sandwich Reuben"
  build: "Mescolate {il mayonnaise+ketchup+gherkin} e spalmate la salsa {sul bread}. Farcite con {il cheese+beef+sauerkraut}, chiudete i sandwich e ungeteli all'esterno con {il butter}."
  toast: "Dorate i sandwich in padella a fuoco medio-basso, {time} per lato, premendoli con una paletta."
  tips: "All'inizio della cottura coprite la padella, così si scalda bene anche il ripieno."
