home: [FR, BE, CH]
family: cookie
serves: 10
least: 10
difficulty: hard
prep: 10
aka: [macarons, macaron]
items:
  almond: ground-almond 125 g, core
  icing: icing-sugar 125 g, core
  white: egg-white 100 g, core, room-temperature
  sugar: 90 g, keep
  chocolate: dark-chocolate 120 g, chopped
  cream: 120 ml
steps: { sift: 4, whip: 8, fold: 4, pipe: 10 + 40, heat-oven: 150C, bake: 15-17 + 20, fill: 45, chill: 12h }
en:
  title: French macarons
  aka: [chocolate macarons]
  sift: "Blitz {the almond+icing} briefly and sift."
  whip: "Whisk {the white} until foamy, then gradually add {the sugar} and whisk to a stiff, glossy meringue."
  fold: "Fold in the dry mixture, pressing it against the bowl, just until the batter falls in a slow, unbroken ribbon."
  pipe: "Pipe {3 cm} rounds onto lined trays. Tap them firmly on the worktop to release air bubbles, then leave for {time2}, until dry to the touch."
  bake: "Bake for {time}, until the tops no longer shift when nudged. Cool on the paper."
  fill: "Heat {the cream}, stir in {the chocolate} and cool until thick. Sandwich the shells in pairs with this ganache."
  tips: "Weigh everything: even small errors affect the result."
en-US:
  tips: "Measure precisely, spooning dry ingredients into the cup and leveling them off: even small errors affect the result."
es:
  title: Macarons franceses
  aka: [macarons de chocolate]
  sift: "Tritura un momento {el almond+icing} y tamiza la mezcla."
  whip: "Bate {el white} hasta que {white=esté espumoso}, añade {el sugar} poco a poco y sigue batiendo hasta lograr picos firmes y brillantes."
  fold: "Incorpora los ingredientes secos con una espátula, presionando la masa contra las paredes del bol, solo hasta que caiga despacio, formando una cinta continua."
  pipe: "Con una manga pastelera, forma discos de {3 cm} sobre bandejas forradas con papel de horno. Golpea las bandejas contra la mesa y deja secar los discos {time2}, hasta que no se peguen al dedo."
  bake: "Hornéalos {time}, hasta que no se muevan al tocarlos, y déjalos enfriar sobre el papel."
  fill: "Calienta {el cream}, añade {el chocolate} y remueve hasta que se funda. Deja espesar este relleno y une con él los discos de dos en dos."
  tips: "Pesa todos los ingredientes con precisión: en esta receta se nota cualquier error."
pt:
  title: Macarons franceses
  aka: [macaron de chocolate]
  sift: "Triture rapidamente {o almond+icing} e peneire."
  whip: "Bata {o white} até espumar, junte {o sugar} aos poucos e continue até formar picos firmes e brilhantes."
  fold: "Incorpore os ingredientes secos com uma espátula, pressionando a massa contra a lateral da tigela, só até ela escorrer devagar, como uma fita contínua."
  pipe: "Com um saco de confeitar, faça discos de {3 cm} em assadeiras forradas. Bata as assadeiras na bancada e espere {time2}, até a superfície dos discos ficar seca ao toque."
  bake: "Asse por {time}, até os discos ficarem firmes ao toque. Deixe-os esfriar sobre o papel."
  fill: "Aqueça {o cream}, junte {o chocolate} e mexa até derreter. Espere o recheio ganhar consistência e use-o para unir os discos dois a dois."
  tips: "Pese todos os ingredientes: nesta receita, qualquer diferença altera o resultado."
pt-PT:
  whip: "Bata {o white} até {white=fazer/fazerem} espuma, junte {o sugar} aos poucos e continue a bater até obter picos firmes e brilhantes."
  fold: "Envolva os ingredientes secos com uma espátula, pressionando a massa contra as paredes da taça, só até escorrer devagar, como uma fita contínua."
  fill: "Aqueça {o cream}, junte {o chocolate} e mexa até derreter. Espere que o recheio ganhe consistência e use-o para unir os discos dois a dois."
fr:
  title: Macarons parisiens
  aka: [macarons au chocolat]
  sift: "Mixez brièvement {le almond+icing}, puis tamisez ce mélange."
  whip: "Faites mousser {le white}, ajoutez {le sugar} peu à peu et fouettez jusqu'à obtenir une neige ferme et brillante, qui forme un bec d'oiseau."
  fold: "Incorporez les poudres et macaronnez à la maryse, juste jusqu'à ce que la pâte retombe en ruban continu."
  pipe: "À l'aide d'une poche à douille, dressez des ronds de {3 cm} sur des plaques chemisées. Tapez les plaques sur le plan de travail et laissez croûter {time2}."
  bake: "Enfournez {time} : les macarons ne doivent plus bouger sous le doigt. Laissez refroidir sur le papier."
  fill: "Chauffez {le cream}, faites-y fondre {le chocolate} et laissez épaissir cette ganache. Garnissez-en la moitié des coques et couvrez-les avec les autres."
  tips: "Pesez tout : ici, le moindre écart se voit."
de:
  title: Französische Macarons
  aka: [Schoko-Macarons]
  sift: "{Den almond+icing} kurz fein mixen und sieben."
  whip: "{Den white} schaumig schlagen, {den sugar} einrieseln lassen und weiterschlagen, bis der Schnee steif ist und glänzt."
  fold: "Die gesiebte Mischung unterheben und die Masse am Schüsselrand ausstreichen, bis sie als zähes Band vom Spatel fließt."
  pipe: "{3 cm} große Tupfen auf Backpapier spritzen, das Blech auf die Arbeitsfläche klopfen und die Tupfen {time2} antrocknen lassen."
  bake: "{time} backen, bis die Schalen beim Antippen nicht mehr wackeln. Auf dem Papier abkühlen lassen."
  fill: "{Den cream} erhitzen, {den chocolate} darin schmelzen und abkühlen lassen, bis die Creme dicklich ist. Je zwei Schalen damit zusammensetzen."
  tips: "Alles genau abwiegen, hier zählt jedes Gramm."
it:
  title: Macaron francesi
  aka: [macarons al cioccolato]
  sift: "Frullate brevemente {il almond+icing} e setacciate."
  whip: "Sbattete {il white} fino a ottenere una schiuma, unite {il sugar} poco alla volta e montate a neve ferma e lucida."
  fold: "Incorporate le polveri con la spatola, schiacciando l'impasto contro le pareti della ciotola, e fermatevi appena ricade a nastro."
  pipe: "Con una tasca da pasticciere formate dei dischi di {3 cm} su teglie foderate. Battete le teglie sul piano di lavoro e lasciate asciugare i dischi per {time2}."
  bake: "Infornate per {time}, finché i gusci non si muovono più al tocco. Fate raffreddare sulla carta."
  fill: "Scaldate {il cream}, scioglietevi {il chocolate} e fate rassodare la ganache. Farcite i gusci e accoppiateli."
  tips: "Pesate gli ingredienti con precisione: i macaron non perdonano errori."
