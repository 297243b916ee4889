home: [AR, UY, PY]
family: stew
classic: true
serves: 6
prep: 20
aka: [puchero, puchero criollo, puchero argentino]
items:
  beef: beef-shin 1400 g, core, bone-in, keep
  water: 3 l
  onion: 1, halved
  leek: 1, optional
  carrot: 3, halved
  corn: corn-cob 3, halved
  potato: 600 g, core, peeled
  sweet: sweet-potato 500 g, peeled-halved
  pumpkin: 600 g, chunks
  salt: 3 tsp
steps: { simmer: 100, veg: 15 + 25 }
en:
  title: "Puchero (Argentine boiled dinner)"
  simmer: "Bring {the water+salt} to the boil, add {the beef} and skim. Add {the onion+leek} and simmer half covered for {time}."
  veg: "Add {the carrot+corn+potato} and cook for {time}, then add {the sweet+pumpkin} and cook for {time2} more, until everything is tender. Lift the meat and vegetables onto a platter."
  tips: "Strain the liquid and cook {soup-pasta} in it for a first course."
  serve: "With {mustard} and a drizzle of oil."
es:
  title: "Puchero criollo"
  simmer: "Hierve {el water} con {el salt}, añade {el beef} y retira la espuma. Agrega {el onion+leek} y cocina {time} a fuego suave, con la olla medio tapada."
  veg: "Añade {el carrot+corn+potato}, con más agua caliente si hace falta para cubrirlo todo, y cocina {time}; agrega {el sweet+pumpkin} y cocina {time2} más, hasta que todo esté tierno. Pasa la carne y las verduras a una fuente."
  tips: "Cuela el caldo y cuece en él un puñado de {soup-pasta}: así tendrás también un primer plato."
  serve: "Con {mustard} y un hilo de aceite."
pt:
  title: "Puchero argentino"
  simmer: "Ferva {o water+salt}, junte {o beef} e retire a espuma. Acrescente {o onion+leek} e cozinhe em fogo baixo por {time}, com a tampa entreaberta."
  veg: "Junte {o carrot+corn+potato} e cozinhe por {time}; ponha {o sweet+pumpkin} e cozinhe por mais {time2}, até tudo amaciar. Passe para uma travessa."
  tips: "Coe o caldo, cozinhe nele um pouco de {soup-pasta} e sirva como entrada."
  serve: "Com {mustard} e um fio de óleo."
pt-PT:
  veg: "Junte {o carrot+corn+potato} e deixe cozer durante {time}; acrescente {o sweet+pumpkin} e coza durante mais {time2}, até estar tudo tenro. Passe para uma travessa."
  tips: "Coe o caldo, coza nele um punhado de {soup-pasta} e sirva-o como entrada."
fr:
  title: "Puchero (pot-au-feu argentin)"
  simmer: "Portez {le water+salt} à ébullition, plongez-y {le beef} et écumez. Ajoutez {le onion+leek} et laissez frémir {time} à demi couvert."
  veg: "Ajoutez {le carrot+corn+potato} et laissez cuire {time}. Ajoutez ensuite {le sweet+pumpkin}, puis poursuivez la cuisson {time2}, jusqu'à ce que tout soit tendre. Dressez la viande et les légumes sur un plat."
  tips: "Filtrez le bouillon et faites-y cuire {du soup-pasta} : vous le servirez en entrée."
  serve: "Avec {du mustard} et un filet d'huile."
de:
  title: "Puchero (argentinischer Suppentopf)"
  simmer: "{Den water} mit {dem salt} aufkochen, {den beef} hineinlegen und den Schaum abschöpfen. {Den onion+leek} zugeben und halb zugedeckt {time} köcheln lassen."
  veg: "{Den carrot+corn+potato} {time} mitkochen. Dann {den sweet+pumpkin} zugeben und weitere {time2} garen, bis alles weich ist. Fleisch und Gemüse auf einer Platte anrichten."
  tips: "Den Sud abseihen und mit {soup-pasta} vorweg servieren."
  serve: "Mit {mustard} und etwas Öl."
it:
  title: "Puchero (bollito argentino)"
  simmer: "Portate a bollore {il water+salt}, immergete {il beef} e schiumate. Unite {il onion+leek} e fate sobbollire con il coperchio socchiuso per {time}."
  veg: "Aggiungete {il carrot+corn+potato} e cuocete per {time}, poi unite {il sweet+pumpkin} e proseguite per altri {time2}, finché tutto è tenero. Disponete su un vassoio."
  tips: "Filtrate il brodo e cuocetevi {il soup-pasta}, da servire come primo."
  serve: "Con {mustard} e un filo d'olio."
