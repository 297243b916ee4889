family: saute
serves: 4
prep: 1
needs: [veg]
apart:
  - [sea, topping]
  - [sea, eggs]
  - [cooked-octopus, eggs]
  - [cooked-octopus, topping]
  - [sea, pumpkin]
  - [sea, beetroot]
  - [tuna, topping]
  - [tuna, eggs]
  - [tuna, pumpkin]
  - [tuna, beetroot]
  - [cooked-shrimp, topping]
  - [cooked-shrimp, eggs]
  - [cooked-shrimp, pumpkin]
  - [cooked-shrimp, beetroot]
  - [beetroot, quick]
  - [beetroot, zucchini]
  - [beetroot, eggplant]
  - [beetroot, broccoli]
  - [plantain, broccoli]
  - [plantain, asparagus]
  - [pumpkin, asparagus]
  - [cabbage, asparagus]
  - [eggplant, asparagus]
  - [sea, sauerkraut]
  - [potato-noodles, starchy]
  - [potato-noodles, pulse]
  - [potato-noodles, maultaschen]
  - [maultaschen, starchy]
  - [maultaschen, pulse]
  - [maultaschen, sea]
  - [maultaschen, tuna]
  - [sweetcorn, tuna]
  - [tuna, sauerkraut]
  - [quick, sauerkraut]
  - [leafy, sauerkraut]
  - [hard, sauerkraut]
  - [zucchini, sauerkraut]
  - [eggplant, sauerkraut]
  - [tuna, cooked-chestnut]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, levantine, maghreb, mexican, andean, caribbean, west-african, indian]
items:
  oil: olive-oil or oil or butter 3 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  veg:
    pick: 1-2
    role: core
    from:
      potato: 1000 g, peeled-diced, 8 min, as starchy
      sweet-potato: 800 g, peeled-diced, 4 min, as starchy
      cassava: 700 g, peeled-diced, 20 min, as starchy
      yam: 700 g, peeled-diced, 20 min, as starchy
      parsnip: 700 g, peeled-diced, 6 min, as starchy
      celeriac: 700 g, peeled-diced, 6 min, as starchy
      turnip: 700 g, peeled-diced, 6 min, as starchy
      swede: 700 g, peeled-diced, 6 min, as starchy
      kohlrabi: 700 g, peeled-diced, 6 min, as starchy
      chayote: 700 g, peeled-diced, 6 min, as starchy
      beetroot: 600 g, peeled-diced, 20 min, as starchy
      zucchini: 800 g, half-moons, 12 min, as firm
      mushroom: 600 g, sliced, 15 min, as fungi
      bell-pepper: 700 g, strips, 15 min, as firm
      eggplant: 900 g, diced, 18 min, as firm
      broccoli: 700 g, florets, 3 min, as hard
      cauliflower: 700 g, florets, 5 min, as hard
      green-bean: 600 g, trimmed, 6 min, as hard
      cabbage: 700 g, shredded, 15 min, as sturdy
      red-cabbage: 700 g, shredded, 20 min, as sturdy
      brussels-sprout: 600 g, halved, 6 min, as hard
      carrot: 600 g, peeled-sliced-thin, 4 min, as hard
      leek: 700 g, sliced-thin, 15 min, as firm
      fennel: 700 g, sliced-thin, 4 min, as hard
      asparagus: 600 g, trimmed, bite-size, 8 min, as firm
      white-asparagus: 700 g, peeled, bite-size, 5 min, as hard
      pumpkin: 800 g, peeled-diced, 4 min, as hard
      boiled-potato: 800 g, sliced, 10 min, as firm
      kale: 450 g, shredded, 10 min, as sturdy
      turnip-greens: 450 g, shredded, 10 min, as sturdy
      mustard-greens: 450 g, shredded, 10 min, as sturdy
      mixed-vegetables: 700 g, 10 min, as sturdy
      okra: 500 g, sliced, 12 min, as firm
      scarlet-eggplant: 500 g, sliced, 15 min, as firm
      snow-pea: 450 g, trimmed, 6 min, as firm
      pak-choi: 600 g, sliced, 7 min, as leafy
      belgian-endive: 800 g, sliced, 14 min, as firm
      escarole: 600 g, sliced, 8 min, as leafy
      plantain: 600 g, peeled-sliced, 10 min, as firm
      artichoke: 8, pared-sliced, 6 min, as hard
      nopal: 600 g, strips, 12 min, as firm
      potato-noodles: 900 g, 8 min, as firm
      maultaschen: 800 g, sliced-thick, 8 min, as firm
      spinach: 600 g, washed, 7 min, as leafy
      chard: 600 g, shredded, 10 min, as leafy
      pea: 500 g, 8 min, as quick
      broad-bean: 500 g, shelled, 8 min, as quick
      sweetcorn: 450 g, drained, 4 min, as quick
      artichoke-heart: 400 g, quartered, 4 min, as quick
  protein:
    pick: 0-1
    use: [saute-protein]
    from:
      cooked-beef: 300 g, diced, as ready
      corned-beef: 300 g, diced, as ready
      cured-ham: 100 g, strips, as ready
      tofu: 300 g, patted-dry, cubed, 8 min, as seared
      halloumi: 225 g, cubed, 4 min, as seared
      paneer: 250 g, cubed, 4 min, as seared
      tempeh: 300 g, cubed, 6 min, as seared
      cooked-octopus: 400 g, chunks, 3 min, as seared
      veggie-sausage: 250 g, sliced, 5 min, as seared
      black-pudding: 250 g, rounds, 5 min, as seared
      leberkaese: 300 g, diced, 5 min, as seared
      luncheon-meat: 250 g, diced, 5 min, as seared
  pulse:
    pick: 0-1
    from:
      chickpea: 400 g, drained-rinsed
      white-bean: 400 g, drained-rinsed
      black-bean: 400 g, drained-rinsed
      pinto-bean: 400 g, drained-rinsed
      kidney-bean: 400 g, drained-rinsed
  more:
    pick: 0-2
    from:
      bell-pepper: 1, strips, 8 min, as firm
      carrot: 1, peeled-sliced-thin, 10 min, as firm
      zucchini: 1, half-moons, 7 min, as firm
      eggplant: 1, diced, 14 min, as firm
      broccoli: 200 g, chopped, 10 min, as firm
      cabbage: 200 g, chopped, 10 min, as firm
      mushroom: 150 g, sliced, 6 min, as fungi
      leek: 1, sliced-thin, 8 min, as firm
      tomato: 2, diced, 5 min, as quick
      pea: 120 g, 4 min, as quick
      sweetcorn: 120 g, 4 min, as quick
      spinach: 120 g, washed, 3 min, as leafy
      sauerkraut: 400 g, drained, 8 min, as sturdy
      cooked-chestnut: 200 g, halved, 4 min, as quick
  base:
    pick: 0-1
    role: minor
    usually: 1
    use: [saute-base]
  eggs:
    pick: 0-1
    from:
      egg: 6
  aromatic:
    pick: 0-2
    seasoning: true
    usually: 1
    use: [aromatics]
  spice: { pick: 0-2, seasoning: true, use: [spices] }
  topping:
    pick: 0-1
    role: minor
    from:
      feta: 100 g, crumbled
      goat-cheese: 100 g, crumbled
      fresh-cheese: 100 g, crumbled
      mozzarella: 125 g, torn
      reblochon: 150 g, sliced-thin
      ricotta-salata: 60 g, crumbled
      blue-cheese: 80 g, crumbled
      parmesan: 40 g, grated
      cheese: 80 g, grated
      walnut: 40 g, toasted
      almond: 40 g, toasted
      pine-nut: 40 g, toasted
      hazelnut: 40 g, toasted
      pumpkin-seed: 40 g, toasted
      sunflower-seed: 40 g, toasted
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
  acid: { pick: 0-1, seasoning: true, use: [saute-citrus] }
steps:
  parboil: starchy + 5, if starchy
  blanch: hard + 5, if hard
  sear: protein, during, if raw seared sea
  brown: fungi, if fungi
  crisp: 12, if starchy
  fry: firm, if firm
  cover: sturdy, if sturdy
  toss: 6, if hard
  last: quick, if quick
  wilt: leafy, if leafy
  finish: 2
  nest: 5, if eggs
en:
  aka: ["hash", "sautéed", "skillet"]
  title: "[{?starchy}{veg+pulse+protein.sg} hash//Sautéed {veg}[ with {pulse} and {raw.sg}// with {raw.sg} and {eggs}// with {raw.sg}// with {pulse+protein+eggs}// with {topping}]]"
  parboil: "Bring a pan of salted water to the boil and cook {the starchy} for {time}, until almost tender. Drain and leave to steam dry."
  blanch: "Cook {the hard} in boiling salted water until almost tender, about {time}. Drain well."
  sear: "Heat {the oil} in a large frying pan. Fry {the protein} over a medium-high heat for {time}, until [{?raw}golden and cooked through//{?sea}just opaque//lightly browned]. Transfer to a plate."
  brown: "[{!raw+seared+sea}Heat {the oil} in a large frying pan. ]Fry {the fungi} over a high heat, in batches if the pan is crowded, until golden and dry, about {time} in all. Transfer to a plate."
  crisp: "[{!raw+seared+sea+fungi}Heat {the oil} in a large frying pan. ]Fry {the starchy} over a medium-high heat, turning only now and then, until browned at the edges, about {time}."
  fry: "[{!raw+seared+sea+fungi+starchy}Heat {the oil} in a large frying pan. ]Add {the firm} and fry over a medium-high heat, stirring often, until tender, about {time}. Add a splash of water if anything catches."
  cover: "[{!raw+seared+sea+fungi+starchy+firm}Heat {the oil} in a large frying pan. ]Add {the sturdy} a handful at a time, then a small glass of water. Cover and cook over a medium heat until tender, about {time}. Uncover and let the water cook off."
  toss: "[{!raw+seared+sea+fungi+starchy+firm+sturdy}Heat {the oil} in a large frying pan. ]Add {the hard} and fry over a medium-high heat until tender and lightly browned, about {time}."
  last: "[{!raw+seared+sea+fungi+starchy+firm+sturdy+hard}Heat {the oil} in a large frying pan. ][Add {the aromatic+spice} and stir for a minute. ]Add {the quick} and cook, stirring, until tender and hot, about {time}."
  wilt: "[{!raw+seared+sea+fungi+starchy+firm+sturdy+hard+quick}Heat {the oil} in a large frying pan. ][{!quick}Add {the aromatic+spice} and stir for a minute. ]Add {the leafy} a handful at a time, letting each one wilt. Cook over a high heat until the liquid has gone, about {time} in all."
  finish: "[{!quick+leafy}Add {the aromatic+spice} and stir for a minute. ][Add {the fungi+protein+pulse} and heat through. ]Season with {salt+pepper+acid}.[{!eggs}[ Scatter with {the topping+herb}.]]"
  nest: "Make hollows and crack in {the eggs}. Cover and cook over a low heat for {time}, until the whites are set.[ Scatter with {the topping+herb}.]"
  tips: ["{!aromatic+spice}For more flavour, fry a little {garlic} in the pan for the last minute.", "Use your widest pan: crowded vegetables steam instead of browning."]
  serve: "[{?starchy}With a green salad.//{?protein+eggs}With {bread} and a green salad.//As a side dish, or as a light meal with {bread}.]"
es:
  aka: ["salteado", "rehogado"]
  title: "Salteado de {veg}[ con {pulse} y {raw+seared.sg}// con {raw+seared.sg}// con {pulse+protein}// con {eggs.sg}// con {topping}]"
  parboil: "Cuece {el starchy} {time} en agua hirviendo con sal, hasta que {starchy=esté} casi {starchy=tierno}. Escurre bien."
  blanch: "Cuece {el hard} en agua hirviendo con sal hasta que {hard=esté} casi {hard=tierno}, unos {time}. Escurre bien."
  sear: "Calienta {el oil} en una sartén grande. Saltea {el protein} {time} a fuego medio-alto, hasta que [{?raw}{protein=esté dorado} y bien {protein=hecho} por dentro//{?sea}{protein=esté opaco}//{protein=se dore/doren}]. Reserva en un plato."
  brown: "[{!raw+seared+sea}Calienta {el oil} en una sartén grande. ]Saltea {el fungi} a fuego fuerte, por tandas si hace falta, hasta que {fungi=esté dorado} y no quede líquido, unos {time} en total. Reserva en un plato."
  crisp: "[{!raw+seared+sea+fungi}Calienta {el oil} en una sartén grande. ]Saltea {el starchy} a fuego medio-alto, removiendo solo de vez en cuando, hasta que {starchy=esté dorado}, unos {time}."
  fry: "[{!raw+seared+sea+fungi+starchy}Calienta {el oil} en una sartén grande. ]Añade {el firm} y saltea a fuego medio-alto, removiendo a menudo, hasta que {firm=esté tierno}, unos {time}. Si se pega, añade un chorrito de agua."
  cover: "[{!raw+seared+sea+fungi+starchy+firm}Calienta {el oil} en una sartén grande. ]Añade {el sturdy} a puñados y después un vaso pequeño de agua. Tapa y cocina a fuego medio hasta que {sturdy=esté tierno}, unos {time}. Destapa y deja que se evapore el agua."
  toss: "[{!raw+seared+sea+fungi+starchy+firm+sturdy}Calienta {el oil} en una sartén grande. ]Incorpora {el hard} y saltea a fuego medio-alto hasta que {hard=esté tierno} y con algo de color, unos {time}."
  last: "[{!raw+seared+sea+fungi+starchy+firm+sturdy+hard}Calienta {el oil} en una sartén grande. ][Añade {el aromatic+spice} y remueve un minuto. ]Agrega {el quick} y cocina, removiendo, hasta que {quick=esté tierno}, unos {time}."
  wilt: "[{!raw+seared+sea+fungi+starchy+firm+sturdy+hard+quick}Calienta {el oil} en una sartén grande. ][{!quick}Añade {el aromatic+spice} y remueve un minuto. ]Agrega {el leafy} a puñados, a medida que haya sitio. Cocina a fuego fuerte hasta que se evapore el líquido, unos {time} en total."
  finish: "[{!quick+leafy}Añade {el aromatic+spice} y remueve un minuto. ][Agrega {el fungi+protein+pulse} y calienta bien. ]Sazona con {salt+pepper+acid}.[{!eggs}[ Termina con {el topping+herb}.]]"
  nest: "Haz unos huecos y casca dentro {el eggs}. Tapa y cocina {time} a fuego suave, hasta que cuaje la clara.[ Termina con {el topping+herb}.]"
  tips: ["{!aromatic+spice}Para darle más sabor, saltea un poco de {garlic} en el último minuto.", "Usa la sartén más ancha que tengas: amontonadas, las verduras se cuecen en vez de dorarse."]
  serve: "[{?starchy}Con una ensalada verde.//{?protein+eggs}Con {bread} y una ensalada verde.//Como guarnición o como plato ligero, con {bread}.]"
pt:
  aka: ["refogado", "refogada"]
  title: "Refogado de {veg.sg}[ com {pulse+protein.sg}// com {eggs}// com {topping}]"
  parboil: "Cozinhe {o starchy} por {time} em água fervente com sal, até {starchy=ficar} quase {starchy=macio}. Escorra bem."
  blanch: "Cozinhe {o hard} em água fervente com sal até {hard=ficar} quase {hard=macio}, cerca de {time}. Escorra bem."
  sear: "Aqueça {o oil} em uma frigideira grande. Frite {o protein} por {time} em fogo médio-alto, até [{?raw}dourar e cozinhar por dentro//{?sea}perder a transparência//dourar]. Reserve em um prato."
  brown: "[{!raw+seared+sea}Aqueça {o oil} em uma frigideira grande. ]Frite {o fungi} em fogo alto, em várias vezes se for preciso, até dourar e o líquido secar, cerca de {time} no total. Reserve em um prato."
  crisp: "[{!raw+seared+sea+fungi}Aqueça {o oil} em uma frigideira grande. ]Frite {o starchy} em fogo médio-alto, mexendo só de vez em quando, até dourar, cerca de {time}."
  fry: "[{!raw+seared+sea+fungi+starchy}Aqueça {o oil} em uma frigideira grande. ]Junte {o firm} e refogue em fogo médio-alto, mexendo, até {firm=ficar macio}, cerca de {time}. Se pegar no fundo, pingue um pouco de água."
  cover: "[{!raw+seared+sea+fungi+starchy+firm}Aqueça {o oil} em uma frigideira grande. ]Junte {o sturdy} aos punhados e depois um copo pequeno de água. Tampe e cozinhe em fogo médio até {sturdy=ficar macio}, cerca de {time}. No fim, deixe a água secar sem a tampa."
  toss: "[{!raw+seared+sea+fungi+starchy+firm+sturdy}Aqueça {o oil} em uma frigideira grande. ]Acrescente {o hard} e refogue em fogo médio-alto até {hard=ficar macio} e ganhar cor, cerca de {time}."
  last: "[{!raw+seared+sea+fungi+starchy+firm+sturdy+hard}Aqueça {o oil} em uma frigideira grande. ][Junte {o aromatic+spice} e mexa por um minuto. ]Adicione {o quick} e cozinhe, mexendo, até {quick=ficar macio}, cerca de {time}."
  wilt: "[{!raw+seared+sea+fungi+starchy+firm+sturdy+hard+quick}Aqueça {o oil} em uma frigideira grande. ][{!quick}Junte {o aromatic+spice} e mexa por um minuto. ]Adicione {o leafy} aos punhados, deixando murchar cada um. Cozinhe em fogo alto até o líquido secar, cerca de {time} no total."
  finish: "[{!quick+leafy}Junte {o aromatic+spice} e mexa por um minuto. ][Acrescente {o fungi+protein+pulse} e deixe aquecer bem. ]Tempere com {salt+pepper+acid}.[{!eggs}[ Finalize com {o topping+herb}.]]"
  nest: "Abra cavidades e quebre nelas {o eggs}. Tampe e cozinhe por {time} em fogo baixo, até a clara firmar.[ Finalize com {o topping+herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, junte um pouco de {garlic} no último minuto.", "Use a frigideira mais larga que tiver: amontoados, os legumes soltam água em vez de dourar."]
  serve: "[{?starchy}Com uma salada verde.//{?protein+eggs}Com arroz ou {bread} e uma salada verde.//Como acompanhamento ou como refeição leve, com {bread}.]"
fr:
  aka: ["poêlée"]
  title: "Poêlée {de veg}[ {au pulse+protein}// {au eggs}// {au topping}]"
  parboil: "Faites cuire {le starchy} {time} à l'eau bouillante salée, jusqu'à ce {starchy=qu'il soit} presque {starchy=tendre}. Égouttez bien."
  blanch: "Faites cuire {le hard} à l'eau bouillante salée jusqu'à ce {hard=qu'il soit} presque {hard=tendre}, environ {time}. Égouttez bien."
  sear: "Faites chauffer {le oil} dans une grande poêle. Faites-y revenir {le protein} {time} à feu assez vif, jusqu'à ce [{?raw}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} juste {protein=opaque}//{protein=qu'il soit doré}]. Réservez sur une assiette."
  brown: "[{!raw+seared+sea}Faites chauffer {le oil} dans une grande poêle. ]Faites sauter {le fungi} à feu vif, en plusieurs fois si besoin, jusqu'à ce {fungi=qu'il soit doré} et que l'eau soit évaporée, environ {time} en tout. Réservez sur une assiette."
  crisp: "[{!raw+seared+sea+fungi}Faites chauffer {le oil} dans une grande poêle. ]Faites sauter {le starchy} à feu assez vif, sans trop remuer, jusqu'à ce {starchy=qu'il soit doré}, environ {time}."
  fry: "[{!raw+seared+sea+fungi+starchy}Faites chauffer {le oil} dans une grande poêle. ]Ajoutez {le firm} et faites revenir à feu assez vif, en remuant souvent, jusqu'à ce {firm=qu'il soit tendre}, environ {time}. Versez un filet d'eau si cela attache."
  cover: "[{!raw+seared+sea+fungi+starchy+firm}Faites chauffer {le oil} dans une grande poêle. ]Ajoutez {le sturdy} par poignées, puis un petit verre d'eau. Couvrez et laissez cuire à feu moyen jusqu'à ce {sturdy=qu'il soit tendre}, environ {time}. Découvrez et laissez l'eau s'évaporer."
  toss: "[{!raw+seared+sea+fungi+starchy+firm+sturdy}Faites chauffer {le oil} dans une grande poêle. ]Ajoutez {le hard} et faites sauter à feu assez vif jusqu'à ce {hard=qu'il soit tendre} et légèrement {hard=doré}, environ {time}."
  last: "[{!raw+seared+sea+fungi+starchy+firm+sturdy+hard}Faites chauffer {le oil} dans une grande poêle. ][Faites revenir {le aromatic+spice} une minute. ]Ajoutez {le quick} et laissez cuire en remuant jusqu'à ce {quick=qu'il soit tendre}, environ {time}."
  wilt: "[{!raw+seared+sea+fungi+starchy+firm+sturdy+hard+quick}Faites chauffer {le oil} dans une grande poêle. ][{!quick}Faites revenir {le aromatic+spice} une minute. ]Ajoutez {le leafy} par poignées, en laissant fondre chacune. Faites cuire à feu vif jusqu'à ce que l'eau soit évaporée, environ {time} en tout."
  finish: "[{!quick+leafy}Ajoutez {le aromatic+spice} et remuez une minute. ][Incorporez {le fungi+protein+pulse} et réchauffez bien. ]Assaisonnez {de salt+pepper+acid}.[{!eggs}[ Parsemez {de topping+herb}.]]"
  nest: "Creusez des puits et cassez-y {le eggs}. Couvrez et laissez cuire {time} à feu doux, jusqu'à ce que le blanc soit pris.[ Parsemez {de topping+herb}.]"
  tips: ["{!aromatic+spice}Pour plus de goût, ajoutez un peu {de garlic} à la dernière minute de cuisson.", "Prenez votre plus grande poêle : entassés, les légumes rendent de l'eau au lieu de dorer."]
  serve: "[{?starchy}Avec une salade verte.//{?protein+eggs}Avec {du bread} et une salade verte.//En accompagnement, ou en plat léger avec {du bread}.]"
de:
  aka: ["Pfanne"]
  title: "{veg~pfanne}[ mit {raw.sg} und {pulse}// mit {raw.sg}// mit {pulse+protein}// mit {eggs.sg}// mit {topping}]"
  parboil: "{Den starchy} in kochendem Salzwasser {time} vorgaren, abgießen und ausdampfen lassen."
  blanch: "{Den hard} in kochendem Salzwasser bissfest garen, etwa {time}. Gut abtropfen lassen."
  sear: "{Den oil} in einer großen Pfanne erhitzen. {Den protein} darin bei kräftiger Hitze {time} [{?raw}goldbraun braten und ganz durchgaren//{?sea}braten, bis nichts mehr glasig ist//anbraten]. Herausnehmen."
  brown: "[{!raw+seared+sea}{Den oil} in einer großen Pfanne erhitzen. ]{Den fungi} bei starker Hitze braten, bei Bedarf portionsweise, bis alles goldbraun und die Flüssigkeit verdampft ist, insgesamt etwa {time}. Herausnehmen."
  crisp: "[{!raw+seared+sea+fungi}{Den oil} in einer großen Pfanne erhitzen. ]{Den starchy} bei kräftiger Hitze goldbraun braten, etwa {time}. Dabei nur ab und zu wenden."
  fry: "[{!raw+seared+sea+fungi+starchy}{Den oil} in einer großen Pfanne erhitzen. ]{Den firm} zugeben und bei kräftiger Hitze unter Wenden gar braten, etwa {time}. Setzt etwas an, einen Schuss Wasser zugeben."
  cover: "[{!raw+seared+sea+fungi+starchy+firm}{Den oil} in einer großen Pfanne erhitzen. ]{Den sturdy} nach und nach zugeben und ein kleines Glas Wasser angießen. Zugedeckt bei mittlerer Hitze weich dünsten, etwa {time}. Dann das Wasser offen verdampfen lassen."
  toss: "[{!raw+seared+sea+fungi+starchy+firm+sturdy}{Den oil} in einer großen Pfanne erhitzen. ]{Den hard} zugeben und bei kräftiger Hitze braten, bis alles gar und leicht gebräunt ist, etwa {time}."
  last: "[{!raw+seared+sea+fungi+starchy+firm+sturdy+hard}{Den oil} in einer großen Pfanne erhitzen. ][{Den aromatic+spice} zugeben und eine Minute rühren. ]{Den quick} zugeben und unter Rühren garen, bis alles weich und heiß ist, etwa {time}."
  wilt: "[{!raw+seared+sea+fungi+starchy+firm+sturdy+hard+quick}{Den oil} in einer großen Pfanne erhitzen. ][{!quick}{Den aromatic+spice} zugeben und eine Minute rühren. ]{Den leafy} portionsweise zugeben und jeweils zusammenfallen lassen. Bei starker Hitze garen, bis die Flüssigkeit verdampft ist, insgesamt etwa {time}."
  finish: "[{!quick+leafy}{Den aromatic+spice} zugeben und eine Minute rühren. ][{Den fungi+protein+pulse} zugeben und heiß werden lassen. ]Mit {salt+pepper+acid} abschmecken.[{!eggs}[ Mit {topping+herb} bestreuen.]]"
  nest: "Mulden formen und {den eggs} hineinschlagen. Zugedeckt bei kleiner Hitze {time} stocken lassen.[ Mit {topping+herb} bestreuen.]"
  tips: ["{!aromatic+spice}Würziger wird es mit etwas {garlic}: in der letzten Minute mitbraten.", "Die größte Pfanne nehmen: Liegt das Gemüse zu dicht, dünstet es, statt zu bräunen."]
  serve: "[{?starchy}Mit einem grünen Salat.//{?protein+eggs}Mit {bread} oder einem grünen Salat.//Als Beilage oder mit {bread} als leichtes Hauptgericht.]"
it:
  aka: ["in padella"]
  title: "{veg} in padella[ con {raw.sg} e {pulse}// con {raw.sg}// con {pulse+protein}// con {eggs}// con {topping}]"
  parboil: "Lessate {il starchy} per {time} in acqua bollente salata, finché {starchy=è} quasi {starchy=tenero}. Scolate bene."
  blanch: "Lessate {il hard} in acqua bollente salata finché {hard=è} quasi {hard=tenero}, circa {time}. Scolate bene."
  sear: "Scaldate {il oil} in una padella ampia. Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw}{protein=è dorato} e ben {protein=cotto} all'interno//{?sea}{protein=è} appena {protein=cotto}//{protein=è dorato}]. Tenete da parte in un piatto."
  brown: "[{!raw+seared+sea}Scaldate {il oil} in una padella ampia. ]Rosolate {il fungi} a fuoco alto, in più volte se serve, finché {fungi=è dorato} e l'acqua è evaporata, circa {time} in tutto. Tenete da parte in un piatto."
  crisp: "[{!raw+seared+sea+fungi}Scaldate {il oil} in una padella ampia. ]Rosolate {il starchy} a fuoco vivace, mescolando solo ogni tanto, finché {starchy=è dorato}, circa {time}."
  fry: "[{!raw+seared+sea+fungi+starchy}Scaldate {il oil} in una padella ampia. ]Unite {il firm} e cuocete a fuoco vivace, mescolando spesso, finché {firm=è tenero}, circa {time}. Se attacca, versate un goccio d'acqua."
  cover: "[{!raw+seared+sea+fungi+starchy+firm}Scaldate {il oil} in una padella ampia. ]Unite {il sturdy} una manciata alla volta, poi mezzo bicchiere d'acqua. Coprite e cuocete a fuoco medio finché {sturdy=è tenero}, circa {time}. Scoprite e fate evaporare l'acqua."
  toss: "[{!raw+seared+sea+fungi+starchy+firm+sturdy}Scaldate {il oil} in una padella ampia. ]Aggiungete {il hard} e fate saltare a fuoco vivace finché {hard=è tenero} e leggermente {hard=dorato}, circa {time}."
  last: "[{!raw+seared+sea+fungi+starchy+firm+sturdy+hard}Scaldate {il oil} in una padella ampia. ][Unite {il aromatic+spice} e mescolate per un minuto. ]Aggiungete {il quick} e cuocete, mescolando, finché {quick=è tenero}, circa {time}."
  wilt: "[{!raw+seared+sea+fungi+starchy+firm+sturdy+hard+quick}Scaldate {il oil} in una padella ampia. ][{!quick}Unite {il aromatic+spice} e mescolate per un minuto. ]Aggiungete {il leafy} una manciata alla volta, lasciando appassire le foglie. Cuocete a fuoco alto finché l'acqua è evaporata, circa {time} in tutto."
  finish: "[{!quick+leafy}Unite {il aromatic+spice} e mescolate per un minuto. ][Aggiungete {il fungi+protein+pulse} e fate scaldare bene. ]Regolate di {salt+pepper}[ e profumate con {il acid}].[{!eggs}[ Completate con {il topping+herb}.]]"
  nest: "Formate degli incavi e rompetevi {il eggs}. Coprite e cuocete per {time} a fuoco basso, finché l'albume è rappreso.[ Completate con {il topping+herb}.]"
  tips: ["{!aromatic+spice}Per dare più sapore, unite un po' di {garlic} nell'ultimo minuto di cottura.", "Usate la padella più larga che avete: ammassate, le verdure si lessano invece di dorarsi."]
  serve: "[{?starchy}Con un'insalata verde.//{?protein+eggs}Con {bread} e un'insalata verde.//Come contorno o come piatto leggero, con {bread}.]"
pt-PT:
  title: "Salteado de {veg}[ com {pulse+protein}// com {eggs}// com {topping}]"
  serve: "[{?starchy}Com uma salada verde.//{?protein+eggs}Com {bread} e uma salada verde.//Como acompanhamento ou como refeição leve, com {bread}.]"
es-MX:
  title: "Salteado de {veg}[ con {pulse} y {raw+seared.sg}// con {raw+seared.sg}// con {pulse+protein}// con {eggs.sg}// con {topping}]"
  serve: "Con tortillas calientes y salsa."
