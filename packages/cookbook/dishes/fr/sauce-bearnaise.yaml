home: [FR, BE, SE, DK]
family: sauce
component: true
serves: 4
least: 2
difficulty: medium
prep: 5
aka: [béarnaise, sauce béarnaise]
items:
  yolk: egg-yolk 3, core
  butter: 160 g, core, melted
  tarragon: 10 g, core, chopped
  shallot: 2, chopped-fine
  vinegar: white-wine-vinegar 4 tbsp
  water: 2 tbsp
  salt: to-taste
  pepper: to-taste
steps: { reduce: 5, whisk: 5, mount: 5 }
en:
  title: Béarnaise sauce
  reduce: "Simmer {the shallot+vinegar} with half of {the tarragon} until only a little liquid is left. Strain into a bowl."
  whisk: "Add {the yolk+water}, set the bowl over barely simmering water and whisk until the mixture is thick and the whisk leaves a trail."
  mount: "Off the heat, whisk in {the butter} in a thin stream. Add the rest of {the tarragon}, season with {salt+pepper} and serve warm."
  tips: "If it starts to split, whisk in a spoonful of cold water."
es:
  title: Salsa bearnesa
  aka: [bearnesa]
  reduce: "Cuece {el shallot} en {el vinegar} con la mitad {del tarragon} hasta que quede una cucharada de líquido. Cuela la reducción sobre un bol."
  whisk: "Añade {el yolk+water} y bate al baño maría, a fuego suave, hasta que la mezcla espese y queden surcos al batirla."
  mount: "Fuera del fuego, vierte {el butter} en un hilo fino, sin dejar de batir. Añade el resto {del tarragon}, sazona con {salt+pepper} y sirve la salsa tibia."
  tips: "Si la salsa empieza a cortarse, bátela con una cucharada de agua fría."
pt:
  title: Molho béarnaise
  aka: [molho bearnês]
  reduce: "Ferva {o shallot+vinegar} com metade {do tarragon} até restar uma colher de líquido. Coe para uma tigela."
  whisk: "Junte {o yolk+water} e bata em banho-maria brando até engrossar e o batedor deixar marcas."
  mount: "Fora do fogo, junte {o butter} em fio, sem parar de bater. Acrescente o restante {do tarragon}, tempere com {salt+pepper} e sirva o molho morno."
  tips: "Se o molho começar a talhar, junte uma colher de água fria e bata bem."
fr:
  title: Sauce béarnaise
  reduce: "Faites cuire {le shallot} dans {le vinegar} avec la moitié {du tarragon}, jusqu'à ce qu'il ne reste qu'une cuillerée de liquide. Filtrez cette réduction dans un bol."
  whisk: "Ajoutez {le yolk+water} et fouettez au bain-marie doux, jusqu'à ce que le fouet laisse des traces."
  mount: "Hors du feu, versez {le butter} en filet en fouettant. Ajoutez le reste {du tarragon}, assaisonnez {de salt+pepper} et servez la sauce tiède."
  tips: "Si la sauce commence à trancher, ajoutez une cuillerée d'eau froide et fouettez."
de:
  title: Sauce béarnaise
  reduce: "{Den shallot+vinegar} mit der Hälfte {vom tarragon} einkochen, bis nur noch etwa ein Löffel Flüssigkeit übrig ist. In eine Schüssel abseihen."
  whisk: "{Den yolk+water} zugeben und über dem nicht zu heißen Wasserbad dickschaumig aufschlagen."
  mount: "Die Schüssel vom Wasserbad nehmen und {den butter} in dünnem Strahl unterschlagen. Den Rest {vom tarragon} zugeben, die Sauce mit {salt+pepper} würzen und warm servieren."
  tips: "Droht die Sauce zu gerinnen, einen Löffel kaltes Wasser unterschlagen."
it:
  title: Salsa bernese
  aka: [bernese]
  reduce: "Fate ridurre {il vinegar} con {il shallot} e metà {del tarragon}, finché resta un cucchiaio di liquido. Filtratelo in una ciotola."
  whisk: "Unite {il yolk+water} e montate a bagnomaria, a fuoco dolce, finché la frusta lascia il segno."
  mount: "Fuori dal fuoco versate {il butter} a filo, sbattendo. Unite il resto {del tarragon}, regolate di {salt+pepper} e servite la salsa tiepida."
  tips: "Se la salsa accenna a separarsi, aggiungete un cucchiaio di acqua fredda e sbattete energicamente."
