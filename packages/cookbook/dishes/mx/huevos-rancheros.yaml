home: [MX, US]
family: eggs
serves: 2
prep: 5
aka: [huevos rancheros]
items:
  egg: 4, core
  tortilla: corn-tortilla 4, core
  tomato: 3, core
  chilli: serrano-chilli or chilli 1
  onion: 40 g, minor, chopped-rough
  garlic: 1 clove, minor
  oil: 3 tbsp
  salt: 0.5 tsp
steps: { char: 10, sauce: 6, soften: "2, during", fry: 3 }
en:
  title: Huevos rancheros
  char: "Char {the tomato+chilli} in a dry pan for {time}, then blend roughly with {the onion+garlic+salt}."
  sauce: "Fry the sauce in a third of {the oil} for {time}, until darker and thick."
  soften: "In another pan, fry {the tortilla} in the remaining oil for a few seconds a side. Lay them on plates."
  fry: "Fry {the egg} in that pan for {time}, until the whites set[{?single}//, in batches if need be]. Slide onto {the tortilla} and spoon the sauce over."
  serve: "With {refried-beans}."
es:
  title: Huevos rancheros
  char: "Asa {el tomato+chilli} {time} en un comal o una sartén y tritura todo brevemente con {el onion+garlic+salt}."
  sauce: "Fríe la salsa {time} en un tercio {del oil}, hasta que oscurezca y espese."
  soften: "En otra sartén, pasa {el tortilla} por el resto del aceite caliente, unos segundos por lado, y ponlas en los platos."
  fry: "En la misma sartén, fríe {el egg} {time}, hasta que cuajen las claras[{?single}//, por tandas si hace falta]. {egg=Sírvelo} sobre las tortillas y {egg=báñalo} con la salsa."
  serve: "Con {refried-beans}."
pt:
  title: Huevos rancheros
  aka: [ovos rancheiros]
  char: "Toste {o tomato+chilli} em uma frigideira seca por {time} e triture rapidamente com {o onion+garlic+salt}."
  sauce: "Refogue o molho em um terço {do oil} por {time}, até escurecer e engrossar."
  soften: "Em outra frigideira, aqueça o restante do óleo e passe nele {o tortilla} por alguns segundos. Distribua pelos pratos."
  fry: "Na mesma frigideira, frite {o egg} por {time}, até a clara firmar[{?single}//, em levas, se precisar]. {egg=Coloque-o} sobre {o tortilla} e cubra com o molho."
  serve: "Com {refried-beans}."
pt-PT:
  char: "Toste {o tomato+chilli} numa frigideira sem gordura durante {time} e {tomato+chilli=triture-o} rapidamente com {o onion+garlic+salt}."
  soften: "Noutra frigideira, aqueça o resto do óleo e passe nele {o tortilla} durante alguns segundos. {tortilla=Distribua-o} pelos pratos."
  fry: "Na mesma frigideira, estrele {o egg} durante {time}, até a clara prender[{?single}//, em várias vezes, se for preciso]. {egg=Coloque-o} sobre {o tortilla} e cubra com o molho."
fr:
  title: Huevos rancheros
  aka: [œufs rancheros]
  char: "Faites griller {le tomato+chilli} à sec pendant {time}, puis mixez-les grossièrement avec {le onion+garlic+salt}."
  sauce: "Faites chauffer un tiers {du oil} dans une poêle, versez-y la sauce et laissez-la épaissir {time}."
  soften: "Dans une autre poêle, passez {le tortilla} quelques secondes dans le reste d'huile chaude et posez-les sur les assiettes."
  fry: "Dans la même poêle, faites cuire {le egg} au plat {time}, jusqu'à ce que le blanc soit pris[{?single}//, en plusieurs fois au besoin]. {egg=Déposez-le} sur {le tortilla} et nappez de sauce."
  serve: "Avec {du refried-beans}."
de:
  title: Huevos rancheros
  char: "{Den tomato+chilli} {time} ohne Fett rösten und mit {dem onion+garlic+salt} grob pürieren."
  sauce: "Die Sauce in einem Drittel {vom oil} {time} dick einkochen."
  soften: "{Den tortilla} in einer zweiten Pfanne wenige Sekunden durch das übrige heiße Öl ziehen und auf Teller legen."
  fry: "{Den egg} in derselben Pfanne {time} braten, bis das Eiweiß fest ist[{?single}//, bei Bedarf portionsweise]. Auf {den tortilla} setzen und die Sauce darübergeben."
  serve: "Mit {refried-beans}."
it:
  title: Huevos rancheros
  aka: [uova alla ranchera]
  char: "Abbrustolite {il tomato+chilli} in padella per {time} e frullate grossolanamente con {il onion+garlic+salt}."
  sauce: "Fate addensare la salsa {time} in un terzo {del oil}."
  soften: "In un'altra padella passate {il tortilla} per pochi secondi nel resto dell'olio caldo e mettetele nei piatti."
  fry: "Nella stessa padella friggete {il egg} per {time}, finché l'albume è rappreso[{?single}//, in più riprese se serve]. {egg=Adagiatelo} {sul tortilla} e {egg=copritelo} di salsa."
  serve: "Con {refried-beans}."
