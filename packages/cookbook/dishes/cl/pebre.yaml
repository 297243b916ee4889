home: [CL]
family: sauce
classic: true
serves: 6
prep: 15
aka: [pebre]
items:
  tomato: 3, core, diced-small
  onion: 1, core, chopped-fine
  cilantro: 1 bunch, core, chopped-fine
  chilli: green-chilli 1, seeded-chopped
  garlic: 1 clove, optional, crushed
  vinegar: red-wine-vinegar or lemon-juice 2 tbsp, minor
  oil: 3 tbsp
  salt: 0.75 tsp
steps: { rinse: 5, mix: 10 }
en:
  title: Chilean pebre
  aka: [Chilean salsa]
  rinse: "Soak {the onion} in hot water for {time} to mellow the flavour, then rinse in cold water and drain well."
  mix: "Mix with {the tomato+cilantro+chilli+garlic}, dress with {the salt+vinegar+oil} and leave for {time}."
  serve: "With warm {bread}, or over sopaipillas."
es:
  title: Pebre chileno
  rinse: "Deja {el onion} {time} en agua caliente para suavizar su sabor. Después, {onion=enjuágalo} con agua fría y {onion=escúrrelo} bien."
  mix: "{onion=Mézclalo} con {el tomato+cilantro+chilli+garlic}. Condimenta con {el salt+vinegar+oil} y deja reposar el pebre {time}."
  serve: "Con {bread} o sobre unas sopaipillas."
pt:
  title: Pebre chileno
  rinse: "Deixe {o onion} de molho em água quente por {time} para tirar o ardor, passe por água fria e escorra bem."
  mix: "Misture {o onion} com {o tomato+cilantro+chilli+garlic}. Tempere com {o salt+vinegar+oil} e deixe descansar por {time}."
  serve: "Com {bread} ou sobre sopaipillas."
pt-PT:
  rinse: "Deixe {o onion} de molho em água quente durante {time}, para suavizar o sabor, {onion=passe-o} por água fria e {onion=escorra-o} bem."
fr:
  title: Pebre chilien
  rinse: "Faites tremper {le onion} {time} dans de l'eau chaude pour en atténuer le piquant, puis {onion=rincez-le} à l'eau froide et {onion=égouttez-le} bien."
  mix: "{onion=Mélangez-le} avec {le tomato+cilantro+chilli+garlic}. Assaisonnez avec {le salt+vinegar+oil}, puis laissez reposer {time}."
  serve: "Avec {du bread} ou sur des sopaipillas."
de:
  title: Chilenisches Pebre
  rinse: "{Den onion} {time} in heißes Wasser legen, um die Schärfe zu mildern. Kalt abspülen und abtropfen lassen."
  mix: "{Den onion} mit {dem tomato+cilantro+chilli+garlic} mischen, mit {dem salt+vinegar+oil} anmachen und {time} ziehen lassen."
  serve: "Zu {bread} oder Sopaipillas."
it:
  title: Pebre cileno
  rinse: "Lasciate {il onion} in acqua calda per {time} per addolcirne il sapore, poi {onion=sciacquatelo} e {onion=scolatelo} bene."
  mix: "{onion=Mescolatelo} con {il tomato+cilantro+chilli+garlic}, condite con {il salt+vinegar+oil} e fate riposare per {time}."
  serve: "Con {bread} o sulle sopaipillas."
