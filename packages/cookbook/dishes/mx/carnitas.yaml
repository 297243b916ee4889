home: [MX, US]
family: braise
serves: 6
prep: 8
aka: [carnitas, tacos de carnitas]
items:
  pork: pork-shoulder 1.4 kg, core, chunks
  fat: lard or oil 250 g
  orange: 1, halved
  onion: 1, minor, halved
  garlic: 5 clove, minor
  bay: bay-leaf 2, optional
  water: 300 ml
  salt: 2 tsp
steps: { brown: 12, simmer: 100, crisp: 15, chop: 3 }
en:
  title: Carnitas
  aka: [pork carnitas, Mexican pulled pork]
  brown: "Heat {the fat} in a heavy pot. Rub {the pork} with {the salt} and brown lightly for {time}."
  simmer: "Cool a little off the heat, then carefully add {the water+onion+garlic+bay} with the juice of {the orange}. Simmer, half covered, for {time}, until cooked through and very tender."
  crisp: "Discard the aromatics and raise the heat. Once the water has gone, let the meat fry for {time}, turning, until deep gold."
  chop: "Drain the meat and chop it roughly."
  serve: "In {corn-tortilla}, with {onion.sg}, {cilantro} and {salsa-verde}."
es:
  title: Carnitas estilo Michoacán
  aka: [carnitas de puerco]
  brown: "Calienta {el fat} en una olla de fondo grueso. Frota {el pork} con {el salt} y {pork=dóralo} ligeramente durante {time}."
  simmer: "Deja que la grasa se enfríe un poco y añade con cuidado {el water+onion+garlic+bay}. Exprime encima {el orange}. Cuece {time} a fuego suave, con la olla medio tapada, hasta que la carne esté muy tierna."
  crisp: "Retira {el onion+garlic+bay} y sube el fuego. Cuando se evapore el agua, deja que la carne se fría {time}, dándole vueltas, hasta que se dore bien."
  chop: "Escurre y pica la carne."
  serve: "En {corn-tortilla}, con {onion.sg}, {cilantro} y {salsa-verde}."
pt:
  title: Carnitas
  brown: "Aqueça {o fat} em uma panela de fundo grosso. Esfregue {o pork} com {o salt} e doure de leve por {time}."
  simmer: "Deixe a gordura esfriar um pouco e junte com cuidado {o water+onion+garlic+bay}. Esprema {o orange} por cima. Cozinhe em fogo baixo por {time}, com a tampa entreaberta, até a carne ficar bem macia."
  crisp: "Retire os temperos e aumente o fogo. Quando a água secar, deixe a carne fritar por {time}, virando os pedaços, até dourar bem."
  chop: "Escorra e pique a carne."
  serve: "Em {corn-tortilla}, com {onion.sg}, {cilantro} e {salsa-verde}."
pt-PT:
  brown: "Aqueça {o fat} num tacho de fundo grosso. Esfregue {o pork} com {o salt} e {pork=aloure-o} ligeiramente durante {time}."
  simmer: "Deixe a gordura arrefecer um pouco e junte com cuidado {o water+onion+garlic+bay}. Esprema {o orange} por cima. Cozinhe em lume brando durante {time}, com a tampa entreaberta, até a carne ficar bem tenra."
  chop: "Escorra a carne e pique-a."
fr:
  title: Carnitas
  aka: [porc confit mexicain]
  brown: "Faites chauffer {le fat} dans une cocotte. Frottez {le pork} avec {le salt} et {pork=faites-le} dorer {time}."
  simmer: "Laissez tiédir un peu, ajoutez prudemment {le water+onion+garlic+bay}, puis pressez {le orange} au-dessus de la cocotte. Laissez confire {time} à demi couvert, jusqu'à ce que la viande soit très tendre."
  crisp: "Retirez les aromates et montez le feu. Une fois l'eau évaporée, laissez rissoler la viande {time} en la retournant."
  chop: "Égouttez la viande et hachez-la grossièrement."
  serve: "Dans {du corn-tortilla}, avec {du onion.sg}, {du cilantro} et {du salsa-verde}."
de:
  title: Carnitas
  brown: "{Den fat} in einem schweren Topf erhitzen. {Den pork} mit {dem salt} einreiben und {time} hell anbraten."
  simmer: "Das Fett etwas abkühlen lassen, vorsichtig {den water+onion+garlic+bay} zugeben und {den orange} darüber auspressen. Halb zugedeckt {time} köcheln lassen, bis das Fleisch durchgegart und ganz weich ist."
  crisp: "Die Würzzutaten entfernen und die Hitze erhöhen. Ist das Wasser verdampft, das Fleisch {time} rundum goldbraun braten."
  chop: "Das Fleisch abtropfen lassen und grob hacken."
  serve: "In {corn-tortilla}, mit {onion}, {cilantro} und {salsa-verde}."
it:
  title: Carnitas
  brown: "Scaldate {il fat} in una casseruola dal fondo spesso. Strofinate {il pork} con {il salt} e rosolate la carne {time}."
  simmer: "Abbassate la fiamma, unite con cautela {il water+onion+garlic+bay} e spremete {il orange}. Cuocete per {time} con il coperchio socchiuso, finché la carne è molto tenera."
  crisp: "Togliete gli aromi e alzate la fiamma. Quando l'acqua è evaporata, lasciate friggere la carne per {time}, girandola, fino a doratura."
  chop: "Scolate la carne e tritatela grossolanamente."
  serve: "In {corn-tortilla}, con {onion.sg}, {cilantro} e {salsa-verde}."
