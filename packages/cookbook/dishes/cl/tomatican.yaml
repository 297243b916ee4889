home: [CL, AR]
family: stew
serves: 4
prep: 10
aka: [tomaticán]
items:
  tomato: 6, core, peeled-diced, keep
  corn: sweetcorn 350 g, core
  onion: 2, sliced-thin
  beef: beef-steak 300 g, optional, strips
  garlic: 2 clove, optional, crushed
  paprika: 1 tsp, minor
  oregano: 1 tsp, minor, dried
  oil: 2 tbsp
  salt: 1 tsp
steps: { fry: 7, simmer: 13 }
en:
  title: Tomaticán
  fry: "Heat {the oil} in a wide pan.[ Sear {the beef} over a high heat.] Add {the onion+garlic} and soften over a medium heat for {time}."
  simmer: "Add {the tomato+corn+paprika+oregano+salt}. Simmer, partly covered, for {time}, until the stew is thick but not dry."
  serve: "With boiled {potato.pl} or {rice}."
es:
  title: Tomaticán
  fry: "Calienta {el oil} en una olla ancha.[ Dora {el beef} a fuego fuerte.] Agrega {el onion+garlic} y sofríe {time} a fuego medio."
  simmer: "Añade {el tomato+corn+paprika+oregano+salt}. Cocina {time} con la olla medio tapada, hasta que el guiso esté espeso, pero aún jugoso."
  serve: "Con {potato.pl} cocidas o {rice}."
pt:
  title: Tomaticán
  fry: "Aqueça {o oil} em uma panela larga.[ Doure {o beef} em fogo alto.] Junte {o onion+garlic} e refogue por {time}."
  simmer: "Acrescente {o tomato+corn+paprika+oregano+salt}. Cozinhe com a panela semitampada por {time}, até o molho engrossar, sem deixar secar."
  serve: "Com {potato.pl} cozidas ou {rice}."
pt-PT:
  simmer: "Acrescente {o tomato+corn+paprika+oregano+salt}. Cozinhe com o tacho meio tapado durante {time}, até o molho engrossar, sem deixar secar."
fr:
  title: Tomaticán
  fry: "Chauffez {le oil} dans une sauteuse.[ Saisissez {le beef} à feu vif.] Ajoutez {le onion+garlic} et faites fondre {time} à feu moyen."
  simmer: "Ajoutez {le tomato+corn+paprika+oregano+salt}. Laissez épaissir {time} à demi couvert, sans laisser sécher."
  serve: "Avec {du potato.pl} à l'eau ou {du rice}."
de:
  title: Tomaticán
  fry: "{Den oil} in einem weiten Topf erhitzen.[ {Den beef} scharf anbraten.] {Den onion+garlic} bei mittlerer Hitze {time} darin dünsten."
  simmer: "{Den tomato+corn+paprika+oregano+salt} zugeben. Halb zugedeckt {time} köcheln lassen, bis alles sämig, aber noch saftig ist."
  serve: "Mit gekochten {potato.pl} oder {rice}."
it:
  title: Tomaticán
  fry: "Scaldate {il oil} in un tegame largo.[ Rosolate {il beef} a fuoco vivo.] Unite {il onion+garlic} e fate appassire {time}."
  simmer: "Aggiungete {il tomato+corn+paprika+oregano+salt}. Cuocete {time} con il coperchio socchiuso, finché lo stufato è denso ma ancora sugoso."
  serve: "Con {potato.pl} lesse o {rice}."
