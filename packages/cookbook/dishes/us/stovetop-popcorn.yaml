home: [US, BR, MX, GB, ES, DE, FR, IT, PT]
family: snack
classic: true
serves: 4
prep: 1
aka: [popcorn, pop-corn]
items:
  kernels: popcorn-kernels 100 g, core
  oil: 3 tbsp
  butter: 30 g, optional, melted
  salt: 0.5 tsp
steps: { test: 2, pop: 3-4, season: 1 }
en:
  title: Stovetop popcorn
  test: "Heat {the oil} in a large, covered pot over a medium heat with a few of {the kernels}, until they pop."
  pop: "Add the rest and cook for {time} with the lid just ajar, shaking often, until the pops are a few seconds apart."
  season: "Tip into a bowl at once and toss with {the butter+salt}."
es:
  title: "{Popcorn} en olla"
  aka: [palomitas, palomitas de maíz, pochoclo, cabritas, crispetas]
  test: "Pon {el oil} y unos pocos granos {del kernels} en una olla grande. Tápala y calienta a fuego medio hasta que los granos revienten."
  pop: "Añade el resto de los granos y cocina {time} con la tapa apenas entreabierta, sacudiendo la olla a menudo, hasta que pasen unos segundos entre un estallido y otro."
  season: "Pásalo todo enseguida a un bol y mezcla con {el butter+salt}."
pt:
  title: "{Popcorn} de panela"
  aka: [pipoca, pipocas]
  test: "Ponha {o oil} e alguns grãos {do kernels} em uma panela grande, tampe e aqueça em fogo médio até eles estourarem."
  pop: "Junte o restante {do kernels} e deixe por {time} com a tampa entreaberta, sacudindo sempre a panela, até os estouros ficarem espaçados."
  season: "Passe logo para uma tigela e misture com {o butter+salt}."
pt-PT:
  title: "{Popcorn} no tacho"
  test: "Ponha {o oil} e alguns grãos {do kernels} num tacho grande, tape e aqueça em lume médio até os grãos rebentarem."
  pop: "Junte o restante {do kernels} e deixe ao lume durante {time} com a tampa entreaberta, agitando sempre o tacho, até os estalidos ficarem espaçados."
  season: "Passe logo tudo para uma taça e misture com {o butter+salt}."
fr:
  title: "{Popcorn} à la casserole"
  test: "Chauffez {le oil} à feu moyen dans une grande casserole couverte, avec quelques grains {de kernels}, jusqu'à ce qu'ils éclatent."
  pop: "Ajoutez le reste des grains et laissez cuire {time}, couvercle à peine entrouvert, en secouant souvent la casserole, jusqu'à ce que les éclatements s'espacent."
  season: "Versez aussitôt dans un saladier et mélangez avec {le butter+salt}."
de:
  title: Popcorn aus dem Topf
  test: "{Den oil} in einen großen Topf geben, ein paar Körner {kernels} zufügen und zugedeckt auf mittlerer Stufe erhitzen, bis die Körner aufplatzen."
  pop: "Die übrigen Körner zugeben und {time} aufplatzen lassen, dabei den Deckel einen Spalt offen halten. Den Topf oft rütteln, bis es nur noch alle paar Sekunden knallt."
  season: "Sofort in eine Schüssel geben und mit {dem butter+salt} mischen."
it:
  title: Popcorn in pentola
  test: "Mettete {il oil} e qualche chicco di {kernels} in una pentola grande, coprite e scaldate a fuoco medio finché i chicchi scoppiano."
  pop: "Unite il resto {del kernels} e cuocete per {time} con il coperchio appena scostato, scuotendo spesso la pentola, finché gli scoppi si diradano."
  season: "Versate subito in una ciotola e condite con {il butter+salt}."
