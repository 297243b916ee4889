home: [IT]
family: soup
serves: 4
prep: 4
aka: [pasta e ceci, pasta con i ceci]
items:
  chickpea: 500 g, core, drained
  pasta: soup-pasta or short-pasta 220 g, core
  garlic: 2 clove, minor, bruised
  rosemary: 2 sprig, minor
  anchovy: 3, optional
  paste: tomato-paste 2 tbsp, minor
  oil: olive-oil 4 tbsp
  water: 1 l, boiling
  salt: 1 tsp
  pepper: to-taste
steps: { infuse: 3, simmer: 10, cook: 10, finish: 2 }
en:
  title: "Pasta e ceci"
  aka: [pasta with chickpeas, chickpea pasta soup]
  infuse: "Warm {the garlic+rosemary+anchovy} in most of {the oil} over a low heat for {time}. Stir in {the paste}."
  simmer: "Add {the chickpea+water+salt} and simmer for {time}. Remove {the garlic+rosemary}, then crush about a third of {the chickpea} against the side of the pan."
  cook: "Add {the pasta} and cook for about {time}, stirring often, until al dente in a thick, creamy broth."
  finish: "Leave to stand for {time}, then serve drizzled with the remaining oil and seasoned with {pepper}."
  tips: "This soup is a good way to use up odds and ends of dried pasta, broken into small pieces."
es:
  title: "Pasta e ceci"
  aka: [pasta con garbanzos]
  infuse: "Calienta {el garlic+rosemary+anchovy} en casi todo {el oil} {time} a fuego suave. Incorpora {el paste}."
  simmer: "Añade {el chickpea+water+salt} y cuece {time}. Retira {el garlic+rosemary} y aplasta un tercio {del chickpea} contra la pared de la olla."
  cook: "Agrega {el pasta} y cuece unos {time}, removiendo a menudo, hasta que {pasta=esté} al dente y el caldo quede cremoso."
  finish: "Deja reposar {time} y sirve con el resto del aceite y {pepper}."
  tips: "Esta receta es ideal para aprovechar restos de distintos paquetes de pasta, bien troceados."
pt:
  title: "Pasta e ceci"
  aka: [macarrão com grão-de-bico, massa com grão]
  infuse: "Aqueça {o garlic+rosemary+anchovy} em quase todo {o oil} por {time}, em fogo baixo. Junte {o paste} e mexa."
  simmer: "Junte {o chickpea+water+salt} e cozinhe por {time}. Retire {o garlic+rosemary} e esmague um terço {do chickpea} na panela."
  cook: "Acrescente {o pasta} e cozinhe por cerca de {time}, mexendo, até que {pasta=fique} al dente e o caldo esteja cremoso."
  finish: "Espere {time} e sirva com o azeite restante e {pepper}."
  tips: "Esta sopa é ótima para aproveitar restos de massa de vários pacotes, partidos em pedacinhos."
fr:
  title: "Pasta e ceci"
  aka: [pâtes aux pois chiches]
  infuse: "Faites infuser {le garlic+rosemary+anchovy} dans presque toute {le oil}, {time} à feu doux. Incorporez {le paste}."
  simmer: "Ajoutez {le chickpea+water+salt} et laissez mijoter {time}. Retirez {le garlic+rosemary}, puis écrasez un tiers {du chickpea} dans la casserole."
  cook: "Ajoutez {le pasta} et {pasta=faites-le} cuire al dente, environ {time}, en remuant souvent, jusqu'à ce que le jus soit crémeux."
  finish: "Laissez reposer {time} et servez avec le reste d'huile et {du pepper}."
  tips: "C'est l'occasion de finir vos fonds de paquets de pâtes : cassez les plus longues en petits morceaux."
de:
  title: "Pasta e ceci"
  aka: [Nudeln mit Kichererbsen]
  infuse: "{Den garlic+rosemary+anchovy} im Großteil {vom oil} bei kleiner Hitze {time} ziehen lassen. {Den paste} einrühren."
  simmer: "{Den chickpea+water+salt} zugeben und {time} köcheln lassen. {Den garlic+rosemary} entfernen und ein Drittel {vom chickpea} im Topf zerdrücken."
  cook: "{Den pasta} zugeben und unter häufigem Rühren in etwa {time} bissfest garen, bis der Sud cremig ist."
  finish: "{time} ruhen lassen und mit dem übrigen Öl und {pepper} servieren."
  tips: "Klein gebrochene Nudelreste lassen sich hier gut aufbrauchen."
it:
  title: "Pasta e ceci"
  infuse: "Fate insaporire {il garlic+rosemary+anchovy} in quasi tutto {il oil} per {time} a fuoco dolce. Stemperatevi {il paste}."
  simmer: "Unite {il chickpea+water+salt} e fate sobbollire per {time}. Eliminate {il garlic+rosemary} e schiacciate un terzo {del chickpea} contro la pentola."
  cook: "Buttate {il pasta} e cuocete al dente per circa {time}, mescolando spesso, finché la minestra è cremosa."
  finish: "Fate riposare per {time} e servite con l'olio rimasto e una macinata di {pepper}."
  tips: "Questa minestra è perfetta per finire i pacchi di pasta già aperti: basta spezzettare i formati più grandi."
