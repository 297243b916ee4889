home: [MX]
family: wrap
serves: 4
prep: 6
aka: [enfrijoladas]
items:
  tortilla: corn-tortilla 12, core
  beans: black-bean or pinto-bean 500 g, core, drained
  onion: 120 g, minor, sliced-thin
  garlic: 1 clove, minor
  chipotle: chipotle-in-adobo 15 g, optional
  cheese: fresh-cheese or feta 150 g, optional, crumbled
  avocado: 1, optional, sliced
  oil: 5 tbsp
  water: 450 ml
  salt: 0.5 tsp
steps: { blend: 4 + 2, simmer: 6, soften: "5, during", fold: 5 }
en:
  title: Enfrijoladas
  blend: "Brown {the garlic} and half of {the onion} in a little of {the oil} for {time}. Blend with {the beans+chipotle+water+salt}."
  simmer: "Return to the pan and simmer for {time}, until the sauce coats a spoon."
  soften: "Fry {the tortilla} in the remaining hot oil for a few seconds a side."
  fold: "Dip each one in the sauce, fold it in half and put it on a plate, then spoon more sauce on top. Finish with[ {the cheese+avocado}, then] the rest of {the onion}."
  tips: "The sauce thickens fast, so keep hot water at hand."
es:
  title: Enfrijoladas
  blend: "Dora {el garlic} y la mitad {del onion} {time} en una cucharada {del oil}. Licúa este sofrito con {el beans+chipotle+water+salt}."
  simmer: "Devuelve la salsa a la sartén y cocina {time}, hasta que cubra la cuchara."
  soften: "Pasa {el tortilla} por el resto del aceite caliente, unos segundos por lado."
  fold: "Sumérgelas en la salsa, dóblalas en el plato y báñalas con un poco más de salsa. Reparte por encima el resto {del onion}[ y termina con {el cheese+avocado}]."
  tips: "La salsa espesa rápido, así que ten a mano agua caliente para aligerarla."
pt:
  title: Enfrijoladas
  blend: "Doure {o garlic} e metade {do onion} em uma colher {do oil} por {time}. Triture com {o beans+chipotle+water+salt}."
  simmer: "Devolva o molho à panela e cozinhe por {time}, até ficar espesso o bastante para cobrir as costas de uma colher."
  soften: "Aqueça o restante do óleo e passe nele {o tortilla}, por alguns segundos de cada lado."
  fold: "Mergulhe {o tortilla} no molho, {tortilla=dobre-o} no prato e regue com mais molho. Finalize com o restante {do onion}[ e sirva com {o cheese+avocado} por cima]."
  tips: "O molho engrossa depressa: tenha água quente à mão para diluí-lo."
pt-PT:
  simmer: "Volte a deitar o molho no tacho e cozinhe durante {time}, até ficar suficientemente espesso para cobrir as costas de uma colher."
  tips: "O molho engrossa depressa: tenha água quente à mão para o diluir."
fr:
  title: Enfrijoladas
  blend: "Faites dorer {le garlic} et la moitié {du onion} {time} à la poêle, dans une cuillerée {de oil}. Mixez-les avec {le beans+chipotle+water+salt}."
  simmer: "Versez cette sauce dans la poêle et laissez-la mijoter {time}, jusqu'à ce qu'elle nappe la cuillère."
  soften: "Passez {le tortilla} quelques secondes par face dans le reste d'huile chaude."
  fold: "Trempez {le tortilla} dans la sauce, pliez-les, disposez-les dans les assiettes et nappez-les. Terminez par[ {le cheese+avocado}, puis] le reste {du onion}."
  tips: "La sauce épaissit vite : gardez de l'eau chaude à portée de main pour la détendre."
de:
  title: Enfrijoladas
  blend: "{Den garlic} und die Hälfte {vom onion} in einem Löffel {oil} {time} bräunen. Mit {dem beans+chipotle+water+salt} pürieren."
  simmer: "Das Püree zurück in die Pfanne geben und {time} sämig köcheln."
  soften: "{Den tortilla} im übrigen heißen Öl pro Seite wenige Sekunden anbraten."
  fold: "{Den tortilla} in die Sauce tauchen, auf Tellern zusammenklappen und mit der übrigen Sauce übergießen. Mit[ {dem cheese+avocado} sowie] dem Rest {vom onion} garnieren."
  tips: "Die Sauce dickt schnell nach, also heißes Wasser bereithalten."
it:
  title: Enfrijoladas
  blend: "Dorate {il garlic} e metà {del onion} per {time} in un cucchiaio di {oil}. Frullate con {il beans+chipotle+water+salt}."
  simmer: "Rimettete in padella e cuocete {time}, finché la salsa vela il cucchiaio."
  soften: "Passate {il tortilla} nel resto dell'olio caldo, pochi secondi per lato."
  fold: "Immergetele nella salsa, piegatele, disponetele nei piatti e copritele con altra salsa. Completate con[ {il cheese+avocado} e, per finire, con] il resto {del onion}."
  tips: "La salsa si addensa in fretta: tenete pronta dell'acqua calda."
