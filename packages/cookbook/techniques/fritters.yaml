family: fritter
serves: 4
least: 2
prep: 3
needs: [star]
apart:
  - [fish, cheese]
  - [fish, meat]
  - [fish, beetroot]
  - [fish, fish]
  - [fish, pumpkin]
  - [fish, parsnip]
  - [fish, eggplant]
  - [fish, kohlrabi]
  - [beetroot, parboiled]
  - [beetroot, sweetcorn]
  - [beetroot, pea]
  - [garlic, garlic-powder]
  - [sardine, sweet-potato]
  - [sardine, sweetcorn]
  - [spinach, eggplant]
  - [meat, curry-powder]
  - [meat, garam-masala]
  - [meat, ras-el-hanout]
  - [meat, baharat]
  - [parmesan, curry-powder]
  - [parmesan, garam-masala]
  - [fish, white-bean]
  - [fish, cooked-lentil]
  - [white-bean, parsnip]
  - [white-bean, kohlrabi]
  - [rosemary, mint]
  - [rosemary, dill]
  - [rosemary, cilantro]
  - [sage, mint]
  - [sage, dill]
  - [sage, cilantro]
  - [sage, basil]
  - [turmeric, ground-annatto]
  - [onion, onion-powder]
  - [thyme, mixed-herbs]
  - [thyme, herbes-de-provence]
  - [mixed-herbs, herbes-de-provence]
  - [paprika, smoked-paprika]
palettes: [italian, french, spanish, portuguese, german, british, nordic, greek, levantine, indian, american, mexican, caribbean, argentine, brazilian]
items:
  egg: 2
  flour: or chickpea-flour or gluten-free-flour or breadcrumbs or oats or cornmeal 80 g, minor
  oil: 4 tbsp, for-frying
  salt: 0.5 tsp
  pepper: to-taste
slots:
  star:
    pick: 1-2
    role: core
    from:
      zucchini: 600 g, grated-coarse, as wrung
      potato: 700 g, peeled-grated, as wrung
      sweetcorn: 420 g, drained
      carrot: 450 g, peeled-grated
      sweet-potato: 500 g, peeled-grated
      pumpkin: 500 g, peeled-grated
      cauliflower: 500 g, florets, 6 min, as parboiled
      broccoli: 500 g, florets, 5 min, as parboiled
      spinach: or chard 500 g, washed, 2 min, as parboiled
      leek: 500 g, sliced, 6 min, as parboiled
      eggplant: 600 g, diced, 8 min, as parboiled
      cabbage: 400 g, shredded, as wrung
      kohlrabi: or turnip 550 g, peeled-grated, as wrung
      parsnip: or celeriac 450 g, peeled-grated
      beetroot: 450 g, peeled-grated, as wrung
      chickpea: 480 g, drained-rinsed, as crushed
      white-bean: or black-bean or kidney-bean or pinto-bean 480 g, drained-rinsed, as crushed
      cooked-lentil: 450 g, drained-rinsed, as crushed
      pea: 400 g, thawed, as crushed
      tuna: 320 g, drained, as fish
      sardine: 280 g, drained, as fish
      white-fish: or salmon 400 g, skinless, chopped-fine, as fish
      shrimp: or cooked-shrimp 350 g, peeled, chopped, as fish
      crab-meat: or surimi 300 g, chopped, as fish
      cooked-rice: or cooked-quinoa 400 g, cold
      mashed-potato: 500 g, cold
  cheese: { pick: 0-1, from: { feta: "100 g, crumbled", parmesan: "40 g, grated", cheese: "80 g, grated", halloumi: "or mozzarella 100 g, grated", fresh-cheese: "or goat-cheese or ricotta 100 g, crumbled" } }
  meat: { pick: 0-1, role: minor, from: { ham: "80 g, diced-small", chorizo: "or cured-ham or salami 60 g, diced-small" } }
  allium: { pick: 1, role: minor, from: { onion: "0.5, chopped-fine", spring-onion: "3, sliced-thin" } }
  spice: { pick: 0-2, seasoning: true, use: [spices], from: { garlic: "1 clove, grated-fine", chilli: "1, seeded-chopped" } }
  herb: { pick: 0-1, seasoning: true, use: [salad-herbs] }
  dip: { pick: 0-1, role: minor, from: { yogurt: "150 g, to-serve", sour-cream: "or quark 150 g, to-serve", tzatziki: "150 g, to-serve", mayonnaise: "or aioli 4 tbsp, to-serve" } }
steps: { wring: "10, if wrung", parboil: "parboiled + 5, if parboiled", mix: 3, fry: "3-4", repeat: 12 }
en:
  title: "{star.sg} fritters[ with {cheese}]"
  wring: "Toss {the wrung} with {the salt} and leave for {time}. Wrap in a clean cloth and squeeze out as much liquid as you can."
  parboil: "Boil {the parboiled} for {time}, until tender. Drain and leave to cool for {time2}, then press out the water and chop."
  mix: "[Roughly crush {the crushed} with a fork. ][Flake {the tuna+sardine}. ]Beat {the egg} in a bowl and stir in {the star+cheese+meat+allium+spice+herb}. Mix in {the flour} and season with [{!wrung}{salt+pepper}//{pepper}].[{!wrung} If the mixture is too dry to hold together, add a spoonful or two of water.]"
  fry: "Heat half of {the oil} in a frying pan over a medium heat. Drop in heaped spoonfuls of the mixture, flatten them to {1 cm} thick and fry for {time} on each side, until golden and cooked through."
  repeat: "Drain the fritters on kitchen paper, and fry the rest of the mixture in the remaining {oil}.[ Serve with {the dip}.]"
  tips: "Fry a small one first. If it falls apart, stir in another spoonful of {flour}."
  serve: "As a starter, or as a light meal with a green salad."
es:
  title: "Tortitas de {star}[ con {cheese}]"
  wring: "Mezcla {el wrung} con {el salt} y {wrung=déjalo} reposar {time}. Después, {wrung=envuélvelo} en un paño limpio y aprieta con fuerza para eliminar el agua."
  parboil: "Cuece {el parboiled} en agua hirviendo durante {time}. {parboiled=Escúrrelo} y {parboiled=déjalo} enfriar {time2}; después, {parboiled=apriétalo} para eliminar el agua y {parboiled=pícalo}."
  mix: "[Aplasta un poco {el crushed} con un tenedor. ][Desmenuza {el tuna+sardine}. ]Bate {el egg} en un bol grande y añade {el star+cheese+meat+allium+spice+herb}. Incorpora {el flour} y sazona con [{!wrung}{salt+pepper}//{pepper}].[{!wrung} Si la masa queda seca y se desmorona, agrega una o dos cucharadas de agua.]"
  fry: "Calienta la mitad {del oil} en una sartén a fuego medio. Pon en ella varias cucharadas colmadas de masa y aplánalas hasta dejarlas de {1 cm} de grosor. Fríe las tortitas {time} por cada lado, hasta que estén doradas por fuera y hechas por dentro."
  repeat: "Escúrrelas sobre papel de cocina y fríe las demás con el resto {del oil}.[ Sírvelas con {el dip}.]"
  tips: "Fríe primero una tortita pequeña de prueba. Si se deshace, añade a la masa otra cucharada de {flour}."
  serve: "Como entrante o como plato ligero, con una ensalada verde."
es-MX:
  title: "Tortitas de {star.sg}[ con {cheese}]"
es-419:
  serve: "Como entrada o como plato ligero, con una ensalada verde."
pt:
  title: "Bolinhos de {star.sg}[ com {cheese}]"
  wring: "Misture {o wrung} com {o salt} e deixe descansar por {time}. Depois, {wrung=esprema-o} bem em um pano limpo, para tirar o máximo de líquido."
  parboil: "Cozinhe {o parboiled} em água fervente por {time}. Escorra e deixe esfriar por {time2}. Depois, {parboiled=esprema-o} para tirar a água e {parboiled=pique-o}."
  mix: "[Amasse grosseiramente {o crushed} com um garfo. ][Desfie {o tuna+sardine}. ]Bata {o egg} em uma tigela grande e junte {o star+cheese+meat+allium+spice+herb}. Acrescente {o flour}, tempere com [{!wrung}{salt+pepper}//{pepper}] e misture bem.[{!wrung} Se a massa ficar seca e não der liga, adicione uma ou duas colheres de água.]"
  fry: "Aqueça metade {do oil} em uma frigideira, em fogo médio. Coloque colheradas cheias de massa, achate-as até ficarem com {1 cm} de espessura e frite por {time} de cada lado, até os bolinhos ficarem dourados e cozidos por dentro."
  repeat: "Escorra os bolinhos em papel-toalha e frite o restante da massa na outra metade {do oil}.[ Sirva com {o dip}.]"
  tips: "Frite primeiro um bolinho pequeno, para testar. Se ele se desmanchar, junte mais uma colher de {flour} à massa."
  serve: "Como entrada ou como refeição leve, com uma salada verde."
fr:
  title: "Galettes {de star}[ {au cheese}]"
  wring: "Mélangez {le wrung} avec {le salt} et {wrung=laissez-le} dégorger {time}. {wrung=Pressez-le} ensuite fermement dans un torchon pour en extraire l'eau."
  parboil: "Faites cuire {le parboiled} {time} à l'eau bouillante. {parboiled=Égouttez-le} et {parboiled=laissez-le} tiédir {time2}, puis {parboiled=pressez-le} pour en extraire l'eau et {parboiled=hachez-le}."
  mix: "[Écrasez grossièrement {le crushed} à la fourchette. ][Émiettez {le tuna+sardine}. ]Battez {le egg} dans un saladier, puis ajoutez {le star+cheese+meat+allium+spice+herb}. Incorporez {le flour} et assaisonnez [{!wrung}{de salt+pepper}//{de pepper}].[{!wrung} Si la préparation est trop sèche et ne se tient pas, ajoutez une ou deux cuillerées d'eau.]"
  fry: "Chauffez la moitié {du oil} dans une poêle à feu moyen. Déposez-y de grosses cuillerées de préparation et aplatissez-les en galettes de {1 cm} d'épaisseur. Faites-les cuire {time} de chaque côté, jusqu'à ce qu'elles soient dorées et cuites à cœur."
  repeat: "Égouttez les galettes sur du papier absorbant, puis faites cuire les suivantes dans le reste {du oil}.[ Servez avec {le dip}.]"
  tips: "Faites d'abord cuire une seule galette : si elle se défait, ajoutez une cuillerée {de flour} à la préparation."
  serve: "En entrée, ou avec une salade verte pour un repas léger."
de:
  title: "{star~puffer}[ mit {cheese}]"
  wring: "{Den wrung} mit {dem salt} mischen, {time} ziehen lassen und in einem Tuch kräftig ausdrücken."
  parboil: "{Den parboiled} in kochendem Wasser {time} garen, abgießen und {time2} abkühlen lassen. Dann gut ausdrücken und klein hacken."
  mix: "[{Den crushed} mit einer Gabel grob zerdrücken. ][{Den tuna+sardine} zerpflücken. ]{Den egg} in einer großen Schüssel verquirlen. {Den star+cheese+meat+allium+spice+herb} zugeben, {den flour} untermischen und die Masse mit [{!wrung}{salt+pepper}//{pepper}] würzen.[{!wrung} Ist sie zu trocken, ein bis zwei Esslöffel Wasser unterrühren.]"
  fry: "Die Hälfte {vom oil} in einer Pfanne erhitzen. Pro Puffer einen gehäuften Esslöffel der Masse hineingeben und etwa {1 cm} dick verstreichen. Die Puffer bei mittlerer Hitze von jeder Seite {time} braten, bis sie goldbraun und gar sind."
  repeat: "Die fertigen Puffer auf Küchenpapier abtropfen lassen. Die übrige Masse im Rest {vom oil} ebenso braten.[ Die Puffer mit {dem dip} servieren.]"
  tips: "Am besten zuerst einen kleinen Probepuffer braten. Zerfällt er, noch einen Esslöffel {flour} unter die Masse rühren."
  serve: "Die Puffer passen als Vorspeise oder mit grünem Salat als leichtes Hauptgericht."
it:
  title: "Frittelle di {star}[ con {cheese}]"
  wring: "Mescolate {il wrung} con {il salt} e lasciate riposare per {time}. {wrung=Raccoglietelo} in un canovaccio e {wrung=strizzatelo} con forza."
  parboil: "Lessate {il parboiled} per {time}, {parboiled=scolatelo} e {parboiled=fatelo} intiepidire per {time2}. Poi {parboiled=strizzatelo} bene e {parboiled=tritatelo}."
  mix: "[Schiacciate grossolanamente {il crushed} con una forchetta. ][Sminuzzate {il tuna+sardine}. ]Sbattete {il egg} in una ciotola capiente e unite {il star+cheese+meat+allium+spice+herb}. Incorporate {il flour} e insaporite con [{!wrung}{salt+pepper}//un po' di {pepper}].[{!wrung} Se il composto è troppo asciutto e non sta insieme, aggiungete uno o due cucchiai d'acqua.]"
  fry: "Scaldate metà {del oil} in una padella a fuoco medio. Versatevi una parte del composto a cucchiaiate e appiattite le frittelle a {1 cm} di spessore. Friggetele {time} per lato, finché saranno dorate fuori e cotte all'interno."
  repeat: "Scolatele su carta da cucina e friggete il composto rimasto nel resto {del oil}.[ Servite le frittelle con {il dip}.]"
  tips: "Friggete prima una frittella di prova: se si sfalda, aggiungete al composto un cucchiaio di {flour}."
  serve: "Come antipasto, oppure come piatto leggero insieme a un'insalata verde."
pt-PT:
  title: "Pataniscas de {star}[ com {cheese}]"
  parboil: "Coza {o parboiled} em água fervente por {time}. Escorra e deixe esfriar por {time2}. Depois, {parboiled=esprema-o} para tirar a água e {parboiled=pique-o}."
  mix: "[Esmague grosseiramente {o crushed} com um garfo. ][Desfie {o tuna+sardine}. ]Bata {o egg} em uma tigela grande e junte {o star+cheese+meat+allium+spice+herb}. Acrescente {o flour}, tempere com [{!wrung}{salt+pepper}//{pepper}] e misture bem.[{!wrung} Se a massa ficar seca e não ligar, adicione uma ou duas colheres de água.]"
  fry: "Aqueça metade {do oil} em uma frigideira, em fogo médio. Deite colheradas cheias de massa, achate-as até ficarem com {1 cm} de espessura e frite por {time} de cada lado, até as pataniscas ficarem douradas e cozinhadas por dentro."
  repeat: "Escorra as pataniscas em papel-toalha e frite o restante da massa na outra metade {do oil}.[ Sirva com {o dip}.]"
  tips: "Frite primeiro uma patanisca pequena, para experimentar. Caso se desfaça, junte mais uma colher de {flour} à massa."
