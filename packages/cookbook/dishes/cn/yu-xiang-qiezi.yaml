home: [CN]
family: stir-fry
serves: 3
prep: 10
aka: [yu xiang qiezi, yuxiang qiezi]
items:
  eggplant: 600 g, core, sticks
  paste: doubanjiang or chilli-paste 1.5 tbsp
  garlic: 4 clove, chopped-fine
  ginger: 15 g, minor, chopped-fine
  green: spring-onion 3, optional, sliced-thin
  soy: soy-sauce 1 tbsp, minor
  vinegar: black-vinegar or vinegar 1.5 tbsp, minor
  sugar: 1 tbsp, minor
  starch: cornstarch 2 tsp, minor
  water: 150 ml
  oil: 6 tbsp
steps: { mix: 1, fry: 12, base: 1, simmer: 3 }
en:
  title: "Sichuan {eggplant.sg} in garlic sauce"
  aka: [yu xiang eggplant, Sichuan aubergine, Chinese eggplant]
  mix: "Stir together {the soy+vinegar+sugar+starch+water}."
  fry: "Fry {the eggplant} in batches in most of {the oil} over a medium-high heat, until golden and soft right through. Lift out."
  base: "Add the remaining oil and stir-fry {the paste+garlic+ginger} over a medium heat for {time}, until the oil turns red."
  simmer: "Pour in the sauce, return {the eggplant} to the pan and simmer for {time}, until glossy.[ Fold in {the green}.]"
  tips: "Make sure the oil is really hot before you start frying, so that less of it is absorbed."
  serve: "With {rice}."
es:
  title: "Berenjenas al estilo de Sichuan"
  aka: [berenjenas yu xiang, berenjena china]
  mix: "Para la salsa, mezcla {el soy+vinegar+sugar+starch+water}."
  fry: "Fríe {el eggplant} por tandas en casi todo {el oil}, a fuego medio-alto, hasta que {eggplant=esté dorado} y {eggplant=tierno}. {eggplant=Retíralo} y {eggplant=resérvalo}."
  base: "Añade el resto del aceite y sofríe {el paste+garlic+ginger} {time} a fuego medio, hasta que el aceite se tiña de rojo."
  simmer: "Vierte la salsa, incorpora de nuevo {el eggplant} y cuece {time}, hasta que la salsa quede espesa y brillante.[ Agrega {el green}.]"
  tips: "Calienta bien el aceite para que {el eggplant} {eggplant=absorba/absorban} menos grasa."
  serve: "Con {rice}."
pt:
  title: "{Eggplant.sg} à moda de Sichuan"
  aka: [berinjela chinesa, berinjela yu xiang]
  mix: "Para o molho, misture {o soy+vinegar+sugar+starch+water}."
  fry: "Frite {o eggplant} aos poucos na maior parte {do oil}, em fogo médio-alto, até que {eggplant=fique/fiquem} {eggplant=dourado} e {eggplant=macio}. Retire e reserve."
  base: "Junte o resto do óleo e refogue {o paste+garlic+ginger} por {time} em fogo médio, até o óleo ficar vermelho."
  simmer: "Despeje o molho, junte de novo {o eggplant} e cozinhe por {time}, até o molho engrossar e ficar brilhante.[ Misture {o green}.]"
  tips: "Aqueça bem o óleo antes de fritar, para {o eggplant} não {eggplant=ficar/ficarem} {eggplant=encharcado}."
  serve: "Com {rice}."
pt-PT:
  fry: "Frite {o eggplant}, por partes, em quase todo {o oil}, em lume médio-forte, até que {eggplant=fique/fiquem} {eggplant=dourado} e {eggplant=macio}. Retire e reserve."
fr:
  title: "Aubergines à la sichuanaise"
  aka: [aubergines yu xiang, aubergines à la chinoise]
  mix: "Pour la sauce, mélangez {le soy+vinegar+sugar+starch+water}."
  fry: "Faites frire {le eggplant} en plusieurs fois dans la plus grande partie {du oil}, à feu assez vif, jusqu'à ce {eggplant=qu'il soit doré} et {eggplant=fondant}, puis {eggplant=réservez-le}."
  base: "Ajoutez le reste d'huile et faites revenir {le paste+garlic+ginger} {time} à feu moyen, jusqu'à ce que l'huile rougisse."
  simmer: "Versez la sauce, remettez {le eggplant} et laissez frémir {time}.[ Incorporez {le green}.]"
  tips: "Faites bien chauffer l'huile au préalable : {le eggplant} en {eggplant=absorbera/absorberont} moins."
  serve: "Avec {du rice}."
de:
  title: "{Eggplant.pl} nach Sichuan-Art"
  aka: [Yu Xiang Aubergine, chinesische Auberginen]
  mix: "{Den soy+vinegar+sugar+starch+water} verrühren."
  fry: "{Den eggplant} portionsweise im Großteil {vom oil} bei kräftiger Hitze goldbraun und ganz weich braten. Herausnehmen."
  base: "{Den paste+garlic+ginger} im übrigen Öl bei mittlerer Hitze {time} anbraten, bis das Öl rot ist."
  simmer: "Die Sauce angießen, {den eggplant} wieder zugeben und {time} köcheln lassen, bis alles glänzt.[ {Den green} unterheben.]"
  tips: "Das Öl gut vorheizen, dann saugt das Gemüse weniger davon auf."
  serve: "Mit {rice}."
it:
  title: "Melanzane alla sichuanese"
  aka: [melanzane yu xiang, melanzane alla cinese]
  mix: "Mescolate {il soy+vinegar+sugar+starch+water}."
  fry: "Friggete {il eggplant} a più riprese in gran parte {del oil}, a fuoco vivace, finché {eggplant=è/sono} {eggplant=dorato} e {eggplant=morbido}. {eggplant=Tenetelo} da parte."
  base: "Unite l'olio rimasto e soffriggete {il paste+garlic+ginger} per {time} a fuoco medio, finché l'olio si tinge di rosso."
  simmer: "Versate la salsa, rimettete in padella {il eggplant} e fate sobbollire per {time}.[ Unite infine {il green}.]"
  tips: "Scaldate bene l'olio: le melanzane ne assorbiranno meno."
  serve: "Con {rice}."
