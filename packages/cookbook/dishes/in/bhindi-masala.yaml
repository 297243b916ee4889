home: [IN, PK]
family: curry
serves: 4
prep: 8
aka: [bhindi masala, bhindi, bhindi bhaji]
items:
  okra: 500 g, core, patted-dry, chunks
  onion: 2, sliced
  tomato: 2, chopped
  paste: ginger-garlic-paste 2 tsp, minor
  coriander: ground-coriander 2 tsp, minor
  turmeric: 0.5 tsp, minor
  masala: garam-masala 1 tsp, optional
  cayenne: 0.5 tsp, optional
  oil: 4 tbsp
  salt: 1 tsp
steps: { sear: 8, fry: 5 + 4, finish: 4 }
en:
  title: Bhindi masala
  aka: [okra curry]
  sear: "Fry {the okra} in half of {the oil} over a medium-high heat for {time}, until browned and no longer sticky. Lift out."
  fry: "Brown {the onion} in the remaining oil for {time}. Add {the paste+coriander+turmeric+cayenne}, then {the tomato}, and cook for {time2}."
  finish: "Add {the okra+masala+salt} and toss, uncovered, for {time}, until tender."
  tips: "Dry the pods completely before cutting, and never add water or cover the pan: moisture makes them slimy."
es:
  title: Bhindi masala
  sear: "Saltea {el okra} {time} en la mitad {del oil} a fuego medio-alto, hasta que {okra=pierda/pierdan} la viscosidad, y {okra=resérvalo}."
  fry: "Dora {el onion} {time} en el resto del aceite. Añade {el paste+coriander+turmeric+cayenne}, luego {el tomato}, y cocina {time2}."
  finish: "Incorpora {el okra+masala+salt} y saltea {time} sin tapar, hasta que todo esté tierno."
  tips: "Seca del todo las vainas antes de cortarlas y no añadas agua ni tapes: la humedad las vuelve babosas."
pt:
  title: Bhindi masala
  sear: "Frite {o okra} em metade {do oil}, em fogo alto, por {time}, até {okra=dourar/dourarem} e {okra=perder/perderem} a baba. Reserve."
  fry: "Doure {o onion} no restante do óleo por {time}. Junte {o paste+coriander+turmeric+cayenne}, depois {o tomato}, e cozinhe por {time2}."
  finish: "Acrescente {o okra+masala+salt} e salteie sem tampa por {time}, até tudo ficar macio."
  tips: "Seque muito bem {o okra} antes de cortar, não junte água e não tampe a panela: é o contato com a água que faz soltar a baba."
pt-PT:
  tips: "Seque muito bem {o okra} antes de {okra|o|a|os|as} cortar, não junte água e não tape a frigideira: é o contacto com a água que faz soltar a baba."
fr:
  title: Bhindi masala
  sear: "Saisissez {le okra} {time} dans la moitié {du oil} à feu assez vif, jusqu'à ce qu'il ne reste plus de filaments. Réservez."
  fry: "Dorez {le onion} {time} dans le reste d'huile. Ajoutez {le paste+coriander+turmeric+cayenne}, puis {le tomato}, et cuisez {time2}."
  finish: "Ajoutez {le okra+masala+salt} et faites sauter {time} à découvert, jusqu'à ce que les légumes soient tendres."
  tips: "Séchez parfaitement {le okra} avant de {okra|le|la|les|les} couper et faites cuire sans eau ni couvercle : l'humidité rend ce légume gluant."
de:
  title: Bhindi Masala
  sear: "{Den okra} in der Hälfte {vom oil} bei kräftiger Hitze {time} braten, bis {okra=er} keine Fäden mehr {okra=zieht/ziehen}. Herausnehmen."
  fry: "{Den onion} im übrigen Öl {time} bräunen. {Den paste+coriander+turmeric+cayenne}, dann {den tomato} zugeben und {time2} schmoren."
  finish: "{Den okra+masala+salt} zugeben und offen {time} unter Schwenken fertig garen."
  tips: "Die Schoten vor dem Schneiden gründlich trocken tupfen und ohne Wasser in der offenen Pfanne garen, denn Feuchtigkeit macht sie schleimig."
it:
  title: Bhindi masala
  sear: "Rosolate {il okra} in metà {del oil} per {time} a fuoco vivace, finché {okra=smette/smettono} di rilasciare filamenti, poi {okra=tenetelo} da parte."
  fry: "Dorate {il onion} nell'olio rimasto per {time}. Unite {il paste+coriander+turmeric+cayenne}, poi {il tomato}, e cuocete {time2}."
  finish: "Aggiungete {il okra+masala+salt} e saltate {time} senza coperchio, finché tutto è tenero."
  tips: "Asciugate bene i baccelli prima di tagliarli e cuocete senza acqua né coperchio: l'umidità li rende viscidi."
