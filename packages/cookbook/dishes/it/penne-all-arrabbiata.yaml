home: [IT, GB, DE, FR, AT, CH]
family: pasta
classic: true
serves: 4
prep: 5
aka: [arrabbiata, arrabiata, penne arrabbiata, penne arrabiata, pasta arrabbiata]
items:
  pasta: penne or short-pasta 360 g, core
  tomato: canned-tomato 600 g, core
  chilli: chilli-flakes or cayenne 1 tsp
  garlic: 3 clove, minor, sliced-thin
  oil: olive-oil 4 tbsp
  salt: 0.5 tsp
  parsley: 4 sprig, optional, chopped
  cheese: pecorino 40 g, optional, grated
steps: { sizzle: 2, sauce: 15, boil-pasta: "15, of pasta, during", toss: 2 }
en:
  title: "Penne all'arrabbiata"
  aka: [spicy tomato pasta]
  sizzle: "Sizzle {the garlic+chilli} in {the oil} over a medium-low heat for {time}, until barely golden."
  sauce: "Add {the tomato+salt} and crush with a fork. Simmer briskly for {time}, until the oil separates from the sauce."
  toss: "Toss {the pasta} in the sauce over the heat with a splash of cooking water.[ Finish with {the parsley+cheese}.]"
  tips: "The sauce gets hotter as it cooks, so taste before adding more spice."
es:
  title: "Pasta a la arrabbiata"
  aka: [macarrones a la arrabiata, salsa arrabiata]
  sizzle: "Sofríe {el garlic+chilli} en {el oil} {time} a fuego medio-bajo, sin que lleguen a tostarse."
  sauce: "Añade {el tomato}, {tomato=aplástalo} con un tenedor y sazona con {el salt}. Cuece {time} a fuego medio, hasta que el aceite se separe de la salsa."
  toss: "Saltea {el pasta} en la salsa con un poco del agua de cocción.[ Termina con {el parsley+cheese}.]"
  tips: "La salsa pica más a medida que se reduce: prueba antes de añadir más picante."
pt:
  title: "Penne à arrabbiata"
  aka: [macarrão arrabiata, molho arrabiata]
  sizzle: "Refogue {o garlic+chilli} {no oil} por {time}, em fogo médio-baixo, sem deixar escurecer."
  sauce: "Junte {o tomato+salt} e esmague com um garfo. Cozinhe em fogo médio por {time}, até o azeite se separar do molho."
  toss: "Salteie {o pasta} no molho com um pouco da água do cozimento.[ Finalize com {o parsley+cheese}.]"
  tips: "O molho fica mais picante à medida que apura; prove antes de acrescentar mais {chilli}."
pt-PT:
  title: "Penne all'arrabbiata"
fr:
  title: "Penne all'arrabbiata"
  aka: [pâtes à l'arrabiata, sauce arrabiata]
  sizzle: "Faites blondir {le garlic+chilli} dans {le oil} {time} à feu moyen-doux."
  sauce: "Ajoutez {le tomato+salt}, puis écrasez le tout à la fourchette. Laissez réduire {time} à feu moyen, jusqu'à ce que l'huile remonte à la surface."
  toss: "Faites sauter {le pasta} dans la sauce avec un peu d'eau de cuisson.[ Terminez avec {le parsley+cheese}.]"
  tips: "La sauce se corse en réduisant : goûtez avant de la relever davantage."
de:
  title: "Penne all'arrabbiata"
  sizzle: "{Den garlic+chilli} {im oil} bei mäßiger Hitze {time} hell anbraten."
  sauce: "{Den tomato} zugeben, zerdrücken und mit {dem salt} würzen. Bei mittlerer Hitze {time} einkochen, bis sich das Öl absetzt."
  toss: "{Den pasta} mit etwas Kochwasser in der heißen Sauce schwenken.[ Mit {dem parsley+cheese} bestreuen.]"
  tips: "Die Sauce wird beim Einkochen schärfer, also erst am Ende nachwürzen."
it:
  title: "Penne all'arrabbiata"
  aka: [pasta all'arrabbiata]
  sizzle: "Fate imbiondire {il garlic+chilli} {nel oil} per {time} a fuoco medio-basso."
  sauce: "Unite {il tomato+salt} e schiacciate con la forchetta. Cuocete per {time} a fuoco vivace, finché l'olio affiora."
  toss: "Saltate {il pasta} nel sugo con poca acqua di cottura.[ Completate con {il parsley+cheese}.]"
  tips: "Il sugo diventa più piccante cuocendo: assaggiatelo prima di aggiungere altro {chilli}."
