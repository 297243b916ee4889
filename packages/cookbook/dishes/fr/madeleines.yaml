home: [FR, BE]
family: cake
serves: 8
prep: 5
aka: [madeleines, madeleine]
items:
  egg: 3, core
  sugar: 120 g
  flour: 150 g, core
  butter: 140 g, core, melted
  honey: 1 tbsp, optional
  baking-powder: 1.5 tsp, minor
  zest: lemon-zest 2 tsp, optional
steps: { mix: 6, chill: 2h, heat-oven: 210C, fill: 5, bake: 9-11 }
en:
  title: Madeleines
  mix: "Whisk {the egg} with {the sugar+honey+zest} until pale. Fold in {the flour+baking-powder}, then all but a little of {the butter}."
  fill: "Brush madeleine moulds with the rest of {the butter} and fill three quarters full, without spreading the batter."
  bake: "Bake for {time}, until humped and brown at the edges. Turn out at once."
  tips: "The hump comes from cold batter meeting a hot oven."
es:
  title: Madeleines francesas
  aka: [magdalenas francesas]
  mix: "Bate {el egg} con {el sugar+honey+zest} hasta que la mezcla blanquee. Incorpora {el flour+baking-powder} y luego {el butter}, menos una cucharada."
  fill: "Unta unos moldes con forma de concha con el resto {del butter} y llénalos hasta tres cuartos de su capacidad, sin extender la masa."
  bake: "Hornea las madeleines {time}, hasta que les salga el copete y se doren los bordes. Desmóldalas enseguida."
  tips: "El copete se forma por el contraste entre la masa fría y el horno caliente."
pt:
  title: Madeleines
  aka: [madalenas francesas]
  mix: "Bata {o egg} com {o sugar+honey+zest} até obter um creme claro. Incorpore delicadamente {o flour+baking-powder}. Por fim, junte {o butter}, reservando uma colherada."
  fill: "Unte forminhas de madeleine com o restante {do butter} e encha-as até três quartos da altura, sem espalhar a massa."
  bake: "Asse por {time}, até as madeleines formarem uma barriguinha no centro e dourarem nas bordas. Desenforme logo."
  tips: "A barriguinha vem do choque da massa fria com o forno quente."
pt-PT:
  title: "Madalenas"
  fill: "Unte forminhas de madalena com o restante {do butter} e encha-as até três quartos da altura, sem espalhar a massa."
  bake: "Leve ao forno durante {time}, até as madalenas formarem uma bossa no centro e dourarem nas bordas. Desenforme-as logo."
  tips: "A bossa resulta do choque da massa fria com o forno quente."
fr:
  title: Madeleines
  aka: [madeleines de Commercy]
  mix: "Fouettez {le egg} avec {le sugar+honey+zest} jusqu'à ce que le mélange blanchisse. Incorporez {le flour+baking-powder}, puis {le butter}, dont vous réserverez une cuillerée pour le moule."
  fill: "Badigeonnez les empreintes avec le reste {du butter} et remplissez-les aux trois quarts, sans étaler la pâte."
  bake: "Enfournez {time}, jusqu'à ce que la bosse soit formée et les bords dorés. Démoulez aussitôt."
  tips: "C'est le choc thermique entre la pâte froide et le four chaud qui fait apparaître la bosse."
de:
  title: Madeleines
  mix: "{Den egg} mit {dem sugar+honey+zest} hell aufschlagen. {Den flour+baking-powder} unterheben. Einen Löffel {butter} für die Form zurückbehalten und den Rest unter den Teig ziehen."
  fill: "Eine Madeleineform mit dem Rest {vom butter} auspinseln und die Mulden zu drei Vierteln mit Teig füllen."
  bake: "{time} backen, bis sich ein Buckel wölbt und die Ränder bräunen. Sofort aus der Form lösen."
  tips: "Der Buckel entsteht, wenn kalter Teig in den heißen Ofen kommt."
it:
  title: Madeleine
  mix: "Montate {il egg} con {il sugar+honey+zest}. Incorporate {il flour+baking-powder} e poi {il butter}, tranne un cucchiaio."
  fill: "Spennellate gli stampi a conchiglia con il resto {del butter} e riempiteli per tre quarti, senza livellare."
  bake: "Infornate per {time}, finché si forma la gobba e i bordi sono dorati. Sformate subito."
  tips: "La gobba nasce dal contrasto tra impasto freddo e forno caldo."
