home: [BR]
family: steak
serves: 4
prep: 8
aka: [bife acebolado]
items:
  steak: thin-beef-steak or rump-steak 600 g, core
  onion: 2, core, rings
  garlic: 2 clove, minor, crushed
  oil: 2 tbsp
  butter: 15 g, optional
  vinegar: 1 tbsp, optional
  salt: 0.75 tsp
  pepper: to-taste
steps: { season: 2, sear: 2 + 6, onions: 5 }
en:
  title: Bife acebolado
  aka: [Brazilian steak and onions, steak with onions]
  season: "Pat {the steak} dry and rub with {the garlic+salt+pepper}."
  sear: "Heat {the oil} in a heavy frying pan until very hot. Fry the meat[{?single}// in batches], without moving it, for {time} a side. Keep on a warm plate."
  onions: "Add {the onion+butter+vinegar}, plus a splash of water. Stir for {time}, scraping up the browned bits, until golden. Add the resting juices and spoon over the meat."
  serve: "With {rice}, {beans} and chips."
en-US:
  serve: "With {rice}, {beans} and {fries}."
es:
  title: Bife acebolado
  aka: [bistec encebollado brasileño]
  season: "Seca {el steak} y {steak=frótalo} con {el garlic+salt+pepper}."
  sear: "Calienta bien {el oil} en una sartén de fondo grueso. Dora la carne[{?single}// por tandas], sin moverla, {time} por cada lado. Resérvala en un plato caliente."
  onions: "Pon en la sartén {el onion+butter+vinegar} con un chorrito de agua. Remueve {time}, raspando el fondo, hasta que todo tome color. Agrega el jugo que haya soltado la carne y reparte {el onion} por encima de los bistecs."
  serve: "Con {rice}, {beans} y {fries}."
pt:
  title: Bife acebolado
  aka: [bife com cebola, contrafilé acebolado]
  season: "Seque {o steak} e tempere com {o garlic+salt+pepper}."
  sear: "Aqueça bem {o oil} em uma frigideira pesada. Frite a carne[{?single}// aos poucos], sem mexer, por {time} de cada lado. Reserve em um prato quente."
  onions: "Ponha {o onion+butter+vinegar} na mesma frigideira, com um pouco de água. Mexa por {time}, raspando o fundo, até {o onion} {onion=dourar/dourarem}. Acrescente o líquido que ficou no prato e espalhe tudo sobre a carne."
  serve: "Com {rice}, {beans} e {fries}."
pt-PT:
  title: "Bife de cebolada à brasileira"
  season: "Seque {o steak} e {steak=tempere-o} com {o garlic+salt+pepper}."
  sear: "Aqueça bem {o oil} numa frigideira de fundo grosso. Frite a carne[{?single}// por partes], sem lhe mexer, durante {time} de cada lado. Reserve-a num prato quente."
fr:
  title: Steak aux oignons à la brésilienne
  season: "Épongez {le steak} et {steak=frottez-le} avec {le garlic+salt+pepper}."
  sear: "Faites bien chauffer {le oil} dans une poêle à fond épais. Saisissez la viande[{?single}// en plusieurs fois,] {time} de chaque côté, sans la déplacer. Réservez-la au chaud."
  onions: "Mettez {le onion+butter+vinegar} dans la poêle avec un filet d'eau. Faites dorer {time} en grattant les sucs. Ajoutez le jus rendu par la viande, puis versez le tout sur les steaks."
  serve: "Avec {du rice}, {du beans} et {du fries}."
de:
  title: Brasilianisches Zwiebelsteak
  season: "{Den steak} trocken tupfen und mit {dem garlic+salt+pepper} einreiben."
  sear: "{Den oil} in einer schweren Pfanne stark erhitzen. Das Fleisch[{?single}// portionsweise] pro Seite {time} braten, ohne es zu bewegen. Warm stellen."
  onions: "{Den onion+butter+vinegar} in die Pfanne geben und den Bratensatz mit einem Schuss Wasser lösen. {Den onion} {time} goldbraun braten. Den ausgetretenen Fleischsaft zugeben und alles auf dem Fleisch verteilen."
  serve: "Mit {rice}, {beans} und {fries}."
it:
  title: Bistecca con cipolle alla brasiliana
  season: "Asciugate {il steak} e {steak=conditelo} con {il garlic+salt+pepper}."
  sear: "Scaldate molto bene {il oil} in una padella pesante. Rosolate la carne[{?single}// in più riprese,] {time} per lato, senza muoverla. Tenete in caldo."
  onions: "Mettete nella stessa padella {il onion+butter+vinegar} con un goccio d'acqua. Fate dorare per {time}, staccando il fondo di cottura. Aggiungete i succhi rilasciati dalla carne e versate il tutto {sul steak}."
  serve: "Con {rice}, {beans} e {fries}."
