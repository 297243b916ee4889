home: [MX, US]
family: wrap
classic: true
serves: 4
prep: 10
aka: [enchiladas rojas]
items:
  chilli: guajillo-chilli or ancho-chilli 6, core, seeded
  tomato: 2
  garlic: 2 clove, minor
  water: 300 ml
  salt: 1 tsp
  oil: 5 tbsp
  tortilla: corn-tortilla 12, core
  filling: cooked-chicken or boiled-potato 350 g
  cheese: fresh-cheese 120 g, optional, crumbled
  onion: 0.5, sliced-thin
steps: { simmer: 10, sauce: 8, roll: 10 }
en:
  title: "Enchiladas rojas"
  aka: [red enchiladas]
  simmer: "Simmer {the chilli+tomato} in {the water} in a small covered pan for {time}, until soft. Blend everything with {the garlic+salt} and strain."
  sauce: "Fry the sauce in a little of {the oil} for {time}, until darker. For the filling, cut {the filling} into small pieces and warm through in another pan."
  roll: "Dip {the tortilla} briefly in the remaining hot {oil}, then in the sauce. Add some filling to each, roll up and top with more sauce, then {the cheese+onion}."
  tips: "Frying the tortillas briefly stops them from tearing."
es:
  title: "Enchiladas rojas"
  simmer: "Cuece {el chilli+tomato} en {el water} {time}. Tritura todo con {el garlic+salt} y cuela la salsa."
  sauce: "Sofríe la salsa en una cucharada {del oil} {time}, hasta que se oscurezca. Corta {el filling} en trocitos y caliéntalos."
  roll: "Pasa {el tortilla} por el resto {del oil}, bien caliente, y luego por la salsa. Rellénalas, enróllalas y cúbrelas con más salsa; termina con {el cheese+onion}."
  tips: "Pasar {el tortilla} por el aceite caliente evita que se rompan al enrollarlas."
pt:
  title: "Enchiladas vermelhas"
  simmer: "Cozinhe {o chilli+tomato} {no water} por {time}. Triture tudo com {o garlic+salt} e coe."
  sauce: "Refogue o molho em uma colher {do oil} por {time}, até escurecer. À parte, corte {o filling} em pedacinhos e aqueça."
  roll: "Passe {o tortilla} no restante {do oil}, bem quente, e depois no molho. Recheie com {o filling}, enrole e cubra com mais molho. Finalize com {o cheese+onion}."
  tips: "A fritura rápida evita que as enchiladas se rasguem."
pt-PT:
  simmer: "Coza {o chilli+tomato} {no water} durante {time}. Triture tudo com {o garlic+salt} e coe."
  sauce: "Refogue o molho numa colher {do oil} durante {time}, até escurecer. À parte, corte {o filling} em pedacinhos e {filling=aqueça-o}."
  roll: "Passe {o tortilla} pelo resto {do oil}, bem quente, e depois pelo molho. {tortilla=Recheie-o} com {o filling}, {tortilla=enrole-o} e cubra com mais molho. Termine com {o cheese+onion}."
fr:
  title: "Enchiladas rouges"
  simmer: "Cuisez {le chilli+tomato} {time} dans {le water}. Mixez le tout avec {le garlic+salt} et filtrez."
  sauce: "Faites revenir la sauce {time} dans une cuillerée {de oil}. Réchauffez {le filling} en petits morceaux."
  roll: "Passez {le tortilla} dans le reste {du oil} bien {oil=chaud}, puis dans la sauce. {tortilla=Garnissez-le} avec {le filling}, {tortilla=roulez-le} et {tortilla=nappez-le} du reste de sauce. Parsemez {de cheese+onion}."
  tips: "Le passage à la poêle empêche {le tortilla} de se déchirer."
de:
  title: "Rote Enchiladas"
  simmer: "{Den chilli+tomato} {time} {im water} köcheln. Alles mit {dem garlic+salt} pürieren und passieren."
  sauce: "Die Sauce in etwas {oil} {time} einkochen. {Den filling} klein schneiden und erwärmen."
  roll: "{Den tortilla} im übrigen heißen Öl kurz anbraten und durch die Sauce ziehen. Mit {dem filling} füllen, aufrollen, mit Sauce übergießen und {den cheese+onion} daraufgeben."
  tips: "Das kurze Anbraten verhindert, dass die Fladen reißen."
it:
  title: "Enchiladas rosse"
  simmer: "Cuocete {il chilli+tomato} {nel water} per {time}. Frullate tutto con {il garlic+salt} e filtrate."
  sauce: "Fate restringere la salsa in un cucchiaio di {oil} per {time}. Scaldate {il filling} {filling=tagliato} a pezzetti."
  roll: "Passate {il tortilla} nel resto {del oil} ben caldo, poi nella salsa. {tortilla=Farcitelo} con {il filling}, {tortilla=arrotolatelo} e {tortilla=copritelo} con altra salsa; completate con {il cheese+onion}."
  tips: "Il passaggio nell'olio caldo evita che le enchiladas si rompano quando le arrotolate."
