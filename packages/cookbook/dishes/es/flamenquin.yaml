home: [ES]
family: cutlet
serves: 4
prep: 10
aka: [flamenquín, flamenquines]
items:
  pork: pork-escalope or pork-loin 500 g, core, pounded
  ham: serrano-ham or cured-ham 120 g, core, strips
  flour: or gluten-free-flour 40 g, minor
  egg: 2, beaten
  crumbs: breadcrumbs 120 g
  oil: for-frying
steps: { roll: 6, coat: 4, heat-frying-oil: "5, 170C, of oil, during", fry: 8-10 }
en:
  title: Flamenquín
  roll: "Lay out {the pork}, overlapping the slices to make one thin rectangle per person. Arrange {the ham} along each and roll up tightly into a log about {3 cm} thick."
  coat: "Coat the rolls in {the flour}, then {the egg}, then {the crumbs}, sealing the ends."
  fry: "Fry the rolls for {time}, turning them, until they are golden and the outer layer of meat is cooked through and no longer pink. Drain and slice at an angle."
  serve: "With chips and {mayonnaise}."
  tips: "Chilling the coated rolls for half an hour keeps them from opening."
en-US:
  serve: "With {fries} and {mayonnaise}."
es:
  title: Flamenquín cordobés
  roll: "Extiende {el pork}, {pork=superponiéndolo} un poco, para formar un rectángulo fino por persona. Reparte {el ham} a lo largo y enrolla la carne bien apretada, formando rollos de unos {3 cm} de grosor."
  coat: "Pasa los rollos por {el flour+egg+crumbs}, en ese orden, sellando bien las puntas."
  fry: "Fríelos {time}, dándoles vueltas, hasta que estén dorados y bien hechos por dentro. Escúrrelos y córtalos al bies."
  serve: "Con {fries} y {mayonnaise}."
  tips: "Deja los flamenquines media hora en la nevera antes de freírlos para que no se abran."
pt:
  title: Flamenquín de Córdoba
  roll: "Sobreponha ligeiramente {o pork}, formando um retângulo fino por pessoa. Distribua {o ham} por cima e enrole bem apertado, em rolos de uns {3 cm} de espessura."
  coat: "Passe os rolos {no flour}, {no egg} e {no crumbs}, fechando bem as pontas."
  fry: "Frite por {time}, virando, até ficarem dourados e bem cozidos por dentro. Escorra e corte na diagonal."
  serve: "Com {fries} e {mayonnaise}."
  tips: "Deixe os rolos meia hora na geladeira antes de fritar, para que não se abram."
pt-PT:
  coat: "Passe os rolos {pelo flour}, {pelo egg} e {pelo crumbs}, fechando bem as pontas."
  fry: "Frite-os durante {time}, virando-os, até ficarem dourados e bem cozinhados por dentro. Escorra-os e corte-os na diagonal."
  tips: "Deixe os rolos meia hora no frigorífico antes de os fritar, para que não se abram."
fr:
  title: Flamenquín de Cordoue
  roll: "Disposez {le pork} de façon à former un fin rectangle par personne. Répartissez {le ham} dessus et formez des rouleaux bien serrés de {3 cm} de diamètre."
  coat: "Passez les rouleaux dans {le flour+egg+crumbs}, dans cet ordre, en fermant bien les bouts."
  fry: "Faites frire les rouleaux {time} en les retournant, jusqu'à ce qu'ils soient dorés et cuits à cœur. Égouttez-les et tranchez-les en biais."
  serve: "Avec {du fries} et {du mayonnaise}."
  tips: "Placez les rouleaux une demi-heure au frais avant de les faire frire : ils ne s'ouvriront pas."
de:
  title: Flamenquín aus Córdoba
  roll: "{Den pork} leicht überlappend so auslegen, dass pro Person ein dünnes Rechteck entsteht. {Den ham} darauf verteilen und das Fleisch straff zu etwa {3 cm} dicken Rollen aufwickeln."
  coat: "Die Rollen nacheinander {im flour}, {im egg} und {im crumbs} wenden, dabei auch die Enden gut panieren."
  fry: "Die Rollen unter Wenden {time} ausbacken, bis sie goldbraun und durchgegart sind. Abtropfen lassen und schräg aufschneiden."
  serve: "Mit {fries} und {mayonnaise}."
  tips: "Die panierten Rollen eine halbe Stunde kalt stellen, dann öffnen sie sich beim Ausbacken nicht."
it:
  title: Flamenquín di Cordova
  roll: "Sovrapponete leggermente {il pork} in modo da formare un rettangolo sottile per ogni commensale. Distribuitevi sopra {il ham} e arrotolate stringendo bene, per ottenere dei rotoli spessi circa {3 cm}."
  coat: "Passate i rotoli {nel flour}, {nel egg} e {nel crumbs}, sigillando le estremità."
  fry: "Friggete i rotoli per {time}, girandoli, finché sono dorati e ben cotti al centro. Scolateli e tagliateli in diagonale."
  serve: "Con {fries} e {mayonnaise}."
  tips: "Tenete i rotoli in frigorifero per mezz'ora prima di friggerli: così non si apriranno."
