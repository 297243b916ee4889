home: [BR]
family: empanada
serves: 4
difficulty: medium
prep: 5
aka: [pastel de feira, pastel de queijo, pastéis de feira]
items:
  flour: 300 g, core
  water: 150 ml, lukewarm
  fat: oil 1.5 tbsp, for-dough
  spirit: cachaca or vinegar 1 tbsp, minor
  cheese: mozzarella 250 g, core, grated
  oregano: 1 tsp, optional, dried
  oil: for-frying
  salt: 1 tsp
steps: { dough: 10 + 30, shape: 20, heat-frying-oil: "5, 190C, of oil", fry: 2 + 10 }
en:
  title: Pastel de feira
  aka: [Brazilian pastel, Brazilian fried pastries]
  dough: "Knead {the flour+salt+fat+spirit+water} for {time} to make a firm, smooth dough. Cover and rest for {time2}."
  shape: "Roll the dough out to a thickness of {1 mm} and cut it into {15 cm} squares. Put {the cheese+oregano} on one half of each, wet the edges, fold over and seal with a fork."
  fry: "Fry one or two at a time for {time}, spooning hot oil over the top, until blistered and golden. Drain upright."
  tips: "Any filling will do, provided that it is cooked, dry and cold."
es:
  title: Pastel de feira
  aka: [empanada frita brasileña]
  dough: "Amasa {el flour+salt+fat+spirit+water} {time}, hasta tener una masa firme y lisa. Tapa y deja reposar {time2}."
  shape: "Estira la masa hasta que tenga {1 mm} de grosor y corta cuadrados de {15 cm}. Pon {el cheese+oregano} sobre una mitad de cada cuadrado, moja los bordes, dóblalo y séllalo con un tenedor."
  fry: "Fríe los pasteles de uno en uno durante {time}, bañándolos con el aceite, hasta que se doren y se cubran de burbujas. Escúrrelos en posición vertical."
  tips: "Puedes usar cualquier otro relleno, siempre que esté cocinado, frío y sin líquido."
pt:
  title: Pastel de feira
  aka: [pastel, massa de pastel, pastel frito]
  dough: "Sove {o flour+salt+fat+spirit+water} por {time}, até a massa ficar firme e lisa. Cubra e deixe descansar por {time2}."
  shape: "Abra a massa com {1 mm} de espessura e corte quadrados de {15 cm}. Ponha {o cheese+oregano} em uma metade de cada quadrado, molhe as bordas, dobre e feche com um garfo."
  fry: "Frite um ou dois pastéis de cada vez por {time}, regando com o óleo quente, até dourarem e formarem bolhas. Deixe-os escorrer em pé."
  tips: "Você pode usar qualquer recheio, desde que esteja cozido, frio e sem líquido."
pt-PT:
  shape: "Estenda a massa com {1 mm} de espessura e corte quadrados de {15 cm}. Ponha {o cheese+oregano} numa metade de cada quadrado, molhe as bordas, dobre a massa e feche-a com um garfo."
  fry: "Frite um ou dois pastéis de cada vez durante {time}, regando-os com o óleo quente, até dourarem e formarem bolhas. Deixe-os escorrer ao alto."
  tips: "Pode usar qualquer recheio, desde que esteja cozinhado, frio e sem líquido."
fr:
  title: Pastel de feira
  aka: [chaussons frits brésiliens]
  dough: "Pétrissez {le flour+salt+fat+spirit+water} {time}, jusqu'à obtenir une pâte ferme et lisse. Couvrez et laissez reposer {time2}."
  shape: "Abaissez la pâte sur {1 mm} d'épaisseur et découpez des carrés de {15 cm}. Déposez {le cheese+oregano} sur une moitié de chaque carré, mouillez les bords, puis repliez la pâte et soudez-la à la fourchette."
  fry: "Faites frire les chaussons un par un pendant {time}, en les arrosant d'huile, jusqu'à ce qu'ils soient cloqués et dorés. Égouttez-les à la verticale."
  tips: "Toute garniture convient, pourvu qu'elle soit cuite, sèche et froide."
de:
  title: Pastel de feira
  aka: [brasilianische Teigtaschen]
  dough: "{Den flour+salt+fat+spirit+water} {time} zu einem festen, glatten Teig kneten. Zugedeckt {time2} ruhen lassen."
  shape: "Den Teig {1 mm} dünn ausrollen und in Quadrate von {15 cm} schneiden. {Den cheese+oregano} jeweils auf eine Hälfte geben und die Ränder anfeuchten. Den Teig zusammenklappen und die Ränder mit einer Gabel festdrücken."
  fry: "Die Taschen einzeln {time} frittieren und mit heißem Öl begießen, bis sie goldgelb sind und Blasen werfen. Aufrecht abtropfen lassen."
  tips: "Jede Füllung passt, wenn sie gegart, trocken und kalt ist."
it:
  title: Pastel de feira
  aka: [fagottini fritti brasiliani]
  dough: "Impastate {il flour+salt+fat+spirit+water} per {time}, fino ad avere un panetto sodo e liscio. Coprite e fate riposare per {time2}."
  shape: "Stendete l'impasto a uno spessore di {1 mm} e tagliatelo a quadrati di {15 cm}. Mettete {il cheese+oregano} su una metà di ogni quadrato, inumidite i bordi, ripiegate l'altra metà sul ripieno e sigillate con una forchetta."
  fry: "Friggete i fagottini uno alla volta per {time}, irrorandoli di olio, finché sono dorati e pieni di bolle. Scolateli in verticale."
  tips: "Va bene qualsiasi ripieno, purché cotto, asciutto e freddo."
