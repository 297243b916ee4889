home: [CO]
family: pudding
serves: 8
prep: 5
aka: [natilla colombiana, natilla, natilla navideña]
items:
  milk: 1 l, core
  panela: or brown-sugar 220 g, core
  cornstarch: 120 g, core
  stick: cinnamon-stick 2, minor
  coconut: desiccated-coconut 40 g, optional
  butter: 30 g
  cinnamon: 1 tsp, optional
steps: { infuse: 10, thicken: 12-15, set: 3h }
en:
  title: Colombian natilla
  aka: [Colombian Christmas custard]
  infuse: "Stir {the cornstarch} into a quarter of {the milk}. Gently heat the rest with {the panela+stick} for {time}, until {the panela} {panela=has/have} dissolved, then remove {the stick}."
  thicken: "Pour the cold mixture into the pan and stir over a medium-low heat for {time}, until it is very thick and you can see the bottom of the pan as you stir. Beat in {the butter+coconut}."
  set: "Rinse a dish with water and pour in the natilla. Let it cool, then refrigerate for {time}.[ Dust with {the cinnamon}.]"
  serve: "In squares, with buñuelos."
es:
  title: Natilla colombiana
  aka: [natilla paisa, natilla de panela]
  infuse: "Disuelve {el cornstarch} en una cuarta parte {del milk} y reserva. Calienta el resto con {el panela+stick} {time} a fuego bajo, hasta que {el panela} {panela=se disuelva/disuelvan}, y retira {el stick}."
  thicken: "Vierte en la olla la mezcla de {cornstarch} y remueve {time} a fuego medio-bajo, hasta que espese y se vea el fondo. Incorpora {el butter+coconut}."
  set: "Pasa la natilla a un molde humedecido, déjala enfriar y refrigérala {time}.[ Espolvoréala con {el cinnamon}.]"
  serve: "En cuadrados, con buñuelos."
pt:
  title: Natilla colombiana
  infuse: "Dissolva {o cornstarch} em um quarto {do milk}. Aqueça o resto {do milk} com {o panela+stick} por {time}, até {o panela} se dissolver, e retire {o stick}."
  thicken: "Despeje na panela {o cornstarch} {cornstarch=dissolvido} e mexa em fogo baixo por {time}, até o creme engrossar e se soltar do fundo. Junte {o butter+coconut}."
  set: "Passe para uma travessa molhada, deixe esfriar e leve à geladeira por {time}.[ Polvilhe com {o cinnamon}.]"
  serve: "Em quadrados, com buñuelos."
fr:
  title: Natilla colombienne
  infuse: "Délayez {le cornstarch} dans un quart {du milk}. Faites chauffer le reste {du milk} {time} à feu doux avec {le panela+stick}, puis retirez {le stick}."
  thicken: "Versez {le cornstarch} {cornstarch=délayé} dans la casserole et remuez {time} à feu modéré, jusqu'à ce que la cuillère laisse voir le fond. Incorporez {le butter+coconut}."
  set: "Versez la natilla dans un plat humidifié, laissez-la tiédir et réfrigérez-la {time}.[ Saupoudrez-la {de cinnamon}.]"
  serve: "En carrés, avec des buñuelos."
de:
  title: Kolumbianische Natilla
  infuse: "Ein Viertel {vom milk} mit {dem cornstarch} glatt rühren. Den Rest mit {dem panela+stick} {time} sanft erhitzen, dann {den stick} herausnehmen."
  thicken: "Die angerührte Stärke zugießen und bei mäßiger Hitze {time} rühren, bis die Masse so dick ist, dass beim Rühren der Topfboden sichtbar wird. {Den butter+coconut} unterrühren."
  set: "In eine kalt ausgespülte Form gießen, abkühlen lassen und {time} kalt stellen.[ Mit {dem cinnamon} bestäuben.]"
  serve: "In Würfel schneiden und mit Buñuelos servieren."
it:
  title: Natilla colombiana
  infuse: "Stemperate {il cornstarch} in un quarto {del milk}. Scaldate il resto {del milk} con {il panela+stick} per {time} a fuoco dolce, poi togliete {il stick}."
  thicken: "Versate in pentola {il cornstarch} {cornstarch=stemperato} e mescolate per {time} a fuoco medio-basso, finché al passaggio del cucchiaio si vede il fondo. Incorporate {il butter+coconut}."
  set: "Versate in uno stampo inumidito, fate intiepidire e tenete in frigorifero per {time}.[ Spolverate con {il cinnamon}.]"
  serve: "A quadrotti, con i buñuelos."
