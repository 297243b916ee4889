home: [FR]
family: potatoes
serves: 4
prep: 12
aka: [pommes sarladaises]
items:
  potato: waxy-potato or potato 1 kg, core, peeled-sliced
  fat: duck-fat or olive-oil 4 tbsp, minor
  garlic: 4 clove, core, chopped-fine
  parsley: 15 g, chopped
  salt: 1 tsp
steps: { fry: 15, cover: 15, finish: 3 }
en:
  title: Sarladaise potatoes
  aka: [French sautéed potatoes]
  fry: "Rinse {the potato} and dry well. Fry in {the fat} in a wide pan over a medium-high heat for {time}, turning only once the underside is golden."
  cover: "Add {the salt}, cover and cook over a low heat for {time}, until tender."
  finish: "Add {the garlic+parsley} and toss, uncovered, over a medium heat for {time}."
  serve: "With {duck-confit.sg} or a green salad."
es:
  title: "{potato} a la sarladesa"
  fry: "Enjuaga {el potato} y seca bien las rodajas. Saltéalas {time} con {el fat} en una sartén ancha a fuego medio-alto, dándoles la vuelta solo cuando la base esté dorada."
  cover: "Añade {el salt}, tapa y cocina {time} a fuego suave, hasta que las rodajas estén tiernas."
  finish: "Añade {el garlic+parsley} y saltea {time} sin tapa, a fuego medio."
  serve: "Con {duck-confit.sg} o una ensalada verde."
pt:
  title: Batatas à sarladaise
  fry: "Lave {o potato} e seque bem. Frite {no fat} por {time}, em uma frigideira larga bem quente, virando só quando a base dourar."
  cover: "Junte {o salt}, tampe e cozinhe em fogo baixo por {time}, até amaciar."
  finish: "Acrescente {o garlic+parsley} e salteie sem tampa por {time}, em fogo médio."
  serve: "Com {duck-confit.sg} ou salada verde."
pt-PT:
  fry: "Lave {o potato} e {potato=seque-o} bem. {potato=Frite-o} {no fat} durante {time}, numa frigideira larga bem quente, {potato=virando-o} só quando {potato=estiver/estiverem} {potato=dourado} por baixo."
  cover: "Junte {o salt}, tape e cozinhe em lume brando durante {time}, até {o potato} {potato=ficar/ficarem} {potato=macio}."
fr:
  title: Pommes de terre sarladaises
  aka: [pommes de terre sautées en persillade]
  fry: "Rincez {le potato} et {potato=séchez-le} bien. {potato=Faites-le} rissoler {time} dans {le fat} à feu assez vif, en ne retournant les rondelles que lorsque le dessous est doré."
  cover: "Ajoutez {le salt}, couvrez et laissez cuire {time} à feu doux, jusqu'à ce que les rondelles soient fondantes."
  finish: "Ajoutez {le garlic+parsley} et faites sauter {time} à découvert, à feu moyen."
  serve: "Avec {du duck-confit.sg} ou une salade verte."
de:
  title: "{potato} nach Sarlat-Art"
  fry: "{Den potato} abspülen und gut trocknen. In einer weiten Pfanne {im fat} {time} kräftig braten und erst wenden, wenn die Unterseite goldbraun ist."
  cover: "{Den potato} mit {dem salt} würzen und zugedeckt bei kleiner Hitze {time} weich garen."
  finish: "{Den garlic+parsley} zugeben und offen bei mittlerer Hitze {time} schwenken."
  serve: "Zu {duck-confit.sg} oder grünem Salat."
it:
  title: Patate alla sarladaise
  fry: "Sciacquate {il potato} e {potato=asciugatelo} bene. {potato=Rosolatelo} per {time} {nel fat} in una padella larga a fuoco vivace, girando solo quando la base è dorata."
  cover: "Unite {il salt}, coprite e cuocete {time} a fuoco basso, finché le fette sono tenere."
  finish: "Aggiungete {il garlic+parsley} e saltate {time} senza coperchio, a fuoco medio."
  serve: "Con {duck-confit.sg} o un'insalata verde."
