home: [MX]
family: drink
serves: 4
prep: 2
aka: [atole, atole de vainilla]
items:
  milk: 800 ml, core
  cinnamon: cinnamon-stick 1, minor
  sugar: 70 g
  masa: masa-harina 55 g, core
  water: 250 ml
  vanilla: 2 tsp, minor
steps: { warm: 6, thicken: 10 }
en:
  title: "Vanilla atole"
  warm: "Heat {the milk+cinnamon+sugar} until steaming. Whisk {the masa} into {the water} until smooth."
  thicken: "Strain this mixture into the pan and stir over a low heat for {time}, until slightly thickened. Add {the vanilla}."
  tips: "Atole stays very hot for a long time, so sip it with care."
es:
  title: "Atole de vainilla"
  warm: "Calienta {el milk} con {el cinnamon+sugar} hasta que empiece a soltar vapor. Aparte, disuelve {el masa} en {el water}."
  thicken: "Cuela esta mezcla sobre la olla y remueve {time} a fuego suave, hasta que espese un poco. Añade {el vanilla}."
  tips: "El atole conserva mucho el calor: ten cuidado con el primer sorbo."
pt:
  title: "Atole de baunilha"
  warm: "Aqueça {o milk+cinnamon+sugar} até soltar vapor. Dissolva {o masa} {no water}."
  thicken: "Despeje essa mistura na panela, passando-a por uma peneira, e mexa em fogo baixo por {time}, até o atole encorpar. Junte {o vanilla}."
  tips: "O atole conserva bem o calor: cuidado no primeiro gole."
pt-PT:
  warm: "Aqueça {o milk+cinnamon+sugar} num tacho até começar a fumegar. Dissolva {o masa} {no water}."
  thicken: "Deite essa mistura no tacho, através de um passador, e mexa em lume brando durante {time}, até o atole engrossar. Junte {o vanilla}."
fr:
  title: "Atole à la vanille"
  warm: "Faites frémir {le milk+cinnamon+sugar}. Délayez {le masa} dans {le water}."
  thicken: "Filtrez ce mélange au-dessus de la casserole et faites épaissir {time} à feu doux, en remuant. Ajoutez {le vanilla}."
  tips: "L'atole reste brûlant longtemps : attention à la première gorgée."
de:
  title: "Vanille-Atole"
  warm: "{Den milk+cinnamon+sugar} in einem Topf erhitzen. {Den masa} in einer Schüssel mit {dem water} glatt rühren."
  thicken: "Die angerührte Masse durch ein Sieb in den Topf gießen und bei schwacher Hitze {time} rühren, bis das Getränk sämig ist. {Den vanilla} zugeben."
  tips: "Das Getränk bleibt lange heiß, also vorsichtig trinken."
it:
  title: "Atole alla vaniglia"
  warm: "Scaldate in una pentola {il milk} con {il cinnamon+sugar}. A parte, stemperate {il masa} {nel water}."
  thicken: "Versate il composto nella pentola attraverso un colino e mescolate per {time} a fuoco dolce, finché la bevanda si addensa un poco. Unite {il vanilla}."
  tips: "Resta bollente a lungo: attenzione al primo sorso."
