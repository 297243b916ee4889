home: [PE]
family: pudding
classic: true
serves: 6
least: 4
prep: 10
aka: [mazamorra morada]
items:
  corn: purple-corn 500 g, core
  pineapple: 0.25, unpeeled
  apple: 1, peeled-diced
  prune: 80 g, optional
  cinnamon: cinnamon-stick 1, minor
  clove: 4, optional
  water: 2 l
  sugar: 180 g
  starch: potato-starch or cornstarch 80 g, core
  lime: 1, juiced
steps: { boil: 50, fruit: 12, thicken: 5 }
en:
  title: "Mazamorra morada"
  boil: "Scrub and peel {the pineapple}. Boil the peel with {the corn+cinnamon+clove+water} for {time}, until the liquid is deep purple, then strain."
  fruit: "Dice {the pineapple} and simmer it in the strained liquid with {the apple+prune+sugar} for {time}."
  thicken: "Mix {the starch} with a little cold water, pour it into the pan and stir for {time}, until thick and glossy. Add the juice of {the lime} and serve warm or cold."
  tips: "In Peru it is thickened with sweet potato starch; use that if you find it."
es:
  title: "Mazamorra morada"
  boil: "Lava y pela {el pineapple}. Hierve la cáscara con {el corn+cinnamon+clove} en {el water} durante {time}, hasta que el líquido tome un color morado intenso, y cuélalo."
  fruit: "Pica la pulpa {del pineapple} y cocínala {time} en ese líquido con {el apple+prune+sugar}."
  thicken: "Disuelve {el starch} en agua fría, vierte la mezcla en la olla y remueve {time}, hasta que espese y brille. Añade el zumo {del lime} y sirve la mazamorra tibia o fría."
  tips: "En Perú se espesa con harina de {sweet-potato.sg}; úsala si la encuentras."
pt:
  title: "Mazamorra morada"
  boil: "Lave e descasque {o pineapple}. Ferva a casca com {o corn+cinnamon+clove+water} por {time}, até o líquido ficar bem roxo, e coe."
  fruit: "Pique a polpa {do pineapple} e cozinhe-a no líquido coado, com {o apple+prune+sugar}, por {time}."
  thicken: "Dissolva {o starch} em água fria, despeje na panela e mexa por {time}, até o creme ficar espesso e brilhante. Acrescente o suco {do lime} e sirva a mazamorra morna ou fria."
  tips: "No Peru, este doce é engrossado com fécula de {sweet-potato.sg}; se a encontrar, vale a pena usá-la."
pt-PT:
  fruit: "Pique a polpa {do pineapple} e coza-a no líquido coado, com {o apple+prune+sugar}, durante {time}."
  thicken: "Dissolva {o starch} em água fria, {starch=deite-o} no tacho e mexa durante {time}, até o creme ficar espesso e brilhante. Acrescente o sumo {do lime} e sirva a mazamorra morna ou fria."
fr:
  title: "Mazamorra morada"
  boil: "Brossez et pelez {le pineapple}. Faites bouillir la peau {time} avec {le corn+cinnamon+clove+water}, jusqu'à ce que le liquide soit d'un violet profond, puis filtrez."
  fruit: "Coupez la chair {du pineapple} en dés et faites-la cuire {time} dans le jus filtré avec {le apple+prune+sugar}."
  thicken: "Délayez {le starch} dans un peu d'eau froide, {starch=versez-le} dans la casserole et remuez {time}, jusqu'à épaississement. Ajoutez le jus {du lime} et servez tiède ou froid."
  tips: "Au Pérou, on lie ce dessert à la fécule {de sweet-potato.sg} : utilisez-en si vous en trouvez."
de:
  title: "Mazamorra morada"
  boil: "{Den pineapple} waschen und schälen. Die Schale mit {dem corn+cinnamon+clove+water} {time} kochen, bis der Sud tiefviolett ist, dann abseihen."
  fruit: "{Den pineapple} würfeln und mit {dem apple+prune+sugar} {time} im Sud köcheln lassen."
  thicken: "{Den starch} mit etwas kaltem Wasser anrühren und zugießen. {time} unter Rühren köcheln lassen, bis die Masse dick ist und glänzt. Den Saft {vom lime} zugeben und das Dessert warm oder kalt servieren."
  tips: "In Peru bindet man das Dessert mit Süßkartoffelstärke."
it:
  title: "Mazamorra morada"
  boil: "Lavate e sbucciate {il pineapple}. Fate bollire la buccia {nel water} con {il corn+cinnamon+clove} per {time}, finché il liquido è di un viola intenso, poi filtratelo."
  fruit: "Tagliate a dadini la polpa {del pineapple} e cuocetela per {time} nel liquido filtrato con {il apple+prune+sugar}."
  thicken: "Stemperate {il starch} in acqua fredda, {starch=versatelo} in pentola e mescolate per {time}, finché la crema è densa e lucida. Unite il succo {del lime} e servite la mazamorra tiepida o fredda."
  tips: "In Perù si addensa con fecola di {sweet-potato.sg}: usatela se la trovate."
