home: [ES, MX]
family: saute
serves: 4
prep: 7
aka: [champiñones al ajillo]
items:
  mushroom: 500 g, core, quartered
  garlic: 5 clove, core, sliced-thin
  chilli: chilli-flakes 0.5 tsp, optional
  wine: white-wine or sherry 60 ml, optional
  parsley: 2 tbsp, minor, chopped
  oil: olive-oil 4 tbsp
  salt: 0.5 tsp
steps: { fry: 2, brown: 8, finish: 2 }
en:
  title: Spanish garlic mushrooms
  aka: [garlic mushrooms]
  fry: "Fry {the garlic} gently in {the oil} for {time}, until pale gold, then remove from the pan and set aside."
  brown: "Fry {the mushroom} over a high heat for {time}, until the juices have evaporated and the edges are brown."
  finish: "Add {the garlic+chilli+wine+salt}, toss for {time} and scatter with {the parsley}."
  tips: "Add salt only at the end, or the mushrooms will stew."
es:
  title: "{mushroom} al ajillo"
  fry: "Dora ligeramente {el garlic} {time} en {el oil} y {garlic=resérvalo}."
  brown: "Saltea {el mushroom} {time} a fuego fuerte, hasta que se evapore el agua y {mushroom=tome/tomen} color."
  finish: "Añade {el garlic+chilli+wine+salt}, saltea {time} y espolvorea con {el parsley}."
  tips: "Añade la sal al final; si no, {el mushroom} {mushroom=soltará/soltarán} mucha agua y no se {mushroom=dorará/dorarán}."
pt:
  title: Cogumelos al ajillo
  aka: [cogumelos ao alho]
  fry: "Doure de leve {o garlic} {no oil} por {time} e reserve."
  brown: "Na mesma frigideira, salteie {o mushroom} em fogo alto por {time}, até {mushroom=perder/perderem} a água e {mushroom=dourar/dourarem}."
  finish: "Junte {o garlic+chilli+wine+salt}, mexa por {time} e polvilhe com {o parsley}."
  tips: "Ponha o sal só no fim, senão {o mushroom} {mushroom=solta/soltam} muita água e não {mushroom=doura/douram}."
fr:
  title: Champignons à l'ail à l'espagnole
  fry: "Faites blondir {le garlic} {time} dans {le oil}, puis {garlic=retirez-le} de la poêle et {garlic=réservez-le}."
  brown: "Faites sauter {le mushroom} {time} à feu vif, jusqu'à ce que leur eau se soit évaporée et {mushroom=qu'il soit} bien {mushroom=doré}."
  finish: "Ajoutez {le garlic+chilli+wine+salt}, remuez {time} et parsemez {de parsley}."
  tips: "Ne salez qu'à la fin, sinon les champignons cuisent dans leur eau."
de:
  title: Spanische Knoblauchchampignons
  aka: [Knoblauchchampignons]
  fry: "{Den garlic} {im oil} in {time} hellgelb braten und herausnehmen."
  brown: "{Den mushroom} bei starker Hitze {time} braten, bis der Saft verdampft ist und die Pilze bräunen."
  finish: "{Den garlic+chilli+wine+salt} zugeben, {time} schwenken und mit {dem parsley} bestreuen."
  tips: "Erst am Ende salzen, sonst ziehen die Pilze Wasser."
it:
  title: Funghi all'aglio alla spagnola
  fry: "Fate imbiondire {il garlic} {nel oil} per {time}, poi {garlic=toglietelo} e {garlic=tenetelo} da parte."
  brown: "Saltate {il mushroom} a fuoco vivo per {time}, finché {mushroom=è ben dorato} e l'acqua è evaporata."
  finish: "Unite {il garlic+chilli+wine+salt}, saltate {time} e cospargete con {il parsley}."
  tips: "Salate solo alla fine, o i funghi si lessano nella loro acqua."
