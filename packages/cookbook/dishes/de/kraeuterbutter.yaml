home: [DE, AT, CH]
family: dip
classic: true
component: true
serves: 8
prep: 8
aka: [Kräuterbutter]
items:
  butter: 125 g, core, softened
  parsley: 2 tbsp, core, chopped-fine
  chives: or dill or basil 2 tbsp, chopped-fine
  garlic: 1 clove, optional, crushed
  lemon: lemon-juice 1 tsp, optional
  salt: 0.5 tsp
steps: { mix: 3, roll: 2, set: 1h }
en:
  title: Homemade herb butter
  aka: [herb butter, garlic butter]
  mix: "Beat {the butter} with {the salt+garlic+lemon} until light and fluffy. Pat {the parsley+chives} dry and stir in."
  roll: "Spoon the mixture onto baking paper, roll it into a log and twist the ends of the paper to seal."
  set: "Chill the log for at least {time}, until firm."
  tips: "Freeze it in slices, to take out as needed."
es:
  title: "{Butter} de hierbas casera"
  mix: "Bate {el butter} con {el salt+garlic+lemon} hasta obtener una crema esponjosa. Incorpora {el parsley+chives}; las hierbas deben estar bien secas."
  roll: "Pon la mezcla sobre papel de horno, enróllala formando un rulo y retuerce los extremos del papel."
  set: "Refrigera el rulo al menos {time}, hasta que esté firme."
  tips: "Congela el rulo en rodajas y saca solo las que necesites."
pt:
  title: Manteiga de ervas caseira
  aka: [manteiga temperada]
  mix: "Bata {o butter} com {o salt+garlic+lemon} até obter um creme leve. Seque bem {o parsley+chives} e misture."
  roll: "Ponha {o butter} sobre um pedaço de filme plástico, forme um rolo e torça as pontas."
  set: "Leve o rolo à geladeira por pelo menos {time}, até ficar firme."
  tips: "Congele {o butter} em rodelas e tire só as que for usar."
pt-PT:
  set: "Leve o rolo ao frigorífico durante pelo menos {time}, até ficar firme."
  mix: "Bata {o butter} com {o salt+garlic+lemon} até obter um creme leve. Seque bem {o parsley+chives} e {parsley+chives=junte-o} ao creme."
fr:
  title: Beurre aux herbes maison
  aka: [beurre maître d'hôtel, beurre persillé]
  mix: "Travaillez {le butter} en pommade avec {le salt+garlic+lemon}. Séchez soigneusement {le parsley+chives}, puis incorporez ces herbes."
  roll: "Roulez {le butter} en cylindre dans du papier cuisson et torsadez les extrémités du papier."
  set: "Placez le rouleau au moins {time} au réfrigérateur, jusqu'à ce qu'il soit ferme."
  tips: "Coupez le rouleau en rondelles et congelez-les : vous les sortirez au fur et à mesure de vos besoins."
de:
  title: Selbst gemachte Kräuterbutter
  mix: "{Den butter} mit {dem salt+garlic+lemon} cremig rühren. {Den parsley+chives} gut trocken tupfen und untermischen."
  roll: "Die Masse in Backpapier zu einer Rolle formen und die Enden eindrehen."
  set: "Die Rolle mindestens {time} kalt stellen, bis sie fest ist."
  tips: "Die Rolle in Scheiben schneiden und einfrieren, dann lassen sich die Portionen einzeln entnehmen."
it:
  title: Burro alle erbe fatto in casa
  aka: [burro aromatizzato]
  mix: "Lavorate {il butter} a crema con {il salt+garlic+lemon}. Asciugate bene {il parsley+chives} e incorporate il tutto."
  roll: "Avvolgete il composto nella carta forno, dandogli la forma di un cilindro, e chiudete le estremità."
  set: "Lasciate rassodare il rotolo in frigorifero per almeno {time}."
  tips: "Congelatelo a rondelle, da usare all'occorrenza."
