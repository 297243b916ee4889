home: [IT, GB, US, FR, DE, ES, BR, AR, PT, AT, CH, AU, MX, CL, CO]
family: baked-pasta
classic: true
serves: 6
least: 3
prep: 15
difficulty: medium
aka: [lasagne, lasagna, lasagne al forno, lasagne bolognese]
items:
  sheets: lasagne-sheet 300 g, core
  meat: ground-beef or ground-meat 600 g, core
  onion: 1, chopped-fine
  carrot: 1, optional, chopped-fine
  celery: 1 stalk, optional, chopped-fine
  oil: olive-oil 2 tbsp
  wine: red-wine 120 ml, optional
  tomato: passata or canned-tomato 700 g, core
  butter: 70 g
  flour: or gluten-free-flour 70 g
  milk: 1 l
  nutmeg: 1 pinch, optional
  cheese: parmesan or hard-cheese or cheese 120 g, grated
  salt: 1.5 tsp
steps: { brown: 8 + 8, simmer: 60, white: "12, during", heat-oven: 180C, layer: 10, bake: 40 + 15 }
en:
  title: "Lasagne alla bolognese"
  aka: [beef lasagne, beef lasagna, meat lasagna, classic lasagne]
  brown: "Soften {the onion+carrot+celery} in {the oil} over a medium heat for {time}. Add {the meat} and fry for {time2}, until browned with no pink left."
  simmer: "[Add {the wine} and let it boil away. ]Stir in {the tomato}, a little water and half of {the salt}. Simmer half covered for {time}."
  white: "For the béchamel, melt {the butter}, stir in {the flour} and let it foam, then gradually whisk in {the milk}. Simmer until it coats a spoon and season with the rest of {the salt}[ and {the nutmeg}]."
  layer: "Spread a little ragù in a {pan 20x30} dish. Layer {the sheets}, the ragù, the béchamel and {the cheese} until everything is used up, ending with béchamel and cheese."
  bake: "Bake for {time}, until golden and bubbling. Rest for {time2} before cutting."
  tips: "Keep both sauces fairly loose, as dry pasta soaks up a lot of liquid."
es:
  title: "Lasaña a la boloñesa"
  aka: [lasaña, lasaña de carne, lasaña boloñesa, pasticho]
  brown: "Sofríe {el onion+carrot+celery} en {el oil} {time} a fuego medio. Añade {el meat} y {meat=dóralo} {time2}, hasta que no queden partes rosadas."
  simmer: "[Vierte {el wine} y deja que se evapore. ]Agrega {el tomato}, un vaso de agua y la mitad {del salt}. Cuece {time} a fuego suave y a medio tapar."
  white: "Para la bechamel, derrite {el butter}, rehoga {el flour} y vierte {el milk} poco a poco, sin dejar de batir. Cuece la salsa hasta que cubra el dorso de una cuchara y sazónala con el resto {del salt}[ y {el nutmeg}]."
  layer: "Extiende un poco de salsa de carne en una fuente de {pan 20x30}. Coloca por capas {el sheets}, la carne, la bechamel y {el cheese}, y termina con bechamel y queso."
  bake: "Hornea la lasaña {time}, hasta que se dore y burbujee. Déjala reposar {time2} antes de cortarla."
  tips: "Deja las dos salsas algo líquidas: la pasta seca absorbe mucho."
pt:
  title: "Lasanha à bolonhesa"
  aka: [lasanha, lasanha de carne, lasanha de carne moída]
  brown: "Refogue {o onion+carrot+celery} {no oil} por {time} em fogo médio. Junte {o meat} e doure por {time2}, até não restar parte rosada."
  simmer: "[Regue com {o wine} e deixe evaporar. ]Acrescente {o tomato}, um copo de água e metade {do salt}. Cozinhe em fogo baixo por {time}, com a tampa entreaberta."
  white: "Para o molho branco, derreta {o butter}, misture {o flour} e junte {o milk} aos poucos, batendo sempre. Cozinhe até cobrir a colher e tempere com o resto {do salt}[ e {o nutmeg}]."
  layer: "Espalhe um pouco do molho de carne em uma travessa de {pan 20x30}. Alterne {o sheets}, a carne, o molho branco e {o cheese}, terminando com molho branco e queijo."
  bake: "Asse por {time}, até dourar e borbulhar. Espere {time2} antes de cortar."
  tips: "Deixe os dois molhos mais líquidos, porque a massa seca absorve bastante."
pt-PT:
  brown: "Refogue {o onion+carrot+celery} {no oil} durante {time} em lume médio. Junte {o meat} e {meat=deixe-o} alourar durante {time2}, até perder o tom rosado."
  white: "Para o molho béchamel, derreta {o butter}, junte {o flour} e adicione {o milk} aos poucos, mexendo sempre. Deixe cozinhar até o molho cobrir as costas da colher e tempere com o resto {do salt}[ e {o nutmeg}]."
  tips: "Deixe os dois molhos um pouco mais fluidos, porque a massa seca absorve bastante líquido."
fr:
  title: "Lasagnes à la bolognaise"
  aka: [lasagnes, lasagnes bolognaise, lasagnes à la viande]
  brown: "Faites revenir {le onion+carrot+celery} dans {le oil} {time} à feu moyen. Ajoutez {le meat} et faites dorer {time2}, jusqu'à ce que la viande ne soit plus rosée."
  simmer: "[Versez {le wine} et laissez évaporer. ]Ajoutez {le tomato}, un verre d'eau et la moitié {du salt}. Laissez mijoter {time} à demi couvert."
  white: "Pour la béchamel, faites fondre {le butter}, ajoutez {le flour}, laissez mousser, puis versez {le milk} peu à peu en fouettant. Faites épaissir et assaisonnez avec le reste {du salt}[ et {le nutmeg}]."
  layer: "Étalez un peu de bolognaise dans un plat de {pan 20x30}. Alternez {le sheets}, la viande, la béchamel et {le cheese}, en finissant par la béchamel et le fromage."
  bake: "Enfournez {time}, jusqu'à ce que le dessus soit gratiné. Laissez reposer {time2} avant de couper."
  tips: "Gardez les deux sauces assez fluides : les pâtes sèches absorbent beaucoup de liquide."
de:
  title: "Lasagne Bolognese"
  aka: [Hackfleischlasagne, klassische Lasagne]
  brown: "{Den onion+carrot+celery} {im oil} bei mittlerer Hitze {time} dünsten. {Den meat} zugeben und {time2} braun braten, bis nichts mehr rosa ist."
  simmer: "[Mit {dem wine} ablöschen und einkochen lassen. ]{Den tomato}, ein Glas Wasser und die Hälfte {vom salt} zugeben. Halb zugedeckt {time} köcheln lassen."
  white: "Für die Béchamelsauce {den butter} zerlassen, {den flour} darin anschwitzen und {den milk} nach und nach einrühren. Sämig kochen und mit dem Rest {vom salt}[ und {nutmeg}] würzen."
  layer: "Etwas Ragù in einer Form ({pan 20x30}) verteilen. Abwechselnd {sheets}, Ragù, Béchamelsauce und {cheese} einschichten, mit Béchamelsauce und Käse abschließen."
  bake: "In {time} goldbraun backen. Vor dem Anschneiden {time2} ruhen lassen."
  tips: "Beide Saucen eher flüssig halten, denn trockene Nudelplatten saugen viel auf."
it:
  title: "Lasagne alla bolognese"
  aka: [lasagne al ragù, lasagna al forno]
  brown: "Fate appassire {il onion+carrot+celery} {nel oil} per {time} a fuoco medio. Unite {il meat} e rosolate per {time2}, finché non restano parti rosa."
  simmer: "[Sfumate con {il wine}. ]Aggiungete {il tomato}, un bicchiere d'acqua e metà {del salt}. Fate sobbollire per {time} con il coperchio socchiuso."
  white: "Per la besciamella, sciogliete {il butter}, tostatevi {il flour} e versate {il milk} a filo, mescolando con la frusta. Cuocete finché vela il cucchiaio e insaporite con il resto {del salt}[ e {il nutmeg}]."
  layer: "Velate di ragù una teglia da {pan 20x30}. Alternate {il sheets}, il ragù, la besciamella e {il cheese}, terminando con besciamella e formaggio."
  bake: "Infornate per {time}, finché si forma la crosticina. Lasciate assestare per {time2} prima di tagliare."
  tips: "Tenete le due salse piuttosto fluide: la sfoglia secca assorbe molto."
variants:
  vegetarian:
    drop: [meat, celery, wine]
    prep: 20
    aka: [lasagne vegetariane]
    items:
      zucchini: 400 g, core, diced-small
      eggplant: or mushroom 350 g, diced-small
      sweet: bell-pepper 1, optional, diced-small
      oil: olive-oil 4 tbsp
      basil: 1 handful, optional, torn
      cheese: hard-cheese 120 g, grated
    steps: { brown: 5 + 12, simmer: 20, white: "12, during", heat-oven: 180C, layer: 10, bake: 40 + 15 }
    en:
      title: "Vegetable lasagne"
      aka: [vegetarian lasagne, vegetarian lasagna, veggie lasagne, veggie lasagna]
      brown: "Soften {the onion+carrot} in {the oil} in a wide pan over a medium heat for {time}. Turn up the heat, add {the zucchini+eggplant+sweet} and fry for {time2}, until golden."
      simmer: "Stir in {the tomato}, a little water and half of {the salt}. Simmer half covered for {time}, until the vegetables are tender.[ Add {the basil}.]"
      layer: "Spread a little of the vegetable sauce in a {pan 20x30} dish. Layer {the sheets}, the vegetables, the béchamel and {the cheese} until everything is used up, ending with béchamel and cheese."
    en-US: { title: Vegetable lasagna }
    es:
      title: "Lasaña de verduras"
      aka: [lasaña vegetariana, lasaña de vegetales]
      brown: "Sofríe {el onion+carrot} en {el oil} {time} a fuego medio, en una sartén amplia. Sube el fuego, añade {el zucchini+eggplant+sweet} y saltea {time2}, hasta que todo se dore."
      simmer: "Agrega {el tomato}, un vaso de agua y la mitad {del salt}. Cuece {time} a fuego suave y a medio tapar, hasta que las verduras estén tiernas.[ Añade {el basil}.]"
      layer: "Extiende un poco de la salsa de verduras en una fuente de {pan 20x30}. Coloca por capas {el sheets}, las verduras, la bechamel y {el cheese}, y termina con bechamel y queso."
    pt:
      title: "Lasanha de legumes"
      aka: [lasanha vegetariana, lasanha de vegetais]
      brown: "Refogue {o onion+carrot} {no oil} por {time} em fogo médio, em uma panela larga. Aumente o fogo, junte {o zucchini+eggplant+sweet} e salteie por {time2}, até dourar."
      simmer: "Acrescente {o tomato}, um copo de água e metade {do salt}. Cozinhe em fogo baixo por {time}, com a tampa entreaberta, até os legumes ficarem macios.[ Junte {o basil}.]"
      layer: "Espalhe um pouco do molho de legumes em uma travessa de {pan 20x30}. Alterne {o sheets}, os legumes, o molho branco e {o cheese}, terminando com molho branco e queijo."
    pt-PT:
      brown: "Refogue {o onion+carrot} {no oil} durante {time} em lume médio, num tacho largo. Aumente o lume, junte {o zucchini+eggplant+sweet} e salteie durante {time2}, até os legumes alourarem."
    fr:
      title: "Lasagnes aux légumes"
      aka: [lasagnes végétariennes, lasagnes de légumes]
      brown: "Faites revenir {le onion+carrot} dans {le oil} {time} à feu moyen, dans une sauteuse. Montez le feu, ajoutez {le zucchini+eggplant+sweet} et faites dorer {time2}."
      simmer: "Ajoutez {le tomato}, un verre d'eau et la moitié {du salt}. Laissez mijoter {time} à demi couvert, jusqu'à ce que les légumes soient tendres.[ Ajoutez {le basil}.]"
      layer: "Étalez un peu de sauce aux légumes dans un plat de {pan 20x30}. Alternez {le sheets}, les légumes, la béchamel et {le cheese}, en finissant par la béchamel et le fromage."
    de:
      title: "Gemüselasagne"
      aka: [vegetarische Lasagne]
      brown: "{Den onion+carrot} in einer weiten Pfanne {im oil} bei mittlerer Hitze {time} dünsten. {Den zucchini+eggplant+sweet} zugeben und bei starker Hitze {time2} goldbraun braten."
      simmer: "{Den tomato}, ein Glas Wasser und die Hälfte {vom salt} zugeben. Halb zugedeckt {time} köcheln lassen, bis das Gemüse weich ist.[ {Den basil} unterrühren.]"
      layer: "Etwas Gemüsesauce in einer Form ({pan 20x30}) verteilen. Abwechselnd {sheets}, Gemüsesauce, Béchamelsauce und {cheese} einschichten, mit Béchamelsauce und {cheese} abschließen."
    it:
      title: "Lasagne alle verdure"
      aka: [lasagna vegetariana, lasagne di verdure, lasagne all'ortolana]
      brown: "In un tegame largo fate appassire {il onion+carrot} {nel oil} per {time} a fuoco medio. Alzate la fiamma, unite {il zucchini+eggplant+sweet} e rosolate per {time2}, finché le verdure sono dorate."
      simmer: "Aggiungete {il tomato}, un bicchiere d'acqua e metà {del salt}. Fate sobbollire per {time} con il coperchio socchiuso, finché le verdure sono tenere.[ Profumate con {il basil}.]"
      layer: "Velate con un po' di sugo una teglia da {pan 20x30}. Alternate {il sheets}, le verdure, la besciamella e {il cheese}, terminando con besciamella e formaggio."
