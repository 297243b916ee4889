home: [DO]
family: mash
classic: true
serves: 4
prep: 6
aka: [mangú, mangu]
items:
  plantain: green-plantain 4, core, peeled-chunks
  onion: red-onion 1, rings
  vinegar: 2 tbsp, minor
  butter: or olive-oil 50 g
  oil: 2 tbsp
  water: 150 ml, cold
  salt: to-taste
steps: { boil-until-tender: "20, of plantain", onions: "10, during", mash: 4 }
en:
  title: "Mangú"
  aka: [Dominican mashed plantains]
  onions: "Steep {the onion} in {the vinegar} with a pinch of {salt}, then lift out and soften in {the oil} over a low heat, adding the steeping liquid at the end."
  mash: "Mash {the plantain} while hot with {the butter}, working in {the water} gradually until very smooth. Season and top with {the onion} and the pan juices."
  tips: "Cold water keeps the mash soft as it cools."
  serve: "For breakfast, with fried {egg} and {salami}."
es:
  title: "Mangú"
  aka: [mangú dominicano]
  onions: "Macera {el onion} en {el vinegar} con una pizca de {salt}. {onion=Sofríelo} en {el oil} a fuego suave y añade al final el líquido de la maceración."
  mash: "Maja {el plantain} en caliente con {el butter} y agrega poco a poco {el water}, hasta que no queden grumos. Sazona y corona con {el onion} y su aceite."
  tips: "El agua fría ayuda a que el mangú siga suave cuando se enfría."
  serve: "De desayuno, con {egg.sg} frito y {salami}."
pt:
  title: "Mangú"
  aka: [purê de banana verde dominicano]
  onions: "Deixe {o onion} marinar um pouco {no vinegar}, com uma pitada de {salt}. Escorra e refogue {no oil}, em fogo baixo. No fim, junte o líquido da marinada."
  mash: "Amasse {o plantain} ainda {plantain=quente} com {o butter} e junte {o water} aos poucos, até obter um purê bem liso. Acerte o sal e cubra com {o onion} e o molho da frigideira."
  tips: "A água fria evita que o purê endureça ao esfriar."
  serve: "De manhã, com {egg.sg} frito e {salami}."
pt-PT:
  onions: "Deixe {o onion} a marinar um pouco {no vinegar}, com uma pitada de {salt}. {onion=Escorra-o} e {onion=refogue-o} {no oil}, em lume brando. No fim, junte o líquido da marinada."
  mash: "Esmague {o plantain} ainda {plantain=quente} com {o butter} e junte {o water} aos poucos, até obter um puré bem liso. Retifique o sal e cubra com {o onion} e o molho da frigideira."
  serve: "De manhã, com {egg.sg} estrelado e {salami}."
fr:
  title: "Mangú"
  aka: [purée de plantain dominicaine]
  onions: "Faites macérer {le onion} dans {le vinegar} avec une pincée {de salt}, puis {onion=faites-le} fondre dans {le oil} à feu doux, en ajoutant la marinade en fin de cuisson."
  mash: "Écrasez {le plantain} à chaud avec {le butter}, en versant peu à peu {le water}, jusqu'à obtenir une texture bien lisse. Salez et garnissez avec {le onion} et le jus de la poêle."
  tips: "Grâce à l'eau froide, la purée reste souple en tiédissant."
  serve: "Le matin, avec {du egg} au plat et des tranches de salami poêlées."
de:
  title: "Mangú"
  aka: [dominikanisches Kochbananenpüree]
  onions: "{Den onion} mit einer Prise {salt} {im vinegar} ziehen lassen, dann {im oil} bei milder Hitze weich dünsten und mit der Marinade ablöschen."
  mash: "{Den plantain} heiß mit {dem butter} stampfen und nach und nach {den water} einarbeiten, bis alles glatt ist. Abschmecken und {den onion} samt Sud daraufgeben."
  tips: "Durch das kalte Wasser bleibt das Püree auch beim Abkühlen weich."
  serve: "Zum Frühstück, mit {egg} und {salami} aus der Pfanne."
it:
  title: "Mangú"
  aka: [purè di platano dominicano]
  onions: "Fate macerare {il onion} {nel vinegar} con un pizzico di {salt}, poi {onion=stufatelo} {nel oil} a fuoco dolce, unendo alla fine il liquido della marinata."
  mash: "Schiacciate {il plantain} ancora {plantain=caldo} con {il butter}, versando a poco a poco {il water}, finché il composto è liscio. Salate e completate con {il onion} e il {onion|suo|suo|loro|loro} fondo di cottura."
  tips: "Grazie all'acqua fredda il mangú resta morbido anche quando si intiepidisce."
  serve: "A colazione, con {egg} al tegamino e {salami}."
