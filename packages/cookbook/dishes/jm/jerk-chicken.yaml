home: [JM, GB]
family: grill
classic: true
serves: 4
prep: 15
aka: [jerk chicken, jerk]
items:
  chicken: chicken-leg or chicken-pieces 1.2 kg, core
  chilli: habanero or chilli 2, core, seeded
  allspice: 1 tbsp, core
  green: spring-onion 6, chopped
  garlic: 4 clove, minor
  ginger: 20 g, minor, chopped
  thyme: 6 sprig, minor, leaves
  soy: soy-sauce 2 tbsp, minor
  lime: lime-juice 3 tbsp, minor
  sugar: brown-sugar 1.5 tbsp, minor
  oil: 2 tbsp
  salt: 1 tsp
steps: { marinate: 8h, heat-oven: 190C, roast: 40, char: 6 + 5 }
en:
  title: "Jamaican jerk chicken"
  marinate: "Blend {the chilli+allspice+green+garlic+ginger+thyme+soy+lime+sugar+oil+salt} to a paste. Slash {the chicken}, rub the paste in, wearing gloves, and chill for at least {time}."
  roast: "Arrange the pieces skin side up in a roasting tin and roast for {time}, basting once, until cooked through at the bone."
  char: "Finish over hot coals or under a hot grill for {time}, until blackened in places. Rest for {time2}."
  tips: "For the full Jamaican heat, leave the seeds in when you make the marinade."
  serve: "With {rice} and fried {plantain.sg}."
es:
  title: "Pollo jerk jamaicano"
  aka: [pollo jerk, pollo jamaicano]
  marinate: "Tritura {el chilli+allspice+green+garlic+ginger+thyme+soy+lime+sugar+oil+salt}. Haz unos cortes en {el chicken}, ponte guantes, unta la carne con la pasta y refrigera al menos {time}."
  roast: "Asa {el chicken} {time} con la piel hacia arriba, {chicken=bañándolo} una vez con su jugo, hasta que la carne esté bien hecha junto al hueso."
  char: "Termina de asar la carne {time} a la brasa o bajo el gratinador, hasta que tenga algunas zonas muy tostadas. Déjala reposar {time2}."
  tips: "No quites las semillas {del chilli} si quieres que el plato pique tanto como en Jamaica."
  serve: "Con {rice} y {plantain.sg} frito."
pt:
  title: "Frango jerk jamaicano"
  aka: [frango jerk, frango jamaicano]
  marinate: "Triture {o chilli+allspice+green+garlic+ginger+thyme+soy+lime+sugar+oil+salt} até obter uma pasta. Faça cortes {no chicken} e, usando luvas, esfregue a pasta na carne. Leve à geladeira por pelo menos {time}."
  roast: "Asse {o chicken} com a pele para cima por {time}, regando uma vez com o líquido da assadeira, até a carne ficar bem cozida junto ao osso."
  char: "Termine na brasa ou sob o grill por {time}, até chamuscar em alguns pontos. Deixe descansar por {time2}."
  tips: "Se quiser o prato tão picante quanto na Jamaica, não retire as sementes {do chilli}."
  serve: "Com {rice} e {plantain.sg} frita."
pt-PT:
  char: "Termine nas brasas ou sob o grill do forno durante {time}, até a pele ficar tostada aqui e ali. Deixe repousar durante {time2}."
  tips: "Se quiser o prato tão picante como na Jamaica, não retire as sementes {do chilli}."
fr:
  title: "Poulet jerk"
  aka: [poulet jamaïcain]
  marinate: "Mixez {le chilli+allspice+green+garlic+ginger+thyme+soy+lime+sugar+oil+salt} pour obtenir une pâte. Entaillez {le chicken}, enfilez des gants pour {chicken|le|la|les|les} frotter avec cette pâte et laissez mariner au moins {time} au frais."
  roast: "Faites rôtir la viande {time}, côté peau vers le haut, en l'arrosant une fois : elle doit être cuite jusqu'à l'os."
  char: "Terminez la cuisson pendant {time} sur la braise ou sous le gril, jusqu'à ce que la peau noircisse par endroits. Laissez reposer {time2}."
  tips: "Pour retrouver tout le piquant de la version jamaïcaine, n'épépinez pas {le chilli}."
  serve: "Avec {du rice} et {du plantain} à la poêle."
de:
  title: "Jamaikanisches Jerk Chicken"
  aka: [Jerk-Hähnchen]
  marinate: "{Den chilli+allspice+green+garlic+ginger+thyme+soy+lime+sugar+oil+salt} zu einer Paste mixen. {Den chicken} mehrmals einschneiden, mit der Paste einreiben (dabei Handschuhe tragen) und mindestens {time} kalt stellen."
  roast: "Das Fleisch mit der Haut nach oben {time} braten, bis es am Knochen durchgegart ist, dabei einmal begießen."
  char: "Das Fleisch über der Glut oder unter dem heißen Grill {time} rösten, bis es stellenweise dunkel wird. {time2} ruhen lassen."
  tips: "Wer es so scharf wie auf Jamaika mag, entkernt {den chilli} nicht."
  serve: "Mit {rice} und {plantain} aus der Pfanne."
it:
  title: "Pollo jerk giamaicano"
  aka: [pollo jerk]
  marinate: "Frullate {il chilli+allspice+green+garlic+ginger+thyme+soy+lime+sugar+oil+salt}. Incidete {il chicken}, {chicken=massaggiatelo} con il composto usando i guanti e fate marinare almeno {time} in frigorifero."
  roast: "Infornate {il chicken} con la pelle verso l'alto per {time}, {chicken=irrorandolo} una volta con il fondo di cottura, finché la carne è cotta fino all'osso."
  char: "Completate la cottura sulla brace o sotto il grill per {time}, finché la pelle è abbrustolita qua e là. Fate riposare {time2}."
  tips: "Per un piatto piccante come in Giamaica, non togliete i semi {al chilli}."
  serve: "Con {rice} e {plantain.sg} fritto."
