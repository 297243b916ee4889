family: sandwich
serves: 2
prep: 2
needs: [cheese, meat]
apart: [[fish, fruit], [fish, soft], [fruit, veg], [fruit, pesto], [fruit, ketchup], [fruit, oregano], [salami, fruit]]
items:
  bread: sandwich-bread 4 slice, core
  fat: oil or butter 1 tbsp, minor
  pepper: to-taste
slots:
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
      processed-cheese: 4 slice
      taleggio: or reblochon or stracchino 100 g, sliced, as soft
      vegan-cheese: 100 g, grated
      fresh-cheese: 120 g, sliced
      requeijao: or cream-cheese or cheese-spread 70 g
  veg:
    pick: 0-2
    from:
      tomato: 120 g, sliced-thin
      spinach: or rocket 30 g, washed
      mushroom: 150 g, sliced-thin, 6 min, as fried
      onion: 80 g, sliced-thin, 8 min, as fried
      bell-pepper: 120 g, strips, 7 min, as fried
      zucchini: 150 g, sliced-thin, 5 min, as fried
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
  title: "[{?meat}{meat+cheese.sg}//{cheese+veg+fruit.sg}] toastie"
  aka: [toastie, grilled cheese, toasted sandwich, melt]
  fry: "Fry {the fried} in a little of {the fat} over a medium-high heat for {time}, until browned and cooked through. Lift out and wipe the frying pan."
  build: "Lay out {the bread}[ and spread with {the spread}]. Cover half the slices with {the cheese}[, then {the meat+veg+fruit+herb}]. Season with {pepper} and close."
  toast: "Heat [{?fried}the rest of {the fat}//{the fat}] in a frying pan over a medium-low heat. Toast for {time}, pressing with a spatula, then turn and cook for {time2}, until crisp outside and molten inside."
  tips: "Keep the heat low, and put a lid on if the outside browns before the middle melts."
  serve: "Cut in half, with a salad or a bowl of soup."
en-US:
  title: "Grilled {cheese.sg} sandwich[ with {meat}// with {veg+fruit}]"
es:
  title: "Sándwich caliente de [{?meat}{meat+cheese.sg}//{cheese+veg+fruit.sg}]"
  aka: [sándwich caliente, sándwich tostado, tostado]
  fry: "Saltea {el fried} con un poco {del fat} {time} a fuego medio-alto, hasta que {fried=esté dorado}. Retira y limpia la sartén."
  build: "Coloca {el bread} sobre una tabla[ y unta con {el spread}]. Cubre la mitad de las rebanadas con {el cheese}[ y después con {el meat+veg+fruit+herb}]. Sazona con {pepper} y cierra."
  toast: "Calienta [{?fried}el resto {del fat}//{el fat}] en una sartén a fuego medio-bajo. Dora {time} presionando con una espátula, voltea y deja {time2} más, hasta que esté crujiente y fundido por dentro."
  tips: "Mantén el fuego bajo y tapa la sartén si se dora antes de fundirse."
  serve: "Cortado por la mitad, con una ensalada o una sopa."
pt:
  title: "Sanduíche quente de [{?meat}{meat+cheese.sg}//{cheese+veg+fruit.sg}]"
  aka: [sanduíche quente, tosta, tostex]
  fry: "Doure {o fried} em um pouco {do fat} por {time} em fogo médio-alto. Retire e limpe a frigideira."
  build: "Disponha {o bread} na tábua[ e espalhe {o spread}]. Cubra metade das fatias com {o cheese}[ e depois com {o meat+veg+fruit+herb}]. Tempere com {pepper} e feche."
  toast: "Aqueça [{?fried}o restante {do fat}//{o fat}] em uma frigideira em fogo médio-baixo. Doure por {time}, apertando com uma espátula; vire e deixe mais {time2}, até tostar por fora e derreter por dentro."
  tips: "Mantenha o fogo baixo e tampe a frigideira se dourar antes de derreter."
  serve: "Com uma salada ou uma sopa."
pt-PT:
  title: "Tosta de [{?meat}{meat+cheese.sg}//{cheese+veg+fruit.sg}]"
fr:
  title: "Croque [{?meat}{au meat+cheese}//{au cheese+veg+fruit}]"
  aka: [croque, sandwich chaud, sandwich grillé]
  fry: "Faites dorer {le fried} {time} à feu assez vif avec un peu {de fat}. Réservez et essuyez la poêle."
  build: "Étalez {le bread} sur une planche[ et tartinez {de spread}]. Garnissez la moitié des tranches avec {le cheese}[, puis {le meat+veg+fruit+herb}]. Ajoutez {du pepper} et refermez."
  toast: "Faites chauffer [{?fried}le reste {de fat}//{le fat}] dans une poêle à feu assez doux. Faites dorer {time} en appuyant à la spatule, retournez et comptez encore {time2}, jusqu'à ce que le cœur soit fondant."
  tips: "Gardez un feu doux, et couvrez si l'extérieur dore avant que le cœur ne fonde."
  serve: "Coupé en deux, avec une salade ou un bol de soupe."
de:
  title: "Pfannentoast mit [{?meat}{meat+cheese}//{cheese+veg+fruit}]"
  aka: [Toast, Pfannentoast, Sandwichtoast]
  fry: "{Den fried} in etwas {fat} bei mittlerer bis starker Hitze {time} braten. Herausnehmen und die Pfanne auswischen."
  build: "{Den bread} auslegen[ und mit {dem spread} bestreichen]. Die Hälfte der Scheiben mit {dem cheese}[, dann mit {dem meat+veg+fruit+herb}] belegen. Mit {pepper} würzen und zuklappen."
  toast: "[{?fried}Den Rest {vom fat}//{Den fat}] in einer Pfanne bei mäßiger Hitze erwärmen. Die Toasts {time} rösten und dabei andrücken, wenden und noch {time2} rösten, bis sie außen knusprig und innen geschmolzen sind."
  tips: "Die Hitze klein halten und einen Deckel auflegen, falls es außen bräunt, bevor es innen schmilzt."
  serve: "Halbiert, mit einem Salat oder einer Suppe."
it:
  title: "Toast con [{?meat}{meat+cheese}//{cheese+veg+fruit}]"
  aka: [toast, panino caldo]
  fry: "Rosolate {il fried} con un po' di {fat} per {time} a fuoco vivace. Tenete da parte e pulite la padella."
  build: "Disponete {il bread} sul tagliere[ e spalmate con {il spread}]. Farcite metà delle fette con {il cheese}[, poi con {il meat+veg+fruit+herb}]. Insaporite con {pepper} e chiudete."
  toast: "Scaldate [{?fried}il resto {del fat}//{il fat}] in padella a fuoco medio-basso. Tostate per {time} premendo con una paletta, girate e proseguite per {time2}, finché è croccante fuori e filante dentro."
  tips: "Tenete il fuoco basso e coprite se l'esterno si colora prima che il ripieno fonda."
  serve: "Diviso a metà, con un'insalata o una zuppa."
