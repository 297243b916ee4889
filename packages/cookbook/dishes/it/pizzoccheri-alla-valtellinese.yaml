home: [IT, CH]
family: pasta
serves: 4
prep: 15
aka: [pizzoccheri, pizzoccheri alla valtellinese]
items:
  potato: 300 g, peeled-diced
  cabbage: savoy-cabbage or chard 300 g, core, strips
  pasta: pizzoccheri 320 g, core
  cheese: fontina or alpine-cheese 220 g, core, sliced-thin
  grana: grana-padano 70 g, grated
  butter: 90 g
  garlic: 3 clove, minor, bruised
  salt: to-taste
steps: { boil: 5 + 12, melt: "5, during", layer: 4 }
en:
  title: "Pizzoccheri alla valtellinese"
  boil: "Bring a large pot of water to the boil and season it with {salt}. Add {the potato+cabbage} and boil for {time}, then add {the pasta} and cook for {time2}, until tender."
  melt: "Meanwhile, melt {the butter} with {the garlic} in a small pan over a low heat and cook until nut-brown."
  layer: "Lift the contents of the pot into a hot dish with a slotted spoon, layering them with {the cheese+grana}. Strain the sizzling {butter} over the top."
  tips: "Do not stir: cover for a moment and let the layers melt."
es:
  title: "Pizzoccheri de la Valtelina"
  boil: "Hierve {el potato+cabbage} en abundante agua con {salt} {time}. Añade {el pasta} y cuece {time2} más."
  melt: "Derrite {el butter} con {el garlic} a fuego suave, hasta que {butter=tome/tomen} un color tostado."
  layer: "Saca {el pasta} y las verduras con una espumadera y ponlo todo en una fuente caliente, alternando capas con {el cheese+grana}. Vierte por encima {el butter} bien caliente, a través de un colador."
  tips: "No hace falta mezclar: tapa la fuente un momento y deja que el queso se funda."
pt:
  title: "Pizzoccheri da Valtellina"
  boil: "Ferva {o potato+cabbage} em bastante água com {salt} por {time}. Junte {o pasta} e cozinhe por mais {time2}."
  melt: "Derreta {o butter} com {o garlic} em fogo baixo até dourar."
  layer: "Com uma escumadeira, passe {o pasta} e os legumes para uma travessa quente, alternando camadas com {o cheese+grana}. Retire {o garlic} e regue com {o butter} bem quente."
  tips: "Depois de montar o prato, não mexa: cubra a travessa por alguns instantes, para o queijo derreter."
pt-PT:
  boil: "Coza {o potato+cabbage} em bastante água com {salt} durante {time}. Junte {o pasta} e deixe cozer durante mais {time2}."
fr:
  title: "Pizzoccheri de la Valteline"
  boil: "Faites cuire {le potato+cabbage} {time} dans un grand volume d'eau bouillante additionnée {de salt}. Ajoutez {le pasta} et poursuivez la cuisson {time2}."
  melt: "Faites blondir {le butter} avec {le garlic} à feu doux."
  layer: "Retirez {le pasta} et les légumes à l'écumoire, puis disposez-les dans un plat chaud, en alternant avec {le cheese+grana}. Versez par-dessus {le butter} encore {butter=brûlant}, à travers une petite passoire."
  tips: "Ne remuez pas : couvrez le plat un instant, le temps que {le cheese} {cheese=fonde/fondent}."
de:
  title: "Veltliner Pizzoccheri"
  boil: "{Den potato+cabbage} in reichlich Wasser mit {salt} {time} kochen. {Den pasta} zugeben und {time2} mitkochen."
  melt: "{Den butter} mit {dem garlic} bei schwacher Hitze bräunen."
  layer: "{Den pasta} und das Gemüse mit der Schaumkelle herausheben und abwechselnd mit {dem cheese+grana} in eine vorgewärmte Schüssel schichten. {Den butter} noch heiß durch ein Sieb darübergießen."
  tips: "Zum Schluss nicht umrühren, sondern die Schüssel nur kurz zudecken, bis der Käse geschmolzen ist."
it:
  title: "Pizzoccheri alla valtellinese"
  boil: "Lessate {il potato+cabbage} per {time} in abbondante acqua con un po' di {salt}. Unite {il pasta} e cuocete ancora per {time2}."
  melt: "Sciogliete {il butter} con {il garlic} in un pentolino a fuoco dolce, finché prende un colore nocciola."
  layer: "Scolate pasta e verdure con la schiumarola e disponetele in una pirofila calda, alternandole a strati con {il cheese+grana}. Versate sopra {il butter} ancora {butter=sfrigolante}, filtrando con un colino."
  tips: "Non mescolate: coprite la pirofila per un momento e lasciate fondere il formaggio."
