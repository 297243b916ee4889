home: [IN]
family: rice
serves: 4
prep: 4
aka: [chitranna, elumichai sadam]
items:
  rice: cooked-rice 700 g, core, cold
  lemon: lemon-juice 4 tbsp, core
  peanut: or cashew 50 g, optional
  mustard: mustard-seed 1 tsp, minor
  leaf: curry-leaf 12, optional
  hot: green-chilli or chilli 2, optional, halved-lengthwise
  turmeric: 0.5 tsp, minor
  oil: 3 tbsp
  salt: 1 tsp
steps: { temper: 3, toss: 5 }
en:
  title: South Indian lemon rice
  aka: [lemon rice]
  temper: "Heat {the oil} and let {the mustard} pop.[ Fry {the peanut+leaf+hot} until fragrant.] Stir in {the turmeric}."
  toss: "Add {the rice+salt} and toss for {time}, until evenly yellow and steaming hot. Off the heat, stir in {the lemon}."
  tips: "The juice turns bitter if it cooks, so add it last."
es:
  title: Arroz al limón del sur de la India
  aka: [arroz al limón]
  temper: "Calienta {el oil}, añade {el mustard} y espera a que {mustard=empiece/empiecen} a saltar.[ Fríe {el peanut+leaf+hot} un momento.] Agrega {el turmeric}."
  toss: "Incorpora {el rice+salt} y saltea {time}, hasta que {el rice} esté amarillo y muy caliente. Fuera del fuego, añade {el lemon}."
  tips: "Añade {el lemon} al final, porque amarga si se cocina."
pt:
  title: Arroz de limão do sul da Índia
  aka: [arroz de limão]
  temper: "Aqueça {o oil}, junte {o mustard} e deixe estalar.[ Frite {o peanut+leaf+hot} até soltar o aroma.] Junte {o turmeric}."
  toss: "Acrescente {o rice+salt} e mexa por {time}, até ficar amarelo e bem quente. Desligue e misture {o lemon}."
  tips: "Junte o suco só no fim, porque ele fica amargo com o calor."
pt-PT:
  temper: "Aqueça {o oil}, junte {o mustard} e deixe estalar.[ Frite {o peanut+leaf+hot} até se libertar o aroma.] Junte {o turmeric}."
  toss: "Acrescente {o rice+salt} e mexa durante {time}, até o arroz ficar amarelo e bem quente. Apague o lume e misture {o lemon}."
  tips: "Junte o sumo só no fim, porque fica amargo com o calor."
fr:
  title: Riz au citron de l'Inde du Sud
  aka: [riz au citron]
  temper: "Chauffez {le oil} et faites éclater {le mustard}.[ Faites revenir {le peanut+leaf+hot} un instant.] Ajoutez {le turmeric}."
  toss: "Ajoutez {le rice+salt} et faites sauter {time}, jusqu'à ce que tout soit jaune et bien chaud. Hors du feu, incorporez {le lemon}."
  tips: "N'ajoutez {le lemon} qu'à la fin : la cuisson lui donnerait de l'amertume."
de:
  title: Südindischer Zitronenreis
  aka: [Zitronenreis]
  temper: "{Den oil} erhitzen und {den mustard} darin rösten, bis es in der Pfanne knistert.[ {Den peanut+leaf+hot} kurz mitrösten.] {Den turmeric} einrühren."
  toss: "{Den rice+salt} zugeben und {time} wenden, bis alles gelb und dampfend heiß ist. Vom Herd nehmen und {den lemon} untermischen."
  tips: "{Den lemon} erst ganz zum Schluss zugeben, denn beim Kochen wird er bitter."
it:
  title: Riso al limone dell'India del Sud
  aka: [riso al limone]
  temper: "Scaldate {il oil} e fate scoppiettare {il mustard}.[ Tostate un attimo {il peanut+leaf+hot}.] Unite {il turmeric}."
  toss: "Aggiungete {il rice+salt} e saltate per {time}, finché il tutto è giallo e ben caldo. A fuoco spento incorporate {il lemon}."
  tips: "Unite {il lemon} per ultimo, perché in cottura diventa amaro."
