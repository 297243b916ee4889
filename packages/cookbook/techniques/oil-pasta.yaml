family: pasta
serves: 4
prep: 2
needs: [shape, protein, veg]
apart:
  - [artichoke, artichoke-heart]
  - [sea, topping]
  - [sea, pumpkin]
  - [sea, filled]
  - [sea, spaetzle]
  - [sea, brussels-sprout]
  - [fishy, topping]
  - [fishy, pumpkin]
  - [fishy, filled]
  - [fishy, spaetzle]
  - [fishy, brussels-sprout]
  - [filled, beef-steak]
  - [filled, thin-beef-steak]
  - [filled, pork-loin]
  - [filled, pork-tenderloin]
  - [filled, pork-escalope]
  - [filled, frankfurter]
  - [leafy, leafy]
  - [anchovy, pumpkin]
  - [anchovy, filled]
  - [anchovy, spaetzle]
  - [sardine, mushroom]
  - [pulse, filled]
  - [pulse, spaetzle]
  - [chilli, chilli-flakes]
  - [anchovy, topping]
  - [nutty, nutty]
  - [salty, spaetzle]
  - [salty, blue-cheese]
  - [salty, pumpkin]
  - [sage, oregano]
  - [sage, herb]
  - [asparagus, brussels-sprout]
  - [asparagus, cauliflower]
  - [asparagus, kale]
  - [asparagus, pumpkin]
  - [white-asparagus, brussels-sprout]
  - [white-asparagus, cauliflower]
  - [white-asparagus, kale]
  - [white-asparagus, pumpkin]
  - [onion, onion]
  - [onion, shallot]
  - [mixed-vegetables, veg]
  - [asparagus, green-bean]
  - [broccoli, white-asparagus]
  - [filled, ground-lamb]
  - [filled, ground-chicken]
  - [filled, merguez]
  - [fishy, white-asparagus]
  - [lime-juice, topping]
  - [lime-juice, raw]
  - [lime-juice, seared]
  - [lime-juice, ready]
  - [lime-juice, filled]
  - [acid, blue-cheese]
  - [topping, beef-steak]
  - [topping, thin-beef-steak]
  - [lime-juice, white-asparagus]
  - [bell-pepper, roasted-pepper]
palettes: [italian, french, spanish, portuguese, greek, american, argentine, brazilian]
fewest: 3
items:
  oil: olive-oil or oil or butter 4 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  shape:
    pick: 1
    role: core
    use: [pasta-shapes]
  protein:
    pick: 0-1
    use: [saute-protein]
    from:
      sardine: 180 g, drained, as fishy
      anchovy: 6, chopped, as melting
      chickpea: 240 g, drained-rinsed, as pulse
      white-bean: 240 g, drained-rinsed, as pulse
      canned-clam: 150 g, drained, as fishy
      canned-mussel: 150 g, drained, as fishy
      cured-ham: 100 g, strips, as ready
      speck: 100 g, strips, 2 min, as seared
      salami: 100 g, diced, 2 min, as seared
      tuna: 240 g, drained, as fishy
      cooked-shrimp: 250 g, shelled, as fishy
  veg:
    pick: 0-2
    use: [pasta-greens, saute-veg, saute-veg-pasta]
    from:
      turnip-greens: 400 g, chopped-rough, 5 min, as hard
      cabbage: 400 g, shredded, 12 min, as firm
      radicchio: 250 g, shredded, 5 min, as firm
      tomato: 400 g, diced, 5 min, as quick
      rocket: 100 g, washed, as peppery
      sun-dried-tomato: 80 g, strips, 1 min, as quick
      broad-bean: 200 g, shelled, 4 min, as hard
  # The sauce needs one of these. With garlic here, an onion goes to `base`.
  allium:
    pick: 0-1
    usually: 1
    role: minor
    from:
      garlic: 4 clove, sliced-thin, as cloves
    use: [saute-base]
  base:
    pick: 0-1
    role: minor
    use: [saute-base]
  aromatic:
    pick: 0-2
    seasoning: true
    from:
      garlic: 4 clove, sliced-thin
      chilli-flakes: 0.5 tsp
      chilli: 1, seeded-chopped
      sage: 6 leaf
      oregano: 1 tsp, dried
  briny:
    pick: 0-2
    role: minor
    from:
      olive: 80 g, pitted, as salty
      caper: 2 tbsp, drained, as salty
      walnut: 40 g, toasted, as nutty
      pine-nut: 40 g, toasted, as nutty
  topping:
    pick: 0-1
    role: minor
    usually: 1
    use: [saute-cheese]
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
  acid: { pick: 0-1, seasoning: true, use: [saute-citrus] }
steps:
  blanch: hard + 5, if hard
  boil: 15
  sear: protein, during, if raw seared sea
  fry: firm, during, by-load, if firm
  scent: 1, during, if cloves aromatic melting briny
  coat: 3, during, by-load, if hard
  last: quick, during, by-load, if quick
  wilt: leafy, during, by-load, if leafy
  boil-fresh: 3, during, if fresh-pasta filled gnocchi
  toss: 2
en:
  title: "{shape} with [{veg} and {raw.sg}//{raw.sg}//{?blue-cheese+goat-cheese+feta}{?veg}{!protein}{veg+topping}//{protein+veg}//{briny}//{?cloves}{garlic+oil}//{?topping}{topping+pepper}//{allium.pl}//{oil+pepper}]"
  blanch: "Bring a large pan of salted water to the boil. Cook {the hard} in it until just tender, about {time}, then lift out with a slotted spoon."
  boil: "[{?fresh-pasta+filled+gnocchi}[{?hard}Keep the water simmering for {the shape}.//Put a large pan of salted water on to boil.]//[{!hard}Bring a large pan of salted water to the boil. ]Cook {the shape}[{?hard} in the same water] for the shortest time on the packet, aiming to finish at the same time as the sauce. Save a cup of the cooking water, then drain.]"
  sear: "Meanwhile, heat {the oil} in a deep frying pan. Fry {the protein} over a medium-high heat for {time}, until [{?raw}golden and cooked through//{?sea}just opaque//lightly browned].[{?firm+hard+quick+leafy} Transfer to a plate.][{?bacon+sausage+sausage-meat+fresh-chorizo+merguez+ground-lamb} Spoon off about half of the fat.]"
  fry: "[{!raw+seared+sea}Meanwhile, heat {the oil} in a deep frying pan. ]Fry {the firm} over a medium heat for about {time}, stirring often, until tender and lightly golden."
  scent: "[{!raw+seared+sea+firm}Meanwhile, heat {the oil} in a deep frying pan. ][Add {the cloves+aromatic+melting+briny}[{?raw+seared+sea}{!firm} to the pan] and stir over a low heat for a minute, until fragrant.]"
  coat: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny}Meanwhile, heat {the oil} in a deep frying pan. ]Add {the hard}[{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny} to the pan] and cook for {time}, stirring now and then."
  last: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard}Meanwhile, heat {the oil} in a deep frying pan. ]Add {the quick}[{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny+hard} to the pan] and cook for {time}, stirring now and then."
  wilt: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick}Meanwhile, heat {the oil} in a deep frying pan. ]Add {the leafy}[{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny+hard+quick} to the pan] a handful at a time and stir until wilted and tender, about {time}."
  boil-fresh: "[{?raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick+leafy}Keep the frying pan warm over a very low heat. ]Cook {the shape} in the boiling water for the shortest time on the packet. Save a cup of the cooking water, then drain."
  toss: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick+leafy}Heat {the oil} in a deep frying pan. ][{?firm+hard+quick+leafy}Stir in {the raw+seared+sea+ready+fishy+pulse} and heat through. //Stir in {the ready+fishy+pulse} and heat through. ]Add {the shape} and toss for a minute, with enough of the cooking water to make a glossy sauce. Season with {salt+pepper+acid}.[ Scatter with {the peppery+topping+herb}.]"
  tips: "Toss well: the starch in the cooking water is what binds the sauce."
  serve: "Straight away, in warm bowls."
es:
  title: "{shape} con [{veg} y {raw.sg}//{raw.sg}//{?blue-cheese+goat-cheese+feta}{?veg}{!protein}{veg+topping}//{protein+veg}//{briny}//{?cloves}{garlic.sg} y {oil}//{?topping}{topping+pepper}//{allium.sg}//{aromatic.sg}//{herb}//{oil}]"
  blanch: "Pon a hervir abundante agua con sal. Cuece {el hard} unos {time}, hasta que {hard=esté} en su punto, y {hard=sácalo} con una espumadera."
  boil: "[{?fresh-pasta+filled+gnocchi}[{?hard}Mantén el agua hirviendo a fuego suave para cocer después {el shape}.//Pon a hervir abundante agua con sal.]//[{!hard}Pon a hervir abundante agua con sal. ]Cuece {el shape}[{?hard} en la misma agua] el tiempo mínimo que indique el paquete, procurando que {shape=esté listo} a la vez que la salsa. {shape=Escúrrelo}, pero reserva antes una taza del agua de cocción.]"
  sear: "Mientras tanto, calienta {el oil} en una sartén honda y saltea {el protein} a fuego medio-alto durante {time}, hasta que [{?raw}{protein=esté dorado} y bien {protein=cocinado} por dentro//{?sea}{protein=cambie/cambien} de color//{protein=se dore/doren}].[{?firm+hard+quick+leafy} {protein=Resérvalo} en un plato.][{?bacon+sausage+sausage-meat+fresh-chorizo+merguez+ground-lamb} Retira con una cuchara la mitad de la grasa.]"
  fry: "[{!raw+seared+sea}Mientras tanto, calienta {el oil} en una sartén honda y sofríe//En la misma sartén, sofríe] {el firm} a fuego medio unos {time}, removiendo a menudo, hasta que {firm=esté tierno} y {firm=empiece} a dorarse."
  scent: "[{!raw+seared+sea+firm}Mientras tanto, calienta {el oil} en una sartén honda. ][Añade {el cloves+aromatic+melting+briny}[{?raw+seared+sea}{!firm} a la sartén] y remueve durante un minuto a fuego suave, con cuidado de que no {cloves+aromatic+melting+briny=se queme/quemen}.]"
  coat: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny}Mientras tanto, calienta {el oil} en una sartén honda y saltea {el hard}//Incorpora {el hard}[{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny} a la sartén] y {hard=saltéalo}] durante {time}, removiendo de vez en cuando."
  last: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard}Mientras tanto, calienta {el oil} en una sartén honda y cocina {el quick}//Agrega {el quick}[{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny+hard} a la sartén] y {quick=cocínalo}] durante {time}, removiendo de vez en cuando."
  wilt: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick}Mientras tanto, calienta {el oil} en una sartén honda. ]Ve agregando {el leafy}[{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny+hard+quick} a la sartén] poco a poco y {leafy=saltéalo} unos {time}, hasta que {leafy=esté tierno}."
  boil-fresh: "[{?raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick+leafy}Deja la sartén al fuego mínimo. ]Cuece {el shape} en el agua hirviendo el tiempo mínimo que indique el paquete. {shape=Escúrrelo}, pero reserva antes una taza del agua de cocción."
  toss: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick+leafy}Calienta {el oil} en una sartén honda. ][{?firm+hard+quick+leafy}Incorpora {el raw+seared+sea+ready+fishy+pulse} y deja que {raw+seared+sea+ready+fishy+pulse=se caliente/calienten} bien. //Incorpora {el ready+fishy+pulse} y deja que {ready+fishy+pulse=se caliente/calienten} bien. ]Echa {el shape} en la sartén y remueve durante un minuto, añadiendo el agua de cocción necesaria para ligar la salsa. Sazona con {salt+pepper+acid}.[ Sirve con {el peppery+topping+herb} por encima.]"
  tips: "Al final, remueve bien: el almidón del agua de cocción es lo que liga la salsa."
  serve: "Enseguida, en platos calientes."
pt:
  title: "{shape} [{?blue-cheese+goat-cheese+feta}{?veg}{!protein}com {veg+topping}//com {protein+veg}//com {briny}//{?cloves}com {garlic+oil}//{?topping}com {topping+pepper}//com {allium.sg}//com {oil}]"
  blanch: "Ferva bastante água com sal em uma panela grande. Cozinhe {o hard} por cerca de {time}, até {hard=ficar macio}, e {hard=retire-o} com uma escumadeira."
  boil: "[{?fresh-pasta+filled+gnocchi}[{?hard}Mantenha a água fervendo em fogo baixo para cozinhar {o shape} depois.//Leve ao fogo uma panela grande com bastante água e sal.]//[{!hard}Ferva bastante água com sal em uma panela grande. ]Cozinhe {o shape}[{?hard} na mesma água] pelo tempo mínimo indicado na embalagem, para que {shape=fique pronto} junto com o molho. Escorra, reservando uma xícara da água do cozimento.]"
  sear: "Enquanto isso, aqueça {o oil} em uma frigideira funda. Frite {o protein} em fogo médio-alto por {time}, até [{?raw}{protein=dourar e ficar} bem {protein=cozido}//{?sea}{protein=ficar opaco}//{protein=dourar}].[{?firm+hard+quick+leafy} Reserve em um prato.][{?bacon+sausage+sausage-meat+fresh-chorizo+merguez+ground-lamb} Retire metade da gordura com uma colher.]"
  fry: "[{!raw+seared+sea}Enquanto isso, aqueça {o oil} em uma frigideira funda. ]Refogue {o firm} em fogo médio por cerca de {time}, mexendo com frequência, até {firm=ficar macio} e levemente {firm=dourado}."
  scent: "[{!raw+seared+sea+firm}Enquanto isso, aqueça {o oil} em uma frigideira funda. ][Junte {o cloves+aromatic+melting+briny}[{?raw+seared+sea}{!firm} à frigideira] e mexa por um minuto em fogo baixo, sem deixar queimar.]"
  coat: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny}Enquanto isso, aqueça {o oil} em uma frigideira funda. ]Adicione {o hard}[{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny} à frigideira] e cozinhe por {time}, mexendo de vez em quando."
  last: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard}Enquanto isso, aqueça {o oil} em uma frigideira funda. ]Adicione {o quick}[{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny+hard} à frigideira] e cozinhe por {time}, mexendo de vez em quando."
  wilt: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick}Enquanto isso, aqueça {o oil} em uma frigideira funda. ]Adicione {o leafy}[{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny+hard+quick} à frigideira] aos poucos e refogue por cerca de {time}, até {leafy=murchar e ficar macio}."
  boil-fresh: "[{?raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick+leafy}Mantenha a frigideira em fogo bem baixo. ]Cozinhe {o shape} na água fervente pelo tempo mínimo indicado na embalagem. Escorra, reservando uma xícara da água do cozimento."
  toss: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick+leafy}Aqueça {o oil} em uma frigideira funda. ][{?firm+hard+quick+leafy}Acrescente {o raw+seared+sea+ready+fishy+pulse} e deixe aquecer bem. //Acrescente {o ready+fishy+pulse} e deixe aquecer bem. ]Passe {o shape} para a frigideira, junte um pouco da água reservada e misture por um minuto, até se formar um molho leve. Tempere com {salt+pepper+acid}.[ Finalize com {o peppery+topping+herb}.]"
  tips: "Misture bem no final: é o amido da água do cozimento que dá liga ao molho."
  serve: "Sirva na hora, em pratos aquecidos."
fr:
  title: "{shape} [{?blue-cheese+goat-cheese+feta}{?veg}{!protein}{au veg+topping}//{au protein+veg}//{au briny}//{?cloves}{au garlic+oil}//{?topping}{au topping+pepper}//{au allium.pl}//{au oil}]"
  blanch: "Portez à ébullition une grande casserole d'eau salée. Faites-y cuire {le hard} environ {time}, jusqu'à ce {hard=qu'il soit} tout juste {hard=tendre}, puis retirez-{hard|le|la|les|les} à l'aide d'une écumoire."
  boil: "[{?fresh-pasta+filled+gnocchi}[{?hard}Gardez l'eau frémissante pour y cuire ensuite {le shape}.//Portez à ébullition une grande casserole d'eau salée.]//[{!hard}Portez à ébullition une grande casserole d'eau salée. ][{?hard}Dans la même eau, faites//Faites-y] cuire {le shape} en respectant le temps le plus court indiqué sur le paquet, de sorte {shape=qu'il soit} {shape|prêt|prête|prêts|prêtes} en même temps que la sauce. Égouttez-{shape|le|la|les|les} en réservant une tasse d'eau de cuisson.]"
  sear: "Pendant ce temps, faites chauffer {le oil} dans une poêle à bords hauts. Faites-y revenir {le protein} {time} à feu assez vif, jusqu'à ce [{?raw}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} tout juste {protein=cuit}//{protein=qu'il soit doré}].[{?firm+hard+quick+leafy} Réservez-{protein|le|la|les|les} sur une assiette.][{?bacon+sausage+sausage-meat+fresh-chorizo+merguez+ground-lamb} Retirez la moitié de la graisse à la cuillère.]"
  fry: "[{!raw+seared+sea}Pendant ce temps, faites chauffer {le oil} dans une poêle à bords hauts. ][{?raw+seared+sea}Dans la même poêle, faites//Faites-y] revenir {le firm} environ {time} à feu moyen, en remuant souvent, jusqu'à ce {firm=qu'il soit tendre} et légèrement {firm=doré}."
  scent: "[{!raw+seared+sea+firm}Pendant ce temps, faites chauffer {le oil} dans une poêle à bords hauts. ][Ajoutez {le cloves+aromatic+melting+briny}[{?raw+seared+sea}{!firm} dans la poêle], puis faites revenir une minute à feu doux, sans laisser brunir.]"
  coat: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny}Pendant ce temps, faites chauffer {le oil} dans une poêle à bords hauts. ]Ajoutez {le hard}[{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny} dans la poêle] et faites-{hard|le|la|les|les} revenir {time} en remuant de temps en temps."
  last: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard}Pendant ce temps, faites chauffer {le oil} dans une poêle à bords hauts. ]Ajoutez {le quick}[{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny+hard} dans la poêle], puis laissez cuire {time} en remuant de temps en temps."
  wilt: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick}Pendant ce temps, faites chauffer {le oil} dans une poêle à bords hauts. ]Ajoutez {le leafy}[{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny+hard+quick} dans la poêle] poignée par poignée et faites-{leafy|le|la|les|les} cuire environ {time} en remuant, jusqu'à ce {leafy=qu'il soit tendre}."
  boil-fresh: "[{?raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick+leafy}Gardez la poêle sur feu très doux. ]Faites cuire {le shape} dans l'eau bouillante en respectant le temps le plus court indiqué sur le paquet. Égouttez-{shape|le|la|les|les} en réservant une tasse d'eau de cuisson."
  toss: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick+leafy}Faites chauffer {le oil} dans une poêle à bords hauts. ][{?firm+hard+quick+leafy}Incorporez {le raw+seared+sea+ready+fishy+pulse}, puis laissez bien réchauffer. //Ajoutez {le ready+fishy+pulse}, puis laissez bien réchauffer. ][{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick+leafy+ready+fishy+pulse}Versez-y {le shape}//Versez {le shape} dans la poêle] et mélangez pendant une minute, en ajoutant juste assez d'eau de cuisson pour lier la sauce. Assaisonnez {de salt+pepper+acid}.[ Parsemez {de peppery+topping+herb}.]"
  tips: "Mélangez bien : c'est l'amidon de l'eau de cuisson qui lie la sauce."
  serve: "Sans attendre, dans des assiettes chaudes."
de:
  title: "{shape} mit [{veg} und {raw.sg}//{raw.sg}//{?blue-cheese+goat-cheese+feta}{?veg}{!protein}{veg+topping}//{protein+veg}//{briny}//{?cloves}{garlic+oil}//{?topping}{topping+pepper}//{allium.pl}//{oil+pepper}]"
  blanch: "Reichlich Salzwasser aufkochen. {Den hard} darin etwa {time} bissfest garen und mit einem Schaumlöffel herausheben."
  boil: "[{?fresh-pasta+filled+gnocchi}[{?hard}Das Wasser für {den shape} weiter sieden lassen.//Reichlich Salzwasser zum Kochen bringen.]//[{!hard}Reichlich Salzwasser aufkochen. ]{Den shape} [{?hard}im selben Wasser//darin] nach Packungsangabe knapp gar kochen, am besten so, dass {shape|er|sie|es|sie} gleichzeitig mit der Sauce fertig {shape=ist/sind}. Abgießen und dabei eine Tasse Kochwasser auffangen.]"
  sear: "Inzwischen {den oil} in einer tiefen Pfanne erhitzen. {Den protein} darin bei kräftiger Hitze {time} [{?raw}braten, bis {protein|er|sie|es|sie} gebräunt und durchgegart {protein=ist/sind}//{?sea}braten, bis {protein|er|sie|es|sie} gerade gar {protein=ist/sind}//anbraten].[{?firm+hard+quick+leafy} Herausnehmen und beiseitestellen.][{?bacon+sausage+sausage-meat+fresh-chorizo+merguez+ground-lamb} Etwa die Hälfte des Bratfetts abschöpfen.]"
  fry: "[{!raw+seared+sea}Inzwischen {den oil} in einer tiefen Pfanne erhitzen. ]{Den firm} [{!raw+seared+sea}darin//in derselben Pfanne] bei mittlerer Hitze etwa {time} unter Rühren braten, bis {firm|er|sie|es|sie} weich und leicht gebräunt {firm=ist/sind}."
  scent: "[{!raw+seared+sea+firm}Inzwischen {den oil} in einer tiefen Pfanne erhitzen. ][{Den cloves+aromatic+melting+briny} [{?raw+seared+sea}{!firm}in die Pfanne geben//zugeben] und bei kleiner Hitze eine Minute unter Rühren anschwitzen.]"
  coat: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny}Inzwischen {den oil} in einer tiefen Pfanne erhitzen. ]{Den hard} [{!raw+seared+sea+firm+cloves+aromatic+melting+briny}hineingeben//in die Pfanne geben] und unter gelegentlichem Rühren {time} dünsten."
  last: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard}Inzwischen {den oil} in einer tiefen Pfanne erhitzen. ]{Den quick} [{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard}hineingeben//in die Pfanne geben] und unter gelegentlichem Rühren {time} dünsten."
  wilt: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick}Inzwischen {den oil} in einer tiefen Pfanne erhitzen. ]{Den leafy} nach und nach [{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny+hard+quick}in die Pfanne geben//zugeben] und unter Rühren etwa {time} dünsten, bis {leafy|er|sie|es|sie} zusammengefallen {leafy=ist/sind}."
  boil-fresh: "[{?raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick+leafy}Die Pfanne bei kleinster Hitze warm halten. ]{Den shape} im siedenden Wasser nach Packungsangabe knapp gar kochen. Abgießen und dabei eine Tasse Kochwasser auffangen."
  toss: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick+leafy}{Den oil} in einer tiefen Pfanne erhitzen. ][{?firm+hard+quick+leafy}{Den raw+seared+sea+ready+fishy+pulse} untermischen und heiß werden lassen. //{Den ready+fishy+pulse} zugeben und heiß werden lassen. ]{Den shape} hinzufügen und eine Minute in der Pfanne schwenken. Dabei so viel Kochwasser angießen, dass eine sämige Sauce entsteht. Mit {salt+pepper+acid} abschmecken[ und mit {peppery+topping+herb} bestreuen]."
  tips: "Die Pfanne gut schwenken, damit sich Fett und Kochwasser zu einer Sauce verbinden."
  serve: "Am besten sofort auf vorgewärmten Tellern servieren."
it:
  title: "{shape}[ con {veg} e {raw.sg}// con {raw.sg}//{?blue-cheese+goat-cheese+feta}{?veg}{!protein} con {veg+topping}// con {protein+veg}// con {briny}//{?cloves} con {garlic+oil}//{?topping} con {topping+pepper}// con {allium.pl}// con {base.pl}// con {aromatic.sg}// in bianco]"
  blanch: "Portate a bollore abbondante acqua salata e lessatevi {il hard} per circa {time}, finché {hard=è tenero} ma ancora {hard=sodo}. {hard=Prelevatelo} con una schiumarola."
  boil: "[{?fresh-pasta+filled+gnocchi}[{?hard}Tenete l'acqua sul fuoco: servirà per cuocere {il shape}.//Portate a bollore abbondante acqua salata.]//[{!hard}Portate a bollore abbondante acqua salata e cuocetevi {il shape}//Nella stessa acqua cuocete {il shape}] per il tempo minimo indicato sulla confezione, regolandovi in modo che {shape=sia pronto} insieme al condimento. {shape=Scolatelo}, tenendo da parte una tazza di acqua di cottura.]"
  sear: "Intanto scaldate {il oil} in una padella dai bordi alti. Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw}{protein=è dorato} e ben {protein=cotto}//{?sea}{protein=è cotto} al punto giusto//{protein=è dorato}].[{?firm+hard+quick+leafy} {protein=Trasferitelo} in un piatto.][{?bacon+sausage+sausage-meat+fresh-chorizo+merguez+ground-lamb} Eliminate metà del grasso con un cucchiaio.]"
  fry: "[{!raw+seared+sea}Intanto scaldate {il oil} in una padella dai bordi alti e fatevi//Nella stessa padella fate] cuocere {il firm} a fuoco medio per circa {time}, mescolando spesso, finché {firm=è tenero} e leggermente {firm=dorato}."
  scent: "[{!raw+seared+sea+firm}Intanto scaldate {il oil} in una padella dai bordi alti. ][[{?raw+seared+sea}Mettete in padella//Unite] {il cloves+aromatic+melting+briny} e fate insaporire per un minuto a fuoco dolce.]"
  coat: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny}Intanto scaldate {il oil} in una padella dai bordi alti. ]Aggiungete {il hard}[{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny} in padella] e {hard=ripassatelo} per {time}, mescolando ogni tanto."
  last: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard}Intanto scaldate {il oil} in una padella dai bordi alti. ][{?hard}Unite anche//Aggiungete] {il quick}[{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny+hard} in padella] e cuocete per {time}, mescolando ogni tanto."
  wilt: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick}Intanto scaldate {il oil} in una padella dai bordi alti. ][{?quick}Unite anche//Aggiungete] {il leafy}[{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny+hard+quick} in padella] una manciata alla volta e {leafy=cuocetelo} per circa {time}, mescolando, finché {leafy=è tenero}."
  boil-fresh: "[{?raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick+leafy}Tenete la padella sul fuoco al minimo. ]Cuocete {il shape} nell'acqua bollente per il tempo minimo indicato sulla confezione. {shape=Scolatelo}, tenendo da parte una tazza di acqua di cottura."
  toss: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick+leafy}Scaldate {il oil} in una padella dai bordi alti. ][{?firm+hard+quick+leafy}Unite {il raw+seared+sea+ready+fishy+pulse} al condimento e fate scaldare bene. //Aggiungete {il ready+fishy+pulse} e fate scaldare bene. ]Versate {il shape} in padella e {shape=fatelo} saltare per un minuto, aggiungendo tanta acqua di cottura quanta ne serve per legare il tutto. Regolate di {salt+pepper}[, poi profumate con {il acid}].[ Completate con {il peppery+topping+herb}.]"
  tips: "Fate saltare bene {il shape} in padella: è l'amido dell'acqua di cottura a legare il condimento."
  serve: "Da portare subito in tavola, in piatti caldi."
pt-PT:
  title: "{shape} [{?blue-cheese+goat-cheese+feta}{?veg}{!protein}com {veg+topping}//com {protein+veg}//com {briny}//{?cloves}com {garlic+oil}//{?topping}com {topping+pepper}//com {allium.sg}//com {oil}]"
  blanch: "Ponha a ferver uma panela com bastante água e sal. Coza {o hard} durante cerca de {time}, até {hard=ficar tenro}, e {hard=retire-o} com uma escumadeira."
  boil: "[{?fresh-pasta+filled+gnocchi}[{?hard}Mantenha a água a ferver em lume brando para depois cozer {o shape}.//Ponha a ferver uma panela com bastante água e sal.]//[{!hard}Ponha a ferver uma panela com bastante água e sal. ]Coza {o shape}[{?hard} na mesma água] durante o tempo mínimo indicado na embalagem, para que {shape=fique pronto} ao mesmo tempo que o molho. Escorra, reservando uma chávena da água da cozedura.]"
  sear: "Entretanto, aqueça {o oil} numa frigideira funda. Frite {o protein} em lume médio-forte durante {time}, até [{?raw}{protein=dourar e ficar} bem {protein=cozinhado}//{?sea}{protein=ficar opaco}//{protein=dourar}].[{?firm+hard+quick+leafy} Reserve num prato.][{?bacon+sausage+sausage-meat+fresh-chorizo+merguez+ground-lamb} Retire metade da gordura com uma colher.]"
  coat: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny}Entretanto, aqueça {o oil} numa frigideira funda. ]Adicione {o hard}[{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny} à frigideira] e deixe cozinhar durante {time}, mexendo de vez em quando."
  last: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard}Entretanto, aqueça {o oil} numa frigideira funda. ]Adicione {o quick}[{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny+hard} à frigideira] e deixe cozinhar durante {time}, mexendo de vez em quando."
  wilt: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick}Entretanto, aqueça {o oil} numa frigideira funda. ]Adicione {o leafy}[{?raw+seared+sea}{!firm+cloves+aromatic+melting+briny+hard+quick} à frigideira] aos poucos e salteie durante cerca de {time}, até {leafy=murchar e ficar macio}."
  boil-fresh: "[{?raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick+leafy}Mantenha a frigideira em lume muito brando. ]Coza {o shape} na água a ferver durante o tempo mínimo indicado na embalagem. Escorra, reservando uma chávena da água da cozedura."
  toss: "[{!raw+seared+sea+firm+cloves+aromatic+melting+briny+hard+quick+leafy}Aqueça {o oil} numa frigideira funda. ][{?firm+hard+quick+leafy}Acrescente {o raw+seared+sea+ready+fishy+pulse} e deixe aquecer bem. //Acrescente {o ready+fishy+pulse} e deixe aquecer bem. ]Passe {o shape} para a frigideira, junte um pouco da água reservada e envolva durante um minuto, até se formar um molho leve. Tempere com {salt+pepper+acid}.[ Termine com {o peppery+topping+herb}.]"
  tips: "Envolva bem no final: é o amido da água da cozedura que liga o molho."
