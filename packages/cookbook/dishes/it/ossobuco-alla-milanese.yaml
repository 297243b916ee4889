home: [IT, CH, FR]
family: braise
classic: true
serves: 4
prep: 12
difficulty: medium
aka: [ossobuco, osso buco, osso bucco, ossobuco alla milanese]
items:
  veal: veal-shank or beef-shin 1.2 kg, core
  flour: or gluten-free-flour 3 tbsp, minor
  butter: 50 g, minor
  onion: 1, chopped-fine
  carrot: 1, optional, chopped-fine
  wine: white-wine 150 ml
  stock: beef-stock 400 ml
  tomato: canned-tomato 200 g, optional
  lemon: 1, minor, zested
  parsley: 5 sprig, minor
  garlic: 1 clove, minor
  salt: 1 tsp
steps: { brown: 12, soften: 7, braise: 100, gremolata: 4 }
en:
  title: "Ossobuco alla milanese"
  aka: [braised veal shanks]
  brown: "Snip the membrane around each slice of {the veal} to stop it curling. Season with {the salt}, dust with {the flour} and brown on both sides in {the butter} over a medium-high heat. Lift out."
  soften: "Soften {the onion+carrot} in the same pan for {time}. Return the meat to the pan in one layer, add {the wine} and let it boil down."
  braise: "Add {the stock+tomato}. Cover and braise over a low heat for {time}, turning once, until the meat comes away from the bone."
  gremolata: "Finely chop {the parsley+garlic} with the zest of {the lemon}. Scatter this gremolata over the meat just before serving."
  tips: "Turn the slices with a wide spatula, so that the marrow stays in the bone."
  serve: "With saffron risotto or {polenta}."
es:
  title: "Osobuco a la milanesa"
  aka: [osobuco]
  brown: "Haz unos cortes en el borde {del veal} para que la carne no se curve. Sazónala con {el salt}, pásala por {el flour} y dórala por ambos lados en {el butter} a fuego medio-alto. Retírala."
  soften: "Sofríe {el onion+carrot} en la misma cazuela {time}. Coloca la carne en una sola capa, vierte {el wine} y deja que se reduzca."
  braise: "Añade {el stock+tomato}. Tapa y guisa {time} a fuego suave, dando la vuelta a las piezas una vez, hasta que la carne se separe del hueso."
  gremolata: "Pica fino {el parsley+garlic} con la ralladura {del lemon}. Esparce esta gremolata justo antes de servir."
  tips: "Gira la carne con una espátula ancha para que no se salga el tuétano."
  serve: "Con risotto de azafrán o {polenta}."
pt:
  title: "Ossobuco à milanesa"
  aka: [ossobuco com gremolata]
  brown: "Dê pequenos cortes na borda {do veal}, para a carne não enrolar. Tempere com {o salt}, passe {no flour} e doure dos dois lados {no butter}, em fogo médio-alto. Retire."
  soften: "Refogue {o onion+carrot} na mesma panela por {time}. Disponha a carne em uma só camada, regue com {o wine} e deixe reduzir."
  braise: "Junte {o stock+tomato}. Tampe e cozinhe em fogo baixo por {time}, virando uma vez, até a carne se soltar do osso."
  gremolata: "Pique bem {o parsley+garlic} com as raspas {do lemon}. Espalhe essa gremolata sobre a carne na hora de servir."
  tips: "Vire as peças com uma espátula larga, para não perder o tutano."
  serve: "Com risoto de açafrão ou polenta."
pt-PT:
  brown: "Dê pequenos golpes na borda {do veal}, para a carne não enrolar. Tempere-a com {o salt}, passe-a {pelo flour} e aloure-a dos dois lados {no butter}, em lume médio-forte. Retire-a."
  soften: "Refogue {o onion+carrot} no mesmo tacho durante {time}. Disponha a carne numa só camada, regue com {o wine} e deixe reduzir."
  gremolata: "Pique bem {o parsley+garlic} com a raspa {do lemon}. Espalhe essa gremolata sobre a carne no momento de servir."
  tips: "Vire as rodelas de carne com uma espátula larga, para não perder o tutano."
fr:
  title: "Osso buco à la milanaise"
  aka: [osso buco de veau]
  brown: "Entaillez le pourtour des tranches {de veal} pour qu'elles restent plates. Assaisonnez-les {de salt} et passez-les dans {le flour}. Dans une cocotte, faites-les dorer des deux côtés dans {le butter}, à feu assez vif, puis réservez-les."
  soften: "Faites fondre {le onion+carrot} {time} dans la même cocotte. Remettez la viande à plat, versez {le wine} et laissez réduire."
  braise: "Ajoutez {le stock+tomato}. Couvrez et laissez mijoter {time} en retournant les tranches une fois, jusqu'à ce que la viande se détache de l'os."
  gremolata: "Hachez finement {le parsley+garlic} avec le zeste {du lemon}. Parsemez la viande de cette gremolata au moment de servir."
  tips: "Retournez les tranches avec une large spatule pour que la moelle reste dans l'os."
  serve: "Avec un risotto au safran ou {du polenta}."
de:
  title: "Ossobuco alla milanese"
  aka: [geschmorte Kalbsbeinscheiben]
  brown: "{Den veal} am Rand mehrmals einschneiden, damit {veal=er} sich beim Braten nicht {veal=wölbt/wölben}. Mit {dem salt} würzen, {im flour} wenden und {im butter} beidseitig kräftig anbraten. Herausnehmen."
  soften: "{Den onion+carrot} im Bratfett {time} dünsten. Die Fleischscheiben nebeneinander hineinlegen, mit {dem wine} ablöschen und die Flüssigkeit einkochen lassen."
  braise: "{Den stock+tomato} zugeben. Zugedeckt bei kleiner Hitze {time} schmoren, bis sich das Fleisch vom Knochen löst. Einmal wenden."
  gremolata: "{Den parsley+garlic} fein hacken und mit der abgeriebenen {lemon~schale} mischen. Diese Gremolata kurz vor dem Servieren über das Fleisch streuen."
  tips: "Die Scheiben mit einem breiten Pfannenwender umdrehen, damit das Mark im Knochen bleibt."
  serve: "Mit Safranrisotto oder {polenta}."
it:
  title: "Ossobuco alla milanese"
  aka: [ossibuchi, ossibuchi in gremolada]
  brown: "Incidete la pellicina intorno {al veal}, per evitare che la carne si arricci in cottura. Condite la carne con {il salt}, passatela {nel flour} e rosolatela {nel butter} a fuoco vivace, finché è dorata sui due lati. Toglietela dal tegame."
  soften: "Fate appassire {il onion+carrot} nel fondo per {time}. Rimettete la carne in un solo strato e sfumate con {il wine}."
  braise: "Unite {il stock+tomato}. Coprite e cuocete per {time} a fuoco dolce, girando una volta, finché la carne si stacca dall'osso."
  gremolata: "Tritate finemente {il parsley+garlic} con la scorza {del lemon}. Distribuite la gremolada appena prima di servire."
  tips: "Girate la carne con una paletta larga, per non perdere il midollo."
  serve: "Con risotto giallo o polenta."
