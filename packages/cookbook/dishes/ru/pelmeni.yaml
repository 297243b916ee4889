home: [RU, UA, BY, DE]
family: dumpling
serves: 4
difficulty: medium
prep: 5
aka: [pelmeni]
items:
  flour: 350 g, core
  egg: 1
  water: 130 ml
  meat: ground-mixed 400 g, core
  onion: 1, grated
  salt: 1.5 tsp
  pepper: to-taste
  butter: 30 g
  cream: sour-cream 120 g, optional
steps: { knead: 8 + 30, filling: "4, during", shape: 35, boil: 5-6 }
en:
  title: Pelmeni
  aka: [Russian dumplings]
  knead: "Knead {the flour+egg+water} with half of {the salt} for {time} to make a firm dough. Cover and rest for {time2}."
  filling: "Mix {the meat+onion+pepper} with the remaining salt and a splash of cold water."
  shape: "Roll out the dough until {2 mm} thick and cut out {6 cm} rounds. Put a small spoonful of filling on each, fold into a half-moon, seal the edge and pinch the two tips together."
  boil: "Drop the pelmeni into boiling salted water. Once they float, boil for {time}, until cooked through. Drain and toss with {the butter}.[ Serve with {the cream}.]"
  tips: "Freeze any extra pelmeni on a tray. Boil them straight from the freezer, allowing a little longer."
es:
  title: Pelmeni
  aka: [raviolis rusos]
  knead: "Amasa durante {time} {el flour+egg+water} con la mitad {del salt}. Tapa la masa y déjala reposar {time2}."
  filling: "Mezcla {el meat+onion+pepper} con la sal restante y un chorrito de agua fría."
  shape: "Estira la masa hasta que tenga {2 mm} de grosor y corta discos de {6 cm}. Pon una cucharadita de relleno en cada uno, ciérralos en forma de media luna y une las puntas."
  boil: "Hierve los pelmeni en agua con sal; cuando floten, déjalos {time} más, hasta que estén bien hechos. Escúrrelos y mézclalos con {el butter}.[ Sírvelos con {el cream}.]"
  tips: "Congela crudos los pelmeni que sobren. Podrás hervirlos sin descongelar, alargando un poco la cocción."
pt:
  title: Pelmeni
  aka: [ravióli russo]
  knead: "Sove {o flour+egg+water} com metade {do salt} por {time}. Cubra e deixe descansar por {time2}."
  filling: "Misture {o meat+onion+pepper} com o sal restante e um pouco de água fria."
  shape: "Estenda a massa com {2 mm} de espessura e corte discos de {6 cm}. Ponha uma colherinha de recheio em cada um, feche em meia-lua e una as pontas."
  boil: "Ponha os pelmeni em água fervente com sal. Quando subirem à superfície, deixe por mais {time}, até cozinharem por completo. Escorra e misture com {o butter}.[ Sirva com {o cream}.]"
  tips: "Se sobrarem pelmeni, congele-os ainda crus. Depois, cozinhe-os sem descongelar, por um pouco mais de tempo."
pt-PT:
  shape: "Estenda a massa com {2 mm} de espessura e corte discos de {6 cm}. Ponha uma colher pequena de recheio em cada um, feche-os em meia-lua e una as pontas."
  boil: "Ponha os pelmeni em água a ferver com sal. Quando subirem à superfície, deixe-os cozer mais {time}, até o recheio estar bem cozido. Escorra-os e envolva-os {no butter}.[ Sirva com {o cream}.]"
  tips: "Se sobrarem pelmeni, congele-os ainda crus. Depois, coza-os sem os descongelar, durante um pouco mais de tempo."
fr:
  title: Pelmeni
  aka: [raviolis russes]
  knead: "Pétrissez {le flour+egg+water} avec la moitié {du salt} pendant {time}. Couvrez la pâte et laissez-la reposer {time2}."
  filling: "Mélangez {le meat+onion+pepper} avec le reste du sel et un trait d'eau froide."
  shape: "Abaissez la pâte à {2 mm} d'épaisseur et découpez-y des disques de {6 cm}. Garnissez chacun d'une petite cuillerée de farce, fermez-le en demi-lune et réunissez les deux pointes."
  boil: "Plongez les pelmeni dans de l'eau bouillante salée. Quand ils remontent à la surface, comptez encore {time}, jusqu'à ce que la farce soit cuite à cœur. Égouttez-les et mélangez-les avec {le butter}.[ Servez-les avec {le cream}.]"
  tips: "S'il vous reste des pelmeni crus, congelez-les : vous les ferez cuire un peu plus longtemps, sans les décongeler."
de:
  title: Pelmeni
  aka: [russische Teigtaschen]
  knead: "{Den flour+egg+water} mit der halben Menge {salt} {time} zu einem festen Teig kneten. Zugedeckt {time2} ruhen lassen."
  filling: "{Den meat+onion+pepper} mit dem übrigen Salz und einem Schuss kaltem Wasser vermengen."
  shape: "Den Teig {2 mm} dünn ausrollen und Kreise von {6 cm} ausstechen. Je einen kleinen Löffel Füllung daraufgeben, zu Halbmonden schließen und die Spitzen zusammendrücken."
  boil: "Die Pelmeni in kochendes Salzwasser geben und nach dem Aufsteigen noch {time} kochen, bis sie durchgegart sind. {Im butter} schwenken.[ {Den cream} dazu reichen.]"
  tips: "Übrige Pelmeni roh einfrieren und unaufgetaut etwas länger kochen."
it:
  title: Pelmeni
  aka: [ravioli russi]
  knead: "Impastate {il flour+egg+water} con metà {del salt} per {time}. Coprite e fate riposare per {time2}."
  filling: "Mescolate {il meat+onion+pepper} con il sale rimasto e un goccio d'acqua fredda."
  shape: "Stendete l'impasto a uno spessore di {2 mm} e ricavate dei dischi di {6 cm}. Farciteli con un cucchiaino di ripieno, chiudeteli a mezzaluna e unite le punte."
  boil: "Lessate i pelmeni in acqua salata per {time} da quando affiorano, finché sono ben cotti. Condite con {il butter}.[ Servite con {il cream}.]"
  tips: "Congelate da crudi quelli in più e lessateli ancora surgelati, un po' più a lungo."
