home: [PH]
family: noodles
serves: 4
prep: 12
aka: [pancit, pancit bihon, pansit]
items:
  noodles: rice-noodles 250 g, core
  meat: boneless-chicken or pork-shoulder 300 g, optional, strips
  cabbage: 250 g, core, shredded
  carrot: 2, matchsticks
  bean: green-bean or snow-pea 100 g, optional, sliced-thin
  onion: 1, sliced
  garlic: 4 clove, minor, chopped
  soy: soy-sauce 4 tbsp
  stock: chicken-stock 500 ml
  oil: 2 tbsp
  pepper: to-taste
steps: { fry: 6, veg: 4, simmer: 6, toss: 1 }
en:
  title: "Pancit bihon"
  aka: [Filipino noodles]
  fry: "Soak {the noodles} in warm water until just pliable and drain. Soften {the onion+garlic} in {the oil} in a wok.[ Add {the meat} and fry until cooked through.]"
  veg: "Add {the carrot+bean+cabbage} and stir-fry over a high heat for {time}, then tip everything onto a plate."
  simmer: "Bring {the stock+soy} to the boil in the wok. Add {the noodles} and toss for {time}, until {noodles=it/they} {noodles=is/are} tender and the liquid has been absorbed."
  toss: "Return the stir-fried mixture to the wok, toss it through {the noodles} and season well with {pepper}."
  tips: "Use the thinnest {noodles} you can find. At Filipino birthdays they are left uncut, as a wish for a long life."
  serve: "With {lime.sg} to squeeze over."
es:
  title: "Pancit bihon"
  aka: [fideos filipinos]
  fry: "Remoja {el noodles} en agua tibia, sin que {noodles=se ablande/ablanden} del todo, y {noodles=escúrrelo}. Sofríe {el onion+garlic} con {el oil} en un wok.[ Añade {el meat} y {meat=saltéalo} hasta que {meat=esté} bien {meat=cocido}.]"
  veg: "Agrega {el carrot+bean+cabbage}, saltea {time} a fuego fuerte y retira todo."
  simmer: "Hierve {el stock+soy} en el wok. Añade {el noodles} y remueve {time}, hasta que se absorba el líquido."
  toss: "Incorpora el salteado y sazona con {pepper}."
  tips: "Usa los fideos más finos que encuentres. En los cumpleaños filipinos se dejan sin cortar, para desear una vida larga."
  serve: "Con {lime.sg} para exprimir."
pt:
  title: "Pancit bihon"
  aka: [macarrão filipino]
  fry: "Deixe {o noodles} em água morna até amolecer um pouco e escorra. Refogue {o onion+garlic} {no oil} em uma wok.[ Junte {o meat} e frite até cozinhar por completo.]"
  veg: "Acrescente {o carrot+bean+cabbage} e salteie por {time} em fogo alto. Retire o refogado e reserve."
  simmer: "Ferva {o stock+soy} na mesma wok. Junte {o noodles} e mexa por {time}, até o líquido ser absorvido."
  toss: "Devolva o refogado à wok, misture e tempere com {pepper}."
  tips: "Use a massa mais fina que encontrar. Nas Filipinas, este prato é servido nos aniversários com os fios inteiros, símbolo de vida longa."
  serve: "Com {lime.sg} para espremer."
pt-PT:
  fry: "Deixe {o noodles} em água morna até {noodles=amolecer/amolecerem} um pouco e {noodles=escorra-o}. Refogue {o onion+garlic} {no oil}, num wok.[ Junte {o meat} e frite até estar bem {meat=cozinhado}.]"
  simmer: "Ferva {o stock+soy} no mesmo wok. Junte {o noodles} e mexa durante {time}, até o líquido ser absorvido."
  toss: "Volte a pôr o refogado no wok, misture e tempere com {pepper}."
fr:
  title: "Pancit bihon"
  aka: [nouilles philippines]
  fry: "Faites ramollir {le noodles} dans de l'eau tiède, puis égouttez-les. Dans un wok, faites fondre {le onion+garlic} dans {le oil}.[ Ajoutez {le meat} et {meat=faites-le} sauter jusqu'à cuisson complète.]"
  veg: "Ajoutez {le carrot+bean+cabbage}, faites sauter {time} à feu vif et réservez le tout."
  simmer: "Portez {le stock+soy} à ébullition dans le wok. Ajoutez {le noodles} et remuez {time}, jusqu'à ce que le liquide soit absorbé."
  toss: "Remettez la garniture et relevez {de pepper}."
  tips: "Prenez les nouilles les plus fines. Aux Philippines, on les laisse entières pour les anniversaires, en signe de longue vie."
  serve: "Avec {du lime.sg} à presser."
de:
  title: "Pancit Bihon"
  aka: [philippinische Nudeln]
  fry: "{Den noodles} in warmem Wasser einweichen, bis {noodles=er} biegsam {noodles=ist/sind}, und abgießen. {Den onion+garlic} im Wok {im oil} andünsten.[ {Den meat} zugeben und gar braten.]"
  veg: "{Den carrot+bean+cabbage} bei starker Hitze {time} mitbraten und alles herausnehmen."
  simmer: "{Den stock+soy} im Wok aufkochen. {Den noodles} darin {time} wenden, bis die Flüssigkeit aufgesogen ist."
  toss: "Die gebratenen Zutaten wieder in den Wok geben, untermischen und alles kräftig mit {pepper} würzen."
  tips: "Möglichst dünne Nudeln nehmen. Auf den Philippinen werden sie beim Geburtstagsessen nicht zerschnitten, denn sie stehen für ein langes Leben."
  serve: "Mit {lime.sg} zum Beträufeln."
it:
  title: "Pancit bihon"
  aka: [noodles filippini]
  fry: "Ammorbidite {il noodles} in acqua tiepida e scolate. Fate appassire {il onion+garlic} nel wok con {il oil}.[ Unite {il meat} e saltate fino a cottura completa.]"
  veg: "Aggiungete {il carrot+bean+cabbage}, saltate {time} a fuoco vivo e togliete tutto."
  simmer: "Fate bollire {il stock+soy} nel wok. Unite {il noodles} e mescolate {time}, finché il liquido è assorbito."
  toss: "Rimettete nel wok gli ingredienti saltati, mescolate e insaporite con {pepper}."
  tips: "Scegliete {il noodles} del formato più sottile. Nelle Filippine, ai compleanni, non si spezzano mai: sono un augurio di lunga vita."
  serve: "Con {lime.sg} da spremere."
