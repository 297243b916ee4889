home: [IR]
family: stew
classic: true
serves: 4
difficulty: medium
prep: 25
aka: [ghormeh sabzi, qormeh sabzi, khoresh ghormeh sabzi]
items:
  meat: lamb-shoulder or stewing-beef 600 g, core, cubed
  parsley: 4 bunch, core, chopped-fine
  cilantro: 2 bunch, chopped-fine
  green: spring-onion 6, chopped-fine
  fenugreek: fenugreek-leaf 1 tbsp, minor
  beans: kidney-bean 240 g, drained-rinsed
  onion: 1, chopped-fine
  turmeric: 1 tsp, minor
  lime: lime-juice 4 tbsp, minor
  oil: 6 tbsp
  water: 800 ml
  salt: 1 tsp
steps: { brown: 8 + 5, herbs: 18, simmer: 2h, finish: 25 }
en:
  title: "Ghormeh sabzi"
  aka: [Persian herb stew]
  brown: "Fry {the onion} in a third of {the oil} for {time}, until golden. Add {the meat+turmeric} and brown for {time2}."
  herbs: "In a wide pan, fry {the parsley+cilantro+green} in the remaining oil over a medium heat for {time}, stirring, until dry and very dark green. Stir in {the fenugreek}."
  simmer: "Add the herbs and {the water} to the meat. Cover and simmer very gently for {time}, until tender."
  finish: "Add {the beans+lime+salt} and simmer for {time}, until the stew is thick and green-tinted oil rises to the surface."
  tips: "If you find dried Persian limes, pierce a few and simmer them in place of the juice."
  serve: "With {basmati-rice}."
es:
  title: "Ghormeh sabzi"
  aka: [guiso persa de hierbas]
  brown: "Dora {el onion} {time} en un tercio {del oil}. Añade {el meat+turmeric} y dora {time2}."
  herbs: "En una sartén amplia, sofríe {el parsley+cilantro+green} {time} en el resto del aceite, a fuego medio, hasta que las hierbas tomen un color verde muy oscuro. Agrega {el fenugreek}."
  simmer: "Añade las hierbas y {el water} a la carne. Tapa y cuece {time} a fuego muy suave, hasta que la carne esté tierna."
  finish: "Incorpora {el beans+lime+salt} y cuece {time}, hasta que el guiso espese y aparezca un aceite verde en la superficie."
  tips: "Si encuentras limu amani (un cítrico seco típico de Irán), pincha unos cuantos y cuécelos en el guiso para darle acidez."
  serve: "Con {basmati-rice}."
pt:
  title: "Ghormeh sabzi"
  aka: [ensopado persa de ervas]
  brown: "Doure {o onion} em um terço {do oil} por {time}. Junte {o meat+turmeric} e doure por {time2}."
  herbs: "Em uma frigideira larga, refogue {o parsley+cilantro+green} no resto do óleo por {time}, em fogo médio, até secar e escurecer bem. Misture {o fenugreek}."
  simmer: "Junte as ervas e {o water} à carne. Tampe e cozinhe em fogo bem baixo por {time}, até a carne ficar macia."
  finish: "Acrescente {o beans+lime+salt} e cozinhe por {time}, até engrossar e um óleo verde subir à superfície."
  tips: "Se encontrar limu amani, os limões secos iranianos, fure alguns e cozinhe-os com a carne, para dar acidez."
  serve: "Com {basmati-rice}."
fr:
  title: "Ghormeh sabzi"
  aka: [ragoût persan aux herbes]
  brown: "Faites dorer {le onion} {time} dans un tiers {du oil}. Ajoutez {le meat+turmeric}, puis laissez colorer {time2}."
  herbs: "Dans une grande poêle, faites revenir {le parsley+cilantro+green} {time} dans le reste d'huile, à feu moyen, jusqu'à ce que les herbes soient d'un vert très sombre. Ajoutez {le fenugreek}."
  simmer: "Versez les herbes et {le water} sur la viande. Couvrez et laissez mijoter {time} tout doucement, jusqu'à ce qu'elle soit tendre."
  finish: "Ajoutez {le beans+lime+salt}, puis poursuivez la cuisson {time}, jusqu'à ce qu'une huile verte remonte à la surface."
  tips: "Si vous trouvez des limou amani, ces petits agrumes séchés iraniens, percez-en quelques-uns et faites-les mijoter dans le ragoût à la place {du lime}."
  serve: "Avec {du basmati-rice}."
de:
  title: "Ghormeh Sabzi"
  aka: [persischer Kräutereintopf]
  brown: "{Den onion} in einem Drittel {vom oil} {time} goldgelb braten. {Den meat+turmeric} zugeben und {time2} bräunen."
  herbs: "{Den parsley+cilantro+green} in einer weiten Pfanne im übrigen Öl bei mittlerer Hitze {time} braten, bis die Kräuter dunkelgrün sind und ihre Flüssigkeit verdampft ist. {Den fenugreek} einrühren."
  simmer: "Die Kräuter und {den water} zum Fleisch geben. Zugedeckt {time} ganz sanft weich schmoren."
  finish: "{Den beans+lime+salt} zufügen und {time} köcheln, bis sich grünes Öl absetzt."
  tips: "Wer Limu Amani (getrocknete persische Zitrusfrüchte) bekommt, sticht einige davon an, kocht sie mit und lässt dafür {den lime} weg."
  serve: "Mit {basmati-rice}."
it:
  title: "Ghormeh sabzi"
  aka: [stufato persiano alle erbe]
  brown: "Dorate {il onion} per {time} in un terzo {del oil}. Unite {il meat+turmeric} e rosolate {time2}."
  herbs: "In un'ampia padella soffriggete {il parsley+cilantro+green} nell'olio rimasto per {time}, a fuoco medio, finché le erbe diventano di un verde scurissimo. Unite {il fenugreek}."
  simmer: "Aggiungete alla carne le erbe e {il water}. Coprite e cuocete pianissimo per {time}, finché la carne è tenera."
  finish: "Unite {il beans+lime+salt} e proseguite la cottura per {time}, finché in superficie affiora un velo di olio verde."
  tips: "Se trovate i limu amani, i lime essiccati persiani, bucatene qualcuno e cuoceteli nello stufato al posto del succo."
  serve: "Con {basmati-rice}."
