home: [FR]
family: braise
classic: true
serves: 4
prep: 5
aka: [confit de canard]
items:
  duck: duck-leg 4, core
  salt: 2 tsp
  thyme: 4 sprig, minor
  garlic: 4 clove, minor, crushed
  fat: duck-fat or goose-fat 750 g, core
steps: { cure: 12h, heat-oven: 130C, cook: 150, crisp: 8 }
en:
  title: "Duck confit"
  cure: "Rub {the duck} with {the salt+thyme}. Cover and chill for {time}, then wipe dry."
  cook: "Melt {the fat} in an ovenproof pot just large enough for the legs, and submerge the meat with {the garlic}. Cook in the oven for {time}, until the meat comes away from the bone."
  crisp: "Drain the legs, then fry them skin side down in a frying pan over a medium heat for {time}, until crisp."
  tips: "Strain the fat and keep it chilled for frying {potato}."
es:
  title: "Confit de pato"
  aka: [pato confitado]
  cure: "Frota {el duck} con {el salt+thyme}. {duck=Tápalo} y {duck=refrigéralo} {time}. Después, {duck=sécalo} bien."
  cook: "Funde {el fat} en una cazuela donde quepa justo la carne y sumérgela junto con {el garlic}. Hornéala {time}, hasta que se separe del hueso."
  crisp: "Escúrrela y dórala {time} por el lado de la piel en una sartén a fuego medio."
  tips: "Cuela la grasa y guárdala en frío para saltear {potato}."
pt:
  title: "Confit de pato"
  aka: [pato confitado]
  cure: "Esfregue {o duck} com {o salt+thyme}. Cubra e leve à geladeira por {time}. Depois, seque bem a carne."
  cook: "Derreta {o fat} em uma panela não muito larga e mergulhe nela a carne, com {o garlic}. Leve ao forno por {time}, até a carne se soltar do osso."
  crisp: "Escorra {o duck} e {duck=doure-o} em uma frigideira, com a pele para baixo, por {time} em fogo médio."
  tips: "Coe a gordura e guarde-a na geladeira para dourar {potato}."
pt-PT:
  cook: "Derreta {o fat} num tacho não muito largo e mergulhe nele a carne, com {o garlic}. Leve ao forno durante {time}, até a carne se soltar do osso."
  crisp: "Escorra {o duck} e {duck=aloure-o} numa frigideira, com a pele para baixo, durante {time} em lume médio."
  tips: "Coe a gordura e guarde-a no frigorífico para alourar {potato}."
fr:
  title: "Confit de canard"
  aka: [cuisses de canard confites, canard confit]
  cure: "Frottez {le duck} avec {le salt+thyme}. Couvrez et réservez {time} au frais, puis essuyez la viande."
  cook: "Faites fondre {le fat} dans une petite cocotte et plongez-y {le duck} avec {le garlic}. Enfournez {time}, jusqu'à ce que la viande se détache de l'os."
  crisp: "Égouttez {le duck} et {duck=faites-le} dorer {time} côté peau dans une poêle, à feu moyen, jusqu'à ce que la peau croustille."
  tips: "Filtrez la graisse et gardez-la au frais pour faire sauter {du potato}."
de:
  title: "Entenconfit"
  aka: [confierte Entenkeulen]
  cure: "{Den duck} mit {salt+thyme} einreiben. Zugedeckt {time} kühlen, dann trocken reiben."
  cook: "{Den fat} in einem kleinen Bräter schmelzen. Das Fleisch mit {dem garlic} hineinlegen, sodass es ganz bedeckt ist. {time} im Ofen garen, bis es sich vom Knochen löst."
  crisp: "Das Fleisch abtropfen lassen und auf der Hautseite bei mittlerer Hitze {time} knusprig braten."
  tips: "Das Fett durch ein Sieb gießen, kühlen und zum Braten von {potato} nehmen."
it:
  title: "Confit d'anatra"
  aka: [anatra confit]
  cure: "Strofinate {il duck} con {salt+thyme}. Coprite la carne e tenetela in frigo per {time}, poi asciugatela."
  cook: "Sciogliete {il fat} in una casseruola stretta e immergete la carne con {il garlic}. Infornate per {time}, finché la polpa si stacca dall'osso."
  crisp: "Scolate la carne e rosolatela per {time} dal lato della pelle in padella a fuoco medio."
  tips: "Filtrate il grasso e tenetelo in frigo per rosolare {il potato}."
