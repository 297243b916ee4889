home: [FR]
family: braise
classic: true
serves: 6
prep: 15
aka: [choucroute garnie, choucroute alsacienne]
items:
  kraut: sauerkraut 1500 g, core, drained-rinsed
  pork: smoked-pork-loin or gammon 600 g
  smoked: smoked-sausage 300 g, core
  frankfurter: 6
  onion: 1, sliced
  fat: goose-fat or lard or oil 2 tbsp, minor
  wine: white-wine 400 ml
  juniper: juniper-berry 1 tsp, minor
  potato: 900 g, peeled
steps: { layer: 8, braise: 75, add: 35, warm: 8 }
en:
  title: "Choucroute garnie"
  layer: "Soften {the onion} in {the fat} in a large, heavy pot. Add {the kraut+juniper} and bury {the pork} in the middle."
  braise: "Add {the wine} and a good splash of water. Cover and simmer for {time}."
  add: "Lay {the smoked+potato} on top and cook covered for {time}, until everything is tender and cooked through."
  warm: "Warm {the frankfurter} in barely simmering water for {time}. Slice the meats and pile everything on a platter."
  tips: "Do not add salt: the meats are salty enough."
es:
  title: "Chucrut alsaciano con carnes"
  layer: "Rehoga {el onion} en {el fat} en una olla grande. Añade {el kraut+juniper} y hunde {el pork} en el centro."
  braise: "Vierte {el wine} y dos vasos de agua. Tapa y cocina {time} a fuego suave."
  add: "Pon encima {el smoked+potato} y cocina tapado {time}, hasta que todo esté tierno y bien cocido."
  warm: "Calienta {el frankfurter} {time} en agua sin que hierva. Corta las carnes y sirve todo en una fuente."
  tips: "No añadas sal: basta con la de las carnes."
pt:
  title: "Chucrute à alsaciana"
  layer: "Refogue {o onion} {no fat} em uma panela grande. Junte {o kraut+juniper} e acomode {o pork} no meio."
  braise: "Regue com {o wine} e dois copos de água. Tampe e cozinhe em fogo baixo por {time}."
  add: "Ponha por cima {o smoked+potato} e cozinhe tampado por {time}, até tudo ficar macio e bem cozido."
  warm: "Aqueça {o frankfurter} por {time} em água bem quente, sem deixar ferver. Fatie as carnes e sirva tudo em uma travessa."
  tips: "Não salgue: o sal das carnes já basta."
pt-PT:
  layer: "Refogue {o onion} {no fat} numa panela grande. Junte {o kraut+juniper} e coloque {o pork} no meio."
  add: "Ponha por cima {o smoked+potato} e deixe cozer, com a panela tapada, durante {time}, até tudo ficar macio e bem cozido."
  warm: "Aqueça {o frankfurter} durante {time} em água bem quente, sem deixar ferver. Corte as carnes em fatias e sirva tudo numa travessa."
  tips: "Não junte sal: o das carnes já basta."
fr:
  title: "Choucroute garnie"
  aka: [choucroute]
  layer: "Dans une grande cocotte, faites fondre {le onion} dans {le fat}. Ajoutez {le kraut+juniper}, puis enfouissez {le pork} au centre."
  braise: "Mouillez avec {le wine} et deux verres d'eau. Couvrez et laissez mijoter {time}."
  add: "Posez par-dessus {le smoked+potato}, puis poursuivez la cuisson {time} à couvert, jusqu'à ce que tout soit tendre et cuit à cœur."
  warm: "Pochez {le frankfurter} {time} à l'eau frémissante. Tranchez les viandes et dressez le tout sur un grand plat."
  tips: "Inutile de saler : les viandes sont déjà bien salées."
de:
  title: "Elsässer Sauerkrautplatte"
  layer: "{Den onion} in einem Bräter {im fat} andünsten. {Den kraut+juniper} zugeben und {den pork} in die Mitte betten."
  braise: "{Den wine} und zwei Gläser Wasser angießen. Zugedeckt {time} schmoren."
  add: "{Den smoked+potato} darauflegen und zugedeckt {time} garen, bis alles weich und durchgegart ist."
  warm: "{Den frankfurter} {time} in heißem Wasser ziehen lassen. Das Fleisch aufschneiden und alles auf einer Platte anrichten."
  tips: "Nicht salzen, das Fleisch würzt genug."
it:
  title: "Choucroute alsaziana"
  layer: "Fate appassire {il onion} {nel fat} in una casseruola. Unite {il kraut+juniper} e affondate {il pork} al centro."
  braise: "Bagnate con {il wine} e due bicchieri d'acqua. Coprite e fate sobbollire per {time}."
  add: "Adagiate sopra {il smoked+potato} e cuocete con il coperchio per {time}, finché tutto è tenero e ben cotto."
  warm: "Scaldate {il frankfurter} per {time} in acqua che sobbolle appena. Affettate le carni e servite su un vassoio."
  tips: "Non salate: le carni sono già abbastanza saporite."
