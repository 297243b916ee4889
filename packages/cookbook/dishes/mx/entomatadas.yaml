home: [MX]
family: taco
classic: true
serves: 4
prep: 5
aka: [entomatadas]
items:
  tortilla: corn-tortilla 12, core
  tomato: 700 g, core
  onion: 80 g
  garlic: 1 clove
  chilli: serrano-chilli 1, optional
  cheese: fresh-cheese or feta 200 g, crumbled
  cream: sour-cream 100 g, optional
  oil: 5 tbsp
  salt: 0.75 tsp
steps: { boil: 8, sauce: 10, soften: "6, during", fold: 5 }
en:
  title: Entomatadas
  boil: "Boil {the tomato+chilli} for {time}, until the skins split. Drain and blend with {the onion+garlic+salt}."
  sauce: "Pour into a pan with a little of {the oil} and simmer for {time}, until the colour deepens."
  soften: "Fry {the tortilla} in the remaining hot oil for a few seconds a side, keeping them soft."
  fold: "Dip each in the sauce, fill with a little of {the cheese} and fold. Cover with the remaining sauce and top with the rest of {the cheese}.[ Finish with {the cream}.]"
  tips: "Assemble the entomatadas at the last moment, or they will fall apart."
es:
  title: Entomatadas
  aka: [enjitomatadas]
  boil: "Hierve {el tomato+chilli} {time}, hasta que se abra la piel {del tomato}. Escurre y tritura todo con {el onion+garlic+salt}."
  sauce: "Vierte la salsa en una sartén con una cucharada {del oil} y cocina {time}, hasta que tome un color más intenso."
  soften: "Pasa {el tortilla} por el resto del aceite caliente, unos segundos por lado, sin que se endurezcan."
  fold: "Báñalas en la salsa, rellénalas con parte {del cheese} y dóblalas. Cúbrelas con el resto de la salsa y {del cheese}[ y termina con {el cream}]."
  tips: "Arma las entomatadas justo antes de servirlas para que no se deshagan."
pt:
  title: Entomatadas mexicanas
  boil: "Ferva {o tomato+chilli} por {time}, até a pele rachar. Escorra e triture com {o onion+garlic+salt}."
  sauce: "Aqueça uma colher {do oil} em uma frigideira, despeje o molho e cozinhe por {time}, até a cor ficar mais viva."
  soften: "Aqueça bem o restante {do oil} e frite {o tortilla} por alguns segundos de cada lado, sem deixar endurecer."
  fold: "Mergulhe {o tortilla} no molho, recheie com parte {do cheese} e dobre. Cubra com o restante do molho e {do cheese}.[ Finalize com {o cream}.]"
  tips: "Monte as entomatadas na hora de servir, para não se desfazerem."
pt-PT:
  boil: "Coza {o tomato+chilli} durante {time}, até a pele abrir. Escorra e triture tudo com {o onion+garlic+salt}."
  fold: "Mergulhe {o tortilla} no molho, {tortilla=recheie-o} com parte {do cheese} e {tortilla=dobre-o}. Cubra com o resto do molho e {do cheese}.[ Termine com {o cream}.]"
fr:
  title: Entomatadas
  boil: "Faites bouillir {le tomato+chilli} {time}, jusqu'à ce que leur peau se fende. Égouttez-les et mixez-les avec {le onion+garlic+salt}."
  sauce: "Versez cette sauce dans une poêle avec une cuillerée {de oil} et laissez mijoter {time}."
  soften: "Passez {le tortilla} quelques secondes par face dans le reste d'huile chaude, en les gardant souples."
  fold: "Trempez {le tortilla} dans la sauce, {tortilla=garnissez-le} d'une partie {du cheese} et {tortilla=pliez-le}. Nappez du reste de sauce, ajoutez le reste {du cheese}[ et terminez par un peu {de cream}]."
  tips: "Montez les entomatadas au dernier moment, sinon elles se défont."
de:
  title: Entomatadas
  boil: "{Den tomato+chilli} {time} kochen, bis die Haut platzt. Abgießen und mit {dem onion+garlic+salt} pürieren."
  sauce: "Das Püree mit einem Löffel {oil} in einer Pfanne {time} köcheln lassen, bis die Farbe kräftiger wird."
  soften: "{Den tortilla} im übrigen heißen Öl pro Seite wenige Sekunden braten; sie sollen weich bleiben."
  fold: "{Den tortilla} durch die Sauce ziehen, mit etwas {cheese} füllen und zusammenklappen. Die übrige Sauce und den Rest {vom cheese} darübergeben.[ Zum Schluss {den cream} darauf verteilen.]"
  tips: "{Den tortilla} erst kurz vor dem Essen füllen, sonst zerfallen sie."
it:
  title: Entomatadas
  boil: "Lessate {il tomato+chilli} per {time}, finché la buccia si apre. Scolate e frullate con {il onion+garlic+salt}."
  sauce: "Versate la salsa in padella con un cucchiaio di {oil} e fatela sobbollire per {time}."
  soften: "Passate {il tortilla} nell'olio rimasto, ben caldo, pochi secondi per lato: devono restare morbide."
  fold: "Immergetele nella salsa, farcitele con parte {del cheese} e piegatele a metà. Copritele con la salsa rimasta e il resto {del cheese}[, poi completate con {il cream}]."
  tips: "Componetele all'ultimo, altrimenti si disfano."
