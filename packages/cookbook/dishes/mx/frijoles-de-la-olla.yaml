home: [MX]
family: beans
serves: 6
prep: 5
aka: [frijoles de la olla, frijoles de olla]
items:
  beans: dried-pinto-bean or dried-black-bean 500 g, core
  onion: 0.5, minor
  garlic: 2 clove, minor
  epazote: 1 sprig, optional
  oil: 1 tbsp
  water: 2 l
  salt: 2 tsp
steps: { soak: "8h, of beans", boil: 10, simmer: 75, season: 20 }
en:
  title: Frijoles de la olla
  aka: [Mexican pot beans]
  boil: "Put {the beans+onion+garlic+oil} in a pot with {the water} and boil hard for {time}."
  simmer: "Simmer, half covered, for {time}, until soft, adding hot water to keep everything covered."
  season: "Add {the salt+epazote} and simmer for {time}, until the broth has some body. Remove the aromatics."
  tips: "Freeze a few portions in their broth, ready to mash and fry another day."
es:
  title: Frijoles de la olla
  boil: "Pon {el beans+onion+garlic+oil} en una olla con {el water} y hierve {time} a fuego fuerte."
  simmer: "Cuece {time} a fuego suave, con la olla medio tapada, hasta que {el beans} {beans=esté tierno}. Añade agua caliente si {beans=queda/quedan} al descubierto."
  season: "Agrega {el salt+epazote} y cuece {time}, hasta que el caldo tome cuerpo. Retira {el onion+garlic+epazote}."
  tips: "Congela una parte con su caldo, para refreírla otro día."
pt:
  title: Feijão de panela mexicano
  boil: "Ponha {o beans+onion+garlic+oil} em uma panela com {o water} e ferva em fogo alto por {time}."
  simmer: "Cozinhe em fogo baixo por {time}, com a tampa entreaberta, até os grãos ficarem macios. Complete com água quente, se precisar."
  season: "Junte {o salt+epazote} e cozinhe por {time}, até o caldo encorpar. Retire {o onion+garlic+epazote}."
  tips: "Congele uma parte com o caldo, para amassar e refogar em outro dia."
pt-PT:
  title: "Feijão cozido à mexicana"
  simmer: "Deixe cozer em lume brando durante {time}, com a tampa entreaberta, até os grãos ficarem macios. Acrescente água quente, se for preciso."
  season: "Junte {o salt+epazote} e deixe cozer durante {time}, até o caldo engrossar. Retire {o onion+garlic+epazote}."
  tips: "Congele uma parte com o caldo, para esmagar e refogar noutro dia."
fr:
  title: Frijoles de la olla
  aka: [haricots mijotés à la mexicaine]
  boil: "Mettez {le beans+onion+garlic+oil} dans une marmite avec {le water} et faites bouillir {time} à gros bouillons."
  simmer: "Laissez mijoter {time} en couvrant à demi, jusqu'à ce que {le beans} {beans=soit tendre}. Rajoutez de l'eau chaude au besoin pour {beans=qu'il soit} toujours {beans=immergé}."
  season: "Ajoutez {le salt+epazote}, puis poursuivez la cuisson {time} pour épaissir le jus. Retirez les aromates."
  tips: "Congelez une partie {du beans} dans leur jus : vous en ferez une purée un autre jour."
de:
  title: Frijoles de la olla
  aka: [mexikanische Bohnen]
  boil: "{Den beans+onion+garlic+oil} mit {dem water} in einem Topf {time} sprudelnd kochen."
  simmer: "Halb zugedeckt {time} weich köcheln. Heißes Wasser nachgießen, damit alles bedeckt bleibt."
  season: "{Den salt+epazote} zugeben und alles {time} köcheln lassen, bis der Sud sämig ist. Zum Schluss {den onion+garlic+epazote} herausnehmen."
  tips: "Einen Teil {vom beans} mit etwas Sud einfrieren und später für Frijoles refritos zerstampfen und anbraten."
it:
  title: Frijoles de la olla
  aka: [fagioli in pentola alla messicana]
  boil: "Mettete {il beans+onion+garlic+oil} in pentola con {il water} e fate bollire {time} a fuoco vivo."
  simmer: "Fate sobbollire per {time} con il coperchio socchiuso, finché i legumi sono teneri. Se serve, aggiungete acqua calda perché restino sempre coperti."
  season: "Unite {il salt+epazote} e cuocete {time}, finché il brodo prende corpo. Togliete gli aromi."
  tips: "Congelate una parte dei fagioli nel loro brodo: potrete poi schiacciarli e ripassarli in padella."
