home: [JM, TT, GB]
family: curry
serves: 4
prep: 15
aka: [curry goat, curried goat]
items:
  meat: goat or lamb-shoulder 1 kg, core, chunks
  curry: curry-powder 3 tbsp, core
  onion: 1, chopped
  garlic: 4 clove, minor, crushed
  ginger: 20 g, minor, grated
  thyme: 5 sprig, minor
  allspice: 0.5 tsp, minor
  chilli: habanero or chilli 1, minor, whole
  potato: 300 g, peeled-diced
  oil: 3 tbsp
  water: 700 ml, hot
  salt: 1.25 tsp
steps: { marinate: 2h, brown: 10, simmer: 100, thicken: 25 }
en:
  title: "Jamaican curry goat"
  aka: [goat curry]
  marinate: "Rub {the meat} with {the garlic+ginger+allspice+salt}, plus most of {the curry}. Chill for at least {time}."
  brown: "Fry the remaining {curry} in {the oil} for a few seconds, until darker. Add the meat and brown over a medium-high heat for {time}."
  simmer: "Add {the onion+thyme+chilli+water}. Cover and simmer gently for {time}, topping up with water if needed."
  thicken: "Add {the potato} and cook uncovered for {time}, until the meat is tender and the gravy thick. Remove {the chilli}."
  tips: "Buy the meat on the bone for the richest gravy."
  serve: "With {rice}."
es:
  title: "Curry jamaicano de cabra"
  aka: [cabra al curry, chivo al curry]
  marinate: "Frota {el meat} con {el garlic+ginger+allspice+salt}, más la mayor parte {del curry}. Refrigera al menos {time}."
  brown: "Tuesta el resto {del curry} unos segundos en {el oil}. Añade la carne y dórala {time} a fuego medio-alto."
  simmer: "Agrega {el onion+thyme+chilli+water}. Tapa y cuece {time} a fuego suave, con más agua si hace falta."
  thicken: "Añade {el potato} y cuece {time} sin tapa, hasta que la carne esté tierna y la salsa, espesa. Retira {el chilli}."
  tips: "Si usas carne con hueso, la salsa queda más sabrosa."
  serve: "Con {rice}."
pt:
  title: "Cabrito à jamaicana"
  aka: [curry de cabrito, caril de cabrito]
  marinate: "Tempere {o meat} com a maior parte {do curry} e com {o garlic+ginger+allspice+salt}, esfregando bem. Leve à geladeira por pelo menos {time}."
  brown: "Toste o resto {do curry} {no oil} por alguns segundos. Junte a carne e doure por {time} em fogo médio-alto."
  simmer: "Acrescente {o onion+thyme+chilli+water}. Tampe e cozinhe em fogo baixo por {time}, repondo água se precisar."
  thicken: "Junte {o potato} e cozinhe sem tampa por {time}, até a carne ficar macia e o molho engrossar. Retire {o chilli}."
  tips: "Se usar carne com osso, o molho fica mais saboroso."
  serve: "Com {rice}."
pt-PT:
  brown: "Toste o resto {do curry} {no oil} durante alguns segundos. Junte a carne e aloure-a durante {time} em lume médio-forte."
  simmer: "Acrescente {o onion+thyme+chilli+water}. Tape e cozinhe em lume brando durante {time}, juntando mais água se for preciso."
  thicken: "Junte {o potato} e cozinhe sem tampa durante {time}, até a carne ficar tenra e o molho engrossar. Retire {o chilli}."
fr:
  title: "Curry de cabri jamaïcain"
  aka: [curry de chèvre, curry de cabri]
  marinate: "Frottez {le meat} avec {le garlic+ginger+allspice+salt}, ainsi que l'essentiel {du curry}. Laissez mariner au moins {time} au frais."
  brown: "Faites revenir le reste {du curry} quelques secondes dans {le oil}. Ajoutez la viande et faites-la dorer {time} à feu assez vif."
  simmer: "Ajoutez {le onion+thyme+chilli+water}. Couvrez et laissez mijoter {time}, en mouillant au besoin."
  thicken: "Ajoutez {le potato} et cuisez {time} à découvert, jusqu'à ce que la viande soit tendre et la sauce épaisse. Retirez {le chilli}."
  tips: "Choisissez des morceaux avec os : la sauce n'en sera que plus savoureuse."
  serve: "Avec {du rice}."
de:
  title: "Jamaikanisches Ziegencurry"
  aka: [Ziegencurry]
  marinate: "{Den meat} mit {dem garlic+ginger+allspice+salt} sowie dem Großteil {vom curry} einreiben. Mindestens {time} kalt stellen."
  brown: "Den Rest {vom curry} einige Sekunden {im oil} rösten. Das Fleisch zugeben und bei kräftiger Hitze {time} bräunen."
  simmer: "{Den onion+thyme+chilli+water} zufügen. Zugedeckt {time} sanft schmoren, bei Bedarf Wasser nachgießen."
  thicken: "{Den potato} zugeben und offen {time} köcheln, bis das Fleisch weich und die Sauce sämig ist. {Den chilli} entfernen."
  tips: "Am kräftigsten wird die Sauce, wenn man Fleisch mit Knochen verwendet."
  serve: "Mit {rice}."
it:
  title: "Curry di capra giamaicano"
  aka: [capra al curry]
  marinate: "Massaggiate {il meat} con {il garlic+ginger+allspice+salt}, unendo gran parte {del curry}. Lasciate almeno {time} in frigorifero."
  brown: "Tostate il resto {del curry} {nel oil} per pochi secondi. Unite la carne e rosolatela per {time} a fuoco vivace."
  simmer: "Aggiungete {il onion+thyme+chilli+water}. Coprite e fate sobbollire per {time}, unendo altra acqua se serve."
  thicken: "Unite {il potato} e cuocete per {time} senza coperchio, finché la carne è tenera e il sugo denso. Togliete {il chilli}."
  tips: "Se usate carne con l'osso, il sugo viene più saporito."
  serve: "Con {rice}."
