home: [CH]
family: cookie
classic: true
serves: 12
prep: 5
aka: [Brunsli, Basler Brunsli]
items:
  almond: ground-almond 250 g, core
  sugar: 170 g
  chocolate: dark-chocolate 100 g, core, melted
  cocoa: 2 tbsp
  white: egg-white 2, core
  cinnamon: 0.5 tsp, minor
  kirsch: 2 tsp, optional
steps: { mix: 8, cut: 20 + 5h, heat-oven: 240C, bake: 5 }
en:
  title: "Basler Brunsli"
  mix: "Mix {the almond+sugar+cocoa+cinnamon}. Whisk {the white} until foamy and work {white=it/them} into the dry ingredients with {the chocolate+kirsch} to make a dough."
  cut: "Roll out {1 cm} thick between sheets of baking paper and cut out shapes. Leave to dry on lined trays for {time2}."
  bake: "Bake for just {time}, so that the Brunsli stay moist inside, and let them cool on the tray."
  tips: "Dip the cutter in sugar so that it does not stick."
es:
  title: "Brunsli de Basilea"
  mix: "Mezcla {el almond+sugar+cocoa+cinnamon}. Bate {el white} hasta que {white=haga/hagan} espuma e {white=incorpóralo} junto con {el chocolate+kirsch}."
  cut: "Estira la masa entre dos hojas de papel de horno hasta que tenga {1 cm} de grosor y corta figuras. Déjalas secar {time2} en bandejas forradas con papel."
  bake: "Hornéalas solo {time}, para que queden húmedas por dentro, y déjalas enfriar en la bandeja."
  tips: "Pasa el cortador por azúcar para que no se le pegue la masa."
pt:
  title: "Brunsli de Basileia"
  mix: "Misture {o almond+sugar+cocoa+cinnamon}. Bata {o white} até espumar e incorpore aos ingredientes secos, junto com {o chocolate+kirsch}."
  cut: "Abra a massa com {1 cm} de espessura entre duas folhas de papel-manteiga e corte os brunsli com cortadores. Deixe secar por {time2} em assadeiras forradas."
  bake: "Asse só por {time}, para ficarem úmidos por dentro, e deixe esfriar na assadeira."
  tips: "Passe o cortador no açúcar, para a massa não grudar nele."
pt-PT:
  mix: "Misture {o almond+sugar+cocoa+cinnamon}. Bata {o white} até {white=fazer/fazerem} espuma e {white=envolva-o} nos ingredientes secos, juntamente com {o chocolate+kirsch}."
  bake: "Leve-os ao forno só durante {time}, para ficarem húmidos por dentro, e deixe-os arrefecer no tabuleiro."
  tips: "Passe o cortador por açúcar, para a massa não se colar."
fr:
  title: "Bruns de Bâle"
  mix: "Mélangez {le almond+sugar+cocoa+cinnamon}. Faites mousser {le white} et {white=incorporez-le} avec {le chocolate+kirsch}."
  cut: "Abaissez la pâte à {1 cm} entre deux feuilles de papier cuisson et découpez des biscuits à l'emporte-pièce. Laissez sécher {time2} sur des plaques chemisées."
  bake: "Enfournez {time} seulement, pour garder le cœur moelleux, et laissez refroidir sur la plaque."
  tips: "Trempez l'emporte-pièce dans du sucre pour qu'il ne colle pas."
de:
  title: "Basler Brunsli"
  mix: "{Den almond+sugar+cocoa+cinnamon} mischen. {Den white} schaumig schlagen und mit {chocolate+kirsch} einarbeiten."
  cut: "Den Teig zwischen Backpapier {1 cm} dick ausrollen und Plätzchen ausstechen. Auf Blechen mit Backpapier {time2} trocknen lassen."
  bake: "Die Brunsli nur {time} backen, damit sie innen feucht bleiben, und auf dem Blech auskühlen lassen."
  tips: "Die Förmchen in Zucker tauchen, dann klebt nichts."
de-CH:
  cut: "Den Teig zwischen Backpapier {1 cm} dick ausrollen und Guetzli ausstechen. Auf Blechen mit Backpapier {time2} trocknen lassen."
it:
  title: "Brunsli di Basilea"
  aka: [bruni di Basilea]
  mix: "Mescolate {il almond+sugar+cocoa+cinnamon}. Sbattete {il white} finché {white=è/sono} {white=spumoso} e {white=incorporatelo} insieme {al chocolate+kirsch}."
  cut: "Stendete l'impasto a uno spessore di {1 cm} tra due fogli di carta forno e ritagliate i biscotti con gli stampini. Fateli asciugare per {time2} su teglie foderate."
  bake: "Infornate solo per {time}, così i biscotti restano umidi dentro, e fateli raffreddare sulla teglia."
  tips: "Passate lo stampino nello zucchero perché l'impasto non si attacchi."
