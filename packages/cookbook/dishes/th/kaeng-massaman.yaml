home: [TH]
family: curry
serves: 4
prep: 12
aka: [massaman, massaman curry, kaeng matsaman]
items:
  beef: stewing-beef 700 g, core, cubed
  coconut: coconut-milk 600 ml, core
  paste: red-curry-paste 3 tbsp, core
  potato: 400 g, peeled-chunks
  onion: 1, wedges
  peanut: 50 g, optional, toasted
  cinnamon: cinnamon-stick 1, minor
  cardamom: cardamom-pod 5, optional
  cumin: 1 tsp, minor
  tamarind: tamarind-paste or lime-juice 1.5 tbsp, minor
  fish: fish-sauce 2 tbsp, minor
  sugar: palm-sugar or sugar 2 tbsp, minor
  water: 300 ml
steps: { fry: 6, braise: 90, simmer: 25, finish: 2 }
en:
  title: "Beef massaman curry"
  fry: "Boil a little of {the coconut} until thick. Add {the paste+cumin+cinnamon+cardamom} and fry over a medium heat until the oil separates."
  braise: "Add {the beef} and stir to coat in the paste. Pour in {the water} and the remaining {coconut} and simmer, partly covered, for {time}."
  simmer: "Add {the potato+onion+peanut+fish+sugar} and simmer for {time}, until everything is tender."
  finish: "Stir in {the tamarind} and taste the sauce: it should be rich, sweet and slightly sour."
  tips: "If you find a ready-made massaman paste, use it and leave out the dry spices."
  serve: "With {jasmine-rice}."
es:
  title: "Curry massaman"
  fry: "Calienta un cucharón de {coconut} en una olla y deja que se reduzca. Añade {el paste+cumin+cinnamon+cardamom} y sofríe a fuego medio hasta que se separe la grasa."
  braise: "Añade {el beef} y rehoga un momento. Agrega {el water} y el resto {del coconut} y cuece {time} a fuego suave, con la olla medio tapada."
  simmer: "Añade {el potato+onion+peanut+fish+sugar} y cuece {time}, hasta que todo esté tierno."
  finish: "Incorpora {el tamarind} y prueba la salsa: debe quedar cremosa, dulce y algo ácida."
  tips: "Si encuentras pasta massaman, úsala en lugar {del paste} y omite las especias secas."
  serve: "Con {jasmine-rice}."
pt:
  title: "Curry massaman"
  aka: [caril massaman]
  fry: "Ferva uma concha de {coconut} em uma panela até reduzir. Junte {o paste+cumin+cinnamon+cardamom} e frite em fogo médio até a gordura se separar."
  braise: "Junte {o beef} e misture bem. Acrescente {o water} e o resto {do coconut} e cozinhe em fogo baixo por {time}, com a panela semitampada."
  simmer: "Junte {o potato+onion+peanut+fish+sugar} e cozinhe por {time}, até tudo ficar macio."
  finish: "Misture {o tamarind} e prove: o molho deve ficar encorpado, doce e levemente ácido."
  tips: "Se encontrar pasta massaman pronta, use-a e dispense as especiarias."
  serve: "Com {jasmine-rice}."
pt-PT:
  title: "Caril massaman"
  fry: "Ferva uma concha de {coconut} num tacho até reduzir. Junte {o paste+cumin+cinnamon+cardamom} e frite em lume médio até a gordura se separar."
  braise: "Junte {o beef} e misture bem. Acrescente {o water} e o resto {do coconut} e cozinhe em lume brando durante {time}, com o tacho meio tapado."
fr:
  title: "Curry massaman"
  aka: [bœuf massaman]
  fry: "Faites réduire une louche {de coconut}. Ajoutez {le paste+cumin+cinnamon+cardamom} et faites revenir à feu moyen jusqu'à ce que le gras se sépare."
  braise: "Enrobez {le beef} de ce mélange, puis versez {le water} et le reste {du coconut}. Couvrez à demi et laissez mijoter {time}."
  simmer: "Ajoutez {le potato+onion+peanut+fish+sugar}, puis poursuivez la cuisson {time}, jusqu'à ce que tout soit tendre."
  finish: "Incorporez {le tamarind} et goûtez : la sauce doit être riche, douce et un peu acidulée."
  tips: "Si vous utilisez une pâte massaman toute prête, inutile d'ajouter les épices sèches."
  serve: "Avec {du jasmine-rice}."
de:
  title: "Massaman-Curry"
  fry: "Eine Kelle {coconut} einkochen. {Den paste+cumin+cinnamon+cardamom} darin bei mittlerer Hitze braten, bis sich das Fett absetzt."
  braise: "{Den beef} darin wenden, {den water} und den Rest {coconut} angießen und halb zugedeckt {time} schmoren."
  simmer: "{Den potato+onion+peanut+fish+sugar} zugeben und {time} köcheln, bis alles weich ist."
  finish: "Mit {dem tamarind} abschmecken: Die Sauce soll vollmundig, süß und leicht säuerlich sein."
  tips: "Wer fertige Massaman-Paste verwendet, kann die trockenen Gewürze weglassen."
  serve: "Mit {jasmine-rice}."
it:
  title: "Curry massaman"
  fry: "Fate ridurre un mestolo di {coconut}. Unite {il paste+cumin+cinnamon+cardamom} e soffriggete a fuoco medio finché il grasso si separa."
  braise: "Unite {il beef} e fate insaporire, poi versate {il water} e il resto {del coconut} e lasciate sobbollire per {time} con il coperchio socchiuso."
  simmer: "Aggiungete {il potato+onion+peanut+fish+sugar} e cuocete {time}, finché tutto è tenero."
  finish: "Unite {il tamarind} e assaggiate: il curry deve essere ricco, dolce e appena acidulo."
  tips: "Se trovate la pasta massaman pronta, usatela e omettete le spezie."
  serve: "Con {jasmine-rice}."
