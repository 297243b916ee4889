home: [US]
family: seafood
classic: true
serves: 4
prep: 10
aka: [shrimp scampi]
items:
  shrimp: 600 g, core, deveined, patted-dry
  garlic: 5 clove, core, chopped-fine
  butter: 60 g
  wine: white-wine or stock 120 ml
  lemon: lemon-juice 2 tbsp
  chilli: chilli-flakes 0.25 tsp, optional
  parsley: 3 tbsp, optional, chopped
  oil: olive-oil 2 tbsp
  salt: 0.5 tsp
steps: { sear: 3-4, sauce: 4, finish: 1 }
en:
  title: Shrimp scampi
  sear: "Season {the shrimp} with {the salt}. Heat {the oil} in a large frying pan and sear {the shrimp} over a high heat for {time}, turning once, until opaque. Transfer to a plate."
  sauce: "Lower the heat and stir {the garlic+chilli} in the pan until fragrant. Add {the wine} and boil down by half."
  finish: "Off the heat, swirl in {the butter}. Toss in {the shrimp+lemon+parsley}."
  serve: "Over {linguine}, or with {bread}."
es:
  title: Shrimp scampi
  sear: "Sazona {el shrimp} con {el salt} y {shrimp=saltéalo} en {el oil} {time} a fuego fuerte, hasta que {shrimp=esté opaco}. {shrimp=Resérvalo}."
  sauce: "Baja el fuego y rehoga {el garlic+chilli}, sin dejar que el sofrito se dore. Añade {el wine} y deja que se reduzca a la mitad."
  finish: "Fuera del fuego, liga la salsa con {el butter}. Incorpora {el shrimp+lemon+parsley}."
  serve: "Sobre {linguine} o con {bread}."
pt:
  title: Shrimp scampi
  sear: "Tempere {o shrimp} com {o salt} e salteie {no oil} por {time} em fogo alto, até a carne ficar opaca. Reserve."
  sauce: "Baixe o fogo e refogue {o garlic+chilli}, sem deixar dourar. Junte {o wine} e deixe reduzir à metade."
  finish: "Fora do fogo, incorpore {o butter} ao molho. Junte {o shrimp+lemon+parsley} e misture."
  serve: "Sobre {linguine} ou com {bread}."
pt-PT:
  sear: "Tempere {o shrimp} com {o salt} e {shrimp=salteie-o} {no oil} durante {time} em lume forte, até {shrimp=ficar/ficarem} {shrimp=opaco}. Reserve."
  finish: "Fora do lume, incorpore {o butter} no molho. Junte {o shrimp+lemon+parsley} e misture."
fr:
  title: "Crevettes à l'ail à l'américaine"
  sear: "Assaisonnez {le shrimp} avec {le salt} et {shrimp=saisissez-le} {time} à feu vif dans {le oil}, jusqu'à ce que la chair soit opaque. Réservez."
  sauce: "Baissez le feu et faites revenir {le garlic+chilli} sans coloration. Versez {le wine} et faites réduire de moitié."
  finish: "Hors du feu, montez la sauce avec {le butter}. Ajoutez {le shrimp+lemon+parsley}."
  serve: "Sur {du linguine} ou avec {du bread}."
de:
  title: Shrimp Scampi
  sear: "{Den shrimp} mit {dem salt} würzen und {im oil} bei starker Hitze {time} braten, bis {shrimp=er} nicht mehr glasig {shrimp=ist/sind}. Herausnehmen."
  sauce: "Die Hitze senken und {den garlic+chilli} kurz andünsten. Mit {dem wine} ablöschen und auf die Hälfte einkochen."
  finish: "Vom Herd nehmen und {den butter} einrühren. {Den shrimp+lemon+parsley} darin schwenken."
  serve: "Auf {linguine} oder mit {bread}."
it:
  title: "Gamberi all'aglio all'americana (shrimp scampi)"
  sear: "Condite {il shrimp} con {il salt} e {shrimp=scottatelo} {nel oil} per {time} a fuoco vivo, finché la polpa è opaca. Tenete da parte."
  sauce: "Abbassate il fuoco e fate insaporire {il garlic+chilli}. Sfumate con {il wine} e fate ridurre della metà."
  finish: "Fuori dal fuoco legate con {il butter}. Unite {il shrimp+lemon+parsley}."
  serve: "Con {linguine} o {bread}."
