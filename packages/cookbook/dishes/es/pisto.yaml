home: [ES]
family: vegetables
serves: 4
prep: 15
aka: [pisto, pisto manchego]
items:
  zucchini: 400 g, core, diced
  tomato: or canned-tomato 700 g, core, chopped
  green-pepper: 2, diced
  red-pepper: 1, diced
  onion: 1, chopped
  oil: olive-oil 5 tbsp
  sugar: 1 tsp, optional
  salt: 1 tsp
steps: { fry: 12, add: 8, stew: 25 }
en:
  title: Pisto manchego
  aka: [Spanish ratatouille]
  fry: "Soften {the onion+green-pepper+red-pepper} in {the oil} over a medium-low heat for {time}."
  add: "Add {the zucchini+salt} and cook for {time}, stirring now and then."
  stew: "Add {the tomato+sugar} and simmer uncovered for {time}, until the juices have gone and the oil shows at the edge."
  tips: "It is better the next day, hot or cold."
  serve: "With a fried {egg.sg} on top."
es:
  title: Pisto manchego
  aka: [pisto de verduras, pisto con huevo]
  fry: "Pocha {el onion+green-pepper+red-pepper} {time} en {el oil}, a fuego medio-bajo."
  add: "Añade {el zucchini+salt} y cocina {time}, removiendo de vez en cuando."
  stew: "Agrega {el tomato+sugar} y cocina {time} sin tapar, hasta que se evapore el agua y asome el aceite."
  tips: "Está mejor de un día para otro, frío o caliente."
  serve: "Con un {egg.sg} frito encima."
pt:
  title: Pisto manchego
  fry: "Refogue {o onion+green-pepper+red-pepper} {no oil} em fogo baixo por {time}."
  add: "Junte {o zucchini+salt} e cozinhe por {time}, mexendo de vez em quando."
  stew: "Acrescente {o tomato+sugar} e cozinhe sem tampa por {time}, até o líquido secar e o azeite aparecer."
  tips: "Fica melhor no dia seguinte, quente ou frio."
  serve: "Com um {egg.sg} frito por cima."
pt-PT:
  serve: "Com um {egg.sg} estrelado por cima."
fr:
  title: Pisto manchego
  aka: [ratatouille espagnole]
  fry: "Faites fondre {le onion+green-pepper+red-pepper} {time} dans {le oil}, à feu moyen-doux."
  add: "Ajoutez {le zucchini+salt}, puis laissez cuire {time} en remuant de temps en temps."
  stew: "Ajoutez {le tomato+sugar} et laissez compoter {time} à découvert, jusqu'à ce que l'huile remonte."
  tips: "Le pisto est encore meilleur le lendemain, chaud ou froid."
  serve: "Avec un {egg.sg} au plat."
de:
  title: Pisto manchego
  aka: [spanisches Schmorgemüse]
  fry: "{Den onion+green-pepper+red-pepper} {im oil} bei mäßiger Hitze {time} weich dünsten."
  add: "{Den zucchini+salt} zugeben und {time} mitdünsten, ab und zu rühren."
  stew: "{Den tomato+sugar} zugeben und offen {time} schmoren, bis der Saft verkocht ist und sich Öl absetzt."
  tips: "Am nächsten Tag schmeckt es noch besser, warm oder kalt."
  serve: "Mit einem gebratenen {egg.sg} obenauf."
it:
  title: Pisto manchego
  fry: "Fate appassire {il onion+green-pepper+red-pepper} {nel oil} per {time}, a fuoco medio-basso."
  add: "Unite {il zucchini+salt} e cuocete {time}, mescolando ogni tanto."
  stew: "Aggiungete {il tomato+sugar} e cuocete {time} senza coperchio, finché l'acqua evapora e affiora l'olio."
  tips: "Il giorno dopo è più buono, caldo o freddo."
  serve: "Con un {egg.sg} fritto sopra."
