home: [GB, IE, AU]
family: pie
serves: 4
prep: 12
aka: [chicken and leek pie]
items:
  chicken: chicken-thigh or chicken-breast 600 g, core, bite-size
  leek: 2, core, sliced
  pastry: puff-pastry 320 g, core
  butter: 40 g
  flour: or gluten-free-flour 35 g, minor
  stock: chicken-stock 300 ml
  cream: 120 ml
  mustard: 2 tsp, optional
  egg: 0.5, optional, beaten
  salt: to-taste
steps: { fry: 6 + 6, sauce: 5 + 30, heat-oven: 200C, bake: 30 }
en:
  title: Chicken and leek pie
  fry: "Brown {the chicken} in {the butter} for {time}. Add {the leek} and soften for {time2}."
  sauce: "Stir in {the flour}, then {the stock+cream+mustard}. Simmer for {time}, until the sauce is thick and the meat is cooked through. Season with {salt}, transfer to a pie dish and leave to cool for {time2}."
  bake: "Cover the dish with {the pastry}, crimp the edge and cut a vent.[ Brush with {the egg}.] Bake for {time}, until risen and deep gold."
  tips: "Keep the pastry in the fridge until the filling has cooled: on a hot filling it melts instead of rising."
es:
  title: "Pastel inglés de pollo y {leek.sg}"
  fry: "Dora {el chicken} en {el butter} {time}. Añade {el leek} y rehoga {time2}."
  sauce: "Agrega {el flour} y luego {el stock+cream+mustard}. Cuece {time}, hasta que la salsa espese y la carne esté bien hecha. Ajusta de {salt}, pasa el relleno a una fuente y déjalo enfriar {time2}."
  bake: "Cubre la fuente con {el pastry}, sella los bordes y haz un corte en el centro.[ Pinta la superficie con {el egg}.] Hornea {time}, hasta que la masa suba y se dore."
  tips: "Guarda la masa en la nevera hasta que el relleno se enfríe: si la pones sobre el relleno caliente, se derretirá en vez de subir."
pt:
  title: "Torta inglesa de frango com {leek.sg}"
  fry: "Doure {o chicken} {no butter} por {time}. Junte {o leek} e refogue por {time2}."
  sauce: "Misture {o flour} e depois {o stock+cream+mustard}. Ferva por {time}, até engrossar e a carne cozinhar por completo. Acerte {o salt} e deixe esfriar em uma travessa de forno por {time2}."
  bake: "Cubra o recheio com {o pastry}, aperte a borda e faça um corte no centro.[ Pincele com {o egg}.] Asse por {time}, até a massa crescer e dourar."
  tips: "Deixe a massa na geladeira até o recheio esfriar: se ele estiver quente, a massa amolece e não cresce."
pt-PT:
  title: "Empada inglesa de frango e {leek.sg}"
  tips: "Deixe a massa no frigorífico até o recheio arrefecer: se este estiver quente, a massa amolece e não cresce."
fr:
  title: Tourte anglaise au poulet et aux poireaux
  fry: "Dorez {le chicken} {time} dans {le butter}. Ajoutez {le leek} et faites fondre {time2}."
  sauce: "Ajoutez {le flour}, puis {le stock+cream+mustard}. Laissez épaissir {time}, jusqu'à ce que la viande soit cuite à cœur. Goûtez, ajoutez {du salt} si nécessaire et laissez refroidir {time2} dans un plat à four."
  bake: "Couvrez le plat avec {le pastry}, soudez les bords et percez une cheminée.[ Dorez avec {le egg}.] Enfournez {time}, jusqu'à ce que la tourte soit bien dorée."
  tips: "Gardez la pâte au frais jusqu'à ce que la garniture ait refroidi : sinon, elle fond au lieu de lever."
de:
  title: "Englischer Pie mit {chicken} und {leek}"
  fry: "{Den chicken} mit {dem butter} {time} anbraten. {Den leek} {time2} mitdünsten."
  sauce: "{Den flour}, dann {den stock+cream+mustard} einrühren. {time} köcheln lassen, bis die Sauce dick und das Fleisch durchgegart ist. Mit {salt} würzen und in einer Form {time2} abkühlen lassen."
  bake: "Die Füllung mit {dem pastry} bedecken, den Rand andrücken und den Teigdeckel einschneiden.[ Mit {dem egg} bestreichen.] {time} goldbraun backen."
  tips: "Den Teig im Kühlschrank lassen, bis die Füllung kalt ist. Auf einer heißen Füllung wird er weich und geht nicht auf."
it:
  title: Pasticcio inglese di pollo e porri
  fry: "Rosolate {il chicken} {nel butter} per {time}. Unite {il leek} e fate appassire {time2}."
  sauce: "Aggiungete {il flour}, poi {il stock+cream+mustard}. Fate addensare {time}, finché la carne è ben cotta. Regolate di {salt} e fate raffreddare {time2} in una pirofila."
  bake: "Coprite con {il pastry}, sigillate e incidete al centro.[ Spennellate con {il egg}.] Infornate per {time}, finché il pasticcio è gonfio e dorato."
  tips: "Tenete la pasta in frigorifero finché il ripieno non si è raffreddato: su un ripieno caldo si scioglierebbe invece di gonfiarsi."
