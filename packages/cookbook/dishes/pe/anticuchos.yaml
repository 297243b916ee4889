home: [PE, BO]
family: skewer
serves: 4
prep: 20
aka: [anticuchos, anticuchos de corazón, anticucho]
items:
  heart: beef-heart or rump-steak 800 g, core, trimmed
  panca: aji-panca-paste 5 tbsp, core
  vinegar: red-wine-vinegar 5 tbsp
  garlic: 4 clove, crushed
  cumin: 1.5 tsp, minor
  oregano: 2 tsp, minor, dried
  oil: 4 tbsp
  salt: 1.5 tsp
steps: { marinate: 4h, thread: 10, grill: 2-3 + 3 }
en:
  title: Anticuchos
  aka: [Peruvian beef heart skewers]
  marinate: "Mix {the panca+vinegar+garlic+cumin+oregano+oil+salt} and set aside a quarter of this marinade. Cut {the heart} into {4 cm} pieces, {1 cm} thick, toss them in the remaining marinade and refrigerate for {time}."
  thread: "Thread the meat onto soaked wooden skewers, three or four pieces on each, keeping them flat."
  grill: "Grill over a fierce heat for {time} a side, brushing with the reserved marinade, until charred at the edges but still juicy."
  serve: "With browned slices of {potato.sg} and {corn-cob}."
es:
  title: Anticuchos
  marinate: "Mezcla {el panca+vinegar+garlic+cumin+oregano+oil+salt} y reserva una cuarta parte de este adobo. Corta {el heart} en trozos de {4 cm} de lado y {1 cm} de grosor, mézclalos con el resto del adobo y refrigéralos {time}."
  thread: "Ensarta tres o cuatro trozos de carne, bien extendidos, en cada palito previamente remojado en agua."
  grill: "Asa los anticuchos a fuego muy fuerte {time} por lado, untándolos con el adobo reservado, hasta que estén tostados por los bordes, pero aún jugosos."
  serve: "Con rodajas doradas de {potato.sg} y {corn-cob}."
pt:
  title: Anticuchos
  marinate: "Misture {o panca+vinegar+garlic+cumin+oregano+oil+salt} e reserve um quarto desse tempero. Corte {o heart} em pedaços de {4 cm}, com {1 cm} de espessura, e deixe marinar no resto do tempero por {time}, na geladeira."
  thread: "Enfie três ou quatro pedaços em cada espeto umedecido."
  grill: "Grelhe em fogo bem alto por {time} de cada lado, pincelando com o tempero reservado, até tostar as bordas sem secar a carne."
  serve: "Com {corn-cob} de milho e rodelas douradas de {potato.sg}."
pt-PT:
  marinate: "Misture {o panca+vinegar+garlic+cumin+oregano+oil+salt} e reserve um quarto desse tempero. Corte {o heart} em pedaços de {4 cm}, com {1 cm} de espessura, e deixe-os marinar no resto do tempero durante {time}, no frigorífico."
  grill: "Grelhe as espetadas em lume bem forte durante {time} de cada lado, pincelando-as com o tempero reservado, até as bordas tostarem, sem deixar secar a carne."
fr:
  title: Anticuchos
  marinate: "Mélangez {le panca+vinegar+garlic+cumin+oregano+oil+salt}, puis réservez un quart de cette marinade. Taillez {le heart} en morceaux de {4 cm}, épais de {1 cm}, et faites-les mariner {time} au frais dans le reste de la marinade."
  thread: "Faites tremper des brochettes en bois dans l'eau, puis enfilez trois ou quatre morceaux de viande à plat sur chacune."
  grill: "Faites griller les brochettes à feu très vif, {time} par face, en les badigeonnant de la marinade réservée : les bords doivent colorer sans que la viande se dessèche."
  serve: "Avec des rondelles {de potato} dorées à la poêle et {du corn-cob}."
de:
  title: Anticuchos
  marinate: "{Den panca+vinegar+garlic+cumin+oregano+oil+salt} zu einer Marinade verrühren und ein Viertel davon beiseitestellen. {Den heart} in {4 cm} große, {1 cm} dicke Stücke schneiden und in der übrigen Marinade {time} im Kühlschrank ziehen lassen."
  thread: "Je drei bis vier Stücke flach auf gewässerte Holzspieße stecken."
  grill: "Die Spieße bei starker Hitze je Seite {time} grillen, bis die Ränder kräftig gebräunt sind. Dabei mit der beiseitegestellten Marinade bestreichen."
  serve: "Mit gebratenen {potato~scheiben} und {corn-cob}."
it:
  title: Anticuchos
  marinate: "Mescolate {il panca+vinegar+garlic+cumin+oregano+oil+salt} e tenete da parte un quarto di questa marinata. Tagliate {il heart} a pezzi di {4 cm}, spessi {1 cm}, e lasciateli nella marinata rimasta per {time} in frigorifero."
  thread: "Infilate tre o quattro pezzi ben distesi su ogni stecco bagnato."
  grill: "Grigliate gli spiedini a fuoco molto vivo, {time} per lato, spennellandoli con la marinata tenuta da parte, finché i bordi sono abbrustoliti."
  serve: "Con {corn-cob} e fette di {potato} rosolate."
