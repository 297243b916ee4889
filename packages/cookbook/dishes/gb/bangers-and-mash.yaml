home: [GB, IE, AU, NZ]
family: sausage
classic: true
serves: 4
prep: 10
aka: [bangers and mash]
items:
  sausage: 500 g, core
  potato: 900 g, core, peeled-chunks
  onion: 2, sliced-thin
  flour: or gluten-free-flour 1 tbsp, minor
  stock: beef-stock 400 ml, minor
  butter: 50 g, minor
  milk: 100 ml, minor, hot
  oil: 1 tbsp
  salt: to-taste
steps: { fry: 15, gravy: 12 + 5, boil-until-tender: "20, during, of potato", mash: 3 }
en:
  title: Bangers and mash
  aka: [sausage and mash, sausages and mash]
  fry: "Fry {the sausage} in {the oil} over a medium heat for {time}, turning often, until browned and cooked through. Keep warm."
  gravy: "Brown {the onion} in the same pan for {time}. Stir in {the flour}, then {the stock}, and simmer for {time2}, until glossy."
  mash: "Mash {the potato} with {the butter+milk} and season with {salt}. Top with {the sausage} and the gravy."
  serve: "With {pea.pl} and {mustard}."
es:
  title: Bangers and mash
  aka: [salchichas con puré]
  fry: "Dora {el sausage} en {el oil} {time} a fuego medio, {sausage=dándole/dándoles} vueltas a menudo, hasta que {sausage=esté cocido} por dentro. {sausage=Resérvalo} en un lugar caliente."
  gravy: "Dora {el onion} {time} en la misma sartén. Añade {el flour}, vierte {el stock} y deja que la salsa espese {time2}."
  mash: "Aplasta {el potato} con {el butter+milk} y ajusta de {salt}. Sirve el puré con {el sausage} y la salsa por encima."
  serve: "Con {pea.pl} y {mustard}."
pt:
  title: Bangers and mash
  aka: [linguiça com purê]
  fry: "Frite {o sausage} {no oil} em fogo médio por {time}, virando sempre, até {sausage=ficar/ficarem} {sausage=dourado} por fora e {sausage=cozido} por dentro. Reserve."
  gravy: "Doure {o onion} na mesma frigideira por {time}. Junte {o flour}, depois {o stock}, e deixe engrossar por {time2}."
  mash: "Amasse {o potato} com {o butter+milk} e acerte {o salt}. Sirva o purê com {o sausage} e o molho por cima."
  serve: "Com {pea.pl} e {mustard}."
pt-PT:
  fry: "Frite {o sausage} {no oil} em lume médio durante {time}, {sausage=virando-o} com frequência, até {sausage=ficar/ficarem} {sausage=dourado} por fora e {sausage=cozinhado} por dentro. Reserve."
  mash: "Esmague {o potato} com {o butter+milk} e retifique {o salt}. Sirva o puré com {o sausage} e o molho por cima."
fr:
  title: Bangers and mash (saucisses-purée à l'anglaise)
  fry: "Faites dorer {le sausage} {time} dans {le oil} à feu moyen, en {sausage|le|la|les|les} retournant souvent, jusqu'à ce {sausage=qu'il soit cuit} à cœur. {sausage=Gardez-le} au chaud."
  gravy: "Faites brunir {le onion} {time} dans la même poêle. Ajoutez {le flour}, puis {le stock}, et laissez épaissir {time2}."
  mash: "Écrasez {le potato} avec {le butter+milk}, puis ajoutez {du salt} si nécessaire. Posez {le sausage} sur la purée et nappez de sauce."
  serve: "Avec {du pea.pl} et {du mustard}."
de:
  title: Bangers and Mash
  aka: [Bratwurst mit Kartoffelpüree]
  fry: "{Den sausage} {im oil} bei mittlerer Hitze {time} rundum bräunen und durchgaren. Warm halten."
  gravy: "{Den onion} in derselben Pfanne {time} bräunen. Erst {den flour}, dann {den stock} einrühren und {time2} einkochen."
  mash: "{Den potato} mit {dem butter+milk} stampfen und mit {salt} abschmecken. Mit {dem sausage} und der Sauce anrichten."
  serve: "Mit {pea.pl} und {mustard}."
it:
  title: Bangers and mash
  aka: [salsicce e purè]
  fry: "Rosolate {il sausage} {nel oil} a fuoco medio per {time}, {sausage=girandolo} spesso, fino a cottura completa. {sausage=Tenetelo} in caldo."
  gravy: "Fate imbiondire {il onion} nella stessa padella per {time}. Unite {il flour}, poi {il stock}, e fate addensare {time2}."
  mash: "Schiacciate {il potato} con {il butter+milk} e regolate di {salt}. Servite con {il sausage} e la salsa."
  serve: "Con {pea.pl} e {mustard}."
variants:
  vegan:
    items: { sausage: "veggie-sausage 400 g, core", stock: "vegetable-stock 400 ml, minor" }
    steps: { fry: 10, gravy: 12 + 5, boil-until-tender: "20, during, of potato", mash: 3 }
    en: { title: Veggie bangers and mash }
    es: { title: Bangers and mash sin carne }
    pt: { title: Bangers and mash sem carne }
    fr: { title: Bangers and mash sans viande }
    de: { title: Bangers and Mash ohne Fleisch }
    it: { title: Bangers and mash senza carne }
