home: [MX]
family: vegetables
serves: 4
prep: 8
aka: [calabacitas, calabacitas a la mexicana, calabacitas con elote]
items:
  zucchini: 600 g, core, diced
  tomato: 3, core, chopped
  corn: sweetcorn 200 g
  onion: 0.5, chopped
  garlic: 1 clove, minor, chopped-fine
  chilli: serrano-chilli or chilli 1, optional, chopped-fine
  cheese: fresh-cheese or feta 100 g, optional, crumbled
  oil: 2 tbsp
  salt: 1 tsp
steps: { fry: 4, base: 4, stew: 10, finish: 1 }
en:
  title: Calabacitas a la mexicana
  fry: "Fry {the onion+garlic+chilli+corn} in {the oil} over a medium heat for {time}."
  base: "Add {the tomato} and cook for {time}, until juicy."
  stew: "Stir in {the zucchini+salt}, cover and cook gently for {time}, until the vegetables are tender but still hold their shape."
  finish: "Take off the heat[, scatter with {the cheese}] and serve with the juices."
  tips: "Do not add any water, as the vegetables release enough of their own."
es:
  title: "{zucchini} a la mexicana"
  fry: "Sofríe {el onion+garlic+chilli+corn} {time} en {el oil}, a fuego medio."
  base: "Añade {el tomato} y cocina {time}, hasta que {tomato=suelte/suelten} el jugo."
  stew: "Incorpora {el zucchini+salt}, tapa y cocina {time} a fuego suave, hasta que la verdura esté tierna pero entera."
  finish: "Retira del fuego[, reparte {el cheese} por encima] y sirve las verduras con su jugo."
  tips: "No añadas agua: la verdura suelta suficiente."
pt:
  title: "{zucchini.sg} à mexicana"
  fry: "Refogue {o onion+garlic+chilli+corn} {no oil} em fogo médio por {time}."
  base: "Junte {o tomato} e cozinhe por {time}, até soltar líquido."
  stew: "Misture {o zucchini+salt}, tampe e cozinhe em fogo baixo por {time}, até os legumes ficarem macios, mas inteiros."
  finish: "Tire do fogo[, espalhe {o cheese} por cima] e sirva com o molho que se formou na panela."
  tips: "Não ponha água: os legumes soltam o suficiente."
pt-PT:
  base: "Junte {o tomato} e cozinhe durante {time}, até {tomato=largar/largarem} líquido."
  stew: "Junte {o zucchini+salt}, tape e cozinhe em lume brando durante {time}, até os legumes ficarem macios, mas inteiros."
  tips: "Não junte água: os legumes largam o suficiente."
fr:
  title: Courgettes à la mexicaine
  fry: "Faites revenir {le onion+garlic+chilli+corn} {time} dans {le oil}, à feu moyen."
  base: "Ajoutez {le tomato} et laissez fondre {time}."
  stew: "Ajoutez {le zucchini+salt}, couvrez et laissez cuire {time} à feu doux : les légumes doivent être tendres, sans se défaire."
  finish: "Retirez du feu[, parsemez {de cheese}] et servez avec le jus."
  tips: "N'ajoutez pas d'eau, les légumes en rendent assez."
de:
  title: Calabacitas a la mexicana
  aka: [mexikanische Zucchinipfanne]
  fry: "{Den onion+garlic+chilli+corn} {im oil} bei mittlerer Hitze {time} anbraten."
  base: "{Den tomato} zugeben und {time} schmoren."
  stew: "{Den zucchini+salt} unterrühren und zugedeckt {time} sanft garen, bis die Würfel weich sind, aber nicht zerfallen."
  finish: "Das Gemüse vom Herd nehmen[, mit {dem cheese} bestreuen] und samt Schmorsaft servieren."
  tips: "Kein Wasser zugeben, denn das Gemüse gibt genug Flüssigkeit ab."
it:
  title: Zucchine alla messicana
  fry: "Soffriggete {il onion+garlic+chilli+corn} {nel oil} per {time}, a fuoco medio."
  base: "Unite {il tomato} e cuocete {time}."
  stew: "Aggiungete {il zucchini+salt}, coprite e cuocete {time} a fuoco dolce, finché i dadini sono teneri ma non sfatti."
  finish: "Togliete dal fuoco[, cospargete con {il cheese}] e servite con il sughetto."
  tips: "Non aggiungete acqua: le verdure ne rilasciano abbastanza."
