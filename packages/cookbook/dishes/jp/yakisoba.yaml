home: [JP, BR]
family: noodles
classic: true
serves: 4
prep: 10
aka: [yakisoba]
items:
  noodles: ramen-noodles or egg-noodles 300 g, core
  meat: pork-belly or boneless-chicken 250 g, sliced-thin
  cabbage: 300 g, core, chopped-rough
  carrot: 1, matchsticks
  onion: 1, sliced
  worcester: worcestershire-sauce 4 tbsp, minor
  soy: soy-sauce 2 tbsp
  ketchup: 2 tbsp, minor
  sugar: 2 tsp, minor
  oil: 2 tbsp
steps: { boil-noodles: "6, of noodles", mix: "1, during", fry: 4 + 4, toss: 2 + 1 }
en:
  title: "Yakisoba"
  aka: [Japanese fried noodles]
  mix: "Stir together {the worcester+soy+ketchup+sugar}."
  fry: "Fry {the meat} in {the oil} in a wok over a high heat for {time}, until browned and cooked through. Add {the onion+carrot+cabbage} and stir-fry for {time2}."
  toss: "Add {the noodles} and let them brown lightly, without stirring, for {time}. Pour in the sauce and toss for {time2}, until absorbed."
  tips: "Drain everything well: in a wet pan the food steams instead of frying."
  serve: "With {pickled-ginger}."
es:
  title: "Yakisoba"
  aka: [fideos fritos japoneses]
  mix: "Para la salsa, mezcla {el worcester+soy+ketchup+sugar}."
  fry: "Dora {el meat} con {el oil} en un wok {time} a fuego fuerte, hasta que {meat=esté bien hecho}. Añade {el onion+carrot+cabbage} y saltea {time2}."
  toss: "Agrega {el noodles} y deja que se tueste todo ligeramente durante {time}. Vierte la salsa y saltea {time2}, hasta que se absorba."
  tips: "Escurre muy bien los fideos y las verduras: si están húmedos, se cuecen en vez de saltearse."
  serve: "Con {pickled-ginger}."
pt:
  title: "Yakisoba"
  aka: [yakissoba]
  mix: "Para o molho, misture {o worcester+soy+ketchup+sugar}."
  fry: "Em uma wok, doure {o meat} {no oil} por {time} em fogo alto, até {meat=ficar/ficarem} bem {meat=cozido}. Junte {o onion+carrot+cabbage} e salteie por {time2}."
  toss: "Acrescente {o noodles} e deixe tostar de leve por {time}. Regue com o molho e mexa por {time2}, até o líquido ser absorvido."
  tips: "Escorra tudo muito bem: com água na panela, nada doura."
  serve: "Com {pickled-ginger}."
pt-PT:
  fry: "Num wok, aloure {o meat} {no oil} durante {time} em lume forte, até {meat=ficar/ficarem} bem {meat=cozinhado}. Junte {o onion+carrot+cabbage} e salteie durante {time2}."
  tips: "Escorra tudo muito bem: com água no wok, nada aloura."
fr:
  title: "Yakisoba"
  aka: [nouilles sautées japonaises]
  mix: "Pour la sauce, mélangez {le worcester+soy+ketchup+sugar}."
  fry: "Dans un wok, faites dorer {le meat} {time} dans {le oil} à feu vif, jusqu'à cuisson complète. Ajoutez {le onion+carrot+cabbage}, puis faites sauter {time2}."
  toss: "Ajoutez {le noodles} et {noodles=laissez-le} légèrement griller pendant {time}. Versez la sauce et remuez {time2}, jusqu'à ce qu'elle soit absorbée."
  tips: "Égouttez soigneusement tous les ingrédients : s'ils sont humides, ils ne doreront pas."
  serve: "Avec {du pickled-ginger}."
de:
  title: "Yakisoba"
  aka: [japanische Bratnudeln]
  mix: "Für die Sauce {den worcester+soy+ketchup+sugar} verrühren."
  fry: "{Den meat} im Wok {im oil} bei starker Hitze {time} braten, bis {meat=er} gebräunt und gar {meat=ist/sind}. {Den onion+carrot+cabbage} zugeben und {time2} unter Rühren mitbraten."
  toss: "{Den noodles} zufügen und {time} leicht anrösten. Die Sauce angießen und alles {time2} schwenken, bis die Flüssigkeit aufgesogen ist."
  tips: "Alle Zutaten gut abtropfen lassen, sonst dünsten sie im Wok, statt zu braten."
  serve: "Mit {pickled-ginger}."
it:
  title: "Yakisoba"
  aka: [noodles saltati giapponesi]
  mix: "Mescolate {il worcester+soy+ketchup+sugar}."
  fry: "Rosolate {il meat} nel wok con {il oil} per {time} a fuoco vivo, fino a cottura completa. Unite {il onion+carrot+cabbage} e saltate per {time2}."
  toss: "Aggiungete {il noodles} e {noodles=lasciatelo} rosolare per {time}. Versate la salsa e saltate per {time2}, finché si è assorbita."
  tips: "Scolate tutto con cura: l'umidità impedisce la rosolatura."
  serve: "Con {pickled-ginger}."
variants:
  vegan:
    items:
      meat: shiitake or mushroom 250 g, sliced
      worcester: rice-vinegar 1 tbsp, minor
      soy: soy-sauce 4 tbsp
    en: { title: "Vegetable yakisoba" }
    es: { title: "Yakisoba de verduras" }
    pt: { title: "Yakisoba de legumes" }
    fr: { title: "Yakisoba aux légumes" }
    de: { title: "Gemüse-Yakisoba" }
    it: { title: "Yakisoba di verdure" }
