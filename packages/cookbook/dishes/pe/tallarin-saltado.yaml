home: [PE]
family: noodles
classic: true
serves: 4
prep: 10
aka: [tallarín saltado, tallarines saltados]
items:
  pasta: spaghetti 350 g, core
  beef: beef-steak or chicken-breast or mushroom 400 g, core, strips
  onion: red-onion 2, wedges
  tomato: 3, wedges
  aji: aji-amarillo or yellow-pepper 1, strips
  garlic: 2 clove, minor, chopped
  soy: soy-sauce 5 tbsp
  vinegar: 2 tbsp, minor
  spring: spring-onion 2, optional, sliced
  oil: 3 tbsp
steps: { boil-pasta: "15, of pasta", sear: "6, during", veg: 2, toss: 2 }
en:
  title: "Tallarín saltado"
  sear: "Sear {the beef} in {the oil} in a very hot wok, in two batches, until browned and cooked through. Lift out."
  veg: "Stir-fry {the onion+aji+garlic} for {time}, then add {the tomato+vinegar}."
  toss: "Return everything to the wok with {the pasta+soy+spring} and toss for {time}."
  boil-pasta: "Cook {the pasta} in plenty of boiling salted water for the shortest time given on the packet, then drain well."
  tips: "Keep the heat very high so that the vegetables stay crisp."
es:
  title: "Tallarín saltado"
  sear: "Calienta muy bien {el oil} en un wok y saltea {el beef} en dos tandas, hasta que {beef=esté dorado} y bien {beef=cocido}. {beef=Retíralo}."
  veg: "Saltea {el onion+aji+garlic} {time} y añade {el tomato+vinegar}."
  toss: "Devuelve {el beef} al wok, añade {el pasta+soy+spring} y saltea {time}."
  boil-pasta: "Cuece {el pasta} en abundante agua hirviendo con sal durante el tiempo mínimo que indique el paquete y {pasta=escúrrelo} bien."
  tips: "Mantén el fuego al máximo para que las verduras queden firmes."
pt:
  title: "Tallarín saltado"
  sear: "Em uma wok bem quente, salteie {o beef} {no oil}, em duas levas, até dourar e cozinhar bem. Retire e reserve."
  veg: "Salteie {o onion+aji+garlic} por {time} e junte {o tomato+vinegar}."
  toss: "Devolva {o beef} à wok, junte {o pasta+soy+spring} e salteie por {time}."
  boil-pasta: "Cozinhe {o pasta} em bastante água fervente com sal, pelo tempo mínimo indicado na embalagem, e {pasta=escorra-o} bem."
  tips: "Mantenha o fogo no máximo para os legumes ficarem firmes."
pt-PT:
  sear: "Num wok bem quente, salteie {o beef} {no oil}, em duas vezes, até a carne ficar dourada e bem passada. Retire e reserve."
  toss: "Volte a pôr {o beef} no wok, junte {o pasta+soy+spring} e salteie durante {time}."
  boil-pasta: "Coza {o pasta} em bastante água a ferver com sal, durante o tempo mínimo indicado na embalagem, e {pasta=escorra-o} bem."
fr:
  title: "Tallarín saltado"
  sear: "Faites chauffer {le oil} dans un wok très chaud et saisissez-y {le beef} en deux fois, jusqu'à ce {beef=qu'il soit doré} et {beef=cuit} à cœur. {beef=Réservez-le}."
  veg: "Faites sauter {le onion+aji+garlic} {time}, puis ajoutez {le tomato+vinegar}."
  toss: "Remettez {le beef} dans le wok avec {le pasta+soy+spring}, puis faites sauter le tout {time}."
  boil-pasta: "Faites cuire {le pasta} dans un grand volume d'eau bouillante salée pendant le temps minimal indiqué sur le paquet, puis {pasta=égouttez-le} bien."
  tips: "Gardez un feu très vif pour des légumes croquants."
de:
  title: "Tallarín saltado"
  sear: "{Den oil} im Wok sehr stark erhitzen. {Den beef} darin in zwei Portionen braten, bis {beef=er} gebräunt und durchgegart {beef=ist/sind}. Herausnehmen."
  veg: "{Den onion+aji+garlic} {time} unter Rühren braten, dann {den tomato+vinegar} zugeben."
  toss: "{Den beef} zurück in den Wok geben, {den pasta+soy+spring} zufügen und alles {time} schwenken."
  boil-pasta: "{Den pasta} in reichlich kochendem Salzwasser nach Packungsangabe bissfest garen, abgießen und gut abtropfen lassen."
  tips: "Bei voller Hitze bleibt das Gemüse knackig."
it:
  title: "Tallarín saltado"
  sear: "Saltate {il beef} {nel oil} in un wok rovente, in due riprese, finché {beef=è dorato} e ben {beef=cotto}. {beef=Mettetelo} da parte."
  veg: "Saltate {il onion+aji+garlic} per {time}, poi unite {il tomato+vinegar}."
  toss: "Rimettete {il beef} nel wok, unite {il pasta+soy+spring} e saltate per {time}."
  boil-pasta: "Cuocete {il pasta} in abbondante acqua bollente salata per il tempo minimo indicato sulla confezione, poi {pasta=scolatelo} bene."
  tips: "Tenete la fiamma al massimo perché le verdure restino croccanti."
