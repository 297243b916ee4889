home: [IT, DE, AT, CH, FR, US, AR]
family: salad
classic: true
serves: 4
prep: 5
aka: [caprese, insalata caprese]
items:
  tomato: 600 g, core, sliced
  mozzarella: buffalo-mozzarella or mozzarella 375 g, core
  basil: 1 handful, minor, leaves
  oil: olive-oil 4 tbsp
  oregano: 1 pinch, optional, dried
  salt: 0.5 tsp
steps: { drain: 10, plate: 4 }
en:
  title: "Caprese salad"
  aka: [tomato and mozzarella salad]
  drain: "Slice {the mozzarella.sg} and drain on kitchen paper for {time}. Meanwhile, sprinkle {the tomato} with {the salt}."
  plate: "Arrange the slices on a plate, alternating and overlapping them, and tuck in {the basil}. Finish with {the oil+oregano}."
  tips: "Serve at room temperature, as cold dulls the flavour."
es:
  title: "Ensalada caprese"
  aka: [ensalada de tomate y mozzarella, ensalada capresse]
  drain: "Corta {el mozzarella.sg} en rodajas y déjalas escurrir {time} sobre papel de cocina. Mientras, sazona {el tomato} con {el salt}."
  plate: "Alterna en un plato las rodajas de {tomato.sg} y de {mozzarella.sg} e intercala {el basil}. Termina con {el oil+oregano}."
  tips: "Sírvela a temperatura ambiente: el frío apaga el sabor."
pt:
  title: "Salada caprese"
  aka: [salada de tomate com muçarela]
  drain: "Fatie {o mozzarella.sg} e deixe escorrer por {time}. Enquanto isso, tempere {o tomato} com {o salt}."
  plate: "Em um prato, alterne as fatias de {tomato.sg} e de {mozzarella.sg}, intercalando {o basil}. Finalize com {o oil+oregano}."
  tips: "Sirva em temperatura ambiente, porque o frio atenua o sabor."
pt-PT:
  drain: "Corte {o mozzarella.sg} em fatias e deixe-as escorrer durante {time}. Entretanto, tempere {o tomato} com {o salt}."
fr:
  title: "Salade caprese"
  aka: [tomates mozzarella, salade tomate mozzarella, tomate mozza]
  drain: "Tranchez {le mozzarella.sg} et laissez égoutter les tranches {time} sur du papier absorbant. Pendant ce temps, assaisonnez {le tomato} avec {le salt}."
  plate: "Sur un plat, alternez les tranches {de tomato.sg} et {de mozzarella.sg} en glissant {le basil} entre elles. Assaisonnez avec {le oil+oregano}."
  tips: "Servez à température ambiante : le froid atténue les saveurs."
de:
  title: "Insalata caprese"
  aka: [Tomate-Mozzarella, Tomaten-Mozzarella-Salat, Caprese-Salat]
  drain: "{Den mozzarella.sg} in Scheiben schneiden und {time} auf Küchenpapier abtropfen lassen. Inzwischen {den tomato} mit {dem salt} bestreuen."
  plate: "{Den tomato+mozzarella} abwechselnd auf eine Platte legen und {den basil} dazwischenstecken. {Den oil+oregano} darübergeben."
  tips: "Den Salat zimmerwarm servieren, denn gekühlt verliert er an Aroma."
it:
  title: "Insalata caprese"
  aka: [pomodoro e mozzarella]
  drain: "Affettate {il mozzarella.sg} e fate scolare le fette per {time} su carta da cucina. Intanto condite {il tomato} con {il salt}."
  plate: "Disponete su un piatto da portata le fette di {tomato.sg} e di {mozzarella.sg}, alternandole, e infilate {il basil} tra l'una e l'altra. Completate con {il oil+oregano}."
  tips: "Servitela a temperatura ambiente: il freddo spegne i sapori."
