home: [BR, PT, ES]
family: sandwich
classic: true
serves: 2
prep: 2
aka: [misto quente, tosta mista, sándwich mixto]
items:
  bread: sandwich-bread 4 slice, core
  ham: 4 slice, core
  cheese: mozzarella or gouda or cheese 100 g, core, sliced-thin
  butter: 20 g, minor, softened
steps: { build: 2, toast: 3 + 3 }
en:
  title: "Misto quente"
  aka: [ham and cheese toastie]
  build: "Make sandwiches with {the bread}, filling them with {the ham+cheese}, and spread the outsides with {the butter}."
  toast: "Toast the sandwiches in a frying pan over a medium-low heat for {time} on each side, pressing them down, until golden outside and melted inside."
  tips: "A lid helps the middle to melt before the outside darkens."
es:
  title: "Sándwich mixto"
  aka: [bikini, tostado de jamón y queso]
  build: "Prepara los sándwiches con {el bread}, {el ham} y {el cheese}, y úntalos por fuera con {el butter}."
  toast: "Dóralos en una sartén a fuego medio-bajo, {time} por lado, presionándolos un poco, hasta que el queso se derrita."
  tips: "Tapa la sartén para que el queso se derrita antes de que el pan se tueste demasiado."
pt:
  title: "Misto-quente"
  build: "Recheie {o bread} com {o ham+cheese} e passe {o butter} por fora."
  toast: "Doure na frigideira em fogo baixo por {time} de cada lado, apertando, até o recheio derreter."
  tips: "Tampe a frigideira: assim, o recheio derrete sem que o pão queime."
fr:
  title: "Misto quente"
  aka: [sandwich grillé jambon-fromage]
  build: "Garnissez la moitié des tranches {de bread} avec {le ham+cheese}, refermez les sandwichs et étalez {le butter} sur leurs faces extérieures."
  toast: "Faites dorer les sandwichs à la poêle à feu moyen-doux, {time} de chaque côté, en appuyant dessus."
  tips: "Couvrez la poêle pour aider {le cheese} à fondre."
de:
  title: "Schinken-Käse-Toast"
  build: "Die Hälfte der Brotscheiben mit {dem ham+cheese} belegen und mit dem Rest {vom bread} bedecken. Die Toasts außen mit {dem butter} bestreichen."
  toast: "In der Pfanne bei mäßiger Hitze je Seite {time} goldbraun braten, dabei andrücken."
  tips: "Mit Deckel schmilzt die Füllung schneller."
it:
  title: "Toast prosciutto e formaggio"
  build: "Farcite {il bread} con {il ham+cheese} e spalmate {il butter} all'esterno."
  toast: "Dorate il toast in padella a fuoco medio-basso, {time} per lato, premendo."
  tips: "Se coprite la padella con un coperchio, {il cheese} fonde prima."
pt-PT: { title: Tosta mista, build: "Recheie {o bread} com {o ham+cheese} e {bread=barre-o} por fora com {o butter}.", toast: "Leve {o bread} {bread=recheado} à frigideira e {bread=aloure-o} em lume brando durante {time} de cada lado, pressionando com uma espátula, até o queijo derreter." }
