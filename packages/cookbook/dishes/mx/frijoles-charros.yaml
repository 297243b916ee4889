home: [MX]
family: beans
classic: true
serves: 4
prep: 8
aka: [frijoles charros]
items:
  bacon: 120 g, core, diced
  chorizo: fresh-chorizo 150 g, crumbled
  sausage: frankfurter 2, optional, sliced
  onion: 1, chopped
  tomato: 2, chopped
  chilli: serrano-chilli or jalapeno 1, minor, sliced
  beans: pinto-bean 720 g, core, drained
  water: 500 ml
  cilantro: 1 handful, optional, chopped
  salt: to-taste
steps: { fry: 7 + 4, simmer: 11 }
en:
  title: "Frijoles charros"
  aka: [charro beans]
  fry: "Fry {the bacon+chorizo+sausage} in a large pot over a medium heat for {time}, until browned and cooked through. Add {the onion+tomato+chilli} and cook for {time2}."
  simmer: "Add {the beans+water} and simmer for {time}; the dish should stay soupy. Finish with {salt+cilantro}."
  tips: "Mash a few of the beans to give the broth body."
es:
  title: "Frijoles charros"
  fry: "Fríe {el bacon+chorizo+sausage} {time}, hasta que todo esté dorado y bien cocido. Añade {el onion+tomato+chilli} y sofríe {time2}."
  simmer: "Agrega {el beans+water} y cuece {time}; el guiso debe quedar caldoso. Sazona con {salt}[ y añade {el cilantro}]."
  tips: "Machaca una cucharada de {beans} para darle más cuerpo al caldo."
pt:
  title: "Feijão charro"
  fry: "Frite {o bacon+chorizo+sausage} por {time}, até tudo ficar dourado e bem cozido. Junte {o onion+tomato+chilli} e refogue por {time2}."
  simmer: "Acrescente {o beans+water} e cozinhe por {time}, sem deixar o caldo secar. Finalize com {salt+cilantro}."
  tips: "Amasse uma colherada dos grãos para encorpar o caldo."
pt-PT:
  tips: "Esmague uma colherada dos grãos para engrossar o caldo."
fr:
  title: "Frijoles charros"
  fry: "Faites rissoler {le bacon+chorizo+sausage} {time}, jusqu'à ce que tout soit cuit à cœur. Ajoutez {le onion+tomato+chilli} et poursuivez la cuisson {time2}."
  simmer: "Ajoutez {le beans+water}, puis laissez mijoter {time}, en veillant à ce qu'il reste du bouillon. Pour finir, ajoutez {du salt+cilantro}."
  tips: "Écrasez une cuillerée {de beans} pour épaissir le bouillon."
de:
  title: "Frijoles charros"
  fry: "{Den bacon+chorizo+sausage} {time} braten, bis alles gebräunt und durchgegart ist. {Den onion+tomato+chilli} {time2} mitbraten."
  simmer: "{Den beans+water} zugeben und {time} köcheln lassen, der Eintopf soll suppig bleiben. Mit {salt+cilantro} abschmecken."
  tips: "Einen Löffel Bohnen zerdrücken, das bindet den Eintopf."
it:
  title: "Frijoles charros"
  fry: "Rosolate {il bacon+chorizo+sausage} per {time}, finché tutto è ben cotto. Unite {il onion+tomato+chilli} e cuocete per {time2}."
  simmer: "Aggiungete {il beans+water} e fate sobbollire per {time}, senza far asciugare il brodo. Completate con {salt+cilantro}."
  tips: "Schiacciate un cucchiaio di legumi per dare corpo al brodo."
