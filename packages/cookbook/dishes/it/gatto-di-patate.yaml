home: [IT]
family: gratin
serves: 6
prep: 15
aka: [gattò di patate, gateau di patate]
items:
  potato: 1200 g, core, peeled-chunks
  butter: 60 g
  egg: 2
  parmesan: 70 g, grated
  ham: or salami 150 g, optional, diced-small
  mozzarella: or scamorza 250 g, core, diced
  breadcrumbs: 30 g, minor
  salt: 0.75 tsp
steps: { boil-until-tender: "20, of potato", heat-oven: "180C, during", layer: 12, bake: 35 + 15 }
en:
  title: "Neapolitan potato gattò"
  layer: "Mash {the potato} with most of {the butter}, then mix in {the egg+parmesan+ham+salt}. Spread half in a greased {pan 24} dish, add {the mozzarella} and cover with the rest."
  bake: "Top with {the breadcrumbs} and the remaining {butter}. Bake for {time}, until golden, and rest for {time2} before cutting."
  tips: "Drain {the mozzarella} well, or the middle will be wet."
es:
  title: "Gattò napolitano de {potato}"
  layer: "Aplasta {el potato} con la mayor parte {del butter} y añade {el egg+parmesan+ham+salt}. Extiende la mitad del puré en una fuente engrasada de {pan 24}, reparte encima {el mozzarella} y cubre con el puré restante."
  bake: "Termina con {el breadcrumbs} y el resto {del butter}. Hornea {time}, hasta que se dore, y deja reposar {time2}."
  tips: "Escurre bien {el mozzarella} para que no suelte agua."
pt:
  title: "Gattò napolitano de batata"
  layer: "Amasse {o potato} com a maior parte {do butter}. Junte {o egg+parmesan+ham+salt} e misture. Espalhe metade do purê em um refratário untado de {pan 24}, distribua {o mozzarella} e cubra com o purê restante."
  bake: "Finalize com {o breadcrumbs} e o restante {do butter}. Asse por {time}, até dourar, e deixe descansar por {time2}."
  tips: "Escorra bem {o mozzarella} para não soltar água."
pt-PT:
  layer: "Esmague {o potato} com a maior parte {do butter}. Junte {o egg+parmesan+ham+salt} e misture. Espalhe metade do puré num recipiente de forno untado de {pan 24}, distribua {o mozzarella} e cubra com o puré restante."
  tips: "Escorra bem {o mozzarella} para não largar água."
fr:
  title: "Gâteau de pommes de terre napolitain"
  layer: "Écrasez {le potato} avec la plus grande partie {du butter}, puis ajoutez {le egg+parmesan+ham+salt}. Étalez la moitié de cette préparation dans un plat graissé de {pan 24}, répartissez {le mozzarella} dessus et couvrez avec l'autre moitié."
  bake: "Terminez par {le breadcrumbs} et le reste {du butter}. Enfournez {time}, puis laissez reposer {time2}."
  tips: "Égouttez bien {le mozzarella} pour ne pas détremper le plat."
de:
  title: "Neapolitanischer {potato~auflauf}"
  layer: "{Den potato} mit dem Großteil {vom butter} stampfen und {den egg+parmesan+ham+salt} untermischen. Die Hälfte der Masse in eine gefettete Form ({pan 24}) streichen, {den mozzarella} darauf verteilen und mit der übrigen Masse bedecken."
  bake: "{Den breadcrumbs} und den Rest {vom butter} daraufgeben. {time} goldbraun backen und {time2} ruhen lassen."
  tips: "{Den mozzarella} gut abtropfen lassen, sonst wird der Auflauf in der Mitte wässrig."
it:
  title: "Gattò di patate"
  aka: [gâteau di patate napoletano, sformato di patate]
  layer: "Schiacciate {il potato} con gran parte {del butter} e unite {il egg+parmesan+ham+salt}. Stendete metà del composto in una teglia unta da {pan 24}, distribuitevi sopra {il mozzarella} e coprite con il composto rimasto."
  bake: "Completate con {il breadcrumbs} e il resto {del butter} a fiocchetti. Infornate per {time} e fate riposare per {time2}."
  tips: "Fate scolare bene {il mozzarella}, altrimenti il gattò risulterà acquoso."
