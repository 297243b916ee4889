home: [BR]
family: pudding
serves: 8
least: 4
prep: 3
aka: [canjica, mungunzá, canjica doce, munguzá]
items:
  corn: dried-hominy 250 g, core
  water: 1.5 l
  milk: 750 ml
  coconut: coconut-milk 200 ml
  sugar: 170 g
  stick: cinnamon-stick 1, minor
  clove: 3, optional
  peanut: 60 g, optional, crushed
steps: { soak: "10h, of corn", boil: 75, simmer: 25, finish: 1 }
en:
  title: Canjica
  aka: [Brazilian sweet hominy pudding]
  boil: "Simmer {the corn+stick+clove} in {the water}, half covered, for {time}, until the grains are soft and most of the liquid has gone. Top up with water if the pan dries out too soon."
  simmer: "Add {the milk+coconut+sugar} and simmer uncovered for {time}, stirring often, until creamy."
  finish: "Remove the spices and serve warm or chilled[, scattered with {the peanut}]."
  tips: "For a richer pudding, sweeten with {condensed-milk} instead."
es:
  title: Canjica
  aka: [postre de maíz blanco brasileño]
  boil: "Cuece {el corn+stick+clove} en {el water} {time}, con la olla medio tapada, hasta que el grano esté tierno y quede poco líquido. Si el agua se evapora antes, añade un poco más."
  simmer: "Agrega {el milk+coconut+sugar} y cuece {time} sin tapar, removiendo a menudo, hasta que la canjica esté cremosa."
  finish: "Retira las especias y sírvela tibia o fría[, con {el peanut}]."
  tips: "Queda más cremosa si endulzas con {condensed-milk}."
pt:
  title: Canjica
  aka: [canjica cremosa, canjica com amendoim, canjica de festa junina]
  boil: "Cozinhe {o corn+stick+clove} {no water} por {time}, com a tampa entreaberta, até os grãos ficarem macios e sobrar pouco líquido. Junte mais água se secar antes."
  simmer: "Junte {o milk+coconut+sugar} e cozinhe sem tampa por {time}, mexendo sempre, até ficar cremoso."
  finish: "Retire as especiarias e sirva o doce morno ou bem frio[, com {o peanut}]."
  tips: "O doce fica ainda mais cremoso se for adoçado com {condensed-milk}."
pt-PT:
  boil: "Coza {o corn} {no water}, com {o stick+clove}, durante {time}, com a tampa entreaberta, até os grãos ficarem macios e sobrar pouco líquido. Junte mais água se secar antes."
fr:
  title: Canjica
  aka: [maïs au lait brésilien]
  boil: "Faites mijoter {le corn+stick+clove} {time} dans {le water}, à demi couvert, jusqu'à ce que les grains soient tendres. Rajoutez de l'eau au besoin."
  simmer: "Ajoutez {le milk+coconut+sugar} et laissez épaissir {time} à découvert, en remuant souvent."
  finish: "Ôtez les épices et servez tiède ou froid[, avec {le peanut}]."
  tips: "Pour plus d'onctuosité, remplacez {le sugar} par {du condensed-milk}."
de:
  title: Canjica
  aka: [brasilianischer süßer Maisbrei]
  boil: "{Den corn+stick+clove} {im water} halb zugedeckt {time} köcheln lassen, bis die Körner weich sind. Bei Bedarf Wasser nachgießen."
  simmer: "{Den milk+coconut+sugar} zugeben und offen {time} unter häufigem Rühren cremig kochen."
  finish: "Die Gewürze entfernen und die Canjica[ mit {dem peanut} bestreut] warm oder kalt servieren."
  tips: "Noch cremiger wird die Canjica, wenn man sie mit {condensed-milk} süßt."
it:
  title: Canjica
  aka: [dolce di mais bianco brasiliano]
  boil: "Fate sobbollire {il corn+stick+clove} {nel water} per {time}, finché i chicchi sono teneri e resta poco liquido. Aggiungete acqua se si asciuga troppo presto."
  simmer: "Unite {il milk+coconut+sugar} e cuocete {time} senza coperchio, mescolando spesso, finché la canjica è cremosa."
  finish: "Togliete le spezie e servite la canjica tiepida o fredda[, con {il peanut}]."
  tips: "È più ricca se la dolcificate con {condensed-milk}."
