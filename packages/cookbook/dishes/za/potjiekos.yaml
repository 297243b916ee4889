home: [ZA, NA]
family: stew
serves: 6
least: 4
prep: 20
aka: [potjiekos, potjie]
items:
  meat: lamb-neck or stewing-beef 1200 g, core, chunks
  onion: 2, chopped
  potato: new-potato 600 g, core
  carrot: 3, sliced-thick
  squash: butternut-squash 400 g, optional, peeled-chunks
  coriander: ground-coriander 2 tsp, minor
  wine: red-wine or stock 250 ml
  tomato: canned-tomato 400 g
  oil: 2 tbsp
  salt: 2 tsp
steps: { brown: 12 + 5, simmer: 90, layer: 50 }
en:
  title: Potjiekos
  brown: "Brown {the meat} in {the oil} in a cast-iron pot, over coals or on the hob, for {time}. Add {the onion+coriander+salt} and fry for {time2}."
  simmer: "Add {the wine+tomato}, cover and keep at the gentlest simmer for {time}."
  layer: "Layer {the carrot+potato+squash} on top in that order. Cover and cook for {time}, until tender. Do not stir until you serve."
  tips: "The stew should simmer so gently that you can barely hear it. If it starts to dry out, pour a little hot water down the inside of the pot."
es:
  title: Potjiekos
  brown: "Dora {el meat} en {el oil} {time} en una olla de hierro, sobre brasas o al fuego. Añade {el onion+coriander+salt} y rehoga {time2}."
  simmer: "Agrega {el wine+tomato}, tapa y cuece {time} a fuego mínimo."
  layer: "Coloca encima, por capas, {el carrot+potato+squash}. Tapa y cuece {time}, hasta que todo esté tierno. No remuevas hasta servir."
  tips: "Escucha la olla: apenas debe oírse el hervor. Si se seca, vierte un poco de agua caliente por el borde."
pt:
  title: Potjiekos
  brown: "Doure {o meat} {no oil} por {time} em uma panela de ferro, na brasa ou no fogão. Junte {o onion+coriander+salt} e refogue por {time2}."
  simmer: "Acrescente {o wine+tomato}, tampe e cozinhe em fogo mínimo por {time}."
  layer: "Disponha por cima, em camadas, {o carrot+potato+squash}. Tampe e cozinhe por {time}, até os legumes ficarem macios. Só mexa na hora de servir."
  tips: "Preste atenção ao som da panela: o ensopado deve apenas borbulhar de leve. Se começar a secar, junte um pouco de água quente pela lateral."
pt-PT:
  tips: "Preste atenção ao som da panela: o guisado deve apenas borbulhar ligeiramente. Se começar a secar, junte um pouco de água quente junto à parede da panela."
fr:
  title: Potjiekos
  brown: "Chauffez {le oil} dans une marmite en fonte, sur la braise ou sur la cuisinière, et faites-y dorer {le meat} {time}. Ajoutez {le onion+coriander+salt}, puis faites revenir {time2}."
  simmer: "Ajoutez {le wine+tomato}, couvrez et laissez à peine frémir {time}."
  layer: "Disposez dessus, en couches, {le carrot+potato+squash}. Couvrez et cuisez {time}, jusqu'à ce que tout soit tendre. Ne remuez qu'au moment de servir."
  tips: "Fiez-vous au bruit : le ragoût doit à peine frémir. S'il se dessèche, versez un peu d'eau chaude le long de la paroi de la marmite."
de:
  title: Potjiekos
  brown: "{Den meat} in einem Gusstopf über Glut oder auf dem Herd {time} {im oil} anbraten. {Den onion+coriander+salt} {time2} mitbraten."
  simmer: "{Den wine+tomato} zugeben und zugedeckt {time} ganz leise schmoren."
  layer: "{Den carrot+potato+squash} nacheinander daraufschichten und zugedeckt {time} weich garen. Erst beim Servieren umrühren."
  tips: "Der Eintopf soll nur ganz leise köcheln. Wird er zu trocken, am Rand etwas heißes Wasser angießen."
it:
  title: Potjiekos
  brown: "Rosolate {il meat} {nel oil} per {time} in una pentola di ghisa, sulla brace o sul fornello. Unite {il onion+coriander+salt} e cuocete per {time2}."
  simmer: "Aggiungete {il wine+tomato}, coprite e cuocete {time} al minimo."
  layer: "Disponete sopra, a strati, {il carrot+potato+squash}. Coprite e cuocete {time}, finché tutto è tenero. Mescolate solo al momento di servire."
  tips: "Ascoltate la pentola: deve appena borbottare. Se si asciuga, versate poca acqua calda lungo il bordo."
