home: [BR]
family: cake
serves: 12
prep: 5
aka: [nega maluca, bolo nega maluca, bolo de chocolate com cobertura de brigadeiro]
items:
  flour: or gluten-free-flour 300 g, core
  cocoa: 80 g, core
  sugar: 280 g
  egg: 3
  oil: 180 ml
  water: 280 ml, hot
  powder: baking-powder 1 tbsp, minor
  condensed: condensed-milk 395 g
  butter: 20 g, minor
  sprinkles: chocolate-sprinkles 50 g, optional
steps: { heat-oven: 180C, mix: 6, bake: 35, top: 7 + 20 }
en:
  title: Brazilian chocolate cake
  aka: [brigadeiro cake]
  mix: "Whisk {the egg+sugar+oil} with three quarters of {the cocoa}. Add {the flour} and {the water} alternately, then {the powder}."
  bake: "Bake in a greased {pan 20x30} tin for {time}, until a skewer comes out clean."
  top: "Stir {the condensed+butter} with the rest of {the cocoa} over a low heat for {time}, until thick but pourable. Spread over the warm cake[, add {the sprinkles}] and leave for {time2}."
  tips: "Prick the cake with a fork first, so that some of the topping sinks in."
es:
  title: Bizcocho de chocolate brasileño
  aka: [torta de brigadeiro, pastel de brigadeiro]
  mix: "Bate {el egg+sugar+oil} con tres cuartos {del cocoa}. Añade {el flour} y {el water} de forma alterna, y al final {el powder}."
  bake: "Vierte la masa en un molde engrasado de {pan 20x30} y hornéala {time}, hasta que, al pincharla con un palillo, este salga limpio."
  top: "Cocina {el condensed+butter} con el resto {del cocoa} durante {time} a fuego suave, removiendo, hasta obtener una cobertura espesa pero aún fluida. Extiéndela sobre el bizcocho[, reparte {el sprinkles}] y deja reposar {time2}."
  tips: "Antes de cubrir el bizcocho, pínchalo con un tenedor para que absorba parte de la cobertura."
pt:
  title: Bolo de chocolate com brigadeiro
  aka: [bolo de brigadeiro, bolo de chocolate fofinho]
  mix: "Bata {o egg+sugar+oil} com três quartos {do cocoa}. Junte {o flour} e {o water}, alternando, e por último {o powder}."
  bake: "Asse em uma forma untada de {pan 20x30} por {time}, até o palito sair limpo."
  top: "Cozinhe {o condensed+butter} com o resto {do cocoa} em fogo baixo por {time}, mexendo sempre, até atingir o ponto de brigadeiro mole. Espalhe sobre o bolo morno[, cubra com {o sprinkles}] e espere {time2}."
  tips: "Antes de espalhar a cobertura, fure o bolo com um garfo, para que ela penetre na massa."
pt-PT:
  bake: "Leve ao forno, numa forma untada de {pan 20x30}, durante {time}, até um palito sair limpo."
  top: "Cozinhe {o condensed+butter} com o resto {do cocoa} em lume brando durante {time}, mexendo sempre, até atingir o ponto de brigadeiro mole. Espalhe-o sobre o bolo morno[, cubra com {o sprinkles}] e espere {time2}."
  tips: "Antes de espalhar a cobertura, pique o bolo com um garfo, para que esta penetre na massa."
fr:
  title: Gâteau au chocolat brésilien
  aka: [gâteau brigadeiro]
  mix: "Fouettez {le egg+sugar+oil} avec les trois quarts {du cocoa}. Ajoutez {le flour} et {le water} en alternant, puis {le powder}."
  bake: "Versez la pâte dans un moule graissé de {pan 20x30} et enfournez {time} : la lame d'un couteau doit ressortir sèche."
  top: "Faites chauffer {le condensed+butter} avec le reste {du cocoa} {time} à feu doux, en remuant, jusqu'à obtenir une consistance nappante. Étalez ce glaçage sur le gâteau tiède[, parsemez {de sprinkles}] et laissez prendre {time2}."
  tips: "Piquez d'abord le gâteau à la fourchette, pour que le glaçage y pénètre."
de:
  title: Brasilianischer Schokoladenkuchen
  aka: [Brigadeiro-Kuchen]
  mix: "{Den egg+sugar+oil} mit drei Vierteln {vom cocoa} verquirlen. Abwechselnd {den flour} und {den water} einrühren, zuletzt {den powder}."
  bake: "Den Teig in eine gefettete Form ({pan 20x30}) füllen und {time} backen, bis an einem Holzstäbchen nichts mehr kleben bleibt."
  top: "{Den condensed+butter} mit dem Rest {vom cocoa} bei kleiner Hitze {time} dickflüssig rühren. Auf den warmen Kuchen streichen[, mit {dem sprinkles} bestreuen] und {time2} anziehen lassen."
  tips: "Den Kuchen vor dem Bestreichen mehrmals mit einer Gabel einstechen, damit etwas Guss einzieht."
it:
  title: Torta al cioccolato brasiliana
  aka: [torta brigadeiro]
  mix: "Sbattete {il egg+sugar+oil} con tre quarti {del cocoa}. Unite {il flour}, {flour=alternandolo} con {il water}, e infine {il powder}."
  bake: "Versate l'impasto in una teglia unta da {pan 20x30} e infornate per {time}, finché uno stecchino infilato al centro esce asciutto."
  top: "Mescolate {il condensed+butter} con il resto {del cocoa} per {time} a fuoco basso, finché la glassa è densa ma fluida. Spalmatela sulla torta tiepida[, cospargete con {il sprinkles}] e aspettate {time2}."
  tips: "Bucherellate prima la torta, perché assorba un po' di glassa."
