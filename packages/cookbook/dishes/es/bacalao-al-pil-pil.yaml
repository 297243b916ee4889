home: [ES]
family: fish
classic: true
serves: 4
difficulty: medium
prep: 10
aka: [bacalao al pil pil, bacalao al pilpil, pil pil]
items:
  cod: salt-cod 700 g, core, desalted, patted-dry
  oil: olive-oil 300 ml
  garlic: 5 clove, core, sliced-thin
  chilli: dried-chilli 1, optional, rings
steps: { infuse: 4 + 8, confit: 10, emulsify: 8 }
en:
  title: "Bacalao al pil pil"
  aka: [cod pil pil]
  infuse: "Fry {the garlic+chilli} gently in {the oil} for {time}, until pale gold, and lift out. Let the oil cool for {time2}."
  confit: "Add {the cod}, skin side up, and poach over the lowest heat for {time}, until the flesh flakes easily. Transfer the fish to a plate and pour the oil into a jug, leaving the white juices in the pan."
  emulsify: "Off the heat, stir the juices in circles with the base of a small sieve while you trickle in the lukewarm oil, until you have a thick sauce. Return the fish to the pan and top with {the garlic+chilli}."
  tips: ["Buy the fish with the skin on, as the skin helps to bind the sauce. If the fish is still salted, soak it in the fridge for two days first, changing the water often.", "If the sauce splits, work in a spoonful of cold water."]
es:
  title: "Bacalao al pil pil"
  infuse: "Dora {el garlic+chilli} en una cazuela con {el oil} durante {time}, a fuego suave, y resérvalos. Deja templar el aceite {time2}."
  confit: "Confita {el cod} con la piel hacia arriba durante {time}, a fuego mínimo, hasta que se separen las lascas. Sácalo y pasa el aceite a una jarra, dejando el jugo blanco en la cazuela."
  emulsify: "Fuera del fuego, mueve en círculos la base de un colador sobre el jugo mientras añades el aceite tibio en un hilo fino, hasta que la salsa ligue. Devuelve el pescado a la cazuela y reparte por encima {el garlic+chilli}."
  tips: ["Compra el pescado con piel, que es lo que liga la salsa. Si no viene desalado, déjalo antes dos días en remojo en la nevera, cambiando el agua a menudo.", "Si la salsa se corta, recupérala con una cucharada de agua fría."]
pt:
  title: "Bacalhau ao pil pil"
  infuse: "Doure {o garlic+chilli} {no oil} em fogo baixo por {time} e retire. Deixe o azeite amornar por {time2}."
  confit: "Cozinhe {o cod} no azeite, com a pele para cima, em fogo bem baixo por {time}, até as lascas se soltarem. Retire o peixe e passe o azeite para uma jarra, deixando na panela o líquido esbranquiçado que ele soltou."
  emulsify: "Fora do fogo, mexa esse líquido em círculos com o fundo de uma peneira, juntando o azeite morno em fio, até o molho engrossar. Devolva o peixe à panela e cubra com {o garlic+chilli}."
  tips: ["Compre o peixe com pele, pois é ela que dá liga ao molho. Se ele não vier dessalgado, deixe-o antes de molho na geladeira por dois dias, trocando a água várias vezes.", "Se o molho talhar, misture uma colher de água fria."]
pt-PT:
  confit: "Cozinhe {o cod} no azeite, com a pele para cima, em lume muito brando durante {time}, até as lascas se soltarem. Retire o peixe e passe o azeite para um jarro, deixando no tacho o líquido esbranquiçado que o peixe largou."
  emulsify: "Fora do lume, mexa esse líquido em círculos com o fundo de um passador, juntando o azeite morno em fio, até o molho engrossar. Volte a pôr o peixe no tacho e cubra-o com {o garlic+chilli}."
  tips: ["Compre o peixe com pele, pois é ela que liga o molho. Se não vier demolhado, deixe-o primeiro de molho no frigorífico durante dois dias, mudando a água várias vezes.", "Se o molho talhar, misture uma colher de água fria."]
fr:
  title: "Morue au pil-pil"
  infuse: "Faites blondir {le garlic+chilli} {time} dans {le oil} à feu doux, puis retirez le tout à l'écumoire et réservez. Laissez tiédir l'huile {time2}."
  confit: "Faites confire {le cod} dans cette huile {time} à feu très doux, peau vers le haut, jusqu'à ce que la chair s'effeuille. Réservez le poisson et transvasez l'huile dans un bol, en laissant le jus blanc au fond de la casserole."
  emulsify: "Hors du feu, remuez ce jus en décrivant des cercles avec le dos d'une petite passoire, tout en versant l'huile tiède en filet, jusqu'à ce que la sauce épaississe. Remettez-y le poisson et ajoutez {le garlic+chilli}."
  tips:
    - "Gardez la peau : c'est elle qui lie la sauce. Si le poisson n'est pas dessalé, faites-le d'abord tremper deux jours au frais en changeant souvent l'eau."
    - "Si la sauce tranche, ajoutez une cuillerée d'eau froide."
de:
  title: "Bacalao al pil pil"
  infuse: "{Den garlic+chilli} {im oil} {time} sanft goldgelb braten und herausnehmen. Das Öl {time2} abkühlen lassen."
  confit: "{Den cod} mit der Haut nach oben ins Öl legen und bei kleinster Hitze {time} ziehen lassen, bis sich der Fisch leicht zerteilen lässt. Herausheben und das Öl in ein Kännchen abgießen, den weißen Saft im Topf lassen."
  emulsify: "Den Topf vom Herd nehmen. Den Saft mit dem Boden eines kleinen Siebs kreisend verrühren und dabei das lauwarme Öl einträufeln, bis die Sauce bindet. Den Fisch hineinlegen und {den garlic+chilli} daraufgeben."
  tips: ["Fischstücke mit Haut kaufen, denn die Haut bindet die Sauce. Ist der Fisch noch gesalzen, ihn vorher zwei Tage im Kühlschrank wässern und das Wasser oft wechseln.", "Gerinnt die Sauce, einen Löffel kaltes Wasser einrühren."]
it:
  title: "Baccalà al pil pil"
  infuse: "Fate imbiondire {il garlic+chilli} {nel oil} per {time} a fuoco dolce, poi scolateli e teneteli da parte. Fate intiepidire l'olio per {time2}."
  confit: "Adagiate {il cod} nell'olio con la pelle verso l'alto e cuocete per {time} a fuoco minimo, finché la polpa si sfalda. Togliete il pesce e travasate l'olio, lasciando nel tegame il liquido biancastro."
  emulsify: "Fuori dal fuoco, mescolate il liquido con il fondo di un colino, con movimenti circolari, versando a filo l'olio tiepido finché la salsa si addensa. Rimettete il pesce nel tegame e completate con {il garlic+chilli}."
  tips: ["Comprate {il cod} con la pelle, che serve a legare la salsa. Se non è già dissalato, tenetelo prima in ammollo in frigo per due giorni, cambiando spesso l'acqua.", "Se la salsa impazzisce, unite un cucchiaio di acqua fredda."]
