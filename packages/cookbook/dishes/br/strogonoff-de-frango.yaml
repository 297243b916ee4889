home: [BR, PT]
family: saute
classic: true
serves: 4
prep: 10
aka: [strogonoff de frango, estrogonofe de frango, strogonoff, estrogonofe]
items:
  meat: chicken-breast or chicken-thigh 600 g, core, bite-size
  oil: 2 tbsp
  onion: 1, chopped-fine
  garlic: 2 clove, minor, chopped-fine
  mushroom: 150 g, optional, sliced
  ketchup: or passata 5 tbsp
  mustard: 1 tbsp, minor
  cream: cooking-cream or cream 300 ml, core
  sticks: potato-sticks 100 g, optional, to-serve
  salt: 0.75 tsp
steps: { brown: 6, soften: 5, simmer: 4, finish: 2 }
en:
  title: Brazilian chicken stroganoff
  aka: [chicken stroganoff, Brazilian stroganoff]
  brown: "Season {the meat} with {the salt} and brown in {the oil} over a high heat for {time}, in two batches. Set aside."
  soften: "In the same pan, fry {the onion+garlic+mushroom} over a medium heat for {time}, until soft."
  simmer: "Return {the meat} to the pan with {the ketchup+mustard}, plus a splash of water. Simmer for {time}, until cooked through."
  finish: "Lower the heat, stir in {the cream} and warm for {time} without boiling.[ Serve with {the sticks}.]"
  tips: "In a crowded pan the pieces stew instead of browning, which makes the sauce watery."
  serve: "With {rice}."
es:
  title: Strogonoff de pollo brasileño
  aka: [stroganoff de pollo, pollo strogonoff]
  brown: "Sazona {el meat} con {el salt} y {meat=dóralo} en {el oil} {time} a fuego fuerte, en dos tandas. Reserva."
  soften: "En la misma sartén, sofríe {el onion+garlic+mushroom} {time} a fuego medio."
  simmer: "Devuelve {el meat} a la sartén y añade {el ketchup}, {el mustard} y un chorrito de agua. Cuece {time}, hasta que {meat=esté hecho} por dentro."
  finish: "Baja el fuego, incorpora {el cream} y calienta {time} sin que hierva.[ Sirve con {el sticks}.]"
  tips: "Si llenas demasiado la sartén, nada se dora y la salsa queda aguada."
  serve: "Con {rice}."
pt:
  title: Strogonoff de frango
  aka: [estrogonofe de frango cremoso, strogonoff brasileiro, strogonofe de frango]
  brown: "Tempere {o meat} com {o salt} e doure {no oil} em fogo alto por {time}, em duas levas. Reserve."
  soften: "Na mesma panela, refogue {o onion+garlic+mushroom} em fogo médio por {time}, até murchar."
  simmer: "Devolva {o meat} à panela e junte {o ketchup}, {o mustard} e um pouco de água. Cozinhe por {time}, até a carne estar cozida por dentro."
  finish: "Reduza o fogo, misture {o cream} e aqueça por {time}, sem deixar ferver.[ Sirva com {o sticks}.]"
  tips: "Não encha demais a panela, senão a carne solta água, não doura e o molho fica ralo."
  serve: "Com {rice} bem soltinho."
pt-PT:
  brown: "Tempere {o meat} com {o salt} e {meat=aloure-o} {no oil}, em lume forte, durante {time}, metade de cada vez. Reserve."
  soften: "No mesmo tacho, refogue {o onion+garlic+mushroom} em lume médio durante {time}, até amolecerem."
  simmer: "Volte a pôr a carne no tacho e junte {o ketchup}, {o mustard} e um pouco de água. Cozinhe durante {time}, até a carne estar cozida por dentro."
  tips: "Não encha demasiado o tacho, senão a carne larga água, não aloura e o molho fica aguado."
fr:
  title: Stroganoff de poulet brésilien
  aka: [poulet stroganoff, stroganoff brésilien]
  brown: "Assaisonnez {le meat} avec {le salt}. Dans une sauteuse, {meat=faites-le} dorer {time} à feu vif dans {le oil}, en deux fois, puis {meat=réservez-le}."
  soften: "Dans la même sauteuse, faites revenir {le onion+garlic+mushroom} {time} à feu moyen."
  simmer: "Ajoutez {le meat+ketchup+mustard}, ainsi qu'un filet d'eau. Laissez mijoter {time}, jusqu'à ce que {le meat} {meat=soit cuit} à cœur."
  finish: "Baissez le feu, incorporez {le cream} et chauffez {time} sans faire bouillir.[ Servez avec {le sticks}.]"
  tips: "Dans une sauteuse trop pleine, rien ne dore et la sauce reste liquide."
  serve: "Avec {du rice}."
de:
  title: "Brasilianisches Stroganoff mit {chicken}"
  aka: [Hähnchen-Stroganoff, brasilianisches Stroganoff]
  brown: "{Den meat} mit {dem salt} würzen und in zwei Portionen {im oil} {time} scharf anbraten. Herausnehmen."
  soften: "{Den onion+garlic+mushroom} in derselben Pfanne bei mittlerer Hitze {time} dünsten."
  simmer: "{Den meat+ketchup+mustard} sowie einen Schuss Wasser zugeben. {time} köcheln lassen, bis das Fleisch durchgegart ist."
  finish: "Die Hitze reduzieren, {den cream} einrühren und {time} erwärmen, nicht kochen.[ Mit {dem sticks} servieren.]"
  tips: "In einer zu vollen Pfanne bräunt nichts, und die Sauce wird wässrig."
  serve: "Mit {rice}."
it:
  title: Stroganoff di pollo brasiliano
  aka: [pollo alla Stroganoff, stroganoff brasiliano]
  brown: "Condite {il meat} con {il salt} e {meat=rosolatelo} {nel oil} per {time} a fuoco vivo, in due riprese. Tenete da parte."
  soften: "Nella stessa padella fate appassire {il onion+garlic+mushroom} per {time} a fuoco medio."
  simmer: "Rimettete in padella {il meat} e unite {il ketchup+mustard}, più un goccio d'acqua. Cuocete per {time}, finché la carne è cotta all'interno."
  finish: "Abbassate la fiamma, incorporate {il cream} e scaldate {time} senza far bollire.[ Servite con {il sticks}.]"
  tips: "In una padella troppo piena gli ingredienti non rosolano e la salsa resta acquosa."
  serve: "Con {rice}."
variants:
  beef:
    aka: [strogonoff de carne, estrogonofe de carne]
    items:
      meat: beef-steak or beef-fillet 600 g, core, strips
    en:
      title: Brazilian beef stroganoff
    es:
      title: Strogonoff de carne brasileño
    pt:
      title: Strogonoff de carne
    fr:
      title: Stroganoff de bœuf brésilien
    de:
      title: Brasilianisches Rinder-Stroganoff
    it:
      title: Stroganoff di manzo brasiliano
      simmer: "Rimettete in padella {il meat} e unite {il ketchup+mustard}, più un goccio d'acqua. Proseguite per {time}, fino a completa cottura."
  vegetarian:
    items:
      meat: chickpea 500 g, core, drained
      mushroom: 300 g, sliced
    en:
      title: Brazilian chickpea stroganoff
      tips: "Dry {the meat} well before frying, for better browning and less spitting."
      simmer: "Return {the meat} to the pan with {the ketchup+mustard}, plus a little water. Simmer for {time}."
    es:
      title: Strogonoff de garbanzos
      tips: "Seca bien {el meat} antes de {meat=dorarlo}: así el aceite no salpica."
      simmer: "Devuelve {el meat} a la sartén y añade {el ketchup}, {el mustard} y un buen chorro de agua. Cuece {time}."
    pt:
      title: Strogonoff de grão-de-bico
      tips: "Seque bem {o meat} antes de dourar, para a gordura não espirrar."
      simmer: "Devolva {o meat} à panela e junte {o ketchup}, {o mustard} e um copo de água. Cozinhe por {time}."
    pt-PT:
      tips: "Seque bem {o meat} antes de {meat|o|a|os|as} alourar, para a gordura não salpicar."
      simmer: "Volte a pôr {o meat} no tacho e junte {o ketchup}, {o mustard} e um copo de água. Cozinhe durante {time}."
    fr:
      title: Stroganoff de pois chiches
      tips: "Séchez bien {le meat} avant la cuisson, pour éviter les projections."
      simmer: "Ajoutez {le meat+ketchup+mustard} ainsi qu'un verre d'eau. Laissez mijoter {time}."
    de:
      title: Kichererbsen-Stroganoff
      tips: "{Den meat} vor dem Anbraten gut trocken tupfen, damit es nicht spritzt."
      simmer: "{Den meat+ketchup+mustard} sowie ein Glas Wasser zugeben und {time} köcheln lassen."
    it:
      title: Stroganoff di ceci
      tips: "Asciugate bene {il meat} prima della rosolatura, per evitare schizzi."
      simmer: "Unite {il meat+ketchup+mustard}, più un bicchiere d'acqua. Cuocete {time}."
