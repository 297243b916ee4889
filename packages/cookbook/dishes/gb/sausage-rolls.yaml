home: [GB, AU, IE, NZ]
family: pastry
classic: true
serves: 6
prep: 5
aka: [sausage rolls]
items:
  meat: sausage-meat 450 g, core
  pastry: puff-pastry 320 g, core
  sage: or thyme 2 tsp, optional, chopped-fine
  egg: 1, minor, beaten
  pepper: 0.5 tsp
steps: { heat-oven: 200C, fill: 6, cut: 5, bake: 25-30 }
en:
  title: Sausage rolls
  fill: "Mix {the meat} with {the sage+pepper}. Cut {the pastry} into strips {12 cm} wide and lay a log of filling along each."
  cut: "Brush one long edge of each strip with {the egg}, fold the strip over the filling and crimp with a fork. Cut into {6 cm} lengths, slash the tops and brush them with more of the glaze."
  bake: "Bake on a lined tray for {time}, until puffed, deep golden and cooked through."
  tips: "The rolls cut more neatly if you chill them briefly in the freezer first."
es:
  title: Sausage rolls ingleses
  aka: [rollitos de salchicha]
  fill: "Mezcla {el meat} con {el sage+pepper}. Corta {el pastry} en tiras de {12 cm} de ancho y pon un cordón de relleno en cada una."
  cut: "Pinta un borde de cada tira con {el egg}, cierra la masa sobre el relleno y séllala con un tenedor. Divídela en rollitos de {6 cm}, hazles unos cortes en la superficie y píntalos también con {egg.sg}."
  bake: "Hornéalos {time} en una bandeja forrada con papel de horno, hasta que estén dorados y cocidos por dentro."
  tips: "Los rollitos se cortan mejor si antes dejas la masa rellena un rato en el congelador."
pt:
  title: Sausage rolls ingleses
  aka: [folhados de linguiça]
  fill: "Misture {o meat} com {o sage+pepper}. Corte {o pastry} em tiras de {12 cm} de largura e disponha o recheio ao longo de cada uma."
  cut: "Pincele uma das bordas com {o egg}, dobre a massa sobre o recheio e feche com um garfo. Corte em rolinhos de {6 cm}, faça alguns talhos por cima e pincele-os também."
  bake: "Asse os rolinhos em uma assadeira forrada por {time}, até ficarem dourados por fora e cozidos por dentro."
  tips: "Deixe os rolos alguns minutos no congelador: fica mais fácil cortá-los."
pt-PT:
  title: "Folhados de salsicha ingleses"
  cut: "Pincele uma das bordas com {o egg}, dobre a massa sobre o recheio e feche com um garfo. Corte em rolinhos de {6 cm}, faça alguns golpes por cima e pincele-os também."
  bake: "Leve os rolinhos ao forno num tabuleiro forrado durante {time}, até ficarem dourados por fora e cozidos por dentro."
fr:
  title: Sausage rolls (friands à l'anglaise)
  fill: "Mélangez {le meat} avec {le sage+pepper}. Coupez {le pastry} en bandes de {12 cm} de large et déposez un cordon de farce sur chacune."
  cut: "Badigeonnez un bord de chaque bande avec {le egg}, refermez la pâte sur la farce et soudez-la à la fourchette. Coupez les rouleaux en tronçons de {6 cm}, entaillez-en le dessus et dorez-les."
  bake: "Posez les friands sur une plaque tapissée de papier cuisson et enfournez-les pour {time}, jusqu'à ce qu'ils soient dorés et cuits à cœur."
  tips: "Un court passage au congélateur facilite la découpe."
de:
  title: Sausage Rolls
  fill: "{Den meat} mit {dem sage+pepper} mischen. {Den pastry} in {12 cm} breite Bahnen schneiden und die Füllung als Strang darauflegen."
  cut: "Jeweils einen Teigrand mit {dem egg} bestreichen, den Teig über die Füllung klappen und mit einer Gabel andrücken. In {6 cm} lange Stücke teilen, diese einritzen und mit dem Rest {vom egg} bestreichen."
  bake: "Die Rollen auf Backpapier {time} backen, bis sie goldbraun und durchgegart sind."
  tips: "Kurz angefroren lassen sich die Rollen sauberer schneiden."
it:
  title: Sausage rolls
  aka: [rotolini di sfoglia e salsiccia]
  fill: "Mescolate {il meat} con {il sage+pepper}. Tagliate {il pastry} a strisce larghe {12 cm} e disponete su ognuna un cordone di ripieno."
  cut: "Spennellate un bordo di ogni striscia con {il egg}, richiudete la pasta sul ripieno e sigillatela con la forchetta. Tagliate i rotoli a pezzi di {6 cm}, incideteli in superficie e spennellateli."
  bake: "Infornate {time} su carta forno, finché i rotolini sono dorati e cotti all'interno."
  tips: "I rotoli si tagliano meglio dopo un breve passaggio in congelatore."
