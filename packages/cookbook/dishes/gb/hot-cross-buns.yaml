home: [GB, IE, AU, NZ, CA]
family: sweet-bread
serves: 12
difficulty: medium
prep: 8
aka: [hot cross buns]
items:
  flour: bread-flour 500 g, core
  yeast: 7 g, core
  milk: 280 ml, lukewarm
  butter: 60 g, softened
  sugar: 70 g
  egg: 1
  spice: mixed-spice or cinnamon 3 tsp, minor
  fruit: sultana or raisin 180 g, core
  paste: flour 60 g, minor, for-crosses
  water: 70 ml
  jam: apricot-jam 2 tbsp, optional
  salt: 1 tsp
steps: { knead: 12, rise: 90, shape: 10 + 50, heat-oven: 200C, cross: 5, bake: 18-20 }
en:
  title: Hot cross buns
  knead: "Knead {the flour+yeast+sugar+spice+salt+milk+egg+butter} for {time}, until elastic, then work in {the fruit}."
  shape: "Shape into tight {6 cm} balls and set in rows on a lined tray, almost touching. Cover and leave for {time2}."
  cross: "For the topping, mix {the paste} with {the water} until smooth and pipe a cross on each bun."
  bake: "Bake for {time}, until deep golden.[ Warm {the jam} and brush it over the buns while they are still hot.]"
  serve: "Split and toasted, with {butter}."
es:
  title: Hot cross buns
  aka: [panecillos de Pascua]
  knead: "Amasa {el flour+yeast+sugar+spice+salt+milk+egg+butter} {time}, hasta que la masa esté elástica, e incorpora {el fruit}."
  shape: "Forma bollos de {6 cm} y colócalos casi juntos en una bandeja con papel de horno. Tápalos y déjalos reposar {time2}."
  cross: "Mezcla {el paste} con {el water}, pasa la mezcla a una manga pastelera y dibuja una cruz sobre cada bollo."
  bake: "Hornea los bollos {time}, hasta que estén bien dorados.[ Píntalos con {el jam} mientras aún están calientes.]"
  serve: "Abiertos y tostados, con {butter}."
pt:
  title: Hot cross buns
  knead: "Sove {o flour+yeast+sugar+spice+salt+milk+egg+butter} por {time}, até a massa ficar elástica, e incorpore {o fruit}."
  shape: "Divida a massa em bolas de {6 cm} e disponha-as bem próximas em uma assadeira forrada. Cubra e deixe crescer por {time2}."
  cross: "Para as cruzes, misture {o paste} com {o water}, ponha essa pasta em um saco de confeitar e desenhe uma cruz sobre cada pãozinho."
  bake: "Asse por {time}, até dourar bem.[ Pincele os pães ainda quentes com {o jam}.]"
  serve: "Abertos e tostados, com {butter}."
pt-PT:
  cross: "Para as cruzes, misture {o paste} com {o water}, ponha a mistura num saco de pasteleiro e desenhe uma cruz sobre cada pãozinho."
fr:
  title: Hot cross buns
  aka: [brioches du Vendredi saint]
  knead: "Pétrissez {le flour+yeast+sugar+spice+salt+milk+egg+butter} {time}, jusqu'à ce que la pâte soit élastique, puis incorporez {le fruit}."
  shape: "Façonnez des boules de {6 cm} et alignez-les sur une plaque chemisée, de façon qu'elles se touchent presque. Couvrez-les et laissez-les lever {time2}."
  cross: "Délayez {le paste} {paste=prévu} pour le dessus avec {le water}. À l'aide d'une poche à douille, dessinez une croix sur chaque boule avec cette pâte."
  bake: "Enfournez pour {time}, jusqu'à ce que les buns soient bien dorés.[ Badigeonnez-les {de jam} tant qu'ils sont chauds.]"
  serve: "Coupés en deux et grillés, avec {du butter}."
de:
  title: Hot Cross Buns
  knead: "{Den flour+yeast+sugar+spice+salt+milk+egg+butter} {time} zu einem elastischen Teig kneten, dann {den fruit} einarbeiten."
  shape: "Straffe Kugeln von {6 cm} formen und dicht an dicht auf Backpapier setzen. Zugedeckt {time2} gehen lassen."
  cross: "{Den paste} für den Belag mit {dem water} glatt rühren und damit auf jede Teigkugel ein Kreuz spritzen."
  bake: "{time} goldbraun backen.[ Noch heiß mit {dem jam} bestreichen.]"
  serve: "Aufgeschnitten, geröstet und mit {butter} bestrichen."
it:
  title: Hot cross buns
  knead: "Impastate {il flour+yeast+sugar+spice+salt+milk+egg+butter} per {time}, finché l'impasto è elastico, poi incorporate {il fruit}."
  shape: "Formate delle palline di {6 cm} e disponetele vicine su una teglia foderata. Coprite e fate lievitare {time2}."
  cross: "Stemperate {il paste} per la copertura con {il water}, mettete la pastella in una tasca da pasticciere e disegnate una croce su ogni pallina."
  bake: "Infornate per {time}, finché i dolcetti sono ben dorati.[ Lucidateli ancora caldi con {il jam}.]"
  serve: "Aperti e tostati, con {butter}."
