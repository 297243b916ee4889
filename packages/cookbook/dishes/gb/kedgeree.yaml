home: [GB]
family: rice
serves: 4
prep: 5
aka: [kedgeree]
items:
  fish: smoked-haddock 400 g, core
  rice: basmati-rice 280 g, core, rinsed
  egg: 4
  onion: 1, chopped-fine
  curry: curry-powder 1 tbsp
  butter: 50 g, minor
  water: 550 ml
  parsley: 3 tbsp, optional, chopped
steps: { hard-boil: "8, of egg", poach: "6, during", steam: 5 + 12, fold: 5 }
en:
  title: Kedgeree
  poach: "Meanwhile, poach {the fish} gently in {the water} for {time}. Lift out and flake, keeping the liquid."
  steam: "Soften {the onion} in {the butter} for {time}. Stir in {the curry+rice}, add the liquid, cover and cook on the lowest heat for {time2}."
  fold: "Fold in the flaked fish[ and {the parsley}], cover and rest for {time}. Quarter {the egg} and set on top."
  serve: "With wedges of {lemon.sg}."
es:
  title: Kedgeree
  poach: "Mientras, escalfa {el fish} en {el water} {time}. Saca el pescado, desmígalo y reserva el líquido de cocción."
  steam: "Sofríe {el onion} en {el butter} {time}. Añade {el curry}, {el rice} y el líquido reservado, tapa y cuece {time2} a fuego mínimo."
  fold: "Incorpora {el fish}[ y {el parsley}], tapa y deja reposar {time}. Sirve con {el egg} en cuartos."
  serve: "Con gajos de {lemon.sg}."
pt:
  title: Kedgeree
  poach: "Enquanto isso, cozinhe {o fish} {no water} em fogo baixo por {time}. Retire o peixe e desfaça-o em lascas. Reserve a água do cozimento."
  steam: "Refogue {o onion} {no butter} por {time}. Junte {o curry}, {o rice} e a água reservada. Tampe e cozinhe em fogo baixo por {time2}."
  fold: "Acrescente {o fish}[ e {o parsley}], misture e deixe descansar por {time}, com a panela tampada. Sirva com {o egg} em quartos."
  serve: "Com gomos de {lemon.sg}."
pt-PT:
  poach: "Entretanto, coza {o fish} {no water} em lume brando durante {time}. Retire o peixe e desfaça-o em lascas. Reserve a água da cozedura."
  fold: "Acrescente {o fish}[ e {o parsley}], misture e deixe repousar durante {time}, com o tacho tapado. Sirva com {o egg} em quartos."
fr:
  title: Kedgeree
  poach: "Pendant ce temps, pochez {le fish} {time} dans {le water}. Effeuillez la chair et conservez l'eau de cuisson."
  steam: "Faites fondre {le onion} {time} dans {le butter}. Ajoutez {le curry}, {le rice} et l'eau de cuisson réservée, puis couvrez et faites cuire {time2} à feu très doux."
  fold: "Incorporez {le fish}[ et {le parsley}] et laissez reposer {time} à couvert. Servez avec {le egg} en quartiers."
  serve: "Avec des quartiers {de lemon.sg}."
de:
  title: Kedgeree
  poach: "Inzwischen {den fish} {time} {im water} gar ziehen lassen, dann herausheben und zerpflücken. Den Sud aufbewahren."
  steam: "{Den onion} {time} {im butter} andünsten. {Den curry+rice} einrühren, den Sud angießen und zugedeckt bei kleinster Hitze {time2} garen."
  fold: "{Den fish}[ und {den parsley}] unterheben und zugedeckt {time} ruhen lassen. {Den egg} vierteln und darauflegen."
  serve: "Mit {lemon~spalten}."
it:
  title: Kedgeree
  poach: "Intanto fate sobbollire {il fish} {nel water} per {time}. Sfaldate la polpa e tenete da parte il liquido."
  steam: "Fate appassire {il onion} {nel butter} per {time}. Unite {il curry}, {il rice} e il liquido tenuto da parte, coprite e cuocete per {time2} a fuoco minimo."
  fold: "Incorporate {il fish}[ e {il parsley}] e fate riposare {time} con il coperchio. Servite con {il egg} a spicchi."
  serve: "Con spicchi di {lemon.sg}."
