home: [US, CA]
family: sandwich
serves: 4
least: 2
prep: 8
aka: [lobster roll]
items:
  lobster: 1.8 kg, core
  mayonnaise: 4 tbsp
  celery: 1 stalk, optional, chopped-fine
  lemon: lemon-juice 1 tbsp, minor
  bun: hot-dog-bun 4, core
  butter: 30 g, minor
  chives: 1 tbsp, optional, chopped
  salt: to-taste
steps: { poach: 10-12 + 5, dress: 5, toast: 4 }
en:
  title: "Maine lobster roll"
  poach: "Simmer {the lobster} in a large pot of salted water for {time}, until the meat is opaque to the centre; large ones take longer. Cool in iced water for {time2}."
  dress: "Crack the shells, pull out the meat and cut it into large chunks. Fold it together with {the mayonnaise+celery+lemon} and season with {salt}."
  toast: "Toast {the bun} in {the butter} in a frying pan until golden, then pile in the filling.[ Scatter with {the chives}.]"
  tips: "Pat the meat dry so that the dressing clings to it."
es:
  title: "Lobster roll"
  aka: [sándwich de langosta]
  poach: "Cuece {el lobster} en agua con sal durante {time}, o algo más si es grande, hasta que la carne esté opaca en el centro. {lobster=Enfríalo} {time2} en agua helada."
  dress: "Saca la carne, córtala en trozos grandes y mézclala con {el mayonnaise+celery+lemon}. Ajusta de {salt}."
  toast: "Dora {el bun} en {el butter} y {bun=rellénalo} con la mezcla.[ Espolvorea {el chives} por encima.]"
  tips: "Seca bien la carne {del lobster} para que la salsa se adhiera mejor."
pt:
  title: "Lobster roll"
  aka: [sanduíche de lagosta]
  poach: "Cozinhe {o lobster} em água salgada por {time}, ou um pouco mais, conforme o tamanho, até a carne ficar opaca no centro. Deixe esfriar em água gelada por {time2}."
  dress: "Retire a casca, corte a carne em pedaços grandes e misture-a com {o mayonnaise+celery+lemon}. Acerte {o salt}."
  toast: "Doure {o bun} {no butter} e {bun=recheie-o} com a salada.[ Finalize com {o chives}.]"
  tips: "Seque bem a carne {do lobster}, para o molho aderir."
pt-PT:
  poach: "Coza {o lobster} em água com sal durante {time}, ou um pouco mais, conforme o tamanho, até a carne ficar opaca no centro. {lobster=Deixe-o} arrefecer em água gelada durante {time2}."
fr:
  title: "Lobster roll"
  aka: [guédille au homard]
  poach: "Pochez {le lobster} {time} à l'eau salée, davantage pour une grosse pièce, jusqu'à ce que la chair soit opaque. {lobster=Faites-le} refroidir {time2} dans de l'eau glacée."
  dress: "Décortiquez {le lobster}, coupez la chair en gros morceaux et mélangez-la avec {le mayonnaise+celery+lemon}. Rectifiez l'assaisonnement en {salt}."
  toast: "Faites dorer {le bun} dans {le butter} et {bun=garnissez-le} de cette préparation.[ Parsemez {de chives}.]"
  tips: "Épongez bien la chair {du lobster} pour que la sauce y adhère."
de:
  title: "Lobster Roll"
  aka: [Hummerbrötchen]
  poach: "{Den lobster} in Salzwasser {time} garen, bis das Fleisch nicht mehr glasig ist. Große Exemplare brauchen etwas länger. {time2} in Eiswasser abkühlen lassen."
  dress: "Das Fleisch aus den Schalen lösen, grob würfeln und mit {dem mayonnaise+celery+lemon} mischen. Mit {salt} abschmecken."
  toast: "{Den bun} {im butter} goldbraun rösten und mit der Mischung füllen.[ Mit {chives} bestreuen.]"
  tips: "Das ausgelöste Fleisch gut trocken tupfen, damit {der mayonnaise} daran haftet."
it:
  title: "Lobster roll"
  aka: [panino all'astice]
  poach: "Lessate {il lobster} in acqua salata per {time}, o più a lungo per le pezzature grandi, finché la polpa è opaca. Raffreddate per {time2} in acqua ghiacciata."
  dress: "Estraete la polpa, tagliatela a pezzi grossi e conditela con {il mayonnaise+celery+lemon}. Regolate di {salt}."
  toast: "Tostate {il bun} in padella {nel butter}, finché la superficie è dorata, e farcite con la polpa condita.[ Completate con {il chives}.]"
  tips: "Asciugate bene la polpa prima di condirla, così la salsa aderisce meglio."
