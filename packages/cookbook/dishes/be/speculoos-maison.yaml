home: [BE, NL, FR]
family: cookie
classic: true
serves: 10
prep: 5
aka: [spéculoos, speculoos, speculaas]
items:
  flour: 250 g, core
  sugar: brown-sugar 175 g, core
  butter: 125 g, softened
  milk: 3 tbsp
  cinnamon: 3 tsp
  spice: mixed-spice 1 tsp, optional
  soda: baking-soda 0.5 tsp, minor
steps: { mix: 8, chill: 8h, heat-oven: 170C, cut: 12, bake: 14 }
en:
  title: "Belgian speculoos"
  mix: "Beat {the butter+sugar}, add {the milk}, then work in {the flour+cinnamon+spice+soda} just until the dough holds together."
  cut: "Roll out the dough until {4 mm} thick and cut it into rectangles, or press it into floured wooden moulds. Space the speculoos apart on lined trays."
  bake: "Bake for {time}, until evenly brown, and cool on a rack."
  tips: "They come out of the oven soft but crisp up as they cool."
es:
  title: "Speculoos caseros"
  mix: "Bate {el butter+sugar}, añade {el milk} e integra {el flour+cinnamon+spice+soda} solo hasta que se una la masa."
  cut: "Estira la masa hasta que tenga {4 mm} de grosor y córtala en rectángulos, o dale forma con moldes de madera enharinados. Coloca los speculoos separados en bandejas con papel de horno."
  bake: "Hornéalos {time}, hasta que tengan un tono tostado uniforme, y déjalos enfriar en una rejilla."
  tips: "Los speculoos salen blandos del horno y se vuelven crujientes al enfriarse."
pt:
  title: "Speculoos caseiros"
  mix: "Bata {o butter+sugar}, junte {o milk} e incorpore {o flour+cinnamon+spice+soda} só até formar uma massa."
  cut: "Estenda a massa com {4 mm} de espessura e corte-a em retângulos, ou use moldes de madeira enfarinhados. Disponha os speculoos em assadeiras forradas, deixando espaço entre eles."
  bake: "Asse por {time}, até dourarem por igual, e deixe esfriar sobre uma grade."
  tips: "Os speculoos saem do forno ainda macios e ficam crocantes ao esfriar."
pt-PT:
  bake: "Leve ao forno durante {time}, até dourarem por igual, e deixe-os arrefecer sobre uma grelha."
  tips: "Os speculoos saem do forno ainda macios e ficam estaladiços ao arrefecer."
fr:
  title: "Spéculoos maison"
  mix: "Crémez {le butter+sugar}, ajoutez {le milk}, puis incorporez {le flour+cinnamon+spice+soda} sans trop travailler la pâte."
  cut: "Abaissez la pâte à {4 mm} d'épaisseur et découpez-y des rectangles, ou pressez-la dans des moules en bois farinés. Disposez les biscuits, bien espacés, sur des plaques chemisées."
  bake: "Enfournez-les pour {time}, jusqu'à ce qu'ils soient uniformément bruns, puis laissez-les refroidir sur une grille."
  tips: "Les spéculoos sont encore mous à la sortie du four : ils durcissent en refroidissant."
de:
  title: "Belgische Speculoos"
  mix: "{Den butter+sugar} cremig rühren, {den milk} zugeben und {den flour+cinnamon+spice+soda} nur kurz unterkneten."
  cut: "Den Teig {4 mm} dick ausrollen und in Rechtecke schneiden oder in bemehlte Holzmodel drücken. Mit Abstand auf Backpapier legen."
  bake: "{time} gleichmäßig braun backen und auf einem Gitter auskühlen lassen."
  tips: "Die Speculoos werden erst beim Abkühlen knusprig."
it:
  title: "Speculoos fatti in casa"
  mix: "Lavorate {il butter+sugar}, unite {il milk} e incorporate {il flour+cinnamon+spice+soda} senza impastare troppo."
  cut: "Stendete l'impasto a uno spessore di {4 mm} e tagliatelo a rettangoli, oppure modellatelo con stampi di legno infarinati. Disponete i biscotti ben distanziati su teglie foderate di carta forno."
  bake: "Infornate per {time}, finché sono dorati in modo uniforme, e fateli raffreddare su una griglia."
  tips: "Appena sfornati gli speculoos sono morbidi: diventano croccanti raffreddandosi."
