home: [IT]
family: flatbread
serves: 4
prep: 2
aka: [farinata, farinata di ceci, cecina, fainà]
items:
  flour: chickpea-flour 200 g, core
  water: 600 ml
  oil: olive-oil 70 ml
  salt: 1 tsp
  rosemary: 1 sprig, optional, leaves
  pepper: to-taste
steps: { whisk: 4h, heat-oven: 250C, pour: 3, bake: 20-25 + 5 }
en:
  title: "Farinata"
  aka: [Ligurian chickpea pancake, chickpea flatbread]
  whisk: "Gradually whisk {the water} into {the flour} until smooth and thin. Cover and leave somewhere cool for {time}."
  pour: "Skim off the foam and stir in {the salt}. Coat a {pan 30x40} metal tin with {the oil}, pour in the batter and swirl lightly with a fork.[ Scatter with {the rosemary}.]"
  bake: "Bake for {time}, first on the lowest shelf and then near the top of the oven, until set with a golden crust. Leave to rest for {time2} and serve with plenty of {pepper}."
  tips: "Make sure that the tin sits level in the oven, as the layer of batter is very thin."
es:
  title: "Farinata genovesa"
  aka: [torta de garbanzos italiana]
  whisk: "Vierte {el water} poco a poco sobre {el flour}, batiendo hasta que no haya grumos. Tapa y deja reposar {time} en un lugar fresco."
  pour: "Retira la espuma y añade {el salt}. Cubre el fondo de un molde metálico de {pan 30x40} con {el oil}, vierte la mezcla y remueve ligeramente con un tenedor.[ Reparte {el rosemary} por encima.]"
  bake: "Hornea la farinata {time}, primero en la parte baja del horno y luego en la alta, hasta que cuaje y se dore. Déjala reposar {time2} y sírvela con bastante {pepper}."
  tips: "El molde debe quedar bien nivelado, porque la capa es muy fina."
pt:
  title: "Farinata genovesa"
  aka: [farinata de grão-de-bico]
  whisk: "Junte {o water} aos poucos {ao flour}, batendo até obter uma massa lisa. Cubra e deixe em lugar fresco por {time}."
  pour: "Retire a espuma e misture {o salt}. Espalhe {o oil} em uma forma de metal de {pan 30x40}, despeje a massa e mexa de leve com um garfo.[ Espalhe {o rosemary}.]"
  bake: "Asse por {time}, primeiro na parte baixa do forno e depois na alta, até firmar e dourar. Espere {time2} e sirva com bastante {pepper}."
  tips: "A forma deve ficar bem nivelada, porque a camada é muito fina."
pt-PT:
  whisk: "Junte {o water} aos poucos {ao flour}, batendo até obter uma massa lisa. Tape e deixe repousar num local fresco durante {time}."
  bake: "Leve ao forno durante {time}, primeiro na parte de baixo e depois na de cima, até a farinata ficar firme e dourada. Espere {time2} e sirva com bastante {pepper}."
fr:
  title: "Farinata génoise"
  aka: [galette de pois chiches ligure]
  whisk: "Versez {le water} peu à peu sur {le flour} en fouettant pour éviter les grumeaux. Couvrez et laissez reposer {time} au frais."
  pour: "Écumez la pâte et ajoutez {le salt}. Versez {le oil}, puis la pâte, dans un moule en métal de {pan 30x40} et mélangez légèrement à la fourchette.[ Parsemez {de rosemary}.]"
  bake: "Faites cuire {time}, d'abord en bas du four puis en haut, jusqu'à ce que la farinata soit prise et dorée. Attendez {time2} et servez avec beaucoup {de pepper}."
  tips: "Le moule doit être bien à plat, car la couche est très fine."
de:
  title: "Farinata"
  aka: [ligurischer Kichererbsenfladen]
  whisk: "{Den water} nach und nach klümpchenfrei unter {den flour} rühren. Zugedeckt {time} kühl stehen lassen."
  pour: "Den Schaum abschöpfen und {den salt} einrühren. {Den oil} auf einem tiefen Blech ({pan 30x40}) verteilen, den Teig daraufgießen und beides mit einer Gabel leicht verrühren.[ Mit {dem rosemary} bestreuen.]"
  bake: "{time} backen, erst unten, dann oben im Ofen, bis der Fladen fest und goldbraun ist. {time2} ruhen lassen und mit reichlich {pepper} servieren."
  tips: "Das Blech muss genau waagerecht im Ofen stehen, damit sich die dünne Teigschicht gleichmäßig verteilt."
it:
  title: "Farinata di ceci"
  aka: [torta di ceci, farinata ligure]
  whisk: "Versate {il water} a filo {sul flour}, mescolando con la frusta per evitare grumi. Coprite e fate riposare per {time} al fresco."
  pour: "Schiumate e unite {il salt}. Distribuite {il oil} in una teglia di metallo da {pan 30x40}, versate la pastella e mescolate appena con una forchetta.[ Spargete {il rosemary}.]"
  bake: "Infornate per {time}, prima nella parte bassa del forno e poi in quella alta, finché la farinata è rappresa e dorata. Aspettate {time2} e servite con abbondante {pepper}."
  tips: "La teglia deve stare bene in piano, perché lo strato di pastella è molto sottile."
