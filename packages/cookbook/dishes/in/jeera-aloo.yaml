home: [IN, GB, PK]
family: potatoes
serves: 4
prep: 6
aka: [jeera aloo, Bombay aloo, aloo sabzi]
items:
  potato: 750 g, core, peeled-diced
  cumin: cumin-seed 1 tbsp, core
  turmeric: 0.5 tsp, minor
  coriander: ground-coriander 2 tsp, optional
  cayenne: 0.5 tsp, optional
  lemon: lemon-juice 1 tbsp, optional
  oil: 3 tbsp
  salt: 0.75 tsp
steps: { boil-until-tender: "12, of potato", temper: 1, fry: 8 }
en:
  title: Jeera aloo (Bombay potatoes)
  aka: [Bombay potatoes, cumin potatoes]
  temper: "Heat {the oil} in a wide pan and fry {the cumin} for {time}, until a shade darker. Lower the heat and add {the turmeric+coriander+cayenne}."
  fry: "Add {the potato+salt} at once and fry over a medium heat for {time}, turning only occasionally, until crisp at the edges.[ Sprinkle with {the lemon}.]"
  serve: "With {chapati} and dal."
es:
  title: Jeera aloo
  aka: [patatas Bombay]
  temper: "Calienta {el oil} en una sartén amplia y tuesta {el cumin} {time}. Baja el fuego y añade {el turmeric+coriander+cayenne}."
  fry: "Agrega enseguida {el potato+salt} y saltea {time} a fuego medio, removiendo poco, hasta que se doren los bordes.[ Rocía con {el lemon}.]"
  serve: "Con {chapati} y dal."
pt:
  title: Jeera aloo
  aka: [batatas à indiana]
  temper: "Aqueça {o oil} em uma frigideira larga e toste {o cumin} por {time}. Em fogo baixo, junte {o turmeric+coriander+cayenne}."
  fry: "Acrescente logo {o potato+salt} e frite em fogo médio por {time}, mexendo pouco, até dourar nas pontas.[ Regue com {o lemon}.]"
  serve: "Com {chapati} e dal."
pt-PT:
  fry: "Acrescente logo {o potato+salt} e frite em lume médio durante {time}, mexendo pouco, até as arestas ficarem douradas.[ Regue com {o lemon}.]"
fr:
  title: Jeera aloo
  aka: [pommes de terre à l'indienne]
  temper: "Chauffez {le oil} dans une grande poêle et faites brunir {le cumin} {time}. Baissez le feu et ajoutez {le turmeric+coriander+cayenne}."
  fry: "Ajoutez aussitôt {le potato+salt} et faites rissoler {time} à feu moyen, en remuant peu.[ Arrosez {de lemon}.]"
  serve: "Avec {du chapati} et un dal."
de:
  title: Jeera Aloo
  aka: [Bombay-Kartoffeln]
  temper: "{Den oil} in einer weiten Pfanne erhitzen und {den cumin} {time} rösten. Bei kleiner Hitze {den turmeric+coriander+cayenne} einrühren."
  fry: "Sofort {den potato+salt} zugeben und bei mittlerer Hitze {time} knusprig braten, dabei nur selten wenden.[ Mit {dem lemon} beträufeln.]"
  serve: "Mit {chapati} und Dal."
it:
  title: Jeera aloo
  aka: [patate all'indiana]
  temper: "Scaldate {il oil} in una padella ampia e tostate {il cumin} per {time}. Abbassate il fuoco e unite {il turmeric+coriander+cayenne}."
  fry: "Aggiungete subito {il potato+salt} e rosolate per {time} a fuoco medio, girando poco.[ Spruzzate con {il lemon}.]"
  serve: "Con {chapati} e dal."
