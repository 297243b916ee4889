home: [CN]
family: salad
serves: 2
prep: 4
aka: [pai huang gua, pai huanggua]
items:
  cucumber: 400 g, core
  garlic: 3 clove, chopped-fine
  vinegar: black-vinegar or rice-vinegar or vinegar 1.5 tbsp
  soy: soy-sauce 1 tbsp
  sugar: 1 tsp, minor
  sesame: sesame-oil 2 tsp, minor
  chilli: chilli-crisp or chilli-flakes 1 tsp, optional
  salt: 0.25 tsp
steps: { smash: 2, drain: 15, dress: 2 }
en:
  title: "Smashed cucumber salad"
  aka: [Chinese cucumber salad]
  smash: "Smash {the cucumber} with a rolling pin until split lengthways, then cut into rough pieces."
  drain: "Toss with {the salt}, leave for {time} and pour off the liquid."
  dress: "Stir together {the garlic+vinegar+soy+sugar+sesame+chilli}, and toss the salad with this dressing just before serving."
  tips: "The ragged edges hold far more dressing than neat slices would."
es:
  title: "Ensalada china de pepino"
  aka: [pepino machacado]
  smash: "Golpea {el cucumber} con un rodillo hasta que {cucumber=se abra/abran} y {cucumber=córtalo} en trozos irregulares."
  drain: "Mezcla los trozos con {el salt}, déjalos reposar {time} y desecha el líquido que suelten."
  dress: "Mezcla {el garlic+vinegar+soy+sugar+sesame+chilli}. Aliña la ensalada con esta salsa justo antes de servirla."
  tips: "Los trozos irregulares absorben la salsa mucho mejor que las rodajas."
pt:
  title: "Salada chinesa de pepino"
  aka: [pepino esmagado]
  smash: "Bata {no cucumber} com um rolo de massa até {cucumber=rachar/racharem} e {cucumber=corte-o} em pedaços irregulares."
  drain: "Misture os pedaços com {o salt}, deixe descansar por {time} e descarte o líquido que se formar."
  dress: "Misture {o garlic+vinegar+soy+sugar+sesame+chilli} e tempere a salada na hora de servir."
  tips: "Os pedaços irregulares absorvem muito mais molho que as rodelas."
pt-PT:
  tips: "Os pedaços irregulares absorvem muito mais molho do que as rodelas."
fr:
  title: "Salade chinoise de concombre"
  aka: [concombre écrasé, concombre frappé]
  smash: "Frappez {le cucumber} avec un rouleau à pâtisserie pour faire éclater la chair, puis {cucumber=coupez-le} en morceaux irréguliers."
  drain: "{cucumber=Mélangez-le} avec {le salt}, laissez dégorger {time} et jetez l'eau rendue."
  dress: "Mélangez {le garlic+vinegar+soy+sugar+sesame+chilli}. Versez cette sauce sur {le cucumber} au moment de servir."
  tips: "La chair éclatée retient bien mieux la sauce que des rondelles."
de:
  title: "Chinesischer Gurkensalat"
  aka: [geschlagene Gurken]
  smash: "{Den cucumber} mit einem Teigroller der Länge nach klopfen, bis die Schale aufplatzt, und in grobe Stücke schneiden."
  drain: "Mit {dem salt} mischen, {time} ziehen lassen und die Flüssigkeit abgießen."
  dress: "{Den garlic+vinegar+soy+sugar+sesame+chilli} verrühren und erst kurz vor dem Servieren untermischen."
  tips: "An den rauen Bruchkanten haftet die Sauce viel besser als an glatten Schnittflächen."
it:
  title: "Insalata cinese di cetrioli"
  aka: [cetrioli schiacciati]
  smash: "Battete {il cucumber} con un matterello fino a spaccare la polpa, poi {cucumber=tagliatelo} a pezzi irregolari."
  drain: "Mescolate {il cucumber} con {il salt}, {cucumber=lasciatelo} spurgare per {time} ed eliminate il liquido."
  dress: "Mescolate {il garlic+vinegar+soy+sugar+sesame+chilli} e condite {il cucumber} al momento di servire."
  tips: "I pezzi irregolari trattengono il condimento meglio delle fette lisce."
