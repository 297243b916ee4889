home: [IT, DE, CH, AT, BR, AR, US, FR]
family: pasta
classic: true
serves: 4
prep: 3
aka: [pasta al pomodoro, spaghetti pomodoro, pomodoro, spaghetti napoli]
items:
  pasta: spaghetti or pasta 360 g, core
  tomato: canned-tomato or passata 800 g, core
  garlic: 2 clove, minor, bruised
  oil: olive-oil 4 tbsp
  salt: 0.75 tsp
  basil: 10 leaf, optional
  cheese: parmesan 40 g, optional, grated
steps: { infuse: 2, sauce: 22, boil-pasta: "15, of pasta, during", toss: 2 }
en:
  title: "Spaghetti al pomodoro"
  aka: [spaghetti with tomato sauce, pasta with tomato sauce, spaghetti marinara, pasta napoletana]
  infuse: "Warm {the garlic} in {the oil} over a medium-low heat for {time}, until lightly golden."
  sauce: "Add {the tomato+salt}, crushing any large pieces. Simmer half covered for {time}, until thick and sweet, then remove {the garlic}."
  toss: "Toss {the pasta} in the sauce over the heat with a splash of cooking water.[ Finish with {the basil+cheese}.]"
  tips: "If the sauce tastes sharp, cook it a little longer and add a last spoonful of oil."
es:
  title: "{pasta} al pomodoro"
  aka: [espaguetis con tomate, pasta con salsa de tomate, espaguetis a la napolitana, fideos con fileto]
  infuse: "Calienta {el garlic} en {el oil} {time} a fuego medio-bajo, hasta que tome algo de color."
  sauce: "Añade {el tomato+salt} y aplasta los trozos grandes. Cuece {time} a fuego suave y a medio tapar, hasta que la salsa espese, y retira {el garlic}."
  toss: "Saltea {el pasta} en la salsa con un poco del agua de cocción.[ Termina con {el basil+cheese}.]"
  tips: "Si la salsa queda ácida, cuécela un poco más y añade un último chorrito de aceite."
pt:
  title: "{pasta} ao pomodoro"
  aka: [macarrão ao sugo, espaguete ao sugo, macarrão com molho de tomate, massa com molho de tomate]
  infuse: "Aqueça {o garlic} {no oil} por {time}, em fogo médio-baixo, até dourar de leve."
  sauce: "Junte {o tomato+salt} e esmague os pedaços maiores. Cozinhe em fogo baixo por {time}, com a tampa entreaberta, até encorpar, e retire {o garlic}."
  toss: "Salteie {o pasta} no molho com um pouco da água do cozimento.[ Finalize com {o basil+cheese}.]"
  tips: "Se o molho estiver ácido, deixe apurar mais e junte um fio de azeite."
pt-PT:
  title: "{pasta} com molho de tomate"
  tips: "Se o molho estiver ácido, deixe-o apurar mais e junte um fio de azeite."
fr:
  title: "Spaghettis al pomodoro"
  aka: [pâtes à la sauce tomate, spaghettis à la napolitaine, spaghettis sauce tomate]
  infuse: "Faites blondir {le garlic} dans {le oil} {time} à feu moyen-doux."
  sauce: "Ajoutez {le tomato+salt} en écrasant les gros morceaux. Laissez épaissir {time} à feu doux et à demi couvert, puis retirez {le garlic}."
  toss: "Faites sauter {le pasta} dans la sauce avec un peu d'eau de cuisson.[ Terminez avec {le basil+cheese}.]"
  tips: "Si la sauce est acide, prolongez un peu la cuisson et ajoutez un filet d'huile."
de:
  title: "Spaghetti al pomodoro"
  aka: [Spaghetti mit Tomatensauce, Nudeln mit Tomatensoße]
  infuse: "{Den garlic} {im oil} bei mäßiger Hitze in {time} leicht golden werden lassen."
  sauce: "{Den tomato+salt} zugeben, große Stücke zerdrücken. Halb zugedeckt {time} dicklich einkochen, dann {den garlic} entfernen."
  toss: "{Den pasta} mit etwas Kochwasser in der heißen Sauce schwenken.[ Mit {dem basil+cheese} servieren.]"
  tips: "Schmeckt die Sauce sauer, etwas länger kochen und noch einen Löffel Öl zugeben."
it:
  title: "Spaghetti al pomodoro"
  aka: [pasta al sugo, spaghetti pomodoro e basilico, pasta con la pummarola]
  infuse: "Fate dorare appena {il garlic} {nel oil} per {time} a fuoco medio-basso."
  sauce: "Unite {il tomato+salt}, schiacciando i pezzi più grossi. Fate sobbollire per {time} con il coperchio socchiuso, finché il sugo è denso, poi eliminate {il garlic}."
  toss: "Saltate {il pasta} nel sugo con poca acqua di cottura.[ Completate con {il basil+cheese}.]"
  tips: "Se il sugo è acidulo, cuocetelo ancora un po' e aggiungete un filo d'olio a crudo."
