home: [JP, BR]
family: dumpling
classic: true
serves: 4
difficulty: medium
prep: 15
aka: [gyoza, gyōza, gyozas, yaki gyoza, guioza, gioza]
items:
  wrapper: dumpling-wrapper 28, core
  meat: ground-pork or ground-chicken 250 g, core
  cabbage: or napa-cabbage 200 g, chopped-fine
  green: garlic-chives or spring-onion 40 g, optional, chopped-fine
  garlic: 2 clove, minor, grated
  ginger: 15 g, minor, grated
  soy: soy-sauce 1 tbsp, minor
  sesame: sesame-oil 2 tsp, optional
  salt: 0.5 tsp
  oil: 2 tbsp
  water: 120 ml
steps: { fill: 10, fold: 20, fry: 3 + 6, crisp: 2 }
en:
  title: "Gyoza"
  aka: [potstickers, Japanese dumplings]
  fill: "Toss {the cabbage} with {the salt}, leave for {time} and squeeze dry. Knead with {the meat+green+garlic+ginger+soy+sesame} until the filling holds together."
  fold: "Put a teaspoon of filling on each of {the wrapper}. Wet the rim, fold in half and pleat one side to seal."
  fry: "Fry flat side down in {the oil} in a large non-stick pan for {time}, until golden. Add {the water}, cover and steam over a medium heat for {time2}, until cooked through."
  crisp: "Uncover and cook for {time}, until the pan is dry and the bases are crisp."
  tips: "The gyoza freeze well uncooked and can go straight from the freezer into the pan."
  serve: "With a dip of equal parts {soy-sauce} and {rice-vinegar}."
es:
  title: "Gyozas"
  aka: [empanadillas japonesas]
  fill: "Mezcla {el cabbage} con {el salt}, {cabbage=déjalo} reposar {time} y {cabbage=exprímelo} bien. Añade {el meat+green+garlic+ginger+soy+sesame} y amasa hasta obtener un relleno compacto."
  fold: "Extiende {el wrapper} y pon una cucharadita de relleno en el centro de cada {wrapper|uno|una|uno|una}. Humedece los bordes, {wrapper=dóblalo} por la mitad y {wrapper=ciérralo} formando pliegues."
  fry: "Calienta {el oil} en una sartén antiadherente grande y dora la base de las gyozas durante {time}. Añade {el water}, tapa y cocina {time2} a fuego medio, hasta que el relleno esté bien hecho."
  crisp: "Destapa la sartén y cocina las gyozas {time} más, hasta que se evapore el líquido y la base quede crujiente."
  tips: "Puedes congelar las gyozas crudas y cocinarlas después sin descongelar."
  serve: "Con {soy-sauce} y {rice-vinegar} a partes iguales para mojar."
pt:
  title: "Guioza"
  aka: [guiozas]
  fill: "Misture {o cabbage} com {o salt}, espere {time} e esprema bem. Junte {o meat+green+garlic+ginger+soy+sesame} e amasse até obter um recheio homogêneo."
  fold: "Distribua o recheio sobre {o wrapper}, uma colherinha em cada. Umedeça a borda, dobre ao meio e feche com pregas."
  fry: "Em uma frigideira antiaderente grande, doure a base dos guiozas {no oil} por {time}. Junte {o water}, tampe e deixe por {time2} em fogo médio, até o recheio cozinhar por completo."
  crisp: "Destampe e deixe por {time}, até a água secar e a base dos guiozas ficar crocante."
  tips: "Os guiozas podem ser congelados crus e ir diretamente para a frigideira."
  serve: "Com {soy-sauce} e {rice-vinegar} em partes iguais."
pt-PT:
  title: "Gyozas"
  fill: "Misture {o cabbage} com {o salt}, espere {time} e {cabbage=esprema-o} bem. Junte {o meat+green+garlic+ginger+soy+sesame} e amasse até obter um recheio homogéneo."
  fold: "Distribua o recheio {pelo wrapper}, uma colher pequena em cada. Humedeça as bordas, dobre a massa ao meio e feche-a, formando pregas."
  fry: "Numa frigideira antiaderente grande, aloure a base das gyozas {no oil} durante {time}. Junte {o water}, tape e deixe cozer durante {time2} em lume médio, até o recheio estar bem cozinhado."
  crisp: "Destape e deixe ao lume durante {time}, até a água secar e a base das gyozas ficar estaladiça."
  tips: "As gyozas podem ser congeladas cruas e ir diretamente para a frigideira."
fr:
  title: "Gyozas"
  aka: [raviolis japonais]
  fill: "Mélangez {le cabbage} avec {le salt}, {cabbage=laissez-le} dégorger {time}, puis {cabbage=pressez-le}. {cabbage=Malaxez-le} avec {le meat+green+garlic+ginger+soy+sesame} jusqu'à ce que la farce se tienne."
  fold: "Répartissez la farce sur {le wrapper}, à raison d'une petite cuillerée par gyoza. Mouillez le bord de la pâte, pliez-la en deux et fermez-la en formant de petits plis."
  fry: "Dorez le dessous des gyozas {time} dans {le oil}, dans une grande poêle antiadhésive. Versez {le water}, couvrez et comptez {time2} à feu moyen, jusqu'à ce que la farce soit cuite à cœur."
  crisp: "Retirez le couvercle et laissez cuire {time}, jusqu'à ce que l'eau se soit évaporée et que le dessous des gyozas soit croustillant."
  tips: "Les gyozas se congèlent crus et se cuisent sans décongélation."
  serve: "Avec {du soy-sauce} et {du rice-vinegar} à parts égales."
de:
  title: "Gyoza"
  aka: [japanische Teigtaschen]
  fill: "{Den cabbage} mit {dem salt} mischen, {time} ziehen lassen und ausdrücken. Mit {dem meat+green+garlic+ginger+soy+sesame} verkneten, bis die Masse bindet."
  fold: "Je einen Teelöffel Füllung auf {den wrapper} setzen. Den Rand befeuchten, den Teig zusammenklappen und den Rand in kleinen Falten zusammendrücken."
  fry: "Die Gyoza in einer großen beschichteten Pfanne {im oil} {time} von unten bräunen. {Den water} angießen und zugedeckt bei mittlerer Hitze {time2} durchgaren."
  crisp: "Ohne Deckel noch {time} braten, bis das Wasser verdampft und die Unterseite der Gyoza knusprig ist."
  tips: "Gyoza lassen sich roh einfrieren und gefroren braten."
  serve: "Mit einem Dip aus {soy-sauce} und {rice-vinegar} zu gleichen Teilen."
it:
  title: "Gyoza"
  aka: [ravioli giapponesi]
  fill: "Mescolate {il cabbage} con {il salt}, attendete {time} e {cabbage=strizzatelo}. {cabbage=Impastatelo} con {il meat+green+garlic+ginger+soy+sesame} finché il ripieno è ben legato."
  fold: "Distribuite il ripieno {sul wrapper}, un cucchiaino per ogni gyoza. Inumidite i bordi, piegate a mezzaluna e sigillate formando delle piegoline."
  fry: "In un'ampia padella antiaderente fate dorare la base dei gyoza {nel oil} per {time}. Versate {il water}, coprite e cuocete per {time2} a fuoco medio, finché il ripieno è ben cotto."
  crisp: "Togliete il coperchio e proseguite la cottura per {time}, finché l'acqua è evaporata e la base dei gyoza è croccante."
  tips: "I gyoza si congelano crudi e si cuociono senza scongelarli."
  serve: "Con {soy-sauce} e {rice-vinegar} in parti uguali."
variants:
  vegan:
    items:
      meat: tofu 300 g, core, crumbled
    en: { title: "Tofu gyoza" }
    es: { title: "Gyozas de tofu" }
    pt: { title: "Guioza de tofu" }
    pt-PT:
      title: "Gyozas de tofu"
    fr: { title: "Gyozas au tofu" }
    de: { title: "Gyoza mit Tofu" }
    it: { title: "Gyoza al tofu" }
