home: [GB]
family: soup
serves: 4
prep: 8
aka: [Cullen skink]
items:
  fish: smoked-haddock 400 g, core
  potato: 500 g, core, peeled-diced
  onion: or leek 1, chopped-fine
  milk: 600 ml
  butter: 30 g, minor
  water: 350 ml
  chives: 2 tbsp, optional, chopped
  pepper: to-taste
steps: { simmer: 5 + 12, poach: "6, during", finish: 4 }
en:
  title: Cullen skink
  aka: [smoked haddock chowder, smoked haddock soup]
  simmer: "Soften {the onion} in {the butter} for {time}. Add {the potato+water}, cover and simmer for {time2}, until tender."
  poach: "Meanwhile, poach {the fish} gently in {the milk} for {time}. Lift out and flake, discarding skin and bones."
  finish: "Crush some of the vegetables, add the poaching liquid and the flaked fish and heat without boiling. Season with {pepper}.[ Top with {the chives}.]"
  tips: "Taste before salting: the smoked fish is already salty."
es:
  title: Cullen skink
  simmer: "Sofríe {el onion} en {el butter} {time}. Añade {el potato+water}, tapa y cuece {time2}."
  poach: "Mientras, escalfa {el fish} en {el milk} {time} a fuego suave. Saca el pescado, quítale la piel y las espinas y desmenúzalo."
  finish: "Aplasta parte de las verduras, añade {el fish} con {el milk} de la cocción y calienta la sopa sin que hierva. Sazona con {pepper}.[ Termina con {el chives}.]"
  tips: "Prueba la sopa antes de salarla: el pescado ahumado ya es bastante salado."
pt:
  title: Cullen skink
  simmer: "Refogue {o onion} {no butter} por {time}. Junte {o potato+water} e cozinhe com tampa por {time2}."
  poach: "Enquanto isso, cozinhe {o fish} {no milk} em fogo baixo por {time}. Retire o peixe e desfaça-o em lascas, descartando a pele e as espinhas."
  finish: "Amasse parte {do potato} na panela, junte {o fish} com {o milk} do cozimento e aqueça sem deixar ferver. Tempere com {pepper}.[ Finalize com {o chives}.]"
  tips: "Prove antes de salgar: o peixe já é bem salgado."
pt-PT:
  simmer: "Refogue {o onion} {no butter} durante {time}. Junte {o potato+water}, tape e deixe cozer durante {time2}."
  poach: "Entretanto, coza {o fish} {no milk}, em lume brando, durante {time}. Retire o peixe, limpe-o de pele e espinhas e desfaça-o em lascas."
  tips: "Prove antes de juntar sal: o peixe já é bastante salgado."
fr:
  title: Cullen skink
  aka: [soupe écossaise au haddock]
  simmer: "Faites fondre {le onion} {time} dans {le butter}. Ajoutez {le potato+water}, couvrez et faites cuire {time2}."
  poach: "Pendant ce temps, pochez {le fish} {time} dans {le milk}. {fish=Effeuillez-le} en ôtant la peau et les arêtes."
  finish: "Écrasez une partie des légumes, ajoutez {le fish} avec {le milk} de cuisson et chauffez sans faire bouillir. Relevez {de pepper}.[ Parsemez {de chives}.]"
  tips: "Goûtez avant de saler : le poisson fumé est déjà bien salé."
de:
  title: Cullen Skink
  aka: [schottische Fischsuppe]
  simmer: "{Den onion} {time} {im butter} andünsten. {Den potato+water} zugeben und zugedeckt {time2} weich köcheln."
  poach: "Inzwischen {den fish} {time} {im milk} gar ziehen lassen. Den Fisch von Haut und Gräten befreien und zerpflücken."
  finish: "Einen Teil des Gemüses zerdrücken, {den fish} samt Sud zugeben und erhitzen, nicht kochen. Mit {pepper} abschmecken.[ Mit {dem chives} bestreuen.]"
  tips: "Vor dem Salzen probieren, denn der geräucherte Fisch bringt schon viel Würze mit."
it:
  title: Cullen skink
  simmer: "Fate appassire {il onion} {nel butter} per {time}. Unite {il potato+water}, coprite e cuocete per {time2}."
  poach: "Intanto fate sobbollire {il fish} {nel milk} per {time}. Sfaldate la polpa, eliminando pelle e lische."
  finish: "Schiacciate parte delle verdure, unite {il fish} con il suo liquido di cottura e scaldate la zuppa senza farla bollire. Insaporite con {il pepper}.[ Completate con {il chives}.]"
  tips: "Assaggiate prima di salare: l'affumicatura rende la zuppa già sapida."
