home: [ES]
family: drink
classic: true
serves: 4
prep: 3
aka: [chocolate a la taza]
items:
  milk: 750 ml, core
  starch: cornstarch 1 tbsp, minor
  sugar: 2 tbsp
  chocolate: dark-chocolate 200 g, core, chopped
steps: { warm: 5, thicken: 5 }
en:
  title: "Spanish hot chocolate"
  aka: [hot chocolate]
  warm: "Dissolve {the starch} in a splash of {the milk}. Heat the rest with {the sugar} until steaming."
  thicken: "Whisk in {the chocolate} until melted, add the starch mixture and stir over a low heat for {time}, until it coats a spoon."
  tips: "The drink thickens as it stands, so take it off the heat while it still pours easily."
es:
  title: "Chocolate a la taza"
  aka: [chocolate caliente]
  warm: "Disuelve {el starch} en un poco {del milk}. Calienta el resto {del milk} con {el sugar} hasta que empiece a humear."
  thicken: "Añade {el chocolate} y deja que se derrita. Incorpora {el starch} {starch=disuelto} y remueve {time} a fuego suave, hasta que el chocolate cubra el dorso de una cuchara."
  tips: "El chocolate espesa al reposar, así que retíralo del fuego cuando aún esté algo líquido."
pt:
  title: "Chocolate quente cremoso"
  aka: [chocolate quente]
  warm: "Dissolva {o starch} em um pouco {do milk}. Aqueça o restante com {o sugar} até soltar vapor."
  thicken: "Junte {o chocolate} e mexa até derreter. Acrescente {o starch} {starch=dissolvido} e cozinhe em fogo baixo por {time}, mexendo sempre, até a bebida engrossar e cobrir as costas da colher."
  tips: "O chocolate engrossa ao descansar: retire-o do fogo ainda fluido."
pt-PT:
  warm: "Dissolva {o starch} num pouco {do milk}. Aqueça o restante com {o sugar} até começar a fumegar."
fr:
  title: "Chocolat chaud à l'espagnole"
  aka: [chocolat chaud]
  warm: "Délayez {le starch} dans un peu {de milk}. Faites frémir le reste avec {le sugar}."
  thicken: "Faites-y fondre {le chocolate}, ajoutez {le starch} {starch=délayé} et remuez {time} à feu doux, jusqu'à ce que la préparation nappe la cuillère."
  tips: "La boisson épaissit en reposant : arrêtez la cuisson quand elle est encore fluide."
de:
  title: "Spanische heiße Schokolade"
  aka: [heiße Schokolade]
  warm: "{Den starch} mit etwas {milk} glatt rühren. Den Rest {vom milk} mit {dem sugar} erhitzen, bis Dampf aufsteigt."
  thicken: "{Den chocolate} darin schmelzen, die angerührte Stärke zugeben und bei schwacher Hitze {time} rühren, bis das Getränk dickflüssig ist."
  tips: "Die Schokolade vom Herd nehmen, solange sie noch gut fließt, denn sie dickt nach."
it:
  title: "Cioccolata calda densa"
  aka: [cioccolata calda, cioccolata in tazza]
  warm: "Stemperate {il starch} in un po' di {milk}. Scaldate il resto con {il sugar} fino a sfiorare il bollore."
  thicken: "Sciogliete {il chocolate} {nel milk} {milk=caldo}, unite {il starch} {starch=stemperato} e mescolate per {time} a fuoco dolce, finché la cioccolata vela il cucchiaio."
  tips: "Riposando, la cioccolata si addensa: spegnete il fuoco quando è ancora fluida."
