home: [AR, UY]
family: saute
serves: 4
prep: 8
aka: [zapallitos salteados, salteado de zapallitos]
items:
  squash: round-zucchini or zucchini 800 g, core, cubed
  onion: 1, sliced
  pepper: red-pepper 0.5, strips
  garlic: 1 clove, optional, chopped
  oregano: 1 tsp, minor
  oil: 3 tbsp
  salt: 0.75 tsp
steps: { soften: 6, fry: 10 }
en:
  title: Zapallitos salteados (Argentine sautéed squash)
  soften: "Soften {the onion+pepper+garlic} in {the oil} in a wide pan over a medium heat for {time}."
  fry: "Raise the heat, add {the squash} and cook for {time}, tossing often, until the vegetables are tender and their juices have evaporated. Season with {the oregano+salt}."
  tips: "Add the salt only at the end, or the vegetables will release too much water."
es:
  title: Zapallitos salteados
  soften: "Rehoga {el onion+pepper+garlic} en {el oil} {time} a fuego medio, en una sartén amplia."
  fry: "Sube el fuego, añade {el squash} y saltea {time}, hasta que todo esté tierno y el líquido se haya evaporado. Condimenta con {el oregano+salt}."
  tips: "Añade la sal al final para que las verduras no suelten tanta agua."
pt:
  title: "{Squash} à moda argentina"
  soften: "Refogue {o onion+pepper+garlic} {no oil} por {time} em fogo médio, em uma frigideira larga."
  fry: "Aumente o fogo, junte {o squash} e salteie por {time}, até os cubos ficarem macios e o líquido secar. Tempere com {o oregano+salt}."
  tips: "Salgue só no fim, para os legumes não soltarem água."
pt-PT: { title: Curgetes salteadas à argentina, tips: "Junte o sal só no fim, para os legumes não largarem água." }
fr:
  title: Courgettes sautées à l'argentine
  soften: "Dans une grande poêle, faites fondre {le onion+pepper+garlic} {time} dans {le oil}, à feu moyen."
  fry: "Montez le feu, ajoutez {le squash} et faites sauter {time}, jusqu'à évaporation du jus. Assaisonnez avec {le oregano+salt}."
  tips: "Ne salez qu'à la fin, sinon les légumes rendront trop d'eau."
de:
  title: Argentinische Zucchinipfanne
  soften: "{Den onion+pepper+garlic} in einer großen Pfanne {im oil} bei mittlerer Hitze {time} dünsten."
  fry: "Die Hitze erhöhen und {den squash} {time} mitbraten, bis alles weich und der Saft verdampft ist. Mit {oregano+salt} würzen."
  tips: "Erst zum Schluss salzen, sonst zieht das Gemüse Wasser."
it:
  title: Zucchine saltate all'argentina
  soften: "Fate appassire {il onion+pepper+garlic} {nel oil} per {time} a fuoco medio, in una padella larga."
  fry: "Alzate il fuoco, unite {il squash} e saltate per {time}, finché le verdure sono tenere e il liquido è evaporato. Condite con {il oregano+salt}."
  tips: "Salate solo alla fine, altrimenti le verdure rilasciano troppa acqua."
