home: [DE, AT, CH]
family: toast
classic: true
serves: 4
prep: 2
aka: [Arme Ritter, Armer Ritter]
items:
  bread: sandwich-bread or brioche 8 slice, core, stale
  milk: 300 ml, core
  egg: 3, core
  sugar: 50 g
  cinnamon: 1 tsp, minor
  butter: 40 g, minor
  salt: 1 pinch
steps: { dip: 5, fry: 3 + 9, finish: 1 }
en:
  title: "Arme Ritter (German French toast)"
  aka: [German French toast, poor knights]
  dip: "Whisk {the milk+egg+salt} with a third of {the sugar} in a shallow dish. Soak {the bread} on both sides, until moist right through."
  fry: "Fry in batches in {the butter} over a medium heat for {time} a side, until golden and set."
  finish: "Mix the rest of {the sugar} with {the cinnamon} and sprinkle over while hot."
  tips: "The drier the slices, the more they soak up without tearing."
  serve: "With {apple-sauce} or {custard}."
es:
  title: Arme Ritter
  aka: [torrijas alemanas]
  dip: "Bate {el milk+egg+salt} con un tercio {del sugar} en un plato hondo. Empapa bien {el bread} por ambos lados."
  fry: "Dora las rebanadas por tandas en {el butter} {time} por lado a fuego medio, hasta que el centro cuaje."
  finish: "Mezcla el resto {del sugar} con {el cinnamon} y espolvorea con esta mezcla las rebanadas aún calientes."
  tips: "Cuanto más secas estén las rebanadas, más líquido absorberán sin romperse."
  serve: "Con {apple-sauce} o {custard}."
pt:
  title: "Rabanada alemã (Arme Ritter)"
  aka: [rabanada alemã]
  dip: "Em um prato fundo, bata {o milk+egg+salt} com um terço {do sugar}. Mergulhe {o bread} nessa mistura, molhando bem os dois lados."
  fry: "Doure as fatias {no butter}, poucas de cada vez, por {time} de cada lado, em fogo médio, até ficarem firmes no centro."
  finish: "Misture o resto {do sugar} com {o cinnamon} e polvilhe as fatias ainda quentes."
  tips: "Quanto mais secas estiverem as fatias, mais líquido absorvem sem se desmanchar."
  serve: "Com {apple-sauce} ou {custard}."
pt-PT:
  title: "Rabanadas alemãs (Arme Ritter)"
fr:
  title: Arme Ritter
  aka: [pain perdu allemand]
  dip: "Fouettez {le milk+egg+salt} avec un tiers {du sugar} dans une assiette creuse. Imbibez bien {le bread} des deux côtés."
  fry: "Faites dorer les tranches en plusieurs fois dans {le butter}, {time} par face à feu moyen, jusqu'à ce que le cœur soit pris."
  finish: "Mêlez le reste {du sugar} {au cinnamon} et saupoudrez-en les tranches encore chaudes."
  tips: "Plus les tranches sont sèches, mieux elles s'imbibent sans se déchirer."
  serve: "Avec {du apple-sauce} ou {du custard}."
de:
  title: Arme Ritter
  aka: [Fotzelschnitten]
  dip: "{Den milk+egg+salt} mit einem Drittel {vom sugar} in einem tiefen Teller verquirlen. {Den bread} darin von beiden Seiten gut einweichen."
  fry: "Die Scheiben portionsweise {im butter} bei mittlerer Hitze pro Seite {time} goldbraun braten, bis das Innere gestockt ist."
  finish: "Den Rest {sugar} mit {dem cinnamon} mischen und über die heißen Scheiben streuen."
  tips: "Je trockener die Brotscheiben sind, desto mehr Flüssigkeit nehmen sie auf, ohne zu zerfallen."
  serve: "Mit {apple-sauce} oder {custard}."
it:
  title: Arme Ritter
  aka: [poveri cavalieri]
  dip: "Sbattete {il milk+egg+salt} con un terzo {del sugar} in un piatto fondo. Inzuppate bene {il bread} sui due lati."
  fry: "Dorate le fette in più riprese {nel butter}, {time} per lato a fuoco medio, finché il centro è rappreso."
  finish: "Mescolate il resto {del sugar} con {il cinnamon} e spolverate le fette ancora calde."
  tips: "Più le fette sono secche, più assorbono senza rompersi."
  serve: "Con {apple-sauce} o {custard}."
