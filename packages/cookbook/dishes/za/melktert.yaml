home: [ZA]
family: tart
classic: true
serves: 8
prep: 10
aka: [melktert, milk tart]
items:
  pastry: sweet-pastry or shortcrust-pastry 280 g, core
  milk: 750 ml, core
  egg: 2, core
  sugar: 120 g
  starch: cornstarch 55 g
  butter: 25 g
  vanilla: 1 tsp, optional
  cinnamon: 2 tsp, minor
steps: { heat-oven: 190C, blind: 15 + 10, thicken: "5 + 5, during", set: 3h }
en:
  title: South African milk tart
  blind: "Roll out {the pastry} and line a {pan 23} tart tin with it. Cover with baking paper, fill with baking beans and bake for {time}, then remove both and bake for {time2} more, until golden."
  thicken: "Heat {the milk} until steaming. Beat {the egg+sugar+starch} together and gradually whisk in the hot liquid. Return the mixture to the pan and stir over a medium-low heat for {time2}, until thick and bubbling. Add {the butter+vanilla}."
  set: "Pour the filling into the baked shell and dust with {the cinnamon}. Cool, then chill for {time}."
  tips: "Let the filling really bubble, or it will not set. If it turns lumpy, press it through a sieve."
es:
  title: Melktert (tarta de leche sudafricana)
  blind: "Forra un molde de {pan 23} con {el pastry}. Cubre la base con papel de horno, ponle peso encima y hornéala {time}. Retira el peso y el papel y hornéala {time2} más, hasta que se dore."
  thicken: "Bate {el egg+sugar+starch}. Calienta {el milk} y {milk=añádelo} poco a poco a la mezcla. Cuece {time2} a fuego medio-bajo, removiendo, hasta que espese y borbotee. Incorpora {el butter+vanilla}."
  set: "Vierte el relleno en la base y espolvoréalo con {el cinnamon}. Deja enfriar la tarta y refrigérala {time}."
  tips: "Deja que el relleno llegue a hervir, o no cuajará. Si se forman grumos, pásalo por un colador."
pt:
  title: Melktert (torta de leite sul-africana)
  blind: "Forre uma forma de {pan 23} com {o pastry}, cubra com papel-manteiga, ponha pesos por cima e asse por {time}. Retire o papel e os pesos e asse por mais {time2}, até dourar."
  thicken: "Bata {o egg+sugar+starch}. Aqueça {o milk} e junte aos poucos, sem parar de bater. Leve ao fogo baixo e mexa por {time2}, até o creme engrossar e borbulhar. Misture {o butter+vanilla}."
  set: "Despeje o creme sobre a massa assada e polvilhe com {o cinnamon}. Deixe esfriar e leve à geladeira por {time}."
  tips: "Deixe o recheio ferver bem, senão não ganha firmeza. Se formar grumos, passe-o por uma peneira."
pt-PT:
  blind: "Forre uma forma de {pan 23} com {o pastry}, cubra com papel vegetal, ponha pesos por cima e leve ao forno durante {time}. Retire o papel e os pesos e deixe cozer durante mais {time2}, até dourar."
  thicken: "Bata {o egg+sugar+starch}. Aqueça {o milk} e {milk=junte-o} aos poucos, sem parar de bater. Leve a lume brando e mexa durante {time2}, até o creme engrossar e borbulhar. Misture {o butter+vanilla}."
  set: "Deite o creme sobre a massa cozida e polvilhe com {o cinnamon}. Deixe arrefecer e leve ao frigorífico durante {time}."
  tips: "Deixe o recheio ferver bem, senão não ganha firmeza. Se formar grumos, passe-o por um passador."
fr:
  title: Melktert (tarte au lait sud-africaine)
  blind: "Foncez un moule de {pan 23} avec {le pastry}. Couvrez de papier cuisson lesté de billes et faites cuire à blanc {time}, puis retirez le papier et laissez dorer {time2}."
  thicken: "Fouettez {le egg+sugar+starch}. Chauffez {le milk} et versez-le peu à peu sur ce mélange. Remettez le tout dans la casserole et faites épaissir {time2} à feu moyen-doux en remuant, jusqu'aux premières bulles. Incorporez {le butter+vanilla}."
  set: "Versez la garniture sur la pâte cuite et saupoudrez-la {de cinnamon}. Laissez refroidir, puis réfrigérez {time}."
  tips: "Veillez à ce que la garniture atteigne l'ébullition, sinon elle ne prendra pas. En cas de grumeaux, passez-la au tamis."
de:
  title: Melktert (südafrikanische Milchtarte)
  blind: "Eine Tarteform ({pan 23}) mit {dem pastry} auslegen. Mit Backpapier belegen, mit Backkugeln beschweren und {time} blindbacken. Papier und Kugeln entfernen und den Boden weitere {time2} goldgelb backen."
  thicken: "{Den egg+sugar+starch} verquirlen. {Den milk} erhitzen und nach und nach einrühren. Bei mäßiger Hitze {time2} rühren, bis die Masse dick ist und blubbert. {Den butter+vanilla} zugeben."
  set: "Die Creme auf den Boden gießen und mit {dem cinnamon} bestäuben. Abkühlen lassen und {time} kalt stellen."
  tips: "Die Füllung muss richtig aufkochen, sonst wird sie nicht fest. Bilden sich Klümpchen, die Creme durch ein Sieb streichen."
it:
  title: Melktert (crostata al latte sudafricana)
  blind: "Foderate uno stampo da {pan 23} con {il pastry}. Cuocete la base in bianco per {time}, coperta con carta forno e pesi, poi togliete carta e pesi e fatela dorare per {time2}."
  thicken: "Sbattete {il egg+sugar+starch}. Scaldate {il milk} e {milk=versatelo} a filo sul composto. Cuocete per {time2} a fuoco medio-basso, mescolando, finché la crema si addensa e sobbolle. Unite {il butter+vanilla}."
  set: "Versate la crema nel guscio e spolveratela con {il cinnamon}. Fate raffreddare la crostata e lasciatela in frigorifero per {time}."
  tips: "La crema deve arrivare a bollore, altrimenti non si rassoda. Se si formano dei grumi, passatela al setaccio."
