home: [CH]
family: cookie
classic: true
serves: 12
prep: 5
aka: [Mailänderli]
items:
  butter: 125 g, core, softened
  sugar: 125 g
  egg: 2
  lemon: 1, zested
  flour: 270 g, core
  yolk: egg-yolk 1, for-brushing
  salt: 1 pinch
steps: { mix: 8, chill: 2h, heat-oven: 200C, cut: 20, bake: 10 }
en:
  title: "Mailänderli (Swiss Christmas biscuits)"
  mix: "Beat {the butter+sugar+salt}, then beat in {the egg} until pale. Add {the flour} and the zest of {the lemon} and press together without kneading."
  cut: "Roll out the dough until {7 mm} thick, cut out shapes and put them on lined trays. Chill briefly, then brush with {the yolk}."
  bake: "Bake for {time}, until pale gold, and cool on a rack."
  tips: "Roll out a little of the dough at a time and keep the rest in the fridge."
en-US: { title: "Mailänderli (Swiss Christmas cookies)" }
es:
  title: "Mailänderli (galletas suizas de Navidad)"
  mix: "Bate {el butter+sugar+salt}, añade {el egg} y sigue batiendo hasta que la mezcla blanquee. Incorpora {el flour} y la ralladura {del lemon} y une la masa sin amasarla."
  cut: "Estira la masa hasta que tenga {7 mm} de grosor, corta figuras y pásalas a bandejas forradas con papel de horno. Enfríalas un momento y píntalas con {el yolk}."
  bake: "Hornéalas {time}, hasta que estén ligeramente doradas, y déjalas enfriar en una rejilla."
  tips: "Estira la masa por partes y guarda el resto en frío."
pt:
  title: "Mailänderli de Natal"
  mix: "Bata {o butter+sugar+salt} e junte {o egg}, batendo até clarear. Incorpore, sem sovar, {o flour} e as raspas {do lemon}."
  cut: "Estenda a massa com {7 mm} de espessura, corte-a com cortadores de vários formatos e ponha os biscoitos em assadeiras forradas. Leve-os à geladeira por alguns minutos e pincele-os com {o yolk}."
  bake: "Asse por {time}, até dourar de leve, e deixe esfriar em uma grade."
  tips: "Estenda a massa aos poucos e mantenha o resto na geladeira."
pt-PT:
  mix: "Bata {o butter+sugar+salt} e junte {o egg}, batendo até obter um creme esbranquiçado. Incorpore, sem amassar, {o flour} e a raspa {do lemon}."
  bake: "Leve-os ao forno durante {time}, até dourarem ligeiramente, e deixe-os arrefecer numa grelha."
fr:
  title: "Milanais de Noël"
  aka: [milanais]
  mix: "Battez {le butter+sugar+salt}, puis ajoutez {le egg} et fouettez jusqu'à ce que le mélange blanchisse. Incorporez {le flour} et le zeste {du lemon} sans pétrir."
  cut: "Abaissez la pâte à {7 mm}, découpez des biscuits à l'emporte-pièce et posez-les sur des plaques chemisées. Placez-les un moment au frais, puis dorez-les avec {le yolk}."
  bake: "Enfournez les biscuits {time}, jusqu'à ce qu'ils soient légèrement dorés, puis laissez-les refroidir sur une grille."
  tips: "Abaissez la pâte par portions et gardez le reste au frais."
de:
  title: "Mailänderli"
  mix: "{Den butter+sugar+salt} verrühren, {den egg} zugeben und hell rühren. {Den flour} und den Abrieb {vom lemon} zugeben und alles ohne Kneten zu einem Teig zusammenfügen."
  cut: "Den Teig {7 mm} dick ausrollen, Plätzchen ausstechen und auf mit Backpapier belegte Bleche legen. Kurz kühlen und mit {dem yolk} bestreichen."
  bake: "{time} goldgelb backen und auf einem Gitter auskühlen lassen."
  tips: "Den Teig portionsweise ausrollen und den Rest kühl halten."
de-CH:
  cut: "Den Teig {7 mm} dick ausrollen, Guetzli ausstechen und auf mit Backpapier belegte Bleche legen. Kurz kühlen und mit {dem yolk} bestreichen."
it:
  title: "Milanesini di Natale"
  aka: [milanesini]
  mix: "Lavorate {il butter+sugar+salt}, poi unite {il egg} e montate finché il composto è chiaro. Incorporate {il flour} e la scorza {del lemon} senza impastare."
  cut: "Stendete l'impasto a uno spessore di {7 mm}, ritagliate i biscotti con le formine e disponeteli su teglie foderate. Teneteli qualche minuto in frigo, poi spennellateli con {il yolk}."
  bake: "Infornate per {time}, finché i biscotti sono appena dorati, e fateli raffreddare su una griglia."
  tips: "Stendete poco impasto alla volta e tenete il resto al freddo."
