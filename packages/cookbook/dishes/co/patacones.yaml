home: [CO, VE, EC, PA, CR, DO, PR, CU, NI, HN]
family: fried
classic: true
serves: 4
prep: 5
aka: [patacones, patacón, tostones]
items:
  plantain: green-plantain 3, core, peeled
  oil: for-frying
  garlic: 1 clove, optional, crushed
  salt: 0.75 tsp
steps: { heat-frying-oil: "5, 160C, of oil", soften: 6 + 6, smash: 4, crisp: "3, 185C" }
en:
  title: Patacones
  aka: [twice-fried plantains, fried green plantains]
  soften: "Cut {the plantain} into {4 cm} lengths and fry in batches for {time}, until tender and yellow but not browned. Drain."
  smash: "While the pieces are still hot, flatten each one between two oiled boards until it is {5 mm} thick.[ Rub with {the garlic}.]"
  crisp: "Heat the oil to {temp} and fry again for {time}, until crisp and golden. Drain and sprinkle with {the salt}."
  tips: "To peel the fruit, cut off the ends, score the skin lengthways and prise it off with a spoon."
es:
  title: Patacones
  aka: [plátano verde frito, tostón]
  soften: "Corta {el plantain} en trozos de {4 cm} y fríelos por tandas {time}, hasta que estén blandos y amarillos, sin que lleguen a dorarse. Escúrrelos."
  smash: "Mientras aún están calientes, aplástalos entre dos tablas aceitadas hasta que tengan {5 mm} de grosor.[ Frótalos con {el garlic}.]"
  crisp: "Sube la temperatura del aceite a {temp} y fríelos de nuevo {time}, hasta que estén crujientes. Escúrrelos y espolvoréalos con {el salt}."
  tips: "Para pelar {el plantain}, corta las puntas, haz un corte a lo largo de la cáscara y levántala con una cuchara."
pt:
  title: Patacones
  soften: "Corte {o plantain} em pedaços de {4 cm} e frite-os, poucos de cada vez, por {time}, até ficarem macios, sem dourar. Escorra."
  smash: "Achate os pedaços ainda quentes entre duas tábuas untadas, até ficarem com {5 mm} de espessura.[ Esfregue-os com {o garlic}.]"
  crisp: "Aqueça o óleo a {temp} e frite os patacones de novo por {time}, até ficarem crocantes. Escorra e polvilhe com {o salt}."
  tips: "Para descascar {o plantain}, retire as pontas, faça um corte na casca ao comprido e solte-a com uma colher."
pt-PT:
  crisp: "Aqueça o óleo a {temp} e frite os patacones de novo durante {time}, até ficarem estaladiços. Escorra-os e polvilhe-os com {o salt}."
fr:
  title: Patacones
  aka: [bananes pesées]
  soften: "Coupez {le plantain} en tronçons de {4 cm} et faites frire ceux-ci {time}, par fournées et sans coloration, pour les attendrir. Égouttez."
  smash: "Écrasez les tronçons encore chauds entre deux planches huilées, pour obtenir des galettes de {5 mm} d'épaisseur.[ Frottez-les avec {le garlic}.]"
  crisp: "Portez l'huile à {temp} et replongez-y les patacones {time}, jusqu'à ce qu'ils soient croustillants. Égouttez-les et saupoudrez-les {de salt}."
  tips: "Pour peler {le plantain}, coupez les extrémités, fendez la peau et soulevez-la à l'aide d'une cuillère."
de:
  title: Patacones
  aka: [frittierte Kochbananen]
  soften: "{Den plantain} in Stücke von {4 cm} schneiden und portionsweise {time} weich frittieren, ohne sie zu bräunen. Abtropfen lassen."
  smash: "Die Stücke noch heiß zwischen zwei geölten Brettern zu {5 mm} dicken Scheiben flach drücken.[ Mit {dem garlic} einreiben.]"
  crisp: "Das Öl auf {temp} erhitzen und die Scheiben in {time} knusprig frittieren. Abtropfen lassen und mit {dem salt} bestreuen."
  tips: "Zum Schälen die Enden kappen, die Schale längs einritzen und mit einem Löffel abhebeln."
it:
  title: Patacones
  aka: [platano fritto]
  soften: "Tagliate {il plantain} a tronchetti di {4 cm} e friggete pochi pezzi alla volta per {time}, finché sono teneri ma non dorati. Scolate."
  smash: "Mentre sono ancora caldi, schiacciateli tra due taglieri unti fino a {5 mm} di spessore.[ Strofinateli con {il garlic}.]"
  crisp: "Portate l'olio a {temp} e friggeteli di nuovo per {time}, finché sono croccanti. Scolate e cospargete con {il salt}."
  tips: "Per sbucciare il platano, togliete le punte, incidete la buccia e sollevatela con un cucchiaio."
