family: fish
serves: 4
prep: 2
needs: [protein]
apart:
  - [root, boiled]
  - [leafy, leafy]
  - [rich, acid]
  - [rich, mint]
  - [rich, mackerel]
  - [rich, fresh-sardine]
  - [rich, herring]
  - [rich, tuna-steak]
  - [shell, flour]
  - [meaty, flour]
  - [shell, mustard]
  - [shell, turnip]
  - [shell, brussels-sprout]
  - [asparagus, pumpkin]
  - [asparagus, cabbage]
  - [asparagus, napa-cabbage]
  - [asparagus, eggplant]
  - [garlic, garlic-powder]
  - [chilli, chilli-flakes]
  - [rich, butter]
  - [mixed-vegetables, hard]
  - [mixed-vegetables, quick]
  - [mixed-vegetables, leafy]
  - [mixed-vegetables, mushroom]
  - [mixed-vegetables, bell-pepper]
  - [mixed-vegetables, zucchini]
  - [mixed-vegetables, cabbage]
  - [mixed-vegetables, napa-cabbage]
  - [mixed-vegetables, leek]
  - [mixed-vegetables, fennel]
  - [mixed-vegetables, eggplant]
  - [mixed-vegetables, poblano]
  - [pumpkin, potato]
  - [pumpkin, new-potato]
  - [pumpkin, andean-yellow-potato]
  - [pumpkin, turnip]
  - [rich, squid]
  - [protein, sesame-seed]
  - [whole, basil]
  - [mustard, lime-juice]
  - [paprika, cajun-seasoning]
  - [paprika, smoked-paprika]
  - [cajun-seasoning, garlic-powder]
  - [mixed-herbs, oregano]
  - [mixed-herbs, thyme]
  - [fresh-sardine, vermouth]
  - [mustard, cumin]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, levantine, maghreb, mexican, andean, caribbean, west-african]
items:
  oil: olive-oil or oil 3 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  protein:
    pick: 1
    role: core
    from:
      white-fish: 600 g, 3 min, as fillet
      salmon: 600 g, 4 min, as fillet
      monkfish: 600 g, sliced-thick, 3 min, as meaty
      red-mullet: 600 g, 2 min, as fillet
      skate: 800 g, 5 min, as fillet
      salt-cod: 600 g, desalted, 4 min, as salted
      trout: 1200 g, cleaned, 6 min, as whole
      whole-fish: 1200 g, cleaned, 6 min, as whole
      mackerel: 1000 g, cleaned, 5 min, as whole
      fresh-sardine: 800 g, cleaned, 3 min, as whole
      herring: 800 g, cleaned, 3 min, as whole
      tuna-steak: 600 g, 2 min, as meaty
      shrimp: 600 g, deveined, 4 min, as shell
      scallop: 500 g, 2 min, as meaty
      squid: 700 g, cleaned, strips, 3 min, as shell
      seafood-mix: 600 g, thawed, 5 min, as shell
  veg:
    pick: 0-2
    use: [saute-side]
  base:
    pick: 0-1
    role: minor
    from:
      onion: 1, sliced, 7 min, as tender
  flour:
    pick: 0-1
    role: minor
    from:
      flour: 3 tbsp
      gluten-free-flour: 3 tbsp
      rice-flour: 3 tbsp
      cornmeal: 3 tbsp
  aromatic:
    pick: 0-2
    seasoning: true
    usually: 1
    from:
      garlic: 2 clove, chopped-fine
      chilli: 1, seeded-chopped
  spice:
    pick: 0-2
    seasoning: true
    from:
      paprika: 1 tsp
      smoked-paprika: 0.5 tsp
      cajun-seasoning: 1 tsp
      oregano: 1 tsp, dried
      thyme: 1 tsp, leaves
      cumin: 0.5 tsp
      garlic-powder: 0.5 tsp
      mixed-herbs: 0.5 tsp
      chilli-flakes: 0.25 tsp
  wine:
    pick: 0-1
    role: minor
    from:
      white-wine: 100 ml
      vermouth: 100 ml
  rich:
    pick: 0-1
    role: minor
    from:
      cream: 150 ml
      cooking-cream: 150 ml
      creme-fraiche: 120 g
  tang:
    pick: 0-1
    role: minor
    from:
      butter: 30 g
      caper: 1 tbsp, drained
      mustard: 2 tsp
  acid:
    pick: 0-1
    role: minor
    usually: 1
    use: [saute-citrus]
  herb:
    pick: 0-1
    seasoning: true
    usually: 1
    use: [soft-herbs]
steps:
  parboil: root + 5, if root
  blanch: hard + 3, if hard
  crisp: 12, by-load, if root boiled
  soften: tender, by-load, if tender
  toss: 4, by-load, if hard
  last: quick, by-load, if quick
  wilt: leafy, by-load, if leafy
  season: 1
  fry: protein + protein, if fillet salted whole meaty
  turn: protein, if shell
  sauce: 2, if wine rich tang aromatic
  plate: 1
en:
  aka: ["pan-fried", "seared", "fried"]
  title: "Pan-fried {protein}[ with {veg}//{?rich} in a creamy sauce// with {base.pl}// with {aromatic}]"
  parboil: "Bring a pan of salted water to the boil and cook {the root} for {time}, until almost tender.[{?hard} Lift out with a slotted spoon and leave to steam dry.// Drain and leave to steam dry.]"
  blanch: "Cook {the hard} in [{?root}the same water//boiling salted water] until almost tender, about {time}. Drain well."
  crisp: "Heat half of {the oil} in a non-stick frying pan. Fry {the root+boiled} over a medium-high heat, turning only now and then, until browned at the edges, about {time}.[{!tender+hard+quick+leafy} Season with {salt+pepper}, transfer to a dish and keep warm.]"
  soften: "[{!root+boiled}Heat half of {the oil} in a non-stick frying pan. ]Add {the tender} and fry over a medium heat, stirring often, until tender, about {time}. Add a splash of water if anything sticks.[{!hard+quick+leafy} Season with {salt+pepper}, transfer to a dish and keep warm.]"
  toss: "[{!root+boiled+tender}Heat half of {the oil} in a non-stick frying pan. ]Add {the hard} and fry for about {time}, turning now and then, until tender and lightly browned.[{!quick+leafy} Season with {salt+pepper}, transfer to a dish and keep warm.]"
  last: "[{!root+boiled+tender+hard}Heat half of {the oil} in a non-stick frying pan. ]Add {the quick} and cook over a medium heat for {time}, stirring now and then[{?asparagus+pea}, until just tender].[{!leafy} Season with {salt+pepper}, transfer to a dish and keep warm.]"
  wilt: "[{!root+boiled+tender+hard+quick}Heat half of {the oil} in a non-stick frying pan. ]Add {the leafy} a handful at a time, letting each handful wilt, and cook until tender, about {time} in all. Add a splash of water if the pan is dry, and let any liquid cook off. Season with {salt+pepper}, transfer to a dish and keep warm."
  season: "Pat {the protein} dry and season with [{?salted}{pepper+spice}//{salt+pepper+spice}].[ Dust with {the flour} and shake off the excess.]"
  fry: "[{?veg+base}Wipe out the pan and heat the rest of {the oil}. //Heat {the oil} in a non-stick frying pan. ]Fry {the protein} over a medium-high heat for about {time} on each side, until golden and [{?meaty}just cooked through//easy to flake]. Transfer to a warm plate."
  turn: "[{?veg+base}Wipe out the pan and heat the rest of {the oil}. //Heat {the oil} in a non-stick frying pan. ]Fry {the protein} over a high heat for about {time}, turning often, until lightly golden and just cooked through. Transfer to a warm plate."
  sauce: "[Lower the heat and fry {the aromatic} for a minute. ]Pour [{the wine}//a good splash of water] into the pan and simmer for {time}, scraping up the browned bits.[ Stir in {the rich+tang}[{?rich} and simmer gently until the sauce coats a spoon].]"
  plate: "Spoon [{?rich+wine}the sauce//{?tang+aromatic}the pan juices//a little of {the oil} from the pan] over {the protein}[ and finish with {the acid+herb}].[ Serve with {the veg+base}.][{?salted}{!veg+base} Taste before adding any {salt}.]"
  tips: ["{!acid+rich}A squeeze of {lemon.sg} at the table brightens the whole dish.", "{!shell}Dry the fish well and let the pan get properly hot, so that nothing sticks. Turn each piece only once.", "{?fillet+shell}{!seafood-mix}If using frozen {protein}, thaw completely in the fridge first."]
  serve: "[{?root+boiled}With a green salad.//{?veg}With rice or {bread}.//With rice or {bread}, and a green salad.]"
es:
  aka: ["a la plancha", "a la sartén"]
  title: "{protein} [{?rich+wine}a la sartén//a la plancha][ con {veg}//{?rich} con salsa cremosa// con {base.sg}// con {aromatic.sg}]"
  parboil: "Cuece {el root} en agua hirviendo con sal durante {time}, hasta que {root=esté} casi {root=tierno}.[{?hard} {root=Sácalo} con una espumadera y {root=déjalo} escurrir.// {root=Escúrrelo} bien.]"
  blanch: "Cuece {el hard} en [{?root}la misma agua//agua hirviendo con sal] unos {time}, hasta que {hard=esté} casi {hard=tierno}, y {hard=escúrrelo} bien."
  crisp: "Calienta la mitad {del oil} en una sartén antiadherente y saltea {el root+boiled} a fuego medio-alto unos {time}, removiendo solo de vez en cuando, hasta que {root+boiled=esté dorado}.[{!tender+hard+quick+leafy} Sazona con {salt+pepper}, pasa la guarnición a una fuente y mantenla caliente.]"
  soften: "[{!root+boiled}Calienta la mitad {del oil} en una sartén antiadherente y saltea {el tender}//Añade {el tender} y {tender=saltéalo}] a fuego medio unos {time}, removiendo a menudo, hasta que {tender=esté tierno}. Si {tender=se pega/pegan}, echa un chorrito de agua.[{!hard+quick+leafy} Sazona con {salt+pepper}, pasa la guarnición a una fuente y mantenla caliente.]"
  toss: "[{!root+boiled+tender}Calienta la mitad {del oil} en una sartén antiadherente y saltea {el hard}//Incorpora {el hard} y {hard=saltéalo}] unos {time}, removiendo de vez en cuando, hasta que {hard=esté tierno} y {hard=empiece} a dorarse.[{!quick+leafy} Sazona con {salt+pepper}, pasa la guarnición a una fuente y mantenla caliente.]"
  last: "[{!root+boiled+tender+hard}Calienta la mitad {del oil} en una sartén antiadherente y cocina {el quick}//Agrega {el quick} y {quick=cocínalo}] a fuego medio durante {time}, removiendo de vez en cuando[{?asparagus+pea}, hasta que {quick=esté tierno}].[{!leafy} Sazona con {salt+pepper}, pasa la guarnición a una fuente y mantenla caliente.]"
  wilt: "[{!root+boiled+tender+hard+quick}Calienta la mitad {del oil} en una sartén antiadherente. ]Ve agregando {el leafy} poco a poco, a medida que {leafy=pierda/pierdan} volumen, con un chorrito de agua si la sartén está seca. {leafy=Cocínalo} unos {time} en total, hasta que {leafy=esté tierno} y no quede líquido. Sazona con {salt+pepper}, pasa la guarnición a una fuente y mantenla caliente."
  season: "Seca {el protein} con papel de cocina y {protein=sazónalo} con [{?salted}{pepper+spice}//{salt+pepper+spice}].[ {protein=Pásalo} por {el flour} y sacude el exceso.]"
  fry: "[{?veg+base}Limpia la sartén con papel de cocina y calienta el resto {del oil}. //Calienta {el oil} en una sartén antiadherente. ]Cocina {el protein} a fuego medio-alto, aproximadamente {time} por cada lado, hasta que {protein=esté dorado} y [{?meaty}en su punto//su carne se separe fácilmente con un tenedor]. {protein=Pásalo} a un plato caliente."
  turn: "[{?veg+base}Limpia la sartén con papel de cocina y calienta el resto {del oil}. //Calienta {el oil} en una sartén antiadherente. ]Cocina {el protein} a fuego fuerte unos {time}, {protein=dándole/dándoles} la vuelta a menudo, hasta que {protein=esté dorado} y en su punto. {protein=Pásalo} a un plato caliente."
  sauce: "[Baja el fuego y rehoga {el aromatic} durante un minuto en la misma sartén. ]Vierte [{el wine}//un buen chorro de agua][{!aromatic} en la sartén] y deja que hierva durante {time}, raspando bien el fondo.[ Incorpora {el rich+tang}[{?rich} y cocina a fuego suave hasta que la salsa espese un poco// y mezcla bien].]"
  plate: "Riega {el protein} con [{?rich+wine}la salsa//{?tang+aromatic}los jugos de la sartén//un poco {del oil} de la sartén][ y añade por encima {el acid+herb}].[ {protein=Sírvelo} con {el veg+base}.][{?salted}{!veg+base} {protein=Pruébalo} antes de añadir {salt}.]"
  tips: ["{!acid+rich}Unas gotas de {lemon.sg} al servir realzan el sabor.", "{!shell}Para que {el protein} no {protein=se pegue/peguen}, {protein=sécalo} bien, espera a que la sartén esté muy caliente y {protein=dale/dales} la vuelta una sola vez.", "{?fillet+shell}{!seafood-mix}Si usas {protein} {protein=congelado}, {protein=descongélalo} antes por completo en la nevera."]
  serve: "[{?root+boiled}Con una ensalada verde.//{?veg}Con arroz o {bread}.//Con una ensalada verde y un poco de arroz o {bread}.]"
pt:
  aka: ["na frigideira", "grelhado", "grelhada"]
  title: "{protein} na frigideira[ com {veg}//{?rich} com molho cremoso// com {base.sg}// com {aromatic.sg}]"
  parboil: "Cozinhe {o root} em água fervente com sal por {time}, até {root=ficar} quase {root=macio}.[{?hard} {root=Retire-o} com uma escumadeira e deixe escorrer.// Escorra bem.]"
  blanch: "Cozinhe {o hard} [{?root}na mesma água//em água fervente com sal] por cerca de {time}, até {hard=ficar} quase {hard=macio}. Escorra bem."
  crisp: "Aqueça metade {do oil} em uma frigideira antiaderente. Frite {o root+boiled} em fogo médio-alto por cerca de {time}, mexendo só de vez em quando, até {root+boiled=dourar}.[{!tender+hard+quick+leafy} Tempere com {salt+pepper}, passe para uma travessa e cubra para não esfriar.]"
  soften: "[{!root+boiled}Aqueça metade {do oil} em uma frigideira antiaderente. ]Junte {o tender} e refogue em fogo médio por cerca de {time}, mexendo com frequência, até {tender=ficar macio}. Se começar a grudar, pingue um pouco de água.[{!hard+quick+leafy} Tempere com {salt+pepper}, passe para uma travessa e cubra para não esfriar.]"
  toss: "[{!root+boiled+tender}Aqueça metade {do oil} em uma frigideira antiaderente. ]Acrescente {o hard} e refogue por cerca de {time}, mexendo de vez em quando, até {hard=ficar macio} e levemente {hard=dourado}.[{!quick+leafy} Tempere com {salt+pepper}, passe para uma travessa e cubra para não esfriar.]"
  last: "[{!root+boiled+tender+hard}Aqueça metade {do oil} em uma frigideira antiaderente. ]Adicione {o quick} e cozinhe em fogo médio por {time}, mexendo de vez em quando[{?asparagus+pea}, até {quick=ficar macio}].[{!leafy} Tempere com {salt+pepper}, passe para uma travessa e cubra para não esfriar.]"
  wilt: "[{!root+boiled+tender+hard+quick}Aqueça metade {do oil} em uma frigideira antiaderente. ]Adicione {o leafy} aos poucos, à medida que {leafy=for/forem} murchando, e pingue um pouco de água se a frigideira estiver seca. Cozinhe por cerca de {time} no total, até {leafy=ficar macio} e o líquido evaporar. Tempere com {salt+pepper}, passe para uma travessa e cubra para não esfriar."
  season: "Seque {o protein} com papel-toalha e {protein=tempere-o} com [{?salted}{pepper+spice}//{salt+pepper+spice}].[ {protein=Passe-o} {no flour} e sacuda o excesso.]"
  fry: "[{?veg+base}Limpe a frigideira com papel-toalha e aqueça o restante {do oil}. //Aqueça {o oil} em uma frigideira antiaderente. ]Frite {o protein} em fogo médio-alto por cerca de {time} de cada lado, até [{?meaty}{protein=dourar} por fora e {protein=ficar} no ponto//{protein=dourar} e a carne se soltar facilmente em lascas]. {protein=Passe-o} para um prato aquecido."
  turn: "[{?veg+base}Limpe a frigideira com papel-toalha e aqueça o restante {do oil}. //Aqueça {o oil} em uma frigideira antiaderente. ]Frite {o protein} em fogo alto por cerca de {time}, mexendo com frequência, até {protein=ficar} no ponto e levemente {protein=dourado}. {protein=Passe-o} para um prato aquecido."
  sauce: "[Abaixe o fogo e, na mesma frigideira, refogue {o aromatic} por um minuto. Acrescente [{o wine}//um pouco de água]//Despeje [{o wine}//um pouco de água] na frigideira] e deixe reduzir por {time}, raspando o fundo.[ Junte {o rich+tang}[{?rich} e cozinhe em fogo baixo até o molho encorpar// e misture bem].]"
  plate: "Regue {o protein} com [{?rich+wine+tang+aromatic}o molho//um pouco {do oil}] da frigideira[ e finalize com {o acid+herb}].[ Sirva com {o veg+base}.][{?salted}{!veg+base} Prove antes de acrescentar {salt}.]"
  tips: ["{!acid+rich}Umas gotas de {lemon.sg} na hora de servir realçam o sabor.", "{!shell}Use a frigideira bem quente e seque bem {o protein}, para que não {protein=grude/grudem}. {protein=Vire-o} uma única vez.", "{?fillet+shell}{!seafood-mix}Se usar {protein} {protein=congelado}, {protein=deixe-o} descongelar por completo na geladeira antes de começar."]
  serve: "Com arroz ou {bread} e uma salada verde."
fr:
  aka: ["poêlé", "poêlée", "à la poêle"]
  title: "{protein} {protein=poêlé}[ {au veg}//{?rich} à la crème// {au base.pl}// {au aromatic}]"
  parboil: "Faites cuire {le root} {time} à l'eau bouillante salée, jusqu'à ce {root=qu'il soit} presque {root=tendre}.[{?hard} Retirez-{root|le|la|les|les} à l'aide d'une écumoire et laissez-{root|le|la|les|les} égoutter.// Égouttez-{root|le|la|les|les} bien.]"
  blanch: "[{?root}Dans la même eau, faites cuire {le hard}//Faites cuire {le hard} à l'eau bouillante salée] pendant environ {time}, jusqu'à ce {hard=qu'il soit} presque {hard=tendre}, puis égouttez-{hard|le|la|les|les} bien."
  crisp: "Faites chauffer la moitié {du oil} dans une poêle antiadhésive. Faites-y sauter {le root+boiled} environ {time} à feu assez vif, sans trop remuer, jusqu'à ce {root+boiled=qu'il soit doré}.[{!tender+hard+quick+leafy} Assaisonnez {de salt+pepper}, puis réservez au chaud dans un plat.]"
  soften: "[{!root+boiled}Faites chauffer la moitié {du oil} dans une poêle antiadhésive. ]Ajoutez {le tender}, puis faites-{tender|le|la|les|les} revenir environ {time} à feu moyen, en remuant souvent, jusqu'à ce {tender=qu'il soit tendre}. Versez un filet d'eau si le fond de la poêle commence à attacher.[{!hard+quick+leafy} Assaisonnez {de salt+pepper}, puis réservez au chaud dans un plat.]"
  toss: "[{!root+boiled+tender}Faites chauffer la moitié {du oil} dans une poêle antiadhésive. ]Ajoutez {le hard} et faites-{hard|le|la|les|les} sauter environ {time}, en remuant de temps en temps, jusqu'à ce {hard=qu'il soit tendre} et légèrement {hard=doré}.[{!quick+leafy} Assaisonnez {de salt+pepper}, puis réservez au chaud dans un plat.]"
  last: "[{!root+boiled+tender+hard}Faites chauffer la moitié {du oil} dans une poêle antiadhésive. ]Ajoutez {le quick}, puis laissez cuire {time} à feu moyen, en remuant de temps en temps[{?asparagus+pea}, jusqu'à ce {quick=qu'il soit tendre}].[{!leafy} Assaisonnez {de salt+pepper}, puis réservez au chaud dans un plat.]"
  wilt: "[{!root+boiled+tender+hard+quick}Faites chauffer la moitié {du oil} dans une poêle antiadhésive. ]Ajoutez {le leafy} poignée par poignée, avec un filet d'eau si la poêle est sèche. Laissez-{leafy|le|la|les|les} cuire environ {time} en tout, jusqu'à ce {leafy=qu'il soit tendre} et que le liquide se soit évaporé. Assaisonnez {de salt+pepper}, puis réservez au chaud dans un plat."
  season: "Épongez {le protein} avec du papier absorbant, puis assaisonnez-{protein|le|la|les|les} [{?salted}{de pepper+spice}//{de salt+pepper+spice}].[ Passez-{protein|le|la|les|les} dans {le flour} et tapotez-{protein|le|la|les|les} pour retirer l'excédent.]"
  fry: "[{?veg+base}Essuyez la poêle et faites-y chauffer le reste {du oil}. //Faites chauffer {le oil} dans une poêle antiadhésive. ]Saisissez {le protein} à feu assez vif, environ {time} par face, jusqu'à ce {protein=qu'il soit doré} et [{?meaty}tout juste {protein=cuit}//que la chair se détache facilement]. Réservez-{protein|le|la|les|les} sur une assiette chaude."
  turn: "[{?veg+base}Essuyez la poêle et faites-y chauffer le reste {du oil}. //Faites chauffer {le oil} dans une poêle antiadhésive. ]Déposez-y {le protein} et faites-{protein|le|la|les|les} cuire environ {time} à feu vif, en {protein|le|la|les|les} retournant souvent, jusqu'à ce {protein=qu'il soit doré} et tout juste {protein=cuit}. Réservez-{protein|le|la|les|les} sur une assiette chaude."
  sauce: "[Baissez le feu et faites revenir {le aromatic} une minute dans la même poêle. ]Déglacez[{!aromatic} la poêle] avec [{le wine}//un peu d'eau], puis laissez réduire {time} en grattant les sucs.[ Incorporez {le rich+tang}[{?rich}, puis laissez frémir jusqu'à ce que la sauce nappe la cuillère].]"
  plate: "Au moment de servir, arrosez {le protein} [{?rich+wine}de sauce//{?tang+aromatic}du jus de cuisson//d'un peu {de oil} de cuisson][, puis ajoutez {le acid+herb}].[ Disposez {le veg+base} à côté.][{?salted}{!veg+base} Goûtez avant d'ajouter {du salt}.]"
  tips: ["{!acid+rich}Un filet de jus {de lemon.sg} au moment de servir relève le plat.", "{!shell}Pour éviter que {le protein} {protein|n'attache|n'attache|n'attachent|n'attachent}, séchez-{protein|le|la|les|les} soigneusement, déposez-{protein|le|la|les|les} dans une poêle bien chaude et ne {protein|le|la|les|les} retournez qu'une fois.", "{?fillet+shell}{!seafood-mix}Si vous utilisez {du protein} {protein=surgelé}, faites-{protein|le|la|les|les} d'abord décongeler au réfrigérateur."]
  serve: "[{?root+boiled}Avec une salade verte.//{?veg}Avec du riz ou {du bread}.//Avec du riz ou {du bread}, et une salade verte.]"
de:
  aka: ["gebraten", "aus der Pfanne"]
  title: "{protein|Gebratener|Gebratene|Gebratenes|Gebratene} {protein}[ mit {veg}//{?rich} mit cremiger Sauce// mit {base.pl}// mit {aromatic}]"
  parboil: "{Den root} in kochendem Salzwasser {time} vorgaren.[{?hard} Mit einem Schaumlöffel herausheben und ausdampfen lassen.// Abgießen und ausdampfen lassen.]"
  blanch: "{Den hard} [{?root}im selben Wasser//in kochendem Salzwasser] etwa {time} bissfest garen und gut abtropfen lassen."
  crisp: "Die Hälfte {vom oil} in einer beschichteten Pfanne erhitzen. {Den root+boiled} bei kräftiger Hitze etwa {time} braten und dabei nur ab und zu wenden, damit sich eine Kruste bildet.[{!tender+hard+quick+leafy} Mit {salt+pepper} würzen, herausnehmen und warm halten.]"
  soften: "[{!root+boiled}Die Hälfte {vom oil} in einer beschichteten Pfanne erhitzen. ]{Den tender} hineingeben und bei mittlerer Hitze etwa {time} unter häufigem Wenden braten. Falls etwas ansetzt, einen Schuss Wasser angießen.[{!hard+quick+leafy} Mit {salt+pepper} würzen, herausnehmen und warm halten.]"
  toss: "[{!root+boiled+tender}Die Hälfte {vom oil} in einer beschichteten Pfanne erhitzen. ]{Den hard} [{!root+boiled+tender}hineingeben//in die Pfanne geben] und unter gelegentlichem Wenden etwa {time} braten, bis {hard|er|sie|es|sie} gar und leicht gebräunt {hard=ist/sind}.[{!quick+leafy} Mit {salt+pepper} würzen, herausnehmen und warm halten.]"
  last: "[{!root+boiled+tender+hard}Die Hälfte {vom oil} in einer beschichteten Pfanne erhitzen. ]{Den quick} [{!root+boiled+tender+hard}hineingeben//in die Pfanne geben] und bei mittlerer Hitze unter gelegentlichem Rühren {time}[{?asparagus+pea} bissfest] dünsten.[{!leafy} Mit {salt+pepper} würzen, herausnehmen und warm halten.]"
  wilt: "[{!root+boiled+tender+hard+quick}Die Hälfte {vom oil} in einer beschichteten Pfanne erhitzen. ]{Den leafy} nach und nach [{!root+boiled+tender+hard+quick}hineingeben//in die Pfanne geben], zusammenfallen lassen und insgesamt etwa {time} dünsten. Bei Bedarf einen Schuss Wasser angießen und die Flüssigkeit zum Schluss verdampfen lassen. Mit {salt+pepper} würzen, herausnehmen und warm halten."
  season: "{Den protein} trocken tupfen und mit [{?salted}{pepper+spice}//{salt+pepper+spice}] würzen.[ Dann {im flour} wenden und den Überschuss abklopfen.]"
  fry: "[{?veg+base}Die Pfanne auswischen und den Rest {vom oil} darin erhitzen. //{Den oil} in einer beschichteten Pfanne erhitzen. ]{Den protein} bei kräftiger Hitze pro Seite etwa {time} goldbraun braten, bis [{?meaty}{protein|er|sie|es|sie} gerade gar {protein=ist/sind}//sich das Fleisch mit einer Gabel leicht zerteilen lässt]. Auf einen warmen Teller legen."
  turn: "[{?veg+base}Die Pfanne auswischen und den Rest {vom oil} darin erhitzen. //{Den oil} in einer beschichteten Pfanne erhitzen. ]{Den protein} bei starker Hitze etwa {time} unter häufigem Wenden braten, bis {protein|er|sie|es|sie} leicht gebräunt und gerade gar {protein=ist/sind}. Auf einen warmen Teller legen."
  sauce: "[Die Hitze reduzieren und {den aromatic} in derselben Pfanne eine Minute andünsten. ]Den Bratensatz mit [{dem wine}//einem guten Schuss Wasser] ablöschen und die Flüssigkeit unter Rühren {time} einkochen lassen.[ {Den rich+tang} einrühren[{?rich} und sanft köcheln lassen, bis die Sauce sämig ist].]"
  plate: "{Den protein} mit [{?rich+wine}der Sauce übergießen//{?tang+aromatic}dem Sud aus der Pfanne beträufeln//etwas Bratfett beträufeln][ und mit {dem veg+base} anrichten].[{?acid} Zum Schluss {den acid+herb} darübergeben.// Zum Schluss mit {herb} bestreuen.][{?salted}{!veg+base} Erst probieren und nur bei Bedarf mit {salt} nachwürzen.]"
  tips: ["{!acid+rich}Ein Spritzer {lemon.sg} kurz vor dem Servieren sorgt für Frische.", "{!shell}Damit der Fisch nicht anhaftet, sollte er gut trocken getupft und die Pfanne richtig heiß sein. Am besten nur einmal wenden.", "{?fillet+shell}{!seafood-mix}Tiefkühlware vorher im Kühlschrank vollständig auftauen lassen."]
  serve: "[{?root+boiled}Dazu passt ein grüner Salat.//{?veg}Dazu passt Reis oder {bread}.//Dazu Reis oder {bread} und einen grünen Salat reichen.]"
it:
  aka: ["in padella", "alla piastra"]
  title: "{protein} in padella[ con {veg}//{?rich} con salsa cremosa// con {base.pl}// con {aromatic}]"
  parboil: "Lessate {il root} in acqua bollente salata per {time}, finché {root=è} quasi {root=tenero}[{?hard}, poi {root=prelevatelo} con una schiumarola e {root=lasciatelo} asciugare//, poi {root=scolatelo} bene]."
  blanch: "Lessate {il hard} [{?root}nella stessa acqua//in acqua bollente salata] per circa {time}, finché {hard=è} quasi {hard=tenero}, poi {hard=scolatelo} bene."
  crisp: "Scaldate metà {del oil} in una padella antiaderente. Rosolate {il root+boiled} a fuoco vivace per circa {time}, mescolando solo ogni tanto, finché {root+boiled=è dorato}.[{!tender+hard+quick+leafy} Regolate di {salt+pepper}, poi trasferite il contorno in un piatto e tenetelo in caldo.]"
  soften: "[{!root+boiled}Scaldate metà {del oil} in una padella antiaderente. ]Unite {il tender} e {tender=cuocetelo} a fuoco medio per circa {time}, mescolando spesso, finché {tender=è tenero}. Se {tender=tende/tendono} ad attaccarsi, bagnate con un goccio d'acqua.[{!hard+quick+leafy} Regolate di {salt+pepper}, poi trasferite il contorno in un piatto e tenetelo in caldo.]"
  toss: "[{!root+boiled+tender}Scaldate metà {del oil} in una padella antiaderente. ]Unite {il hard} e {hard=fatelo} saltare per circa {time}, mescolando ogni tanto, finché {hard=è tenero} e leggermente {hard=dorato}.[{!quick+leafy} Regolate di {salt+pepper}, poi trasferite il contorno in un piatto e tenetelo in caldo.]"
  last: "[{!root+boiled+tender+hard}Scaldate metà {del oil} in una padella antiaderente. ]Aggiungete {il quick} e cuocete a fuoco medio per {time}, mescolando ogni tanto[{?asparagus+pea}, finché {quick=è tenero}].[{!leafy} Regolate di {salt+pepper}, poi trasferite il contorno in un piatto e tenetelo in caldo.]"
  wilt: "[{!root+boiled+tender+hard+quick}Scaldate metà {del oil} in una padella antiaderente. ][{?quick}Unite anche//Aggiungete] {il leafy} una manciata alla volta e {leafy=fatelo} appassire, bagnando con un goccio d'acqua se la padella è asciutta. Cuocete per circa {time} in tutto, finché {leafy=è tenero} e il liquido è evaporato. Regolate di {salt+pepper}, poi trasferite il contorno in un piatto e tenetelo in caldo."
  season: "Tamponate {il protein} con carta da cucina e {protein=insaporitelo} con [{?salted}{pepper+spice}//{salt+pepper+spice}].[ {protein=Passatelo} {nel flour}, eliminando l'eccesso.]"
  fry: "[{?veg+base}Pulite la padella e scaldatevi il resto {del oil}. //Scaldate {il oil} in una padella antiaderente. ]Cuocete {il protein} a fuoco vivace per circa {time} per lato, finché {protein=è dorato} e [{?meaty}{protein=cotto} al punto giusto//la polpa si sfalda facilmente]. {protein=Trasferitelo} su un piatto caldo."
  turn: "[{?veg+base}Pulite la padella e scaldatevi il resto {del oil}. //Scaldate {il oil} in una padella antiaderente. ]Rosolate {il protein} a fuoco alto per circa {time}, {protein=girandolo} spesso, finché {protein=è dorato} e {protein=cotto} al punto giusto. {protein=Trasferitelo} su un piatto caldo."
  sauce: "[Abbassate la fiamma e, nella stessa padella, fate soffriggere {il aromatic} per un minuto. Bagnate con //Versate nella stessa padella ][{il wine}//un po' d'acqua] e fate restringere per {time}, staccando il fondo di cottura con un cucchiaio di legno.[ Incorporate {il rich+tang}[{?rich} e fate sobbollire finché la salsa vela il cucchiaio].]"
  plate: "Irrorate {il protein} con [{?rich+wine}la salsa//{?tang+aromatic}il fondo di cottura//un po' {del oil} di cottura][ e completate con {il acid+herb}].[{?veg} Servite con il contorno.// Servite con {il base}.][{?salted}{!veg+base} Assaggiate prima di aggiungere {salt}.]"
  tips: ["{!acid+rich}Qualche goccia di {lemon.sg} al momento di servire ravviva il sapore.", "{!shell}Per evitare che il pesce si attacchi, asciugatelo con cura, scaldate bene la padella e giratelo una volta sola.", "{?fillet+shell}{!seafood-mix}Se usate {protein} {protein=surgelato}, {protein=fatelo} prima scongelare del tutto in frigorifero."]
  serve: "[{?root+boiled}Con un'insalata verde.//{?veg}Con del riso o qualche fetta di {bread}.//Con un'insalata verde e del riso, oppure qualche fetta di {bread}.]"
pt-PT:
  title: "{protein} na frigideira[ com {veg}//{?rich} com molho cremoso// com {base.sg}// com {aromatic.sg}]"
  serve: "[{?root+boiled}Com uma salada verde.//{?veg}Com arroz ou {bread}.//Com arroz ou {bread} e uma salada verde.]"
  parboil: "Coza {o root} em água a ferver com sal durante {time}, até {root=ficar} quase {root=tenro}.[{?hard} {root=Retire-o} com uma escumadeira e deixe escorrer.// Escorra bem.]"
  blanch: "Coza {o hard} [{?root}na mesma água//em água a ferver com sal] durante cerca de {time}, até {hard=ficar} quase {hard=tenro}. Escorra bem."
  crisp: "Aqueça metade {do oil} numa frigideira antiaderente. Salteie {o root+boiled} em lume médio-forte durante cerca de {time}, mexendo só de vez em quando, até {root+boiled=dourar}.[{!tender+hard+quick+leafy} Tempere com {salt+pepper}, passe para uma travessa e tape para não arrefecer.]"
  soften: "[{!root+boiled}Aqueça metade {do oil} numa frigideira antiaderente. ]Junte {o tender} e salteie em lume médio durante cerca de {time}, mexendo com frequência, até {tender=ficar macio}. Se começar a pegar ao fundo, deite um pouco de água.[{!hard+quick+leafy} Tempere com {salt+pepper}, passe para uma travessa e tape para não arrefecer.]"
  toss: "[{!root+boiled+tender}Aqueça metade {do oil} numa frigideira antiaderente. ]Acrescente {o hard} e salteie durante cerca de {time}, mexendo de vez em quando, até {hard=ficar macio} e ligeiramente {hard=dourado}.[{!quick+leafy} Tempere com {salt+pepper}, passe para uma travessa e tape para não arrefecer.]"
  last: "[{!root+boiled+tender+hard}Aqueça metade {do oil} numa frigideira antiaderente. ]Adicione {o quick} e deixe cozinhar em lume médio durante {time}, mexendo de vez em quando[{?asparagus+pea}, até {quick=ficar tenro}].[{!leafy} Tempere com {salt+pepper}, passe para uma travessa e tape para não arrefecer.]"
  wilt: "[{!root+boiled+tender+hard+quick}Aqueça metade {do oil} numa frigideira antiaderente. ]Adicione {o leafy} aos poucos, à medida que {leafy=for/forem} murchando, e deite um pouco de água se a frigideira estiver seca. Deixe cozinhar durante cerca de {time} no total, até {leafy=ficar macio} e o líquido evaporar. Tempere com {salt+pepper}, passe para uma travessa e tape para não arrefecer."
  season: "Seque {o protein} com papel de cozinha e {protein=tempere-o} com [{?salted}{pepper+spice}//{salt+pepper+spice}].[ {protein=Passe-o} {pelo flour} e sacuda o excesso.]"
  turn: "[{?veg+base}Limpe a frigideira com papel de cozinha e aqueça o resto {do oil}. //Aqueça {o oil} numa frigideira antiaderente. ]Salteie {o protein} em lume forte durante cerca de {time}, mexendo com frequência, até {protein=ficar} no ponto e ligeiramente {protein=dourado}. {protein=Passe-o} para um prato aquecido."
  sauce: "[Baixe o lume e, na mesma frigideira, refogue {o aromatic} durante um minuto. Acrescente [{o wine}//um pouco de água]//Deite [{o wine}//um pouco de água] na frigideira] e deixe reduzir durante {time}, raspando o fundo.[ Junte {o rich+tang}[{?rich} e deixe cozinhar em lume brando até o molho engrossar// e misture bem].]"
es-MX:
  serve: "Con arroz y tortillas calientes."
