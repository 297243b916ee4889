home: [GB, IE, AU]
family: sauce
component: true
serves: 4
least: 2
prep: 4
aka: [onion gravy, gravy]
items:
  onion: 2, core, sliced-thin
  butter: 30 g, minor
  sugar: 1 tsp, optional
  flour: or gluten-free-flour 2 tbsp
  stock: beef-stock 500 ml, core
  vinegar: balsamic-vinegar 2 tsp, optional
  pepper: to-taste
steps: { brown: 18, simmer: 1 + 6 }
en:
  title: Onion gravy
  brown: "Cook {the onion+sugar} in {the butter} over a medium heat for {time}, stirring often, until soft and deep brown."
  simmer: "Stir in {the flour} and cook for {time}, then gradually add {the stock+vinegar}. Simmer for {time2}, until the gravy coats a spoon, and season with {pepper}."
  serve: "Over {mashed-potato}."
es:
  title: Gravy inglés de cebolla
  aka: [salsa gravy]
  brown: "Cocina {el onion+sugar} en {el butter} durante {time} a fuego medio, removiendo a menudo, hasta que {el onion} {onion=tome/tomen} un color dorado oscuro."
  simmer: "Añade {el flour}, remueve {time} y vierte poco a poco {el stock+vinegar}. Cuece {time2}, hasta que la salsa cubra el dorso de una cuchara, y sazona con {pepper}."
  serve: "Sobre {mashed-potato}."
pt:
  title: Gravy inglês de cebola
  aka: [molho gravy]
  brown: "Refogue {o onion+sugar} {no butter} em fogo médio por {time}, mexendo sempre, até dourar bem."
  simmer: "Junte {o flour}, mexa por {time} e acrescente {o stock+vinegar} aos poucos. Cozinhe por {time2}, até o molho cobrir as costas da colher, e tempere com {pepper}."
  serve: "Sobre {mashed-potato}."
fr:
  title: "Sauce gravy aux oignons"
  aka: [sauce gravy]
  brown: "Faites caraméliser {le onion+sugar} {time} dans {le butter} à feu moyen, en remuant souvent."
  simmer: "Ajoutez {le flour}, remuez {time}, puis versez peu à peu {le stock+vinegar}. Laissez frémir {time2}, jusqu'à ce que la sauce nappe la cuillère, et relevez {de pepper}."
  serve: "Sur {du mashed-potato}."
de:
  title: Onion Gravy (englische Zwiebelsauce)
  brown: "{Den onion+sugar} {im butter} bei mittlerer Hitze unter häufigem Rühren {time} weich und tiefbraun braten."
  simmer: "{Den flour} {time} mitrösten und nach und nach {den stock+vinegar} einrühren. {time2} sämig köcheln und mit {pepper} abschmecken."
  serve: "Zu {mashed-potato}."
it:
  title: Gravy inglese alle cipolle
  aka: [salsa gravy]
  brown: "Fate brunire {il onion+sugar} {nel butter} per {time} a fuoco medio, mescolando spesso."
  simmer: "Unite {il flour}, mescolate {time} e versate a filo {il stock+vinegar}. Fate sobbollire {time2}, finché la salsa vela il cucchiaio, e condite con {pepper}."
  serve: "Su {mashed-potato}."
