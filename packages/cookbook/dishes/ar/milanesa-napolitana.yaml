home: [AR, UY, PY]
family: cutlet
classic: true
serves: 4
prep: 10
aka: [milanesa napolitana, milanesa a la napolitana]
items:
  beef: thin-beef-steak or veal-escalope 600 g, core, pounded
  egg: 2
  garlic: 2 clove, minor, crushed
  parsley: 4 sprig, optional, chopped-fine
  breadcrumbs: 200 g, core
  oil: for-frying
  sauce: tomato-sauce 200 g
  ham: 120 g, sliced-thin
  mozzarella: 250 g, core, sliced
  oregano: 1 tsp, optional, dried
  salt: 0.75 tsp
steps: { marinate: 30, coat: 5, heat-oven: 220C, fry: 2 + 10, top: 6-8 }
en:
  title: Milanesa napolitana
  marinate: "Beat {the egg} with {the garlic+parsley+salt}. Add {the beef}, turn to coat and refrigerate for {time}."
  coat: "Coat each slice in {the breadcrumbs}, pressing hard with your palm."
  fry: "Heat {1 cm} of {oil} in a frying pan over a medium-high heat. Fry for {time} a side, until golden, and drain."
  top: "Lay on a baking tray and top with {the sauce+ham+mozzarella+oregano}, in that order. Bake for {time}, until bubbling."
  tips: "For a plain milanesa, stop after frying and serve with wedges of {lemon.sg}."
es:
  title: Milanesa a la napolitana
  marinate: "Bate {el egg} con {el garlic+parsley+salt}. Sumerge {el beef} en esta mezcla y refrigera {time}."
  coat: "Pasa {el beef} por {el breadcrumbs}, apretando bien con la palma de la mano."
  fry: "Calienta {1 cm} de {oil} en una sartén a fuego medio-alto. Fríe las milanesas {time} por lado, hasta que estén doradas, y escúrrelas."
  top: "Ponlas en una bandeja y cúbrelas con {el sauce+ham+mozzarella+oregano}, en ese orden. Gratina {time}, hasta que el queso burbujee."
  tips: "Para una milanesa clásica, sírvela recién frita, con {lemon.sg}."
pt:
  title: Milanesa à napolitana
  marinate: "Bata {o egg} com {o garlic+parsley+salt}. Mergulhe {o beef} nessa mistura e leve à geladeira por {time}."
  coat: "Empane a carne {no breadcrumbs}, apertando bem com a palma da mão."
  fry: "Aqueça {1 cm} de {oil} em fogo médio-alto. Frite por {time} de cada lado, até dourar, e escorra."
  top: "Passe as milanesas para uma assadeira e cubra com {o sauce+ham+mozzarella+oregano}, nessa ordem. Gratine por {time}, até a cobertura borbulhar."
  tips: "Para a milanesa simples, sirva logo depois de fritar, com {lemon.sg}."
pt-PT:
  coat: "Passe a carne {pelo breadcrumbs}, pressionando bem com a palma da mão."
  fry: "Aqueça {1 cm} de {oil} em lume médio-forte. Frite as milanesas durante {time} de cada lado, até dourarem, e escorra-as."
  top: "Passe as milanesas para um tabuleiro e cubra-as com {o sauce+ham+mozzarella+oregano}, por esta ordem. Gratine durante {time}, até a cobertura borbulhar."
fr:
  title: Milanesa napolitana
  marinate: "Battez {le egg} avec {le garlic+parsley+salt}. Plongez-y {le beef} et laissez mariner {time} au réfrigérateur."
  coat: "Passez chaque tranche dans {le breadcrumbs} en appuyant fort avec la paume."
  fry: "Chauffez {1 cm} {de oil} dans une poêle à feu assez vif. Faites dorer les tranches {time} par face et égouttez-les."
  top: "Posez-les sur une plaque et couvrez-les avec {le sauce+ham+mozzarella+oregano}, dans cet ordre. Gratinez {time}."
  tips: "Pour une milanesa nature, servez la viande dès sa sortie de la poêle, avec {du lemon.sg}."
de:
  title: Milanesa napolitana
  marinate: "{Den egg} mit {dem garlic+parsley+salt} verquirlen. {Den beef} darin {time} im Kühlschrank ziehen lassen."
  coat: "Jede Scheibe {im breadcrumbs} wenden und die Panade fest andrücken."
  fry: "{Den oil} {1 cm} hoch in eine Pfanne füllen und erhitzen. Das Fleisch darin je Seite {time} goldbraun ausbacken und abtropfen lassen."
  top: "Die Milanesas auf ein Blech legen, mit {dem sauce} bestreichen, {den ham+mozzarella+oregano} daraufgeben und {time} überbacken."
  tips: "Die schlichte Milanesa kommt direkt aus der Pfanne mit {lemon.sg} auf den Tisch."
it:
  title: Milanesa napolitana
  marinate: "Sbattete {il egg} con {il garlic+parsley+salt}. Immergetevi {il beef} e tenete in frigorifero per {time}."
  coat: "Passate ogni fetta {nel breadcrumbs}, premendo forte con il palmo."
  fry: "Scaldate {1 cm} di {oil} in padella a fuoco medio-alto. Dorate le fette {time} per lato e scolatele."
  top: "Disponetele su una teglia e copritele con {il sauce+ham+mozzarella+oregano}, in quest'ordine. Gratinate per {time}."
  tips: "Per una milanesa semplice, servite la carne appena fritta, con qualche spicchio di {lemon.sg}."
