family: wrap
serves: 4
prep: 3
needs: [filling]
apart:
  - [mozzarella, yogurt]
  - [ham, yogurt]
  - [cured-ham, yogurt]
  - [bacon, yogurt]
  - [seafood, cheese]
  - [tinned, cheese]
  - [seafood, hummus]
  - [tinned, hummus]
  - [seafood, barbecue-sauce]
  - [tinned, barbecue-sauce]
  - [cheese, halloumi]
  - [cheese, mozzarella]
  - [hummus, ham]
  - [hummus, cured-ham]
  - [hummus, bacon]
  - [hummus, mozzarella]
  - [hummus, mayonnaise]
  - [hummus, cream-cheese]
  - [hummus, pesto]
  - [hummus, salsa]
  - [hummus, caesar-dressing]
  - [hummus, barbecue-sauce]
  - [hummus, mustard]
  - [barbecue-sauce, mozzarella]
  - [barbecue-sauce, halloumi]
  - [barbecue-sauce, egg]
  - [barbecue-sauce, chickpea]
  - [barbecue-sauce, falafel]
  - [barbecue-sauce, cured-ham]
  - [mustard, seafood]
  - [mustard, falafel]
  - [mustard, chickpea]
  - [mustard, black-bean]
  - [mustard, mozzarella]
  - [mustard, halloumi]
  - [mustard, tofu]
  - [pesto, black-bean]
  - [pesto, falafel]
  - [pesto, ground-meat]
  - [tzatziki, ham]
  - [tzatziki, cured-ham]
  - [tzatziki, bacon]
  - [tzatziki, mozzarella]
  - [tzatziki, black-bean]
  - [salsa, smoked-salmon]
  - [caesar-dressing, mozzarella]
  - [caesar-dressing, smoked-salmon]
  - [avocado, guacamole]
  - [smoked-salmon, carrot]
  - [smoked-salmon, cabbage]
  - [smoked-salmon, sweetcorn]
  - [black-bean, caesar-dressing]
  - [bell-pepper, roasted-pepper]
fewest: 3
items:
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
      ground-meat: ground-beef 400 g, 9 min, as minced
      ground-chicken: or ground-lamb 400 g, 9 min, as minced
      pork-loin: or pork-tenderloin or pork-escalope 400 g, strips, 7 min, as seared
      shrimp: 300 g, peeled, 4 min, as seafood
      salmon: or white-fish 400 g, skinless, chunks, 6 min, as seafood
      cooked-shrimp: or surimi 250 g, as tinned
      cured-ham: or salami or mortadella 140 g, sliced-thin
      cooked-beef: or pastrami 220 g, sliced-thin
      bacon: 200 g, 6 min, as salty
      falafel: 300 g, 6 min, as salty
      halloumi: or paneer 250 g, strips, 4 min, as salty
      tofu: or tempeh or seitan 350 g, strips, 8 min, as seared
      egg: 6, 10 min, as boiled
      chickpea: 400 g, drained-rinsed, as pulses
      black-bean: or kidney-bean or pinto-bean 400 g, drained-rinsed, as pulses
      mushroom: 450 g, sliced, 9 min, as juicy
      chanterelle: 450 g, cleaned, 8 min, as juicy
      mozzarella: 250 g, sliced
      hummus: 240 g
  veg:
    pick: 1-3
    role: core
    usually: 2
    from: { lettuce: "150 g, shredded", tomato: "300 g, sliced", avocado: "2, peeled-sliced", cucumber: "250 g, sticks", spinach: "or rocket or lambs-lettuce 90 g, washed", carrot: "200 g, peeled-grated", bell-pepper: "240 g, strips", cabbage: "or red-cabbage 200 g, shredded", sweetcorn: "150 g, drained", roasted-pepper: "150 g, strips" }
  tortilla: { pick: 1, from: { flour-tortilla: 4, piadina: 4, chapati: 4 } }
  allium: { pick: 0-1, role: minor, use: [salad-onions] }
  cheese: { pick: 0-1, role: minor, from: { cheese: "100 g, grated", feta: "or goat-cheese or fresh-cheese 100 g, crumbled", parmesan: "40 g, shaved" } }
  spread: { pick: 1, role: minor, from: { yogurt: 120 g, cream-cheese: or herb-cream-cheese or requeijao 120 g, mayonnaise: or aioli 4 tbsp, hummus: 120 g, guacamole: 150 g, tzatziki: 150 g, sour-cream: 100 g, pesto: 3 tbsp, salsa: 120 g, caesar-dressing: or ranch-dressing 4 tbsp, barbecue-sauce: 4 tbsp, mustard: 4 tsp } }
  herb: { pick: 0-1, seasoning: true, from: { parsley: "2 tbsp, chopped, as leaves", chives: "2 tbsp, chopped-fine, as leaves", cilantro: "2 tbsp, chopped, as leaves", paprika: "1 tsp, as spice", chilli-flakes: "0.25 tsp, as spice" } }
steps: { hard-boil: "10, of boiled, if boiled", fry: "filling, if seared minced seafood salty", saute: "juicy, by-load, if juicy", warm: 2, fill: 3, roll: 2 }
en:
  title: "{filling.sg} wraps with {veg.sg}"
  fry: "[Season {the seared+minced+seafood} with {salt+pepper+spice}. Cook//Cook {the salty}] in a lightly oiled frying pan over a medium-high heat for {time}, [{?minced}breaking up any lumps//turning now and then], until browned[{?falafel+tofu} and crisp//{!halloumi} and cooked through]."
  saute: "Fry {the juicy} in a lightly oiled frying pan over a medium-high heat for {time}, until browned and tender. Season with {salt+pepper+spice}."
  warm: "Warm {the tortilla} in a dry frying pan for a few seconds on each side, until pliable.[ Spread with {the spread}.]"
  fill: "[Roughly mash {the pulses} with a fork. ][Slice {the boiled}. ]Arrange {the filling+veg+allium+cheese+leaves} down the middle, leaving the edges clear.[{!seared+minced+seafood+juicy} Season lightly with {salt+pepper+spice}.]"
  roll: "Fold in the sides, roll up tightly and cut in half on the diagonal."
  tips: "{?seared+minced+seafood+salty+juicy}For a packed lunch, let the filling cool first and keep anything juicy in the very middle."
es:
  title: "Wraps de {filling} con {veg}"
  fry: "[Sazona {el seared+minced+seafood} con {salt+pepper+spice}. {filling=Cocínalo}//Cocina {el salty}] durante {time} a fuego medio-alto en una sartén ligeramente engrasada, [{?minced}{filling=desmenuzándolo} con una cuchara//removiendo con cuidado de vez en cuando], hasta que {filling=esté dorado}[{!halloumi} y bien {filling=hecho}]."
  saute: "Saltea {el juicy} durante {time} a fuego medio-alto en una sartén ligeramente engrasada, hasta que {juicy=esté dorado}. Sazona con {salt+pepper+spice}."
  warm: "Calienta {el tortilla} en una sartén sin grasa, unos segundos por cada lado, para que {tortilla=se ablande/ablanden}.[ {tortilla=Úntalo} con {el spread}.]"
  fill: "[Aplasta un poco {el pulses} con un tenedor. ][Corta {el boiled} en rodajas. ]Reparte {el filling+veg+allium+cheese+leaves} por el centro {del tortilla}, sin llegar a los bordes.[{!seared+minced+seafood+juicy} Sazona con {salt+pepper+spice}.]"
  roll: "Dobla los lados {del tortilla} hacia dentro y {tortilla=enróllalo} apretando bien. Corta [{?single}el//cada] wrap por la mitad, en diagonal."
  tips: "{?seared+minced+seafood+salty+juicy}Si preparas los wraps para llevar, deja enfriar el relleno antes de enrollarlos y pon los ingredientes más jugosos en el centro."
es-MX:
  title: "Wraps de [{?seafood}{filling.sg}//{filling}] con {veg}"
pt:
  title: "Wraps de {filling.sg} com {veg.sg}"
  fry: "[Tempere {o seared+minced+seafood} com {salt+pepper+spice} e {seared+minced+seafood=frite-o}//Frite {o salty}] em uma frigideira untada, em fogo médio-alto, por {time}, [{?minced}mexendo para {minced=soltá-lo}//virando de vez em quando], até {filling=ficar dourado}[{!halloumi+bacon+falafel+tofu} e {filling=cozido} por dentro]."
  saute: "Salteie {o juicy} em uma frigideira untada, em fogo médio-alto, por {time}, até {juicy=ficar dourado}. Tempere com {salt+pepper+spice}."
  warm: "Aqueça {o tortilla} em uma frigideira seca por alguns segundos de cada lado, para {tortilla=ficar maleável/maleáveis}.[ Espalhe {o spread} por cima.]"
  fill: "[Amasse levemente {o pulses} com um garfo. ][Corte {o boiled} em rodelas. ]Distribua {o filling+veg+allium+cheese+leaves} no centro {do tortilla}, deixando as bordas livres.[{!seared+minced+seafood+juicy} Tempere com {salt+pepper+spice}.]"
  roll: "Dobre as laterais sobre o recheio, enrole apertando bem e corte {tortilla|o|o|cada|cada} wrap ao meio, na diagonal."
  tips: "{?seared+minced+seafood+salty+juicy}Se for levar os wraps na marmita, deixe o recheio esfriar antes de enrolá-los e ponha os ingredientes mais úmidos bem no centro."
fr:
  title: "Wraps [{?boiled+pulses}{au filling+veg}//{de filling}[ {au veg.sg}]]"
  fry: "[Assaisonnez {le seared+minced+seafood} {de salt+pepper+spice}. {seared+minced+seafood=Faites-le} dorer//Faites dorer {le salty}] {time} à feu assez vif dans une poêle légèrement huilée, en [{?minced}{filling|l'|les }émiettant à la spatule//{filling|le|la|les|les} retournant de temps en temps][{!halloumi}, jusqu'à ce {filling=qu'il soit} bien {filling=cuit}]."
  saute: "Faites dorer {le juicy} {time} à feu assez vif dans une poêle légèrement huilée, puis {juicy=assaisonnez-le} {de salt+pepper+spice}."
  warm: "Réchauffez {le tortilla} dans une poêle sans matière grasse, quelques secondes de chaque côté, pour {tortilla|l'|les }assouplir.[ {tortilla=Tartinez-le} {de spread}.]"
  fill: "[Écrasez grossièrement {le pulses} à la fourchette, puis {pulses=disposez-le} au centre {du tortilla}, sans aller jusqu'aux bords.[ Ajoutez {le veg+allium+cheese+leaves}.]//Coupez {le boiled} en rondelles, puis {boiled=disposez-le} au centre {du tortilla}, sans aller jusqu'aux bords.[ Ajoutez {le veg+allium+cheese+leaves}.]//Disposez {le filling+veg+allium+cheese+leaves} au centre {du tortilla}, sans aller jusqu'aux bords.][{!seared+minced+seafood+juicy} Assaisonnez {de salt+pepper+spice}.]"
  roll: "Rabattez les côtés sur la garniture et roulez en serrant bien. Coupez {tortilla|le|chaque} wrap en deux, en biais."
  tips: "{?seared+minced+seafood+salty+juicy}Si vous emportez les wraps, laissez refroidir la garniture avant de les rouler et placez les ingrédients les plus juteux bien au centre."
fr-CA:
  title: "Wraps {au filling+veg}"
de:
  title: "Wraps mit {filling+veg}"
  fry: "[{Den seared+minced+seafood} mit {salt+pepper+spice} würzen und//{Den salty}] in einer leicht geölten Pfanne bei starker Hitze {time} [{?minced}krümelig//rundum goldbraun] braten[{!halloumi}, bis {filling|er|sie|es|sie} gar {filling=ist/sind}]."
  saute: "{Den juicy} in einer leicht geölten Pfanne bei kräftiger Hitze {time} goldbraun braten und mit {salt+pepper+spice} würzen."
  warm: "{Den tortilla} in einer Pfanne ohne Fett von jeder Seite einige Sekunden erwärmen[ und dann mit {dem spread} bestreichen]."
  fill: "[{Den pulses} mit einer Gabel grob zerdrücken. ][{Den boiled} in Scheiben schneiden. ]{Den tortilla} in der Mitte mit {dem filling+veg+allium+cheese+leaves} belegen, dabei rundum einen Rand frei lassen.[{!seared+minced+seafood+juicy} Die Füllung mit {salt+pepper+spice} würzen.]"
  roll: "Die Seiten über die Füllung klappen, {den tortilla} fest aufrollen und schräg halbieren."
  tips: "{?seared+minced+seafood+salty+juicy}Für unterwegs die Füllung vor dem Aufrollen abkühlen lassen und saftige Zutaten in die Mitte legen, damit nichts durchweicht."
it:
  title: "Wrap con {filling+veg}"
  fry: "[Insaporite {il seared+minced+seafood} con {salt+pepper+spice}. {seared+minced+seafood=Rosolatelo}//Rosolate {il salty}] in una padella appena unta per {time} a fuoco vivace, [{?minced}{filling=sgranandolo} con un cucchiaio//{filling=girandolo} ogni tanto], finché [{?halloumi+tofu+falafel+bacon}{filling=sarà ben dorato}//{filling=sarà dorato e ben cotto}]."
  saute: "Rosolate {il juicy} in una padella appena unta per {time} a fuoco vivace, finché {juicy=sarà dorato}. Insaporite con {salt+pepper+spice}."
  warm: "Scaldate {il tortilla} in una padella senza grassi, pochi secondi per lato, per {tortilla=ammorbidirlo}.[ Spalmatevi sopra {il spread}.]"
  fill: "[Schiacciate grossolanamente {il pulses} con una forchetta. ][Tagliate a fette {il boiled}. ]Disponete al centro {del tortilla} {il filling+veg+allium+cheese+leaves}, lasciando liberi i bordi.[{!seared+minced+seafood+juicy} Condite con un pizzico di {salt+pepper+spice}.]"
  roll: "Ripiegate i lati {del tortilla} verso l'interno, {tortilla=arrotolatelo} stringendo bene e {tortilla=tagliatelo} a metà in diagonale."
  tips: "{?seared+minced+seafood+salty+juicy}Se preparate i wrap da portare fuori casa, fate raffreddare il ripieno prima di arrotolarli e mettete al centro gli ingredienti più umidi."
pt-PT:
  title: "Wraps de {filling.sg} com {veg}"
  fry: "[Tempere {o seared+minced+seafood} com {salt+pepper+spice} e {seared+minced+seafood=salteie-o}//Frite {o salty}] em uma frigideira untada, em fogo médio-alto, por {time}, [{?minced}mexendo para {minced=o} soltar//virando de vez em quando], até {filling=ficar dourado}[{!halloumi+bacon+falafel+tofu} e {filling=cozinhado} por dentro]."
  warm: "Aqueça {o tortilla} em uma frigideira seca por alguns segundos de cada lado, para {tortilla=ficar maleável/maleáveis}.[ {tortilla=barre-o} com {o spread}.]"
  fill: "[Esmague levemente {o pulses} com um garfo. ][Corte {o boiled} em rodelas. ]Distribua {o filling+veg+allium+cheese+leaves} pelo centro {do tortilla}, deixando as bordas livres.[{!seared+minced+seafood+juicy} Tempere com {salt+pepper+spice}.]"
  tips: "{?seared+minced+seafood+salty+juicy}Se for levar os wraps na marmita, deixe o recheio esfriar antes de os enrolar e ponha os ingredientes mais úmidos bem no centro."
