family: saute
serves: 4
prep: 2
needs: [protein]
apart:
  - [root, boiled]
  - [leafy, leafy]
  - [rich, acid]
  - [rich, orange-juice]
  - [rich, balsamic-vinegar]
  - [rich, honey]
  - [rich, mint]
  - [rich, pork-belly]
  - [rich, alheira]
  - [rich, merguez]
  - [rich, fresh-chorizo]
  - [orchard, pink]
  - [orchard, quick]
  - [orchard, eggplant]
  - [orchard, zucchini]
  - [orchard, bell-pepper]
  - [orchard, broccoli]
  - [orchard, asparagus]
  - [orchard, poblano]
  - [orchard, artichoke]
  - [orchard, pak-choi]
  - [orchard, caper]
  - [links, acid]
  - [links, spice]
  - [links, caper]
  - [cured, acid]
  - [cured, spice]
  - [cured, caper]
  - [mellow, acid]
  - [mellow, caper]
  - [dash, acid]
  - [dash, caper]
  - [orange-juice, pink]
  - [orange-juice, links]
  - [orange-juice, small]
  - [orange-juice, liver]
  - [honey, pink]
  - [alheira, wine]
  - [alheira, tang]
  - [asparagus, pumpkin]
  - [asparagus, cabbage]
  - [asparagus, napa-cabbage]
  - [asparagus, eggplant]
  - [garlic, garlic-powder]
  - [rich, butter]
  - [rich, herb-butter]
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
  - [links, aromatic]
  - [cured, aromatic]
  - [pink, basil]
  - [pink, dill]
  - [pink, turmeric]
  - [pink, ground-ginger]
  - [lamb-chop, rich]
  - [lamb-chop, spring-onion]
  - [lamb-chop, lime-juice]
  - [lamb-fillet, rich]
  - [lamb-fillet, spring-onion]
  - [lamb-fillet, lime-juice]
  - [mustard, lime-juice]
  - [protein, nutmeg]
  - [protein, sesame-seed]
  - [paprika, cajun-seasoning]
  - [paprika, smoked-paprika]
  - [paprika, taco-seasoning]
  - [garlic-powder, cajun-seasoning]
  - [onion, onion-powder]
  - [thyme, mixed-herbs]
  - [thyme, herbes-de-provence]
  - [mixed-herbs, herbes-de-provence]
  - [rich, smoked-sausage]
  - [links, basil]
  - [cured, basil]
  - [cabbage, basil]
  - [napa-cabbage, basil]
  - [orchard, basil]
  - [orchard, cauliflower]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, levantine, maghreb, mexican, andean, caribbean, west-african]
items:
  oil: olive-oil or oil 2 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  protein:
    pick: 1
    role: core
    from:
      chicken-breast: 600 g, pounded, 4 min, as white
      chicken-thigh: 600 g, 7 min, as white
      pork-chop: 4, 5 min, as white
      pork-loin: 600 g, sliced, 4 min, as white
      pork-neck: 600 g, sliced, 5 min, as white
      pork-tenderloin: 600 g, sliced-thick, 4 min, as white
      pork-escalope: 600 g, pounded, 3 min, as white
      veal-escalope: 600 g, pounded, 3 min, as white
      veal-chop: 4, 6 min, as white
      pork-belly: 600 g, sliced, 6 min, as white
      liver: 500 g, sliced, 3 min, as white
      chicken-liver: 500 g, trimmed, 8 min, as small
      chicken-heart: 500 g, trimmed, 12 min, as small
      beef-steak: 700 g, 3 min, as pink
      beef-fillet: 700 g, sliced-thick, 3 min, as pink
      picanha: 700 g, sliced-thick, 4 min, as pink
      thin-beef-steak: 600 g, 1 min, as pink
      t-bone-steak: 1000 g, 4 min, as pink
      lamb-chop: 8, 3 min, as pink
      lamb-fillet: 600 g, 4 min, as pink
      sausage: 600 g, 15 min, as links
      merguez: 600 g, 12 min, as links
      fresh-chorizo: 600 g, 15 min, as links
      boudin-blanc: 600 g, 12 min, as links
      alheira: 4, 10 min, as links
      smoked-sausage: 500 g, halved-lengthwise, 3 min, as cured
      gammon: 600 g, sliced, 4 min, as cured
      smoked-pork-loin: 600 g, sliced, 4 min, as cured
  veg:
    pick: 0-2
    use: [saute-side]
    from:
      apple: 2, cored, wedges, as orchard
      pear: 2, cored, wedges, as orchard
  base:
    pick: 0-1
    role: minor
    from:
      onion: 1, sliced, 7 min, as tender
  aromatic:
    pick: 0-1
    seasoning: true
    usually: 1
    from:
      garlic: 2 clove, chopped-fine
  spice: { pick: 0-2, seasoning: true, use: [spices] }
  wine:
    pick: 0-1
    role: minor
    from:
      white-wine: 120 ml
      marsala: 120 ml, as mellow
      sherry: 120 ml, as mellow
      madeira: 120 ml, as mellow
      port: 120 ml, as mellow
      red-wine: 120 ml, as mellow
      cider: 120 ml, as mellow
      beer: 120 ml, as mellow
      stock: 120 ml
      orange-juice: 120 ml, as mellow
      brandy: 3 tbsp, as dash
      balsamic-vinegar: 2 tbsp, as dash
  rich:
    pick: 0-1
    role: minor
    from:
      cream: 150 ml
      cooking-cream: 150 ml
      creme-fraiche: 120 g
      sour-cream: 120 g
  tang:
    pick: 0-1
    role: minor
    from:
      mustard: 1 tbsp
      green-peppercorn: 1 tbsp, drained
      caper: 1 tbsp, drained
      butter: 25 g
      herb-butter: 25 g
      honey: 1 tbsp
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
  acid: { pick: 0-1, seasoning: true, use: [saute-citrus] }
steps:
  parboil: root + 5, if root
  blanch: hard + 3, if hard
  crisp: 12, by-load, if root boiled
  soften: tender, by-load, if tender
  toss: 4, by-load, if hard orchard
  last: quick, by-load, if quick
  wilt: leafy, by-load, if leafy
  season: 1, if white pink small
  fry: protein + protein, if white pink cured
  turn: protein, if links small
  sauce: 2-3, if wine rich tang aromatic
  plate: 3
en:
  aka: ["pan-fried", "seared", "steak", "chop"]
  title: "Pan-fried {protein}[ with {veg}//{?rich} in a creamy sauce// with {base.pl}// with {aromatic}]"
  parboil: "Bring a pan of salted water to the boil and cook {the root} for {time}, until almost tender.[{?hard} Lift out with a slotted spoon and leave to steam dry.// Drain and leave to steam dry.]"
  blanch: "Cook {the hard} in [{?root}the same water//boiling salted water] until almost tender, about {time}. Drain well."
  crisp: "Heat half of {the oil} in a frying pan. Fry {the root+boiled} over a medium-high heat, turning only now and then, until browned at the edges, about {time}. Add a little more {oil} if the pan looks dry.[{!tender+hard+orchard+quick+leafy} Season with {salt+pepper}, transfer to a dish and keep warm.]"
  soften: "[{!root+boiled}Heat half of {the oil} in a frying pan. ]Add {the tender} and fry over a medium heat, stirring often, until tender, about {time}. Add a splash of water if anything sticks.[{!hard+orchard+quick+leafy} Season with {salt+pepper}, transfer to a dish and keep warm.]"
  toss: "[{!root+boiled+tender}Heat half of {the oil} in a frying pan. ]Add {the hard+orchard} and fry for about {time}, turning now and then, until tender and lightly browned.[{!quick+leafy} Season with {salt+pepper}, transfer to a dish and keep warm.]"
  last: "[{!root+boiled+tender+hard+orchard}Heat half of {the oil} in a frying pan. ]Add {the quick} and cook over a medium heat for {time}, stirring now and then[{?asparagus+pea}, until just tender].[{!leafy} Season with {salt+pepper}, transfer to a dish and keep warm.]"
  wilt: "[{!root+boiled+tender+hard+orchard+quick}Heat half of {the oil} in a frying pan. ]Add {the leafy} a handful at a time, letting each handful wilt, and cook until tender, about {time} in all. Add a splash of water if the pan is dry, and let any liquid cook off. Season with {salt+pepper}, transfer to a dish and keep warm."
  season: "Pat {the protein} dry and season with {salt+pepper+spice}."
  fry: "[{?veg+base}Wipe out the pan and heat the rest of {the oil}. //Heat {the oil} in a frying pan. ]Fry {the protein} [{?cured}over a medium heat//over a medium-high heat] for about {time} on each side, until [{?pink}well browned but still pink inside, or longer if you prefer//golden and cooked through]. Transfer to a warm plate and leave to rest for a few minutes."
  turn: "[{?veg+base}Wipe out the pan and heat the rest of {the oil}. //Heat {the oil} in a frying pan. ]Fry {the protein} over a medium heat for about {time}, turning often, until golden and cooked through. Transfer to a warm plate."
  sauce: "Spoon off any excess fat. [Lower the heat and fry {the aromatic} for a minute. ][{?dash}Off the heat, pour in {the dash} and a good splash of water, then simmer//Pour [{the wine}//a good splash of water] into the pan and simmer] for {time}, scraping up the browned bits.[ Stir in {the rich+tang}[{?sour-cream} and warm through without letting the sauce boil//{?rich} and simmer gently until the sauce coats a spoon].]"
  plate: "[{?links+cured}{!wine+rich+tang+aromatic}Serve {the protein} hot[, with {the veg+base}].[ Scatter with {the herb}.]//Spoon the [{?rich+wine}sauce//{?wine+rich+tang+aromatic}pan juices//resting juices] over {the protein}[ and finish with {the acid+herb}].[ Serve with {the veg+base}.]][{?links+cured}{!veg+base} Taste before adding any {salt+pepper}.]"
  tips: ["{?white+pink}{!aromatic+spice+wine+rich+tang}For more flavour, add a little crushed {garlic} to the pan for the last minute.", "{?white+pink}{!single}Leave space between the pieces and don't move them until a crust forms. Cook in batches if needed."]
  serve: "[{?root+boiled}With a green salad.//{?sausage+boudin-blanc+cured+orchard}With {mashed-potato} or {bread}.//{?veg}With rice or {bread}.//With rice or {bread}, and a green salad.]"
es:
  aka: ["a la plancha", "a la sartén", "filete", "bistec"]
  title: "{protein} [{?rich+wine}a la sartén//a la plancha][ con {veg}//{?rich} con salsa cremosa// con {base.sg}// con {aromatic.sg}]"
  parboil: "Cuece {el root} en agua hirviendo con sal durante {time}, hasta que {root=esté} casi {root=tierno}.[{?hard} {root=Sácalo} con una espumadera y {root=déjalo} escurrir.// {root=Escúrrelo} bien.]"
  blanch: "Cuece {el hard} en [{?root}la misma agua//agua hirviendo con sal] unos {time}, hasta que {hard=esté} casi {hard=tierno}, y {hard=escúrrelo} bien."
  crisp: "Calienta la mitad {del oil} en una sartén y saltea {el root+boiled} a fuego medio-alto unos {time}, removiendo solo de vez en cuando, hasta que {root+boiled=esté dorado}. Si la sartén se seca, añade un poco más de {oil}.[{!tender+hard+orchard+quick+leafy} Sazona con {salt+pepper}, pasa la guarnición a una fuente y mantenla caliente.]"
  soften: "[{!root+boiled}Calienta la mitad {del oil} en una sartén y saltea {el tender}//Añade {el tender} y {tender=saltéalo}] a fuego medio unos {time}, removiendo a menudo, hasta que {tender=esté tierno}. Si {tender=se pega/pegan}, echa un chorrito de agua.[{!hard+orchard+quick+leafy} Sazona con {salt+pepper}, pasa la guarnición a una fuente y mantenla caliente.]"
  toss: "[{!root+boiled+tender}Calienta la mitad {del oil} en una sartén y saltea {el hard+orchard}//Incorpora {el hard+orchard} y {hard+orchard=saltéalo}] unos {time}, removiendo de vez en cuando, hasta que {hard+orchard=esté tierno} y {hard+orchard=empiece} a dorarse.[{!quick+leafy} Sazona con {salt+pepper}, pasa la guarnición a una fuente y mantenla caliente.]"
  last: "[{!root+boiled+tender+hard+orchard}Calienta la mitad {del oil} en una sartén y cocina {el quick}//Agrega {el quick} y {quick=cocínalo}] a fuego medio durante {time}, removiendo de vez en cuando[{?asparagus+pea}, hasta que {quick=esté tierno}].[{!leafy} Sazona con {salt+pepper}, pasa la guarnición a una fuente y mantenla caliente.]"
  wilt: "[{!root+boiled+tender+hard+orchard+quick}Calienta la mitad {del oil} en una sartén. ]Ve agregando {el leafy} poco a poco, a medida que {leafy=pierda/pierdan} volumen, con un chorrito de agua si la sartén está seca. {leafy=Cocínalo} unos {time} en total, hasta que {leafy=esté tierno} y no quede líquido. Sazona con {salt+pepper}, pasa la guarnición a una fuente y mantenla caliente."
  season: "Seca {el protein} con papel de cocina y {protein=sazónalo} con {salt+pepper+spice}."
  fry: "[{?veg+base}Limpia la sartén con papel de cocina y calienta el resto {del oil}. //Calienta {el oil} en una sartén. ]Dora {el protein} a fuego [{?cured}medio//medio-alto], aproximadamente {time} por cada lado, hasta que {protein=esté} [{?pink}bien {protein=sellado} por fuera y aún {protein=rosado} por dentro, o más tiempo si lo prefieres//bien {protein=cocinado} por dentro]. {protein=Pásalo} a un plato caliente y {protein=déjalo} reposar unos minutos."
  turn: "[{?veg+base}Limpia la sartén con papel de cocina y calienta el resto {del oil}. //Calienta {el oil} en una sartén. ]Dora {el protein} a fuego medio unos {time}, {protein=dándole/dándoles} la vuelta a menudo, hasta que {protein=esté} bien {protein=cocinado} por dentro. {protein=Pásalo} a un plato caliente."
  sauce: "Retira el exceso de grasa de la sartén. [Baja el fuego y rehoga {el aromatic} durante un minuto. ][{?dash}Fuera del fuego, vierte {el dash} y un buen chorro de agua; vuelve a poner la sartén al fuego y deja hervir//Vierte [{el wine}//un buen chorro de agua] y deja que hierva] durante {time}, raspando bien el fondo.[ Incorpora {el rich+tang}[{?sour-cream} y calienta la salsa sin dejar que hierva//{?rich} y cocina a fuego suave hasta que la salsa espese un poco// y mezcla bien].]"
  plate: "[{?links+cured}{!wine+rich+tang+aromatic}Sirve {el protein} enseguida[, {protein=acompañado} {del veg+base}].[ Esparce {el herb} por encima.]//Riega {el protein} con [{?rich+wine}la salsa//{?wine+rich+tang+aromatic}los jugos de la sartén//el jugo que {protein=haya/hayan} soltado en el plato][ y añade por encima {el acid+herb}].[ {protein=Sírvelo} con {el veg+base}.]][{?links+cured}{!veg+base} {protein=Pruébalo} antes de añadir {salt+pepper}.]"
  tips: ["{?white+pink}{!aromatic+spice+wine+rich+tang}Para darle más sabor, añade un poco de {garlic} a la sartén en el último minuto.", "{?white+pink}{!single}No llenes demasiado la sartén ni muevas la carne hasta que se dore. Si no cabe toda, cocínala por tandas."]
  serve: "[{?root+boiled}Con una ensalada verde.//{?sausage+boudin-blanc+cured+orchard}Con {mashed-potato} o {bread}.//{?veg}Con arroz o {bread}.//Con una ensalada verde y un poco de arroz o {bread}.]"
pt:
  aka: ["na frigideira", "grelhado", "bife", "filé"]
  title: "{protein} na frigideira[ com {veg}//{?rich} com molho cremoso// com {base.sg}// com {aromatic.sg}]"
  parboil: "Cozinhe {o root} em água fervente com sal por {time}, até {root=ficar} quase {root=macio}.[{?hard} {root=Retire-o} com uma escumadeira e deixe escorrer.// Escorra bem.]"
  blanch: "Cozinhe {o hard} [{?root}na mesma água//em água fervente com sal] por cerca de {time}, até {hard=ficar} quase {hard=macio}. Escorra bem."
  crisp: "Aqueça metade {do oil} em uma frigideira. Frite {o root+boiled} em fogo médio-alto por cerca de {time}, mexendo só de vez em quando, até {root+boiled=dourar}. Se a frigideira secar, junte mais um pouco de {oil}.[{!tender+hard+orchard+quick+leafy} Tempere com {salt+pepper}, passe para uma travessa e cubra para não esfriar.]"
  soften: "[{!root+boiled}Aqueça metade {do oil} em uma frigideira. ]Junte {o tender} e refogue em fogo médio por cerca de {time}, mexendo com frequência, até {tender=ficar macio}. Se começar a grudar, pingue um pouco de água.[{!hard+orchard+quick+leafy} Tempere com {salt+pepper}, passe para uma travessa e cubra para não esfriar.]"
  toss: "[{!root+boiled+tender}Aqueça metade {do oil} em uma frigideira. ]Acrescente {o hard+orchard} e refogue por cerca de {time}, mexendo de vez em quando, até {hard+orchard=ficar macio} e levemente {hard+orchard=dourado}.[{!quick+leafy} Tempere com {salt+pepper}, passe para uma travessa e cubra para não esfriar.]"
  last: "[{!root+boiled+tender+hard+orchard}Aqueça metade {do oil} em uma frigideira. ]Adicione {o quick} e cozinhe em fogo médio por {time}, mexendo de vez em quando[{?asparagus+pea}, até {quick=ficar macio}].[{!leafy} Tempere com {salt+pepper}, passe para uma travessa e cubra para não esfriar.]"
  wilt: "[{!root+boiled+tender+hard+orchard+quick}Aqueça metade {do oil} em uma frigideira. ]Adicione {o leafy} aos poucos, à medida que {leafy=for/forem} murchando, e pingue um pouco de água se a frigideira estiver seca. Cozinhe por cerca de {time} no total, até {leafy=ficar macio} e o líquido evaporar. Tempere com {salt+pepper}, passe para uma travessa e cubra para não esfriar."
  season: "Seque {o protein} com papel-toalha e {protein=tempere-o} com {salt+pepper+spice}."
  fry: "[{?veg+base}Limpe a frigideira com papel-toalha e aqueça o restante {do oil}. //Aqueça {o oil} em uma frigideira. ]Frite {o protein} em fogo [{?cured}médio//médio-alto] por cerca de {time} de cada lado, até [{?pink}{protein=dourar} por fora e {protein=ficar} no ponto desejado//{protein=ficar dourado} por fora e bem {protein=cozido} por dentro]. {protein=Passe-o} para um prato aquecido e deixe descansar por alguns minutos."
  turn: "[{?veg+base}Limpe a frigideira com papel-toalha e aqueça o restante {do oil}. //Aqueça {o oil} em uma frigideira. ]Frite {o protein} em fogo médio por cerca de {time}, {protein=virando-o} com frequência, até {protein=ficar dourado} por fora e bem {protein=cozido} por dentro. {protein=Passe-o} para um prato aquecido."
  sauce: "Retire o excesso de gordura da frigideira. [Abaixe o fogo e refogue {o aromatic} por um minuto. ][{?dash}Fora do fogo, acrescente {o dash} e um pouco de água. Leve de novo ao fogo e deixe reduzir//Acrescente [{o wine}//um pouco de água] e deixe reduzir] por {time}, raspando o fundo.[ Junte {o rich+tang}[{?sour-cream} e aqueça o molho sem deixar ferver//{?rich} e cozinhe em fogo baixo até o molho encorpar// e misture bem].]"
  plate: "[{?links+cured}{!wine+rich+tang+aromatic}[Salpique {o protein} com {o herb} e sirva//Sirva {o protein}][ com {o veg+base}// na hora].//Regue {o protein} com [{?wine+rich+tang+aromatic}o molho da frigideira//o caldo que ficou no prato][ e finalize com {o acid+herb}].[ Sirva com {o veg+base}.]][{?links+cured}{!veg+base} Só acrescente {salt+pepper} depois de provar.]"
  tips: ["{?white+pink}{!aromatic+spice+wine+rich+tang}Para dar mais sabor, junte um pouco de {garlic} à frigideira no último minuto.", "{?white+pink}{!single}Deixe espaço entre os pedaços de carne e só os vire quando estiverem bem dourados. Se não couberem todos na frigideira, frite-os em etapas."]
  serve: "Com arroz ou {bread} e uma salada verde."
fr:
  aka: ["poêlé", "à la poêle", "escalope", "pavé"]
  title: "{protein} {protein=poêlé}[ {au veg}//{?rich} à la crème// {au base.pl}// {au aromatic}]"
  parboil: "Faites cuire {le root} {time} à l'eau bouillante salée, jusqu'à ce {root=qu'il soit} presque {root=tendre}.[{?hard} Retirez-{root|le|la|les|les} à l'aide d'une écumoire et laissez-{root|le|la|les|les} égoutter.// Égouttez-{root|le|la|les|les} bien.]"
  blanch: "[{?root}Dans la même eau, faites cuire {le hard}//Faites cuire {le hard} à l'eau bouillante salée] pendant environ {time}, jusqu'à ce {hard=qu'il soit} presque {hard=tendre}, puis égouttez-{hard|le|la|les|les} bien."
  crisp: "Faites chauffer la moitié {du oil} dans une poêle. Faites-y sauter {le root+boiled} environ {time} à feu assez vif, sans trop remuer, jusqu'à ce {root+boiled=qu'il soit doré}. Remettez un peu {de oil} si la poêle est sèche.[{!tender+hard+orchard+quick+leafy} Assaisonnez {de salt+pepper}, puis réservez au chaud dans un plat.]"
  soften: "[{!root+boiled}Faites chauffer la moitié {du oil} dans une poêle. ]Ajoutez {le tender}, puis faites-{tender|le|la|les|les} revenir environ {time} à feu moyen, en remuant souvent, jusqu'à ce {tender=qu'il soit tendre}. Versez un filet d'eau si le fond de la poêle commence à attacher.[{!hard+orchard+quick+leafy} Assaisonnez {de salt+pepper}, puis réservez au chaud dans un plat.]"
  toss: "[{!root+boiled+tender}Faites chauffer la moitié {du oil} dans une poêle. ]Ajoutez {le hard+orchard} et faites-{hard+orchard|le|la|les|les} sauter environ {time}, en remuant de temps en temps, jusqu'à ce {hard+orchard=qu'il soit tendre} et légèrement {hard+orchard=doré}.[{!quick+leafy} Assaisonnez {de salt+pepper}, puis réservez au chaud dans un plat.]"
  last: "[{!root+boiled+tender+hard+orchard}Faites chauffer la moitié {du oil} dans une poêle. ]Ajoutez {le quick}, puis laissez cuire {time} à feu moyen, en remuant de temps en temps[{?asparagus+pea}, jusqu'à ce {quick=qu'il soit tendre}].[{!leafy} Assaisonnez {de salt+pepper}, puis réservez au chaud dans un plat.]"
  wilt: "[{!root+boiled+tender+hard+orchard+quick}Faites chauffer la moitié {du oil} dans une poêle. ]Ajoutez {le leafy} poignée par poignée, avec un filet d'eau si la poêle est sèche. Laissez-{leafy|le|la|les|les} cuire environ {time} en tout, jusqu'à ce {leafy=qu'il soit tendre} et que le liquide se soit évaporé. Assaisonnez {de salt+pepper}, puis réservez au chaud dans un plat."
  season: "Épongez {le protein} avec du papier absorbant, puis assaisonnez-{protein|le|la|les|les} {de salt+pepper+spice}."
  fry: "[{?veg+base}Essuyez la poêle et faites-y chauffer le reste {du oil}. //Faites chauffer {le oil} dans une poêle. ]Saisissez {le protein} à feu [{?cured}moyen//assez vif], environ {time} par face, jusqu'à ce {protein=qu'il soit doré} [{?pink}mais encore {protein=rosé} à cœur (prolongez la cuisson si vous préférez la viande plus cuite)//et {protein=cuit} à cœur]. Laissez-{protein|le|la|les|les} reposer quelques minutes sur une assiette chaude."
  turn: "[{?veg+base}Essuyez la poêle et faites-y chauffer le reste {du oil}. //Faites chauffer {le oil} dans une poêle. ]Déposez-y {le protein} et faites-{protein|le|la|les|les} cuire environ {time} à feu moyen, en {protein|le|la|les|les} retournant souvent, jusqu'à ce {protein=qu'il soit doré} et {protein=cuit} à cœur. Réservez-{protein|le|la|les|les} sur une assiette chaude."
  sauce: "Retirez l'excédent de gras de la poêle. [Baissez le feu et faites revenir {le aromatic} pendant une minute. ][{?dash}Hors du feu, versez {le dash} et un peu d'eau, puis remettez sur le feu et laissez réduire//Déglacez avec [{le wine}//un peu d'eau], puis laissez réduire] {time} en grattant les sucs.[ Incorporez {le rich+tang}[{?sour-cream}, puis réchauffez la sauce sans la faire bouillir//{?rich}, puis laissez frémir jusqu'à ce que la sauce nappe la cuillère].]"
  plate: "[{?links+cured}{!wine+rich+tang+aromatic}Servez {le protein} aussitôt[, avec {le veg+base}].[ Parsemez {de herb}.]//Au moment de servir, arrosez {le protein} [{?rich+wine}de sauce//{?wine+rich+tang+aromatic}du jus de cuisson//du jus recueilli dans l'assiette][, puis ajoutez {le acid+herb}].[ Disposez {le veg+base} à côté.]][{?links+cured}{!veg+base} Goûtez avant d'ajouter {du salt+pepper}.]"
  tips: ["{?white+pink}{!aromatic+spice+wine+rich+tang}Pour plus de goût, ajoutez un peu {de garlic} dans la poêle une minute avant la fin de la cuisson.", "{?white+pink}{!single}Espacez bien les morceaux de viande dans la poêle et laissez-les dorer sans y toucher. Procédez en deux fois si nécessaire."]
  serve: "[{?root+boiled}Avec une salade verte.//{?sausage+boudin-blanc+cured+orchard}Avec {du mashed-potato} ou {du bread}.//{?veg}Avec du riz ou {du bread}.//Avec du riz ou {du bread}, et une salade verte.]"
de:
  aka: ["gebraten", "Steak", "Schnitzel natur"]
  title: "[{?links+cured}{protein} aus der Pfanne//{protein|Gebratener|Gebratene|Gebratenes|Gebratene} {protein}][ mit {veg}//{?rich} mit cremiger Sauce// mit {base.pl}// mit {aromatic}]"
  parboil: "{Den root} in kochendem Salzwasser {time} vorgaren.[{?hard} Mit einem Schaumlöffel herausheben und ausdampfen lassen.// Abgießen und ausdampfen lassen.]"
  blanch: "{Den hard} [{?root}im selben Wasser//in kochendem Salzwasser] etwa {time} bissfest garen und gut abtropfen lassen."
  crisp: "Die Hälfte {vom oil} in einer Pfanne erhitzen. {Den root+boiled} bei kräftiger Hitze etwa {time} braten und dabei nur ab und zu wenden, damit sich eine Kruste bildet. Bei Bedarf noch etwas {oil} zugeben.[{!tender+hard+orchard+quick+leafy} Mit {salt+pepper} würzen, herausnehmen und warm halten.]"
  soften: "[{!root+boiled}Die Hälfte {vom oil} in einer Pfanne erhitzen. ]{Den tender} hineingeben und bei mittlerer Hitze etwa {time} unter häufigem Wenden braten. Falls etwas ansetzt, einen Schuss Wasser angießen.[{!hard+orchard+quick+leafy} Mit {salt+pepper} würzen, herausnehmen und warm halten.]"
  toss: "[{!root+boiled+tender}Die Hälfte {vom oil} in einer Pfanne erhitzen. ]{Den hard+orchard} [{!root+boiled+tender}hineingeben//in die Pfanne geben] und unter gelegentlichem Wenden etwa {time} braten, bis {hard+orchard|er|sie|es|sie} gar und leicht gebräunt {hard+orchard=ist/sind}.[{!quick+leafy} Mit {salt+pepper} würzen, herausnehmen und warm halten.]"
  last: "[{!root+boiled+tender+hard+orchard}Die Hälfte {vom oil} in einer Pfanne erhitzen. ]{Den quick} [{!root+boiled+tender+hard+orchard}hineingeben//in die Pfanne geben] und bei mittlerer Hitze unter gelegentlichem Rühren {time}[{?asparagus+pea} bissfest] dünsten.[{!leafy} Mit {salt+pepper} würzen, herausnehmen und warm halten.]"
  wilt: "[{!root+boiled+tender+hard+orchard+quick}Die Hälfte {vom oil} in einer Pfanne erhitzen. ]{Den leafy} nach und nach [{!root+boiled+tender+hard+orchard+quick}hineingeben//in die Pfanne geben], zusammenfallen lassen und insgesamt etwa {time} dünsten. Bei Bedarf einen Schuss Wasser angießen und die Flüssigkeit zum Schluss verdampfen lassen. Mit {salt+pepper} würzen, herausnehmen und warm halten."
  season: "{Den protein} trocken tupfen und mit {salt+pepper+spice} würzen."
  fry: "[{?veg+base}Die Pfanne auswischen und den Rest {vom oil} darin erhitzen. //{Den oil} in einer Pfanne erhitzen. ]{Den protein} bei [{?cured}mittlerer//kräftiger] Hitze pro Seite etwa {time} braten, [{?pink}sodass das Fleisch außen gebräunt und innen noch rosa ist. Wer es durchgebraten mag, lässt es etwas länger in der Pfanne//{?cured}bis {protein|er|sie|es|sie} gebräunt und auch innen heiß {protein=ist/sind}//bis {protein|er|sie|es|sie} goldbraun und durchgegart {protein=ist/sind}]. Anschließend auf einem warmen Teller einige Minuten ruhen lassen."
  turn: "[{?veg+base}Die Pfanne auswischen und den Rest {vom oil} darin erhitzen. //{Den oil} in einer Pfanne erhitzen. ]{Den protein} bei mittlerer Hitze etwa {time} unter häufigem Wenden braten, bis {protein|er|sie|es|sie} gebräunt und durchgegart {protein=ist/sind}. Auf einen warmen Teller legen."
  sauce: "Überschüssiges Fett abgießen. [Die Hitze reduzieren und {den aromatic} in derselben Pfanne eine Minute andünsten. ][{?dash}Die Pfanne vom Herd ziehen und {den dash} sowie einen guten Schuss Wasser angießen. Zurück auf den Herd stellen//Mit [{dem wine}//einem guten Schuss Wasser] ablöschen], den Bratensatz lösen und die Flüssigkeit {time} einkochen lassen.[ {Den rich+tang} einrühren[{?sour-cream} und die Sauce nur noch erwärmen, nicht mehr kochen lassen//{?rich} und sanft köcheln lassen, bis die Sauce sämig ist].]"
  plate: "[{?links+cured}{!wine+rich+tang+aromatic}{Den protein}[ mit {herb} bestreuen und] heiß[ mit {dem veg+base}] servieren.//{Den protein} mit [{?rich+wine}der Sauce übergießen//{?wine+rich+tang+aromatic}dem Bratensaft beträufeln//dem ausgetretenen Fleischsaft beträufeln][ und mit {dem veg+base} anrichten].[{?acid} Zum Schluss {den acid+herb} darübergeben.// Zum Schluss mit {herb} bestreuen.]][{?links+cured}{!veg+base} Nur bei Bedarf mit {salt+pepper} nachwürzen.]"
  tips: ["{?white+pink}{!aromatic+spice+wine+rich+tang}Wer es würziger mag, brät in der letzten Minute etwas {garlic} mit.", "{?white+pink}{!single}Das Fleisch mit etwas Abstand in die Pfanne legen und erst wenden, wenn sich eine Kruste gebildet hat. Größere Mengen portionsweise braten."]
  serve: "[{?root+boiled}Dazu passt ein grüner Salat.//{?sausage+boudin-blanc+cured+orchard}Dazu passt {mashed-potato} oder {bread}.//{?veg}Dazu passt Reis oder {bread}.//Dazu Reis oder {bread} und einen grünen Salat reichen.]"
it:
  aka: ["in padella", "alla piastra", "scaloppina", "bistecca"]
  title: "{protein} in padella[ con {veg}//{?rich} con salsa cremosa// con {base.pl}// con {aromatic}]"
  parboil: "Lessate {il root} in acqua bollente salata per {time}, finché {root=è} quasi {root=tenero}[{?hard}, poi {root=prelevatelo} con una schiumarola e {root=lasciatelo} asciugare//, poi {root=scolatelo} bene]."
  blanch: "Lessate {il hard} [{?root}nella stessa acqua//in acqua bollente salata] per circa {time}, finché {hard=è} quasi {hard=tenero}, poi {hard=scolatelo} bene."
  crisp: "Scaldate metà {del oil} in una padella. Rosolate {il root+boiled} a fuoco vivace per circa {time}, mescolando solo ogni tanto, finché {root+boiled=è dorato}. Se la padella si asciuga, ungetela di nuovo.[{!tender+hard+orchard+quick+leafy} Regolate di {salt+pepper}, poi trasferite il contorno in un piatto e tenetelo in caldo.]"
  soften: "[{!root+boiled}Scaldate metà {del oil} in una padella. ]Unite {il tender} e {tender=cuocetelo} a fuoco medio per circa {time}, mescolando spesso, finché {tender=è tenero}. Se {tender=tende/tendono} ad attaccarsi, bagnate con un goccio d'acqua.[{!hard+orchard+quick+leafy} Regolate di {salt+pepper}, poi trasferite il contorno in un piatto e tenetelo in caldo.]"
  toss: "[{!root+boiled+tender}Scaldate metà {del oil} in una padella. ]Unite {il hard+orchard} e {hard+orchard=fatelo} saltare per circa {time}, mescolando ogni tanto, finché {hard+orchard=è tenero} e leggermente {hard+orchard=dorato}.[{!quick+leafy} Regolate di {salt+pepper}, poi trasferite il contorno in un piatto e tenetelo in caldo.]"
  last: "[{!root+boiled+tender+hard+orchard}Scaldate metà {del oil} in una padella. ]Aggiungete {il quick} e cuocete a fuoco medio per {time}, mescolando ogni tanto[{?asparagus+pea}, finché {quick=è tenero}].[{!leafy} Regolate di {salt+pepper}, poi trasferite il contorno in un piatto e tenetelo in caldo.]"
  wilt: "[{!root+boiled+tender+hard+orchard+quick}Scaldate metà {del oil} in una padella. ][{?quick}Unite anche//Aggiungete] {il leafy} una manciata alla volta e {leafy=fatelo} appassire, bagnando con un goccio d'acqua se la padella è asciutta. Cuocete per circa {time} in tutto, finché {leafy=è tenero} e il liquido è evaporato. Regolate di {salt+pepper}, poi trasferite il contorno in un piatto e tenetelo in caldo."
  season: "Tamponate {il protein} con carta da cucina e {protein=insaporitelo} con {salt+pepper+spice}."
  fry: "[{?veg+base}Pulite la padella e scaldatevi il resto {del oil}. //Scaldate {il oil} in una padella. ]Cuocete {il protein} a fuoco [{?cured}medio//vivace] per circa {time} per lato, finché {protein=è dorato} [{?pink}fuori e ancora {protein=rosato} all'interno; se preferite la carne ben cotta, prolungate la cottura//e ben {protein=cotto} all'interno]. [{?pink}Lasciate riposare la carne//{protein=Lasciatelo} riposare] per qualche minuto su un piatto caldo."
  turn: "[{?veg+base}Pulite la padella e scaldatevi il resto {del oil}. //Scaldate {il oil} in una padella. ]Cuocete {il protein} a fuoco medio per circa {time}, {protein=girandolo} spesso, finché {protein=è dorato} e ben {protein=cotto} all'interno. {protein=Trasferitelo} su un piatto caldo."
  sauce: "Eliminate dalla padella il grasso in eccesso. [Abbassate la fiamma e fate soffriggere {il aromatic} per un minuto. ][{?dash}Fuori dal fuoco versate {il dash} e un po' d'acqua, poi rimettete sul fornello e fate restringere//Bagnate con [{il wine}//un po' d'acqua] e fate restringere] per {time}, staccando il fondo di cottura con un cucchiaio di legno.[ Incorporate {il rich+tang}[{?sour-cream} e scaldate la salsa senza farla bollire//{?rich} e fate sobbollire finché la salsa vela il cucchiaio].]"
  plate: "[{?links+cured}{!wine+rich+tang+aromatic}Servite subito {il protein}[ con {il veg+base}][, completando il piatto con {il herb}].//Irrorate {il protein} con [{?rich+wine}la salsa//{?wine+rich+tang+aromatic}il fondo di cottura//i succhi raccolti nel piatto][ e completate con {il acid+herb}].[ Servite con {il veg+base}.]][{?links+cured}{!veg+base} Assaggiate prima di aggiungere {salt+pepper}.]"
  tips: ["{?white+pink}{!aromatic+spice+wine+rich+tang}Per dare più sapore, unite un po' di {garlic} nell'ultimo minuto di cottura.", "{?white+pink}{!single}Disponete la carne in padella senza ammassarla e non muovetela finché non si forma la crosticina. Se serve, cuocetela in più riprese."]
  serve: "[{?root+boiled}Con un'insalata verde.//{?sausage+boudin-blanc+cured+orchard}Con {mashed-potato} o qualche fetta di {bread}.//{?veg}Con del riso o qualche fetta di {bread}.//Con un'insalata verde e del riso, oppure qualche fetta di {bread}.]"
pt-PT:
  title: "{protein} na frigideira[ com {veg}//{?rich} com molho cremoso// com {base.sg}// com {aromatic.sg}]"
  serve: "[{?root+boiled}Com uma salada verde.//{?veg}Com arroz ou {bread}.//Com arroz ou {bread} e uma salada verde.]"
  parboil: "Coza {o root} em água a ferver com sal durante {time}, até {root=ficar} quase {root=tenro}.[{?hard} {root=Retire-o} com uma escumadeira e deixe escorrer.// Escorra bem.]"
  blanch: "Coza {o hard} [{?root}na mesma água//em água a ferver com sal] durante cerca de {time}, até {hard=ficar} quase {hard=tenro}. Escorra bem."
  crisp: "Aqueça metade {do oil} numa frigideira. Salteie {o root+boiled} em lume médio-forte durante cerca de {time}, mexendo só de vez em quando, até {root+boiled=dourar}. Se a frigideira secar, junte mais um pouco de {oil}.[{!tender+hard+orchard+quick+leafy} Tempere com {salt+pepper}, passe para uma travessa e tape para não arrefecer.]"
  soften: "[{!root+boiled}Aqueça metade {do oil} numa frigideira. ]Junte {o tender} e salteie em lume médio durante cerca de {time}, mexendo com frequência, até {tender=ficar macio}. Se começar a pegar ao fundo, deite um pouco de água.[{!hard+orchard+quick+leafy} Tempere com {salt+pepper}, passe para uma travessa e tape para não arrefecer.]"
  toss: "[{!root+boiled+tender}Aqueça metade {do oil} numa frigideira. ]Acrescente {o hard+orchard} e salteie durante cerca de {time}, mexendo de vez em quando, até {hard+orchard=ficar macio} e ligeiramente {hard+orchard=dourado}.[{!quick+leafy} Tempere com {salt+pepper}, passe para uma travessa e tape para não arrefecer.]"
  last: "[{!root+boiled+tender+hard+orchard}Aqueça metade {do oil} numa frigideira. ]Adicione {o quick} e deixe cozinhar em lume médio durante {time}, mexendo de vez em quando[{?asparagus+pea}, até {quick=ficar tenro}].[{!leafy} Tempere com {salt+pepper}, passe para uma travessa e tape para não arrefecer.]"
  wilt: "[{!root+boiled+tender+hard+orchard+quick}Aqueça metade {do oil} numa frigideira. ]Adicione {o leafy} aos poucos, à medida que {leafy=for/forem} murchando, e deite um pouco de água se a frigideira estiver seca. Deixe cozinhar durante cerca de {time} no total, até {leafy=ficar macio} e o líquido evaporar. Tempere com {salt+pepper}, passe para uma travessa e tape para não arrefecer."
  fry: "[{?veg+base}Limpe a frigideira com papel de cozinha e aqueça o resto {do oil}. //Aqueça {o oil} numa frigideira. ]Frite {o protein} em lume [{?cured}médio//médio-forte] durante cerca de {time} de cada lado, até [{?pink}{protein=dourar} por fora e {protein=ficar} no ponto desejado//{protein=ficar dourado} por fora e bem {protein=cozinhado} por dentro]. {protein=Passe-o} para um prato aquecido e deixe repousar durante alguns minutos."
  turn: "[{?veg+base}Limpe a frigideira com papel de cozinha e aqueça o resto {do oil}. //Aqueça {o oil} numa frigideira. ]Frite {o protein} em lume médio durante cerca de {time}, {protein=virando-o} com frequência, até {protein=ficar dourado} por fora e bem {protein=cozinhado} por dentro. {protein=Passe-o} para um prato aquecido."
  sauce: "Retire o excesso de gordura da frigideira. [Baixe o lume e refogue {o aromatic} durante um minuto. ][{?dash}Fora do lume, acrescente {o dash} e um pouco de água. Leve de novo ao lume e deixe reduzir//Acrescente [{o wine}//um pouco de água] e deixe reduzir] durante {time}, raspando o fundo.[ Junte {o rich+tang}[{?sour-cream} e aqueça o molho sem deixar ferver//{?rich} e deixe cozinhar em lume brando até o molho engrossar// e misture bem].]"
  plate: "[{?links+cured}{!wine+rich+tang+aromatic}[Polvilhe {o protein} com {o herb} e sirva//Sirva {o protein}][ com {o veg+base}// de imediato].//Regue {o protein} com [{?wine+rich+tang+aromatic}o molho da frigideira//os sucos que ficaram no prato][ e termine com {o acid+herb}].[ Sirva com {o veg+base}.]][{?links+cured}{!veg+base} Só acrescente {salt+pepper} depois de provar.]"
  tips: ["{?white+pink}{!aromatic+spice+wine+rich+tang}Para dar mais sabor, junte um pouco de {garlic} à frigideira no último minuto.", "{?white+pink}{!single}Deixe espaço entre os pedaços de carne e só os vire quando estiverem bem dourados. Se não couberem todos na frigideira, frite-os por partes."]
es-MX:
  serve: "Con arroz y tortillas calientes."
