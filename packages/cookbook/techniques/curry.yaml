family: curry
home: [IN, GB, IE, AU, NZ, US, CA, DE, AT, CH, FR, PT]
serves: 4
prep: 2
needs: [protein, veg]
apart:
  - [sea, yogurt]
  - [sea, mushroom]
  - [thai, yogurt]
  - [thai, paneer]
  - [thai, spice]
items:
  oil: oil or ghee or coconut-oil or butter 2 tbsp, minor
  liquid: water or stock 250 ml, minor
  base: onion or shallot 1, minor, chopped
  salt: to-taste
slots:
  protein:
    pick: 0-1
    role: core
    from:
      boneless-chicken: 600 g, bite-size, 8 min, as meaty
      chicken-pieces: 1000 g, 30 min, as meaty
      lamb-shoulder: 600 g, cubed, 65 min, as meaty
      lamb-leg: 600 g, cubed, 65 min, as meaty
      pork-shoulder: 600 g, cubed, 65 min, as meaty
      stewing-beef: 600 g, cubed, 100 min, as meaty
      goat: 600 g, cubed, 100 min, as meaty
      pork-tenderloin: 550 g, cubed, 8 min, as meaty
      pork-loin: 550 g, cubed, 8 min, as meaty
      ground-meat: 500 g, 10 min, as meaty
      ground-lamb: 500 g, 10 min, as meaty
      ground-chicken: 500 g, 10 min, as meaty
      shrimp: 500 g, deveined, as sea
      white-fish: 550 g, skinless, chunks, as sea
      salmon: 550 g, skinless, chunks, as sea
      seafood-mix: 500 g, thawed, as sea
      chickpea: 480 g, drained-rinsed, as ready
      cooked-lentil: 480 g, drained-rinsed, as ready
      kidney-bean: 480 g, drained-rinsed, as ready
      white-bean: 480 g, drained-rinsed, as ready
      black-eyed-pea: 480 g, drained-rinsed, as ready
      tofu: 350 g, cubed, as ready
      paneer: 350 g, cubed, as ready
      tempeh: 350 g, cubed, as ready
      cooked-chicken: 400 g, pulled, as ready
      young-jackfruit: 450 g, drained, as ready
  veg:
    pick: 0-2
    role: core
    from:
      potato: 600 g, peeled-diced, 18 min, as firm
      cauliflower: 600 g, florets, 12 min, as firm
      sweet-potato: 600 g, peeled-diced, 15 min, as firm
      pumpkin: 600 g, peeled-diced, 15 min, as firm
      eggplant: 500 g, cubed, 18 min, as firm
      carrot: 400 g, peeled-sliced, 18 min, as firm
      bell-pepper: 400 g, chunks, 10 min, as firm
      mushroom: 400 g, quartered, 10 min, as firm
      green-bean: 350 g, bite-size, 12 min, as firm
      okra: 350 g, bite-size, 12 min, as firm
      cabbage: 450 g, shredded, 12 min, as firm
      zucchini: 500 g, chunks, 8 min, as firm
      broccoli: 450 g, florets, 7 min, as firm
      mixed-vegetables: 500 g, 8 min, as firm
      spinach: 300 g, washed, 3 min, as quick
      pea: 250 g, 4 min, as quick
      kale: 200 g, shredded, 6 min, as quick
      chard: 200 g, shredded, 6 min, as quick
      snow-pea: 250 g, sliced, 4 min, as quick
      pak-choi: 250 g, sliced, 4 min, as quick
  more:
    pick: 0-2
    from:
      carrot: 1, peeled-sliced, 15 min, as firm
      bell-pepper: 1, chunks, 10 min, as firm
      zucchini: 1, chunks, 8 min, as firm
      pea: 120 g, 4 min, as quick
      spinach: 120 g, washed, 2 min, as quick
  blend:
    pick: 1
    from:
      curry-powder: 2 tbsp
      garam-masala: 1 tbsp
      tandoori-masala: 1 tbsp
      indian-curry-paste: 3 tbsp
      thai-curry-paste: 3 tbsp, as thai
  body:
    pick: 1-2
    from:
      coconut-milk: 400 ml
      canned-tomato: 400 g
      tomato: 400 g, chopped
      coconut-cream: 200 ml
  rich:
    pick: 0-1
    role: minor
    from:
      yogurt: 120 g
      cream: 100 ml
      cooking-cream: 100 ml
  aromatic:
    pick: 0-3
    seasoning: true
    usually: 2
    from:
      garlic: 3 clove, chopped-fine
      ginger: 20 g, peeled-grated
      chilli: 1, seeded-chopped
      ginger-garlic-paste: 1 tbsp
  spice:
    pick: 0-2
    seasoning: true
    from:
      cumin: 1 tsp
      ground-coriander: 1 tsp
      turmeric: 0.5 tsp
      chilli-powder: 0.5 tsp
  acid:
    pick: 0-1
    seasoning: true
    from:
      lime-juice: 1 tbsp
      lemon-juice: 1 tbsp
  herb:
    pick: 0-1
    seasoning: true
    usually: 1
    from:
      cilantro: 2 tbsp, chopped
      spring-onion: 2, sliced-thin
      cashew: 40 g, toasted
      peanut: 40 g, toasted
  grain: { pick: 0-1, role: minor, from: { rice: 280 g } }
steps:
  cook-rice: 12 + 5, of rice, if grain
  brown: 5, if meaty, during
  soften: 6, during
  start: 6, during
  stew: meaty, if meaty, during
  simmer: firm, if firm, during
  add: 5, if sea ready, during
  last: quick, if quick, during
  finish: 1, during
en:
  title: "{protein+veg.sg} curry"
  brown: "Heat {the oil} in a large, heavy pan. Brown {the meaty} over a medium-high heat for {time}, stirring now and then."
  soften: "[{!meaty}Heat {the oil} in a large, heavy pan. ]Add {the base} and soften for {time} over a medium heat."
  start: "Fry {the blend+aromatic+spice} for a minute, until fragrant. Add {the body+liquid} and simmer for {time}."
  stew: "Cover and cook gently for {time}, until {the meaty} {meaty=is/are} tender and cooked through. Add water if it gets dry."
  simmer: "Add {the firm}, cover and simmer for {time}, until tender."
  add: "Add {the sea+ready} and simmer gently for {time}, until [{?sea}just cooked through//hot right through]."
  last: "Add {the quick} and cook for {time}."
  finish: "[Off the heat, stir in {the rich}. ]Season with {salt+acid}.[ Scatter with {the herb}.][ Serve with {the grain}.]"
  tips: "Blends and pastes vary in heat, so start with a little less if you like it mild."
  serve: "{!grain}With steamed rice."
es:
  title: "Curry de [{protein}[ con {veg}]//{veg}]"
  brown: "Calienta {el oil} en una cazuela. Dora {el meaty} {time} a fuego medio-alto, removiendo."
  soften: "[{!meaty}Calienta {el oil} en una cazuela. ]Añade {el base} y sofríe {time} a fuego medio."
  start: "Rehoga {el blend+aromatic+spice} un minuto, hasta que huela bien. Agrega {el body+liquid} y cuece {time} a fuego suave."
  stew: "Tapa y cocina {time}, hasta que {el meaty} {meaty=esté tierno} y bien {meaty=hecho}. Añade agua si se seca."
  simmer: "Incorpora {el firm}, tapa y cuece {time} a fuego suave, hasta que {firm=esté tierno}."
  add: "Añade {el sea+ready} y cuece {time} a fuego suave[{?sea}, hasta que {sea=esté} en su punto]."
  last: "Añade {el quick} y cocina {time}."
  finish: "[Fuera del fuego, incorpora {el rich}. ]Sazona con {salt+acid}.[ Termina con {el herb}.][ Sirve con {el grain}.]"
  tips: "No todas las mezclas pican igual: si lo prefieres suave, empieza con algo menos."
  serve: "{!grain}Con arroz blanco."
pt:
  title: "Curry de [{protein.sg}[ com {veg.sg}]//{veg}]"
  brown: "Aqueça {o oil} em uma panela grande. Doure {o meaty} por {time} em fogo médio-alto, mexendo."
  soften: "[{!meaty}Aqueça {o oil} em uma panela grande. ]Junte {o base} e refogue por {time} em fogo médio."
  start: "Refogue {o blend+aromatic+spice} por um minuto, até perfumar. Acrescente {o body+liquid} e cozinhe por {time} em fogo baixo."
  stew: "Tampe e cozinhe por {time}, até {o meaty} {meaty=ficar macio} e bem {meaty=cozido}. Junte água se secar."
  simmer: "Acrescente {o firm}, tampe e cozinhe por {time} em fogo baixo, até {firm=ficar macio}."
  add: "Junte {o sea+ready} e cozinhe por {time} em fogo baixo[{?sea}, até perder a transparência]."
  last: "Acrescente {o quick} e cozinhe por {time}."
  finish: "[Fora do fogo, misture {o rich}. ]Tempere com {salt+acid}.[ Finalize com {o herb}.][ Sirva com {o grain}.]"
  tips: "Algumas misturas são mais picantes do que outras: se preferir suave, comece com um pouco menos."
  serve: "{!grain}Com arroz soltinho."
fr:
  title: "Curry [{de protein}[ {au veg}]//{de veg}]"
  brown: "Faites chauffer {le oil} dans une cocotte. Faites-y dorer {le meaty} {time} à feu assez vif, en remuant."
  soften: "[{!meaty}Faites chauffer {le oil} dans une cocotte. ]Ajoutez {le base} et faites fondre {time} à feu moyen."
  start: "Faites revenir {le blend+aromatic+spice} une minute pour libérer les parfums. Versez {le body+liquid} et laissez frémir {time}."
  stew: "Couvrez et laissez mijoter {time}, jusqu'à ce que {le meaty} {meaty=soit/soient} {meaty=tendre} et {meaty=cuit} à cœur. Ajoutez de l'eau si nécessaire."
  simmer: "Ajoutez {le firm}, couvrez et laissez mijoter {time}, jusqu'à ce {firm=qu'il soit tendre}."
  add: "Ajoutez {le sea+ready} et laissez frémir {time}[{?sea}, jusqu'à ce que la chair soit opaque]."
  last: "Ajoutez {le quick} et laissez cuire {time}."
  finish: "[Hors du feu, incorporez {le rich}. ]Goûtez et assaisonnez {de salt+acid}.[ Parsemez {de herb}.][ Servez avec {le grain}.]"
  tips: "Les mélanges d'épices piquent plus ou moins : commencez par un peu moins si vous l'aimez doux."
  serve: "{!grain}Avec du riz nature."
de:
  title: "[{?protein}{?veg}Curry mit {protein+veg}//{protein+veg~curry}]"
  brown: "{Den oil} in einem großen Topf erhitzen. {Den meaty} darin bei kräftiger Hitze {time} rundum anbraten."
  soften: "[{!meaty}{Den oil} in einem großen Topf erhitzen. ]{Den base} zugeben und bei mittlerer Hitze {time} dünsten."
  start: "{Den blend+aromatic+spice} eine Minute anrösten, bis es duftet. {Den body+liquid} zugeben und {time} köcheln lassen."
  stew: "Zugedeckt {time} schmoren, bis {der meaty} zart und durchgegart {meaty=ist/sind}. Bei Bedarf Wasser nachgießen."
  simmer: "{Den firm} zugeben und zugedeckt {time} weich köcheln lassen."
  add: "{Den sea+ready} zugeben und {time} sanft [{?sea}gar ]ziehen lassen."
  last: "{Den quick} zugeben und {time} garen."
  finish: "[Vom Herd nehmen und {den rich} einrühren. ]Mit {salt+acid} abschmecken.[ Mit {herb} bestreuen.][ Mit {dem grain} servieren.]"
  tips: "Würzmischungen sind unterschiedlich scharf: Wer es mild mag, nimmt zunächst etwas weniger."
  serve: "{!grain}Dazu passt Reis."
it:
  title: "Curry di [{protein}[ con {veg}]//{veg}]"
  brown: "Scaldate {il oil} in una casseruola. Rosolate {il meaty} per {time} a fuoco vivace, mescolando."
  soften: "[{!meaty}Scaldate {il oil} in una casseruola. ]Unite {il base} e fate appassire per {time} a fuoco medio."
  start: "Tostate {il blend+aromatic+spice} per un minuto, finché si sente il profumo. Aggiungete {il body+liquid} e fate sobbollire per {time}."
  stew: "Coprite e cuocete per {time}, finché {il meaty} {meaty=è tenero} e ben {meaty=cotto}. Aggiungete acqua se si asciuga."
  simmer: "Aggiungete {il firm}, coprite e fate sobbollire per {time}, finché {firm=è tenero}."
  add: "Unite {il sea+ready} e fate sobbollire per {time}[{?sea}, finché la polpa è opaca]."
  last: "Aggiungete {il quick} e cuocete per {time}."
  finish: "[Fuori dal fuoco incorporate {il rich}. ]Regolate di {salt}[ e profumate con {il acid}].[ Completate con {il herb}.][ Servite con {il grain}.]"
  tips: "Le miscele di spezie sono più o meno piccanti: se lo preferite delicato, usatene un po' meno."
  serve: "{!grain}Con riso bianco."
pt-PT:
  title: "Caril de [{protein}[ com {veg}]//{veg}]"
