home: [FR, CA, BE, US]
family: soup
classic: true
serves: 4
prep: 10
aka: [soupe à l'oignon]
items:
  onion: 800 g, core, sliced-thin
  butter: 50 g, minor
  flour: 1 tbsp, optional
  wine: white-wine 150 ml, optional
  stock: beef-stock or vegetable-stock 1.2 l
  bread: baguette or bread 150 g, sliced, toasted
  cheese: gruyere or emmental or cheese 150 g, grated
  salt: to-taste
  pepper: to-taste
steps: { brown: 40, simmer: 20, top: 4 }
en:
  title: French onion soup
  aka: [onion soup]
  brown: "Cook {the onion} in {the butter} over a medium-low heat for {time}, stirring often, until deep brown and jammy.[ Stir in {the flour}.]"
  simmer: "Pour in {the wine+stock}, scraping the bottom of the pan. Simmer for {time} and season with {salt+pepper}."
  top: "Ladle into ovenproof bowls and float {the bread} on top. Cover with {the cheese} and brown under a hot grill for {time}."
  tips: "All the flavour comes from slow browning. If the onions start to catch, add a splash of water."
es:
  title: Sopa de cebolla francesa
  aka: [sopa de cebolla gratinada]
  brown: "Cocina {el onion} con {el butter} {time} a fuego medio-bajo, removiendo a menudo, hasta que {onion=tome/tomen} un color caramelo oscuro.[ Incorpora {el flour}.]"
  simmer: "Vierte {el wine+stock} y raspa el fondo de la olla. Cuece {time} y sazona con {salt+pepper}."
  top: "Reparte la sopa en cuencos aptos para horno y pon {el bread} encima. Cubre con {el cheese} y gratina {time}."
  tips: "El secreto del sabor está en dorar {el onion} lentamente. Si {onion=empieza/empiezan} a pegarse, añade un chorrito de agua."
pt:
  title: Sopa de cebola francesa
  aka: [sopa de cebola gratinada]
  brown: "Refogue {o onion} {no butter} em fogo baixo por {time}, mexendo com frequência, até caramelizar bem.[ Misture {o flour}.]"
  simmer: "Junte {o wine+stock}, raspando o fundo. Cozinhe por {time} e tempere com {salt+pepper}."
  top: "Distribua em tigelas refratárias e coloque {o bread} por cima. Cubra com {o cheese} e gratine por {time}."
  tips: "O segredo do sabor é dourar {o onion} devagar. Se {onion=começar/começarem} a pegar no fundo, junte um pouco de água."
pt-PT:
  brown: "Refogue {o onion} {no butter} em lume brando durante {time}, mexendo com frequência, até {onion=ficar/ficarem} bem {onion=caramelizado}.[ Envolva {o flour}.]"
  simmer: "Junte {o wine+stock}, raspando o fundo da panela. Deixe ferver durante {time} e tempere com {salt+pepper}."
  top: "Distribua a sopa por tigelas que possam ir ao forno e coloque {o bread} por cima. Cubra com {o cheese} e leve a gratinar durante {time}."
fr:
  title: Soupe à l'oignon
  aka: [gratinée à l'oignon, soupe à l'oignon gratinée, gratinée lyonnaise]
  brown: "Faites fondre {le onion} dans {le butter} {time} à feu moyen-doux, en remuant souvent, jusqu'à obtenir une belle couleur caramel.[ Incorporez {le flour}.]"
  simmer: "Mouillez avec {le wine+stock} en grattant les sucs. Laissez frémir {time}, puis ajoutez {du salt+pepper} selon votre goût."
  top: "Versez dans des bols allant au four et posez les tranches {de bread.sg} dessus. Couvrez avec {le cheese} et gratinez {time} sous le gril."
  tips: "Tout le goût vient de la coloration lente. Si le fond attache, ajoutez un trait d'eau."
de:
  title: Französische Zwiebelsuppe
  aka: [überbackene Zwiebelsuppe]
  brown: "{Den onion} {im butter} bei mäßiger Hitze {time} tiefbraun schmoren, dabei oft rühren.[ {Den flour} unterrühren.]"
  simmer: "{Den wine+stock} angießen und den Bratensatz lösen. {time} köcheln lassen und mit {salt+pepper} abschmecken."
  top: "In ofenfeste Schalen füllen und {den bread} darauflegen. Mit {dem cheese} bestreuen und {time} unter dem Grill überbacken."
  tips: "Das Aroma entsteht beim langsamen Bräunen. Setzt etwas an, einen Schuss Wasser zugeben."
it:
  title: Zuppa di cipolle alla francese
  aka: [zuppa di cipolle gratinata]
  brown: "Stufate {il onion} {nel butter} per {time} a fuoco medio-basso, mescolando spesso, fino a ottenere un color caramello scuro.[ Incorporate {il flour}.]"
  simmer: "Bagnate con {il wine+stock} raschiando il fondo. Fate sobbollire {time} e regolate di {salt+pepper}."
  top: "Versate la zuppa in ciotole da forno e adagiatevi le fette di {bread}. Coprite con {il cheese} e fate gratinare per {time} sotto il grill."
  tips: "Il sapore nasce dalla doratura lenta. Se il fondo si attacca, unite un goccio d'acqua."
