home: [PE]
family: stew
serves: 6
prep: 20
aka: [carapulcra, carapulca, carapulcra chinchana]
items:
  pork: pork-belly or pork-shoulder 800 g, core, chunks
  potato: 1200 g, core, peeled-diced
  peanut: 100 g, core, toasted
  onion: red-onion 1, chopped-fine
  garlic: 4 clove, minor, crushed
  panca: aji-panca-paste 5 tbsp
  cumin: 1 tsp, minor
  clove: 2, optional
  stock: 900 ml
  oil: 2 tbsp
  salt: to-taste
steps: { brown: 10 + 8, simmer: 30, add: 30 + 10 }
en:
  title: "Carapulcra"
  brown: "Brown {the pork} well in {the oil} for {time}. Add {the onion+garlic+panca+cumin+clove} and fry over a medium heat for {time2}."
  simmer: "Add {the stock}, cover and simmer for {time}."
  add: "Add {the potato} and cook for {time}, until the meat is tender and cooked through. Grind {the peanut}, stir in and cook for {time2}, scraping the bottom. Season with {salt}."
  tips: "This is the Chincha way, with fresh {potato.pl}; in Lima, cooks use dried potato."
  serve: "With {rice}."
es:
  title: "Carapulcra chinchana"
  brown: "Dora bien {el pork} en {el oil} {time}. Añade {el onion+garlic+panca+cumin+clove} y sofríe {time2} a fuego medio."
  simmer: "Agrega {el stock}, tapa y cocina {time} a fuego suave."
  add: "Añade {el potato} y cocina {time}, hasta que la carne esté tierna y bien cocida. Muele {el peanut}, {peanut=incorpóralo} al guiso y cocina {time2}, raspando el fondo. Ajusta de {salt}."
  tips: "En Chincha, la carapulcra se prepara con {potato.pl} frescas; en la capital se usan secas."
  serve: "Con {rice}."
pt:
  title: "Carapulcra"
  brown: "Doure bem {o pork} {no oil} por {time}. Junte {o onion+garlic+panca+cumin+clove} e refogue por {time2} em fogo médio."
  simmer: "Acrescente {o stock}, tampe e cozinhe em fogo baixo por {time}."
  add: "Junte {o potato} e cozinhe por {time}, até a carne ficar macia e bem cozida. Moa {o peanut}, junte ao ensopado e cozinhe por mais {time2}, raspando o fundo da panela. Acerte {o salt}."
  tips: "Esta é a versão de Chincha, feita com batata fresca. Em Lima, usa-se batata desidratada."
  serve: "Com {rice}."
pt-PT:
  add: "Junte {o potato} e cozinhe durante {time}, até a carne ficar tenra e bem cozida. Moa {o peanut}, {peanut=junte-o} ao guisado e cozinhe durante mais {time2}, raspando o fundo do tacho. Retifique {o salt}."
fr:
  title: "Carapulcra"
  brown: "Faites bien dorer {le pork} {time} dans {le oil}. Ajoutez {le onion+garlic+panca+cumin+clove} et faites revenir {time2} à feu moyen."
  simmer: "Versez {le stock}, couvrez et laissez mijoter {time}."
  add: "Ajoutez {le potato} et cuisez {time}, jusqu'à ce que la viande soit tendre et cuite à cœur. Broyez {le peanut}, {peanut=incorporez-le} et cuisez {time2} en raclant le fond. Rectifiez l'assaisonnement en {salt}."
  tips: "Cette version, originaire de Chincha, se prépare avec des pommes de terre fraîches ; à Lima, on les utilise séchées."
  serve: "Avec {du rice}."
de:
  title: "Carapulcra"
  brown: "{Den pork} {im oil} {time} kräftig anbraten. {Den onion+garlic+panca+cumin+clove} bei mittlerer Hitze {time2} mitbraten."
  simmer: "{Den stock} angießen und zugedeckt {time} schmoren."
  add: "{Den potato} zugeben und {time} köcheln, bis das Fleisch weich und durchgegart ist. {Den peanut} mahlen, einrühren und {time2} unter Rühren kochen. Mit {salt} abschmecken."
  tips: "In Chincha kocht man das Gericht wie hier mit frischen {potato.pl}, in Lima nimmt man getrocknete."
  serve: "Mit {rice}."
it:
  title: "Carapulcra"
  brown: "Rosolate bene {il pork} {nel oil} per {time}. Unite {il onion+garlic+panca+cumin+clove} e soffriggete {time2} a fuoco medio."
  simmer: "Versate {il stock}, coprite e stufate {time}."
  add: "Aggiungete {il potato} e cuocete {time}, finché la carne è tenera e ben cotta. Macinate {il peanut}, {peanut=unitelo} allo stufato e cuocete {time2} raschiando il fondo. Regolate di {salt}."
  tips: "Questa è la versione di Chincha, con patate fresche; a Lima si usano quelle essiccate."
  serve: "Con {rice}."
