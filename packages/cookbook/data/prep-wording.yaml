# Where a language words a prep differently for some foods. `for` lists food ids (with their kinds)
# or file names of packages/core/foods. The first entry that fits and has the language wins.

chopped:
  - { for: [onion, spring-onion, garlic, chilli, ginger, spinach], fr: "{x=haché}", it: "{x=tritato}" }
  - { for: [vegetables, fruit, mushrooms, meat, fish, seafood, charcuterie], fr: en morceaux, it: a pezzetti }
chopped-rough:
  - { for: [vegetables, fruit, mushrooms, meat, fish, seafood, charcuterie], fr: en gros morceaux, it: a pezzi }
sliced:
  - { for: [onion], es: en juliana, es-419: en tiras, fr: "{x=émincé}", it: "{x=affettato}", de: in Streifen }
  - { for: [leek, spring-onion], es: en rodajas, pt: em rodelas, fr: "{x=émincé}", it: a rondelle, de: in Ringen }
  - { for: [mushrooms, garlic, cabbage, fennel, celery], fr: "{x=émincé}" }
  - { for: [carrot, zucchini, cucumber, banana, sausage, smoked-sausage, chorizo], es: en rodajas, pt: em rodelas, fr: en rondelles, it: a rondelle }
  - { for: [tomato, eggplant, potato, lemon, lime, orange], es: en rodajas }
  - { for: [bell-pepper], es: en tiras, pt: em tiras, fr: en lanières, it: a listarelle, de: in Streifen }
  - { for: [cheeses, charcuterie], es: en lonchas, es-419: en rebanadas, es-AR: en fetas }
  - { for: [meat], es: en filetes }
  - { for: [breads], es: en rebanadas }
sliced-thin:
  - { for: [onion], es: en juliana fina, es-419: en tiras finas, fr: "finement {x=émincé}", it: "{x=affettato} finemente", de: in feinen Streifen }
  - { for: [leek, spring-onion, chilli], es: en rodajas finas, pt: em rodelas finas, fr: "finement {x=émincé}", it: a rondelle sottili, de: in feinen Ringen }
  - { for: [mushrooms, garlic, cabbage, fennel, celery], fr: "finement {x=émincé}" }
  - { for: [cheeses, charcuterie], es: en lonchas finas, es-419: en rebanadas finas, es-AR: en fetas finas }
wedges:
  - { for: [cherry-tomato], en: halved, es: por la mitad, pt: ao meio, fr: "{x=coupé} en deux", de: halbiert, it: "{x=tagliato} a metà" }
diced:
  - { for: [cherry-tomato], en: halved, es: por la mitad, pt: ao meio, fr: "{x=coupé} en deux", de: halbiert, it: "{x=tagliato} a metà" }
