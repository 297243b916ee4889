home: [CA]
family: sandwich
serves: 4
prep: 5
aka: [hot chicken québécois, hot chicken sandwich]
items:
  chicken: cooked-chicken 400 g, core, pulled
  bread: sandwich-bread 8 slice, core
  pea: 200 g
  stock: chicken-stock 700 ml
  butter: 45 g
  flour: 45 g
  ketchup: 1 tbsp, optional
  paprika: 1 tsp, minor
steps: { sauce: 5 + 8, warm: 4, build: 3 }
en:
  title: Quebec hot chicken sandwich
  sauce: "Cook {the flour} in {the butter} for {time}, stirring, until brown. Whisk in {the stock+ketchup+paprika} and simmer for {time2}."
  warm: "Heat {the chicken} in a third of the sauce until piping hot. Boil {the pea} for {time} and drain."
  build: "Sandwich the meat between slices of {the bread}, pour the remaining sauce over the sandwiches and top with {the pea}."
  tips: "Use leftovers from a roast, and add their juices to the sauce. Serve on warm plates."
es:
  title: Hot chicken de Quebec
  sauce: "Tuesta {el flour} en {el butter} {time}, removiendo, hasta que se oscurezca. Añade {el stock+ketchup+paprika} sin dejar de batir y cuece la salsa {time2}."
  warm: "Calienta bien {el chicken} en un tercio de la salsa. Hierve {el pea} {time} y {pea=escúrrelo}."
  build: "Arma los sándwiches con {el bread} y la carne, báñalos con el resto de la salsa y pon {el pea} por encima."
  tips: "Aprovecha las sobras de un asado y añade el fondo de cocción a la salsa. Sirve en platos calientes."
pt:
  title: Hot chicken do Quebec
  sauce: "Toste {o flour} {no butter} por {time}, mexendo, até escurecer. Junte {o stock+ketchup+paprika}, mexendo com um batedor de arame, e cozinhe por {time2}."
  warm: "Aqueça bem {o chicken} em um terço do molho. Ferva {o pea} por {time} e escorra."
  build: "Monte os sanduíches com {o bread+chicken}, cubra com o restante do molho e finalize com {o pea}."
  tips: "Aproveite as sobras de um assado e junte o líquido dele ao molho. Sirva em pratos aquecidos."
pt-PT:
  title: "Hot chicken do Quebeque"
  build: "Monte as sanduíches com {o bread+chicken}, cubra-as com o resto do molho e termine com {o pea}."
  tips: "Aproveite as sobras de um assado e junte os seus sucos ao molho. Sirva em pratos aquecidos."
fr:
  title: Hot chicken québécois
  aka: [hot chicken]
  sauce: "Faites brunir {le flour} {time} dans {le butter} en remuant. Incorporez {le stock+ketchup+paprika} au fouet et laissez mijoter {time2}."
  warm: "Réchauffez bien {le chicken} dans un tiers de la sauce. Faites cuire {le pea} {time} à l'eau bouillante, puis {pea=égouttez-le}."
  build: "Répartissez la viande sur la moitié des tranches {de bread} et couvrez avec les autres. Nappez les sandwichs du reste de sauce et garnissez-les {de pea}."
  tips: "Utilisez les restes d'un rôti et ajoutez son jus à la sauce. Servez dans des assiettes chaudes."
de:
  title: Hot Chicken aus Québec
  sauce: "{Den flour} mit {dem butter} {time} unter Rühren braun rösten. {Den stock+ketchup+paprika} einrühren und {time2} köcheln lassen."
  warm: "{Den chicken} in einem Drittel der Sauce gut erhitzen. {Den pea} {time} kochen und abgießen."
  build: "{Den bread} mit dem Fleisch belegen, zusammenklappen, mit der übrigen Sauce übergießen und {den pea} daraufgeben."
  tips: "Das Gericht ist ideal für Bratenreste. Dann auch den Bratensaft mit in die Sauce geben. Am besten auf vorgewärmten Tellern servieren."
it:
  title: Hot chicken del Québec
  sauce: "Fate scurire {il flour} {nel butter} per {time}, mescolando. Incorporate con la frusta {il stock+ketchup+paprika} e cuocete per {time2}."
  warm: "Scaldate bene {il chicken} in un terzo della salsa. Lessate {il pea} per {time} e scolate."
  build: "Farcite {il bread} con la carne, coprite con la salsa rimasta e completate con {il pea}."
  tips: "Usate gli avanzi di un arrosto e unite il suo fondo alla salsa. Servite in piatti caldi."
