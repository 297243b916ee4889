home: [IT, CH]
family: vegetables
serves: 4
prep: 12
aka: [peperonata]
items:
  sweet: bell-pepper or red-pepper or yellow-pepper 900 g, core, strips, keep
  onion: 2, sliced
  tomato: passata or canned-tomato 300 g
  garlic: 1 clove, minor, bruised
  oil: olive-oil 4 tbsp
  vinegar: red-wine-vinegar 1 tbsp, optional
  basil: 8 leaf, optional
  salt: 1 tsp
steps: { soften: 8, stew: 15, simmer: 20 }
en:
  title: "Peperonata"
  aka: [Italian stewed peppers]
  soften: "Soften {the onion+garlic} in {the oil} over a medium-low heat for {time}."
  stew: "Add {the sweet+salt}, cover and cook for {time}, stirring now and then."
  simmer: "Add {the tomato} and simmer uncovered for {time}, until silky and thick.[ Stir in {the vinegar+basil}.] Serve warm or cold."
  tips: "Choose red and yellow varieties for this dish, as green ones turn bitter."
es:
  title: "Peperonata"
  aka: [pimientos guisados a la italiana]
  soften: "Sofríe {el onion+garlic} en {el oil} {time} a fuego medio-bajo."
  stew: "Añade {el sweet+salt}, tapa y cocina {time}, removiendo de vez en cuando."
  simmer: "Agrega {el tomato} y cuece {time} sin tapar, hasta que las verduras estén muy tiernas.[ Incorpora {el vinegar+basil}.] Sirve la peperonata templada o fría."
  tips: "Elige {sweet.pl} rojos y amarillos, porque los verdes amargan."
pt:
  title: "Peperonata"
  aka: [pimentões à italiana]
  soften: "Refogue {o onion+garlic} {no oil} por {time}, em fogo médio-baixo."
  stew: "Junte {o sweet+salt}, tampe e cozinhe por {time}, mexendo de vez em quando."
  simmer: "Acrescente {o tomato} e cozinhe sem tampa por {time}, até os legumes ficarem macios e o molho encorpar.[ Junte {o vinegar+basil} e mexa.] Sirva a peperonata morna ou fria."
  tips: "Escolha {sweet.pl} vermelhos e amarelos, porque os verdes amargam."
fr:
  title: "Peperonata"
  aka: [poivronnade, compotée de poivrons]
  soften: "Faites fondre {le onion+garlic} {time} dans {le oil} à feu moyen-doux."
  stew: "Ajoutez {le sweet+salt}, couvrez et laissez cuire {time} en remuant de temps en temps."
  simmer: "Ajoutez {le tomato} et laissez compoter {time} à découvert.[ Incorporez {le vinegar+basil}.] Servez tiède ou froid."
  tips: "Choisissez {du sweet.pl} rouges et jaunes : les verts deviennent amers à la cuisson."
de:
  title: "Peperonata"
  aka: [italienisches Paprikagemüse]
  soften: "{Den onion+garlic} {im oil} bei mäßiger Hitze {time} dünsten."
  stew: "{Den sweet+salt} zugeben und zugedeckt {time} schmoren, ab und zu rühren."
  simmer: "{Den tomato} zugeben und offen {time} weich und sämig einkochen.[ {Den vinegar+basil} unterrühren.] Warm oder kalt servieren."
  tips: "Rote und gelbe Schoten nehmen, grüne werden bitter."
it:
  title: "Peperonata"
  aka: [peperoni in umido]
  soften: "Fate appassire {il onion+garlic} {nel oil} per {time} a fuoco medio-basso."
  stew: "Unite {il sweet+salt}, coprite e cuocete per {time}, mescolando ogni tanto."
  simmer: "Aggiungete {il tomato} e fate restringere per {time} senza coperchio, finché le verdure sono morbide.[ Completate con {il vinegar+basil}.] Servite la peperonata tiepida o fredda."
  tips: "Scegliete {sweet.pl} rossi e gialli: quelli verdi in cottura diventano amari."
