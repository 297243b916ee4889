home: [IN, PK]
family: curry
serves: 4
prep: 6
aka: [anda curry, anda masala]
items:
  egg: 8, core
  onion: 2, chopped-fine
  tomato: passata or canned-tomato 300 g, core
  paste: ginger-garlic-paste 1 tbsp, minor
  turmeric: 0.5 tsp, minor
  masala: garam-masala 2 tsp, minor
  cayenne: 0.5 tsp, optional
  oil: 3 tbsp
  water: 300 ml
  salt: 1 tsp
steps: { hard-boil: "10, of egg", fry: "7 + 5, during", simmer: 8 }
en:
  title: Indian egg curry
  aka: [egg curry, egg masala]
  fry: "Brown {the onion} in {the oil} over a medium-high heat for {time}. Add {the paste+turmeric+masala+cayenne}, then {the tomato+salt}, and cook for {time2}, until the oil separates."
  simmer: "Cut shallow slits in {the egg}, add {egg=it/them} to the pan with {the water} and simmer for {time}, basting with the sauce."
  tips: "For more flavour, prick {the egg} after peeling and fry until blistered before adding to the sauce."
es:
  title: Curry indio de huevos
  fry: "Dora {el onion} en {el oil} {time} a fuego medio-alto. Añade {el paste+turmeric+masala+cayenne}, luego {el tomato+salt}, y cocina {time2}, hasta que se separe el aceite."
  simmer: "Haz unos cortes superficiales en {el egg} y {egg=añádelo} a la salsa junto con {el water}. Cuece {time}, {egg=bañándolo} con la salsa de vez en cuando."
  tips: "Para darle más sabor al curry, pincha {el egg} después de {egg=pelarlo} y {egg=dóralo} en la sartén antes de {egg=añadirlo} a la salsa."
pt:
  title: "Anda curry (curry indiano de ovos)"
  aka: [curry de ovos, caril de ovos]
  fry: "Doure {o onion} {no oil} por {time}. Junte {o paste+turmeric+masala+cayenne}, depois {o tomato+salt}, e cozinhe por {time2}, até o óleo se separar."
  simmer: "Faça cortes rasos {no egg}, {egg=junte-o} à panela com {o water} e cozinhe por {time}, regando com o molho."
  tips: "Para mais sabor, fure {o egg} depois de descascar e doure na frigideira antes de juntar ao molho."
pt-PT:
  title: "Anda curry (caril indiano de ovos)"
  simmer: "Faça golpes superficiais {no egg}, {egg=junte-o} ao tacho com {o water} e cozinhe durante {time}, regando com o molho."
  tips: "Para dar mais sabor, pique com um garfo {o egg} já {egg=descascado} e {egg=aloure-o} na frigideira antes de {egg|o|a|os|as} juntar ao molho."
fr:
  title: Curry d'œufs à l'indienne
  fry: "Dorez {le onion} {time} dans {le oil} à feu assez vif. Ajoutez {le paste+turmeric+masala+cayenne}, puis {le tomato+salt}, et cuisez {time2}, jusqu'à ce que l'huile se sépare."
  simmer: "Incisez légèrement {le egg}, {egg=ajoutez-le} avec {le water} et laissez mijoter {time} en {egg|le|la|les|les} nappant de sauce."
  tips: "Pour plus de goût, piquez {le egg} et {egg=faites-le} dorer à la poêle avant de finir la cuisson dans la sauce."
de:
  title: Indisches Eiercurry
  aka: [Eiercurry]
  fry: "{Den onion} {im oil} bei kräftiger Hitze {time} bräunen. {Den paste+turmeric+masala+cayenne}, dann {den tomato+salt} zugeben und {time2} einkochen, bis sich das Öl absetzt."
  simmer: "{Den egg} leicht einritzen, mit {dem water} zugeben und {time} in der Sauce köcheln lassen."
  tips: "Für mehr Aroma {den egg} nach dem Schälen einstechen und goldbraun anbraten, erst dann in die Sauce geben."
it:
  title: Curry di uova all'indiana
  fry: "Dorate {il onion} {nel oil} per {time} a fuoco vivace. Unite {il paste+turmeric+masala+cayenne}, poi {il tomato+salt}, e cuocete {time2}, finché l'olio affiora."
  simmer: "Incidete appena {il egg}, {egg=mettetelo} nel tegame con {il water} e fate sobbollire per {time}, {egg=irrorandolo} con il sugo."
  tips: "Per un sapore più intenso, dopo aver tolto il guscio bucherellate {il egg} e {egg=doratelo} in padella prima di {egg=unirlo} al sugo."
