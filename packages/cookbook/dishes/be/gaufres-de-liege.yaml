home: [BE, FR]
family: waffle
classic: true
serves: 10
prep: 5
aka: [gaufres de Liège, Luikse wafels]
items:
  flour: or bread-flour 400 g, core, keep
  yeast: 7 g
  milk: 140 ml, lukewarm
  egg: 2
  butter: 180 g, core, softened
  pearl: pearl-sugar 200 g, core
  vanilla: 2 tsp, optional
  salt: 0.75 tsp
steps: { knead: 12, rise: 75, shape: 15, cook: 25 }
en:
  title: Liège waffles
  aka: [Belgian waffles, Belgian sugar waffles]
  knead: "Knead {the flour+yeast+milk+egg+vanilla+salt} until smooth, then work in {the butter} bit by bit to make a sticky, elastic dough."
  shape: "Fold in {the pearl}, divide into one ball per serving and rest for {time}."
  cook: "Cook each ball in a waffle iron on a medium setting for a few minutes, until caramelised. Lift the waffles out with a fork and let them cool a little, as the coating will be scalding hot."
  tips: "Lower the heat as you go, or the syrup left on the plates will burn."
es:
  title: Gofres de Lieja
  aka: [gofres belgas, gofres, waffles belgas]
  knead: "Amasa {el flour+yeast+milk+egg+vanilla+salt} e incorpora poco a poco {el butter}, hasta obtener una masa pegajosa y elástica."
  shape: "Incorpora {el pearl}, forma una bola por ración y deja reposar la masa {time}."
  cook: "Cocina cada bola unos minutos en la gofrera a temperatura media, hasta que se caramelice. Saca el gofre con un tenedor y déjalo templar, porque el caramelo quema."
  tips: "Ve bajando la temperatura entre tanda y tanda para que no se queme el caramelo que queda en las placas."
es-419: { title: Waffles de Lieja, cook: "Cocina cada bola unos minutos en la waflera a temperatura media, hasta que se caramelice. Saca el waffle con un tenedor y déjalo entibiar, porque el caramelo quema." }
pt:
  title: Waffles de Liège
  aka: [waffle belga, gofres]
  knead: "Sove {o flour+yeast+milk+egg+vanilla+salt} e incorpore {o butter} aos poucos, até obter uma massa pegajosa e elástica."
  shape: "Misture {o pearl}, forme uma bola por porção e deixe descansar por {time}."
  cook: "Asse cada bola por alguns minutos na máquina de waffles, em temperatura média, até caramelizar. Retire com um garfo e deixe amornar: o caramelo fica muito quente."
  tips: "Baixe a temperatura aos poucos, para não queimar a calda que fica nas placas."
pt-PT:
  cook: "Coza cada bola durante alguns minutos na máquina de waffles, a temperatura média, até caramelizar. Retire-a com um garfo e deixe amornar: o caramelo fica muito quente."
fr:
  title: Gaufres de Liège
  aka: [gaufres liégeoises, gaufres au sucre]
  knead: "Pétrissez {le flour+yeast+milk+egg+vanilla+salt}, puis incorporez {le butter} peu à peu, jusqu'à obtenir une pâte collante et élastique."
  shape: "Incorporez {le pearl}, formez un pâton par personne et laissez reposer {time}."
  cook: "Faites cuire chaque pâton quelques minutes dans un gaufrier moyennement chaud, jusqu'à ce qu'il soit caramélisé. Sortez les gaufres à la fourchette et laissez-les tiédir : leur surface est brûlante."
  tips: "Baissez le thermostat au fil de la cuisson, sinon le caramel brûlera sur les plaques."
de:
  title: Lütticher Waffeln
  aka: [belgische Waffeln]
  knead: "{Den flour+yeast+milk+egg+vanilla+salt} glatt kneten, dann {den butter} stückweise einarbeiten, bis der Teig klebrig und elastisch ist."
  shape: "{Den pearl} unterkneten, pro Portion eine Kugel formen und {time} ruhen lassen."
  cook: "Die Waffeln im Waffeleisen bei mittlerer Hitze je einige Minuten backen, bis sie karamellisieren. Mit einer Gabel herausheben und kurz abkühlen lassen: Die Kruste ist sehr heiß."
  tips: "Die Temperatur nach und nach senken, sonst verbrennt der geschmolzene Zucker im Waffeleisen."
it:
  title: Gaufre di Liegi
  aka: [waffle belgi, gaufre]
  knead: "Impastate {il flour+yeast+milk+egg+vanilla+salt}, poi incorporate {il butter} poco alla volta, fino a ottenere un impasto appiccicoso ed elastico."
  shape: "Incorporate {il pearl}, dividete l'impasto in palline, una per porzione, e fatele riposare per {time}."
  cook: "Cuocete ogni pallina per qualche minuto nella piastra per gaufre, a calore medio, finché la superficie è caramellata. Prelevate la gaufre con una forchetta e fatela intiepidire, perché scotta."
  tips: "Abbassate man mano la temperatura, altrimenti il caramello rimasto sulla piastra brucerà."
