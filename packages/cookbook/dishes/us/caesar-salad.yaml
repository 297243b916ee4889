home: [US, MX, CA, GB, AU, FR, ES, BR, DE]
family: salad
classic: true
serves: 4
prep: 8
aka: [Caesar salad, Caesar]
items:
  romaine: or lettuce 500 g, core, torn
  bread: 120 g, cubed
  oil: olive-oil 3 tbsp
  anchovy: 4, optional
  garlic: 1 clove, minor, grated
  mayonnaise: 100 g
  lemon: lemon-juice 2 tbsp, minor
  mustard: dijon-mustard 1 tsp, optional
  parmesan: 60 g, core, grated
  pepper: to-taste
  chicken: cooked-chicken 300 g, optional, sliced
steps: { crisp: 6, dress: 4, toss: 2 }
en:
  title: Caesar salad
  aka: [chicken Caesar salad]
  crisp: "Fry {the bread} in {the oil} over a medium heat for {time}, tossing, until golden."
  dress: "Mash {the anchovy+garlic} to a paste and whisk with {the mayonnaise+lemon+mustard}, half of {the parmesan} and a splash of water."
  toss: "Toss the dressing with {the romaine}. Top with {the bread+chicken}, the remaining {parmesan} and plenty of {pepper}."
  tips: "Dry the leaves completely, or the dressing slides off."
es:
  title: Ensalada César
  aka: [ensalada César con pollo]
  crisp: "Dora {el bread} en {el oil} {time} a fuego medio, removiendo."
  dress: "Para el aliño, machaca {el anchovy+garlic} y bate esta pasta con {el mayonnaise+lemon+mustard}. Añade la mitad {del parmesan} y una cucharada de agua."
  toss: "Mezcla el aliño con {el romaine}. Reparte por encima {el bread+chicken}, y termina con el resto {del parmesan} y bastante {pepper}."
  tips: "Seca muy bien las hojas para que la salsa se adhiera."
pt:
  title: Salada Caesar
  aka: [salada César]
  crisp: "Doure {o bread} {no oil} em fogo médio por {time}, mexendo."
  dress: "Esmague {o anchovy+garlic} e misture com {o mayonnaise+lemon+mustard}. Junte metade {do parmesan} e uma colherada de água."
  toss: "Envolva {o romaine} no molho. Junte {o bread+chicken}. Finalize com o restante {do parmesan} e bastante {pepper}."
  tips: "Seque bem as folhas para o molho aderir."
pt-PT:
  title: "Salada César"
  dress: "Esmague {o anchovy+garlic} e misture {o mayonnaise+lemon+mustard}. Junte metade {do parmesan} e uma colherada de água."
fr:
  title: Salade César
  aka: [salade César au poulet]
  crisp: "Faites dorer {le bread} {time} dans {le oil}, à feu moyen, en remuant."
  dress: "Écrasez {le anchovy+garlic}, puis fouettez cette purée avec {le mayonnaise+lemon+mustard}. Incorporez la moitié {du parmesan} et une cuillerée d'eau."
  toss: "Mélangez la sauce avec {le romaine}. Ajoutez {le bread+chicken}, puis le reste {du parmesan} et beaucoup {de pepper}."
  tips: "Essorez parfaitement les feuilles pour que la sauce adhère."
de:
  title: Caesar Salad
  aka: [Caesar-Salat, Cäsarsalat]
  crisp: "{Den bread} {im oil} bei mittlerer Hitze {time} goldbraun rösten."
  dress: "{Den anchovy+garlic} fein zerdrücken und mit {dem mayonnaise+lemon+mustard}, der Hälfte {vom parmesan} und einem Löffel Wasser verrühren."
  toss: "Das Dressing mit {dem romaine} mischen. {Den bread+chicken}, den Rest {vom parmesan} und reichlich {pepper} darübergeben."
  tips: "Die Blätter gut trocken schleudern, sonst haftet das Dressing nicht."
it:
  title: Caesar salad
  aka: [insalata Caesar]
  crisp: "Dorate {il bread} {nel oil} a fuoco medio per {time}, mescolando."
  dress: "Per la salsa, pestate {il anchovy+garlic}, poi unite {il mayonnaise+lemon+mustard}. Aggiungete metà {del parmesan} e un cucchiaio d'acqua ed emulsionate."
  toss: "Condite {il romaine} con la salsa. Completate con {il bread+chicken}, poi aggiungete il resto {del parmesan} e una generosa macinata di {pepper}."
  tips: "Asciugate bene le foglie, altrimenti la salsa scivola via."
