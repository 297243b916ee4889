home: [ES]
family: dessert
serves: 4
prep: 5
aka: [torrijas, torrejas]
items:
  bread: 300 g, core, stale, sliced-thick
  milk: 700 ml, core
  egg: 3, core, beaten
  sugar: 120 g
  stick: cinnamon-stick 1, optional
  lemon: 1, optional
  cinnamon: 2 tsp, minor
  oil: 250 ml
steps: { infuse: 5 + 15, steep: 20, fry: 2 + 8, coat: 2 }
en:
  title: Torrijas
  aka: [Spanish French toast]
  infuse: "Heat {the milk+stick} with half of {the sugar}[ and strips of peel from {the lemon}]. Leave to cool for {time2}."
  steep: "Strain over {the bread} in a deep dish and soak for {time}, turning once."
  fry: "Heat {the oil} over a medium-high heat. Dip each slice in {the egg} and fry for {time} a side, until golden."
  coat: "Mix the rest of {the sugar} with {the cinnamon}. Drain the torrijas and coat them in the mixture."
  tips: "They are even creamier after a night in the fridge."
es:
  title: Torrijas
  aka: [torrijas de leche]
  infuse: "Calienta {el milk+stick} con la mitad {del sugar}[ y unas tiras de piel {del lemon}]. Deja entibiar {time2}."
  steep: "Coloca {el bread} en una fuente honda, cuela {el milk} por encima y deja que se empape {time}, dando la vuelta a las rebanadas una vez."
  fry: "Calienta {el oil} a fuego medio-alto. Pasa cada rebanada por {el egg} y fríela {time} por lado, hasta que se dore."
  coat: "Escurre las torrijas y rebózalas en el resto {del sugar} con {el cinnamon}."
  tips: "Tras una noche en frío están aún más jugosas."
pt:
  title: Torrijas
  aka: [rabanada espanhola]
  infuse: "Aqueça {o milk+stick} com metade {do sugar}[ e tiras da casca {do lemon}]. Deixe amornar por {time2}."
  steep: "Disponha {o bread} em uma travessa funda, coe {o milk} por cima e deixe as fatias de molho por {time}, virando-as uma vez."
  fry: "Aqueça bem {o oil}. Passe cada fatia {no egg} e frite por {time} de cada lado, até dourar."
  coat: "Escorra as torrijas e passe-as no restante {do sugar} misturado com {o cinnamon}."
  tips: "Depois de uma noite na geladeira, as torrijas ficam ainda mais cremosas."
pt-PT:
  fry: "Aqueça bem {o oil}. Passe cada fatia {pelo egg} e frite-a durante {time} de cada lado, até dourar."
  coat: "Escorra as torrijas e passe-as pelo resto {do sugar} misturado com {o cinnamon}."
fr:
  title: Torrijas
  aka: [pain perdu espagnol]
  infuse: "Chauffez {le milk+stick} avec la moitié {du sugar}[ et des rubans de zeste {de lemon.sg}]. Laissez tiédir {time2}."
  steep: "Disposez {le bread} dans un plat creux et versez dessus le liquide filtré. Laissez tremper {time} en retournant les tranches une fois."
  fry: "Chauffez {le oil} à feu assez vif. Passez chaque tranche dans {le egg} et faites-la dorer {time} par face."
  coat: "Égouttez les tranches et roulez-les dans le reste {du sugar} avec {le cinnamon}."
  tips: "Les torrijas sont encore plus fondantes après une nuit au frais."
de:
  title: Torrijas
  aka: [spanische Arme Ritter]
  infuse: "{Den milk+stick} mit der Hälfte {vom sugar}[ und Schalenstreifen {vom lemon}] erhitzen. {time2} abkühlen lassen."
  steep: "{Den bread} in eine Form legen, die Milch durch ein Sieb darübergießen und {time} einziehen lassen, einmal wenden."
  fry: "{Den oil} gut erhitzen. Die Scheiben durch {den egg} ziehen und je Seite {time} goldbraun ausbacken."
  coat: "Abtropfen lassen. Den Rest {vom sugar} mit {dem cinnamon} mischen und die Scheiben darin wenden."
  tips: "Nach einer Nacht im Kühlschrank sind die Torrijas noch saftiger."
it:
  title: Torrijas
  infuse: "Scaldate {il milk+stick} con metà {del sugar}[ e qualche striscia di scorza {del lemon}]. Fate intiepidire {time2}."
  steep: "Disponete {il bread} in una pirofila, versatevi sopra {il milk} attraverso un colino e lasciate inzuppare per {time}, girando le fette una volta."
  fry: "Scaldate bene {il oil}. Passate ogni fetta {nel egg} e friggetela {time} per lato, fino a doratura."
  coat: "Scolate le fette e passatele nel resto {del sugar} mescolato con {il cinnamon}."
  tips: "Dopo una notte in frigo sono ancora più cremose."
