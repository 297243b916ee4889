home: [MX, US]
family: flatbread
serves: 4
prep: 3
aka: [tortillas de harina]
items:
  flour: 300 g, core
  fat: lard or shortening or oil 60 g
  powder: baking-powder 0.5 tsp, optional
  water: 170 ml, hot
  salt: 1 tsp
steps: { knead: 8, rest: 30, roll: 8, cook: 30s + 12 }
en:
  title: Flour tortillas
  aka: [wheat tortillas, tortilla wraps]
  knead: "Rub {the fat} into {the flour+powder+salt}. Add {the water} and knead for {time}, until smooth."
  rest: "Divide the dough into pieces the size of a golf ball and roll them until smooth. Cover and leave to rest for {time}."
  roll: "Roll each into a round {20 cm} across, almost thin enough to see through."
  cook: "Cook in a hot, dry pan for about {time} a side, until blistered and spotted. Stack in a cloth."
  tips: "If the dough springs back, let it rest longer."
es:
  title: Tortillas de harina caseras
  aka: [tortillas de trigo]
  knead: "Mezcla {el flour+powder+salt} e incorpora {el fat} con la punta de los dedos. Añade {el water} y amasa {time}, hasta que la masa esté lisa."
  rest: "Forma bolitas del tamaño de una pelota de golf, tápalas y déjalas reposar {time}."
  roll: "Estira cada bolita hasta obtener un disco de {20 cm}, casi transparente."
  cook: "Cuécelas en un comal o una sartén caliente {time} por lado, hasta que les salgan burbujas y manchitas doradas. Ve apilándolas dentro de un paño."
  tips: "Si la masa se encoge al estirarla, le falta reposo."
pt:
  title: Tortilhas de trigo caseiras
  knead: "Com a ponta dos dedos, misture {o fat} com {o flour+powder+salt}. Junte {o water} e sove por {time}, até a massa ficar lisa."
  rest: "Faça bolinhas do tamanho de uma bola de golfe, cubra e deixe descansar por {time}."
  roll: "Estenda cada uma em um disco de {20 cm}, quase transparente."
  cook: "Cozinhe cada disco em uma frigideira quente, sem gordura, por {time} de cada lado, até surgirem bolhas e manchas douradas. Empilhe-os dentro de um pano."
  tips: "Se a massa encolher ao ser estendida, deixe-a descansar mais."
pt-PT:
  rest: "Faça bolinhas do tamanho de uma bola de golfe, tape-as e deixe-as repousar durante {time}."
fr:
  title: Tortillas de blé maison
  knead: "Sablez {le fat} avec {le flour+powder+salt}. Ajoutez {le water} et pétrissez {time}, jusqu'à obtenir une pâte lisse."
  rest: "Formez des boules de la taille d'une balle de golf, couvrez-les et laissez-les reposer {time}."
  roll: "Étalez chaque boule en un disque de {20 cm}, presque translucide."
  cook: "Faites cuire les galettes {time} par face dans une poêle sèche bien chaude, jusqu'à ce qu'elles cloquent. Empilez-les dans un linge."
  tips: "Si la pâte se rétracte, laissez-la reposer davantage."
de:
  title: Selbst gemachte Weizentortillas
  aka: [Weizentortillas]
  knead: "{Den fat} mit {dem flour+powder+salt} verreiben. {Den water} zugeben und {time} glatt kneten."
  rest: "Golfballgroße Kugeln formen und zugedeckt {time} ruhen lassen."
  roll: "Jede Kugel hauchdünn zu einem Kreis von {20 cm} ausrollen."
  cook: "Die Fladen in einer heißen, trockenen Pfanne je Seite {time} backen, bis sich Blasen und braune Flecken zeigen. In einem Tuch stapeln."
  tips: "Zieht sich der Teig beim Ausrollen wieder zusammen, muss er noch etwas ruhen."
it:
  title: Tortillas di farina fatte in casa
  knead: "Sabbiate {il fat} con {il flour+powder+salt}. Unite {il water} e impastate per {time}, fino a ottenere una pasta liscia."
  rest: "Formate delle sfere grandi come palline da golf, coprite e fate riposare per {time}."
  roll: "Stendete ogni pallina in un disco di {20 cm}, quasi trasparente."
  cook: "Cuocete le tortillas in una padella calda, senza grassi, {time} per lato, finché si formano bolle e macchie dorate. Impilatele e avvolgetele in un telo."
  tips: "Se la pasta si ritira, fatela riposare ancora."
