home: [DE, AT, ES, US, GB, FR, IT, PT, BR, MX]
family: eggs
serves: 2
prep: 1
aka: [Spiegelei]
items:
  egg: 4, core
  fat: butter or oil 15 g, minor
  salt: to-taste
  pepper: to-taste
steps: { heat: 1, fry: 3-4 }
en:
  title: Fried eggs
  aka: [fried egg, sunny side up]
  heat: "Warm {the fat} in a non-stick frying pan over a medium heat. Crack in {the egg} from just above the pan."
  fry: "Fry for {time}, until the whites are set; cover for the last minute for firmer yolks. Season with {salt+pepper}."
es:
  title: Huevos fritos
  aka: [huevo frito, huevos estrellados, huevo a la plancha]
  heat: "Calienta {el fat} a fuego medio en una sartén antiadherente. Casca {el egg} y {egg=déjalo} caer en la sartén desde poca altura."
  fry: "{egg=Fríelo} {time}, hasta que {egg|cuaje la clara|cuaje la clara|cuajen las claras|cuajen las claras}; tapa la sartén al final si quieres la yema más hecha. Sazona con {salt+pepper}."
pt:
  title: Ovos fritos
  aka: [ovo frito, ovo estrelado, ovos estrelados]
  heat: "Aqueça {o fat} em uma frigideira antiaderente, em fogo médio. Quebre {o egg} bem perto da frigideira, para não romper as gemas."
  fry: "Frite por {time}, até as claras firmarem; tampe no fim se quiser a gema mais firme. Tempere com {salt+pepper}."
pt-PT:
  title: "Ovos estrelados"
  heat: "Aqueça {o fat} numa frigideira antiaderente, em lume médio. Parta {o egg} bem perto da frigideira, para não rebentar as gemas."
fr:
  title: Œufs au plat
  aka: [œuf au plat, œuf miroir]
  heat: "Chauffez {le fat} à feu moyen dans une poêle antiadhésive. Cassez-y {le egg} au ras de la poêle."
  fry: "Laissez cuire {time}, jusqu'à ce que les blancs soient pris ; couvrez à la fin pour un jaune plus ferme. Assaisonnez avec {le salt+pepper}."
de:
  title: Spiegeleier
  heat: "{Den fat} in einer beschichteten Pfanne auf mittlerer Stufe erhitzen. {Den egg} aufschlagen und vorsichtig hineingleiten lassen."
  fry: "{time} braten, bis das Eiweiß gestockt ist. Wer die Dotter fester mag, legt zum Schluss den Deckel auf. Mit {salt+pepper} würzen."
it:
  title: Uova al tegamino
  aka: [uovo al tegamino, uova all'occhio di bue, uovo fritto]
  heat: "Scaldate {il fat} a fuoco medio in una padella antiaderente. Rompetevi {il egg} con delicatezza, {egg=tenendolo} vicino al fondo."
  fry: "Cuocete per {time}, finché l'albume è rappreso; se preferite il tuorlo più sodo, coprite la padella verso la fine. Condite con {salt+pepper}."
