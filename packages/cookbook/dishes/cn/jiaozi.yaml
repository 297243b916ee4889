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
  shape: "Roll the dough into ropes, cut into cherry-sized pieces and roll each into a round {8 cm} across, thinner at the rim. Put a little filling on each round, fold it in half and pinch the edges firmly together."
  boil: "Boil in batches in plenty of water for {time}, stirring at first, until puffed and cooked through."
  tips: "Add a splash of cold water when the pot comes back to the boil, so that the skins do not tear."
  serve: "With {black-vinegar} for dipping."
es:
  title: "Jiaozi"
  aka: [empanadillas chinas, dumplings chinos]
  dough: "Amasa {el flour} con {el water} {time}, hasta tener una masa firme y lisa. Tapa y deja reposar {time2}."
  fill: "Mezcla {el cabbage} con {el salt}, deja que {cabbage=suelte/suelten} el agua y {cabbage=escúrrelo} apretando con las manos. Mezcla {el pork+soy+ginger+sesame}, removiendo siempre en el mismo sentido, hasta que el relleno quede ligado. Añade {el cabbage+green}."
  shape: "Forma cilindros con la masa, córtalos en porciones pequeñas y estíralas en discos de {8 cm}, más finos por el borde. Rellena los discos, dóblalos por la mitad y séllalos bien."
  boil: "Hierve los jiaozi por tandas en abundante agua {time}, removiendo al principio, hasta que se hinchen y el relleno esté bien hecho."
  tips: "Añade un chorrito de agua fría cuando el agua vuelva a hervir con fuerza, para que los jiaozi no se rompan."
  serve: "Con {black-vinegar} para mojar."
pt:
  title: "Jiaozi"
  aka: [dumplings chineses, guioza chinês]
  dough: "Sove {o flour} com {o water} por {time}, até a massa ficar firme e lisa. Cubra e deixe descansar por {time2}."
  fill: "Misture {o cabbage} com {o salt}, deixe murchar e esprema. À parte, misture {o pork+soy+ginger+sesame}, mexendo sempre no mesmo sentido, até o recheio dar liga. Junte {o cabbage+green}."
  shape: "Faça rolos com a massa, corte-os em pedacinhos e abra cada um em um disco de {8 cm}, mais fino na borda. Recheie os discos, dobre-os ao meio e feche bem."
  boil: "Cozinhe os jiaozi aos poucos em bastante água fervente por {time}, mexendo no início, até incharem e o recheio cozinhar por completo."
  tips: "Junte um pouco de água fria quando a fervura subir, para a massa não rasgar."
  serve: "Com {black-vinegar} à parte, para mergulhar os jiaozi."
pt-PT:
  fill: "Misture {o cabbage} com {o salt}, {cabbage=deixe-o} murchar e {cabbage=esprema-o}. À parte, misture {o pork+soy+ginger+sesame}, mexendo sempre no mesmo sentido, até o recheio ficar ligado. Junte {o cabbage+green}."
  shape: "Faça rolos com a massa, corte-os em pedacinhos e estenda cada um num disco de {8 cm}, mais fino na borda. Recheie os discos, dobre-os ao meio e feche-os bem."
  boil: "Coza os jiaozi, poucos de cada vez, em bastante água a ferver durante {time}, mexendo no início, até incharem e o recheio estar bem cozido."
fr:
  title: "Jiaozi"
  aka: [raviolis chinois]
  dough: "Pétrissez {le flour} et {le water} {time}, jusqu'à obtenir une pâte ferme et lisse. Couvrez et laissez reposer {time2}."
  fill: "Faites dégorger {le cabbage} avec {le salt}, puis {cabbage=pressez-le}. Mélangez {le pork+soy+ginger+sesame} en tournant toujours dans le même sens, jusqu'à ce que la farce devienne collante, puis ajoutez {le cabbage+green}."
  shape: "Roulez la pâte en boudins, coupez-les en petits tronçons et étalez ceux-ci en disques de {8 cm}, plus fins sur le pourtour. Garnissez chaque disque de farce, pliez-le en deux et pincez fermement les bords."
  boil: "Pochez les jiaozi {time} dans un grand volume d'eau bouillante, en plusieurs fois et en remuant au début, jusqu'à ce qu'ils gonflent et soient cuits à cœur."
  tips: "Ajoutez un peu d'eau froide si l'ébullition devient trop forte, pour que les jiaozi n'éclatent pas."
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
  shape: "Dividete la pasta in filoncini, tagliateli a tocchetti e stendeteli in dischi di {8 cm}, più sottili ai bordi. Farciteli, piegateli a metà e sigillateli bene."
  boil: "Lessate i jiaozi, pochi alla volta, in abbondante acqua per {time}, mescolando all'inizio, finché sono gonfi e ben cotti."
  tips: "Quando il bollore si fa troppo forte, unite un goccio d'acqua fredda, perché i jiaozi non si rompano."
  serve: "Con {black-vinegar}."
