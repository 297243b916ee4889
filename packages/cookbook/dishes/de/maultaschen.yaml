home: [DE]
family: filled-pasta
serves: 4
difficulty: medium
prep: 15
aka: [Maultaschen]
items:
  flour: 300 g, core
  egg: 3, core, for-dough
  meat: sausage-meat or ground-mixed 350 g, core
  spinach: 200 g, thawed, squeezed-dry
  crumbs: breadcrumbs 40 g
  bind: egg 1, for-filling
  onion: 2, chopped-fine
  butter: 30 g, minor
  nutmeg: 1 pinch, optional
  salt: 0.5 tsp
  stock: beef-stock 1.5 l
steps: { knead: 8 + 30, filling: "12, during", shape: 25, poach: 12-15 }
en:
  title: Swabian Maultaschen
  aka: [German ravioli]
  knead: "Knead {the flour+egg} for {time}, adding a spoonful of water if the dough is dry. Wrap and rest for {time2}."
  filling: "Fry {the onion} in {the butter} for {time}, until golden. Cool half and mix with {the meat+spinach+crumbs+bind+nutmeg+salt}."
  shape: "Roll the dough into thin strips {15 cm} wide. Spread them with the filling, wet the edges and fold each strip lengthwise into thirds. Press down with a spoon handle every {6 cm}, then cut along these marks to make parcels."
  poach: "Poach the parcels in {the stock} for {time}, until cooked through. Serve them in the broth, topped with the rest of {the onion}."
  tips: "Slice leftovers and fry them with beaten {egg}."
es:
  title: Maultaschen
  aka: [raviolis suabos]
  knead: "Amasa {el flour+egg} {time}, con una cucharada de agua si hace falta. Envuelve la masa y déjala reposar {time2}."
  filling: "Dora {el onion} en {el butter} {time}. Para el relleno, deja enfriar la mitad y mézclala con {el meat+spinach+crumbs+bind+nutmeg+salt}."
  shape: "Estira la masa en tiras finas de {15 cm} de ancho. Extiende el relleno por encima, humedece el borde y pliega cada tira en tres a lo largo. Presiona cada {6 cm} con el mango de una cuchara y corta por las marcas."
  poach: "Cuece la pasta en {el stock} {time} a fuego suave, hasta que el relleno esté bien hecho. Sírvela en el caldo con el resto {del onion}."
  tips: "Si te sobran maultaschen, córtalos en tiras y saltéalos con {egg.sg}."
pt:
  title: Maultaschen
  aka: [ravióli alemão]
  knead: "Sove {o flour+egg} por {time}, com uma colher de água se precisar. Embrulhe e deixe descansar por {time2}."
  filling: "Doure {o onion} {no butter} por {time}. Deixe metade esfriar e misture com {o meat+spinach+crumbs+bind+nutmeg+salt}."
  shape: "Estenda a massa em tiras finas de {15 cm} de largura. Espalhe o recheio, molhe a borda e dobre em três, no sentido do comprimento. Aperte a cada {6 cm} com o cabo de uma colher e corte."
  poach: "Cozinhe os Maultaschen {no stock} por {time}, sem deixar ferver, até o recheio ficar bem cozido. Sirva no caldo, com o resto {do onion}."
  tips: "Fatie as sobras e salteie com {egg.sg}."
pt-PT:
  poach: "Coza os Maultaschen {no stock} durante {time}, sem deixar ferver, até o recheio ficar bem cozido. Sirva-os no caldo, com o resto {do onion}."
  tips: "Corte as sobras em fatias e salteie-as com {egg.sg}."
fr:
  title: Maultaschen
  aka: [ravioles souabes]
  knead: "Pétrissez {le flour+egg} {time}, avec une cuillerée d'eau au besoin. Emballez la pâte et laissez-la reposer {time2}."
  filling: "Faites dorer {le onion} {time} dans {le butter}. Laissez-en refroidir la moitié et mélangez-la avec {le meat+spinach+crumbs+bind+nutmeg+salt}."
  shape: "Abaissez finement la pâte en bandes de {15 cm} de large. Étalez la farce dessus, humectez le bord et pliez les bandes en trois dans la longueur. Pressez-les tous les {6 cm} avec le manche d'une cuillère, puis coupez-les le long de ces marques."
  poach: "Pochez les Maultaschen {time} dans {le stock}, jusqu'à ce que la farce soit cuite à cœur. Servez-les dans le bouillon, avec le reste {du onion}."
  tips: "Émincez les restes et poêlez-les avec {du egg.pl}."
de:
  title: Schwäbische Maultaschen
  aka: [Herrgottsbscheißerle]
  knead: "{Den flour+egg} {time} kneten, bei Bedarf einen Löffel Wasser zugeben. Eingewickelt {time2} ruhen lassen."
  filling: "{Den onion} {im butter} {time} goldbraun braten. Die Hälfte davon abkühlen lassen und mit {dem meat+spinach+crumbs+bind+nutmeg+salt} vermengen."
  shape: "Den Teig zu dünnen, {15 cm} breiten Bahnen ausrollen. Die Füllung aufstreichen, den Rand befeuchten und die Bahnen der Länge nach zweimal umschlagen. Alle {6 cm} mit einem Kochlöffelstiel eindrücken und an diesen Stellen durchschneiden."
  poach: "Die Maultaschen {im stock} {time} ziehen lassen, bis die Füllung durchgegart ist. Mit {dem stock} und dem Rest {vom onion} servieren."
  tips: "Reste in Streifen schneiden und mit {egg.sg} braten."
it:
  title: Maultaschen
  aka: [ravioli svevi]
  knead: "Impastate {il flour+egg} per {time}, con un cucchiaio d'acqua se serve. Avvolgete l'impasto e fatelo riposare per {time2}."
  filling: "Dorate {il onion} {nel butter} per {time}. Fatene raffreddare metà e amalgamatela con {il meat+spinach+crumbs+bind+nutmeg+salt}."
  shape: "Tirate l'impasto in strisce sottili larghe {15 cm}. Spalmatevi il ripieno, inumidite un bordo e piegatele in tre per il lungo. Premete ogni {6 cm} con il manico di un cucchiaio e tagliate lungo i solchi."
  poach: "Fate sobbollire i Maultaschen {nel stock} per {time}, finché il ripieno è ben cotto. Serviteli nel brodo con il resto {del onion}."
  tips: "Se ne avanzano, tagliateli a fette e saltateli in padella con qualche {egg.sg}."
