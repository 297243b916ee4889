home: [US, CA]
family: sandwich
serves: 4
prep: 6
aka: [sloppy joes, sloppy joe]
items:
  meat: ground-beef or ground-meat 500 g, core
  oil: 1 tbsp
  onion: 1, chopped-fine
  peppers: green-pepper 0.5, optional, diced-small
  ketchup: 180 g, core
  sugar: brown-sugar or sugar 2 tsp, minor
  mustard: 2 tsp, minor
  worcester: worcestershire-sauce 2 tsp, optional
  water: 120 ml
  salt: 0.5 tsp
  bun: burger-bun or bread-roll 4, core, halved
steps: { brown: 8, simmer: 12, fill: 3 }
en:
  title: Sloppy joes
  brown: "Fry {the meat+onion+peppers} in {the oil} over a medium-high heat for {time}, stirring often."
  simmer: "Stir in {the ketchup+sugar+mustard+worcester+water+salt} and simmer for {time}, until the mixture is cooked through and thick enough to mound on a spoon."
  fill: "Toast {the bun} and heap the filling inside."
  tips: "The filling freezes well, so make extra."
es:
  title: Sloppy joes
  brown: "Sofríe {el meat+onion+peppers} en {el oil} {time} a fuego medio-alto, removiendo a menudo."
  simmer: "Añade {el ketchup+sugar+mustard+worcester+water+salt} y cuece {time}, hasta que la carne esté bien cocida y la salsa haya espesado."
  fill: "Tuesta {el bun} y {bun=rellénalo} generosamente con la mezcla."
  tips: "El relleno se congela bien, así que vale la pena preparar más cantidad."
pt:
  title: Sloppy joes
  aka: [sanduíche de carne moída]
  brown: "Refogue {o meat+onion+peppers} {no oil} por {time}, em fogo alto, mexendo sempre."
  simmer: "Junte {o ketchup+sugar+mustard+worcester+water+salt} e deixe apurar por {time}, até a carne estar bem cozida e o molho engrossar."
  fill: "Toste {o bun} e recheie com fartura."
  tips: "O recheio pode ser congelado, então vale a pena fazer uma quantidade maior."
pt-PT:
  simmer: "Junte {o ketchup+sugar+mustard+worcester+water+salt} e deixe apurar durante {time}, até a carne estar bem cozinhada e o molho engrossar."
  fill: "Toste {o bun} e {bun=recheie-o} generosamente."
  tips: "O recheio pode ser congelado, por isso vale a pena fazer uma quantidade maior."
fr:
  title: Sloppy joes
  brown: "Faites revenir {le meat+onion+peppers} {time} dans {le oil} à feu assez vif, en remuant souvent."
  simmer: "Ajoutez {le ketchup+sugar+mustard+worcester+water+salt}, puis laissez mijoter {time}, jusqu'à ce que la viande soit bien cuite et la sauce épaisse."
  fill: "Faites griller {le bun} et {bun=garnissez-le} généreusement de cette préparation."
  tips: "La garniture se congèle bien : n'hésitez pas à en préparer davantage."
de:
  title: Sloppy Joes
  brown: "{Den meat+onion+peppers} {im oil} bei kräftiger Hitze {time} unter Rühren braten."
  simmer: "{Den ketchup+sugar+mustard+worcester+water+salt} einrühren und {time} köcheln lassen, bis das Fleisch durchgegart und die Sauce eingedickt ist."
  fill: "{Den bun} rösten und die Füllung großzügig darin verteilen."
  tips: "Die Füllung lässt sich gut einfrieren."
it:
  title: Sloppy joes
  brown: "Rosolate {il meat+onion+peppers} {nel oil} per {time} a fuoco medio-alto, mescolando spesso."
  simmer: "Unite {il ketchup+sugar+mustard+worcester+water+salt} e fate sobbollire per {time}, finché la carne è ben cotta e il sugo è denso."
  fill: "Tostate {il bun} per qualche istante e {bun=farcitelo} con abbondante ripieno."
  tips: "Il ripieno si congela bene: fatene di più."
variants:
  vegan:
    items: { meat: "cooked-lentil 480 g, core, drained" }
    en: { title: Lentil sloppy joes, brown: "Soften {the onion+peppers} in {the oil} over a medium heat for {time}, stirring often.", simmer: "Stir in {the meat+ketchup+sugar+mustard+worcester+water+salt} and simmer for {time}, until thick enough to mound on a spoon." }
    es: { title: Sloppy joes de lentejas, brown: "Sofríe {el onion+peppers} en {el oil} {time} a fuego medio, removiendo a menudo.", simmer: "Añade {el meat+ketchup+sugar+mustard+worcester+water+salt} y cuece {time}, hasta que la mezcla esté bien espesa." }
    pt: { title: Sloppy joes de lentilha, brown: "Refogue {o onion+peppers} {no oil} por {time}, em fogo médio, mexendo de vez em quando.", simmer: "Junte {o meat+ketchup+sugar+mustard+worcester+water+salt} e deixe apurar por {time}, até ficar bem espesso." }
    pt-PT:
      title: "Sloppy joes de lentilhas"
      simmer: "Junte {o meat+ketchup+sugar+mustard+worcester+water+salt} e deixe apurar durante {time}, até o recheio ficar bem espesso."
    fr: { title: Sloppy joes aux lentilles, brown: "Faites revenir {le onion+peppers} {time} dans {le oil} à feu moyen, en remuant souvent.", simmer: "Ajoutez {le meat+ketchup+sugar+mustard+worcester+water+salt} et laissez mijoter {time}, jusqu'à ce que le mélange soit bien épais." }
    de: { title: Sloppy Joes mit Linsen, brown: "{Den onion+peppers} {im oil} bei mittlerer Hitze {time} unter Rühren dünsten.", simmer: "{Den meat+ketchup+sugar+mustard+worcester+water+salt} einrühren und {time} köcheln lassen, bis die Masse dick ist." }
    it: { title: Sloppy joes di lenticchie, brown: "Fate appassire {il onion+peppers} {nel oil} per {time} a fuoco medio, mescolando spesso.", simmer: "Unite {il meat+ketchup+sugar+mustard+worcester+water+salt} e fate sobbollire per {time}, finché il composto è ben denso." }
