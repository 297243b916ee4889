home: [DE, AT]
family: soup
classic: true
serves: 4
prep: 10
aka: [Kartoffelsuppe]
items:
  potato: 800 g, core, peeled-diced
  carrot: 2, diced
  leek: or onion 1, sliced
  celeriac: 150 g, optional, peeled-diced
  butter: or oil 20 g, minor
  stock: vegetable-stock 1.2 l
  marjoram: 1 tsp, minor, dried
  sausage: frankfurter 200 g, optional, sliced
  nutmeg: 1 pinch, optional
  salt: to-taste
  pepper: to-taste
steps: { sweat: 3, simmer: 15, finish: 2 }
en:
  title: German potato soup
  sweat: "Soften {the leek+carrot+celeriac} in {the butter} in a large pot over a medium heat for {time}."
  simmer: "Add {the potato+stock+marjoram}, cover and simmer for {time}, until everything is soft."
  finish: "Mash about half of the vegetables in the pot and season with {salt+pepper+nutmeg}.[ Warm {the sausage} through in the soup.]"
  tips: "Use a masher rather than a blender, which would make the soup gluey."
es:
  title: "Sopa alemana de {potato}"
  sweat: "Rehoga {el leek+carrot+celeriac} en una olla con {el butter} {time} a fuego medio."
  simmer: "Añade {el potato+stock+marjoram}, tapa y cuece {time}, hasta que todo esté tierno."
  finish: "Aplasta la mitad de las verduras en la misma olla y sazona con {salt+pepper+nutmeg}.[ Calienta {el sausage} en la sopa.]"
  tips: "Aplasta las verduras a mano: si trituras la sopa, queda gomosa."
pt:
  title: Sopa de batata alemã
  sweat: "Refogue {o leek+carrot+celeriac} {no butter} por {time}, em fogo médio."
  simmer: "Junte {o potato+stock+marjoram}, tampe e cozinhe por {time}, até tudo ficar macio."
  finish: "Amasse cerca de metade dos legumes na própria panela e tempere com {salt+pepper+nutmeg}.[ Aqueça {o sausage} na sopa.]"
  tips: "Amasse os legumes à mão: se for batida no liquidificador, a sopa fica pegajosa."
pt-PT:
  simmer: "Junte {o potato+stock+marjoram}, tape e deixe cozer durante {time}, até tudo ficar macio."
  tips: "Esmague os legumes à mão: se for triturada na liquidificadora, a sopa fica pegajosa."
fr:
  title: Soupe de pommes de terre à l'allemande
  sweat: "Faites suer {le leek+carrot+celeriac} {time} dans {le butter}, à feu moyen."
  simmer: "Ajoutez {le potato+stock+marjoram}, couvrez et laissez frémir {time}, jusqu'à ce que tout soit tendre."
  finish: "Écrasez la moitié des légumes dans la casserole et assaisonnez avec {le salt+pepper+nutmeg}.[ Réchauffez {le sausage} dans la soupe.]"
  tips: "Écrasez les légumes au presse-purée : passée au mixeur, la soupe devient collante."
de:
  title: "Klassische {potato~suppe}"
  aka: [Erdäpfelsuppe, Kartoffeleintopf]
  sweat: "{Den leek+carrot+celeriac} in einem großen Topf {im butter} bei mittlerer Hitze {time} andünsten."
  simmer: "{Den potato+stock+marjoram} zugeben und zugedeckt {time} köcheln lassen, bis alles weich ist."
  finish: "Etwa die Hälfte des Gemüses im Topf zerstampfen und die Suppe mit {salt+pepper+nutmeg} abschmecken.[ {Den sausage} darin erwärmen.]"
  tips: "Stampfen statt mixen, sonst wird die Suppe kleistrig."
it:
  title: Zuppa di patate tedesca
  sweat: "Fate appassire {il leek+carrot+celeriac} {nel butter} per {time} a fuoco medio."
  simmer: "Unite {il potato+stock+marjoram}, coprite e fate sobbollire per {time}, finché tutto è tenero."
  finish: "Schiacciate circa metà delle verdure direttamente nella pentola e regolate di {salt+pepper+nutmeg}.[ Scaldate {il sausage} nella zuppa.]"
  tips: "Schiacciate le verdure a mano: se la frullate, la zuppa diventa collosa."
