home: [CL]
family: beans
serves: 6
prep: 12
aka: [porotos con riendas, porotos con rienda]
items:
  beans: dried-white-bean or dried-pinto-bean 450 g, core
  pasta: spaghetti 150 g, core
  pumpkin: 400 g, core, peeled-diced
  onion: 1, chopped-fine
  garlic: 2 clove, minor, crushed
  sausage: chorizo 200 g, optional, sliced
  paprika: 1 tbsp, minor
  oregano: 1 tsp, optional, dried
  water: 2.2 l
  oil: 3 tbsp
  salt: 2 tsp
steps: { soak: "8h, of beans", boil: 10 + 50, fry: "8, during", stew: 20, finish: 10 }
en:
  title: Porotos con riendas
  aka: [Chilean beans with spaghetti]
  boil: "Put {the beans} in a pot with {the water}. Boil hard for {time}, then simmer for {time2}, until nearly tender."
  fry: "Meanwhile, fry {the onion+garlic+sausage} in {the oil} for {time} and stir in {the paprika+oregano}."
  stew: "Add the fried mixture to the pot with {the pumpkin+salt}. Simmer for {time}, crushing some of {the pumpkin} to thicken the broth."
  finish: "Break {the pasta} in half, add it to the pot and cook for {time}, stirring often. Add a little hot water if the stew starts to stick."
  serve: "With pebre."
es:
  title: Porotos con riendas
  boil: "Pon {el beans} en una olla con {el water}. {beans=Hiérvelo} {time} a fuego fuerte y luego {beans=cocínalo} {time2} a fuego bajo, hasta que {beans=esté tierno}."
  fry: "Mientras tanto, sofríe {el onion+garlic+sausage} en {el oil} {time} y agrega {el paprika+oregano}."
  stew: "Pasa el sofrito a la olla y añade {el pumpkin+salt}. Cocina {time} y aplasta parte {del pumpkin} para espesar el guiso."
  finish: "Parte {el pasta} por la mitad, {pasta=agrégalo} a la olla y cocina {time}, revolviendo; añade agua caliente si el guiso se pega."
  serve: "Con pebre."
pt:
  title: Porotos con riendas
  boil: "Ponha {o beans} em uma panela com {o water}. Ferva em fogo alto por {time} e cozinhe em fogo baixo por {time2}."
  fry: "Enquanto isso, refogue {o onion+garlic+sausage} {no oil} por {time} e junte {o paprika+oregano}."
  stew: "Junte o refogado {ao beans}, com {o pumpkin+salt}. Cozinhe por {time}, amassando parte {do pumpkin} para engrossar o caldo."
  finish: "Quebre {o pasta} ao meio, {pasta=junte-o} à panela e cozinhe por {time}, mexendo. Se começar a grudar no fundo, acrescente água quente."
  serve: "Com pebre."
pt-PT:
  boil: "Ponha {o beans} numa panela com {o water}. Ferva em lume forte durante {time} e deixe cozer em lume brando durante {time2}."
  finish: "Parta {o pasta} ao meio, {pasta=junte-o} à panela e deixe cozer durante {time}, mexendo. Se começar a pegar ao fundo, acrescente água quente."
fr:
  title: Porotos con riendas
  boil: "Mettez {le beans} dans une marmite avec {le water}. Faites bouillir {time} à gros bouillons, puis laissez mijoter {time2}."
  fry: "Pendant ce temps, faites revenir {le onion+garlic+sausage} {time} dans {le oil}, puis ajoutez {le paprika+oregano}."
  stew: "Versez ce mélange dans la marmite avec {le pumpkin+salt}. Laissez cuire {time}, en écrasant une partie {du pumpkin} pour lier le bouillon."
  finish: "Cassez {le pasta} en deux au-dessus de la marmite et {pasta=faites-le} cuire {time} en remuant. Ajoutez de l'eau chaude si le fond attache."
  serve: "Avec du pebre."
de:
  title: Porotos con riendas
  boil: "{Den beans} mit {dem water} {time} sprudelnd kochen, dann {time2} köcheln lassen."
  fry: "Inzwischen {den onion+garlic+sausage} {im oil} {time} braten und {den paprika+oregano} einrühren."
  stew: "Diese Mischung mit {dem pumpkin+salt} zu {dem beans} geben. {time} köcheln lassen und einen Teil {vom pumpkin} zerdrücken, um den Eintopf zu binden."
  finish: "{Den pasta} in der Mitte durchbrechen und unter Rühren {time} mitkochen; bei Bedarf heißes Wasser zugießen."
  serve: "Mit Pebre."
it:
  title: Porotos con riendas
  boil: "Mettete {il beans} in pentola con {il water}. Fate bollire {time} a fuoco vivo, poi lasciate sobbollire per {time2}."
  fry: "Intanto rosolate {il onion+garlic+sausage} {nel oil} per {time} e unite {il paprika+oregano}."
  stew: "Versate il soffritto in pentola con {il pumpkin+salt}. Cuocete {time}, schiacciando parte {del pumpkin} per addensare."
  finish: "Spezzate {il pasta} a metà, {pasta=unitelo} alla zuppa e cuocete per {time} mescolando; allungate con acqua calda se si attacca."
  serve: "Con pebre."
