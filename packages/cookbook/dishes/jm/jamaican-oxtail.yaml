home: [JM]
family: stew
serves: 4
prep: 15
aka: [Jamaican oxtail, oxtail and butter beans]
items:
  oxtail: 1200 g, core, chunks
  beans: butter-bean or white-bean 240 g, drained
  onion: 1, chopped
  garlic: 4 clove, minor, crushed
  carrot: 2, optional, sliced-thick
  thyme: 5 sprig, minor
  allspice: 1 tsp, minor
  hot: habanero 1, optional, whole
  soy: soy-sauce 2 tbsp, minor
  sugar: brown-sugar 2 tbsp, minor
  oil: 2 tbsp
  water: 900 ml
  salt: 1 tsp
steps: { marinate: 4h, brown: 12, stew: 160, finish: 20 }
en:
  title: Jamaican oxtail stew
  marinate: "Rub {the oxtail} with {the garlic+allspice+soy+salt} and chill for {time}."
  brown: "Melt {the sugar} in {the oil} in a heavy pot until dark brown. Carefully add the meat and brown all over for {time}."
  stew: "Add {the onion+thyme+hot+water}. Cover and simmer for {time}, until the meat loosens from the bone."
  finish: "Skim off the fat[ and remove {the hot}]. Add {the beans+carrot} and boil uncovered for {time}, until the sauce is thick and glossy."
  tips: "Take care not to burst {the hot} as you stir, or the stew turns fiercely hot."
es:
  title: Estofado de rabo jamaicano
  marinate: "Adoba {el oxtail} con {el garlic+allspice+soy+salt} y {oxtail=refrigéralo} {time}."
  brown: "Calienta {el oil} en una olla de fondo grueso y funde {el sugar} hasta que se oscurezca. Añade la carne con cuidado y dórala {time}."
  stew: "Agrega {el onion+thyme+hot+water}. Tapa y cuece {time} a fuego suave, hasta que la carne se separe del hueso."
  finish: "Desgrasa el guiso[ y retira {el hot}]. Añade {el beans+carrot} y cuece {time} sin tapa, hasta que la salsa espese."
  tips: "Procura no romper {el hot} al mezclar, o el guiso picará muchísimo."
pt:
  title: "{oxtail} à jamaicana"
  marinate: "Tempere {o oxtail} com {o garlic+allspice+soy+salt} e leve à geladeira por {time}."
  brown: "Em uma panela de fundo grosso, derreta {o sugar} {no oil} até escurecer. Junte a carne com cuidado e doure por {time}."
  stew: "Acrescente {o onion+thyme+hot+water}. Tampe e cozinhe em fogo baixo por {time}, até a carne se soltar do osso."
  finish: "Retire a gordura[ e {o hot}]. Junte {o beans+carrot} e ferva sem tampa por {time}, até o molho encorpar."
  tips: "Cuidado para não romper {o hot} ao mexer, ou o molho fica picante demais."
pt-PT:
  marinate: "Tempere {o oxtail} com {o garlic+allspice+soy+salt} e {oxtail=leve-o} ao frigorífico durante {time}."
  brown: "Num tacho de fundo grosso, derreta {o sugar} {no oil} até escurecer. Junte a carne com cuidado e aloure-a durante {time}."
  tips: "Tenha cuidado para não rebentar {o hot} ao mexer, senão o molho fica demasiado picante."
fr:
  title: Queue de bœuf à la jamaïcaine
  marinate: "Frottez {le oxtail} avec {le garlic+allspice+soy+salt} et réfrigérez {time}."
  brown: "Dans une cocotte, faites brunir {le sugar} dans {le oil}. Ajoutez la viande avec précaution et faites-la colorer {time}."
  stew: "Ajoutez {le onion+thyme+hot+water}. Couvrez et laissez mijoter {time}, jusqu'à ce que la viande se détache de l'os."
  finish: "Dégraissez la sauce[ et retirez {le hot}]. Ajoutez {le beans+carrot}, puis faites réduire {time} à découvert, jusqu'à obtenir une consistance nappante."
  tips: "Évitez de percer {le hot} en remuant, sinon le plat devient très piquant."
de:
  title: "{oxtail} auf jamaikanische Art"
  marinate: "{Den oxtail} mit {dem garlic+allspice+soy+salt} einreiben und {time} kalt stellen."
  brown: "{Den oil} im Schmortopf erhitzen und {den sugar} darin dunkel karamellisieren. Das Fleisch vorsichtig zugeben und {time} rundum anbraten."
  stew: "{Den onion+thyme+hot+water} zugeben. Zugedeckt {time} schmoren, bis sich das Fleisch vom Knochen löst."
  finish: "Die Sauce entfetten[ und {den hot} entfernen]. {Den beans+carrot} zugeben und offen {time} sämig einkochen."
  tips: "{Den hot} beim Rühren nicht verletzen, sonst wird das Gericht sehr scharf."
it:
  title: Coda alla giamaicana
  marinate: "Massaggiate {il oxtail} con {il garlic+allspice+soy+salt} e lasciate {time} in frigorifero."
  brown: "Fate caramellare {il sugar} {nel oil} in una casseruola dal fondo spesso, finché diventa scuro. Unite con cautela la carne e rosolatela per {time}."
  stew: "Aggiungete {il onion+thyme+hot+water}. Coprite e fate sobbollire {time}, finché la carne si stacca dall'osso."
  finish: "Sgrassate[ e togliete {il hot}]. Unite {il beans+carrot} e fate restringere {time} senza coperchio."
  tips: "Fate attenzione a non rompere {il hot} mescolando, altrimenti il sugo diventerà piccantissimo."
