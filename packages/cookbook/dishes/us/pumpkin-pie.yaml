home: [US, CA]
family: tart
classic: true
serves: 8
prep: 15
aka: [pumpkin pie]
items:
  pumpkin: or butternut-squash 750 g, core, peeled-chunks
  pastry: shortcrust-pastry 250 g, core
  egg: 3
  sugar: brown-sugar or sugar 160 g
  milk: evaporated-milk or cream 300 ml
  cinnamon: 1.5 tsp, minor
  ginger: ground-ginger 1 tsp, optional
  nutmeg: 0.25 tsp, optional
  salt: 0.5 tsp
steps: { heat-oven: 200C, roast: 35, blind: "15 + 5, during", blend: 10, bake: "45-50 + 2h, 175C" }
en:
  title: Pumpkin pie
  roast: "Roast {the pumpkin.sg} under foil for {time}, until very soft."
  blind: "Line a {pan 23} pie dish with {the pastry}. Cover with baking paper, fill with weights and bake for {time}, then remove the paper and weights and bake for {time2} more."
  blend: "Let {the pumpkin.sg} cool a little, blend until smooth with {the egg+sugar+milk+cinnamon+ginger+nutmeg+salt} and pour into the case."
  bake: "Bake at {temp} for {time}, until the edge is set and the centre just wobbles. Cool for {time2}, then keep in the fridge."
  tips: "Take the pie out while it still wobbles: it goes on setting as it cools, and cracks if overbaked."
es:
  title: "Pumpkin pie (pastel de {pumpkin.sg})"
  aka: [tarta de calabaza, pay de calabaza, pie de zapallo]
  roast: "Cubre {el pumpkin.sg} con papel de aluminio y hornea {time}, hasta que la pulpa esté muy blanda."
  blind: "Forra un molde de {pan 23} con {el pastry}. Cubre la base con papel de horno, ponle peso encima y hornéala {time}. Retira el peso y el papel y hornéala {time2} más."
  blend: "Deja templar {el pumpkin.sg}, tritura con {el egg+sugar+milk+cinnamon+ginger+nutmeg+salt} y vierte el relleno en la base."
  bake: "Hornea {time} a {temp}, hasta que solo tiemble el centro. Deja enfriar {time2} y refrigera."
  tips: "Si el relleno se agrieta, es que se ha horneado de más. Sácalo cuando el centro aún tiemble, porque termina de cuajar al enfriarse."
pt:
  title: Torta de abóbora americana
  aka: [tarte de abóbora]
  roast: "Asse {o pumpkin.sg} por {time}, com papel-alumínio por cima, até ficar bem {pumpkin.sg=macio}."
  blind: "Forre uma forma de {pan 23} com {o pastry}, cubra com papel-manteiga, ponha pesos por cima e asse por {time}. Retire o papel e os pesos e asse por mais {time2}."
  blend: "Deixe {o pumpkin.sg} amornar e triture com {o egg+sugar+milk+cinnamon+ginger+nutmeg+salt}. Despeje o creme sobre a massa."
  bake: "Asse a {temp} por {time}, até as bordas firmarem e só o centro tremer de leve. Deixe esfriar por {time2} e guarde na geladeira."
  tips: "Tire a torta do forno com o centro ainda mole, pois o recheio termina de firmar ao esfriar. Se assar demais, ela racha."
pt-PT: { title: Tarte de abóbora americana, blind: "Forre uma tarteira de {pan 23} com {o pastry}, cubra com papel vegetal, ponha pesos por cima e leve ao forno durante {time}. Retire o papel e os pesos e deixe cozer durante mais {time2}.", blend: "Deixe amornar {o pumpkin.sg} e {pumpkin.sg=triture-o} com {o egg+sugar+milk+cinnamon+ginger+nutmeg+salt}. Deite o creme sobre a massa.", bake: "Leve ao forno a {temp} durante {time}, até as bordas ficarem firmes e só o centro tremer ligeiramente. Deixe arrefecer durante {time2} e guarde no frigorífico.", tips: "Tire a tarte do forno com o centro ainda mole, pois o recheio acaba de solidificar ao arrefecer. Se cozer demasiado, abre fendas." }
fr:
  title: Pumpkin pie
  aka: [tarte à la citrouille, tarte au potiron sucrée]
  roast: "Faites rôtir {le pumpkin.sg} {time} sous une feuille d'aluminium, jusqu'à ce que sa chair s'écrase facilement."
  blind: "Foncez un moule de {pan 23} avec {le pastry}. {pastry=Couvrez-le} de papier cuisson et de billes de cuisson, puis {pastry=faites-le} cuire à blanc {time}. Retirez le papier et les billes, et poursuivez la cuisson {time2}."
  blend: "Laissez tiédir {le pumpkin.sg}, puis {pumpkin.sg=mixez-le} avec {le egg+sugar+milk+cinnamon+ginger+nutmeg+salt}. Versez cette garniture sur la pâte précuite."
  bake: "Enfournez pour {time} à {temp} : seul le centre doit encore trembloter. Laissez refroidir la tarte {time2}, puis gardez-la au frais."
  tips: "Ne prolongez pas la cuisson, sinon la garniture se fissurera : elle finit de prendre en refroidissant."
de:
  title: Pumpkin Pie
  aka: [amerikanischer Kürbiskuchen]
  roast: "{Den pumpkin.sg} unter Alufolie {time} sehr weich backen."
  blind: "Eine Pieform ({pan 23}) mit {dem pastry} auslegen. Den Boden {time} mit Backpapier und Backkugeln blindbacken. Papier und Kugeln entfernen und den Boden weitere {time2} backen."
  blend: "{Den pumpkin.sg} etwas abkühlen lassen, mit {dem egg+sugar+milk+cinnamon+ginger+nutmeg+salt} fein pürieren und auf den Boden gießen."
  bake: "Bei {temp} {time} backen, bis nur noch die Mitte wackelt. {time2} abkühlen lassen und kalt stellen."
  tips: "Risse entstehen durch zu langes Backen. Die Füllung wird beim Abkühlen fester."
it:
  title: Pumpkin pie
  aka: [torta di zucca americana]
  roast: "Cuocete {il pumpkin.sg} in forno sotto un foglio di alluminio per {time}, finché la polpa si disfa."
  blind: "Foderate uno stampo da {pan 23} con {il pastry}. Coprite con carta forno e pesi e cuocete in bianco per {time}, poi toglieteli e proseguite per {time2}."
  blend: "Fate intiepidire {il pumpkin.sg}, frullatene la polpa con {il egg+sugar+milk+cinnamon+ginger+nutmeg+salt} e versate la crema nel guscio."
  bake: "Infornate a {temp} per {time}, finché trema solo il centro. Fate raffreddare per {time2} e conservate in frigorifero."
  tips: "Le crepe indicano una cottura eccessiva: la torta finisce di rassodarsi raffreddandosi."
