home: [AT, DE, CH]
family: cutlet
classic: true
serves: 4
prep: 5
aka: [Wiener Schnitzel, Schnitzel]
items:
  meat: veal-escalope or pork-escalope 600 g, core
  flour: or gluten-free-flour 60 g
  egg: 2, beaten
  breadcrumbs: 150 g, core
  fat: ghee or oil 300 g, minor, for-frying
  salt: 0.75 tsp
  lemon: 1, optional, wedges
steps: { pound: 5, coat: 5, fry: 2 + 2, drain: 8 }
en:
  title: Wiener Schnitzel
  aka: [Viennese schnitzel, veal schnitzel]
  pound: "Pound {the meat} between sheets of baking paper to a thickness of {4 mm} and season with {the salt}."
  coat: "Dip each piece in {the flour}, then {the egg}, then {the breadcrumbs}, without pressing the coating on."
  fry: "Heat {the fat} in a deep frying pan until a crumb dropped in sizzles at once. Fry one schnitzel for {time}, swirling the pan so that the fat washes over the top, then turn it over and fry for another {time2}, until golden and cooked through."
  drain: "Drain on kitchen paper and fry the remaining schnitzels in the same way. Serve at once[ with {the lemon}]."
  tips: "Coat the schnitzels at the last moment and use enough fat for them to float, so that the crust puffs up and ripples."
es:
  title: Schnitzel vienés
  aka: [escalope vienés, milanesa vienesa]
  pound: "Aplana {el meat} entre dos hojas de papel de horno hasta que {meat=tenga/tengan} unos {4 mm} de grosor y {meat=sazónalo} con {el salt}."
  coat: "{meat=Pásalo} por {el flour}, luego por {el egg} y, por último, por {el breadcrumbs}, sin apretar."
  fry: "Calienta {el fat} en una sartén honda hasta que, al echar una miga, chisporrotee. Fríe un schnitzel {time}, moviendo la sartén para que la grasa lo bañe, y {time2} por el otro lado, hasta que esté dorado y bien hecho."
  drain: "Escúrrelo sobre papel de cocina y fríe los demás. Sírvelos enseguida[ con {el lemon}]."
  tips: "Reboza la carne en el último momento y fríela en grasa suficiente para que flote: así la costra queda ondulada."
pt:
  title: Schnitzel vienense
  aka: [escalope vienense]
  pound: "Bata {o meat} entre duas folhas de papel-manteiga até {meat=ficar/ficarem} com {4 mm} de espessura e tempere com {o salt}."
  coat: "Passe cada bife {no flour}, depois {no egg} e por fim {no breadcrumbs}, sem apertar."
  fry: "Aqueça {o fat} em uma frigideira funda, até que uma migalha chie ao cair na gordura. Frite um bife por {time}, balançando a frigideira para que a gordura passe por cima dele. Vire-o e deixe por mais {time2}, até ficar dourado e cozido por dentro."
  drain: "Escorra-o em papel absorvente e repita com o resto da carne. Sirva na hora[, com {o lemon}]."
  tips: "Empane só no último momento e use bastante gordura: assim a crosta fica ondulada."
pt-PT:
  pound: "Bata {o meat} entre duas folhas de papel vegetal até {meat=ficar/ficarem} com {4 mm} de espessura e {meat=tempere-o} com {o salt}."
  fry: "Aqueça {o fat} numa frigideira funda, até que uma migalha chie ao cair na gordura. Frite um bife durante {time}, agitando a frigideira para que a gordura passe por cima dele. Vire-o e deixe-o fritar mais {time2}, até ficar dourado e cozinhado por dentro."
  tips: "Pane a carne só no último momento e use bastante gordura: assim a crosta fica ondulada."
fr:
  title: Escalope viennoise
  pound: "Placez {le meat} entre deux feuilles de papier cuisson et {meat=aplatissez-le} jusqu'à {4 mm} d'épaisseur, puis {meat=assaisonnez-le} avec {le salt}."
  coat: "Passez chaque escalope dans {le flour}, puis dans {le egg} et enfin dans {le breadcrumbs}, sans appuyer."
  fry: "Chauffez {le fat} dans une sauteuse jusqu'à ce qu'une miette y grésille. Faites frire une escalope {time} en agitant la sauteuse pour la napper de gras, puis {time2} sur l'autre face : elle doit être dorée et cuite à cœur."
  drain: "Égouttez-la sur du papier absorbant et faites frire les suivantes. Servez aussitôt[ avec {le lemon}]."
  tips: "Panez les escalopes au dernier moment et laissez-les flotter dans la friture : la panure sera bien soufflée et ondulée."
de:
  title: Wiener Schnitzel
  aka: [paniertes Kalbsschnitzel]
  pound: "{Den meat} zwischen Backpapier {4 mm} dünn klopfen und mit {dem salt} würzen."
  coat: "Jedes Stück {im flour} wenden, durch {den egg} ziehen und locker mit {dem breadcrumbs} panieren, nicht andrücken."
  fry: "{Den fat} in einer tiefen Pfanne erhitzen, bis ein Krümel sofort zischt. Ein Schnitzel {time} backen und die Pfanne schwenken, damit Fett darüberschwappt. Wenden und in {time2} goldbraun durchgaren."
  drain: "Auf Küchenpapier abtropfen lassen und die übrigen Schnitzel ebenso ausbacken. Sofort[ mit {dem lemon}] servieren."
  tips: "Die Schnitzel erst kurz vor dem Ausbacken panieren und im Fett schwimmend backen, dann wirft die Panade Wellen."
it:
  title: Wiener Schnitzel
  aka: [cotoletta viennese]
  pound: "Battete {il meat} tra due fogli di carta forno fino a uno spessore di {4 mm} e condite con {il salt}."
  coat: "Passate ogni fetta {nel flour}, poi {nel egg} e infine {nel breadcrumbs}, senza premere."
  fry: "Scaldate {il fat} in una padella dai bordi alti, finché una briciola di panatura sfrigola subito. Friggete una fetta per {time}, muovendo la padella perché il grasso la ricopra, poi giratela e proseguite per {time2}, finché è dorata e ben cotta."
  drain: "Scolatela su carta da cucina e friggete le altre allo stesso modo. Servite subito[ con {il lemon}]."
  tips: "Impanate le fette all'ultimo e fatele galleggiare nel grasso: così la crosta si gonfia a onde."
