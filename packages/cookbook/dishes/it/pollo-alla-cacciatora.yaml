home: [IT, US, AU, GB]
family: braise
classic: true
serves: 4
prep: 12
aka: [pollo alla cacciatora, cacciatore, cacciatora]
items:
  chicken: chicken-pieces 1.2 kg, core
  tomato: canned-tomato 400 g, core
  onion: 1, chopped
  carrot: 1, optional, chopped-fine
  celery: 1 stalk, optional, chopped-fine
  garlic: 2 clove, minor, bruised
  wine: red-wine or white-wine 150 ml
  rosemary: 2 sprig, minor
  olive: black-olive 70 g, optional
  oil: olive-oil 3 tbsp
  salt: 1 tsp
steps: { brown: 12, soften: 6 + 3, braise: 35, reduce: 7 }
en:
  title: "Chicken cacciatore"
  aka: [Italian hunter's chicken]
  brown: "Season {the chicken} with {the salt} and brown well in {the oil} over a medium-high heat for {time}, skin side first."
  soften: "Lower the heat, add {the onion+carrot+celery+garlic+rosemary} and cook for {time}. Pour in {the wine} and let it boil away."
  braise: "Add {the tomato}, cover and simmer for {time}, until the meat is tender and the juices run clear at the bone."
  reduce: "[Add {the olive}. ]Simmer uncovered for {time}, until the sauce clings."
  tips: "Legs and thighs stay juicier than breast."
  serve: "With {polenta} or {bread}."
es:
  title: "Pollo a la cazadora"
  aka: [pollo a la cacciatora]
  brown: "Sazona {el chicken} con {el salt} y {chicken=dóralo} bien en {el oil} {time} a fuego medio-alto, empezando por el lado de la piel."
  soften: "Baja el fuego, añade {el onion+carrot+celery+garlic+rosemary} y sofríe {time}. Vierte {el wine} y deja que se evapore."
  braise: "Agrega {el tomato}, tapa y guisa {time}, hasta que la carne esté tierna y, al pincharla junto al hueso, el jugo salga claro."
  reduce: "[Añade {el olive}. ]Cuece {time} sin tapar, hasta que la salsa espese."
  tips: "Los muslos quedan más jugosos que la pechuga."
  serve: "Con {polenta} o {bread}."
pt:
  title: "Frango à caçadora"
  aka: [frango à cacciatore, frango à caçador]
  brown: "Tempere {o chicken} com {o salt} e doure bem {no oil} por {time}, em fogo médio-alto, começando com a pele para baixo."
  soften: "Baixe o fogo, junte {o onion+carrot+celery+garlic+rosemary} e refogue por {time}. Regue com {o wine} e deixe evaporar."
  braise: "Acrescente {o tomato}, tampe e cozinhe por {time}, até a carne amaciar e não estar rosada junto ao osso."
  reduce: "[Junte {o olive}. ]Cozinhe sem tampa por {time}, até o molho encorpar."
  tips: "As coxas ficam mais suculentas do que o peito."
  serve: "Com polenta ou {bread}."
pt-PT:
  brown: "Tempere {o chicken} com {o salt} e {chicken=aloure-o} bem {no oil} durante {time}, em lume médio-forte, começando com a pele virada para baixo."
fr:
  title: "Poulet alla cacciatora"
  aka: [poulet cacciatore, poulet chasseur à l'italienne]
  brown: "Assaisonnez {le chicken} {de salt} et {chicken=faites-le} bien dorer {time} dans {le oil} à feu assez vif, en commençant par le côté peau."
  soften: "Baissez le feu, ajoutez {le onion+carrot+celery+garlic+rosemary}, puis faites revenir {time}. Versez {le wine} et {wine=laissez-le} s'évaporer."
  braise: "Ajoutez {le tomato}, couvrez et laissez mijoter {time}, jusqu'à ce que la chair soit tendre et le jus clair près de l'os."
  reduce: "[Ajoutez {le olive}. ]Laissez réduire {time} à découvert, jusqu'à ce que la sauce soit nappante."
  tips: "Les cuisses restent plus juteuses que les blancs."
  serve: "Avec {du polenta} ou {du bread}."
de:
  title: "Pollo alla cacciatora"
  aka: [Hähnchen cacciatore, italienisches Schmorhähnchen]
  brown: "{Den chicken} mit {dem salt} würzen und {im oil} {time} kräftig anbraten, zuerst auf der Hautseite."
  soften: "Die Hitze reduzieren und {den onion+carrot+celery+garlic+rosemary} {time} mitdünsten. Mit {dem wine} ablöschen und einkochen lassen."
  braise: "{Den tomato} zugeben und zugedeckt {time} schmoren, bis das Fleisch weich ist und am Knochen klarer Saft austritt."
  reduce: "[{Den olive} zugeben. ]Die Sauce offen {time} sämig einkochen."
  tips: "Keulen bleiben saftiger als Brust."
  serve: "Mit {polenta} oder {bread}."
it:
  title: "Pollo alla cacciatora"
  aka: [pollo in umido]
  brown: "Condite {il chicken} con {il salt} e rosolate bene la carne {nel oil} per {time} a fuoco vivace, prima dalla parte della pelle."
  soften: "Abbassate la fiamma, unite {il onion+carrot+celery+garlic+rosemary} e fate appassire per {time}. Sfumate con {il wine}."
  braise: "Aggiungete {il tomato}, coprite e cuocete per {time}, finché la carne è tenera e non è più rosa vicino all'osso."
  reduce: "[Unite {il olive}. ]Fate restringere il sugo per {time} senza coperchio."
  tips: "Le cosce restano più succose del petto."
  serve: "Con polenta o {bread}."
