family: rice
serves: 4
prep: 2
apart:
  - [sea, pumpkin]
  - [sea, cabbage]
  - [sea, fruit]
  - [tuna, pumpkin]
  - [tuna, cabbage]
  - [tuna, fruit]
  - [tomatoes, fruit]
  - [fruit, squid]
  - [fruit, cured]
  - [fruit, ham]
  - [fruit, sweetcorn]
  - [fruit, basil]
  - [topping, frankfurter]
  - [topping, tuna]
  - [squid, pumpkin]
  - [squid, cabbage]
  - [squid, sweet-potato]
  - [squid, buckwheat]
  - [sea, sage]
  - [mixed-vegetables, veg]
  - [mixed-vegetables, pea]
  - [mixed-vegetables, sweetcorn]
  - [garlic, garlic-powder]
  - [ginger, ground-ginger]
  - [onion, onion-powder]
  - [shallot, onion-powder]
  - [thyme, mixed-herbs]
  - [thyme, herbes-de-provence]
  - [mixed-herbs, herbes-de-provence]
  - [paprika, smoked-paprika]
  - [tomatoes, plenty]
  - [boneless-chicken, light]
  - [chicken-pieces, light]
  - [pork-loin, light]
  - [pork-tenderloin, light]
  - [ground-meat, light]
  - [ground-lamb, light]
  - [ground-chicken, light]
  - [white-fish, light]
  - [salmon, light]
  - [bacon, ample]
  - [chorizo, ample]
  - [sausage, ample]
  - [merguez, ample]
  - [ground-lamb, ample]
palettes: [spanish, portuguese, french, italian, greek, east-european, american, argentine, brazilian, levantine, maghreb, mexican, andean, caribbean, west-african, indian]
fewest: 3
items:
  pepper: to-taste
slots:
  grain:
    pick: 1
    role: core
    from:
      rice: 300 g, rinsed, 18 min
      paella-rice: 280 g, 18 min
      short-grain-rice: 280 g, 18 min
      brown-rice: 260 g, rinsed, 35 min
      bulgur: 300 g, 12 min
      quinoa: 280 g, rinsed, 15 min
      millet: 280 g, rinsed, 15 min
      buckwheat: 280 g, rinsed, 15 min
  protein:
    pick: 0-1
    from:
      boneless-chicken: 500 g, bite-size, 5 min, as meaty
      chicken-pieces: 800 g, 20 min, as meaty
      pork-loin: 450 g, diced, 6 min, as meaty
      pork-tenderloin: 450 g, diced, 6 min, as meaty
      ground-meat: 350 g, 7 min, as meaty
      ground-lamb: 350 g, 7 min, as meaty
      ground-chicken: 350 g, 7 min, as meaty
      sausage: 350 g, rounds, 6 min, as meaty
      merguez: 350 g, rounds, 6 min, as meaty
      smoked-sausage: 250 g, sliced, 4 min, as cured
      chorizo: 150 g, diced, 4 min, as cured
      bacon: 150 g, diced, 4 min, as cured
      frankfurter: 250 g, sliced, 3 min, as cured
      shrimp: 350 g, deveined, as sea
      seafood-mix: 400 g, thawed, as sea
      white-fish: 450 g, skinless, bite-size, as sea
      salmon: 450 g, skinless, bite-size, as sea
      squid: 400 g, strips, 5 min, as meaty
      chickpea: 240 g, drained-rinsed, as ready
      black-bean: 240 g, drained-rinsed, as ready
      kidney-bean: 240 g, drained-rinsed, as ready
      pinto-bean: 240 g, drained-rinsed, as ready
      black-eyed-pea: 240 g, drained-rinsed, as ready
      pigeon-pea: 240 g, drained-rinsed, as ready
      cooked-lentil: 240 g, drained-rinsed, as ready
      cooked-chicken: 300 g, pulled, as ready
      ham: 150 g, diced, as ready
      tuna: 240 g, drained, as ready
  veg:
    pick: 0-2
    usually: 1
    from:
      bell-pepper: 300 g, diced, 5 min, as firm
      carrot: 250 g, diced-small, 5 min, as firm
      mushroom: 300 g, sliced, 10 min, as firm
      zucchini: 350 g, diced, 6 min, as firm
      eggplant: 350 g, diced, 10 min, as firm
      leek: 300 g, sliced-thin, 6 min, as firm
      cabbage: 300 g, shredded, 6 min, as firm
      pumpkin: 350 g, peeled-diced, 5 min, as firm
      sweet-potato: 350 g, peeled-diced, 5 min, as firm
      green-bean: 250 g, bite-size, 4 min, as firm
      cauliflower: 300 g, florets, 4 min, as firm
      artichoke: 4, pared-quartered, 6 min, as firm
      kale: 150 g, shredded, 3 min, as firm
      pea: 200 g, as quick
      sweetcorn: 200 g, drained, as quick
      broad-bean: 200 g, shelled, as quick
      mixed-vegetables: 300 g, as quick
      broccoli: 250 g, chopped, as quick
      spinach: 150 g, chopped-rough, as quick
      artichoke-heart: 200 g, quartered, as quick
      asparagus: 250 g, bite-size, as quick
  more:
    pick: 0-2
    from:
      carrot: 1, diced-small, 5 min, as firm
      bell-pepper: 1, diced-small, 5 min, as firm
      celery: 2 stalk, diced-small, 5 min, as firm
      pea: 120 g, as quick
      sweetcorn: 120 g, drained, as quick
  base:
    pick: 0-1
    usually: 1
    role: minor
    use: [saute-base]
  tomatoes:
    pick: 0-1
    role: minor
    from:
      tomato: 2, chopped
      canned-tomato: 200 g
  fruit:
    pick: 0-1
    role: minor
    from:
      raisin: 40 g
      dried-apricot: 50 g, chopped
  aromatic: { pick: 0-2, seasoning: true, use: [aromatics] }
  spice:
    pick: 0-2
    seasoning: true
    use: [spices]
    from:
      saffron: 1 pinch
  topping:
    pick: 0-1
    role: minor
    from:
      flaked-almond: 40 g, toasted
      almond: 40 g, toasted
      cashew: 40 g, toasted
      pine-nut: 40 g, toasted
      pistachio: 40 g, toasted
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
  # Tomatoes bring liquid of their own, and fresh meat and fish need salt of their own.
  liquid: { pick: 1, role: minor, from: { plenty: "water or stock 600 ml, hot", little: "water or stock 500 ml, hot" } }
  salting: { pick: 1, role: minor, from: { light: salt 0.75 tsp, full: salt 1.25 tsp } }
  # Fatty meat needs less oil.
  oil: { pick: 1, role: minor, from: { ample: olive-oil or oil or butter 2 tbsp, scant: olive-oil or oil or butter 1 tbsp } }
steps:
  brown: protein, if meaty cured
  fry: firm, if firm, by-load
  toast: 3
  simmer: grain
  rest: 5
en:
  aka: ["pilaf", "one-pot rice"]
  title: "[{?protein+veg}One-pot {grain} with {protein+veg}//{?tomatoes}One-pot tomato {grain}//{grain} pilaf[ with {fruit+topping}// with {aromatic+spice}]]"
  brown: "Heat {the oil} in a heavy pan with a lid. Fry {the meaty+cured} over a medium heat for {time}, until lightly browned all over."
  fry: "[{!meaty+cured}Heat {the oil} in a heavy pan with a lid. ]Add {the firm} and fry over a medium heat for {time}, stirring often."
  toast: "[{!meaty+cured+firm}Heat {the oil} in a heavy pan with a lid. ]Add {the grain+aromatic+spice} and stir for a minute. Add {the liquid+tomatoes+fruit}, season with {the salting+pepper} and bring to the boil."
  simmer: "Cover and cook over a low heat for {time}, until the liquid is absorbed[ and {the meaty} {meaty=is/are} cooked through].[ Six minutes before the end, spread {the sea+ready+quick} over the top and put the lid back on.][ {The sea} should be opaque and cooked through.]"
  rest: "Leave covered off the heat for {time}, then fluff with a fork.[ Scatter with {the topping+herb}.]"
  tips: ["{!aromatic+spice}For more flavour, fry a little {garlic+thyme} in the fat before the liquid goes in.", "Don't stir once the lid is on, and the grains will stay separate.", "{?single}One serving dries out quickly, so use a small pan with a tight lid and add a splash of water if needed."]
  serve: "[{?protein}With a crisp green salad.//As a side dish, with a stew or roasted vegetables.]"
es:
  aka: ["arroz", "pilaf"]
  title: "{grain}[ con {protein+veg}// con {tomatoes.sg}// con {fruit+topping}// con {aromatic+spice.sg}// pilaf]"
  brown: "Calienta {el oil} en una cazuela y dora {el meaty+cured} a fuego medio durante {time}, removiendo de vez en cuando."
  fry: "[{!meaty+cured}Calienta {el oil} en una cazuela y sofríe {el firm}//Agrega {el firm} y {firm=sofríelo}] a fuego medio durante {time}."
  toast: "[{!meaty+cured+firm}Calienta {el oil} en una cazuela. ]Añade {el grain+aromatic+spice} y remueve durante un minuto. Vierte {el liquid}[, incorpora {el tomatoes+fruit}], sazona con {salting+pepper} y lleva a ebullición."
  simmer: "Tapa y cocina a fuego suave durante {time}, hasta que se absorba el líquido[ y {el meaty} {meaty=esté} bien {meaty=cocido}].[ Seis minutos antes del final, reparte por encima {el sea+ready+quick} y vuelve a tapar.][ Antes de apagar el fuego, comprueba que {el sea} {sea=esté} bien {sea=cocido}.]"
  rest: "Retira la cazuela del fuego y déjala tapada durante {time}. Después, separa los granos con un tenedor.[ Sirve con {el topping+herb} por encima.]"
  tips: ["{!aromatic+spice}Para darle más sabor, sofríe un poco de {garlic+thyme} antes de añadir el líquido.", "No remuevas una vez tapada la cazuela: así los granos quedarán sueltos.", "{?single}Una cantidad tan pequeña se seca enseguida: usa una cazuela pequeña que tape bien y añade un chorrito de agua si hace falta."]
  serve: "[{?protein}Con una ensalada verde.//Como guarnición de un guiso o de unas verduras asadas.]"
pt:
  aka: ["arroz", "pilaf"]
  title: "[{grain} com {protein+veg.sg}//{grain} com {tomatoes.sg}//{grain} com {fruit+topping}//{grain} com {aromatic+spice}//{grain} {grain=refogado}]"
  brown: "Aqueça {o oil} em uma panela. Doure {o meaty+cured} por {time}, mexendo de vez em quando."
  fry: "[{!meaty+cured}Aqueça {o oil} em uma panela. ]Junte {o firm} e refogue em fogo médio por {time}."
  toast: "[{!meaty+cured+firm}Aqueça {o oil} em uma panela. ]Adicione {o grain+aromatic+spice} e refogue por um minuto. Acrescente {o liquid+tomatoes+fruit}, tempere com {salting+pepper} e deixe levantar fervura."
  simmer: "Tampe e cozinhe em fogo baixo por {time}, até o líquido ser absorvido[ e {o meaty} {meaty=estar} bem {meaty=cozido}].[ Seis minutos antes do fim, espalhe {o sea+ready+quick} por cima e tampe de novo.][ No final, {o sea} {sea=deve/devem} estar {sea=opaco e cozido} por dentro.]"
  rest: "Tire do fogo e deixe descansar por {time}, sem destampar. Depois, solte {o grain} com um garfo.[ Finalize com {o topping+herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, refogue um pouco de {garlic+thyme} antes de juntar o líquido.", "Não mexa depois de tampar a panela, para que {o grain} {grain=fique} {grain=soltinho}.", "{?single}Uma porção só seca depressa: use uma panela pequena, bem tampada, e junte um pouco de água se for preciso."]
  serve: "[{?protein}Com uma salada verde.//Como acompanhamento de um ensopado ou de legumes assados.]"
fr:
  aka: ["pilaf"]
  title: "[{?rice+paella-rice+short-grain-rice+brown-rice}{grain} pilaf//Pilaf {de grain}][ {au protein+veg}// {au tomatoes.sg}// {au fruit+topping}// {au aromatic+spice.sg}]"
  brown: "Faites chauffer {le oil} dans une cocotte. Faites-y dorer {le meaty+cured} {time}[{?chicken-pieces}, en retournant les morceaux de temps en temps// en remuant]."
  fry: "[{!meaty+cured}Faites chauffer {le oil} dans une cocotte. ]Ajoutez {le firm}, puis faites-{firm|le|la|les|les} revenir {time} à feu moyen."
  toast: "[{!meaty+cured+firm}Faites chauffer {le oil} dans une cocotte. ]Ajoutez {le grain+aromatic+spice}, puis faites revenir une minute en remuant. Versez {le liquid}[, incorporez {le tomatoes+fruit}], assaisonnez {de salting+pepper}, puis portez à ébullition."
  simmer: "Couvrez et laissez cuire {time} à feu doux[, en déposant {le sea+ready+quick} sur le dessus six minutes avant la fin]. Le liquide doit être entièrement absorbé[ et {le meaty+sea} {meaty+sea=doit/doivent} être {meaty+sea=cuit} à cœur]."
  rest: "Hors du feu, laissez reposer le pilaf {time} à couvert, puis égrenez-le à la fourchette.[ Parsemez {de topping+herb}.]"
  tips: ["{!aromatic+spice}Pour plus de goût, faites revenir un peu {de garlic+thyme} avant de verser le liquide.", "Ne remuez plus une fois le couvercle posé : les grains resteront bien détachés.", "{?single}Une seule portion sèche vite : prenez une petite cocotte qui ferme bien et ajoutez un filet d'eau si besoin."]
  serve: "[{?protein}Avec une salade verte.//En accompagnement d'un plat mijoté ou de légumes rôtis.]"
de:
  aka: ["Pilaw", "Reistopf"]
  title: "[{!protein+veg+tomatoes+fruit+topping}{?aromatic+spice}Würzige ]{grain~pfanne}[ mit {veg} und {meaty+cured.sg}// mit {meaty+cured.sg}// mit {protein+veg}// mit {tomatoes}// mit {fruit+topping}]"
  brown: "{Den oil} in einem Topf erhitzen. {Den meaty+cured} darin {time} rundum anbraten."
  fry: "[{!meaty+cured}{Den oil} in einem Topf erhitzen. ]{Den firm} zugeben und bei mittlerer Hitze {time} andünsten."
  toast: "[{!meaty+cured+firm}{Den oil} in einem Topf erhitzen. ]{Den grain+aromatic+spice} hinzufügen und eine Minute unter Rühren anschwitzen. {Den liquid} angießen[, dann {den tomatoes+fruit} untermischen]. Alles mit {salting+pepper} würzen und aufkochen."
  simmer: "{Den grain} zugedeckt bei kleiner Hitze {time} garen, bis die Flüssigkeit aufgesogen ist.[ Sechs Minuten vor Ende der Garzeit {den sea+ready+quick} darauf verteilen und den Deckel wieder auflegen.][ {Der meaty+sea} {meaty+sea=sollte/sollten} zum Schluss ganz durchgegart sein.]"
  rest: "Den Topf vom Herd nehmen und zugedeckt {time} stehen lassen. Dann alles mit einer Gabel auflockern[ und mit {topping+herb} bestreuen]."
  tips: ["{!aromatic+spice}Wer es würziger mag, dünstet etwas {garlic+thyme} kurz mit, bevor die Flüssigkeit dazukommt.", "Nach dem Aufkochen nicht mehr rühren, dann bleibt alles schön körnig.", "{?single}Eine einzelne Portion wird schnell trocken, daher einen kleinen Topf mit dicht schließendem Deckel nehmen und bei Bedarf etwas Wasser nachgießen."]
  serve: "[{?protein}Dazu passt ein grüner Salat.//Passt als Beilage zu Schmorgerichten oder Ofengemüse.]"
it:
  aka: ["pilaf"]
  title: "{grain} pilaf[ con {veg} e {cured.sg}// con {cured.sg}// con {veg} e {meaty}// con {protein+veg}// {al tomatoes.sg}// con {fruit+topping}// con {aromatic+spice}]"
  brown: "Scaldate {il oil} in una casseruola e rosolatevi {il meaty+cured} per {time} a fuoco medio, mescolando."
  fry: "[{!meaty+cured}Scaldate {il oil} in una casseruola. ]Aggiungete {il firm} e {firm=fatelo} rosolare per {time} a fuoco medio, mescolando spesso."
  toast: "[{!meaty+cured+firm}Scaldate {il oil} in una casseruola. ]Unite {il grain}[ con {il aromatic+spice}] e fate tostare per un minuto, mescolando. Versate {il liquid}, [aggiungete {il tomatoes+fruit}, ]insaporite con {salting+pepper}, poi portate a bollore."
  simmer: "Coprite e cuocete per {time} a fuoco basso, finché il liquido è stato assorbito[ e {il meaty} {meaty=è} ben {meaty=cotto}].[ A sei minuti dalla fine distribuite in superficie {il sea+ready+quick} e rimettete il coperchio.][ Prima di spegnere, controllate che {il sea} {sea=sia} ben {sea=cotto}.]"
  rest: "Lasciate riposare per {time} a fuoco spento, senza togliere il coperchio, poi sgranate {il grain} con una forchetta.[ Completate con {il topping+herb}.]"
  tips: ["{!aromatic+spice}Per dare più sapore, fate soffriggere un po' di {garlic+thyme} prima di versare il liquido.", "Una volta messo il coperchio non mescolate più: così i chicchi resteranno ben separati.", "{?single}Una sola porzione si asciuga in fretta: usate una casseruola piccola, ben coperta, e se serve aggiungete un goccio d'acqua."]
  serve: "[{?protein}Con un'insalata verde.//Come contorno, per accompagnare uno stufato o delle verdure al forno.]"
pt-PT:
  title: "[{?rice+paella-rice+short-grain-rice+brown-rice}{grain} de {sea.sg}[ com {veg}]//{grain} com {protein+veg}//{grain} com {tomatoes.sg}//{grain} com {fruit+topping}//{grain} com {aromatic+spice}//Pilaf de {grain}]"
  brown: "Aqueça {o oil} num tacho. Aloure {o meaty+cured} durante {time}, mexendo de vez em quando."
  fry: "[{!meaty+cured}Aqueça {o oil} num tacho. ]Junte {o firm} e refogue em lume médio durante {time}."
  toast: "[{!meaty+cured+firm}Aqueça {o oil} num tacho. ]Adicione {o grain+aromatic+spice} e refogue durante um minuto. Acrescente {o liquid+tomatoes+fruit}, tempere com {salting+pepper} e deixe levantar fervura."
  simmer: "Tape e deixe cozer em lume brando durante {time}, até o líquido ser absorvido[ e {o meaty} {meaty=estar} bem {meaty=cozinhado}].[ Seis minutos antes do fim, espalhe {o sea+ready+quick} por cima e volte a tapar.][ No final, {o sea} {sea=deve/devem} estar {sea=opaco e cozido} por dentro.]"
  rest: "Retire do lume e deixe repousar durante {time}, sem destapar. Depois, solte {o grain} com um garfo.[ Termine com {o topping+herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, refogue um pouco de {garlic+thyme} antes de juntar o líquido.", "Não mexa depois de tapar o tacho, para que {o grain} {grain=fique} bem {grain=solto}.", "{?single}Uma quantidade tão pequena seca depressa: use um tacho pequeno, bem tapado, e junte um pouco de água se for preciso."]
  serve: "[{?protein}Com uma salada verde.//Como acompanhamento de um estufado ou de legumes assados.]"
