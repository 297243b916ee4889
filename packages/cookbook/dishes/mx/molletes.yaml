home: [MX]
family: toast
classic: true
serves: 4
prep: 10
aka: [molletes, molletes mexicanos]
items:
  bread: bread-roll 4, core, halved-lengthwise
  butter: 30 g, minor, softened
  beans: refried-beans 350 g, core
  cheese: chihuahua-cheese or gouda 200 g, grated
  tomato: 2, diced-small
  onion: 0.5, chopped-fine
  chilli: serrano-chilli 1, optional, chopped-fine
  cilantro: 1 handful, optional, chopped
  salt: to-taste
steps: { heat-oven: 200C, toast: 4, melt: 7, top: 2 }
en:
  title: "Molletes"
  toast: "Pull a little of the soft centre out of {the bread}, spread with {the butter} and toast in the oven for {time}."
  melt: "Spread with {the beans}, cover with {the cheese} and bake for {time}, until melted."
  top: "Mix {the tomato+onion+chilli+cilantro} with {salt} and spoon on top."
  tips: "Spread the topping right to the edges of the bread, so that they do not burn."
es:
  title: "Molletes mexicanos"
  toast: "Quita un poco de miga {al bread}, {bread=úntalo} con {el butter} y {bread=tuéstalo} {time} en el horno."
  melt: "Unta {el bread} con {el beans}, reparte {el cheese} por encima y gratina {time}."
  top: "Mezcla {el tomato+onion+chilli+cilantro} con {salt} y reparte este pico de gallo sobre los molletes."
  tips: "Cubre bien {el bread} hasta los bordes para que no se {bread=queme/quemen}."
es-MX: { title: Molletes }
pt:
  title: "Molletes mexicanos"
  toast: "Retire um pouco do miolo {do bread}, passe {o butter} e toste no forno por {time}."
  melt: "Espalhe {o beans}, cubra com {o cheese} e asse por {time}, até derreter."
  top: "Misture {o tomato+onion+chilli+cilantro} com {salt} e distribua por cima."
  tips: "Espalhe a cobertura até as bordas do pão, para que elas não queimem."
pt-PT:
  toast: "Retire um pouco do miolo {do bread}, {bread=barre-o} com {o butter} e {bread=toste-o} no forno durante {time}."
  melt: "Espalhe por cima {o beans}, cubra com {o cheese} e leve ao forno durante {time}, até o queijo derreter."
  top: "Misture {o tomato+onion+chilli+cilantro} com {salt} e distribua a mistura pelos molletes."
  tips: "Espalhe a cobertura até às bordas do pão, para que estas não se queimem."
fr:
  title: "Molletes mexicains"
  toast: "Retirez un peu de mie {du bread}, {bread=tartinez-le} {de butter} et {bread=faites-le} griller {time} au four."
  melt: "Étalez {le beans} sur les tartines, couvrez-les {de cheese} et faites-les gratiner {time}."
  top: "Mélangez {le tomato+onion+chilli+cilantro} avec {du salt}, puis répartissez cette garniture sur les molletes."
  tips: "Garnissez les tartines jusqu'aux bords pour éviter qu'elles ne brûlent."
de:
  title: "Molletes"
  toast: "{Den bread} etwas aushöhlen, mit {dem butter} bestreichen und {time} im Ofen rösten."
  melt: "{Den beans} daraufstreichen, mit {dem cheese} bestreuen und {time} überbacken."
  top: "{Den tomato+onion+chilli+cilantro} mit {salt} mischen und darauf verteilen."
  tips: "{Den bread} bis zum Rand belegen, damit die Kanten nicht verbrennen."
it:
  title: "Molletes messicani"
  toast: "Togliete un po' di mollica {dal bread}, spalmatevi {il butter} e tostate in forno per {time}."
  melt: "Spalmate {il beans} {sul bread}, coprite con {il cheese} e fate gratinare per {time}."
  top: "Mescolate {il tomato+onion+chilli+cilantro}, condite con {salt} e distribuite questa salsa sui molletes."
  tips: "Distribuite la farcitura fino ai bordi, così il pane non si brucia."
