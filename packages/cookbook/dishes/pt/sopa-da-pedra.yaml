home: [PT]
family: soup
classic: true
serves: 6
prep: 15
aka: [sopa da pedra, sopa de pedra]
items:
  pork: pork-belly or pig-ear 400 g, core
  chorizo: portuguese-chorizo or chorizo 150 g, core
  morcela: black-pudding 150 g, optional
  beans: kidney-bean or borlotti-bean 720 g, core, drained
  potato: 500 g, peeled-diced
  onion: 1, chopped
  garlic: 3 clove, chopped
  bay: bay-leaf 1, optional
  cilantro: 1 handful, optional, chopped
  water: 2 l
  salt: to-taste
steps: { meats: 60 + 15, simmer: 20, finish: 5 }
en:
  title: Sopa da pedra
  aka: [stone soup]
  meats: "Simmer {the pork+onion+garlic+bay} in {the water}, covered, for {time}. Add {the chorizo+morcela} and cook for {time2} more, until the meat is tender. Lift out all the meats."
  simmer: "Mash a third of {the beans}. Add to the pot with the remaining beans and {the potato}, and simmer for {time}, until soft."
  finish: "Cut up the meats, return to the pot for {time} and finish with {salt+cilantro}."
  tips: "Prick the sausages so that they do not burst."
es:
  title: Sopa da pedra
  aka: [sopa de piedra]
  meats: "Cuece {el pork+onion+garlic+bay} en {el water} {time}, con tapa. Añade {el chorizo+morcela} y sigue cociendo {time2}, hasta que la carne esté tierna. Saca todas las carnes."
  simmer: "Aplasta un tercio {del beans} y echa este puré a la olla. Añade {el potato} y el resto {del beans}, y cuece {time}, hasta que todo esté tierno."
  finish: "Trocea las carnes, caliéntalas {time} en la sopa y termina con {salt+cilantro}."
  tips: "Pincha los embutidos para que no revienten."
pt:
  title: Sopa da pedra
  meats: "Cozinhe {o pork+onion+garlic+bay} {no water} por {time}, com tampa. Junte {o chorizo+morcela} e cozinhe por mais {time2}, até a carne amaciar. Retire todas as carnes."
  simmer: "Amasse um terço {do beans} e junte à panela, com os grãos inteiros e {o potato}. Cozinhe por {time}, até tudo ficar macio."
  finish: "Corte as carnes, deixe-as apurar na sopa por {time} e finalize com {salt+cilantro}."
  tips: "Fure os embutidos para não estourarem."
pt-PT:
  meats: "Coza {o pork} com {o onion+garlic+bay} {no water} durante {time}, com a panela tapada. Junte {o chorizo+morcela} e deixe cozer mais {time2}, até a carne ficar tenra. Retire todas as carnes."
  simmer: "Esmague um terço {do beans} e junte-o à panela, com os grãos inteiros e {o potato}. Deixe cozer durante {time}, até tudo ficar macio."
  tips: "Fure os enchidos para não rebentarem."
fr:
  title: Sopa da pedra
  aka: [soupe à la pierre, soupe au caillou]
  meats: "Faites mijoter {le pork+onion+garlic+bay} {time} à couvert dans {le water}. Ajoutez {le chorizo+morcela} et poursuivez la cuisson {time2}, jusqu'à ce que tout soit tendre. Sortez les viandes de la marmite."
  simmer: "Écrasez un tiers {du beans}. Versez cette purée dans la marmite, ajoutez le reste {du beans} et {le potato}, puis laissez cuire {time}."
  finish: "Découpez les viandes, réchauffez-les {time} dans la soupe et terminez avec {le salt+cilantro}."
  tips: "Piquez la charcuterie pour qu'elle n'éclate pas."
de:
  title: Sopa da pedra
  aka: [Steinsuppe]
  meats: "{Den pork+onion+garlic+bay} {im water} zugedeckt {time} köcheln lassen. {Den chorizo+morcela} noch {time2} mitgaren, bis das Fleisch weich ist. Fleisch und Wurst herausnehmen."
  simmer: "Ein Drittel {vom beans} zerdrücken. Mit den übrigen {beans} und {dem potato} in den Topf geben und {time} köcheln lassen, bis alles weich ist."
  finish: "Fleisch und Wurst klein schneiden, {time} in der Suppe erhitzen und alles mit {salt+cilantro} abschmecken."
  tips: "Die Würste anstechen, damit sie nicht platzen."
it:
  title: Sopa da pedra
  aka: [zuppa di pietra]
  meats: "Fate sobbollire {il pork+onion+garlic+bay} {nel water} per {time}, con il coperchio. Unite {il chorizo+morcela} e cuocete altri {time2}, finché la carne è tenera. Prelevate le carni."
  simmer: "Schiacciate un terzo {del beans}. Versate in pentola la purea e {il beans} {beans=rimasto}, unite {il potato} e cuocete per {time}."
  finish: "Tagliate le carni a pezzetti, scaldatele per {time} nella zuppa e completate con {salt+cilantro}."
  tips: "Bucherellate gli insaccati perché non scoppino."
