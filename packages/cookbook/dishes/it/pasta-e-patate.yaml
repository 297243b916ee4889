home: [IT]
family: pasta
serves: 4
prep: 10
aka: [pasta e patate, pasta patate e provola]
items:
  pasta: short-pasta 280 g, core
  potato: 600 g, core, peeled-diced
  onion: 120 g, chopped-fine
  carrot: 80 g, optional, chopped-fine
  celery: 60 g, optional, chopped-fine
  pork: pancetta 70 g, optional, diced
  paste: tomato-paste 1 tbsp, minor
  cheese: scamorza or provolone 150 g, optional, diced
  oil: olive-oil 4 tbsp
  water: 1.1 l, hot
  salt: 1.25 tsp
steps: { soften: 6, simmer: 20, cook: 12, finish: 3 }
en:
  title: "Neapolitan pasta e patate"
  aka: [pasta and potatoes]
  soften: "Soften {the onion+carrot+celery+pork} in {the oil} over a medium heat for {time}."
  simmer: "Stir in {the potato+paste+salt}, then half of {the water}. Cover and simmer for {time}, then crush some of {the potato} with a spoon."
  cook: "Add the remaining water, bring to the boil and add {the pasta}. Cook for about {time}, stirring often, until al dente. The sauce should be creamy rather than soupy."
  finish: "Take off the heat[, stir in {the cheese}] and rest covered for {time}."
  tips: "Simmer a rind of {parmesan} in the pot, as they do in Naples."
es:
  title: "Pasta e patate napolitana"
  aka: [pasta con patatas, pasta con papas]
  soften: "Sofríe {el onion+carrot+celery+pork} en {el oil} {time} a fuego medio."
  simmer: "Añade {el potato+paste+salt} y vierte la mitad {del water}. Tapa, cuece {time} y aplasta parte {del potato} con un tenedor."
  cook: "Vierte el resto del agua y, cuando hierva, echa {el pasta}. Cuece unos {time}, removiendo a menudo, hasta que {pasta=esté} al dente y el guiso quede cremoso."
  finish: "Aparta del fuego[, incorpora {el cheese}] y deja reposar {time} con la tapa puesta."
  tips: "Añade a la olla una corteza de {parmesan}, como en Nápoles."
pt:
  title: "Pasta e patate napolitana"
  aka: [macarrão com batata]
  soften: "Refogue {o onion+carrot+celery+pork} {no oil} por {time}, em fogo médio."
  simmer: "Junte {o potato+paste+salt} com metade {do water}. Tampe, cozinhe por {time} e esmague parte {do potato}."
  cook: "Acrescente o resto da água e, quando ferver, {o pasta}. Cozinhe por cerca de {time}, mexendo, até a massa ficar al dente e o caldo, cremoso."
  finish: "Tire a panela do fogo[, incorpore {o cheese}] e deixe descansar, com tampa, por {time}."
  tips: "Ponha na panela uma casca de {parmesan}, como em Nápoles."
pt-PT:
  cook: "Acrescente o resto da água e, quando ferver, {o pasta}. Deixe cozer durante cerca de {time}, mexendo, até a massa ficar al dente e o caldo cremoso."
fr:
  title: "Pasta e patate napolitaine"
  aka: [pâtes aux pommes de terre]
  soften: "Faites fondre {le onion+carrot+celery+pork} {time} dans {le oil} à feu moyen."
  simmer: "Ajoutez {le potato+paste+salt}, ainsi que la moitié {du water}. Couvrez, laissez mijoter {time}, puis écrasez quelques morceaux {de potato}."
  cook: "Versez le reste d'eau, portez à ébullition et ajoutez {le pasta}. {pasta=Faites-le} cuire al dente, environ {time}, en remuant souvent : le plat doit devenir crémeux."
  finish: "Retirez du feu[, incorporez {le cheese}] et laissez reposer {time} à couvert."
  tips: "Glissez une croûte {de parmesan} dans la casserole, comme à Naples."
de:
  title: "Neapolitanische Pasta e patate"
  aka: [Nudeln mit Kartoffeln]
  soften: "{Den onion+carrot+celery+pork} {im oil} bei mittlerer Hitze {time} dünsten."
  simmer: "{Den potato+paste+salt} sowie die Hälfte {vom water} zugeben. Zugedeckt {time} köcheln lassen und einen Teil {vom potato} zerdrücken."
  cook: "Das übrige Wasser zugießen, aufkochen und {den pasta} zugeben. Unter häufigem Rühren in etwa {time} bissfest kochen, bis alles cremig ist."
  finish: "Vom Herd nehmen[, {den cheese} unterrühren] und zugedeckt {time} ruhen lassen."
  tips: "Wie in Neapel ein Stück Rinde {vom parmesan} mitkochen."
it:
  title: "Pasta e patate alla napoletana"
  soften: "Fate appassire {il onion+carrot+celery+pork} {nel oil} per {time} a fuoco medio."
  simmer: "Unite {il potato+paste+salt} con metà {del water}. Coprite, cuocete per {time} e schiacciate qualche pezzo di {potato.sg}."
  cook: "Versate il resto dell'acqua e al bollore buttate {il pasta}. Cuocete per circa {time} mescolando spesso, finché {pasta=è} al dente e il tutto è ben legato."
  finish: "Spegnete[, mantecate con {il cheese}] e fate riposare per {time} con il coperchio."
  tips: "Mettete in pentola una crosta di {parmesan}, come si fa a Napoli."
