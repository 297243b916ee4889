home: [CL]
family: soup
serves: 4
prep: 10
aka: [pantrucas, pancutras]
items:
  flour: 200 g, core
  water: 110 ml, lukewarm
  salt: 0.5 tsp
  beef: ground-beef 200 g, optional
  onion: 1, chopped-fine
  carrot: 1, grated
  potato: 300 g, sticks
  oregano: 1 tsp, minor
  stock: 1.5 l, core
  parsley: 2 tbsp, optional, chopped
  oil: 2 tbsp
steps: { knead: 5, fry: 7 + 12, cook: 6 + 5 }
en:
  title: "Pantrucas (Chilean dumpling soup)"
  knead: "Knead {the flour+water+salt} to a smooth dough and leave covered."
  fry: "Fry {the onion+carrot+beef+oregano} in {the oil} for {time}, until browned and cooked through. Add {the stock+potato} and simmer for {time2}."
  cook: "Roll the dough {2 mm} thick, cut into {3 cm} squares and drop them into the soup one by one. Simmer for {time2}, until tender[, and add {the parsley}]."
  tips: "Serve at once, before the dough soaks up the soup."
es:
  title: "Pantrucas"
  knead: "Amasa {el flour+water+salt} hasta tener una masa lisa y déjala reposar tapada."
  fry: "Sofríe {el onion+carrot+beef+oregano} en {el oil} {time}, hasta que todo esté dorado y bien cocido. Añade {el stock+potato} y cocina {time2}."
  cook: "Estira la masa hasta que tenga {2 mm} de grosor, corta cuadrados de {3 cm} y échalos al caldo de uno en uno. Cocínalos {time2}, hasta que estén tiernos[, y añade {el parsley}]."
  tips: "Sirve la sopa enseguida, antes de que la masa absorba el caldo."
pt:
  title: "Pantrucas"
  knead: "Sove {o flour+water+salt} até a massa ficar lisa e deixe-a coberta."
  fry: "Refogue {o onion+carrot+beef+oregano} {no oil} por {time}, até tudo ficar dourado e bem cozido. Junte {o stock+potato} e cozinhe por {time2}."
  cook: "Estenda a massa com {2 mm} de espessura, corte-a em quadrados de {3 cm} e junte-os à sopa, um a um. Cozinhe por {time2}, até ficarem macios[, e polvilhe com {o parsley}]."
  tips: "Sirva logo, antes que a massa absorva o caldo."
pt-PT:
  knead: "Amasse {o flour+water+salt} até a massa ficar lisa e deixe-a tapada."
  fry: "Refogue {o onion+carrot+beef+oregano} {no oil} durante {time}, até tudo ficar dourado e bem cozido. Junte {o stock+potato} e deixe cozer durante {time2}."
  cook: "Estenda a massa com {2 mm} de espessura, corte-a em quadrados de {3 cm} e junte-os à sopa, um a um. Deixe cozer durante {time2}, até ficarem macios[, e polvilhe com {o parsley}]."
fr:
  title: "Pantrucas"
  knead: "Pétrissez {le flour+water+salt} jusqu'à obtenir une pâte lisse, puis couvrez-la."
  fry: "Faites revenir {le onion+carrot+beef+oregano} {time} dans {le oil}, jusqu'à ce que tout soit doré et cuit à cœur. Ajoutez {le stock+potato} et laissez frémir {time2}."
  cook: "Abaissez la pâte à {2 mm} d'épaisseur, taillez-y des carrés de {3 cm} et plongez-les un à un dans la soupe. Laissez cuire {time2}[, puis ajoutez {le parsley}]."
  tips: "Servez aussitôt, avant que les pantrucas n'absorbent tout le bouillon."
de:
  title: "Pantrucas"
  knead: "{Den flour+water+salt} zu einem glatten Teig kneten und zudecken."
  fry: "{Den onion+carrot+beef+oregano} {im oil} {time} braten, bis alles gebräunt und durchgegart ist. {Den stock+potato} zugeben und {time2} köcheln lassen."
  cook: "Den Teig {2 mm} dünn ausrollen, in Quadrate von {3 cm} schneiden und diese einzeln in die Suppe geben. {time2} gar köcheln[ und mit {parsley} bestreuen]."
  tips: "Sofort servieren, bevor der Teig die Suppe aufsaugt."
it:
  title: "Pantrucas"
  knead: "Impastate {il flour+water+salt} fino a ottenere un impasto liscio e copritelo."
  fry: "Rosolate {il onion+carrot+beef+oregano} {nel oil} per {time}, finché tutto è dorato e ben cotto. Unite {il stock+potato} e fate sobbollire per {time2}."
  cook: "Stendete l'impasto a uno spessore di {2 mm}, tagliatelo a quadrati di {3 cm} e tuffateli nella zuppa uno a uno. Cuocete per {time2}[ e unite {il parsley}]."
  tips: "Servite subito, prima che le pantrucas assorbano il brodo."
