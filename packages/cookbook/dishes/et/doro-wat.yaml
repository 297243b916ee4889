home: [ET, ER]
family: stew
classic: true
serves: 4
prep: 20
aka: [doro wat, doro wot]
items:
  chicken: chicken-drumstick or chicken-pieces 900 g, core, skinless
  onion: red-onion or onion 900 g, core, chopped-fine
  spice: berbere 4 tbsp, core
  fat: ghee or butter or oil 80 g, minor
  garlic: 5 clove, minor, crushed
  ginger: 20 g, minor, grated
  cardamom: 0.5 tsp, optional
  egg: 4, optional, hard-boiled
  water: 350 ml
  salt: 1.25 tsp
steps: { sweat: 40, fry: 15, simmer: 45, finish: 10 }
en:
  title: Doro wat
  aka: [Ethiopian chicken stew]
  sweat: "Cook {the onion} in a dry heavy pot over a medium-low heat for {time}, stirring often, until collapsed and light brown."
  fry: "Add {the fat+spice+garlic+ginger} and cook gently for {time}, adding a splash of water now and then, until dark red."
  simmer: "Slash {the chicken} and add with {the water+salt}. Cover and simmer for {time}, until tender."
  finish: "[Score {the egg} and add to the pot. ]Simmer uncovered for {time}, until thick and glossy.[ Stir in {the cardamom}.]"
  serve: "On injera, or with {rice}."
es:
  title: Doro wat
  aka: [pollo etíope]
  sweat: "Cocina {el onion} sin grasa en una olla gruesa {time} a fuego medio-bajo, removiendo a menudo, hasta formar una pasta dorada."
  fry: "Añade {el fat+spice+garlic+ginger} y sofríe {time} a fuego suave, agregando un chorrito de agua de vez en cuando, hasta que el sofrito se oscurezca."
  simmer: "Haz unos cortes {al chicken} y {chicken=agrégalo} junto con {el water+salt}. Tapa y cuece {time}, hasta que la carne esté tierna."
  finish: "[Pincha {el egg} y {egg=añádelo} a la olla. ]Cuece {time} sin tapa, hasta que la salsa espese y brille.[ Incorpora {el cardamom}.]"
  serve: "Sobre injera o con {rice}."
pt:
  title: Doro wat
  aka: [frango etíope]
  sweat: "Em uma panela de fundo grosso, cozinhe {o onion} sem gordura por {time}, em fogo baixo, mexendo com frequência, até {onion=ficar dourado} e {onion=começar/começarem} a se desmanchar."
  fry: "Junte {o fat+spice+garlic+ginger} e refogue por {time}, pingando um pouco de água de vez em quando, até o refogado escurecer."
  simmer: "Faça alguns cortes {no chicken} e {chicken=junte-o} à panela, com {o water+salt}. Tampe e cozinhe por {time}, até a carne ficar macia."
  finish: "[Faça furinhos {no egg} e {egg=junte-o} à panela. ]Cozinhe sem tampa por {time}, até o molho ficar espesso e brilhante.[ Acrescente {o cardamom} e mexa.]"
  serve: "Sobre injera ou com {rice}."
pt-PT:
  sweat: "Num tacho de fundo grosso, cozinhe {o onion} sem gordura durante {time}, em lume brando, mexendo com frequência, até {onion=ficar dourado} e {onion=começar/começarem} a desfazer-se."
  fry: "Junte {o fat+spice+garlic+ginger} e refogue durante {time}, deitando um pouco de água de vez em quando, até o refogado escurecer."
  simmer: "Faça alguns golpes {no chicken} e {chicken=junte-o} ao tacho, com {o water+salt}. Tape e cozinhe durante {time}, até a carne ficar tenra."
  finish: "[Faça furinhos {no egg} e {egg=junte-o} ao tacho. ]Cozinhe sem tampa durante {time}, até o molho ficar espesso e brilhante.[ Acrescente {o cardamom} e mexa.]"
fr:
  title: Doro wat
  aka: [poulet à l'éthiopienne]
  sweat: "Dans une cocotte, faites fondre {le onion} à sec {time} à feu moyen-doux, en remuant souvent, jusqu'à obtenir une compotée blonde."
  fry: "Ajoutez {le fat+spice+garlic+ginger} et laissez cuire {time} à feu doux, avec un peu d'eau, jusqu'à obtenir une couleur rouge sombre."
  simmer: "Entaillez {le chicken} et {chicken=ajoutez-le} avec {le water+salt}. Couvrez et laissez mijoter {time}, jusqu'à ce que la viande soit tendre."
  finish: "[Incisez {le egg} et {egg=plongez-le} dans la sauce. ]Faites réduire {time} à découvert, jusqu'à ce que la sauce soit épaisse.[ Ajoutez {le cardamom}.]"
  serve: "Sur une injera ou avec {du rice}."
de:
  title: Doro Wat
  aka: [äthiopischer Hühnereintopf]
  sweat: "{Den onion} ohne Fett im Schmortopf bei mäßiger Hitze {time} dünsten, bis ein hellbraunes Mus entsteht, dabei oft rühren."
  fry: "{Den fat+spice+garlic+ginger} zugeben und {time} sanft schmoren, bis die Masse dunkelrot ist, dabei ab und zu etwas Wasser angießen."
  simmer: "{Den chicken} einschneiden und mit {dem water+salt} zugeben. Zugedeckt {time} weich schmoren."
  finish: "[{Den egg} schälen, einritzen und in den Topf geben. ]Die Sauce offen {time} dick einkochen.[ {Den cardamom} einrühren.]"
  serve: "Auf Injera oder mit {rice}."
it:
  title: Doro wat
  aka: [zighinì di pollo, pollo all'etiope]
  sweat: "In una casseruola stufate {il onion} senza grassi per {time} a fuoco medio-basso, mescolando spesso, fino a ottenere una crema dorata."
  fry: "Unite {il fat+spice+garlic+ginger} e cuocete piano per {time}, aggiungendo poca acqua alla volta, fino a ottenere un colore rosso scuro."
  simmer: "Incidete {il chicken} e {chicken=aggiungetelo} insieme con {il water+salt}. Coprite e cuocete {time}, finché la carne è tenera."
  finish: "[Incidete {il egg} e {egg=immergetelo} nel sugo. ]Fate restringere {time} senza coperchio.[ Profumate con {il cardamom}.]"
  serve: "Su injera o con {rice}."
