home: [US, CA, MX]
family: snack
classic: true
serves: 4
prep: 5
aka: [buffalo wings, hot wings]
items:
  wing: chicken-wing 1200 g, core, jointed
  baking-powder: 1 tbsp, optional
  salt: 0.75 tsp
  butter: 60 g
  hot: hot-sauce 100 ml, core
  honey: 1 tbsp, optional
  celery: 3 stalk, optional, sticks
steps: { heat-oven: 220C, dry: 4, bake: 45, sauce: "3, during", toss: 1 }
en:
  title: Buffalo wings
  aka: [buffalo chicken wings, chicken wings]
  dry: "Pat {the wing} very dry, toss with {the baking-powder+salt} and spread on a rack over a lined tray."
  bake: "Bake for {time}, turning halfway, until crisp and cooked through."
  sauce: "Melt {the butter} over a low heat and whisk in {the hot+honey}."
  toss: "Toss everything together in a large bowl and serve at once[, with {the celery}]."
  tips: "Choose a mild, vinegary sauce, and use less if yours is very hot."
es:
  title: Alitas búfalo
  aka: [alitas buffalo, alitas picantes, alitas de pollo picantes]
  dry: "Seca muy bien {el wing}, {wing=mézclalo} con {el baking-powder+salt} y {wing=repártelo} sobre una rejilla colocada encima de una bandeja."
  bake: "Hornea {el wing} {time}, {wing=dándole/dándoles} la vuelta a media cocción, hasta que la piel esté crujiente y la carne, bien cocida."
  sauce: "Derrite {el butter} a fuego suave y {butter=bátelo} con {el hot+honey}."
  toss: "Mezcla {el wing} con la salsa en un bol grande y sirve enseguida[, con {el celery}]."
  tips: "Lo ideal es usar una salsa avinagrada y no demasiado picante; si la tuya pica mucho, pon menos cantidad."
pt:
  title: Buffalo wings (asinhas picantes)
  aka: [asinhas de frango picantes, asinha apimentada]
  dry: "Seque muito bem {o wing}, misture com {o baking-powder+salt} e espalhe em uma grade sobre a assadeira."
  bake: "Asse por {time}, virando na metade do tempo, até a pele ficar crocante e a carne bem cozida."
  sauce: "Derreta {o butter} em fogo baixo e misture {o hot+honey}."
  toss: "Em uma tigela grande, envolva {o wing} no molho e sirva na hora[, com {o celery}]."
  tips: "Prefira um molho suave e avinagrado; se o seu for muito forte, use menos."
pt-PT:
  dry: "Seque muito bem {o wing}, {wing=misture-o} com {o baking-powder+salt} e {wing=disponha-o} numa grelha sobre o tabuleiro."
fr:
  title: Ailes de poulet Buffalo
  aka: [chicken wings, ailes de poulet épicées]
  dry: "Séchez bien {le wing} et {wing=mélangez-le} avec {le baking-powder+salt}, puis {wing=disposez-le} sur une grille posée sur une plaque."
  bake: "{wing=Enfournez-le} pour {time}, en {wing|le|la|les|les} retournant à mi-cuisson, jusqu'à ce que la peau soit croustillante et la chair cuite à cœur."
  sauce: "Faites fondre {le butter} à feu doux, puis incorporez {le hot+honey} au fouet."
  toss: "Dans un saladier, enrobez {le wing} de cette sauce et servez aussitôt[, avec {le celery}]."
  tips: "Choisissez une sauce vinaigrée et pas trop forte, ou réduisez la dose."
de:
  title: Buffalo Wings
  aka: [Chicken Wings, scharfe Hähnchenflügel]
  dry: "{Den wing} gut trocken tupfen, mit {dem baking-powder+salt} mischen und auf einem Rost über einem Blech verteilen."
  bake: "{time} backen, bis die Haut knusprig und das Fleisch durchgegart ist, dabei einmal wenden."
  sauce: "{Den butter} bei milder Hitze zerlassen und {den hot+honey} einrühren."
  toss: "{Den wing} in einer großen Schüssel in der Sauce schwenken und sofort[ mit {dem celery}] servieren."
  tips: "Am besten passt eine eher milde, säuerliche Sauce. Ist sie sehr scharf, weniger davon nehmen."
it:
  title: Alette di pollo Buffalo
  aka: [alette di pollo piccanti]
  dry: "Asciugate bene {il wing}, {wing=mescolatelo} con {il baking-powder+salt} e {wing=disponetelo} su una griglia posata sopra una teglia."
  bake: "Infornate {il wing} per {time}, {wing=girandolo} a metà cottura, finché la pelle è croccante e la carne ben cotta."
  sauce: "Sciogliete {il butter} a fuoco dolce ed {butter=emulsionatelo} con {il hot+honey}."
  toss: "Mescolate {il wing} con la salsa in una ciotola capiente e servite subito[, con {il celery}]."
  tips: "Scegliete una salsa acidula e non troppo forte, o riducete la dose."
variants:
  vegan:
    aka: [buffalo cauliflower, cauliflower wings]
    drop: [baking-powder]
    items:
      wing: cauliflower 800 g, core, florets
      flour: or gluten-free-flour 120 g
      water: 180 ml
    steps: { heat-oven: 220C, dip: 5, roast: 30, sauce: "3, during", toss: 1 }
    en:
      title: Buffalo cauliflower
      dip: "Whisk {the flour+salt+water} to make a batter, coat {the wing} in it and space out on a lined tray."
      roast: "Bake for {time}, turning halfway, until crisp and browned."
    es:
      title: Coliflor búfalo
      dip: "Bate {el flour+salt+water}. Baña {el wing} en esa masa y {wing=repártelo} en una bandeja con papel de horno."
      roast: "Hornea {el wing} {time}, {wing=dándole/dándoles} la vuelta a media cocción, hasta que el rebozado se dore."
    pt:
      title: Couve-flor buffalo
      dip: "Misture {o flour+salt+water}, passe {o wing} nessa massa e espalhe em uma assadeira forrada."
      roast: "Asse por {time}, virando na metade do tempo, até dourar."
    pt-PT:
      dip: "Misture {o flour+salt+water}, passe {o wing} por este polme e {wing=espalhe-o} num tabuleiro forrado."
    fr:
      title: Chou-fleur Buffalo
      dip: "Fouettez {le flour+salt+water}. Enrobez {le wing} de cette pâte, puis disposez les morceaux sur une plaque chemisée."
      roast: "Faites-les dorer {time} au four, en les retournant à mi-cuisson."
    de:
      title: "Buffalo Wings aus {cauliflower}"
      dip: "{Den flour+salt+water} zu einem glatten Teig verrühren. {Den wing} darin wenden und auf ein mit Backpapier belegtes Blech setzen."
      roast: "{time} knusprig backen, dabei einmal wenden."
    it:
      title: Cavolfiore Buffalo
      dip: "Mescolate {il flour+salt+water}, passate {il wing} nella pastella e disponete le cimette su una teglia foderata."
      roast: "Fatele dorare in forno per {time}, girandole a metà cottura."
