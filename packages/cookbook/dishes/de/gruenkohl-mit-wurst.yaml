home: [DE]
family: stew
serves: 4
prep: 15
aka: [Grünkohl mit Pinkel, Grünkohl mit Kasseler, Grünkohlessen]
items:
  kale: 1 kg, core, chopped
  onion: 2, chopped
  fat: lard or oil 3 tbsp, minor
  stock: 500 ml
  sausage: smoked-sausage or smoked-tofu 400 g, core
  pork: smoked-pork-loin 400 g, optional
  oats: 3 tbsp, optional
  mustard: 2 tbsp, minor
  salt: to-taste
steps: { wilt: 5 + 5, stew: 45, meats: 30, finish: 5 }
en:
  title: North German kale stew
  wilt: "Soften {the onion} in {the fat} in a large pot for {time}. Add {the kale} a handful at a time and wilt for {time2}."
  stew: "Pour in {the stock}, cover and stew gently for {time}."
  meats: "Lay {the sausage+pork} on top, cover and cook for {time}, until cooked through. Lift out and slice."
  finish: "Stir {the mustard+oats} into the stew, simmer for {time}, until thick, and season with {salt}. Arrange the slices on top and serve."
  serve: "With boiled or fried {potato.pl}."
es:
  title: "Guiso alemán de {kale}"
  wilt: "Sofríe {el onion} en {el fat} {time}. Añade {el kale} a puñados y rehoga {time2}."
  stew: "Vierte {el stock}, tapa y guisa {time} a fuego suave."
  meats: "Coloca encima {el sausage+pork}, tapa y cuece {time}, hasta que todo esté bien hecho. Saca de la olla {el sausage+pork} y córtalo todo en rodajas."
  finish: "Incorpora {el mustard+oats} al guiso, déjalo espesar {time} y ajusta de {salt}. Sírvelo con {el sausage+pork} por encima."
  serve: "Con {potato.pl} cocidas o salteadas."
pt:
  title: "Ensopado alemão de {kale}"
  wilt: "Refogue {o onion} {no fat} por {time}. Junte {o kale} aos punhados e deixe murchar por {time2}."
  stew: "Acrescente {o stock}, tampe e cozinhe em fogo baixo por {time}."
  meats: "Ponha por cima {o sausage+pork}, tampe e deixe no fogo por {time}, até que cozinhem por completo. Retire-os e corte em fatias."
  finish: "Junte {o mustard+oats} à panela, deixe engrossar por {time} e acerte {o salt}. Sirva com {o sausage+pork} por cima."
  serve: "Com {potato.pl} cozidas ou salteadas."
pt-PT:
  title: "Estufado alemão de {kale}"
  meats: "Ponha por cima {o sausage+pork}, tape e deixe ao lume durante {time}, até cozerem por completo. Retire-os e corte-os em fatias."
  finish: "Junte {o mustard+oats} ao tacho, deixe engrossar durante {time} e retifique {o salt}. Sirva com {o sausage+pork} por cima."
fr:
  title: Potée de chou kale à l'allemande
  wilt: "Faites fondre {le onion} {time} dans {le fat}. Ajoutez {le kale} par poignées et {kale=faites-le} tomber {time2}."
  stew: "Versez {le stock}, couvrez et laissez mijoter {time}."
  meats: "Posez {le sausage+pork} par-dessus, couvrez et laissez mijoter {time}, jusqu'à ce que tout soit cuit à cœur. Retirez {le sausage+pork} de la marmite pour en faire des tranches."
  finish: "Incorporez {le mustard+oats}, laissez épaissir {time} et rectifiez l'assaisonnement en {salt}. Disposez les tranches sur la potée et servez."
  serve: "Avec {du potato.pl} à l'eau ou à la poêle."
de:
  title: "{Kale} auf norddeutsche Art"
  aka: [Grünkohleintopf, Grünkohl mit Mettwurst, Braunkohl]
  wilt: "{Den onion} in einem großen Topf {im fat} {time} dünsten. {Den kale} nach und nach zugeben und {time2} zusammenfallen lassen."
  stew: "{Den stock} angießen und zugedeckt bei milder Hitze {time} schmoren."
  meats: "{Den sausage+pork} darauflegen und zugedeckt {time} durchgaren. Herausnehmen und in Scheiben schneiden."
  finish: "{Den mustard+oats} einrühren, {time} sämig kochen und mit {salt} abschmecken. {Den sausage+pork} darauf anrichten."
  serve: "Dazu passen gekochte oder gebratene {potato.pl}."
it:
  title: Cavolo riccio stufato alla tedesca
  wilt: "Fate appassire {il onion} {nel fat} per {time}. Unite {il kale} a manciate e mescolate {time2}."
  stew: "Versate {il stock}, coprite e stufate {time} a fuoco dolce."
  meats: "Adagiate sopra {il sausage+pork}, coprite e proseguite per {time}, fino a completa cottura. Prelevate {il sausage+pork} e {sausage+pork=tagliatelo} a fette."
  finish: "Incorporate {il mustard+oats}, fate addensare per {time} e regolate di {salt}. Servite {il kale} disponendovi sopra {il sausage+pork} a fette."
  serve: "Con {potato.pl} lesse o saltate."
