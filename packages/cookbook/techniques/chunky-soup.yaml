family: soup
serves: 4
prep: 2
# Leaves or courgettes alone make a watery soup, so `leafy` and `quick` vegetables need company.
needs: [more, firm, sweated, fried, green, medley, protein, pulse, starch]
apart:
  - [sea, topping]
  - [sea, pulse]
  - [sea, cabbage]
  - [sea, beetroot]
  - [beetroot, starch]
  - [beetroot, zucchini]
  - [beetroot, green]
  - [beetroot, medley]
  - [beetroot, pea]
  - [beetroot, sweetcorn]
  - [beetroot, corn-cob]
  - [beetroot, hominy]
  - [beetroot, topping]
  - [tortellini, sea]
  - [tortellini, pulse]
  - [tortellini, bony]
  - [tortellini, slow]
  - [tortellini, potato]
  - [tortellini, cassava]
  - [tortellini, yam]
  - [tortellini, taro]
  - [sea, sage]
  - [sea, rosemary]
  - [sea, swede]
  - [sea, turnip-greens]
  - [topping, hominy]
  - [topping, cassava]
  - [topping, yam]
  - [topping, taro]
  - [topping, cilantro]
  - [topping, ginger]
  - [topping, curry-powder]
  - [topping, harissa]
  - [topping, ras-el-hanout]
  - [topping, sesame-seed]
  - [mixed-vegetables, zucchini]
  - [mixed-vegetables, cauliflower]
  - [mixed-vegetables, leafy]
  - [beetroot, broccoli]
  - [beetroot, black-bean]
  - [fennel, black-bean]
  - [fennel, kidney-bean]
  - [starch, cassava]
  - [starch, yam]
  - [starch, taro]
  - [garlic, garlic-powder]
  - [ginger, ground-ginger]
  - [onion, onion-powder]
  - [shallot, onion-powder]
  - [thyme, mixed-herbs]
  - [thyme, herbes-de-provence]
  - [mixed-herbs, herbes-de-provence]
  - [paprika, smoked-paprika]
  - [yam, taro]
  - [celeriac, celery]
  - [topping, taco-seasoning]
  - [firm, little]
  - [starch, little]
  - [pulse, little]
  - [slow, little]
  - [bony, little]
  - [rice, plenty]
  - [quinoa, plenty]
  - [bulgur, plenty]
  - [chewy, plenty]
  - [bacon, ample]
  - [chorizo, ample]
  - [sausage, ample]
  - [smoked-sausage, ample]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, levantine, maghreb, mexican, andean, caribbean, west-african]
fewest: 3
items:
  salt: to-taste
  pepper: to-taste
slots:
  veg:
    pick: 1-2
    role: core
    usually: 2
    from:
      carrot: 600 g, peeled-sliced, 15 min, as firm
      potato: 900 g, peeled-diced, 15 min, as firm
      beetroot: 600 g, peeled-diced, 30 min, as firm
      pumpkin: 800 g, peeled-diced, 15 min, as firm
      kohlrabi: 700 g, peeled-diced, 18 min, as firm
      leek: 600 g, sliced, as sweated
      cabbage: 600 g, shredded, 18 min, as firm
      chayote: 600 g, peeled-diced, 18 min, as firm
      mushroom: 500 g, sliced, 8 min, as fried
      cauliflower: 600 g, florets, 10 min, as green
      kale: 300 g, shredded, 9 min, as leafy
      turnip-greens: 300 g, shredded, 9 min, as leafy
      spinach: 350 g, washed, 2 min, as quick
      chard: 400 g, shredded, 5 min, as quick
      pea: 450 g, 5 min, as quick
      zucchini: 700 g, diced, 7 min, as quick
      broccoli: 600 g, florets, 5 min, as quick
      mixed-vegetables: 500 g, 8 min, as medley
      soup-greens: 500 g, diced-small, 10 min, as medley
      sweet-potato: 800 g, peeled-diced, 12 min, as firm
      green-bean: 500 g, bite-size, 12 min, as firm
      turnip: 700 g, peeled-diced, 15 min, as firm
      swede: 700 g, peeled-diced, 20 min, as firm
      parsnip: 600 g, peeled-diced, 15 min, as firm
      celeriac: 600 g, peeled-diced, 15 min, as firm
      cassava: 700 g, peeled-chunks, 25 min, as firm
      yam: 700 g, peeled-chunks, 25 min, as firm
      taro: 700 g, peeled-chunks, 25 min, as firm
      arracacha: 700 g, peeled-diced, 18 min, as firm
      fennel: 600 g, sliced, 18 min, as firm
      artichoke: 6, pared-quartered, 20 min, as firm
      escarole: 400 g, shredded, 5 min, as quick
  more:
    pick: 0-3
    use: [simmer-extra]
    from:
      carrot: 2, peeled-sliced, 15 min, as firm
      celery: 2 stalk, sliced-thin, as sweated
      leek: 1, sliced, as sweated
      bell-pepper: 1, diced, as sweated
      mushroom: 150 g, sliced, 5 min, as fried
      corn-cob: 2, sliced-thick, 15 min, as firm
  protein:
    pick: 0-1
    from:
      boneless-chicken: 400 g, bite-size, 10 min, as meaty
      chicken-pieces: 700 g, 35 min, as bony
      chicken-wing: 700 g, 30 min, as bony
      stewing-beef: 400 g, diced, 75 min, as slow
      lamb-shoulder: 400 g, diced, 55 min, as slow
      pork-shoulder: 400 g, diced, 55 min, as slow
      pork-rib: 600 g, 70 min, as bony
      smoked-pork-rib: 600 g, 70 min, as bony
      ground-meat: 300 g, 5 min, as meaty
      ground-chicken: 300 g, 5 min, as meaty
      sausage: 300 g, bite-size, 8 min, as meaty
      meatball: 300 g, 8 min, as meaty
      smoked-sausage: 250 g, sliced, as cured
      smoked-pork-loin: 300 g, diced, as cured
      chorizo: 150 g, diced, as cured
      bacon: 150 g, diced, as cured
      white-fish: 450 g, skinless, bite-size, as sea
      salmon: 450 g, skinless, bite-size, as sea
      smoked-haddock: 450 g, skinless, bite-size, as sea
      shrimp: 350 g, deveined, as sea
      seafood-mix: 400 g, thawed, as sea
      cooked-chicken: 300 g, pulled, as ready
      cooked-beef: 300 g, pulled, as ready
      frankfurter: 250 g, sliced, as ready
      ham: 150 g, diced, as ready
      smoked-tofu: 150 g, diced, as ready
  pulse:
    pick: 0-1
    from:
      white-bean: 400 g, drained-rinsed
      chickpea: 400 g, drained-rinsed
      pinto-bean: 400 g, drained-rinsed
      kidney-bean: 400 g, drained-rinsed
      black-bean: 400 g, drained-rinsed
      cooked-lentil: 400 g, drained-rinsed
      hominy: 240 g, drained-rinsed
  starch:
    pick: 0-1
    from:
      soup-pasta: 100 g, 9 min, as green
      short-pasta: 100 g, 9 min, as green
      egg-noodles: 100 g, 5 min, as quick
      tortellini: 250 g, 4 min, as quick
      rice: 80 g, rinsed, 15 min, as firm
      quinoa: 80 g, rinsed, 15 min, as firm
      bulgur: 80 g, rinsed, 15 min, as firm
      pearl-barley: 80 g, rinsed, as chewy
      farro: 80 g, rinsed, as chewy
      cooked-rice: 200 g, 3 min, as quick
  tomatoes:
    pick: 0-1
    role: minor
    from:
      canned-tomato: 250 g
      tomato: 2, chopped
  # Soft vegetables drink up little water, and dry grains the most.
  liquid: { pick: 1, role: minor, from: { little: water or stock 900 ml, plenty: water or stock 1.2 l, most: water or stock 1.5 l } }
  base:
    pick: 1
    role: minor
    from:
      onion: 1, chopped
      shallot: 2, chopped
      spring-onion: 3, sliced
      leek: 1, sliced-thin
  aromatic: { pick: 0-2, seasoning: true, use: [aromatics] }
  spice:
    pick: 0-2
    seasoning: true
    use: [spices]
    from:
      bay-leaf: 1, as bay
  topping:
    pick: 0-1
    role: minor
    from:
      parmesan: 40 g, grated
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
  # Fatty meat needs less oil.
  oil: { pick: 1, role: minor, from: { ample: olive-oil or oil or butter 2 tbsp, scant: olive-oil or oil or butter 1 tbsp } }
steps:
  brown: 5, if meaty slow bony cured
  soften: 7, by-load
  fry: fried, if fried, by-load
  start: 10
  stew: protein, if slow bony
  grains: 25, if chewy
  simmer: firm, if firm
  greens: 10, if green medley leafy
  last: quick, if quick
  finish: 5
en:
  title: "[{?medley}[{protein.sg} and vegetable//{pulse.sg} and vegetable//Chunky vegetable] soup[ with {starch}]//{?protein}{?pulse}{protein+pulse.sg} soup with {veg}//[{?meaty+slow+bony+sea}{protein+veg.sg}//{?protein}{veg+protein.sg}//{?pulse}{veg+pulse.sg}//{?starch}{veg.sg}//Chunky {veg.sg}] soup[ with {starch}]]"
  brown: "Heat {the oil} in a heavy pot. Brown {the meaty+slow+bony+cured} over a medium-high heat for {time}, stirring now and then[{?ground-meat+ground-chicken}, until no pink remains]."
  soften: "[{!meaty+slow+bony+cured}Heat {the oil} in a heavy pot. ]Add {the base+sweated} and soften for {time} over a medium heat."
  fry: "Add {the fried}, raise the heat and fry for {time}, until any liquid has evaporated and the edges are golden."
  start: "[Add {the aromatic+spice} and stir for a minute. ]Add {the liquid+tomatoes}, season with {salt} and bring to the boil.[{!slow+bony+chewy+firm+green+medley+leafy}{?sweated+fried+tomatoes+meaty+cured} Simmer for {time}.]"
  stew: "Cover and simmer for {time}, until {the slow+bony} {slow+bony=is/are} tender and cooked through.[ Lift out {the bony}, pull the meat from the bones and return it to the pan.]"
  grains: "Add {the chewy}, cover and simmer for {time}."
  simmer: "Add {the firm}, cover and simmer for {time}, until [{?green+medley+leafy}almost ]tender."
  greens: "Add {the green+medley+leafy} and simmer for {time}, until just tender."
  last: "[{?green+medley+leafy}Stir in {the quick} for the last {time} of cooking.//Add {the quick} and cook for {time}.]"
  finish: "[Add {the sea+ready+pulse} and simmer very gently for {time}, until [{?sea}just cooked through//hot]. ][{!ground-meat+ground-chicken}Check that {the meaty} {meaty=is/are} cooked through. ][Remove {the bay}. ]Thin the soup with hot water if needed, and season with {salt+pepper}.[ Scatter with {the topping+herb}.]"
  tips: ["{!aromatic+spice}For more flavour, fry a little {garlic+thyme} in the fat before the liquid goes in.", "Cut everything to a similar size, so that it cooks evenly and fits on a spoon."]
  serve: "With toasted {bread}."
es:
  title: "Sopa de [{pulse} con {protein+veg}//{sea} con {veg}//{meaty+slow+bony.sg} con {veg}//{veg}[ con {protein.sg}// con {starch}]]"
  brown: "Calienta {el oil} en una cazuela y dora {el meaty+slow+bony+cured} a fuego medio-alto durante {time}, removiendo de vez en cuando[{?ground-meat+ground-chicken}, hasta que no queden partes rosadas]."
  soften: "[{!meaty+slow+bony+cured}Calienta {el oil} en una cazuela y sofríe {el base+sweated}//Agrega {el base+sweated} y {base+sweated=sofríelo}] a fuego medio durante {time}."
  fry: "Sube el fuego, incorpora {el fried} y {fried=saltéalo} durante {time}, hasta que no quede líquido y {fried=empiece/empiecen} a dorarse."
  start: "[Añade {el aromatic+spice} y remueve durante un minuto. ]Vierte {el liquid}[, echa {el tomatoes}], sazona con {salt} y lleva a ebullición.[{!slow+bony+chewy+firm+green+medley+leafy}{?sweated+fried+tomatoes+meaty+cured} Cuece durante {time}.]"
  stew: "Tapa y cuece a fuego suave durante {time}, hasta que {el slow+bony} {slow+bony=esté tierno} y bien {slow+bony=cocido}.[ Saca {el bony}, desmenuza la carne y devuélvela a la sopa.]"
  grains: "Añade {el chewy}, tapa y cuece a fuego suave durante {time}."
  simmer: "Incorpora {el firm}, tapa y cuece a fuego suave durante {time}, hasta que {firm=esté} [{?green+medley+leafy}casi ]{firm=tierno}."
  greens: "Agrega {el green+medley+leafy} y cuece durante {time}, hasta que {green+medley+leafy=esté tierno}."
  last: "[{?green+medley+leafy}Incorpora {el quick} {time} antes del final de la cocción.//Echa {el quick} y cuece {time} más.]"
  finish: "[Añade {el sea+ready+pulse} y cuece a fuego muy suave durante {time}[{?sea}, hasta que {sea=esté} en su punto]. ][{!ground-meat+ground-chicken}Comprueba que {el meaty} {meaty=esté} bien {meaty=cocido}. ][Retira {el bay}. ]Si la sopa ha quedado muy espesa, aligérala con agua caliente. Pruébala y ajusta el punto de {salt+pepper}.[ Sírvela con {el topping+herb} por encima.]"
  tips: ["{!aromatic+spice}Para darle más sabor, sofríe un poco de {garlic+thyme} antes de añadir el líquido.", "Corta los ingredientes en trozos pequeños y de tamaño parecido, para que se cocinen por igual y quepan en la cuchara."]
  serve: "Con {bread} tostado."
pt:
  title: "Sopa de [{?protein}{pulse} com {protein+veg}//{sea.sg} com {veg}//{meaty+slow+bony} com {veg}//{veg}[ com {protein.sg}// com {pulse}// com {starch}]]"
  brown: "Aqueça {o oil} em uma panela. Doure {o meaty+slow+bony+cured} em fogo médio-alto por {time}, mexendo de vez em quando[{?ground-meat+ground-chicken}, até perder a cor rosada]."
  soften: "[{!meaty+slow+bony+cured}Aqueça {o oil} em uma panela. ]Junte {o base+sweated} e refogue em fogo médio por {time}."
  fry: "Acrescente {o fried}, aumente o fogo e refogue por {time}, até {fried=perder/perderem} a água e {fried=começar/começarem} a dourar."
  start: "[Adicione {o aromatic+spice} e mexa por um minuto. ]Acrescente {o liquid+tomatoes}, tempere com {salt} e deixe levantar fervura.[{!slow+bony+chewy+firm+green+medley+leafy}{?sweated+fried+tomatoes+meaty+cured} Cozinhe em fogo baixo por {time}.]"
  stew: "Tampe e cozinhe em fogo baixo por {time}, até {o slow+bony} {slow+bony=ficar} bem {slow+bony=cozido e macio}.[ Retire {o bony}, separe a carne dos ossos, desfie-a e devolva-a à panela.]"
  grains: "Adicione {o chewy}, tampe e cozinhe em fogo baixo por {time}."
  simmer: "Junte {o firm}, tampe e cozinhe em fogo baixo por {time}, até {firm=ficar} [{?green+medley+leafy}quase ]{firm=macio}."
  greens: "Adicione {o green+medley+leafy} e cozinhe por {time}, até {green+medley+leafy=ficar macio}."
  last: "[{?green+medley+leafy}Quando faltarem {time} para o fim do cozimento, acrescente {o quick}.//Acrescente {o quick} e cozinhe por {time}.]"
  finish: "[Junte {o sea+ready+pulse} e [{?sea}cozinhe em fogo bem baixo por {time}, até {sea=ficar} no ponto//deixe aquecer em fogo bem baixo por {time}]. ][{!ground-meat+ground-chicken}Verifique se {o meaty} {meaty=está/estão} bem {meaty=cozido}. ][Retire {o bay}. ]Se a sopa estiver muito grossa, acrescente um pouco de água quente. Prove e acerte o tempero com {salt+pepper}.[ Finalize com {o topping+herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, refogue um pouco de {garlic+thyme} antes de juntar o líquido.", "Corte os ingredientes em pedaços de tamanho parecido, para que cozinhem por igual e caibam na colher."]
  serve: "Com {bread} torrado."
fr:
  title: "Soupe [{de pulse} {au protein+veg}//{de sea} {au veg}//{de veg}[ {au protein}// {au starch}]]"
  brown: "Faites chauffer {le oil} dans une cocotte. Faites-y dorer {le meaty+slow+bony+cured} {time} à feu assez vif, en remuant[{?ground-meat+ground-chicken}, jusqu'à ce qu'il ne reste plus aucune trace rosée]."
  soften: "[{!meaty+slow+bony+cured}Faites chauffer {le oil} dans une cocotte. ]Ajoutez {le base+sweated}, puis faites-{base+sweated|le|la|les|les} fondre {time} à feu moyen."
  fry: "Augmentez le feu, ajoutez {le fried}, puis faites-{fried|le|la|les|les} sauter {time}, jusqu'à ce {fried=qu'il soit} légèrement {fried=doré} et qu'il ne reste plus de liquide."
  start: "[Ajoutez {le aromatic+spice}, puis faites revenir une minute en remuant. ]Versez {le liquid}[, incorporez {le tomatoes}], ajoutez un peu {de salt} et portez à ébullition.[{!slow+bony+chewy+firm+green+medley+leafy}{?sweated+fried+tomatoes+meaty+cured} Laissez frémir {time}.]"
  stew: "Couvrez et laissez frémir {time}, jusqu'à ce que {le slow+bony} {slow+bony=soit/soient} {slow+bony=tendre} et {slow+bony=cuit} à cœur.[ Sortez {le bony}, effilochez la chair et remettez-la dans la soupe.]"
  grains: "Ajoutez {le chewy}, couvrez et laissez frémir {time}."
  simmer: "Ajoutez {le firm}, couvrez et laissez mijoter {time}, jusqu'à ce {firm=qu'il soit} [{?green+medley+leafy}presque ]{firm=tendre}."
  greens: "Incorporez {le green+medley+leafy}, puis laissez frémir {time}, jusqu'à ce {green+medley+leafy=qu'il soit tendre}."
  last: "[{?green+medley+leafy}Ajoutez {le quick} {time} avant la fin de la cuisson.//Ajoutez {le quick}, puis laissez cuire {time}.]"
  finish: "[Ajoutez {le sea+ready+pulse} et laissez cuire {time} à tout petits frémissements[{?sea}, jusqu'à ce que la chair soit opaque]. ][{!ground-meat+ground-chicken}Vérifiez que {le meaty} {meaty=est/sont} {meaty=cuit} à cœur. ][Retirez {le bay}. ]Si la soupe est trop épaisse, allongez-la avec un peu d'eau chaude. Goûtez, puis rectifiez l'assaisonnement en {salt} et en {pepper}.[ Parsemez {de topping+herb}.]"
  tips: ["{!aromatic+spice}Pour plus de goût, faites revenir un peu {de garlic+thyme} avant de verser le liquide.", "Coupez les légumes en morceaux de même taille pour qu'ils cuisent uniformément."]
  serve: "Avec {du bread} grillé."
de:
  title: "[{?protein}{pulse~suppe} mit {protein+veg}//{veg~suppe} mit {protein}//{veg~suppe} mit {pulse}//{veg~suppe} mit {starch}//{?medley}Bunte Gemüsesuppe//Gemüsesuppe mit {veg}]"
  aka: [Gemüsesuppe]
  brown: "{Den oil} in einem Topf erhitzen. {Den meaty+slow+bony+cured} darin bei kräftiger Hitze {time} unter Wenden anbraten[{?ground-meat+ground-chicken}, bis nichts mehr rosa ist]."
  soften: "[{!meaty+slow+bony+cured}{Den oil} in einem Topf erhitzen. ]{Den base+sweated} zugeben und bei mittlerer Hitze {time} andünsten."
  fry: "{Den fried} hinzufügen und bei starker Hitze {time} braten, bis {fried|er|sie|es|sie} leicht gebräunt {fried=ist/sind} und die Flüssigkeit verdampft ist."
  start: "[{Den aromatic+spice} zugeben und eine Minute unter Rühren anschwitzen. ]{Den liquid} angießen[, dann {den tomatoes} hinzufügen]. Alles aufkochen und mit {salt} würzen.[{!slow+bony+chewy+firm+green+medley+leafy}{?sweated+fried+tomatoes+meaty+cured} Die Suppe {time} köcheln lassen.]"
  stew: "Die Suppe zugedeckt {time} köcheln lassen, bis {der slow+bony} zart und durchgegart {slow+bony=ist/sind}.[ {Den bony} herausnehmen, das Fleisch von den Knochen lösen und zurück in den Topf geben.]"
  grains: "{Den chewy} einrühren und zugedeckt {time} köcheln lassen."
  simmer: "{Den firm} in den Topf geben und zugedeckt {time} köcheln lassen, bis {firm|er|sie|es|sie} [{?green+medley+leafy}fast ]weich {firm=ist/sind}."
  greens: "{Den green+medley+leafy} in die Suppe geben und {time} mitköcheln lassen."
  last: "[{?green+medley+leafy}{Den quick} {time} vor Ende der Garzeit zugeben.//{Den quick} unterrühren und {time} mitgaren.]"
  finish: "[{Den sea+ready+pulse} in die Suppe geben und bei kleiner Hitze {time} [{?sea}gar ziehen lassen//erwärmen]. ][{!ground-meat+ground-chicken}Prüfen, ob {der meaty} durchgegart {meaty=ist/sind}. ][{Den bay} entfernen. ]Die Suppe bei Bedarf mit heißem Wasser verdünnen und mit {salt+pepper} abschmecken.[ Zum Servieren mit {topping+herb} bestreuen.]"
  tips: ["{!aromatic+spice}Wer es würziger mag, dünstet etwas {garlic+thyme} kurz mit, bevor die Flüssigkeit dazukommt.", "Das Gemüse in etwa gleich große, mundgerechte Stücke schneiden, damit es gleichmäßig gart."]
  serve: "Dazu passt geröstetes {bread}."
it:
  title: "Zuppa di [{pulse} con {protein+veg}//{sea} con {veg}//{veg}[ con {cured.sg}// con {protein}// con {starch}]]"
  brown: "Scaldate {il oil} in una casseruola. Rosolate {il meaty+slow+bony+cured} per {time} a fuoco vivace, mescolando[{?ground-meat+ground-chicken}, finché la carne non è più rosata]."
  soften: "[{!meaty+slow+bony+cured}Scaldate {il oil} in una casseruola e fatevi appassire {il base+sweated}//Aggiungete {il base+sweated} e {base+sweated=fatelo} appassire] per {time} a fuoco medio."
  fry: "Unite {il fried}, alzate la fiamma e {fried=fatelo} rosolare per {time}, finché {fried=ha/hanno} perso l'acqua e {fried=comincia/cominciano} a dorarsi."
  start: "[Aggiungete {il aromatic+spice} e fate insaporire per un minuto. ]Versate {il liquid}, [unite {il tomatoes}, ]insaporite con un po' di {salt} e portate a bollore.[{!slow+bony+chewy+firm+green+medley+leafy}{?sweated+fried+tomatoes+meaty+cured} Lasciate sobbollire per {time}.]"
  stew: "Coprite e fate sobbollire per {time}, finché {il slow+bony} {slow+bony=è tenero} e ben {slow+bony=cotto}.[ Prelevate {il bony}, staccate la carne dalle ossa, sfilacciatela e rimettetela nella zuppa.]"
  grains: "Unite {il chewy}, coprite e fate sobbollire per {time}."
  simmer: "Aggiungete {il firm}, coprite e fate sobbollire per {time}, finché {firm=è} [{?green+medley+leafy}quasi ]{firm=tenero}."
  greens: "Unite {il green+medley+leafy} e proseguite la cottura per {time}, finché {green+medley+leafy=è} [{?starch}{green+medley+leafy=cotto} al punto giusto//{green+medley+leafy=tenero}]."
  last: "[{?green+medley+leafy}A {time} dalla fine della cottura aggiungete {il quick}.//Mettete nella zuppa anche {il quick} e cuocete per {time}.]"
  finish: "[Aggiungete {il sea+ready+pulse} e fate sobbollire dolcemente per {time}[, finché {sea=è cotto}]. ][{!ground-meat+ground-chicken}Controllate che {il meaty} {meaty=sia/siano} ben {meaty=cotto}. ][Eliminate {il bay}. ]Se la zuppa è troppo densa, allungatela con un po' di acqua calda, poi regolate di {salt+pepper}.[ Completate con {il topping+herb}.]"
  tips: ["{!aromatic+spice}Per dare più sapore, fate soffriggere un po' di {garlic+thyme} prima di versare il liquido.", "Tagliate gli ingredienti a pezzi di dimensioni simili, così cuoceranno in modo uniforme."]
  serve: "Con qualche fetta di {bread} tostato."
es-MX:
  title: "Sopa de [{?protein}{pulse} con {protein+veg}//{meaty+slow+bony+sea.sg} con {veg}//{veg}[ con {protein.sg}// con {pulse}// con {starch}]]"
  serve: "Con tortillas calientes."
pt-PT:
  title: "Sopa de [{pulse} com {protein+veg}//{sea.sg} com {veg}//{meaty+slow+bony} com {veg}//{veg}[ com {protein.sg}// com {starch}]]"
  fry: "Acrescente {o fried}, aumente o lume e salteie durante {time}, até {fried=perder/perderem} a água e {fried=começar/começarem} a dourar."
  start: "[Adicione {o aromatic+spice} e mexa durante um minuto. ]Acrescente {o liquid+tomatoes}, tempere com {salt} e espere que levante fervura.[{!slow+bony+chewy+firm+green+medley+leafy}{?sweated+fried+tomatoes+meaty+cured} Deixe cozer em lume brando durante {time}.]"
  stew: "Tape e deixe cozinhar em lume brando durante {time}, até {o slow+bony} {slow+bony=ficar} bem {slow+bony=cozido e tenro}.[ Retire {o bony}, separe a carne dos ossos, desfie-a e volte a pô-la na panela.]"
  grains: "Adicione {o chewy}, tape e deixe cozer em lume brando durante {time}."
  simmer: "Junte {o firm}, tape e deixe cozinhar em lume brando durante {time}, até {firm=ficar} [{?green+medley+leafy}quase ]{firm=cozido}."
  greens: "Adicione {o green+medley+leafy} e deixe cozinhar durante {time}, até {green+medley+leafy=ficar cozido}."
  last: "[{?green+medley+leafy}Quando faltarem {time} para o fim da cozedura, acrescente {o quick}.//Acrescente {o quick} e deixe cozer durante {time}.]"
  finish: "[Junte {o sea+ready+pulse} e [{?sea}deixe cozinhar em lume muito brando durante {time}, até {sea=ficar} no ponto//deixe aquecer em lume muito brando durante {time}]. ][{!ground-meat+ground-chicken}Verifique se {o meaty} {meaty=está/estão} bem {meaty=cozido}. ][Retire {o bay}. ]Se a sopa estiver muito espessa, acrescente um pouco de água quente. Prove e retifique o tempero com {salt+pepper}.[ Termine com {o topping+herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, refogue um pouco de {garlic+thyme} antes de juntar o líquido.", "Corte os ingredientes em pedaços de tamanho parecido, para que cozam por igual e caibam na colher."]
