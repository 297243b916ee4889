home: [AT, HU, CZ]
family: pasta
serves: 4
prep: 10
aka: [Krautfleckerl, káposztás tészta]
items:
  cabbage: 800 g, core, diced
  pasta: short-pasta 300 g, core
  onion: 1, chopped-fine
  sugar: 1.5 tbsp, minor
  fat: oil or lard 4 tbsp
  caraway: 1 tsp, optional
  salt: 1 tsp
  pepper: to-taste
steps: { caramel: 5, braise: 30, boil-pasta: "15, of pasta, during", toss: 3 }
en:
  title: Krautfleckerl
  aka: [cabbage and noodles, haluski]
  caramel: "Melt {the sugar} in {the fat} in a wide pot until light brown, then fry {the onion} in it until golden."
  braise: "Add {the cabbage+salt+caraway} and cook over a medium heat for {time}, stirring often, until soft and brown. Add a splash of water if it catches."
  toss: "Add {the pasta} to {the cabbage}, toss over the heat for {time} and season with plenty of {pepper}."
  boil-pasta: "Cook {the pasta} in plenty of boiling salted water for the shortest time given on the packet, then drain well."
  tips: "Small pasta squares are the traditional shape, but wide ribbons broken into pieces are a good substitute."
es:
  title: Krautfleckerl
  aka: [pasta con col a la vienesa]
  caramel: "Carameliza {el sugar} con {el fat} en una olla ancha y dora ahí {el onion}."
  braise: "Añade {el cabbage+salt+caraway} y rehoga {time} a fuego medio, removiendo, hasta que {el cabbage} {cabbage=tome/tomen} un color tostado. Agrega un poco de agua si {cabbage=se pega/pegan}."
  toss: "Añade {el pasta} a la olla, saltea todo junto {time} y sazona generosamente con {pepper}."
  boil-pasta: "Cuece {el pasta} en abundante agua hirviendo con sal durante el tiempo mínimo que indique el paquete y {pasta=escúrrelo} bien."
  tips: "La pasta tradicional tiene forma de cuadraditos, pero también puedes usar cintas anchas partidas en trozos."
pt:
  title: Krautfleckerl
  aka: [macarrão com repolho]
  caramel: "Caramelize {o sugar} {no fat} em uma panela larga, junte {o onion} e deixe dourar."
  braise: "Junte {o cabbage+salt+caraway} e refogue por {time} em fogo médio, mexendo, até amaciar e dourar bem. Junte um pouco de água se pegar no fundo."
  toss: "Junte {o pasta} {ao cabbage}, salteie por {time} e tempere com bastante {pepper}."
  boil-pasta: "Cozinhe {o pasta} em bastante água fervente com sal, pelo tempo mínimo indicado na embalagem, e {pasta=escorra-o} bem."
  tips: "A massa tradicional deste prato tem o formato de quadradinhos, mas também se podem usar fitas largas, quebradas em pedaços."
pt-PT:
  braise: "Junte {o cabbage+salt+caraway} e refogue durante {time} em lume médio, mexendo, até amolecer e alourar bem. Junte um pouco de água se pegar ao fundo."
  boil-pasta: "Coza {o pasta} em bastante água a ferver com sal, durante o tempo mínimo indicado na embalagem, e {pasta=escorra-o} bem."
  tips: "A massa tradicional deste prato tem o formato de quadradinhos, mas também se podem usar fitas largas, partidas em pedaços."
fr:
  title: Krautfleckerl
  aka: [pâtes au chou]
  caramel: "Faites blondir {le sugar} dans {le fat}, en cocotte, puis faites-y dorer {le onion}."
  braise: "Ajoutez {le cabbage+salt+caraway}, puis laissez fondre et brunir {time} à feu moyen, en remuant. Ajoutez un peu d'eau si le fond attache."
  toss: "Ajoutez {le pasta} dans la cocotte, faites sauter le tout {time} et relevez généreusement {de pepper}."
  boil-pasta: "Faites cuire {le pasta} dans un grand volume d'eau bouillante salée pendant le temps minimal indiqué sur le paquet, puis {pasta=égouttez-le} bien."
  tips: "Ce plat se prépare traditionnellement avec de petites pâtes carrées ; à défaut, cassez des pâtes larges en morceaux."
de:
  title: Krautfleckerl
  aka: [Krautnudeln]
  caramel: "{Den sugar} in einem weiten Topf {im fat} hell karamellisieren und {den onion} darin goldgelb rösten."
  braise: "{Den cabbage+salt+caraway} zugeben und bei mittlerer Hitze {time} weich und braun dünsten, oft umrühren. Setzt es an, einen Schuss Wasser zugeben."
  toss: "{Den pasta} {zum cabbage} geben, {time} durchschwenken und kräftig mit {pepper} würzen."
  boil-pasta: "{Den pasta} in reichlich kochendem Salzwasser nach Packungsangabe bissfest garen, abgießen und gut abtropfen lassen."
  tips: "Klassisch sind Fleckerl, also kleine quadratische Nudeln. Breite, in Stücke gebrochene Nudeln eignen sich aber auch."
it:
  title: Krautfleckerl
  aka: [pasta al cavolo viennese]
  caramel: "Fate caramellare {il sugar} {nel fat} in un tegame largo e doratevi {il onion}."
  braise: "Unite {il cabbage+salt+caraway} e cuocete per {time} a fuoco medio, mescolando, finché {il cabbage} {cabbage=è/sono} {cabbage=morbido} e ben {cabbage=dorato}. Se il fondo si attacca, bagnate con poca acqua."
  toss: "Unite {il pasta} {al cabbage}, saltate per {time} e completate con abbondante {pepper}."
  boil-pasta: "Cuocete {il pasta} in abbondante acqua bollente salata per il tempo minimo indicato sulla confezione, poi {pasta=scolatelo} bene."
  tips: "Per tradizione si usa una pasta a quadretti, ma va bene anche un formato lungo e largo, spezzettato."
