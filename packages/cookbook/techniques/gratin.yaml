family: gratin
serves: 4
prep: 3
apart:
  - [cream, flour]
  - [cream, cornstarch]
  - [cooking-cream, flour]
  - [cooking-cream, cornstarch]
  - [white-sauce, flour]
  - [white-sauce, cornstarch]
  - [thick, flour]
  - [thick, cornstarch]
  - [white-sauce, egg]
  - [thin, water]
  - [sea, pumpkin]
  - [sea, sweet-potato]
  - [sea, brussels-sprout]
  - [sea, belgian-endive]
palettes: [french, italian, german, british, nordic, spanish, portuguese, american, argentine, brazilian]
items:
  oil: olive-oil or oil or butter 2 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  veg:
    pick: 1-2
    role: core
    from:
      potato: 1000 g, peeled-sliced, 8 min, as boiled
      cauliflower: 900 g, florets, 5 min, as boiled
      broccoli: 800 g, florets, 3 min, as boiled
      sweet-potato: 900 g, peeled-sliced, 5 min, as boiled
      pumpkin: 900 g, peeled-sliced, 5 min, as boiled
      leek: 800 g, sliced-thick, 6 min, as boiled
      fennel: 800 g, sliced-thick, 6 min, as boiled
      celeriac: 800 g, peeled-sliced, 8 min, as boiled
      kohlrabi: 800 g, peeled-sliced, 8 min, as boiled
      parsnip: 800 g, peeled-sliced, 8 min, as boiled
      turnip: 800 g, peeled-sliced, 8 min, as boiled
      swede: 800 g, peeled-sliced, 8 min, as boiled
      carrot: 800 g, peeled-sliced, 8 min, as boiled
      chayote: 800 g, peeled-sliced, 8 min, as boiled
      jerusalem-artichoke: 800 g, peeled-sliced, 8 min, as boiled
      brussels-sprout: 750 g, halved, 6 min, as boiled
      belgian-endive: 750 g, halved, 6 min, as boiled
      cabbage: 750 g, shredded, 4 min, as boiled
      chard: 750 g, shredded, 4 min, as boiled
      asparagus: 700 g, trimmed, 2 min, as boiled
      white-asparagus: 800 g, peeled, 8 min, as boiled
      green-bean: 700 g, trimmed, 5 min, as boiled
      cassava: 800 g, peeled-chunks, 22 min, as boiled
      mixed-vegetables: 750 g, 3 min, as boiled
      zucchini: 900 g, sliced, 8 min, as fried
      eggplant: 800 g, diced, 12 min, as fried
      mushroom: 600 g, sliced, 8 min, as fried
      spinach: 700 g, washed, 4 min, as fried
      boiled-potato: 900 g, sliced, 3 min, as fried
  protein:
    pick: 0-1
    from:
      bacon: 150 g, diced, 4 min, as meaty
      chorizo: 150 g, diced, 4 min, as meaty
      ground-meat: 400 g, 8 min, as meaty
      boneless-chicken: 400 g, bite-size, 7 min, as meaty
      sausage: 300 g, sliced, 8 min, as meaty
      smoked-sausage: 250 g, sliced, 3 min, as meaty
      frankfurter: 250 g, sliced, 3 min, as meaty
      ham: 150 g, diced, as ready
      cooked-chicken: 300 g, pulled, as ready
      tuna: 160 g, drained, as ready
      salmon: 400 g, skinless, cubed, as sea
      white-fish: 400 g, skinless, cubed, as sea
      smoked-haddock: 400 g, skinless, cubed, as sea
  sauce:
    pick: 1
    from:
      cream: 300 ml
      cooking-cream: 300 ml
      evaporated-milk: 300 ml
      white-sauce: 400 ml
      creme-fraiche: 250 g, as thick
      sour-cream: 250 g, as thick
      cream-cheese: 200 g, as thick
      requeijao: 200 g, as thick
      milk: 300 ml, as thin
  binder:
    pick: 1
    role: minor
    from:
      water: 4 tbsp
      egg: 2
      flour: 2 tbsp
      cornstarch: 1 tbsp
  topping:
    pick: 1
    from:
      cheese: 150 g, grated
      mozzarella: 150 g, grated
      parmesan: 80 g, grated
      hard-cheese: 80 g, grated
      goat-cheese: 150 g, crumbled
      feta: 150 g, crumbled
      blue-cheese: 150 g, crumbled
      reblochon: 200 g, sliced
      brie: 200 g, sliced
      vegan-cheese: 150 g, grated
      breadcrumbs: 50 g
  base:
    pick: 0-1
    role: minor
    from:
      onion: 1, sliced-thin, 5 min, as fried
  aromatic:
    pick: 0-1
    seasoning: true
    usually: 1
    from:
      garlic: 1 clove, crushed
  spice:
    pick: 0-2
    seasoning: true
    usually: 1
    from:
      nutmeg: 1 pinch
      thyme: 1 tsp, leaves
      mustard: 2 tsp
      mixed-herbs: 1 tsp
      paprika: 1 tsp
steps:
  heat-oven: 200C
  blanch: boiled + 5, if boiled
  brown: meaty, during, if meaty
  fry: fried, during, if fried
  mix: 3
  bake: 25-30
  stand: 5
en:
  title: "{veg+protein.sg} gratin"
  blanch: "Cook {the boiled} in boiling salted water for {time}, until almost tender. Drain very well."
  brown: "Heat {the oil} in a large frying pan. Fry {the meaty} for {time}, until browned and cooked through."
  fry: "[{!meaty}Heat {the oil} in a large frying pan. ]Add {the fried} and fry for {time}, until soft and any liquid has gone."
  mix: "Whisk {the sauce+binder} with {salt+pepper+aromatic+spice}. [{!meaty+fried}Grease an ovenproof dish with {the oil} and fill with {the veg+protein}//Spread {the veg+protein+base} in an ovenproof dish]. Pour the mixture over and top with {the topping}."
  bake: "Bake for {time}, until golden, bubbling and tender all the way through."
  stand: "Leave to stand for {time} before serving."
  tips: "If the top browns too fast, cover it loosely with foil."
  serve: "With a crisp green salad."
es:
  title: "Gratinado de {veg}[ con {protein}]"
  blanch: "Cuece {el boiled} {time} en agua hirviendo con sal, hasta que {boiled=esté} casi {boiled=tierno}. Escurre muy bien."
  brown: "Calienta {el oil} en una sartén grande. Saltea {el meaty} {time}, hasta que {meaty=esté dorado} y bien {meaty=hecho}."
  fry: "[{!meaty}Calienta {el oil} en una sartén grande. ]Añade {el fried} y saltea {time}, hasta que {fried=esté tierno} y no quede líquido."
  mix: "Bate {el sauce+binder} con {salt+pepper+aromatic+spice}. [{!meaty+fried}Engrasa una fuente de horno con {el oil} y reparte {el veg+protein}//Reparte {el veg+protein+base} en una fuente de horno]. Vierte la mezcla encima y cubre con {el topping}."
  bake: "Hornea {time}, hasta que esté dorado, burbujee y el interior esté tierno."
  stand: "Deja reposar {time} antes de servir."
  tips: "Si se dora demasiado rápido, cubre con papel de aluminio."
  serve: "Con una ensalada verde."
pt:
  title: "Gratinado de {veg.sg}[ com {protein.sg}]"
  blanch: "Cozinhe {o boiled} por {time} em água fervente com sal, até {boiled=ficar} quase {boiled=macio}. Escorra muito bem."
  brown: "Aqueça {o oil} em uma frigideira grande. Frite {o meaty} por {time}, até dourar e cozinhar por dentro."
  fry: "[{!meaty}Aqueça {o oil} em uma frigideira grande. ]Junte {o fried} e refogue por {time}, até amaciar e secar."
  mix: "Bata {o sauce+binder} com {salt+pepper+aromatic+spice}. [{!meaty+fried}Unte um refratário com {o oil} e distribua {o veg+protein}//Distribua {o veg+protein+base} em um refratário]. Regue com a mistura e cubra com {o topping}."
  bake: "Asse por {time}, até dourar, borbulhar e ficar macio por dentro."
  stand: "Deixe descansar por {time} antes de servir."
  tips: "Se dourar depressa demais, cubra com papel-alumínio."
  serve: "Com uma salada verde."
fr:
  title: "Gratin {de veg}[ {au protein}]"
  blanch: "Faites cuire {le boiled} {time} à l'eau bouillante salée, jusqu'à ce {boiled=qu'il soit} presque {boiled=tendre}. Égouttez soigneusement."
  brown: "Faites chauffer {le oil} dans une grande poêle. Faites-y revenir {le meaty} {time}, jusqu'à ce {meaty=qu'il soit doré} et {meaty=cuit} à cœur."
  fry: "[{!meaty}Faites chauffer {le oil} dans une grande poêle. ]Ajoutez {le fried} et faites revenir {time}, jusqu'à ce {fried=qu'il soit fondant}, sans jus dans la poêle."
  mix: "Fouettez {le sauce+binder} avec {du salt+pepper+aromatic+spice}. [{!meaty+fried}Graissez un plat à gratin avec {le oil} et disposez-y {le veg+protein}//Disposez {le veg+protein+base} dans un plat à gratin]. Nappez du mélange et couvrez {de topping}."
  bake: "Enfournez {time}, jusqu'à ce que le gratin soit doré, bouillonnant et fondant à cœur."
  stand: "Laissez reposer {time} avant de servir."
  tips: "Si le dessus colore trop vite, couvrez-le de papier d'aluminium."
  serve: "Avec une salade verte."
de:
  title: "{veg~gratin}[ mit {protein}]"
  blanch: "{Den boiled} in kochendem Salzwasser {time} vorgaren und sehr gut abtropfen lassen."
  brown: "{Den oil} in einer großen Pfanne erhitzen. {Den meaty} darin {time} goldbraun braten und durchgaren."
  fry: "[{!meaty}{Den oil} in einer großen Pfanne erhitzen. ]{Den fried} zugeben und {time} weich braten, austretende Flüssigkeit verdampfen lassen."
  mix: "{Den sauce+binder} glatt rühren und mit {salt+pepper+aromatic+spice} würzen. [{!meaty+fried}Eine Auflaufform mit {dem oil} fetten und {den veg+protein} einschichten//{Den veg+protein+base} in eine Auflaufform schichten]. Den Guss darübergeben und {den topping} darauf verteilen."
  bake: "{time} backen, bis die Oberfläche goldbraun und alles weich ist."
  stand: "Vor dem Servieren {time} ruhen lassen."
  tips: "Bräunt die Oberfläche zu schnell, locker mit Alufolie abdecken."
  serve: "Dazu passt ein grüner Salat."
it:
  title: "Gratin di {veg}[ con {protein}]"
  blanch: "Sbollentate {il boiled} per {time} in acqua salata, finché {boiled=è} quasi {boiled=tenero}. Scolate molto bene."
  brown: "Scaldate {il oil} in una padella ampia. Rosolate {il meaty} per {time}, finché {meaty=è dorato} e ben {meaty=cotto}."
  fry: "[{!meaty}Scaldate {il oil} in una padella ampia. ]Unite {il fried} e cuocete per {time}, finché {fried=è tenero} e ben {fried=asciutto}."
  mix: "Sbattete {il sauce+binder} con {salt+pepper+aromatic+spice}. [{!meaty+fried}Ungete una pirofila con {il oil} e disponetevi {il veg+protein}//Disponete {il veg+protein+base} in una pirofila]. Versate sopra il composto e coprite con {il topping}."
  bake: "Infornate per {time}, finché la superficie è dorata e l'interno è tenero."
  stand: "Fate riposare per {time} prima di servire."
  tips: "Se la superficie scurisce troppo in fretta, coprite con un foglio di alluminio."
  serve: "Con un'insalata verde."
pt-PT:
  title: "Gratinado de {veg}[ com {protein.sg}]"
