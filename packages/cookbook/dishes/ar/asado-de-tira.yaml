home: [AR, UY, PY, CL]
family: grill
classic: true
serves: 4
least: 2
difficulty: medium
prep: 5
aka: [asado, asado de tira, tira de asado, asado argentino]
items:
  ribs: beef-short-rib 1.6 kg, core
  salt: 3 tsp
  chimichurri: 80 g, optional
steps: { fire: 35, bone: 40-45, turn: 15-20 + 5 }
en:
  title: Argentine asado
  aka: [Argentine barbecue]
  fire: "Burn wood or charcoal down to grey embers and spread a thin layer of them {15 cm} below the grate, keeping the rest burning to one side. Rub {the ribs}, which should be cut across the bone into strips, with {the salt}."
  bone: "Cook bone side down for {time}, adding embers to keep up a gentle sizzle, until juices bead on top."
  turn: "Turn once and brown for {time}. Rest for {time2} and cut between the bones.[ Serve with {the chimichurri}.]"
  tips: "The heat is right when you can hold your hand just above the grate for a slow count of ten."
es:
  title: Asado de tira a la parrilla
  aka: [asado a la parrilla]
  fire: "Enciende leña o carbón y espera a que las brasas se cubran de ceniza. Extiende una capa fina de brasas a {15 cm} de la parrilla y guarda el resto a un lado. Frota {el ribs} con {el salt}."
  bone: "Asa la carne {time} del lado del hueso, reponiendo brasas para mantener un chisporroteo suave, hasta que asome jugo por arriba."
  turn: "Da la vuelta a la carne una sola vez y dórala {time}. Déjala reposar {time2} y córtala entre los huesos.[ Sirve con {el chimichurri}.]"
  tips: "El calor es el justo si aguantas la mano sobre la parrilla mientras cuentas hasta diez."
pt:
  title: Assado de tira argentino
  aka: [churrasco argentino]
  fire: "Queime lenha ou carvão até formar brasas. Espalhe uma camada fina de brasas {15 cm} abaixo da grelha e reserve as outras ao lado. Esfregue {o salt} {no ribs}, {ribs=cortado} em tiras."
  bone: "Asse a carne com o osso para baixo por {time}, repondo as brasas, até começar a surgir líquido na superfície."
  turn: "Vire uma só vez e doure por {time}. Deixe descansar {time2} e corte entre os ossos.[ Sirva com {o chimichurri}.]"
  tips: "O calor está no ponto quando você consegue manter a mão acima da grelha enquanto conta até dez."
pt-PT:
  bone: "Asse a carne com o osso para baixo durante {time}, repondo as brasas, até começar a surgir líquido à superfície."
  turn: "Vire a carne uma só vez e deixe-a alourar durante {time}. Deixe repousar {time2} e corte entre os ossos.[ Sirva com {o chimichurri}.]"
  tips: "O calor está no ponto quando conseguir manter a mão por cima da grelha enquanto conta até dez."
fr:
  title: Asado argentin
  aka: [barbecue argentin]
  fire: "Préparez des braises et attendez qu'elles soient couvertes de cendre grise. Étalez-en une fine couche à {15 cm} sous la grille et gardez le reste à côté. Frottez {le ribs}, {ribs=coupé} en bandes, avec {le salt}."
  bone: "Faites griller la viande {time} côté os, en rajoutant des braises, jusqu'à ce que le jus perle à la surface."
  turn: "Retournez la viande une seule fois et faites-la dorer {time}. Laissez-la reposer {time2}, puis découpez-la entre les os.[ Servez avec {le chimichurri}.]"
  tips: "La chaleur est bonne si vous pouvez garder la main au-dessus de la grille le temps de compter jusqu'à dix."
de:
  title: Argentinisches Asado
  fire: "Holz oder Kohle durchglühen lassen. Eine dünne Schicht Glut {15 cm} unter dem Rost verteilen, die übrige Glut zum Nachlegen an die Seite schieben. {Den ribs} (quer zum Knochen in Streifen gesägt) mit {dem salt} einreiben."
  bone: "Das Fleisch auf der Knochenseite {time} bei milder Hitze grillen, bis an der Oberseite Saft austritt. Zwischendurch Glut nachlegen."
  turn: "Einmal wenden und {time} bräunen. {time2} ruhen lassen und zwischen den Knochen teilen.[ Mit {dem chimichurri} servieren.]"
  tips: "Die Hitze stimmt, wenn man die Hand etwa zehn Sekunden lang dicht über den Rost halten kann."
it:
  title: Asado argentino
  aka: [grigliata argentina]
  fire: "Preparate la brace e aspettate che sia coperta di cenere grigia. Stendetene uno strato sottile a {15 cm} dalla griglia e tenete il resto da un lato. Strofinate con {il salt} {il ribs} {ribs=tagliato} a strisce."
  bone: "Cuocete la carne per {time} dalla parte dell'osso, aggiungendo brace, finché in superficie affiora il succo."
  turn: "Girate la carne una sola volta e fatela dorare per {time}. Lasciatela riposare per {time2} e tagliatela tra un osso e l'altro.[ Servite con {il chimichurri}.]"
  tips: "Il calore è giusto se resistete con la mano sopra la griglia contando fino a dieci."
