home: [UY]
family: sandwich
classic: true
serves: 2
prep: 8
aka: [chivito, chivito uruguayo, chivito al pan]
items:
  beef: beef-fillet or thin-beef-steak 250 g, core, sliced, pounded
  roll: bread-roll or burger-bun 2, core
  bacon: 50 g, optional
  ham: 50 g, sliced-thin
  mozzarella: 80 g, sliced
  egg: 2
  tomato: 1, sliced
  lettuce: 2 leaf, optional
  mayonnaise: 2 tbsp, minor
  oil: 1 tbsp
  salt: to-taste
steps: { fry: 7, sear: 2 + 2, build: 3 }
en:
  title: Uruguayan chivito
  fry: "Heat {the oil} in a large frying pan.[ Crisp {the bacon} and lift out.] Fry {the egg} until the whites are set, and keep warm."
  sear: "Season {the beef} with {salt} and sear over a high heat for {time}. Turn, top with {the ham+mozzarella}, then cover and cook for {time2}, until the topping has melted."
  build: "Split and toast {the roll} and spread with {the mayonnaise}. Stack with {the lettuce+tomato}, then the meat, then {the bacon+egg}."
  serve: "With chips and {olive.pl}."
en-US:
  serve: "With {fries} and {olive.pl}."
es:
  title: Chivito uruguayo
  aka: [chivito canadiense]
  fry: "Calienta {el oil} en una sartén grande.[ Dora {el bacon} y {bacon=retíralo}.] Fríe {el egg} hasta que cuaje la clara y {egg=resérvalo} en un plato caliente."
  sear: "Sazona {el beef} con {salt} y {beef=séllalo} {time} a fuego fuerte. Da la vuelta a la carne, cúbrela con {el ham+mozzarella} y tapa la sartén {time2}, hasta que el queso se derrita."
  build: "Abre {el roll}, {roll=tuéstalo} y {roll=úntalo} con {el mayonnaise}. Coloca primero {el lettuce+tomato}, luego la carne y, por último, {el bacon+egg}."
  serve: "Con {potato.pl} fritas y {olive.pl}."
pt:
  title: Chivito uruguaio
  fry: "Aqueça {o oil} em uma frigideira grande.[ Doure {o bacon} e retire.] Frite {o egg} até a clara firmar e reserve."
  sear: "Tempere {o beef} com {salt} e sele em fogo alto por {time}. Vire, cubra com {o ham+mozzarella} e tampe a frigideira por {time2}, até {o mozzarella} derreter."
  build: "Abra {o roll} ao meio, toste as metades e espalhe nelas {o mayonnaise}. Recheie com {o lettuce+tomato}, depois com a carne e, por último, com {o bacon+egg}."
  serve: "Com {potato.pl} fritas e {olive.pl}."
pt-PT:
  fry: "Aqueça {o oil} numa frigideira grande.[ Aloure {o bacon} e {bacon=retire-o}.] Estrele {o egg} até a clara prender e reserve."
  sear: "Tempere {o beef} com {salt} e {beef=sele-o} em lume forte durante {time}. {beef=Vire-o}, cubra com {o ham+mozzarella} e tape a frigideira durante {time2}, até {o mozzarella} derreter."
  build: "Abra {o roll} ao meio, torre as metades e barre-as com {o mayonnaise}. Recheie com {o lettuce+tomato}, depois com a carne e, por último, com {o bacon+egg}."
fr:
  title: Chivito uruguayen
  fry: "Chauffez {le oil} dans une grande poêle.[ Faites-y dorer {le bacon} et {bacon=réservez-le}.] Faites cuire {le egg} au plat et {egg=gardez-le} au chaud."
  sear: "Assaisonnez les tranches {de beef} avec {du salt} et saisissez-les {time} à feu vif. Retournez-les, posez dessus {le ham+mozzarella}, puis laissez fondre {time2} à couvert."
  build: "Ouvrez {le roll}, {roll=faites-le} griller et {roll=tartinez-le} {de mayonnaise}. Disposez-y {le lettuce+tomato}, puis la viande, et enfin {le bacon+egg}."
  serve: "Avec {du potato.pl} frites et {du olive.pl}."
de:
  title: Chivito aus Uruguay
  fry: "{Den oil} in einer großen Pfanne erhitzen.[ {Den bacon} knusprig braten und herausnehmen.] {Den egg} in die Pfanne schlagen, stocken lassen, herausnehmen und warm halten."
  sear: "{Den beef} mit {salt} würzen und {time} scharf anbraten. Wenden, mit {dem ham+mozzarella} belegen und zugedeckt {time2} weiterbraten, bis der Belag schmilzt."
  build: "{Den roll} aufschneiden, rösten und mit {dem mayonnaise} bestreichen. Erst {den lettuce+tomato}, dann das Fleisch, zuletzt {den bacon+egg} einschichten."
  serve: "Mit {fries} und {olive.pl}."
it:
  title: Chivito uruguaiano
  fry: "Scaldate {il oil} in una padella ampia.[ Rosolate {il bacon} e {bacon=mettetelo} da parte.] Cuocete {il egg} all'occhio di bue e {egg=tenetelo} in caldo."
  sear: "Condite {il beef} con {il salt} e {beef=scottatelo} per {time} a fuoco vivo. Girate la carne, adagiatevi sopra {il ham+mozzarella}, coprite e cuocete per {time2}, finché {il mozzarella} fonde."
  build: "Aprite e tostate {il roll}, poi spalmatevi {il mayonnaise}. {roll=Farcitelo} con {il lettuce+tomato}, aggiungete la carne e completate con {il bacon+egg}."
  serve: "Con {potato.pl} fritte e {olive.pl}."
