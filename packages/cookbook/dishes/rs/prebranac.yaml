home: [RS, MK, BA]
family: beans
serves: 4
prep: 10
aka: [prebranac, tavče gravče]
items:
  beans: white-bean or butter-bean 750 g, core, drained
  onion: 4, core, sliced-thin
  paprika: 1 tbsp, core
  garlic: 2 clove, optional, crushed
  bay: bay-leaf 2, optional
  oil: sunflower-oil 80 ml
  water: 300 ml
  salt: 0.75 tsp
steps: { heat-oven: 200C, soften: 20, layer: 4, bake: 35-40 }
en:
  title: Prebranac
  aka: [Serbian baked beans]
  soften: "Cook {the onion} in {the oil} over a medium-low heat for {time}, until golden and sweet. Off the heat, stir in {the paprika+garlic+salt}."
  layer: "Layer {the onion} with {the beans+bay} in a baking dish and add just enough of {the water} to cover them."
  bake: "Bake for {time}, until the sauce is thick and a brown crust has formed on top."
  serve: "Warm or cold, with {bread}."
es:
  title: Prebranac serbio
  soften: "Dora {el onion} en {el oil} {time} a fuego medio-bajo. Fuera del fuego, añade {el paprika+garlic+salt}."
  layer: "En una fuente de horno, alterna capas de sofrito y de {beans}. Añade {el bay+water}, de modo que el líquido casi lo cubra todo."
  bake: "Hornea {time}, hasta que el líquido espese y se forme una costra en la superficie."
  serve: "Caliente o frío, con {bread}."
pt:
  title: Prebranac sérvio
  aka: [feijão assado sérvio]
  soften: "Doure {o onion} {no oil} por {time}, em fogo baixo. Fora do fogo, misture {o paprika+garlic+salt}."
  layer: "Em uma travessa, alterne camadas do refogado e {do beans}[, com {o bay} no meio]. Despeje {o water} até quase cobrir."
  bake: "Asse por {time}, até o caldo engrossar e se formar uma crosta por cima."
  serve: "Quente ou frio, com {bread}."
fr:
  title: Prebranac serbe
  aka: [haricots au four à la serbe]
  soften: "Faites confire {le onion} {time} dans {le oil}, à feu moyen-doux. Hors du feu, ajoutez {le paprika+garlic+salt}."
  layer: "Dans un plat à four, disposez ce mélange en couches, en alternance avec {le beans+bay}, puis versez {le water} à hauteur."
  bake: "Enfournez pour {time}, jusqu'à ce qu'une croûte brune se forme."
  serve: "Chaud ou froid, avec {du bread}."
de:
  title: Serbischer Prebranac
  aka: [serbische Ofenbohnen]
  soften: "{Den onion} {im oil} bei mäßiger Hitze {time} goldgelb schmoren. Vom Herd nehmen und {den paprika+garlic+salt} einrühren."
  layer: "{Den onion} abwechselnd mit {dem beans+bay} in eine Auflaufform schichten und knapp mit {dem water} bedecken."
  bake: "{time} backen, bis alles sämig ist und eine braune Kruste hat."
  serve: "Warm oder kalt, mit {bread}."
it:
  title: Prebranac serbo
  aka: [fagioli al forno alla serba]
  soften: "Stufate {il onion} {nel oil} per {time} a fuoco medio-basso, fino a doratura. Fuori dal fuoco unite {il paprika+garlic+salt}."
  layer: "In una pirofila alternate a strati {il onion} e {il beans+bay}, poi coprite a filo con {il water}."
  bake: "Infornate per {time}, finché si forma una crosticina."
  serve: "Caldo o freddo, con {bread}."
