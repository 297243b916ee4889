home: [FR]
family: vegetables
classic: true
serves: 4
prep: 6
aka: [tomates à la provençale, tomates provençales]
items:
  tomato: 6, core, halved, keep
  garlic: 3 clove, chopped-fine
  parsley: 3 tbsp, chopped
  crumbs: breadcrumbs 3 tbsp, optional
  oil: olive-oil 3 tbsp
  salt: 0.5 tsp
steps: { sear: 7, finish: 14 }
en:
  title: Provençal tomatoes
  sear: "Squeeze the seeds from {the tomato}. Fry cut side down in {the oil} over a medium heat for {time}, until browned.[{?single}// If the pan will not hold everything in one layer, work in batches.]"
  finish: "Turn, sprinkle with {the salt+garlic+parsley+crumbs} and baste with the pan juices. Cook gently, half covered, for {time}, until soft and wrinkled."
  tips: "If you make this out of season, a pinch of sugar will improve the flavour."
es:
  title: "{Tomato.pl} a la provenzal"
  sear: "Quita las semillas {del tomato} y dora las mitades en {el oil} {time} a fuego medio, con el corte hacia abajo.[{?single}// Si no cabe todo en la sartén en una sola capa, trabaja por tandas.]"
  finish: "Dales la vuelta, reparte por encima {el salt+garlic+parsley+crumbs} y báñalas con el jugo de la cocción. Cocina {time} a fuego suave, con la sartén medio tapada, hasta que la piel se arrugue."
  tips: "Si no es temporada de {tomato.pl}, añádeles una pizca de azúcar."
pt:
  title: Tomates à provençal
  sear: "Tire as sementes {do tomato} e doure as metades {no oil} por {time} em fogo médio, com o lado cortado para baixo.[{?single}// Se não couber tudo na frigideira em uma só camada, faça em etapas.]"
  finish: "Vire-as, espalhe por cima {o salt+garlic+parsley+crumbs} e regue com o líquido da frigideira. Cozinhe em fogo baixo por {time}, com a tampa entreaberta, até a pele enrugar."
  tips: "Se não for época de {tomato.sg}, junte uma pitada de açúcar para corrigir a acidez."
fr:
  title: Tomates à la provençale
  sear: "Épépinez {le tomato} et {tomato=faites-le} dorer {time} dans {le oil} à feu moyen, face coupée contre la poêle.[{?single}// Si tout ne tient pas dans la poêle en une seule couche, procédez en plusieurs fois.]"
  finish: "Retournez {le tomato}, répartissez dessus {le salt+garlic+parsley+crumbs}, puis {tomato=arrosez-le} du jus de cuisson. Laissez confire {time} à feu doux, en couvrant à demi."
  tips: "Hors saison, ajoutez une pincée de sucre."
de:
  title: "{Tomato.pl} auf provenzalische Art"
  sear: "{Den tomato} entkernen und auf der Schnittfläche {im oil} bei mittlerer Hitze {time} bräunen.[{?single}// Passt nicht alles nebeneinander in die Pfanne, portionsweise braten.]"
  finish: "{Den tomato} wenden, mit {salt+garlic+parsley+crumbs} bestreuen und mit dem Saft aus der Pfanne beträufeln. Halb zugedeckt {time} sanft schmoren, bis sie weich sind."
  tips: "Außerhalb der Saison schmecken {der tomato.pl} mit einer Prise Zucker aromatischer."
it:
  title: Pomodori alla provenzale
  sear: "Private {il tomato} dei semi e {tomato=rosolatelo} {nel oil} per {time} a fuoco medio, con il taglio verso il basso.[{?single}// Se la padella non contiene tutto in un solo strato, procedete in più riprese.]"
  finish: "{tomato=Giratelo}, {tomato=cospargetelo} con {il salt+garlic+parsley+crumbs} e {tomato=irroratelo} con il fondo di cottura. Cuocete per {time} a fuoco dolce, con il coperchio socchiuso, finché la buccia raggrinzisce."
  tips: "Se {il tomato.pl} non sono di stagione, aggiungete un pizzico di zucchero."
