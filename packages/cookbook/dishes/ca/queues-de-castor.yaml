home: [CA]
family: doughnut
serves: 8
prep: 5
aka: [queues de castor, beaver tails, beavertails, queue de castor]
items:
  flour: 320 g, core
  yeast: 5 g, core
  milk: 210 ml, lukewarm
  butter: 30 g, melted
  sugar: 120 g
  cinnamon: 2 tsp, minor
  salt: 0.5 tsp
  oil: for-frying
steps: { knead: 8, rise: 60, heat-frying-oil: "5, 180C, of oil", fry: 1 + 17 }
en:
  title: Canadian beaver tail pastries
  knead: "Knead {the flour+yeast+milk+butter+salt} with a quarter of {the sugar} for {time}, until smooth."
  fry: "Stretch pieces of dough into thin ovals {18 cm} long and fry one at a time for {time} a side, until golden. Drain and toss while hot in {the cinnamon} mixed with the rest of {the sugar}."
  tips: "Hold each one under the oil with tongs, so that it stays flat and browns evenly."
  serve: "With a squeeze of {lemon.sg}."
es:
  title: Colas de castor canadienses
  knead: "Amasa {el flour+yeast+milk+butter+salt} con un cuarto {del sugar} {time}, hasta que la masa quede lisa."
  fry: "Divide la masa en porciones, estíralas en óvalos finos de {18 cm} y fríelos de uno en uno, {time} por lado, hasta que se doren. Escúrrelos y rebózalos en caliente con {el cinnamon} y el resto {del sugar}."
  tips: "Mantén las piezas sumergidas con unas pinzas para que queden planas y se doren por igual."
  serve: "Con unas gotas de {lemon.sg}."
pt:
  title: Caudas de castor canadenses
  knead: "Sove {o flour+yeast+milk+butter+salt} com um quarto {do sugar} por {time}, até a massa ficar lisa."
  fry: "Misture {o cinnamon} com o restante {do sugar}. Estique porções de massa em formato oval, bem finas e com {18 cm} de comprimento, e frite uma de cada vez, por {time} de cada lado. Escorra-as e passe-as ainda quentes nessa mistura."
  tips: "Mantenha a massa submersa com uma pinça, para ficar plana e dourar por igual."
  serve: "Com gotas de {lemon.sg}."
fr:
  title: Queues de castor
  knead: "Mélangez {le flour+yeast+milk+butter+salt} avec un quart {du sugar}, puis pétrissez {time}, jusqu'à obtenir une pâte lisse."
  fry: "Divisez la pâte en pâtons, étirez-les en minces ovales de {18 cm} et faites-les frire un à un, {time} de chaque côté. Égouttez-les et passez-les encore chauds dans le reste {du sugar} mélangé avec {le cinnamon}."
  tips: "Maintenez les queues de castor immergées avec une pince pour qu'elles restent plates et dorent uniformément."
  serve: "Avec un filet de {lemon.sg}."
de:
  title: Kanadische Biberschwänze
  knead: "{Den flour+yeast+milk+butter+salt} mit einem Viertel {vom sugar} {time} glatt kneten."
  fry: "Den Teig in Portionen teilen, zu dünnen, {18 cm} langen Ovalen ausziehen und diese einzeln {time} pro Seite goldbraun frittieren. Abtropfen lassen. Den Rest {vom sugar} mit {dem cinnamon} mischen und das heiße Gebäck darin wenden."
  tips: "Die Fladen mit einer Zange ins Öl drücken, so bleiben sie flach und bräunen gleichmäßig."
  serve: "Mit einem Spritzer {lemon.sg}."
it:
  title: Code di castoro canadesi
  knead: "Impastate {il flour+yeast+milk+butter+salt} con un quarto {del sugar} per {time}, finché l'impasto è liscio."
  fry: "Stendete l'impasto in ovali sottili lunghi {18 cm} e friggeteli uno alla volta, {time} per lato, finché sono dorati. Scolateli e passateli ancora caldi nel resto {del sugar} mescolato con {il cinnamon}."
  tips: "Tenete le frittelle immerse con una pinza, perché restino piatte e si dorino in modo uniforme."
  serve: "Con qualche goccia di {lemon.sg}."
pt-PT:
  title: Caudas de castor canadianas
  fry: "Misture {o cinnamon} com o resto {do sugar}. Estique porções de massa em forma oval, bem finas e com {18 cm} de comprimento, e frite uma de cada vez, durante {time} de cada lado. Escorra-as e passe-as, ainda quentes, por essa mistura."
