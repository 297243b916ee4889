home: [IE, GB, US]
family: bread
classic: true
serves: 8
prep: 2
aka: [soda bread, Irish soda bread, wheaten bread]
items:
  flour: or wholemeal-flour 450 g, core
  soda: baking-soda 1 tsp, core
  buttermilk: or kefir 375 ml, core
  salt: 1 tsp
steps: { heat-oven: 210C, mix: 3, shape: 2, bake: 35-40 + 30 }
en:
  title: Irish soda bread
  mix: "Stir {the flour+soda+salt} together. Add {the buttermilk} and mix with one hand just until a soft dough forms."
  shape: "Without kneading, pat into a round {4 cm} high on a floured tray and cut a deep cross in the top."
  bake: "Bake for {time}, until the base sounds hollow when tapped. Cool on a rack for {time2}."
  tips: "For a softer crust, wrap the loaf in a tea towel while it cools."
es:
  title: Pan de soda irlandés
  aka: [pan de soda]
  mix: "Mezcla {el flour+soda+salt}. Añade {el buttermilk} y mezcla con la mano lo justo para formar una masa blanda."
  shape: "Sin amasar, forma una hogaza de {4 cm} de alto en una bandeja enharinada y hazle un corte profundo en forma de cruz."
  bake: "Hornea el pan {time}, hasta que suene hueco al golpearlo por debajo. Déjalo enfriar {time2} sobre una rejilla."
  tips: "Si envuelves el pan en un paño mientras se enfría, la corteza quedará más blanda."
pt:
  title: Pão de soda irlandês
  aka: [pão irlandês]
  mix: "Misture {o flour+soda+salt}. Junte {o buttermilk} e mexa com a mão só até formar uma massa macia."
  shape: "Sem sovar, molde um disco de {4 cm} de altura, ponha-o em uma assadeira enfarinhada e faça um corte fundo em cruz."
  bake: "Asse por {time}, até o pão soar oco quando se bate na base. Deixe esfriar sobre uma grade por {time2}."
  tips: "Embrulhe o pão ainda quente em um pano, para a casca ficar mais macia."
pt-PT:
  bake: "Leve ao forno durante {time}, até o pão soar a oco quando se bate na base. Deixe-o arrefecer sobre uma grelha durante {time2}."
  tips: "Embrulhe o pão ainda quente num pano, para a côdea ficar mais macia."
fr:
  title: Soda bread irlandais
  aka: [pain irlandais]
  mix: "Mélangez {le flour+soda+salt}. Ajoutez {le buttermilk} et amalgamez à la main, juste assez pour former une pâte souple."
  shape: "Sans pétrir, façonnez une miche de {4 cm} de haut sur une plaque farinée et entaillez-la profondément en croix."
  bake: "Enfournez {time}, jusqu'à ce que le dessous sonne creux. Laissez refroidir {time2} sur une grille."
  tips: "Enveloppé chaud dans un linge, le pain garde une croûte plus tendre."
de:
  title: Irisches Sodabrot
  aka: [Sodabrot]
  mix: "{Den flour+soda+salt} mischen. {Den buttermilk} mit der Hand nur so lange einarbeiten, bis ein weicher Teig entsteht."
  shape: "Den Teig, ohne ihn zu kneten, auf einem bemehlten Blech zu einem {4 cm} hohen Laib formen und tief über Kreuz einschneiden."
  bake: "Das Brot {time} backen, bis der Boden beim Klopfen hohl klingt. Auf einem Gitter {time2} abkühlen lassen."
  tips: "Wickelt man das Brot zum Abkühlen in ein Tuch, bleibt die Kruste weicher."
it:
  title: Soda bread irlandese
  aka: [pane irlandese]
  mix: "Mescolate {il flour+soda+salt}. Unite {il buttermilk} e amalgamate con le mani quanto basta per ottenere un impasto morbido."
  shape: "Senza lavorarlo, formate una pagnotta alta {4 cm} su una teglia infarinata e incidete una croce profonda."
  bake: "Infornate per {time}, finché la pagnotta, battuta sul fondo, suona vuota. Fatela raffreddare per {time2} su una griglia."
  tips: "Se avvolgete il pane ancora caldo in un telo, la crosta resterà più morbida."
