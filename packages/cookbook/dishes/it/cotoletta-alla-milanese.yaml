home: [IT]
family: cutlet
serves: 4
prep: 5
aka: [cotoletta, cotoletta alla milanese, costoletta alla milanese]
items:
  veal: veal-chop 4, core
  egg: 2, beaten
  crumbs: breadcrumbs 180 g, core
  butter: ghee or butter 180 g, minor
  salt: to-taste
  lemon: 1, optional, wedges
steps: { flatten: 5, coat: 5, fry: 4 + 10, finish: 2 }
en:
  title: "Cotoletta alla milanese"
  aka: [veal Milanese, Milanese veal cutlet]
  flatten: "Snip the edges of {the veal}, leaving the bone in, and pound to a thickness of {15 mm}."
  coat: "Dip in {the egg}, then in {the crumbs}, pressing firmly with your palm."
  fry: "Heat {the butter} in a wide pan over a medium heat. Fry in batches for {time} a side, spooning the fat over the bone, until deep gold and just cooked through."
  finish: "Drain on a rack and sprinkle with {salt}.[ Serve with {the lemon}.]"
  tips: "Add salt only after frying, or the crust will come away."
es:
  title: "Cotoletta a la milanesa"
  aka: [chuleta a la milanesa]
  flatten: "Haz unos cortes en el borde {del veal}, sin quitar el hueso, y aplana la carne hasta que tenga {15 mm} de grosor."
  coat: "Pásala por {el egg} y después por {el crumbs}, presionando bien con la palma."
  fry: "Calienta {el butter} en una sartén amplia a fuego medio. Fríe la carne por tandas, {time} por lado, bañando la zona del hueso con la grasa, hasta que esté dorada y hecha por dentro."
  finish: "Escúrrela sobre una rejilla y sazónala con {salt}.[ Sirve con {el lemon}.]"
  tips: "Sala la carne solo después de freírla, o se despegará la costra."
pt:
  title: "Cotoletta à milanesa"
  aka: [costeleta de vitela à milanesa]
  flatten: "Dê pequenos cortes na borda {do veal}, sem tirar o osso, e bata a carne até ficar com {15 mm} de espessura."
  coat: "Passe {no egg} e depois {no crumbs}, apertando bem com a palma da mão."
  fry: "Aqueça {o butter} em uma frigideira larga, em fogo médio. Frite a carne aos poucos, por {time} de cada lado, regando a parte junto ao osso com a gordura quente, até dourar e cozinhar por dentro."
  finish: "Escorra sobre uma grade e tempere com {salt}.[ Sirva com {o lemon}.]"
  tips: "Só salgue depois de fritar, senão a crosta se solta."
pt-PT:
  flatten: "Dê pequenos golpes na borda {do veal}, sem tirar o osso, e bata a carne até ficar com {15 mm} de espessura."
  coat: "Passe a carne {pelo egg} e depois {pelo crumbs}, apertando bem com a palma da mão."
  fry: "Aqueça {o butter} numa frigideira larga, em lume médio. Frite a carne aos poucos, durante {time} de cada lado, regando a parte junto ao osso com a gordura quente, até ficar dourada e cozinhada por dentro."
  finish: "Escorra a carne sobre uma grelha e tempere-a com {salt}.[ Sirva com {o lemon}.]"
  tips: "Só tempere com sal depois de fritar, senão a crosta solta-se."
fr:
  title: "Côte de veau à la milanaise"
  aka: [côtelette milanaise, escalope milanaise]
  flatten: "Entaillez le bord {du veal} sans retirer l'os, puis aplatissez la viande jusqu'à {15 mm} d'épaisseur."
  coat: "Passez-la dans {le egg}, puis dans {le crumbs}, en appuyant bien avec la paume."
  fry: "Faites chauffer {le butter} à feu moyen dans une grande poêle. Faites-y dorer la viande en plusieurs fois, {time} de chaque côté, en l'arrosant près de l'os, jusqu'à ce qu'elle soit cuite à cœur."
  finish: "Égouttez la viande sur une grille et saupoudrez-la {de salt}.[ Servez avec {le lemon}.]"
  tips: "Ne salez qu'après la cuisson, sinon la croûte se décolle."
de:
  title: "Cotoletta alla milanese"
  aka: [Mailänder Kotelett, Mailänder Schnitzel]
  flatten: "{Den veal} am Rand einschneiden und mit Knochen auf {15 mm} flach klopfen."
  coat: "Das Fleisch erst durch {den egg} ziehen, dann {im crumbs} wenden und die Panade fest andrücken."
  fry: "{Den butter} in einer weiten Pfanne mittelstark erhitzen. Die Koteletts portionsweise je Seite {time} goldbraun und gar braten, dabei am Knochen mit Fett begießen."
  finish: "Auf einem Gitter abtropfen lassen und mit {salt} bestreuen.[ Mit {dem lemon} servieren.]"
  tips: "Erst nach dem Braten salzen, sonst löst sich die Kruste."
it:
  title: "Cotoletta alla milanese"
  aka: [orecchia d'elefante]
  flatten: "Incidete i bordi {del veal}, senza togliere l'osso, e battete la carne fino a {15 mm} di spessore."
  coat: "Passate la carne prima {nel egg} e poi {nel crumbs}, premendo con il palmo della mano per far aderire bene la panatura."
  fry: "Scaldate {il butter} in una padella larga a fuoco medio. Friggete le cotolette in più riprese, {time} per lato, irrorandole con il grasso di cottura vicino all'osso, finché sono dorate e cotte al cuore."
  finish: "Scolate su una gratella e cospargete di {salt}.[ Servite con {il lemon}.]"
  tips: "Salate solo alla fine, o la panatura si stacca."
