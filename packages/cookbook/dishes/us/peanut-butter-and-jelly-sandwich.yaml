home: [US, CA]
family: sandwich
classic: true
serves: 2
prep: 1
aka: [PB&J, PBJ, peanut butter and jelly]
items:
  bread: sandwich-bread 4 slice, core
  spread: peanut-butter 4 tbsp, core
  jam: 3 tbsp, core
steps: { spread: 2, close: 1 }
en:
  title: Peanut butter and jelly sandwich
  spread: "Cover every slice of {the bread} with {the spread}, right to the edges; this keeps it from going soggy."
  close: "Spoon {the jam} over half of the slices, close with the others and cut diagonally."
es:
  title: "Sándwich de {peanut-butter} y {jam}"
  spread: "Unta todas las rebanadas {del bread} con {el spread} hasta los bordes; así no se empaparán con {el jam}."
  close: "Reparte {el jam} sobre la mitad de las rebanadas, cúbrelas con las demás y corta los sándwiches en diagonal."
pt:
  title: "Sanduíche de {peanut-butter} com {jam}"
  spread: "Passe {o spread} em todas as fatias {do bread}, até as bordas, para não encharcarem."
  close: "Espalhe {o jam} sobre metade delas, feche com as outras e corte na diagonal."
pt-PT:
  spread: "Barre todas as fatias {do bread} com {o spread}, até às bordas, para não ficarem ensopadas."
  close: "Espalhe {o jam} sobre metade delas, cubra com as outras e corte as sanduíches na diagonal."
fr:
  title: "Sandwich {au peanut-butter} et {au jam}"
  spread: "Tartinez toutes les tranches {de bread} avec {le spread}, jusqu'aux bords, pour que {le jam} ne les détrempe pas."
  close: "Étalez {le jam} sur la moitié des tranches, couvrez avec les autres et coupez les sandwichs en diagonale."
de:
  title: "Sandwich mit {peanut-butter} und {jam}"
  spread: "{Den bread} Scheibe für Scheibe bis zum Rand mit {dem spread} bestreichen, so weicht nichts durch."
  close: "{Den jam} auf der Hälfte der Scheiben verteilen, die übrigen Scheiben darauflegen und die Sandwiches diagonal durchschneiden."
it:
  title: "Sandwich con {peanut-butter} e {jam}"
  spread: "Spalmate {il spread} su tutte le fette di {bread}, fino ai bordi, così non si inzupperanno."
  close: "Distribuite {il jam} su metà delle fette, chiudete con le altre e tagliate in diagonale."
