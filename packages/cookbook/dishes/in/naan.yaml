home: [IN, PK, GB, US, FR]
family: flatbread
classic: true
serves: 6
prep: 3
aka: [naan, nan, garlic naan]
items:
  flour: 375 g, core
  yeast: 1.5 tsp, core
  yogurt: 120 g
  water: 150 ml, lukewarm
  sugar: 1 tsp, minor
  butter: 40 g, minor, melted
  garlic: 2 clove, optional, chopped-fine
  salt: 1 tsp
steps: { knead: 10, rise: 75, shape: 8, cook: 18 }
en:
  title: Naan bread
  knead: "Mix {the flour+yeast+sugar+salt} with {the yogurt+water} and knead for {time}, until soft and smooth."
  shape: "Divide the dough into one ball per person and roll each into a teardrop shape {5 mm} thick."
  cook: "Cook one at a time in a very hot, dry, heavy frying pan, turning when big bubbles rise and the underside is spotted brown. Brush with {the butter}[, mixed with {the garlic}]."
  tips: "Stack the cooked naans and wrap them in a cloth to keep them soft."
es:
  title: Pan naan
  knead: "Mezcla {el flour+yeast+sugar+salt} con {el yogurt+water} y amasa {time}, hasta tener una masa suave."
  shape: "Forma una bola por persona y estírala en forma de lágrima de {5 mm} de grosor."
  cook: "Cocina los panes de uno en uno en una sartén gruesa, seca y muy caliente, girándolos cuando salgan burbujas y la base se tueste. Píntalos con {el butter+garlic}."
  tips: "Ve apilando los panes y envuélvelos en un paño para que se mantengan tiernos."
pt:
  title: Pão naan
  aka: [pão indiano]
  knead: "Misture {o flour+yeast+sugar+salt} com {o yogurt+water} e sove por {time}, até a massa ficar macia e lisa."
  shape: "Divida a massa em bolas, uma por pessoa, e abra cada uma em forma de gota, com {5 mm} de espessura."
  cook: "Doure um pão de cada vez em uma frigideira de fundo grosso bem quente, sem gordura, virando-o quando surgirem bolhas grandes. Pincele com {o butter+garlic}."
  tips: "Empilhe os pães e embrulhe-os em um pano, para continuarem macios."
pt-PT:
  shape: "Divida a massa em bolas, uma por pessoa, e estenda cada uma em forma de gota, com {5 mm} de espessura."
fr:
  title: Naans
  aka: [pain naan, pain indien]
  knead: "Mélangez {le flour+yeast+sugar+salt} avec {le yogurt+water} et pétrissez {time}, jusqu'à obtenir une pâte souple."
  shape: "Formez une boule par personne et étalez chacune en forme de goutte, sur {5 mm} d'épaisseur."
  cook: "Faites cuire les naans un par un, à sec, dans une poêle à fond épais très chaude, en les retournant quand de grosses bulles se forment. Badigeonnez-les avec {le butter+garlic}."
  tips: "Empilez-les dans un linge pour les garder moelleux."
de:
  title: Naan-Brot
  knead: "{Den flour+yeast+sugar+salt} mit {dem yogurt+water} {time} zu einem weichen, glatten Teig kneten."
  shape: "Pro Person eine Kugel formen und tropfenförmig {5 mm} dick ausrollen."
  cook: "Die Fladen einzeln in einer sehr heißen, schweren Pfanne ohne Fett backen und wenden, sobald sich große Blasen bilden. Mit {dem butter+garlic} bestreichen."
  tips: "In einem Tuch gestapelt bleiben die Fladen weich."
it:
  title: Pane naan
  aka: [pane indiano]
  knead: "Impastate {il flour+yeast+sugar+salt} con {il yogurt+water} per {time}, finché l'impasto è morbido e liscio."
  shape: "Dividete l'impasto in palline, una per persona, e stendetele a forma di goccia, a uno spessore di {5 mm}."
  cook: "Cuocete i naan uno alla volta in una padella pesante rovente, senza grassi, girandoli quando si formano grosse bolle. Spennellate con {il butter+garlic}."
  tips: "Impilateli in un telo perché restino morbidi."
