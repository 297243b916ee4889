home: [CO]
family: beans
serves: 6
prep: 15
aka: [frijoles antioqueños, frijoles paisas, frijoles colombianos, frijolada]
items:
  beans: dried-borlotti-bean or dried-kidney-bean 500 g, core
  pork: pork-rib or pig-trotter 400 g, optional, chunks
  plantain: green-plantain 1, peeled-diced
  carrot: 1, optional, grated
  tomato: 3, chopped-fine
  scallion: spring-onion 4, chopped-fine
  garlic: 2 clove, minor, crushed
  cumin: 1 tsp, minor
  oil: 3 tbsp
  water: 2.2 l
  salt: 2 tsp
steps: { soak: "8h, of beans", boil: 10 + 75, hogao: "12, during", finish: 30 }
en:
  title: Antioquian beans
  aka: [Colombian beans]
  boil: "Put {the beans+pork+carrot} in a pot with {the water}. Boil hard for {time}, then simmer half covered for {time2}, until nearly tender."
  hogao: "Meanwhile, cook {the scallion+garlic+tomato+cumin} gently in {the oil} for {time} to make a thick sauce."
  finish: "Add the sauce to the pot with {the plantain+salt}. Simmer uncovered for {time}, until everything is tender and the broth is thick."
  serve: "With {rice}, {avocado.sg} and an arepa."
es:
  title: "Frijoles antioqueños"
  aka: [fríjoles con garra]
  boil: "Pon {el beans+pork+carrot} en una olla con {el water}. Hierve {time} a fuego alto y cocina {time2} a fuego bajo, con la olla medio tapada, hasta que {el beans} {beans=se ablande/ablanden}."
  hogao: "Mientras tanto, haz un hogao: sofríe {el scallion+garlic+tomato+cumin} en {el oil} {time} a fuego bajo."
  finish: "Agrégalo a la olla con {el plantain+salt}. Cocina {time} sin tapar, hasta que todo esté tierno y el caldo, espeso."
  serve: "Con {rice}, {avocado.sg} y arepa."
pt:
  title: Feijão à moda de Antioquia
  aka: [feijão colombiano]
  boil: "Ponha {o beans+pork+carrot} em uma panela com {o water}. Ferva em fogo alto por {time}, tampe e cozinhe em fogo baixo por {time2}, até os grãos ficarem quase macios."
  hogao: "Enquanto isso, refogue {o scallion+garlic+tomato+cumin} {no oil} por {time}, até formar um molho espesso."
  finish: "Despeje o molho na panela {do beans} e junte {o plantain+salt}. Cozinhe sem tampa por {time}, até tudo ficar macio e o caldo engrossar."
  serve: "Com {rice}, {avocado.sg} e arepa."
pt-PT:
  boil: "Ponha {o beans+pork+carrot} numa panela com {o water}. Ferva em lume forte durante {time}, tape e deixe cozer em lume brando durante {time2}, até os grãos ficarem quase macios."
fr:
  title: Haricots à la colombienne
  boil: "Mettez {le beans+pork+carrot} dans une marmite avec {le water}. Faites bouillir {time} à gros bouillons, puis laissez mijoter {time2} à demi couvert."
  hogao: "Pendant ce temps, faites compoter {le scallion+garlic+tomato+cumin} dans {le oil} {time}."
  finish: "Versez cette sauce dans la marmite et ajoutez {le plantain+salt}. Poursuivez la cuisson {time} à découvert, jusqu'à ce que tout soit tendre et que le jus ait épaissi."
  serve: "Avec {du rice}, {du avocado.sg} et une arepa."
de:
  title: Kolumbianischer Bohnentopf
  boil: "{Den beans+pork+carrot} mit {dem water} {time} sprudelnd kochen, dann halb zugedeckt {time2} köcheln lassen."
  hogao: "Inzwischen {den scallion+garlic+tomato+cumin} {im oil} {time} zu einer dicken Sauce schmoren."
  finish: "Die Sauce mit {dem plantain+salt} zu {dem beans} geben. Offen {time} köcheln lassen, bis alles weich und der Eintopf sämig ist."
  serve: "Mit {rice}, {avocado.sg} und einer Arepa."
it:
  title: Fagioli alla colombiana
  boil: "Mettete {il beans+pork+carrot} in pentola con {il water}. Fate bollire {time} a fuoco vivo, poi lasciate sobbollire per {time2} con il coperchio socchiuso."
  hogao: "Intanto stufate {il scallion+garlic+tomato+cumin} {nel oil} per {time}."
  finish: "Versate il soffritto in pentola con {il plantain+salt}. Cuocete {time} senza coperchio, finché tutto è tenero e il brodo denso."
  serve: "Con {rice}, {avocado.sg} e un'arepa."
