home: [IN, PK]
family: flatbread
classic: true
serves: 4
difficulty: medium
prep: 8
aka: [aloo paratha, alu paratha, paratha]
items:
  flour: wholemeal-flour 250 g, core
  water: 160 ml
  potato: 400 g, core, peeled-chunks
  masala: garam-masala 1 tsp, minor
  hot: green-chilli or chilli 1, optional, chopped-fine
  cilantro: 2 tbsp, optional, chopped-fine
  ghee: or oil 4 tbsp
  salt: 1 tsp
steps: { dough: 5 + 20, boil-until-tender: "18, during, of potato", fill: 18, cook: 20 }
en:
  title: Aloo paratha
  dough: "Knead {the flour} with {the water} and half of {the salt} for {time}. Cover and rest for {time2}."
  fill: "Mash {the potato} with {the masala}[, {the hot}][, {the cilantro}] and the remaining salt, and cool. Roll pieces of the dough into small rounds, wrap each around a ball of filling and pinch shut. Gently roll out until {18 cm} across."
  cook: "Cook each paratha in a hot, dry pan until both sides have brown spots, then brush with {the ghee} and fry on each side until golden."
  serve: "With {yogurt} and pickle."
es:
  title: Aloo paratha
  dough: "Amasa {el flour} con {el water} y la mitad {del salt} durante {time}. Tapa la masa y déjala reposar {time2}."
  fill: "Aplasta {el potato} con {el masala}[, {el hot}][, {el cilantro}] y el resto de la sal, y deja enfriar el relleno. Divide la masa en porciones y aplánalas. Pon una bola de relleno en cada una, ciérrala y estírala con cuidado hasta obtener un disco de {18 cm}."
  cook: "Cocina cada paratha en una sartén caliente, sin grasa, hasta que le salgan manchas tostadas por ambos lados. Píntalo con {el ghee} y dóralo por las dos caras."
  serve: "Con {yogurt} y achar."
pt:
  title: Aloo paratha
  dough: "Sove {o flour} com {o water} e metade {do salt} por {time}. Cubra e deixe descansar por {time2}."
  fill: "Esmague {o potato} com {o masala}[, {o hot}][, {o cilantro}] e o resto do sal e deixe esfriar. Abra a massa em discos, ponha uma bola de recheio no centro de cada um e feche. Estenda com cuidado, até obter pães de {18 cm}."
  cook: "Toste cada pão em uma frigideira seca e quente, de ambos os lados. Pincele com {o ghee} e deixe dourar."
  serve: "Com {yogurt} e picles."
pt-PT:
  serve: "Com {yogurt} e pickles."
fr:
  title: Aloo paratha
  dough: "Pétrissez {le flour} {time} avec {le water} et la moitié {du salt}. Couvrez et laissez reposer {time2}."
  fill: "Écrasez {le potato} avec {le masala}[, {le hot}][, {le cilantro}] et le reste du sel, puis laissez refroidir. Divisez la pâte en portions, aplatissez-les et enfermez une boule de farce dans chacune. Étalez-les délicatement en galettes de {18 cm}."
  cook: "Faites cuire chaque galette à sec dans une poêle chaude, puis badigeonnez-la {de ghee} et faites-la dorer des deux côtés."
  serve: "Avec {du yogurt} et des achards."
de:
  title: Aloo Paratha
  dough: "{Den flour} mit {dem water} und der Hälfte {vom salt} {time} kneten. Zugedeckt {time2} ruhen lassen."
  fill: "{Den potato} mit {dem masala}[, {dem hot}][, {dem cilantro}] und dem übrigen Salz zerdrücken, abkühlen lassen und zu Kugeln formen. Den Teig in ebenso viele Stücke teilen und zu kleinen Kreisen ausrollen. Je eine Kugel darin einhüllen und behutsam zu einem Fladen von {18 cm} Durchmesser ausrollen."
  cook: "Die Fladen einzeln in einer heißen Pfanne ohne Fett beidseitig anbacken, mit {dem ghee} bestreichen und goldbraun braten."
  serve: "Mit {yogurt} und Pickles."
it:
  title: Aloo paratha
  dough: "Impastate {il flour} con {il water} e metà {del salt} per {time}. Coprite e fate riposare per {time2}."
  fill: "Schiacciate {il potato} con {il masala}[, {il hot}][, {il cilantro}] e il sale rimasto e fate raffreddare il ripieno. Dividete l'impasto in dischetti, racchiudete in ciascuno una pallina di ripieno e stendeteli con delicatezza fino a un diametro di {18 cm}."
  cook: "Cuocete i paratha da entrambi i lati in una padella calda senza grassi, poi spennellateli con {il ghee} e fateli dorare."
  serve: "Con {yogurt} e sottaceti."
