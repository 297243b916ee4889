home: [AU, NZ]
family: pudding
serves: 4
prep: 3
aka: [golden syrup dumplings]
items:
  flour: 190 g, core
  baking-powder: 2.5 tsp
  butter: 70 g, cold-cubed
  milk: 120 ml
  syrup: golden-syrup 150 g, core
  sugar: brown-sugar 100 g
  water: 450 ml
steps: { dough: 6, sauce: 4, poach: 15 }
en:
  title: Golden syrup dumplings
  dough: "Rub half of {the butter} into {the flour+baking-powder}, stir in {the milk} and roll lightly into {3 cm} balls."
  sauce: "Put {the syrup+sugar+water} in a wide pan with the rest of {the butter} and bring to the boil."
  poach: "Add the balls, cover and simmer gently for {time}, until they have doubled in size and a skewer comes out clean. Serve in the sauce."
  tips: "Leave room between the balls and keep the lid on: the steam cooks their tops."
es:
  title: Bolitas australianas en almíbar
  dough: "Mezcla la mitad {del butter} con {el flour+baking-powder}, frotando con los dedos. Añade {el milk} y forma bolas de {3 cm} sin apretar la masa."
  sauce: "Hierve {el syrup+sugar+water} con el resto {del butter} en una olla ancha."
  poach: "Añade las bolas, tapa y cuece {time} a fuego suave, hasta que doblen su tamaño y, al pincharlas, el palillo salga limpio. Sírvelas con su salsa."
  tips: "Deja espacio entre las bolas y no destapes la olla, porque el vapor las cocina por arriba."
pt:
  title: Bolinhos australianos em calda
  dough: "Com a ponta dos dedos, misture metade {do butter} com {o flour+baking-powder}. Junte {o milk} e faça bolinhas de {3 cm}, sem apertar a massa."
  sauce: "Ferva {o syrup+sugar+water} com o restante {do butter} em uma panela larga."
  poach: "Junte as bolinhas, tampe e cozinhe em fogo baixo por {time}, até dobrarem de tamanho e um palito sair limpo. Sirva com a calda."
  tips: "Deixe espaço entre as bolinhas e não abra a panela: é o vapor que cozinha a parte de cima."
pt-PT:
  poach: "Junte as bolinhas, tape e deixe cozer em lume brando durante {time}, até dobrarem de tamanho e um palito sair limpo. Sirva com a calda."
  tips: "Deixe espaço entre as bolinhas e não destape o tacho: é o vapor que coze a parte de cima."
fr:
  title: Dumplings australiens au sirop
  dough: "Sablez la moitié {du butter} avec {le flour+baking-powder}, puis ajoutez {le milk}. Façonnez la pâte en boules de {3 cm}, sans les tasser."
  sauce: "Faites bouillir {le syrup+sugar+water} avec le reste {du butter} dans une sauteuse."
  poach: "Ajoutez les boules, couvrez et laissez frémir {time}, jusqu'à ce qu'elles aient doublé de volume et que la lame d'un couteau en ressorte propre. Servez-les avec leur sauce."
  tips: "Espacez les boules et ne soulevez pas le couvercle : c'est la vapeur qui cuit le dessus."
de:
  title: Australische Sirupklößchen
  dough: "Die Hälfte {vom butter} mit {dem flour+baking-powder} verreiben und {den milk} einrühren. Aus dem Teig mit wenig Druck {3 cm} große Kugeln formen."
  sauce: "{Den syrup+sugar+water} mit dem Rest {vom butter} in einem weiten Topf aufkochen."
  poach: "Die Kugeln darin zugedeckt {time} leise köcheln lassen, bis sie doppelt so groß sind und an einem Holzstäbchen kein Teig mehr haftet. In der Sauce servieren."
  tips: "Die Kugeln mit Abstand in den Topf legen und den Deckel nicht anheben, denn der Dampf gart sie von oben."
it:
  title: Gnocchi dolci australiani allo sciroppo
  dough: "Sabbiate metà {del butter} con {il flour+baking-powder}, unite {il milk} e formate palline di {3 cm} senza pressarle."
  sauce: "Fate bollire {il syrup+sugar+water} con il resto {del butter} in un tegame largo."
  poach: "Unite le palline, coprite e fate sobbollire {time}, finché raddoppiano e uno stecchino esce pulito. Servite con la salsa."
  tips: "Distanziate le palline e non sollevate il coperchio: è il vapore a cuocerle in superficie."
