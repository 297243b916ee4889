home: [GH]
family: fried
serves: 4
prep: 7
aka: [kelewele]
items:
  plantain: 3, core, ripe, peeled-diced
  ginger: 30 g, core, grated
  onion: 60 g, minor, grated
  cayenne: or chilli-flakes 1 tsp, minor
  nutmeg: 1 pinch, optional
  oil: for-frying
  salt: 0.5 tsp
steps: { coat: 12, heat-frying-oil: "5, 175C, during, of oil", fry: 10 }
en:
  title: Kelewele
  aka: [spicy fried plantain]
  coat: "Pound {the ginger+onion+cayenne+nutmeg+salt} to a paste, toss with {the plantain} and leave for {time}."
  fry: "Fry in batches, turning, until deep brown and caramelised at the edges. Drain on kitchen paper."
  tips: "Choose very ripe fruit, with yellow skins that are heavily spotted with black."
  serve: "Hot, with a handful of {peanut}."
es:
  title: Kelewele
  aka: [plátano frito picante]
  coat: "Maja {el ginger+onion+cayenne+nutmeg+salt}. Mezcla este adobo con {el plantain} y deja reposar {time}."
  fry: "Fríe {el plantain} por tandas, {plantain=dándole/dándoles} la vuelta, hasta que los bordes estén oscuros y caramelizados. {plantain=Escúrrelo} sobre papel de cocina."
  tips: "Elige {plantain.pl} con la piel amarilla y muchas manchas negras."
  serve: "Caliente, con un puñado de {peanut}."
pt:
  title: Kelewele
  aka: [banana frita picante]
  coat: "Soque {o ginger+onion+cayenne+nutmeg+salt}, misture com {o plantain} e deixe marinar por {time}."
  fry: "Frite {o plantain} aos poucos, virando, até as bordas escurecerem e caramelizarem. Escorra em papel absorvente."
  tips: "Escolha {plantain.pl} de casca amarela, com muitas manchas pretas."
  serve: "Quente, com um punhado de {peanut}."
pt-PT:
  coat: "Pise num almofariz {o ginger+onion+cayenne+nutmeg+salt}, misture esta pasta com {o plantain} e deixe marinar durante {time}."
  fry: "Frite {o plantain} aos poucos, {plantain=virando-o}, até as bordas escurecerem e caramelizarem. {plantain=Escorra-o} em papel absorvente."
fr:
  title: Kelewele
  aka: [alloco épicé, bananes plantains frites épicées]
  coat: "Pilez {le ginger+onion+cayenne+nutmeg+salt}, enrobez {le plantain} de ce mélange et laissez reposer {time}."
  fry: "Faites frire les dés {de plantain} en plusieurs fois, en les retournant, jusqu'à ce que les bords soient bruns et caramélisés. Égouttez-les sur du papier absorbant."
  tips: "Choisissez {du plantain.pl} à la peau jaune et bien tachetée de noir."
  serve: "Bien chaud, avec une poignée {de peanut}."
de:
  title: Kelewele
  aka: [scharfe frittierte Kochbananen]
  coat: "{Den ginger+onion+cayenne+nutmeg+salt} zu einer Paste zerstoßen, mit {dem plantain} mischen und {time} ziehen lassen."
  fry: "{Den plantain} portionsweise unter Wenden frittieren, bis die Ränder dunkel karamellisiert sind. Auf Küchenpapier abtropfen lassen."
  tips: "Am besten sind {plantain.pl} mit gelber, stark schwarz gefleckter Schale."
  serve: "Heiß, mit einer Handvoll {peanut}."
it:
  title: Kelewele
  aka: [platano fritto piccante]
  coat: "Pestate {il ginger+onion+cayenne+nutmeg+salt}, mescolate con {il plantain} e fate riposare {time}."
  fry: "Friggete {il plantain} in più riprese, {plantain=girandolo}, finché i bordi sono scuri e caramellati. {plantain=Scolatelo} su carta da cucina."
  tips: "Scegliete {plantain.pl} dalla buccia gialla, con molte macchie nere."
  serve: "Caldo, con una manciata di {peanut}."
