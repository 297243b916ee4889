home: [IT, DE, GB, FR, CH, AU]
family: baked-pasta
serves: 4
prep: 5
aka: [cannelloni, cannelloni ricotta e spinaci]
items:
  tubes: cannelloni 200 g, core
  ricotta: 400 g, core
  spinach: 500 g, core, washed
  egg: 1, optional
  cheese: parmesan or hard-cheese or cheese 90 g, grated
  nutmeg: 1 pinch, optional
  tomato: passata 600 g
  garlic: 1 clove, minor, chopped-fine
  oil: olive-oil 2 tbsp
  salt: 1 tsp
steps: { sauce: 10, filling: "12, during", heat-oven: 190C, fill: 12, bake: 25 + 15 }
en:
  title: "Spinach and ricotta cannelloni"
  aka: [spinach cannelloni, manicotti]
  sauce: "Sizzle {the garlic} in {the oil}. Add {the tomato}, half of {the salt} and a little water, and simmer for {time}."
  filling: "Wilt {the spinach} in a covered pan, cool, squeeze dry and chop. Mix with {the ricotta+egg+nutmeg}, half of {the cheese} and the remaining salt."
  fill: "Spread a third of the sauce in a {pan 20x30} dish. Pipe the filling into the uncooked {tubes} and arrange in the dish in a single layer. Cover with the rest of the sauce and {the cheese}."
  bake: "Bake under foil for {time}, then uncovered for {time2}, until browned and tender when pierced with a knife."
  tips: "Make sure the ends of the tubes are well covered with sauce, or they will stay hard."
es:
  title: "Canelones de {ricotta} y {spinach}"
  aka: [canelones de espinacas, canelones de ricota]
  sauce: "Sofríe {el garlic} en {el oil}. Añade {el tomato}, la mitad {del salt} y un vaso de agua, y cuece {time}."
  filling: "Cocina {el spinach} en una olla tapada, {spinach=déjalo} enfriar, {spinach=escúrrelo} bien y {spinach=pícalo}. {spinach=Mézclalo} con {el ricotta+egg+nutmeg} y añade la mitad {del cheese} y la sal restante."
  fill: "Con una manga pastelera, rellena {el tubes} sin cocer. {tubes=Colócalo} en una capa sobre un tercio de la salsa, en una fuente de {pan 20x30}, y cubre con el resto de la salsa y {del cheese}."
  bake: "Hornea {time} con papel de aluminio y {time2} sin tapar, hasta que la superficie se dore y un cuchillo entre con facilidad."
  tips: "Cubre bien los extremos con salsa, o quedarán duros."
pt:
  title: "Canelone de {ricotta} e espinafre"
  aka: [canelone de ricota, canelones de espinafres]
  sauce: "Refogue {o garlic} {no oil}. Junte {o tomato}, metade {do salt} e um copo de água e cozinhe por {time}."
  filling: "Cozinhe {o spinach} em uma panela tampada até {spinach=murchar/murcharem}, deixe amornar, esprema e pique. Misture com {o ricotta+egg+nutmeg}, metade {do cheese} e o sal restante."
  fill: "Recheie {o tubes} ainda {tubes|cru|crua|crus|cruas}. Espalhe um terço do molho em uma travessa de {pan 20x30}, disponha {o tubes} por cima e cubra com o restante do molho e {do cheese}."
  bake: "Cubra com papel-alumínio e asse por {time}. Retire o papel e asse por mais {time2}, até a superfície dourar e a massa ficar macia."
  tips: "Cubra bem as pontas {do tubes} com molho, senão elas ficam duras."
pt-PT:
  title: "Canelones de {ricotta} e espinafres"
  filling: "Cozinhe {o spinach} num tacho tapado até {spinach=murchar/murcharem}, deixe amornar, {spinach=esprema-o} e {spinach=pique-o}. Misture com {o ricotta+egg+nutmeg}, metade {do cheese} e o sal restante."
  tips: "Cubra bem as pontas {do tubes} com molho, senão ficam duras."
fr:
  title: "Cannellonis ricotta-épinards"
  aka: [cannellonis aux épinards]
  sauce: "Faites revenir {le garlic} dans {le oil}. Ajoutez {le tomato}, la moitié {du salt} et un verre d'eau, et laissez mijoter {time}."
  filling: "Faites tomber {le spinach} à couvert. {spinach=Laissez-le} tiédir, {spinach=pressez-le} et {spinach=hachez-le}. {spinach=Mélangez-le} avec {le ricotta+egg+nutmeg}, puis ajoutez la moitié {du cheese} et le sel restant."
  fill: "Garnissez {le tubes} de farce à la poche à douille, sans les précuire. Étalez un tiers de la sauce dans un plat de {pan 20x30}, rangez-les dessus et couvrez-les du reste de sauce et {de cheese}."
  bake: "Enfournez {time} sous une feuille d'aluminium, puis {time2} à découvert, jusqu'à ce que le dessus soit gratiné et la pâte tendre."
  tips: "Nappez bien de sauce les extrémités des cannellonis, sinon elles resteront dures."
de:
  title: "Cannelloni mit Ricotta und Spinat"
  aka: [Spinat-Cannelloni]
  sauce: "{Den garlic} {im oil} andünsten. {Den tomato}, die Hälfte {vom salt} und ein Glas Wasser zugeben und {time} köcheln lassen."
  filling: "{Den spinach} zugedeckt zusammenfallen lassen, abkühlen lassen, ausdrücken und hacken. Mit {dem ricotta+egg+nutmeg}, der Hälfte {vom cheese} und dem übrigen Salz mischen."
  fill: "{Den tubes} nicht vorkochen, sondern direkt mit einem Spritzbeutel füllen. Ein Drittel der Sauce in einer Form ({pan 20x30}) verteilen, die Rollen hineinlegen und mit der übrigen Sauce und dem Rest {vom cheese} bedecken."
  bake: "Mit Alufolie bedeckt {time} backen, dann offen {time2}, bis die Oberfläche bräunt und die Rollen weich sind."
  tips: "Auch die Enden der Rollen gut mit Sauce bedecken, sonst bleiben sie hart."
it:
  title: "Cannelloni ricotta e spinaci"
  aka: [cannelloni di magro]
  sauce: "Soffriggete {il garlic} {nel oil}. Unite {il tomato}, metà {del salt} e un bicchiere d'acqua e cuocete per {time}."
  filling: "Fate appassire {il spinach} per qualche minuto in un tegame coperto. Lasciate intiepidire, strizzate bene le foglie e tritatele. Mescolatele con {il ricotta+egg+nutmeg}, poi unite metà {del cheese} e il sale rimasto."
  fill: "Farcite {il tubes} a crudo con una tasca da pasticciere. Versate un terzo del sugo sul fondo di una pirofila da {pan 20x30}, adagiatevi la pasta in un solo strato e coprite con il resto del sugo e {del cheese}."
  bake: "Coprite con un foglio di alluminio e infornate per {time}, poi togliete l'alluminio e proseguite per {time2}, finché i cannelloni sono gratinati e teneri."
  tips: "Coprite bene di sugo le estremità dei cannelloni, altrimenti resteranno dure."
