home: [MA, DZ, TN, FR, BE]
family: grain
classic: true
serves: 6
prep: 20
aka: [couscous, seksu]
items:
  couscous: 500 g, core
  carrot: 4, core, peeled-halved
  zucchini: 2, chunks
  turnip: 2, optional, peeled-wedges
  pumpkin: 400 g, optional, peeled-chunks
  cabbage: 300 g, optional, wedges
  onion: 2, minor, sliced
  tomato: or canned-tomato 300 g, minor, chopped
  chickpea: 240 g, drained
  spice: ras-el-hanout or turmeric 3 tsp, minor
  ginger: ground-ginger 1 tsp, optional
  oil: olive-oil 6 tbsp
  water: 2 l
  salt: 2 tsp
steps: { base: 8, broth: 25, veg: 20, steam: "10 + 10, during", plate: 3 }
en:
  title: Moroccan seven-vegetable couscous
  aka: [vegetable couscous, Moroccan couscous]
  base: "In a large pot, soften {the onion} in half of {the oil}. Add {the tomato+spice+ginger+salt} and cook until pulpy."
  broth: "Add {the water+carrot+turnip+cabbage}, cover and simmer for {time}."
  veg: "Add {the zucchini+pumpkin+chickpea} and simmer for {time} more, until everything is tender."
  steam: "Rub {the couscous} with the remaining oil, barely cover with hot broth and leave for {time}. Fluff up, then steam in a fine sieve over the pot for {time2}."
  plate: "Mound the grains on a platter, arrange everything from the pot on top and serve the broth on the side."
  serve: "With {harissa} stirred into a ladle of broth."
es:
  title: Cuscús marroquí de siete verduras
  aka: [cuscús, cuscús de verduras, cuscús marroquí]
  base: "En una olla grande, sofríe {el onion} con la mitad {del oil}. Añade {el tomato+spice+ginger+salt} y cocina hasta formar una salsa."
  broth: "Agrega {el water+carrot+turnip+cabbage}, tapa y cuece {time}."
  veg: "Añade {el zucchini+pumpkin+chickpea} y cuece {time} más, hasta que todo esté tierno."
  steam: "Frota {el couscous} con el resto del aceite, {couscous=cúbrelo} apenas con caldo caliente de la olla y espera {time}. Suelta los granos y cuécelos {time2} al vapor en un colador fino colocado sobre la olla."
  plate: "Sirve {el couscous} en una fuente formando un montículo, coloca el guiso encima y lleva el caldo a la mesa aparte."
  serve: "Con {harissa} diluida en un cucharón de caldo."
pt:
  title: "{couscous} de sete legumes"
  aka: [cuscuz marroquino, cuscuz de legumes]
  base: "Em uma panela grande, refogue {o onion} em metade {do oil}. Junte {o tomato+spice+ginger+salt} e cozinhe até formar um molho."
  broth: "Acrescente {o water+carrot+turnip+cabbage}, tampe e cozinhe por {time}."
  veg: "Junte {o zucchini+pumpkin+chickpea} e cozinhe por mais {time}, até tudo ficar macio."
  steam: "Esfregue {o couscous} com o azeite restante, junte caldo quente só até cobrir e espere {time}. Solte os grãos e cozinhe no vapor por {time2}, em uma peneira sobre a panela."
  plate: "Amontoe os grãos em uma travessa, disponha os legumes por cima e sirva o caldo à parte."
  serve: "Com {harissa} diluída em uma concha de caldo."
pt-PT:
  steam: "Esfregue {o couscous} com o azeite restante, junte caldo quente só até cobrir e espere {time}. Solte os grãos e coza-os a vapor durante {time2}, num passador colocado sobre a panela."
fr:
  title: Couscous aux sept légumes
  aka: [couscous végétarien, couscous aux légumes, couscous marocain]
  base: "Dans un couscoussier, faites fondre {le onion} dans la moitié {du oil}. Ajoutez {le tomato+spice+ginger+salt} et laissez compoter."
  broth: "Ajoutez {le water+carrot+turnip+cabbage}, couvrez et laissez mijoter {time}."
  veg: "Ajoutez {le zucchini+pumpkin+chickpea} et poursuivez {time}, jusqu'à ce que tout soit tendre."
  steam: "Roulez {le couscous} entre vos mains avec le reste d'huile, couvrez tout juste de bouillon chaud et laissez gonfler {time}. Égrenez la graine, puis faites-la cuire {time2} à la vapeur, dans le haut du couscoussier."
  plate: "Dressez la graine en dôme, disposez la garniture dessus et servez le bouillon à part."
  serve: "Avec {du harissa} à délayer dans une louche de bouillon."
de:
  title: "Marokkanischer Couscous mit siebenerlei Gemüse"
  aka: [Gemüsecouscous, marokkanischer Couscous]
  base: "{Den onion} in einem großen Topf in der Hälfte {vom oil} dünsten. {Den tomato+spice+ginger+salt} zugeben und zu einer dicken Sauce einkochen."
  broth: "{Den water+carrot+turnip+cabbage} zugeben und zugedeckt {time} köcheln lassen."
  veg: "{Den zucchini+pumpkin+chickpea} zufügen und noch {time} garen, bis alles weich ist."
  steam: "{Den couscous} mit dem übrigen Öl verreiben, knapp mit heißem Sud bedecken und {time} quellen lassen. Auflockern und in einem feinen Sieb über dem Topf {time2} dämpfen."
  plate: "Den Couscous auf einer Platte aufhäufen, die geschmorten Zutaten darauf anrichten und den Sud dazu reichen."
  serve: "Dazu {harissa} mit einer Kelle Sud verrühren und als scharfe Sauce reichen."
it:
  title: Cous cous marocchino alle sette verdure
  aka: [cous cous, cous cous di verdure, cuscus]
  base: "In una pentola capiente fate appassire {il onion} in metà {del oil}. Unite {il tomato+spice+ginger+salt} e fate insaporire."
  broth: "Aggiungete {il water+carrot+turnip+cabbage}, coprite e cuocete per {time}."
  veg: "Unite {il zucchini+pumpkin+chickpea} e cuocete ancora per {time}, finché tutto è tenero."
  steam: "Lavorate tra le mani {il couscous} con l'olio rimasto, copritelo a filo di brodo caldo e fatelo gonfiare per {time}. Sgranatelo e cuocetelo a vapore per {time2}, in un colino posto sopra la pentola."
  plate: "Sistemate {il couscous} a cupola sul piatto da portata, disponetevi sopra lo stufato e servite il brodo a parte."
  serve: "Con {harissa} da stemperare in un mestolo di brodo."
variants:
  royal:
    home: [FR, BE, DZ, MA, TN]
    aka: [couscous royal]
    drop: [pumpkin, cabbage]
    items:
      chicken: chicken-drumstick or chicken-pieces 700 g, core
      lamb: lamb-shoulder or lamb-neck 500 g, optional, chunks
      merguez: 6
    steps: { base: 15, meat: 35, broth: 25, veg: 20, steam: "10 + 10, during", grill: 10, plate: 3 }
    en: { title: Couscous royal, aka: [chicken couscous, lamb couscous], meat: "Add {the chicken+lamb}, turn in the sauce, cover and cook gently for {time}.", grill: "Fry {the merguez} for {time}, until browned and cooked through, and serve alongside." }
    es: { title: Cuscús real, aka: [cuscús de pollo, cuscús de cordero], meat: "Añade {el chicken+lamb}, mezcla con la salsa, tapa y cocina {time} a fuego suave.", grill: "Dora {el merguez} {time} en una sartén, hasta que {merguez=esté hecho} por dentro, y {merguez=sírvelo} aparte." }
    pt: { title: Cuscuz royal, aka: [cuscuz marroquino com frango], meat: "Junte {o chicken+lamb}, envolva no molho, tampe e cozinhe em fogo baixo por {time}.", grill: "Doure {o merguez} em uma frigideira por {time}, até {merguez=cozinhar/cozinharem} por dentro, e {merguez=sirva-o} com as outras carnes." }
    pt-PT:
      grill: "Aloure {o merguez} numa frigideira durante {time}, até {merguez=estar} bem {merguez=cozinhado} por dentro, e {merguez=sirva-o} com as outras carnes."
    fr: { title: Couscous royal, aka: [couscous poulet merguez, couscous au poulet, couscous à l'agneau], meat: "Ajoutez {le chicken+lamb}, remuez pour enrober les viandes de sauce, couvrez et laissez cuire {time} à feu doux.", grill: "Faites griller {le merguez} {time} à la poêle, jusqu'à ce {merguez=qu'il soit cuit} à cœur, et {merguez=servez-le} à part." }
    de: { title: Couscous royal, aka: [Couscous mit Hähnchen, Couscous mit Lamm], meat: "{Den chicken+lamb} in der Sauce wenden und zugedeckt {time} sanft schmoren.", grill: "{Den merguez} in einer Pfanne {time} rundum braun und gar braten." }
    it: { title: Cous cous royal, aka: [cous cous di carne, cous cous di pollo], meat: "Unite {il chicken+lamb}, rigirate la carne nel sugo, coprite e cuocete per {time} a fuoco dolce.", grill: "Rosolate {il merguez} in padella per {time}, fino a cottura completa, e {merguez=servitelo} insieme allo stufato." }
