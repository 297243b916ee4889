home: [CN, US, BR]
family: stir-fry
serves: 4
prep: 10
aka: [xilanhua chao niurou]
items:
  beef: flank-steak or beef-steak 450 g, core, sliced-thin
  broccoli: 400 g, core, florets
  oyster: oyster-sauce or hoisin-sauce 3 tbsp
  soy: soy-sauce 2 tbsp, minor
  starch: cornstarch 2 tbsp, minor
  garlic: 3 clove, minor, chopped-fine
  ginger: 10 g, optional, chopped-fine
  sugar: 1 tsp, minor
  water: 120 ml
  oil: 3 tbsp
steps: { marinate: 12, blanch: "2, during", sear: 4, finish: 2 }
en:
  title: "Beef and broccoli"
  aka: [beef in oyster sauce]
  marinate: "Mix {the beef} with {the soy} and half of {the starch} and leave for {time}. For the sauce, mix the rest of {the starch} with {the oyster+sugar+water}."
  blanch: "Blanch {the broccoli} in boiling water for {time} and drain well."
  sear: "Heat {the oil} in a wok until almost smoking. Sear the meat in batches, in a single layer, until browned."
  finish: "Return all the meat to the wok with {the garlic+ginger}, then add {the broccoli} and the sauce. Toss for {time}, until glossy."
  tips: "Slice the meat across the grain to keep it tender."
  serve: "With {rice}."
es:
  title: "Carne con {broccoli} al estilo chino"
  aka: [ternera con brócoli, ternera con salsa de ostras]
  marinate: "Mezcla {el beef} con {el soy} y la mitad {del starch} y deja reposar {time}. Para la salsa, mezcla el resto {del starch} con {el oyster+sugar+water}."
  blanch: "Escalda {el broccoli} {time} en agua hirviendo y {broccoli=escúrrelo} bien."
  sear: "Calienta {el oil} en un wok hasta que casi humee. Dora la carne por tandas, en una sola capa."
  finish: "Vuelve a poner toda la carne en el wok con {el garlic+ginger}. Añade {el broccoli} y la salsa y saltea {time}, hasta que la salsa espese y quede brillante."
  tips: "Corta la carne en sentido contrario a la fibra para que quede tierna."
  serve: "Con {rice}."
pt:
  title: "Carne com {broccoli} à chinesa"
  aka: [carne com brócolis]
  marinate: "Misture {o beef} com {o soy} e metade {do starch} e deixe marinar por {time}. Para o molho, misture o restante {do starch} com {o oyster+sugar+water}."
  blanch: "Escalde {o broccoli} por {time} em água fervente e escorra bem."
  sear: "Aqueça muito bem {o oil} em uma wok. Doure a carne aos poucos, em uma só camada."
  finish: "Devolva toda a carne à panela, com {o garlic+ginger}. Junte {o broccoli} e o molho e salteie por {time}, até o molho ficar brilhante."
  tips: "Fatie a carne contra as fibras, para ficar macia."
  serve: "Com {rice}."
pt-PT:
  blanch: "Escalde {o broccoli} durante {time} em água a ferver e {broccoli=escorra-o} bem."
  finish: "Volte a pôr toda a carne no wok, com {o garlic+ginger}. Junte {o broccoli} e o molho e salteie durante {time}, até o molho ficar brilhante."
  tips: "Corte a carne no sentido contrário ao das fibras, para ficar tenra."
fr:
  title: "Bœuf sauté au brocoli à la chinoise"
  aka: [bœuf au brocoli, bœuf sauce huître]
  marinate: "Mélangez {le beef} avec {le soy} et la moitié {du starch}, puis laissez mariner {time}. Pour la sauce, délayez le reste {du starch} avec {le oyster+sugar+water}."
  blanch: "Blanchissez {le broccoli} {time} à l'eau bouillante et {broccoli=égouttez-le} bien."
  sear: "Faites chauffer {le oil} à feu vif dans un wok. Saisissez-y la viande en plusieurs fois, en une seule couche, puis réservez-la."
  finish: "Remettez toute la viande dans le wok avec {le garlic+ginger}, puis ajoutez {le broccoli} et la sauce. Remuez {time}, jusqu'à ce que la sauce épaississe."
  tips: "Tranchez la viande en travers des fibres pour qu'elle reste tendre."
  serve: "Avec {du rice}."
de:
  title: "Chinesisches Rindfleisch mit {broccoli}"
  aka: [Rindfleisch mit Brokkoli]
  marinate: "{Den beef} mit {dem soy} und der Hälfte {vom starch} mischen und {time} ziehen lassen. Den Rest {vom starch} mit {dem oyster+sugar+water} zu einer Sauce verrühren."
  blanch: "{Den broccoli} {time} in kochendem Wasser blanchieren und gut abtropfen lassen."
  sear: "{Den oil} im Wok sehr stark erhitzen. Das Fleisch portionsweise darin ausbreiten und scharf anbraten."
  finish: "Das gesamte Fleisch mit {dem garlic+ginger} in den Wok geben, dann {den broccoli} und die Sauce zufügen. {time} schwenken, bis alles glänzt."
  tips: "Quer zur Faser geschnitten bleibt das Fleisch zart."
  serve: "Mit {rice}."
it:
  title: "Manzo e broccoli alla cinese"
  aka: [manzo con broccoli, manzo in salsa di ostriche]
  marinate: "Mescolate {il beef} con {il soy} e metà {del starch} e lasciate marinare per {time}. Stemperate il resto {del starch} con {il oyster+sugar+water}."
  blanch: "Sbollentate {il broccoli} per {time} e scolate bene."
  sear: "Scaldate molto bene {il oil} nel wok. Rosolate la carne poco per volta, in un solo strato."
  finish: "Rimettete tutta la carne nel wok con {il garlic+ginger}, poi unite {il broccoli} e la salsa. Saltate per {time}, finché la salsa è lucida."
  tips: "Tagliate la carne controfibra perché resti tenera."
  serve: "Con {rice}."
