home: [BA, RS, HR, MK, SI]
family: pie
serves: 4
prep: 8
aka: [burek]
items:
  filo: filo-pastry 400 g, core
  meat: ground-beef 500 g, core
  onion: 2, chopped-fine
  oil: 100 ml
  water: sparkling-water or water 120 ml
  salt: 1.25 tsp
  pepper: to-taste
steps: { heat-oven: 200C, filling: 4, roll: 15, bake: 35-40 + 10 }
en:
  title: Bosnian burek
  aka: [Balkan meat pie]
  filling: "Mix {the meat+onion+salt+pepper}. In a cup, whisk {the oil+water}."
  roll: "Lay out {the filo} in double layers, brushing each with the liquid. Run a thin line of filling along one long edge, roll up loosely and coil the rolls in a greased {pan 30} tin."
  bake: "Brush the top with the remaining liquid and bake for {time}, until deep golden and cooked through. Sprinkle with a little hot water and cover with a cloth for {time2}."
  serve: "With {yogurt} to drink."
es:
  title: Burek bosnio
  filling: "Para el relleno, mezcla {el meat+onion+salt+pepper}. Aparte, bate {el oil} con {el water}."
  roll: "Extiende las hojas de {filo} de dos en dos y úntalas con la mezcla de aceite y agua. Pon un cordón de relleno a lo largo de un borde y enrolla sin apretar. Coloca los rollos en espiral en un molde engrasado de {pan 30}."
  bake: "Pinta el burek con el resto de la mezcla de aceite y hornéalo {time}, hasta que esté dorado y la carne esté bien hecha. Rocíalo con un poco de agua caliente y déjalo reposar {time2} tapado con un paño."
  serve: "Con {yogurt} para beber."
pt:
  title: Burek bósnio
  filling: "Misture {o meat+onion+salt+pepper}. À parte, bata {o oil+water}."
  roll: "Estenda {o filo} em camadas duplas, pincelando cada uma com a mistura líquida. Faça uma faixa de recheio ao longo do lado mais comprido e enrole sem apertar. Disponha os rolos em espiral em uma forma untada de {pan 30}."
  bake: "Pincele o burek com o líquido que sobrou e asse por {time}, até a massa dourar e o recheio cozinhar por completo. Borrife com água quente e cubra com um pano por {time2}."
  serve: "Com {yogurt} para beber."
pt-PT:
  bake: "Pincele o burek com o líquido que sobrou e leve ao forno durante {time}, até a massa dourar e o recheio cozer por completo. Borrife-o com água quente e tape-o com um pano durante {time2}."
fr:
  title: Burek bosniaque
  filling: "Mélangez {le meat+onion+salt+pepper}. À part, fouettez {le oil+water}."
  roll: "Superposez les feuilles {de filo} deux par deux, en badigeonnant chacune du mélange liquide. Déposez un cordon de farce le long d'un grand côté et roulez sans serrer. Disposez les rouleaux en spirale dans un moule graissé de {pan 30}."
  bake: "Badigeonnez le burek du reste du mélange et enfournez-le {time}, jusqu'à ce qu'il soit bien doré et cuit à cœur. Aspergez-le d'eau chaude et laissez-le reposer {time2} sous un torchon."
  serve: "Avec {du yogurt} à boire."
de:
  title: Bosnischer Burek
  filling: "Für die Füllung {den meat+onion+salt+pepper} vermengen. In einer Tasse {den oil+water} verquirlen."
  roll: "Je zwei Blätter {filo} übereinanderlegen und jedes Blatt mit der Ölmischung bepinseln. Entlang der Längsseite einen dünnen Streifen Füllung verteilen und den Teig locker aufrollen. Die Rollen schneckenförmig in eine gefettete Form ({pan 30}) legen."
  bake: "Die Schnecke mit der übrigen Ölmischung bepinseln und {time} backen, bis sie goldbraun und die Füllung durchgegart ist. Mit heißem Wasser besprenkeln und {time2} unter einem Tuch ruhen lassen."
  serve: "Dazu {yogurt} zum Trinken."
it:
  title: Burek bosniaco
  filling: "Mescolate {il meat+onion+salt+pepper}. A parte emulsionate {il oil+water}."
  roll: "Stendete {il filo} in doppio strato, spennellando ogni foglio con l'emulsione. Mettete un cordone di ripieno sul lato lungo, arrotolate senza stringere e avvolgete il rotolo a chiocciola in una teglia unta da {pan 30}."
  bake: "Spennellate la superficie con l'emulsione e infornate per {time}, finché il burek è dorato e ben cotto. Spruzzatelo di acqua calda e copritelo con un telo per {time2}."
  serve: "Con {yogurt} da bere."
