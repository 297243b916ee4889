family: soup
serves: 4
prep: 3
needs: [veg]
apart: [[tomato, broccoli], [tomato, spinach], [tomato, pea], [tomato, mushroom], [tomato, asparagus], [beetroot, green], [beetroot, quick], [mushroom, pumpkin], [tomato, kale], [tomato, chard], [tomato, chestnut], [tomato, cooked-chestnut], [tomato, cauliflower], [pumpkin, spinach], [pumpkin, broccoli], [pumpkin, asparagus]]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, levantine, maghreb, west-african, indian, thai, american, mexican, caribbean, andean, argentine, brazilian]
items:
  oil: olive-oil or oil or butter 2 tbsp, minor
  liquid: water or stock 1 l, minor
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
      mushroom: 700 g, sliced, 12 min, as firm
      bell-pepper: 800 g, seeded-chopped, 18 min, as firm
      chestnut: 600 g, scalded-peeled, 30 min, as firm
      cooked-chestnut: 450 g, 15 min, as firm
      jerusalem-artichoke: 700 g, peeled-sliced, 20 min, as firm
      zucchini: 1000 g, sliced, 10 min, as green
      celery: 700 g, sliced, 20 min, as firm
      kale: or turnip-greens 450 g, shredded, 12 min, as green
      chard: or escarole 650 g, shredded, 8 min, as green
      broccoli: 750 g, florets, 10 min, as green
      asparagus: 750 g, chunks, 10 min, as green
      sweetcorn: 600 g, drained, 8 min, as green
      pea: 600 g, 5 min, as quick
      spinach: 600 g, washed, 3 min, as quick
  base:
    pick: 1
    role: minor
    from: { onion: "1, chopped", shallot: "2, chopped", spring-onion: "4, sliced", celery: "2 stalk, chopped" }
  aromatic: { pick: 0-2, seasoning: true, use: [aromatics] }
  spice: { pick: 0-2, seasoning: true, use: [spices] }
  rich:
    pick: 0-1
    role: minor
    from: { cream: 100 ml, cooking-cream: 100 ml, creme-fraiche: 100 g, sour-cream: 100 g, cream-cheese: or cheese-spread 80 g, coconut-milk: 200 ml, milk: 150 ml }
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
steps: { soften: 5, start: 6, simmer: "firm, if firm", greens: "green, if green", last: "quick, if quick", blend: 3 }
en:
  title: "{veg.sg} soup"
  soften: "Heat {the oil} in a large pan and soften {the base} for {time} over a medium heat."
  start: "[Stir in {the aromatic+spice} and cook for a minute. ][Add {the firm} and stir for a few minutes. ]Pour in {the liquid} and bring to the boil."
  simmer: "Cover and simmer for {time}, until tender."
  greens: "Add {the green} and simmer for {time}, until just tender."
  last: "Add {the quick} and cook for {time}."
  blend: "Take off the heat and blend until smooth, thinning with hot water if needed. [Stir in {the rich} and season//Season] with {salt+pepper}.[ Scatter with {the herb}.]"
  tips: ["{!aromatic+spice}For more flavour, fry a little {garlic+thyme} in the fat before the liquid goes in.", "Hot soup expands in a jug blender: fill it only halfway, and hold the lid down with a cloth."]
  serve: "With {bread} or a handful of toasted {pumpkin-seed}."
es:
  title: "Crema de {veg}"
  soften: "Calienta {el oil} en una olla y sofríe {el base} {time} a fuego medio."
  start: "[Añade {el aromatic+spice} y remueve un minuto. ][Incorpora {el firm} y rehoga unos minutos. ]Vierte {el liquid} y lleva a ebullición."
  simmer: "Tapa y cuece {time} a fuego suave, hasta que todo esté tierno."
  greens: "Agrega {el green} y cuece {time}, hasta que {green=esté tierno}."
  last: "Añade {el quick} y cuece {time}."
  blend: "Fuera del fuego, tritura hasta obtener una crema fina; aligérala con agua caliente si hace falta. [Incorpora {el rich} y sazona//Sazona] con {salt+pepper}.[ Termina con {el herb}.]"
  tips: ["{!aromatic+spice}Para darle más sabor, sofríe un poco de {garlic+thyme} antes de añadir el líquido.", "Si trituras en vaso, llénalo solo hasta la mitad y sujeta la tapa con un paño."]
  serve: "Con {bread} o un puñado de {pumpkin-seed}."
pt:
  title: "Creme de {veg.sg}"
  soften: "Aqueça {o oil} em uma panela grande e refogue {o base} por {time} em fogo médio."
  start: "[Junte {o aromatic+spice} e mexa por um minuto. ][Acrescente {o firm} e refogue por alguns minutos. ]Cubra com {o liquid} e deixe ferver."
  simmer: "Tampe e cozinhe em fogo baixo por {time}, até tudo ficar macio."
  greens: "Junte {o green} e cozinhe por {time}, até {green=ficar macio}."
  last: "Adicione {o quick} e cozinhe por {time}."
  blend: "Fora do fogo, triture até obter um creme liso, juntando água quente se ficar espesso. [Misture {o rich} e tempere//Tempere] com {salt+pepper}.[ Finalize com {o herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, refogue um pouco de {garlic+thyme} antes de juntar o líquido.", "Se usar o liquidificador, encha só até a metade e segure a tampa com um pano."]
  serve: "Com {bread} ou um punhado de {pumpkin-seed}."
fr:
  title: "Velouté {de veg}"
  soften: "Faites chauffer {le oil} dans un faitout et faites-y revenir {le base} {time} à feu moyen."
  start: "[Ajoutez {le aromatic+spice} et remuez une minute. ][Faites-y suer {le firm} quelques minutes. ]Versez {le liquid} et portez à ébullition."
  simmer: "Couvrez et laissez frémir {time}, jusqu'à ce que tout soit tendre."
  greens: "Ajoutez {le green} et laissez cuire {time}, jusqu'à ce {green=qu'il soit tendre}."
  last: "Ajoutez {le quick} et comptez {time} de cuisson."
  blend: "Hors du feu, mixez finement, en allongeant d'eau chaude si besoin. [Incorporez {le rich} et assaisonnez//Assaisonnez] {de salt+pepper}.[ Parsemez {de herb}.]"
  tips: ["{!aromatic+spice}Pour plus de goût, faites revenir un peu {de garlic+thyme} avant de verser le liquide.", "Au blender, ne remplissez le bol qu'à moitié et tenez le couvercle avec un torchon."]
  serve: "Avec {du bread} ou une poignée {de pumpkin-seed}."
de:
  title: "{veg~suppe}"
  soften: "{Den oil} in einem großen Topf erhitzen und {den base} darin bei mittlerer Hitze {time} dünsten."
  start: "[{Den aromatic+spice} zugeben und eine Minute rühren. ][{Den firm} einige Minuten mitdünsten. ]{Den liquid} angießen und aufkochen."
  simmer: "Zugedeckt {time} köcheln lassen, bis alles weich ist."
  greens: "{Den green} zugeben und {time} weich garen."
  last: "{Den quick} zugeben und {time} garen."
  blend: "Vom Herd nehmen und fein pürieren, bei Bedarf mit heißem Wasser verdünnen. [{Den rich} einrühren und mit//Mit] {salt+pepper} abschmecken.[ Mit {herb} bestreuen.]"
  tips: ["{!aromatic+spice}Würziger wird es mit etwas {garlic+thyme}: kurz mitdünsten, bevor die Flüssigkeit dazukommt.", "Einen Standmixer nur zur Hälfte füllen und den Deckel mit einem Tuch festhalten."]
  serve: "Mit {bread} oder einer Handvoll {pumpkin-seed}."
it:
  title: "Vellutata di {veg}"
  soften: "Scaldate {il oil} in una pentola e fate appassire {il base} per {time} a fuoco medio."
  start: "[Unite {il aromatic+spice} e mescolate per un minuto. ][Aggiungete {il firm} e fate insaporire per qualche minuto. ]Versate {il liquid} e portate a bollore."
  simmer: "Coprite e lasciate sobbollire per {time}, finché tutto è tenero."
  greens: "Unite {il green} e cuocete per {time}, finché {green=è tenero}."
  last: "Aggiungete {il quick} e cuocete per {time}."
  blend: "Fuori dal fuoco frullate fino a ottenere una crema liscia, allungando con acqua calda se serve. [Incorporate {il rich} e regolate//Regolate] di {salt+pepper}.[ Completate con {il herb}.]"
  tips: ["{!aromatic+spice}Per dare più sapore, fate soffriggere un po' di {garlic+thyme} prima di versare il liquido.", "Se usate il frullatore a bicchiere, riempitelo solo a metà e tenete il coperchio con un canovaccio."]
  serve: "Con {bread} o una manciata di {pumpkin-seed}."
pt-PT:
  title: "Creme de {veg}"
