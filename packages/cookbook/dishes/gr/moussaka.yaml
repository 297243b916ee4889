home: [GR, CY, FR, GB, DE, AU]
family: casserole
classic: true
serves: 6
least: 3
prep: 20
difficulty: medium
aka: [moussaka, mousakas, musaka, mussaka]
items:
  eggplant: 1 kg, core, sliced-thick
  potato: 500 g, optional, peeled-sliced
  mince: ground-beef or ground-lamb or ground-meat 600 g, core
  onion: 1, chopped-fine
  garlic: 2 clove, minor, chopped-fine
  tomato: canned-tomato 400 g
  cinnamon: 0.5 tsp, minor
  oil: olive-oil 6 tbsp
  butter: 70 g
  flour: or gluten-free-flour 70 g
  milk: 750 ml
  yolk: egg-yolk 2, optional
  cheese: pecorino or parmesan or hard-cheese or cheese 80 g, optional, grated
  salt: 2 tsp
steps: { heat-oven: 200C, roast: 30, sauce: "10 + 20, during", white: 10, bake: "45 + 25, 180C" }
en:
  title: "Moussaka"
  aka: [Greek moussaka]
  roast: "Brush {the eggplant+potato} with most of {the oil} and season with a third of {the salt}. Roast on baking trays for {time}, turning once, until soft and golden."
  sauce: "Meanwhile, fry {the onion+garlic+mince} in the remaining oil for {time}, until browned with no pink left. Add {the tomato}, {the cinnamon} and another third of the salt and simmer for {time2}, until almost dry."
  white: "Melt {the butter}, stir in {the flour} and gradually whisk in {the milk}. Simmer until thick, then take off the heat and add the remaining salt[ and {the yolk}]."
  bake: "In a {pan 20x30} dish, layer [{the potato}, ]half of {the eggplant}, the filling and the rest of {the eggplant}. Cover with the white sauce[ and {the cheese}]. Bake at {temp} for {time}, until browned, and rest for {time2}."
  tips: "Do not skip the resting time: the moussaka only cuts into neat squares when warm rather than hot."
es:
  title: "Musaka"
  aka: [musaca]
  roast: "Pinta {el eggplant+potato} con la mayor parte {del oil} y sazona con un tercio {del salt}. Reparte las rodajas en bandejas y ásalas {time}, dándoles la vuelta una vez, hasta que estén tiernas y doradas."
  sauce: "Mientras, sofríe {el onion+garlic+mince} en el resto del aceite {time}, hasta que no queden partes rosadas. Añade {el tomato}, {el cinnamon} y otro tercio de la sal y cuece {time2}, hasta que el relleno quede casi seco."
  white: "Derrite {el butter}, rehoga {el flour} y vierte {el milk} poco a poco, batiendo. Cuando la salsa espese, apártala del fuego y añade la sal restante[ y {el yolk}]."
  bake: "En una fuente de {pan 20x30}, pon en capas [{el potato}, ]la mitad {del eggplant}, el relleno y el resto {del eggplant}. Cubre con la salsa[ y {el cheese}]. Hornea la musaka {time} a {temp}, hasta que se dore, y déjala reposar {time2}."
  tips: "Respeta el reposo: la musaka solo se corta bien cuando está tibia."
pt:
  title: "Moussaka"
  aka: [mussacá]
  roast: "Pincele {o eggplant+potato} com quase todo {o oil} e tempere com um terço {do salt}. Asse por {time}, virando uma vez, até amaciar e dourar."
  sauce: "Enquanto isso, refogue {o onion+garlic+mince} no azeite restante por {time}, até a carne perder todo o tom rosado. Junte {o tomato}, {o cinnamon} e outro terço do sal e cozinhe por {time2}, até quase secar."
  white: "Derreta {o butter}, misture {o flour} e junte {o milk} aos poucos, batendo. Quando engrossar, tire do fogo e acrescente o sal restante[ e {o yolk}]."
  bake: "Em uma travessa de {pan 20x30}, faça camadas com [{o potato}, ]metade {do eggplant}, o recheio e o restante {do eggplant}. Cubra com o molho branco[ e {o cheese}]. Asse a {temp} por {time}, até dourar, e deixe descansar por {time2}."
  tips: "Respeite o descanso: a moussaka só se corta bem quando está morna."
pt-PT:
  roast: "Pincele {o eggplant+potato} com quase todo {o oil} e tempere com um terço {do salt}. Leve ao forno durante {time}, virando as fatias uma vez, até ficarem macias e douradas."
  tips: "Respeite o tempo de repouso: a moussaka só se corta bem quando está morna."
fr:
  title: "Moussaka"
  aka: [moussaka grecque]
  roast: "Badigeonnez {le eggplant+potato} avec presque toute {le oil} et assaisonnez avec un tiers {du salt}. Faites rôtir les tranches {time} sur des plaques, en les retournant une fois, jusqu'à ce qu'elles soient tendres et dorées."
  sauce: "Pendant ce temps, faites revenir {le onion+garlic+mince} {time} dans le reste d'huile, jusqu'à ce que la viande ne soit plus rosée. Ajoutez {le tomato}, {le cinnamon} et un autre tiers du sel, puis laissez réduire {time2}, jusqu'à ce qu'il ne reste presque plus de liquide."
  white: "Faites fondre {le butter}, ajoutez {le flour}, puis versez {le milk} peu à peu en fouettant. Laissez épaissir la béchamel et, hors du feu, ajoutez le reste du sel[ et {le yolk}]."
  bake: "Dans un plat de {pan 20x30}, superposez [{le potato}, ]la moitié {du eggplant}, la farce, puis le reste {du eggplant}. Couvrez avec la béchamel[ et {le cheese}]. Faites gratiner {time} à {temp} et laissez reposer {time2}."
  tips: "Respectez le temps de repos : la moussaka ne se découpe bien que tiède."
de:
  title: "Moussaka"
  aka: [griechischer Auberginenauflauf]
  roast: "{Den eggplant+potato} mit dem Großteil {vom oil} bestreichen und mit einem Drittel {vom salt} würzen. Auf Blechen in {time} weich und goldbraun backen, einmal wenden."
  sauce: "Inzwischen für die Füllung {den onion+garlic+mince} im übrigen Öl {time} braten, bis das Fleisch nicht mehr rosa ist. {Den tomato}, {den cinnamon} und ein weiteres Drittel {vom salt} zugeben und {time2} einkochen, bis die Flüssigkeit fast verdampft ist."
  white: "{Den butter} zerlassen, {den flour} anschwitzen und {den milk} nach und nach einrühren. Dick einkochen, vom Herd nehmen und das übrige Salz[ und {den yolk}] unterrühren."
  bake: "Nacheinander [{den potato}, ]die Hälfte {vom eggplant}, die Füllung und den Rest {vom eggplant} in eine Form ({pan 20x30}) schichten. Mit der Sauce[ und {dem cheese}] bedecken. Bei {temp} in {time} goldbraun backen und {time2} ruhen lassen."
  tips: "Die Ruhezeit einhalten: Erst lauwarm lässt sich die Moussaka sauber schneiden."
it:
  title: "Moussaka"
  roast: "Spennellate {il eggplant+potato} con quasi tutto {il oil} e condite con un terzo {del salt}. Infornate per {time}, girando una volta, finché le fette sono tenere e dorate."
  sauce: "Intanto rosolate {il onion+garlic+mince} nell'olio rimasto per {time}, finché non restano parti rosa. Unite {il tomato}, {il cinnamon} e un altro terzo del sale e fate asciugare {time2}."
  white: "Sciogliete {il butter}, tostatevi {il flour} e versate {il milk} a filo, mescolando. Fate addensare e, fuori dal fuoco, unite il sale rimasto[ e {il yolk}]."
  bake: "In una pirofila da {pan 20x30} disponete a strati [{il potato}, ]metà {del eggplant}, il ragù e il resto {del eggplant}. Coprite con la salsa[ e {il cheese}]. Fate gratinare per {time} a {temp} e lasciate riposare per {time2}."
  tips: "Rispettate il tempo di riposo: la moussaka si taglia bene solo quando è tiepida."
variants:
  vegan:
    drop: [yolk, cheese]
    items:
      mince: cooked-lentil 600 g, core, drained
    en:
      title: "Lentil moussaka"
      sauce: "Meanwhile, soften {the onion+garlic} in the remaining oil for {time}. Add {the mince}, {the tomato}, {the cinnamon} and another third of the salt and simmer for {time2}, until almost dry."
    es:
      title: "Musaka de lentejas"
      sauce: "Mientras, sofríe {el onion+garlic} en el resto del aceite {time}. Añade {el mince}, {el tomato}, {el cinnamon} y otro tercio de la sal y cuece {time2}, hasta que el relleno quede casi seco."
    pt:
      title: "Moussaka de lentilha"
      sauce: "Enquanto isso, refogue {o onion+garlic} no azeite restante por {time}. Junte {o mince}, {o tomato}, {o cinnamon} e outro terço do sal e cozinhe por {time2}, até quase secar."
    pt-PT:
      title: "Moussaka de lentilhas"
    fr:
      title: "Moussaka aux lentilles"
      sauce: "Pendant ce temps, faites fondre {le onion+garlic} {time} dans le reste d'huile. Ajoutez {le mince}, {le tomato}, {le cinnamon} et un autre tiers du sel, puis laissez réduire {time2}, jusqu'à ce qu'il ne reste presque plus de liquide."
    de:
      title: "Linsenmoussaka"
      sauce: "Inzwischen für die Füllung {den onion+garlic} im übrigen Öl {time} dünsten. {Den mince}, {den tomato}, {den cinnamon} und ein weiteres Drittel {vom salt} zugeben und {time2} einkochen, bis die Flüssigkeit fast verdampft ist."
    it:
      title: "Moussaka di lenticchie"
      sauce: "Intanto fate appassire {il onion+garlic} nell'olio rimasto per {time}. Unite {il mince}, {il tomato}, {il cinnamon} e un altro terzo del sale e fate asciugare {time2}."
