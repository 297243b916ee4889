home: [CL, BO]
family: bread
classic: true
serves: 8
difficulty: medium
prep: 5
aka: [marraqueta, marraquetas, pan batido]
items:
  flour: bread-flour 500 g, core
  water: 320 ml, lukewarm
  yeast: 6 g, core
  salt: 1.5 tsp
  oil: 1 tbsp
steps: { knead: 12, rise: 75, shape: 10 + 35, heat-oven: 230C, bake: 20 }
en:
  title: "Marraquetas (Chilean rolls)"
  knead: "Knead {the flour+water+yeast+salt} for {time}, until smooth and elastic."
  shape: "Shape the dough into {6 cm} balls and join them in pairs. Brush with {the oil} and press the handle of a wooden spoon along the length of each pair to make a deep groove, almost cutting through. Lay them groove side down on a cloth and leave to rest for {time2}."
  bake: "Turn the marraquetas over onto a tray, groove side up. Put a dish of boiling water in the bottom of the oven and bake them above it for {time}, until golden and crusty."
  tips: "Take the water out halfway through for a crisper crust."
es:
  title: "Marraquetas"
  knead: "Amasa {el flour+water+yeast+salt} {time}, hasta tener una masa lisa y elástica."
  shape: "Forma bolas de {6 cm} y júntalas de dos en dos. Píntalas con {el oil} y marca una hendidura a lo largo de cada par con el mango de una cuchara, presionando casi hasta el fondo. Déjalas reposar {time2} boca abajo sobre un paño."
  bake: "Coloca las marraquetas en una bandeja, con la hendidura hacia arriba. Pon una fuente con agua hirviendo en la base del horno y hornéalas {time}, hasta que estén doradas y crujientes."
  tips: "Saca del horno la fuente con agua a media cocción para que las marraquetas queden más crujientes."
pt:
  title: "Marraquetas (pães chilenos)"
  knead: "Sove {o flour+water+yeast+salt} por {time}, até a massa ficar lisa e elástica."
  shape: "Faça bolas de {6 cm} e una-as aos pares. Pincele com {o oil} e pressione o cabo de uma colher de pau ao longo de cada par, formando um sulco bem fundo. Deixe os pães crescerem por {time2} sobre um pano, com o sulco para baixo."
  bake: "Passe os pães para uma assadeira, com o sulco para cima. Ponha uma forma com água fervente na parte de baixo do forno e asse por {time}, até dourarem bem."
  tips: "Na metade do tempo, tire do forno a forma com água, para a casca ficar mais crocante."
pt-PT:
  shape: "Faça bolas de {6 cm} e una-as aos pares. Pincele-as com {o oil} e pressione o cabo de uma colher de pau ao longo de cada par, formando um sulco bem fundo. Deixe os pães levedar durante {time2} sobre um pano, com o sulco para baixo."
  tips: "A meio da cozedura, tire do forno a forma com água, para a côdea ficar mais estaladiça."
fr:
  title: "Marraquetas (petits pains chiliens)"
  knead: "Pétrissez {le flour+water+yeast+salt} {time}, jusqu'à obtenir une pâte lisse et élastique."
  shape: "Formez des boules de {6 cm} et accolez-les deux par deux. Badigeonnez-les {de oil}, puis fendez chaque paire dans la longueur en y enfonçant le manche d'une cuillère presque jusqu'au fond. Laissez lever les pains {time2} sur un linge, fente en dessous."
  bake: "Retournez les pains sur une plaque. Faites-les cuire {time} au four, au-dessus d'un plat d'eau bouillante, jusqu'à ce que la croûte soit dorée."
  tips: "Retirez le plat d'eau à mi-cuisson pour une croûte plus croustillante."
de:
  title: "Marraquetas aus Chile"
  knead: "{Den flour+water+yeast+salt} {time} glatt und elastisch kneten."
  shape: "Kugeln von {6 cm} formen und paarweise aneinandersetzen. Mit {dem oil} bestreichen und längs mit einem Kochlöffelstiel fast durchdrücken. Mit der Kerbe nach unten {time2} auf einem Tuch gehen lassen."
  bake: "Die Teiglinge mit der Kerbe nach oben auf ein Blech setzen. Eine Schale mit kochendem Wasser unten in den Ofen stellen und die Marraquetas {time} goldbraun backen."
  tips: "Das Wasser nach der Hälfte der Backzeit herausnehmen, dann wird die Kruste knuspriger."
it:
  title: "Marraquetas (pane cileno)"
  knead: "Impastate {il flour+water+yeast+salt} per {time}, finché l'impasto è liscio ed elastico."
  shape: "Formate delle palline di {6 cm} e unitele a coppie. Spennellatele con {il oil} e, con il manico di un cucchiaio, imprimete su ogni coppia un solco per il lungo, premendo quasi fino in fondo. Lasciate lievitare i panini per {time2} su un telo, con il solco verso il basso."
  bake: "Capovolgete i panini su una teglia. Mettete sul fondo del forno una pirofila di acqua bollente e cuoceteli per {time}, fino a doratura."
  tips: "Togliete l'acqua a metà cottura per una crosta più croccante."
