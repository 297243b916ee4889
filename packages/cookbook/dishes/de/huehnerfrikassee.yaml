home: [DE]
family: stew
serves: 4
prep: 10
aka: [Hühnerfrikassee]
items:
  chicken: chicken-breast or chicken-thigh 600 g, core
  stock: chicken-stock 800 ml
  carrot: 2, diced
  mushroom: 200 g, sliced
  pea: 150 g
  asparagus: white-asparagus 150 g, optional, peeled-chunks
  butter: 40 g
  flour: or gluten-free-flour 40 g
  cream: 150 ml
  lemon: lemon-juice 1 tbsp, minor
  salt: to-taste
steps: { poach: 20, roux: 4 + 6, finish: 4 }
en:
  title: German chicken fricassee
  poach: "Poach {the chicken+carrot+asparagus} gently in {the stock} for {time}, until the meat is cooked through. Strain, keeping the liquid, and pull the meat into pieces."
  roux: "Soften {the mushroom} in {the butter} for {time}. Stir in {the flour}, then gradually add the liquid and simmer for {time2}."
  finish: "Return the meat and vegetables to the pan with {the pea+cream} and heat for {time}. Season with {the lemon+salt}."
  serve: "With {rice}."
es:
  title: Fricasé de pollo alemán
  poach: "Cuece {el chicken+carrot+asparagus} en {el stock} {time} a fuego suave, hasta que la carne esté bien hecha. Cuela el caldo y resérvalo. Corta la carne en trozos."
  roux: "Rehoga {el mushroom} en {el butter} {time}. Añade {el flour}, vierte poco a poco el caldo reservado y cuece {time2}."
  finish: "Incorpora {el pea+cream}. Añade también la carne y las verduras cocidas y calienta todo {time}. Sazona con {el lemon+salt}."
  serve: "Con {rice}."
pt:
  title: Fricassê de frango alemão
  poach: "Cozinhe {o chicken+carrot+asparagus} {no stock} por {time} em fogo baixo, até a carne ficar bem cozida. Coe, reserve o caldo e desfie a carne em pedaços."
  roux: "Refogue {o mushroom} {no butter} por {time}. Misture {o flour}, junte aos poucos o caldo reservado e cozinhe por {time2}."
  finish: "Acrescente {o pea+cream}. Devolva a carne e os legumes à panela e aqueça por {time}. Tempere com {o lemon+salt}."
  serve: "Com {rice}."
pt-PT:
  title: "Fricassé de frango à alemã"
  poach: "Coza {o chicken+carrot+asparagus} {no stock} durante {time}, em lume brando, até a carne ficar bem cozida. Coe o caldo, reserve-o e desfie a carne em pedaços."
  finish: "Acrescente {o pea+cream}. Volte a pôr a carne e os legumes no tacho e deixe aquecer durante {time}. Tempere com {o lemon+salt}."
fr:
  title: Fricassée de poulet à l'allemande
  poach: "Pochez {le chicken+carrot+asparagus} {time} dans {le stock}, jusqu'à ce que la viande soit cuite à cœur. Égouttez le tout en gardant le bouillon, puis effilochez grossièrement la viande."
  roux: "Faites suer {le mushroom} {time} dans {le butter}. Ajoutez {le flour}, puis versez le bouillon peu à peu et laissez frémir {time2}."
  finish: "Ajoutez {le pea+cream}, puis la viande et les légumes pochés. Faites chauffer {time} et relevez avec {le lemon+salt}."
  serve: "Avec {du rice}."
de:
  title: Hühnerfrikassee
  aka: [Frikassee, Hähnchenfrikassee]
  poach: "{Den chicken+carrot+asparagus} {im stock} {time} sanft köcheln lassen, bis das Fleisch durchgegart ist. Abgießen, den Sud auffangen und das Fleisch in Stücke zupfen."
  roux: "{Den mushroom} {im butter} {time} dünsten. Mit {dem flour} bestäuben, nach und nach den Sud einrühren und {time2} köcheln lassen."
  finish: "{Den pea+cream} sowie das Fleisch und das gegarte Gemüse zugeben und {time} erhitzen. Mit {lemon+salt} abschmecken."
  serve: "Mit {rice}."
it:
  title: Fricassea di pollo alla tedesca
  poach: "Lessate {il chicken+carrot+asparagus} {nel stock} per {time} a fuoco dolce, finché la carne è ben cotta. Scolate tutto, tenendo da parte il brodo, e spezzettate la carne."
  roux: "Fate appassire {il mushroom} {nel butter} per {time}. Unite {il flour}, poi versate il brodo poco per volta e fate sobbollire per {time2}."
  finish: "Aggiungete {il pea+cream}, poi unite la carne e le verdure lessate e scaldate per {time}. Insaporite con {il lemon+salt}."
  serve: "Con {rice}."
