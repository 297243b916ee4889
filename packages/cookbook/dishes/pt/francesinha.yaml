home: [PT]
family: sandwich
serves: 2
difficulty: medium
prep: 10
aka: [francesinha, francesinha à moda do Porto]
items:
  bread: sandwich-bread 4 slice, core
  steak: thin-beef-steak 200 g, core
  sausage: smoked-sausage or chorizo 100 g, halved-lengthwise
  ham: 60 g
  cheese: edam or gouda 200 g, core, sliced
  beer: 330 ml
  tomato: passata 100 ml, minor
  stock: beef-stock 200 ml, minor
  port: 2 tbsp, optional
  onion: 0.5, minor, chopped
  starch: cornstarch 1 tbsp, minor
  hot: hot-sauce 1 tsp, optional
  oil: 2 tbsp
steps: { sauce: 4 + 20, thicken: 3, heat-oven: 220C, meats: 6, bake: 6 }
en:
  title: Francesinha
  aka: [Porto sandwich]
  sauce: "Brown {the onion} in half of {the oil} for {time}. Add {the tomato+beer+stock+port+hot} and simmer for {time2}."
  thicken: "Blend until smooth. Stir in {the starch}, first mixed with a little cold water, and boil until the sauce lightly coats a spoon."
  meats: "Toast {the bread}. Brown {the sausage} in the rest of {the oil}, then sear {the steak} for a minute a side."
  bake: "In deep ovenproof dishes, assemble the sandwiches with {the ham+steak+sausage} and cover them completely with {the cheese}. Bake for {time}, until the topping has melted, then pour the boiling sauce over them."
  serve: "With chips, and a fried {egg.sg} on top if you like."
en-US:
  serve: "With {fries}, and a fried {egg.sg} on top if you like."
es:
  title: Francesinha
  aka: [sándwich de Oporto]
  sauce: "Dora {el onion} en la mitad {del oil} {time}. Añade {el tomato+beer+stock+port+hot} y cuece {time2}."
  thicken: "Tritura la salsa. Diluye {el starch} en agua fría, añade la mezcla a la olla y hierve hasta que la salsa cubra ligeramente el dorso de una cuchara."
  meats: "Tuesta {el bread}. Dora {el sausage} en el resto {del oil} y marca {el steak} un minuto por lado."
  bake: "Prepara los sándwiches con {el ham+steak+sausage}, ponlos en platos hondos aptos para horno y cúbrelos del todo con {el cheese}. Hornéalos {time} y báñalos con la salsa hirviendo."
  serve: "Con {fries} y, si quieres, un {egg.sg} frito encima."
pt:
  title: Francesinha
  aka: [molho de francesinha, francesinha especial]
  sauce: "Doure {o onion} em metade {do oil} por {time}. Junte {o tomato+beer+stock+port+hot} e deixe apurar por {time2}."
  thicken: "Triture o molho. Dissolva {o starch} em água fria, junte à panela e ferva até o molho cobrir de leve as costas de uma colher."
  meats: "Torre {o bread}. Doure {o sausage} no resto {do oil} e sele {o steak} por um minuto de cada lado."
  bake: "Em pratos fundos que possam ir ao forno, monte as francesinhas com {o bread+ham+steak+sausage} e cubra-as por completo com {o cheese}. Leve ao forno por {time}, até {o cheese} derreter, e regue com o molho bem quente."
  serve: "Com {fries} e, se quiser, um {egg.sg} estrelado por cima."
pt-PT:
  thicken: "Triture o molho. Dissolva {o starch} em água fria, {starch=junte-o} ao tacho e deixe ferver até o molho cobrir ligeiramente as costas de uma colher."
fr:
  title: Francesinha
  aka: [croque-monsieur portugais]
  sauce: "Faites dorer {le onion} {time} dans la moitié {du oil}. Ajoutez {le tomato+beer+stock+port+hot} et laissez mijoter {time2}."
  thicken: "Mixez la sauce. Délayez {le starch} dans de l'eau froide, versez ce mélange dans la casserole et faites bouillir jusqu'à ce que la sauce nappe légèrement la cuillère."
  meats: "Toastez {le bread}. Dorez {le sausage} dans le reste {du oil}, puis saisissez {le steak} une minute par face."
  bake: "Montez les sandwichs avec {le ham+steak+sausage} dans des assiettes creuses allant au four et enveloppez-les {de cheese}. Enfournez {time} et arrosez de sauce bouillante."
  serve: "Avec {du fries} et, si vous le souhaitez, un {egg.sg} au plat."
de:
  title: Francesinha
  aka: [Sandwich aus Porto]
  sauce: "{Den onion} in der Hälfte {vom oil} {time} bräunen. {Den tomato+beer+stock+port+hot} zugeben und {time2} köcheln lassen."
  thicken: "Alles pürieren. {Den starch} kalt anrühren, zugeben und kochen, bis die Sauce leicht bindet."
  meats: "{Den bread} rösten. {Den sausage} im Rest {vom oil} bräunen, dann {den steak} pro Seite eine Minute braten."
  bake: "{Den bread} mit {dem ham+steak+sausage} zu Sandwiches zusammensetzen, in tiefe ofenfeste Teller legen und vollständig mit {dem cheese} bedecken. {time} überbacken und mit der kochend heißen Sauce übergießen."
  serve: "Mit {fries} und nach Belieben einem gebratenen {egg.sg}."
it:
  title: Francesinha
  aka: [panino di Porto]
  sauce: "Dorate {il onion} in metà {del oil} per {time}. Unite {il tomato+beer+stock+port+hot} e fate sobbollire {time2}."
  thicken: "Frullate la salsa. Stemperate {il starch} in acqua fredda, {starch=versatelo} in pentola e fate bollire finché la salsa vela il cucchiaio."
  meats: "Tostate {il bread}. Rosolate {il sausage} nel resto {del oil} e scottate {il steak} un minuto per lato."
  bake: "Farcite {il bread} con {il ham+steak+sausage}, mettete i sandwich in piatti fondi da forno e ricopriteli con {il cheese}. Infornate per {time} e versatevi sopra la salsa bollente."
  serve: "Con {fries} e, a piacere, un {egg.sg} al tegamino."
