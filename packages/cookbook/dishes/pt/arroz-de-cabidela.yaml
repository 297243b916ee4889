home: [PT, AO]
family: rice
classic: true
serves: 4
least: 2
difficulty: medium
prep: 10
aka: [arroz de cabidela, cabidela, arroz pica no chão]
items:
  chicken: chicken-pieces 1000 g, core
  rice: short-grain-rice or rice 300 g, core
  blood: chicken-blood 120 ml, core
  vinegar: red-wine-vinegar 3 tbsp
  onion: 1, chopped-fine
  garlic: 3 clove, chopped
  bay: bay-leaf 1 leaf, minor
  wine: white-wine 100 ml, optional
  water: 1100 ml, hot
  oil: olive-oil 3 tbsp
  salt: 1.5 tsp
steps: { brown: 5 + 8, stew: 30, grains: 14, finish: 4 }
en:
  title: Arroz de cabidela (chicken and blood rice)
  brown: "Stir {the vinegar} into {the blood} and keep chilled. Soften {the onion+garlic+bay} in {the oil} for {time}, then brown {the chicken} for {time2}."
  stew: "Add {the wine+water+salt}, cover and simmer for {time}, until the meat is cooked through."
  grains: "Add {the rice} and simmer for {time}, until nearly tender and still soupy."
  finish: "Stir in {the blood} and boil gently for {time}, until the sauce is dark brown all through. Serve at once."
  tips: "Order the blood from a butcher. If it already has vinegar in it, add more only to taste."
es:
  title: Arroz de cabidela
  brown: "Mezcla {el blood} con {el vinegar} y {blood=guárdalo} en la nevera. Sofríe {el onion+garlic+bay} en {el oil} {time}. Añade {el chicken} y {chicken=dóralo} {time2}."
  stew: "Añade {el wine+water+salt}, tapa y guisa {time}, hasta que la carne esté bien cocida."
  grains: "Agrega {el rice} y cuece {time}, hasta que esté casi tierno y aún caldoso."
  finish: "Incorpora {el blood} y deja hervir suavemente {time}, removiendo, hasta que todo el caldo se oscurezca. Sirve enseguida."
  tips: "Encarga la sangre en la carnicería. Si ya viene mezclada con vinagre, añade solo el que haga falta, al gusto."
pt:
  title: Arroz de cabidela
  aka: [cabidela de galinha, arroz de frango ao molho pardo]
  brown: "Misture {o blood} com {o vinegar} e reserve na geladeira. Refogue {o onion+garlic+bay} {no oil} por {time}, junte {o chicken} e deixe dourar por {time2}."
  stew: "Junte {o wine+water+salt}, tampe e cozinhe por {time}, até a carne ficar bem cozida."
  grains: "Acrescente {o rice} e cozinhe por {time}, até ficar quase no ponto e ainda com bastante caldo."
  finish: "Junte {o blood} {blood=reservado} e ferva por {time}, mexendo, até o molho escurecer por igual. Sirva logo."
  tips: "Encomende o sangue com antecedência. Se já vier avinagrado, junte vinagre só a gosto."
pt-PT:
  brown: "Misture {o blood} com {o vinegar} e {blood=reserve-o} no frigorífico. Refogue {o onion+garlic+bay} {no oil} durante {time}, junte {o chicken} e {chicken=deixe-o} alourar durante {time2}."
  stew: "Junte {o wine+water+salt}, tape e deixe cozer durante {time}, até a carne ficar bem cozida."
  grains: "Acrescente {o rice} e deixe cozer durante {time}, até ficar quase no ponto e ainda com bastante caldo."
  finish: "Junte {o blood} {blood=reservado} e deixe ferver durante {time}, mexendo, até o molho escurecer por igual. Sirva de imediato."
fr:
  title: Arroz de cabidela (riz au poulet et au sang)
  brown: "Mélangez {le blood} avec {le vinegar} et gardez au frais. Faites fondre {le onion+garlic+bay} {time} dans {le oil}, puis dorez {le chicken} {time2}."
  stew: "Ajoutez {le wine+water+salt}, couvrez et laissez mijoter {time}, jusqu'à ce que la viande soit cuite à cœur."
  grains: "Versez {le rice} et cuisez {time} : il doit rester un peu ferme et baigner dans le jus."
  finish: "Incorporez {le blood} vinaigré et laissez bouillonner {time} en remuant, jusqu'à ce que la sauce soit uniformément brune. Servez aussitôt."
  tips: "Commandez le sang au volailler. S'il est déjà vinaigré, goûtez avant d'ajouter du vinaigre."
de:
  title: Arroz de cabidela (Hühnerreis mit Blut)
  brown: "{Den blood} mit {dem vinegar} verrühren und kalt stellen. {Den onion+garlic+bay} {im oil} {time} dünsten, dann {den chicken} {time2} anbraten."
  stew: "{Den wine+water+salt} zugeben und zugedeckt {time} köcheln, bis das Fleisch durchgegart ist."
  grains: "{Den rice} zugeben und {time} köcheln, bis er fast gar und noch suppig ist."
  finish: "{Den blood} einrühren und alles {time} sanft kochen, bis die Sauce durchgehend dunkelbraun ist. Sofort servieren."
  tips: "Das Blut beim Metzger vorbestellen. Ist es schon gesäuert, Essig nur nach Geschmack zugeben."
it:
  title: Arroz de cabidela (riso con pollo e sangue)
  brown: "Mescolate {il blood} con {il vinegar} e tenete in frigo. Fate appassire {il onion+garlic+bay} {nel oil} per {time} e rosolate {il chicken} per {time2}."
  stew: "Unite {il wine+water+salt}, coprite e stufate {time}, finché la carne è ben cotta."
  grains: "Versate {il rice} e cuocete {time}, finché è quasi pronto e ancora brodoso."
  finish: "Incorporate {il blood} e fate bollire piano per {time}, finché il sugo è di un bruno uniforme. Servite subito."
  tips: "Ordinate il sangue al macellaio. Se contiene già dell'aceto, assaggiate il piatto a fine cottura prima di aggiungerne altro."
