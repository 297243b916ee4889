home: [IT]
family: gnocchi
serves: 4
prep: 4
aka: [gnocchi alla sorrentina, gnocchi sorrentina]
items:
  gnocchi: 800 g, core
  tomato: passata 600 g, core
  mozzarella: 250 g, core, diced
  cheese: parmesan 50 g, optional, grated
  garlic: 1 clove, minor, bruised
  basil: 8 leaf, optional
  oil: olive-oil 3 tbsp
  salt: 0.5 tsp
steps: { heat-oven: 240C, sauce: 14, boil: "10, during", bake: 8-10 }
en:
  title: "Gnocchi alla sorrentina"
  aka: [baked gnocchi with tomato and mozzarella, gnocchi bake]
  sauce: "Lightly brown {the garlic} in {the oil}, add {the tomato+salt+basil} and simmer for {time}. Remove {the garlic}."
  boil: "Meanwhile, boil {the gnocchi} in salted water, lifting them into the sauce as they float."
  bake: "Layer in an ovenproof dish with {the mozzarella+cheese}. Bake near the top of the oven for {time}, until bubbling and browned in spots."
  tips: "Drain {the mozzarella.sg} well, so that the sauce stays thick."
es:
  title: "Ñoquis a la sorrentina"
  aka: [ñoquis gratinados]
  sauce: "Dora {el garlic} en {el oil}, añade {el tomato+salt+basil} y cuece {time}. Retira {el garlic}."
  boil: "Mientras, hierve {el gnocchi} en agua con sal y pásalos a la salsa a medida que floten."
  bake: "Repártelos en una fuente de horno, alternando capas con {el mozzarella+cheese}. Gratínalos {time} en la parte alta del horno, hasta que la superficie burbujee y se dore."
  tips: "Escurre bien {el mozzarella.sg} para no aguar la salsa."
pt:
  title: "Nhoque à sorrentina"
  aka: [nhoque gratinado]
  sauce: "Doure {o garlic} {no oil}, junte {o tomato+salt+basil} e cozinhe por {time}. Retire {o garlic}."
  boil: "Enquanto isso, cozinhe {o gnocchi} em água com sal e {gnocchi=passe-o} para o molho assim que {gnocchi=subir/subirem} à superfície."
  bake: "Disponha em uma travessa, em camadas alternadas com {o mozzarella+cheese}. Gratine na parte alta do forno por {time}, até borbulhar e dourar."
  tips: "Escorra bem {o mozzarella.sg}, para o molho não ficar aguado."
pt-PT:
  title: "Gnocchi à sorrentina"
  boil: "Entretanto, coza {o gnocchi} em água com sal e {gnocchi=passe-o} para o molho assim que {gnocchi=subir/subirem} à superfície."
  bake: "Disponha {o gnocchi} numa travessa, em camadas alternadas com {o mozzarella+cheese}. Leve a gratinar na parte de cima do forno durante {time}, até borbulhar e dourar."
fr:
  title: "Gnocchis à la sorrentine"
  aka: [gratin de gnocchis tomate mozzarella]
  sauce: "Faites blondir {le garlic} dans {le oil}, ajoutez {le tomato+salt+basil} et laissez mijoter {time}. Retirez {le garlic}."
  boil: "Pendant ce temps, pochez {le gnocchi} à l'eau salée et déposez-les dans la sauce dès qu'ils remontent à la surface."
  bake: "Disposez-les dans un plat en alternant avec {le mozzarella+cheese}. Faites gratiner {time} en haut du four."
  tips: "Égouttez bien {le mozzarella.sg} pour ne pas détremper la sauce."
de:
  title: "Gnocchi alla sorrentina"
  aka: [Gnocchi-Auflauf mit Tomate und Mozzarella, überbackene Gnocchi]
  sauce: "{Den garlic} {im oil} anbraten, {den tomato+salt+basil} zugeben und {time} köcheln lassen. {Den garlic} entfernen."
  boil: "Inzwischen {den gnocchi} in Salzwasser garen und in die Sauce heben, sobald sie aufsteigen."
  bake: "Mit {dem mozzarella+cheese} in eine Auflaufform schichten. Oben im Ofen {time} überbacken, bis es blubbert und bräunt."
  tips: "{Den mozzarella.sg} gut abtropfen lassen, damit die Sauce nicht verwässert."
it:
  title: "Gnocchi alla sorrentina"
  aka: [gnocchi al forno]
  sauce: "Dorate {il garlic} {nel oil}, unite {il tomato+salt+basil} e cuocete per {time}. Eliminate {il garlic}."
  boil: "Intanto lessate {il gnocchi} in acqua salata e trasferiteli nel sugo man mano che vengono a galla."
  bake: "Alternateli in una pirofila con {il mozzarella+cheese}. Gratinate per {time} nella parte alta del forno."
  tips: "Fate scolare bene {il mozzarella.sg}, per non annacquare il sugo."
