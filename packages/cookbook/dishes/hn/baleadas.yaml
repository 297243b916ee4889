home: [HN]
family: wrap
classic: true
serves: 4
prep: 5
aka: [baleadas, baleada]
items:
  flour: 300 g, core
  baking-powder: 1 tsp, minor
  water: 175 ml, lukewarm
  oil: 3 tbsp
  beans: refried-beans 350 g, core
  cheese: cotija or feta 80 g, optional, crumbled
  cream: sour-cream 100 g
  avocado: 1, optional, sliced
  salt: 0.75 tsp
steps: { dough: 8 + 30, cook: 1 + 14, fill: 5 }
en:
  title: Baleadas
  dough: "Knead {the flour+baking-powder+salt+water+oil} for {time}, until soft. Shape into two balls per person, cover and rest for {time2}."
  cook: "Stretch each ball into a round {20 cm} across and cook on a hot, dry griddle for {time} a side, until blistered. Stack the rounds and keep them wrapped in a cloth."
  fill: "Heat {the beans} and spread over one half of each round. Add {the cream+cheese+avocado} and fold in half."
  tips: "Add scrambled {egg.pl} for breakfast."
es:
  title: Baleadas
  aka: [baleadas hondureñas]
  dough: "Amasa {el flour+baking-powder+salt+water+oil} {time}, hasta que la masa esté suave. Forma dos bolas por persona, tapa y deja reposar {time2}."
  cook: "Estira cada bola hasta formar una tortilla de {20 cm} y cocínala en un comal caliente, {time} por lado, hasta que le salgan burbujas. Guarda las tortillas envueltas en un paño."
  fill: "Calienta {el beans} y extiende una capa sobre la mitad de cada tortilla. Agrega {el cream+cheese+avocado} y dobla las tortillas."
  tips: "Para el desayuno, agrega {egg.pl} revueltos."
pt:
  title: Baleadas
  dough: "Sove {o flour+baking-powder+salt+water+oil} por {time}, até a massa ficar macia. Faça duas bolas por pessoa, cubra e espere {time2}."
  cook: "Estenda cada bola em um disco de {20 cm} e cozinhe em uma chapa quente por {time} de cada lado, até formar bolhas. Mantenha os discos prontos embrulhados em um pano."
  fill: "Aqueça {o beans} e espalhe em metade de cada disco. Junte {o cream+cheese+avocado} e dobre."
  tips: "Se for servir as baleadas de manhã, acrescente {egg.pl} mexidos ao recheio."
pt-PT:
  dough: "Amasse {o flour+baking-powder+salt+water+oil} durante {time}, até a massa ficar macia. Faça duas bolas por pessoa, tape-as e espere {time2}."
  cook: "Estenda cada bola num disco de {20 cm} e cozinhe-o numa chapa quente durante {time} de cada lado, até formar bolhas. Mantenha os discos prontos embrulhados num pano."
  fill: "Aqueça {o beans} e {beans=espalhe-o} sobre metade de cada disco. Junte {o cream+cheese+avocado} e dobre os discos ao meio."
fr:
  title: Baleadas
  dough: "Pétrissez {le flour+baking-powder+salt+water+oil} pendant {time}. Formez deux boules par personne, couvrez-les et laissez-les reposer {time2}."
  cook: "Étirez-les en galettes de {20 cm} et faites-les cuire à sec dans une poêle chaude, {time} de chaque côté, jusqu'à ce qu'elles cloquent. Gardez-les au chaud dans un linge."
  fill: "Réchauffez {le beans} et tartinez-en une moitié de chaque galette. Ajoutez {le cream+cheese+avocado}, puis pliez les galettes en deux."
  tips: "Le matin, ajoutez {du egg.pl} brouillés."
de:
  title: Baleadas
  dough: "{Den flour+baking-powder+salt+water+oil} {time} zu einem weichen Teig kneten. Pro Person zwei Kugeln formen und zugedeckt {time2} ruhen lassen."
  cook: "Die Kugeln zu Fladen von {20 cm} ausziehen und in einer heißen, trockenen Pfanne je Seite {time} backen, bis sich Blasen bilden. In ein Tuch legen."
  fill: "{Den beans} erhitzen und jeden Fladen zur Hälfte damit bestreichen. {Den cream+cheese+avocado} daraufgeben und die Fladen zuklappen."
  tips: "Zum Frühstück füllt man die Baleadas zusätzlich mit Rührei."
it:
  title: Baleadas
  dough: "Impastate {il flour+baking-powder+salt+water+oil} per {time}. Formate due palline a testa, coprite e fate riposare {time2}."
  cook: "Stendete le palline in dischi di {20 cm} e cuoceteli su una piastra calda, {time} per lato, finché si formano delle bolle. Teneteli in caldo in un telo."
  fill: "Scaldate {il beans} e {beans=spalmatelo} su metà di ogni disco. Aggiungete {il cream+cheese+avocado} e ripiegate."
  tips: "A colazione aggiungete {egg.pl} strapazzate."
