home: [ES]
family: paella
classic: true
serves: 4
least: 2
difficulty: medium
prep: 15
aka: [paella valenciana, paella]
items:
  rice: paella-rice or short-grain-rice 360 g, core
  chicken: chicken-pieces 600 g, core
  rabbit: 350 g, optional, chunks
  green: runner-bean or green-bean 200 g, chunks
  butter-bean: 120 g, optional, drained
  tomato: 1, grated
  paprika: 1 tsp, minor
  saffron: 1 pinch, minor
  oil: olive-oil 5 tbsp
  water: 1500 ml
  salt: 2 tsp
steps: { brown: 15, fry: 5 + 3, broth: 25, cook: 8 + 10, rest: 5 }
en:
  title: Paella valenciana
  aka: [Valencian paella, chicken paella]
  brown: "Heat {the oil} in a wide paella pan. Season {the chicken+rabbit} with {the salt} and brown deeply over a medium heat for {time}."
  fry: "Push the meat to the edge and fry {the green} for {time}. Stir in {the paprika}, then immediately add {the tomato} and cook for {time2}."
  broth: "Add {the water+saffron+butter-bean} and simmer for {time}, until the meat is cooked through and a third of the liquid has gone."
  cook: "Spread {the rice} evenly in the pan and do not stir again. Cook over a high heat for {time}, then over a low heat for {time2}, until the liquid has been absorbed and you can hear the bottom crackling."
  rest: "Rest off the heat for {time}."
  tips: "The layer of rice should be no deeper than a finger, so use two pans if need be."
es:
  title: Paella valenciana
  aka: [paella de pollo, paella de pollo y conejo]
  brown: "Calienta {el oil} en una paellera amplia. Sazona {el chicken+rabbit} con {el salt} y dora bien la carne {time} a fuego medio."
  fry: "Apártala hacia el borde y sofríe {el green} {time}. Añade {el paprika} y, enseguida, {el tomato}, y cocina {time2}."
  broth: "Agrega {el water+saffron+butter-bean} y cuece {time}, hasta que la carne esté bien cocida y el caldo se reduzca un tercio."
  cook: "Reparte {el rice} y no lo remuevas más. Cuece {time} a fuego fuerte y {time2} a fuego suave, hasta que se absorba el caldo y el fondo crepite, señal de que se está formando el socarrat."
  rest: "Deja reposar {time} fuera del fuego."
  tips: "La capa de arroz no debe tener más de un dedo de grosor; si hace falta, usa dos paelleras."
pt:
  title: Paella valenciana
  aka: [paella de frango, paelha]
  brown: "Aqueça {o oil} em uma paellera larga. Tempere {o chicken+rabbit} com {o salt} e doure bem por {time} em fogo médio."
  fry: "Afaste a carne para a borda e refogue {o green} por {time}. Junte {o paprika}, logo depois {o tomato}, e cozinhe por {time2}."
  broth: "Acrescente {o water+saffron+butter-bean} e cozinhe por {time}, até a carne estar bem cozida e o caldo reduzir um terço."
  cook: "Espalhe {o rice} e não mexa mais. Cozinhe por {time} em fogo alto e {time2} em fogo baixo, até o caldo secar e o arroz começar a estalar no fundo."
  rest: "Deixe descansar por {time} fora do fogo."
  tips: "A camada de arroz não deve passar de um dedo de altura; se precisar, use duas frigideiras."
pt-PT:
  brown: "Aqueça {o oil} numa frigideira larga para paella. Tempere {o chicken+rabbit} com {o salt} e {chicken+rabbit=aloure-o} bem durante {time} em lume médio."
  fry: "Afaste a carne para a borda e refogue {o green} durante {time}. Junte {o paprika} e logo a seguir {o tomato}, e cozinhe durante {time2}."
  broth: "Acrescente {o water+saffron+butter-bean} e deixe cozer durante {time}, até a carne estar bem cozida e o caldo reduzir um terço."
  cook: "Espalhe {o rice} e não mexa mais. Deixe cozer durante {time} em lume forte e {time2} em lume brando, até o caldo secar e o arroz começar a estalar no fundo."
fr:
  title: Paella valencienne
  aka: [paella au poulet]
  brown: "Chauffez {le oil} dans une grande poêle à paella. Assaisonnez {le chicken+rabbit} avec {le salt}, puis faites bien dorer la viande {time} à feu moyen."
  fry: "Poussez la viande vers le bord et faites revenir {le green} {time}. Ajoutez {le paprika}, puis aussitôt {le tomato}, et cuisez {time2}."
  broth: "Ajoutez {le water+saffron+butter-bean}. Laissez frémir {time}, jusqu'à ce que la viande soit cuite à cœur et le bouillon réduit d'un tiers."
  cook: "Répartissez {le rice} et ne remuez plus. Cuisez {time} à feu vif, puis {time2} à feu doux, jusqu'à ce que le fond soit sec et crépite."
  rest: "Laissez reposer {time} hors du feu."
  tips: "La couche de riz ne doit pas dépasser l'épaisseur d'un doigt : prenez deux poêles au besoin."
de:
  title: Paella valenciana
  aka: [valencianische Paella, Hähnchenpaella]
  brown: "{Den oil} in einer weiten Paellapfanne erhitzen. {Den chicken+rabbit} mit {dem salt} würzen und bei mittlerer Hitze {time} kräftig anbraten."
  fry: "Das Fleisch an den Rand schieben und {den green} {time} braten. {Den paprika} einrühren, sofort {den tomato} zugeben und {time2} schmoren."
  broth: "{Den water+saffron+butter-bean} zugeben und {time} köcheln lassen, bis das Fleisch durchgegart und ein Drittel des Suds verkocht ist."
  cook: "{Den rice} gleichmäßig einstreuen und nicht mehr rühren. {time} bei starker, dann {time2} bei schwacher Hitze garen, bis es am Boden knistert."
  rest: "Neben dem Herd {time} ruhen lassen."
  tips: "Der Reis soll höchstens fingerhoch in der Pfanne liegen. Notfalls zwei Pfannen nehmen."
it:
  title: Paella valenciana
  aka: [paella di carne, paella di pollo]
  brown: "Scaldate {il oil} in un'ampia paellera. Condite {il chicken+rabbit} con {il salt} e rosolate bene la carne per {time} a fuoco medio."
  fry: "Spostate la carne sul bordo e saltate {il green} per {time}. Unite {il paprika} e, subito dopo, {il tomato}; cuocete per {time2}."
  broth: "Aggiungete {il water+saffron+butter-bean} e fate sobbollire per {time}, finché la carne è ben cotta e il brodo si è ridotto di un terzo."
  cook: "Distribuite {il rice} e non mescolate più. Cuocete per {time} a fuoco vivo e per {time2} a fuoco basso, finché il fondo è asciutto e sfrigola."
  rest: "Fate riposare per {time} fuori dal fuoco."
  tips: "Lo strato di riso non deve superare un dito: se serve, usate due padelle."
