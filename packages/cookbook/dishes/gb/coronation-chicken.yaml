home: [GB, IE]
family: salad
serves: 4
prep: 8
aka: [coronation chicken]
items:
  main: cooked-chicken 450 g, core, pulled
  mayonnaise: 100 g, core
  yogurt: 80 g, minor
  curry: curry-powder 1 tbsp, core
  chutney: mango-chutney or apricot-jam 2 tbsp, keep
  sultana: 40 g, optional
  almond: flaked-almond 20 g, optional, toasted
  salt: to-taste
steps: { toast: 1, mix: 4 }
en:
  title: Coronation chicken
  toast: "Warm {the curry} in a dry pan for {time}, until fragrant, then whisk with {the mayonnaise+yogurt+chutney}."
  mix: "Fold in {the main+sultana} and season with {salt}.[ Scatter with {the almond}.]"
  serve: "In sandwiches, or on a baked {potato.sg}."
es:
  title: "Ensalada inglesa de pollo al curry (coronation chicken)"
  toast: "Tuesta {el curry} {time} en una sartén seca y {curry=mézclalo} bien con {el mayonnaise+yogurt+chutney}."
  mix: "Incorpora {el main+sultana} y ajusta de {salt}.[ Termina con {el almond}.]"
  serve: "En sándwiches o sobre una {potato.sg} asada."
pt:
  title: Coronation chicken
  aka: [frango da coroação]
  toast: "Toste {o curry} em uma frigideira seca por {time} e bata com {o mayonnaise+yogurt+chutney}."
  mix: "Junte ao molho {o main+sultana}, misture e acerte {o salt}.[ Finalize com {o almond}.]"
  serve: "Em sanduíches ou sobre uma {potato.sg} assada."
pt-PT:
  toast: "Toste {o curry} numa frigideira sem gordura durante {time} e {curry=misture-o} com {o mayonnaise+yogurt+chutney}."
fr:
  title: Coronation chicken
  aka: [poulet du couronnement]
  toast: "Faites chauffer {le curry} {time} à sec dans une poêle, puis {curry=mélangez-le} au fouet avec {le mayonnaise+yogurt+chutney}."
  mix: "Incorporez {le main+sultana}, puis goûtez et ajoutez {du salt} si nécessaire.[ Parsemez {de almond}.]"
  serve: "En sandwich ou sur une {potato.sg} au four."
de:
  title: Coronation Chicken
  toast: "{Den curry} ohne Fett {time} anrösten und mit {dem mayonnaise+yogurt+chutney} verrühren."
  mix: "{Den main+sultana} unterheben und mit {salt} abschmecken.[ Mit {dem almond} bestreuen.]"
  serve: "Im Sandwich oder auf gebackenen {potato.pl}."
it:
  title: Coronation chicken
  toast: "Tostate {il curry} a secco per {time} e mescolate con {il mayonnaise+yogurt+chutney}."
  mix: "Incorporate {il main+sultana} e regolate di {salt}.[ Completate con {il almond}.]"
  serve: "Nei tramezzini o su una {potato.sg} al forno."
variants:
  vegan:
    items: { main: "chickpea 480 g, core, drained-rinsed" }
    en: { title: Coronation chickpeas }
    es: { title: "Ensalada inglesa de garbanzos al curry" }
    pt: { title: "Salada inglesa de grão-de-bico ao curry" }
    pt-PT:
      title: "Salada inglesa de grão com caril"
    fr: { title: Salade de pois chiches façon coronation }
    de: { title: "Kichererbsensalat nach Coronation-Art" }
    it: { title: "Insalata di ceci al curry all'inglese" }
