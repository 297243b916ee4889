home: [NG]
family: fried-rice
serves: 4
prep: 10
aka: [Nigerian fried rice]
items:
  rice: parboiled-rice 300 g, core, rinsed
  stock: chicken-stock 600 ml
  curry: curry-powder 1 tbsp, core
  thyme: 2 sprig, minor
  veg: mixed-vegetables 300 g, core
  capsicum: green-pepper 1, optional, diced-small
  onion: 1, chopped-fine
  liver: 150 g, optional, diced-small
  oil: 4 tbsp
  salt: 0.5 tsp
steps: { cook: 18 + 10, fry: "5 + 4, during", toss: 5 }
en:
  title: Nigerian fried rice
  cook: "Simmer {the rice} in {the stock} with {the curry+thyme+salt}, covered, for {time}, until the liquid is absorbed and the grains are just tender. Spread out and leave to cool for {time2}."
  fry: "Fry {the onion+liver} in {the oil} over a high heat for {time}[, until {the liver} {liver=is/are} cooked through]. Add {the veg+capsicum} and stir-fry for {time2}."
  toss: "Add {the rice} a little at a time and toss for {time}, until hot, with every grain separate."
  tips: "Fry in batches in a wide pan, so that nothing steams. Cool leftovers quickly and chill them: this dish spoils fast."
es:
  title: Arroz frito nigeriano
  cook: "Cuece {el rice} en {el stock} con {el curry+thyme+salt} durante {time}, con la olla tapada, hasta que absorba el líquido. Extiéndelo en una bandeja y déjalo reposar {time2} para que suelte el vapor."
  fry: "Fríe {el onion+liver} en {el oil} {time} a fuego fuerte[{?liver}, hasta que no quede nada rosado]. Añade {el veg+capsicum} y saltea {time2}."
  toss: "Incorpora {el rice} poco a poco y saltea {time}, hasta que esté caliente y suelto."
  tips: "Saltea por tandas en una sartén ancha. Enfría pronto las sobras y refrigéralas: este plato se estropea rápido."
pt:
  title: Arroz frito nigeriano
  cook: "Cozinhe {o rice} {no stock} com {o curry+thyme+salt} por {time}, com a panela tampada, até o líquido secar. Espalhe os grãos em uma travessa e deixe o vapor sair por {time2}."
  fry: "Frite {o onion+liver} {no oil} em fogo alto por {time}[{?liver}, até a carne perder todo o tom rosado]. Junte {o veg+capsicum} e salteie por {time2}."
  toss: "Acrescente {o rice} aos poucos e salteie por {time}, até ficar quente e bem solto."
  tips: "Salteie aos poucos em uma frigideira larga. Leve logo as sobras à geladeira: este prato pode azedar depressa."
pt-PT:
  cook: "Coza {o rice} {no stock} com {o curry+thyme+salt} durante {time}, com o tacho tapado, até o líquido secar. Espalhe os grãos numa travessa e deixe o vapor sair durante {time2}."
fr:
  title: Riz sauté nigérian
  cook: "Faites cuire {le rice} {time} à couvert dans {le stock} avec {le curry+thyme+salt}, jusqu'à ce que le liquide soit absorbé. {rice=Étalez-le} et {rice=laissez-le} sécher {time2}."
  fry: "Saisissez {le onion+liver} {time} dans {le oil} à feu vif[{?liver}, jusqu'à ce que {le liver} {liver|ne soit plus rosé|ne soit plus rosée|ne soient plus rosés|ne soient plus rosées}]. Ajoutez {le veg+capsicum} et faites sauter {time2}."
  toss: "Incorporez {le rice} peu à peu et faites sauter {time}, jusqu'à ce que les grains se détachent."
  tips: "Faites sauter {le rice} en plusieurs fois dans une grande poêle. Mettez vite les restes au réfrigérateur : ce plat se conserve mal."
de:
  title: "Gebratener Reis auf nigerianische Art"
  cook: "{Den rice} {im stock} mit {dem curry+thyme+salt} zugedeckt {time} garen, bis die Flüssigkeit aufgesogen ist. Auf einem Blech ausbreiten und {time2} ausdampfen lassen."
  fry: "{Den onion+liver} {im oil} bei starker Hitze {time} braten[, bis {der liver} innen nicht mehr rosa {liver=ist/sind}]. {Den veg+capsicum} {time2} mitbraten."
  toss: "{Den rice} nach und nach zugeben und {time} braten, bis er heiß und körnig ist."
  tips: "Den Reis portionsweise in einer weiten Pfanne braten. Reste rasch abkühlen lassen und kalt stellen, denn das Gericht verdirbt schnell."
it:
  title: Riso saltato nigeriano
  cook: "Cuocete {il rice} {nel stock} con {il curry+thyme+salt} per {time}, con il coperchio, finché il liquido è assorbito. Allargate il riso su un vassoio e lasciatelo asciugare per {time2}."
  fry: "Rosolate {il onion+liver} {nel oil} per {time} a fuoco vivo[{?liver}, finché non restano parti rosa]. Unite {il veg+capsicum} e saltate per {time2}."
  toss: "Aggiungete {il rice} poco alla volta e saltate per {time}, finché è caldo e sgranato."
  tips: "Saltate il riso in più riprese, in una padella larga. Riponete subito gli avanzi in frigorifero, perché si guastano in fretta."
