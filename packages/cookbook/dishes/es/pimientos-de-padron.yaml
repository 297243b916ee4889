home: [ES, PT]
family: vegetables
serves: 4
prep: 3
aka: [pimientos de Padrón]
items:
  padron: padron-pepper 400 g, core, washed, patted-dry
  oil: olive-oil 4 tbsp
  salt: 0.5 tsp
steps: { heat: 2, fry: 4-5, finish: 1 }
en:
  title: Blistered Padrón peppers
  heat: "Heat {the oil} in a wide frying pan until it shimmers."
  fry: "Fry {the padron} whole for {time}, tossing, until blistered and starting to collapse."
  finish: "Drain, sprinkle with {the salt} and eat hot, holding them by the stalk."
  tips: "Most are mild, but the odd one is fiery."
es:
  title: "{padron} fritos"
  heat: "Calienta bien {el oil} en una sartén amplia."
  fry: "Fríe {el padron} {time}, moviéndolos, hasta que se ablanden y la piel se ampolle."
  finish: "Escúrrelos, espolvoréalos con {el salt} y sírvelos calientes."
  tips: "Ve con cuidado: unos pican y otros no."
pt:
  title: "{padron} na frigideira"
  heat: "Aqueça bem {o oil} em uma frigideira larga."
  fry: "Frite {o padron} por {time}, mexendo, até a pele formar bolhas e murchar."
  finish: "Escorra, tempere com {o salt} e sirva quente."
  tips: "Quase todos são suaves, mas um ou outro é picante."
pt-PT:
  finish: "{padron=Escorra-o}, {padron=tempere-o} com {o salt} e sirva de imediato."
fr:
  title: Piments de Padrón poêlés
  heat: "Chauffez bien {le oil} dans une grande poêle."
  fry: "Faites sauter {le padron} {time}, jusqu'à ce que la peau cloque et s'affaisse."
  finish: "{padron=Égouttez-le}, {padron=parsemez-le} {de salt} et servez aussitôt."
  tips: "{Le padron} sont presque tous doux, mais il arrive d'en croquer un très piquant."
de:
  title: Gebratene Pimientos de Padrón
  heat: "{Den oil} in einer großen Pfanne stark erhitzen."
  fry: "{Den padron} im Ganzen {time} braten und schwenken, bis die Haut Blasen wirft."
  finish: "Abtropfen lassen, mit {dem salt} bestreuen und heiß servieren."
  tips: "Die meisten Schoten sind mild, einzelne können aber sehr scharf sein."
it:
  title: Friggitelli fritti alla galiziana
  heat: "Scaldate bene {il oil} in una padella ampia."
  fry: "Saltate {il padron} per {time}, finché la pelle fa le bolle e raggrinzisce."
  finish: "{padron=Scolatelo}, {padron=cospargetelo} con {il salt} e {padron=servitelo} subito."
  tips: "Quasi tutti sono dolci, ma qualcuno è molto piccante."
