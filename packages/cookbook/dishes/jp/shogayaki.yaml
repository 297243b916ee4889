home: [JP]
family: saute
serves: 2
prep: 6
aka: [shogayaki, buta no shogayaki]
items:
  pork: pork-neck or pork-loin or pork-shoulder 300 g, core, sliced-thin
  ginger: 25 g, core, grated
  soy: soy-sauce 2 tbsp
  mirin: or sake 2 tbsp, minor
  sugar: 1 tsp, minor
  onion: 0.5, sliced-thin
  starch: cornstarch or flour 2 tsp, minor
  oil: 1 tbsp
steps: { mix: 2, fry: 4, glaze: 3 + 1 }
en:
  title: "Shogayaki"
  aka: [Japanese ginger pork, ginger pork]
  mix: "For the sauce, stir together {the ginger+soy+mirin+sugar}. Dust {the pork} lightly with {the starch}."
  fry: "Fry the slices in {the oil} over a medium-high heat for {time}, turning once, until no longer pink. Lift out."
  glaze: "Soften {the onion} in the pan for {time}. Put the meat back in, add the sauce and toss for {time2}, until glazed."
  tips: "Nick the edges of the slices so that they do not curl."
  serve: "With {rice} and shredded {cabbage}."
es:
  title: "Shogayaki"
  aka: [cerdo al jengibre]
  mix: "Para la salsa, mezcla {el ginger+soy+mirin+sugar}. Espolvorea {el pork} con {el starch}."
  fry: "Dora las láminas de carne en {el oil} {time} a fuego medio-alto, dándoles la vuelta una vez, hasta que pierdan el color rosado. Retíralas."
  glaze: "Sofríe {el onion} {time} en la misma sartén. Incorpora de nuevo la carne, añade la salsa y saltea {time2}, hasta que la carne quede glaseada."
  tips: "Haz unos cortes en los bordes para que la carne no se curve."
  serve: "Con {rice} y {cabbage} en juliana."
pt:
  title: "Shogayaki"
  aka: [porco com gengibre]
  mix: "Misture {o ginger+soy+mirin+sugar}. Polvilhe {o pork} com {o starch}."
  fry: "Doure as fatias {no oil} por {time} em fogo médio-alto, virando uma vez, até não estarem mais rosadas. Retire."
  glaze: "Refogue {o onion} na mesma frigideira por {time}. Devolva a carne à frigideira, junte o molho e mexa por {time2}, até a carne ficar brilhante."
  tips: "Faça pequenos cortes nas bordas para as fatias não enrolarem."
  serve: "Com {rice} e {cabbage} em tiras finas."
pt-PT:
  fry: "Aloure as fatias de carne {no oil} durante {time} em lume médio-forte, virando-as uma vez, até deixarem de estar rosadas. Retire-as."
  glaze: "Refogue {o onion} na mesma frigideira durante {time}. Volte a pôr a carne na frigideira, junte o molho e mexa durante {time2}, até a carne ficar brilhante."
fr:
  title: "Shogayaki"
  aka: [porc au gingembre]
  mix: "Pour la sauce, mélangez {le ginger+soy+mirin+sugar}. Saupoudrez {le pork} {de starch}."
  fry: "Dorez les tranches dans {le oil} {time} à feu assez vif, en les retournant, jusqu'à ce qu'elles ne soient plus rosées. Réservez."
  glaze: "Faites fondre {le onion} {time} dans la poêle. Remettez la viande, versez la sauce et laissez réduire {time2}, jusqu'à ce que les tranches soient bien laquées."
  tips: "Entaillez le bord des tranches pour qu'elles restent plates."
  serve: "Avec {du rice} et {du cabbage} en fines lanières."
de:
  title: "Shogayaki"
  aka: [Ingwer-Schweinefleisch]
  mix: "Für die Sauce {den ginger+soy+mirin+sugar} verrühren. {Den pork} dünn mit {dem starch} bestäuben."
  fry: "Das Fleisch {im oil} bei kräftiger Hitze {time} braten, bis es nicht mehr rosa ist, dabei einmal wenden. Herausnehmen."
  glaze: "{Den onion} in der Pfanne {time} dünsten. Fleisch und Sauce zugeben und {time2} glasieren."
  tips: "Das Fleisch am Rand einschneiden, damit es sich beim Braten nicht wölbt."
  serve: "Mit {rice} und {cabbage} in feinen Streifen."
it:
  title: "Shogayaki"
  aka: [maiale allo zenzero]
  mix: "Mescolate {il ginger+soy+mirin+sugar}. Spolverate {il pork} con {il starch}."
  fry: "Rosolate le fettine {nel oil} per {time} a fuoco vivace, girando una volta, finché non sono più rosa. Toglietele."
  glaze: "Fate appassire {il onion} in padella per {time}. Rimettete la carne, unite la salsa e fate glassare per {time2}."
  tips: "Incidete i bordi perché le fettine non si arriccino."
  serve: "Con {rice} e {cabbage} a julienne."
