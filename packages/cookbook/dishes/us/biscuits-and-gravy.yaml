home: [US]
family: bread
classic: true
serves: 4
prep: 10
aka: [biscuits and gravy, sausage gravy]
items:
  flour: 250 g, core, for-dough
  powder: baking-powder 1 tbsp, minor
  salt: 0.5 tsp
  butter: 85 g, cold-cubed
  buttermilk: 180 ml, cold
  sausage: sausage-meat 400 g, core
  thick: flour 35 g, for-sauce
  milk: 650 ml, core
  pepper: 1 tsp
steps: { heat-oven: 220C, dough: 8, bake: 14, gravy: "8 + 5, during" }
en:
  title: "Biscuits and gravy"
  dough: "For the dough, mix {the flour+powder+salt} and rub in {the butter}, then stir in {the buttermilk}. Fold the dough over a few times, pat it out to a thickness of {2.5 cm} and cut it into rounds."
  bake: "Set the rounds on a baking tray and bake for {time}, until tall and golden."
  gravy: "Meanwhile, brown {the sausage} in a large frying pan for {time}, breaking it up, until cooked through with no pink left. Stir in {the thick} for the sauce, gradually add {the milk+pepper} and simmer for {time2}, until thick. Split the rounds while they are hot and spoon the sauce over them."
  tips: "Do not drain the fat: it is the base of the sauce."
es:
  title: "Biscuits and gravy"
  dough: "Mezcla con los dedos {el butter+flour+powder+salt} hasta formar migas y añade {el buttermilk}. Pliega la masa varias veces, aplánala hasta que tenga {2.5 cm} de grosor y corta discos."
  bake: "Hornéalos {time}, hasta que suban y se doren."
  gravy: "Dora {el sausage} {time}, hasta que no queden partes rosadas. Añade {el thick} para la salsa y, poco a poco, {el milk+pepper}; cuece {time2}. Abre los biscuits y báñalos con la salsa."
  tips: "No escurras la grasa: es la base de la salsa."
pt:
  title: "Biscuits and gravy"
  dough: "Com a ponta dos dedos, misture {o butter} com {o flour+powder+salt}. Junte {o buttermilk}. Dobre a massa algumas vezes, estenda-a com {2.5 cm} de espessura e corte discos."
  bake: "Asse os pãezinhos por {time}, até crescerem e dourarem."
  gravy: "Doure {o sausage} por {time}, até a carne ficar bem cozida. Misture {o thick} do molho, junte aos poucos {o milk+pepper} e cozinhe por {time2}. Abra os pãezinhos e cubra com o molho."
  tips: "Não escorra a gordura que a carne soltar: ela é a base do molho."
pt-PT:
  bake: "Leve os pãezinhos ao forno durante {time}, até crescerem e dourarem."
  gravy: "Aloure {o sausage} durante {time}, até {sausage=ficar/ficarem} bem {sausage=cozinhado}. Envolva {o thick} do molho, junte aos poucos {o milk+pepper} e cozinhe durante {time2}. Abra os pãezinhos e cubra-os com o molho."
  tips: "Não escorra a gordura que a carne largar: é a base do molho."
fr:
  title: "Biscuits and gravy"
  dough: "Sablez {le butter} avec {le flour+powder+salt}, puis ajoutez {le buttermilk}. Repliez plusieurs fois la pâte sur elle-même, étalez-la sur {2.5 cm} d'épaisseur et découpez-y des disques."
  bake: "Déposez les disques sur une plaque et enfournez-les {time}, jusqu'à ce qu'ils soient gonflés et dorés."
  gravy: "Faites dorer {le sausage} {time}, jusqu'à ce que la viande soit cuite à cœur. Saupoudrez {de thick}, ajoutez peu à peu {le milk}, puis {le pepper}, et laissez épaissir {time2}. Ouvrez les petits pains en deux et nappez-les de sauce."
  tips: "Ne jetez pas la graisse rendue par la viande : c'est la base de la sauce."
de:
  title: "Biscuits and Gravy"
  dough: "{Den butter} mit {dem flour+powder+salt} verreiben und {den buttermilk} einrühren. Den Teig mehrmals falten, auf {2.5 cm} Dicke flach drücken und Kreise ausstechen."
  bake: "Die Biscuits {time} goldbraun backen."
  gravy: "{Den sausage} {time} krümelig braten, bis alles durchgegart ist. {Den thick} für die Sauce einrühren, nach und nach {den milk+pepper} zugeben und {time2} köcheln. Das Gebäck halbieren und mit der Sauce übergießen."
  tips: "Das Bratfett nicht abgießen, denn es ist die Basis der Sauce."
it:
  title: "Biscuits and gravy"
  dough: "Lavorate {il butter} con {il flour+powder+salt} finché il composto è sabbioso, poi unite {il buttermilk}. Ripiegate l'impasto più volte, appiattitelo a {2.5 cm} di spessore e ritagliate dei dischi."
  bake: "Infornate per {time}, finché i panini sono gonfi e dorati."
  gravy: "Rosolate {il sausage} per {time}, finché la carne è ben cotta. Unite {il thick} per la salsa, poi poco alla volta {il milk+pepper}, e fate addensare per {time2}. Aprite i panini e copriteli di salsa."
  tips: "Non scolate il grasso: è la base della salsa."
