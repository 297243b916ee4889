home: [VE]
family: beans
serves: 6
prep: 10
aka: [caraotas negras, caraotas, caraotas criollas]
items:
  beans: dried-black-bean 450 g, core
  onion: 1, chopped-fine
  sweet: aji-dulce or red-pepper 80 g, chopped-fine
  garlic: 4 clove, minor, crushed
  cumin: 1 tsp, minor
  panela: or brown-sugar 1 tbsp, optional
  cilantro: 4 sprig, optional, chopped
  water: 2 l
  oil: 3 tbsp
  salt: 2 tsp
steps: { soak: "8h, of beans", boil: 10 + 70, base: "10, during", finish: 20 }
en:
  title: Caraotas negras
  aka: [Venezuelan black beans]
  boil: "Put {the beans} in a pot with {the water}. Boil hard for {time}, then simmer half covered for {time2}, until tender."
  base: "Meanwhile, fry {the onion+sweet+garlic+cumin} gently in {the oil} for {time}, until golden."
  finish: "Stir this mixture into the pot with {the salt+panela}. Simmer uncovered for {time}, until the broth is thick.[ Finish with {the cilantro}.]"
  tips: "Fry any leftovers until the liquid has evaporated and use them as a filling for arepas."
es:
  title: Caraotas negras
  boil: "Pon {el beans} en una olla con {el water}. Hierve {time} a fuego fuerte y cocina {time2} a fuego bajo, hasta que {beans=esté tierno}."
  base: "Mientras tanto, sofríe {el onion+sweet+garlic+cumin} en {el oil} {time}, hasta que todo se dore."
  finish: "Agrega el sofrito a la olla con {el salt+panela}. Cocina {time} sin tapar, hasta que el caldo espese.[ Termina con {el cilantro}.]"
  tips: "Si te sobran {beans}, puedes {beans=sofreírlo} y {beans=usarlo} para rellenar arepas."
pt:
  title: Caraotas negras
  boil: "Ponha {o beans} em uma panela com {o water}. Ferva em fogo alto por {time} e cozinhe em fogo baixo por {time2}, até os grãos ficarem macios."
  base: "Enquanto isso, refogue {o onion+sweet+garlic+cumin} {no oil} por {time}, até dourar."
  finish: "Junte o refogado {ao beans}, com {o salt+panela}. Cozinhe sem tampa por {time}, até o caldo engrossar.[ Finalize com {o cilantro}.]"
  tips: "Refogue as sobras até o caldo secar e use-as para rechear arepas."
pt-PT:
  boil: "Ponha {o beans} numa panela com {o water}. Ferva em lume forte durante {time} e depois deixe cozer em lume brando durante {time2}, até {beans=ficar/ficarem} {beans=tenro}."
fr:
  title: Caraotas negras
  boil: "Mettez {le beans} dans une marmite avec {le water}. Faites bouillir {time} à gros bouillons, puis laissez mijoter {time2}, jusqu'à ce que les grains soient tendres."
  base: "Pendant ce temps, faites blondir {le onion+sweet+garlic+cumin} dans {le oil} {time}."
  finish: "Versez ces légumes dans la marmite et ajoutez {le salt+panela}. Laissez épaissir {time} à découvert.[ Parsemez {de cilantro}.]"
  tips: "Faites revenir les restes à la poêle jusqu'à évaporation du jus et garnissez-en des arepas."
de:
  title: Caraotas negras
  boil: "{Den beans} mit {dem water} {time} sprudelnd kochen, dann halb zugedeckt in {time2} weich köcheln."
  base: "Inzwischen {den onion+sweet+garlic+cumin} {im oil} {time} goldgelb braten."
  finish: "Das gebratene Gemüse mit {dem salt+panela} in den Topf geben und alles offen {time} sämig einkochen.[ Mit {dem cilantro} bestreuen.]"
  tips: "Reste kann man in der Pfanne braten, bis die Flüssigkeit verdampft ist, und als Füllung für Arepas verwenden."
it:
  title: Caraotas negras
  boil: "Mettete {il beans} in pentola con {il water}. Fate bollire per {time} a fuoco vivo, poi lasciate sobbollire per {time2}."
  base: "Intanto fate dorare {il onion+sweet+garlic+cumin} {nel oil} per {time}."
  finish: "Versate il soffritto nella pentola, unite {il salt+panela} e fate addensare per {time} senza coperchio.[ Completate con {il cilantro}.]"
  tips: "Ripassate gli avanzi in padella per farcire le arepas."
