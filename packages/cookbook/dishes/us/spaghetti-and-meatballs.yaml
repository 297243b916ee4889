home: [US, CA, GB, AU]
family: pasta
classic: true
serves: 4
prep: 8
aka: [spaghetti and meatballs]
items:
  meat: ground-meat 500 g, core
  breadcrumbs: 50 g
  milk: 80 ml, minor
  egg: 1
  parmesan: or grana-padano 40 g, optional, grated
  salt: 1 tsp
  oil: olive-oil 2 tbsp
  garlic: 3 clove, minor, chopped-fine
  tomato: canned-tomato or passata 800 g, core
  oregano: 1 tsp, optional
  spaghetti: or long-pasta 350 g, core
steps: { shape: 10, brown: 7, simmer: 25, boil-pasta: "15, during, of spaghetti", toss: 2 }
en:
  title: Spaghetti and meatballs
  aka: [spaghetti with meatballs]
  shape: "Moisten {the breadcrumbs} with {the milk}. Mix in {the meat+egg+parmesan}, then half of {the salt}, and roll into {4 cm} balls."
  brown: "Brown the meatballs in {the oil} in a wide pan over a medium-high heat for {time}, adding {the garlic} at the end."
  simmer: "Add {the tomato+oregano}, then the remaining {salt}. Partly cover and simmer for {time}, until the meatballs are cooked through."
  toss: "Toss {the spaghetti} with most of the sauce, then spoon the meatballs and the remaining sauce on top."
  tips: "Roll the meatballs with wet hands and a light touch to keep them tender."
es:
  title: "{spaghetti} con albóndigas"
  shape: "Humedece {el breadcrumbs} con {el milk}. Añade la mitad {del salt}, mezcla con {el meat+egg+parmesan} y forma albóndigas de {4 cm}."
  brown: "Dóralas en {el oil} {time} a fuego medio-alto, en una sartén amplia, y añade {el garlic} al final."
  simmer: "Agrega {el tomato+oregano} y después el resto {del salt}. Cuece {time} a fuego suave, con la sartén medio tapada, hasta que las albóndigas estén bien cocidas."
  toss: "Mezcla {el spaghetti} con casi toda la salsa y sirve por encima las albóndigas con la salsa restante."
  tips: "Forma las albóndigas con las manos mojadas y sin apretarlas."
pt:
  title: "{spaghetti} com almôndegas"
  aka: [macarrão com almôndegas]
  shape: "Umedeça {o breadcrumbs} com {o milk}. Junte {o meat+egg+parmesan}, tempere com metade {do salt} e misture. Molde almôndegas de {4 cm}."
  brown: "Doure-as {no oil} por {time}, em uma panela larga em fogo médio, juntando {o garlic} no final."
  simmer: "Acrescente {o tomato+oregano} e tempere com o restante {do salt}. Deixe em fogo baixo por {time}, até as almôndegas estarem bem cozidas."
  toss: "Misture {o spaghetti} com a maior parte do molho. Sirva com as almôndegas e o restante do molho por cima."
  tips: "Molde as almôndegas com as mãos molhadas e sem apertar."
pt-PT:
  brown: "Aloure-as {no oil} durante {time}, num tacho largo, em lume médio, juntando {o garlic} no final."
fr:
  title: Spaghettis aux boulettes
  shape: "Humectez {le breadcrumbs} avec {le milk}. Ajoutez {le meat+egg+parmesan}, puis la moitié {du salt}. Mélangez et façonnez des boulettes de {4 cm}."
  brown: "Faites-les dorer {time} dans {le oil} à feu assez vif, en ajoutant {le garlic} à la fin."
  simmer: "Ajoutez {le tomato+oregano}, puis le reste {du salt}. Laissez mijoter {time} à demi couvert, jusqu'à ce que les boulettes soient cuites à cœur."
  toss: "Mélangez {le spaghetti} à l'essentiel de la sauce, puis disposez dessus les boulettes et le reste de sauce."
  tips: "Roulez les boulettes avec les mains mouillées, sans tasser."
de:
  title: "Spaghetti mit {meatball.pl}"
  aka: [Spaghetti mit Hackbällchen, Spaghetti mit Fleischbällchen]
  shape: "{Den breadcrumbs} mit {dem milk} anfeuchten. Mit {dem meat+egg+parmesan} sowie der Hälfte {vom salt} mischen und zu {4 cm} großen Kugeln rollen."
  brown: "Die Kugeln in einer weiten Pfanne {im oil} {time} kräftig anbraten, zuletzt {den garlic} zugeben."
  simmer: "{Den tomato+oregano} sowie den Rest {vom salt} zufügen. Halb zugedeckt {time} köcheln, bis die Kugeln durchgegart sind."
  toss: "{Den spaghetti} mit dem Großteil der Sauce mischen und die übrige Sauce samt Bällchen daraufgeben."
  tips: "Die Bällchen mit nassen Händen und ohne Druck rollen."
it:
  title: Spaghetti con le polpette
  aka: [pasta con le polpette]
  shape: "Bagnate {il breadcrumbs} con {il milk}. Unite {il meat+egg+parmesan}, poi metà {del salt}, e formate palline di {4 cm}."
  brown: "Rosolatele {nel oil} per {time} a fuoco medio-alto, aggiungendo {il garlic} alla fine."
  simmer: "Unite {il tomato+oregano}, poi il resto {del salt}. Fate sobbollire per {time}, con il coperchio socchiuso, finché le polpette sono ben cotte."
  toss: "Condite {il spaghetti} con gran parte del sugo e disponete sopra le polpette con il sugo rimasto."
  tips: "Formate le polpette con le mani bagnate, senza comprimerle."
