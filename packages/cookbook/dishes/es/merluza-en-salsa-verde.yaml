home: [ES]
family: fish
serves: 4
prep: 8
aka: [merluza en salsa verde, merluza a la vasca]
items:
  fish: hake or white-fish 700 g, core
  clam: 250 g, optional, scrubbed
  pea: 80 g, optional
  garlic: 3 clove, chopped-fine
  parsley: 4 tbsp, core, chopped-fine
  flour: or cornstarch 1 tbsp, minor
  wine: white-wine 100 ml, minor
  stock: fish-stock 250 ml
  oil: olive-oil 4 tbsp
  salt: 0.5 tsp
steps: { fry: 2 + 1, sauce: 4, poach: 6-8, finish: 1 }
en:
  title: Basque hake in green sauce
  fry: "Warm {the garlic} in {the oil} in a wide pan for {time}, without browning. Stir in {the flour} and cook for {time2}."
  sauce: "Stir in {the wine}, {stock}[, {pea}] and half of {the parsley}. Simmer for {time}."
  poach: "Add {the fish+clam+salt}, cover and cook gently for {time}, turning once, until the flesh flakes.[ Discard any shells that stay shut{?clam}.]"
  finish: "Add the rest of {the parsley} and swirl the pan until the sauce binds."
  tips: "Leave the skin on, as it gives the sauce body."
es:
  title: Merluza en salsa verde
  fry: "Sofríe {el garlic} {time} en una cazuela ancha con {el oil}, sin dorar. Añade {el flour} y rehoga {time2}."
  sauce: "Agrega {el wine}, {el stock}[, {el pea}] y la mitad {del parsley}. Cuece {time}, removiendo."
  poach: "Incorpora {el fish+clam+salt}, tapa y cocina {time} a fuego suave, dando la vuelta al pescado una vez, hasta que su carne se separe con facilidad.[ Desecha {el clam} que no se {clam=haya/hayan} abierto.]"
  finish: "Añade el resto {del parsley} y mueve la cazuela en vaivén para ligar la salsa."
  tips: "No le quites la piel al pescado, porque da cuerpo a la salsa."
pt:
  title: "{fish} em molho verde à basca"
  fry: "Refogue {o garlic} {no oil} por {time}, em uma panela larga, sem dourar. Junte {o flour} e mexa por {time2}."
  sauce: "Acrescente {o wine}, {o stock}[, {o pea}] e metade {do parsley}. Cozinhe por {time}, mexendo."
  poach: "Junte {o fish+clam+salt}, tampe e cozinhe em fogo baixo por {time}, virando uma vez, até o peixe se separar em lascas.[ Descarte as conchas fechadas{?clam}.]"
  finish: "Ponha o restante {do parsley} e balance a panela para ligar o molho."
  tips: "Não tire a pele do peixe: é ela que dá corpo ao molho."
pt-PT:
  finish: "Junte o resto {do parsley} e agite o tacho para ligar o molho."
fr:
  title: Merlu en sauce verte
  aka: [merlu koskera]
  fry: "Dans une sauteuse, faites suer {le garlic} {time} dans {le oil}. Ajoutez {le flour} et remuez {time2}."
  sauce: "Ajoutez {le wine}, {le stock}[, {le pea}] et la moitié {du parsley}. Laissez frémir {time} en remuant."
  poach: "Ajoutez {le fish+clam+salt}, couvrez et faites cuire {time} à feu doux en retournant le poisson une fois, jusqu'à ce que sa chair s'effeuille.[ Jetez les coquillages restés fermés{?clam}.]"
  finish: "Ajoutez le reste {du parsley} et remuez la sauteuse d'un mouvement circulaire pour lier la sauce."
  tips: "Gardez la peau du poisson : elle donne du corps à la sauce."
de:
  title: Baskischer Seehecht in grüner Sauce
  fry: "{Den garlic} in einer weiten Pfanne {im oil} {time} farblos dünsten. {Den flour} {time2} mitschwitzen."
  sauce: "{Den wine}, {den stock}[, {den pea}] und die Hälfte {vom parsley} einrühren und {time} köcheln lassen."
  poach: "{Den fish+clam+salt} zugeben und zugedeckt {time} sanft gar ziehen lassen, dabei den Fisch einmal wenden.[ Geschlossene Muscheln wegwerfen{?clam}.]"
  finish: "Den Rest {vom parsley} zugeben und die Pfanne schwenken, bis die Sauce bindet."
  tips: "Den Fisch mit Haut garen, denn sie macht die Sauce sämig."
it:
  title: Nasello alla basca
  aka: [nasello in salsa verde]
  fry: "Scaldate {il garlic} {nel oil} per {time} in un tegame largo, senza far dorare. Unite {il flour} e mescolate {time2}."
  sauce: "Aggiungete {il wine}, {il stock}[, {il pea}] e metà {del parsley}. Fate sobbollire {time}."
  poach: "Unite {il fish+clam+salt}, coprite e cuocete per {time} a fuoco dolce, girando il pesce una volta, finché la polpa si sfalda.[ Scartate i molluschi rimasti chiusi{?clam}.]"
  finish: "Aggiungete il resto {del parsley} e roteate il tegame per legare la salsa."
  tips: "Non togliete la pelle al pesce: dà corpo alla salsa."
