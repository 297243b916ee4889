family: beans
serves: 4
prep: 2
apart:
  - [soaked, green-bean]
  - [black-bean, fennel]
  - [kidney-bean, fennel]
  - [mixed-vegetables, zucchini]
  - [mixed-vegetables, kale]
  - [garlic, garlic-powder]
  - [black-bean, artichoke]
  - [kidney-bean, artichoke]
  - [ginger, ground-ginger]
  - [base, onion-powder]
  - [thyme, mixed-herbs]
  - [thyme, herbes-de-provence]
  - [mixed-herbs, herbes-de-provence]
  - [paprika, smoked-paprika]
  - [celeriac, celery]
  - [bacon, ample]
  - [salt-pork, ample]
  - [chorizo, ample]
  - [fresh-chorizo, ample]
  - [sausage, ample]
  - [merguez, ample]
  - [smoked-sausage, ample]
  - [pork-belly, ample]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, levantine, maghreb, mexican, andean, caribbean, west-african]
fewest: 3
items:
  liquid: water or stock 500 ml, minor
  base: onion or shallot 1, minor, chopped
  salt: to-taste
  pepper: to-taste
slots:
  pulse:
    pick: 1
    role: core
    from:
      white-bean: 720 g, drained-rinsed, as tinned
      chickpea: 720 g, drained-rinsed, as tinned
      black-bean: 720 g, drained-rinsed, as tinned
      kidney-bean: 720 g, drained-rinsed, as tinned
      pinto-bean: 720 g, drained-rinsed, as tinned
      black-eyed-pea: 720 g, drained-rinsed, as tinned
      pigeon-pea: 720 g, drained-rinsed, as tinned
      dried-white-bean: 320 g, 75 min, as soaked
      dried-black-bean: 320 g, 75 min, as soaked
      dried-kidney-bean: 320 g, 75 min, as soaked
      dried-pinto-bean: 320 g, 75 min, as soaked
      dried-chickpea: 320 g, 75 min, as soaked
      dried-black-eyed-pea: 320 g, 45 min, as soaked
      adzuki-bean: 320 g, 45 min, as soaked
      dried-fava-bean: 320 g, 45 min, as soaked
  tomatoes:
    pick: 0-1
    role: minor
    usually: 1
    use: [simmer-tomato]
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
      boneless-chicken: 350 g, diced, as raw
      pork-belly: 350 g, diced, as slow
      smoked-tofu: 200 g, diced, as aside
      veggie-sausage: 200 g, sliced, as aside
  veg:
    pick: 0-1
    use: [simmer-veg]
    from:
      potato: 500 g, peeled-chunks, 20 min, as firm
      mushroom: 350 g, quartered, 8 min, as fried
  more:
    pick: 0-2
    use: [simmer-extra]
    from:
      carrot: 2, peeled-sliced, 18 min, as firm
      mushroom: 150 g, quartered, 5 min, as fried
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
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
  # Fatty meat needs less oil.
  oil: { pick: 1, role: minor, from: { ample: olive-oil or oil 2 tbsp, scant: olive-oil or oil 1 tbsp } }
steps:
  soak: 8h, of soaked, if soaked
  boil: soaked + 10, if soaked
  brown: 5, if protein
  soften: 8, by-load
  fry: fried, if fried, by-load
  start: 10
  braise: 40, if slow
  simmer: firm, if firm
  beans: 5, if firm slow
  greens: green, if green
  last: quick, if quick
  finish: 3
en:
  aka: ["stew", "stewed"]
  title: "{pulse.sg} stew[ with {protein+veg}]"
  boil: "Cover {the soaked} with plenty of fresh water and boil hard for {time2}. Lower the heat, simmer for about {time}, until soft, and drain."
  brown: "Heat {the oil} in a heavy pot. Brown {the protein} over a medium-high heat for {time}, stirring now and then.[{?aside} Transfer to a plate.]"
  soften: "[{!protein}Heat {the oil} in a heavy pot. ]Add {the base}[{?aside} to the pot] and cook over a medium heat for {time}, until soft and golden."
  fry: "Add {the fried}, raise the heat and fry for {time}, until any liquid has evaporated and the edges are golden."
  start: "[Add {the aromatic+spice} and stir for a minute. ][{?firm+slow}Add {the tomatoes+liquid} and bring to the boil.//Add {the pulse+tomatoes+liquid} and simmer for {time}[, until {the raw} {raw=is/are} cooked through].]"
  braise: "Cover and simmer gently for {time}, until {the slow} {slow=is/are} tender and cooked through."
  simmer: "Add {the firm}, cover and simmer for {time}, until almost tender. Top up with hot water if the pot gets dry."
  beans: "Stir in {the pulse} and simmer for {time}[, until {the raw} {raw=is/are} cooked through]."
  greens: "Add {the green} and simmer for {time}, until just tender, topping up with hot water if the pot gets dry."
  last: "Add {the quick} and cook for {time}."
  finish: "Crush a few spoonfuls of {the pulse} against the side of the pot and simmer for {time} to thicken. [Return {the aside} to the pot and heat through. ][Remove {the bay}. ]Season with {salt+pepper}.[ Scatter with {the herb}.]"
  tips: ["{!aromatic+spice}For more flavour, fry a little {garlic+paprika} in the fat before the liquid goes in.", "It tastes even better the next day, and keeps for three days in the fridge."]
  serve: "With rice or {bread}."
es:
  aka: ["guiso", "potaje", "guisado"]
  title: "Guiso de {pulse}[ con {protein.sg} y {veg}// con {protein.sg}// con {veg}]"
  boil: "Pon {el soaked} en una olla con abundante agua limpia y {soaked=hiérvelo} a fuego fuerte durante {time2}. Baja el fuego y {soaked=cuécelo} unos {time}, hasta que {soaked=esté tierno}. Después, {soaked=escúrrelo}."
  brown: "Calienta {el oil} en una cazuela y dora {el protein} a fuego medio-alto durante {time}, removiendo de vez en cuando.[{?aside} {protein=Resérvalo} en un plato.]"
  soften: "[{!protein}Calienta {el oil} en una cazuela y sofríe {el base}//{?aside}En la misma cazuela, sofríe {el base}//Agrega {el base} y {base=sofríelo}] a fuego medio durante {time}, hasta que {base=esté dorado}."
  fry: "Sube el fuego, incorpora {el fried} y {fried=saltéalo} durante {time}, hasta que no quede líquido y {fried=empiece/empiecen} a dorarse."
  start: "[Añade {el aromatic+spice} y remueve durante un minuto. ][{?firm+slow}Añade {el tomatoes+liquid} y lleva a ebullición.//Incorpora {el pulse+tomatoes}, vierte {el liquid} y cuece a fuego suave durante {time}[, hasta que {el raw} {raw=esté} bien {raw=cocido}].]"
  braise: "Tapa y cuece {time} a fuego suave, hasta que {el slow} {slow=esté tierno} y bien {slow=cocido}."
  simmer: "Añade {el firm}, tapa y cuece a fuego suave durante {time}, hasta que {firm=esté} casi {firm=tierno}. Si falta líquido, vierte un poco de agua caliente."
  beans: "Incorpora {el pulse} y cuece a fuego suave durante {time}[, hasta que {el raw} {raw=esté} bien {raw=cocido}]."
  greens: "Agrega {el green} y cuece durante {time}, hasta que {green=esté tierno}."
  last: "Echa {el quick} y cocina {time} más."
  finish: "Aplasta unas cucharadas de {pulse} y cuece {time} más para que el guiso espese. [Devuelve {el aside} a la cazuela y deja que {aside=se caliente/calienten} bien. ][Retira {el bay}. ]Sazona con {salt+pepper}.[ Sirve con {el herb} por encima.]"
  tips: ["{!aromatic+spice}Para darle más sabor, sofríe un poco de {garlic+paprika} antes de añadir el líquido.", "Está aún mejor al día siguiente y se conserva tres días en la nevera."]
  serve: "Con arroz o {bread}."
pt:
  aka: ["ensopado", "guisado", "estufado"]
  title: "Ensopado de {pulse}[ com {protein+veg}]"
  boil: "Em uma panela, cubra {o soaked} com bastante água limpa e deixe ferver em fogo alto por {time2}. Abaixe o fogo e cozinhe por cerca de {time}, até {soaked=ficar macio}. Escorra."
  brown: "Aqueça {o oil} em uma panela. Doure {o protein} em fogo médio-alto por {time}, mexendo de vez em quando.[{?aside} Reserve em um prato.]"
  soften: "[{!protein}Aqueça {o oil} em uma panela. ][{?aside}Na mesma panela, refogue {o base}//Junte {o base} e refogue] em fogo médio por {time}, até {base=dourar}."
  fry: "Acrescente {o fried}, aumente o fogo e refogue por {time}, até {fried=perder/perderem} a água e {fried=começar/começarem} a dourar."
  start: "[Adicione {o aromatic+spice} e mexa por um minuto. ][{?firm+slow}Acrescente {o tomatoes+liquid} e deixe levantar fervura.//Acrescente {o pulse+tomatoes+liquid} e cozinhe em fogo baixo por {time}[, até {o raw} {raw=estar} bem {raw=cozido}].]"
  braise: "Tampe e cozinhe por {time} em fogo baixo, até {o slow} {slow=ficar} bem {slow=cozido e macio}."
  simmer: "Junte {o firm}, tampe e cozinhe em fogo baixo por {time}, até {firm=ficar/ficarem} quase {firm=macio}. Se começar a secar, acrescente um pouco de água quente."
  beans: "Adicione {o pulse} e cozinhe em fogo baixo por {time}[, até {o raw} {raw=estar} bem {raw=cozido}]."
  greens: "Acrescente {o green} e cozinhe por {time}, até {green=ficar macio}."
  last: "Adicione {o quick} e cozinhe por {time}."
  finish: "Amasse algumas colheradas {do pulse} contra a lateral da panela e deixe apurar por {time}, para engrossar o caldo. [Devolva {o aside} à panela e deixe aquecer bem. ][Retire {o bay}. ]Tempere com {salt+pepper}.[ Finalize com {o herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, refogue um pouco de {garlic+paprika} antes de juntar o líquido.", "Fica ainda melhor no dia seguinte e dura até três dias na geladeira."]
  serve: "Com arroz ou {bread}."
fr:
  aka: ["mijoté", "ragoût"]
  title: "Mijoté {de pulse}[ {au protein+veg}]"
  boil: "Mettez {le soaked} dans une casserole, couvrez-{soaked|le|la|les|les} largement d'eau froide et faites-{soaked|le|la|les|les} bouillir {time2} à gros bouillons. Baissez le feu et laissez frémir environ {time}, jusqu'à ce {soaked=qu'il soit tendre}, puis égouttez-{soaked|le|la|les|les}."
  brown: "Faites chauffer {le oil} dans une cocotte. Faites-y dorer {le protein} {time} à feu assez vif, en remuant.[{?aside} Réservez-{protein|le|la|les|les} sur une assiette.]"
  soften: "[{!protein}Faites chauffer {le oil} dans une cocotte. ][{?aside}Mettez {le base} dans la cocotte//Ajoutez {le base}] et faites-{base|le|la|les|les} blondir {time} à feu moyen."
  fry: "Augmentez le feu, ajoutez {le fried}, puis faites-{fried|le|la|les|les} sauter {time}, jusqu'à ce {fried=qu'il soit} légèrement {fried=doré} et qu'il ne reste plus de liquide."
  start: "[Ajoutez {le aromatic+spice}, puis faites revenir une minute en remuant. ][{?firm+slow}Ajoutez {le tomatoes+liquid}, puis portez à ébullition.//Incorporez {le pulse+tomatoes}, versez {le liquid} et laissez mijoter {time}[, jusqu'à ce que {le raw} {raw=soit/soient} {raw=cuit} à cœur].]"
  braise: "Couvrez et laissez mijoter {time}, jusqu'à ce que {le slow} {slow=soit/soient} {slow=tendre} et {slow=cuit} à cœur."
  simmer: "Ajoutez {le firm}, couvrez et laissez mijoter {time}, jusqu'à ce {firm=qu'il soit} presque {firm=tendre}. Versez un peu d'eau chaude en cours de cuisson si nécessaire."
  beans: "Incorporez {le pulse}, puis laissez frémir {time}[, jusqu'à ce que {le raw} {raw=soit/soient} {raw=cuit} à cœur]."
  greens: "Ajoutez {le green}, puis laissez frémir {time}, jusqu'à ce {green=qu'il soit tendre}."
  last: "Ajoutez {le quick}, puis laissez cuire {time}."
  finish: "Écrasez quelques cuillerées {de pulse} contre la paroi de la cocotte et laissez la sauce épaissir {time}. [Incorporez {le aside} et laissez bien réchauffer. ][Retirez {le bay}. ]Assaisonnez {de salt+pepper}.[ Parsemez {de herb}.]"
  tips: ["{!aromatic+spice}Pour plus de goût, faites revenir un peu {de garlic+paprika} avant de verser le liquide.", "Ce plat se conserve trois jours au réfrigérateur et il est encore meilleur réchauffé."]
  serve: "Avec du riz ou {du bread}."
de:
  aka: ["Eintopf"]
  title: "{pulse~eintopf}[ mit {protein.sg} und {veg}// mit {protein.sg}// mit {veg}]"
  boil: "{Den soaked} mit reichlich frischem Wasser aufsetzen und {time2} sprudelnd kochen lassen. Dann bei kleiner Hitze etwa {time} weich garen und abgießen."
  brown: "{Den oil} in einem Topf erhitzen. {Den protein} darin bei kräftiger Hitze {time} unter Wenden anbraten.[{?aside} Herausnehmen und beiseitestellen.]"
  soften: "[{!protein}{Den oil} in einem Topf erhitzen. ]{Den base} [{?aside}in den Topf geben//zugeben] und bei mittlerer Hitze {time} goldgelb dünsten."
  fry: "{Den fried} hinzufügen und bei starker Hitze {time} braten, bis {fried|er|sie|es|sie} leicht gebräunt {fried=ist/sind} und die Flüssigkeit verdampft ist."
  start: "[{Den aromatic+spice} zugeben und eine Minute unter Rühren anschwitzen. ][{?firm+slow}{Den tomatoes+liquid} dazugeben und aufkochen.//{Den pulse+tomatoes} hinzufügen, {den liquid} angießen und alles {time} köcheln lassen[, bis {der raw} durchgegart {raw=ist/sind}].]"
  braise: "Den Eintopf zugedeckt {time} sanft köcheln lassen, bis {der slow} zart und durchgegart {slow=ist/sind}."
  simmer: "{Den firm} in den Topf geben und zugedeckt {time} köcheln lassen, bis {firm|er|sie|es|sie} fast weich {firm=ist/sind}. Bei Bedarf heißes Wasser nachgießen."
  beans: "{Den pulse} unterrühren und {time} mitköcheln lassen[, bis {der raw} durchgegart {raw=ist/sind}]."
  greens: "{Den green} zugeben und {time} mitköcheln lassen."
  last: "{Den quick} unterrühren und {time} mitgaren."
  finish: "Einen kleinen Teil {vom pulse} am Topfrand zerdrücken und den Eintopf noch {time} köcheln lassen, bis er sämig ist. [{Den aside} zurück in den Topf geben und heiß werden lassen. ][{Den bay} entfernen. ]Mit {salt+pepper} abschmecken[ und mit {herb} bestreuen]."
  tips: ["{!aromatic+spice}Wer es würziger mag, dünstet etwas {garlic+paprika} kurz mit, bevor die Flüssigkeit dazukommt.", "Aufgewärmt schmeckt der Eintopf noch besser. Im Kühlschrank hält er sich drei Tage."]
  serve: "Dazu passt Reis oder {bread}."
it:
  aka: ["in umido", "stufato"]
  title: "{pulse} in umido[ con {protein.sg} e {veg}// con {protein.sg}// con {veg}]"
  boil: "Mettete {il soaked} in una pentola con abbondante acqua fresca e {soaked=fatelo} bollire a fuoco alto per {time2}. Abbassate la fiamma e proseguite la cottura per circa {time}, finché {soaked=è tenero}, poi {soaked=scolatelo}."
  brown: "Scaldate {il oil} in una casseruola. Rosolate {il protein} per {time} a fuoco vivace, mescolando.[{?aside} {protein=Trasferitelo} in un piatto.]"
  soften: "[{!protein}Scaldate {il oil} in una casseruola e fatevi imbiondire {il base}//{?aside}Nella stessa casseruola fate imbiondire {il base}//Aggiungete {il base} e {base=fatelo} imbiondire] per {time} a fuoco medio."
  fry: "Unite {il fried}, alzate la fiamma e {fried=fatelo} rosolare per {time}, finché {fried=ha/hanno} perso l'acqua e {fried=comincia/cominciano} a dorarsi."
  start: "[Unite {il aromatic+spice} e fate insaporire per un minuto. ][{?firm+slow}Versate nella casseruola {il tomatoes+liquid} e portate a bollore.//Versate nella casseruola {il pulse+tomatoes+liquid} e lasciate sobbollire per {time}[, finché {il raw} {raw=è} ben {raw=cotto}].]"
  braise: "Coprite e cuocete per {time} a fuoco basso, finché {il slow} {slow=è tenero} e ben {slow=cotto}."
  simmer: "Aggiungete {il firm}, coprite e cuocete a fuoco dolce per {time}, finché {firm=è} quasi {firm=tenero}. Se il fondo si asciuga troppo, bagnate con un po' di acqua calda."
  beans: "Unite {il pulse} e lasciate insaporire per {time}[, finché {il raw} {raw=è} ben {raw=cotto}]."
  greens: "Unite {il green} e proseguite la cottura per {time}, finché {green=è tenero}."
  last: "Aggiungete {il quick} e cuocete per {time}."
  finish: "Schiacciate qualche cucchiaiata di {pulse} contro la parete della casseruola e fate addensare il sugo per {time}. [Unite di nuovo {il aside} e {aside=fatelo} scaldare bene. ][Eliminate {il bay}. ]Regolate di {salt+pepper}.[ Completate con {il herb}.]"
  tips: ["{!aromatic+spice}Per dare più sapore, fate soffriggere un po' di {garlic+paprika} prima di versare il liquido.", "Questo piatto è ancora più buono il giorno dopo e si conserva in frigorifero per tre giorni."]
  serve: "Con del riso o qualche fetta di {bread}."
pt-PT:
  title: "Guisado de {pulse}[ com {protein+veg}]"
  boil: "Numa panela, cubra {o soaked} com bastante água limpa e deixe ferver em lume forte durante {time2}. Baixe o lume e deixe cozer durante cerca de {time}, até {soaked=ficar tenro}. Escorra."
  brown: "Aqueça {o oil} num tacho. Aloure {o protein} em lume médio-forte durante {time}, mexendo de vez em quando.[{?aside} Reserve num prato.]"
  soften: "[{!protein}Aqueça {o oil} num tacho. ][{?aside}No mesmo tacho, refogue {o base}//Junte {o base} e refogue] em lume médio durante {time}, até {base=dourar}."
  fry: "Acrescente {o fried}, aumente o lume e salteie durante {time}, até {fried=perder/perderem} a água e {fried=começar/começarem} a dourar."
  start: "[Adicione {o aromatic+spice} e mexa durante um minuto. ][{?firm+slow}Acrescente {o tomatoes+liquid} e deixe levantar fervura.//Acrescente {o pulse+tomatoes+liquid} e deixe cozinhar em lume brando durante {time}[, até {o raw} {raw=estar} bem {raw=cozinhado}].]"
  braise: "Tape e deixe cozinhar durante {time} em lume brando, até {o slow} {slow=ficar} bem {slow=cozinhado e tenro}."
  simmer: "Junte {o firm}, tape e deixe cozinhar em lume brando durante {time}, até {firm=ficar/ficarem} quase {firm=macio}. Se começar a secar, acrescente um pouco de água quente."
  beans: "Adicione {o pulse} e deixe cozinhar em lume brando durante {time}[, até {o raw} {raw=estar} bem {raw=cozinhado}]."
  greens: "Acrescente {o green} e deixe cozinhar durante {time}, até {green=ficar macio}."
  last: "Adicione {o quick} e deixe cozinhar durante {time}."
  finish: "Esmague algumas colheradas {do pulse} contra a parede do tacho e deixe apurar durante {time}, para engrossar o caldo. [Volte a pôr {o aside} no tacho e deixe aquecer bem. ][Retire {o bay}. ]Tempere com {salt+pepper}.[ Termine com {o herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, refogue um pouco de {garlic+paprika} antes de juntar o líquido.", "Fica ainda melhor no dia seguinte e conserva-se durante três dias no frigorífico."]
es-MX:
  serve: "Con arroz y tortillas calientes."
