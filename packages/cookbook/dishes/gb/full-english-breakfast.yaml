home: [GB, IE]
family: eggs
classic: true
serves: 2
prep: 3
aka: [full English, English breakfast, fry-up]
items:
  sausage: 220 g, core
  bacon: 4 slice, core, keep
  egg: 2, core
  mushroom: 120 g, optional, halved
  tomato: 2, optional, halved
  beans: baked-beans 200 g
  bread: sandwich-bread 2 slice, toasted
  oil: 1 tbsp
steps: { start: 8, more: 8, warm: "4, during", eggs: 3 }
en:
  title: Full English breakfast
  start: "Fry {the sausage} in half of {the oil} in a large frying pan over a medium heat for {time}, turning often."
  more: "Add {the bacon+mushroom+tomato} and fry for {time}, turning once, until browned and cooked through. Move to warm plates."
  warm: "Meanwhile, heat {the beans} gently in a small pan."
  eggs: "Fry {the egg} in the remaining oil for {time}, until the whites are set. Serve everything at once, with {the bread}."
  serve: "With {brown-sauce} and a pot of strong tea."
es:
  title: Desayuno inglés
  start: "Fríe {el sausage} con la mitad {del oil} en una sartén grande {time} a fuego medio, {sausage=dándole/dándoles} vueltas a menudo."
  more: "Añade {el bacon+mushroom+tomato} y cocina {time}, hasta que todo esté dorado y bien cocido. Repártelo en platos calientes."
  warm: "Mientras, calienta {el beans} a fuego suave."
  eggs: "Fríe {el egg} en el aceite restante {time}, hasta que cuaje la clara. Sirve todo enseguida con {el bread}."
  serve: "Con {brown-sauce} y un té bien cargado."
pt:
  title: Café da manhã inglês
  start: "Frite {o sausage} em metade {do oil}, em uma frigideira grande, por {time} em fogo médio, virando sempre."
  more: "Junte {o bacon+mushroom+tomato} e frite por {time}, até tudo dourar e cozinhar por dentro. Passe para pratos aquecidos."
  warm: "Enquanto isso, aqueça {o beans} em fogo baixo."
  eggs: "Frite {o egg} no óleo restante por {time}, até a clara firmar. Sirva tudo em seguida, com {o bread}."
  serve: "Com {brown-sauce} e um chá forte."
pt-PT: { title: Pequeno-almoço inglês, eggs: "Estrele {o egg} no óleo restante durante {time}, até a clara prender. Sirva tudo de imediato, com {o bread}." }
fr:
  title: Petit-déjeuner anglais
  aka: [breakfast anglais]
  start: "Faites revenir {le sausage} {time} à feu moyen dans une grande poêle avec la moitié {du oil}."
  more: "Ajoutez {le bacon+mushroom+tomato}, puis poursuivez la cuisson {time}, jusqu'à ce que tout soit doré et cuit à cœur. Réservez sur des assiettes chaudes."
  warm: "Pendant ce temps, réchauffez {le beans} à feu doux."
  eggs: "Faites cuire {le egg} au plat {time} dans le reste d'huile. Servez aussitôt avec {le bread}."
  serve: "Avec {du brown-sauce} et un thé bien fort."
de:
  title: Englisches Frühstück
  start: "{Den sausage} in einer großen Pfanne in etwas {oil} bei mittlerer Hitze {time} rundum anbraten."
  more: "{Den bacon+mushroom+tomato} zugeben und {time} braten, bis alles gebräunt und durchgegart ist. Auf warme Teller geben."
  warm: "Inzwischen {den beans} sanft erhitzen."
  eggs: "{Den egg} ins übrige Öl schlagen und {time} braten, bis das Weiße fest ist. Alles sofort mit {dem bread} servieren."
  serve: "Mit {brown-sauce} und kräftigem Tee."
it:
  title: Colazione all'inglese
  aka: [colazione inglese]
  start: "Rosolate {il sausage} con metà {del oil} in una padella ampia per {time} a fuoco medio."
  more: "Unite {il bacon+mushroom+tomato} e cuocete per {time}, finché tutto è dorato e ben cotto. Trasferite su piatti caldi."
  warm: "Intanto scaldate {il beans} a fuoco dolce."
  eggs: "Friggete {il egg} nell'olio rimasto per {time}, finché l'albume è rappreso. Servite subito con {il bread}."
  serve: "Con {brown-sauce} e un tè forte."
