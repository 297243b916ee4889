home: [IT]
family: vegetables
serves: 4
least: 2
prep: 5
aka: [carciofi alla romana]
items:
  artichoke: 8, core
  lemon: 1, minor, juiced
  garlic: 2 clove, minor, chopped-fine
  mint: 1 handful, chopped-fine
  parsley: 1 handful, optional, chopped-fine
  salt: 0.75 tsp
  oil: olive-oil 100 ml
  water: 300 ml
steps: { trim: 20, stuff: 5, braise: 30-35 }
en:
  title: "Roman-style artichokes"
  trim: "Snap the tough leaves off {the artichoke}, cut off the tips, peel the stems and scoop out any choke. Keep in a bowl of water with {the lemon}."
  stuff: "Mix {the garlic+mint+parsley+salt} and push into the centres."
  braise: "Pack {the artichoke} close together, stems up, in a narrow pan with {the oil+water}. Cover tightly and simmer for {time}, until a knife slides into the base."
  tips: "A sheet of baking paper under the lid keeps the steam in."
es:
  title: "{Artichoke} a la romana"
  trim: "Quita las hojas duras {del artichoke}, corta las puntas, pela los tallos y retira la pelusa del centro. Ve {artichoke=dejándolo} en un bol de agua con el zumo {del lemon}."
  stuff: "Mezcla {el garlic+mint+parsley+salt} y rellena con esta mezcla el centro de cada {artichoke.sg}."
  braise: "Coloca {el artichoke} con el tallo hacia arriba en una olla estrecha y añade {el oil+water}. Tapa y cuece {time} a fuego suave, hasta que un cuchillo entre con facilidad en la base."
  tips: "Pon una hoja de papel de horno bajo la tapa para que no se escape el vapor."
pt:
  title: "Alcachofras à romana"
  trim: "Retire as folhas duras {do artichoke}, corte as pontas, descasque os talos e tire os pelos do miolo. Reserve em água com o suco {do lemon}."
  stuff: "Misture {o garlic+mint+parsley+salt} e recheie o centro {do artichoke}."
  braise: "Disponha {o artichoke} em uma panela estreita, com o talo para cima, e junte {o oil+water}. Tampe e cozinhe em fogo baixo por {time}, até uma faca entrar com facilidade na base."
  tips: "Uma folha de papel-manteiga sob a tampa segura o vapor."
pt-PT:
  trim: "Retire as folhas duras {do artichoke}, corte as pontas, descasque os talos e tire os pelos do miolo. {artichoke=Reserve-o} em água com o sumo {do lemon}."
  braise: "Disponha {o artichoke} num tacho estreito, com o talo para cima, e junte {o oil+water}. Tape e cozinhe em lume brando durante {time}, até uma faca entrar com facilidade na base."
  tips: "Uma folha de papel vegetal sob a tampa retém o vapor."
fr:
  title: "Artichauts à la romaine"
  trim: "Ôtez les feuilles dures {du artichoke}, coupez les pointes, pelez les tiges et retirez le foin. Réservez {le artichoke} dans de l'eau additionnée du jus {du lemon}."
  stuff: "Mélangez {le garlic+mint+parsley+salt}, puis garnissez le cœur {du artichoke} de ce mélange."
  braise: "Rangez-les bien serrés, tige en l'air, dans une casserole avec {le oil+water}. Couvrez et laissez mijoter {time}, jusqu'à ce qu'une lame entre facilement dans le fond."
  tips: "Glissez une feuille de papier cuisson sous le couvercle pour retenir la vapeur."
de:
  title: "Artischocken auf römische Art"
  trim: "{Den artichoke} von harten Blättern, Spitzen und Heu befreien, die Stiele schälen. In eine Schüssel mit Wasser und dem Saft {vom lemon} legen."
  stuff: "{Den garlic+mint+parsley+salt} mischen und zwischen die Blätter drücken."
  braise: "{Den artichoke} kopfüber dicht in einen Topf setzen, {den oil+water} angießen. Zugedeckt {time} schmoren, bis ein Messer leicht in den Boden gleitet."
  tips: "Backpapier unter dem Deckel hält den Dampf im Topf."
it:
  title: "Carciofi alla romana"
  trim: "Togliete le foglie più dure {al artichoke}, tagliate le punte, pelate i gambi ed eliminate la barba interna. Man mano, {artichoke=immergetelo} in una ciotola di acqua con il succo {del lemon}, per evitare l'ossidazione."
  stuff: "Mescolate {il garlic+mint+parsley+salt}. Allargate un poco le foglie e inserite al centro un po' di questo trito."
  braise: "Sistemate {il artichoke} a testa in giù in un tegame stretto con {il oil+water}. Coprite e cuocete a fuoco dolce per {time}, finché un coltello entra facilmente nel cuore."
  tips: "Un foglio di carta forno sotto il coperchio trattiene il vapore."
