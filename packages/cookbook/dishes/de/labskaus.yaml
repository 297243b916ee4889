home: [DE]
family: mash
serves: 4
prep: 10
aka: [Labskaus]
items:
  potato: 800 g, core, peeled-chunks
  beef: corned-beef 340 g, core, diced
  beet: pickled-beetroot 200 g, core, diced-small
  onion: 2, chopped
  gherkin: 150 g
  egg: 4
  herring: pickled-herring 200 g, optional
  butter: 40 g, minor
  pepper: to-taste
steps: { boil-until-tender: "17, of potato", fry: "5 + 4, during", mash: 3, eggs: "3, during" }
en:
  title: Hamburg labskaus
  aka: [German sailor's hash]
  fry: "Meanwhile, soften {the onion} in half of {the butter} for {time}. Add {the beef} and stir for {time2}, until it falls apart and is cooked through."
  mash: "Mash {the potato} coarsely and stir in the meat with {the beet+pepper}. Loosen with a little brine from {the gherkin} and heat through."
  eggs: "Fry {the egg} in the rest of {the butter} for {time} and set on top. Serve with {the gherkin+herring}."
  tips: "Taste before seasoning further: the meat and the brine are salty."
es:
  title: Labskaus de Hamburgo
  fry: "Mientras tanto, sofríe {el onion} en la mitad {del butter} {time}. Añade {el beef} y remueve {time2}, hasta que la carne se deshaga y esté bien cocida."
  mash: "Aplasta {el potato} dejando algunos trozos y {potato=mézclalo} con la carne, {el beet+pepper}. Aligera el puré con un poco del líquido {del gherkin} y caliéntalo bien."
  eggs: "Fríe {el egg} {time} en el resto {del butter} y {egg=colócalo} encima. Sirve con {el gherkin+herring}."
  tips: "Prueba el puré antes de sazonarlo: la carne y el líquido {del gherkin} ya aportan mucha sal."
pt:
  title: Labskaus de Hamburgo
  fry: "Enquanto isso, refogue {o onion} em metade {do butter} por {time}. Junte {o beef} e mexa por {time2}, até se desfazer e cozinhar por completo."
  mash: "Amasse {o potato} grosseiramente e misture com {o beef+beet+pepper}. Junte um pouco do líquido {do gherkin}, até a mistura ficar cremosa, e aqueça bem."
  eggs: "Frite {o egg} no restante {do butter} por {time} e {egg=ponha-o} sobre o labskaus. Sirva com {o gherkin+herring}."
  tips: "Prove antes de acrescentar sal, porque a carne e as conservas já são salgadas."
pt-PT:
  fry: "Entretanto, refogue {o onion} em metade {do butter} durante {time}. Junte {o beef} e mexa durante {time2}, até se desfazer e ficar bem {beef=cozinhado}."
  mash: "Esmague grosseiramente {o potato} e {potato=misture-o} com {o beef+beet+pepper}. Junte um pouco do líquido {do gherkin}, até a mistura ficar cremosa, e aqueça bem."
  eggs: "Estrele {o egg} no resto {do butter} durante {time} e {egg=ponha-o} sobre o labskaus. Sirva com {o gherkin+herring}."
fr:
  title: Labskaus de Hambourg
  fry: "Pendant ce temps, faites fondre {le onion} {time} dans la moitié {du butter}. Ajoutez {le beef} et remuez {time2}, jusqu'à ce que la viande soit cuite à cœur et se défasse."
  mash: "Écrasez grossièrement {le potato} et incorporez la viande, puis {le beet+pepper}. Détendez la purée avec un peu de jus {de gherkin} et réchauffez-la."
  eggs: "Cuisez {le egg} au plat {time} dans le reste {du butter} et garnissez-en la purée. Servez avec {le gherkin+herring}."
  tips: "Goûtez avant de rectifier l'assaisonnement : la viande et la saumure sont déjà bien salées."
de:
  title: Hamburger Labskaus
  aka: [Seemannslabskaus]
  fry: "Inzwischen {den onion} in der halben Menge {butter} {time} glasig dünsten. {Den beef} zugeben und {time2} rühren, bis das Fleisch zerfällt und durchgegart ist."
  mash: "{Den potato} grob stampfen. Das Fleisch sowie {den beet+pepper} untermischen. Das Labskaus mit etwas Einlegesud {vom gherkin} geschmeidig rühren und erhitzen."
  eggs: "{Den egg} im Rest {butter} {time} braten und daraufsetzen. Mit {dem gherkin+herring} anrichten."
  tips: "Vor dem Nachwürzen probieren, denn Fleisch und Einlegesud sind schon salzig."
it:
  title: Labskaus di Amburgo
  fry: "Intanto fate appassire {il onion} in metà {del butter} per {time}. Unite {il beef} e mescolate per {time2}, finché si {beef=sfalda/sfaldano} e {beef=risulta/risultano} ben {beef=cotto}."
  mash: "Schiacciate grossolanamente {il potato} e incorporate la carne, poi {il beet+pepper}. Ammorbidite con il liquido {del gherkin} e scaldate bene."
  eggs: "Cuocete {il egg} al tegamino nel resto {del butter} per {time} e {egg=adagiatelo} sul labskaus. Servite con {il gherkin+herring}."
  tips: "Assaggiate prima di salare: la carne e la salamoia sono già sapide."
