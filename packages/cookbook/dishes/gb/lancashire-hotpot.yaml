home: [GB]
family: casserole
serves: 4
prep: 20
aka: [Lancashire hotpot, Lancashire hot pot]
items:
  lamb: lamb-neck or lamb-shoulder 700 g, core, chunks
  potato: 800 g, core, peeled-sliced-thin
  onion: 2, sliced
  carrot: 2, optional, sliced
  flour: or cornstarch 1 tbsp, minor
  stock: 450 ml
  sauce: worcestershire-sauce 1 tbsp, optional
  butter: 40 g, melted
  salt: to-taste
steps: { heat-oven: 160C, brown: 8, soften: 5, layer: 90, crisp: "30, 200C" }
en:
  title: Lancashire hotpot
  brown: "Season {the lamb} with {salt} and brown in a flameproof casserole in half of {the butter} for {time}."
  soften: "Add {the onion+carrot} and soften for {time}. Stir in {the flour}, then gradually add {the stock+sauce}, scraping up the browned bits from the bottom."
  layer: "Overlap {the potato} on top like tiles and brush with the rest of {the butter}. Cover and bake for {time}."
  crisp: "Uncover and bake at {temp} for {time}, until the top is crisp and the meat tender."
  tips: "The liquid should stop just below the top layer, or the slices boil instead of crisping."
  serve: "With pickled {red-cabbage}."
es:
  title: Lancashire hotpot de cordero
  brown: "Sazona {el lamb} con {salt} y {lamb=dóralo} {time} en una cazuela con la mitad {del butter}."
  soften: "Agrega {el onion+carrot} y rehoga {time}. Añade {el flour} y, por último, {el stock+sauce}."
  layer: "Cubre el guiso con las láminas de {potato.sg}, superponiéndolas como tejas, y píntalas con el resto {del butter}. Tapa y hornea {time}."
  crisp: "Destapa y hornea {time} a {temp}, hasta que la superficie esté crujiente y la carne, tierna."
  tips: "El líquido debe quedar justo por debajo de las láminas de {potato.sg}; si las cubre, se cocerán en vez de dorarse."
  serve: "Con {red-cabbage} en vinagre."
pt:
  title: Hotpot de Lancashire
  brown: "Tempere {o lamb} com {salt} e doure por {time} em uma caçarola com metade {do butter}."
  soften: "Junte {o onion+carrot} e refogue por {time}. Polvilhe com {o flour}, mexa e acrescente {o stock+sauce}."
  layer: "Cubra com {o potato}, sobrepondo as fatias como escamas, e pincele com o restante {do butter}. Tampe e asse por {time}."
  crisp: "Destampe e asse a {temp} por {time}, até a cobertura ficar crocante e a carne macia."
  tips: "O líquido deve ficar logo abaixo da camada de {potato.pl}, senão as fatias cozinham em vez de dourar."
  serve: "Com {red-cabbage} em conserva."
pt-PT:
  brown: "Tempere {o lamb} com {salt} e {lamb=aloure-o} durante {time} numa caçarola, com metade {do butter}."
  crisp: "Destape e deixe assar a {temp} durante {time}, até a cobertura ficar estaladiça e a carne tenra."
  tips: "O líquido deve ficar logo abaixo da camada de {potato.pl}, senão as rodelas cozem em vez de alourarem."
fr:
  title: Hotpot du Lancashire
  brown: "Assaisonnez {le lamb} {de salt}. Dans une cocotte, faites dorer la viande {time} dans la moitié {du butter}."
  soften: "Ajoutez {le onion+carrot} et faites-les suer {time}. Saupoudrez {de flour}, puis versez {le stock+sauce}."
  layer: "Disposez {le potato} en écailles par-dessus et {potato=badigeonnez-le} du reste {de butter}. Couvrez et enfournez pour {time}."
  crisp: "Retirez le couvercle et poursuivez la cuisson {time} à {temp}, jusqu'à ce que le dessus soit croustillant et la viande tendre."
  tips: "Le liquide doit arriver juste sous {le potato}, sinon les rondelles bouilliront au lieu de dorer."
  serve: "Avec {du red-cabbage} au vinaigre."
de:
  title: Lancashire Hotpot
  brown: "Die Hälfte {vom butter} im Bräter erhitzen. {Den lamb} mit {salt} würzen und darin {time} anbraten."
  soften: "{Den onion+carrot} {time} mitbraten, {den flour} und zuletzt {den stock+sauce} einrühren."
  layer: "{Den potato} dachziegelartig darauflegen und mit dem restlichen Fett bestreichen. Zugedeckt {time} im Ofen schmoren."
  crisp: "Offen bei {temp} noch {time} backen, bis die oberste Schicht knusprig und das Fleisch zart ist."
  tips: "Die Flüssigkeit soll knapp unter der obersten Schicht enden, sonst kochen die Scheiben, statt zu bräunen."
  serve: "Mit sauer eingelegtem {red-cabbage}."
it:
  title: Hotpot del Lancashire
  brown: "Condite {il lamb} con {salt} e {lamb=rosolatelo} per {time} in casseruola con metà {del butter}."
  soften: "Fate appassire {il onion+carrot} per {time}, unite {il flour} e infine {il stock+sauce}."
  layer: "Coprite con {il potato} a fette sovrapposte e spennellate con il resto {del butter}. Infornate con il coperchio per {time}."
  crisp: "Togliete il coperchio e cuocete per {time} a {temp}, finché la superficie è croccante e la carne tenera."
  tips: "Il liquido deve arrivare appena sotto lo strato di {potato.pl} in superficie, altrimenti le fette si lessano invece di dorarsi."
  serve: "Con {red-cabbage} sott'aceto."
