home: [CL]
family: sandwich
classic: true
serves: 2
prep: 3
aka: [Barros Luco]
items:
  beef: thin-beef-steak 250 g, core
  cheese: gouda or havarti 120 g, core, sliced
  roll: bread-roll 2, core
  butter: 15 g, optional
  oil: 1 tbsp
  salt: to-taste
steps: { toast: 3, sear: 2, melt: 2 }
en:
  title: "Barros Luco (Chilean steak and cheese sandwich)"
  toast: "Split {the roll}[, spread with {the butter}] and toast cut side down in a frying pan."
  sear: "Sear {the beef} in {the oil} over a high heat for {time}, turning once, and season with {salt}."
  melt: "Stack the meat in the pan in one pile per sandwich and top with {the cheese}. Cover and cook for {time}, until melted, then fill {the roll} and serve hot."
  tips: "Add a spoonful of water to the pan before covering it: the steam speeds up the melting."
es:
  title: "Barros Luco"
  toast: "Abre {el roll}[, {roll=úntalo} con {el butter}] y {roll=tuéstalo} por dentro en una sartén."
  sear: "Dora {el beef} en {el oil} {time} a fuego fuerte, {beef=dándole/dándoles} la vuelta una vez, y {beef=sazónalo} con {salt}."
  melt: "Agrupa la carne en la sartén en una porción por sándwich, cúbrela con {el cheese} y tapa {time}, hasta que el queso se derrita. Rellena cada pan con una porción."
  tips: "Echa una cucharada de agua en la sartén antes de taparla: el vapor ayuda a derretir el queso."
pt:
  title: "Barros Luco"
  toast: "Abra {o roll}[, passe {o butter}] e toste por dentro em uma frigideira."
  sear: "Sele {o beef} {no oil} em fogo alto por {time}, virando uma vez, e tempere com {salt}."
  melt: "Na própria frigideira, empilhe a carne em porções, uma para cada sanduíche. Cubra com {o cheese} e tampe por {time}, até derreter. Recheie {o roll} com essas porções."
  tips: "Ponha uma colher de água na frigideira antes de tampar: o vapor ajuda a derreter {o cheese}."
pt-PT:
  toast: "Abra {o roll}[, {roll=barre-o} com {o butter}] e {roll=toste-o} do lado de dentro numa frigideira."
  melt: "Ainda na frigideira, divida a carne em montinhos, um para cada sanduíche. Cubra-os com {o cheese} e tape durante {time}, até derreter. Recheie {o roll} com a carne e o queijo."
fr:
  title: "Barros Luco"
  toast: "Ouvrez {le roll}[, {roll=tartinez-le} {de butter}] et {roll=faites-le} dorer à la poêle, côté mie."
  sear: "Saisissez {le beef} {time} dans {le oil} à feu vif, en retournant les tranches une fois, et assaisonnez {de salt}."
  melt: "Empilez les tranches de viande en autant de tas que de sandwichs, couvrez-les {de cheese} et laissez fondre {time} à couvert. Glissez chaque portion dans un pain."
  tips: "Versez une cuillerée d'eau dans la poêle avant de couvrir : {le cheese} fondra plus vite."
de:
  title: "Barros Luco"
  toast: "{Den roll} aufschneiden[, mit {dem butter} bestreichen] und in der Pfanne anrösten."
  sear: "{Den beef} {im oil} {time} scharf braten, einmal wenden und mit {salt} würzen."
  melt: "Pro Sandwich einen Stapel Fleisch bilden, {den cheese} auflegen und zugedeckt {time} schmelzen lassen. Die Stapel zwischen die Brötchenhälften legen."
  tips: "Gibt man vor dem Zudecken einen Löffel Wasser in die Pfanne, schmilzt der Käse schneller."
it:
  title: "Barros Luco"
  toast: "Aprite {il roll}[, {roll=spalmatelo} con {il butter}] e {roll=tostatelo} in padella dal lato della mollica."
  sear: "Scottate {il beef} {nel oil} per {time} a fuoco vivo, {beef=girandolo} una volta, e condite con {salt}."
  melt: "Formate un mucchietto di carne per porzione, unite {il cheese} e fate fondere {time} con il coperchio. Trasferite il tutto nel pane."
  tips: "Un cucchiaio d'acqua sotto il coperchio aiuta il formaggio a fondere."
