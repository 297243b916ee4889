home: [DE, NL]
family: mash
serves: 4
prep: 10
aka: [Himmel und Erde, Himmel un Ääd, hete bliksem]
items:
  potato: 1 kg, core, peeled-chunks
  apple: 600 g, core, peeled-chunks
  onion: 2, rings
  pudding: black-pudding 400 g, optional, sliced-thick
  butter: 60 g
  milk: 150 ml, hot
  sugar: 1 tbsp, minor
  salt: 1 tsp
steps: { boil-until-tender: "18, of potato", stew: "10, during", fry: "12, during", mash: 2 }
en:
  title: Himmel und Erde
  aka: [heaven and earth, German potato and apple mash]
  stew: "Meanwhile stew {the apple} with {the sugar} and a splash of water, covered, for {time}, until soft but still chunky."
  fry: "Fry {the onion} in half of {the butter} over a medium heat for {time}, until brown.[ Push aside and crisp {the pudding} on both sides, until cooked through.]"
  mash: "Mash {the potato} with {the milk+salt}, plus the rest of {the butter}. Swirl in the fruit and top with everything from the pan."
  tips: "A tart variety of {apple.sg} keeps the dish from being too sweet."
es:
  title: Himmel und Erde
  aka: [cielo y tierra]
  stew: "Mientras, cuece {el apple} con {el sugar} y un chorrito de agua {time} con tapa, hasta obtener una compota con trozos."
  fry: "Dora {el onion} en la mitad {del butter} {time} a fuego medio.[ {onion=Apártalo} a un lado de la sartén y dora {el pudding} por ambas caras, hasta que el centro esté bien hecho.]"
  mash: "Aplasta {el potato} con {el milk+salt}, más el resto {del butter}. Mezcla ligeramente el puré con la compota y reparte por encima lo que has dorado en la sartén."
  tips: "Usa una variedad ácida de {apple.sg} para que el plato no resulte empalagoso."
pt:
  title: Himmel und Erde
  aka: [céu e terra]
  stew: "Enquanto isso, cozinhe {o apple} com {o sugar} e um pouco de água por {time}, com tampa, até a fruta ficar macia, sem se desfazer."
  fry: "Doure {o onion} em metade {do butter} por {time}, em fogo médio.[ {onion=Afaste-o} para a borda da frigideira e doure {o pudding} dos dois lados, até cozinhar por completo.]"
  mash: "Amasse {o potato} com {o milk} e o resto {do butter} e tempere com {o salt}. Misture de leve com a fruta e cubra com {o onion+pudding}."
  tips: "Prefira uma variedade ácida de {apple.sg}, para o prato não ficar doce demais."
pt-PT:
  stew: "Entretanto, cozinhe {o apple} com {o sugar} e um pouco de água durante {time}, com o tacho tapado, até a fruta ficar macia, sem se desfazer."
  fry: "Aloure {o onion} em metade {do butter} durante {time}, em lume médio.[ {onion=Afaste-o} para a borda da frigideira e aloure {o pudding} dos dois lados, até {pudding=ficar/ficarem} bem {pudding=cozinhado}.]"
  mash: "Esmague {o potato} com {o milk} e o resto {do butter} e tempere com {o salt}. Envolva delicadamente a fruta no puré e cubra-o com {o onion+pudding}."
  tips: "Prefira uma variedade ácida de {apple.sg}, para o prato não ficar demasiado doce."
fr:
  title: Himmel und Erde
  aka: [ciel et terre]
  stew: "Pendant ce temps, faites compoter {le apple} {time} à couvert avec {le sugar} et un peu d'eau, en gardant des morceaux."
  fry: "Faites bien dorer {le onion} {time} dans la moitié {du butter}, à feu moyen.[ {onion=Poussez-le} sur le côté de la poêle et faites revenir {le pudding} sur les deux faces, jusqu'à ce {pudding=qu'il soit cuit} à cœur.]"
  mash: "Écrasez {le potato} avec {le milk+salt}, puis incorporez le reste {du butter}. Mélangez très légèrement cette purée avec la compote et garnissez le tout du contenu de la poêle."
  tips: "Choisissez une variété de {apple.sg} acidulée pour que le plat ne soit pas trop sucré."
de:
  title: Himmel und Erde
  aka: [Himmel und Ääd]
  stew: "Inzwischen {den apple} mit {dem sugar} und einem Schuss Wasser zugedeckt {time} weich, aber noch stückig dünsten."
  fry: "{Den onion} in der halben Menge {butter} bei mittlerer Hitze {time} bräunen.[ An den Rand schieben und {den pudding} von beiden Seiten knusprig braten und durchgaren.]"
  mash: "{Den potato} mit {dem milk+salt} sowie dem Rest {vom butter} stampfen. Das Kompott locker unterziehen und {den onion+pudding} darauf anrichten."
  tips: "Säuerliche {apple.pl} wie Boskoop passen am besten."
it:
  title: Himmel und Erde
  aka: [cielo e terra]
  stew: "Intanto stufate {il apple} con {il sugar} e un goccio d'acqua per {time}, con il coperchio: deve restare qualche pezzetto intero."
  fry: "Fate brunire {il onion} in metà {del butter} per {time} a fuoco medio.[ Spostate tutto di lato e rosolate {il pudding} sui due lati, fino a completa cottura.]"
  mash: "Schiacciate {il potato} con {il milk}, {il salt} e il resto {del butter}. Unite {il apple} al purè, mescolando appena, e completate con {il onion+pudding}."
  tips: "Con una varietà di {apple.sg} acidula il piatto non risulta troppo dolce."
