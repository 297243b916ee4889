home: [US, CA, GB, AU, BR, FR, ES, DE, MX, AR]
family: brownie
classic: true
serves: 9
prep: 5
aka: [brownies, brownie]
items:
  chocolate: dark-chocolate 200 g, core, chopped
  butter: 150 g
  egg: 3, core
  sugar: 220 g
  flour: or gluten-free-flour 90 g
  cocoa: 2 tbsp, optional
  salt: 0.25 tsp
  walnut: or pecan 80 g, optional, chopped
steps: { heat-oven: 175C, melt: 5, whisk: 4, fold: 2, bake: 25-30 + 45 }
en:
  title: Chocolate brownies
  aka: [fudgy brownies]
  melt: "Melt {the chocolate+butter} over a very low heat and leave to cool a little. Line a {pan 20x20} tin."
  whisk: "Whisk {the egg+sugar} for {time}, until pale and thick, then stir in the melted mixture."
  fold: "Fold in {the flour+cocoa+salt+walnut} and scrape into the tin."
  bake: "Bake for {time}, until the top cracks and a skewer comes out with moist crumbs. Cool for {time2} before cutting."
  tips: "Whisking until the sugar dissolves is what gives the shiny, crackly top."
es:
  title: Brownie de chocolate
  melt: "Funde {el chocolate+butter} a fuego muy suave y deja templar. Forra un molde de {pan 20x20}."
  whisk: "Bate {el egg+sugar} {time}, hasta que la mezcla blanquee, y añade el chocolate fundido."
  fold: "Incorpora {el flour+cocoa+salt+walnut} con una espátula y vierte la masa en el molde."
  bake: "Hornea el brownie {time}, hasta que la superficie se agriete y, al pincharlo, el palillo salga con migas húmedas. Déjalo enfriar {time2} antes de cortarlo."
  tips: "Para conseguir una costra brillante, bate hasta que el azúcar se disuelva por completo."
pt:
  title: Brownie de chocolate
  melt: "Derreta {o chocolate+butter} em fogo bem baixo e deixe amornar. Forre uma forma de {pan 20x20}."
  whisk: "Bata {o egg+sugar} por {time}, até obter um creme claro, e junte {o chocolate} {chocolate=derretido}."
  fold: "Incorpore {o flour+cocoa+salt+walnut} com uma espátula e despeje na forma."
  bake: "Asse por {time}, até a superfície rachar e um palito sair com migalhas úmidas. Deixe esfriar por {time2} antes de cortar."
  tips: "Bata {o egg} até o açúcar se dissolver: é isso que dá ao brownie a casquinha fina e brilhante."
pt-PT:
  tips: "Bata {o egg} até o açúcar se dissolver: é isso que dá ao brownie a crosta fina e brilhante."
fr:
  title: Brownie au chocolat
  melt: "Faites fondre {le chocolate+butter} à feu très doux et laissez tiédir. Chemisez un moule de {pan 20x20}."
  whisk: "Fouettez {le egg+sugar} {time} pour les blanchir, puis ajoutez {le chocolate} {chocolate=fondu}."
  fold: "Incorporez {le flour+cocoa+salt+walnut} à la spatule, puis versez la pâte dans le moule."
  bake: "Enfournez pour {time} : le dessus doit être craquelé et la lame d'un couteau doit ressortir avec quelques miettes humides. Laissez refroidir le brownie {time2} avant de le découper."
  tips: "Fouettez jusqu'à ce que {le sugar} soit bien {sugar|dissous|dissoute|dissous|dissoutes} : c'est le secret d'une fine croûte brillante."
de:
  title: Schoko-Brownies
  aka: [saftige Brownies]
  melt: "{Den chocolate+butter} bei sehr milder Hitze schmelzen und etwas abkühlen lassen. Eine Form ({pan 20x20}) mit Backpapier auslegen."
  whisk: "{Den egg+sugar} {time} hellcremig schlagen und die geschmolzene Masse einrühren."
  fold: "{Den flour+cocoa+salt+walnut} unterheben und den Teig in die Form streichen."
  bake: "{time} backen, bis die Oberfläche reißt und an einem Stäbchen feuchte Krümel haften. Vor dem Schneiden {time2} abkühlen lassen."
  tips: "Die glänzende Kruste entsteht, wenn sich der Zucker beim Schlagen ganz löst."
it:
  title: Brownies al cioccolato
  melt: "Sciogliete {il chocolate+butter} a fuoco bassissimo e fate intiepidire. Foderate uno stampo da {pan 20x20}."
  whisk: "Montate {il egg+sugar} per {time}, poi unite {il chocolate} {chocolate=fuso} con {il butter}."
  fold: "Incorporate {il flour+cocoa+salt+walnut} con una spatola, finché l'impasto è omogeneo, e versatelo nello stampo."
  bake: "Infornate per {time}, finché la superficie si crepa e uno stecchino esce con briciole umide. Fate raffreddare per {time2} prima di tagliare."
  tips: "La crosticina lucida si forma se lo zucchero è ben sciolto."
