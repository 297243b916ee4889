family: risotto
serves: 4
difficulty: medium
prep: 2
needs: [veg, protein, topping, spice, chewy]
apart:
  - [sea, topping]
  - [sea, beetroot]
  - [sea, radicchio]
  - [smoked-salmon, topping]
  - [smoked-salmon, beetroot]
  - [smoked-salmon, radicchio]
  - [cooked-shrimp, topping]
  - [cooked-shrimp, beetroot]
  - [cooked-shrimp, radicchio]
  - [beetroot, quick]
  - [beetroot, zucchini]
  - [beetroot, broccoli]
  - [beetroot, bell-pepper]
  - [beetroot, mushroom]
  - [pumpkin, tomato]
  - [pumpkin, asparagus]
  - [sea, cooked-chestnut]
  - [sea, sage]
  - [sea, rosemary]
  - [smoked-salmon, cooked-chestnut]
  - [smoked-salmon, sage]
  - [smoked-salmon, rosemary]
  - [cooked-shrimp, cooked-chestnut]
  - [cooked-shrimp, sage]
  - [cooked-shrimp, rosemary]
  - [cooked-chestnut, tomato]
  - [cooked-chestnut, sun-dried-tomato]
  - [cooked-chestnut, bell-pepper]
  - [cooked-chestnut, zucchini]
  - [cooked-chestnut, asparagus]
  - [cooked-chestnut, palm-heart]
  - [radicchio, tomato]
  - [radicchio, bell-pepper]
  - [radicchio, palm-heart]
  - [radicchio, saffron]
  - [beetroot, tomato]
  - [beetroot, saffron]
  - [blue-cheese, chorizo]
  - [blue-cheese, tomato]
  - [blue-cheese, bell-pepper]
  - [blue-cheese, saffron]
palettes: [italian, french]
fewest: 3
items:
  oil: olive-oil or oil 2 tbsp, minor
  liquid: stock 1.2 l, hot, minor
  salt: to-taste
  pepper: to-taste
slots:
  grain:
    pick: 1
    role: core
    from:
      risotto-rice: 320 g, 17 min
      paella-rice: 320 g, 17 min
      short-grain-rice: 320 g, 17 min
      pearl-barley: 300 g, 35 min, as chewy
      farro: 300 g, 30 min, as chewy
  veg:
    pick: 0-2
    from:
      mushroom: 400 g, sliced, 8 min, as fried
      pumpkin: 450 g, peeled, diced-small, as firm
      leek: 350 g, sliced-thin, as firm
      fennel: 350 g, sliced-thin, as firm
      artichoke: 4, pared-sliced, as firm
      zucchini: 400 g, diced, as firm
      radicchio: 250 g, shredded, as firm
      kale: 250 g, shredded, as firm
      bell-pepper: 300 g, diced-small, as firm
      carrot: 300 g, diced-small, as firm
      beetroot: 300 g, peeled-grated, as firm
      cauliflower: 350 g, chopped, as firm
      tomato: 400 g, chopped, as firm
      asparagus: 400 g, bite-size, as quick
      pea: 250 g, as quick
      broad-bean: 250 g, shelled, as quick
      spinach: 200 g, shredded, as quick
      chard: 200 g, shredded, as quick
      broccoli: 300 g, chopped, as quick
      artichoke-heart: 200 g, sliced, as quick
      palm-heart: 200 g, sliced, as quick
      cooked-chestnut: 200 g, chopped-rough, as quick
      sun-dried-tomato: 80 g, strips, as quick
  protein:
    pick: 0-1
    from:
      boneless-chicken: 300 g, diced, 6 min, as raw
      sausage: 250 g, crumbled, 7 min, as raw
      sausage-meat: 250 g, crumbled, 7 min, as raw
      shrimp: 300 g, deveined, 3 min, as sea
      seafood-mix: 400 g, thawed, 4 min, as sea
      squid: 350 g, strips, 2 min, as sea
      salmon: 300 g, skinless, cubed, 4 min, as sea
      scallop: 300 g, patted-dry, 3 min, as sea
      bacon: 120 g, diced, 4 min, as seared
      chorizo: 120 g, diced, 4 min, as seared
      ham: 120 g, strips, as ready
      cured-ham: 120 g, strips, as ready
      smoked-salmon: 120 g, strips, as ready
      cooked-chicken: 250 g, pulled, as ready
      cooked-shrimp: 200 g, shelled, as ready
  base:
    pick: 1
    role: minor
    from:
      onion: 1, chopped-fine
      shallot: 2, chopped-fine
  wine:
    pick: 0-1
    role: minor
    usually: 1
    from:
      white-wine: 100 ml
      sparkling-wine: 100 ml
      vermouth: 100 ml
  aromatic:
    pick: 0-1
    seasoning: true
    from:
      garlic: 1 clove, chopped-fine
  spice:
    pick: 0-1
    seasoning: true
    from:
      saffron: 1 pinch
      thyme: 1 tsp, leaves
      rosemary: 1 tsp, chopped-fine
      sage: 1 tsp, chopped-fine
  knob: { pick: 0-1, role: minor, usually: 1, from: { butter: "40 g, cold" } }
  topping:
    pick: 0-1
    usually: 1
    from:
      parmesan: 60 g, grated
      hard-cheese: 60 g, grated
      blue-cheese: 100 g, crumbled
      goat-cheese: 100 g, crumbled
      taleggio: 100 g, diced
      brie: 100 g, diced
      cheese: 80 g, grated
      mascarpone: 80 g
  herb:
    pick: 0-1
    seasoning: true
    from:
      parsley: 2 tbsp, chopped
      chives: 2 tbsp, chopped
      basil: 1 handful, torn
      lemon-zest: 1 tsp
steps:
  sear: protein, if raw seared sea
  fry: 7, by-load
  brown: fried, if fried, by-load
  toast: 3
  ladle: grain
  finish: 2
en:
  title: "[{?chewy}{grain} risotto[ with {protein+veg}// with {topping}]//{protein+veg.sg} risotto//{topping} risotto//{spice} risotto//Simple risotto]"
  sear: "Heat {the oil} in a heavy pan. Fry {the protein} over a medium-high heat for {time}, until [{?raw}golden and cooked through//{?sea}just opaque//lightly browned]. Transfer to a plate."
  fry: "[{!raw+seared+sea}Heat {the oil} in a heavy pan. ]Soften {the base+firm}[{?raw+seared+sea} in the same pan] over a medium heat for {time}."
  brown: "Add {the fried}, raise the heat and fry for {time}, until any liquid has evaporated and the edges are golden."
  toast: "Add {the grain+aromatic+spice} and stir for two minutes.[ Pour in {the wine} and let it evaporate.]"
  ladle: "Add {the liquid} a ladle at a time, stirring often, for about {time}, until the grains are tender with a little bite. Continue with hot water if you run out.[ Stir in {the quick} for the last six minutes.]"
  finish: "[Add {the protein} and heat through. ][Off the heat, beat in {the knob+topping}. //Take off the heat and stir vigorously until creamy. ]Season with {salt+pepper}. Cover and rest for {time}.[ Scatter with {the herb}.]"
  tips: ["{!knob}For a richer risotto, beat in a little cold {butter} just before it rests.", "It should flow slowly on the plate. If it stands up, loosen it with a little hot water."]
  serve: "Straight away, in warm bowls."
es:
  title: "Risotto[{?chewy} de {grain}[ con {protein+veg}]// de {veg} y {raw.sg}// de {raw.sg}// de {protein+veg}// de {topping}// {al spice}// blanco]"
  sear: "Calienta {el oil} en una cazuela y saltea {el protein} a fuego medio-alto durante {time}, hasta que [{?raw}{protein=esté dorado} y bien {protein=cocinado} por dentro//{?sea}{protein=cambie/cambien} de color//{protein=se dore/doren}]. {protein=Resérvalo} en un plato."
  fry: "[{!raw+seared+sea}Calienta {el oil} en una cazuela y sofríe//En la misma cazuela, sofríe] {el base+firm} a fuego medio durante {time}."
  brown: "Sube el fuego, incorpora {el fried} y {fried=saltéalo} durante {time}, hasta que no quede líquido y {fried=empiece/empiecen} a dorarse."
  toast: "Añade {el grain+aromatic+spice} y remueve durante dos minutos.[ Vierte {el wine} y deja que se evapore.]"
  ladle: "Ve agregando {el liquid} cucharón a cucharón, removiendo a menudo, durante unos {time}, hasta que {el grain} {grain=esté} al dente. Si te quedas sin líquido, continúa con agua caliente.[ Incorpora {el quick} seis minutos antes del final.]"
  finish: "[Agrega {el protein} y deja que {protein=se caliente/calienten} bien. ][Fuera del fuego, incorpora {el knob+topping} y remueve con energía. //Fuera del fuego, remueve con energía hasta que el risotto quede cremoso. ]Sazona con {salt+pepper}, tapa y deja reposar {time}.[ Sirve con {el herb} por encima.]"
  tips: ["{!knob}Para que quede más cremoso, incorpora un poco de {butter} justo antes del reposo.", "El risotto debe quedar cremoso y extenderse despacio en el plato. Si está muy espeso, aligéralo con un poco de agua caliente."]
  serve: "Enseguida, en platos calientes."
pt:
  title: "Risoto[{?chewy} de {grain.sg}[ com {protein+veg}]// de {protein.sg}[ com {veg}]// de {veg}// de {topping.sg}// de {spice}// simples]"
  sear: "Aqueça {o oil} em uma panela. Frite {o protein} em fogo médio-alto por {time}, até [{?raw}{protein=dourar e ficar} bem {protein=cozido}//{?sea}{protein=ficar opaco}//{protein=dourar}]. Reserve em um prato."
  fry: "[{!raw+seared+sea}Aqueça {o oil} em uma panela. Refogue//Na mesma panela, refogue] {o base+firm} em fogo médio por {time}."
  brown: "Acrescente {o fried}, aumente o fogo e refogue por {time}, até {fried=perder/perderem} a água e {fried=começar/começarem} a dourar."
  toast: "Acrescente {o grain+aromatic+spice} e mexa por dois minutos.[ Regue com {o wine} e deixe evaporar.]"
  ladle: "Vá juntando {o liquid}, uma concha de cada vez, e cozinhe por cerca de {time}, mexendo com frequência, até {o grain} {grain=ficar} al dente. Se faltar líquido, continue com água quente.[ Seis minutos antes do fim, acrescente {o quick}.]"
  finish: "[{?raw+seared+sea}Junte {o protein} que reservou e deixe aquecer bem. //Junte {o protein} e deixe aquecer bem. ][Fora do fogo, acrescente {o knob+topping} e mexa vigorosamente. //Fora do fogo, mexa vigorosamente até o risoto ficar cremoso. ]Tempere com {salt+pepper}. Tampe e deixe descansar por {time}.[ Finalize com {o herb}.]"
  tips: ["{!knob}Para um risoto mais cremoso, incorpore um pouco de {butter} antes de deixá-lo descansar.", "O risoto deve se espalhar devagar no prato. Se ficar muito firme, junte um pouco de água quente."]
  serve: "Sirva na hora, em pratos aquecidos."
fr:
  title: "Risotto[{?chewy} {de grain}[ {au protein+veg}]// {au protein+veg}// {au topping}// {au spice}// nature]"
  sear: "Faites chauffer {le oil} dans une cocotte. Faites-y revenir {le protein} {time} à feu assez vif, jusqu'à ce [{?raw}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} tout juste {protein=cuit}//{protein=qu'il soit doré}]. Réservez-{protein|le|la|les|les} sur une assiette."
  fry: "[{!raw+seared+sea}Faites chauffer {le oil} dans une cocotte. ][{?raw+seared+sea}Dans la même cocotte, faites//Faites-y] revenir {le base+firm} {time} à feu moyen."
  brown: "Augmentez le feu, ajoutez {le fried}, puis faites-{fried|le|la|les|les} sauter {time}, jusqu'à ce {fried=qu'il soit} légèrement {fried=doré} et qu'il ne reste plus de liquide."
  toast: "Ajoutez {le grain+aromatic+spice}, puis faites revenir deux minutes en remuant.[ Versez {le wine} et laissez-{wine|le|la|les|les} s'évaporer.]"
  ladle: "Mouillez avec {le liquid}, louche après louche, et laissez cuire environ {time} en remuant souvent, jusqu'à ce que les grains soient al dente. Si vous manquez de liquide, continuez avec de l'eau chaude.[ Ajoutez {le quick} six minutes avant la fin de la cuisson.]"
  finish: "[Ajoutez {le protein} et laissez bien réchauffer. ][Hors du feu, incorporez vivement {le knob+topping}. //Hors du feu, remuez vivement pour rendre le risotto crémeux. ]Assaisonnez {de salt+pepper}. Couvrez et laissez reposer {time}.[ Parsemez {de herb}.]"
  tips: ["{!knob}Pour un risotto plus onctueux, incorporez une noix {de butter} juste avant de le laisser reposer.", "Le risotto doit s'étaler doucement dans l'assiette. S'il est trop compact, détendez-le avec un peu d'eau chaude."]
  serve: "Sans attendre, dans des assiettes chaudes."
de:
  title: "[{?chewy}{grain~risotto}[ mit {protein+veg}]//{!protein}{veg~risotto}//Risotto mit {protein+veg}//Risotto mit {topping}//Risotto mit {spice}//Einfaches Risotto]"
  sear: "{Den oil} in einem Topf erhitzen. {Den protein} darin bei kräftiger Hitze {time} [{?raw}braten, bis {protein|er|sie|es|sie} gebräunt und durchgegart {protein=ist/sind}//{?sea}braten, bis {protein|er|sie|es|sie} gerade gar {protein=ist/sind}//anbraten]. Herausnehmen und beiseitestellen."
  fry: "[{!raw+seared+sea}{Den oil} in einem Topf erhitzen. ]{Den base+firm} [{!raw+seared+sea}darin//im selben Topf] bei mittlerer Hitze {time} andünsten."
  brown: "{Den fried} hinzufügen und bei starker Hitze {time} braten, bis {fried|er|sie|es|sie} leicht gebräunt {fried=ist/sind} und die Flüssigkeit verdampft ist."
  toast: "{Den grain+aromatic+spice} zugeben und zwei Minuten anschwitzen.[ Mit {dem wine} ablöschen und einkochen lassen.]"
  ladle: "{Den liquid} kellenweise angießen und das Risotto unter häufigem Rühren etwa {time} garen, bis die Körner nur noch leichten Biss haben. Reicht die Flüssigkeit nicht, etwas heißes Wasser nachgießen.[ Sechs Minuten vor Ende der Garzeit {den quick} unterrühren.]"
  finish: "[{Den protein} unterheben und heiß werden lassen. ]Den Topf vom Herd nehmen und [{den knob+topping} kräftig unterrühren//kräftig rühren, bis alles schön cremig ist]. Das Risotto mit {salt+pepper} abschmecken und zugedeckt {time} ruhen lassen.[ Zum Servieren mit {herb} bestreuen.]"
  tips: ["{!knob}Noch cremiger wird das Risotto, wenn man zum Schluss etwas {butter} unterrührt.", "Das Risotto soll auf dem Teller langsam auseinanderfließen. Ist es zu fest, etwas heißes Wasser unterrühren."]
  serve: "Am besten sofort auf vorgewärmten Tellern servieren."
it:
  title: "[{?chewy}{grain} {grain=risottato}[ con {protein+veg}]//Risotto con {veg} e {raw.sg}//Risotto con {raw.sg}//{?protein}{?veg}Risotto con {protein+veg}//Risotto {al protein+veg}//Risotto {al topping}//Risotto {al spice}//Risotto in bianco]"
  sear: "Scaldate {il oil} in una casseruola. Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw}{protein=è dorato} e ben {protein=cotto}//{?sea}{protein=è cotto} al punto giusto//{protein=è dorato}]. {protein=Trasferitelo} in un piatto."
  fry: "[{!raw+seared+sea}Scaldate {il oil} in una casseruola e fatevi//Nella stessa casseruola fate] appassire {il base+firm} per {time} a fuoco medio."
  brown: "Unite {il fried}, alzate la fiamma e {fried=fatelo} rosolare per {time}, finché {fried=ha/hanno} perso l'acqua e {fried=comincia/cominciano} a dorarsi."
  toast: "Aggiungete {il grain}[ con {il aromatic+spice}] e fate tostare per due minuti, mescolando.[ Sfumate con {il wine}.]"
  ladle: "Versate {il liquid} un mestolo alla volta e cuocete per circa {time}, mescolando spesso, finché {il grain} è al dente. Se il liquido non basta, proseguite con un po' di acqua calda.[ A sei minuti dalla fine della cottura unite {il quick}.]"
  finish: "[Incorporate {il protein} e {protein=fatelo} scaldare bene. ][Fuori dal fuoco mantecate con {il knob+topping}. //Fuori dal fuoco mescolate con energia, finché {il grain} è cremoso. ]Regolate di {salt+pepper}, coprite e lasciate riposare per {time}.[ Completate con {il herb}.]"
  tips: ["{!knob}Per un risultato più cremoso, mantecate con una noce di {butter} prima del riposo.", "La consistenza giusta è all'onda: se {il grain} risulta troppo asciutto, aggiungete un po' di acqua calda."]
  serve: "Da portare subito in tavola, in piatti caldi."
pt-PT:
  title: "Risotto[{?chewy} de {grain.sg}[ com {protein+veg}]// de {protein.sg}[ com {veg}]// de {veg}// de {topping.sg}// de {spice}// simples]"
  sear: "Aqueça {o oil} num tacho. Frite {o protein} em lume médio-forte durante {time}, até [{?raw}{protein=dourar e ficar} bem {protein=cozinhado}//{?sea}{protein=ficar opaco}//{protein=dourar}]. Reserve num prato."
  fry: "[{!raw+seared+sea}Aqueça {o oil} num tacho. Refogue//No mesmo tacho, refogue] {o base+firm} em lume médio durante {time}."
  brown: "Acrescente {o fried}, aumente o lume e salteie durante {time}, até {fried=perder/perderem} a água e {fried=começar/começarem} a dourar."
  ladle: "Vá juntando {o liquid}, uma concha de cada vez, e deixe cozinhar durante cerca de {time}, mexendo com frequência, até {o grain} {grain=ficar} al dente. Se faltar líquido, continue com água quente.[ Seis minutos antes do fim, acrescente {o quick}.]"
  finish: "[{?raw+seared+sea}Junte {o protein} que reservou e deixe aquecer bem. //Junte {o protein} e deixe aquecer bem. ][Fora do lume, acrescente {o knob+topping} e mexa energicamente. //Fora do lume, mexa energicamente até o risotto ficar cremoso. ]Tempere com {salt+pepper}. Tape e deixe repousar durante {time}.[ Termine com {o herb}.]"
  tips: ["{!knob}Para um risotto mais cremoso, envolva um pouco de {butter} antes de o deixar repousar.", "O risotto deve espalhar-se devagar no prato. Se ficar muito espesso, junte um pouco de água quente."]
