family: scrambled-eggs
serves: 4
prep: 1
apart:
  - [tuna, green-bean]
  - [sea, topping]
  - [cooked-shrimp, topping]
  - [crab-meat, topping]
  - [surimi, topping]
  - [leafy, leafy]
  - [smoked-salmon, blue-cheese]
  - [smoked-salmon, parmesan]
  - [smoked-salmon, hard-cheese]
  - [smoked-salmon, mozzarella]
  - [smoked-salmon, brie]
  - [smoked-salmon, sweetcorn]
  - [tuna, blue-cheese]
  - [tuna, brie]
  - [tuna, goat-cheese]
  - [soy-sauce, topping]
  - [soy-sauce, dairy]
  - [tofu, topping]
  - [chilli, chilli-flakes]
  - [paprika, chorizo]
  - [paprika, salami]
  - [mint, protein]
  - [nopal, basil]
  - [nopal, dill]
  - [bell-pepper, roasted-pepper]
  - [nopal, palm-heart]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, mexican, andean, indian, japanese, chinese]
items:
  oil: olive-oil or oil or butter 1.5 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  eggs:
    pick: 1
    role: core
    from:
      egg: 8
  protein:
    pick: 0-1
    use: [omelette-protein]
    from:
      tofu: 250 g, patted-dry, diced, 6 min, as seared
      alheira: 2, skinless, crumbled, 6 min, as raw
  veg:
    pick: 0-2
    use: [omelette-veg]
    from:
      nopal: 200 g, diced, 10 min, as firm
      green-bean: 200 g, chopped, 6 min, as hard
      green-garlic: 150 g, sliced, 4 min, as firm
  topping:
    pick: 0-1
    use: [omelette-cheese]
  base:
    pick: 0-1
    role: minor
    use: [saute-base]
  dairy:
    pick: 0-1
    role: minor
    from:
      milk: 4 tbsp
      cream: 4 tbsp
      cooking-cream: 4 tbsp
  aromatic:
    pick: 0-1
    seasoning: true
    from:
      chilli: 1, seeded-chopped
      garlic: 1 clove, chopped-fine
  spice:
    pick: 0-1
    seasoning: true
    from:
      paprika: 0.5 tsp
      turmeric: 0.5 tsp
      chilli-flakes: 0.25 tsp
      soy-sauce: 2 tsp
      nutmeg: 1 pinch
  herb: { pick: 0-1, seasoning: true, use: [salad-herbs], from: { spring-onion: "2, sliced-thin" } }
steps:
  beat: 1
  blanch: hard + 4, if hard
  sear: protein, if raw seared sea
  fry: firm, by-load, if firm
  toss: 3, by-load, if hard
  last: quick, by-load, if quick
  wilt: leafy, by-load, if leafy
  stir: 4-6, by-load
en:
  title: "Scrambled eggs[ with {protein+veg}// with {topping+base}]"
  beat: "Beat {the eggs+dairy} with {salt+pepper+spice}."
  blanch: "Cook {the hard} in boiling salted water until almost tender, about {time}. Drain well."
  sear: "Heat {the oil} in a non-stick frying pan. Fry {the protein} over a medium-high heat for {time}, until [{?raw}golden and cooked through//{?sea}just opaque//lightly browned].[{?sea+firm+hard+quick+leafy} Transfer to a plate.]"
  fry: "[{!raw+seared+sea}Heat {the oil} in a non-stick frying pan. ]Fry {the firm} over a medium heat for about {time}, stirring often, until tender and lightly golden."
  toss: "[{!raw+seared+sea+firm}Heat {the oil} in a non-stick frying pan. ]Add {the hard}[{?raw+seared+sea}{!firm} to the pan] and fry for about {time}, turning now and then, until tender and lightly browned."
  last: "[{!raw+seared+sea+firm+hard}Heat {the oil} in a non-stick frying pan. ]Add {the quick}[{?raw+seared+sea}{!firm+hard} to the pan] and cook for {time}, stirring now and then."
  wilt: "[{!raw+seared+sea+firm+hard+quick}Heat {the oil} in a non-stick frying pan. ]Add {the leafy} a handful at a time, letting each handful wilt, and cook until tender, about {time} in all. Add a splash of water if the pan is dry, and let any liquid cook off."
  stir: "[{!raw+seared+sea+firm+hard+quick+leafy}Heat {the oil} in a non-stick frying pan. ][Add {the aromatic}[{?raw+seared+sea}{!firm+hard+quick+leafy} to the pan] and stir for a minute. ]Turn the heat to low, pour in the egg mixture and stir slowly for {time}, until softly set.[{?ready+sea+firm+hard+quick+leafy} Fold in {the protein+topping}.// Fold in {the topping}.][ Scatter with {the herb}.]"
  tips: "Take the pan off the heat a moment early, as the eggs keep cooking."
  serve: "With toasted {bread}."
es:
  title: "Huevos revueltos[ con {veg} y {raw.sg}// con {raw.sg}// con {protein+veg}// con {topping+base.sg}]"
  beat: "Bate {el eggs+dairy} con {salt+pepper+spice}."
  blanch: "Cuece {el hard} en agua hirviendo con sal unos {time}, hasta que {hard=esté} casi {hard=tierno}, y {hard=escúrrelo} bien."
  sear: "Calienta {el oil} en una sartén antiadherente y saltea {el protein} a fuego medio-alto durante {time}, hasta que [{?raw}{protein=esté dorado} y bien {protein=cocinado} por dentro//{?sea}{protein=cambie/cambien} de color//{protein=se dore/doren}].[{?sea+firm+hard+quick+leafy} {protein=Resérvalo} en un plato.]"
  fry: "[{!raw+seared+sea}Calienta {el oil} en una sartén antiadherente y sofríe//En la misma sartén, sofríe] {el firm} a fuego medio unos {time}, removiendo a menudo, hasta que {firm=esté tierno} y {firm=empiece} a dorarse."
  toss: "[{!raw+seared+sea+firm}Calienta {el oil} en una sartén antiadherente y saltea {el hard}//Incorpora {el hard}[{?raw+seared+sea}{!firm} a la sartén] y {hard=saltéalo}] unos {time}, removiendo de vez en cuando, hasta que {hard=esté tierno} y {hard=empiece} a dorarse."
  last: "[{!raw+seared+sea+firm+hard}Calienta {el oil} en una sartén antiadherente y cocina {el quick}//Agrega {el quick}[{?raw+seared+sea}{!firm+hard} a la sartén] y {quick=cocínalo}] durante {time}, removiendo de vez en cuando."
  wilt: "[{!raw+seared+sea+firm+hard+quick}Calienta {el oil} en una sartén antiadherente. ]Ve agregando {el leafy} poco a poco, a medida que {leafy=pierda/pierdan} volumen, con un chorrito de agua si la sartén está seca. {leafy=Cocínalo} unos {time} en total, hasta que {leafy=esté tierno} y no quede líquido."
  stir: "[{!raw+seared+sea+firm+hard+quick+leafy}Calienta {el oil} en una sartén antiadherente. ][Añade {el aromatic}[{?raw+seared+sea}{!firm+hard+quick+leafy} a la sartén] y {aromatic=rehógalo} durante un minuto. ]Vierte el huevo batido y remuévelo despacio a fuego suave durante {time}, hasta que esté cuajado pero jugoso.[{?ready+sea+firm+hard+quick+leafy} Incorpora {el protein+topping} y mezcla con suavidad.// Incorpora {el topping} y mezcla con suavidad.][ Sirve con {el herb} por encima.]"
  tips: "Retira la sartén del fuego un momento antes de que el huevo esté en su punto: terminará de cuajar con el calor residual."
  serve: "Con {bread} tostado."
pt:
  title: "Ovos mexidos[ com {protein+veg}// com {topping+base.sg}]"
  beat: "Bata {o eggs+dairy} com {salt+pepper+spice}."
  blanch: "Cozinhe {o hard} em água fervente com sal por cerca de {time}, até {hard=ficar} quase {hard=macio}. Escorra bem."
  sear: "Aqueça {o oil} em uma frigideira antiaderente. Frite {o protein} em fogo médio-alto por {time}, até [{?raw}{protein=dourar e ficar} bem {protein=cozido}//{?sea}{protein=ficar opaco}//{protein=dourar}].[{?sea+firm+hard+quick+leafy} Reserve em um prato.]"
  fry: "[{!raw+seared+sea}Aqueça {o oil} em uma frigideira antiaderente. ]Refogue {o firm} em fogo médio por cerca de {time}, mexendo com frequência, até {firm=ficar macio} e levemente {firm=dourado}."
  toss: "[{!raw+seared+sea+firm}Aqueça {o oil} em uma frigideira antiaderente. ]Acrescente {o hard}[{?raw+seared+sea}{!firm} à frigideira] e refogue por cerca de {time}, mexendo de vez em quando, até {hard=ficar macio} e levemente {hard=dourado}."
  last: "[{!raw+seared+sea+firm+hard}Aqueça {o oil} em uma frigideira antiaderente. ]Adicione {o quick}[{?raw+seared+sea}{!firm+hard} à frigideira] e cozinhe por {time}, mexendo de vez em quando."
  wilt: "[{!raw+seared+sea+firm+hard+quick}Aqueça {o oil} em uma frigideira antiaderente. ]Adicione {o leafy} aos poucos, à medida que {leafy=for/forem} murchando, e pingue um pouco de água se a frigideira estiver seca. Cozinhe por cerca de {time} no total, até {leafy=ficar macio} e o líquido evaporar."
  stir: "[{!raw+seared+sea+firm+hard+quick+leafy}Aqueça {o oil} em uma frigideira antiaderente. ][Junte {o aromatic}[{?raw+seared+sea}{!firm+hard+quick+leafy} à frigideira] e refogue por um minuto. ]Despeje os ovos batidos e mexa devagar em fogo baixo por {time}, até ficarem cozidos, mas ainda cremosos.[{?ready+sea+firm+hard+quick+leafy} Incorpore {o protein+topping}.// Incorpore {o topping}.][ Finalize com {o herb}.]"
  tips: "Tire a frigideira do fogo um pouco antes do ponto, pois os ovos continuam a cozinhar com o próprio calor."
  serve: "Com {bread} torrado."
fr:
  title: "Œufs brouillés[ {au protein+veg}// {au topping+base}]"
  beat: "Dans un bol, battez {le eggs+dairy} avec [{le spice}, ]{du salt+pepper}."
  blanch: "Faites cuire {le hard} à l'eau bouillante salée pendant environ {time}, jusqu'à ce {hard=qu'il soit} presque {hard=tendre}, puis égouttez-{hard|le|la|les|les} bien."
  sear: "Faites chauffer {le oil} dans une poêle antiadhésive. Faites-y revenir {le protein} {time} à feu assez vif, jusqu'à ce [{?raw}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} tout juste {protein=cuit}//{protein=qu'il soit doré}].[{?sea+firm+hard+quick+leafy} Réservez-{protein|le|la|les|les} sur une assiette.]"
  fry: "[{!raw+seared+sea}Faites chauffer {le oil} dans une poêle antiadhésive. ][{?raw+seared+sea}Dans la même poêle, faites//Faites-y] revenir {le firm} environ {time} à feu moyen, en remuant souvent, jusqu'à ce {firm=qu'il soit tendre} et légèrement {firm=doré}."
  toss: "[{!raw+seared+sea+firm}Faites chauffer {le oil} dans une poêle antiadhésive. ]Ajoutez {le hard}[{?raw+seared+sea}{!firm} dans la poêle] et faites-{hard|le|la|les|les} sauter environ {time}, en remuant de temps en temps, jusqu'à ce {hard=qu'il soit tendre} et légèrement {hard=doré}."
  last: "[{!raw+seared+sea+firm+hard}Faites chauffer {le oil} dans une poêle antiadhésive. ]Ajoutez {le quick}[{?raw+seared+sea}{!firm+hard} dans la poêle], puis laissez cuire {time} en remuant de temps en temps."
  wilt: "[{!raw+seared+sea+firm+hard+quick}Faites chauffer {le oil} dans une poêle antiadhésive. ]Ajoutez {le leafy} poignée par poignée, avec un filet d'eau si la poêle est sèche. Laissez-{leafy|le|la|les|les} cuire environ {time} en tout, jusqu'à ce {leafy=qu'il soit tendre} et que le liquide se soit évaporé."
  stir: "[{!raw+seared+sea+firm+hard+quick+leafy}Faites chauffer {le oil} dans une poêle antiadhésive. ][Ajoutez {le aromatic}[{?raw+seared+sea}{!firm+hard+quick+leafy} dans la poêle], puis faites revenir une minute en remuant. ]Versez les œufs battus et faites-les cuire {time} à feu doux en remuant délicatement, jusqu'à ce qu'ils soient pris mais encore moelleux.[{?ready+sea+firm+hard+quick+leafy} Incorporez {le protein+topping}.// Incorporez {le topping}.][ Parsemez {de herb}.]"
  tips: "Retirez la poêle du feu un peu avant la fin de la cuisson : les œufs continuent de cuire avec la chaleur résiduelle."
  serve: "Avec {du bread} grillé."
de:
  title: "Rührei[ mit {veg} und {raw.sg}// mit {raw.sg}// mit {protein+veg}// mit {topping+base}]"
  beat: "{Den eggs+dairy} mit {salt+pepper+spice} verquirlen."
  blanch: "{Den hard} in kochendem Salzwasser etwa {time} bissfest garen und gut abtropfen lassen."
  sear: "{Den oil} in einer beschichteten Pfanne erhitzen. {Den protein} darin bei kräftiger Hitze {time} [{?raw}braten, bis {protein|er|sie|es|sie} gebräunt und durchgegart {protein=ist/sind}//{?sea}braten, bis {protein|er|sie|es|sie} gerade gar {protein=ist/sind}//anbraten].[{?sea+firm+hard+quick+leafy} Herausnehmen und beiseitestellen.]"
  fry: "[{!raw+seared+sea}{Den oil} in einer beschichteten Pfanne erhitzen. ]{Den firm} [{!raw+seared+sea}darin//in derselben Pfanne] bei mittlerer Hitze etwa {time} unter Rühren braten, bis {firm|er|sie|es|sie} weich und leicht gebräunt {firm=ist/sind}."
  toss: "[{!raw+seared+sea+firm}{Den oil} in einer beschichteten Pfanne erhitzen. ]{Den hard} [{!raw+seared+sea+firm}hineingeben//in die Pfanne geben] und unter gelegentlichem Wenden etwa {time} braten, bis {hard|er|sie|es|sie} gar und leicht gebräunt {hard=ist/sind}."
  last: "[{!raw+seared+sea+firm+hard}{Den oil} in einer beschichteten Pfanne erhitzen. ]{Den quick} [{!raw+seared+sea+firm+hard}hineingeben//in die Pfanne geben] und unter gelegentlichem Rühren {time} dünsten."
  wilt: "[{!raw+seared+sea+firm+hard+quick}{Den oil} in einer beschichteten Pfanne erhitzen. ]{Den leafy} nach und nach [{!raw+seared+sea+firm+hard+quick}hineingeben//in die Pfanne geben], zusammenfallen lassen und insgesamt etwa {time} dünsten. Bei Bedarf einen Schuss Wasser angießen und die Flüssigkeit zum Schluss verdampfen lassen."
  stir: "[{!raw+seared+sea+firm+hard+quick+leafy}{Den oil} in einer beschichteten Pfanne erhitzen. ][{Den aromatic} [{?raw+seared+sea}{!firm+hard+quick+leafy}in die Pfanne geben//zugeben] und eine Minute unter Rühren anschwitzen. ]Die Eimasse hineingießen und bei kleiner Hitze {time} stocken lassen. Dabei immer wieder langsam zusammenschieben, sodass ein cremiges Rührei entsteht.[{?ready+sea+firm+hard+quick+leafy} {Den protein+topping} unterheben.// {Den topping} unterheben.][ Mit {herb} bestreuen.]"
  tips: "Die Pfanne vom Herd ziehen, solange das Rührei noch leicht glänzt, denn es gart in der Restwärme nach."
  serve: "Dazu passt geröstetes {bread}."
it:
  title: "Uova strapazzate[ con {veg.pl} e {raw.sg}// con {raw.sg}// con {veg.pl} e {protein}// con {protein}// con {veg.pl}// con {topping+base}]"
  beat: "In una ciotola sbattete {il eggs+dairy} con {salt+pepper+spice}."
  blanch: "Lessate {il hard} in acqua bollente salata per circa {time}, finché {hard=è} quasi {hard=tenero}, poi {hard=scolatelo} bene."
  sear: "Scaldate {il oil} in una padella antiaderente. Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw}{protein=è dorato} e ben {protein=cotto}//{?sea}{protein=è cotto} al punto giusto//{protein=è dorato}].[{?sea+firm+hard+quick+leafy} {protein=Trasferitelo} in un piatto.]"
  fry: "[{!raw+seared+sea}Scaldate {il oil} in una padella antiaderente e fatevi//Nella stessa padella fate] cuocere {il firm} a fuoco medio per circa {time}, mescolando spesso, finché {firm=è tenero} e leggermente {firm=dorato}."
  toss: "[{!raw+seared+sea+firm}Scaldate {il oil} in una padella antiaderente. ]Unite {il hard}[{?raw+seared+sea}{!firm} in padella] e {hard=fatelo} saltare per circa {time}, mescolando ogni tanto, finché {hard=è tenero} e leggermente {hard=dorato}."
  last: "[{!raw+seared+sea+firm+hard}Scaldate {il oil} in una padella antiaderente. ]Aggiungete {il quick}[{?raw+seared+sea}{!firm+hard} in padella] e cuocete per {time}, mescolando ogni tanto."
  wilt: "[{!raw+seared+sea+firm+hard+quick}Scaldate {il oil} in una padella antiaderente. ][{?quick}Unite anche//Aggiungete] {il leafy} una manciata alla volta e {leafy=fatelo} appassire, bagnando con un goccio d'acqua se la padella è asciutta. Cuocete per circa {time} in tutto, finché {leafy=è tenero} e il liquido è evaporato."
  stir: "[{!raw+seared+sea+firm+hard+quick+leafy}Scaldate {il oil} in una padella antiaderente. ][Unite {il aromatic}[{?raw+seared+sea}{!firm+hard+quick+leafy} in padella] e fate insaporire per un minuto. ]Versate in padella le uova sbattute e mescolatele delicatamente per {time} a fuoco dolce, finché sono rapprese ma ancora morbide.[{?ready+sea+firm+hard+quick+leafy} Incorporate {il protein+topping}.// Incorporate {il topping}.][ Completate con {il herb}.]"
  tips: "Togliete la padella dal fuoco un attimo prima che le uova siano pronte: continueranno a cuocere con il calore residuo."
  serve: "Con qualche fetta di {bread} tostato."
pt-PT:
  title: "Ovos mexidos[ com {protein+veg}// com {topping+base.sg}]"
  blanch: "Coza {o hard} em água a ferver com sal durante cerca de {time}, até {hard=ficar} quase {hard=tenro}. Escorra bem."
  sear: "Aqueça {o oil} numa frigideira antiaderente. Frite {o protein} em lume médio-forte durante {time}, até [{?raw}{protein=dourar e ficar} bem {protein=cozinhado}//{?sea}{protein=ficar opaco}//{protein=dourar}].[{?sea+firm+hard+quick+leafy} Reserve num prato.]"
  toss: "[{!raw+seared+sea+firm}Aqueça {o oil} numa frigideira antiaderente. ]Acrescente {o hard}[{?raw+seared+sea}{!firm} à frigideira] e salteie durante cerca de {time}, mexendo de vez em quando, até {hard=ficar macio} e ligeiramente {hard=dourado}."
  last: "[{!raw+seared+sea+firm+hard}Aqueça {o oil} numa frigideira antiaderente. ]Adicione {o quick}[{?raw+seared+sea}{!firm+hard} à frigideira] e deixe cozinhar durante {time}, mexendo de vez em quando."
  wilt: "[{!raw+seared+sea+firm+hard+quick}Aqueça {o oil} numa frigideira antiaderente. ]Adicione {o leafy} aos poucos, à medida que {leafy=for/forem} murchando, e deite um pouco de água se a frigideira estiver seca. Deixe cozinhar durante cerca de {time} no total, até {leafy=ficar macio} e o líquido evaporar."
  stir: "[{!raw+seared+sea+firm+hard+quick+leafy}Aqueça {o oil} numa frigideira antiaderente. ][Junte {o aromatic}[{?raw+seared+sea}{!firm+hard+quick+leafy} à frigideira] e refogue durante um minuto. ]Deite os ovos batidos e mexa devagar em lume brando durante {time}, até ficarem cozinhados, mas ainda cremosos.[{?ready+sea+firm+hard+quick+leafy} Envolva {o protein+topping}.// Envolva {o topping}.][ Termine com {o herb}.]"
  tips: "Retire a frigideira do lume um pouco antes do ponto, pois os ovos continuam a cozinhar com o próprio calor."
es-MX:
  serve: "Con tortillas calientes y salsa."
