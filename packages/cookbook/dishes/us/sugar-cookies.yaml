home: [US, CA]
family: cookie
serves: 12
prep: 5
aka: [sugar cookies]
items:
  butter: 170 g, core, softened
  sugar: 150 g, core
  egg: 1
  vanilla: 2 tsp, minor
  flour: 300 g, core
  powder: baking-powder 0.5 tsp, minor
  salt: 1 pinch
  sprinkles: 2 tbsp, optional
steps: { mix: 10, chill: 1h, heat-oven: 175C, cut: "12, during", bake: 10-12 }
en:
  title: "Sugar cookies"
  aka: [cut-out cookies, Christmas cookies]
  mix: "Beat {the butter+sugar} until creamy, then beat in {the egg+vanilla}. Mix in {the flour+powder+salt}, then roll the dough out {6 mm} thick between sheets of baking paper."
  cut: "Cut out shapes and space them on lined trays.[ Press on {the sprinkles}.]"
  bake: "Bake for {time}, until the edges barely colour. Let them firm up on the tray."
  tips: "Cold dough keeps its shape, so chill the scraps before cutting again."
es:
  title: "Galletas de azúcar"
  aka: [galletas para decorar]
  mix: "Bate {el butter+sugar} hasta obtener una crema y añade {el egg+vanilla}. Incorpora {el flour+powder+salt}. Estira la masa entre dos hojas de papel de horno hasta que tenga {6 mm} de grosor."
  cut: "Corta figuras y ponlas separadas en bandejas forradas.[ Decóralas con {el sprinkles}.]"
  bake: "Hornea las galletas {time}, solo hasta que los bordes empiecen a tomar color. Deja que se endurezcan en la bandeja."
  tips: "Enfría los recortes de masa antes de volver a usarlos, para que las galletas no se deformen."
pt:
  title: "Biscoitos de açúcar"
  aka: [biscoitos para decorar]
  mix: "Bata {o butter+sugar} até obter um creme e junte {o egg+vanilla}. Incorpore {o flour+powder+salt}. Estenda a massa entre duas folhas de papel-manteiga até ficar com {6 mm} de espessura."
  cut: "Corte os biscoitos e disponha-os, bem espaçados, em assadeiras forradas.[ Decore com {o sprinkles}.]"
  bake: "Asse por {time}, até as bordas começarem a corar. Deixe firmar na assadeira."
  tips: "Leve as sobras de massa à geladeira antes de as cortar de novo, para os biscoitos não se deformarem."
pt-PT:
  bake: "Leve ao forno durante {time}, até as bordas começarem a corar. Deixe os biscoitos endurecer no tabuleiro."
fr:
  title: "Biscuits au sucre"
  aka: [sablés à décorer]
  mix: "Battez {le butter+sugar} en crème, puis ajoutez {le egg+vanilla}. Incorporez {le flour+powder+salt}, puis étalez la pâte sur {6 mm} d'épaisseur entre deux feuilles de papier cuisson."
  cut: "Découpez des formes à l'emporte-pièce et disposez-les, bien espacées, sur des plaques tapissées de papier cuisson.[ Décorez-les avec {le sprinkles}.]"
  bake: "Enfournez pour {time}, jusqu'à ce que les bords soient à peine colorés. Laissez durcir les biscuits sur la plaque."
  tips: "Remettez les chutes de pâte au frais avant de les étaler et de les découper à nouveau."
de:
  title: "Amerikanische Zuckerkekse"
  mix: "{Den butter+sugar} cremig rühren, {den egg+vanilla} zugeben. {Den flour+powder+salt} unterkneten und den Teig zwischen Backpapier {6 mm} dick ausrollen."
  cut: "Aus dem Teig Kekse ausstechen und mit Abstand auf Bleche mit Backpapier setzen.[ Mit {dem sprinkles} verzieren.]"
  bake: "{time} backen, bis die Ränder gerade Farbe annehmen. Auf dem Blech fest werden lassen."
  tips: "Teigreste vor dem nächsten Ausstechen wieder kühlen."
it:
  title: "Biscotti americani allo zucchero"
  aka: [biscotti da decorare]
  mix: "Lavorate a crema {il butter+sugar} e unite {il egg+vanilla}. Incorporate {il flour+powder+salt} e stendete l'impasto tra due fogli di carta forno, a uno spessore di {6 mm}."
  cut: "Ritagliate i biscotti con le formine e disponeteli ben distanziati su teglie foderate di carta forno.[ Decorate con {il sprinkles}.]"
  bake: "Infornate per {time}, finché i bordi si colorano appena. Fate rassodare sulla teglia."
  tips: "Fate raffreddare in frigo i ritagli d'impasto prima di riutilizzarli, così i biscotti non si deformeranno."
