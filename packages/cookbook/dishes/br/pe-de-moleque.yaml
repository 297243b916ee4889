home: [BR]
family: sweets
classic: true
serves: 10
least: 5
prep: 3
aka: [pé de moleque]
items:
  sugar: or demerara-sugar 300 g, core, keep
  water: 80 ml
  peanut: 300 g, core, toasted
  soda: baking-soda 0.5 tsp, optional
  oil: 1 tsp, for-greasing
steps: { melt: 12, spread: 3 + 30 }
en:
  title: "Pé de moleque"
  aka: [peanut brittle]
  melt: "Grease a tray with {the oil}. Boil {the sugar+water} without stirring until amber."
  spread: "Off the heat, stir in {the peanut+soda} and spread {1 cm} thick on the tray. Cut while warm and leave to harden for {time2}."
  tips: "The hot mixture can burn you badly: spread it with a spatula, never your hands."
es:
  title: "Pé de moleque"
  aka: [palanqueta, crocante de maní]
  melt: "Engrasa una bandeja con {el oil}. Hierve {el sugar+water} sin remover hasta que el almíbar tome un tono ámbar."
  spread: "Fuera del fuego, incorpora {el peanut+soda} y extiende la mezcla en la bandeja, en una capa de {1 cm} de grosor. Córtala en trozos antes de que se enfríe y deja que se endurezca {time2}."
  tips: "La mezcla quema mucho: extiéndela con espátula, nunca con las manos."
pt:
  title: "Pé de moleque"
  melt: "Unte uma assadeira com {o oil}. Em uma panela, ferva {o sugar+water}, sem mexer, até obter uma calda cor de âmbar."
  spread: "Fora do fogo, junte {o peanut+soda} e mexa. Espalhe o doce na assadeira, com {1 cm} de espessura. Corte-o ainda morno e deixe endurecer por {time2}."
  tips: "A calda fica muito quente: espalhe com espátula, nunca com as mãos."
pt-PT:
  melt: "Unte um tabuleiro com {o oil}. Num tacho, ferva {o sugar+water}, sem mexer, até obter uma calda cor de âmbar."
  spread: "Fora do lume, junte {o peanut+soda} e mexa. Espalhe o doce no tabuleiro, com {1 cm} de espessura. Corte-o ainda morno e deixe-o endurecer durante {time2}."
  tips: "A calda fica muito quente: espalhe-a com uma espátula, nunca com as mãos."
fr:
  title: "Pé de moleque"
  aka: [nougatine aux cacahuètes]
  melt: "Graissez une plaque avec {le oil}. Faites bouillir {le sugar+water} sans remuer jusqu'à obtenir une teinte ambrée."
  spread: "Hors du feu, ajoutez {le peanut+soda}, puis étalez la préparation sur la plaque en une couche de {1 cm}. Coupez-la en morceaux tant qu'elle est tiède et laissez durcir {time2}."
  tips: "Le mélange est brûlant : étalez-le à la spatule, jamais à la main."
de:
  title: "Pé de moleque"
  aka: [Erdnusskrokant]
  melt: "Ein Blech mit {dem oil} fetten. {Den sugar+water} ohne Rühren bernsteinfarben kochen."
  spread: "Vom Herd nehmen, {den peanut+soda} einrühren und die Masse {1 cm} dick auf dem Blech verstreichen. Noch warm in Stücke schneiden und {time2} aushärten lassen."
  tips: "Vorsicht, die Masse ist extrem heiß und darf nur mit dem Spatel verstrichen werden."
it:
  title: "Pé de moleque"
  aka: [croccante di arachidi]
  melt: "Ungete una teglia con {il oil}. Fate bollire {il sugar+water} in un pentolino, senza mescolare, fino a ottenere un caramello ambrato."
  spread: "Fuori dal fuoco unite {il peanut+soda} e stendete il composto sulla teglia a uno spessore di {1 cm}. Tagliate il croccante ancora tiepido e fatelo indurire per {time2}."
  tips: "Il caramello è rovente: stendetelo con la spatola, mai con le mani."
