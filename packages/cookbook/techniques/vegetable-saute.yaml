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
  - [sauerkraut, quick]
  - [sauerkraut, zucchini]
  - [sauerkraut, eggplant]
  - [sauerkraut, broccoli]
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
      zucchini: 800 g, half-moons, 9 min, as firm
      mushroom: 600 g, sliced, 9 min, as firm
      bell-pepper: 700 g, strips, 12 min, as firm
      eggplant: 900 g, diced, 14 min, as firm
      broccoli: 700 g, florets, 10 min, as firm
      cauliflower: 700 g, florets, 10 min, as firm
      green-bean: 600 g, trimmed, 12 min, as firm
      cabbage: 700 g, shredded, 14 min, as firm
      red-cabbage: 700 g, shredded, 14 min, as firm
      brussels-sprout: 600 g, halved, 12 min, as firm
      carrot: 600 g, peeled-sliced-thin, 12 min, as firm
      leek: 700 g, sliced-thin, 12 min, as firm
      fennel: 700 g, sliced-thin, 12 min, as firm
      asparagus: 600 g, trimmed, bite-size, 6 min, as firm
      white-asparagus: 700 g, peeled, bite-size, 9 min, as firm
      pumpkin: 800 g, peeled-diced, 14 min, as firm
      boiled-potato: 800 g, sliced, 10 min, as firm
      kale: 450 g, shredded, 8 min, as firm
      turnip-greens: 450 g, shredded, 8 min, as firm
      mustard-greens: 450 g, shredded, 8 min, as firm
      mixed-vegetables: 700 g, 8 min, as firm
      okra: 500 g, sliced, 10 min, as firm
      scarlet-eggplant: 500 g, sliced, 10 min, as firm
      snow-pea: 450 g, trimmed, 5 min, as firm
      pak-choi: 600 g, sliced, 6 min, as firm
      belgian-endive: 800 g, sliced, 14 min, as firm
      escarole: 600 g, sliced, 6 min, as firm
      plantain: 600 g, peeled-sliced, 8 min, as firm
      artichoke: 8, pared-sliced, 14 min, as firm
      nopal: 600 g, strips, 12 min, as firm
      sauerkraut: 500 g, drained, 10 min, as firm
      potato-noodles: 900 g, 8 min, as firm
      maultaschen: 800 g, sliced-thick, 8 min, as firm
      spinach: 600 g, washed, 3 min, as quick
      chard: 600 g, shredded, 6 min, as quick
      pea: 500 g, 6 min, as quick
      broad-bean: 500 g, shelled, 6 min, as quick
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
      mushroom: 150 g, sliced, 7 min, as firm
      leek: 1, sliced-thin, 8 min, as firm
      tomato: 2, diced, 3 min, as quick
      pea: 120 g, 4 min, as quick
      sweetcorn: 120 g, 4 min, as quick
      spinach: 120 g, washed, 2 min, as quick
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
  sear: protein, during, if raw seared sea
  crisp: 10, if starchy
  fry: firm, if firm
  last: quick, if quick
  finish: 2
  nest: 5, if eggs
en:
  aka: ["hash", "sautéed", "skillet"]
  title: "[{?starchy}{veg+pulse+protein.sg} hash//Sautéed {veg}[ with {pulse} and {raw+seared.sg}// with {raw+seared.sg}// with {pulse+protein}// with {eggs}// with {topping}]]"
  parboil: "Bring a pan of salted water to the boil and cook {the starchy} for {time}, until almost tender. Drain and leave to steam dry."
  sear: "Heat {the oil} in a large frying pan. Fry {the protein} over a medium-high heat for {time}, until [{?raw}golden and cooked through//{?sea}just opaque//lightly browned]. Transfer to a plate."
  crisp: "[{!raw+seared+sea}Heat {the oil} in a large frying pan. ]Fry {the starchy} over a medium-high heat for {time}, turning only now and then, until browned at the edges."
  fry: "[{!starchy}[{!raw+seared+sea}Heat {the oil} in a large frying pan. ]]Add {the firm} and fry over a medium heat for {time}, until tender. Add a splash of water if anything catches."
  last: "[{!starchy}[{!raw+seared+sea+firm}Heat {the oil} in a large frying pan. ]][Add {the aromatic+spice} and stir for a minute. ]Add {the quick} and cook for {time}."
  finish: "[{!quick}Add {the aromatic+spice} and stir for a minute. ][Add {the protein+pulse} and heat through. ]Season with {salt+pepper+acid}.[{!eggs}[ Scatter with {the topping+herb}.]]"
  nest: "Make hollows and crack in {the eggs}. Cover and cook over a low heat for {time}, until the whites are set.[ Scatter with {the topping+herb}.]"
  tips: ["{!aromatic+spice}For more flavour, fry a little {garlic} in the pan for the last minute.", "Use your widest pan: crowded vegetables steam instead of browning."]
  serve: "[{?starchy}With a green salad.//{?protein+eggs}With {bread} and a green salad.//As a side dish, or as a light meal with {bread}.]"
es:
  aka: ["salteado", "rehogado"]
  title: "Salteado de {veg}[ con {pulse} y {raw+seared.sg}// con {raw+seared.sg}// con {pulse+protein}// con {eggs.sg}// con {topping}]"
  parboil: "Cuece {el starchy} {time} en agua hirviendo con sal, hasta que {starchy=esté} casi {starchy=tierno}. Escurre bien."
  sear: "Calienta {el oil} en una sartén grande. Saltea {el protein} {time} a fuego medio-alto, hasta que [{?raw}{protein=esté dorado} y bien {protein=hecho} por dentro//{?sea}{protein=esté opaco}//{protein=se dore/doren}]. Reserva en un plato."
  crisp: "[{!raw+seared+sea}Calienta {el oil} en una sartén grande. ]Dora {el starchy} {time} a fuego medio-alto, removiendo solo de vez en cuando."
  fry: "[{!starchy}[{!raw+seared+sea}Calienta {el oil} en una sartén grande. ]]Añade {el firm} y saltea {time} a fuego medio, hasta que {firm=esté tierno}. Si se pega, añade un chorrito de agua."
  last: "[{!starchy}[{!raw+seared+sea+firm}Calienta {el oil} en una sartén grande. ]][Añade {el aromatic+spice} y remueve un minuto. ]Agrega {el quick} y cocina {time}."
  finish: "[{!quick}Añade {el aromatic+spice} y remueve un minuto. ][Agrega {el protein+pulse} y calienta bien. ]Sazona con {salt+pepper+acid}.[{!eggs}[ Termina con {el topping+herb}.]]"
  nest: "Haz unos huecos y casca dentro {el eggs}. Tapa y cocina {time} a fuego suave, hasta que cuaje la clara.[ Termina con {el topping+herb}.]"
  tips: ["{!aromatic+spice}Para darle más sabor, saltea un poco de {garlic} en el último minuto.", "Usa la sartén más ancha que tengas: amontonadas, las verduras se cuecen en vez de dorarse."]
  serve: "[{?starchy}Con una ensalada verde.//{?protein+eggs}Con {bread} y una ensalada verde.//Como guarnición o como plato ligero, con {bread}.]"
pt:
  aka: ["refogado", "refogada"]
  title: "Refogado de {veg.sg}[ com {pulse+protein.sg}// com {eggs}// com {topping}]"
  parboil: "Cozinhe {o starchy} por {time} em água fervente com sal, até {starchy=ficar} quase {starchy=macio}. Escorra bem."
  sear: "Aqueça {o oil} em uma frigideira grande. Frite {o protein} por {time} em fogo médio-alto, até [{?raw}dourar e cozinhar por dentro//{?sea}perder a transparência//dourar]. Reserve em um prato."
  crisp: "[{!raw+seared+sea}Aqueça {o oil} em uma frigideira grande. ]Doure {o starchy} por {time} em fogo médio-alto, mexendo só de vez em quando."
  fry: "[{!starchy}[{!raw+seared+sea}Aqueça {o oil} em uma frigideira grande. ]]Junte {o firm} e refogue por {time} em fogo médio, até {firm=ficar macio}. Se pegar no fundo, pingue um pouco de água."
  last: "[{!starchy}[{!raw+seared+sea+firm}Aqueça {o oil} em uma frigideira grande. ]][Junte {o aromatic+spice} e mexa por um minuto. ]Adicione {o quick} e cozinhe por {time}."
  finish: "[{!quick}Junte {o aromatic+spice} e mexa por um minuto. ][Acrescente {o protein+pulse} e deixe aquecer bem. ]Tempere com {salt+pepper+acid}.[{!eggs}[ Finalize com {o topping+herb}.]]"
  nest: "Abra cavidades e quebre nelas {o eggs}. Tampe e cozinhe por {time} em fogo baixo, até a clara firmar.[ Finalize com {o topping+herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, junte um pouco de {garlic} no último minuto.", "Use a frigideira mais larga que tiver: amontoados, os legumes soltam água em vez de dourar."]
  serve: "[{?starchy}Com uma salada verde.//{?protein+eggs}Com arroz ou {bread} e uma salada verde.//Como acompanhamento ou como refeição leve, com {bread}.]"
fr:
  aka: ["poêlée"]
  title: "Poêlée {de veg}[ {au pulse+protein}// {au eggs}// {au topping}]"
  parboil: "Faites cuire {le starchy} {time} à l'eau bouillante salée, jusqu'à ce {starchy=qu'il soit} presque {starchy=tendre}. Égouttez bien."
  sear: "Faites chauffer {le oil} dans une grande poêle. Faites-y revenir {le protein} {time} à feu assez vif, jusqu'à ce [{?raw}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} juste {protein=opaque}//{protein=qu'il soit doré}]. Réservez sur une assiette."
  crisp: "[{!raw+seared+sea}Faites chauffer {le oil} dans une grande poêle. ]Faites dorer {le starchy} {time} à feu assez vif, sans trop remuer."
  fry: "[{!starchy}[{!raw+seared+sea}Faites chauffer {le oil} dans une grande poêle. ]]Ajoutez {le firm} et faites revenir {time} à feu moyen, jusqu'à ce {firm=qu'il soit tendre}. Versez un filet d'eau si cela attache."
  last: "[{!starchy}[{!raw+seared+sea+firm}Faites chauffer {le oil} dans une grande poêle. ]][Faites revenir {le aromatic+spice} une minute. ]Ajoutez {le quick} et laissez cuire {time}."
  finish: "[{!quick}Ajoutez {le aromatic+spice} et remuez une minute. ][Incorporez {le protein+pulse} et réchauffez bien. ]Assaisonnez {de salt+pepper+acid}.[{!eggs}[ Parsemez {de topping+herb}.]]"
  nest: "Creusez des puits et cassez-y {le eggs}. Couvrez et laissez cuire {time} à feu doux, jusqu'à ce que le blanc soit pris.[ Parsemez {de topping+herb}.]"
  tips: ["{!aromatic+spice}Pour plus de goût, ajoutez un peu {de garlic} à la dernière minute de cuisson.", "Prenez votre plus grande poêle : entassés, les légumes rendent de l'eau au lieu de dorer."]
  serve: "[{?starchy}Avec une salade verte.//{?protein+eggs}Avec {du bread} et une salade verte.//En accompagnement, ou en plat léger avec {du bread}.]"
de:
  aka: ["Pfanne"]
  title: "{veg~pfanne}[ mit {raw.sg} und {pulse}// mit {raw.sg}// mit {pulse+protein}// mit {eggs.sg}// mit {topping}]"
  parboil: "{Den starchy} in kochendem Salzwasser {time} vorgaren, abgießen und ausdampfen lassen."
  sear: "{Den oil} in einer großen Pfanne erhitzen. {Den protein} darin bei kräftiger Hitze {time} [{?raw}goldbraun braten und ganz durchgaren//{?sea}braten, bis nichts mehr glasig ist//anbraten]. Herausnehmen."
  crisp: "[{!raw+seared+sea}{Den oil} in einer großen Pfanne erhitzen. ]{Den starchy} bei kräftiger Hitze {time} anbraten, dabei nur ab und zu wenden."
  fry: "[{!starchy}[{!raw+seared+sea}{Den oil} in einer großen Pfanne erhitzen. ]]{Den firm} zugeben und bei mittlerer Hitze {time} gar braten. Setzt etwas an, einen Schuss Wasser zugeben."
  last: "[{!starchy}[{!raw+seared+sea+firm}{Den oil} in einer großen Pfanne erhitzen. ]][{Den aromatic+spice} zugeben und eine Minute rühren. ]{Den quick} zugeben und {time} garen."
  finish: "[{!quick}{Den aromatic+spice} zugeben und eine Minute rühren. ][{Den protein+pulse} zugeben und heiß werden lassen. ]Mit {salt+pepper+acid} abschmecken.[{!eggs}[ Mit {topping+herb} bestreuen.]]"
  nest: "Mulden formen und {den eggs} hineinschlagen. Zugedeckt bei kleiner Hitze {time} stocken lassen.[ Mit {topping+herb} bestreuen.]"
  tips: ["{!aromatic+spice}Würziger wird es mit etwas {garlic}: in der letzten Minute mitbraten.", "Die größte Pfanne nehmen: Liegt das Gemüse zu dicht, dünstet es, statt zu bräunen."]
  serve: "[{?starchy}Mit einem grünen Salat.//{?protein+eggs}Mit {bread} oder einem grünen Salat.//Als Beilage oder mit {bread} als leichtes Hauptgericht.]"
it:
  aka: ["in padella"]
  title: "{veg} in padella[ con {raw.sg} e {pulse}// con {raw.sg}// con {pulse+protein}// con {eggs}// con {topping}]"
  parboil: "Lessate {il starchy} per {time} in acqua bollente salata, finché {starchy=è} quasi {starchy=tenero}. Scolate bene."
  sear: "Scaldate {il oil} in una padella ampia. Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw}{protein=è dorato} e ben {protein=cotto} all'interno//{?sea}{protein=è} appena {protein=cotto}//{protein=è dorato}]. Tenete da parte in un piatto."
  crisp: "[{!raw+seared+sea}Scaldate {il oil} in una padella ampia. ]Fate dorare {il starchy} per {time} a fuoco vivace, mescolando solo ogni tanto."
  fry: "[{!starchy}[{!raw+seared+sea}Scaldate {il oil} in una padella ampia. ]]Unite {il firm} e cuocete per {time} a fuoco medio, finché {firm=è tenero}. Se attacca, versate un goccio d'acqua."
  last: "[{!starchy}[{!raw+seared+sea+firm}Scaldate {il oil} in una padella ampia. ]][Unite {il aromatic+spice} e mescolate per un minuto. ]Aggiungete {il quick} e cuocete per {time}."
  finish: "[{!quick}Unite {il aromatic+spice} e mescolate per un minuto. ][Aggiungete {il protein+pulse} e fate scaldare bene. ]Regolate di {salt+pepper}[ e profumate con {il acid}].[{!eggs}[ Completate con {il topping+herb}.]]"
  nest: "Formate degli incavi e rompetevi {il eggs}. Coprite e cuocete per {time} a fuoco basso, finché l'albume è rappreso.[ Completate con {il topping+herb}.]"
  tips: ["{!aromatic+spice}Per dare più sapore, unite un po' di {garlic} nell'ultimo minuto di cottura.", "Usate la padella più larga che avete: ammassate, le verdure si lessano invece di dorarsi."]
  serve: "[{?starchy}Con un'insalata verde.//{?protein+eggs}Con {bread} e un'insalata verde.//Come contorno o come piatto leggero, con {bread}.]"
pt-PT:
  title: "Salteado de {veg}[ com {pulse+protein}// com {eggs}// com {topping}]"
  serve: "[{?starchy}Com uma salada verde.//{?protein+eggs}Com {bread} e uma salada verde.//Como acompanhamento ou como refeição leve, com {bread}.]"
es-MX:
  title: "Salteado de {veg}[ con {pulse} y {raw+seared.sg}// con {raw+seared.sg}// con {pulse+protein}// con {eggs.sg}// con {topping}]"
  serve: "Con tortillas calientes y salsa."
