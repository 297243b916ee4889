home: [BR]
family: stew
serves: 4
prep: 15
aka: [frango com quiabo]
items:
  chicken: chicken-pieces 1 kg, core
  okra: 400 g, core, sliced-thick
  onion: 1, chopped
  garlic: 4 clove, minor, crushed
  annatto: paprika or ground-annatto or turmeric 2 tsp, minor
  parsley: 2 tbsp, optional, chopped
  oil: 4 tbsp
  water: 500 ml, hot
  salt: 1.5 tsp
steps: { pods: 10, brown: 12, simmer: 4 + 25, finish: 6 }
en:
  title: Frango com quiabo
  aka: [Brazilian chicken with okra, chicken and okra stew]
  pods: "Fry {the okra} in half of {the oil} over a medium-high heat for {time}, stirring only occasionally, until browned and no longer sticky. Set aside."
  brown: "Season {the chicken} with {the salt} and brown well in the rest of {the oil} for {time}."
  simmer: "Add {the onion+garlic+annatto} and fry for {time}. Add {the water}, cover and simmer for {time2}, until the meat is tender and cooked through."
  finish: "Add {the okra} and simmer uncovered for {time}, without stirring.[ Scatter with {the parsley}.]"
  tips: "Dry the pods completely before slicing: water is what makes them slimy."
  serve: "With soft {polenta} or {rice}."
es:
  title: "Pollo con {okra.sg} a la mineira"
  aka: [pollo con okra, pollo con quimbombó]
  pods: "Fríe {el okra} en la mitad {del oil} {time} a fuego medio-alto, sin remover mucho, hasta que {okra=deje/dejen} de soltar baba. {okra=Resérvalo}."
  brown: "Sazona {el chicken} con {el salt} y {chicken=dóralo} bien {time} en el resto {del oil}."
  simmer: "Sofríe {el onion+garlic+annatto} {time}. Añade {el water}, tapa y cuece {time2}, hasta que la carne esté tierna y bien hecha."
  finish: "Incorpora {el okra} y cuece {time} sin tapar ni remover.[ Termina con {el parsley}.]"
  tips: "Seca muy bien {el okra} antes de {okra=cortarlo}: con la humedad {okra=suelta/sueltan} más baba."
  serve: "Con {polenta} o {rice}."
pt:
  title: Frango com quiabo
  aka: [frango com quiabo mineiro, galinha com quiabo]
  pods: "Frite {o okra} em metade {do oil}, em fogo médio-alto, por {time}, mexendo pouco, até {okra=dourar/dourarem} e {okra=perder/perderem} a baba. Reserve."
  brown: "Tempere {o chicken} com {o salt} e doure bem no resto {do oil} por {time}."
  simmer: "Junte {o onion+garlic+annatto} e refogue por {time}. Acrescente {o water}, tampe e cozinhe por {time2}, até a carne ficar macia e bem cozida."
  finish: "Junte de novo {o okra} e cozinhe sem tampa por {time}, sem mexer.[ Finalize com {o parsley}.]"
  tips: "Seque muito bem {o okra} antes de cortar: é a água que faz soltar a baba."
  serve: "Com angu ou {rice}."
pt-PT:
  title: "Frango com quiabos"
  brown: "Tempere {o chicken} com {o salt} e {chicken=aloure-o} bem no resto {do oil} durante {time}."
  tips: "Seque muito bem {o okra} antes de {okra|o|a|os|as} cortar: é a água que faz soltar a baba."
fr:
  title: "Poulet aux {okra.pl} à la brésilienne"
  aka: [poulet aux gombos]
  pods: "Faites dorer {le okra} {time} dans la moitié {du oil} à feu assez vif, en remuant peu, jusqu'à ce que les filaments visqueux aient disparu. Réservez."
  brown: "Assaisonnez {le chicken} avec {le salt} et {chicken=faites-le} bien dorer {time} dans le reste {du oil}."
  simmer: "Ajoutez {le onion+garlic+annatto} et faites revenir {time}. Versez {le water}, couvrez et laissez mijoter {time2}, jusqu'à ce que la viande soit cuite à cœur."
  finish: "Remettez {le okra} et laissez frémir {time} à découvert, sans remuer.[ Parsemez {de parsley}.]"
  tips: "Séchez bien les légumes avant de les couper : l'eau les rend gluants."
  serve: "Avec {du polenta} ou {du rice}."
de:
  title: Frango com quiabo
  aka: [Hähnchen mit Okra]
  pods: "{Den okra} in der Hälfte {vom oil} bei kräftiger Hitze {time} braten, bis {okra=er} keine Fäden mehr {okra=zieht/ziehen}. Herausnehmen."
  brown: "{Den chicken} mit {dem salt} würzen und im Rest {vom oil} {time} kräftig anbraten."
  simmer: "{Den onion+garlic+annatto} {time} mitbraten. {Den water} angießen und zugedeckt {time2} schmoren, bis das Fleisch durchgegart ist."
  finish: "{Den okra} zugeben und offen {time} köcheln lassen, ohne zu rühren.[ Mit {dem parsley} bestreuen.]"
  tips: "Die Schoten vor dem Schneiden gründlich abtrocknen, Wasser macht sie schleimig."
  serve: "Mit {polenta} oder {rice}."
it:
  title: Frango com quiabo
  aka: [pollo con okra, pollo con gombo]
  pods: "Rosolate {il okra} in metà {del oil} per {time} a fuoco medio-alto, mescolando poco, finché la mucillagine scompare. {okra=Tenetelo} da parte."
  brown: "Condite {il chicken} con {il salt} e {chicken=rosolatelo} bene nel resto {del oil} per {time}."
  simmer: "Soffriggete {il onion+garlic+annatto} per {time}. Versate {il water}, coprite e cuocete per {time2}, finché la carne è tenera e ben cotta."
  finish: "Unite {il okra} e cuocete per {time} senza coperchio e senza mescolare.[ Completate con {il parsley}.]"
  tips: "Asciugate bene i baccelli prima di tagliarli: è l'acqua a renderli viscidi."
  serve: "Con polenta morbida o {rice}."
