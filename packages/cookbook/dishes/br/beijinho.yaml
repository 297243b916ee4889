home: [BR]
family: sweets
serves: 8
least: 4
prep: 2
aka: [beijinho, beijinho de coco, beijinhos]
items:
  milk: condensed-milk 395 g, core
  coconut: desiccated-coconut 100 g, core
  butter: 15 g
steps: { cook: 10, cool: 60, roll: 15 }
en:
  title: Beijinhos
  aka: [Brazilian coconut truffles, coconut kisses]
  cook: "Stir {the milk+butter} with half of {the coconut} over a medium-low heat for {time}, until the mixture comes away from the base of the pan in one piece."
  cool: "Spread on a greased plate, cover and leave to cool for {time}."
  roll: "With greased hands, roll into {3 cm} balls and coat in the rest of {the coconut}."
  tips: "Each one is traditionally topped with a {clove.sg}, which is removed before eating."
es:
  title: Beijinhos
  aka: [besitos de coco brasileños]
  cook: "Cocina {el milk+butter} con la mitad {del coconut} durante {time} a fuego medio-bajo, sin dejar de remover, hasta que la mezcla se despegue del fondo de la olla."
  cool: "Extiende la mezcla en un plato engrasado, tápala y déjala enfriar {time}."
  roll: "Con las manos engrasadas, forma bolitas de {3 cm} y pásalas por el resto {del coconut}."
  tips: "Cada beijinho se suele adornar con un {clove.sg}, que se quita antes de comerlo."
pt:
  title: Beijinho de coco
  aka: [branquinho, docinho de coco]
  cook: "Cozinhe {o milk+butter} com metade {do coconut} em fogo médio-baixo por {time}, mexendo sempre, até a massa se soltar do fundo da panela."
  cool: "Espalhe em um prato untado, cubra e deixe esfriar por {time}."
  roll: "Com as mãos untadas, enrole bolinhas de {3 cm} e passe-as no resto {do coconut}."
  tips: "O enfeite tradicional é um {clove.sg}, que se tira antes de comer."
pt-PT:
  cook: "Leve a lume médio-brando {o milk+butter} com metade {do coconut} durante {time}, mexendo sempre, até a massa se soltar do fundo do tacho."
  roll: "Com as mãos untadas, molde bolinhas de {3 cm} e passe-as pelo resto {do coconut}."
fr:
  title: Beijinhos
  aka: [bouchées brésiliennes à la noix de coco]
  cook: "Faites cuire {le milk+butter} avec la moitié {du coconut} {time} à feu moyen-doux, en remuant, jusqu'à ce que la préparation se détache d'un bloc de la casserole."
  cool: "Étalez sur une assiette graissée, couvrez et laissez refroidir {time}."
  roll: "Les mains graissées, formez des boules de {3 cm} et roulez-les dans le reste {du coconut}."
  tips: "Traditionnellement, on pique chaque beijinho d'un {clove.sg}, à retirer avant de déguster."
de:
  title: Beijinhos
  aka: [brasilianische Kokoskugeln]
  cook: "{Den milk+butter} mit der Hälfte {vom coconut} in einem Topf bei mäßiger Hitze {time} rühren, bis sich die Masse im Ganzen vom Topfboden löst."
  cool: "Auf einen gefetteten Teller streichen und zugedeckt {time} abkühlen lassen."
  roll: "Mit gefetteten Händen {3 cm} große Kugeln formen und im Rest {vom coconut} wälzen."
  tips: "Traditionell steckt obenauf eine {clove.sg}, die man nicht mitisst."
it:
  title: Beijinhos
  aka: [palline al cocco brasiliane]
  cook: "Mescolate {il milk+butter} con metà {del coconut} per {time} a fuoco medio-basso, finché il composto si stacca in blocco dal fondo."
  cool: "Stendete su un piatto unto, coprite e fate raffreddare {time}."
  roll: "Con le mani unte formate palline di {3 cm} e passatele nel resto {del coconut}."
  tips: "Per tradizione ogni pallina si decora con un {clove.sg}, da togliere prima di mangiarla."
