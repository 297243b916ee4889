home: [US]
family: crumble
serves: 8
least: 4
prep: 12
aka: [peach cobbler, cobbler]
items:
  peach: or canned-peach or nectarine 800 g, core, peeled-sliced
  sugar: 220 g
  butter: 90 g
  flour: or gluten-free-flour 140 g, core
  baking-powder: 2 tsp, minor
  salt: 0.25 tsp
  milk: 200 ml
  cinnamon: 0.5 tsp, optional
steps: { heat-oven: 180C, fruit: 5, batter: 6, bake: 40-45 + 15 }
en:
  title: Peach cobbler
  fruit: "Warm {the peach+cinnamon} with a third of {the sugar} for {time}, until the juices run."
  batter: "Melt {the butter} in a {pan 20x30} dish in the oven. Whisk {the flour+baking-powder+salt+milk} with the remaining {sugar} and pour this batter into the dish. Spoon the fruit on top, without stirring."
  bake: "Bake for {time}, until the batter has risen around the fruit and is golden. Rest for {time2}."
  tips: "If you use fruit from a can, drain it and sweeten only the batter."
es:
  title: "Cobbler de {peach.sg}"
  fruit: "Calienta {el peach+cinnamon} con un tercio {del sugar} {time}, hasta que la fruta suelte líquido."
  batter: "Derrite {el butter} en el horno, en una fuente de {pan 20x30}. Bate {el flour+baking-powder+salt+milk} con el resto {del sugar}, vierte la masa en la fuente y reparte la fruta encima, sin remover."
  bake: "Hornea {time}, hasta que la masa suba y se dore. Deja reposar {time2}."
  tips: "Si usas fruta en almíbar, escúrrela y endulza solo la masa."
pt:
  title: Cobbler de pêssego
  fruit: "Aqueça {o peach+cinnamon} com um terço {do sugar} por {time}, até se formar uma calda."
  batter: "Derreta {o butter} no forno, em uma travessa de {pan 20x30}. Misture {o flour+baking-powder+salt+milk} com o restante {do sugar}, despeje na travessa e espalhe a fruta por cima, sem mexer."
  bake: "Asse por {time}, até a massa subir e dourar. Espere {time2} antes de servir."
  tips: "Se usar fruta em calda, escorra-a e adoce só a massa."
pt-PT:
  batter: "Derreta {o butter} no forno, numa travessa de {pan 20x30}. Misture {o flour+baking-powder+salt+milk} com o restante {do sugar}, deite a massa na travessa e espalhe a fruta por cima, sem mexer."
fr:
  title: Cobbler aux pêches
  fruit: "Chauffez {le peach+cinnamon} {time} avec le tiers {du sugar}, pour que les fruits rendent leur jus."
  batter: "Faites fondre {le butter} au four dans un plat de {pan 20x30}. Fouettez {le flour+baking-powder+salt+milk} avec le reste {du sugar}. Versez cette pâte dans le plat et répartissez les fruits dessus, sans mélanger."
  bake: "Enfournez {time}, jusqu'à ce que la pâte soit gonflée et dorée. Laissez tiédir {time2}."
  tips: "Si vous utilisez des fruits au sirop, égouttez-les et ne sucrez que la pâte."
de:
  title: Pfirsich-Cobbler
  fruit: "{Den peach+cinnamon} mit einem Drittel {vom sugar} {time} erwärmen, bis Saft austritt."
  batter: "{Den butter} im Ofen in einer Form ({pan 20x30}) zerlassen. {Den flour+baking-powder+salt+milk} mit dem Rest {vom sugar} verrühren, in die Form gießen und die Früchte daraufgeben. Nicht umrühren."
  bake: "{time} backen, bis der Teig aufgegangen und goldbraun ist. {time2} ruhen lassen."
  tips: "Wer Dosenfrüchte verwendet, lässt sie gut abtropfen und süßt nur den Teig."
it:
  title: Cobbler di pesche
  fruit: "Scaldate {il peach+cinnamon} con un terzo {del sugar} per {time}, finché esce il succo."
  batter: "Sciogliete {il butter} in forno in una pirofila da {pan 20x30}. Mescolate {il flour+baking-powder+salt+milk} con il resto {del sugar}, versate l'impasto nella pirofila e distribuitevi sopra la frutta, senza mescolare."
  bake: "Infornate per {time}, finché l'impasto è gonfio e dorato. Fate riposare per {time2}."
  tips: "Se usate frutta sciroppata, scolatela e zuccherate solo l'impasto."
