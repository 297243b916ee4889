home: [US, CA]
family: cookie
serves: 10
prep: 5
aka: [snickerdoodles, snickerdoodle]
items:
  flour: 190 g, core
  butter: 115 g, core, softened
  sugar: 150 g
  egg: 1
  tartar: cream-of-tartar 1 tsp, minor
  soda: baking-soda 0.5 tsp, minor
  cinnamon: 2 tsp, core
  coat: sugar 2 tbsp, for-coating
  salt: 1 pinch
steps: { heat-oven: 190C, mix: 6, roll: 7, bake: 9-11 + 5 }
en:
  title: Snickerdoodles
  mix: "Beat {the butter+sugar} until fluffy. Beat in {the egg}, then stir in {the flour+tartar+soda+salt}."
  roll: "Shape into {3 cm} balls and roll them in {the cinnamon} mixed with {the coat}. Set well apart on lined trays."
  bake: "Bake for {time}, until cracked, set at the edge and still soft in the middle. Leave on the trays for {time2}."
  tips: "If the dough is sticky, chill it for half an hour."
es:
  title: Snickerdoodles
  aka: [galletas de canela]
  mix: "Bate {el butter+sugar} hasta que la mezcla esté esponjosa. Añade {el egg} y después {el flour+tartar+soda+salt}."
  roll: "Forma bolas de {3 cm} y pásalas por una mezcla de {cinnamon+coat}. Colócalas separadas en bandejas con papel de horno."
  bake: "Hornea las galletas {time}, hasta que se agrieten y tengan el borde firme y el centro blando. Déjalas reposar {time2} en la bandeja."
  tips: "Si la masa se pega, enfríala media hora."
pt:
  title: Snickerdoodles
  mix: "Bata {o butter+sugar} até obter um creme fofo. Junte {o egg} e depois {o flour+tartar+soda+salt}."
  roll: "Faça bolinhas de {3 cm} e passe-as por uma mistura de {cinnamon+coat}. Disponha-as bem espaçadas em assadeiras forradas."
  bake: "Asse por {time}, até a superfície rachar; as bordas devem ficar firmes e o centro, macio. Deixe descansar na assadeira por {time2}."
  tips: "Se a massa grudar, deixe-a meia hora na geladeira."
fr:
  title: Snickerdoodles
  mix: "Fouettez {le butter+sugar} jusqu'à ce que le mélange blanchisse. Ajoutez {le egg}, puis {le flour+tartar+soda+salt}."
  roll: "Mélangez {le cinnamon+coat} et roulez-y des boules de pâte de {3 cm}. Espacez-les sur des plaques chemisées."
  bake: "Enfournez {time} : le dessus doit être craquelé et le centre encore moelleux. Laissez reposer {time2} sur la plaque."
  tips: "Si la pâte colle, placez-la une demi-heure au frais."
de:
  title: Snickerdoodles
  mix: "{Den butter+sugar} schaumig schlagen. {Den egg}, dann {den flour+tartar+soda+salt} unterrühren."
  roll: "Aus dem Teig {3 cm} große Kugeln formen und in einer Mischung aus {cinnamon+coat} wälzen. Mit Abstand auf mit Backpapier belegte Bleche setzen."
  bake: "{time} backen, bis die Kekse rissig, am Rand fest und in der Mitte noch weich sind. {time2} auf dem Blech abkühlen lassen."
  tips: "Ist der Teig zu klebrig, hilft eine halbe Stunde im Kühlschrank."
it:
  title: Snickerdoodles
  mix: "Montate {il butter+sugar}. Unite {il egg}, poi {il flour+tartar+soda+salt}."
  roll: "Formate palline di {3 cm} e passatele in un misto di {cinnamon+coat}. Distanziatele su teglie foderate."
  bake: "Infornate per {time}, finché i biscotti sono screpolati, sodi ai bordi e morbidi al centro. Lasciateli per {time2} sulla teglia."
  tips: "Se l'impasto appiccica, raffreddatelo per mezz'ora."
