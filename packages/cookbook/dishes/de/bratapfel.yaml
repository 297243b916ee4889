home: [DE, AT, CH]
family: dessert
serves: 4
prep: 8
aka: [Bratapfel, Bratäpfel]
items:
  apple: 4, core, washed
  almond: almond or walnut 50 g, chopped
  raisin: 40 g
  marzipan: 60 g, optional, crumbled
  honey: 2 tbsp
  cinnamon: 1 tsp, minor
  butter: 20 g
  juice: apple-juice or water 100 ml
steps: { heat-oven: 180C, fill: 6, bake: 30-35 }
en:
  title: German baked apples
  aka: [stuffed baked apples]
  fill: "Cut a lid from the top of each {apple.sg} and hollow out the core, leaving the base intact. Mix {the almond+raisin+marzipan+honey+cinnamon} and pack the mixture into the hollows."
  bake: "Stand the stuffed fruit in a small ovenproof dish, dot with {the butter}, replace the lids and pour in {the juice}. Bake for {time}, until soft and just starting to split."
  tips: "Score the skin around the middle, so that the fruit does not burst."
  serve: "Hot, with {custard}."
es:
  title: Manzanas asadas rellenas a la alemana
  aka: [manzanas rellenas al horno]
  fill: "Corta la parte superior {del apple} a modo de tapa y {apple=quítale/quítales} el corazón sin perforar la base. Mezcla {el almond+raisin+marzipan+honey+cinnamon} y reparte este relleno en los huecos."
  bake: "Coloca {el apple} en una fuente pequeña, reparte {el butter} por encima, pon las tapas y vierte {el juice}. Hornea {time}, hasta que la fruta esté tierna."
  tips: "Haz un corte superficial alrededor de cada manzana para que la piel no reviente."
  serve: "Recién salidas del horno, con {custard}."
pt:
  title: Maçãs assadas recheadas à alemã
  aka: [maçã assada recheada]
  fill: "Corte uma tampa no topo {do apple} e retire o miolo sem furar a base. Misture {o almond+raisin+marzipan+honey+cinnamon} e recheie as frutas."
  bake: "Ponha {o apple} em uma travessa pequena, distribua {o butter} sobre o recheio e recoloque as tampas. Despeje {o juice} na travessa e asse por {time}, até a polpa ficar macia."
  tips: "Faça um corte superficial em volta de cada fruta, para a casca não rachar no forno."
  serve: "Ainda quentes, com {custard}."
pt-PT:
  fill: "Corte uma tampa no topo {do apple} e retire o caroço sem furar a base. Misture {o almond+raisin+marzipan+honey+cinnamon} e recheie {o apple} com esta mistura."
  bake: "Ponha {o apple} numa travessa pequena, distribua {o butter} sobre o recheio e volte a pôr as tampas. Deite {o juice} na travessa e leve ao forno durante {time}, até a polpa ficar macia."
  tips: "Faça um corte superficial à volta de cada peça de fruta, para a casca não rachar no forno."
fr:
  title: Pommes au four à l'allemande
  aka: [pommes farcies au four]
  fill: "Découpez un chapeau sur {le apple} et évidez le cœur sans percer le fond. Mélangez {le almond+raisin+marzipan+honey+cinnamon} et garnissez-en les fruits."
  bake: "Rangez-les dans un petit plat, répartissez {le butter} sur la farce, remettez les chapeaux et versez {le juice} au fond du plat. Enfournez pour {time}, jusqu'à ce que la chair soit fondante."
  tips: "Incisez la peau tout autour pour qu'elle n'éclate pas."
  serve: "Bien chaudes, avec {du custard}."
de:
  title: Bratäpfel
  aka: [gefüllter Bratapfel, Bratapfel mit Marzipan]
  fill: "{Vom apple} einen Deckel abschneiden und das Kerngehäuse herauslösen, ohne den Boden zu durchstechen. {Den almond+raisin+marzipan+honey+cinnamon} vermengen und in die Öffnungen drücken."
  bake: "Die Früchte in eine kleine Form setzen, {den butter} in Flöckchen daraufgeben, die Deckel auflegen und {den juice} angießen. {time} backen, bis das Fruchtfleisch weich ist."
  tips: "Die Schale rundum einritzen, dann platzt sie nicht."
  serve: "Heiß, mit {custard}."
it:
  title: Mele al forno ripiene alla tedesca
  aka: [mele ripiene al forno]
  fill: "Tagliate la calotta {del apple} e togliete il torsolo senza bucare il fondo. Mescolate {il almond+raisin+marzipan+honey+cinnamon} e farcite i frutti con questo composto."
  bake: "Mettete {il apple} in una piccola pirofila, distribuitevi sopra {il butter}, rimettete le calotte e versate {il juice} sul fondo. Infornate per {time}, finché la polpa è morbida."
  tips: "Incidete la buccia tutto intorno, così non scoppia."
  serve: "Calde, con {custard}."
