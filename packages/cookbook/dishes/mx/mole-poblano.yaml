home: [MX]
family: braise
classic: true
serves: 6
least: 4
difficulty: hard
prep: 20
aka: [mole poblano, mole, pollo con mole]
items:
  chicken: chicken-pieces 1.5 kg, core
  ancho: ancho-chilli 6, core, seeded
  pasilla: pasilla-chilli or guajillo-chilli 4, seeded
  almond: or peanut 60 g
  raisin: 50 g, minor
  sesame: sesame-seed 40 g, toasted
  tortilla: corn-tortilla 1, minor
  tomato: 2, chunks
  onion: 1, chunks
  garlic: 3 clove, minor
  cinnamon: 1 tsp, minor
  aniseed: 0.5 tsp, optional
  chocolate: dark-chocolate 70 g, core
  sugar: 2 tbsp, minor
  fat: lard or oil 5 tbsp
  water: 2 l
  salt: 2 tsp
steps: { poach: 40, chillies: "3 + 20, during", fry: 12, blend: 8, simmer: 10 + 35, finish: 10 }
en:
  title: Chicken mole poblano
  aka: [chicken mole]
  poach: "Simmer {the chicken+salt} in {the water} for {time}, until cooked through. Keep the broth."
  chillies: "Fry {the ancho+pasilla} in half of {the fat} for a few seconds a side, then soak in hot water for {time2} and drain."
  fry: "In the same pan, brown {the almond+raisin+tortilla} one after another, then {the onion+garlic+tomato}."
  blend: "Blend all the fried ingredients with {the cinnamon+aniseed}, most of {the sesame} and half of the broth, until very smooth, then press through a sieve."
  simmer: "Fry the purée in the rest of {the fat} for {time}, stirring. Add {the chocolate+sugar} and simmer for {time2}, thinning with broth so that it coats a spoon."
  finish: "Heat the meat in the sauce for {time} and scatter with the rest of {the sesame}."
  tips: "Anything that scorches turns the whole sauce bitter, so discard it."
es:
  title: Mole poblano con pollo
  aka: [mole con pollo, pollo en mole]
  poach: "Cuece {el chicken} en {el water} con {el salt} durante {time}, hasta que la carne esté bien cocida. Reserva el caldo."
  chillies: "Fríe {el ancho+pasilla} unos segundos por cada lado en la mitad {del fat}. Remójalos {time2} en agua caliente y escúrrelos."
  fry: "En la misma sartén, dora por separado {el almond+raisin+tortilla}, y después {el onion+garlic+tomato}."
  blend: "Licúa todos los ingredientes fritos con {el cinnamon+aniseed}. Añade la mayor parte {del sesame} y la mitad del caldo y sigue licuando hasta obtener una salsa muy fina. Cuélala."
  simmer: "Fríe la salsa {time} en el resto {del fat}, sin dejar de remover. Añade {el chocolate+sugar} y cocina {time2} a fuego suave, agregando caldo poco a poco, hasta que el mole cubra el dorso de una cuchara."
  finish: "Calienta {el chicken} {time} en el mole y espolvorea por encima el resto {del sesame}."
  tips: "Si se te quema algún ingrediente al freírlo, deséchalo, porque amargaría todo el mole."
pt:
  title: Frango com mole poblano
  poach: "Cozinhe {o chicken} {no water} com {o salt} por {time}, até a carne estar bem cozida. Guarde o caldo."
  chillies: "Frite {o ancho+pasilla} por uns segundos em metade {do fat}. Deixe em água quente por {time2} e escorra."
  fry: "Na mesma frigideira, doure separadamente {o almond+raisin+tortilla}, e depois {o onion+garlic+tomato}."
  blend: "Triture tudo o que fritou com {o cinnamon+aniseed}, a maior parte {do sesame} e metade do caldo, até ficar bem liso. Coe."
  simmer: "Refogue a pasta no restante {do fat} por {time}, mexendo. Junte {o chocolate+sugar} e cozinhe por {time2}, acrescentando caldo aos poucos, até obter um molho que cubra as costas da colher."
  finish: "Aqueça a carne no molho por {time} e salpique o restante {do sesame}."
  tips: "Se algum ingrediente queimar, descarte-o, senão o molho todo fica amargo."
pt-PT:
  poach: "Coza {o chicken} {no water} com {o salt} durante {time}, até a carne estar bem cozida. Guarde o caldo."
  chillies: "Frite {o ancho+pasilla} durante uns segundos em metade {do fat}. {ancho+pasilla=Deixe-o} em água quente durante {time2} e {ancho+pasilla=escorra-o}."
  finish: "Aqueça a carne no molho durante {time} e polvilhe com o resto {do sesame}."
  tips: "Se algum ingrediente se queimar, deite-o fora, senão o molho todo fica amargo."
fr:
  title: Poulet au mole poblano
  poach: "Pochez {le chicken} {time} dans {le water} avec {le salt}, jusqu'à ce que la chair soit cuite à cœur. Gardez le bouillon."
  chillies: "Faites frire {le ancho+pasilla} quelques secondes dans la moitié {du fat}. Laissez-les tremper {time2} dans de l'eau chaude, puis égouttez-les."
  fry: "Dans la même poêle, dorez tour à tour {le almond+raisin+tortilla}, puis {le onion+garlic+tomato}."
  blend: "Mixez finement tous les ingrédients frits avec {le cinnamon+aniseed}, ainsi que les trois quarts {du sesame} et la moitié du bouillon. Passez cette purée au tamis."
  simmer: "Faites revenir la purée {time} dans le reste {du fat}, en remuant. Ajoutez {le chocolate+sugar} et laissez mijoter {time2}, en détendant la sauce avec du bouillon pour qu'elle soit nappante."
  finish: "Réchauffez la viande {time} dans la sauce et parsemez du reste {de sesame}."
  tips: "Si un ingrédient brûle à la poêle, jetez-le : il rendrait la sauce amère."
de:
  title: "{chicken} mit Mole poblano"
  poach: "{Den chicken} mit {dem salt} {im water} {time} köcheln, bis das Fleisch durchgegart ist. Den Sud aufheben."
  chillies: "{Den ancho+pasilla} in der Hälfte {vom fat} wenige Sekunden braten, {time2} in heißem Wasser einweichen und abgießen."
  fry: "In derselben Pfanne nacheinander {den almond+raisin+tortilla} bräunen, dann {den onion+garlic+tomato}."
  blend: "Alle gebratenen Zutaten mit {dem cinnamon+aniseed}, dem Großteil {vom sesame} und der Hälfte des Suds sehr fein pürieren und passieren."
  simmer: "Das Püree im Rest {vom fat} {time} unter Rühren braten. {Den chocolate+sugar} zugeben und {time2} köcheln lassen. Dabei so viel Sud zugießen, dass eine sämige Sauce entsteht."
  finish: "Das Fleisch {time} in der Sauce erhitzen und mit dem Rest {vom sesame} bestreuen."
  tips: "Angebrannte Zutaten aussortieren, denn sie machen die ganze Sauce bitter."
it:
  title: Pollo al mole poblano
  poach: "Lessate {il chicken} {nel water} con {il salt} per {time}, finché la carne è ben cotta. Tenete da parte il brodo."
  chillies: "Friggete {il ancho+pasilla} per pochi secondi in metà {del fat}. Lasciateli in ammollo in acqua calda per {time2} e scolateli."
  fry: "Nella stessa padella dorate separatamente {il almond+raisin+tortilla}, poi {il onion+garlic+tomato}."
  blend: "Frullate finemente tutto ciò che avete fritto insieme a metà del brodo e a gran parte {del sesame}, aggiungendo anche {il cinnamon+aniseed}. Passate la crema al setaccio."
  simmer: "Soffriggete la crema per {time} nel resto {del fat}, mescolando. Unite {il chocolate+sugar} e cuocete per {time2}, allungando con altro brodo, finché la salsa vela il cucchiaio."
  finish: "Scaldate la carne {time} nella salsa e cospargete con il resto {del sesame}."
  tips: "Se friggendo qualche ingrediente si brucia, scartatelo: renderebbe amara tutta la salsa."
