home: [FR, BE]
family: braise
serves: 4
prep: 15
aka: [coq au vin]
items:
  chicken: chicken-pieces 1200 g, core
  wine: red-wine 600 ml, core
  lardons: or bacon 150 g, optional
  onion: pearl-onion or shallot or onion 200 g, peeled
  mushroom: 250 g, halved
  garlic: 2 clove, minor, crushed
  herbs: bouquet-garni 1, optional
  flour: or gluten-free-flour 2 tbsp, minor
  oil: 2 tbsp
  salt: 0.75 tsp
  pepper: to-taste
steps: { garnish: 8, brown: 10, braise: 45, finish: 15 }
en:
  title: Coq au vin
  aka: [chicken in red wine]
  garnish: "Brown {the lardons+onion+mushroom} in {the oil} in a heavy pot for {time}, then transfer to a plate."
  brown: "Season {the chicken} with {the salt+pepper} and brown on all sides in the pot. Stir in {the garlic+flour}."
  braise: "Add {the wine+herbs} and bring to the boil. Cover and simmer gently for {time}."
  finish: "Return {the lardons+onion+mushroom} to the pot and simmer uncovered for {time}, until the meat is tender and the sauce is glossy."
  tips: "For a deeper flavour, marinate the meat in the wine overnight in the fridge, and dry it well before browning."
es:
  title: Coq au vin
  aka: [pollo al vino tinto, gallo al vino]
  garnish: "Dora {el lardons+onion+mushroom} {time} en una olla con {el oil} y resérvalo todo."
  brown: "Sazona {el chicken} con {el salt+pepper} y {chicken=dóralo} por todos lados en la olla. Incorpora {el garlic+flour}."
  braise: "Añade {el wine+herbs} y lleva a ebullición. Tapa y cuece {time} a fuego suave."
  finish: "Devuelve a la olla {el lardons+onion+mushroom} y cuece {time} sin tapa, hasta que la carne esté tierna y la salsa brille."
  tips: "Gana sabor si marinas la carne en el vino toda la noche en frío; sécala bien antes de dorarla."
pt:
  title: Coq au vin
  aka: [frango ao vinho tinto, galo ao vinho]
  garnish: "Doure {o lardons+onion+mushroom} {no oil} por {time}, em uma panela de fundo grosso, e reserve."
  brown: "Tempere {o chicken} com {o salt+pepper} e doure de todos os lados na panela. Misture {o garlic+flour}."
  braise: "Junte {o wine+herbs} e deixe ferver. Tampe e cozinhe em fogo baixo por {time}."
  finish: "Devolva {o lardons+onion+mushroom} à panela e cozinhe sem tampa por {time}, até a carne ficar macia e o molho, brilhante."
  tips: "Para mais sabor, marine a carne no vinho de véspera, na geladeira, e seque bem antes de dourar."
pt-PT:
  brown: "Tempere {o chicken} com {o salt+pepper} e {chicken=aloure-o} de todos os lados no mesmo tacho. Misture {o garlic+flour}."
  finish: "Volte a pôr {o lardons+onion+mushroom} no tacho e cozinhe sem tampa durante {time}, até a carne ficar tenra e o molho brilhante."
  tips: "Para dar mais sabor, deixe a carne a marinar no vinho de véspera, no frigorífico, e seque-a bem antes de a alourar."
fr:
  title: Coq au vin
  aka: [poulet au vin rouge]
  garnish: "Dans une cocotte, faites dorer {le lardons+onion+mushroom} {time} dans {le oil}, puis réservez."
  brown: "Assaisonnez {le chicken} avec {le salt+pepper} et {chicken=faites-le} colorer sur toutes les faces. Ajoutez {le garlic+flour}, puis remuez."
  braise: "Ajoutez {le wine+herbs} et portez à ébullition. Couvrez et laissez mijoter {time}."
  finish: "Remettez la garniture dans la cocotte et poursuivez la cuisson {time} à découvert, jusqu'à ce que la viande soit tendre et la sauce brillante."
  tips: "Pour plus de goût, faites mariner la viande une nuit au frais dans le vin et épongez-la bien avant de la saisir."
de:
  title: Coq au vin
  aka: [Hähnchen in Rotwein]
  garnish: "{Den lardons+onion+mushroom} im Schmortopf {im oil} {time} anbraten und herausnehmen."
  brown: "{Den chicken} mit {salt+pepper} würzen und im Topf rundum bräunen. {Den garlic+flour} unterrühren."
  braise: "{Den wine+herbs} zugeben, aufkochen und zugedeckt {time} sanft schmoren."
  finish: "Die angebratenen Zutaten wieder in den Topf geben und offen {time} köcheln lassen, bis das Fleisch weich ist und die Sauce glänzt."
  tips: "Für mehr Aroma das Fleisch über Nacht gekühlt im Wein marinieren und vor dem Anbraten trocken tupfen."
it:
  title: Coq au vin
  aka: [pollo al vino rosso, gallo al vino]
  garnish: "In una casseruola dorate {il lardons+onion+mushroom} {nel oil} per {time}, poi togliete tutto e tenete da parte."
  brown: "Condite {il chicken} con {salt+pepper} e {chicken=rosolatelo} su tutti i lati. Incorporate {il garlic+flour}."
  braise: "Unite {il wine+herbs} e portate a bollore. Coprite e cuocete per {time} a fuoco dolce."
  finish: "Rimettete gli ingredienti tenuti da parte e cuocete per {time} senza coperchio, finché la carne è tenera e il sugo lucido."
  tips: "Per un sapore più intenso, fate marinare la carne nel vino per una notte in frigo e asciugatela bene prima di rosolarla."
