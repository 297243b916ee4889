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
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, levantine, maghreb, mexican, andean, caribbean, west-african, indian]
fewest: 3
items:
  oil: olive-oil or oil 2 tbsp, minor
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
steps:
  brown: 5, if protein
  soften: 8
  fry: fried, if fried
  start: pulse
  simmer: 20
  greens: green, if green
  last: quick, if quick
  finish: 1
en:
  aka: ["stew"]
  title: "[{?dal}Home-style {pulse.sg}//{pulse.sg} stew][ with {protein+veg}]"
  brown: "Heat {the oil} in a heavy pot. Brown {the protein} over a medium-high heat for {time}, stirring now and then.[{?aside} Transfer to a plate.]"
  soften: "[{!protein}Heat {the oil} in a heavy pot. ]Add {the base} and cook over a medium heat for {time}, until soft and golden."
  fry: "Add {the fried}, raise the heat and fry for {time}, until any liquid has evaporated and the edges are golden."
  start: "[Add {the aromatic+masala+spice} and stir for a minute. ]Add {the pulse+liquid}. [{?dry+dal}Boil hard for a few minutes//Bring to the boil], then lower the heat and simmer for {time}."
  simmer: "[Add {the firm+tomatoes}//Stir well], half cover the pot and simmer for another {time}, until [{the dry+dal+firm} {dry+dal+firm=is/are} tender and //{the raw} {raw=is/are} cooked through and ]the stew has thickened. Add hot water if it gets dry."
  greens: "Add {the green} and simmer for {time}, until just tender."
  last: "Add {the quick} and cook for {time}."
  finish: "[Return {the aside} to the pot and heat through. ][Remove {the bay}. ]Season with {salt+peppered+acid}.[ Scatter with {the herb}.]"
  tips: ["{!aromatic+masala+spice}For more flavour, fry a little {garlic+cumin} in the fat before the liquid goes in.", "It tastes even better the next day, and keeps for three days in the fridge."]
  serve: "With {bread} to mop up the juices."
es:
  aka: ["guiso", "potaje"]
  title: "Guiso de {pulse}[ con {protein.sg} y {veg}// con {protein.sg}// con {veg}]"
  brown: "Calienta {el oil} en una cazuela. Dora {el protein} {time} a fuego medio-alto, removiendo.[{?aside} Reserva en un plato.]"
  soften: "[{!protein}Calienta {el oil} en una cazuela. ]Añade {el base} y sofríe {time} a fuego medio, hasta que {base=esté dorado}."
  fry: "Añade {el fried}, sube el fuego y saltea {time}, hasta que no quede líquido y {fried=empiece/empiecen} a dorarse."
  start: "[Añade {el aromatic+masala+spice} y remueve un minuto. ]Agrega {el pulse} y {el liquid}. Lleva a ebullición[{?dry+dal}, deja hervir con fuerza unos minutos] y cuece {time} a fuego suave."
  simmer: "[Incorpora {el firm+tomatoes}. //Remueve bien. ]Cuece {time} más a medio tapar, hasta que [{el dry+dal+firm} {dry+dal+firm=esté tierno} y //{el raw} {raw=esté} bien {raw=hecho} y ]el guiso haya espesado. Añade agua caliente si se seca."
  greens: "Agrega {el green} y cuece {time}, hasta que {green=esté tierno}."
  last: "Añade {el quick} y cocina {time}."
  finish: "[Devuelve {el aside} a la cazuela y calienta bien. ][Retira {el bay}. ]Sazona con {salt+peppered+acid}.[ Termina con {el herb}.]"
  tips: ["{!aromatic+masala+spice}Para darle más sabor, sofríe un poco de {garlic+cumin} antes de añadir el líquido.", "Está aún mejor al día siguiente y aguanta tres días en la nevera."]
  serve: "Con {bread} para mojar."
pt:
  aka: ["ensopado", "estufado"]
  title: "{pulse} {pulse=ensopado}[ com {protein+veg.sg}]"
  brown: "Aqueça {o oil} em uma panela. Doure {o protein} por {time} em fogo médio-alto, mexendo.[{?aside} Reserve em um prato.]"
  soften: "[{!protein}Aqueça {o oil} em uma panela. ]Junte {o base} e refogue por {time} em fogo médio, até dourar."
  fry: "Junte {o fried}, aumente o fogo e refogue por {time}, até a água secar e {fried=começar/começarem} a dourar."
  start: "[Junte {o aromatic+masala+spice} e mexa por um minuto. ]Acrescente {o pulse} e {o liquid}. Deixe ferver[{?dry+dal} bem por alguns minutos] e cozinhe por {time} em fogo baixo."
  simmer: "[Junte {o firm+tomatoes}. //Mexa bem, raspando o fundo. ]Cozinhe por mais {time} com a panela semitampada, até [{o dry+dal+firm} {dry+dal+firm=ficar macio} e //{o raw} {raw=estar} bem {raw=cozido} e ]o caldo engrossar. Junte água quente se secar."
  greens: "Junte {o green} e cozinhe por {time}, até {green=ficar macio}."
  last: "Acrescente {o quick} e cozinhe por {time}."
  finish: "[Devolva {o aside} à panela e deixe aquecer bem. ][Retire {o bay}. ]Tempere com {salt+peppered+acid}.[ Finalize com {o herb}.]"
  tips: ["{!aromatic+masala+spice}Para dar mais sabor, refogue um pouco de {garlic+cumin} antes de juntar o líquido.", "Fica ainda melhor no dia seguinte e dura três dias na geladeira."]
  serve: "Com {bread} para aproveitar o molho."
fr:
  aka: ["mijoté"]
  title: "Mijoté {de pulse}[ {au protein+veg}]"
  brown: "Faites chauffer {le oil} dans une cocotte. Faites-y dorer {le protein} {time} à feu assez vif, en remuant.[{?aside} Réservez sur une assiette.]"
  soften: "[{!protein}Faites chauffer {le oil} dans une cocotte. ]Ajoutez {le base} et faites blondir {time} à feu moyen."
  fry: "Ajoutez {le fried}, montez le feu et faites sauter {time}, jusqu'à ce que l'eau soit évaporée et que le tout commence à dorer."
  start: "[Ajoutez {le aromatic+masala+spice} et remuez une minute. ]Versez {le pulse} et {le liquid}. Portez à franche ébullition, puis laissez frémir {time}."
  simmer: "[Ajoutez {le firm+tomatoes}. //Remuez bien. ]Poursuivez la cuisson {time} à demi couvert[, jusqu'à ce que {le dry+dal+firm} {dry+dal+firm=soit/soient} {dry+dal+firm=tendre}//, jusqu'à ce que {le raw} {raw=soit/soient} {raw=cuit} à cœur]. Ajoutez de l'eau chaude si nécessaire."
  greens: "Ajoutez {le green} et laissez frémir {time}, jusqu'à ce {green=qu'il soit tendre}."
  last: "Ajoutez {le quick} et laissez cuire {time}."
  finish: "[Remettez {le aside} dans la cocotte et réchauffez bien. ][Retirez {le bay}. ]Assaisonnez {de salt+peppered+acid}.[ Parsemez {de herb}.]"
  tips: ["{!aromatic+masala+spice}Pour plus de goût, faites revenir un peu {de garlic+cumin} avant de verser le liquide.", "C'est encore meilleur réchauffé, et cela se garde trois jours au réfrigérateur."]
  serve: "Avec {du bread} pour saucer."
de:
  aka: ["Eintopf"]
  title: "{pulse~eintopf}[ mit {protein.sg} und {veg}// mit {protein.sg}// mit {veg}]"
  brown: "{Den oil} in einem Topf erhitzen. {Den protein} darin bei kräftiger Hitze {time} rundum anbraten.[{?aside} Herausnehmen und beiseitestellen.]"
  soften: "[{!protein}{Den oil} in einem Topf erhitzen. ]{Den base} zugeben und bei mittlerer Hitze {time} goldgelb dünsten."
  fry: "{Den fried} zugeben und bei starker Hitze {time} braten, bis die Flüssigkeit verdampft ist und alles leicht bräunt."
  start: "[{Den aromatic+masala+spice} zugeben und eine Minute rühren. ]{Den pulse} und {den liquid} zugeben, sprudelnd aufkochen und {time} köcheln lassen."
  simmer: "[{Den firm+tomatoes} zugeben. //Gut umrühren. ]Halb zugedeckt {time} weiterköcheln lassen[, bis {der dry+dal+firm} weich {dry+dal+firm=ist/sind}//, bis {der raw} durchgegart {raw=ist/sind}]. Bei Bedarf heißes Wasser nachgießen."
  greens: "{Den green} zugeben und {time} mitköcheln lassen."
  last: "{Den quick} zugeben und {time} garen."
  finish: "[{Den aside} zurück in den Topf geben und heiß werden lassen. ][{Den bay} entfernen. ]Mit {salt+peppered+acid} abschmecken.[ Mit {herb} bestreuen.]"
  tips: ["{!aromatic+masala+spice}Würziger wird es mit etwas {garlic+cumin}: kurz mitdünsten, bevor die Flüssigkeit dazukommt.", "Aufgewärmt schmeckt es noch besser, im Kühlschrank hält es sich drei Tage."]
  serve: "Mit {bread} zum Auftunken."
it:
  aka: ["in umido"]
  title: "{pulse} in umido[ con {protein.sg} e {veg}// con {protein.sg}// con {veg}]"
  brown: "Scaldate {il oil} in una casseruola. Rosolate {il protein} per {time} a fuoco vivace, mescolando.[{?aside} Tenete da parte in un piatto.]"
  soften: "[{!protein}Scaldate {il oil} in una casseruola. ]Unite {il base} e fate imbiondire per {time} a fuoco medio."
  fry: "Unite {il fried}, alzate la fiamma e rosolate per {time}, finché l'acqua è evaporata e {fried=comincia/cominciano} a dorarsi."
  start: "[Unite {il aromatic+masala+spice} e mescolate per un minuto. ]Aggiungete {il pulse} e {il liquid}. Portate a pieno bollore e fate sobbollire per {time}."
  simmer: "[Unite {il firm+tomatoes}. //Mescolate bene. ]Cuocete ancora per {time} con il coperchio socchiuso[, finché {il dry+dal+firm} {dry+dal+firm=è tenero}//, finché {il raw} {raw=è} ben {raw=cotto}]. Aggiungete acqua calda se si asciuga."
  greens: "Unite {il green} e cuocete per {time}, finché {green=è tenero}."
  last: "Aggiungete {il quick} e cuocete per {time}."
  finish: "[Rimettete {il aside} nella casseruola e fate scaldare bene. ][Eliminate {il bay}. ]Regolate di {salt+peppered}[ e profumate con {il acid}].[ Completate con {il herb}.]"
  tips: ["{!aromatic+masala+spice}Per dare più sapore, fate soffriggere un po' di {garlic+cumin} prima di versare il liquido.", "Il giorno dopo è ancora meglio, e si conserva tre giorni in frigorifero."]
  serve: "Con {bread} per fare la scarpetta."
pt-PT:
  title: "Estufado de {pulse}[ com {protein.sg} e {veg}// com {protein.sg}// com {veg}]"
es-MX:
  serve: "Con tortillas calientes."
