family: pasta
serves: 4
prep: 2
needs: [shape, protein, veg]
apart:
  - [sea, topping]
  - [sea, pumpkin]
  - [sea, spaetzle]
  - [sea, brussels-sprout]
  - [fishy, topping]
  - [fishy, pumpkin]
  - [fishy, spaetzle]
  - [fishy, brussels-sprout]
  - [filled, beef-steak]
  - [filled, thin-beef-steak]
  - [filled, pork-loin]
  - [filled, pork-tenderloin]
  - [filled, pork-escalope]
  - [filled, frankfurter]
  - [leafy, leafy]
  - [tuna, filled]
  - [squid, filled]
  - [seafood-mix, filled]
  - [garlic, garlic-powder]
  - [blue-cheese, spice]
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
  - [rich, merguez]
  - [paprika, chorizo]
  - [paprika, fresh-chorizo]
  - [radicchio, hard]
  - [onion, onion-powder]
  - [shallot, onion-powder]
  - [spaetzle, ricotta]
  - [spaetzle, mint]
palettes: [italian, french, german, british, nordic, american, argentine, brazilian]
items:
  oil: olive-oil or oil or butter 1.5 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  shape:
    pick: 1
    role: core
    use: [pasta-shapes]
  rich:
    pick: 1
    role: core
    use: [saute-cream]
    from:
      cream: 200 ml
      ricotta: 250 g
  protein:
    pick: 0-1
    use: [saute-protein]
    from:
      smoked-salmon: 150 g, strips, as fishy
      cured-ham: 100 g, strips, as ready
      tuna: 240 g, drained, as fishy
      cooked-shrimp: 250 g, shelled, as fishy
  veg:
    pick: 0-2
    use: [pasta-greens, saute-veg]
    from:
      pumpkin: 400 g, peeled, diced-small, 12 min, as firm
      radicchio: 250 g, shredded, 5 min, as firm
      sun-dried-tomato: 80 g, strips, 1 min, as quick
      tomato: 300 g, diced, 4 min, as quick
      artichoke-heart: 200 g, quartered, 2 min, as quick
      sweetcorn: 200 g, drained, 2 min, as quick
      brussels-sprout: 350 g, quartered, 10 min, as firm
  # The sauce needs one of these. With garlic here, an onion goes to `base`.
  allium:
    pick: 0-1
    usually: 1
    role: minor
    from:
      garlic: 2 clove, chopped-fine, as cloves
    use: [saute-base]
  base:
    pick: 0-1
    role: minor
    usually: 1
    use: [saute-base]
  aromatic:
    pick: 0-1
    seasoning: true
    from:
      garlic: 2 clove, chopped-fine
  spice: { pick: 0-1, seasoning: true, use: [spices] }
  topping:
    pick: 0-1
    role: minor
    usually: 1
    from:
      parmesan: 50 g, grated
      hard-cheese: 50 g, grated
      blue-cheese: 100 g, crumbled
      goat-cheese: 100 g, crumbled
      cheese: 80 g, grated
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
steps:
  blanch: hard + 5, if hard
  boil: 15
  sear: protein, during, if raw seared sea
  fry: firm, during, by-load, if firm
  last: quick, during, by-load, if quick
  wilt: leafy, during, by-load, if leafy
  boil-fresh: 3, during, if fresh-pasta filled gnocchi
  sauce: 3, during
  toss: 2
en:
  aka: ["creamy pasta"]
  title: "{?rich}Creamy {shape}[ with {veg} and {raw.sg}// with {raw.sg}// with {protein+veg}// with {topping}]"
  blanch: "Bring a large pan of salted water to the boil. Cook {the hard} in it until just tender, about {time}, then lift out with a slotted spoon."
  boil: "[{?fresh-pasta+filled+gnocchi}[{?hard}Keep the water simmering for {the shape}.//Put a large pan of salted water on to boil.]//[{!hard}Bring a large pan of salted water to the boil. ]Cook {the shape}[{?hard} in the same water] for the shortest time on the packet, aiming to finish at the same time as the sauce. Save a cup of the cooking water, then drain.]"
  sear: "Meanwhile, heat {the oil} in a deep frying pan. Fry {the protein} over a medium-high heat for {time}, until [{?raw}golden and cooked through//{?sea}just opaque//lightly browned].[{?sea+beef-steak+thin-beef-steak+firm+quick+leafy} Transfer to a plate.]"
  fry: "[{!raw+seared+sea}Meanwhile, heat {the oil} in a deep frying pan. ]Fry {the firm} over a medium heat for about {time}, stirring often, until tender and lightly golden."
  last: "[{!raw+seared+sea+firm}Meanwhile, heat {the oil} in a deep frying pan. ]Add {the quick}[{?raw+seared+sea}{!firm} to the pan] and cook for {time}, stirring now and then."
  wilt: "[{!raw+seared+sea+firm+quick}Meanwhile, heat {the oil} in a deep frying pan. ]Add {the leafy}[{?raw+seared+sea}{!firm+quick} to the pan] a handful at a time and stir until wilted and tender, about {time}."
  boil-fresh: "[{?raw+seared+firm+quick+leafy}Keep the frying pan warm over a very low heat. ]Cook {the shape} in the boiling water for the shortest time on the packet. Save a cup of the cooking water, then drain."
  sauce: "[{!raw+seared+sea+firm+quick+leafy}[{?fresh-pasta+filled+gnocchi}Heat//Meanwhile, heat] {the oil} in a deep frying pan. ][Add {the cloves+aromatic+spice}[{?raw+seared+sea}{!firm+quick+leafy} to the pan] and stir for a minute. ][{!fresh-pasta+filled+gnocchi}{?raw+seared+sea+firm+quick+leafy+cloves+aromatic+spice}Lower the heat, add//Over a low heat, add] {the rich}[{?sea+beef-steak+thin-beef-steak}{!firm+quick+leafy+cloves+aromatic+spice} to the pan] with a splash of the cooking water and stir for {time}, without letting the sauce boil.[ Add {the topping} and stir until melted.]"
  toss: "[{?ready+fishy+sea+beef-steak+thin-beef-steak+firm+quick+leafy}Stir in {the hard+protein} and heat through. //Stir in {the hard} and heat through. ]Add {the shape} and toss for a minute, with enough of the cooking water to make a glossy sauce. Season with {salt+pepper}.[ Scatter with {the herb}.]"
  tips: ["{!cloves+aromatic+spice}For more flavour, fry a little {garlic} in the pan first.", "Leave the sauce a little runny: it thickens quickly on the plate."]
  serve: "Straight away, in warm bowls."
es:
  aka: ["pasta cremosa", "pasta con nata", "pasta a la crema"]
  title: "{shape} en salsa cremosa[ con {veg} y {raw.sg}// con {raw.sg}// con {protein+veg}// con {topping}]"
  blanch: "Pon a hervir abundante agua con sal. Cuece {el hard} unos {time}, hasta que {hard=esté} en su punto, y {hard=sácalo} con una espumadera."
  boil: "[{?fresh-pasta+filled+gnocchi}[{?hard}Mantén el agua hirviendo a fuego suave para cocer después {el shape}.//Pon a hervir abundante agua con sal.]//[{!hard}Pon a hervir abundante agua con sal. ]Cuece {el shape}[{?hard} en la misma agua] el tiempo mínimo que indique el paquete, procurando que {shape=esté listo} a la vez que la salsa. {shape=Escúrrelo}, pero reserva antes una taza del agua de cocción.]"
  sear: "Mientras tanto, calienta {el oil} en una sartén honda y saltea {el protein} a fuego medio-alto durante {time}, hasta que [{?raw}{protein=esté dorado} y bien {protein=cocinado} por dentro//{?sea}{protein=cambie/cambien} de color//{protein=se dore/doren}].[{?sea+beef-steak+thin-beef-steak+firm+quick+leafy} {protein=Resérvalo} en un plato.]"
  fry: "[{!raw+seared+sea}Mientras tanto, calienta {el oil} en una sartén honda y sofríe//En la misma sartén, sofríe] {el firm} a fuego medio unos {time}, removiendo a menudo, hasta que {firm=esté tierno} y {firm=empiece} a dorarse."
  last: "[{!raw+seared+sea+firm}Mientras tanto, calienta {el oil} en una sartén honda y cocina {el quick}//Agrega {el quick}[{?raw+seared+sea}{!firm} a la sartén] y {quick=cocínalo}] durante {time}, removiendo de vez en cuando."
  wilt: "[{!raw+seared+sea+firm+quick}Mientras tanto, calienta {el oil} en una sartén honda. ]Ve agregando {el leafy}[{?raw+seared+sea}{!firm+quick} a la sartén] poco a poco y {leafy=saltéalo} unos {time}, hasta que {leafy=esté tierno}."
  boil-fresh: "[{?raw+seared+firm+quick+leafy}Deja la sartén al fuego mínimo. ]Cuece {el shape} en el agua hirviendo el tiempo mínimo que indique el paquete. {shape=Escúrrelo}, pero reserva antes una taza del agua de cocción."
  sauce: "[{!raw+seared+sea+firm+quick+leafy}[{?fresh-pasta+filled+gnocchi}Calienta//Mientras tanto, calienta] {el oil} en una sartén honda. ][Añade {el cloves+aromatic+spice}[{?raw+seared+sea}{!firm+quick+leafy} a la sartén] y remueve durante un minuto. ]Con el fuego bajo, incorpora {el rich} y un poco del agua de cocción, y cocina la salsa durante {time} sin dejar que hierva.[ Añade {el topping} y mezcla bien.]"
  toss: "[{?ready+fishy+sea+beef-steak+thin-beef-steak+firm+quick+leafy}Incorpora {el hard+protein} y deja que {hard+protein=se caliente/calienten} bien. //Incorpora {el hard} y deja que {hard=se caliente/calienten} bien. ]Echa {el shape} en la sartén y remueve durante un minuto, añadiendo el agua de cocción necesaria para que la salsa quede cremosa. Sazona con {salt+pepper}.[ Sirve con {el herb} por encima.]"
  tips: ["{!cloves+aromatic+spice}Para darle más sabor, sofríe un poco de {garlic} al empezar la salsa.", "Deja la salsa un poco líquida, porque espesa enseguida en el plato."]
  serve: "Enseguida, en platos calientes."
pt:
  aka: ["macarrão cremoso"]
  title: "{shape} ao molho cremoso[ com {protein+veg}// com {topping}]"
  blanch: "Ferva bastante água com sal em uma panela grande. Cozinhe {o hard} por cerca de {time}, até {hard=ficar macio}, e {hard=retire-o} com uma escumadeira."
  boil: "[{?fresh-pasta+filled+gnocchi}[{?hard}Mantenha a água fervendo em fogo baixo para cozinhar {o shape} depois.//Leve ao fogo uma panela grande com bastante água e sal.]//[{!hard}Ferva bastante água com sal em uma panela grande. ]Cozinhe {o shape}[{?hard} na mesma água] pelo tempo mínimo indicado na embalagem, para que {shape=fique pronto} junto com o molho. Escorra, reservando uma xícara da água do cozimento.]"
  sear: "Enquanto isso, aqueça {o oil} em uma frigideira funda. Frite {o protein} em fogo médio-alto por {time}, até [{?raw}{protein=dourar e ficar} bem {protein=cozido}//{?sea}{protein=ficar opaco}//{protein=dourar}].[{?sea+beef-steak+thin-beef-steak+firm+quick+leafy} Reserve em um prato.]"
  fry: "[{!raw+seared+sea}Enquanto isso, aqueça {o oil} em uma frigideira funda. ]Refogue {o firm} em fogo médio por cerca de {time}, mexendo com frequência, até {firm=ficar macio} e levemente {firm=dourado}."
  last: "[{!raw+seared+sea+firm}Enquanto isso, aqueça {o oil} em uma frigideira funda. ]Adicione {o quick}[{?raw+seared+sea}{!firm} à frigideira] e cozinhe por {time}, mexendo de vez em quando."
  wilt: "[{!raw+seared+sea+firm+quick}Enquanto isso, aqueça {o oil} em uma frigideira funda. ]Adicione {o leafy}[{?raw+seared+sea}{!firm+quick} à frigideira] aos poucos e refogue por cerca de {time}, até {leafy=murchar e ficar macio}."
  boil-fresh: "[{?raw+seared+firm+quick+leafy}Mantenha a frigideira em fogo bem baixo. ]Cozinhe {o shape} na água fervente pelo tempo mínimo indicado na embalagem. Escorra, reservando uma xícara da água do cozimento."
  sauce: "[{!raw+seared+sea+firm+quick+leafy}[{?fresh-pasta+filled+gnocchi}Aqueça//Enquanto isso, aqueça] {o oil} em uma frigideira funda. ][Junte {o cloves+aromatic+spice}[{?raw+seared+sea}{!firm+quick+leafy} à frigideira] e mexa por um minuto. ][{!fresh-pasta+filled+gnocchi}{?raw+seared+sea+firm+quick+leafy+cloves+aromatic+spice}Abaixe o fogo, acrescente//Em fogo baixo, acrescente] {o rich} e um pouco da água reservada e mexa por {time}, sem deixar ferver.[ Incorpore {o topping}.]"
  toss: "[{?ready+fishy+sea+beef-steak+thin-beef-steak+firm+quick+leafy}Junte {o hard+protein} ao molho e deixe aquecer bem. //Junte {o hard} ao molho e deixe aquecer bem. ]Passe {o shape} para a frigideira e misture por um minuto, com a água reservada que for necessária para o molho ficar cremoso. Tempere com {salt+pepper}.[ Finalize com {o herb}.]"
  tips: ["{!cloves+aromatic+spice}Para dar mais sabor, refogue um pouco de {garlic} antes de fazer o molho.", "Deixe o molho um pouco mais líquido do que o desejado, pois ele engrossa rápido no prato."]
  serve: "Sirva na hora, em pratos aquecidos."
fr:
  aka: ["pâtes à la crème"]
  title: "{shape} [{shape|crémeux|crémeuse|crémeux|crémeuses} {au protein+veg}//{shape|crémeux|crémeuse|crémeux|crémeuses} {au topping}//en sauce crémeuse]"
  blanch: "Portez à ébullition une grande casserole d'eau salée. Faites-y cuire {le hard} environ {time}, jusqu'à ce {hard=qu'il soit} tout juste {hard=tendre}, puis retirez-{hard|le|la|les|les} à l'aide d'une écumoire."
  boil: "[{?fresh-pasta+filled+gnocchi}[{?hard}Gardez l'eau frémissante pour y cuire ensuite {le shape}.//Portez à ébullition une grande casserole d'eau salée.]//[{!hard}Portez à ébullition une grande casserole d'eau salée. ][{?hard}Dans la même eau, faites//Faites-y] cuire {le shape} en respectant le temps le plus court indiqué sur le paquet, de sorte {shape=qu'il soit} {shape|prêt|prête|prêts|prêtes} en même temps que la sauce. Égouttez-{shape|le|la|les|les} en réservant une tasse d'eau de cuisson.]"
  sear: "Pendant ce temps, faites chauffer {le oil} dans une poêle à bords hauts. Faites-y revenir {le protein} {time} à feu assez vif, jusqu'à ce [{?raw}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} tout juste {protein=cuit}//{protein=qu'il soit doré}].[{?sea+beef-steak+thin-beef-steak+firm+quick+leafy} Réservez-{protein|le|la|les|les} sur une assiette.]"
  fry: "[{!raw+seared+sea}Pendant ce temps, faites chauffer {le oil} dans une poêle à bords hauts. ][{?raw+seared+sea}Dans la même poêle, faites//Faites-y] revenir {le firm} environ {time} à feu moyen, en remuant souvent, jusqu'à ce {firm=qu'il soit tendre} et légèrement {firm=doré}."
  last: "[{!raw+seared+sea+firm}Pendant ce temps, faites chauffer {le oil} dans une poêle à bords hauts. ]Ajoutez {le quick}[{?raw+seared+sea}{!firm} dans la poêle], puis laissez cuire {time} en remuant de temps en temps."
  wilt: "[{!raw+seared+sea+firm+quick}Pendant ce temps, faites chauffer {le oil} dans une poêle à bords hauts. ]Ajoutez {le leafy}[{?raw+seared+sea}{!firm+quick} dans la poêle] poignée par poignée et faites-{leafy|le|la|les|les} cuire environ {time} en remuant, jusqu'à ce {leafy=qu'il soit tendre}."
  boil-fresh: "[{?raw+seared+firm+quick+leafy}Gardez la poêle sur feu très doux. ]Faites cuire {le shape} dans l'eau bouillante en respectant le temps le plus court indiqué sur le paquet. Égouttez-{shape|le|la|les|les} en réservant une tasse d'eau de cuisson."
  sauce: "[{!raw+seared+sea+firm+quick+leafy}[{?fresh-pasta+filled+gnocchi}Faites//Pendant ce temps, faites] chauffer {le oil} dans une poêle à bords hauts. ][Ajoutez {le cloves+aromatic+spice}[{?raw+seared+sea}{!firm+quick+leafy} dans la poêle], puis faites revenir une minute en remuant. ][{!fresh-pasta+filled+gnocchi}{?raw+seared+sea+firm+quick+leafy+cloves+aromatic+spice}Baissez le feu, ajoutez//À feu doux, ajoutez] {le rich} avec un peu d'eau de cuisson et laissez chauffer {time} sans faire bouillir.[ Incorporez {le topping}.]"
  toss: "[{?ready+fishy+sea+beef-steak+thin-beef-steak+firm+quick+leafy}Incorporez {le hard+protein}, puis laissez bien réchauffer. //Incorporez {le hard}, puis laissez bien réchauffer. ]Versez {le shape} dans la poêle et mélangez pendant une minute, en ajoutant juste assez d'eau de cuisson pour lier la sauce. Assaisonnez {de salt+pepper}.[ Parsemez {de herb}.]"
  tips: ["{!cloves+aromatic+spice}Pour plus de goût, faites d'abord revenir un peu {de garlic}.", "Gardez la sauce un peu fluide : elle épaissit vite dans l'assiette."]
  serve: "Sans attendre, dans des assiettes chaudes."
de:
  aka: ["Sahnenudeln", "Rahmnudeln"]
  title: "{shape} in cremiger Sauce[ mit {veg} und {raw.sg}// mit {raw.sg}// mit {protein+veg}// mit {topping}]"
  blanch: "Reichlich Salzwasser aufkochen. {Den hard} darin etwa {time} bissfest garen und mit einem Schaumlöffel herausheben."
  boil: "[{?fresh-pasta+filled+gnocchi}[{?hard}Das Wasser für {den shape} weiter sieden lassen.//Reichlich Salzwasser zum Kochen bringen.]//[{!hard}Reichlich Salzwasser aufkochen. ]{Den shape} [{?hard}im selben Wasser//darin] nach Packungsangabe knapp gar kochen, am besten so, dass {shape|er|sie|es|sie} gleichzeitig mit der Sauce fertig {shape=ist/sind}. Abgießen und dabei eine Tasse Kochwasser auffangen.]"
  sear: "Inzwischen {den oil} in einer tiefen Pfanne erhitzen. {Den protein} darin bei kräftiger Hitze {time} [{?raw}braten, bis {protein|er|sie|es|sie} gebräunt und durchgegart {protein=ist/sind}//{?sea}braten, bis {protein|er|sie|es|sie} gerade gar {protein=ist/sind}//anbraten].[{?sea+beef-steak+thin-beef-steak+firm+quick+leafy} Herausnehmen und beiseitestellen.]"
  fry: "[{!raw+seared+sea}Inzwischen {den oil} in einer tiefen Pfanne erhitzen. ]{Den firm} [{!raw+seared+sea}darin//in derselben Pfanne] bei mittlerer Hitze etwa {time} unter Rühren braten, bis {firm|er|sie|es|sie} weich und leicht gebräunt {firm=ist/sind}."
  last: "[{!raw+seared+sea+firm}Inzwischen {den oil} in einer tiefen Pfanne erhitzen. ]{Den quick} [{!raw+seared+sea+firm}hineingeben//in die Pfanne geben] und unter gelegentlichem Rühren {time} dünsten."
  wilt: "[{!raw+seared+sea+firm+quick}Inzwischen {den oil} in einer tiefen Pfanne erhitzen. ]{Den leafy} nach und nach [{?raw+seared+sea}{!firm+quick}in die Pfanne geben//zugeben] und unter Rühren etwa {time} dünsten, bis {leafy|er|sie|es|sie} zusammengefallen {leafy=ist/sind}."
  boil-fresh: "[{?raw+seared+firm+quick+leafy}Die Pfanne bei kleinster Hitze warm halten. ]{Den shape} im siedenden Wasser nach Packungsangabe knapp gar kochen. Abgießen und dabei eine Tasse Kochwasser auffangen."
  sauce: "[{!raw+seared+sea+firm+quick+leafy}[{?fresh-pasta+filled+gnocchi}{Den oil}//Inzwischen {den oil}] in einer tiefen Pfanne erhitzen. ][{Den cloves+aromatic+spice} [{?raw+seared+sea}{!firm+quick+leafy}in die Pfanne geben//zugeben] und eine Minute unter Rühren anschwitzen. ]Bei kleiner Hitze {den rich} und etwas Kochwasser einrühren. Die Sauce {time} erwärmen, aber nicht kochen lassen.[ {Den topping} darin schmelzen lassen.]"
  toss: "[{?ready+fishy+sea+beef-steak+thin-beef-steak+firm+quick+leafy}{Den hard+protein} untermischen und heiß werden lassen. //{Den hard} untermischen und heiß werden lassen. ]{Den shape} hinzufügen und eine Minute in der Pfanne schwenken. Dabei so viel Kochwasser angießen, dass die Sauce schön cremig wird. Mit {salt+pepper} würzen[ und mit {herb} bestreuen]."
  tips: ["{!cloves+aromatic+spice}Wer es würziger mag, dünstet für die Sauce etwas {garlic} mit an.", "Die Sauce darf ruhig etwas flüssiger sein, denn sie dickt auf dem Teller schnell nach."]
  serve: "Am besten sofort auf vorgewärmten Tellern servieren."
it:
  aka: ["pasta cremosa", "pasta alla panna"]
  title: "{shape} [{?filled}in salsa cremosa//{shape=cremoso}][ con {veg} e {raw.sg}// con {raw.sg}// con {protein+veg}// {al topping}]"
  blanch: "Portate a bollore abbondante acqua salata e lessatevi {il hard} per circa {time}, finché {hard=è tenero} ma ancora {hard=sodo}. {hard=Prelevatelo} con una schiumarola."
  boil: "[{?fresh-pasta+filled+gnocchi}[{?hard}Tenete l'acqua sul fuoco: servirà per cuocere {il shape}.//Portate a bollore abbondante acqua salata.]//[{!hard}Portate a bollore abbondante acqua salata e cuocetevi {il shape}//Nella stessa acqua cuocete {il shape}] per il tempo minimo indicato sulla confezione, regolandovi in modo che {shape=sia pronto} insieme al condimento. {shape=Scolatelo}, tenendo da parte una tazza di acqua di cottura.]"
  sear: "Intanto scaldate {il oil} in una padella dai bordi alti. Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw}{protein=è dorato} e ben {protein=cotto}//{?sea}{protein=è cotto} al punto giusto//{protein=è dorato}].[{?sea+beef-steak+thin-beef-steak+firm+quick+leafy} {protein=Trasferitelo} in un piatto.]"
  fry: "[{!raw+seared+sea}Intanto scaldate {il oil} in una padella dai bordi alti e fatevi//Nella stessa padella fate] cuocere {il firm} a fuoco medio per circa {time}, mescolando spesso, finché {firm=è tenero} e leggermente {firm=dorato}."
  last: "[{!raw+seared+sea+firm}Intanto scaldate {il oil} in una padella dai bordi alti. ]Aggiungete {il quick}[{?raw+seared+sea}{!firm} in padella] e cuocete per {time}, mescolando ogni tanto."
  wilt: "[{!raw+seared+sea+firm+quick}Intanto scaldate {il oil} in una padella dai bordi alti. ][{?quick}Unite anche//Aggiungete] {il leafy}[{?raw+seared+sea}{!firm+quick} in padella] una manciata alla volta e {leafy=cuocetelo} per circa {time}, mescolando, finché {leafy=è tenero}."
  boil-fresh: "[{?raw+seared+firm+quick+leafy}Tenete la padella sul fuoco al minimo. ]Cuocete {il shape} nell'acqua bollente per il tempo minimo indicato sulla confezione. {shape=Scolatelo}, tenendo da parte una tazza di acqua di cottura."
  sauce: "[{!raw+seared+sea+firm+quick+leafy}[{?fresh-pasta+filled+gnocchi}Scaldate//Intanto scaldate] {il oil} in una padella dai bordi alti. ][Unite {il cloves+aromatic+spice}[{?raw+seared+sea}{!firm+quick+leafy} in padella] e fate insaporire per un minuto. ][{!fresh-pasta+filled+gnocchi}{?raw+seared+sea+firm+quick+leafy+cloves+aromatic+spice}Abbassate la fiamma, aggiungete//A fuoco dolce, aggiungete] {il rich} e {rich=diluitelo} con un po' di acqua di cottura. Scaldate la salsa per {time} senza farla bollire[, poi incorporate {il topping}]."
  toss: "[{?ready+fishy+sea+beef-steak+thin-beef-steak+firm+quick+leafy}Unite {il hard+protein} alla salsa e fate scaldare bene. //Unite {il hard} alla salsa e fate scaldare bene. ]Versate {il shape} in padella e {shape=mantecatelo} per un minuto, aggiungendo tanta acqua di cottura quanta ne serve per legare il tutto. Regolate di {salt+pepper}.[ Completate con {il herb}.]"
  tips: ["{!cloves+aromatic+spice}Per dare più sapore, iniziate il condimento facendo soffriggere un po' di {garlic}.", "Lasciate la salsa un po' fluida: nel piatto si addensa in fretta."]
  serve: "Da portare subito in tavola, in piatti caldi."
pt-PT:
  title: "{shape}[ {shape=cremoso} com {protein+veg}// {shape=cremoso} com {topping}// com molho cremoso]"
  blanch: "Ponha a ferver uma panela com bastante água e sal. Coza {o hard} durante cerca de {time}, até {hard=ficar tenro}, e {hard=retire-o} com uma escumadeira."
  boil: "[{?fresh-pasta+filled+gnocchi}[{?hard}Mantenha a água a ferver em lume brando para depois cozer {o shape}.//Ponha a ferver uma panela com bastante água e sal.]//[{!hard}Ponha a ferver uma panela com bastante água e sal. ]Coza {o shape}[{?hard} na mesma água] durante o tempo mínimo indicado na embalagem, para que {shape=fique pronto} ao mesmo tempo que o molho. Escorra, reservando uma chávena da água da cozedura.]"
  sear: "Entretanto, aqueça {o oil} numa frigideira funda. Frite {o protein} em lume médio-forte durante {time}, até [{?raw}{protein=dourar e ficar} bem {protein=cozinhado}//{?sea}{protein=ficar opaco}//{protein=dourar}].[{?sea+beef-steak+thin-beef-steak+firm+quick+leafy} Reserve num prato.]"
  last: "[{!raw+seared+sea+firm}Entretanto, aqueça {o oil} numa frigideira funda. ]Adicione {o quick}[{?raw+seared+sea}{!firm} à frigideira] e deixe cozinhar durante {time}, mexendo de vez em quando."
  wilt: "[{!raw+seared+sea+firm+quick}Entretanto, aqueça {o oil} numa frigideira funda. ]Adicione {o leafy}[{?raw+seared+sea}{!firm+quick} à frigideira] aos poucos e salteie durante cerca de {time}, até {leafy=murchar e ficar macio}."
  boil-fresh: "[{?raw+seared+firm+quick+leafy}Mantenha a frigideira em lume muito brando. ]Coza {o shape} na água a ferver durante o tempo mínimo indicado na embalagem. Escorra, reservando uma chávena da água da cozedura."
  sauce: "[{!raw+seared+sea+firm+quick+leafy}[{?fresh-pasta+filled+gnocchi}Aqueça//Entretanto, aqueça] {o oil} numa frigideira funda. ][Junte {o cloves+aromatic+spice}[{?raw+seared+sea}{!firm+quick+leafy} à frigideira] e mexa durante um minuto. ][{!fresh-pasta+filled+gnocchi}{?raw+seared+sea+firm+quick+leafy+cloves+aromatic+spice}Baixe o lume, acrescente//Em lume brando, acrescente] {o rich} e um pouco da água reservada e mexa durante {time}, sem deixar ferver.[ Envolva {o topping}.]"
  toss: "[{?ready+fishy+sea+beef-steak+thin-beef-steak+firm+quick+leafy}Junte {o hard+protein} ao molho e deixe aquecer bem. //Junte {o hard} ao molho e deixe aquecer bem. ]Passe {o shape} para a frigideira e envolva durante um minuto, com a água reservada que for necessária para o molho ficar cremoso. Tempere com {salt+pepper}.[ Termine com {o herb}.]"
  tips: ["{!cloves+aromatic+spice}Para dar mais sabor, refogue um pouco de {garlic} antes de fazer o molho.", "Deixe o molho um pouco mais líquido do que o desejado, pois engrossa depressa no prato."]
