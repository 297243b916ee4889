home: [PE, CL]
family: doughnut
serves: 6
difficulty: medium
prep: 15
aka: [picarones]
items:
  pumpkin: 250 g, core, peeled-chunks
  sweet: sweet-potato 250 g, core, peeled-chunks
  flour: 350 g, core
  yeast: 7 g
  aniseed: 1 tsp, optional
  panela: or brown-sugar 300 g
  stick: cinnamon-stick 1, minor
  clove: 3, optional
  water: 300 ml
  oil: for-frying
  salt: 0.5 tsp
steps: { boil: 20 + 15, dough: 8, rise: 90, syrup: "20, during", heat-frying-oil: "5, 175C, of oil", fry: 2 + 15 }
en:
  title: Picarones
  aka: [Peruvian pumpkin doughnuts]
  boil: "Boil {the pumpkin+sweet+aniseed} for {time}, until soft. Drain, keeping the liquid, mash and cool to lukewarm."
  dough: "Beat in {the yeast+flour+salt} by hand, with enough of the lukewarm liquid to make a sticky, stretchy dough."
  syrup: "Simmer {the panela+stick+clove} in {the water} for {time}, until syrupy, and strain."
  fry: "With wet fingers, take a lump of dough, make a hole in it with your thumb and lower it gently into the oil. Fry for {time} a side, until golden, and serve drenched in syrup."
  tips: "As each ring fries, twirl the handle of a wooden spoon in the hole to keep it open."
es:
  title: Picarones
  boil: "Hierve {el pumpkin+sweet+aniseed} {time}, hasta que todo esté blando. Escurre, guarda el líquido, haz un puré y deja entibiar."
  dough: "Agrega {el yeast+flour+salt} al puré y bate a mano, añadiendo poco a poco el líquido de cocción tibio, hasta obtener una masa pegajosa y elástica."
  syrup: "Hierve {el panela+stick+clove} en {el water} {time}, hasta tener un almíbar espeso, y cuela."
  fry: "Con los dedos húmedos, toma un poco de masa, abre un hueco con el pulgar y suéltala con cuidado en el aceite. Dora los picarones {time} por lado y sírvelos con el almíbar."
  tips: "Mientras se fríe cada picarón, haz girar un palito dentro del hueco para que no se cierre."
pt:
  title: Picarones
  boil: "Cozinhe {o pumpkin+sweet+aniseed} em água por {time}, até os legumes ficarem macios. Escorra, guardando a água do cozimento, amasse os legumes e deixe amornar."
  dough: "Junte {o yeast+flour+salt} e bata com a mão, acrescentando aos poucos a água do cozimento, já morna, até obter uma massa pegajosa e elástica."
  syrup: "Ferva {o panela+stick+clove} {no water} por {time}, até formar uma calda, e coe."
  fry: "Com os dedos úmidos, tire um pouco de massa, abra um furo e ponha-a com cuidado no óleo. Doure por {time} de cada lado e sirva com a calda."
  tips: "Enquanto o picarón frita, gire o cabo de uma colher de pau dentro do furo, para que ele não se feche."
pt-PT:
  boil: "Coza {o pumpkin+sweet+aniseed} em água durante {time}, até os legumes ficarem tenros. Escorra-os, guardando a água da cozedura, esmague-os e deixe amornar."
  tips: "Enquanto o picarón frita, rode o cabo de uma colher de pau dentro do buraco, para que este não se feche."
fr:
  title: Picarones
  boil: "Faites cuire {le pumpkin+sweet+aniseed} {time} à l'eau. Égouttez les légumes en gardant l'eau de cuisson, écrasez-les et laissez tiédir."
  dough: "Incorporez {le yeast+flour+salt} en battant à la main, avec assez de liquide tiède pour obtenir une pâte collante et élastique."
  syrup: "Faites frémir {le panela+stick+clove} dans {le water} {time}, jusqu'à obtenir un sirop, et filtrez."
  fry: "Les doigts humides, prenez un peu de pâte, percez-la du pouce et déposez-la doucement dans l'huile. Dorez les beignets {time} par face et nappez-les de sirop."
  tips: "Pendant la friture, faites tourner le manche d'une cuillère en bois dans le trou pour qu'il ne se referme pas."
de:
  title: Picarones
  boil: "{Den pumpkin+sweet+aniseed} in reichlich Wasser {time} kochen, bis das Gemüse weich ist. Abgießen und das Kochwasser auffangen. Das Gemüse stampfen und lauwarm abkühlen lassen."
  dough: "{Den yeast+flour+salt} mit so viel lauwarmem Kochwasser unterschlagen, dass ein klebriger, elastischer Teig entsteht."
  syrup: "{Den panela+stick+clove} {im water} {time} zu Sirup kochen und durch ein Sieb gießen."
  fry: "Mit feuchten Fingern etwas Teig abnehmen, ein Loch hineindrücken und den Ring vorsichtig ins Öl gleiten lassen. Je Seite {time} ausbacken und mit Sirup übergießen."
  tips: "Beim Ausbacken einen Kochlöffelstiel in der Mitte des Rings kreisen lassen, damit das Loch offen bleibt."
it:
  title: Picarones
  boil: "Lessate {il pumpkin+sweet+aniseed} per {time}. Scolate le verdure tenendo da parte il liquido di cottura, schiacciatele e fate intiepidire la purea."
  dough: "Incorporate {il yeast+flour+salt}, lavorando energicamente con la mano, e aggiungete tanto liquido di cottura tiepido quanto basta per ottenere un impasto appiccicoso ed elastico."
  syrup: "Fate sobbollire {il panela+stick+clove} {nel water} per {time}, fino a ottenere uno sciroppo, e filtrate."
  fry: "Con le dita umide prendete un po' di impasto, bucatelo con il pollice e calatelo piano nell'olio. Fate dorare i picarones {time} per lato, scolateli e irrorateli con lo sciroppo."
  tips: "Durante la frittura, ruotate il manico di un cucchiaio nel foro della ciambellina per tenerlo aperto."
