home: [BR]
family: stew
serves: 4
prep: 15
aka: [moqueca capixaba]
items:
  fish: white-fish 800 g, core, chunks
  lime: lime-juice or lemon-juice 2 tbsp, minor
  garlic: 3 clove, minor, crushed
  salt: 1.25 tsp
  oil: olive-oil 4 tbsp
  annatto: ground-annatto or paprika 2 tsp, minor
  onion: 2, chopped
  tomato: 4, core, chopped
  cilantro: 1 bunch, chopped
steps: { season: 15, layer: 5, simmer: 20 }
en:
  title: "Moqueca capixaba"
  season: "Season {the fish} with {the lime+garlic+salt} and leave for {time}."
  layer: "Warm {the oil+annatto} in a wide clay pot or heavy pan. Add half of {the onion+tomato+cilantro}, lay the fish on top in a single layer and cover it with the remaining vegetables and herbs."
  simmer: "Cover and simmer for {time}, with no added water, until the fish flakes."
  tips: "Shake the pot instead of stirring, so that the pieces stay whole."
es:
  title: "Moqueca capixaba"
  season: "Sazona {el fish} con {el lime+garlic+salt} y deja reposar {time}."
  layer: "Calienta {el oil} con {el annatto} en una cazuela ancha. Cubre el fondo con la mitad {del onion+tomato+cilantro}. Coloca encima el pescado en una sola capa y cúbrelo con el resto de las verduras."
  simmer: "Tapa y cuece {time} a fuego suave, sin añadir agua, hasta que el pescado se desmenuce con facilidad."
  tips: "Para que el pescado no se rompa, no uses la cuchara: mueve la cazuela con un suave vaivén."
pt:
  title: "Moqueca capixaba"
  season: "Tempere {o fish} com {o lime+garlic+salt} e deixe marinar por {time}."
  layer: "Aqueça {o oil+annatto} em uma panela de barro larga. Faça uma cama com metade {do onion+tomato+cilantro}, arrume o peixe por cima e cubra com a outra metade."
  simmer: "Tampe e cozinhe em fogo baixo por {time}, sem juntar água, até o peixe se separar em lascas."
  tips: "Balance a panela em vez de mexer, para as postas ficarem inteiras."
pt-PT:
  layer: "Aqueça {o oil+annatto} num tacho de barro largo. Faça uma cama com metade {do onion+tomato+cilantro}, disponha o peixe por cima e cubra-o com a outra metade."
  tips: "Agite o tacho em vez de mexer, para o peixe não se desfazer."
fr:
  title: "Moqueca capixaba"
  season: "Assaisonnez {le fish} avec {le lime+garlic+salt} et laissez mariner {time}."
  layer: "Chauffez {le oil+annatto} dans une large cocotte. Étalez-y la moitié {du onion+tomato+cilantro}, posez le poisson dessus, puis recouvrez-le de l'autre moitié."
  simmer: "Couvrez et laissez mijoter {time} sans ajouter d'eau, jusqu'à ce que la chair du poisson s'effeuille."
  tips: "Secouez la cocotte au lieu de remuer, pour ne pas briser le poisson."
de:
  title: "Moqueca capixaba"
  season: "{Den fish} mit {dem lime+garlic+salt} würzen und {time} ziehen lassen."
  layer: "{Den oil+annatto} in einem weiten Topf erwärmen. Jeweils die Hälfte {vom onion+tomato+cilantro} einschichten, den Fisch darauflegen und mit dem übrigen Gemüse bedecken."
  simmer: "Zugedeckt im eigenen Saft {time} köcheln lassen, bis der Fisch gar ist."
  tips: "Den Topf nur rütteln und nicht umrühren, so bleiben die Fischstücke ganz."
it:
  title: "Moqueca capixaba"
  season: "Condite {il fish} con {il lime+garlic+salt} e lasciate insaporire per {time}."
  layer: "Scaldate {il oil+annatto} in un tegame largo. Disponete sul fondo metà {del onion+tomato+cilantro}, adagiatevi il pesce e coprite con l'altra metà."
  simmer: "Mettete il coperchio e cuocete a fuoco dolce per {time}, senza aggiungere acqua, finché il pesce si sfalda."
  tips: "Scuotete il tegame invece di mescolare."
