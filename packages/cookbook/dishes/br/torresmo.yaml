home: [BR, PT]
family: snack
classic: true
serves: 6
prep: 10
aka: [torresmo, torresmos]
items:
  pork: pork-belly 1 kg, core, cubed, patted-dry
  salt: 1.5 tsp
  fat: lard or oil 200 g, minor
steps: { render: 35-40, cool: 30, crisp: "3-4, 200C" }
en:
  title: Torresmo (Brazilian crackling)
  render: "Leaving the skin on, rub {the pork} with {the salt}. Cook with {the fat} in a deep pot over a medium-low heat for {time}, stirring now and then, until pale gold and cooked through."
  cool: "Lift out and leave to cool and dry for {time}."
  crisp: "Heat the fat to {temp} and fry the pieces in small batches for {time}, until the skin puffs up. The fat will spit, so use a splatter guard and stand back. Drain well."
es:
  title: Torresmo brasileño
  render: "Frota {el pork} con {el salt}, sin quitar la piel. {pork=Cocínalo} con {el fat} en una olla honda {time} a fuego medio-bajo, removiendo de vez en cuando, hasta que la carne esté bien hecha y apenas dorada."
  cool: "Saca los trozos y déjalos enfriar y secar {time}."
  crisp: "Calienta la grasa a {temp} y fríe los trozos en tandas pequeñas {time}, hasta que la piel se infle. La grasa salta mucho, así que usa una tapa antisalpicaduras y no te acerques demasiado. Sácalos y escúrrelos."
pt:
  title: Torresmo pururuca
  aka: [torresmo mineiro]
  render: "Tempere {o pork} com {o salt}, sem tirar a pele. Cozinhe com {o fat} em uma panela funda por {time} em fogo baixo, mexendo de vez em quando, até a carne ficar cozida por dentro e começar a dourar."
  cool: "Retire os torresmos e deixe-os esfriar e secar por {time}."
  crisp: "Aqueça a gordura a {temp} e frite os torresmos aos poucos por {time}, até a pele inchar e formar bolhas. A gordura espirra muito: use uma tela antirrespingos e mantenha distância. Escorra."
pt-PT: { title: Torresmos estaladiços, render: "Tempere {o pork} com {o salt}, sem tirar a pele. {pork=Cozinhe-o} com {o fat} numa panela funda durante {time} em lume brando, mexendo de vez em quando, até a carne ficar cozinhada por dentro e começar a dourar.", crisp: "Aqueça a gordura a {temp} e frite os torresmos aos poucos durante {time}, até a pele inchar e formar bolhas. A gordura salpica muito: use uma rede antissalpicos e mantenha alguma distância. Escorra-os." }
fr:
  title: Torresmo (grattons brésiliens)
  render: "Frottez {le pork} avec {le salt}, sans retirer la couenne. Dans une marmite, faites cuire la viande {time} à feu assez doux avec {le fat}, en remuant de temps en temps, jusqu'à ce qu'elle soit légèrement dorée et cuite à cœur."
  cool: "Sortez les morceaux de viande et laissez-les refroidir et sécher {time}."
  crisp: "Faites chauffer la graisse à {temp} et faites-y frire les morceaux de viande {time}, par petites quantités, jusqu'à ce que la couenne soit soufflée. Protégez-vous des éclaboussures avec une grille anti-projections. Égouttez les grattons."
de:
  title: Brasilianischer Torresmo
  render: "{Den pork} samt Haut mit {dem salt} einreiben. Mit {dem fat} in einem hohen Topf bei mäßiger Hitze {time} auslassen und ab und zu rühren, bis die Stücke goldgelb und durchgegart sind."
  cool: "Die Würfel herausheben und {time} abkühlen und trocknen lassen."
  crisp: "Das Fett auf {temp} erhitzen und die Würfel portionsweise {time} frittieren, bis die Schwarte Blasen wirft. Dabei einen Spritzschutz auflegen und Abstand halten. Die Würfel abtropfen lassen."
it:
  title: Torresmo (ciccioli brasiliani)
  render: "Strofinate {il pork} con {il salt}, senza togliere la cotenna. Cuocete i pezzi con {il fat} in una pentola alta per {time} a fuoco medio-basso, mescolando ogni tanto, finché la carne è ben cotta e appena dorata."
  cool: "Prelevate i pezzi e lasciateli raffreddare e asciugare {time}."
  crisp: "Portate il grasso a {temp} e friggete pochi pezzi alla volta per {time}, finché la cotenna si gonfia. Usate un paraschizzi e state a distanza. Scolate."
