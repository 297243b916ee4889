home: [DE, AT, ES]
family: sweets
classic: true
serves: 6
least: 3
prep: 1
aka: [gebrannte Mandeln]
items:
  almond: 200 g, core, whole
  sugar: 150 g, core
  water: 80 ml
  cinnamon: 0.5 tsp, optional
steps: { boil: 8-10, glaze: 3-4, cool: 15 }
en:
  title: German candied almonds
  aka: [candied almonds, sugared almonds]
  boil: "Bring {the water+sugar+cinnamon} to the boil in a frying pan. Add {the almond} and stir over a fairly high heat for {time}, until the coating turns dry and sandy."
  glaze: "Lower the heat and stir for {time}, until the coating partly melts again and turns glossy."
  cool: "Spread the nuts out on baking paper and separate them with two forks, as the coating is scalding hot. Leave to cool for {time}."
  tips: "To clean the pan, boil water in it."
es:
  title: Almendras garrapiñadas
  aka: [garrapiñadas]
  boil: "Hierve {el water+sugar+cinnamon} en una sartén. Añade {el almond} y remueve {time} a fuego vivo, hasta que el almíbar se vuelva seco y arenoso."
  glaze: "Baja el fuego y remueve {time}, hasta que el azúcar vuelva a fundirse en parte y brille."
  cool: "Vuelca las almendras sobre papel de horno y sepáralas con dos tenedores, porque queman mucho. Déjalas enfriar {time}."
  tips: "Para limpiar la sartén, hierve agua en ella."
pt:
  title: Amêndoas caramelizadas
  boil: "Ferva {o water+sugar+cinnamon} em uma frigideira. Junte {o almond} e mexa por {time} em fogo médio-alto, até a calda secar e ficar arenosa."
  glaze: "Reduza o fogo e mexa por {time}, até parte {do sugar} voltar a derreter e {o almond} {almond=ficar/ficarem} {almond=brilhante}."
  cool: "Despeje {o almond} sobre um tapete de silicone e {almond=separe-o} com dois garfos, sem usar as mãos, pois o caramelo fica muito quente. Deixe esfriar por {time}."
  tips: "Para limpar a frigideira, ferva água nela."
fr:
  title: Amandes caramélisées
  aka: [chouchous aux amandes]
  boil: "Portez {le water+sugar+cinnamon} à ébullition dans une poêle. Ajoutez {le almond} et remuez {time} à feu assez vif, jusqu'à ce que le sirop devienne sableux."
  glaze: "Baissez le feu et remuez {time}, jusqu'à ce que {le sugar} fonde de nouveau en partie et devienne brillant."
  cool: "Versez {le almond} sur du papier cuisson et séparez-les à la fourchette, sans les toucher : elles sont brûlantes. Laissez refroidir {time}."
  tips: "Pour nettoyer la poêle, faites-y bouillir de l'eau."
de:
  title: Gebrannte Mandeln
  boil: "{Den water+sugar+cinnamon} in einer Pfanne aufkochen. {Den almond} zugeben und bei kräftiger Hitze {time} rühren, bis der Überzug trocken und krümelig wird."
  glaze: "Die Hitze senken und {time} weiterrühren, bis {der sugar} wieder leicht schmilzt und glänzt."
  cool: "Die Mandeln auf Backpapier geben und mit zwei Gabeln voneinander trennen. Vorsicht, sie sind sehr heiß! {time} abkühlen lassen."
  tips: "Zum Reinigen der Pfanne etwas Wasser darin aufkochen."
it:
  title: Mandorle pralinate
  aka: [mandorle caramellate]
  boil: "Portate a bollore {il water+sugar+cinnamon} in padella. Unite {il almond} e mescolate {time} a fuoco vivace, finché lo sciroppo diventa sabbioso."
  glaze: "Abbassate il fuoco e mescolate per {time}, finché lo zucchero si scioglie di nuovo in parte e diventa lucido."
  cool: "Versate {il almond} su un foglio di carta forno e {almond=separatelo} con due forchette, senza {almond=toccarlo}, perché il caramello scotta molto. Fate raffreddare per {time}."
  tips: "Per pulire la padella, fatevi bollire dell'acqua."
