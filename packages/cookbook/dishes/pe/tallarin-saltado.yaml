home: [PE]
family: noodles
classic: true
serves: 4
prep: 10
aka: [tallarín saltado, tallarines saltados]
items:
  pasta: spaghetti 350 g, core
  beef: sirloin-steak or chicken-breast or mushroom 400 g, core, strips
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
  tips: "Keep the heat very high so that the vegetables stay crisp."
es:
  title: "Tallarín saltado"
  sear: "Calienta muy bien {el oil} en un wok y saltea {el beef} en dos tandas, hasta que {beef=esté dorado} y bien {beef=cocido}. {beef=Retíralo}."
  veg: "Saltea {el onion+aji+garlic} {time} y añade {el tomato+vinegar}."
  toss: "Devuelve {el beef} al wok, añade {el pasta+soy+spring} y saltea {time}."
  tips: "Mantén el fuego al máximo para que las verduras queden firmes."
pt:
  title: "Tallarín saltado"
  sear: "Em uma wok bem quente, salteie {o beef} {no oil}, em duas levas, até dourar e cozinhar bem. Retire e reserve."
  veg: "Salteie {o onion+aji+garlic} por {time} e junte {o tomato+vinegar}."
  toss: "Devolva {o beef} à wok, junte {o pasta+soy+spring} e salteie por {time}."
  tips: "Mantenha o fogo no máximo para os legumes ficarem firmes."
pt-PT:
  sear: "Num wok bem quente, salteie {o beef} {no oil}, em duas vezes, até a carne ficar dourada e bem passada. Retire e reserve."
  toss: "Volte a pôr {o beef} no wok, junte {o pasta+soy+spring} e salteie durante {time}."
fr:
  title: "Tallarín saltado"
  sear: "Saisissez {le beef} en deux fois dans {le oil}, dans un wok brûlant, jusqu'à ce que tout soit doré et cuit à cœur. Réservez."
  veg: "Faites sauter {le onion+aji+garlic} {time}, puis ajoutez {le tomato+vinegar}."
  toss: "Remettez tout dans le wok avec {le pasta+soy+spring} et faites sauter {time}."
  tips: "Gardez un feu très vif pour des légumes croquants."
de:
  title: "Tallarín saltado"
  sear: "{Den oil} im Wok sehr stark erhitzen. {Den beef} darin in zwei Portionen braten, bis {beef=er} gebräunt und durchgegart {beef=ist/sind}. Herausnehmen."
  veg: "{Den onion+aji+garlic} {time} unter Rühren braten, dann {den tomato+vinegar} zugeben."
  toss: "{Den beef} zurück in den Wok geben, {den pasta+soy+spring} zufügen und alles {time} schwenken."
  tips: "Bei voller Hitze bleibt das Gemüse knackig."
it:
  title: "Tallarín saltado"
  sear: "Saltate {il beef} {nel oil} in un wok rovente, in due riprese, finché {beef=è dorato} e ben {beef=cotto}. {beef=Mettetelo} da parte."
  veg: "Saltate {il onion+aji+garlic} per {time}, poi unite {il tomato+vinegar}."
  toss: "Rimettete {il beef} nel wok, unite {il pasta+soy+spring} e saltate per {time}."
  tips: "Tenete la fiamma al massimo perché le verdure restino croccanti."
