home: [AT, DE]
family: steak
classic: true
serves: 4
difficulty: medium
prep: 8
aka: [Zwiebelrostbraten, Rostbraten]
items:
  beef: sirloin-steak or ribeye-steak 700 g, core
  onion: 4, core, sliced-thin
  flour: or gluten-free-flour 3 tbsp
  mustard: 1 tbsp, minor
  stock: beef-stock 300 ml
  wine: red-wine 100 ml, optional
  oil: 150 ml, for-frying
  butter: 20 g, cold
  salt: 1 tsp
  pepper: to-taste
steps: { onions: 12, sear: 2 + 2, sauce: 4 + 6, finish: 3 }
en:
  title: Austrian steak with crispy onions
  aka: [onion roast beef]
  onions: "Toss two thirds of {the onion} in {the flour} and fry in batches in {the oil} over a medium-high heat until golden and crisp. Drain, and pour off all but a film of fat."
  sear: "Cut {the beef} into one slice per person. Flatten the slices lightly, nick the edges, season with {the salt+pepper} and spread with {the mustard}. Sear over a high heat for {time} a side and lift out."
  sauce: "Brown the rest of {the onion} in the pan for {time}. Add {the wine+stock} and boil for {time2}, until reduced by half."
  finish: "Swirl in {the butter} and warm the meat in the sauce for {time}. Heap the crisp {onion.pl} on top at the last moment."
  serve: "With fried {potato.pl} and {gherkin.pl}."
es:
  title: Zwiebelrostbraten
  aka: [filete con cebolla crujiente]
  onions: "Pasa dos tercios {del onion} por {el flour} y fríe las tiras por tandas en {el oil}, a fuego medio-alto, hasta que estén crujientes. Escúrrelas y deja solo una capa fina de grasa en la sartén."
  sear: "Corta {el beef} en porciones, una por persona. Aplánalas un poco, hazles unos cortes en el borde, sazónalas con {el salt+pepper} y úntalas con {el mustard}. Séllalas a fuego fuerte, {time} por cada lado, y resérvalas."
  sauce: "En la misma sartén, dora el resto {del onion} durante {time}. Añade {el wine+stock} y hierve {time2}, hasta que el líquido se reduzca a la mitad."
  finish: "Liga la salsa con {el butter} y calienta en ella la carne durante {time}. Justo antes de servir, reparte por encima {el onion} {onion=crujiente}."
  serve: "Con {potato.pl} salteadas y {gherkin.pl}."
pt:
  title: Zwiebelrostbraten
  aka: [bife acebolado austríaco]
  onions: "Passe dois terços {do onion} {no flour} e frite aos poucos {no oil}, em fogo médio-alto, até dourar. Escorra e deixe só um fio de gordura na frigideira."
  sear: "Divida {o beef} em porções individuais. Bata a carne de leve, faça pequenos cortes nas bordas, tempere com {o salt+pepper} e besunte com {o mustard}. Sele por {time} de cada lado, em fogo alto, e reserve."
  sauce: "Na mesma frigideira, doure o restante {do onion} por {time}. Junte {o wine+stock} e ferva por {time2}, até o líquido reduzir à metade."
  finish: "Incorpore {o butter} ao molho e aqueça nele a carne por {time}. Na hora de servir, cubra com {o onion} {onion=frito}."
  serve: "Com {potato.pl} salteadas e {gherkin.pl}."
pt-PT:
  onions: "Passe dois terços {do onion} {no flour} e {onion=frite-o} aos poucos {no oil}, em lume médio-forte, até {onion=alourar/alourarem}. {onion=Escorra-o} e deixe só um fio de gordura na frigideira."
  sear: "Divida {o beef} em porções individuais. Bata a carne ligeiramente, faça pequenos cortes nas bordas, tempere-a com {o salt+pepper} e barre-a com {o mustard}. Sele-a durante {time} de cada lado, em lume forte, e reserve."
  finish: "Incorpore {o butter} no molho e aqueça nele a carne durante {time}. No momento de servir, cubra-a com {o onion} {onion=frito}."
fr:
  title: Steak aux oignons à la viennoise
  onions: "Passez les deux tiers {du onion} dans {le flour} et faites-les frire en plusieurs fois dans {le oil}, à feu assez vif. Égouttez-les et ne gardez qu'une fine pellicule de gras dans la poêle."
  sear: "Détaillez {le beef} en tranches, à raison d'une par personne. Aplatissez-les un peu, entaillez-en le bord, assaisonnez-les avec {le salt+pepper}, puis badigeonnez-les {de mustard}. Saisissez-les {time} de chaque côté à feu vif et réservez-les."
  sauce: "Dans la même poêle, faites dorer le reste {du onion} {time}. Déglacez avec {le wine+stock}, puis faites réduire de moitié pendant {time2}."
  finish: "Liez la sauce avec {le butter} et réchauffez-y la viande {time}. Au dernier moment, garnissez-la {de onion.pl} frits."
  serve: "Avec {du potato.pl} sautées et {du gherkin.pl}."
de:
  title: Zwiebelrostbraten
  aka: [Wiener Zwiebelrostbraten, schwäbischer Zwiebelrostbraten]
  onions: "Zwei Drittel {vom onion} {im flour} wenden und portionsweise {im oil} goldbraun und knusprig backen. Abtropfen lassen und das Fett bis auf einen Film abgießen."
  sear: "{Den beef} in Scheiben schneiden, eine pro Person. Die Scheiben leicht klopfen, am Rand einschneiden, mit {salt+pepper} würzen und mit {dem mustard} bestreichen. Pro Seite {time} scharf anbraten und herausnehmen."
  sauce: "Den Rest {vom onion} im Bratfett {time} rösten. Mit {dem wine+stock} ablöschen und in {time2} auf die Hälfte einkochen."
  finish: "{Den butter} einschwenken und das Fleisch {time} in der Sauce ziehen lassen. Die knusprigen {onion.pl} erst beim Anrichten daraufhäufen."
  serve: "Mit gebratenen {potato.pl} und {gherkin.pl}."
it:
  title: Bistecca alle cipolle alla viennese
  aka: [costata alle cipolle]
  onions: "Passate due terzi {del onion} {nel flour} e friggete in più riprese {nel oil} a fuoco medio-alto, fino a doratura. Scolate e lasciate in padella solo un velo di grasso."
  sear: "Tagliate {il beef} a fette, una per persona. Battetele appena, incidetene il bordo, conditele con {il salt+pepper} e spalmatele con {il mustard}. Scottate la carne a fuoco vivo, {time} per lato, e toglietela dalla padella."
  sauce: "Dorate nella stessa padella il resto {del onion} per {time}. Bagnate con {il wine+stock} e fate ridurre della metà per {time2}."
  finish: "Legate il sugo con {il butter} e scaldatevi la carne per {time}. Copritela con {il onion} {onion=fritto} solo all'ultimo."
  serve: "Con {potato.pl} saltate e {gherkin.pl}."
