home: [DE, AT, CH, NL]
family: vegetables
serves: 4
difficulty: medium
prep: 12
aka: [Spargel mit Sauce hollandaise, Spargel mit Hollandaise]
items:
  asparagus: white-asparagus 1.5 kg, core, peeled, keep
  butter: 200 g, core, keep, melted
  yolk: egg-yolk 3, core
  wine: white-wine or water 3 tbsp
  lemon: lemon-juice 1 tbsp, minor
  sugar: 1 tsp, minor
  salt: 1 tsp
steps: { cook: 12-15, whisk: "4, during", mount: 3 }
en:
  title: White asparagus with hollandaise
  cook: "Trim the woody ends from {the asparagus}. Simmer in water with {the sugar} and most of {the salt} for {time}, until a knife slides in."
  whisk: "Meanwhile, whisk {the yolk+wine} in a bowl over barely simmering water for {time}, until thick and foamy."
  mount: "Off the heat, whisk in {the butter}, first drop by drop, then in a thin stream. Season with {the lemon} and the remaining salt, and spoon over the drained spears."
  tips: "If the sauce splits, whisk in a spoonful of ice-cold water."
es:
  title: Espárragos blancos con salsa holandesa
  cook: "Corta la base dura {del asparagus}. {asparagus=Cuécelo} {time} en agua con {el sugar} y la mayor parte {del salt}, hasta que un cuchillo entre con facilidad."
  whisk: "Mientras tanto, bate {el yolk+wine} al baño maría {time}, hasta obtener una crema espesa y espumosa."
  mount: "Fuera del fuego, añade {el butter} en hilo fino sin dejar de batir. Sazona con {el lemon} y la sal restante. Escurre {el asparagus} y {asparagus=cúbrelo} con la salsa."
  tips: "Si la salsa se corta, bátela con una cucharada de agua muy fría."
pt:
  title: "{Asparagus.pl} com molho holandês"
  cook: "Corte a base dura {do asparagus}. Cozinhe por {time} em água com {o sugar} e a maior parte {do salt}, até uma faca entrar com facilidade."
  whisk: "Enquanto isso, bata {o yolk+wine} em banho-maria por {time}, até formar uma espuma espessa."
  mount: "Fora do fogo, junte {o butter} em fio, batendo sempre. Tempere com {o lemon} e o sal restante. Escorra {o asparagus} e cubra com o molho."
  tips: "Se o molho talhar, junte uma colherada de água bem fria e volte a bater."
pt-PT:
  cook: "Corte a base dura {do asparagus}. {asparagus=Coza-o} durante {time} em água com {o sugar} e a maior parte {do salt}, até uma faca entrar com facilidade."
  mount: "Fora do lume, junte {o butter} em fio, batendo sempre. Tempere com {o lemon} e o sal restante. Escorra {o asparagus} e {asparagus=cubra-o} com o molho."
fr:
  title: Asperges blanches sauce hollandaise
  cook: "Coupez le talon {du asparagus}. Faites-les cuire {time} à l'eau frémissante avec {le sugar} et presque tout {le salt}, jusqu'à ce que la pointe d'un couteau s'y enfonce sans résistance."
  whisk: "Pendant ce temps, fouettez {le yolk+wine} {time} au bain-marie, jusqu'à obtenir une mousse épaisse."
  mount: "Hors du feu, incorporez {le butter} en mince filet. Relevez avec {le lemon} et le reste du sel. Égouttez {le asparagus} et nappez-les de sauce."
  tips: "Si la sauce tranche, fouettez-la avec une cuillerée d'eau très froide."
de:
  title: Spargel mit Sauce hollandaise
  aka: [weißer Spargel mit Hollandaise, Spargel kochen]
  cook: "Die holzigen Enden {vom asparagus} abschneiden. Die Stangen in Wasser mit {dem sugar} und dem Großteil {vom salt} {time} sieden lassen, bis ein Messer leicht hineingleitet."
  whisk: "Inzwischen {den yolk} mit {dem wine} über dem heißen Wasserbad {time} dickschaumig schlagen."
  mount: "Vom Wasserbad nehmen und {den butter} erst tropfenweise, dann in dünnem Strahl unterschlagen. Die Sauce mit {lemon} und dem übrigen Salz würzen und über die abgetropften Stangen geben."
  tips: "Gerinnt die Sauce, einen Löffel eiskaltes Wasser unterschlagen."
it:
  title: Asparagi bianchi con salsa olandese
  cook: "Eliminate la base dura {del asparagus}. {asparagus=Lessatelo} per {time} in acqua con {il sugar} e gran parte {del salt}, finché una lama entra facilmente."
  whisk: "Intanto montate {il yolk+wine} a bagnomaria per {time}, fino a ottenere una spuma densa."
  mount: "Fuori dal fuoco incorporate {il butter} a filo. Condite con {il lemon} e il sale rimasto. Scolate {il asparagus} e {asparagus=copritelo} di salsa."
  tips: "Se la salsa impazzisce, sbattetela con un cucchiaio di acqua freddissima."
