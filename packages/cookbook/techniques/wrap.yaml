family: wrap
serves: 4
prep: 3
needs: [filling]
apart: [[mozzarella, yogurt], [ham, yogurt], [cured-ham, yogurt], [bacon, yogurt], [seafood, cheese], [tinned, cheese], [seafood, hummus], [tinned, hummus], [seafood, barbecue-sauce], [tinned, barbecue-sauce]]
items:
  tortilla: flour-tortilla or piadina or chapati 4
  salt: to-taste
  pepper: to-taste
slots:
  filling:
    pick: 1
    role: core
    from:
      boneless-chicken: 400 g, strips, 8 min, as seared
      cooked-chicken: 300 g, pulled
      tuna: 240 g, drained, as tinned
      ham: 200 g, sliced-thin
      smoked-salmon: 200 g, as tinned
      beef-steak: or thin-beef-steak 400 g, strips, 4 min, as seared
      ground-meat: ground-beef 400 g, 9 min, as seared
      ground-chicken: or ground-lamb 400 g, 9 min, as seared
      pork-loin: or pork-tenderloin or pork-escalope 400 g, strips, 7 min, as seared
      shrimp: 300 g, peeled, 4 min, as seafood
      salmon: or white-fish 400 g, skinless, chunks, 6 min, as seafood
      cooked-shrimp: or surimi 250 g, as tinned
      cured-ham: or salami or mortadella 140 g, sliced-thin
      cooked-beef: or pastrami 220 g, sliced-thin
      bacon: 200 g, 6 min, as seared
      falafel: 300 g, 6 min, as seared
      halloumi: or paneer 250 g, strips, 4 min, as seared
      tofu: or tempeh or seitan 350 g, strips, 8 min, as seared
      egg: 6, 10 min, as boiled
      chickpea: 400 g, drained-rinsed, mashed
      black-bean: or kidney-bean or pinto-bean 400 g, drained-rinsed
      mushroom: 450 g, sliced, 9 min, as seared
      mozzarella: 250 g, sliced
      hummus: 240 g
  veg:
    pick: 1-3
    role: core
    usually: 2
    from: { lettuce: "150 g, shredded", tomato: "300 g, sliced", avocado: "2, peeled-sliced", cucumber: "250 g, sticks", spinach: "or rocket or lambs-lettuce 90 g, washed", carrot: "200 g, peeled-grated", bell-pepper: "240 g, strips", cabbage: "or red-cabbage 200 g, shredded", sweetcorn: "150 g, drained", roasted-pepper: "150 g, strips" }
  allium: { pick: 0-1, role: minor, use: [salad-onions] }
  cheese: { pick: 0-1, role: minor, from: { cheese: "100 g, grated", feta: "or goat-cheese or fresh-cheese 100 g, crumbled", parmesan: "40 g, shaved" } }
  spread: { pick: 1, role: minor, from: { yogurt: 120 g, cream-cheese: or herb-cream-cheese or requeijao 120 g, mayonnaise: or aioli 4 tbsp, hummus: 120 g, guacamole: 150 g, tzatziki: 150 g, sour-cream: 100 g, pesto: 3 tbsp, salsa: 120 g, caesar-dressing: or ranch-dressing 4 tbsp, barbecue-sauce: 4 tbsp, mustard: 4 tsp } }
  herb: { pick: 0-1, seasoning: true, from: { parsley: "2 tbsp, chopped", chives: "2 tbsp, chopped-fine", cilantro: "2 tbsp, chopped", paprika: 0.5 tsp, chilli-flakes: 0.25 tsp } }
steps: { hard-boil: "10, of boiled, if boiled", fry: "filling, if seared seafood", warm: 2, fill: 3, roll: 2 }
en:
  title: "{filling.sg} wraps with {veg.sg}"
  fry: "Fry {the seared+seafood} in a lightly oiled frying pan over a medium-high heat for {time}, turning, until golden and cooked through."
  warm: "Warm {the tortilla} in a dry frying pan for a few seconds on each side, until pliable.[ Spread with {the spread}.]"
  fill: "[Slice {the boiled}. ]Arrange {the filling+veg+allium+cheese} down the middle, leaving the edges clear. Season with {salt+pepper+herb}."
  roll: "Fold in the sides, roll up tightly and cut in half on the diagonal."
  tips: "For a packed lunch, let the filling cool first and keep anything juicy in the very middle."
es:
  title: "Wraps de {filling.sg} con {veg}"
  fry: "Saltea {el seared+seafood} en una sartén apenas engrasada {time} a fuego medio-alto, hasta que todo esté dorado y bien hecho."
  warm: "Calienta {el tortilla} en una sartén seca unos segundos por lado para que {tortilla=se ablande/ablanden}.[ Unta con {el spread}.]"
  fill: "[Corta {el boiled} en rodajas. ]Reparte {el filling+veg+allium+cheese} por el centro, sin llegar a los bordes. Sazona con {salt+pepper+herb}."
  roll: "Dobla los lados hacia dentro, enrolla apretando y corta por la mitad en diagonal."
  tips: "Si son para llevar, deja enfriar el relleno y pon lo más jugoso en el centro."
pt:
  title: "Wraps de {filling.sg} com {veg.sg}"
  fry: "Doure {o seared+seafood} em uma frigideira untada por {time} em fogo médio-alto, virando, até cozinhar por dentro."
  warm: "Aqueça {o tortilla} em uma frigideira seca por alguns segundos de cada lado, para amaciar.[ Espalhe {o spread}.]"
  fill: "[Corte {o boiled} em rodelas. ]Distribua {o filling+veg+allium+cheese} no centro, deixando as bordas livres. Tempere com {salt+pepper+herb}."
  roll: "Dobre as laterais, enrole com firmeza e corte ao meio na diagonal."
  tips: "Se for levar na marmita, espere o recheio esfriar e ponha o que solta líquido bem no meio."
fr:
  title: "Wraps {au filling+veg}"
  fry: "Faites dorer {le seared+seafood} {time} à feu assez vif dans une poêle légèrement huilée, jusqu'à cuisson à cœur."
  warm: "Assouplissez {le tortilla} à sec dans une poêle, quelques secondes par face.[ Tartinez {de spread}.]"
  fill: "[Coupez {le boiled} en rondelles. ]Disposez {le filling+veg+allium+cheese} au centre, sans aller jusqu'aux bords. Assaisonnez {de salt+pepper+herb}."
  roll: "Rabattez les côtés, roulez bien serré et coupez en deux en biais."
  tips: "Pour les emporter, laissez refroidir la garniture et placez ce qui est juteux bien au centre."
de:
  title: "Wraps mit {filling+veg}"
  fry: "{Den seared+seafood} in einer leicht geölten Pfanne bei kräftiger Hitze {time} goldbraun braten und durchgaren."
  warm: "{Den tortilla} in einer trockenen Pfanne je Seite einige Sekunden erwärmen.[ Mit {dem spread} bestreichen.]"
  fill: "[{Den boiled} in Scheiben schneiden. ]{Den filling+veg+allium+cheese} mittig darauf verteilen, den Rand frei lassen. Mit {salt+pepper+herb} würzen."
  roll: "Die Seiten einschlagen, fest aufrollen und schräg halbieren."
  tips: "Zum Mitnehmen die Füllung erst abkühlen lassen und Saftiges ganz in die Mitte legen."
it:
  title: "Wrap con {filling+veg}"
  fry: "Rosolate {il seared+seafood} in una padella appena unta per {time} a fuoco vivace, fino a cottura completa."
  warm: "Ammorbidite {il tortilla} in una padella asciutta, pochi secondi per lato.[ Spalmate con {il spread}.]"
  fill: "[Affettate {il boiled}. ]Disponete {il filling+veg+allium+cheese} al centro, lasciando liberi i bordi. Condite con {salt+pepper+herb}."
  roll: "Ripiegate i lati, arrotolate ben stretto e dividete a metà in diagonale."
  tips: "Se li portate con voi, fate raffreddare il ripieno e mettete al centro ciò che è più succoso."
pt-PT:
  title: "Wraps de {filling.sg} com {veg}"
