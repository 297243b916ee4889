home: [TH]
family: noodles
serves: 2
prep: 8
aka: [pad see ew, phat si io, pad siew]
items:
  noodles: rice-noodles 180 g, core
  meat: boneless-chicken or tofu 200 g, sliced-thin
  greens: broccolini or broccoli or pak-choi 200 g, core, sliced
  egg: 2, optional
  garlic: 3 clove, minor, chopped
  soy: soy-sauce 2 tbsp
  sweet: sweet-soy-sauce or oyster-sauce 1.5 tbsp
  vinegar: 1 tsp, optional
  oil: 3 tbsp
steps: { boil-noodles: "8, of noodles", fry: 4 + 3, char: 2, toss: 1 }
en:
  title: "Pad see ew"
  aka: [Thai soy sauce noodles]
  fry: "Heat half of {the oil} in a wok over a high heat. Fry {the meat+garlic} for {time}, until cooked through, then add {the greens} and fry for {time2}.[ Add {the egg} and scramble.] Transfer everything to a plate."
  char: "Heat the remaining oil in the wok until very hot. Add {the noodles+soy+sweet}, toss once and leave undisturbed for {time} to char in places."
  toss: "Return everything to the wok and toss[ with {the vinegar}]."
  tips: "Buy the widest noodles that you can find, and stir them as little as possible."
es:
  title: "Pad see ew"
  aka: [fideos tailandeses con soja]
  fry: "Calienta la mitad {del oil} en un wok a fuego fuerte. Saltea {el meat+garlic} {time}, hasta que todo esté bien hecho; añade {el greens} y saltea {time2} más.[ Agrega {el egg} y remueve hasta que {egg=cuaje/cuajen}.] Pásalo todo a un plato."
  char: "Calienta el resto del aceite a fuego máximo. Añade {el noodles+soy+sweet}, mezcla y deja que {el noodles} {noodles=se tueste/tuesten} {time} sin remover."
  toss: "Devuelve al wok lo que habías reservado y saltéalo todo junto[ con {el vinegar}]."
  tips: "Compra los fideos más anchos que encuentres y remuévelos lo mínimo."
pt:
  title: "Pad see ew"
  aka: [macarrão tailandês com shoyu]
  fry: "Aqueça metade {do oil} em uma wok em fogo alto. Salteie {o meat} com {o garlic} por {time}, até cozinhar por completo. Acrescente {o greens} e salteie por {time2}.[ Junte {o egg} e mexa até {egg=firmar/firmarem}.] Retire tudo e reserve."
  char: "Aqueça muito bem o resto do óleo. Junte {o noodles+soy+sweet}, misture e deixe tostar por {time} sem mexer."
  toss: "Ponha tudo de novo na panela e salteie[ com {o vinegar}]."
  tips: "Compre a massa mais larga que encontrar e mexa-a o mínimo possível."
pt-PT:
  fry: "Aqueça metade {do oil} num wok, em lume forte. Salteie {o meat} com {o garlic} durante {time}, até estar tudo bem cozinhado. Acrescente {o greens} e salteie durante {time2}.[ Junte {o egg} e mexa até {egg=prender/prenderem}.] Retire tudo e reserve."
  toss: "Volte a pôr tudo no wok e salteie[ com {o vinegar}]."
fr:
  title: "Pad see ew"
  aka: [nouilles thaïes à la sauce soja]
  fry: "Chauffez la moitié {du oil} dans un wok, à feu vif. Faites-y sauter {le meat+garlic} {time}, jusqu'à cuisson complète, puis ajoutez {le greens} et faites sauter encore {time2}.[ Cassez {le egg} dans le wok et {egg=brouillez-le}.] Réservez cette garniture."
  char: "Chauffez le reste de l'huile à feu très vif. Ajoutez {le noodles+soy+sweet}, mélangez et laissez griller {time} sans remuer."
  toss: "Remettez la garniture dans le wok[, ajoutez {le vinegar}] et faites sauter le tout."
  tips: "Choisissez les nouilles les plus larges et remuez-les le moins possible."
de:
  title: "Pad See Ew"
  aka: [breite Thai-Nudeln]
  fry: "Die Hälfte {vom oil} im Wok stark erhitzen. {Den meat+garlic} {time} durchgaren, dann {den greens} {time2} mitbraten.[ {Den egg} darin stocken lassen.] Herausnehmen."
  char: "Das übrige Öl sehr stark erhitzen. {Den noodles+soy+sweet} zugeben, einmal schwenken und {time} ohne Rühren anrösten."
  toss: "Alles zurück in den Wok geben und[ mit {dem vinegar}] durchschwenken."
  tips: "Möglichst breite Nudeln kaufen und wenig rühren."
it:
  title: "Pad see ew"
  aka: [noodles thai alla soia]
  fry: "Scaldate metà {del oil} nel wok a fuoco vivo. Saltate {il meat+garlic} per {time}, fino a cottura completa, poi {il greens} per {time2}.[ Strapazzatevi {il egg}.] Togliete tutto dal wok."
  char: "Scaldate al massimo l'olio rimasto. Unite {il noodles+soy+sweet}, mescolate e lasciate tostare {time} senza toccare."
  toss: "Rimettete tutto nel wok e saltate[ con {il vinegar}]."
  tips: "Scegliete {il noodles} del formato più largo che trovate e {noodles=mescolatelo} il meno possibile."
