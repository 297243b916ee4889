home: [TN]
family: soup
serves: 4
prep: 5
aka: [lablabi, leblebi]
items:
  chickpea: 720 g, core, drained
  bread: 200 g, core, stale, torn
  garlic: 4 clove, minor, crushed
  cumin: 3 tsp, minor
  harissa: or chilli-paste 1 tbsp
  lemon: lemon-juice 2 tbsp, minor
  caper: 2 tbsp, optional
  tuna: 120 g, optional, drained
  oil: olive-oil 4 tbsp
  water: 1.2 l
  salt: 1 tsp
steps: { simmer: 20, ladle: 2, top: 2 }
en:
  title: Lablabi
  aka: [Tunisian chickpea soup]
  simmer: "Simmer {the chickpea} in {the water} with {the garlic}, {the salt} and half of {the cumin} for {time}, until very soft."
  ladle: "Share {the bread} among deep bowls and ladle the boiling soup over it."
  top: "Top with {the harissa}, {the lemon}[, {the caper}][, {the tuna}], {the oil} and the rest of {the cumin}. Stir well at the table."
  tips: "A softly poached {egg.sg} in each bowl makes it a meal."
es:
  title: Lablabi
  aka: [sopa tunecina de garbanzos]
  simmer: "Cuece {el chickpea} {time} en {el water} con {el garlic}, {el salt} y la mitad {del cumin}."
  ladle: "Reparte {el bread} en cuencos y vierte encima la sopa hirviendo."
  top: "Reparte por encima {el harissa}, {el lemon}[, {el caper}][, {el tuna}], {el oil} y el resto {del cumin}. Ya en la mesa, mézclalo todo bien."
  tips: "Añade un {egg.sg} escalfado por persona y tendrás una comida completa."
pt:
  title: Lablabi
  aka: [sopa tunisiana de grão-de-bico]
  simmer: "Cozinhe {o chickpea} {no water} por {time}, com {o garlic}, {o salt} e metade {do cumin}, até os grãos ficarem bem macios."
  ladle: "Distribua {o bread} em tigelas e despeje por cima a sopa bem quente."
  top: "Finalize com {o harissa}, {o lemon}[, {o caper}][, {o tuna}], {o oil} e o restante {do cumin}. Misture bem à mesa."
  tips: "Com um {egg.sg} escalfado por pessoa, é uma refeição completa."
pt-PT:
  simmer: "Coza {o chickpea} {no water} durante {time}, com {o garlic}, {o salt} e metade {do cumin}, até {chickpea=ficar/ficarem} bem {chickpea=macio}."
  ladle: "Distribua {o bread} por tigelas e deite por cima a sopa bem quente."
fr:
  title: Lablabi
  aka: [soupe tunisienne aux pois chiches]
  simmer: "Faites mijoter {le chickpea} {time} dans {le water} avec {le garlic}, {le salt} et la moitié {du cumin}."
  ladle: "Répartissez {le bread} dans de grands bols et versez la soupe bouillante dessus."
  top: "Garnissez avec {le harissa}, {le lemon}[, {le caper}][, {le tuna}], {le oil} et le reste {du cumin}. Chacun mélange à table."
  tips: "Ajoutez un {egg.sg} poché dans chaque bol pour en faire un repas complet."
de:
  title: Lablabi
  aka: [tunesische Kichererbsensuppe]
  simmer: "{Den chickpea} {im water} mit {garlic}, {salt} und der Hälfte {vom cumin} {time} sehr weich köcheln."
  ladle: "{Den bread} auf Schalen verteilen und die kochend heiße Suppe darüberschöpfen."
  top: "{Den harissa}, {den lemon}[, {den caper}][, {den tuna}], {den oil} und den Rest {vom cumin} daraufgeben. Bei Tisch gut verrühren."
  tips: "Ein pochiertes {egg.sg} pro Schale macht daraus eine Mahlzeit."
it:
  title: Lablabi
  aka: [zuppa tunisina di ceci]
  simmer: "Fate sobbollire {il chickpea} {nel water} per {time} con {il garlic}, {il salt} e metà {del cumin}."
  ladle: "Dividete {il bread} nelle ciotole e versatevi sopra la zuppa bollente."
  top: "Completate con {il harissa}, {il lemon}[, {il caper}][, {il tuna}], {il oil} e il resto {del cumin}. Mescolate bene a tavola."
  tips: "Con un {egg.sg} in camicia a testa diventa un piatto unico."
