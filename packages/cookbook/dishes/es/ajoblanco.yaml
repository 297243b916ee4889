home: [ES]
family: soup
serves: 4
prep: 5
aka: [ajoblanco, ajo blanco]
items:
  almond: 150 g, core, peeled
  bread: 100 g, core, stale, torn
  garlic: 1 clove
  vinegar: sherry-vinegar or vinegar 2 tbsp, minor
  grape: 120 g, optional, halved
  oil: olive-oil 6 tbsp
  water: 700 ml, cold
  salt: 1 tsp
steps: { steep: 15, blend: 4, thin: 2, cool: 2h }
en:
  title: Ajoblanco
  aka: [white gazpacho, chilled almond soup]
  steep: "Cut the crusts off {the bread}, then soak it with {the almond} in half of {the water} for {time}."
  blend: "Add {the garlic+vinegar+salt} and blend for {time}, until very smooth, then trickle in {the oil} with the motor running."
  thin: "Blend in the remaining water and sieve."
  cool: "Chill for {time} and serve very cold[, with {the grape}]."
  tips: "Remove the green shoot from {the garlic} for a gentler soup."
es:
  title: Ajoblanco
  aka: [ajoblanco malagueño]
  steep: "Quita la corteza {al bread} y {bread=déjalo} en remojo con {el almond} en la mitad {del water} durante {time}."
  blend: "Añade {el garlic+vinegar+salt} y tritura {time}, hasta obtener una crema muy fina. Incorpora {el oil} poco a poco, en forma de hilo."
  thin: "Incorpora el resto del agua y cuela."
  cool: "Refrigera {time} y sirve muy frío[, con {el grape}]."
  tips: "Quita el germen {del garlic} para que resulte más fácil de digerir."
pt:
  title: Ajoblanco
  aka: [sopa fria de amêndoas]
  steep: "Deixe {o bread}, sem casca, e {o almond} de molho em metade {do water} por {time}."
  blend: "Triture tudo com {o garlic+vinegar+salt} por {time}, até obter um creme bem liso. Junte {o oil} em fio."
  thin: "Acrescente o restante da água e coe."
  cool: "Leve à geladeira por {time} e sirva bem frio[, com {o grape}]."
  tips: "Tire o germe {do garlic} para um sabor mais suave."
pt-PT:
  steep: "Deixe {o bread}, sem côdea, e {o almond} de molho em metade {do water} durante {time}."
  tips: "Retire o gérmen {do garlic} para obter um sabor mais suave."
fr:
  title: Ajoblanco
  aka: [gaspacho blanc, soupe froide aux amandes]
  steep: "Retirez la croûte {du bread} et faites tremper la mie {time} dans la moitié {du water}, avec {le almond}."
  blend: "Ajoutez {le garlic+vinegar+salt}, mixez très finement pendant {time}, puis versez {le oil} en filet."
  thin: "Ajoutez le reste d'eau et passez la soupe au tamis."
  cool: "Réfrigérez {time} et servez très frais[, avec {le grape}]."
  tips: "Dégermez {le garlic} pour une soupe plus douce."
de:
  title: Ajoblanco
  aka: [kalte Mandelsuppe]
  steep: "{Den bread} ohne Rinde und {den almond} in der Hälfte {vom water} {time} einweichen."
  blend: "Mit {dem garlic+vinegar+salt} {time} sehr fein pürieren, dann {den oil} einlaufen lassen."
  thin: "Das übrige Wasser untermixen und die Suppe passieren."
  cool: "{time} kalt stellen und eiskalt[ mit {dem grape}] servieren."
  tips: "Ohne den grünen Keim schmeckt {der garlic} milder."
it:
  title: Ajoblanco
  aka: [gazpacho bianco, zuppa fredda di mandorle]
  steep: "Ammollate {il bread}, senza crosta, e {il almond} in metà {del water} per {time}."
  blend: "Frullate finemente per {time} con {il garlic+vinegar+salt}, poi versate {il oil} a filo."
  thin: "Unite l'acqua rimasta e passate la zuppa al setaccio."
  cool: "Tenete l'ajoblanco in frigo per {time} e servitelo ben freddo[, con {il grape}]."
  tips: "Togliete l'anima {al garlic} per un gusto più delicato."
