home: [MX, US]
family: taco
serves: 4
prep: 8
aka: [tacos dorados, flautas, taquitos]
items:
  tortilla: corn-tortilla 12, core
  filling: cooked-chicken 400 g, core, pulled
  lettuce: 120 g, optional, shredded
  cheese: fresh-cheese or feta 80 g, optional, crumbled
  sauce: salsa-verde or salsa 150 g, minor
  oil: 250 ml
  salt: 0.5 tsp
steps: { warm: 4, roll: 5, fry: 4 + 6, top: 2 }
en:
  title: Chicken flautas
  warm: "Warm {the tortilla} in a dry pan and keep them wrapped in a cloth, so that they roll up without cracking."
  roll: "Season {the filling} with {the salt}. Put a little on each tortilla, roll up tightly and secure with a cocktail stick."
  fry: "Heat {the oil} in a deep frying pan over a medium-high heat. Fry the rolls in batches for {time}, starting seam side down and turning them, until golden and crisp."
  top: "Drain the flautas, remove the cocktail sticks and top with {the lettuce+cheese+sauce}."
  tips: "Stand the flautas upright to drain, so that the oil runs out."
es:
  title: Tacos dorados de pollo
  aka: [flautas de pollo]
  warm: "Calienta {el tortilla} en un comal o sartén y guárdalas en un paño, para que no se quiebren."
  roll: "Sazona {el filling} con {el salt}. Reparte este relleno entre {el tortilla}, enróllalas bien apretadas y sujeta cada taco con un palillo."
  fry: "Calienta {el oil} en una sartén honda a fuego medio-alto y fríe los tacos por tandas {time}, primero con el cierre hacia abajo, hasta que estén dorados y crujientes."
  top: "Escúrrelos, quítales los palillos y sírvelos con {el lettuce+cheese+sauce}."
  tips: "Escúrrelos en posición vertical para que suelten el aceite del interior."
pt:
  title: Flautas de frango
  warm: "Aqueça {o tortilla} em uma frigideira seca e {tortilla=envolva-o} em um pano, para que não se {tortilla=quebre/quebrem}."
  roll: "Tempere {o filling} com {o salt}. Recheie {o tortilla}, enrole bem apertado e prenda cada flauta com um palito."
  fry: "Aqueça {o oil} em uma frigideira funda, em fogo médio-alto, e frite as flautas aos poucos por {time}, começando com a emenda para baixo, até dourarem."
  top: "Escorra, tire os palitos e sirva com {o lettuce+cheese+sauce}."
  tips: "Escorra as flautas em pé, para o óleo sair."
pt-PT:
  warm: "Aqueça {o tortilla} numa frigideira sem gordura e {tortilla=embrulhe-o} num pano, para que não se {tortilla=parta/partam}."
  roll: "Tempere {o filling} com {o salt}. Recheie {o tortilla}, {tortilla=enrole-o}, apertando bem, e prenda cada flauta com um palito."
  fry: "Aqueça {o oil} numa frigideira funda, em lume médio-forte, e frite as flautas, poucas de cada vez, durante {time}, começando com a união virada para baixo, até dourarem."
  top: "Escorra-as, retire os palitos e sirva com {o lettuce+cheese+sauce}."
  tips: "Escorra as flautas ao alto, para o óleo sair."
fr:
  title: Flautas au poulet
  warm: "Chauffez {le tortilla} à sec et gardez-les dans un linge, pour qu'elles ne cassent pas."
  roll: "Assaisonnez {le filling} avec {le salt}. Garnissez-en {le tortilla}, formez des rouleaux bien serrés et maintenez-les avec des piques en bois."
  fry: "Faites chauffer {le oil} dans une sauteuse à feu assez vif. Déposez-y quelques rouleaux à la fois, jointure en dessous, et faites-les frire {time} en les retournant, jusqu'à ce qu'ils soient dorés."
  top: "Égouttez les flautas, ôtez les piques et servez avec {le lettuce+cheese+sauce}."
  tips: "Égouttez les flautas à la verticale pour que l'huile s'écoule."
de:
  title: "Flautas mit {chicken}"
  warm: "{Den tortilla} in einer trockenen Pfanne erwärmen und in ein Tuch legen, damit sie nicht brechen."
  roll: "{Den filling} mit {dem salt} würzen und auf {dem tortilla} verteilen. Diese fest aufrollen und mit Zahnstochern feststecken."
  fry: "{Den oil} in einer tiefen Pfanne gut erhitzen und die Rollen portionsweise {time} knusprig ausbacken, zuerst mit der Naht nach unten."
  top: "Abtropfen lassen, die Zahnstocher entfernen und mit {dem lettuce+cheese+sauce} servieren."
  tips: "Die Rollen aufrecht abtropfen lassen, dann läuft das Öl heraus."
it:
  title: Flautas di pollo
  warm: "Scaldate {il tortilla} in padella e tenetele in un telo, perché non si spezzino."
  roll: "Condite {il filling} con {il salt}. Farcite {il tortilla}, arrotolatele ben strette e fermatele con uno stecchino."
  fry: "Scaldate {il oil} in una padella profonda a fuoco medio-alto e friggete pochi rotoli alla volta per {time}, prima dal lato della chiusura, fino a doratura."
  top: "Scolate, togliete gli stecchini e servite con {il lettuce+cheese+sauce}."
  tips: "Fate sgocciolare i rotoli in verticale, così perdono l'olio in eccesso."
variants:
  vegan:
    drop: [cheese]
    items: { filling: "boiled-potato 500 g, core, mashed" }
    en: { title: Potato flautas }
    es: { title: "Tacos dorados de {filling.sg}", aka: [tacos de papa] }
    pt: { title: Flautas de batata }
    fr: { title: Flautas aux pommes de terre }
    de: { title: "Flautas mit {filling}" }
    it: { title: Flautas di patate }
