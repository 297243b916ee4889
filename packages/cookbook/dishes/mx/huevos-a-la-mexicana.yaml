home: [MX]
family: scrambled-eggs
serves: 2
prep: 5
aka: [huevos a la mexicana]
items:
  egg: 4, core
  tomato: 2, core, diced-small
  onion: 60 g, chopped-fine
  chilli: serrano-chilli or chilli 1, chopped-fine
  oil: 1 tbsp
  salt: 0.25 tsp
steps: { fry: 3, reduce: 3, scramble: 3 }
en:
  title: Huevos a la mexicana
  aka: [Mexican scrambled eggs]
  fry: "Soften {the onion+chilli} in {the oil} over a medium heat for {time}."
  reduce: "Add {the tomato} and cook for {time}, until the juice has gone."
  scramble: "Lightly beat {the egg} with {the salt}, pour in and fold for {time}, until just set."
  serve: "With {refried-beans} and warm {corn-tortilla}."
es:
  title: Huevos a la mexicana
  fry: "Sofríe {el onion+chilli} {time} en {el oil}, a fuego medio."
  reduce: "Añade {el tomato} y cocina {time}, hasta que se seque el jugo."
  scramble: "Bate ligeramente {el egg} con {el salt}, vierte la mezcla en la sartén y revuelve {time}, hasta que {egg=cuaje/cuajen}."
  serve: "Con {refried-beans} y {corn-tortilla} calientes."
pt:
  title: Ovos mexidos à mexicana
  fry: "Refogue {o onion+chilli} {no oil} em fogo médio por {time}."
  reduce: "Junte {o tomato} e cozinhe por {time}, até secar."
  scramble: "Bata de leve {o egg} com {o salt}, despeje na frigideira e mexa por {time}, até firmar."
  serve: "Com {refried-beans} e {corn-tortilla} quentes."
pt-PT:
  reduce: "Junte {o tomato} e cozinhe durante {time}, até o líquido evaporar."
  scramble: "Bata ligeiramente {o egg} com {o salt}, {egg=deite-o} na frigideira e mexa durante {time}, até {egg=prender/prenderem}."
fr:
  title: Œufs brouillés à la mexicaine
  fry: "Faites suer {le onion+chilli} {time} dans {le oil}, à feu moyen."
  reduce: "Ajoutez {le tomato} et cuisez {time}, jusqu'à évaporation du jus."
  scramble: "Battez légèrement {le egg} avec {le salt}, {egg=versez-le} dans la poêle et remuez {time}, jusqu'à ce {egg=qu'il soit pris}."
  serve: "Avec {du refried-beans} et {du corn-tortilla} chaudes."
de:
  title: Mexikanisches Rührei
  fry: "{Den onion+chilli} {im oil} bei mittlerer Hitze {time} dünsten."
  reduce: "{Den tomato} zugeben und {time} braten, bis der Saft verdampft ist."
  scramble: "{Den egg} mit {dem salt} leicht verquirlen, zugießen und unter Rühren {time} stocken lassen."
  serve: "Mit {refried-beans} und warmen {corn-tortilla}."
it:
  title: Uova strapazzate alla messicana
  fry: "Fate appassire {il onion+chilli} {nel oil} per {time}, a fuoco medio."
  reduce: "Unite {il tomato} e fate asciugare per {time}."
  scramble: "Sbattete appena {il egg} con {il salt}, {egg=versatelo} in padella e mescolate per {time}, finché il composto è rappreso."
  serve: "Con {refried-beans} e {corn-tortilla} calde."
