home: [US]
family: sandwich
serves: 2
prep: 6
aka: [tuna melt]
items:
  tuna: 160 g, core, drained
  mayonnaise: 3 tbsp
  celery: 1 stalk, optional, chopped-fine
  gherkin: 1, optional, chopped-fine
  bread: sandwich-bread 4 slice, core
  cheddar: 80 g, core, sliced-thin
  butter: 20 g, minor, softened
steps: { build: 4, toast: 4 }
en:
  title: "Tuna melt"
  build: "Mix {the tuna+mayonnaise+celery+gherkin}. Spread over half of {the bread}, top with {the cheddar} and close with the other slices. Spread the outsides with {the butter}."
  toast: "Toast the sandwiches in a frying pan over a medium-low heat for {time} on each side, until the outside is golden and the filling has melted."
  tips: "Press the fish dry first, or the sandwich will be soggy."
es:
  title: "Tuna melt"
  aka: [sándwich de atún y queso]
  build: "Mezcla {el tuna+mayonnaise+celery+gherkin}. Prepara los sándwiches con {el bread}, rellenándolos con esta mezcla y {el cheddar}, y úntalos por fuera con {el butter}."
  toast: "Dora cada sándwich en una sartén a fuego medio-bajo, {time} por lado, hasta que el queso se derrita."
  tips: "Escurre muy bien el pescado para que no empape el sándwich."
pt:
  title: "Tuna melt"
  aka: [tosta de atum]
  build: "Misture {o tuna+mayonnaise+celery+gherkin}. Monte os sanduíches, recheando {o bread} com essa pasta e {o cheddar}, e passe {o butter} do lado de fora."
  toast: "Doure os sanduíches em uma frigideira, em fogo baixo, por {time} de cada lado, até {o cheddar} derreter."
  tips: "Escorra muito bem o peixe para não encharcar o pão."
pt-PT:
  build: "Misture {o tuna+mayonnaise+celery+gherkin}. Monte as sanduíches, recheando {o bread} com esta pasta e {o cheddar}, e barre-as por fora com {o butter}."
fr:
  title: "Tuna melt"
  aka: [croque au thon]
  build: "Mélangez {le tuna+mayonnaise+celery+gherkin}. Garnissez-en la moitié des tranches {de bread}, ajoutez {le cheddar} et couvrez avec les autres. Étalez {le butter} sur les faces extérieures."
  toast: "Faites dorer les sandwichs à la poêle, {time} par face, à feu moyen-doux."
  tips: "Pressez bien le poisson pour ne pas détremper le pain."
de:
  title: "Tuna Melt"
  aka: [Thunfischtoast]
  build: "{Den tuna+mayonnaise+celery+gherkin} mischen. Die Hälfte {vom bread} mit der Masse bestreichen, mit {dem cheddar} belegen und die übrigen Scheiben auflegen. Die Sandwiches außen mit {dem butter} bestreichen."
  toast: "In der Pfanne bei mäßiger Hitze je Seite {time} goldbraun braten."
  tips: "Den Fisch gut ausdrücken, sonst weichen die Sandwiches durch."
it:
  title: "Tuna melt"
  aka: [toast al tonno]
  build: "Mescolate {il tuna+mayonnaise+celery+gherkin}. Farcite {il bread} con questo composto e con {il cheddar}, poi spalmate {il butter} sull'esterno dei sandwich."
  toast: "Fate dorare i sandwich in padella a fuoco medio-basso, {time} per lato."
  tips: "Sgocciolate bene {il tuna}, altrimenti il pane si inzuppa."
