home: [CL]
family: doughnut
serves: 6
prep: 5
aka: [calzones rotos]
items:
  flour: 375 g, core
  sugar: 80 g
  egg: 2, core
  butter: 40 g, softened
  baking-powder: 2 tsp, minor
  zest: lemon-zest or orange-zest 2 tsp, minor
  milk: 70 ml
  oil: for-frying
  icing: icing-sugar 3 tbsp, minor, for-dusting
steps: { dough: 6 + 15, shape: 10, heat-frying-oil: "5, 170C, of oil", fry: 1-2 + 10 }
en:
  title: Calzones rotos
  dough: "Knead {the flour+baking-powder+sugar+zest+butter+egg} with enough of {the milk} to make a smooth, firm dough. Cover and rest for {time2}."
  shape: "Roll the dough out {5 mm} thick and cut it into strips measuring {5 cm} by {10 cm}. Cut a slit in the middle of each strip and pull one end through it to make a knot."
  fry: "Fry in batches for {time} a side, until golden. Drain and dust with {the icing}."
  tips: "Do not let the oil get any hotter, or the knots will brown while they are still raw inside."
es:
  title: Calzones rotos
  dough: "Amasa {el flour+baking-powder+sugar+zest+butter+egg}, agregando {el milk} poco a poco, hasta obtener una masa lisa y firme. Tápala y déjala reposar {time2}."
  shape: "Estira la masa hasta que tenga {5 mm} de grosor y corta tiras de {5 cm} por {10 cm}. Haz un corte en el centro de cada una y pasa por él uno de los extremos."
  fry: "Fríelas por tandas, {time} por lado, hasta que se doren. Escúrrelas y espolvoréalas con {el icing}."
  tips: "No calientes demasiado el aceite, o el nudo quedará crudo por dentro."
pt:
  title: Calzones rotos
  dough: "Amasse {o flour+baking-powder+sugar+zest+butter+egg}, juntando {o milk} aos poucos até a massa ficar lisa e firme. Cubra e espere {time2}."
  shape: "Estenda a massa com {5 mm} de espessura e corte tiras de {5 cm} por {10 cm}. Faça um corte no centro de cada tira e passe uma das pontas por ele, formando um nó."
  fry: "Frite poucas tiras de cada vez, por {time} de cada lado, até dourarem. Escorra e polvilhe com {o icing}."
  tips: "Não aqueça demais o óleo, senão o nó fica cru."
pt-PT:
  dough: "Amasse {o flour+baking-powder+sugar+zest+butter+egg}, juntando {o milk} aos poucos até a massa ficar lisa e firme. Tape e espere {time2}."
  fry: "Frite poucas tiras de cada vez, durante {time} de cada lado, até dourarem. Escorra-as e polvilhe-as com {o icing}."
  tips: "Não aqueça demasiado o óleo, senão o nó fica cru."
fr:
  title: Calzones rotos
  dough: "Pétrissez {le flour+baking-powder+sugar+zest+butter+egg} en ajoutant {le milk} peu à peu, jusqu'à obtenir une pâte ferme. Couvrez et laissez reposer {time2}."
  shape: "Étalez la pâte sur {5 mm} d'épaisseur et taillez-y des bandes de {5 cm} sur {10 cm}. Fendez-les au centre et passez une extrémité dans la fente."
  fry: "Faites dorer les beignets par petites quantités, {time} par face. Égouttez-les et saupoudrez-les {de icing}."
  tips: "Ne faites pas trop chauffer l'huile, sinon le centre des beignets restera cru."
de:
  title: Calzones rotos
  dough: "{Den flour+baking-powder+sugar+zest+butter+egg} verkneten und {den milk} nach und nach zugeben, bis der Teig glatt und fest ist. Zugedeckt {time2} ruhen lassen."
  shape: "Den Teig {5 mm} dick ausrollen und in Streifen von {5 cm} mal {10 cm} schneiden. Jeden Streifen in der Mitte längs einschneiden und ein Ende durch den Schlitz ziehen."
  fry: "Die Teigschleifen portionsweise pro Seite {time} goldbraun ausbacken. Abtropfen lassen und mit {dem icing} bestäuben."
  tips: "Das Öl nicht zu heiß werden lassen, sonst bleibt das Gebäck in der Mitte roh."
it:
  title: Calzones rotos
  dough: "Impastate {il flour+baking-powder+sugar+zest+butter+egg}, unendo {il milk} poco alla volta finché l'impasto è liscio e sodo. Coprite e fate riposare per {time2}."
  shape: "Stendete l'impasto a uno spessore di {5 mm} e tagliatelo a strisce di {5 cm} per {10 cm}. Incidetele al centro e fate passare un'estremità nel taglio, formando un nodo."
  fry: "Friggete i calzones pochi alla volta, {time} per lato. Scolateli e spolverateli con {il icing}."
  tips: "Se l'olio è troppo caldo il nodo resta crudo."
