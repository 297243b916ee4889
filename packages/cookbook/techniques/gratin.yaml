family: gratin
serves: 4
prep: 3
apart:
  - [cream, starch]
  - [cooking-cream, starch]
  - [white-sauce, starch]
  - [thick, starch]
  - [white-sauce, egg]
  - [thin, water]
  - [sea, pumpkin]
  - [sea, sweet-potato]
  - [sea, brussels-sprout]
  - [sea, belgian-endive]
  - [cassava, boiled]
  - [strong, sea]
  - [strong, tuna]
  - [strong, chorizo]
  - [strong, ground-meat]
  - [strong, frankfurter]
  - [sea, swede]
  - [sea, turnip]
  - [sea, parsnip]
  - [sea, cabbage]
  - [sea, eggplant]
  - [tuna, swede]
  - [tuna, turnip]
  - [tuna, parsnip]
  - [tuna, pumpkin]
  - [tuna, brussels-sprout]
  - [tuna, belgian-endive]
  - [mixed-herbs, thyme]
  - [thick, water]
  - [thin, thinner]
  - [light, fried]
  - [medley, boiled]
  - [medley, quick]
  - [medley, leafy]
  - [medley, zucchini]
  - [medley, eggplant]
  - [medley, mushroom]
  - [medley, boiled-potato]
  - [eggplant, belgian-endive]
  - [eggplant, brussels-sprout]
  - [eggplant, swede]
  - [eggplant, turnip]
  - [eggplant, parsnip]
  - [eggplant, celeriac]
  - [eggplant, kohlrabi]
  - [eggplant, asparagus]
  - [eggplant, white-asparagus]
  - [eggplant, cabbage]
  - [feta, salmon]
  - [feta, smoked-haddock]
  - [protein, vegan-cheese]
  - [white-sauce, thinner]
  - [medley, chanterelle]
palettes: [french, italian, german, british, nordic, spanish, portuguese, american, argentine, brazilian]
items:
  salt: to-taste
  pepper: to-taste
slots:
  veg:
    pick: 1-2
    role: core
    from:
      potato: 1000 g, peeled-sliced, 8 min, as boiled
      new-potato: 1000 g, sliced, 6 min, as boiled
      andean-yellow-potato: 1000 g, sliced, 4 min, as boiled
      cauliflower: 900 g, florets, 5 min, as boiled
      broccoli: 800 g, florets, as quick
      broccolini: 700 g, bite-size, as quick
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
      cabbage: 750 g, shredded, as quick
      chard: 750 g, shredded, as leafy
      asparagus: 700 g, bite-size, as quick
      white-asparagus: 800 g, peeled, 8 min, as boiled
      green-bean: 700 g, trimmed, 6 min, as boiled
      cassava: 800 g, peeled-chunks, 22 min, as boiled
      mixed-vegetables: 750 g, as medley
      zucchini: 900 g, sliced, 10 min, as fried
      eggplant: 600 g, diced, 12 min, as fried
      mushroom: 600 g, sliced, 10 min, as fried
      chanterelle: 500 g, cleaned, 8 min, as fried
      spinach: 800 g, washed, as leafy
      boiled-potato: 900 g, sliced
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
      evaporated-milk: 400 ml, as thin
      white-sauce: 400 ml
      creme-fraiche: 250 g, as thick
      sour-cream: 250 g, as thick
      cream-cheese: 200 g, as thick
      requeijao: 200 g, as thick
      milk: 400 ml, as thin
  binder:
    pick: 1
    role: minor
    from:
      water: 4 tbsp, as splash
      thinner: water 120 ml
      egg: 3
      flour: 3 tbsp, as starch
      cornstarch: 1.5 tbsp, as starch
  topping:
    pick: 1
    from:
      cheese: 150 g, grated
      mozzarella: 150 g, grated
      parmesan: 80 g, grated
      hard-cheese: 80 g, grated
      goat-cheese: 150 g, crumbled, as strong
      feta: 150 g, crumbled
      blue-cheese: 120 g, crumbled, as strong
      reblochon: 200 g, sliced, as strong
      brie: 200 g, sliced, as strong
      vegan-cheese: 150 g, grated
      breadcrumbs: 50 g
  base:
    pick: 0-1
    role: minor
    from:
      onion: 1, sliced-thin, 5 min, as fried
  # Only frying vegetables takes more than a spoonful.
  oil:
    pick: 1
    role: minor
    from:
      light: olive-oil or oil or butter 1 tbsp
      olive-oil: or oil 2 tbsp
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
  scald: 3 + 5, during, if quick medley
  wilt: 2 + 5, during, if leafy
  brown: meaty, during, if meaty
  fry: fried, during, by-load, if fried
  thicken: 3, if starch
  mix: 3
  bake: 25-30
  stand: 5
en:
  title: "{veg+protein.sg} gratin"
  blanch: "Cook {the boiled} in boiling salted water for {time}, until almost tender[, adding {the quick} for the last three minutes]. Drain very well."
  scald: "[{!boiled}Blanch {the quick+medley} in plenty of boiling salted water for {time}. Drain very well.]"
  wilt: "Blanch {the leafy} [{?boiled+quick}separately in//in plenty of] boiling salted water for {time}. Drain, leave to cool a little and squeeze dry."
  brown: "Heat {the oil} in a frying pan. Fry {the meaty} for {time}, until browned and cooked through.[{?fried} Lift out, leaving the fat in the pan.]"
  fry: "[{!meaty}Heat {the oil} in a frying pan and fry {the fried}//Fry {the fried} in the same pan] over a [{?zucchini+mushroom+chanterelle}fairly high//medium] heat for {time}, until soft.[{?zucchini+mushroom+chanterelle} Let all the liquid cook away.]"
  thicken: "Whisk {the starch} into {the sauce} in a saucepan, off the heat. Bring to a simmer and cook for {time}, whisking, until thickened. Season with {salt+pepper+aromatic+spice}."
  mix: "[{!starch}[{?thinner}Whisk {the binder} into {the sauce} until smooth and pourable,//Whisk {the sauce} with [a splash of {splash}//{the binder}]] and season with {salt+pepper+aromatic+spice}. ][{!meaty+fried}Grease an ovenproof dish with {the oil} and spread {the veg+protein} in it//Spread {the veg+protein+base} in an ovenproof dish]. Pour the sauce over and top with {the topping}.[{?breadcrumbs} Drizzle with a little oil.]"
  bake: "Bake for {time}, until golden, [{?egg}set//bubbling] and tender all the way through."
  stand: "Leave to stand for {time} before serving."
  tips: "If the top browns too fast, cover it loosely with foil."
  serve: "[{?protein}With a crisp green salad.//As a side dish, or as a light meal with a green salad.]"
es:
  title: "Gratinado de {veg}[ con {protein}]"
  blanch: "Cuece {el boiled} en agua hirviendo con sal durante {time}, hasta que {boiled=esté} casi {boiled=tierno}[; cuando falten tres minutos, añade {el quick}]. [{?quick}Escurre todo//{boiled=Escúrrelo}] muy bien."
  scald: "[{!boiled}Escalda {el quick+medley} durante {time} en abundante agua hirviendo con sal y {quick+medley=escúrrelo} muy bien.]"
  wilt: "Escalda {el leafy} durante {time} en [{?boiled+quick}otra olla con//abundante] agua hirviendo con sal. {leafy=Escúrrelo}, {leafy=déjalo} enfriar un poco y {leafy=apriétalo} bien con las manos para eliminar el agua."
  brown: "Calienta {el oil} en una sartén y saltea {el meaty} durante {time}, hasta que {meaty=esté dorado} y bien {meaty=hecho}.[{?fried} {meaty=Pásalo} a un plato y deja la grasa en la sartén.]"
  fry: "[{!meaty}Calienta {el oil} en una sartén y saltea//En esa misma grasa, saltea] {el fried} durante {time}[{?zucchini+mushroom+chanterelle} a fuego vivo], hasta que {fried=esté tierno}[{?zucchini+mushroom+chanterelle} y no quede líquido]."
  thicken: "En una cacerola, disuelve en frío {el starch} en {el sauce}. Lleva la mezcla a ebullición y cocínala {time} sin dejar de batir, hasta que espese. Sazónala con {el salt+pepper+aromatic+spice}."
  mix: "[{!starch}Bate {el sauce} con [un chorrito de {splash}//{el binder}] y sazona la mezcla con {el salt+pepper+aromatic+spice}. ][{!meaty+fried}Engrasa una fuente de horno con {el oil} y reparte en ella {el veg+protein}//Reparte {el veg+protein+base} en una fuente de horno]. Vierte la salsa por encima y cubre todo con {el topping}.[{?breadcrumbs} Termina con un hilo de aceite.]"
  bake: "Hornea {time}, hasta que la salsa [{?egg}cuaje//burbujee] y el gratinado esté dorado por encima y tierno por dentro."
  stand: "Deja reposar el gratinado {time} antes de servirlo."
  tips: "Si el gratinado se dora demasiado rápido, cúbrelo con papel de aluminio."
  serve: "[{?protein}Con una ensalada verde.//Como guarnición o como plato ligero, con una ensalada verde.]"
pt:
  title: "Gratinado de {veg.sg}[ com {protein.sg}]"
  blanch: "Cozinhe {o boiled} em água fervente com sal por {time}, até {boiled=ficar} quase {boiled=macio}[, juntando {o quick} nos últimos três minutos]. Escorra muito bem."
  scald: "[{!boiled}Afervente {o quick+medley} em bastante água com sal por {time}. Escorra muito bem.]"
  wilt: "[{?boiled+quick}Em outra panela, ]afervente {o leafy} em bastante água com sal por {time}. Escorra, deixe amornar e {leafy=esprema-o} bem."
  brown: "Aqueça {o oil} em uma frigideira e frite {o meaty} por {time}, até {meaty=ficar dourado}[{?ground-meat+boneless-chicken+sausage} e {meaty=cozido} por dentro].[{?fried} {meaty=retire-o}, deixando a gordura na frigideira.]"
  fry: "[{!meaty}Aqueça {o oil} em uma frigideira e refogue//Na mesma frigideira, refogue] {o fried}[{?zucchini+mushroom+chanterelle} em fogo alto] por {time}, até {fried=ficar macio}[{?zucchini+mushroom+chanterelle} e o líquido evaporar]."
  thicken: "Em uma panela, ainda fora do fogo, dissolva {o starch} {no sauce}. Leve ao fogo e, quando ferver, cozinhe por {time}, mexendo sempre, até o molho engrossar. Tempere com {salt+pepper+aromatic+spice}."
  mix: "[{!starch}Misture bem {o sauce} com [um pouco de {splash}//{o binder}] e tempere com {salt+pepper+aromatic+spice}. ][{!meaty+fried}Unte um refratário com {o oil} e disponha nele {o veg+protein}//Disponha {o veg+protein+base} em um refratário]. Regue com o molho e cubra com {o topping}.[{?breadcrumbs} Finalize com um fio de azeite.]"
  bake: "Asse por {time}, até o gratinado ficar dourado por cima e macio por dentro, com o molho [{?egg}já firme//borbulhando]."
  stand: "Deixe descansar por {time} antes de servir."
  tips: "Se o gratinado dourar rápido demais, cubra-o com papel-alumínio."
  serve: "[{?protein}Com uma salada verde.//Como acompanhamento ou como refeição leve, com uma salada verde.]"
fr:
  title: "Gratin {de veg}[ {au protein}]"
  blanch: "Faites cuire {le boiled} {time} à l'eau bouillante salée, jusqu'à ce {boiled=qu'il soit} presque {boiled=tendre}[, en ajoutant {le quick} trois minutes avant la fin]. {boiled+quick=Égouttez-le} soigneusement."
  scald: "[{!boiled}Faites blanchir {le quick+medley} {time} dans une casserole d'eau bouillante salée, puis {quick+medley=égouttez-le} soigneusement.]"
  wilt: "Plongez {le leafy} {time} dans une[{?boiled+quick} autre] casserole d'eau bouillante salée. {leafy=Égouttez-le}, {leafy=laissez-le} tiédir, puis {leafy=pressez-le} bien pour en extraire l'eau."
  brown: "Dans une poêle, faites revenir {le meaty} {time} dans {le oil}, jusqu'à ce {meaty=qu'il soit doré} et {meaty=cuit} à cœur.[{?fried} {meaty=Réservez-le} en laissant le gras dans la poêle.]"
  fry: "[{!meaty}Chauffez {le oil} dans une poêle et faites-y revenir//Dans la même poêle, faites revenir] {le fried} {time}[{?zucchini+mushroom+chanterelle} à feu assez vif], jusqu'à ce {fried=qu'il soit tendre}[{?zucchini+mushroom+chanterelle} et que {fried|son|leur} eau se soit évaporée]."
  thicken: "Dans une casserole, délayez à froid {le starch} dans {le sauce}. Portez à frémissement et laissez épaissir {time} en fouettant. [Ajoutez {le aromatic+spice}, puis assaisonnez//Assaisonnez] {de salt+pepper}."
  mix: "[{!starch}[{?egg}Battez {le binder} avec {le sauce}//Délayez {le sauce} avec [un filet {de splash}//{le binder}]][, ajoutez {le aromatic+spice}], puis assaisonnez {de salt+pepper}. ][{!meaty+fried}Graissez un plat à gratin avec {le oil} et disposez-y {le veg+protein}//Disposez {le veg+protein+base} dans un plat à gratin]. Versez la sauce par-dessus et recouvrez {de topping}.[{?breadcrumbs} Arrosez d'un filet d'huile.]"
  bake: "Faites cuire {time} au four, jusqu'à ce que le gratin soit bien doré, [{?egg}pris//bouillonnant] et fondant à cœur."
  stand: "Laissez reposer {time} avant de servir."
  tips: "Si le dessus colore trop vite, couvrez-le de papier d'aluminium."
  serve: "[{?protein}Avec une salade verte.//En accompagnement, ou avec une salade verte pour un repas léger.]"
de:
  title: "{veg~gratin}[ mit {protein}]"
  blanch: "{Den boiled} in kochendem Salzwasser {time} vorgaren[ und {den quick} in den letzten drei Minuten mitkochen]. Abgießen und sehr gut abtropfen lassen."
  scald: "[{!boiled}{Den quick+medley} in reichlich kochendem Salzwasser {time} blanchieren. Abgießen und sehr gut abtropfen lassen.]"
  wilt: "[{?boiled+quick}In einem zweiten Topf//In einem großen Topf reichlich] Salzwasser aufkochen und {den leafy} darin {time} blanchieren. Abgießen, etwas abkühlen lassen und gut ausdrücken."
  brown: "{Den oil} in einer Pfanne erhitzen. {Den meaty} darin {time} braten, bis {meaty|er|sie|es|sie} goldbraun und gar {meaty=ist/sind}.[{?fried} Herausnehmen, das Bratfett aber in der Pfanne lassen.]"
  fry: "[{!meaty}{Den oil} in einer Pfanne erhitzen. ]{Den fried} [{?meaty}im Bratfett//darin] {time} weich dünsten.[{?zucchini+mushroom+chanterelle} Die austretende Flüssigkeit bei starker Hitze verdampfen lassen.]"
  thicken: "{Den starch} in einem Topf mit {dem sauce} glatt rühren, dann erst auf den Herd stellen. Unter Rühren aufkochen und {time} köcheln lassen, bis die Sauce eindickt. Mit {salt+pepper+aromatic+spice} würzen."
  mix: "[{!starch}{Den sauce} mit [einem Schuss {splash}//{dem binder}] verrühren und mit {salt+pepper+aromatic+spice} würzen. ][{!meaty+fried}Eine Auflaufform mit {dem oil} einfetten. {Den veg+protein} hineinschichten//{Den veg+protein+base} in eine Auflaufform schichten]. [{?starch}Die Sauce//Den Guss] darübergießen und {den topping} darauf verteilen.[{?breadcrumbs} Mit etwas Öl beträufeln.]"
  bake: "Das Gratin {time} backen, bis es goldbraun[{?egg}, der Guss gestockt] und das Gemüse weich ist."
  stand: "Vor dem Servieren {time} ruhen lassen."
  tips: "Falls die Oberfläche zu schnell bräunt, die Form locker mit Alufolie abdecken."
  serve: "[{?protein}Dazu passt ein grüner Salat.//Passt als Beilage oder mit grünem Salat als leichtes Hauptgericht.]"
de-CH:
  bake: "Den Gratin {time} backen, bis er goldbraun[{?egg}, der Guss gestockt] und das Gemüse weich ist."
it:
  title: "Gratin di {veg}[ con {protein}]"
  blanch: "Lessate {il boiled} in acqua bollente salata per {time}, finché {boiled=sarà} quasi {boiled=tenero}[; negli ultimi tre minuti unite anche {il quick}]. {boiled+quick=Scolatelo} molto bene."
  scald: "[{!boiled}Sbollentate {il quick+medley} per {time} in abbondante acqua salata, poi {quick+medley=scolatelo} molto bene.]"
  wilt: "Scottate {il leafy} per {time} in [{?boiled+quick}un'altra pentola di//abbondante] acqua bollente salata. {leafy=Scolatelo}, {leafy=lasciatelo} intiepidire e {leafy=strizzatelo} bene."
  brown: "Scaldate {il oil} in una padella e rosolate {il meaty} per {time}, finché {meaty=sarà dorato e ben cotto}.[{?fried} {meaty=Trasferitelo} in un piatto, lasciando il grasso in padella.]"
  fry: "[{!meaty}Scaldate {il oil} in una padella e cuocete//Nella stessa padella cuocete] {il fried} per {time}[{?zucchini+mushroom+chanterelle} a fuoco vivace], finché {fried=sarà tenero}[{?zucchini+mushroom+chanterelle} e l'acqua di vegetazione sarà evaporata]."
  thicken: "In un pentolino stemperate a freddo {il starch} con {il sauce}. Portate a bollore e fate addensare la salsa per {time}, mescolando con la frusta. Insaporitela con {salt+pepper+aromatic+spice}."
  mix: "[{!starch}In una ciotola [{?egg}sbattete//mescolate] {il sauce} con [un goccio d'{splash}//{il binder}] e insaporite con {salt+pepper+aromatic+spice}. ][{!meaty+fried}Ungete una pirofila con {il oil} e disponetevi {il veg+protein}//Disponete {il veg+protein+base} in una pirofila]. Coprite con [{?starch}la salsa//il composto preparato] e distribuite in superficie {il topping}.[{?breadcrumbs} Completate con un filo d'olio.]"
  bake: "Infornate per {time}, finché il gratin sarà dorato in superficie[{?egg}, ben rappreso] e tenero all'interno."
  stand: "Lasciatelo riposare per {time} prima di servirlo."
  tips: "Se la superficie scurisce troppo in fretta, copritela con un foglio di alluminio."
  serve: "[{?protein}Con un'insalata verde.//Come contorno, oppure come piatto leggero insieme a un'insalata verde.]"
pt-PT:
  title: "Gratinado de {veg}[ com {protein.sg}]"
  blanch: "Coza {o boiled} em água fervente com sal por {time}, até {boiled=ficar} quase {boiled=tenro}[, juntando {o quick} nos últimos três minutos]. Escorra muito bem."
  scald: "[{!boiled}Escalde {o quick+medley} em bastante água a ferver com sal por {time}. Escorra muito bem.]"
  wilt: "[{?boiled+quick}Noutro tacho, ]escalde {o leafy} em bastante água a ferver com sal por {time}. Escorra, deixe amornar e {leafy=esprema-o} bem."
  brown: "Aqueça {o oil} em uma frigideira e frite {o meaty} por {time}, até {meaty=ficar dourado}[{?ground-meat+boneless-chicken+sausage} e {meaty=cozinhado} por dentro].[{?fried} {meaty=retire-o}, deixando a gordura na frigideira.]"
  fry: "[{!meaty}Aqueça {o oil} em uma frigideira e refogue//Na mesma frigideira, refogue] {o fried}[{?zucchini+mushroom+chanterelle} em fogo alto] por {time}, até {fried=amolecer}[{?zucchini+mushroom+chanterelle} e o líquido evaporar]."
  thicken: "Num tacho, ainda fora do fogo, dissolva {o starch} {no sauce}. Leve ao fogo e, quando ferver, cozinhe por {time}, mexendo sempre, até o molho engrossar. Tempere com {salt+pepper+aromatic+spice}."
  bake: "Asse por {time}, até o gratinado ficar dourado por cima e tenro por dentro, com o molho [{?egg}já firme//a borbulhar]."
  tips: "Se o gratinado dourar demasiado depressa, cubra-o com papel-alumínio."
