family: taco
home: [MX, US]
serves: 4
prep: 3
needs: [filling]
apart:
  - [seafood, cheese]
  - [mayonnaise, refried-beans]
  - [mayonnaise, black-bean]
  - [mayonnaise, pinto-bean]
  - [mayonnaise, ground-meat]
  - [mayonnaise, fresh-chorizo]
  - [mayonnaise, nopal]
  - [mango, refried-beans]
  - [mango, potato]
  - [mango, mushroom]
  - [mango, nopal]
  - [mango, ground-meat]
  - [mango, cheese]
  - [taco-seasoning, cumin]
  - [taco-seasoning, paprika]
  - [taco-seasoning, oregano]
  - [taco-seasoning, garlic-powder]
  - [taco-seasoning, chilli-powder]
  - [garlic, garlic-powder]
  - [chipotle-in-adobo, chilli]
  - [chipotle-in-adobo, chilli-powder]
  - [avocado, guacamole]
  - [mayonnaise, ground-chicken]
  - [mayonnaise, plant-mince]
  - [mayonnaise, chickpea]
  - [mayonnaise, mushroom]
  - [mayonnaise, potato]
  - [chilli, chilli-powder]
  - [ground-meat, usual]
  - [ground-chicken, usual]
  - [fresh-chorizo, usual]
  - [mango, chanterelle]
  - [mayonnaise, chanterelle]
items:
  sour: lime 2, optional, wedges
  salt: to-taste
  pepper: to-taste
slots:
  filling:
    pick: 1
    role: core
    use: [tacos-fillings]
    from:
      boneless-chicken: 500 g, strips, 8 min, as seared
      cooked-chicken: or cooked-beef 400 g, pulled, 4 min, as warmed
      ground-meat: ground-beef 450 g, 9 min, as seared
      refried-beans: 450 g, 4 min, as puree
      potato: 600 g, diced-small, 18 min, as browned
      sweet-potato: 600 g, diced-small, 15 min, as browned
      cauliflower: 600 g, chopped-rough, 12 min, as browned
      nopal: 500 g, strips, 12 min, as browned
      chanterelle: 500 g, cleaned, 8 min, as browned
  # Fatty fillings need less oil.
  oil: { pick: 1, role: minor, from: { usual: oil 2 tbsp, light: oil 1 tbsp } }
  tortilla: { pick: 1, from: { corn-tortilla: 12, flour-tortilla: 8 } }
  veg: { pick: 0-2, usually: 1, from: { onion: "160 g, sliced-thin", bell-pepper: "250 g, strips", poblano: "250 g, strips", zucchini: "250 g, diced-small", sweetcorn: "180 g, drained" } }
  spice: { pick: 1-3, usually: 2, seasoning: true, use: [tacos-seasonings], from: { cumin: 1 tsp, garlic: "2 clove, chopped-fine", chipotle-in-adobo: "1 tbsp, chopped" } }
  fresh: { pick: 0-3, usually: 1, from: { avocado: "2, peeled-diced", tomato: "300 g, diced-small", lettuce: "150 g, shredded", cabbage: "or red-cabbage 200 g, shredded", radish: "120 g, sliced-thin", mango: "or pineapple 240 g, diced-small" } }
  cheese: { pick: 0-1, role: minor, from: { fresh-cheese: "or cotija or feta 100 g, crumbled", cheese: "100 g, grated" } }
  sauce: { pick: 1-2, role: minor, from: { salsa: or salsa-verde 150 g, guacamole: 150 g, sour-cream: or yogurt 120 g, hot-sauce: 1 tbsp, mayonnaise: 4 tbsp } }
  herb: { pick: 0-1, usually: 1, seasoning: true, from: { cilantro: "3 tbsp, chopped", spring-onion: "2, sliced-thin" } }
steps: { soften: "6, by-load, if veg", fry: "filling, if seared seafood warmed puree", saute: "browned, by-load, if browned", season: 1, warm: 5, fill: 2 }
en:
  title: "[{?puree}Tacos with {filling}//{filling.sg} tacos]"
  soften: "Fry {the veg} in half of {the oil} in a frying pan over a medium-high heat for {time}, until browned at the edges. Set aside."
  fry: "Heat [{?veg}the rest of ]{the oil} in [{?veg}the same pan//a frying pan]. [Fry {the seared} over a medium-high heat for {time}, stirring[{?ground-meat+ground-chicken} to break up any lumps], until browned and [{?tofu}crisp at the edges//cooked through].//Cook {the seafood} for {time}, turning gently, until opaque and cooked through.//Add {the warmed+puree} with a splash of water and stir for {time}, until piping hot.]"
  saute: "Heat [{?veg}the rest of ]{the oil} in [{?veg}the same pan//a frying pan]. [{?potato+sweet-potato+cauliflower}Add {the browned} with a splash of water and cook over a medium heat for {time}, until golden and tender. Keep the pan covered for the first half of the time, then uncover and stir often.//Fry {the browned} over a medium-high heat for {time}, stirring often, until golden and tender.]"
  season: "[Return {the veg} to the pan, add//Add] {the spice} and stir[{?seafood} gently] for a minute, until fragrant. Season with {salt+pepper}."
  warm: "Warm {the tortilla} in a dry frying pan for a few seconds on each side, and wrap them in a cloth to keep warm."
  fill: "Spoon the filling onto {the tortilla} and top with {the fresh+cheese+sauce+herb}.[ Serve with {sour.sg} wedges for squeezing.]"
  tips: ["{!fresh}Something fresh on top, such as {tomato.sg} or {lettuce.sg}, makes them even better.", "Put everything on the table and fill each taco just before eating, so it does not tear."]
es:
  title: "Tacos de {filling}"
  soften: "En una sartén, saltea {el veg} con la mitad {del oil} durante {time} a fuego medio-alto, hasta que {veg=se dore/doren}. {veg=Resérvalo} en un plato."
  fry: "Calienta [{?veg}el resto {del oil} en la misma sartén//{el oil} en una sartén]. [Fríe {el seared} durante {time}, removiendo, hasta que {seared=esté dorado} y bien {seared=hecho}.//Cocina {el seafood} durante {time}, removiendo con cuidado, hasta que {seafood=esté opaco} por dentro.//Agrega {el warmed+puree} con un chorrito de agua y remueve durante {time}, hasta que {filling=esté} bien {filling|caliente|caliente|calientes|calientes}.]"
  saute: "Calienta [{?veg}el resto {del oil} en la misma sartén//{el oil} en una sartén]. [{?potato+sweet-potato+cauliflower}Agrega {el browned} con un chorrito de agua y {browned=cocínalo} {time} a fuego medio, removiendo de vez en cuando, hasta que {browned=esté tierno}. Mantén la sartén tapada durante la primera mitad de la cocción.//Fríe {el browned} durante {time} a fuego medio, removiendo, hasta que {browned=esté tierno}.]"
  season: "Añade {el spice+veg}. Cocina un minuto más, removiendo[{?seafood} con cuidado], y sazona con {salt+pepper}."
  warm: "Calienta {el tortilla} en una sartén sin grasa, unos segundos por cada lado, y {tortilla=envuélvelo} en un paño para que no {tortilla=se enfríe/enfríen}."
  fill: "Reparte el relleno sobre {el tortilla}[ y pon encima {el fresh+cheese+sauce+herb}].[ Sirve los tacos con {el sour} para exprimir al gusto.]"
  tips: ["{!fresh}Para darles un toque fresco, añade a los tacos un poco de {tomato.sg} o {lettuce.sg}.", "Lleva todo a la mesa y rellena cada taco justo antes de comerlo para que no se rompa."]
es-MX:
  title: "Tacos de {filling.sg}"
  warm: "Calienta {el tortilla} en un comal, unos segundos por cada lado, y {tortilla=envuélvelo} en una servilleta de tela para que no {tortilla=se enfríe/enfríen}."
pt:
  title: "Tacos de {filling.sg}"
  soften: "Em uma frigideira, refogue {o veg} em metade {do oil}, em fogo médio-alto, por {time}, até {veg=começar/começarem} a dourar. Retire e reserve."
  fry: "Aqueça [{?veg}o restante {do oil} na mesma frigideira//{o oil} em uma frigideira] e [frite {o seared} por {time}, mexendo, até {seared=ficar dourado e bem cozido}.//cozinhe {o seafood} por {time}, virando com cuidado, até {seafood=ficar opaco} por dentro.//junte {o warmed+puree} e um pouco de água. Mexa por {time}, até {warmed+puree=ficar bem quente}.]"
  saute: "Aqueça [{?veg}o restante {do oil} na mesma frigideira//{o oil} em uma frigideira] e [{?potato+sweet-potato+cauliflower}junte {o browned} e um pouco de água. Cozinhe em fogo médio por {time}, com tampa na primeira metade do tempo e depois sem ela, mexendo, até {browned=ficar macio e dourado}.//frite {o browned} em fogo médio por {time}, mexendo, até {browned=ficar macio e dourado}.]"
  season: "Acrescente {o spice}[, junte de novo {o veg}] e mexa[{?seafood} com cuidado] por um minuto. Tempere com {salt+pepper}."
  warm: "Aqueça {o tortilla} em uma frigideira seca por alguns segundos de cada lado e {tortilla=embrulhe-o} em um pano, para não {tortilla=esfriar/esfriarem}."
  fill: "Distribua o recheio {no tortilla}[ e cubra com {o fresh+cheese+sauce+herb}].[ Sirva com gomos de {sour.sg}, para espremer por cima.]"
  tips: ["{!fresh}Os tacos ficam ainda melhores com algo fresco por cima, como {tomato.sg} ou {lettuce.sg}.", "Leve tudo à mesa e monte cada taco só na hora de comer, para não amolecer nem se rasgar."]
pt-PT:
  soften: "Em uma frigideira, salteie {o veg} em metade {do oil}, em fogo médio-alto, por {time}, até {veg=começar/começarem} a dourar. Retire e reserve."
  fry: "Aqueça [{?veg}o restante {do oil} na mesma frigideira//{o oil} em uma frigideira] e [frite {o seared} por {time}, mexendo, até {seared=ficar dourado e bem cozinhado}.//cozinhe {o seafood} por {time}, virando com cuidado, até {seafood=ficar opaco} por dentro.//junte {o warmed+puree} e um pouco de água. Mexa por {time}, até {warmed+puree=ficar bem quente}.]"
  saute: "Aqueça [{?veg}o restante {do oil} na mesma frigideira//{o oil} em uma frigideira] e [{?potato+sweet-potato+cauliflower}junte {o browned} e um pouco de água. Cozinhe em fogo médio por {time}, com tampa na primeira metade do tempo e depois sem ela, mexendo, até {browned=ficar macio e dourado}.//frite {o browned} em fogo médio por {time}, mexendo, até {browned=ficar macio e dourado}.]"
  fill: "Distribua o recheio {pelo tortilla}[ e cubra com {o fresh+cheese+sauce+herb}].[ Sirva com gomos de {sour.sg}, para espremer por cima.]"
fr:
  title: "Tacos {au filling}"
  soften: "Dans une poêle, faites revenir {le veg} {time} à feu assez vif avec la moitié {du oil}, puis {veg=réservez-le}."
  fry: "Chauffez [{?veg}le reste {du oil} dans la même poêle//{le oil} dans une poêle]. [Faites-y revenir {le seared} {time} à feu assez vif en remuant, jusqu'à ce {seared=qu'il soit} [{?tofu}bien {seared=doré}//{seared=doré} et {seared=cuit} à cœur].//Faites-y cuire {le seafood} {time} en {seafood|le|la|les|les} retournant délicatement, jusqu'à ce que {seafood|sa|leur} chair soit opaque.//Ajoutez {le warmed+puree} avec un peu d'eau et remuez {time}, jusqu'à ce {warmed+puree=qu'il soit bien chaud}.]"
  saute: "Chauffez [{?veg}le reste {du oil} dans la même poêle//{le oil} dans une poêle]. [{?potato+sweet-potato+cauliflower}Ajoutez {le browned} avec un peu d'eau et laissez cuire {time} à feu moyen, jusqu'à ce {browned=qu'il soit tendre et doré}. Couvrez pendant la première moitié de la cuisson, puis retirez le couvercle et remuez souvent.//Faites-y revenir {le browned} {time} en remuant souvent, jusqu'à ce {browned=qu'il soit tendre et doré}.]"
  season: "[Remettez {le veg} dans la poêle[, ajoutez {le spice}], puis remuez//Incorporez {le spice}, puis remuez//Remuez][{?seafood} délicatement] pendant une minute. Assaisonnez {de salt+pepper}."
  warm: "Réchauffez {le tortilla} dans une autre poêle, sans matière grasse, quelques secondes de chaque côté. {tortilla=Gardez-le} au chaud dans un torchon."
  fill: "Répartissez la garniture sur {le tortilla}[, puis ajoutez {le fresh+cheese+sauce+herb}].[ Servez avec des quartiers {de sour.sg} à presser.]"
  tips: ["{!fresh}Pour une touche de fraîcheur, ajoutez à vos tacos des dés {de tomato.sg} ou un peu {de lettuce.sg}.", "Posez tous les ingrédients sur la table et garnissez les tacos au dernier moment, pour qu'ils ne se déchirent pas."]
de:
  title: "Tacos mit {filling}"
  soften: "Die Hälfte {vom oil} in einer Pfanne erhitzen. {Den veg} darin bei starker Hitze {time} anbraten, herausnehmen und beiseitestellen."
  fry: "[{?veg}Den Rest {vom oil} in derselben//{Den oil} in einer] Pfanne erhitzen. [{Den seared} darin unter Rühren {time} braten, bis {seared|er|sie|es|sie} gebräunt und gar {seared=ist/sind}.//{Den seafood} darin in {time} gar braten und dabei vorsichtig wenden.//{Den warmed+puree} mit einem Schuss Wasser hineingeben und in {time} richtig heiß werden lassen.]"
  saute: "[{?veg}Den Rest {vom oil} in derselben//{Den oil} in einer] Pfanne erhitzen. {Den browned} darin bei mittlerer Hitze {time} braten, bis {browned|er|sie|es|sie} goldbraun und weich {browned=ist/sind}.[{?potato+sweet-potato+cauliflower} Dabei gleich zu Beginn einen Schuss Wasser zugeben und die Pfanne in der ersten Hälfte der Garzeit zudecken.]"
  season: "[{Den veg} zurück in die Pfanne geben. ]{Den spice} [{?seafood}vorsichtig ]untermischen und eine Minute mitbraten. Die Füllung mit {salt+pepper} abschmecken."
  warm: "{Den tortilla} in einer zweiten Pfanne ohne Fett von jeder Seite einige Sekunden erwärmen und in einem Küchentuch warm halten."
  fill: "Die Füllung auf {den tortilla} verteilen.[ {Den fresh+cheese+sauce+herb} daraufgeben.][ {Den sour} zum Beträufeln dazu reichen.]"
  tips: ["{!fresh}Noch besser schmecken die Tacos mit etwas Frischem, zum Beispiel mit {tomato.pl} oder mit {lettuce.sg}.", "Am besten alle Zutaten auf den Tisch stellen und die Tacos erst kurz vor dem Essen füllen, damit sie nicht durchweichen und reißen."]
it:
  title: "Tacos di {filling}"
  soften: "Saltate {il veg} in padella con metà {del oil} per {time} a fuoco vivace, poi {veg=mettetelo} da parte."
  fry: "Scaldate [{?veg}il resto {del oil} nella stessa padella//{il oil} in una padella]. [Rosolate {il seared} a fuoco vivace per {time}, mescolando, finché {seared=sarà dorato e ben cotto}.//Cuocete {il seafood} per {time}, {seafood=girandolo} con delicatezza, finché la polpa sarà opaca.//Aggiungete {il warmed+puree} con un goccio d'acqua e mescolate per {time}, finché {warmed+puree=sarà ben caldo}.]"
  saute: "Scaldate [{?veg}il resto {del oil} nella stessa padella//{il oil} in una padella]. [{?potato+sweet-potato+cauliflower}Aggiungete {il browned} con un goccio d'acqua e {browned=cuocetelo} a fuoco medio per {time}, finché {browned=sarà tenero e dorato}. Tenete il coperchio per la prima metà della cottura, poi toglietelo e mescolate spesso.//Rosolate {il browned} a fuoco vivace per {time}, mescolando spesso, finché {browned=sarà tenero e dorato}.]"
  season: "[Rimettete in padella {il veg}, unite//Unite] {il spice} e fate insaporire per un minuto, mescolando[{?seafood} con delicatezza]. Regolate di {salt+pepper}."
  warm: "Scaldate {il tortilla} in una padella senza grassi, pochi secondi per lato, e {tortilla=tenetelo} in caldo in un canovaccio."
  fill: "Distribuite il ripieno {sul tortilla}[ e completate con {il fresh+cheese+sauce+herb}].[ Servite i tacos con {il sour} da spremere al momento.]"
  tips: ["{!fresh}I tacos sono ancora più buoni con un tocco fresco, per esempio un po' di {tomato.sg} o di {lettuce.sg}.", "Portate tutto in tavola e farcite ogni taco al momento, così non si rompe."]
