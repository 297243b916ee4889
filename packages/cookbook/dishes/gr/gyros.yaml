home: [GR, CY, DE, US, AU, AT]
family: wrap
classic: true
serves: 4
prep: 15
aka: [gyros, gyro, pita gyros, yiros, giros]
items:
  meat: pork-neck or pork-shoulder or chicken-thigh 600 g, core, sliced-thin
  pitta: 4, core
  tzatziki: or greek-yogurt 200 g
  tomato: 2, sliced
  onion: red-onion 1, sliced-thin
  garlic: 2 clove, minor, crushed
  oregano: 2 tsp, minor, dried
  paprika: 2 tsp, minor
  cumin: 0.5 tsp, optional
  vinegar: 1 tbsp, minor
  oil: olive-oil 3 tbsp
  salt: 1 tsp
steps: { marinate: 60, fry: 8 + 8, warm: 3, wrap: 4 }
en:
  title: "Gyros"
  aka: [pork gyros, chicken gyros, gyro wrap]
  marinate: "Mix {the meat} with {the garlic+oregano+paprika+cumin+vinegar+oil+salt}. Cover and chill for {time}."
  fry: "Fry the meat in two batches in a very hot pan for {time} per batch, until crisp at the edges and cooked through. Cut it into thin shreds."
  warm: "Warm {the pitta} on both sides in the fat left in the pan."
  wrap: "Spread with {the tzatziki}, fill with the meat and {the tomato+onion}, and roll up tightly in paper."
  tips: "Half-frozen meat is much easier to slice thinly."
es:
  title: "Gyros"
  aka: [gyros de cerdo, gyros de pollo]
  marinate: "Mezcla {el meat} con {el garlic+oregano+paprika+cumin+vinegar+oil+salt}. Tapa y refrigera {time}."
  fry: "Dora la carne en dos tandas en una sartén muy caliente, {time} cada una, hasta que los bordes estén crujientes y no queden partes rosadas. Córtala en tiras finas."
  warm: "Calienta {el pitta} por ambos lados en la grasa de la sartén."
  wrap: "Unta {el pitta} con {el tzatziki} y {pitta=rellénalo} con la carne, {el tomato+onion}. {pitta=Enróllalo} apretando bien y {pitta=envuélvelo} en papel."
  tips: "Si la carne está medio congelada, es más fácil cortarla en láminas finas."
pt:
  title: "Gyros"
  aka: [churrasco grego, gyros de frango]
  marinate: "Misture {o meat} com {o garlic+oregano+paprika+cumin+vinegar+oil+salt}. Cubra e leve à geladeira por {time}."
  fry: "Frite a carne em uma frigideira bem quente, metade de cada vez, por {time}, até as bordas tostarem e não restar nenhuma parte rosada. Corte em tiras finas."
  warm: "Aqueça {o pitta} dos dois lados na gordura da frigideira."
  wrap: "Espalhe {o tzatziki} sobre {o pitta}, recheie com a carne e junte {o tomato+onion}. Enrole bem apertado e embrulhe em papel-manteiga."
  tips: "A carne meio congelada é mais fácil de cortar em fatias finas."
pt-PT:
  fry: "Frite a carne numa frigideira bem quente, metade de cada vez, durante {time}, até as bordas tostarem e não restar nenhuma parte rosada. Corte-a em tiras finas."
  wrap: "Espalhe {o tzatziki} sobre {o pitta}, {pitta=recheie-o} com a carne e junte {o tomato+onion}. {pitta=Enrole-o}, apertando bem, e {pitta=embrulhe-o} em papel vegetal."
fr:
  title: "Gyros"
  aka: [gyros de porc, gyros de poulet]
  marinate: "Mélangez {le meat} avec {le garlic+oregano+paprika+cumin+vinegar+oil+salt}. Couvrez et laissez mariner {time} au frais."
  fry: "Saisissez la viande en deux fois dans une poêle très chaude, {time} à chaque fois, jusqu'à ce qu'elle soit croustillante et cuite à cœur. Émincez-la finement."
  warm: "Réchauffez {le pitta} des deux côtés dans le gras de la poêle."
  wrap: "Tartinez {le pitta} {de tzatziki}, {pitta=garnissez-le} de viande, ajoutez {le tomato+onion}, puis {pitta=roulez-le} dans du papier en serrant bien."
  tips: "Une viande à demi congelée se tranche plus finement."
de:
  title: "Gyros im Pitabrot"
  aka: [Gyros Pita, Pfannengyros, Hähnchengyros]
  marinate: "{Den meat} mit {dem garlic+oregano+paprika+cumin+vinegar+oil+salt} mischen und abgedeckt {time} kalt stellen."
  fry: "Das Fleisch in zwei Portionen in einer sehr heißen Pfanne je {time} braten, bis es knusprig und durchgegart ist. In feine Streifen schneiden."
  warm: "{Den pitta} im Bratfett von beiden Seiten erwärmen."
  wrap: "{Den pitta} mit {dem tzatziki} bestreichen, mit dem Fleisch sowie {dem tomato+onion} belegen, fest aufrollen und in Papier wickeln."
  tips: "Leicht angefrorenes Fleisch lässt sich besonders dünn schneiden."
it:
  title: "Pita gyros"
  aka: [gyros di pollo, gyros di maiale]
  marinate: "Mescolate {il meat} con {il garlic+oregano+paprika+cumin+vinegar+oil+salt}. Coprite e lasciate {time} in frigorifero."
  fry: "Rosolate la carne in due riprese in una padella rovente, {time} per volta, finché è croccante ai bordi e ben cotta. Tagliatela a striscioline."
  warm: "Scaldate {il pitta} sui due lati nel grasso della padella."
  wrap: "Spalmate {il tzatziki} {sul pitta}, farcite con la carne, aggiungete {il tomato+onion} e arrotolate ben stretto in un foglio di carta forno."
  tips: "La carne semicongelata si affetta sottile più facilmente."
