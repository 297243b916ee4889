home: [US, CA, GB, AU, NZ]
family: eggs
serves: 2
difficulty: medium
prep: 5
aka: [eggs Benedict, eggs benny]
items:
  yolk: egg-yolk 2
  lemon: lemon-juice 1 tbsp, minor
  butter: 100 g, core, melted
  salt: to-taste
  muffin: english-muffin or bread-roll 2, core, halved
  ham: 4 slice, optional
  egg: 4, core
  vinegar: 1 tbsp, minor
steps: { sauce: 3 + 4, toast: 3, poach: 3-4 + 5, build: 2 }
en:
  title: Eggs Benedict
  sauce: "Whisk {the yolk+lemon} with a spoonful of water in a bowl over barely simmering water for {time}, until thick. Off the heat, whisk in {the butter} in a thin stream and season with {salt}."
  toast: "Toast {the muffin}[ and warm {the ham} in a frying pan]."
  poach: "Add {the vinegar} to a pan of barely simmering water. Slip in {the egg} from a cup and poach for {time}, until the whites are set, then drain."
  build: "Pile {the ham+egg} on {the muffin} and spoon the sauce over."
  tips: "If the sauce splits, whisk it drop by drop into a spoonful of warm water."
es:
  title: Huevos benedictinos
  aka: [huevos Benedict]
  sauce: "Bate {el yolk+lemon} con una cucharada de agua al baño maría durante {time}, hasta que la mezcla espese. Fuera del fuego, añade {el butter} en un hilo fino, sin dejar de batir, y sazona con {salt}."
  toast: "Tuesta {el muffin}[ y calienta {el ham} en una sartén]."
  poach: "Añade {el vinegar} a una olla de agua a punto de hervir. Desliza {el egg} en el agua con ayuda de una taza, {egg=escálfalo} {time}, hasta que cuaje la clara, y {egg=escúrrelo}."
  build: "Coloca {el ham+egg} sobre {el muffin} y cubre con la salsa."
  tips: "Si la salsa se corta, pon una cucharada de agua tibia en otro bol y ve añadiéndole la salsa gota a gota, sin dejar de batir."
pt:
  title: Ovos Benedict
  aka: [ovos beneditinos]
  sauce: "Bata {o yolk+lemon} com uma colherada de água em banho-maria por {time}, até engrossar. Fora do fogo, junte {o butter} em fio, batendo, e tempere com {salt}."
  toast: "Toste {o muffin}[ e aqueça {o ham} em uma frigideira]."
  poach: "Ponha {o vinegar} em uma panela com água quase fervente. Com a ajuda de uma xícara, coloque {o egg} na água com cuidado, cozinhe por {time}, até a clara firmar, e escorra."
  build: "Disponha {o ham+egg} sobre {o muffin} e cubra com o molho."
  tips: "Se o molho talhar, ponha uma colherada de água morna em outra tigela e junte o molho talhado gota a gota, batendo sempre."
pt-PT:
  poach: "Ponha {o vinegar} num tacho com água quase a ferver. Com a ajuda de uma chávena, deite {o egg} na água com cuidado, {egg=escalfe-o} durante {time}, até a clara prender, e {egg=escorra-o}."
  tips: "Se o molho talhar, ponha uma colherada de água morna noutra taça e junte-lhe o molho gota a gota, batendo sempre."
fr:
  title: Œufs Bénédicte
  aka: [œufs bénédictine]
  sauce: "Fouettez {le yolk+lemon} avec une cuillerée d'eau, {time} au bain-marie, jusqu'à épaississement. Hors du feu, incorporez {le butter} en filet et assaisonnez {de salt}."
  toast: "Faites griller {le muffin}[ et tiédir {le ham} à la poêle]."
  poach: "Versez {le vinegar} dans une casserole d'eau frémissante. Cassez {le egg} un à un dans une tasse et faites-les glisser dans l'eau. Pochez-les {time}, jusqu'à ce que le blanc soit pris, puis égouttez-les."
  build: "Posez {le ham+egg} sur {le muffin} et nappez de sauce."
  tips: "Si la sauce tranche, rattrapez-la en la versant goutte à goutte sur une cuillerée d'eau tiède, tout en fouettant."
de:
  title: Eggs Benedict
  aka: [Eier Benedikt]
  sauce: "{Den yolk+lemon} mit einem Löffel Wasser über dem Wasserbad {time} dick aufschlagen. Vom Wasserbad nehmen, {den butter} in dünnem Strahl einrühren und mit {salt} würzen."
  toast: "{Den muffin} rösten[ und {den ham} in einer Pfanne erwärmen]."
  poach: "{Den vinegar} in knapp siedendes Wasser geben. {Den egg} aus einer Tasse hineingleiten lassen, {time} pochieren, bis das Eiweiß fest ist, und abtropfen lassen."
  build: "{Den ham+egg} auf {den muffin} legen und mit der Sauce überziehen."
  tips: "Ist die Sauce geronnen, einen Löffel warmes Wasser in eine saubere Schüssel geben und die Sauce tropfenweise unterschlagen."
it:
  title: Uova alla Benedict
  sauce: "Montate {il yolk+lemon} con un cucchiaio d'acqua a bagnomaria per {time}, finché la salsa si addensa. Fuori dal fuoco unite {il butter} a filo e regolate di {salt}."
  toast: "Tostate {il muffin}[ e scaldate {il ham} in padella]."
  poach: "Versate {il vinegar} in una pentola d'acqua che sobbolle appena. Fatevi scivolare {il egg} da una tazza, {egg=cuocetelo} per {time}, finché l'albume è rappreso, e {egg=scolatelo}."
  build: "Adagiate {il ham+egg} {sul muffin} e coprite con qualche cucchiaio di salsa."
  tips: "Se la salsa impazzisce, mettete un cucchiaio d'acqua tiepida in una ciotola pulita e versatevela goccia a goccia, sbattendo con la frusta."
