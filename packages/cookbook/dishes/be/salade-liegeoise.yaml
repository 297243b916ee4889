home: [BE]
family: salad
serves: 4
prep: 8
aka: [salade liégeoise, potée liégeoise]
items:
  potato: waxy-potato 700 g, core, peeled-chunks
  bean: green-bean 500 g, core, trimmed
  lardons: or smoked-tofu 200 g
  onion: 1, chopped
  vinegar: 4 tbsp
  oil: 1 tbsp
  pepper: to-taste
steps: { boil: 18, fry: "10, during", toss: 3 }
en:
  title: "Liège salad"
  boil: "Boil {the potato+bean} in salted water for {time}, until tender, and drain."
  fry: "Brown {the lardons} in {the oil}, add {the onion} and fry until soft. Spoon it all over the vegetables."
  toss: "Swirl {the vinegar} in the hot pan, pour it over the salad and toss with {pepper}. Serve warm."
  tips: "Dress the salad while everything is still hot so that the flavours soak in."
es:
  title: "Ensalada de Lieja"
  boil: "Hierve {el potato+bean} {time} en agua con sal, hasta que todo esté tierno, y escurre."
  fry: "Dora {el lardons} en {el oil}, añade {el onion} y rehoga hasta que {onion=esté tierno}. Vierte el sofrito sobre las verduras."
  toss: "Desglasa la sartén con {el vinegar} y vierte el jugo sobre la ensalada. Sazónala con {pepper}, mézclala y sírvela tibia."
  tips: "Aliña las verduras cuando aún estén calientes para que absorban bien el sabor."
pt:
  title: "Salada de Liège"
  boil: "Cozinhe {o potato+bean} em água com sal por {time}, até os legumes ficarem macios, e escorra."
  fry: "Doure {o lardons} {no oil}, junte {o onion} e refogue até murchar. Despeje sobre os legumes."
  toss: "Despeje {o vinegar} na frigideira e raspe bem o fundo. Regue a salada com esse molho, tempere com {pepper} e sirva-a morna."
  tips: "Tempere a salada ainda quente, para absorver bem o molho."
pt-PT:
  boil: "Coza {o potato+bean} em água com sal durante {time}, até os legumes ficarem tenros, e escorra-os."
fr:
  title: "Salade liégeoise"
  boil: "Faites cuire {le potato+bean} {time} à l'eau bouillante salée, jusqu'à ce que les légumes soient tendres, puis égouttez-les."
  fry: "Faites rissoler {le lardons} dans {le oil}, ajoutez {le onion} et {onion=laissez-le} fondre. Versez le tout sur les légumes."
  toss: "Déglacez la poêle avec {le vinegar}, arrosez-en la salade et assaisonnez {de pepper}. Servez tiède."
  tips: "Assaisonnez les légumes encore chauds, pour qu'ils s'imprègnent bien de la sauce."
de:
  title: "Lütticher Salat"
  boil: "{Den potato+bean} in Salzwasser {time} weich kochen und abgießen."
  fry: "{Den lardons} {im oil} bräunen und {den onion} darin weich dünsten. Über das Gemüse geben."
  toss: "Den Bratensatz mit {dem vinegar} ablöschen und über den Salat gießen. Mit {pepper} würzen und mischen. Warm servieren."
  tips: "Den Salat anmachen, solange er heiß ist, dann nimmt das Gemüse die Würze gut auf."
it:
  title: "Insalata di Liegi"
  boil: "Lessate {il potato+bean} in acqua salata per {time}, finché tutto è tenero, e scolate."
  fry: "Rosolate {il lardons} {nel oil}, unite {il onion} e {onion=fatelo} appassire. Versate il tutto sulle verdure."
  toss: "Deglassate la padella con {il vinegar}, versate il fondo sull'insalata e condite con {pepper}. Servitela tiepida."
  tips: "Condite l'insalata ancora calda, così si insaporisce bene."
