home: [IT, US]
family: cutlet
serves: 4
prep: 5
aka: [scaloppine, scaloppine al limone, piccata al limone]
items:
  meat: veal-escalope or chicken-breast or pork-escalope 500 g, core
  lemon: lemon-juice 60 ml, core
  flour: or rice-flour 40 g
  butter: 40 g
  oil: olive-oil 1 tbsp
  water: 100 ml
  parsley: 3 sprig, optional, chopped-fine
  salt: 0.75 tsp
steps: { dust: 5, fry: 2 + 5, sauce: 3 }
en:
  title: "Scaloppine al limone"
  aka: [lemon veal escalopes, veal piccata, veal scallopini]
  dust: "Cut {the meat} into thin slices if needed. Pound the slices to a thickness of {5 mm}, season with {the salt} and coat in {the flour}, shaking off the excess."
  fry: "Fry in batches in {the oil} and half of {the butter} over a medium-high heat for {time} a side, until golden and cooked through. Lift out."
  sauce: "Add {the lemon+water}, scrape up the browned bits and swirl in the rest of {the butter}. Return the slices to the pan and turn them in the sauce until it thickens[, then scatter with {the parsley}]."
  tips: "Flour the slices at the last moment, or they turn gluey."
es:
  title: "Escalopines al limón"
  aka: [escalopes al limón]
  dust: "Si hace falta, corta {el meat} en láminas. Aplana la carne hasta que tenga {5 mm} de grosor, sazónala con {el salt} y pásala por {el flour}, sacudiendo el exceso."
  fry: "Dora la carne por tandas en {el oil} y la mitad {del butter} a fuego medio-alto, {time} por lado, hasta que no quede rosada. Retírala."
  sauce: "Vierte {el lemon+water} en la sartén, raspa el fondo y añade el resto {del butter}. Calienta la carne en la salsa hasta que esta espese[ y espolvorea con {el parsley}]."
  tips: "Enharina la carne en el último momento para que no quede pegajosa."
pt:
  title: "Escalopes ao limão"
  aka: [escalopinho ao limão, escalopes com molho de limão]
  dust: "Se for preciso, corte {o meat} em fatias finas. Bata a carne até ficar com {5 mm} de espessura, tempere com {o salt} e passe {no flour}, sacudindo o excesso."
  fry: "Doure aos poucos {no oil} com metade {do butter}, em fogo médio-alto, por {time} de cada lado, até cozinhar por dentro. Retire."
  sauce: "Junte {o lemon+water}, raspe o fundo da frigideira e incorpore o resto {do butter}. Devolva a carne à frigideira e aqueça até o molho engrossar.[ Polvilhe com {o parsley}.]"
  tips: "Enfarinhe a carne só na hora, para não ficar pegajosa."
pt-PT:
  title: "Escalopes com molho de limão"
  dust: "Se for preciso, corte {o meat} em fatias finas. Bata a carne até ficar com {5 mm} de espessura, tempere-a com {o salt} e passe-a {no flour}, sacudindo o excesso."
  fry: "Aloure a carne aos poucos {no oil} com metade {do butter}, em lume médio-forte, durante {time} de cada lado, até ficar cozinhada por dentro. Retire-a."
  sauce: "Junte {o lemon+water}, raspe o fundo da frigideira e incorpore o resto {do butter}. Volte a pôr a carne na frigideira e aqueça até o molho engrossar.[ Polvilhe com {o parsley}.]"
  tips: "Enfarinhe a carne só no último momento, para não ficar pegajosa."
fr:
  title: "Escalopes au citron à l'italienne"
  aka: [escalopes de veau au citron, piccata au citron]
  dust: "Au besoin, détaillez {le meat} en tranches fines. Aplatissez la viande à {5 mm} d'épaisseur, assaisonnez-la {de salt} et passez-la dans {le flour}, puis secouez pour retirer l'excédent."
  fry: "Faites dorer les escalopes en plusieurs fois dans {le oil} et la moitié {du butter}, {time} par face à feu assez vif, jusqu'à ce qu'elles soient cuites à cœur. Réservez-les."
  sauce: "Déglacez la poêle avec {le lemon+water}, puis ajoutez le reste {du butter}. Remettez-y la viande et retournez-la dans la sauce jusqu'à ce que celle-ci soit nappante[, puis parsemez {de parsley}]."
  tips: "Farinez au dernier moment, sinon l'enrobage devient collant."
de:
  title: "Scaloppine al limone"
  aka: [Zitronenschnitzel, Kalbsschnitzel in Zitronensauce]
  dust: "{Den meat} bei Bedarf in dünne Scheiben schneiden. Das Fleisch {5 mm} dünn klopfen, mit {dem salt} würzen, {im flour} wenden und abklopfen."
  fry: "Portionsweise {im oil} und der Hälfte {vom butter} je Seite {time} kräftig braten, bis das Fleisch goldgelb und durchgegart ist. Herausnehmen."
  sauce: "Den Bratsatz mit {dem lemon+water} lösen und den Rest {vom butter} einschwenken. Das Fleisch darin wenden, bis die Sauce bindet.[ Mit {dem parsley} bestreuen.]"
  tips: "Das Fleisch erst im letzten Moment mehlieren, sonst wird die Mehlschicht klebrig."
it:
  title: "Scaloppine al limone"
  aka: [scaloppine di pollo al limone, scaloppine di vitello]
  dust: "Se serve, tagliate {il meat} in modo da ottenere delle scaloppine. Battetele fino a uno spessore di {5 mm}, conditele con {il salt} e passatele {nel flour}, eliminando l'eccesso."
  fry: "Rosolate le scaloppine in più riprese {nel oil} con metà {del butter}, a fuoco vivace, {time} per lato, finché sono dorate e cotte. Tenetele da parte."
  sauce: "Deglassate con {il lemon+water} e unite il resto {del butter}. Rigirate la carne nella salsa finché si addensa[ e cospargete con {il parsley}]."
  tips: "Infarinate all'ultimo momento, o la superficie diventa collosa."
