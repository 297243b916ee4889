home: [US, CA]
family: cookie
serves: 10
prep: 5
aka: [oatmeal raisin cookies, oatmeal cookies]
items:
  butter: 115 g, softened
  sugar: brown-sugar or sugar 150 g
  egg: 1
  flour: or gluten-free-flour 100 g
  soda: baking-soda 0.5 tsp, minor
  cinnamon: 1 tsp, optional
  salt: 0.25 tsp
  oats: 140 g, core
  raisin: or dried-cranberry 120 g, core
steps: { heat-oven: 180C, mix: 6, bake: 11-13 + 5 }
en:
  title: Oatmeal raisin cookies
  mix: "Beat {the butter+sugar} until fluffy and add {the egg}. Stir in {the flour+soda+cinnamon+salt}, then {the oats+raisin}."
  bake: "Drop spoonfuls of the dough {5 cm} apart on lined trays and bake for {time}, until golden at the edges but soft in the middle. Leave to cool on the trays for {time2}."
  tips: "Plump the fruit in hot water first, then dry it well."
es:
  title: "Galletas de avena y {raisin.pl}"
  aka: [galletas de avena]
  mix: "Bate {el butter+sugar} hasta que la mezcla esté esponjosa y añade {el egg}. Incorpora {el flour+soda+cinnamon+salt} y luego {el oats+raisin}."
  bake: "Pon cucharadas de masa en una bandeja con papel de horno, a {5 cm} unas de otras, y hornéalas {time}, hasta que se doren los bordes. Deja reposar las galletas {time2} en la bandeja."
  tips: "Remoja antes {el raisin} en agua caliente y {raisin=sécalo} bien."
pt:
  title: Cookies de aveia e passas
  aka: [cookies de aveia, bolachas de aveia]
  mix: "Bata {o butter+sugar} até obter um creme fofo e junte {o egg}. Misture {o flour+soda+cinnamon+salt} e, por último, {o oats+raisin}."
  bake: "Disponha colheradas de massa em assadeiras forradas, a {5 cm} umas das outras, e asse por {time}, até as bordas dourarem. Deixe os cookies descansarem por {time2} na assadeira."
  tips: "Antes de usar {o raisin}, {raisin=hidrate-o} em água quente e seque bem."
pt-PT:
  title: "Bolachas de aveia e passas"
  bake: "Disponha colheradas de massa em tabuleiros forrados, a {5 cm} umas das outras, e leve ao forno durante {time}, até as bordas ficarem douradas. Deixe as bolachas repousar durante {time2} no tabuleiro."
  tips: "Antes de usar {o raisin}, {raisin=demolhe-o} em água quente e {raisin=seque-o} bem."
fr:
  title: Cookies à l'avoine et aux raisins secs
  aka: [biscuits à l'avoine, galettes à l'avoine]
  mix: "Battez {le butter+sugar} en mousse et ajoutez {le egg}. Incorporez {le flour+soda+cinnamon+salt}, puis {le oats+raisin}."
  bake: "Déposez des cuillerées de pâte à {5 cm} d'écart sur des plaques chemisées et enfournez {time}, jusqu'à ce que les bords dorent. Laissez reposer {time2} sur la plaque."
  tips: "Faites d'abord gonfler les fruits dans l'eau chaude, puis séchez-les."
de:
  title: Hafer-Rosinen-Cookies
  aka: [Hafercookies]
  mix: "{Den butter+sugar} luftig schlagen und {den egg} zugeben. {Den flour+soda+cinnamon+salt}, dann {den oats+raisin} unterrühren."
  bake: "Den Teig löffelweise mit {5 cm} Abstand auf Backpapier setzen und {time} backen, bis der Rand goldbraun ist. {time2} auf dem Blech abkühlen lassen."
  tips: "{Den raisin} vorher in heißem Wasser quellen lassen und gut trocken tupfen."
it:
  title: Cookies con avena e uvetta
  aka: [biscotti d'avena e uvetta]
  mix: "Montate {il butter} con {il sugar} finché il composto è soffice, poi unite {il egg}. Incorporate {il flour+soda+cinnamon+salt} e infine {il oats+raisin}."
  bake: "Disponete cucchiaiate di impasto a {5 cm} di distanza su teglie foderate e infornate per {time}, finché i bordi sono dorati. Lasciate per {time2} sulla teglia."
  tips: "Prima di usare {il raisin}, {raisin=fatelo} rinvenire in acqua calda e {raisin=asciugatelo}."
