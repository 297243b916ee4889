home: [NI, HN]
family: tamale
classic: true
serves: 8
least: 4
difficulty: medium
prep: 40
aka: [nacatamal, nacatamales]
items:
  pork: pork-shoulder 700 g, core, chunks
  achiote: achiote-paste 2 tbsp
  orange: bitter-orange or lime 3, juiced
  masa: masa-harina 500 g, core
  lard: 180 g
  stock: 1.1 l
  rice: 100 g, rinsed
  potato: 300 g, peeled-sliced
  tomato: 2, sliced
  onion: 1, rings
  mint: 8 sprig, minor
  leaf: banana-leaf 8, core
  salt: 2 tsp
steps: { marinate: 2h, dough: 15, wrap: 30, boil: 3h }
en:
  title: "Nacatamales"
  marinate: "Rub {the pork} with {the achiote+salt}, plus half the juice of {the orange}. Chill for {time}."
  dough: "Stir {the masa+stock+lard} with the remaining juice over a medium heat for {time}, until thick."
  wrap: "Pass {the leaf} over a flame until supple. Put a mound of dough on each one and top it with some of the meat, followed by {the rice+potato+tomato+onion+mint}. Fold into parcels, wrap them in foil and tie with string."
  boil: "Stack the parcels on a rack in a large pan and add enough boiling water to come halfway up them. Cover and simmer for {time}, adding more water as needed, until the meat is tender and cooked through."
  tips: "Rest them a little before opening, so that the dough firms up."
es:
  title: "Nacatamales"
  marinate: "Adoba {el pork} con {el achiote+salt}, más la mitad del zumo {del orange}. Refrigera {time}."
  dough: "Cocina {el masa+stock+lard} con el zumo restante {time} a fuego medio, removiendo, hasta obtener una masa espesa."
  wrap: "Pasa {el leaf} por la llama para que {leaf=se ablande/ablanden}. Pon una porción de masa en cada hoja y reparte encima la carne, {el rice+potato+tomato+onion+mint}. Dobla las hojas, envuelve cada nacatamal en papel de aluminio y átalo."
  boil: "Apila los nacatamales sobre una rejilla en una olla, añade agua hirviendo hasta media altura y cocina {time} con tapa, reponiendo el agua, hasta que la carne esté tierna y bien cocida."
  tips: "Déjalos reposar un poco antes de abrirlos, para que la masa se asiente."
pt:
  title: "Nacatamales"
  marinate: "Tempere {o pork} com {o achiote+salt} e junte metade do suco {do orange}. Leve à geladeira por {time}."
  dough: "Cozinhe {o masa+stock+lard} com o suco restante por {time} em fogo médio, mexendo, até engrossar."
  wrap: "Passe {o leaf} pela chama para {leaf=amolecer/amolecerem}. Ponha um pouco de massa em cada folha e distribua por cima a carne, com {o rice+potato+tomato+onion+mint}. Dobre as folhas, embrulhe em papel-alumínio e amarre."
  boil: "Empilhe os nacatamales sobre uma grade dentro de uma panela e junte água fervente até a metade da altura deles. Tampe e cozinhe por {time}, repondo a água, até a carne ficar macia e bem cozida."
  tips: "Espere um pouco antes de abrir, para a massa firmar."
pt-PT:
  wrap: "Passe {o leaf} pela chama para {leaf=amolecer/amolecerem}. Ponha um pouco de massa em cada folha e distribua por cima a carne, com {o rice+potato+tomato+onion+mint}. Dobre as folhas, envolva os embrulhos em papel de alumínio e ate-os."
  boil: "Empilhe os nacatamales sobre uma grelha dentro de uma panela e junte água a ferver até meia altura. Tape e deixe cozer durante {time}, repondo a água, até a carne ficar tenra e bem cozida."
  tips: "Espere um pouco antes de os abrir, para a massa ganhar firmeza."
fr:
  title: "Nacatamales"
  marinate: "Frottez {le pork} avec {le achiote+salt}, puis arrosez la viande de la moitié du jus {du orange}. Laissez mariner {time} au frais."
  dough: "Mélangez {le masa+stock+lard} avec le reste du jus, puis faites épaissir cette pâte {time} à feu moyen, en remuant."
  wrap: "Assouplissez {le leaf} au-dessus d'une flamme. Déposez de la pâte sur chaque feuille, puis de la viande avec {le rice+potato+tomato+onion+mint}. Repliez les feuilles, enveloppez chaque paquet de papier d'aluminium et ficelez-le."
  boil: "Empilez les paquets sur une grille dans une marmite, versez de l'eau bouillante à mi-hauteur et laissez frémir {time} à couvert, en rajoutant de l'eau au besoin, jusqu'à ce que la viande soit cuite à cœur."
  tips: "Patientez un peu avant d'ouvrir les paquets, le temps que la pâte se raffermisse."
de:
  title: "Nacatamales"
  marinate: "{Den pork} mit {achiote+salt} sowie der Hälfte des {orange~safts} einreiben. {time} kühlen."
  dough: "{Den masa+stock+lard} mit dem übrigen Saft bei mittlerer Hitze {time} zu einem dicken Teig rühren."
  wrap: "{Den leaf} über einer Flamme geschmeidig machen. Jeweils Teig, Fleisch, {rice+potato+tomato+onion+mint} daraufgeben. Einschlagen, in Alufolie wickeln und verschnüren."
  boil: "Die Päckchen in einem Topf auf einem Rost stapeln und bis zur halben Höhe kochendes Wasser angießen. Zugedeckt {time} köcheln lassen, bis das Fleisch durchgegart ist. Bei Bedarf Wasser nachfüllen."
  tips: "Die Päckchen vor dem Öffnen kurz ruhen lassen, damit der Teig fest wird."
it:
  title: "Nacatamales"
  marinate: "Condite {il pork} con {il achiote}, {il salt} e metà del succo {del orange}. Lasciate marinare in frigo per {time}."
  dough: "Riunite in un tegame {il masa}, {il stock}, {il lard} e il succo rimasto e fate addensare per {time} a fuoco medio, mescolando."
  wrap: "Ammorbidite {il leaf} sulla fiamma. Mettete un po' di impasto su ognuna, poi la carne con {rice+potato+tomato+onion+mint}. Chiudete, avvolgete nell'alluminio e legate."
  boil: "Impilate i fagottini su una griglia dentro una pentola e versate acqua bollente fino a metà della loro altezza. Coprite e fate sobbollire per {time}, rabboccando l'acqua quando serve, finché la carne è ben cotta."
  tips: "Aspettate un po' prima di aprirli: l'impasto si rassoda."
