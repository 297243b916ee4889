home: [CA]
family: pudding
classic: true
serves: 8
prep: 5
aka: [pouding chômeur, pudding chômeur]
items:
  syrup: maple-syrup 375 ml, core
  cream: 300 ml
  butter: 80 g, softened
  sugar: 100 g
  egg: 1
  flour: or gluten-free-flour 200 g, core
  baking-powder: 2 tsp, minor
  salt: 1 pinch
  milk: 160 ml
steps: { heat-oven: 180C, boil: 5, batter: 6, bake: 35-40 + 15 }
en:
  title: Pouding chômeur (maple pudding)
  aka: [poor man's pudding]
  boil: "Bring {the syrup+cream} just to the boil and set aside."
  batter: "Beat {the butter+sugar}, beat in {the egg}, then add {the flour+baking-powder+salt} alternately with {the milk}. Spread in a deep, greased {pan 23x23} dish."
  bake: "Gently pour the hot sauce over the batter, without stirring. Bake for {time}, until golden and springy, and rest for {time2}."
  tips: "Put a tray under the dish in case the sauce bubbles over."
es:
  title: Pouding chômeur (pudin de arce)
  boil: "Lleva {el syrup+cream} a ebullición y retira la salsa del fuego."
  batter: "Bate {el butter+sugar}, añade {el egg} y luego {el flour+baking-powder+salt}, alternando con {el milk}. Extiende la masa en una fuente honda de {pan 23x23} engrasada."
  bake: "Vierte encima la salsa caliente, sin remover. Hornea {time}, hasta que el pudin esté dorado y firme, y déjalo reposar {time2}."
  tips: "Pon una bandeja debajo: la salsa puede desbordarse."
pt:
  title: Pouding chômeur do Quebec
  boil: "Aqueça {o syrup+cream} até ferver e reserve."
  batter: "Bata {o butter+sugar} e junte {o egg}. Acrescente {o flour+baking-powder+salt}, alternando com {o milk}. Espalhe a massa em uma travessa funda de {pan 23x23}, untada."
  bake: "Despeje a calda quente por cima, sem mexer. Asse por {time}, até a massa ficar dourada e firme. Espere {time2} antes de servir."
  tips: "Ponha uma assadeira por baixo: a calda pode transbordar."
pt-PT:
  title: "Pouding chômeur do Quebeque"
fr:
  title: "Pouding chômeur"
  boil: "Portez {le syrup+cream} à ébullition et réservez."
  batter: "Battez {le butter+sugar}, puis ajoutez {le egg}. Incorporez {le flour+baking-powder+salt} en alternant avec {le milk}. Étalez la pâte dans un plat profond graissé de {pan 23x23}."
  bake: "Versez doucement la sauce chaude dessus, sans remuer. Enfournez {time}, jusqu'à ce que le gâteau soit doré et ferme, et laissez tiédir {time2}."
  tips: "Glissez une plaque sous le plat : la sauce peut déborder."
de:
  title: Pouding chômeur mit Ahornsirup
  boil: "{Den syrup+cream} einmal aufkochen und beiseitestellen."
  batter: "{Den butter+sugar} cremig schlagen, {den egg} zugeben, dann {den flour+baking-powder+salt} abwechselnd mit {dem milk} unterrühren. In eine hohe gefettete Form ({pan 23x23}) streichen."
  bake: "Die heiße Sauce vorsichtig darübergießen, nicht rühren. {time} goldbraun backen und {time2} ruhen lassen."
  tips: "Ein Blech unterschieben, die Sauce kann überkochen."
it:
  title: Pouding chômeur all'acero
  boil: "Portate a bollore {il syrup+cream} e tenete da parte."
  batter: "Montate {il butter+sugar} e unite {il egg}, poi incorporate {il flour+baking-powder+salt}, alternandoli {al milk}. Stendete l'impasto in una pirofila unta da {pan 23x23}, dai bordi alti."
  bake: "Versate sopra la salsa calda senza mescolare. Infornate per {time}, finché il dolce è dorato e sodo, e fate riposare per {time2}."
  tips: "Mettete una teglia sotto la pirofila: la salsa può traboccare."
