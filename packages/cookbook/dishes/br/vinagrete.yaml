home: [BR]
family: sauce
serves: 6
least: 3
prep: 12
aka: [molho à campanha, vinagrete brasileiro, vinagrete]
items:
  tomato: 4, core, diced-small
  onion: 1, core, chopped-fine
  pepper: green-pepper 0.5, optional, diced-small
  parsley: or cilantro 3 tbsp, optional, chopped
  vinegar: or lime-juice 4 tbsp
  oil: olive-oil 4 tbsp
  salt: 0.75 tsp
steps: { rinse: 5, mix: 2, rest: 10 }
en:
  title: Brazilian vinagrete salsa
  aka: [Brazilian salsa, vinagrete]
  rinse: "Soak {the onion} in cold water for {time} to mellow the flavour, then drain well."
  mix: "Dissolve {the salt} in {the vinegar}, whisk in {the oil} and stir in {the tomato+onion+pepper+parsley}."
  rest: "Leave to stand for {time} to draw out the juices, then stir again."
  serve: "With anything from the barbecue, or with {rice} and {farofa}."
es:
  title: Vinagrete brasileño
  aka: [salsa vinagrete]
  rinse: "Deja {el onion} {time} en agua fría para suavizar su sabor y {onion=escúrrelo} bien."
  mix: "Disuelve {el salt} en {el vinegar}, bate con {el oil} y añade {el tomato+onion+pepper+parsley}."
  rest: "Deja reposar {time}, hasta que las verduras suelten su jugo, y remueve de nuevo."
  serve: "Con cualquier asado, o con {rice} y {farofa}."
pt:
  title: Vinagrete
  aka: [vinagrete para churrasco, molho vinagrete, vinagrete simples]
  rinse: "Deixe {o onion} em água fria por {time}, para tirar o ardor, e escorra bem."
  mix: "Dissolva {o salt} {no vinegar} e bata com {o oil}. Junte {o tomato+onion+pepper+parsley} e misture."
  rest: "Deixe descansar por {time}, até formar caldo, e mexa de novo."
  serve: "No churrasco, ou com {rice} e {farofa}."
pt-PT:
  title: "Vinagrete à brasileira"
  rinse: "Deixe {o onion} em água fria durante {time}, para suavizar o sabor, e {onion=escorra-o} bem."
  rest: "Deixe repousar durante {time}, até os legumes largarem sumo, e mexa de novo."
fr:
  title: Vinagrete brésilien
  aka: [salsa brésilienne]
  rinse: "Faites tremper {le onion} {time} dans l'eau froide pour en adoucir le goût, puis égouttez bien."
  mix: "Faites dissoudre {le salt} dans {le vinegar}, incorporez {le oil} en fouettant, puis ajoutez {le tomato+onion+pepper+parsley}."
  rest: "Laissez reposer {time}, le temps qu'un jus se forme, et remuez de nouveau."
  serve: "Avec des grillades, ou avec {du rice} et {du farofa}."
de:
  title: Brasilianische Vinagrete-Salsa
  aka: [brasilianische Salsa, Vinagrete]
  rinse: "{Den onion} {time} in kaltes Wasser legen, das nimmt die Schärfe. Gut abtropfen lassen."
  mix: "{Den salt} {im vinegar} auflösen, {den oil} unterschlagen und {den tomato+onion+pepper+parsley} untermischen."
  rest: "Die Salsa {time} durchziehen lassen und noch einmal umrühren."
  serve: "Zu Gegrilltem oder zu {rice} und {farofa}."
it:
  title: Vinagrete brasiliano
  aka: [salsa vinagrete]
  rinse: "Lasciate {il onion} in acqua fredda per {time} per addolcirne il sapore e {onion=scolatelo} bene."
  mix: "Sciogliete {il salt} {nel vinegar}, emulsionate con {il oil} e unite {il tomato+onion+pepper+parsley}."
  rest: "Fate riposare {time}, finché si forma un sughetto, e mescolate di nuovo."
  serve: "Con le grigliate, o con {rice} e {farofa}."
