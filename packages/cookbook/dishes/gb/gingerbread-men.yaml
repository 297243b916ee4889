home: [GB, US, CA, AU, IE]
family: cookie
classic: true
serves: 10
prep: 5
aka: [gingerbread men, gingerbread man]
items:
  flour: 350 g, core
  butter: 125 g
  sugar: brown-sugar 150 g
  syrup: golden-syrup or molasses or honey 80 g
  egg: 1
  ginger: ground-ginger 3 tsp, core
  cinnamon: 1 tsp, minor
  soda: baking-soda 1 tsp, minor
  icing: icing-sugar 100 g, optional
steps: { dough: 10, chill: 60, heat-oven: "180C, during", cut: 15, bake: 10-12 + 20 }
en:
  title: Gingerbread men
  aka: [gingerbread cookies, gingerbread biscuits, gingerbread people]
  dough: "Melt {the butter+sugar+syrup} over a low heat and cool until just warm. Beat in {the egg}, then work in {the flour+ginger+cinnamon+soda}."
  cut: "Roll out the dough until {5 mm} thick, cut out the figures and space them apart on lined trays."
  bake: "Bake for {time}, until the edges darken, and leave to cool.[ Mix {the icing} with a few drops of water to make a stiff paste and pipe on faces and buttons.]"
  tips: "Roll out the dough between sheets of baking paper so that the figures lift off without losing their arms."
es:
  title: Muñecos de jengibre
  aka: [galletas de jengibre, hombres de jengibre]
  dough: "Derrite {el butter+sugar+syrup} a fuego suave y deja entibiar. Añade {el egg} e integra {el flour+ginger+cinnamon+soda}."
  cut: "Estira la masa hasta que tenga {5 mm} de grosor, corta los muñecos y colócalos separados en bandejas forradas con papel de horno."
  bake: "Hornea {time}, hasta que se oscurezcan los bordes, y deja enfriar.[ Mezcla {el icing} con unas gotas de agua y dibuja caras y botones.]"
  tips: "Estira la masa entre dos hojas de papel de horno para que a los muñecos no se les rompan los brazos."
pt:
  title: Bonecos de gengibre
  aka: [biscoitos de gengibre, bolachas de gengibre]
  dough: "Derreta {o butter+sugar+syrup} em fogo baixo e deixe amornar. Junte {o egg} e incorpore {o flour+ginger+cinnamon+soda}."
  cut: "Abra a massa com {5 mm} de espessura, corte os bonecos e distribua-os em assadeiras forradas, deixando espaço entre eles."
  bake: "Asse por {time}, até as bordas escurecerem, e deixe esfriar.[ Misture {o icing} com gotas de água e desenhe rostos e botões.]"
  tips: "Abra a massa entre duas folhas de papel-manteiga, para que os braços dos bonecos não se quebrem."
pt-PT:
  cut: "Estenda a massa com {5 mm} de espessura, corte os bonecos e distribua-os por tabuleiros forrados, deixando espaço entre eles."
  bake: "Leve ao forno durante {time}, até as bordas escurecerem, e deixe arrefecer os bonecos.[ Misture {o icing} com umas gotas de água e desenhe-lhes o rosto e os botões.]"
  tips: "Estenda a massa entre duas folhas de papel vegetal, para que os braços dos bonecos não se partam."
fr:
  title: Bonshommes de pain d'épices
  aka: [bonhomme en pain d'épices, biscuits au gingembre]
  dough: "Faites fondre {le butter+sugar+syrup} à feu doux et laissez tiédir. Ajoutez {le egg}, puis incorporez {le flour+ginger+cinnamon+soda}."
  cut: "Abaissez la pâte sur {5 mm}, découpez les bonshommes et espacez-les sur des plaques chemisées."
  bake: "Enfournez {time}, jusqu'à ce que les bords foncent, et laissez refroidir.[ Délayez {le icing} avec quelques gouttes d'eau et dessinez visages et boutons.]"
  tips: "Étalez la pâte entre deux feuilles de papier cuisson : vous déplacerez ainsi les bonshommes sans leur casser les bras."
de:
  title: Lebkuchenmännchen
  aka: [Lebkuchenmann, Lebkuchenmänner]
  dough: "{Den butter+sugar+syrup} bei milder Hitze schmelzen und lauwarm abkühlen lassen. {Den egg} einrühren und {den flour+ginger+cinnamon+soda} unterkneten."
  cut: "Den Teig {5 mm} dick ausrollen, Männchen ausstechen und mit Abstand auf Backpapier legen."
  bake: "{time} backen, bis die Ränder dunkler werden, und auskühlen lassen.[ {Den icing} mit wenigen Tropfen Wasser dick anrühren und Gesichter und Knöpfe aufspritzen.]"
  tips: "Den Teig zwischen Backpapier ausrollen, dann reißen die Arme nicht ab."
it:
  title: Omini di pan di zenzero
  aka: [biscotti di pan di zenzero, pan di zenzero]
  dough: "Sciogliete {il butter+sugar+syrup} a fuoco dolce e fate intiepidire. Unite {il egg} e incorporate {il flour+ginger+cinnamon+soda}."
  cut: "Stendete l'impasto a {5 mm} di spessore, ritagliate gli omini e disponeteli ben distanziati su teglie foderate."
  bake: "Infornate per {time}, finché i bordi scuriscono, e fate raffreddare.[ Stemperate {il icing} con poche gocce d'acqua e disegnate visi e bottoni.]"
  tips: "Stendete l'impasto tra due fogli di carta forno, così agli omini non si staccano le braccia."
