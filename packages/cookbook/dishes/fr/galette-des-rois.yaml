home: [FR, BE]
family: pastry
serves: 8
least: 8
prep: 5
aka: [galette des rois]
items:
  pastry: puff-pastry 500 g, core
  almond: ground-almond 140 g, core
  butter: 100 g, softened
  sugar: 100 g
  egg: 2
  rum: 1 tbsp, optional
  yolk: egg-yolk 1, minor, for-brushing
steps: { beat: 5, fill: 10, score: 5 + 30, heat-oven: 190C, bake: 35-40 }
en:
  title: Galette des rois
  aka: [French king cake, Epiphany cake]
  beat: "Beat {the butter} with {the sugar}, then mix in {the almond+egg+rum}."
  fill: "Roll out {the pastry} and cut two {pan 28} rounds. Spread the filling over one on a lined tray, leaving a {2 cm} border. Wet the border, cover with the other round and press to seal."
  score: "Brush with {the yolk}, avoiding the cut edge, and chill for {time2}. Score a pattern and pierce a few vents."
  bake: "Bake for {time}, until well risen and deep golden. Serve warm."
  tips: "If you hide a charm inside, warn everyone and check small children's slices."
es:
  title: Galette des rois
  aka: [galette de reyes, roscón francés]
  beat: "Para el relleno, bate {el butter} con {el sugar} e incorpora {el almond+egg+rum}."
  fill: "Corta {el pastry} en dos discos de {pan 28}. Pon uno en una bandeja con papel de horno y extiende encima el relleno, dejando libre un borde de {2 cm}. Humedece el borde, cubre con el otro disco y presiona para sellarlo."
  score: "Pinta la galette con {el yolk}, sin tocar los laterales, y refrigérala {time2}. Marca un dibujo con un cuchillo y pincha la superficie varias veces."
  bake: "Hornea la galette {time}, hasta que suba y se dore bien. Sírvela tibia."
  tips: "Si escondes una figurita en el relleno, avisa a todos y revisa las porciones de los niños."
pt:
  title: Galette des rois
  aka: [galette de reis]
  beat: "Bata {o butter} com {o sugar} e misture {o almond+egg+rum}."
  fill: "Corte {o pastry} em dois discos de {pan 28}. Ponha um deles em uma assadeira forrada e espalhe o recheio, deixando {2 cm} livres na borda. Umedeça a borda, cubra com o outro disco e aperte para fechar."
  score: "Pincele a superfície com {o yolk}, sem deixar escorrer pelas laterais, e leve à geladeira por {time2}. Com a ponta de uma faca, risque um desenho na massa e faça alguns furos."
  bake: "Asse por {time}, até crescer e dourar bem. Sirva morna."
  tips: "Se esconder um brinde no recheio, como manda a tradição, avise os convidados e verifique as fatias das crianças."
fr:
  title: Galette des rois
  aka: [galette à la frangipane, galette frangipane]
  beat: "Travaillez {le butter} avec {le sugar}, puis incorporez {le almond+egg+rum}."
  fill: "Découpez deux disques de {pan 28} dans {le pastry}. Posez le premier sur une plaque chemisée et étalez-y la garniture en laissant un bord libre de {2 cm}. Humectez ce bord, couvrez avec le second disque et soudez bien."
  score: "Dorez le dessus de la galette avec {le yolk}, sans en faire couler sur les côtés, et réfrigérez-la {time2}. Dessinez des motifs avec la pointe d'un couteau et percez quelques trous."
  bake: "Enfournez {time}, jusqu'à ce que la galette soit gonflée et bien dorée. Servez tiède."
  tips: "Si vous cachez une figurine dans la galette, prévenez les convives et vérifiez la part des jeunes enfants."
de:
  title: Galette des Rois
  aka: [französischer Dreikönigskuchen]
  beat: "{Den butter} mit {dem sugar} cremig rühren, dann {den almond+egg+rum} untermischen."
  fill: "Aus {dem pastry} zwei Kreise ({pan 28}) schneiden. Einen Kreis auf Backpapier legen und mit der Füllung bestreichen, dabei {2 cm} Rand frei lassen. Den Rand anfeuchten, den zweiten Kreis auflegen und andrücken."
  score: "Die Galette mit {dem yolk} bestreichen, ohne die Schnittkante zu benetzen, und {time2} kühlen. Ein Muster einritzen und einige Male einstechen."
  bake: "{time} goldbraun backen und lauwarm servieren."
  tips: "Wer nach französischem Brauch eine kleine Figur einbäckt, sollte alle am Tisch darauf hinweisen und die Stücke für kleine Kinder vorher kontrollieren."
it:
  title: Galette des rois
  aka: [torta dei re magi]
  beat: "Lavorate {il butter} con {il sugar}, poi incorporate {il almond+egg+rum}."
  fill: "Ricavate {dal pastry} due dischi da {pan 28}. Adagiatene uno su una teglia foderata di carta forno e spalmatevi la crema, lasciando libero un bordo di {2 cm}. Inumidite il bordo, coprite con l'altro disco e sigillate."
  score: "Spennellate la superficie con {il yolk}, senza bagnare i lati della sfoglia, e tenete in frigo per {time2}. Incidete un motivo decorativo e praticate qualche foro."
  bake: "Infornate per {time}, finché la galette è gonfia e ben dorata. Servitela tiepida."
  tips: "Se nascondete nel ripieno la tradizionale statuina, avvisate tutti e controllate le fette dei bambini."
