home: [DE, AT]
family: meatball
classic: true
serves: 4
prep: 5
aka: [Frikadellen, Buletten, Fleischpflanzerl]
items:
  meat: ground-mixed or ground-beef or ground-pork 500 g, core
  roll: bread-roll 1, stale
  onion: 1, chopped-fine
  egg: 1
  mustard: 2 tsp, minor
  marjoram: 1 tsp, optional, dried
  salt: 1 tsp
  pepper: to-taste
  oil: 3 tbsp
steps: { soften: 5, shape: 5, fry: 6-7 + 6 }
en:
  title: Frikadellen
  aka: [German meatballs, German meat patties]
  soften: "Soak {the roll} in warm water. Meanwhile soften {the onion} in a little of {the oil} for {time}."
  shape: "Squeeze out the bread and knead with {the meat+onion+egg+mustard+marjoram+salt+pepper} until sticky. With wet hands, shape into patties {2 cm} thick."
  fry: "Fry in the remaining oil over a medium heat for {time}, turn and fry for {time2} more, until well browned and cooked through, with no pink inside."
  tips: "Wait until a crust has formed before turning the patties, so that they hold together."
es:
  title: Frikadellen
  aka: [albóndigas alemanas, hamburguesas alemanas]
  soften: "Remoja {el roll} en agua tibia. Mientras, sofríe {el onion} {time} con un poco {del oil}."
  shape: "Escurre bien el pan y amásalo con {el meat+onion+egg+mustard+marjoram+salt+pepper} hasta obtener una mezcla homogénea. Con las manos mojadas, forma discos de {2 cm} de grosor."
  fry: "Fríelos en el resto del aceite a fuego medio, {time} por un lado y {time2} por el otro, hasta que estén bien hechos, sin partes rosadas."
  tips: "Espera a que formen costra antes de girarlos y no se romperán."
pt:
  title: Frikadellen
  aka: [almôndegas alemãs, bolinho de carne alemão]
  soften: "Deixe {o roll} de molho em água morna. Enquanto isso, refogue {o onion} em um pouco {do oil} por {time}."
  shape: "Esprema o pão e amasse com {o meat+onion+egg+mustard+marjoram+salt+pepper} até a mistura ficar homogênea. Com as mãos molhadas, molde discos de {2 cm} de altura."
  fry: "Frite os bolinhos no restante {do oil} por {time}, em fogo médio. Vire-os e frite por mais {time2}, até cozinharem por completo, sem partes rosadas."
  tips: "Só vire os bolinhos depois que formarem uma crosta, para que não se desfaçam."
pt-PT:
  shape: "Esprema o pão e amasse-o com {o meat+onion+egg+mustard+marjoram+salt+pepper} até a mistura ficar homogénea. Com as mãos molhadas, molde discos de {2 cm} de altura."
  fry: "Frite os discos de carne no resto {do oil} durante {time}, em lume médio. Vire-os e frite-os mais {time2}, até ficarem bem cozinhados, sem partes rosadas."
  tips: "Só vire os discos de carne depois de formarem uma crosta, para que não se desfaçam."
fr:
  title: Frikadellen
  aka: [boulettes allemandes, fricadelles allemandes]
  soften: "Faites tremper {le roll} dans l'eau tiède. Pendant ce temps, faites fondre {le onion} {time} dans un peu {de oil}."
  shape: "Essorez le pain et malaxez-le avec {le meat+onion+egg+mustard+marjoram+salt+pepper}. Les mains mouillées, formez des palets de {2 cm} d'épaisseur."
  fry: "Poêlez-les dans le reste d'huile {time} à feu moyen, puis {time2} sur l'autre face, jusqu'à ce qu'ils soient cuits à cœur, sans trace rosée."
  tips: "Attendez qu'une croûte se forme avant de retourner les palets : ils ne se déferont pas."
de:
  title: Frikadellen
  aka: [Bouletten, Fleischküchle, Fleischlaberl, faschierte Laibchen, Hacktätschli, Klopse]
  soften: "{Den roll} in warmem Wasser einweichen. Inzwischen {den onion} in etwas {oil} {time} glasig dünsten."
  shape: "{Den roll} gut ausdrücken und mit {dem meat+onion+egg+mustard+marjoram+salt+pepper} verkneten, bis die Masse bindet. Mit nassen Händen {2 cm} dicke Frikadellen formen."
  fry: "Im übrigen Öl bei mittlerer Hitze {time} braten, wenden und weitere {time2} braten, bis sie durchgegart und innen nicht mehr rosa sind."
  tips: "Die Frikadellen erst wenden, wenn sich eine Kruste gebildet hat, dann zerfallen sie nicht."
de-AT:
  title: "Faschierte Laibchen"
  shape: "{Den roll} gut ausdrücken und mit {dem meat+onion+egg+mustard+marjoram+salt+pepper} verkneten, bis die Masse bindet. Mit nassen Händen {2 cm} dicke Laibchen formen."
  tips: "Die Laibchen erst wenden, wenn sich eine Kruste gebildet hat, dann zerfallen sie nicht."
it:
  title: Frikadellen
  aka: [polpette tedesche]
  soften: "Ammollate {il roll} in acqua tiepida. Intanto fate appassire {il onion} per {time} con un po' di {oil}."
  shape: "Strizzate il pane e impastatelo con {il meat+onion+egg+mustard+marjoram+salt+pepper}. Con le mani bagnate formate polpette schiacciate, alte {2 cm}."
  fry: "Rosolatele nell'olio rimasto, a fuoco medio, per {time} da un lato e {time2} dall'altro, finché sono ben cotte e non più rosa all'interno."
  tips: "Giratele solo quando hanno fatto la crosta, così non si rompono."
