home: [IT, CH]
family: cutlet
classic: true
serves: 4
prep: 5
aka: [saltimbocca, saltimbocca alla romana]
items:
  meat: veal-escalope or turkey-breast or chicken-breast 500 g, core
  ham: parma-ham or cured-ham 100 g, core
  sage: 8 leaf
  flour: or cornstarch 2 tbsp, minor
  butter: 50 g
  wine: white-wine 100 ml
  pepper: to-taste
steps: { pin: 8, fry: 2 + 1, sauce: 3 }
en:
  title: "Saltimbocca alla romana"
  aka: [veal saltimbocca, chicken saltimbocca]
  pin: "Pound {the meat} to {4 mm} thick and season with {pepper}. Lay {the ham} and {the sage} on the slices, pin with cocktail sticks and dust the underside with {the flour}."
  fry: "Fry in half of {the butter} over a medium-high heat, floured side down, for {time}. Turn and cook for {time2}, until just cooked through, and move to a warm plate."
  sauce: "Pour {the wine} into the pan and boil until reduced by half. Swirl in the rest of {the butter} and spoon the sauce over the meat."
  tips: "Add no salt: the ham is salty enough."
es:
  title: "Saltimbocca a la romana"
  aka: [saltimbocca de ternera, saltimbocca de pollo]
  pin: "Aplana {el meat} hasta que {meat=tenga/tengan} {4 mm} de grosor y {meat=sazónalo} con {pepper}. Reparte encima {el ham} y {el sage}, sujétalo todo con un palillo y pasa la cara inferior por {el flour}."
  fry: "Dora la carne en la mitad {del butter} a fuego medio-alto, {time} por el lado enharinado. Dale la vuelta, cocínala {time2}, hasta que no quede rosada, y pásala a un plato caliente."
  sauce: "Vierte {el wine} en la sartén y deja que se reduzca a la mitad. Liga la salsa con el resto {del butter} y viértela sobre la carne."
  tips: "No añadas sal: {el ham} ya aporta suficiente."
pt:
  title: "Saltimbocca à romana"
  aka: [saltimboca]
  pin: "Bata {o meat} até {meat=ficar/ficarem} com {4 mm} de espessura e tempere com {pepper}. Ponha {o ham} e {o sage} sobre cada bife, prenda com um palito e passe só o lado de baixo {no flour}."
  fry: "Doure os bifes em metade {do butter}, em fogo médio-alto, por {time} do lado enfarinhado. Vire-os, deixe por {time2}, até cozinharem por dentro, e passe-os para um prato quente."
  sauce: "Despeje {o wine} na frigideira e reduza à metade. Incorpore o resto {do butter} e regue a carne."
  tips: "Não é preciso salgar a carne: {o ham} já tem sal suficiente."
pt-PT:
  pin: "Bata {o meat} até {meat=ficar/ficarem} com {4 mm} de espessura e {meat=tempere-o} com {pepper}. Ponha {o ham} e {o sage} sobre cada bife, prenda tudo com um palito e passe só o lado de baixo {pelo flour}."
  fry: "Aloure os bifes em metade {do butter}, em lume médio-forte, durante {time} do lado enfarinhado. Vire-os, deixe-os fritar durante {time2}, até ficarem cozinhados por dentro, e passe-os para um prato quente."
  sauce: "Deite {o wine} na frigideira e deixe reduzir para metade. Incorpore o resto {do butter} e regue a carne."
fr:
  title: "Saltimbocca à la romaine"
  aka: [saltimbocca de veau]
  pin: "Aplatissez {le meat} à {4 mm} d'épaisseur et {meat=assaisonnez-le} {de pepper}. Répartissez {le ham} et {le sage} sur les tranches, fixez le tout avec une pique et passez la face non garnie dans {le flour}."
  fry: "Faites dorer les tranches {time} sur cette face dans la moitié {du butter}, à feu assez vif. Retournez-les et poursuivez la cuisson {time2}, jusqu'à ce qu'elles soient cuites à cœur, puis réservez-les au chaud."
  sauce: "Déglacez la poêle avec {le wine} et laissez réduire de moitié. Montez la sauce avec le reste {du butter} et nappez-en la viande."
  tips: "Inutile de saler : {le ham} {ham=est/sont} déjà bien {ham=salé}."
de:
  title: "Saltimbocca alla romana"
  aka: [Kalbsschnitzel mit Salbei und Schinken]
  pin: "{Den meat} {4 mm} dünn klopfen und mit {pepper} würzen. {Den ham} und {den sage} mit Zahnstochern darauf feststecken und die Unterseite mit {dem flour} bestäuben."
  fry: "Die Schnitzel in der Hälfte {vom butter} auf der bemehlten Seite {time} kräftig anbraten. Wenden, in {time2} durchgaren und warm stellen."
  sauce: "Den Bratsatz mit {dem wine} ablöschen und auf die Hälfte einkochen. Den Rest {vom butter} einschwenken und die Sauce über das Fleisch geben."
  tips: "Nicht salzen, der Belag ist würzig genug."
it:
  title: "Saltimbocca alla romana"
  pin: "Battete {il meat} fino a uno spessore di {4 mm} e insaporite con {il pepper}. Fermate su ogni fetta {il ham} e {il sage} con uno stecchino e passate {nel flour} solo il lato inferiore."
  fry: "Rosolate i saltimbocca in metà {del butter} a fuoco vivace per {time}, dal lato infarinato. Girateli e proseguite per {time2}, finché la carne è cotta, poi teneteli in caldo."
  sauce: "Sfumate il fondo di cottura con {il wine} e fatelo ridurre della metà. Unite il resto {del butter} per legare la salsa e versatela sulla carne."
  tips: "Non salate i saltimbocca: sono già saporiti."
