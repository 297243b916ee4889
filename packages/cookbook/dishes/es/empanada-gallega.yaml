home: [ES, AR]
family: empanada
serves: 6
least: 4
difficulty: medium
prep: 15
aka: [empanada gallega, empanada de atún]
items:
  flour: 450 g, core
  yeast: 1 tsp
  water: 200 ml, lukewarm
  tuna: 300 g, core, drained
  onion: 3, chopped
  red-pepper: 2, diced
  passata: 150 g
  paprika: 1 tsp, minor
  oil: olive-oil 150 ml
  egg: 1, optional, beaten, for-brushing
  salt: 1.5 tsp
steps: { fry: 20 + 5, knead: 15, rise: 60, heat-oven: "190C, during", fill: 10, bake: 35-40 }
en:
  title: Galician tuna empanada
  aka: [Spanish tuna pie]
  fry: "Soften {the onion+red-pepper} in {the oil} over a low heat for {time}. Drain off the oil and save it for the dough. Add {the passata} to the pan and cook for {time2}, then stir in {the tuna} and leave to cool."
  knead: "Knead {the flour+yeast+paprika+salt+water} with two thirds of the cooled oil until smooth."
  fill: "Roll the dough into two thin {pan 30x35} sheets. Lay one on a lined baking tray and spread it with the filling. Cover with the second sheet and twist the edges together to seal."
  bake: "Cut a hole in the centre[, brush with {the egg}] and bake for {time}, until golden. Serve warm or cold."
  tips: "Let the filling cool completely, or it will make the base soggy."
es:
  title: Empanada gallega de atún
  fry: "Pocha {el onion+red-pepper} {time} en {el oil}. Escurre las verduras, guarda el aceite y cocínalas {time2} más con {el passata}. Añade {el tuna} y deja enfriar el relleno."
  knead: "Amasa {el flour+yeast+paprika+salt+water} con dos tercios del aceite ya tibio, hasta tener una masa lisa."
  fill: "Divide la masa en dos y estírala en láminas finas de {pan 30x35}. Pon una en una bandeja con papel de horno, reparte el relleno, cúbrelo con la otra y cierra los bordes con un repulgo."
  bake: "Haz un agujero en el centro de la empanada[, pinta la superficie con {el egg}] y hornéala {time}, hasta que se dore. Sírvela tibia o fría."
  tips: "Deja enfriar bien el relleno: si lo pones caliente, la base quedará húmeda."
pt:
  title: Empanada galega de atum
  fry: "Refogue {o onion+red-pepper} {no oil} por {time}. Escorra o azeite e reserve-o. Junte {o passata} ao refogado e cozinhe por {time2}. Acrescente {o tuna} e deixe esfriar."
  knead: "Sove {o flour+yeast+paprika+salt+water} com dois terços do azeite reservado, já morno, até a massa ficar lisa."
  fill: "Divida a massa ao meio e abra dois retângulos finos de {pan 30x35}. Ponha um deles na assadeira forrada, espalhe o recheio, cubra com o outro e feche, torcendo a borda."
  bake: "Faça um furo no centro[, pincele com {o egg}] e asse por {time}, até dourar. Sirva morna ou fria."
  tips: "Espere o recheio esfriar bem: se estiver quente, ele encharca a massa de baixo."
pt-PT:
  fill: "Divida a massa ao meio e estenda dois retângulos finos de {pan 30x35}. Ponha um deles no tabuleiro forrado, espalhe o recheio, cubra com o outro e feche, torcendo a borda."
  tips: "Deixe o recheio arrefecer bem: se estiver quente, encharca a massa de baixo."
fr:
  title: Empanada galicienne au thon
  fry: "Faites fondre {le onion+red-pepper} {time} dans {le oil}. Égouttez les légumes en gardant l'huile, puis faites-les cuire {time2} avec {le passata}. Ajoutez {le tuna} et laissez refroidir."
  knead: "Pétrissez {le flour+yeast+paprika+salt+water} avec les deux tiers de l'huile tiédie, jusqu'à obtenir une pâte lisse."
  fill: "Étalez la pâte en deux fines abaisses de {pan 30x35}. Posez-en une sur une plaque chemisée, garnissez-la de farce, couvrez avec la seconde et soudez les bords en les roulant."
  bake: "Percez une cheminée[, dorez avec {le egg}] et enfournez {time}. Servez tiède ou froid."
  tips: "Laissez bien refroidir la farce, sinon elle détrempe la pâte."
de:
  title: Galicische Thunfisch-Empanada
  fry: "{Den onion+red-pepper} {im oil} {time} dünsten. In ein Sieb geben und das Öl auffangen. Das Gemüse mit {dem passata} {time2} einkochen, {den tuna} untermischen und die Füllung abkühlen lassen."
  knead: "{Den flour+yeast+paprika+salt+water} mit zwei Dritteln des lauwarmen Öls glatt kneten."
  fill: "Den Teig zu zwei dünnen Platten ({pan 30x35}) ausrollen. Eine auf Backpapier legen, die Füllung darauf verteilen, die zweite Platte auflegen und den Rand einrollen."
  bake: "In die Mitte des Teigdeckels ein Loch stechen. Die Empanada[ mit {dem egg} bestreichen und] {time} goldbraun backen. Lauwarm oder kalt servieren."
  tips: "Die Füllung gut abkühlen lassen, sonst weicht sie den Boden auf."
it:
  title: Empanada galiziana al tonno
  fry: "Stufate {il onion+red-pepper} {nel oil} per {time}. Scolate le verdure, tenendo da parte l'olio, e cuocetele per {time2} con {il passata}. Unite {il tuna} e fate raffreddare."
  knead: "Impastate {il flour+yeast+paprika+salt+water} con due terzi dell'olio intiepidito, fino a ottenere una pasta liscia."
  fill: "Stendete due sfoglie sottili da {pan 30x35}. Mettetene una su una teglia foderata, farcite, coprite con l'altra e arrotolate i bordi."
  bake: "Fate un foro al centro[, spennellate con {il egg}] e infornate per {time}, fino a doratura. Servite l'empanada tiepida o fredda."
  tips: "Fate raffreddare bene il ripieno prima di usarlo: se è caldo, inumidisce la base."
