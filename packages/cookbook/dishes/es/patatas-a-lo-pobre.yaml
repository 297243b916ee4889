home: [ES]
family: potatoes
serves: 4
prep: 10
aka: [patatas a lo pobre, papas a lo pobre]
items:
  potato: 900 g, core, peeled-sliced
  green-pepper: 2, core, strips
  onion: 1, sliced
  garlic: 3 clove, minor, bruised
  vinegar: 1 tbsp, optional
  oil: olive-oil 200 ml
  salt: 1 tsp
steps: { start: 3, cook: 25, brown: 4 }
en:
  title: Patatas a lo pobre
  aka: ["poor man's potatoes"]
  start: "Warm {the oil} in a wide frying pan and add {the potato+green-pepper+onion+garlic+salt}."
  cook: "Cover and cook over a medium-low heat for {time}, turning gently now and then, until meltingly soft."
  brown: "Spoon off most of the oil and fry uncovered over a high heat for {time}, to brown in places.[ Sprinkle with {the vinegar}.]"
  serve: "With fried {egg.pl}."
es:
  title: "{potato} a lo pobre"
  start: "Calienta {el oil} en una sartén amplia y añade {el potato+green-pepper+onion+garlic+salt}."
  cook: "Tapa y cocina {time} a fuego medio-bajo, removiendo con cuidado de vez en cuando, hasta que todo esté muy tierno."
  brown: "Retira casi todo el aceite y dora {el potato} {time} a fuego fuerte, sin tapa.[ Rocía con {el vinegar}.]"
  serve: "Con {egg.pl} fritos."
pt:
  title: Batatas a lo pobre
  start: "Aqueça {o oil} em uma frigideira larga e junte {o potato+green-pepper+onion+garlic+salt}."
  cook: "Tampe e cozinhe em fogo baixo por {time}, virando com cuidado de vez em quando, até tudo ficar bem macio."
  brown: "Retire quase todo o azeite e doure {o potato} em fogo alto por {time}, sem tampa.[ Regue com {o vinegar}.]"
  serve: "Com {egg.pl} fritos."
pt-PT:
  serve: "Com {egg.pl} estrelados."
fr:
  title: Patatas a lo pobre
  aka: [pommes de terre du pauvre]
  start: "Chauffez {le oil} dans une grande poêle et ajoutez {le potato+green-pepper+onion+garlic+salt}."
  cook: "Couvrez et laissez confire {time} à feu moyen-doux, en retournant délicatement les légumes de temps en temps."
  brown: "Retirez presque toute l'huile et faites dorer {time} à feu vif, à découvert.[ Arrosez avec {le vinegar}.]"
  serve: "Avec {du egg.pl} au plat."
de:
  title: Patatas a lo pobre
  aka: [Arme-Leute-Kartoffeln]
  start: "{Den oil} in einer großen Pfanne erwärmen und {den potato+green-pepper+onion+garlic+salt} hineingeben."
  cook: "Zugedeckt bei mäßiger Hitze {time} ganz weich garen, ab und zu behutsam wenden."
  brown: "Das Öl größtenteils abschöpfen und das Gemüse offen bei starker Hitze {time} bräunen.[ Mit {dem vinegar} beträufeln.]"
  serve: "Mit einem gebratenen {egg.sg}."
it:
  title: Patatas a lo pobre
  aka: [patate alla povera]
  start: "Scaldate {il oil} in una padella ampia e unite {il potato+green-pepper+onion+garlic+salt}."
  cook: "Coprite e cuocete {time} a fuoco medio-basso, girando ogni tanto con delicatezza, finché tutto è morbidissimo."
  brown: "Togliete quasi tutto l'olio e dorate {time} a fuoco vivo, senza coperchio.[ Spruzzate con {il vinegar}.]"
  serve: "Con {egg.pl} al tegamino."
