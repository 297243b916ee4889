home: [CN, JP]
family: braise
classic: true
serves: 3
prep: 7
aka: [mapo tofu, mapo doufu, mabo tofu]
items:
  tofu: silken-tofu or tofu 500 g, core, cubed, keep
  meat: ground-pork or ground-beef 120 g
  paste: doubanjiang 2 tbsp, core
  garlic: 3 clove, minor, chopped-fine
  ginger: 10 g, minor, chopped-fine
  sichuan: sichuan-pepper 1 tsp, minor, ground
  soy: soy-sauce 2 tsp, minor
  starch: cornstarch 1 tbsp, minor
  green: spring-onion 2, optional, sliced-thin
  stock: or water 250 ml
  oil: 3 tbsp
steps: { steep: 5, fry: "4 + 2, during", simmer: 6, thicken: 2 }
en:
  title: "Mapo tofu"
  steep: "Steep {the tofu} in very hot water for {time}, then drain gently."
  fry: "Fry {the meat} in {the oil} over a high heat for {time}, until browned and cooked through. Lower the heat, add {the paste+garlic+ginger} and stir for {time2}, until the oil is red."
  simmer: "Add {the stock+soy}, slide in {the tofu} and simmer for {time}, nudging the cubes gently rather than stirring."
  thicken: "Mix {the starch} with a little cold water and add it gradually, until the sauce is thick enough to coat the cubes. Sprinkle with {the sichuan+green}."
  tips: "The hot-water soak helps the cubes to stay whole."
  serve: "With {rice}."
es:
  title: "Mapo tofu"
  aka: [tofu mapo]
  steep: "Deja {el tofu} {time} en agua muy caliente y {tofu=escúrrelo} con cuidado."
  fry: "Dora {el meat} en {el oil} {time} a fuego fuerte, hasta que {meat=esté bien hecho}. Baja el fuego, añade {el paste+garlic+ginger} y remueve {time2}, hasta que el aceite se tiña de rojo."
  simmer: "Agrega {el stock+soy+tofu} y cuece {time}, moviendo la sartén sin remover."
  thicken: "Disuelve {el starch} en un poco de agua fría y añade la mezcla poco a poco, hasta que la salsa espese. Espolvorea con {el sichuan+green}."
  tips: "Remojar {el tofu} en agua caliente ayuda a que no se rompa durante la cocción."
  serve: "Con {rice}."
pt:
  title: "Mapo tofu"
  aka: [tofu mapo]
  steep: "Deixe {o tofu} em água bem quente por {time} e escorra com cuidado."
  fry: "Doure {o meat} {no oil} por {time} em fogo alto, até cozinhar por completo. Reduza o fogo, junte {o paste+garlic+ginger} e mexa por {time2}, até o óleo ficar vermelho."
  simmer: "Acrescente {o stock+soy+tofu} e cozinhe por {time}, mexendo o mínimo possível."
  thicken: "Dissolva {o starch} em um pouco de água fria e junte aos poucos, até o molho engrossar. Polvilhe com {o sichuan+green}."
  tips: "Deixar {o tofu} em água quente ajuda a manter os cubos inteiros durante o cozimento."
  serve: "Com {rice}."
pt-PT:
  steep: "Deixe {o tofu} em água bem quente durante {time} e {tofu=escorra-o} com cuidado."
  fry: "Aloure {o meat} {no oil} durante {time}, em lume forte, até {meat=estar} bem {meat=cozinhado}. Baixe o lume, junte {o paste+garlic+ginger} e mexa durante {time2}, até o óleo ficar vermelho."
  thicken: "Dissolva {o starch} num pouco de água fria e {starch=junte-o} aos poucos, até o molho engrossar. Polvilhe com {o sichuan+green}."
fr:
  title: "Mapo tofu"
  aka: [tofu mapo]
  steep: "Plongez {le tofu} {time} dans de l'eau très chaude, puis égouttez-le délicatement."
  fry: "Dorez {le meat} dans {le oil} {time} à feu vif, jusqu'à cuisson complète. Baissez le feu, ajoutez {le paste+garlic+ginger} et remuez {time2}, jusqu'à ce que l'huile rougisse."
  simmer: "Ajoutez {le stock+soy+tofu} et laissez frémir {time} en remuant le moins possible."
  thicken: "Délayez {le starch} dans un peu d'eau froide et {starch=versez-le} peu à peu dans la sauce, jusqu'à ce que celle-ci nappe la cuillère. Parsemez {de sichuan+green}."
  tips: "Le passage dans l'eau chaude raffermit {le tofu} et évite que les cubes ne se brisent."
  serve: "Avec {du rice}."
de:
  title: "Mapo-Tofu"
  steep: "{Den tofu} {time} in sehr heißem Wasser ziehen lassen und vorsichtig abgießen."
  fry: "{Den meat} {im oil} bei starker Hitze {time} braten, bis alles gebräunt und gar ist. Die Hitze reduzieren und {den paste+garlic+ginger} {time2} mitbraten, bis das Öl rot ist."
  simmer: "{Den stock+soy+tofu} zugeben und {time} köcheln lassen, dabei kaum rühren."
  thicken: "{Den starch} kalt anrühren und nach und nach zugeben, bis die Sauce bindet. Mit {dem sichuan+green} bestreuen."
  tips: "Durch das Ziehen im heißen Wasser zerfällt {der tofu} später nicht so leicht."
  serve: "Mit {rice}."
it:
  title: "Mapo tofu"
  aka: [tofu piccante del Sichuan]
  steep: "Lasciate {il tofu} per {time} in acqua molto calda e {tofu=scolatelo} con delicatezza."
  fry: "Rosolate {il meat} {nel oil} per {time} a fuoco vivo, fino a cottura completa. Abbassate il fuoco, unite {il paste+garlic+ginger} e mescolate {time2}, finché l'olio è rosso."
  simmer: "Aggiungete {il stock+soy+tofu} e fate sobbollire {time}, mescolando il meno possibile."
  thicken: "Stemperate {il starch} in poca acqua fredda e {starch=versatelo} in padella a poco a poco, finché la salsa vela il cucchiaio. Cospargete con {il sichuan+green}."
  tips: "Il passaggio in acqua calda aiuta i cubetti di {tofu} a restare interi."
  serve: "Con {rice}."
variants:
  vegan:
    items:
      meat: shiitake or mushroom 150 g, chopped-fine
    en: { title: "Vegan mapo tofu", fry: "Fry {the meat} in {the oil} over a high heat for {time}, until browned. Lower the heat, add {the paste+garlic+ginger} and stir for {time2}, until the oil is red." }
    es: { title: "Mapo tofu vegano" }
    pt: { title: "Mapo tofu vegano" }
    fr: { title: "Mapo tofu végétal" }
    de: { title: "Veganer Mapo-Tofu" }
    it: { title: "Mapo tofu vegano" }
