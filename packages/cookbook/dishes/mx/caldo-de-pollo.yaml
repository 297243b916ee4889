home: [MX, US]
family: soup
serves: 4
prep: 12
aka: [caldo de pollo con verduras]
items:
  chicken: chicken-pieces 900 g, core
  carrot: 3, core, peeled-chunks
  potato: 2, peeled-chunks
  zucchini: or chayote 300 g, chunks
  corn: corn-cob 2, optional, chunks
  onion: 0.5, minor
  garlic: 2 clove, minor
  cilantro: 1 handful, optional
  lime: 2, optional, halved
  water: 2.2 l
  salt: 2 tsp
steps: { broth: 10 + 20, roots: 15, soft: 10, finish: 1 }
en:
  title: Caldo de pollo
  aka: [Mexican chicken soup]
  broth: "Bring {the chicken+onion+garlic+salt} to the boil in {the water}. Skim and simmer for {time2}."
  roots: "Add {the carrot+potato+corn} and simmer for {time}."
  soft: "Add {the zucchini+cilantro} and simmer for {time}, until the vegetables are tender and the meat is cooked through."
  finish: "Discard {the onion+garlic} and serve in deep bowls[, with {the lime} to squeeze over]."
  serve: "With a spoonful of {rice} and {avocado.sg} in each bowl."
es:
  title: Caldo de pollo a la mexicana
  aka: [caldo de pollo]
  broth: "Pon {el chicken+onion+garlic+salt} en una olla con {el water} y lleva a ebullición. Retira la espuma y cuece {time2} a fuego suave."
  roots: "Añade {el carrot+potato+corn} y cuece {time}."
  soft: "Agrega {el zucchini+cilantro} y cuece {time}, hasta que la verdura esté tierna y la carne bien cocida."
  finish: "Retira {el onion+garlic} y sirve en platos hondos[, con {el lime} aparte]."
  serve: "Con una cucharada de {rice} y {avocado.sg} en cada plato."
es-MX: { title: Caldo de pollo }
pt:
  title: Sopa mexicana de frango
  aka: [caldo de pollo]
  broth: "Ferva {o chicken+onion+garlic+salt} com {o water}. Retire a espuma e cozinhe em fogo baixo por {time2}."
  roots: "Junte {o carrot+potato+corn} e cozinhe por {time}."
  soft: "Acrescente {o zucchini+cilantro} e cozinhe por {time}, até os legumes amaciarem e a carne estar bem cozida."
  finish: "Retire {o onion+garlic} e sirva em pratos fundos[, com {o lime} à parte]."
  serve: "Com uma colherada de {rice} e um pouco de {avocado.sg} em cada prato."
pt-PT:
  broth: "Leve ao lume uma panela com {o water+chicken+onion+garlic+salt}. Quando ferver, retire a espuma e deixe cozer em lume brando durante {time2}."
  roots: "Junte {o carrot+potato+corn} e deixe cozer durante {time}."
fr:
  title: Soupe de poulet mexicaine
  aka: [caldo de pollo]
  broth: "Mettez {le chicken+onion+garlic+salt} dans un faitout avec {le water} et portez à ébullition. Écumez, puis laissez frémir {time2}."
  roots: "Ajoutez {le carrot+potato+corn} et poursuivez la cuisson {time}."
  soft: "Ajoutez {le zucchini+cilantro} et cuisez {time}, jusqu'à ce que les légumes soient tendres et la viande cuite à cœur."
  finish: "Retirez {le onion+garlic}, puis servez la soupe dans des bols[, avec {le lime} à presser]."
  serve: "Avec une cuillerée {de rice} et {du avocado.sg} dans chaque bol."
de:
  title: Mexikanische Hühnersuppe
  aka: [Caldo de pollo]
  broth: "{Den chicken+onion+garlic+salt} {im water} aufkochen, abschäumen und {time2} köcheln lassen."
  roots: "{Den carrot+potato+corn} zugeben und {time} mitgaren."
  soft: "{Den zucchini+cilantro} zugeben und {time} köcheln, bis das Gemüse weich und das Fleisch durchgegart ist."
  finish: "{Den onion+garlic} entfernen und die Suppe in tiefen Tellern servieren[, {den lime} dazu reichen]."
  serve: "Mit etwas {rice} und {avocado.sg} als Einlage."
it:
  title: Zuppa di pollo messicana
  aka: [caldo de pollo]
  broth: "Mettete in una pentola {il chicken+onion+garlic+salt} con {il water} e portate a bollore. Schiumate e fate sobbollire per {time2}."
  roots: "Unite {il carrot+potato+corn} e cuocete per {time}."
  soft: "Aggiungete {il zucchini+cilantro} e cuocete per {time}, finché le verdure sono tenere e la carne è ben cotta."
  finish: "Togliete {il onion+garlic} e servite in piatti fondi[, con {il lime} da spremere]."
  serve: "Con un cucchiaio di {rice} e {avocado.sg} in ogni piatto."
