home: [AT, DE]
family: dumpling
serves: 4
prep: 2
aka: [Topfenknödel, Quarkknödel]
items:
  quark: 500 g, core, drained
  egg: 2, core
  semolina: 120 g, core
  sugar: 60 g
  zest: lemon-zest 1 tsp, optional
  salt: 1 pinch
  butter: 60 g
  crumbs: breadcrumbs 100 g
  cinnamon: 0.5 tsp, optional
steps: { mix: 4, chill: 45, poach: 12-15, toast: "6, during" }
en:
  title: Austrian quark dumplings
  mix: "Stir {the quark+egg+semolina+zest+salt} with half of {the sugar} until smooth."
  poach: "Shape into {5 cm} balls with wet hands and poach in barely simmering water for {time}, until they float."
  toast: "Toast {the crumbs} in {the butter} for {time}, until golden. Add the rest of {the sugar}[ and {the cinnamon}] and roll the drained dumplings in the pan."
  serve: "With stewed {plum.pl}."
es:
  title: Knödel dulces de quark
  mix: "Mezcla {el quark+egg+semolina+zest+salt} con la mitad {del sugar}."
  poach: "Forma bolas de {5 cm} con las manos mojadas y cuécelas {time} en agua que apenas hierva, hasta que floten."
  toast: "Dora {el crumbs} en {el butter} {time}. Añade el resto {del sugar}[ y {el cinnamon}]. Escurre las bolas y rebózalas en esta mezcla."
  serve: "Con compota de {plum.pl}."
pt:
  title: Knödel doce de quark
  mix: "Misture {o quark+egg+semolina+zest+salt} com metade {do sugar}."
  poach: "Molde bolas de {5 cm} com as mãos molhadas e cozinhe por {time} em água quase fervendo, até boiarem."
  toast: "Doure {o crumbs} {no butter} por {time}. Junte o resto {do sugar}[ e {o cinnamon}] e passe nessa mistura as bolas escorridas."
  serve: "Com {plum.pl} em calda."
pt-PT:
  poach: "Molde bolas de {5 cm} com as mãos molhadas e coza-as durante {time} em água quase a ferver, até virem à superfície."
  toast: "Aloure {o crumbs} {no butter} durante {time}. Junte o resto {do sugar}[ e {o cinnamon}] e passe por essa mistura as bolas escorridas."
fr:
  title: Knödel au fromage blanc
  mix: "Mélangez {le quark+egg+semolina+zest+salt} avec la moitié {du sugar}."
  poach: "Les mains mouillées, formez des boules de {5 cm} et pochez-les {time} à l'eau frémissante, jusqu'à ce qu'elles flottent."
  toast: "Faites dorer {le crumbs} {time} dans {le butter}. Ajoutez le reste {du sugar}[ et {le cinnamon}], puis roulez-y les boules égouttées."
  serve: "Avec une compote {de plum.pl}."
de:
  title: Topfenknödel
  aka: [Quarkklöße, Topfennockerl]
  mix: "{Den quark+egg+semolina+zest+salt} mit der Hälfte {vom sugar} glatt rühren."
  poach: "Aus der Masse mit nassen Händen Knödel von etwa {5 cm} Durchmesser formen und in leise siedendem Wasser {time} ziehen lassen, bis sie aufsteigen."
  toast: "{Den crumbs} {im butter} {time} goldbraun rösten. Den Rest {vom sugar}[ und {den cinnamon}] zugeben und die abgetropften Knödel darin wälzen."
  serve: "Dazu passt {plum~röster}."
it:
  title: Canederli dolci di quark
  aka: [canederli di ricotta]
  mix: "Amalgamate {il quark+egg+semolina+zest+salt} con metà {del sugar}."
  poach: "Con le mani bagnate formate palline di {5 cm} e cuocetele {time} in acqua che freme appena, finché galleggiano."
  toast: "Dorate {il crumbs} {nel butter} per {time}. Unite il resto {del sugar}[ e {il cinnamon}] e rotolatevi le palline scolate."
  serve: "Con composta di {plum.pl}."
