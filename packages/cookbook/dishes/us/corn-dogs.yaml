home: [US, MX]
family: fried
serves: 4
prep: 5
aka: [corn dog, corn dogs]
items:
  cornmeal: 130 g, core
  flour: 110 g
  powder: baking-powder 2 tsp, minor
  sugar: 2 tbsp, minor
  salt: 0.5 tsp
  egg: 1
  milk: 200 ml
  sausage: frankfurter or veggie-sausage 8, core, patted-dry
  oil: for-frying
steps: { batter: 8, heat-frying-oil: "5, 175C, of oil", fry: 12 }
en:
  title: "Corn dogs"
  batter: "Whisk {the cornmeal+flour+powder+sugar+salt} with {the egg+milk} to make a thick batter and pour into a tall glass. Push {the sausage} onto wooden skewers."
  fry: "Twirl each skewer in the batter to coat, and fry in batches until deep golden all over. Drain on a rack."
  tips: "The batter slides off anything damp, so dry the sausages well first."
es:
  title: "Corn dogs"
  aka: [banderillas, banderillas de salchicha]
  batter: "Bate {el cornmeal+flour+powder+sugar+salt} con {el egg+milk} hasta obtener una masa espesa y pásala a un vaso alto. Ensarta {el sausage} en palitos de madera."
  fry: "Sumerge {el sausage} en la masa, {sausage=girándolo}, y {sausage=fríelo} por tandas hasta que el rebozado esté bien dorado. {sausage=Escúrrelo} sobre una rejilla."
  tips: "Seca bien {el sausage} antes de {sausage=rebozarlo}: con la humedad, la masa no se adhiere."
pt:
  title: "Corn dogs"
  aka: [salsicha empanada no palito]
  batter: "Bata {o cornmeal+flour+powder+sugar+salt} com {o egg+milk} e passe essa massa grossa para um copo alto. Espete {o sausage} em palitos."
  fry: "Mergulhe {o sausage} na massa, girando o palito para cobrir bem. Frite poucos corn dogs de cada vez, até dourarem por igual. Escorra sobre uma grade."
  tips: "Seque bem {o sausage} antes de empanar, pois a umidade impede a massa de aderir."
pt-PT:
  batter: "Bata {o cornmeal+flour+powder+sugar+salt} com {o egg+milk} e passe este polme espesso para um copo alto. Espete {o sausage} em palitos."
  fry: "Mergulhe {o sausage} no polme, rodando o palito para {sausage|o|a|os|as} cobrir bem. Frite poucos corn dogs de cada vez, até dourarem por igual. Escorra-os sobre uma grelha."
  tips: "Seque bem {o sausage} antes de {sausage|o|a|os|as} passar pelo polme, porque a humidade impede-o de aderir."
fr:
  title: "Corn dogs"
  aka: [pogos]
  batter: "Fouettez {le cornmeal+flour+powder+sugar+salt} avec {le egg+milk} et versez cette pâte épaisse dans un grand verre. Piquez {le sausage} sur des bâtonnets."
  fry: "Trempez {le sausage} dans la pâte en tournant les bâtonnets, puis faites frire les corn dogs en plusieurs fois, jusqu'à ce qu'ils soient bien dorés. Égouttez-les sur une grille."
  tips: "Épongez bien les saucisses : la pâte n'adhère pas si elles sont humides."
de:
  title: "Corn Dogs"
  batter: "{Den cornmeal+flour+powder+sugar+salt} mit {dem egg+milk} zu einem dicken Teig rühren und in ein hohes Glas füllen. {Den sausage} auf Holzspieße stecken."
  fry: "Die Spieße unter Drehen in den Teig tauchen und portionsweise rundum goldbraun frittieren. Auf einem Gitter abtropfen lassen."
  tips: "Auf feuchter Oberfläche hält der Teig nicht, also {den sausage} gut abtupfen."
it:
  title: "Corn dog"
  batter: "Sbattete {il cornmeal+flour+powder+sugar+salt} con {il egg+milk} fino a ottenere una pastella densa e versatela in un bicchiere alto. Infilzate {il sausage} su stecchi di legno."
  fry: "Immergete gli spiedini nella pastella, ruotandoli per ricoprirli bene, e friggetene pochi alla volta finché sono dorati. Scolateli su una gratella."
  tips: "Su una superficie umida la pastella scivola: asciugate bene gli spiedini prima di immergerli."
