home: [UY, AR]
family: doughnut
serves: 6
prep: 0
aka: [tortas fritas, torta frita]
items:
  flour: 500 g, core
  baking-powder: 2 tsp, minor
  fat: beef-dripping or lard or butter 50 g, melted
  water: 260 ml, lukewarm
  salt: 1.5 tsp
  oil: for-frying
  sugar: 3 tbsp, optional
steps: { dough: 8 + 20, shape: 8, heat-frying-oil: "5, 180C, of oil", fry: 1-2 + 12 }
en:
  title: Tortas fritas
  aka: [Uruguayan fried dough]
  dough: "Mix {the flour+baking-powder+salt}, add {the fat+water} and knead for {time}, until smooth. Cover and rest for {time2}."
  shape: "Roll pieces of dough into {14 cm} rounds, {4 mm} thick, and cut a slit in the middle of each."
  fry: "Fry one at a time for {time} a side, until puffed and golden, and drain.[ Sprinkle with {the sugar} while hot.]"
  tips: "The slit stops them from ballooning, so they cook evenly."
es:
  title: Tortas fritas
  dough: "Mezcla {el flour+baking-powder+salt}, agrega {el fat+water} y amasa {time}, hasta que la masa esté lisa. Tapa y deja reposar {time2}."
  shape: "Divide la masa en porciones, estíralas en discos de {14 cm} de diámetro y {4 mm} de grosor y hazles un corte en el centro."
  fry: "Fríe las tortas una por una, {time} por lado, hasta que se inflen y se doren, y escúrrelas.[ Espolvoréalas con {el sugar} mientras están calientes.]"
  tips: "El corte del centro evita que se inflen como un globo y queden crudas."
pt:
  title: Tortas fritas
  aka: [bolo frito gaúcho]
  dough: "Misture {o flour+baking-powder+salt}, junte {o fat+water} e sove por {time}, até a massa ficar lisa. Cubra e deixe descansar por {time2}."
  shape: "Abra a massa em discos de {14 cm}, com {4 mm} de espessura, e faça um corte no centro de cada um."
  fry: "Frite um disco de cada vez, por {time} de cada lado, até crescer e dourar, e escorra.[ Polvilhe logo com {o sugar}.]"
  tips: "O corte evita que as tortas inchem demais e fiquem cruas."
pt-PT:
  tips: "O corte evita que as tortas inchem demasiado e fiquem cruas."
fr:
  title: Tortas fritas
  dough: "Mélangez {le flour+baking-powder+salt}, ajoutez {le fat+water} et pétrissez {time}. Couvrez et laissez reposer {time2}."
  shape: "Étalez la pâte en disques de {14 cm} de diamètre et de {4 mm} d'épaisseur, puis faites une fente au centre de chacun."
  fry: "Faites dorer les disques un par un, {time} par face, puis égouttez-les.[ Saupoudrez-les aussitôt {de sugar}.]"
  tips: "La fente empêche les tortas de gonfler comme des ballons."
de:
  title: Tortas fritas
  dough: "{Den flour+baking-powder+salt} mischen, {den fat+water} zugeben und {time} glatt kneten. Zugedeckt {time2} ruhen lassen."
  shape: "Den Teig zu {4 mm} dicken Fladen von {14 cm} Durchmesser ausrollen und jeden Fladen in der Mitte einschneiden."
  fry: "Die Fladen einzeln je Seite {time} goldbraun ausbacken und abtropfen lassen.[ Heiß mit {dem sugar} bestreuen.]"
  tips: "Durch den Schlitz blähen sich die Fladen nicht auf und garen gleichmäßig."
it:
  title: Tortas fritas
  dough: "Mescolate {il flour+baking-powder+salt}, unite {il fat+water} e impastate {time}. Coprite e fate riposare {time2}."
  shape: "Stendete l'impasto in dischi di {14 cm}, spessi {4 mm}, e incideteli al centro."
  fry: "Friggete i dischi uno alla volta, {time} per lato, finché sono gonfi e dorati, e scolateli.[ Cospargeteli subito con {il sugar}.]"
  tips: "Il taglio al centro evita che le tortas fritas si gonfino come palloncini."
