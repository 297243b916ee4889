family: stuffed
serves: 4
prep: 5
needs: [shell]
fewest: 3
apart:
  - [tuna, feta]
  - [tuna, goat-cheese]
  - [tuna, mushroom]
  - [garlic, garlic-powder]
  - [ricotta, harissa]
  - [ricotta, requeijao]
  - [ricotta, ras-el-hanout]
  - [ricotta, baharat]
  - [ricotta, cumin]
  - [ricotta, taco-seasoning]
  - [ricotta, cajun-seasoning]
  - [harissa, parmesan]
  - [harissa, basil]
  - [harissa, dill]
  - [onion, onion-powder]
  - [shallot, onion-powder]
  - [thyme, mixed-herbs]
  - [thyme, herbes-de-provence]
  - [mixed-herbs, herbes-de-provence]
  - [paprika, smoked-paprika]
palettes: [italian, french, spanish, portuguese, german, british, east-european, greek, levantine, maghreb, american, mexican, argentine, brazilian]
items:
  oil: olive-oil or oil 2 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  shell:
    pick: 1
    role: core
    from:
      bell-pepper: 4, halved-lengthwise, seeded, 15 min
      zucchini: 4, halved-lengthwise, 12 min, as fleshy
      eggplant: 2, halved-lengthwise, 20 min, as fleshy
  filling:
    pick: 1
    role: core
    from:
      ground-meat: 400 g, 8 min, as raw
      ground-chicken: or ground-lamb 400 g, 8 min, as raw
      sausage-meat: 350 g, crumbled, 8 min, as raw
      plant-mince: 300 g, 5 min, as raw
      tuna: 240 g, drained, as ready
      cooked-chicken: 300 g, pulled, as ready
      cooked-lentil: 400 g, drained-rinsed, as ready
      chickpea: or black-bean 400 g, drained-rinsed, as ready
      mushroom: 450 g, chopped, 9 min, as juicy
      ricotta: 350 g, as ready
  grain: { pick: 0-1, from: { rice: "120 g, 12 min, as uncooked", bulgur: "or quinoa 120 g, 12 min, as uncooked", cooked-rice: "250 g, as precooked", breadcrumbs: 40 g } }
  tomatoes: { pick: 1, role: minor, from: { canned-tomato: 250 g, tomato: "2, chopped" } }
  topping: { pick: 0-1, usually: 1, role: minor, from: { cheese: "100 g, grated", mozzarella: "125 g, torn", parmesan: "50 g, grated", feta: "120 g, crumbled", goat-cheese: "120 g, crumbled", requeijao: "or cream-cheese 120 g, as creamy" } }
  base: { pick: 0-1, usually: 1, role: minor, use: [simmer-base] }
  aromatic: { pick: 0-1, usually: 1, seasoning: true, from: { garlic: "2 clove, chopped-fine", harissa: 2 tsp } }
  spice: { pick: 0-2, seasoning: true, use: [spices] }
  herb: { pick: 0-1, seasoning: true, use: [salad-herbs] }
steps: { heat-oven: 200C, prebake: shell, boil: "uncooked, during, if uncooked", soften: "8, during, by-load, if base fleshy", fry: "raw, if raw", saute: "juicy, by-load, if juicy", mix: "5 + 1", bake: 20-25 }
en:
  title: "{shell.pl} stuffed with {filling+uncooked+precooked}"
  prebake: "[Hollow out {the fleshy}, leaving a thick wall, and chop the flesh. ]Brush {the shell} with half of {the oil}, season lightly and bake cut side up in an ovenproof dish for {time}."
  boil: "Meanwhile, boil {the uncooked} in salted water for {time} and drain."
  soften: "[{!uncooked}Meanwhile, ]heat the rest of {the oil} in a frying pan and soften [{?fleshy}the chopped flesh[ with {the base}]//{the base}] for {time} over a medium heat."
  fry: "[{!base+fleshy}Heat the rest of {the oil} in a frying pan. ]Add {the raw} and fry for {time}, stirring, until browned and cooked through."
  saute: "[{!base+fleshy}Heat the rest of {the oil} in a frying pan. ]Add {the juicy} and fry for {time}, stirring, until the liquid has cooked away and the edges are golden."
  mix: "[{!base+fleshy+raw+juicy}Heat the rest of {the oil} in a frying pan. ]Add {the aromatic+spice+tomatoes} and simmer for {time}, until thick. [Take off the heat and mix in {the ready+grain+creamy}. ]Season with {salt+pepper}."
  bake: "Pile the filling into {the shell}[{!creamy} and top with {the topping}]. Bake for {time}, until {the shell} {shell=is/are} tender and the top is browned.[ Scatter with {the herb}.]"
  tips: ["{!aromatic+spice}For more flavour, add a little {garlic+oregano} to the filling.", "Bake any spare filling in the same dish, tucked in between."]
  serve: "With a crisp green salad."
es:
  title: "{shell.pl} {shell.pl=relleno} de {filling+uncooked+precooked}"
  prebake: "[Vacía {el fleshy} dejando un borde grueso; pica la pulpa y resérvala. ]Unta {el shell} con la mitad {del oil}, {shell=sazónalo} y {shell=ásalo} durante {time} en una fuente de horno."
  boil: "Mientras tanto, cuece {el uncooked} en agua con sal durante {time} y {uncooked=escúrrelo}."
  soften: "[{!uncooked}Mientras tanto, ]calienta el resto {del oil} en una sartén y sofríe [{?fleshy}la pulpa picada[ con {el base}]//{el base}] durante {time} a fuego medio."
  fry: "[{!base+fleshy}Calienta el resto {del oil} en una sartén. ]Añade {el raw} y {raw=saltéalo} durante {time}, hasta que {raw=esté dorado} y bien {raw=hecho}."
  saute: "[{!base+fleshy}Calienta el resto {del oil} en una sartén. ]Añade {el juicy} y {juicy=saltéalo} durante {time}, hasta que {juicy=esté dorado} y no quede líquido."
  mix: "[{!base+fleshy+raw+juicy}Calienta el resto {del oil} en una sartén. ]Agrega {el aromatic+spice+tomatoes}. Cocina {time}, hasta que el sofrito espese. [Fuera del fuego, incorpora {el ready+grain+creamy}. ]Sazona con {salt+pepper}."
  bake: "Rellena {el shell} con la mezcla[{!creamy} y {shell=cúbrelo} con {el topping}]. {shell=Hornéalo} {time}, hasta que {shell=esté tierno} y la superficie se dore.[ Reparte {el herb} por encima antes de servir.]"
  tips: ["{!aromatic+spice}Para darle más sabor, añade al relleno un poco de {garlic+oregano}.", "Si te sobra relleno, ponlo en la misma fuente, alrededor {del shell}, y hornéalo todo junto."]
  serve: "Con una ensalada verde."
pt:
  title: "{shell.pl} {shell.pl=recheado} com {filling+uncooked+precooked}"
  prebake: "[Retire o miolo {do fleshy}, deixando uma borda grossa, e pique-o. ]Pincele {o shell} com metade {do oil}, tempere com um pouco de {salt} e {shell=disponha-o} em um refratário, com o lado cortado para cima. Asse por {time}."
  boil: "Enquanto isso, cozinhe {o uncooked} em água com sal por {time} e escorra."
  soften: "[{!uncooked}Enquanto isso, ]aqueça o restante {do oil} em uma frigideira e refogue [{?fleshy}o miolo picado[ com {o base}]//{o base}] em fogo médio por {time}."
  fry: "[{!base+fleshy}Aqueça o restante {do oil} em uma frigideira. ]Junte {o raw} e refogue por {time}, mexendo, até {raw=ficar dourado e bem cozido}."
  saute: "[{!base+fleshy}Aqueça o restante {do oil} em uma frigideira. ]Junte {o juicy} e refogue por {time}, mexendo, até o líquido evaporar e {o juicy} {juicy=começar/começarem} a dourar."
  mix: "[{!base+fleshy+raw+juicy}Aqueça o restante {do oil} em uma frigideira. ]Acrescente {o aromatic+spice+tomatoes} e cozinhe por {time}, até o molho engrossar. [Fora do fogo, junte {o ready+grain+creamy} e misture. ]Tempere com {salt+pepper}."
  bake: "Recheie {o shell} com essa mistura[{!creamy} e cubra com {o topping}]. Asse por {time}, até {o shell} {shell=ficar macio} e a superfície dourar.[ Salpique {o herb} e sirva.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, junte ao recheio um pouco de {garlic+oregano}.", "Se sobrar recheio, asse-o ao lado, no mesmo refratário."]
  serve: "Com uma salada verde."
pt-PT:
  prebake: "[Retire o miolo {do fleshy}, deixando uma borda grossa, e pique-o. ]Pincele {o shell} com metade {do oil}, tempere com um pouco de {salt} e {shell=disponha-o} em um refratário, com o lado cortado para cima. Asse durante {time}."
  boil: "Enquanto isso, coza {o uncooked} em água com sal por {time} e escorra."
  fry: "[{!base+fleshy}Aqueça o restante {do oil} em uma frigideira. ]Junte {o raw} e salteie por {time}, mexendo, até {raw=ficar dourado e bem cozinhado}."
  saute: "[{!base+fleshy}Aqueça o restante {do oil} em uma frigideira. ]Junte {o juicy} e salteie por {time}, mexendo, até o líquido evaporar e {o juicy} {juicy=começar/começarem} a dourar."
  mix: "[{!base+fleshy+raw+juicy}Aqueça o restante {do oil} em uma frigideira. ]Acrescente {o aromatic+spice+tomatoes} e deixe apurar por {time}, até o molho engrossar. [Fora do fogo, junte {o ready+grain+creamy} e envolva. ]Tempere com {salt+pepper}."
  bake: "Recheie {o shell} com este preparado[{!creamy} e cubra com {o topping}]. Asse por {time}, até {o shell} {shell=ficar tenro} e a superfície dourar.[ Polvilhe com {o herb} e sirva.]"
fr:
  title: "{shell.pl} {shell.pl=farci} {au filling+uncooked+precooked}"
  prebake: "[Évidez {le fleshy} en laissant un bord épais, et hachez la chair retirée. ]Disposez {le shell} dans un plat à four, {shell=badigeonnez-le} avec la moitié {du oil} et {shell=assaisonnez-le}. Enfournez pour {time}."
  boil: "Pendant ce temps, faites cuire {le uncooked} {time} à l'eau bouillante salée, puis {uncooked=égouttez-le}."
  soften: "[{!uncooked}Pendant ce temps, ]chauffez le reste {du oil} dans une poêle et faites-y revenir [{?fleshy}la chair {du fleshy}[ avec {le base}]//{le base}] {time} à feu moyen."
  fry: "[{!base+fleshy}Chauffez le reste {du oil} dans une poêle. ]Ajoutez {le raw} et {raw=faites-le} revenir {time} en remuant, jusqu'à ce {raw=qu'il soit doré} et bien {raw=cuit}."
  saute: "[{!base+fleshy}Chauffez le reste {du oil} dans une poêle. ]Ajoutez {le juicy} et {juicy=faites-le} revenir {time} en remuant, jusqu'à ce {juicy=qu'il soit doré} et que {juicy|son|leur} eau se soit évaporée."
  mix: "[{!base+fleshy+raw+juicy}Chauffez le reste {du oil} dans une poêle. ][{?raw+juicy}Incorporez//Ajoutez] {le aromatic+spice+tomatoes}, puis laissez réduire {time}. [Hors du feu, [{?raw+juicy}ajoutez//incorporez] {le ready+grain+creamy}. ]Assaisonnez {de salt+pepper}."
  bake: "Garnissez {le shell} de cette farce[{!creamy} et {shell=recouvrez-le} {de topping}]. Remettez au four {time}, jusqu'à ce que {le shell} {shell=soit tendre} et le dessus bien doré.[ Parsemez {de herb} avant de servir.]"
  tips: ["{!aromatic+spice}Pour plus de goût, ajoutez à la farce un peu {de garlic+oregano}.", "S'il reste de la farce, faites-la cuire à côté, dans le même plat."]
  serve: "Avec une salade verte."
de:
  title: "Gefüllte {shell.pl} mit {filling+uncooked+precooked}"
  prebake: "[{Den fleshy} bis auf einen dicken Rand aushöhlen und das Fruchtfleisch hacken. ]{Den shell} mit der Hälfte {vom oil} bestreichen, leicht würzen und in einer Auflaufform {time} im Ofen vorgaren."
  boil: "Inzwischen {den uncooked} in Salzwasser {time} kochen und abgießen."
  soften: "[{!uncooked}Inzwischen ]den Rest {vom oil} in einer Pfanne erhitzen und [{?fleshy}das gehackte Fruchtfleisch[ mit {dem base}]//{den base}] darin bei mittlerer Hitze {time} dünsten."
  fry: "[{!base+fleshy}Den Rest {vom oil} in einer Pfanne erhitzen. ]{Den raw} zugeben und unter Rühren {time} braten, bis {raw|er|sie|es|sie} gebräunt und gar {raw=ist/sind}."
  saute: "[{!base+fleshy}Den Rest {vom oil} in einer Pfanne erhitzen. ]{Den juicy} zugeben und unter Rühren {time} braten, bis die Flüssigkeit verdampft ist."
  mix: "[{!base+fleshy+raw+juicy}Den Rest {vom oil} in einer Pfanne erhitzen. ]{Den aromatic+spice+tomatoes} zugeben und alles {time} einkochen lassen. [Die Pfanne vom Herd nehmen und {den ready+grain+creamy} untermischen. ]Die Füllung mit {salt+pepper} abschmecken."
  bake: "{Den shell} mit der Masse füllen[{!creamy} und {den topping} darauf verteilen]. Im Ofen {time} backen, bis das Gemüse weich und die Oberfläche gebräunt ist.[ Vor dem Servieren mit {herb} bestreuen.]"
  tips: ["{!aromatic+spice}Würziger wird die Füllung mit etwas {garlic+oregano}.", "Übrige Füllung einfach in der Form mitbacken."]
  serve: "Dazu passt ein grüner Salat."
it:
  title: "{shell.pl} {shell.pl=ripieno} di {filling+uncooked+precooked}"
  prebake: "[Svuotate {il fleshy} lasciando un bordo spesso e tritate la polpa. ]Ungete {il shell} con metà {del oil}, {shell=salatelo} e {shell=disponetelo} in una pirofila con la parte tagliata verso l'alto. Infornate per {time}."
  boil: "Intanto lessate {il uncooked} in acqua salata per {time} e {uncooked=scolatelo}."
  soften: "[{!uncooked}Intanto ]scaldate il resto {del oil} in padella e fate appassire [{?fleshy}la polpa tritata[ con {il base}]//{il base}] per {time} a fuoco medio."
  fry: "[{!base+fleshy}Scaldate il resto {del oil} in padella. ]Unite {il raw} e {raw=rosolatelo} per {time}, mescolando, finché {raw=sarà dorato e ben cotto}."
  saute: "[{!base+fleshy}Scaldate il resto {del oil} in padella. ]Unite {il juicy} e {juicy=rosolatelo} per {time}, mescolando, finché {juicy=sarà dorato e ben asciutto}."
  mix: "[{!base+fleshy+raw+juicy}Scaldate il resto {del oil} in padella. ]Aggiungete {il aromatic+spice+tomatoes} e fate restringere il sugo per {time}. [Togliete dal fuoco e incorporate {il ready+grain+creamy}. ]Regolate di {salt+pepper}."
  bake: "Farcite {il shell} con il ripieno[{!creamy} e distribuite in superficie {il topping}]. Infornate per {time}, finché {il shell} {shell=sarà tenero} e il ripieno ben dorato.[ Prima di servire, completate con {il herb}.]"
  tips: ["{!aromatic+spice}Per dare più sapore, aggiungete al ripieno un po' di {garlic+oregano}.", "Se avanza del ripieno, cuocetelo nella stessa pirofila, accanto alle verdure."]
  serve: "Con un'insalata verde."
