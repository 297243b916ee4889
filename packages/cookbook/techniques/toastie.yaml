family: sandwich
serves: 2
prep: 2
needs: [cheese, meat]
apart:
  - [fish, fruit]
  - [fish, soft]
  - [fruit, veg]
  - [fruit, pesto]
  - [fruit, ketchup]
  - [fruit, oregano]
  - [salami, fruit]
  - [soft, gherkin]
  - [soft, kimchi]
  - [soft, ketchup]
  - [soft, canned-pineapple]
  - [soft, frankfurter]
  - [fruit, pastrami]
  - [fruit, frankfurter]
  - [fruit, chorizo]
  - [fruit, mortadella]
  - [kimchi, pesto]
  - [kimchi, mango-chutney]
  - [kimchi, herb]
  - [kimchi, tomato]
  - [kimchi, sun-dried-tomato]
  - [kimchi, olive]
  - [kimchi, cured-ham]
  - [pesto, gherkin]
  - [pesto, frankfurter]
  - [pesto, pastrami]
  - [mango-chutney, fish]
  - [mango-chutney, olive]
  - [mango-chutney, sun-dried-tomato]
  - [mango-chutney, oregano]
  - [mango-chutney, basil]
  - [mango-chutney, sobrasada]
  - [ketchup, cured-ham]
  - [ketchup, avocado]
  - [ketchup, sobrasada]
  - [gherkin, avocado]
  - [gherkin, olive]
  - [gherkin, basil]
  - [bell-pepper, roasted-pepper]
  - [kimchi, chorizo]
items:
  fat: butter or olive-oil or oil 1 tbsp, minor
  pepper: to-taste
slots:
  bread:
    pick: 1
    role: core
    from:
      sandwich-bread: 4 slice
      bread-roll: 2, halved, as split
      baguette: 160 g, halved-lengthwise, as split
  meat:
    pick: 0-1
    from:
      ham: 80 g, sliced-thin
      cured-ham: 60 g, sliced-thin
      cooked-chicken: 120 g, pulled
      bacon: 80 g, 5 min, as fried
      salami: 50 g, sliced-thin
      chorizo: 50 g, sliced-thin
      mortadella: or bologna 80 g, sliced-thin
      tuna: 110 g, drained, as fish
      pastrami: or cooked-beef or corned-beef 90 g, sliced-thin
      frankfurter: or smoked-sausage 120 g, sliced, 4 min, as fried
      sobrasada: or nduja 40 g
  cheese:
    pick: 1
    from:
      cheese: 100 g, grated
      mozzarella: 125 g, sliced
      brie: 110 g, sliced, as soft
      goat-cheese: 100 g, sliced, as soft
      blue-cheese: 70 g, crumbled, as soft
      processed-cheese: 4, as singles
      taleggio: or reblochon or stracchino 100 g, sliced, as soft
      vegan-cheese: 100 g, grated
      fresh-cheese: 120 g, sliced
      requeijao: or cream-cheese or cheese-spread 70 g
  veg:
    pick: 0-2
    from:
      tomato: 120 g, sliced-thin
      spinach: or rocket 30 g, washed
      mushroom: 150 g, sliced-thin, 5 min, as fried
      chanterelle: 150 g, cleaned, 5 min, as fried
      onion: 80 g, sliced-thin, 5 min, as fried
      bell-pepper: 120 g, strips, 5 min, as fried
      zucchini: 150 g, sliced-thin, 4 min, as fried
      avocado: 100 g, peeled-sliced
      roasted-pepper: 70 g, strips
      sun-dried-tomato: 30 g, chopped
      gherkin: 40 g, sliced-thin
      kimchi: or sauerkraut 70 g, squeezed-dry
      spring-onion: 2, sliced-thin
      olive: 30 g, sliced
  fruit: { pick: 0-1, from: { apple: "70 g, sliced-thin", pear: "70 g, sliced-thin", fig: "80 g, sliced", canned-pineapple: "70 g, drained" } }
  spread: { pick: 0-1, role: minor, from: { mustard: 2 tsp, pesto: 1 tbsp, mayonnaise: 1 tbsp, mango-chutney: or relish 1 tbsp, ketchup: 1 tbsp } }
  herb: { pick: 0-1, seasoning: true, from: { oregano: "0.5 tsp, dried", basil: 6 leaf, chives: "1 tbsp, chopped-fine", chilli-flakes: 1 pinch } }
steps: { fry: "fried, if fried", build: 2, toast: "3 + 3" }
en:
  title: "[{?singles}[{meat.sg} and cheese toastie//Cheese toastie[ with {veg+fruit}]]//{?meat}{meat+cheese.sg} toastie//{cheese+veg+fruit.sg} toastie]"
  aka: [toastie, grilled cheese, toasted sandwich, melt]
  fry: "Heat a little of {the fat} in a frying pan and fry {the fried} over a medium-high heat for {time}, until browned and [{?bacon+frankfurter}cooked through//tender]. Lift out and wipe the pan clean."
  build: "[{?split}[Spread the cut sides of {the bread} with {the spread}. Fill//Fill {the bread}] with {the cheese+meat+veg+fruit+herb}, adding a little {pepper}.//[Spread one side of each slice of {bread} with {the spread}. ]Layer {the cheese+meat+veg+fruit+herb} on [{?single}one slice//half of the slices][{!spread} of {bread}], add a little {pepper} and cover with the [{?single}other slice//rest].] Thinly coat the outside with [{?fried}the remaining {fat}//{the fat}]."
  toast: "Toast in [{?fried}the same pan//a frying pan] over a medium-low heat for {time}, pressing down with a spatula. Turn and cook for another {time2}, until the outside is golden and crisp and the filling is [{?fresh-cheese+requeijao}hot//hot and melting]."
  tips: "Keep the heat low, and put a lid on if the outside browns before the middle melts."
  serve: "Cut in half, with a salad or a bowl of soup."
en-US:
  title: "Grilled [{?singles}cheese//{cheese.sg}] sandwich[ with {meat}// with {veg+fruit}]"
es:
  title: "Sándwich caliente de [{?meat}{meat+cheese.sg}//{cheese+veg+fruit}]"
  aka: [sándwich caliente, sándwich tostado, tostado]
  fry: "En una sartén, saltea {el fried} con un poco {del fat} durante {time} a fuego medio-alto, hasta que {fried=esté dorado}. {fried=Pásalo} a un plato y limpia la sartén."
  build: "[Unta [{?split}el interior {del bread}//una cara de cada rebanada de {bread}] con {el spread}. ][{?split}Rellena {el bread} con {el cheese+meat+veg+fruit+herb}//Reparte {el cheese+meat+veg+fruit+herb} sobre [{?single}una rebanada//la mitad de las rebanadas][{!spread} de {bread}]]. Añade un poco de {pepper}, cierra [{?single}el//cada] sándwich y úntalo por fuera con [{?fried}el resto {del fat}//{el fat}]."
  toast: "Dora [{?single}el//cada] sándwich en [{?fried}la//una] sartén durante {time} a fuego medio-bajo, presionándolo con una espátula. Dale la vuelta y cocínalo {time2} más, hasta que esté crujiente por fuera y [{?fresh-cheese+requeijao}caliente por dentro//{el cheese} {cheese=se derrita/derritan}]."
  tips: "No subas el fuego. Si el sándwich se dora antes de que el relleno esté bien caliente, tapa la sartén."
  serve: "Cortado por la mitad, con una ensalada o una sopa."
pt:
  title: "Sanduíche quente de [{?meat}{meat+cheese.sg}//{cheese+veg+fruit.sg}]"
  aka: [sanduíche quente, tosta, tostex]
  fry: "Em uma frigideira, doure {o fried} em um pouco {do fat}, em fogo médio-alto, por {time}. Reserve e limpe a frigideira."
  build: "[{?split}[Passe {o spread} na parte de dentro {do bread} e {bread=recheie-o}//Recheie {o bread}] com {o cheese+meat+veg+fruit+herb}. Tempere com um pouco de {pepper}, {bread=feche-o} e passe [{?fried}o restante {do fat}//{o fat}] do lado de fora.//[Passe {o spread} em um dos lados de cada fatia de {bread}. ]Monte [{?single}o sanduíche com as//cada sanduíche com] duas fatias[{!spread} de {bread}], recheando-o com {o cheese+meat+veg+fruit+herb}. Tempere o recheio com um pouco de {pepper}, feche e passe [{?fried}o restante {do fat}//{o fat}] do lado de fora.]"
  toast: "Leve à frigideira, em fogo médio-baixo, por {time}, apertando com uma espátula. Vire e deixe mais {time2}, até o pão ficar dourado e [{?fresh-cheese+requeijao}o recheio aquecer//{o cheese} {cheese=derreter/derreterem}]."
  tips: "Se o pão dourar antes de o recheio ficar bem quente, abaixe o fogo e tampe a frigideira."
  serve: "Com uma salada ou uma sopa."
pt-PT:
  title: "Tosta de [{?meat}{meat+cheese.sg}//{cheese+veg+fruit.sg}]"
  fry: "Em uma frigideira, doure {o fried} num pouco de {fat}, em fogo médio-alto, por {time}. Reserve e limpe a frigideira."
  build: "[{?split}[Barre o interior {do bread} com {o spread} e {bread=recheie-o}//Recheie {o bread}] com {o cheese+meat+veg+fruit+herb}. Tempere com um pouco de {pepper}, {bread=feche-o} e {bread=unte-o} por fora com [{?fried}o restante {do fat}//{o fat}].//[Barre um dos lados de cada fatia de {bread} com {o spread}. ]Monte [{?single}a tosta com as//cada tosta com] duas fatias[{!spread} de {bread}], recheando-a com {o cheese+meat+veg+fruit+herb}. Tempere o recheio com um pouco de {pepper}, feche e unte o pão por fora com [{?fried}o restante {do fat}//{o fat}].]"
  toast: "Leve à frigideira, em fogo médio-baixo, por {time}, pressionando com uma espátula. Vire e deixe mais {time2}, até o pão ficar dourado e [{?fresh-cheese+requeijao}o recheio aquecer//{o cheese} {cheese=derreter/derreterem}]."
fr:
  title: "[{?split}Sandwich chaud//Croque] [{?meat}{au meat+cheese}//{au cheese+veg+fruit}]"
  aka: [croque, sandwich chaud, sandwich grillé]
  fry: "Dans une poêle, faites dorer {le fried} {time} à feu assez vif avec un peu {de fat}. {fried=Réservez-le} et essuyez la poêle."
  build: "[{?split}[Tartinez l'intérieur {du bread} {de spread}, puis {bread=garnissez-le}//Garnissez {le bread}] avec {le cheese+meat+veg+fruit+herb}. Ajoutez un peu {de pepper} et refermez.//[Tartinez {de spread} une face de chaque tranche {de bread}. ]Répartissez {le cheese+meat+veg+fruit+herb} sur [{?single}une tranche//la moitié des tranches][{!spread} {de bread}], ajoutez un peu {de pepper}, puis refermez avec [{?single}la seconde tranche//le reste {du bread}].] Enduisez légèrement l'extérieur [{?fried}avec le reste {du fat}//{de fat}]."
  toast: "Faites dorer [{?single}le sandwich//les sandwichs] {time} dans [{?fried}la//une] poêle, à feu assez doux, en [{?single}le//les] pressant avec une spatule. [{?single}Retournez-le//Retournez-les] et poursuivez la cuisson {time2}, jusqu'à ce [{?single}qu'il soit croustillant//qu'ils soient croustillants] et que la garniture soit [{?fresh-cheese+requeijao}bien chaude//fondante]."
  tips: "Ne montez pas trop le feu et couvrez la poêle si {le bread} {bread|dore|dorent} avant que la garniture soit bien chaude."
  serve: "À couper en deux et à servir avec une salade ou un bol de soupe."
fr-CA:
  title: "Sandwich grillé [{?meat}{au meat+cheese}//{au cheese+veg+fruit}]"
de:
  title: "[{?baguette}Geröstetes Baguette//{?split}Geröstetes Sandwich//Sandwichtoast] mit [{?meat}{meat+cheese}//{cheese+veg+fruit}]"
  aka: [Toast, Pfannentoast, Sandwichtoast]
  fry: "Etwas {fat} in einer Pfanne erhitzen und {den fried} darin bei mittlerer bis starker Hitze {time} braten. Herausnehmen und die Pfanne auswischen."
  build: "[{?split}[Die Schnittflächen mit {dem spread} bestreichen und {den bread}//{Den bread} aufklappen und] mit {dem cheese+meat+veg+fruit+herb} belegen. Mit etwas {pepper} würzen und zusammenklappen.//[Die Brotscheiben auf einer Seite mit {dem spread} bestreichen. ][{?single}Eine//Pro Sandwich eine] Brotscheibe mit {dem cheese+meat+veg+fruit+herb} belegen, mit etwas {pepper} würzen und mit [{?single}der//einer] zweiten Scheibe {bread} bedecken.] Die Außenseiten dünn mit [{?fried}dem Rest {vom fat}//{dem fat}] bestreichen."
  toast: "[{?split}{Den bread}//{?single}Das Sandwich//Jedes Sandwich] in [{?fried}der//einer] Pfanne bei schwacher bis mittlerer Hitze {time} rösten und dabei mit einem Pfannenwender andrücken. Wenden und weitere {time2} rösten, bis die Außenseiten knusprig sind und [{?fresh-cheese+requeijao}die Füllung heiß//{der cheese} geschmolzen] [{?singles}{cheese=ist/sind}//ist]."
  tips: "Bräunt die Außenseite, bevor die Füllung heiß ist, die Hitze reduzieren und einen Deckel auflegen."
  serve: "Zum Servieren halbieren. Dazu passt ein Salat oder eine Suppe."
it:
  title: "[{?split}Panino caldo//Toast] con [{?meat}{meat+cheese}//{cheese+veg+fruit}]"
  aka: [toast, panino caldo]
  fry: "Rosolate {il fried} in padella con un po' di {fat} per {time} a fuoco vivace. {fried=Mettetelo} da parte e pulite la padella."
  build: "[{?split}[Spalmate {il spread} all'interno {del bread} e {bread=farcitelo}//Farcite {il bread}] con {il cheese+meat+veg+fruit+herb}. Aggiungete un po' di {pepper}, richiudete {il bread} e {bread=ungetelo} all'esterno//[Spalmate {il spread} su un lato di ogni fetta di {bread}. ]Distribuite {il cheese+meat+veg+fruit+herb} su [{?single}una fetta//metà delle fette][{!spread} di {bread}], aggiungete un po' di {pepper} e chiudete con [{?single}l'altra fetta//{il bread} {bread=rimasto}]. Ungete [{?single}il//i] toast all'esterno] con [{?fried}il resto {del fat}//{il fat}]."
  toast: "Fate dorare [{?single}il//ogni] [{?split}panino//toast] in padella a fuoco medio-basso per {time}, premendolo con una paletta. Giratelo e cuocetelo ancora per {time2}, finché sarà croccante fuori e [{?fresh-cheese+requeijao}ben caldo all'interno//{il cheese} si {cheese=sarà sciolto}]."
  tips: "Non alzate il fuoco: se [{?split}il panino//il toast] si colora prima che il ripieno sia ben caldo, coprite la padella con un coperchio."
  serve: "Tagliato a metà, con un'insalata o una zuppa."
