home: [IT, US, FR, GB, AU]
family: gratin
classic: true
serves: 6
least: 3
prep: 15
difficulty: medium
aka: [parmigiana, melanzane alla parmigiana, parmigiana di melanzane]
items:
  eggplant: 1.3 kg, core, sliced
  tomato: passata 800 g, core
  mozzarella: 400 g, core, diced
  cheese: parmesan or hard-cheese 120 g, grated
  garlic: 2 clove, minor, bruised
  basil: 1 handful, optional
  oil: olive-oil 2 tbsp
  frying: oil 300 ml, for-frying
  salt: 2 tsp
steps: { drain: 45, sauce: "25, during", fry: 30, heat-oven: 190C, layer: 8, bake: 35 + 30 }
en:
  title: "{eggplant.sg} parmigiana"
  aka: [aubergine parmigiana, eggplant Parmesan, eggplant parmigiana, eggplant parm, aubergine bake]
  drain: "Sprinkle {the eggplant} with most of {the salt} and leave under a weight in a colander for {time}. Rinse and pat very dry."
  sauce: "Meanwhile, lightly brown {the garlic} in {the oil}, add {the tomato} and the remaining salt, and simmer for {time}. Remove {the garlic}."
  fry: "Heat {the frying} in a wide pan over a medium-high heat and fry the slices in batches until golden on both sides. Drain on kitchen paper."
  layer: "Spread a little sauce in a {pan 20x30} dish. Layer the slices with more sauce and {the mozzarella+cheese+basil}, finishing with sauce and {cheese}."
  bake: "Bake for {time}, until browned and bubbling. Rest for {time2} before cutting."
  tips: "For a lighter dish, brush the slices with oil and roast them instead."
es:
  title: "{eggplant.pl} a la parmesana"
  aka: [parmesana de berenjenas, berenjenas a la parmigiana]
  drain: "Espolvorea {el eggplant} con la mayor parte {del salt} y {eggplant=déjalo} escurrir {time} en un colador con un peso encima. {eggplant=Enjuágalo} y {eggplant=sécalo} muy bien."
  sauce: "Mientras, dora {el garlic} en {el oil}, añade {el tomato} y la sal restante y cuece {time}. Retira {el garlic}."
  fry: "Calienta {el frying} en una sartén amplia a fuego medio-alto y fríe las rodajas de {eggplant.sg} por tandas, hasta que se doren por ambos lados. Escúrrelas sobre papel de cocina."
  layer: "Extiende un poco de salsa en una fuente de {pan 20x30}. Alterna capas de {eggplant.sg} y de salsa, repartiendo entre ellas {el mozzarella+cheese+basil}. Termina con una capa de salsa y un poco más de {cheese}."
  bake: "Hornea {time}, hasta que se dore y burbujee. Deja reposar {time2} antes de cortar."
  tips: "Para una versión más ligera, pinta las rodajas de {eggplant.sg} con aceite y ásalas al horno."
pt:
  title: "{eggplant.sg} à parmegiana"
  aka: [berinjela à parmigiana, parmegiana de berinjela]
  drain: "Polvilhe {o eggplant} com quase todo {o salt} e deixe por {time} em um escorredor, com um peso em cima. Lave e seque muito bem."
  sauce: "Enquanto isso, doure {o garlic} {no oil}, junte {o tomato} e o sal restante e cozinhe por {time}. Retire {o garlic}."
  fry: "Aqueça {o frying} em uma frigideira larga, em fogo médio-alto, e frite as fatias aos poucos até dourar dos dois lados. Escorra bem."
  layer: "Espalhe um pouco de molho em uma travessa de {pan 20x30}. Monte camadas alternadas de {eggplant.sg} e molho, distribuindo entre elas {o mozzarella+cheese+basil}. Termine com uma camada de molho e polvilhe com {o cheese}."
  bake: "Asse por {time}, até dourar e borbulhar. Espere {time2} antes de cortar."
  tips: "Para uma versão mais leve, pincele as fatias com azeite e asse-as em vez de fritar."
pt-PT:
  title: "{eggplant.sg} à parmigiana"
  drain: "Polvilhe {o eggplant} com quase todo {o salt} e {eggplant=deixe-o} durante {time} num escorredor, com um peso em cima. {eggplant=Lave-o} e {eggplant=seque-o} muito bem."
  fry: "Aqueça {o frying} numa frigideira larga, em lume médio-forte, e frite as fatias aos poucos até dourarem dos dois lados. Escorra-as bem."
  tips: "Para uma versão mais leve, pincele as fatias com azeite e asse-as em vez de as fritar."
fr:
  title: "Aubergines à la parmigiana"
  aka: [aubergines à la parmesane, parmigiana d'aubergines]
  drain: "Saupoudrez {le eggplant} de presque tout {le salt} et {eggplant=laissez-le} dégorger {time} sous un poids. {eggplant=Rincez-le} et {eggplant=épongez-le} bien."
  sauce: "Pendant ce temps, faites blondir {le garlic} dans {le oil}, ajoutez {le tomato} et le sel restant, et laissez mijoter {time}. Retirez {le garlic}."
  fry: "Chauffez {le frying} à feu assez vif dans une grande poêle et faites-y dorer les tranches {de eggplant.sg} des deux côtés, en plusieurs fois. Égouttez-les sur du papier absorbant."
  layer: "Étalez un peu de sauce dans un plat de {pan 20x30}. Disposez en couches successives {le eggplant}, la sauce, puis {le mozzarella+cheese+basil}, en finissant par la sauce et {le cheese}."
  bake: "Faites gratiner {time}. Laissez reposer {time2} avant de couper."
  tips: "Pour alléger le plat, huilez les tranches {de eggplant.sg} et faites-les rôtir au four au lieu de les frire."
de:
  title: "Parmigiana di melanzane"
  aka: [Auberginen-Parmigiana, italienischer Auberginenauflauf]
  drain: "{Den eggplant} mit dem Großteil {vom salt} bestreuen und beschwert {time} in einem Sieb ziehen lassen. Abspülen und gut trocken tupfen."
  sauce: "Inzwischen {den garlic} {im oil} anbraten, {den tomato} und das übrige Salz zugeben und {time} köcheln lassen. {Den garlic} entfernen."
  fry: "{Den frying} in einer weiten Pfanne stark erhitzen und {den eggplant} portionsweise von beiden Seiten goldbraun braten. Auf Küchenpapier abtropfen lassen."
  layer: "Etwas Sauce in einer Form ({pan 20x30}) verteilen. Abwechselnd {den eggplant}, die Sauce, {den mozzarella+cheese+basil} einschichten. Mit Sauce und {cheese} abschließen."
  bake: "In {time} goldbraun überbacken. Vor dem Anschneiden {time2} ruhen lassen."
  tips: "Leichter wird die Parmigiana, wenn man die {eggplant~scheiben} mit Öl bestreicht und im Ofen backt."
it:
  title: "Parmigiana di melanzane"
  drain: "Cospargete {il eggplant} con quasi tutto {il salt} e {eggplant=fatelo} spurgare per {time} in un colapasta, sotto un peso. {eggplant=Sciacquatelo} e {eggplant=asciugatelo} bene."
  sauce: "Intanto dorate {il garlic} {nel oil}, unite {il tomato} e il sale rimasto e cuocete per {time}. Eliminate {il garlic}."
  fry: "Scaldate {il frying} in una padella larga a fuoco vivace e friggete poche fette alla volta, dorandole sui due lati. Scolate su carta da cucina."
  layer: "Velate di sugo una pirofila da {pan 20x30}. Alternate strati di {eggplant+mozzarella+cheese+basil}, coprendo ciascuno con un po' di sugo. Terminate con il sugo e {il cheese}."
  bake: "Infornate per {time}, finché si forma la crosticina. Fate riposare per {time2} prima di tagliare."
  tips: "Per una versione più leggera, ungete le fette e cuocetele in forno."
