home: [PL, UA]
family: dumpling
classic: true
serves: 4
difficulty: medium
prep: 10
aka: [pierogi, pierogi ruskie, varenyky]
items:
  flour: 350 g, core
  water: 190 ml, hot
  oil: 2 tbsp
  potato: 500 g, core, peeled-chunks
  cheese: quark or cottage-cheese or ricotta 250 g
  onion: 2, chopped-fine
  butter: 50 g, minor
  salt: 1.5 tsp
  pepper: to-taste
steps: { knead: 8 + 30, boil-until-tender: "20, of potato, during", fill: 12, shape: 25, boil: 3 }
en:
  title: Pierogi ruskie
  aka: [Polish dumplings, potato and cheese pierogi, perogies]
  knead: "Knead {the flour+water+oil} with half of {the salt} for {time}, until smooth. Cover and rest for {time2}."
  fill: "Fry {the onion} gently in {the butter} for {time}, until golden. Mash {the potato} with half of the fried onion, then mix in {the cheese+pepper}, plus the remaining salt, and leave to cool."
  shape: "Roll out the dough until {2 mm} thick and cut out {8 cm} rounds. Put a spoonful of filling on each, fold in half and pinch the edges firmly together."
  boil: "Cook the pierogi in batches in simmering salted water, allowing {time} from the moment they float. Drain and spoon the rest of {the onion} over the top."
  tips: "Fry leftovers until crisp the next day."
es:
  title: Pierogi ruskie
  aka: [empanadillas polacas, varenikes]
  knead: "Amasa durante {time} {el flour+water+oil} con la mitad {del salt}. Tapa la masa y déjala reposar {time2}."
  fill: "Dora {el onion} en {el butter} {time} a fuego suave. Aplasta {el potato} con la mitad de este sofrito y la sal restante. Incorpora {el cheese+pepper} y deja enfriar el relleno."
  shape: "Estira la masa hasta que tenga {2 mm} de grosor y corta discos de {8 cm}. Pon una cucharada de relleno en cada uno, dóblalos y sella bien los bordes."
  boil: "Hierve los pierogi por tandas en agua con sal; cuando floten, déjalos {time} más. Sírvelos con el resto {del onion}."
  tips: "Si sobran pierogi, dóralos en la sartén al día siguiente."
pt:
  title: Pierogi ruskie
  aka: [pirogue, perohê]
  knead: "Sove {o flour+water+oil} com metade {do salt} por {time}. Cubra e deixe descansar por {time2}."
  fill: "Doure {o onion} {no butter} por {time} em fogo baixo. Amasse {o potato} com metade desse refogado, junte {o cheese+pepper}, tempere com o sal restante e deixe esfriar."
  shape: "Estenda a massa com {2 mm} de espessura e corte discos de {8 cm}. Ponha uma colher de recheio em cada um, dobre e feche bem."
  boil: "Cozinhe os pierogi aos poucos em água fervente com sal. Quando subirem à superfície, conte mais {time} e retire-os. Sirva com o resto {do onion}."
  tips: "No dia seguinte, doure as sobras na frigideira."
pt-PT:
  fill: "Aloure {o onion} {no butter} durante {time}, em lume brando. Esmague {o potato} com metade desse refogado, junte {o cheese+pepper}, tempere com o sal restante e deixe arrefecer."
  boil: "Coza os pierogi, poucos de cada vez, em água a ferver com sal. Quando subirem à superfície, conte mais {time} e retire-os. Sirva-os com o resto {do onion}."
fr:
  title: Pierogi ruskie
  aka: [raviolis polonais, pierogis]
  knead: "Pétrissez {le flour+water+oil} {time} avec la moitié {du salt}. Couvrez et laissez reposer {time2}."
  fill: "Égouttez bien {le cheese} dans un linge. Faites dorer {le onion} {time} dans {le butter}, à feu doux. Écrasez-en la moitié avec {le potato+cheese+pepper}, ajoutez le reste du sel, puis laissez refroidir."
  shape: "Abaissez la pâte à {2 mm} d'épaisseur et découpez-y des disques de {8 cm}. Garnissez chacun d'une cuillerée de farce, pliez-le en deux et pincez bien les bords."
  boil: "Pochez les pierogi en plusieurs fois dans de l'eau salée, en comptant {time} à partir du moment où ils remontent à la surface. Servez-les avec le reste {du onion}."
  tips: "Le lendemain, faites dorer les restes à la poêle."
de:
  title: Pierogi ruskie
  aka: [Piroggen, Wareniki, polnische Teigtaschen]
  knead: "{Den flour+water+oil} mit der halben Menge {salt} {time} glatt kneten. Zugedeckt {time2} ruhen lassen."
  fill: "{Den onion} {im butter} {time} sanft goldbraun braten. Die Hälfte davon mit {dem potato+cheese+pepper} sowie dem übrigen Salz zerstampfen und abkühlen lassen."
  shape: "Den Teig {2 mm} dünn ausrollen und Kreise von {8 cm} Durchmesser ausstechen. Je einen Löffel Füllung daraufsetzen, die Kreise zusammenklappen und die Ränder fest andrücken."
  boil: "Die Pierogi portionsweise in siedendes Salzwasser geben und nach dem Aufsteigen noch {time} garen. Mit dem Rest {vom onion} anrichten."
  tips: "Reste am nächsten Tag knusprig braten."
it:
  title: Pierogi ruskie
  aka: [ravioli polacchi]
  knead: "Impastate {il flour+water+oil} con metà {del salt} per {time}. Coprite e fate riposare {time2}."
  fill: "Dorate {il onion} {nel butter} per {time} a fuoco dolce. Schiacciatene metà con {il potato+cheese+pepper}, unite il sale rimasto e fate raffreddare."
  shape: "Stendete l'impasto a uno spessore di {2 mm} e ricavate dei dischi di {8 cm}. Mettete su ciascuno un cucchiaio di ripieno, piegatelo a mezzaluna e sigillate bene i bordi."
  boil: "Lessate i pierogi pochi per volta in acqua salata, per {time} da quando affiorano. Condite con il resto {del onion}."
  tips: "Il giorno dopo ripassate gli avanzi in padella."
