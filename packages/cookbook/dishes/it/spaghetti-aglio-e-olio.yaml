home: [IT, BR, DE, US, AT, CH]
family: pasta
classic: true
serves: 4
prep: 5
aka: [aglio e olio, aglio olio, spaghetti aglio olio, aglio olio e peperoncino, pasta aglio e olio]
items:
  pasta: spaghetti or long-pasta 360 g, core
  garlic: 5 clove, core, sliced-thin
  oil: olive-oil 80 ml
  chilli: chilli-flakes 1 tsp, optional
  parsley: 4 sprig, optional, chopped-fine
steps: { boil-pasta: "15, of pasta", infuse: "5, during", toss: 2 }
en:
  title: "Spaghetti aglio e olio"
  aka: [garlic and oil pasta, garlic spaghetti]
  infuse: "Meanwhile, put {the oil+garlic+chilli} in a cold frying pan. Cook over a low heat for {time}, until pale gold, then take off the heat."
  toss: "Add {the pasta} and half of the saved water. Toss over a high heat for {time}, until the sauce turns creamy[, and finish with {the parsley}]."
  tips: "Take the pan off the heat before {the garlic} browns, or the whole dish will be bitter."
es:
  title: "{pasta} aglio e olio"
  aka: [espaguetis al ajillo, pasta al ajillo, pasta con ajo y aceite, fideos al ajo]
  infuse: "Mientras, pon {el oil+garlic+chilli} en una sartén fría. Cocina {time} a fuego suave, hasta que el sofrito empiece a tomar color, y aparta la sartén del fuego."
  toss: "Añade {el pasta} y la mitad del agua reservada. Saltea {time} a fuego fuerte, hasta que la salsa ligue[, y termina con {el parsley}]."
  tips: "No dejes que {el garlic} se tueste, porque amarga."
pt:
  title: "{pasta} aglio e olio"
  aka: [macarrão alho e óleo, macarrão ao alho e óleo, esparguete com alho e azeite]
  infuse: "Enquanto isso, ponha {o oil+garlic+chilli} em uma frigideira fria. Aqueça em fogo baixo por {time}, até {o garlic} começar a dourar, e tire do fogo."
  toss: "Junte {o pasta} e metade da água reservada. Salteie em fogo alto por {time}, até o molho ficar cremoso[, e finalize com {o parsley}]."
  tips: "Não deixe {o garlic} escurecer, senão o molho fica amargo."
fr:
  title: "Spaghettis aglio e olio"
  aka: [pâtes à l'ail, spaghettis à l'ail et à l'huile]
  infuse: "Pendant ce temps, mettez {le oil+garlic+chilli} dans une poêle froide. Laissez blondir {time} à feu doux, puis retirez du feu."
  toss: "Ajoutez {le pasta} et la moitié de l'eau réservée. Faites sauter {time} à feu vif, jusqu'à ce que la sauce soit liée[, et parsemez {de parsley}]."
  tips: "Ne laissez pas brunir {le garlic} : tout le plat serait amer."
de:
  title: "Spaghetti aglio e olio"
  aka: [Knoblauchspaghetti, Spaghetti mit Knoblauch und Öl]
  infuse: "Inzwischen {den oil+garlic+chilli} in eine kalte Pfanne geben. {Den garlic} bei kleiner Hitze in {time} goldgelb werden lassen, dann die Pfanne vom Herd ziehen."
  toss: "{Den pasta} und die Hälfte des aufgefangenen Kochwassers zugeben. Bei starker Hitze {time} schwenken, bis die Sauce cremig wird.[ Mit {dem parsley} bestreuen.]"
  tips: "{Den garlic} nicht braun werden lassen, sonst schmeckt alles bitter."
it:
  title: "Spaghetti aglio[{?chilli}, olio e peperoncino// e olio]"
  aka: [ajo e ojo]
  infuse: "Intanto mettete {il oil+garlic+chilli} in una padella fredda. Fate imbiondire per {time} a fuoco dolce e spegnete."
  toss: "Unite {il pasta} e metà dell'acqua tenuta da parte. Saltate per {time} a fuoco vivo, finché si forma una cremina[, e completate con {il parsley}]."
  tips: "Non fate scurire {il garlic}, o il piatto saprà di amaro."
