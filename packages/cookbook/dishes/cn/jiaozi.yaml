home: [CN]
family: dumpling
classic: true
serves: 4
difficulty: medium
prep: 15
aka: [jiaozi, shui jiao]
items:
  flour: 300 g, core
  water: 160 ml
  pork: ground-pork 350 g, core
  cabbage: napa-cabbage or cabbage 300 g, chopped-fine
  green: spring-onion 3, chopped-fine
  ginger: 15 g, minor, grated
  soy: soy-sauce 2 tbsp, minor
  sesame: sesame-oil 1 tbsp, optional
  salt: 0.75 tsp
steps: { dough: 8 + 30, fill: "15, during", shape: 35, boil: 6-7 }
en:
  title: "Jiaozi"
  aka: [Chinese dumplings, pork dumplings]
  dough: "Knead {the flour} with {the water} for {time} to make a firm, smooth dough. Cover and rest for {time2}."
  fill: "Toss {the cabbage} with {the salt}, let it wilt and squeeze dry. Stir {the pork+soy+ginger+sesame} in one direction until sticky, then add {the cabbage+green}."
  shape: "Roll the dough into ropes, cut into cherry-sized pieces and roll each into a round {8 cm} across, thinner at the rim. Fill, fold and pinch firmly shut."
  boil: "Boil in batches in plenty of water for {time}, stirring at first, until puffed and cooked through."
  tips: "Add a splash of cold water when the pot comes back to the boil, so that the skins do not tear."
  serve: "With {black-vinegar} for dipping."
es:
  title: "Jiaozi"
  aka: [empanadillas chinas, dumplings chinos]
  dough: "Amasa {el flour} con {el water} {time}, hasta tener una masa firme y lisa. Tapa y deja reposar {time2}."
  fill: "Mezcla {el cabbage} con {el salt}, {cabbage=déjalo} sudar y {cabbage=exprímelo}. Remueve {el pork+soy+ginger+sesame} en un solo sentido hasta que ligue y añade {el cabbage+green}."
  shape: "Forma cilindros de masa, corta porciones pequeñas y estíralas en discos de {8 cm}, más finos en el borde. Rellena, dobla y sella bien."
  boil: "Hierve los jiaozi por tandas en abundante agua {time}, removiendo al principio, hasta que se hinchen y el relleno esté bien hecho."
  tips: "Añade un chorrito de agua fría cuando suba el hervor, para que no se rompan."
  serve: "Con {black-vinegar} para mojar."
pt:
  title: "Jiaozi"
  aka: [dumplings chineses, guioza chinês]
  dough: "Sove {o flour} com {o water} por {time}, até a massa ficar firme e lisa. Cubra e deixe descansar por {time2}."
  fill: "Misture {o cabbage} com {o salt}, deixe murchar e esprema. Mexa {o pork+soy+ginger+sesame} em um só sentido até ficar bem ligado e junte {o cabbage+green}."
  shape: "Faça rolos de massa, corte pedacinhos e estenda discos de {8 cm}, mais finos na borda. Recheie, dobre e feche bem."
  boil: "Cozinhe aos poucos em bastante água fervente por {time}, mexendo no início, até incharem e o recheio cozinhar por completo."
  tips: "Junte um pouco de água fria quando a fervura subir, para a massa não rasgar."
  serve: "Com {black-vinegar} para molhar."
fr:
  title: "Jiaozi"
  aka: [raviolis chinois]
  dough: "Pétrissez {le flour} et {le water} {time}, jusqu'à obtenir une pâte ferme et lisse. Couvrez et laissez reposer {time2}."
  fill: "Faites dégorger {le cabbage} avec {le salt} et pressez. Mélangez {le pork+soy+ginger+sesame} en tournant toujours dans le même sens, jusqu'à ce que la farce colle, puis ajoutez {le cabbage+green}."
  shape: "Roulez la pâte en boudins, coupez de petits tronçons et étalez-les en disques de {8 cm}, plus fins au bord. Garnissez, pliez et pincez fort."
  boil: "Pochez {time} par fournées dans beaucoup d'eau bouillante, en remuant au début, jusqu'à ce qu'ils gonflent et soient cuits à cœur."
  tips: "Ajoutez un peu d'eau froide quand l'ébullition s'emballe, pour qu'ils n'éclatent pas."
  serve: "Avec {du black-vinegar}."
de:
  title: "Jiaozi"
  aka: [chinesische Teigtaschen, chinesische Dumplings]
  dough: "{Den flour} mit {dem water} {time} zu einem festen, glatten Teig kneten. Zugedeckt {time2} ruhen lassen."
  fill: "{Den cabbage} mit {dem salt} mischen, Wasser ziehen lassen und ausdrücken. {Den pork+soy+ginger+sesame} in eine Richtung rühren, bis die Masse klebt, dann {den cabbage+green} zugeben."
  shape: "Den Teig zu Rollen formen, kirschgroße Stücke abschneiden und zu Kreisen von {8 cm} Durchmesser ausrollen, die am Rand etwas dünner sind. Jeweils etwas Füllung daraufgeben, den Teig zusammenklappen und die Ränder fest andrücken."
  boil: "Die Teigtaschen portionsweise in reichlich Wasser {time} kochen, bis sie prall und durchgegart sind. Zu Beginn vorsichtig umrühren."
  tips: "Beim Aufwallen etwas kaltes Wasser zugießen, damit der Teig nicht reißt."
  serve: "Mit {black-vinegar} zum Dippen."
it:
  title: "Jiaozi"
  aka: [ravioli cinesi]
  dough: "Impastate {il flour} con {il water} per {time}, fino a ottenere una pasta soda e liscia. Coprite e fate riposare {time2}."
  fill: "Fate spurgare {il cabbage} con {il salt} e {cabbage=strizzatelo}. Mescolate {il pork+soy+ginger+sesame} in un solo verso finché il composto lega, poi unite {il cabbage+green}."
  shape: "Formate dei filoncini, tagliateli a tocchetti e stendete dischi di {8 cm}, più sottili al bordo. Farcite, piegate e sigillate bene."
  boil: "Lessate poco per volta in abbondante acqua per {time}, mescolando all'inizio, finché sono gonfi e ben cotti."
  tips: "Unite un goccio d'acqua fredda quando il bollore sale, perché non si rompano."
  serve: "Con {black-vinegar}."
