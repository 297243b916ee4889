home: [JP, BR]
family: fried
serves: 4
difficulty: medium
prep: 15
aka: [tempura, tenpura]
items:
  shrimp: king-prawn or shrimp 300 g, optional, deveined
  sweet: sweet-potato or kabocha 250 g, sliced-thin
  eggplant: or zucchini 1, sliced-thin
  bell: green-pepper or bell-pepper 1, strips
  flour: 150 g, core
  starch: cornstarch 40 g, minor
  yolk: egg-yolk 1, optional
  water: 240 ml, ice-cold
  oil: for-frying
  salt: to-taste
steps: { heat-frying-oil: "5, 175C, of oil", batter: "2, during", dust: "2, during", fry: 2-3 + 12 }
en:
  title: "Tempura"
  aka: [vegetable tempura, prawn tempura]
  batter: "For the batter, stir {the water+yolk} into {the flour} with chopsticks, using just a few strokes so that it stays lumpy."
  dust: "Pat {the sweet+eggplant+bell+shrimp} very dry and dust with {the starch}."
  fry: "Dip a few pieces at a time in the batter and fry for {time}, until crisp, pale and cooked through. Drain on a rack and sprinkle with {salt}."
  tips: "Keep the batter cold and barely mixed, or the coating turns heavy."
  serve: "Piping hot, with a dip of {dashi}, {soy-sauce} and {mirin}."
es:
  title: "Tempura"
  aka: [tempura de verduras, tempura de langostinos]
  batter: "Mezcla {el water+yolk} con {el flour} dando unas pocas vueltas con palillos; deben quedar grumos."
  dust: "Seca muy bien {el sweet+eggplant+bell+shrimp} y espolvoréalo todo con {el starch}."
  fry: "Pasa los ingredientes por la masa y fríelos en tandas pequeñas durante {time}, hasta que estén crujientes y hechos por dentro, sin llegar a dorarse. Escúrrelos en una rejilla y sazónalos con {salt}."
  tips: "Mantén la masa fría y casi sin batir, o quedará pesada."
  serve: "Recién hecha, con una salsa para mojar preparada con {dashi}, {soy-sauce} y {mirin}."
pt:
  title: "Tempurá"
  aka: [tempurá de legumes, tempurá de camarão]
  batter: "Misture {o water+yolk} com {o flour}, mexendo pouco e deixando grumos."
  dust: "Seque muito bem {o sweet+eggplant+bell+shrimp} e polvilhe com {o starch}."
  fry: "Passe poucos pedaços de cada vez na massa e frite por {time}, até ficarem crocantes, claros e cozidos por dentro. Escorra em uma grade e tempere com {salt}."
  tips: "Mantenha a massa gelada e mexa-a o mínimo possível, ou ela fica pesada."
  serve: "Na hora, com um molho de {dashi}, {soy-sauce} e {mirin} para mergulhar os pedaços."
pt-PT:
  title: "Tempura"
  dust: "Seque muito bem {o sweet+eggplant+bell+shrimp} e {sweet+eggplant+bell+shrimp=polvilhe-o} com {o starch}."
  fry: "Passe poucos pedaços de cada vez pelo polme e frite-os durante {time}, até ficarem crocantes, claros e cozidos por dentro. Escorra-os numa grelha e tempere-os com {salt}."
  tips: "Mantenha o polme bem frio e mexa-o o mínimo possível, senão fica pesado."
  serve: "De imediato, com um molho de {dashi}, {soy-sauce} e {mirin} para mergulhar os pedaços."
fr:
  title: "Tempura"
  aka: [tempura de légumes, tempura de crevettes]
  batter: "Mélangez {le water+yolk} et {le flour} en quelques coups de baguettes, en laissant des grumeaux."
  dust: "Séchez bien {le sweet+eggplant+bell+shrimp} et poudrez le tout {de starch}."
  fry: "Trempez quelques morceaux à la fois dans la pâte et faites-les frire {time}, jusqu'à ce qu'ils soient croustillants, pâles et cuits. Égouttez sur une grille et parsemez {de salt}."
  tips: "Gardez la pâte très froide et mélangez-la le moins possible, sinon les beignets seront lourds."
  serve: "Aussitôt, avec une sauce à base {de dashi}, {de soy-sauce} et {de mirin}."
de:
  title: "Tempura"
  aka: [Gemüsetempura, Garnelen-Tempura]
  batter: "{Den water+yolk} mit Stäbchen nur ganz kurz unter {den flour} rühren, Klümpchen dürfen bleiben."
  dust: "{Den sweet+eggplant+bell+shrimp} gut trocken tupfen und mit {dem starch} bestäuben."
  fry: "Jeweils wenige Stücke durch den Teig ziehen und {time} frittieren, bis sie hell, knusprig und gar sind. Auf einem Gitter abtropfen lassen und mit {salt} bestreuen."
  tips: "Den Teig kalt halten und kaum rühren, sonst wird die Hülle schwer."
  serve: "Sofort mit einem Dip aus {dashi}, {soy-sauce} und {mirin} servieren."
it:
  title: "Tempura"
  aka: [tempura di verdure, tempura di gamberi]
  batter: "Mescolate brevemente {il water+yolk} con {il flour} usando le bacchette, senza eliminare i grumi."
  dust: "Asciugate bene {il sweet+eggplant+bell+shrimp} e spolverate tutti i pezzi con {il starch}."
  fry: "Immergete pochi pezzi alla volta nella pastella e friggeteli per {time}, finché sono croccanti, chiari e cotti. Scolate su una griglia e cospargete di {salt}."
  tips: "Tenete la pastella fredda e mescolatela appena, o diventa pesante."
  serve: "Appena fritta, da intingere in una miscela di {dashi}, {soy-sauce} e {mirin}."
