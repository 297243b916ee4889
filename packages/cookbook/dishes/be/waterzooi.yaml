home: [BE]
family: stew
serves: 4
prep: 15
aka: [waterzooi, waterzoï]
items:
  chicken: chicken-thigh or chicken-breast 700 g, core
  leek: 2, core, matchsticks
  carrot: 3, matchsticks
  celery: 2 stalk, optional, matchsticks
  potato: 500 g, peeled-chunks
  stock: chicken-stock 900 ml, minor
  cream: 150 ml
  yolk: egg-yolk 2, optional
  butter: 30 g, minor
  parsley: 10 g, optional, chopped
  salt: to-taste
steps: { sweat: 6, poach: 25, enrich: 4 }
en:
  title: Chicken waterzooi
  aka: [Ghent waterzooi]
  sweat: "Soften {the leek+carrot+celery} in {the butter} over a low heat for {time}, without browning."
  poach: "Add {the stock+potato+chicken} and simmer gently, covered, for {time}, until cooked through. Lift out the meat and cut into large pieces."
  enrich: "Whisk {the cream+yolk} with a ladle of broth, stir into the pot and heat without boiling. Return the meat to the pot and season with {salt+parsley}."
  serve: "In deep plates, with {bread}."
es:
  title: Waterzooi de pollo
  sweat: "Rehoga {el leek+carrot+celery} con {el butter} {time} a fuego suave, sin que las verduras lleguen a dorarse."
  poach: "Añade {el stock+potato+chicken}, tapa y cuece {time} a fuego suave, hasta que la carne esté bien hecha. Sácala y trocéala."
  enrich: "Bate {el cream+yolk} con un cucharón de caldo, vierte la mezcla en la olla y calienta sin dejar que hierva. Vuelve a poner la carne en la olla y sazona con {salt+parsley}."
  serve: "En plato hondo, con {bread}."
pt:
  title: Waterzooi de frango
  sweat: "Refogue {o leek+carrot+celery} {no butter} por {time}, em fogo baixo, sem dourar."
  poach: "Junte {o stock+potato+chicken}, tampe e cozinhe por {time}, até a carne cozinhar por dentro. Retire-a e corte em pedaços."
  enrich: "Bata {o cream+yolk} com uma concha de caldo, despeje na panela e aqueça sem deixar ferver. Junte a carne e tempere com {salt+parsley}."
  serve: "Em prato fundo, com {bread}."
pt-PT:
  poach: "Junte {o stock+potato+chicken}, tape e deixe cozer durante {time}, até a carne estar bem cozida. Retire-a e corte-a em pedaços."
fr:
  title: Waterzooi de poulet
  aka: [waterzooi à la gantoise]
  sweat: "Faites suer {le leek+carrot+celery} {time} à feu doux dans {le butter}."
  poach: "Ajoutez {le stock+potato+chicken}, couvrez et laissez frémir {time}, jusqu'à ce que la viande soit cuite à cœur. Sortez-la et coupez-la en gros morceaux."
  enrich: "Fouettez {le cream+yolk} avec une louche de bouillon, versez dans la cocotte et chauffez sans faire bouillir. Remettez la viande et ajoutez {du salt+parsley}."
  serve: "En assiette creuse, avec {du bread}."
de:
  title: Genter Waterzooi
  sweat: "{Den leek+carrot+celery} {im butter} bei milder Hitze {time} farblos dünsten."
  poach: "{Den stock+potato+chicken} zugeben und zugedeckt {time} sanft durchgaren. Das Fleisch herausnehmen und grob zerteilen."
  enrich: "{Den cream+yolk} mit einer Kelle Sud verquirlen, in die Suppe rühren und erhitzen, aber nicht mehr kochen lassen. Das Fleisch wieder in den Topf geben und alles mit {salt+parsley} abschmecken."
  serve: "In tiefen Tellern mit {bread}."
it:
  title: Waterzooi di pollo
  sweat: "Fate appassire {il leek+carrot+celery} {nel butter} per {time} a fuoco dolce."
  poach: "Unite {il stock+potato+chicken}, coprite e fate sobbollire {time}, finché la carne è ben cotta. Prelevatela e tagliatela a pezzi."
  enrich: "Sbattete {il cream+yolk} con un mestolo di brodo, versate il composto in pentola e scaldate senza far bollire. Rimettete la carne e completate con {salt+parsley}."
  serve: "Nei piatti fondi, con {bread}."
