home: [IT, US]
family: meatball
classic: true
serves: 4
prep: 8
aka: [polpette, polpette al sugo]
items:
  mince: ground-beef or ground-meat 500 g, core
  bread: 70 g, stale
  milk: 100 ml
  egg: 1
  cheese: parmesan 50 g, optional, grated
  parsley: 4 sprig, optional, chopped-fine
  garlic: 2 clove, minor, chopped-fine
  tomato: passata or canned-tomato 700 g, core
  oil: olive-oil 3 tbsp
  salt: 1.25 tsp
  basil: 6 leaf, optional
steps: { shape: 10 + 10, brown: 7, simmer: 25 }
en:
  title: "Italian meatballs in tomato sauce"
  aka: [Italian meatballs, meatballs in tomato sauce]
  shape: "Soak {the bread} in {the milk} for {time} and squeeze. Mix with {the mince+egg+cheese+parsley}, plus half of {the garlic+salt}, and roll into balls {4 cm} across."
  brown: "Brown the meatballs all over in {the oil} in a wide pan over a medium-high heat, then add the rest of {the garlic}."
  simmer: "Add {the tomato}, the remaining salt and a little water. Simmer half covered for {time}, until the sauce is thick and no pink is left inside the meatballs.[ Finish with {the basil}.]"
  tips: "Shape them with wet hands and a light touch, and they will stay tender."
es:
  title: "Albóndigas italianas en salsa"
  aka: [albóndigas a la italiana]
  shape: "Remoja {el bread} en {el milk} {time} y {bread=escúrrelo}. {bread=Mézclalo} con {el mince+egg+cheese+parsley}. Añade la mitad {del garlic+salt} y forma albóndigas de {4 cm}."
  brown: "Dóralas a fuego medio-alto en una sartén amplia con {el oil} y añade el resto {del garlic}."
  simmer: "Agrega {el tomato}, la sal restante y medio vaso de agua. Cuece {time} a fuego suave y a medio tapar, hasta que la salsa espese y las albóndigas ya no estén rosadas por dentro.[ Termina con {el basil}.]"
  tips: "Forma las albóndigas con las manos mojadas y sin apretarlas, para que queden tiernas."
pt:
  title: "Almôndegas italianas em molho de tomate"
  aka: [almôndegas ao sugo, porpeta, polpetas]
  shape: "Deixe {o bread} de molho {no milk} por {time} e esprema. Misture com {o mince+egg+cheese+parsley}, junte metade {do garlic+salt} e forme bolas de {4 cm}."
  brown: "Doure as almôndegas {no oil} em uma frigideira larga, em fogo médio-alto, e junte o resto {do garlic}."
  simmer: "Acrescente {o tomato}, o sal restante e meio copo de água. Cozinhe em fogo baixo por {time}, com a tampa entreaberta, até o molho encorpar e as almôndegas não estarem rosadas no centro.[ Finalize com {o basil}.]"
  tips: "Molde as almôndegas com as mãos molhadas e sem apertar, para que fiquem macias."
pt-PT:
  shape: "Deixe {o bread} de molho {no milk} durante {time} e {bread=esprema-o}. {bread=Misture-o} com {o mince+egg+cheese+parsley}, junte metade {do garlic+salt} e molde almôndegas de {4 cm}."
  simmer: "Acrescente {o tomato}, o sal restante e meio copo de água. Cozinhe em lume brando durante {time}, com a tampa entreaberta, até o molho engrossar e as almôndegas não estarem rosadas no centro.[ Termine com {o basil}.]"
fr:
  title: "Boulettes italiennes à la sauce tomate"
  aka: [boulettes à l'italienne]
  shape: "Faites tremper {le bread} {time} dans {le milk}, puis {bread=essorez-le}. {bread=Mélangez-le} avec {le mince+egg+cheese+parsley}, ainsi que la moitié {du garlic+salt}, puis façonnez des boulettes de {4 cm}."
  brown: "Dans une sauteuse, faites-les dorer dans {le oil} à feu assez vif, puis ajoutez le reste {du garlic}."
  simmer: "Ajoutez {le tomato}, le sel restant et un demi-verre d'eau. Couvrez à demi et laissez mijoter {time}, jusqu'à ce que la sauce épaississe et que les boulettes ne soient plus rosées à cœur.[ Terminez avec {le basil}.]"
  tips: "Façonnez les boulettes avec les mains mouillées, sans les tasser : elles resteront moelleuses."
de:
  title: "Polpette al sugo"
  aka: [italienische Hackbällchen, Hackbällchen in Tomatensauce]
  shape: "{Den bread} {time} {im milk} einweichen und ausdrücken. Mit {dem mince+egg+cheese+parsley} sowie der Hälfte {vom garlic+salt} mischen und zu {4 cm} großen Kugeln formen."
  brown: "Die Bällchen in einer weiten Pfanne {im oil} rundum kräftig anbraten, dann den Rest {vom garlic} zugeben."
  simmer: "{Den tomato}, das übrige Salz und ein halbes Glas Wasser zugeben. Halb zugedeckt {time} köcheln lassen, bis die Sauce eingedickt ist und die Bällchen durchgegart sind.[ Mit {dem basil} bestreuen.]"
  tips: "Mit nassen Händen und ohne Druck formen, dann bleiben die Bällchen locker."
it:
  title: "Polpette al sugo"
  aka: [polpette al pomodoro, polpette di carne]
  shape: "Ammollate {il bread} {nel milk} per {time} e {bread=strizzatelo}. Impastate con {il mince+egg+cheese+parsley}, unendo metà {del garlic+salt}, poi formate delle palline di {4 cm}."
  brown: "Rosolate le polpette {nel oil} in un tegame largo a fuoco vivace, finché sono dorate su tutti i lati, poi unite il resto {del garlic}."
  simmer: "Aggiungete {il tomato}, il sale rimasto e mezzo bicchiere d'acqua. Fate sobbollire per {time} con il coperchio socchiuso, finché il sugo è denso e le polpette non sono più rosa all'interno.[ Completate con {il basil}.]"
  tips: "Formate le polpette con le mani bagnate e senza stringere: resteranno morbide."
