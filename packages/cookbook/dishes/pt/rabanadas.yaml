home: [PT, BR]
family: toast
serves: 4
prep: 4
aka: [rabanadas, rabanada, fatias douradas]
items:
  bread: baguette or bread 250 g, core, stale
  milk: 450 ml, core
  egg: 3, core, beaten
  sugar: 120 g
  lemon: 0.5, optional
  cinnamon: 2 tsp, minor
  oil: 250 ml
steps: { warm: 4, dip: 6, fry: 2 + 10, coat: 2 }
en:
  title: Rabanadas
  aka: [Portuguese French toast, Brazilian French toast]
  warm: "Warm {the milk} with a third of {the sugar}[ and a strip of peel from {the lemon.sg}], without boiling, and pour into a wide dish."
  dip: "Cut {the bread} into {2 cm} slices. Soak each slice briefly in the dish, let the excess drip off, then dip it in {the egg}."
  fry: "Fry in batches in {the oil} over a medium heat for {time} a side, until golden. Drain on kitchen paper."
  coat: "Mix the rest of {the sugar} with {the cinnamon} and coat the slices in the mixture."
  tips: "Use a two-day-old loaf, which will soak up the liquid without falling apart."
es:
  title: Rabanadas portuguesas
  aka: [torrijas portuguesas]
  warm: "Calienta {el milk} con un tercio {del sugar}[ y una tira de piel {del lemon.sg}], sin que llegue a hervir, y {milk=pásalo} a una fuente."
  dip: "Corta {el bread} en rebanadas de {2 cm}. Empápalas un momento en {el milk}, escúrrelas y pásalas por {el egg}."
  fry: "Fríelas por tandas en {el oil} a fuego medio, {time} por cada lado, hasta que se doren. Escúrrelas sobre papel de cocina."
  coat: "Mezcla el resto {del sugar} con {el cinnamon} y reboza las rabanadas."
  tips: "Si usas {bread} de hace dos días, las rebanadas se empaparán sin romperse."
pt:
  title: Rabanadas
  aka: [rabanadas de Natal, rabanadas de leite, fatias paridas]
  warm: "Aqueça {o milk} com um terço {do sugar}[ e uma tira de casca {do lemon.sg}], sem ferver, e passe para um prato fundo."
  dip: "Corte {o bread} em fatias de {2 cm}. Mergulhe-as rapidamente {no milk}, deixe escorrer e passe-as {no egg}."
  fry: "Aqueça {o oil} em uma frigideira e frite poucas fatias de cada vez, em fogo médio, por {time} de cada lado, até dourarem. Escorra em papel-toalha."
  coat: "Misture o resto {do sugar} com {o cinnamon} e passe as rabanadas nessa mistura."
  tips: "Com pão de dois dias, as fatias ensopam sem se desfazer."
pt-PT:
  dip: "Corte {o bread} em fatias de {2 cm}. Mergulhe-as rapidamente {no milk}, deixe-as escorrer e passe-as {pelo egg}."
  coat: "Misture o resto {do sugar} com {o cinnamon} e passe as rabanadas por esta mistura."
  tips: "Com pão de dois dias, as fatias ficam bem embebidas sem se desfazerem."
fr:
  title: Rabanadas
  aka: [pain perdu portugais]
  warm: "Chauffez {le milk} avec un tiers {du sugar}[ et un ruban de zeste {de lemon.sg}], sans faire bouillir, puis {milk=versez-le} dans un plat."
  dip: "Coupez {le bread} en tranches de {2 cm}. Trempez-les un instant dans {le milk}, égouttez-les et passez-les dans {le egg}."
  fry: "Faites-les frire en plusieurs fois dans {le oil} à feu moyen, {time} par face. Égouttez."
  coat: "Mélangez le reste {du sugar} avec {le cinnamon} et roulez-y les tranches."
  tips: "Utilisez {du bread} de l'avant-veille : les tranches s'imbiberont sans se défaire."
de:
  title: Rabanadas
  aka: [portugiesische Arme Ritter]
  warm: "{Den milk} mit einem Drittel {vom sugar}[ und einem Streifen Schale {vom lemon.sg}] erwärmen und in eine flache Schale gießen."
  dip: "{Den bread} in {2 cm} dicke Scheiben schneiden. Die Scheiben kurz {im milk} einweichen, abtropfen lassen und durch {den egg} ziehen."
  fry: "Die Scheiben portionsweise {im oil} bei mittlerer Hitze pro Seite {time} goldbraun ausbacken. Auf Küchenpapier abtropfen lassen."
  coat: "Den Rest {vom sugar} mit {dem cinnamon} mischen und die Scheiben darin wenden."
  tips: "Ideal ist zwei Tage altes {bread}: Die Scheiben saugen sich voll, ohne zu zerfallen."
it:
  title: Rabanadas
  aka: [pane fritto dolce portoghese]
  warm: "Scaldate {il milk} con un terzo {del sugar}[ e una striscia di scorza {del lemon.sg}], senza far bollire, e versate in un piatto fondo."
  dip: "Tagliate {il bread} a fette di {2 cm}. Inzuppatele un attimo, sgocciolatele e passatele {nel egg}."
  fry: "Friggetene poche alla volta {nel oil} a fuoco medio, {time} per lato. Scolate su carta da cucina."
  coat: "Passatele nel resto {del sugar} mescolato con {il cinnamon}."
  tips: "Usate pane di due giorni prima: le fette si inzuppano senza rompersi."
