home: [NG, GH]
family: empanada
serves: 8
least: 4
difficulty: medium
prep: 15
aka: [Nigerian meat pie]
items:
  flour: 500 g, core
  butter: or margarine 250 g, cold-cubed
  cold: water 120 ml, ice-cold
  beef: ground-beef 350 g, core
  potato: 1, diced-small
  carrot: 1, diced-small
  onion: 1, chopped-fine
  curry: curry-powder 2 tsp, minor
  stock: 300 ml
  egg: 1, beaten, for-brushing
  salt: 1.5 tsp
steps: { dough: 10 + 45, filling: "8 + 15, during", heat-oven: 180C, shape: 20, bake: 35 }
en:
  title: Nigerian meat pies
  dough: "Set aside a spoonful of {the flour} for the filling. Rub {the butter} into the rest with half of {the salt}, add {the cold} to bind it into a dough and chill for {time2}."
  filling: "Fry {the beef+onion} for {time}, until no pink remains. Stir in the reserved {flour}, then {the potato+carrot+curry+stock} with the rest of {the salt}. Simmer for {time2}, until tender, and cool."
  shape: "Roll the dough out to {4 mm} and cut out {15 cm} rounds. Spoon the cold filling onto one half of each, fold over, seal with a fork and prick the tops."
  bake: "Set the pies on a lined baking tray, brush with {the egg} and bake for {time}, until pale gold."
  tips: "The filling should be moist but completely cold, or it will soften the dough and the seams will open."
es:
  title: Empanadas nigerianas
  dough: "Aparta una cucharada {del flour}. Mezcla el resto con {el butter} y la mitad {del salt}, usando la punta de los dedos. Añade {el cold}, une la masa y refrigérala {time2}."
  filling: "Sofríe {el beef+onion} {time}, hasta que la carne pierda el color rosado. Añade la cucharada de {flour} reservada y, después, {el potato+carrot+curry+stock} con el resto {del salt}. Cuece {time2} y deja enfriar el relleno."
  shape: "Estira la masa hasta que tenga {4 mm} de grosor y corta discos de {15 cm}. Rellénalos, dóblalos por la mitad, sella los bordes con un tenedor y pincha la superficie."
  bake: "Pinta las empanadas con {el egg} y hornéalas {time}, hasta que se doren ligeramente."
  tips: "El relleno debe estar jugoso pero bien frío, o ablandará la masa y se abrirán los bordes."
pt:
  title: Pastéis de forno nigerianos
  dough: "Separe uma colherada {do flour}. Misture o restante com {o butter} e metade {do salt}, usando a ponta dos dedos, até ficar esfarelado. Junte {o cold} para dar liga e leve a massa à geladeira por {time2}."
  filling: "Refogue {o beef+onion} por {time}, até a carne perder todo o tom rosado. Junte a colherada de {flour} reservada e, em seguida, {o potato+carrot+curry+stock}, com o restante {do salt}. Cozinhe por {time2} e deixe esfriar."
  shape: "Estenda a massa com {4 mm} de espessura e corte discos de {15 cm}. Recheie, dobre, feche com um garfo e fure por cima."
  bake: "Pincele com {o egg} e asse por {time}, até dourar de leve."
  tips: "O recheio deve estar suculento, mas bem frio, senão a massa amolece e as bordas se abrem."
pt-PT:
  title: "Empadas de carne nigerianas"
  shape: "Estenda a massa com {4 mm} de espessura e corte discos de {15 cm}. Recheie-os, dobre-os, feche-os com um garfo e pique-os por cima."
  tips: "O recheio deve estar suculento, mas bem frio, senão a massa amolece e as bordas abrem-se."
fr:
  title: Chaussons à la viande nigérians
  dough: "Réservez une cuillerée {de flour}. Sablez le reste avec {le butter} et la moitié {du salt}, puis ajoutez {le cold} pour former une pâte. Réfrigérez-la {time2}."
  filling: "Faites revenir {le beef+onion} {time}, jusqu'à ce que la viande ne soit plus rosée. Ajoutez la cuillerée {de flour} réservée, puis {le potato+carrot+curry+stock} avec le reste {du salt}. Faites cuire {time2}, puis laissez refroidir cette farce."
  shape: "Abaissez la pâte à {4 mm} d'épaisseur et découpez-y des disques de {15 cm}. Garnissez-les de farce, repliez-les, soudez les bords à la fourchette et piquez le dessus."
  bake: "Badigeonnez les chaussons avec {le egg} et enfournez-les pour {time}, jusqu'à ce qu'ils soient légèrement dorés."
  tips: "La farce doit être moelleuse mais bien froide, sinon elle ramollit la pâte et les bords s'ouvrent."
de:
  title: Nigerianische Fleischtaschen
  dough: "Einen Löffel {flour} für die Füllung aufheben. Den Rest mit {dem butter} und der Hälfte {vom salt} verreiben und mit {dem cold} rasch zu einem Teig verkneten. {time2} kalt stellen."
  filling: "{Den beef+onion} {time} braten, bis das Fleisch nicht mehr rosa ist. Den aufgehobenen Löffel {flour}, dann {den potato+carrot+curry+stock} sowie den Rest {vom salt} einrühren. {time2} köcheln lassen, bis das Gemüse weich ist, und die Füllung abkühlen lassen."
  shape: "Den Teig {4 mm} dick ausrollen und Kreise von {15 cm} ausstechen. Die Füllung daraufgeben und die Kreise zuklappen. Die Ränder mit einer Gabel festdrücken und die Taschen oben einstechen."
  bake: "Die Taschen mit {dem egg} bestreichen und {time} goldgelb backen."
  tips: "Die Füllung soll saftig, aber ganz kalt sein, sonst weicht der Teig auf und die Ränder öffnen sich."
it:
  title: Fagottini di carne nigeriani
  dough: "Tenete da parte un cucchiaio di {flour}. Lavorate il resto con {il butter} e metà {del salt} fino a ottenere un composto sabbioso. Unite {il cold}, impastate e lasciate riposare l'impasto in frigorifero per {time2}."
  filling: "Rosolate {il beef+onion} per {time}, finché non restano parti rosa. Unite il cucchiaio di {flour} tenuto da parte, poi {il potato+carrot+curry+stock} con il resto {del salt}. Cuocete per {time2} e fate raffreddare."
  shape: "Stendete l'impasto a uno spessore di {4 mm} e ricavate dei dischi di {15 cm}. Farciteli, piegateli a mezzaluna, sigillate i bordi con una forchetta e bucherellate la superficie."
  bake: "Spennellate con {il egg} e infornate per {time}, finché i fagottini sono appena dorati."
  tips: "Il ripieno deve essere morbido ma ben freddo, altrimenti ammorbidisce l'impasto e i bordi si aprono."
