family: grill
serves: 4
prep: 3
needs: [protein]
apart:
  - [garlic, garlic-powder]
  - [protein, nutmeg]
  - [barbecue-sauce, herb]
  - [barbecue-sauce, tuna-steak]
  - [barbecue-sauce, lamb-chop]
  - [herb-butter, curry-powder]
  - [herb-butter, garam-masala]
  - [herb-butter, ras-el-hanout]
  - [herb-butter, baharat]
  - [chimichurri, curry-powder]
  - [chimichurri, garam-masala]
  - [chimichurri, ras-el-hanout]
  - [chimichurri, baharat]
  - [barbecue-sauce, curry-powder]
  - [barbecue-sauce, garam-masala]
  - [barbecue-sauce, ras-el-hanout]
  - [barbecue-sauce, baharat]
  - [tzatziki, taco-seasoning]
  - [tzatziki, lime-juice]
  - [steak, turmeric]
  - [steak, curry-powder]
  - [mustard, sauce]
  - [mustard, sea]
  - [mixed-herbs, thyme]
  - [mixed-herbs, oregano]
  - [mixed-herbs, marjoram]
  - [mixed-herbs, herbes-de-provence]
  - [herbes-de-provence, thyme]
  - [paprika, smoked-paprika]
  - [mustard, tuna-steak]
  - [marjoram, sea]
  - [marjoram, tuna-steak]
  - [marjoram, steak]
  - [steak, basil]
  - [veg, light]
palettes: [french, italian, spanish, portuguese, german, british, greek, levantine, maghreb, american, mexican, caribbean, andean, argentine, brazilian, indian]
items:
  salt: to-taste
  pepper: to-taste
slots:
  protein:
    pick: 1
    role: core
    from:
      chicken-breast: 600 g, pounded, 4 min
      chicken-thigh: 650 g, 7 min
      turkey-breast: 600 g, sliced-thick, 6 min
      pork-chop: 4, 5 min
      pork-neck: 650 g, sliced, 6 min
      pork-loin: 600 g, sliced, 4 min
      beef-steak: 700 g, 3 min, as steak
      beef-fillet: 700 g, sliced-thick, 3 min, as steak
      picanha: 800 g, sliced-thick, 4 min, as steak
      flank-steak: or skirt-steak 700 g, 4 min, as steak
      lamb-chop: 8, 3 min, as pink
      salmon: 600 g, 4 min, as sea
      tuna-steak: 600 g, 2 min, as pink
      shrimp: 600 g, deveined, 2 min, as sea
  veg:
    pick: 0-2
    from:
      zucchini: 600 g, sliced-thick, 8 min
      bell-pepper: 600 g, seeded, quartered, 12 min
      eggplant: 600 g, sliced-thick, 12 min
      asparagus: 500 g, trimmed, 7 min
      mushroom: 400 g, halved, 8 min
      portobello: 400 g, cleaned, 10 min
      oyster-mushroom: 400 g, cleaned, 6 min
  # Meat that is grilled alone needs less oil.
  oil: { pick: 1, role: minor, from: { light: olive-oil or oil 2 tbsp, olive-oil: or oil 3 tbsp } }
  acid: { pick: 0-1, usually: 1, role: minor, from: { lemon-juice: 2 tbsp, lime-juice: 2 tbsp } }
  aromatic: { pick: 0-2, usually: 1, seasoning: true, from: { garlic: "2 clove, grated-fine", chilli: "1, seeded-chopped", mustard: 2 tsp } }
  spice: { pick: 0-2, usually: 1, seasoning: true, use: [spices] }
  sauce: { pick: 0-1, role: minor, from: { chimichurri: "4 tbsp, to-serve", barbecue-sauce: "4 tbsp, to-serve", tzatziki: "150 g, to-serve", herb-butter: "40 g, to-serve" } }
  herb: { pick: 0-1, seasoning: true, use: [salad-herbs] }
steps: { marinate: 15, side: "veg, during, if veg", grill: protein + protein, rest: 4 }
en:
  title: "Grilled [{?steak}steak//{protein}][ with {veg}]"
  marinate: "[{?aromatic+spice+acid}Mix [{?veg}half of ]{the oil} with {the aromatic+spice+acid}, and season with {salt+pepper}. Rub the mixture over {the protein} and leave to marinate for {time}.//Rub {the protein} with [{?veg}half of ]{the oil}, season with {salt+pepper} and set aside for {time}.]"
  side: "Meanwhile, heat a griddle pan or barbecue. Toss {the veg} with the rest of {the oil}, season lightly and grill in a single layer for {time}, turning once, until tender. Keep warm."
  grill: "[{!veg}Heat a griddle pan or barbecue until hot. ]Grill {the protein} for about {time} on each side, until [{?pink+steak}well browned but still pink inside. For well done, allow a little longer//lightly charred and cooked through]."
  rest: "[{!sea}Leave to rest on a warm plate for {time}[{?flank-steak}, then slice thinly across the grain].][ Scatter with {the herb}.][ Serve with {the veg+sauce}.]"
  tips: ["{!aromatic+spice+sauce+steak}For more flavour, add a little {garlic+paprika} to the oil.", "Wait until the pieces come away by themselves before you turn them."]
  serve: "With rice or {bread}, and a green salad."
es:
  title: "{protein} a la parrilla[ con {veg}]"
  marinate: "Mezcla [{?veg}la mitad {del oil}//{el oil}] con {el salt+pepper+aromatic+spice+acid}. Unta {el protein} con este adobo y {protein=déjalo} reposar {time}."
  side: "Mientras tanto, calienta una plancha o la parrilla. Mezcla {el veg} con el resto {del oil}, {veg=sazónalo} y {veg=ásalo} en una sola capa durante {time}, {veg|dándole|dándole|dándoles|dándoles} la vuelta de vez en cuando, hasta que {veg=esté tierno}. {veg=Resérvalo} en un plato tapado."
  grill: "[{!veg}Calienta bien una plancha o la parrilla. ]Asa {el protein} aproximadamente {time} por cada lado, hasta que {protein=esté dorado} [{?pink+steak}por fuera y en el punto que te guste por dentro//por fuera y bien {protein=hecho} por dentro]."
  rest: "[{!sea}Deja reposar {el protein} {time} en un plato caliente[{?flank-steak} y {protein=córtalo} en tiras finas, en sentido contrario a la fibra].][ Reparte {el herb} por encima.][ Sirve [{?sea}{el protein} ]con {el veg+sauce}.]"
  tips: ["{!aromatic+spice+sauce+steak}Para darle más sabor, añade al aceite un poco de {garlic+paprika}.", "Antes de dar la vuelta a una pieza, espera a que se despegue sola de la parrilla."]
  serve: "Con una ensalada verde y un poco de arroz o {bread}."
pt:
  title: "{protein} {protein=grelhado}[ com {veg.sg}]"
  marinate: "Misture [{?veg}metade {do oil}//{o oil}] com {o acid+aromatic+spice+salt+pepper}. Espalhe esse tempero {no protein} e deixe marinar por {time}."
  side: "Enquanto isso, aqueça uma grelha ou chapa. Envolva {o veg} no restante {do oil}, tempere com {salt} e {veg=grelhe-o} em uma só camada por {time}, virando de vez em quando, até {veg=ficar macio}. Reserve em local quente."
  grill: "[{!veg}Aqueça bem uma grelha ou chapa. ]Grelhe {o protein} por cerca de {time} de cada lado, até [{?pink+steak}{protein=dourar} por fora e {protein=ficar} no ponto desejado//{protein=ficar dourado} por fora e {protein=cozido} por dentro]."
  rest: "[{!sea}{protein=passe-o} para um prato aquecido e deixe descansar por {time}.[{?flank-steak} Corte em fatias finas, no sentido contrário ao das fibras.]][ Salpique {o herb}[ e sirva com {o veg+sauce}//{?sea} e sirva].// Sirva com {o veg+sauce}.]"
  tips: ["{!aromatic+spice+sauce+steak}Para dar mais sabor, junte ao tempero um pouco de {garlic+paprika}.", "Só vire {o protein} quando {protein=se soltar/soltarem} facilmente da grelha."]
  serve: "Com arroz ou {bread} e uma salada verde."
fr:
  title: "{protein} {protein=grillé}[ {au veg}]"
  marinate: "Mélangez [{?veg}la moitié {du oil}//{le oil}] avec {le acid+aromatic+spice+salt+pepper}. Enrobez {le protein} de ce mélange et laissez mariner {time}."
  side: "Pendant ce temps, faites chauffer une poêle-gril ou le barbecue. Badigeonnez {le veg} avec le reste {du oil} et {veg=assaisonnez-le}. {veg=Faites-le} griller {time} en une seule couche, en {veg|le|la|les|les} retournant de temps en temps, jusqu'à ce {veg=qu'il soit tendre}. Réservez au chaud."
  grill: "[{!veg}Faites bien chauffer une poêle-gril ou le barbecue. Saisissez-y//Saisissez ensuite] {le protein} environ {time} de chaque côté, jusqu'à ce {protein=qu'il soit doré} [{?pink+steak}mais encore {protein=rosé} à cœur. Prolongez la cuisson si vous {protein|le|la|les|les} préférez plus {protein=cuit}//et {protein=cuit} à cœur]."
  rest: "[{!sea}Laissez reposer {le protein} {time} sur une assiette chaude[{?flank-steak}, puis {protein=tranchez-le} finement, perpendiculairement aux fibres].[ {protein=Parsemez-le} {de herb}.][ Servez avec {le veg+sauce}.]//Parsemez {le protein} {de herb}[ et servez avec {le veg+sauce}].//Servez {le protein} avec {le veg+sauce}.]"
  tips: ["{!aromatic+spice+sauce+steak}Pour plus de goût, ajoutez à la marinade un peu {de garlic+paprika}.", "Attendez que {le protein} se {protein|détache|détachent} facilement du gril avant de {protein|le|la|les|les} retourner."]
  serve: "Avec du riz ou {du bread}, et une salade verte."
de:
  title: "{protein} vom Grill[ mit {veg}]"
  marinate: "Für die Marinade [{?veg}die Hälfte {vom oil}//{den oil}] mit {salt+pepper+aromatic+spice+acid} verrühren. {Den protein} damit einreiben und {time} ziehen lassen."
  side: "Inzwischen eine Grillpfanne oder den Grill erhitzen. {Den veg} mit dem Rest {vom oil} mischen und leicht würzen. Das Gemüse {time} grillen, bis es weich ist, und dabei gelegentlich wenden. Anschließend warm halten."
  grill: "[{!veg}Eine Grillpfanne oder den Grill stark erhitzen. ]{Den protein} pro Seite etwa {time} grillen[{?pink+steak}, sodass der Kern rosa bleibt. Wer es durchgebraten mag, verlängert die Garzeit etwas//, bis {protein|er|sie|es|sie} ganz durchgegart {protein=ist/sind}]."
  rest: "[{!sea}{Den protein} auf einem vorgewärmten Teller {time} ruhen lassen[{?flank-steak} und quer zur Faser dünn aufschneiden].[{?herb+veg+sauce} Dann[ mit {herb} bestreuen und][ mit {dem veg+sauce}] servieren.]//{?herb+veg+sauce}{Den protein}[ mit {herb} bestreuen und][ mit {dem veg+sauce}] servieren.]"
  tips: ["{!aromatic+spice+sauce+steak}Für mehr Würze etwas {garlic+paprika} in die Marinade geben.", "Das Grillgut erst wenden, wenn es sich leicht vom Rost oder aus der Grillpfanne lösen lässt."]
  serve: "Dazu passen Reis oder {bread} und ein grüner Salat."
it:
  title: "{protein} alla griglia[ con {veg}]"
  marinate: "Mescolate [{?veg}metà {del oil}//{il oil}] con {il aromatic+spice+acid+salt+pepper}. Massaggiate {il protein} con questo condimento e {protein=lasciatelo} insaporire per {time}."
  side: "Intanto scaldate una bistecchiera o la griglia. Condite {il veg} con il resto {del oil}, {veg=salatelo} e {veg=grigliatelo} in un solo strato per {time}, {veg=girandolo} a metà cottura, finché {veg=sarà tenero}. {veg=Tenetelo} in caldo."
  grill: "[{!veg}Scaldate bene una bistecchiera o la griglia. Cuocete//Grigliate] {il protein} per circa {time} per lato, finché {protein=sarà dorato} [{?pink+steak}fuori e ancora {protein=rosato} al centro. Se preferite una cottura completa, aspettate qualche minuto in più//fuori e ben {protein=cotto} all'interno]."
  rest: "[{!sea}Lasciate riposare {il protein} per {time} su un piatto caldo[{?flank-steak} e {protein=affettatelo} in senso contrario alle fibre][, poi {protein=cospargetelo} con {il herb}].[ {protein=Servitelo} con {il veg+sauce}.]//Cospargete {il protein} con {il herb} e {protein=servitelo}[ con {il veg+sauce}// subito].//Servite {il protein} con {il veg+sauce}.]"
  tips: ["{!aromatic+spice+sauce+steak}Per dare più sapore, aggiungete all'olio un po' di {garlic+paprika}.", "Prima di girare {il protein}, aspettate che {protein=si stacchi/stacchino} facilmente dalla griglia."]
  serve: "Con un'insalata verde e un po' di riso o di {bread}."
pt-PT:
  title: "{protein} {protein=grelhado}[ com {veg}]"
  marinate: "Misture [{?veg}metade {do oil}//{o oil}] com {o acid+aromatic+spice+salt+pepper}. Barre {o protein} com este tempero e deixe marinar por {time}."
  side: "Enquanto isso, aqueça um grelhador. Envolva {o veg} no restante {do oil}, tempere com {salt} e {veg=grelhe-o} em uma só camada por {time}, virando de vez em quando, até {veg=ficar tenro}. Reserve em local quente."
  grill: "[{!veg}Aqueça bem um grelhador. ]Grelhe {o protein} por cerca de {time} de cada lado, até [{?pink+steak}{protein=dourar} por fora e {protein=ficar} no ponto desejado//{protein=ficar dourado} por fora e {protein=cozinhado} por dentro]."
  rest: "[{!sea}{protein=passe-o} para um prato aquecido e deixe descansar por {time}.[{?flank-steak} Corte em fatias finas, no sentido contrário ao das fibras.]][ Polvilhe com {o herb}[ e sirva com {o veg+sauce}//{?sea} e sirva].// Sirva com {o veg+sauce}.]"
es-MX:
  serve: "Con arroz y tortillas calientes."
