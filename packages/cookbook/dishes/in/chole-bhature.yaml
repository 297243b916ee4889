home: [IN]
family: curry
classic: true
serves: 4
difficulty: medium
prep: 10
aka: [chole bhature, chana bhatura, bhatura, bhature, chhole bhature]
items:
  flour: 300 g, core
  yogurt: 200 g
  powder: baking-powder 1 tsp, minor
  chickpea: 500 g, core, drained
  onion: 1, chopped-fine
  tomato: passata 250 g
  paste: ginger-garlic-paste 1 tbsp, minor
  masala: garam-masala 1 tbsp, minor
  tamarind: tamarind-paste 2 tsp, optional
  water: 350 ml
  salt: 1.5 tsp
  oil: for-frying
steps: { knead: 8 + 2h, chole: "10 + 25, during", heat-frying-oil: "5, 190C, of oil", fry: 15 }
en:
  title: Chole bhature
  knead: "Knead {the flour+yogurt+powder} with a third of {the salt} for {time}, adding a splash of water if the dough is dry. Cover and rest for {time2}."
  chole: "Brown {the onion} well in a little of {the oil} for {time}. Stir in {the paste+masala}, then {the tomato+chickpea+tamarind+water} with the rest of {the salt}. Simmer for {time2}, until thick."
  fry: "Roll the dough into ovals {15 cm} long. Fry them one at a time, pressing each gently until it puffs up and turning it once. Serve hot with the curry."
  tips: "Roll out the dough evenly on a greased board, as thin patches and creases stop the bhature from puffing up."
es:
  title: Chole bhature
  knead: "Amasa {el flour+yogurt+powder} con un tercio {del salt} durante {time}; añade un chorrito de agua si hace falta. Tapa la masa y déjala reposar {time2}."
  chole: "Dora bien {el onion} {time} en unas cucharadas {del oil}. Añade {el paste+masala} y, después, {el tomato+chickpea+tamarind+water} con el resto {del salt}. Cocina {time2}, hasta que el guiso espese."
  fry: "Divide la masa en porciones y estíralas en óvalos de {15 cm}. Fríelos de uno en uno, presionándolos con la espumadera hasta que se inflen, y dóralos por el otro lado. Sírvelos enseguida con el guiso."
  tips: "Estira los óvalos sobre una tabla engrasada y dales un grosor uniforme: si tienen zonas finas o pliegues, no se inflan."
pt:
  title: Chole bhature
  knead: "Sove {o flour+yogurt+powder} com um terço {do salt} por {time}, com um pouco de água se precisar. Cubra e deixe descansar por {time2}."
  chole: "Doure bem {o onion} em algumas colheres {do oil} por {time}. Junte {o paste+masala}. Em seguida, acrescente {o tomato+chickpea+tamarind+water}. Tempere com o restante {do salt} e deixe o ensopado engrossar por {time2}."
  fry: "Divida a massa em porções e abra-as em formas ovais de {15 cm}. Frite um pão de cada vez, pressionando-o com a escumadeira até inflar, e vire para dourar o outro lado. Sirva na hora com o ensopado."
  tips: "Abra a massa em uma tábua untada, com espessura uniforme: se houver partes finas ou dobras, os pães não inflam."
pt-PT:
  chole: "Aloure bem {o onion} em algumas colheres {do oil} durante {time}. Junte {o paste+masala}. Em seguida, acrescente {o tomato+chickpea+tamarind+water}. Tempere com o restante {do salt} e deixe o guisado engrossar durante {time2}."
  fry: "Divida a massa em porções e estenda-as em ovais de {15 cm}. Frite um pão de cada vez, pressionando-o com a escumadeira até inchar, e vire-o para dourar o outro lado. Sirva de imediato com o guisado."
  tips: "Estenda a massa numa tábua untada, com espessura uniforme: se houver partes finas ou dobras, os pães não incham."
fr:
  title: Chole bhature
  knead: "Pétrissez {le flour+yogurt+powder} {time} avec un tiers {du salt}, en ajoutant un filet d'eau au besoin. Couvrez la pâte et laissez-la reposer {time2}."
  chole: "Faites brunir {le onion} {time} dans quelques cuillerées {de oil}. Ajoutez {le paste+masala}, puis {le tomato+chickpea+tamarind+water} avec le reste {du salt}. Laissez épaissir {time2}."
  fry: "Étalez la pâte en ovales de {15 cm}. Faites-les frire un à un en appuyant pour qu'ils gonflent, puis retournez-les. Servez aussitôt avec le curry."
  tips: "Étalez la pâte bien régulièrement sur une planche huilée : les zones minces et les plis l'empêchent de gonfler."
de:
  title: Chole Bhature
  knead: "{Den flour+yogurt+powder} mit einem Drittel {vom salt} {time} kneten, bei Bedarf etwas Wasser zugeben. Zugedeckt {time2} ruhen lassen."
  chole: "{Den onion} in einigen Löffeln {oil} {time} kräftig bräunen. {Den paste+masala}, dann {den tomato+chickpea+tamarind+water} sowie den Rest {vom salt} zugeben. {time2} einkochen."
  fry: "Den Teig zu Ovalen von {15 cm} ausrollen. Die Fladen einzeln frittieren und dabei ins Öl drücken, bis sie sich aufblähen, dann wenden. Heiß zum Curry reichen."
  tips: "Die Fladen auf einem geölten Brett gleichmäßig dick ausrollen: Mit dünnen Stellen oder Falten gehen sie nicht auf."
it:
  title: Chole bhature
  knead: "Impastate {il flour+yogurt+powder} con un terzo {del salt} per {time}, con un goccio d'acqua se serve. Coprite e fate riposare {time2}."
  chole: "Rosolate bene {il onion} per {time} in qualche cucchiaio {del oil}. Unite {il paste+masala}, poi {il tomato+chickpea+tamarind+water} con il resto {del salt}. Fate addensare {time2}."
  fry: "Stendete l'impasto in ovali di {15 cm}. Friggeteli uno alla volta, premendo finché si gonfiano, e girateli. Servite subito con il curry."
  tips: "Stendete i bhature a uno spessore uniforme su un piano unto: se hanno pieghe o punti troppo sottili, non si gonfiano."
