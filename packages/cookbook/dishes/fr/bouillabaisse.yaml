home: [FR]
family: fish
serves: 6
least: 4
difficulty: medium
prep: 25
aka: [bouillabaisse]
items:
  fish: monkfish or white-fish 1200 g, core, chunks
  bones: fish-bone 1 kg, rinsed
  tomato: or canned-tomato 500 g, core, chopped
  onion: 2, sliced
  fennel: 1, optional, sliced
  garlic: 5 clove, minor, crushed
  potato: 600 g, peeled, sliced-thick
  saffron: 2 pinch, minor
  oil: olive-oil 6 tbsp
  water: 2 l
  salt: 2 tsp
steps: { base: 10, broth: 30, boil: 12, poach: 8 }
en:
  title: Bouillabaisse
  aka: [Marseille fish stew, French fish soup]
  base: "Soften {the onion+fennel+garlic} in half of {the oil}. Add {the tomato+bones} and stir over a high heat until they break up."
  broth: "Add {the water+salt} and simmer for {time}. Strain through a fine sieve, pressing hard."
  boil: "Add {the potato}, {the saffron} and the remaining oil to the broth and boil briskly for {time}."
  poach: "Lower the heat, add {the fish} and poach for {time}, until opaque."
  tips: "Use several kinds of fish, ideally with gurnard or scorpion fish among them."
  serve: "In two courses: first the broth, with toasted {bread} and rouille, then the fish."
es:
  title: Bullabesa
  base: "Sofríe {el onion+fennel+garlic} con la mitad {del oil}. Añade {el tomato+bones} y remueve a fuego fuerte hasta que se deshagan."
  broth: "Agrega {el water+salt} y cuece {time}. Pasa el caldo por un colador fino, apretando bien."
  boil: "Añade al caldo {el potato}, {el saffron} y el resto del aceite y hierve {time} a fuego vivo."
  poach: "Baja el fuego, añade {el fish} y cuece {time}, hasta que el centro esté opaco."
  tips: "Combina varias clases de pescado, mejor si alguna es de roca."
  serve: "Primero el caldo, con {bread} tostado y salsa rouille, y después el pescado."
pt:
  title: Bouillabaisse
  aka: [caldeirada de Marselha]
  base: "Refogue {o onion+fennel+garlic} em metade {do oil}. Junte {o tomato+bones} e mexa em fogo alto até {o tomato} se {tomato=desmanchar/desmancharem}."
  broth: "Acrescente {o water+salt} e cozinhe por {time}. Passe por uma peneira fina, apertando bem."
  boil: "Junte ao caldo {o potato}, {o saffron} e o azeite restante e ferva em fogo alto por {time}."
  poach: "Abaixe o fogo, junte {o fish} e cozinhe por {time}, até os pedaços ficarem opacos no centro."
  tips: "Se puder, combine várias espécies de peixe e inclua algum peixe de rocha."
  serve: "Primeiro o caldo, com {bread} torrado e molho rouille, depois o peixe."
pt-PT:
  base: "Refogue {o onion+fennel+garlic} em metade {do oil}. Junte {o tomato+bones} e mexa em lume forte até {o tomato} se {tomato=desfazer/desfazerem}."
  broth: "Acrescente {o water+salt} e deixe cozer durante {time}. Coe o caldo por um passador fino, espremendo bem."
fr:
  title: Bouillabaisse
  aka: [bouillabaisse marseillaise]
  base: "Faites fondre {le onion+fennel+garlic} dans la moitié {du oil}. Ajoutez {le tomato+bones} et remuez à feu vif jusqu'à ce que tout se défasse."
  broth: "Ajoutez {le water+salt} et laissez frémir {time}. Passez au chinois en foulant bien."
  boil: "Ajoutez à la soupe {le potato}, {le saffron} et le reste d'huile, puis faites bouillir vivement {time}."
  poach: "Baissez le feu, ajoutez {le fish} et {fish=laissez-le} pocher {time}, jusqu'à ce que la chair soit opaque."
  tips: "Variez les espèces de poisson, en choisissant si possible de la rascasse et du grondin."
  serve: "La soupe d'abord, avec {du bread} grillé et de la rouille, puis le poisson."
de:
  title: Bouillabaisse
  aka: [französische Fischsuppe]
  base: "{Den onion+fennel+garlic} in der Hälfte {vom oil} dünsten. {Den tomato+bones} zugeben und bei starker Hitze rühren, bis alles zerfällt."
  broth: "{Den water+salt} zufügen und {time} köcheln lassen. Durch ein feines Sieb gießen und die Rückstände gut ausdrücken."
  boil: "{Den potato}, {den saffron} und das übrige Öl in den Sud geben und {time} sprudelnd kochen."
  poach: "Die Hitze senken, {den fish} einlegen und {time} gar ziehen lassen."
  tips: "Am besten mehrere Fischarten verwenden, zum Beispiel auch Knurrhahn oder Drachenkopf."
  serve: "Erst die Suppe mit geröstetem {bread} und Rouille, dann den Fisch."
it:
  title: Bouillabaisse
  aka: [zuppa di pesce marsigliese]
  base: "Fate appassire {il onion+fennel+garlic} in metà {del oil}. Unite {il tomato+bones} e mescolate a fuoco vivo finché tutto si disfa."
  broth: "Aggiungete {il water+salt} e fate sobbollire {time}. Filtrate con un colino fine, premendo bene."
  boil: "Unite al brodo {il potato}, {il saffron} e l'olio rimasto e fate bollire forte per {time}."
  poach: "Abbassate la fiamma, unite {il fish} e cuocete per {time}, finché la polpa è bianca e soda."
  tips: "Usate più varietà di pesce, tra cui, se possibile, scorfano e gallinella."
  serve: "Prima il brodo, con {bread} tostato e salsa rouille, poi il pesce."
