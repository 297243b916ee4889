home: [US, CA, MX, ES]
family: doughnut
serves: 12
difficulty: medium
prep: 5
aka: [donuts, doughnuts, glazed donuts]
items:
  flour: 450 g, core
  yeast: 7 g, core
  sugar: 50 g, minor
  salt: 1 tsp
  milk: 220 ml, lukewarm
  egg: 1
  butter: 60 g, softened
  oil: for-frying
  icing: icing-sugar 250 g
  water: 4 tbsp, hot
steps: { knead: 12, rise: 75, cut: 10 + 35, heat-frying-oil: "8, 175C, during, of oil", fry: 1-2 + 12, glaze: 5 + 15 }
en:
  title: Glazed doughnuts
  knead: "Mix {the flour+yeast+sugar+salt+milk+egg}, work in {the butter} and knead for {time}, until smooth and elastic."
  cut: "Roll out the dough until {12 mm} thick and cut out {8 cm} rings. Set each on a square of baking paper, cover and leave for {time2}, until puffy."
  fry: "Slide a few at a time into the hot oil and fry for {time} a side, until golden. Drain on a rack."
  glaze: "Whisk {the icing+water} to make a glaze, dip the warm rings in it and leave to set for {time2}."
  tips: "A pale band around the middle of each ring shows that the dough rose for long enough."
en-US: { title: Glazed donuts }
es:
  title: Donuts glaseados
  aka: [donas, donas glaseadas, donuts caseros]
  knead: "Mezcla {el flour+yeast+sugar+salt+milk+egg}, añade {el butter} y amasa {time}, hasta que la masa esté lisa y elástica."
  cut: "Estira la masa hasta que tenga {12 mm} de grosor y corta aros de {8 cm}. Pon cada uno sobre un trozo de papel de horno, tápalos y déjalos crecer {time2}."
  fry: "Fríe los aros en tandas pequeñas, {time} por lado, hasta que se doren, y escúrrelos sobre una rejilla."
  glaze: "Mezcla {el icing} con {el water}, baña los aros aún tibios en este glaseado y déjalos secar {time2}."
  tips: "Si al freír los aros les queda una franja pálida alrededor, es señal de que la masa ha crecido bien."
es-419: { title: Donas glaseadas }
pt:
  title: Donuts americanos
  knead: "Misture {o flour+yeast+sugar+salt+milk+egg}, junte {o butter} e sove por {time}, até a massa ficar lisa e elástica."
  cut: "Abra a massa com {12 mm} de espessura e corte argolas de {8 cm}. Ponha cada uma sobre um pedaço de papel-manteiga, cubra e deixe crescer por {time2}."
  fry: "Frite poucos donuts de cada vez, por {time} de cada lado, até dourarem, e escorra sobre uma grade."
  glaze: "Misture {o icing+water}, banhe os donuts ainda mornos nessa cobertura e deixe secar por {time2}."
  tips: "Uma faixa mais clara em volta dos donuts fritos é sinal de que a massa cresceu bem."
pt-PT:
  cut: "Estenda a massa com {12 mm} de espessura e corte argolas de {8 cm}. Ponha cada uma sobre um pedaço de papel vegetal, tape-as e deixe-as levedar durante {time2}."
  fry: "Frite poucos donuts de cada vez, durante {time} de cada lado, até dourarem, e escorra-os sobre uma grelha."
  glaze: "Misture {o icing+water}, mergulhe os donuts ainda mornos nessa cobertura e deixe-os secar durante {time2}."
  tips: "Uma faixa mais clara à volta dos donuts fritos é sinal de que a massa levedou bem."
fr:
  title: Donuts glacés
  aka: [beignes]
  knead: "Mélangez {le flour+yeast+sugar+salt+milk+egg}, incorporez {le butter} et pétrissez {time}, jusqu'à obtenir une pâte lisse."
  cut: "Étalez la pâte sur {12 mm} d'épaisseur et découpez des anneaux de {8 cm}. Posez chacun sur un carré de papier cuisson, couvrez et laissez lever {time2}."
  fry: "Faites dorer les donuts {time} par face, par petites quantités, et égouttez-les sur une grille."
  glaze: "Fouettez {le icing+water}, trempez-y les anneaux tièdes et laissez sécher {time2}."
  tips: "Si une bande claire entoure les donuts après la friture, c'est que la pâte a bien levé."
de:
  title: Glasierte Donuts
  knead: "{Den flour+yeast+sugar+salt+milk+egg} mischen, {den butter} einarbeiten und alles {time} zu einem geschmeidigen Teig kneten."
  cut: "Den Teig {12 mm} dick ausrollen und Ringe von {8 cm} Durchmesser ausstechen. Einzeln auf Backpapierstücke setzen und abgedeckt {time2} gehen lassen."
  fry: "Portionsweise pro Seite {time} goldbraun ausbacken und auf einem Gitter abtropfen lassen."
  glaze: "{Den icing+water} glatt rühren, die warmen Ringe eintauchen und {time2} trocknen lassen."
  tips: "Ein heller Streifen rund um die fertigen Donuts zeigt, dass der Teig lange genug gegangen ist."
it:
  title: Donuts glassati
  aka: [ciambelle americane]
  knead: "Mescolate {il flour+yeast+sugar+salt+milk+egg}, incorporate {il butter} e lavorate per {time}, finché l'impasto è liscio."
  cut: "Stendete l'impasto a {12 mm} di spessore e ricavate delle ciambelle di {8 cm}. Posatele su quadrati di carta forno, coprite e fate lievitare per {time2}."
  fry: "Friggete le ciambelle poche alla volta, {time} per lato, e scolatele su una griglia."
  glaze: "Mescolate {il icing} con {il water}, immergete nella glassa le ciambelle tiepide e fatele asciugare per {time2}."
  tips: "Se dopo la frittura le ciambelle hanno una fascia chiara tutto intorno, sono lievitate bene."
