home: [PE]
family: sauce
serves: 4
prep: 8
aka: [sarza criolla, salsa criolla peruana, zarza criolla, salsa criolla]
items:
  onion: red-onion 2, core, sliced-thin
  lime: 3, core
  chilli: aji-limo or chilli 1, minor, strips
  cilantro: 4 sprig, minor, chopped
  oil: 1 tbsp
  salt: 0.5 tsp
steps: { crisp: 5, dress: 2 }
en:
  title: Sarza criolla
  aka: [Peruvian onion relish]
  crisp: "Soak {the onion} in very cold water for {time}, then drain and dry well."
  dress: "Toss with {the salt+chilli+cilantro+oil}, squeeze {the lime} over the top and serve while crunchy."
  tips: "Slice from root to tip rather than into rings so that the slivers stay crisp."
es:
  title: Sarza criolla
  crisp: "Deja {el onion} {time} en agua muy fría; después, {onion=escúrrelo} y {onion=sécalo} bien."
  dress: "{onion=Mézclalo} con {el salt+chilli+cilantro+oil}, exprime encima {el lime} y sirve enseguida."
  tips: "Corta {el onion} a lo largo, de la raíz a la punta, para que {onion=quede/queden} {onion=crujiente}."
pt:
  title: Sarza criolla
  crisp: "Deixe {o onion} em água bem gelada por {time}, escorra e seque."
  dress: "Misture {o onion} com {o salt+chilli+cilantro+oil}. Esprema {o lime} por cima e sirva em seguida."
  tips: "Corte {o onion} no sentido do comprimento, para as fatias ficarem crocantes."
pt-PT:
  crisp: "Deixe {o onion} em água bem gelada durante {time}, {onion=escorra-o} e {onion=seque-o}."
  dress: "Misture {o onion} com {o salt+chilli+cilantro+oil}. Esprema {o lime} por cima e sirva de imediato."
fr:
  title: Sarza criolla
  crisp: "Plongez {le onion} {time} dans de l'eau très froide, puis {onion=égouttez-le} et {onion=séchez-le}."
  dress: "{onion=Mélangez-le} avec {le salt+chilli+cilantro+oil}, pressez {le lime} par-dessus et servez aussitôt."
  tips: "Émincez {le onion} de la racine à la pointe : les lamelles resteront plus croquantes."
de:
  title: Sarza criolla
  crisp: "{Den onion} {time} in sehr kaltes Wasser legen, abgießen und trocken tupfen."
  dress: "Mit {dem salt+chilli+cilantro+oil} mischen, {den lime} darüber auspressen und gleich servieren."
  tips: "{Den onion} längs von der Wurzel zur Spitze schneiden, dann bleiben die Streifen knackig."
it:
  title: Sarza criolla
  crisp: "Lasciate {il onion} in acqua molto fredda per {time}, poi {onion=scolatelo} e {onion=asciugatelo}."
  dress: "{onion=Mescolatelo} con {il salt+chilli+cilantro+oil}, spremetevi sopra {il lime} e servite subito."
  tips: "Affettate {il onion} per il lungo, dalla radice alla punta: le fette restano più croccanti."
