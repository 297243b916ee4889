home: [BR]
family: rice
serves: 4
least: 2
prep: 12
aka: [galinhada, galinhada goiana, galinhada mineira]
items:
  chicken: chicken-pieces 900 g, core
  rice: 300 g, core
  onion: 1, chopped
  garlic: 4 clove, minor, crushed
  turmeric: 1.5 tsp, minor
  tomato: 1, optional, chopped
  corn: sweetcorn 150 g, optional
  parsley: 3 tbsp, optional, chopped
  oil: 2 tbsp
  water: 800 ml, hot
  salt: 1.5 tsp
steps: { brown: 12, braise: 3 + 15, rice: 18 + 5 }
en:
  title: Galinhada
  aka: [Brazilian chicken and rice]
  brown: "Season {the chicken} with {the salt} and brown deeply in {the oil} over a medium-high heat for {time}, in batches if the pot is crowded."
  braise: "Stir in {the onion+garlic+turmeric+tomato} and cook for {time}. Add a quarter of {the water}, scrape up the browned bits from the bottom of the pot, then cover and simmer for {time2}."
  rice: "Stir in {the rice+corn}, plus the rest of {the water}. Cover and cook over a low heat for {time}, until the grains are tender and the meat is cooked through. Rest for {time2}.[ Scatter with {the parsley}.]"
  tips: "The brown crust on the base of the pot is where the flavour comes from."
es:
  title: Galinhada
  aka: [arroz con pollo brasileño]
  brown: "Sazona {el chicken} con {el salt} y {chicken=dóralo} bien en {el oil} {time} a fuego medio-alto, por tandas si hace falta."
  braise: "Agrega {el onion+garlic+turmeric+tomato} y sofríe {time}. Vierte una cuarta parte {del water}, raspa el fondo de la olla, tapa y cuece {time2}."
  rice: "Agrega {el rice+corn} junto con el resto {del water}. Tapa y cuece {time} a fuego suave, hasta que el grano esté tierno y la carne, bien hecha. Deja reposar {time2}.[ Termina con {el parsley}.]"
  tips: "Raspa bien el fondo de la olla: los jugos tostados son los que dan sabor al plato."
pt:
  title: Galinhada
  aka: [arroz com galinha, galinhada caipira]
  brown: "Tempere {o chicken} com {o salt} e doure muito bem {no oil}, em fogo médio-alto, por {time}, em levas, se precisar."
  braise: "Refogue na mesma panela {o onion+garlic+turmeric+tomato} por {time}. Regue com um quarto {do water}, raspe o fundo, tampe e cozinhe por {time2}."
  rice: "Junte {o rice+corn}. Acrescente o resto {do water}, tampe e cozinhe em fogo baixo por {time}, até os grãos ficarem macios e a carne, bem cozida. Deixe descansar por {time2}, com a panela tampada.[ Finalize com {o parsley}.]"
  tips: "É a crostinha do fundo da panela que dá cor e sabor."
pt-PT:
  brown: "Tempere {o chicken} com {o salt} e {chicken=aloure-o} muito bem {no oil}, em lume médio-forte, durante {time}, em várias vezes, se for preciso."
  braise: "Refogue no mesmo tacho {o onion+garlic+turmeric+tomato} durante {time}. Regue com um quarto {do water}, raspe o fundo, tape e cozinhe durante {time2}."
  rice: "Junte {o rice+corn}. Acrescente o resto {do water}, tape e cozinhe em lume brando durante {time}, até o arroz e a carne estarem bem cozidos. Deixe repousar durante {time2}, com o tacho tapado.[ Termine com {o parsley}.]"
  tips: "É a crosta que se forma no fundo do tacho que dá cor e sabor."
fr:
  title: Galinhada
  aka: [riz au poulet brésilien]
  brown: "Assaisonnez {le chicken} avec {le salt}. Dans une cocotte, {chicken=faites-le} bien dorer {time} dans {le oil}, à feu assez vif, en plusieurs fois au besoin."
  braise: "Ajoutez {le onion+garlic+turmeric+tomato}, puis faites revenir {time}. Versez un quart {du water}, grattez les sucs, couvrez et laissez mijoter {time2}."
  rice: "Ajoutez {le rice+corn} ainsi que le reste {du water}. Couvrez et laissez cuire {time} à feu doux, jusqu'à ce que les grains soient tendres et la viande cuite à cœur. Laissez reposer {time2}.[ Parsemez {de parsley}.]"
  tips: "Tout le goût vient des sucs bien bruns au fond de la cocotte."
de:
  title: Galinhada
  aka: [brasilianischer Hähnchenreis]
  brown: "{Den chicken} mit {dem salt} würzen und {im oil} {time} rundum kräftig anbraten, bei Bedarf portionsweise."
  braise: "{Den onion+garlic+turmeric+tomato} {time} mitbraten. Mit einem Viertel {vom water} ablöschen und zugedeckt {time2} schmoren."
  rice: "{Den rice+corn} sowie den Rest {vom water} einrühren. Zugedeckt bei kleiner Hitze {time} garen, bis die Körner weich sind und das Fleisch durchgegart ist. {time2} ruhen lassen.[ Mit {dem parsley} bestreuen.]"
  tips: "Der dunkle Bratensatz gibt Farbe und Geschmack."
it:
  title: Galinhada
  aka: [riso con pollo brasiliano]
  brown: "Condite {il chicken} con {il salt} e {chicken=rosolatelo} bene {nel oil} per {time} a fuoco medio-alto, in più riprese se serve."
  braise: "Unite {il onion+garlic+turmeric+tomato} e fate insaporire per {time}. Versate un quarto {del water}, raschiate il fondo con un cucchiaio di legno, coprite e cuocete per {time2}."
  rice: "Unite {il rice+corn} e versate il resto {del water}. Coprite e cuocete per {time} a fuoco basso, finché il riso è tenero e la carne ben cotta. Fate riposare per {time2}.[ Completate con {il parsley}.]"
  tips: "Il sapore viene dalla crosticina sul fondo della pentola."
