home: [BR]
family: fried
classic: true
serves: 4
prep: 10
aka: [frango a passarinho, frango à passarinha]
items:
  chicken: chicken-wing or chicken-pieces 1000 g, core, chunks
  garlic: 8 clove, core, chopped
  lime: lime-juice or lemon-juice 2 tbsp, minor
  salt: 1.5 tsp
  starch: cornstarch 3 tbsp, optional
  oil: for-frying
  parsley: 1 handful, optional, chopped
steps: { marinate: 60, heat-frying-oil: "5, 175C, of oil", fry: 10 + 14, top: 3 }
en:
  title: "Frango a passarinho"
  aka: [Brazilian garlic fried chicken]
  marinate: "Mix {the chicken} with {the lime+salt}, plus half of {the garlic}. Chill for {time}, then pat dry[ and dust with {the starch}]."
  fry: "Fry in batches for about {time}, until deep golden and cooked through at the bone. Drain on a rack."
  top: "In a small pan, fry the remaining {garlic} in a little of the oil until golden, then scatter it over the fried meat[, along with {the parsley}]."
  tips: "Keep the pieces small and even, so that they are cooked through by the time they are crisp."
es:
  title: "Pollo a passarinho"
  marinate: "Mezcla {el chicken} con {el lime+salt} y añade la mitad {del garlic}. Refrigera {time} y después seca bien la carne.[ Espolvoréala con {el starch}.]"
  fry: "Fríe el pollo por tandas unos {time}, hasta que esté dorado y bien cocido junto al hueso, y escúrrelo."
  top: "Dora aparte el resto {del garlic} en una cucharada del aceite y repártelo sobre el pollo[ junto con {el parsley}]."
  tips: "Corta el pollo en trozos pequeños e iguales para que se cocinen por dentro en el tiempo que tardan en dorarse."
pt:
  title: "Frango a passarinho"
  marinate: "Tempere {o chicken} com {o lime+salt} e junte metade {do garlic}. Deixe na geladeira por {time} e seque bem.[ Polvilhe {o starch}.]"
  fry: "Frite aos poucos, por cerca de {time}, até a carne ficar dourada e bem cozida junto ao osso. Escorra."
  top: "À parte, doure o restante {do garlic} em uma colher do óleo e espalhe sobre a carne[, com {o parsley}]."
  tips: "Corte {o chicken} em pedaços pequenos e do mesmo tamanho, para que cozinhem por dentro enquanto douram."
pt-PT:
  title: "Frango à passarinho"
  marinate: "Tempere {o chicken} com {o lime+salt} e junte metade {do garlic}. Deixe marinar no frigorífico durante {time} e seque bem a carne.[ Polvilhe-a com {o starch}.]"
  fry: "Frite a carne aos poucos, durante cerca de {time}, até ficar dourada e bem cozinhada junto ao osso. Escorra-a."
  top: "À parte, aloure o resto {do garlic} numa colher do óleo e {garlic=espalhe-o} sobre a carne[, com {o parsley}]."
  tips: "Corte {o chicken} em pedaços pequenos e do mesmo tamanho, para que cozinhem por dentro enquanto alouram."
fr:
  title: "Poulet frit à l'ail à la brésilienne"
  marinate: "Mélangez {le chicken} avec {le lime+salt}, puis ajoutez la moitié {du garlic}. Laissez mariner {time} au frais, puis épongez la viande[ et saupoudrez-la {de starch}]."
  fry: "Faites frire la viande environ {time}, en plusieurs fois, jusqu'à ce qu'elle soit dorée et cuite à cœur. Égouttez-la."
  top: "Faites dorer à part le reste {du garlic} dans une cuillerée d'huile et répartissez-le sur la viande.[ Parsemez {de parsley}.]"
  tips: "Coupez la viande en petits morceaux réguliers : ils seront cuits à cœur dès qu'ils seront bien dorés."
de:
  title: "Frango a passarinho"
  marinate: "{Den chicken} mit {dem lime+salt} sowie der Hälfte {vom garlic} mischen. {time} kühlen, trocken tupfen[ und mit {dem starch} bestäuben]."
  fry: "Portionsweise etwa {time} frittieren, bis das Fleisch goldbraun und am Knochen durchgegart ist. Abtropfen lassen."
  top: "Den Rest {vom garlic} separat in einem Löffel Öl goldgelb braten und[ mit {dem parsley}] darüberstreuen."
  tips: "Das Fleisch in kleine, gleich große Stücke teilen, dann ist es gar, sobald es braun ist."
it:
  title: "Pollo fritto all'aglio alla brasiliana"
  marinate: "Condite {il chicken} con {il lime+salt} e unite metà {del garlic}. Lasciate marinare la carne in frigorifero per {time}, poi asciugatela[ e spolveratela con {il starch}]."
  fry: "Friggete pochi pezzi alla volta per circa {time}, finché la carne è dorata e ben cotta vicino all'osso. Scolate."
  top: "Dorate a parte il resto {del garlic} in un cucchiaio d'olio e distribuite il tutto sulla carne[ con {il parsley}]."
  tips: "Tagliate la carne a pezzi piccoli e regolari: così, quando saranno dorati fuori, saranno cotti anche dentro."
