family: beans
home: [FR, ES, IT, PT, DE, AT, AR, CL, MX]
serves: 4
prep: 2
apart:
  - [cooked-lentil, plenty]
  - [dry, little]
  - [dal, little]
  - [dal, protein]
  - [dal, rosemary]
  - [dal, sage]
  - [dal, marjoram]
  - [dal, oregano]
  - [dal, basil]
  - [dal, tarragon]
  - [dal, herbes-de-provence]
  - [dal, mixed-herbs]
  - [coconut-milk, protein]
  - [coconut-milk, vinegar]
  - [coconut-milk, rosemary]
  - [coconut-milk, sage]
  - [coconut-milk, marjoram]
  - [coconut-milk, oregano]
  - [coconut-milk, tarragon]
  - [coconut-milk, herbes-de-provence]
  - [coconut-milk, mixed-herbs]
  - [mixed-vegetables, zucchini]
  - [mixed-vegetables, kale]
  - [garlic, garlic-powder]
  - [dal, peppered]
  - [dry, masala]
  - [cooked-lentil, masala]
  - [dal, thyme]
  - [dal, parsley]
  - [dal, chives]
  - [dal, dill]
  - [dal, vinegar]
  - [dal, paprika]
  - [dal, artichoke]
  - [ginger, ground-ginger]
  - [base, onion-powder]
  - [thyme, mixed-herbs]
  - [thyme, herbes-de-provence]
  - [mixed-herbs, herbes-de-provence]
  - [split-pea, pea]
  - [paprika, smoked-paprika]
  - [celeriac, celery]
  - [split-pea, basil]
  - [bacon, ample]
  - [salt-pork, ample]
  - [chorizo, ample]
  - [fresh-chorizo, ample]
  - [sausage, ample]
  - [merguez, ample]
  - [smoked-sausage, ample]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, levantine, maghreb, mexican, andean, caribbean, west-african, indian]
fewest: 3
items:
  base: onion or shallot 1, minor, chopped
  salt: to-taste
slots:
  pulse:
    pick: 1
    role: core
    from:
      lentil: 300 g, rinsed, 15 min, as dry
      red-lentil: 300 g, rinsed, 5 min, as dry
      split-pea: 300 g, rinsed, 45 min, as dry
      chana-dal: 300 g, rinsed, 45 min, as dal
      mung-bean: 300 g, rinsed, 25 min, as dry
      toor-dal: 300 g, rinsed, 30 min, as dal
      cooked-lentil: 700 g, drained-rinsed, 3 min
  liquid:
    pick: 1
    role: minor
    from:
      plenty: water or stock 1.2 l
      little: water or stock 500 ml
  protein:
    pick: 0-1
    use: [simmer-sausage]
    from:
      chorizo: 150 g, sliced
      smoked-sausage: 250 g, sliced
      sausage: 300 g, rounds, as raw
      fresh-chorizo: 300 g, rounds, as raw
      merguez: 300 g, rounds, as raw
      gammon: 250 g, diced, as raw
      ground-meat: 300 g, as raw
      frankfurter: 250 g, sliced, as aside
      black-pudding: 200 g, rounds, as aside
      smoked-tofu: 200 g, diced, as aside
      veggie-sausage: 200 g, sliced, as aside
  veg:
    pick: 0-1
    usually: 1
    use: [simmer-veg]
    from:
      carrot: 300 g, peeled-diced, 15 min, as firm
      potato: 400 g, peeled-diced, 15 min, as firm
      sweet-potato: 400 g, peeled-diced, 15 min, as firm
      pumpkin: 400 g, peeled-diced, 15 min, as firm
      mushroom: 350 g, quartered, 8 min, as fried
      cassava: 400 g, peeled-diced, 20 min, as firm
      yam: 400 g, peeled-diced, 20 min, as firm
      taro: 400 g, peeled-diced, 20 min, as firm
      arracacha: 400 g, peeled-diced, 20 min, as firm
  more:
    pick: 0-2
    use: [simmer-extra]
    from:
      carrot: 2, peeled-sliced, 18 min, as firm
      mushroom: 150 g, quartered, 5 min, as fried
  tomatoes:
    pick: 0-1
    role: minor
    from:
      canned-tomato: 250 g
      tomato: 2, chopped
      coconut-milk: 250 ml
  # Dal needs its spices, where the other pulses take pepper.
  warmth:
    pick: 1
    role: minor
    from:
      pepper: to-taste, as peppered
      curry-powder: 1 tbsp, as masala
      garam-masala: 2 tsp, as masala
  aromatic:
    pick: 0-2
    seasoning: true
    usually: 1
    use: [aromatics]
  spice:
    pick: 0-2
    seasoning: true
    usually: 1
    use: [spices]
    from:
      bay-leaf: 1, as bay
  acid:
    pick: 0-1
    seasoning: true
    from:
      vinegar: 1 tbsp
      lemon-juice: 1 tbsp
      lime-juice: 1 tbsp
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
  # Fatty meat needs less oil.
  oil: { pick: 1, role: minor, from: { ample: olive-oil or oil 2 tbsp, scant: olive-oil or oil 1 tbsp } }
steps:
  brown: 5, if protein
  soften: 8, by-load
  fry: fried, if fried, by-load
  start: pulse
  simmer: 20
  greens: green, if green
  last: quick, if quick
  finish: 1
en:
  aka: ["stew"]
  title: "[{?dal}Home-style {pulse.sg}//{pulse.sg} stew][ with {protein+veg}]"
  brown: "Heat {the oil} in a heavy pot. Brown {the protein} over a medium-high heat for {time}, stirring now and then.[{?aside} Transfer to a plate.]"
  soften: "[{!protein}Heat {the oil} in a heavy pot. ]Add {the base}[{?aside} to the pot] and cook over a medium heat for {time}, until soft and golden."
  fry: "Add {the fried}, raise the heat and fry for {time}, until any liquid has evaporated and the edges are golden."
  start: "[Add {the aromatic+masala+spice} and stir for a minute. ][{!dry+dal}{?firm}Add {the liquid+tomatoes} and bring to the boil.//Add {the pulse+liquid}. [{?dry+dal}Boil hard for a few minutes//Bring to the boil], then lower the heat and simmer for {time}.]"
  simmer: "[{!dry+dal}{?firm}Add {the firm}, cover and simmer for {time}, until tender. Top up with hot water if the pot gets dry. Stir in {the pulse} and simmer for five minutes[, until {the raw} {raw=is/are} cooked through].//[Add {the firm+tomatoes}//Stir well], half cover the pot and simmer for another {time}, until [{the dry+dal+firm} {dry+dal+firm=is/are} tender and //{the raw} {raw=is/are} cooked through and ]the stew has thickened. Add hot water if it gets dry.]"
  greens: "Add {the green} and simmer for {time}, until just tender."
  last: "Add {the quick} and cook for {time}."
  finish: "[Return {the aside} to the pot and heat through. ][Remove {the bay}. ]Season with {salt+peppered+acid}.[ Scatter with {the herb}.]"
  tips: ["{!aromatic+masala+spice}For more flavour, fry a little {garlic+thyme} in the fat before the liquid goes in.", "It tastes even better the next day, and keeps for three days in the fridge."]
  serve: "With {bread} to mop up the juices."
es:
  aka: ["guiso", "potaje"]
  title: "Guiso de {pulse}[ con {protein.sg} y {veg}// con {protein.sg}// con {veg}]"
  brown: "Calienta {el oil} en una cazuela y dora {el protein} a fuego medio-alto durante {time}, removiendo de vez en cuando.[{?aside} {protein=Resérvalo} en un plato.]"
  soften: "[{!protein}Calienta {el oil} en una cazuela y sofríe {el base}//{?aside}En la misma cazuela, sofríe {el base}//Agrega {el base} y {base=sofríelo}] a fuego medio durante {time}, hasta que {base=esté dorado}."
  fry: "Sube el fuego, incorpora {el fried} y {fried=saltéalo} durante {time}, hasta que no quede líquido y {fried=empiece/empiecen} a dorarse."
  start: "[Añade {el aromatic+masala+spice} y remueve durante un minuto. ][{!dry+dal}{?firm}Añade {el liquid+tomatoes} y lleva a ebullición.//Incorpora {el pulse}, vierte {el liquid} y lleva a ebullición. [{?dry+dal}Mantén el fuego fuerte unos minutos; después, bájalo y cuece//Cuece a fuego suave] durante {time}.]"
  simmer: "[{!dry+dal}{?firm}Añade {el firm}, tapa y cuece a fuego suave durante {time}, hasta que {firm=esté} {firm=tierno}. Si falta líquido, vierte un poco de agua caliente. Incorpora {el pulse} y cuece a fuego suave durante cinco minutos[, hasta que {el raw} {raw=esté} bien {raw=cocido}].//[Añade {el firm+tomatoes}//Remueve bien] y cuece {time} más con la cazuela medio tapada, hasta que [{el dry+dal+firm} {dry+dal+firm=esté tierno} y //{el raw} {raw=esté} bien {raw=cocido} y ]el guiso haya espesado. Si falta líquido, vierte un poco de agua caliente.]"
  greens: "Agrega {el green} y cuece durante {time}, hasta que {green=esté tierno}."
  last: "Echa {el quick} y cocina {time} más."
  finish: "[Devuelve {el aside} a la cazuela y deja que {aside=se caliente/calienten} bien. ][Retira {el bay}. ]Sazona el guiso con {salt+peppered+acid}.[ Sírvelo con {el herb} por encima.]"
  tips: ["{!aromatic+masala+spice}Para darle más sabor, sofríe un poco de {garlic+thyme} antes de añadir el líquido.", "Está aún mejor al día siguiente y se conserva tres días en la nevera."]
  serve: "Con {bread} para mojar."
pt:
  aka: ["ensopado", "estufado"]
  title: "[{?dal}{pulse}[ com {protein+veg}// {pulse=caseiro}]//Ensopado de {pulse}[ com {protein+veg}]]"
  brown: "Aqueça {o oil} em uma panela. Doure {o protein} em fogo médio-alto por {time}, mexendo de vez em quando.[{?aside} Reserve em um prato.]"
  soften: "[{!protein}Aqueça {o oil} em uma panela. ][{?aside}Na mesma panela, refogue {o base}//Junte {o base} e refogue] em fogo médio por {time}, até {base=dourar}."
  fry: "Acrescente {o fried}, aumente o fogo e refogue por {time}, até {fried=perder/perderem} a água e {fried=começar/começarem} a dourar."
  start: "[Adicione {o aromatic+masala+spice} e mexa por um minuto. ][{!dry+dal}{?firm}Acrescente {o liquid+tomatoes} e deixe levantar fervura.//Acrescente {o pulse} e {o liquid}. [{?dry+dal}Ferva em fogo alto por alguns minutos; depois,//Quando ferver,] abaixe o fogo e cozinhe por {time}.]"
  simmer: "[{!dry+dal}{?firm}Junte {o firm}, tampe e cozinhe em fogo baixo por {time}, até {firm=ficar/ficarem} {firm=macio}. Se começar a secar, acrescente um pouco de água quente. Adicione {o pulse} e cozinhe em fogo baixo por cinco minutos[, até {o raw} {raw=estar} bem {raw=cozido}].//[Junte {o firm+tomatoes} e cozinhe//Mexa bem e cozinhe] por mais {time}, com a panela semitampada, até [{o dry+dal+firm} {dry+dal+firm=ficar macio} e //{o raw} {raw=estar} bem {raw=cozido} e ]o caldo engrossar. Se começar a secar, acrescente um pouco de água quente.]"
  greens: "Acrescente {o green} e cozinhe por {time}, até {green=ficar macio}."
  last: "Adicione {o quick} e cozinhe por {time}."
  finish: "[Devolva {o aside} à panela e deixe aquecer bem. ][Retire {o bay}. ]Tempere com {salt+peppered+acid}.[ Finalize com {o herb}.]"
  tips: ["{!aromatic+masala+spice}Para dar mais sabor, refogue um pouco de {garlic+thyme} antes de juntar o líquido.", "Fica ainda melhor no dia seguinte e dura até três dias na geladeira."]
  serve: "Com {bread} para aproveitar o molho."
fr:
  aka: ["mijoté"]
  title: "Mijoté {de pulse}[ {au protein+veg}]"
  brown: "Faites chauffer {le oil} dans une cocotte. Faites-y dorer {le protein} {time} à feu assez vif, en remuant.[{?aside} Réservez-{protein|le|la|les|les} sur une assiette.]"
  soften: "[{!protein}Faites chauffer {le oil} dans une cocotte. ][{?aside}Mettez {le base} dans la cocotte//Ajoutez {le base}] et faites-{base|le|la|les|les} blondir {time} à feu moyen."
  fry: "Augmentez le feu, ajoutez {le fried}, puis faites-{fried|le|la|les|les} sauter {time}, jusqu'à ce {fried=qu'il soit} légèrement {fried=doré} et qu'il ne reste plus de liquide."
  start: "[Ajoutez {le aromatic+masala+spice}, puis faites revenir une minute en remuant. ][{!dry+dal}{?firm}Ajoutez {le liquid+tomatoes}, puis portez à ébullition.//Incorporez {le pulse} et versez {le liquid}. Portez à forte ébullition, puis laissez frémir {time}.]"
  simmer: "[{!dry+dal}{?firm}Ajoutez {le firm}, couvrez et laissez mijoter {time}, jusqu'à ce {firm=qu'il soit} {firm=tendre}. Versez un peu d'eau chaude en cours de cuisson si nécessaire. Incorporez {le pulse}, puis laissez frémir cinq minutes[, jusqu'à ce que {le raw} {raw=soit/soient} {raw=cuit} à cœur].//[Ajoutez {le firm+tomatoes}. //Remuez bien. ]Poursuivez la cuisson {time} en couvrant à moitié[, jusqu'à ce que {le dry+dal+firm} {dry+dal+firm=soit/soient} {dry+dal+firm=tendre}//, jusqu'à ce que {le raw} {raw=soit/soient} {raw=cuit} à cœur]. Versez un peu d'eau chaude si la préparation épaissit trop.]"
  greens: "Ajoutez {le green}, puis laissez frémir {time}, jusqu'à ce {green=qu'il soit tendre}."
  last: "Ajoutez {le quick}, puis laissez cuire {time}."
  finish: "[Remettez {le aside} dans la cocotte et laissez-{aside|le|la|les|les} bien réchauffer. ][Retirez {le bay}. ]Goûtez, puis ajoutez {du salt+peppered+acid} à votre convenance.[ Parsemez {de herb}.]"
  tips: ["{!aromatic+masala+spice}Pour plus de goût, faites revenir un peu {de garlic+thyme} avant de verser le liquide.", "Ce plat se conserve trois jours au réfrigérateur et il est encore meilleur réchauffé."]
  serve: "Avec {du bread} pour saucer."
de:
  aka: ["Eintopf"]
  title: "{pulse~eintopf}[ mit {protein.sg} und {veg}// mit {protein.sg}// mit {veg}]"
  brown: "{Den oil} in einem Topf erhitzen. {Den protein} darin bei kräftiger Hitze {time} rundum anbraten.[{?aside} Herausnehmen und beiseitestellen.]"
  soften: "[{!protein}{Den oil} in einem Topf erhitzen. ]{Den base} [{?aside}in den Topf geben//zugeben] und bei mittlerer Hitze {time} goldgelb dünsten."
  fry: "{Den fried} hinzufügen und bei starker Hitze {time} braten, bis {fried|er|sie|es|sie} leicht gebräunt {fried=ist/sind} und die Flüssigkeit verdampft ist."
  start: "[{Den aromatic+masala+spice} zugeben und eine Minute unter Rühren anschwitzen. ][{!dry+dal}{?firm}{Den liquid+tomatoes} dazugeben und aufkochen.//{Den pulse} hinzufügen und {den liquid} angießen. Alles [{?dry+dal}einige Minuten sprudelnd kochen//aufkochen] und dann bei kleiner Hitze {time} köcheln lassen.]"
  simmer: "[{!dry+dal}{?firm}{Den firm} in den Topf geben und zugedeckt {time} köcheln lassen, bis {firm|er|sie|es|sie} weich {firm=ist/sind}. Bei Bedarf heißes Wasser nachgießen. {Den pulse} unterrühren und fünf Minuten mitköcheln lassen[, bis {der raw} durchgegart {raw=ist/sind}].//[{Den firm+tomatoes} unterrühren und den Eintopf//Den Eintopf gut umrühren und] bei halb aufgelegtem Deckel weitere {time} köcheln lassen[{?firm}{?dry+dal}, bis alles weich ist//, bis {der dry+dal+firm} weich {dry+dal+firm=ist/sind}//, bis {der raw} durchgegart {raw=ist/sind}]. Bei Bedarf heißes Wasser nachgießen.]"
  greens: "{Den green} in den Topf geben und {time} mitköcheln lassen."
  last: "{Den quick} unterrühren und {time} mitgaren."
  finish: "[{Den aside} zurück in den Topf geben und heiß werden lassen. ][{Den bay} entfernen. ]Mit {salt+peppered+acid} abschmecken[ und mit {herb} bestreuen]."
  tips: ["{!aromatic+masala+spice}Wer es würziger mag, dünstet etwas {garlic+thyme} kurz mit, bevor die Flüssigkeit dazukommt.", "Aufgewärmt schmeckt der Eintopf noch besser. Im Kühlschrank hält er sich drei Tage."]
  serve: "Dazu passt frisches {bread}."
it:
  aka: ["in umido"]
  title: "{pulse} in umido[ con {protein.sg} e {veg}// con {protein.sg}// con {veg}]"
  brown: "Scaldate {il oil} in una casseruola. Rosolate {il protein} per {time} a fuoco vivace, mescolando.[{?aside} {protein=Trasferitelo} in un piatto.]"
  soften: "[{!protein}Scaldate {il oil} in una casseruola e fatevi imbiondire {il base}//{?aside}Nella stessa casseruola fate imbiondire {il base}//Aggiungete {il base} e {base=fatelo} imbiondire] per {time} a fuoco medio."
  fry: "Unite {il fried}, alzate la fiamma e {fried=fatelo} rosolare per {time}, finché {fried=ha/hanno} perso l'acqua e {fried=comincia/cominciano} a dorarsi."
  start: "[Unite {il aromatic+masala+spice} e fate insaporire per un minuto. ][{!dry+dal}{?firm}Versate nella casseruola {il liquid+tomatoes} e portate a bollore.//Versate nella casseruola {il pulse} e {il liquid}. Portate a bollore, poi abbassate la fiamma e lasciate sobbollire per {time}.]"
  simmer: "[{!dry+dal}{?firm}Aggiungete {il firm}, coprite e cuocete a fuoco dolce per {time}, finché {firm=è} {firm=tenero}. Se il fondo si asciuga troppo, bagnate con un po' di acqua calda. Unite {il pulse} e lasciate insaporire per cinque minuti[, finché {il raw} {raw=è} ben {raw=cotto}].//[Aggiungete {il firm+tomatoes}, poi//Mescolate bene e] cuocete ancora per {time} con il coperchio socchiuso[, finché {il dry+dal+firm} {dry+dal+firm=è tenero}//, finché {il raw} {raw=è} ben {raw=cotto}]. Se il fondo si asciuga troppo, bagnate con un po' di acqua calda.]"
  greens: "Unite {il green} e proseguite la cottura per {time}, finché {green=è tenero}."
  last: "Aggiungete {il quick} e cuocete per {time}."
  finish: "[Rimettete {il aside} nella casseruola e {aside=fatelo} scaldare bene. ][Eliminate {il bay}. ]Assaggiate e regolate di {salt+peppered}[, poi profumate con {il acid}].[ Completate con {il herb}.]"
  tips: ["{!aromatic+masala+spice}Per dare più sapore, fate soffriggere un po' di {garlic+thyme} prima di versare il liquido.", "Questo piatto è ancora più buono il giorno dopo e si conserva in frigorifero per tre giorni."]
  serve: "Con qualche fetta di {bread} per fare la scarpetta."
pt-PT:
  title: "[{?dal}{pulse}[ com {protein+veg}// {pulse=caseiro}]//{pulse} {pulse=estufado}[ com {protein+veg}]]"
  brown: "Aqueça {o oil} num tacho. Aloure {o protein} em lume médio-forte durante {time}, mexendo de vez em quando.[{?aside} Reserve num prato.]"
  soften: "[{!protein}Aqueça {o oil} num tacho. ][{?aside}No mesmo tacho, refogue {o base}//Junte {o base} e refogue] em lume médio durante {time}, até {base=dourar}."
  fry: "Acrescente {o fried}, aumente o lume e salteie durante {time}, até {fried=perder/perderem} a água e {fried=começar/começarem} a dourar."
  start: "[Adicione {o aromatic+masala+spice} e mexa durante um minuto. ][{!dry+dal}{?firm}Acrescente {o liquid+tomatoes} e deixe levantar fervura.//Acrescente {o pulse} e {o liquid}. [{?dry+dal}Ferva em lume forte durante alguns minutos; depois,//Quando ferver,] baixe o lume e deixe cozinhar durante {time}.]"
  simmer: "[{!dry+dal}{?firm}Junte {o firm}, tape e deixe cozinhar em lume brando durante {time}, até {firm=ficar/ficarem} {firm=macio}. Se começar a secar, acrescente um pouco de água quente. Adicione {o pulse} e deixe cozinhar em lume brando durante cinco minutos[, até {o raw} {raw=estar} bem {raw=cozinhado}].//[Junte {o firm+tomatoes} e deixe cozinhar//Mexa bem e deixe cozinhar] durante mais {time}, com o tacho meio tapado, até [{o dry+dal+firm} {dry+dal+firm=ficar macio} e //{o raw} {raw=estar} bem {raw=cozinhado} e ]o caldo engrossar. Se começar a secar, acrescente um pouco de água quente.]"
  greens: "Acrescente {o green} e deixe cozinhar durante {time}, até {green=ficar macio}."
  last: "Adicione {o quick} e deixe cozinhar durante {time}."
  finish: "[Volte a pôr {o aside} no tacho e deixe aquecer bem. ][Retire {o bay}. ]Tempere com {salt+peppered+acid}.[ Termine com {o herb}.]"
  tips: ["{!aromatic+masala+spice}Para dar mais sabor, refogue um pouco de {garlic+thyme} antes de juntar o líquido.", "Fica ainda melhor no dia seguinte e conserva-se durante três dias no frigorífico."]
es-MX:
  serve: "Con tortillas calientes."
