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
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, levantine, maghreb, mexican, andean, caribbean, west-african]
items:
  oil: olive-oil or oil or butter 2 tbsp, minor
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
      whole-chicken: 1400 g, jointed, 30 min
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
      potato: 700 g, peeled-chunks, 20 min, as firm
      carrot: 400 g, peeled-sliced, 20 min, as firm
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
      carrot: 2, peeled-sliced, 18 min, as firm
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
steps:
  brown: 8
  soften: 5
  fry: fried, if fried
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
  simmer: "Add {the firm}, with a little water if the pot looks dry. Cover and simmer for {time}, until tender."
  reduce: "[Stir in {the ready+accent}. ]Simmer uncovered for {time} or a little longer, until the sauce has reduced and {the protein} {protein=is/are} [{!brief+mince+mixed}tender and ]cooked through."
  greens: "Add {the green} and simmer for {time}, until just tender."
  last: "Add {the quick} and cook for {time}."
  finish: "[Remove {the bay}. ]Taste and adjust the seasoning.[ Scatter with {the herb}.]"
  tips: ["{!aromatic+spice}For more flavour, fry a little {garlic+thyme} in the fat before the liquid goes in.", "It tastes even better the next day, and keeps for three days in the fridge."]
  serve: "With {bread} to mop up the juices."
es:
  aka: ["estofado", "guiso", "guisado"]
  title: "Guiso de {protein}[ con {veg+accent}]"
  brown: "Calienta {el oil} en una cazuela a fuego medio-alto. [Saltea {el sea} {time}, hasta que se evapore el líquido//Dora {el mince+mixed} {time}, deshaciendo los grumos con la cuchara//Dora {el protein} por todos lados, unos {time}]."
  soften: "Añade {el base} y sofríe {time} a fuego medio."
  fry: "Añade {el fried}, sube el fuego y saltea {time}, hasta que no quede líquido y {fried=empiece/empiecen} a dorarse."
  start: "[Añade {el aromatic+spice+flour} y remueve un minuto. ][Vierte {el wine} y deja hervir dos minutos. ]Agrega {el liquid+red+tomatoes}, raspa el fondo y lleva a ebullición. Sazona con [{?salted}{pepper}//{salt+pepper}]."
  stew: "[{?brief+mince+mixed}{?firm}//Tapa y cuece {time} a fuego suave; añade agua si se queda seco.]"
  simmer: "Incorpora {el firm} y un poco de agua si queda seco. Tapa y cuece {time} a fuego suave, hasta que {firm=esté tierno}."
  reduce: "[Añade {el ready+accent}. ]Cuece sin tapa {time} o algo más, hasta que la salsa se reduzca y {el protein} {protein=esté} [{!brief+mince+mixed}{protein=tierno} y ]bien {protein=hecho}."
  greens: "Agrega {el green} y cuece {time}, hasta que {green=esté tierno}."
  last: "Añade {el quick} y cocina {time}."
  finish: "[Retira {el bay}. ]Prueba y rectifica la sazón.[ Termina con {el herb}.]"
  tips: ["{!aromatic+spice}Para darle más sabor, sofríe un poco de {garlic+thyme} antes de añadir el líquido.", "Está aún mejor al día siguiente y aguanta tres días en la nevera."]
  serve: "Con {bread} para mojar."
pt:
  aka: ["ensopado", "de panela", "estufado"]
  title: "Ensopado de {protein.sg}[ com {veg.sg}// com {accent}]"
  brown: "Aqueça {o oil} em uma panela em fogo médio-alto. [Refogue {o sea} por {time}, até a água secar//Doure {o mince+mixed} por {time}, mexendo para soltar bem//Doure {o protein} de todos os lados por cerca de {time}]."
  soften: "Junte {o base} e refogue por {time} em fogo médio."
  fry: "Junte {o fried}, aumente o fogo e refogue por {time}, até a água secar e {fried=começar/começarem} a dourar."
  start: "[Junte {o aromatic+spice+flour} e mexa por um minuto. ][Regue com {o wine} e deixe evaporar por dois minutos. ]Acrescente {o liquid+red+tomatoes}, raspe o fundo da panela e deixe ferver. Tempere com [{?salted}{pepper}//{salt+pepper}]."
  stew: "[{?brief+mince+mixed}{?firm}//Tampe e cozinhe por {time} em fogo baixo, juntando água se secar.]"
  simmer: "Acrescente {o firm} e um pouco de água se estiver seco. Tampe e cozinhe por {time} em fogo baixo, até {firm=ficar macio}."
  reduce: "[Junte {o ready+accent}. ]Deixe apurar sem tampa por {time} ou um pouco mais, até o molho reduzir e {o protein} {protein=ficar/ficarem} [{!brief+mince+mixed}{protein=macio} e ]bem {protein=cozido}."
  greens: "Junte {o green} e cozinhe por {time}, até {green=ficar macio}."
  last: "Acrescente {o quick} e cozinhe por {time}."
  finish: "[Retire {o bay}. ]Prove e acerte o tempero.[ Finalize com {o herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, refogue um pouco de {garlic+thyme} antes de juntar o líquido.", "Fica ainda melhor no dia seguinte e dura três dias na geladeira."]
  serve: "Com arroz, ou com {bread} para aproveitar o molho."
fr:
  aka: ["mijoté", "ragoût"]
  title: "Mijoté {de protein}[ {au veg+accent}]"
  brown: "Faites chauffer {le oil} dans une cocotte à feu assez vif. [Faites-y revenir {le sea} {time}, jusqu'à ce que l'eau soit évaporée//Faites-y dorer {le mince+mixed} {time} en égrenant à la cuillère//Faites-y dorer {le protein} sur toutes les faces, environ {time}]."
  soften: "Ajoutez {le base} et faites fondre {time} à feu moyen."
  fry: "Ajoutez {le fried}, montez le feu et faites sauter {time}, jusqu'à ce que l'eau soit évaporée et que le tout commence à dorer."
  start: "[Ajoutez {le aromatic+spice+flour} et remuez une minute. ][Déglacez avec {le wine} et laissez bouillir deux minutes. ]Versez {le liquid+red+tomatoes}, grattez le fond et portez à ébullition. Assaisonnez [{?salted}{de pepper}//{de salt+pepper}]."
  stew: "[{?brief+mince+mixed}{?firm}//Couvrez et laissez mijoter {time} à feu doux, en ajoutant de l'eau si nécessaire.]"
  simmer: "Ajoutez {le firm}, avec un peu d'eau si nécessaire. Couvrez et laissez mijoter {time}, jusqu'à ce {firm=qu'il soit tendre}."
  reduce: "[Ajoutez {le ready+accent}. ]Laissez mijoter à découvert {time} ou un peu plus : la sauce doit être réduite et {le protein} [{!brief+mince+mixed}{protein=tendre} et ]bien {protein=cuit}."
  greens: "Ajoutez {le green} et laissez frémir {time}, jusqu'à ce {green=qu'il soit tendre}."
  last: "Ajoutez {le quick} et laissez cuire {time}."
  finish: "[Retirez {le bay}. ]Goûtez et rectifiez l'assaisonnement.[ Parsemez {de herb}.]"
  tips: ["{!aromatic+spice}Pour plus de goût, faites revenir un peu {de garlic+thyme} avant de verser le liquide.", "C'est encore meilleur réchauffé, et cela se garde trois jours au réfrigérateur."]
  serve: "Avec {du bread} pour saucer."
de:
  aka: ["Schmortopf", "Gulasch", "geschmort"]
  title: "Schmortopf mit {protein+veg+accent}"
  brown: "{Den oil} in einem Topf kräftig erhitzen. [{Den sea} darin {time} braten, bis die Flüssigkeit verdampft ist//{Den mince+mixed} darin {time} krümelig braten//{Den protein} darin etwa {time} rundum anbraten]."
  soften: "{Den base} zugeben und bei mittlerer Hitze {time} dünsten."
  fry: "{Den fried} zugeben und bei starker Hitze {time} braten, bis die Flüssigkeit verdampft ist und alles leicht bräunt."
  start: "[{Den aromatic+spice+flour} eine Minute mitrösten. ][Mit {dem wine} ablöschen und zwei Minuten einkochen. ]{Den liquid+red+tomatoes} zugeben, den Bratensatz lösen und aufkochen. Mit [{?salted}{pepper}//{salt+pepper}] würzen."
  stew: "[{?brief+mince+mixed}{?firm}//Zugedeckt bei kleiner Hitze {time} schmoren, bei Bedarf Wasser nachgießen.]"
  simmer: "{Den firm} und bei Bedarf etwas Wasser zugeben. Zugedeckt {time} weich köcheln lassen."
  reduce: "[{Den ready+accent} zugeben. ]Offen {time} oder etwas länger köcheln lassen, bis die Sauce eingekocht ist und {der protein} [{!brief+mince+mixed}zart und ]durchgegart {protein=ist/sind}."
  greens: "{Den green} zugeben und {time} mitköcheln lassen."
  last: "{Den quick} zugeben und {time} garen."
  finish: "[{Den bay} entfernen. ]Noch einmal abschmecken.[ Mit {herb} bestreuen.]"
  tips: ["{!aromatic+spice}Würziger wird es mit etwas {garlic+thyme}: kurz mitdünsten, bevor die Flüssigkeit dazukommt.", "Aufgewärmt schmeckt es noch besser, im Kühlschrank hält es sich drei Tage."]
  serve: "Mit {bread} zum Auftunken."
it:
  aka: ["spezzatino", "in umido"]
  title: "{protein} in umido[{?red} al {tomato.sg}[ con {firm+fried+green+quick+ready+accent}]// con {veg+accent}]"
  brown: "Scaldate {il oil} in una casseruola a fuoco vivace. [Fate saltare {il sea} per {time}, finché l'acqua è evaporata//Rosolate {il mince+mixed} per {time}, sgranando con un cucchiaio//Rosolate {il protein} su tutti i lati per circa {time}]."
  soften: "Unite {il base} e fate appassire per {time} a fuoco medio."
  fry: "Unite {il fried}, alzate la fiamma e rosolate per {time}, finché l'acqua è evaporata e {fried=comincia/cominciano} a dorarsi."
  start: "[Unite {il aromatic+spice+flour} e mescolate per un minuto. ][Sfumate con {il wine} per due minuti. ]Aggiungete {il liquid+red+tomatoes}, raschiate il fondo e portate a bollore. Regolate di [{?salted}{pepper}//{salt+pepper}]."
  stew: "[{?brief+mince+mixed}{?firm}//Coprite e cuocete per {time} a fuoco basso, aggiungendo acqua se si asciuga.]"
  simmer: "Aggiungete {il firm} e poca acqua se il fondo è asciutto. Coprite e fate sobbollire per {time}, finché {firm=è tenero}."
  reduce: "[Unite {il ready+accent}. ]Cuocete senza coperchio per {time} o poco più, finché il sugo si è ristretto e {il protein} {protein=è} [{!brief+mince+mixed}{protein=tenero} e ]ben {protein=cotto}."
  greens: "Unite {il green} e cuocete per {time}, finché {green=è tenero}."
  last: "Aggiungete {il quick} e cuocete per {time}."
  finish: "[Eliminate {il bay}. ]Assaggiate e regolate di sale.[ Completate con {il herb}.]"
  tips: ["{!aromatic+spice}Per dare più sapore, fate soffriggere un po' di {garlic+thyme} prima di versare il liquido.", "Il giorno dopo è ancora meglio, e si conserva tre giorni in frigorifero."]
  serve: "Con {bread} per fare la scarpetta."
en-US:
  title: "[{?mince}Ground ]{protein.sg}[{?red} and {tomato.sg} stew[ with {firm+fried+green+quick+ready+accent}]// stew[ with {veg+accent}]]"
pt-PT:
  title: "Estufado de {protein}[ com {veg+accent}]"
  serve: "Com {bread} para aproveitar o molho."
es-MX:
  title: "Guisado de {protein}[ con {veg+accent}]"
  serve: "Con arroz y tortillas calientes."
