home: [CO, VE]
family: scrambled-eggs
serves: 2
prep: 5
aka: [huevos pericos, perico, perico venezolano]
items:
  egg: 4, core
  tomato: 1, core, diced-small
  scallion: spring-onion or onion 2, chopped-fine
  butter: 15 g, minor
  salt: 0.25 tsp
steps: { soften: 5, scramble: 2-3 }
en:
  title: Huevos pericos
  aka: [Colombian scrambled eggs]
  soften: "Melt {the butter} over a medium heat and cook {the scallion+tomato} for {time}, until soft and no longer watery."
  scramble: "Beat {the egg} lightly with {the salt}, pour in and stir over a low heat for {time}, until just set."
  serve: "With a hot arepa."
es:
  title: Huevos pericos
  soften: "Derrite {el butter} en una sartén a fuego medio y sofríe {el scallion+tomato} {time}, hasta que se evapore el jugo."
  scramble: "Bate un poco {el egg} con {el salt}, vierte la mezcla en la sartén y revuelve {time} a fuego bajo, hasta que {egg=cuaje/cuajen} sin secarse."
  serve: "Con una arepa caliente."
pt:
  title: Huevos pericos
  aka: [ovos mexidos colombianos]
  soften: "Derreta {o butter} em fogo médio e refogue {o scallion+tomato} por {time}, até o líquido secar."
  scramble: "Bata de leve {o egg} com {o salt}, despeje sobre o refogado e mexa em fogo baixo por {time}, só até {egg=firmar/firmarem}."
  serve: "Com uma arepa quente."
pt-PT:
  scramble: "Bata ligeiramente {o egg} com {o salt}, {egg=deite-o} sobre o refogado e mexa em lume brando durante {time}, só até {egg=prender/prenderem}."
fr:
  title: Huevos pericos
  aka: [œufs brouillés colombiens]
  soften: "Faites fondre {le butter} à feu moyen et cuisez {le scallion+tomato} {time}, jusqu'à évaporation du jus."
  scramble: "Battez légèrement {le egg} avec {le salt}, versez-les dans la poêle et remuez {time} à feu doux, jusqu'à ce qu'ils soient tout juste pris."
  serve: "Avec une arepa chaude."
de:
  title: Huevos pericos
  aka: [kolumbianisches Rührei]
  soften: "{Den butter} bei mittlerer Hitze zerlassen und {den scallion+tomato} {time} dünsten, bis der Saft verdampft ist."
  scramble: "{Den egg} mit {dem salt} leicht verquirlen, zugießen und bei milder Hitze {time} unter Rühren stocken lassen."
  serve: "Mit einer heißen Arepa."
it:
  title: Huevos pericos
  aka: [uova strapazzate colombiane]
  soften: "Sciogliete {il butter} a fuoco medio e cuocete {il scallion+tomato} per {time}, finché il liquido si asciuga."
  scramble: "Sbattete appena {il egg} con {il salt}, versate in padella e mescolate per {time} a fuoco basso, finché {egg=si rapprende/rapprendono}."
  serve: "Con un'arepa calda."
