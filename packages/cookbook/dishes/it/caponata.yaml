home: [IT]
family: vegetables
serves: 4
prep: 15
aka: [caponata, caponata siciliana]
items:
  eggplant: 800 g, core, cubed
  celery: 3 stalk, sliced
  onion: 1, sliced
  tomato: canned-tomato or tomato 300 g, core
  olive: green-olive 80 g, pitted
  caper: 2 tbsp, minor, rinsed
  nuts: pine-nut or almond 25 g, optional, toasted
  vinegar: white-wine-vinegar 4 tbsp, minor
  sugar: 1.5 tbsp, minor
  oil: olive-oil 150 ml
  salt: 0.75 tsp
  basil: 8 leaf, optional
steps: { fry: 18, sauce: 8 + 10, sour: 5, cool: 2h }
en:
  title: "Sicilian caponata"
  fry: "Fry {the eggplant} in batches in most of {the oil} over a medium-high heat, until deep gold and soft. Drain and season with {the salt}."
  sauce: "Soften {the onion+celery} in the remaining oil for {time}. Add {the olive+caper+tomato} and simmer for {time2}."
  sour: "Stir in {the sugar+vinegar} and boil briefly to soften the sharpness. Fold in {the eggplant} and cook gently for {time}."
  cool: "Leave to cool for {time} and serve at room temperature[, scattered with {the nuts+basil}]."
  tips: "Caponata tastes even better after a night in the fridge."
es:
  title: "Caponata siciliana"
  aka: [caponata de berenjenas]
  fry: "Fríe {el eggplant} por tandas en casi todo {el oil}, a fuego medio-alto, hasta que {eggplant=esté dorado}. {eggplant=Escúrrelo} y {eggplant=sazónalo} con {el salt}."
  sauce: "Sofríe {el onion+celery} en el resto del aceite {time}. Añade {el olive+caper+tomato} y cuece {time2}."
  sour: "Agrega {el sugar+vinegar} y deja que se evapore un poco. Incorpora {el eggplant} y cocina {time} a fuego suave."
  cool: "Deja reposar {time} y sirve a temperatura ambiente[, con {el nuts+basil}]."
  tips: "Mejora tras una noche en la nevera."
pt:
  title: "Caponata siciliana"
  aka: [caponata de berinjela, antepasto de berinjela]
  fry: "Frite {o eggplant} aos poucos em quase todo {o oil}, em fogo médio-alto, até {eggplant=ficar/ficarem} {eggplant=dourado} e {eggplant=macio}. Escorra e tempere com {o salt}."
  sauce: "Refogue {o onion+celery} no azeite restante por {time}. Junte {o olive+caper+tomato} e cozinhe por {time2}."
  sour: "Acrescente {o sugar+vinegar} e deixe evaporar um pouco. Misture {o eggplant} com cuidado e cozinhe em fogo baixo por {time}."
  cool: "Deixe descansar por {time} e sirva em temperatura ambiente[, com {o nuts+basil}]."
  tips: "Fica ainda melhor depois de uma noite na geladeira."
fr:
  title: "Caponata sicilienne"
  aka: [caponata d'aubergines]
  fry: "Faites bien dorer {le eggplant} en plusieurs fois dans presque toute {le oil}, à feu assez vif. {eggplant=Égouttez-le} et {eggplant=assaisonnez-le} avec {le salt}."
  sauce: "Faites fondre {le onion+celery} {time} dans le reste d'huile. Ajoutez {le olive+caper+tomato} et laissez mijoter {time2}."
  sour: "Ajoutez {le sugar+vinegar} et laissez évaporer un instant. Incorporez {le eggplant} et faites cuire {time} à feu doux."
  cool: "Laissez reposer {time} et servez à température ambiante[, avec {le nuts+basil}]."
  tips: "La caponata est encore meilleure après une nuit au frais."
de:
  title: "Sizilianische Caponata"
  fry: "{Den eggplant} portionsweise im Großteil {vom oil} bei kräftiger Hitze goldbraun und weich braten. Abtropfen lassen und mit {dem salt} würzen."
  sauce: "{Den onion+celery} im übrigen Öl {time} dünsten. {Den olive+caper+tomato} zugeben und {time2} köcheln lassen."
  sour: "{Den sugar+vinegar} einrühren und kurz einkochen lassen. {Den eggplant} unterheben und {time} sanft schmoren."
  cool: "{time} durchziehen lassen und zimmerwarm servieren.[ Mit {dem nuts+basil} bestreuen.]"
  tips: "Nach einer Nacht im Kühlschrank schmeckt die Caponata noch besser."
it:
  title: "Caponata siciliana"
  aka: [caponata di melanzane]
  fry: "Friggete {il eggplant} in più riprese in quasi tutto {il oil}, a fuoco vivace, finché i cubetti sono dorati e morbidi. Scolateli e conditeli con {il salt}."
  sauce: "Fate appassire {il onion+celery} nell'olio rimasto per {time}. Unite {il olive+caper+tomato} e cuocete per {time2}."
  sour: "Aggiungete {il sugar+vinegar} e lasciate sfumare. Incorporate {il eggplant} e fate insaporire per {time} a fuoco dolce."
  cool: "Lasciate riposare per {time} e servite a temperatura ambiente[, con {il nuts+basil}]."
  tips: "Dopo una notte in frigorifero è ancora più buona."
