family: stew
serves: 4
least: 2
prep: 3
fewest: 3
needs: [protein]
apart:
  - [prune, olive]
  - [sea, prune]
  - [sea, dried-apricot]
  - [sea, sauerkraut]
  - [sea, cabbage]
  - [sea, brussels-sprout]
  - [sea, chestnut]
  - [sea, cooked-chestnut]
  - [sea, swede]
  - [sea, turnip]
  - [sea, parsnip]
  - [sea, mustard]
  - [prune, mushroom]
  - [dried-apricot, olive]
  - [dried-apricot, mushroom]
  - [sauerkraut, olive]
  - [sauerkraut, dried-apricot]
  - [sauerkraut, okra]
  - [sauerkraut, eggplant]
  - [sauerkraut, green-plantain]
  - [sauerkraut, cassava]
  - [sauerkraut, yam]
  - [sauerkraut, zucchini]
  - [sauerkraut, chickpea]
  - [sauerkraut, artichoke-heart]
  - [prune, smoked-sausage]
  - [prune, sausage]
  - [prune, fresh-chorizo]
  - [prune, salted]
  - [prune, okra]
  - [dried-apricot, smoked-sausage]
  - [dried-apricot, sausage]
  - [dried-apricot, fresh-chorizo]
  - [dried-apricot, salted]
  - [dried-apricot, okra]
  - [sea, beer]
  - [sea, cider]
  - [sea, kidney-bean]
  - [sea, sage]
  - [salted, cider]
  - [salted, chestnut]
  - [salted, cooked-chestnut]
  - [salted, sauerkraut]
  - [red, plenty]
  - [tomatoes, plenty]
  - [canned-tomato, tomato]
  - [mixed-vegetables, veg]
  - [mixed-vegetables, zucchini]
  - [mixed-vegetables, kale]
  - [sea, red-wine]
  - [garlic, garlic-powder]
  - [eggplant, chestnut]
  - [eggplant, cooked-chestnut]
  - [okra, chestnut]
  - [okra, cooked-chestnut]
  - [cider, olive]
  - [beer, olive]
  - [ginger, ground-ginger]
  - [base, onion-powder]
  - [pearl-onion, onion-powder]
  - [thyme, mixed-herbs]
  - [thyme, herbes-de-provence]
  - [mixed-herbs, herbes-de-provence]
  - [paprika, smoked-paprika]
  - [yam, taro]
  - [celeriac, celery]
  - [sauerkraut, ground-lamb]
  - [sauerkraut, chestnut]
  - [sauerkraut, cooked-chestnut]
  - [pork-belly, ample]
  - [sausage, ample]
  - [fresh-chorizo, ample]
  - [smoked-sausage, ample]
  - [ground-lamb, ample]
  - [duck-leg, ample]
  - [beef-short-rib, ample]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, levantine, maghreb, mexican, andean, caribbean, west-african]
items:
  base: onion or shallot 1, minor, chopped
  salt: to-taste
  pepper: to-taste
slots:
  protein:
    pick: 1
    role: core
    from:
      stewing-beef: 700 g, cubed, 100 min
      beef-brisket: 700 g, cubed, 100 min
      beef-roast: 700 g, cubed, 100 min
      venison: 700 g, cubed, 100 min
      wild-boar: 700 g, cubed, 100 min
      goat: 700 g, cubed, 100 min
      chicken-leg: 1000 g, 25 min
      chicken-pieces: 1000 g, 20 min
      boneless-chicken: 600 g, chunks, 10 min, as brief
      guinea-fowl: 1400 g, jointed, 30 min
      chicken-wing: 1000 g, 20 min
      pork-shoulder: 700 g, cubed, 60 min
      pork-belly: 700 g, cubed, 60 min
      stewing-veal: 700 g, cubed, 60 min
      pork-loin: 650 g, cubed, 10 min, as brief
      pork-rib: 1000 g, chunks, 60 min
      lamb-shoulder: 700 g, cubed, 70 min
      lamb-leg: 700 g, cubed, 70 min
      lamb-shank: 1200 g, 120 min
      veal-shank: 1200 g, 110 min
      beef-short-rib: 1300 g, chunks, 160 min
      oxtail: 1300 g, chunks, 160 min
      rabbit: 1200 g, jointed, 50 min
      turkey-leg: 1100 g, 90 min
      duck-leg: 1100 g, 80 min
      chicken-gizzard: 700 g, cleaned, 70 min
      sausage: 500 g, chunks, 10 min, as brief
      fresh-chorizo: 500 g, chunks, 10 min, as brief
      meatball: 500 g, 10 min, as brief
      smoked-sausage: 400 g, rounds, 10 min, as brief
      ground-meat: 500 g, 10 min, as mixed
      ground-beef: 500 g, 10 min, as mince
      ground-pork: 500 g, 10 min, as mince
      ground-lamb: 500 g, 10 min, as mince
      carne-seca: or carne-de-sol 500 g, desalted, cubed, 70 min, as salted
      squid: 800 g, cleaned, strips, 30 min, as sea
      octopus: 1200 g, cleaned, chunks, 45 min, as sea
  # Meat and water make no stew, so it takes a vegetable, if only tomatoes.
  veg:
    pick: 1-2
    use: [simmer-veg]
    from:
      potato: 700 g, peeled-chunks, 15 min, as firm
      carrot: 400 g, peeled-sliced, 15 min, as firm
      pumpkin: 500 g, peeled-chunks, 12 min, as firm
      sweet-potato: 500 g, peeled-chunks, 12 min, as firm
      mushroom: 350 g, quartered, 8 min, as fried
      eggplant: 400 g, cubed, 20 min, as firm
      okra: 300 g, trimmed, 15 min, as firm
      brussels-sprout: 400 g, halved, 15 min, as firm
      green-plantain: 400 g, peeled-chunks, 25 min, as firm
      sauerkraut: 500 g, drained, 25 min, as firm
      pearl-onion: 250 g, peeled, 20 min, as firm
      chestnut: 400 g, scalded-peeled, 25 min, as firm
      cooked-chestnut: 300 g, as ready
      chickpea: 400 g, drained-rinsed, as ready
      white-bean: 400 g, drained-rinsed, as ready
      kidney-bean: 400 g, drained-rinsed, as ready
      artichoke-heart: 250 g, quartered, as ready
      canned-tomato: 500 g, as red
      tomato: 500 g, chopped-rough, as red
  more:
    pick: 0-2
    usually: 1
    use: [simmer-extra]
    from:
      carrot: 2, peeled-sliced, 15 min, as firm
      mushroom: 150 g, quartered, 5 min, as fried
  tomatoes:
    pick: 0-1
    role: minor
    use: [simmer-tomato]
  liquid: { pick: 1, role: minor, from: { plenty: water or stock 400 ml, little: water or stock 250 ml } }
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
      bay-leaf: 2, as bay
      mustard: 1 tbsp
  flour:
    pick: 0-1
    role: minor
    from:
      flour: 1 tbsp
      gluten-free-flour: 1 tbsp
  wine:
    pick: 0-1
    role: minor
    from:
      red-wine: 200 ml
      white-wine: 200 ml
      beer: 200 ml
      cider: 200 ml
  accent:
    pick: 0-1
    role: minor
    from:
      olive: 80 g, pitted
      prune: 100 g
      dried-apricot: 100 g
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
  # Fatty meat needs less oil.
  oil: { pick: 1, role: minor, from: { ample: olive-oil or oil or butter 2 tbsp, scant: olive-oil or oil or butter 1 tbsp } }
steps:
  brown: 8
  soften: 5, by-load
  fry: fried, if fried, by-load
  start: 4
  stew: protein
  simmer: firm, if firm
  reduce: 8
  greens: green, if green
  last: quick, if quick
  finish: 1
en:
  aka: ["stew", "casserole", "braised"]
  title: "[{?mince}Minced ]{protein.sg}[{?red} and {tomato.sg} stew[ with {firm+fried+green+quick+ready+accent}]// stew[ with {veg+accent}]]"
  brown: "Heat {the oil} in a heavy pot over a medium-high heat. [Fry {the sea} for {time}, until the liquid has evaporated//Brown {the mince+mixed} for {time}, stirring to break up any lumps//Brown {the protein} on all sides for about {time}]."
  soften: "Add {the base} and soften for {time} over a medium heat."
  fry: "Add {the fried}, raise the heat and fry for {time}, until any liquid has evaporated and the edges are golden."
  start: "[Stir in {the aromatic+spice+flour} and cook for a minute. ][Pour in {the wine} and let it bubble for two minutes. ]Add {the liquid+red+tomatoes}, scrape the bottom of the pot and bring to the boil. Season with [{?salted}{pepper}//{salt+pepper}]."
  stew: "[{?brief+mince+mixed}{?firm}//Cover and simmer over a low heat for {time}, topping up with water if it gets dry.]"
  simmer: "Add {the firm}, with a little water if the pot looks dry. Cover and simmer for {time}, until almost tender."
  reduce: "[Stir in {the ready+accent}. ]Simmer uncovered for {time} or a little longer, until the sauce has reduced and {the protein} {protein=is/are} [{!brief+mince+mixed}tender and ]cooked through."
  greens: "Add {the green} and simmer for {time}, until just tender."
  last: "Add {the quick} and cook for {time}."
  finish: "[Remove {the bay}. ]Taste and adjust the seasoning.[ Scatter with {the herb}.]"
  tips: ["{!aromatic+spice}For more flavour, fry a little {garlic+thyme} in the fat before the liquid goes in.", "It tastes even better the next day, and keeps for three days in the fridge."]
  serve: "With {bread} to mop up the juices."
es:
  aka: ["estofado", "guiso", "guisado"]
  title: "Guiso de {protein}[ con {veg+accent}]"
  brown: "Calienta {el oil} en una cazuela a fuego medio-alto. [Saltea {el sea} durante {time}, hasta que se evapore el líquido que {sea=suelte}//Dora {el mince+mixed} durante {time}, {mince+mixed=desmenuzándolo} con la cuchara//Dora {el protein} por todos lados durante unos {time}]."
  soften: "Agrega {el base} y {base=sofríelo} a fuego medio durante {time}."
  fry: "Sube el fuego, incorpora {el fried} y {fried=saltéalo} durante {time}, hasta que no quede líquido y {fried=empiece/empiecen} a dorarse."
  start: "[Añade {el aromatic+spice+flour} y remueve durante un minuto. ][Vierte {el wine} y deja que hierva dos minutos. ]Incorpora {el liquid+red+tomatoes}, raspa bien el fondo de la cazuela y lleva a ebullición. Sazona con [{?salted}{pepper}//{salt+pepper}]."
  stew: "[{?brief+mince+mixed}{?firm}//Tapa y cuece a fuego suave durante {time}; si la salsa se reduce demasiado, añade un poco de agua.]"
  simmer: "Añade {el firm} y, si falta líquido, un poco de agua. Tapa y cuece a fuego suave durante {time}, hasta que {el firm} {firm=esté} casi {firm=tierno}."
  reduce: "[Incorpora {el ready+accent} y cuece//Cuece] con la cazuela destapada durante {time} o algo más, hasta que la salsa se reduzca y {el protein} {protein=esté} [{!brief+mince+mixed}{protein=tierno} y ]bien {protein=cocido}."
  greens: "Agrega {el green} y cuece durante {time}, hasta que {green=esté tierno}."
  last: "Echa {el quick} y cocina {time} más."
  finish: "[Retira {el bay}. ]Prueba la salsa y ajusta el punto de {salt}.[ Sirve con {el herb} por encima.]"
  tips: ["{!aromatic+spice}Para darle más sabor, sofríe un poco de {garlic+thyme} antes de añadir el líquido.", "Está aún mejor al día siguiente y se conserva tres días en la nevera."]
  serve: "Con {bread} para mojar."
pt:
  aka: ["ensopado", "de panela", "estufado"]
  title: "Ensopado de {protein}[ com {veg.sg}// com {accent}]"
  brown: "Em uma panela, aqueça {o oil} em fogo médio-alto. [Refogue {o sea} por {time}, até o líquido evaporar//Doure {o mince+mixed} por {time}, mexendo para {mince+mixed=ficar solto}//Doure {o protein} de todos os lados por cerca de {time}]."
  soften: "Junte {o base} e refogue em fogo médio por {time}."
  fry: "Acrescente {o fried}, aumente o fogo e refogue por {time}, até {fried=perder/perderem} a água e {fried=começar/começarem} a dourar."
  start: "[Adicione {o aromatic+spice+flour} e mexa por um minuto. ][Regue com {o wine} e deixe ferver por dois minutos. ]Acrescente {o liquid+red+tomatoes}, raspe o fundo da panela e deixe levantar fervura. Tempere com [{?salted}{pepper}//{salt+pepper}]."
  stew: "[{?brief+mince+mixed}{?firm}//Tampe e cozinhe em fogo baixo por {time}, juntando um pouco de água se o molho começar a secar.]"
  simmer: "Junte {o firm}, tampe e cozinhe em fogo baixo por {time}, até {firm=ficar} quase {firm=macio}. Se houver pouco líquido, acrescente um pouco de água."
  reduce: "[Adicione {o ready+accent}. ]Deixe apurar sem tampa por {time} ou um pouco mais, até o molho reduzir e {o protein} {protein=ficar} bem {protein=cozido}[{!brief+mince+mixed} e {protein=macio}]."
  greens: "Acrescente {o green} e cozinhe por {time}, até {green=ficar macio}."
  last: "Adicione {o quick} e cozinhe por {time}."
  finish: "[Retire {o bay}. ]Prove e acerte o tempero.[ Finalize com {o herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, refogue um pouco de {garlic+thyme} antes de juntar o líquido.", "Fica ainda melhor no dia seguinte e dura até três dias na geladeira."]
  serve: "Com arroz ou com {bread} para aproveitar o molho."
fr:
  aka: ["mijoté", "ragoût"]
  title: "Mijoté {de protein}[ {au veg+accent}]"
  brown: "Faites chauffer {le oil} dans une cocotte à feu assez vif. [Faites-y revenir {le sea} {time}, jusqu'à ce que l'eau rendue se soit évaporée//Faites-y dorer {le mince+mixed} {time} en {mince+mixed|l'émiettant|l'émiettant|les émiettant|les émiettant} à la cuillère//Faites-y dorer {le protein} sur toutes les faces pendant environ {time}]."
  soften: "Ajoutez {le base} et faites-{base|le|la|les|les} fondre {time} à feu moyen."
  fry: "Augmentez le feu, ajoutez {le fried}, puis faites-{fried|le|la|les|les} sauter {time}, jusqu'à ce {fried=qu'il soit} légèrement {fried=doré} et qu'il ne reste plus de liquide."
  start: "[Ajoutez {le aromatic+spice+flour}, puis faites revenir une minute en remuant. ][Déglacez avec {le wine} et laissez bouillir deux minutes. ]Versez {le liquid}[, incorporez {le red+tomatoes}], grattez le fond de la cocotte pour décoller les sucs et portez à ébullition. [{?salted}Ajoutez un peu {de pepper}//Assaisonnez {de salt+pepper}]."
  stew: "[{?brief+mince+mixed}{?firm}//Couvrez et laissez mijoter {time} à feu doux, en ajoutant de l'eau si nécessaire.]"
  simmer: "Ajoutez {le firm}, avec un peu d'eau si nécessaire. Couvrez et laissez mijoter {time}, jusqu'à ce {firm=qu'il soit} presque {firm=tendre}."
  reduce: "[Incorporez {le ready+accent}. ]Poursuivez la cuisson à découvert pendant {time}, ou un peu plus, jusqu'à ce que la sauce ait réduit et que {le protein} {protein=soit/soient} [{!brief+mince+mixed}bien {protein=tendre}//{protein=cuit} à cœur]."
  greens: "Ajoutez {le green}, puis laissez frémir {time}, jusqu'à ce {green=qu'il soit tendre}."
  last: "Ajoutez {le quick}, puis laissez cuire {time}."
  finish: "[Retirez {le bay}. ]Goûtez et rectifiez l'assaisonnement.[ Parsemez {de herb}.]"
  tips: ["{!aromatic+spice}Pour plus de goût, faites revenir un peu {de garlic+thyme} avant de verser le liquide.", "Ce plat se conserve trois jours au réfrigérateur et il est encore meilleur réchauffé."]
  serve: "Avec {du bread} pour saucer."
de:
  aka: ["Schmortopf", "Gulasch", "geschmort"]
  title: "Schmortopf mit {protein+veg+accent}"
  brown: "{Den oil} in einem Topf stark erhitzen. [{Den sea} darin {time} braten, bis die Flüssigkeit verdampft ist//{Den mince+mixed} darin {time} krümelig braten//{Den protein} darin etwa {time} rundum anbraten]."
  soften: "{Den base} zugeben und bei mittlerer Hitze {time} mitdünsten."
  fry: "{Den fried} hinzufügen und bei starker Hitze {time} braten, bis {fried|er|sie|es|sie} leicht gebräunt {fried=ist/sind} und die Flüssigkeit verdampft ist."
  start: "[{Den aromatic+spice+flour} einrühren und eine Minute anschwitzen. ][Mit {dem wine} ablöschen und zwei Minuten einkochen lassen. ]{Den liquid} angießen[, dann {den red+tomatoes} hinzufügen]. Den Bratensatz vom Topfboden lösen und alles aufkochen. Mit [{?salted}{pepper}//{salt+pepper}] würzen."
  stew: "[{?brief+mince+mixed}{?firm}//{Den protein} zugedeckt bei kleiner Hitze {time} schmoren. Bei Bedarf etwas Wasser nachgießen.]"
  simmer: "{Den firm} in den Topf geben und zugedeckt {time} köcheln lassen, bis {firm|er|sie|es|sie} fast weich {firm=ist/sind}. Fehlt Flüssigkeit, einen Schuss Wasser zugeben."
  reduce: "[{Den ready+accent} untermischen. ]Alles ohne Deckel noch mindestens {time} köcheln lassen, bis die Sauce sämig wird und {der protein} [{!brief+mince+mixed}zart und ]durchgegart {protein=ist/sind}."
  greens: "{Den green} zugeben und {time} mitköcheln lassen."
  last: "{Den quick} unterrühren und {time} mitgaren."
  finish: "[{Den bay} entfernen. ]Den Schmortopf noch einmal abschmecken[ und mit {herb} bestreuen// und heiß servieren]."
  tips: ["{!aromatic+spice}Wer es würziger mag, dünstet etwas {garlic+thyme} kurz mit, bevor die Flüssigkeit dazukommt.", "Aufgewärmt schmeckt der Schmortopf noch besser. Im Kühlschrank hält er sich drei Tage."]
  serve: "Dazu passt {bread} zum Auftunken der Sauce."
it:
  aka: ["spezzatino", "in umido"]
  title: "[{?ground-lamb}Macinato di ]{protein} in umido[{?red} al {tomato.sg}[ con {firm+fried+green+quick+ready+accent}]// con {veg+accent}]"
  brown: "Scaldate {il oil} in una casseruola a fuoco vivace. [Fate saltare {il sea} per {time}, finché l'acqua che {sea=rilascia/rilasciano} è evaporata//Rosolate {il mince+mixed} per {time}, {mince+mixed=sgranandolo} con un cucchiaio//Rosolate {il protein} su tutti i lati per circa {time}]."
  soften: "Aggiungete {il base} e {base=fatelo} appassire per {time} a fuoco medio."
  fry: "Unite {il fried}, alzate la fiamma e {fried=fatelo} rosolare per {time}, finché {fried=ha/hanno} perso l'acqua e {fried=comincia/cominciano} a dorarsi."
  start: "[Unite {il aromatic+spice+flour} e mescolate per un minuto. ][Sfumate con {il wine} e lasciate evaporare per un paio di minuti. ]Versate {il liquid+red+tomatoes}, staccate il fondo di cottura con un cucchiaio di legno e portate a bollore. Insaporite con [{?salted}{pepper}//{salt+pepper}]."
  stew: "[{?brief+mince+mixed}{?firm}//Coprite e cuocete per {time} a fuoco basso, aggiungendo un po' d'acqua se il fondo si asciuga troppo.]"
  simmer: "Aggiungete {il firm}, coprite e fate sobbollire per {time}, finché {firm=è} quasi {firm=tenero}. Se serve, bagnate con un po' d'acqua."
  reduce: "[Unite {il ready+accent}, poi proseguite//Proseguite] la cottura senza coperchio per {time} o poco più, finché il sugo si è ristretto e {il protein} {protein=è} [{!brief+mince+mixed}{protein=tenero} e ]ben {protein=cotto}."
  greens: "Unite {il green} e proseguite la cottura per {time}, finché {green=è tenero}."
  last: "Aggiungete {il quick} e cuocete per {time}."
  finish: "[Eliminate {il bay}. ]Assaggiate e, se serve, regolate di sale.[ Completate con {il herb}.]"
  tips: ["{!aromatic+spice}Per dare più sapore, fate soffriggere un po' di {garlic+thyme} prima di versare il liquido.", "Questo piatto è ancora più buono il giorno dopo e si conserva in frigorifero per tre giorni."]
  serve: "Con qualche fetta di {bread} per fare la scarpetta."
en-US:
  title: "[{?mince}Ground ]{protein.sg}[{?red} and {tomato.sg} stew[ with {firm+fried+green+quick+ready+accent}]// stew[ with {veg+accent}]]"
pt-PT:
  title: "{protein} {protein=estufado}[ com {veg+accent}]"
  serve: "Com {bread} para aproveitar o molho."
  brown: "Num tacho, aqueça {o oil} em lume médio-forte. [Refogue {o sea} durante {time}, até o líquido evaporar//Aloure {o mince+mixed} durante {time}, mexendo para {mince+mixed=ficar solto}//Aloure {o protein} de todos os lados durante cerca de {time}]."
  fry: "Acrescente {o fried}, aumente o lume e salteie durante {time}, até {fried=perder/perderem} a água e {fried=começar/começarem} a dourar."
  start: "[Adicione {o aromatic+spice+flour} e mexa durante um minuto. ][Regue com {o wine} e deixe ferver durante dois minutos. ]Acrescente {o liquid+red+tomatoes}, raspe o fundo do tacho e deixe levantar fervura. Tempere com [{?salted}{pepper}//{salt+pepper}]."
  stew: "[{?brief+mince+mixed}{?firm}//Tape e deixe cozinhar em lume brando durante {time}, juntando um pouco de água se o molho começar a secar.]"
  simmer: "Junte {o firm}, tape e deixe cozinhar em lume brando durante {time}, até {firm=ficar} quase {firm=macio}. Se houver pouco líquido, acrescente um pouco de água."
  reduce: "[Adicione {o ready+accent}. ]Deixe apurar sem tampa durante {time} ou um pouco mais, até o molho reduzir e {o protein} {protein=ficar} bem {protein=cozinhado}[{!brief+mince+mixed} e {protein=tenro}]."
  greens: "Acrescente {o green} e deixe cozinhar durante {time}, até {green=ficar macio}."
  last: "Adicione {o quick} e deixe cozinhar durante {time}."
  tips: ["{!aromatic+spice}Para dar mais sabor, refogue um pouco de {garlic+thyme} antes de juntar o líquido.", "Fica ainda melhor no dia seguinte e conserva-se durante três dias no frigorífico."]
es-419:
  serve: "Con arroz blanco o con {bread} para mojar."
es-MX:
  title: "Guisado de {protein}[ con {veg+accent}]"
  serve: "Con arroz y tortillas calientes."
