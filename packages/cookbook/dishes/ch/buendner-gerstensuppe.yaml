home: [CH, LI]
family: soup
serves: 4
prep: 12
aka: [Bündner Gerstensuppe]
items:
  barley: pearl-barley 100 g, core, rinsed
  carrot: 2, diced-small
  leek: 1, sliced-thin
  celeriac: 150 g, diced-small
  onion: 1, chopped-fine
  cured: bresaola or cured-ham 80 g, optional, diced-small
  butter: 20 g, minor
  stock: 1.5 l
  bay: bay-leaf 1, optional
  cream: 100 ml
  chives: 1 tbsp, optional, chopped
  salt: to-taste
steps: { sweat: 6, simmer: 90, finish: 3 }
en:
  title: "Graubünden barley soup"
  aka: [Swiss barley soup]
  sweat: "Sweat {the onion+carrot+leek+celeriac+cured} in {the butter} over a medium heat for {time}. Stir in {the barley}."
  simmer: "Add {the stock+bay}. Simmer covered over a low heat for {time}, stirring now and then, until the grains are soft and the soup is thick."
  finish: "Stir in {the cream}, heat through and season with {salt}.[ Scatter with {the chives}.]"
  tips: "It sets as it cools, so thin it with water when reheating."
es:
  title: "Sopa de cebada de los Grisones"
  aka: [sopa suiza de cebada]
  sweat: "Rehoga {el onion+carrot+leek+celeriac+cured} en {el butter} {time} a fuego medio. Añade {el barley}."
  simmer: "Agrega {el stock+bay}. Tapa y cuece {time} a fuego suave, removiendo de vez en cuando, hasta que el grano esté tierno y la sopa espese."
  finish: "Incorpora {el cream}, calienta y ajusta de {salt}.[ Espolvorea con {el chives}.]"
  tips: "La sopa espesa al enfriarse: aligérala con agua al recalentarla."
pt:
  title: "Sopa de cevada dos Grisões"
  aka: [sopa suíça de cevadinha]
  sweat: "Refogue {o onion+carrot+leek+celeriac+cured} {no butter} por {time}, em fogo médio. Junte {o barley}."
  simmer: "Acrescente {o stock+bay}. Tampe e cozinhe em fogo baixo por {time}, mexendo de vez em quando, até os grãos ficarem macios e a sopa encorpar."
  finish: "Junte {o cream}, deixe aquecer e acerte {o salt}.[ Polvilhe com {o chives}.]"
  tips: "A sopa engrossa ao esfriar; junte um pouco de água quando for reaquecê-la."
pt-PT:
  tips: "A sopa engrossa ao arrefecer; junte um pouco de água quando a voltar a aquecer."
fr:
  title: "Soupe à l'orge des Grisons"
  aka: [soupe d'orge, potage des Grisons]
  sweat: "Faites suer {le onion+carrot+leek+celeriac+cured} dans {le butter} {time} à feu moyen. Ajoutez {le barley}."
  simmer: "Ajoutez {le stock+bay}. Couvrez et laissez mijoter {time} en remuant de temps en temps, jusqu'à ce que les grains soient tendres et la soupe épaisse."
  finish: "Incorporez {le cream} et réchauffez la soupe. Goûtez et ajoutez {du salt} si nécessaire.[ Parsemez {de chives}.]"
  tips: "La soupe épaissit en refroidissant : allongez-la d'un peu d'eau au moment de la réchauffer."
de:
  title: "Bündner Gerstensuppe"
  aka: [Gerstensuppe, Engadiner Gerstensuppe]
  sweat: "{Den onion+carrot+leek+celeriac+cured} {im butter} bei mittlerer Hitze {time} andünsten. {Den barley} einrühren."
  simmer: "{Den stock+bay} zugeben. Zugedeckt bei kleiner Hitze {time} köcheln lassen, bis die Körner weich sind und die Suppe sämig ist. Ab und zu rühren."
  finish: "{Den cream} einrühren, erhitzen und mit {salt} abschmecken.[ Mit {dem chives} bestreuen.]"
  tips: "Die Suppe dickt beim Abkühlen nach. Beim Aufwärmen deshalb etwas Wasser zugeben.[ In Graubünden kommt traditionell Bündnerfleisch hinein.{?cured}]"
it:
  title: "Zuppa d'orzo grigionese"
  aka: [minestra d'orzo dei Grigioni, zuppa d'orzo]
  sweat: "Fate appassire {il onion+carrot+leek+celeriac+cured} {nel butter} per {time} a fuoco medio. Unite {il barley}."
  simmer: "Aggiungete {il stock+bay}. Coprite e fate sobbollire {time}, mescolando ogni tanto, finché i chicchi sono teneri e la zuppa è densa."
  finish: "Incorporate {il cream}, scaldate e regolate di {salt}.[ Cospargete con {il chives}.]"
  tips: "Raffreddandosi si addensa: allungatela con acqua quando la riscaldate."
