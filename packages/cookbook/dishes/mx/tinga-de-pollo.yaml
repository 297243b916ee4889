home: [MX, US]
family: braise
serves: 4
prep: 8
aka: [tinga, tinga de pollo]
items:
  base: chicken-breast or chicken-thigh 600 g, core
  onion: 2, sliced-thin
  tomato: 500 g, core, chunks
  chipotle: chipotle-in-adobo 40 g
  garlic: 2 clove, minor
  oil: 2 tbsp
  salt: 1 tsp
steps: { poach: 20, fry: "8, during", blend: 2, simmer: 12 }
en:
  title: Chicken tinga
  poach: "Simmer {the base} in water for {time}, until cooked through. Shred, keeping the broth."
  fry: "Soften {the onion} in {the oil} for {time}, until translucent."
  blend: "Blend {the tomato+chipotle+garlic+salt} with a little of the broth."
  simmer: "Add the sauce and {the base} to the pan and simmer for {time}, until the mixture is moist but no longer soupy."
  serve: "On crisp-fried {corn-tortilla}, with {lettuce} and {avocado.sg}."
es:
  title: Tinga de pollo
  aka: [tostadas de tinga, tinga poblana]
  poach: "Cuece {el base} en agua {time}, hasta que la carne esté bien cocida. Deshébrala y guarda el caldo."
  fry: "Calienta {el oil} en una sartén y sofríe {el onion} {time}, hasta que {onion=esté transparente}."
  blend: "Para la salsa, tritura {el tomato+chipotle+garlic+salt} con un cucharón del caldo."
  simmer: "Añade la salsa y {el base} a la sartén y cocina {time}, hasta que el guiso quede jugoso pero no caldoso."
  serve: "Sobre {corn-tortilla} tostadas, con {lettuce} y {avocado.sg}."
pt:
  title: Tinga de frango
  poach: "Cozinhe {o base} em água por {time}, até a carne estar bem cozida. Desfie e guarde o caldo."
  fry: "Refogue {o onion} {no oil} por {time}, até murchar."
  blend: "Triture {o tomato+chipotle+garlic+salt} com uma concha do caldo."
  simmer: "Junte o molho e {o base} à panela e cozinhe por {time}, até a tinga ficar suculenta, mas sem excesso de líquido."
  serve: "Sobre {corn-tortilla} fritas, com {lettuce} e {avocado.sg}."
pt-PT:
  poach: "Coza {o base} em água durante {time}, até a carne estar bem cozida. Desfie-a e guarde o caldo."
  fry: "Refogue {o onion} {no oil} durante {time}, até {onion=amolecer/amolecerem}."
fr:
  title: Tinga de poulet
  poach: "Pochez {le base} {time} dans l'eau, jusqu'à ce que la chair soit cuite à cœur. Effilochez-la et gardez le bouillon."
  fry: "Dans une poêle, faites fondre {le onion} {time} dans {le oil}, sans coloration."
  blend: "Mixez {le tomato+chipotle+garlic+salt} avec une louche de bouillon."
  simmer: "Ajoutez la sauce et {le base} dans la poêle et laissez réduire {time}, jusqu'à ce que tout soit bien enrobé."
  serve: "Sur {du corn-tortilla} frites, avec {du lettuce} et {du avocado.sg}."
de:
  title: Tinga de pollo
  aka: [Hähnchen-Tinga]
  poach: "{Den base} {time} in Wasser köcheln lassen, bis das Fleisch durchgegart ist. Herausnehmen und zerzupfen, den Sud aufheben."
  fry: "{Den onion} {im oil} {time} glasig dünsten."
  blend: "{Den tomato+chipotle+garlic+salt} mit einer Kelle Sud pürieren."
  simmer: "Die Sauce und {den base} in die Pfanne geben und {time} köcheln lassen, bis die Flüssigkeit weitgehend eingekocht, die Tinga aber noch saftig ist."
  serve: "Auf knusprigen {corn-tortilla}, mit {lettuce} und {avocado.sg}."
it:
  title: Tinga di pollo
  poach: "Lessate {il base} per {time}, finché la carne è ben cotta. Sfilacciatela e tenete da parte il brodo."
  fry: "Fate appassire {il onion} {nel oil} per {time}."
  blend: "Frullate {il tomato+chipotle+garlic+salt} con un mestolo di brodo."
  simmer: "Unite in padella la salsa e {il base} e fate restringere per {time}: la tinga deve risultare sugosa, ma non brodosa."
  serve: "Su {corn-tortilla} fritte, con {lettuce} e {avocado.sg}."
variants:
  vegan:
    items: { base: "carrot 600 g, core, grated-coarse" }
    steps: { fry: 8, blend: "2, during", simmer: 12 }
    en: { title: Carrot tinga, blend: "Blend {the tomato+chipotle+garlic+salt} with a splash of water." }
    es: { title: Tinga de zanahoria, blend: "Para la salsa, tritura {el tomato+chipotle+garlic+salt} con un chorrito de agua." }
    pt: { title: Tinga de cenoura, blend: "Bata {o tomato+chipotle+garlic+salt} com um pouco de água." }
    pt-PT:
      blend: "Triture {o tomato+chipotle+garlic+salt} com um pouco de água."
    fr: { title: Tinga de carottes, blend: "Mixez {le tomato+chipotle+garlic+salt} avec un peu d'eau." }
    de: { title: "Tinga mit {base}", blend: "{Den tomato+chipotle+garlic+salt} mit einem Schuss Wasser pürieren." }
    it: { title: Tinga di carote, blend: "Frullate {il tomato+chipotle+garlic+salt} con un goccio d'acqua." }
