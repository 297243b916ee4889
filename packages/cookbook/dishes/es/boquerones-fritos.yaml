home: [ES]
family: fried
classic: true
serves: 4
prep: 15
aka: [boquerones fritos, pescaíto frito, pescadito frito]
items:
  fish: fresh-anchovy or whitebait 600 g, core, cleaned
  salt: 1 tsp
  flour: or chickpea-flour 120 g, core
  oil: olive-oil, for-frying
  lemon: 1, optional, wedges
steps: { coat: 4, heat-frying-oil: "5, 185C, of oil, during", fry: 8 }
en:
  title: "Boquerones fritos"
  aka: [fried anchovies]
  coat: "Dry {the fish}, season with {the salt} and toss in {the flour}. Shake in a sieve to leave only a fine coat."
  fry: "Fry a handful at a time until crisp and pale gold. Drain and serve at once[ with {the lemon}]."
  tips: "Let the oil heat up again between batches."
es:
  title: "Boquerones fritos"
  coat: "Seca {el fish}, {fish=sazónalo} con {el salt} y {fish=pásalo} por {el flour}. {fish=Sacúdelo} en un colador para dejar una capa fina."
  fry: "{fish=Fríelo} a puñados hasta que el rebozado esté crujiente y ligeramente dorado. {fish=Escúrrelo} y {fish=sírvelo} enseguida[ con {el lemon}]."
  tips: "Deja que el aceite recupere el calor entre tandas."
pt:
  title: "Peixinho frito à andaluza"
  aka: [manjubinha frita]
  coat: "Seque {o fish}, tempere com {o salt} e passe {no flour}. Sacuda os peixes em uma peneira, para tirar o excesso."
  fry: "Frite um punhado de cada vez, até a crosta ficar crocante e dourada. Escorra e sirva na hora[ com {o lemon}]."
  tips: "Deixe a gordura voltar a aquecer entre uma fritura e outra."
pt-PT:
  coat: "Seque {o fish}, {fish=tempere-o} com {o salt} e {fish=passe-o} {pelo flour}. Sacuda os peixes numa peneira, para tirar o excesso."
  fry: "Frite um punhado de cada vez, até a crosta ficar crocante e dourada. Escorra o peixe e sirva-o de imediato[ com {o lemon}]."
fr:
  title: "Friture d'anchois à l'andalouse"
  aka: [anchois frits]
  coat: "Épongez {le fish}, {fish=assaisonnez-le} {de salt} et {fish=roulez-le} dans {le flour}. {fish=Secouez-le} dans un tamis pour en retirer l'excédent."
  fry: "Faites frire {le fish} par poignées, jusqu'à ce {fish=qu'il soit doré et croustillant}. {fish=Égouttez-le} et servez aussitôt[ avec {le lemon}]."
  tips: "Laissez l'huile remonter en température entre les fournées."
de:
  title: "Boquerones fritos"
  aka: [frittierte Sardellen]
  coat: "{Den fish} trocken tupfen, mit {dem salt} würzen und {im flour} wenden. In einem Sieb schütteln, sodass nur eine dünne Schicht haften bleibt."
  fry: "{Den fish} portionsweise goldgelb und knusprig frittieren. Abtropfen lassen und sofort[ mit {dem lemon}] servieren."
  tips: "Das Öl zwischen den Portionen wieder heiß werden lassen."
it:
  title: "Alici fritte all'andalusa"
  aka: [alici fritte]
  coat: "Asciugate {il fish}, {fish=conditelo} con {il salt} e {fish=passatelo} {nel flour}. {fish=Scuotetelo} in un setaccio."
  fry: "Friggete {il fish} una manciata alla volta, finché {fish=è croccante} e appena {fish=dorato}. {fish=Scolatelo} e {fish=servitelo} subito[ con {il lemon}]."
  tips: "Fate tornare l'olio a temperatura tra una frittura e l'altra."
