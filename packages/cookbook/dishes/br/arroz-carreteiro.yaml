home: [BR]
family: rice
serves: 4
prep: 10
aka: [arroz carreteiro, arroz de carreteiro, carreteiro]
items:
  meat: cooked-beef 400 g, core, diced-small
  rice: 300 g, core
  sausage: calabresa or bacon 150 g, optional, diced
  onion: 1, chopped
  garlic: 3 clove, minor, chopped-fine
  tomato: 2, chopped
  parsley: 3 tbsp, optional, chopped
  oil: 2 tbsp
  water: 700 ml, boiling
  salt: to-taste
steps: { brown: 6, soften: 5, cook: 18 + 5 }
en:
  title: Arroz carreteiro
  aka: [Brazilian wagoner's rice, Brazilian beef and rice]
  brown: "Brown {the meat+sausage} in {the oil} in a heavy pot over a high heat for {time}."
  soften: "Add {the onion+garlic+tomato} and cook for {time}, scraping the base, then stir in {the rice}."
  cook: "Add {the water}, taste and season with {salt}. Cover and cook over a low heat for {time}, until tender and still moist, then rest for {time2}.[ Stir in {the parsley}.]"
  tips: "Barbecue leftovers are ideal, and so is {carne-seca}, soaked overnight and boiled until tender."
es:
  title: Arroz carreteiro
  aka: [arroz carretero]
  brown: "En una olla de fondo grueso, dora {el meat+sausage} en {el oil} {time} a fuego fuerte."
  soften: "Añade {el onion+garlic+tomato} y sofríe {time}, raspando el fondo de la olla. Incorpora {el rice}."
  cook: "Añade {el water}, prueba y ajusta de {salt}. Tapa y cuece {time} a fuego suave, hasta que {el rice} esté tierno y jugoso. Déjalo reposar {time2}.[ Termina con {el parsley}.]"
  tips: "Las sobras de un asado son ideales para este plato. También puedes usar {carne-seca}, tras una noche de remojo y un buen hervor."
pt:
  title: Arroz carreteiro
  aka: [carreteiro gaúcho, carreteiro de churrasco, carreteiro de charque]
  brown: "Doure {o meat+sausage} {no oil} em fogo alto por {time}, em uma panela pesada."
  soften: "Junte {o onion+garlic+tomato} e refogue por {time}, raspando o fundo. Misture {o rice}."
  cook: "Acrescente {o water}, prove e acerte {o salt}. Tampe e cozinhe em fogo baixo por {time}, até o arroz ficar macio, mas ainda úmido. Deixe descansar com a panela tampada por {time2}.[ Misture {o parsley}.]"
  tips: "Use sobras de churrasco. Se preferir {carne-seca}, dessalgue de véspera e cozinhe até amaciar."
pt-PT:
  brown: "Aloure {o meat+sausage} {no oil} em lume forte durante {time}, num tacho de fundo grosso."
  cook: "Acrescente {o water}, prove e retifique {o salt}. Tape e deixe cozer em lume brando durante {time}, até o arroz estar cozido, mas ainda húmido. Deixe repousar com o tacho tapado durante {time2}.[ Misture {o parsley}.]"
  tips: "Use sobras de churrasco. Se preferir {carne-seca}, demolhe-a de véspera e coza-a até ficar tenra."
fr:
  title: Arroz carreteiro
  aka: [riz du charretier]
  brown: "Dans une cocotte, faites dorer {le meat+sausage} {time} dans {le oil}, à feu vif."
  soften: "Faites revenir {le onion+garlic+tomato} {time} en grattant les sucs, puis ajoutez {le rice}."
  cook: "Versez {le water}, goûtez et ajoutez {du salt} si nécessaire. Couvrez et laissez cuire {time} à feu doux, jusqu'à ce que les grains soient moelleux. Laissez reposer {time2}.[ Ajoutez {le parsley}.]"
  tips: "Ce plat est idéal pour finir des restes de grillades. Vous pouvez aussi utiliser {du carne-seca}, à faire dessaler une nuit puis cuire longuement à l'eau."
de:
  title: Arroz carreteiro
  aka: [brasilianischer Fuhrmannsreis]
  brown: "{Den meat+sausage} in einem schweren Topf {im oil} {time} scharf anbraten."
  soften: "{Den onion+garlic+tomato} {time} mitbraten und den Bratensatz lösen, dann {den rice} einrühren."
  cook: "{Den water} angießen und mit {salt} abschmecken. Zugedeckt bei kleiner Hitze {time} garen, bis {der rice} weich, aber noch saftig ist. Dann {time2} ruhen lassen.[ {Den parsley} untermischen.]"
  tips: "Ideal sind Fleischreste vom Grillen. Auch {carne-seca} eignet sich, muss aber über Nacht gewässert und weich gekocht werden."
it:
  title: Arroz carreteiro
  aka: [riso del carrettiere]
  brown: "Rosolate {il meat+sausage} {nel oil} per {time} a fuoco vivo, in una pentola dal fondo spesso."
  soften: "Aggiungete {il onion+garlic+tomato} e soffriggete per {time}, raschiando il fondo della pentola, poi unite {il rice}."
  cook: "Versate {il water}, assaggiate e regolate di {salt}. Coprite e cuocete per {time} a fuoco basso, finché i chicchi sono teneri e umidi. Fate riposare per {time2}.[ Unite {il parsley}.]"
  tips: "Per questo piatto sono ideali gli avanzi di una grigliata. Potete usare anche {il carne-seca}, dopo una notte di ammollo e una lunga bollitura."
