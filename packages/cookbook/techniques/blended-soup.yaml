family: soup
serves: 4
prep: 3
needs: [veg]
apart:
  - [tomato, broccoli]
  - [tomato, spinach]
  - [tomato, pea]
  - [tomato, mushroom]
  - [tomato, asparagus]
  - [beetroot, green]
  - [beetroot, quick]
  - [mushroom, pumpkin]
  - [tomato, kale]
  - [tomato, chard]
  - [tomato, chestnut]
  - [tomato, cooked-chestnut]
  - [tomato, cauliflower]
  - [pumpkin, spinach]
  - [pumpkin, broccoli]
  - [pumpkin, asparagus]
  - [leafy, beetroot]
  - [leafy, bell-pepper]
  - [leafy, tomato-paste]
  - [leafy, chestnut]
  - [leafy, cooked-chestnut]
  - [green, tomato-paste]
  - [green, chestnut]
  - [green, cooked-chestnut]
  - [quick, tomato-paste]
  - [quick, chestnut]
  - [quick, cooked-chestnut]
  - [bell-pepper, broccoli]
  - [bell-pepper, asparagus]
  - [bell-pepper, pea]
  - [bell-pepper, mushroom]
  - [bell-pepper, chestnut]
  - [bell-pepper, cooked-chestnut]
  - [butternut-squash, spinach]
  - [butternut-squash, broccoli]
  - [butternut-squash, asparagus]
  - [butternut-squash, mushroom]
  - [mushroom, beetroot]
  - [mushroom, sweet-potato]
  - [asparagus, sweet-potato]
  - [asparagus, cassava]
  - [asparagus, carrot]
  - [coconut-milk, celery]
  - [coconut-milk, fennel]
  - [coconut-milk, chestnut]
  - [coconut-milk, cooked-chestnut]
  - [coconut-milk, jerusalem-artichoke]
  - [coconut-milk, oregano]
  - [coconut-milk, marjoram]
  - [coconut-milk, tarragon]
  - [tomato-paste, leek]
  - [tomato-paste, celery]
  - [tomato-paste, cauliflower]
  - [tomato-paste, mushroom]
  - [tomato-paste, kohlrabi]
  - [tomato-paste, jerusalem-artichoke]
  - [tomato-paste, chestnut]
  - [tomato-paste, cooked-chestnut]
  - [tomato, plenty]
  - [mushroom, pea]
  - [mushroom, sweetcorn]
  - [tomato-paste, turnip]
  - [garlic, garlic-powder]
  - [body, firm]
  - [body, fried]
  - [body, green]
  - [body, quick]
  - [ginger, ground-ginger]
  - [onion, onion-powder]
  - [shallot, onion-powder]
  - [thyme, mixed-herbs]
  - [thyme, herbes-de-provence]
  - [mixed-herbs, herbes-de-provence]
  - [paprika, smoked-paprika]
  - [celeriac, celery]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, levantine, maghreb, west-african, indian, thai, american, mexican, caribbean, andean, argentine, brazilian]
items:
  oil: olive-oil or oil or butter 2 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  veg:
    pick: 1-3
    role: core
    from:
      pumpkin: 900 g, peeled-chunks, 18 min, as firm
      butternut-squash: 900 g, peeled-chunks, 18 min, as firm
      leek: 700 g, sliced, 15 min, as firm
      carrot: 750 g, peeled-sliced, 20 min, as firm
      potato: 700 g, peeled-diced, 18 min, as firm
      sweet-potato: 700 g, peeled-diced, 15 min, as firm
      cauliflower: 800 g, florets, 15 min, as firm
      celeriac: 700 g, peeled-diced, 20 min, as firm
      parsnip: 700 g, peeled-sliced, 18 min, as firm
      turnip: 750 g, peeled-diced, 20 min, as firm
      kohlrabi: 800 g, peeled-diced, 18 min, as firm
      beetroot: 700 g, peeled-diced, 30 min, as firm
      fennel: 800 g, sliced, 20 min, as firm
      cassava: 600 g, peeled-chunks, 30 min, as firm
      arracacha: 700 g, peeled-sliced, 18 min, as firm
      chayote: 900 g, peeled-diced, 18 min, as firm
      tomato: 1200 g, chopped-rough, 20 min, as firm
      mushroom: 700 g, sliced, 10 min, as fried
      bell-pepper: 800 g, seeded-chopped, 18 min, as firm
      chestnut: 600 g, scalded-peeled, 30 min, as firm
      cooked-chestnut: 450 g, 15 min, as firm
      jerusalem-artichoke: 700 g, peeled-sliced, 20 min, as firm
      zucchini: 1000 g, sliced, 10 min, as green
      celery: 700 g, sliced, 20 min, as firm
      kale: or turnip-greens 450 g, shredded, 12 min, as leafy
      chard: or escarole 650 g, shredded, 8 min, as leafy
      broccoli: 750 g, florets, 10 min, as green
      asparagus: 750 g, chunks, 10 min, as green
      sweetcorn: 600 g, drained, 8 min, as green
      pea: 600 g, 5 min, as quick
      spinach: 600 g, washed, 3 min, as leafy
  # A potato gives body to a soup of leaves alone.
  body: { pick: 0-1, usually: 1, role: minor, from: { potato: "250 g, peeled-diced, 15 min, as firm" } }
  liquid: { pick: 1, role: minor, from: { plenty: water or stock 750 ml, little: water or stock 400 ml } }
  base:
    pick: 1
    role: minor
    from: { onion: "1, chopped", shallot: "2, chopped", spring-onion: "4, sliced", celery: "2 stalk, chopped" }
  aromatic: { pick: 0-2, seasoning: true, use: [aromatics], from: { garlic: "2 clove, chopped-fine", lemongrass: "1 stalk, bruised, as woody" } }
  spice: { pick: 0-2, seasoning: true, use: [spices] }
  rich:
    pick: 0-1
    role: minor
    from: { cream: 100 ml, cooking-cream: 100 ml, creme-fraiche: 100 g, sour-cream: 100 g, cream-cheese: or cheese-spread 80 g, coconut-milk: 200 ml, milk: 150 ml }
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
steps: { soften: "5, by-load", fry: "fried, if fried, by-load", start: 6, simmer: "firm, if firm", greens: "green, if green", leaves: "leafy, if leafy", last: "quick, if quick", blend: 3 }
en:
  title: "{veg.sg} soup"
  soften: "Heat {the oil} in a heavy pot and soften {the base} for {time} over a medium heat."
  fry: "Add {the fried}, raise the heat and fry for {time}, until any liquid has evaporated and the edges are golden."
  start: "[Stir in {the aromatic+spice} and cook for a minute. ][Add {the firm} and stir for a few minutes. ]Pour in {the liquid}[{?firm}, topping up if needed so that everything is barely covered,] and bring to the boil.[{?fried}{!firm+green} Simmer for {time}.]"
  simmer: "Cover and simmer for {time}, until tender."
  greens: "Add {the green} and simmer for {time}, until soft."
  leaves: "Add {the leafy} a handful at a time, letting the leaves wilt, then simmer for {time}."
  last: "Add {the quick} and cook for {time}."
  blend: "[Remove {the woody}. ]Take off the heat and blend until smooth, thinning with hot water if needed. [Stir in {the rich} and season//Season] with {salt+pepper}.[ Scatter with {the herb}.]"
  tips: ["{!aromatic+spice}For more flavour, fry a little {garlic+thyme} in the fat before the liquid goes in.", "Hot soup expands in a jug blender: fill it only halfway, and hold the lid down with a cloth.", "For a silkier soup, pass it through a sieve after blending."]
  serve: "With {bread} or a handful of toasted {pumpkin-seed}."
es:
  title: "Crema de {veg}"
  soften: "Calienta {el oil} en una olla y sofríe {el base} a fuego medio durante {time}."
  fry: "Sube el fuego, incorpora {el fried} y {fried=saltéalo} durante {time}, hasta que no quede líquido y {fried=empiece/empiecen} a dorarse."
  start: "[Añade {el aromatic+spice} y remueve durante un minuto. ][Incorpora {el firm} y {firm=rehógalo} unos minutos. ]Vierte {el liquid}[{?firm} (si no llega a cubrir los ingredientes, añade un poco más)] y lleva a ebullición.[{?fried}{!firm+green} Cuece a fuego suave durante {time}.]"
  simmer: "Tapa y cuece a fuego suave durante {time}, hasta que todo esté tierno."
  greens: "Agrega {el green} y cuece durante {time}, hasta que {green=esté tierno}."
  leaves: "Añade {el leafy} poco a poco, a medida que {leafy=vaya/vayan} perdiendo volumen, y cuece durante {time}."
  last: "Echa {el quick} y cuece {time} más."
  blend: "[Saca {el woody}. ]Retira la olla del fuego y tritura todo hasta obtener una crema fina; si queda muy espesa, aligérala con agua caliente. [Incorpora {el rich} y sazona//Sazona] con {salt+pepper}.[ Sirve con {el herb} por encima.]"
  tips: ["{!aromatic+spice}Para darle más sabor, sofríe un poco de {garlic+thyme} antes de añadir el líquido.", "Si usas una batidora de vaso, llénala solo hasta la mitad y sujeta la tapa con un paño, porque el líquido caliente puede saltar.", "Si quieres una crema aún más fina, pásala por un colador antes de servirla."]
  serve: "Con {bread} o un puñado de {pumpkin-seed}."
es-419:
  blend: "[Saca {el woody}. ]Retira la olla del fuego y licúa todo hasta obtener una textura fina; si la sopa queda muy espesa, aligérala con agua caliente. [Incorpora {el rich} y sazona//Sazona] con {salt+pepper}.[ Sirve con {el herb} por encima.]"
pt:
  title: "Creme de {veg}"
  soften: "Aqueça {o oil} em uma panela e refogue {o base} em fogo médio por {time}."
  fry: "Acrescente {o fried}, aumente o fogo e refogue por {time}, até {fried=perder/perderem} a água e {fried=começar/começarem} a dourar."
  start: "[Adicione {o aromatic+spice} e mexa por um minuto. ][Acrescente {o firm} e refogue por alguns minutos. ]Junte {o liquid} e deixe levantar fervura.[{?firm} O líquido deve quase cobrir os ingredientes; se for preciso, complete com mais um pouco.][{?fried}{!firm+green} Cozinhe em fogo baixo por {time}.]"
  simmer: "Tampe e cozinhe em fogo baixo por {time}, até tudo ficar macio."
  greens: "Acrescente {o green} e cozinhe por {time}, até {green=ficar macio}."
  leaves: "Acrescente {o leafy} aos poucos, à medida que {leafy=for/forem} murchando, e cozinhe por {time}."
  last: "Adicione {o quick} e cozinhe por {time}."
  blend: "[Retire {o woody}. ]Fora do fogo, bata a sopa com um mixer ou no liquidificador até obter um creme liso. Se ficar muito espesso, junte um pouco de água quente. [Incorpore {o rich} e tempere//Tempere] com {salt+pepper}.[ Finalize com {o herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, refogue um pouco de {garlic+thyme} antes de juntar o líquido.", "Se usar o liquidificador, encha o copo só até a metade e segure a tampa com um pano.", "Para um creme ainda mais liso, passe-o por uma peneira depois de bater."]
  serve: "Com {bread} ou com um punhado de {pumpkin-seed} por cima."
fr:
  title: "Velouté {de veg}"
  soften: "Faites chauffer {le oil} dans un faitout et faites-y revenir {le base} {time} à feu moyen."
  fry: "Augmentez le feu, ajoutez {le fried}, puis faites-{fried|le|la|les|les} sauter {time}, jusqu'à ce {fried=qu'il soit} légèrement {fried=doré} et qu'il ne reste plus de liquide."
  start: "[Ajoutez {le aromatic+spice}, puis faites revenir une minute en remuant. ][Incorporez {le firm}, puis laissez cuire quelques minutes en mélangeant. ]Versez {le liquid}[{?firm} (ajoutez-en si besoin pour couvrir les légumes)] et portez à ébullition.[{?fried}{!firm+green} Laissez frémir {time}.]"
  simmer: "Couvrez et laissez frémir {time}, jusqu'à ce que les légumes soient bien tendres."
  greens: "Ajoutez {le green}, puis laissez cuire {time}, jusqu'à ce {green=qu'il soit tendre}."
  leaves: "Ajoutez {le leafy} poignée par poignée, à mesure que les feuilles réduisent, puis laissez frémir {time}."
  last: "Incorporez {le quick}, puis poursuivez la cuisson {time}."
  blend: "[Retirez {le woody}. ]Hors du feu, mixez finement la soupe, en l'allongeant avec un peu d'eau chaude si elle est trop épaisse. [Incorporez {le rich} et assaisonnez//Assaisonnez] {de salt+pepper}.[ Parsemez {de herb}.]"
  tips: ["{!aromatic+spice}Pour plus de goût, faites revenir un peu {de garlic+thyme} avant de verser le liquide.", "Si vous utilisez un blender, ne le remplissez qu'à moitié et maintenez le couvercle avec un torchon, car la soupe chaude peut gicler.", "Pour un velouté encore plus lisse, passez-le au tamis après l'avoir mixé."]
  serve: "Avec {du bread} ou une poignée {de pumpkin-seed}."
de:
  title: "{veg~suppe}"
  soften: "{Den oil} in einem Topf erhitzen und {den base} darin bei mittlerer Hitze {time} andünsten."
  fry: "{Den fried} hinzufügen und bei starker Hitze {time} braten, bis {fried|er|sie|es|sie} leicht gebräunt {fried=ist/sind} und die Flüssigkeit verdampft ist."
  start: "[{Den aromatic+spice} zugeben und eine Minute unter Rühren anschwitzen. ][{Den firm} hinzufügen und einige Minuten mitdünsten. ]{Den liquid} angießen und aufkochen.[{?firm} Das Gemüse sollte knapp bedeckt sein, sonst noch etwas Wasser nachgießen.][{?fried}{!firm+green} Die Suppe {time} köcheln lassen.]"
  simmer: "Die Suppe zugedeckt {time} köcheln lassen, bis {der firm} weich {firm=ist/sind}."
  greens: "{Den green} zugeben und {time} weich garen."
  leaves: "{Den leafy} nach und nach in die Suppe geben und zusammenfallen lassen, dann {time} mitgaren."
  last: "{Den quick} unterrühren und {time} mitgaren."
  blend: "[{Den woody} entfernen. ]Den Topf vom Herd nehmen, die Suppe fein pürieren und bei Bedarf mit heißem Wasser verdünnen. [{Den rich} einrühren und alles mit//Mit] {salt+pepper} abschmecken.[ Zum Servieren mit {herb} bestreuen.]"
  tips: ["{!aromatic+spice}Wer es würziger mag, dünstet etwas {garlic+thyme} kurz mit, bevor die Flüssigkeit dazukommt.", "Wer die heiße Suppe im Standmixer püriert, füllt ihn nur zur Hälfte und hält den Deckel mit einem Tuch fest.", "Noch feiner wird die Suppe, wenn man sie nach dem Pürieren durch ein Sieb streicht."]
  serve: "Dazu {bread} reichen oder eine Handvoll {pumpkin-seed} über die Suppe streuen."
it:
  title: "Vellutata di {veg}"
  soften: "Scaldate {il oil} in una pentola e fate appassire {il base} per {time} a fuoco medio."
  fry: "Unite {il fried}, alzate la fiamma e {fried=fatelo} rosolare per {time}, finché {fried=ha/hanno} perso l'acqua e {fried=comincia/cominciano} a dorarsi."
  start: "[Aggiungete {il aromatic+spice} e mescolate per un minuto. ][Unite {il firm} e {firm=fatelo} insaporire per qualche minuto. ]Versate {il liquid}[{?firm}, aggiungendone ancora se non basta a coprire le verdure,] e portate a bollore.[{?fried}{!firm+green} Fate sobbollire per {time}.]"
  simmer: "Coprite e lasciate sobbollire per {time}, finché [{il firm} {firm=è tenero}//le verdure sono tenere]."
  greens: "Unite {il green} e proseguite la cottura per {time}, finché {green=è tenero}."
  leaves: "Unite {il leafy} una manciata alla volta, {leafy=lasciatelo} appassire e fate sobbollire per {time}."
  last: "Aggiungete {il quick} e cuocete per {time}."
  blend: "[Eliminate {il woody}. ]Togliete dal fuoco e frullate il tutto fino a ottenere una crema liscia; se è troppo densa, allungatela con un po' di acqua calda. [Incorporate {il rich} e regolate//Regolate] di {salt+pepper}.[ Completate con {il herb}.]"
  tips: ["{!aromatic+spice}Per dare più sapore, fate soffriggere un po' di {garlic+thyme} prima di versare il liquido.", "Se usate il frullatore a bicchiere, riempitelo solo a metà e tenete fermo il coperchio con un canovaccio.", "Per una vellutata più liscia, passatela al setaccio dopo averla frullata."]
  serve: "Con qualche fetta di {bread} o una manciata di {pumpkin-seed}."
pt-PT:
  title: "Creme de {veg}"
  fry: "Acrescente {o fried}, aumente o lume e salteie durante {time}, até {fried=perder/perderem} a água e {fried=começar/começarem} a dourar."
  start: "[Adicione {o aromatic+spice} e mexa durante um minuto. ][Acrescente {o firm} e refogue durante alguns minutos. ]Junte {o liquid} e deixe levantar fervura.[{?firm} O líquido deve quase cobrir os ingredientes; se for preciso, acrescente mais um pouco.][{?fried}{!firm+green} Deixe cozer em lume brando durante {time}.]"
  simmer: "Tape e deixe cozinhar em lume brando durante {time}, até tudo ficar bem cozido."
  greens: "Acrescente {o green} e deixe cozer durante {time}, até {green=ficar macio}."
  leaves: "Acrescente {o leafy} aos poucos, à medida que {leafy=for/forem} murchando, e deixe cozer durante {time}."
  last: "Adicione {o quick} e deixe cozer durante {time}."
  blend: "[Retire {o woody}. ]Fora do lume, triture a sopa até obter um creme liso. Se ficar muito espesso, junte um pouco de água quente. [Envolva {o rich} e tempere//Tempere] com {salt+pepper}.[ Termine com {o herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, refogue um pouco de {garlic+thyme} antes de juntar o líquido.", "Se usar o liquidificador, encha o copo só até a metade e segure a tampa com um pano.", "Para um creme ainda mais liso, passe-o por um passador de rede depois de triturado."]
