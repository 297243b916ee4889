home: [CA]
family: pudding
serves: 6
prep: 3
aka: [grands-pères au sirop d'érable, grands-pères dans le sirop, grands-pères]
items:
  syrup: maple-syrup 400 ml, core
  water: 300 ml
  flour: 220 g, core
  powder: baking-powder 2 tsp, minor
  butter: 50 g, cold-cubed
  milk: 180 ml
steps: { dough: 5, poach: 4 + 15 }
en:
  title: Grands-pères (maple dumplings)
  aka: [maple dumplings]
  dough: "Rub {the butter} into {the flour+powder} and stir in {the milk} to make a sticky dough."
  poach: "Bring {the syrup+water} to the boil in a wide, deep pan and drop in spoonfuls of dough. Cover and simmer for {time2} without lifting the lid, until puffed and dry inside. Serve in the syrup."
  tips: "Stir the dough only until it holds together, or the dumplings will be heavy. Keep the heat low, as the liquid boils over easily."
es:
  title: Grands-pères en almíbar
  dough: "Trabaja {el butter} con {el flour+powder} usando la punta de los dedos. Añade {el milk} y mezcla hasta obtener una masa pegajosa."
  poach: "Hierve {el syrup+water} en una olla ancha y honda y echa la masa a cucharadas. Tapa y cuece {time2} a fuego suave, sin abrir la olla, hasta que las bolas de masa se inflen. Sírvelas con el almíbar."
  tips: "Mezcla la masa lo justo, o quedará pesada. Mantén el fuego suave: el almíbar se desborda con facilidad."
pt:
  title: Grands-pères em calda
  dough: "Com a ponta dos dedos, misture {o butter} com {o flour+powder}. Junte {o milk} e mexa até obter uma massa pegajosa."
  poach: "Ferva {o syrup+water} em uma panela larga e funda e junte a massa às colheradas. Tampe e cozinhe em fogo baixo por {time2}, sem abrir a panela, até os bolinhos crescerem. Sirva-os com a calda."
  tips: "Misture a massa só até ligar, ou os bolinhos ficam pesados. Mantenha o fogo baixo: a calda transborda com facilidade."
pt-PT:
  poach: "Ferva {o syrup+water} num tacho largo e fundo e junte a massa às colheradas. Tape e deixe cozer em lume brando durante {time2}, sem destapar, até os bolinhos crescerem. Sirva-os com a calda."
  tips: "Misture a massa só até ligar, senão os bolinhos ficam pesados. Mantenha o lume brando: a calda transborda com facilidade."
fr:
  title: Grands-pères au sirop d'érable
  dough: "Sablez {le butter} avec {le flour+powder} et ajoutez {le milk} pour obtenir une pâte collante."
  poach: "Faites bouillir {le syrup+water} dans une grande casserole et déposez-y la pâte par cuillerées. Couvrez et laissez frémir {time2} sans soulever le couvercle, jusqu'à ce que les grands-pères soient gonflés. Servez-les dans le sirop."
  tips: "Mélangez la pâte le moins possible, sinon les grands-pères seront lourds. Gardez le feu doux : le sirop déborde vite."
de:
  title: Grands-pères in Ahornsirup
  dough: "{Den butter} mit {dem flour+powder} verreiben und mit {dem milk} zu einem klebrigen Teig rühren."
  poach: "{Den syrup+water} in einem weiten, hohen Topf aufkochen und den Teig löffelweise hineinsetzen. Zugedeckt {time2} leise köcheln lassen, ohne den Deckel zu heben. Die Klößchen im Sirup servieren."
  tips: "Den Teig nur kurz rühren, sonst werden die Klößchen fest. Die Hitze klein halten, der Sirup kocht leicht über."
it:
  title: Grands-pères allo sciroppo d'acero
  dough: "Sabbiate {il butter} con {il flour+powder} e unite {il milk} fino a ottenere un impasto appiccicoso."
  poach: "Fate bollire {il syrup+water} in una pentola larga e alta e tuffatevi l'impasto a cucchiaiate. Coprite e fate sobbollire per {time2} senza sollevare il coperchio, finché gli gnocchi sono gonfi. Serviteli con lo sciroppo."
  tips: "Lavorate l'impasto il meno possibile, altrimenti gli gnocchi risulteranno pesanti. Tenete il fuoco basso: lo sciroppo trabocca facilmente."
