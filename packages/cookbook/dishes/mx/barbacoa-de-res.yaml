home: [MX, US]
family: braise
classic: true
serves: 6
prep: 10
aka: [barbacoa de res, tacos de barbacoa]
items:
  beef: beef-cheek or beef-chuck 1400 g, core, chunks
  onion: 2, chopped-fine
  garlic: 5 clove, minor
  bay: bay-leaf 3, minor
  oregano: 1 tsp, optional, dried
  salt: 2 tsp
  water: 350 ml
  tortilla: corn-tortilla 18
  cilantro: 1 bunch, optional, chopped
  lime: 2, optional, wedges
steps: { heat-oven: 150C, braise: 4h, shred: 10 }
en:
  title: "Beef barbacoa"
  aka: [barbacoa]
  braise: "Put {the beef+garlic+bay+oregano+salt+water} in a heavy pot with half of {the onion}. Cover tightly with foil, put on the lid and bake for {time}, until the meat is falling apart."
  shred: "Skim the fat off the juices, then shred the meat and moisten it with some of them. Warm {the tortilla} and fill with the meat and the remaining {onion}.[ Serve with {the cilantro+lime}.]"
  tips: "Serve the leftover cooking juices in cups, as a broth to sip alongside."
es:
  title: "Barbacoa de res"
  aka: [barbacoa mexicana]
  braise: "Pon {el beef+garlic+bay+oregano+salt+water} en una olla de fondo grueso con la mitad {del onion}. Séllala con papel de aluminio, tápala y hornea {time}, hasta que la carne se deshaga."
  shred: "Deshebra la carne y humedécela con su jugo desgrasado. Calienta {el tortilla} y prepara tacos con la carne y el resto {del onion}.[ Acompaña con {el cilantro+lime}.]"
  tips: "Sirve el jugo sobrante en tazas, como consomé."
pt:
  title: "Barbacoa mexicana"
  braise: "Ponha {o beef+garlic+bay+oregano+salt+water} em uma panela pesada com metade {do onion}. Vede com papel-alumínio, tampe e asse por {time}, até a carne se desfazer."
  shred: "Desfie a carne, retire a gordura do caldo e regue-a com ele. Aqueça {o tortilla} e recheie com a carne e o restante {do onion}.[ Sirva com {o cilantro+lime}.]"
  tips: "O caldo que sobrar pode ser servido em xícaras."
pt-PT:
  braise: "Ponha {o beef+garlic+bay+oregano+salt+water} num tacho de fundo grosso com metade {do onion}. Vede com papel de alumínio, tape e leve ao forno durante {time}, até a carne se desfazer."
  shred: "Desfie a carne, retire a gordura do caldo e regue a carne com ele. Aqueça {o tortilla} e {tortilla=recheie-o} com a carne e o restante {do onion}.[ Sirva com {o cilantro+lime}.]"
fr:
  title: "Barbacoa de bœuf"
  aka: [barbacoa]
  braise: "Mettez {le beef+garlic+bay+oregano+salt+water} dans une cocotte avec la moitié {du onion}. Couvrez de papier d'aluminium, posez le couvercle et enfournez pour {time}, jusqu'à ce que la viande se défasse."
  shred: "Effilochez la viande et arrosez-la de jus de cuisson dégraissé. Faites chauffer {le tortilla} et {tortilla=garnissez-le} de viande et du reste {du onion}.[ Servez avec {le cilantro+lime}.]"
  tips: "Servez le reste du jus dans des tasses."
de:
  title: "Barbacoa vom Rind"
  aka: [Barbacoa]
  braise: "{Den beef+garlic+bay+oregano+salt+water} mit der Hälfte {vom onion} in einen Bräter geben. Mit Alufolie und Deckel verschließen und {time} garen, bis das Fleisch zerfällt."
  shred: "Das Fleisch zerzupfen. Den Sud entfetten und etwas davon unter das Fleisch mischen. {Den tortilla} erwärmen und mit dem Fleisch und dem Rest {vom onion} füllen.[ Mit {dem cilantro+lime} servieren.]"
  tips: "Den übrigen Sud in Tassen dazu reichen."
it:
  title: "Barbacoa di manzo"
  aka: [barbacoa]
  braise: "Mettete {il beef+garlic+bay+oregano+salt+water} in una casseruola con metà {del onion}. Sigillate con alluminio e coperchio e infornate per {time}, finché la carne si sfalda."
  shred: "Sfilacciatela e bagnatela con il fondo sgrassato. Scaldate {il tortilla} e {tortilla=farcitelo} con la carne e il resto {del onion}.[ Servite con {il cilantro+lime}.]"
  tips: "Il fondo di cottura che avanza si può servire in tazza, come un brodo."
es-MX: { aka: [barbacoa] }
