home: [MX]
family: braise
serves: 6
prep: 12
aka: [cochinita pibil, cochinita]
items:
  pork: pork-shoulder 1.4 kg, core, chunks
  achiote: achiote-paste 80 g, core
  orange: orange-juice 250 ml
  vinegar: 120 ml
  garlic: 4 clove, minor
  oregano: 1 tsp, minor
  leaf: banana-leaf 2, optional
  onion: red-onion 1, sliced-thin
  chilli: habanero or chilli 1, optional, sliced-thin
  salt: 2 tsp
steps: { marinate: 4h, heat-oven: "160C, during", bake: 3h, pickle: "30, during", shred: 5 }
en:
  title: Cochinita pibil
  aka: [Yucatan pulled pork]
  marinate: "Blend {the achiote+orange+garlic+oregano+salt} with half of {the vinegar}. Coat {the pork} in this marinade and refrigerate for {time}."
  bake: "[Line a heavy pot with {the leaf}, add the meat with its marinade and fold the overhang over the top.//Put the meat in a heavy pot with its marinade.] Cover tightly and bake for {time}, until cooked through and falling apart."
  pickle: "Steep {the onion+chilli} in the rest of {the vinegar} for {time}."
  shred: "Shred the meat, mix it with its juices and spoon the pickled vegetables on top."
  serve: "In warm {corn-tortilla}."
es:
  title: Cochinita pibil
  aka: [tacos de cochinita]
  marinate: "Licúa {el achiote+orange+garlic+oregano+salt} con la mitad {del vinegar}. Baña {el pork} con este adobo y {pork=refrigéralo} {time}."
  bake: "Pasa la carne con su adobo a una olla apta para horno[ y envuélvela en {el leaf}]. Tapa muy bien la olla y hornea {time}, hasta que la carne esté tierna y se deshaga."
  pickle: "Deja encurtir {el onion+chilli} {time} en el resto {del vinegar}."
  shred: "Deshebra la carne en su jugo y sírvela con {el onion} {onion=encurtido}."
  serve: "En tacos, con {corn-tortilla} calientes."
pt:
  title: Cochinita pibil
  marinate: "Triture {o achiote+orange+garlic+oregano+salt} com metade {do vinegar}. Cubra {o pork} com essa marinada e leve à geladeira por {time}."
  bake: "Ponha a carne e a marinada em uma panela que possa ir ao forno[ e envolva {no leaf}]. Tampe bem e asse por {time}, até a carne ficar macia e se desfazer."
  pickle: "Deixe {o onion+chilli} de molho no restante {do vinegar} por {time}."
  shred: "Desfie a carne no próprio molho e sirva com {o onion} em conserva."
  serve: "Em {corn-tortilla} quentes."
pt-PT:
  bake: "Ponha a carne e a marinada numa panela que possa ir ao forno[ e embrulhe-as {no leaf}]. Tape bem e leve ao forno durante {time}, até a carne ficar tenra e se desfazer."
  shred: "Desfie a carne no próprio molho e sirva-a com {o onion} em conserva."
fr:
  title: Cochinita pibil
  marinate: "Mixez {le achiote+orange+garlic+oregano+salt} avec la moitié {du vinegar}. Enrobez-en {le pork} et réfrigérez {time}."
  bake: "Mettez la viande et sa marinade dans une cocotte[, en les enveloppant dans {le leaf}]. Couvrez bien et enfournez {time}, jusqu'à ce que la viande soit tendre et se défasse."
  pickle: "Faites mariner {le onion+chilli} {time} dans le reste {du vinegar}."
  shred: "Effilochez la viande dans son jus et servez-la avec {le onion} {onion=mariné}."
  serve: "Dans {du corn-tortilla} chaudes."
de:
  title: Cochinita pibil
  marinate: "{Den achiote+orange+garlic+oregano+salt} mit der Hälfte {vom vinegar} pürieren. {Den pork} darin {time} im Kühlschrank marinieren."
  bake: "Das Fleisch samt Marinade in einen Bräter geben[ und in {den leaf} einschlagen]. Dicht verschlossen {time} im Ofen garen, bis das Fleisch durchgegart ist und zerfällt."
  pickle: "{Den onion+chilli} im Rest {vom vinegar} {time} ziehen lassen."
  shred: "Das Fleisch im Schmorsaft zerzupfen. {Den onion+chilli} aus dem Essig nehmen und dazu servieren."
  serve: "In warmen {corn-tortilla}."
it:
  title: Cochinita pibil
  marinate: "Frullate {il achiote+orange+garlic+oregano+salt} con metà {del vinegar}. Spalmate {il pork} con il composto e tenete in frigo {time}."
  bake: "Mettete carne e marinata in una casseruola[, avvolgendole {nel leaf}]. Chiudete bene e infornate {time}, finché la carne è tenera e si sfalda."
  pickle: "Marinate {il onion+chilli} per {time} nel resto {del vinegar}."
  shred: "Sfilacciate la carne nel suo sugo e servitela con {il onion} in agro."
  serve: "In {corn-tortilla} calde."
