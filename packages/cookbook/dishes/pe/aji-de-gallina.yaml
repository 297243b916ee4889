home: [PE]
family: stew
classic: true
serves: 4
prep: 15
aka: [ají de gallina, ají de pollo]
items:
  chicken: chicken-breast 500 g, core
  paste: aji-amarillo-paste 5 tbsp, core
  bread: sandwich-bread 4 slice, torn
  milk: evaporated-milk or milk 200 ml
  onion: red-onion 1, chopped-fine
  garlic: 2 clove, minor, crushed
  nuts: pecan or walnut 30 g, optional
  parmesan: 30 g, optional, grated
  olive: black-olive 8, optional
  oil: 3 tbsp
  water: 700 ml
  salt: 1 tsp
steps: { poach: 20, base: "6 + 5, during", blend: 3, finish: 8 }
en:
  title: Ají de gallina
  aka: [Peruvian creamy chicken]
  poach: "Simmer {the chicken} in {the water} with {the salt} for {time}, until cooked through. Shred the meat and keep the broth."
  base: "Meanwhile, soften {the onion+garlic} in {the oil} for {time}. Add {the paste} and fry gently for {time2}, until the oil separates."
  blend: "Blend {the bread+milk+nuts} with half of the broth until smooth."
  finish: "Pour the mixture into the pan and stir over a low heat for {time}, until thick. Fold in the meat[ and {the parmesan}], thinning the sauce with more broth if needed.[ Top with {the olive}.]"
  serve: "Over sliced boiled {potato}, with {rice} and hard-boiled {egg}."
es:
  title: Ají de gallina
  poach: "Cocina {el chicken} en {el water} con {el salt} {time}, hasta que la carne esté bien cocida. Deshiláchala y guarda el caldo."
  base: "Mientras tanto, sofríe {el onion+garlic} en {el oil} {time}. Agrega {el paste} y cocina {time2} a fuego bajo, hasta que el aceite se separe."
  blend: "Licúa {el bread+milk+nuts} con la mitad del caldo."
  finish: "Vierte la mezcla sobre el sofrito y remueve {time} a fuego bajo, hasta que espese. Incorpora la carne[ y {el parmesan}] y aligera la salsa con más caldo.[ Decora con {el olive}.]"
  serve: "Sobre rodajas de {potato.sg}, con {rice} y {egg.sg} duro."
pt:
  title: Ají de gallina
  aka: [frango cremoso peruano]
  poach: "Cozinhe {o chicken} {no water} com {o salt} por {time}, até a carne estar bem cozida. Desfie e guarde o caldo."
  base: "Enquanto isso, refogue {o onion+garlic} {no oil} por {time}. Junte {o paste} e frite em fogo baixo por {time2}, até o óleo se separar."
  blend: "Triture {o bread+milk+nuts} com metade do caldo no liquidificador."
  finish: "Despeje esse creme no refogado e mexa em fogo baixo por {time}, até engrossar. Junte a carne[ e {o parmesan}] e ajuste a consistência com mais caldo.[ Decore com {o olive}.]"
  serve: "Sobre rodelas de {potato.sg} cozida, com {rice} e {egg.sg} cozido."
pt-PT:
  poach: "Coza {o chicken} {no water} com {o salt} durante {time}, até a carne estar bem cozida. Desfie-a e guarde o caldo."
fr:
  title: Ají de gallina
  poach: "Pochez {le chicken} {time} dans {le water} avec {le salt}, jusqu'à ce que la viande soit cuite à cœur. Effilochez-la et gardez le bouillon."
  base: "Pendant ce temps, dans une sauteuse, faites fondre {le onion+garlic} {time} dans {le oil}. Ajoutez {le paste} et laissez cuire {time2} à feu doux, jusqu'à ce que l'huile se sépare."
  blend: "Mixez {le bread+milk+nuts} avec la moitié du bouillon."
  finish: "Versez ce mélange dans la sauteuse et faites-le épaissir {time} à feu doux en remuant. Incorporez la viande[ et {le parmesan}], puis détendez la sauce avec un peu de bouillon.[ Décorez avec {le olive}.]"
  serve: "Sur des rondelles {de potato}, avec {du rice} et {du egg.pl} durs."
de:
  title: Ají de gallina
  poach: "{Den chicken} {im water} mit {dem salt} {time} köcheln lassen, bis das Fleisch durchgegart ist. Zerzupfen und den Sud aufheben."
  base: "Inzwischen {den onion+garlic} {im oil} {time} dünsten. {Den paste} {time2} sanft mitbraten, bis sich das Öl absetzt."
  blend: "{Den bread+milk+nuts} mit der Hälfte des Suds fein pürieren."
  finish: "Das Püree in die Pfanne gießen und bei milder Hitze {time} unter Rühren eindicken lassen. Das Fleisch[ und {den parmesan}] unterheben und die Sauce mit etwas Sud verdünnen.[ Mit {dem olive} garnieren.]"
  serve: "Auf gekochten {potato~scheiben}, mit {rice} und hart gekochtem {egg.sg}."
it:
  title: Ají de gallina
  poach: "Lessate {il chicken} {nel water} con {il salt} per {time}, finché la carne è ben cotta. Sfilacciatela e tenete da parte il brodo."
  base: "Intanto fate appassire {il onion+garlic} {nel oil} per {time}. Unite {il paste} e cuocete {time2} a fuoco dolce, finché l'olio si separa."
  blend: "Frullate {il bread+milk+nuts} con metà del brodo."
  finish: "Versate la crema ottenuta sul soffritto e fatela addensare per {time} a fuoco basso, mescolando. Unite la carne[ e {il parmesan}], poi allungate con altro brodo.[ Decorate con {il olive}.]"
  serve: "Su fette di {potato} lesse, con {rice} e {egg.pl} sode."
