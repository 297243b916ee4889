home: [IT]
family: empanada
serves: 6
prep: 10
aka: [panzerotti, panzerotto, panzerotti pugliesi]
items:
  dough: pizza-dough 700 g, core
  mozzarella: 300 g, core, diced-small
  tomato: canned-tomato 200 g, core, drained
  oregano: 1 tsp, minor, dried
  salt: 0.5 tsp
  oil: for-frying
steps: { balls: 5 + 30, fill: 15, heat-frying-oil: "5, 175C, of oil", fry: 12 }
en:
  title: "Apulian panzerotti"
  balls: "Divide {the dough} into small balls, cover and leave for {time2}. Meanwhile, drain {the mozzarella+tomato} in a sieve and mix with {the oregano+salt}."
  fill: "Roll into {15 cm} rounds and put a spoonful of filling on each. Fold, press out the air and seal firmly."
  fry: "Fry a few at a time, turning once, until puffed and golden. Drain."
  tips: "Keep the edges dry, or the panzerotti will open and spit."
es:
  title: "Panzerotti de Apulia"
  balls: "Divide {el dough} en bolitas, tápalas y déjalas reposar {time2}. Mientras, escurre {el mozzarella+tomato} y mézclalos con {el oregano+salt}."
  fill: "Estira las bolitas en discos de {15 cm} y pon una cucharada de relleno en cada uno. Dóblalos, saca el aire y séllalos bien."
  fry: "Fríe los panzerotti por tandas, dándoles la vuelta, hasta que se inflen y se doren, y escúrrelos."
  tips: "Procura que el relleno no moje los bordes, o los panzerotti se abrirán y el aceite salpicará."
pt:
  title: "Panzerotti"
  aka: [fogazza]
  balls: "Divida {o dough} em bolinhas, cubra e deixe descansar por {time2}. Enquanto isso, escorra {o mozzarella+tomato} e misture com {o oregano+salt}."
  fill: "Abra as bolinhas em discos de {15 cm} e ponha uma colherada de recheio em cada um. Dobre ao meio, pressione para tirar o ar e feche bem as bordas."
  fry: "Frite os panzerotti aos poucos, virando-os, até inflarem e dourarem. Escorra."
  tips: "Mantenha as bordas secas, senão os panzerotti abrem durante a fritura."
pt-PT:
  balls: "Divida {o dough} em bolinhas, tape-as e deixe-as repousar durante {time2}. Entretanto, escorra {o mozzarella+tomato} e {mozzarella+tomato=misture-o} com {o oregano+salt}."
  fill: "Estenda as bolinhas em discos de {15 cm} e ponha uma colherada de recheio em cada um. Dobre-os ao meio, pressione para tirar o ar e feche bem as bordas."
  fry: "Frite os panzerotti aos poucos, virando-os, até incharem e dourarem. Escorra-os."
fr:
  title: "Panzerotti des Pouilles"
  balls: "Divisez {le dough} en petites boules, couvrez-les et laissez-les reposer {time2}. Égouttez {le mozzarella+tomato}, puis mélangez-les avec {le oregano+salt}."
  fill: "Étalez les boules en disques de {15 cm} et garnissez chacun d'une cuillerée de farce. Pliez-les en deux, chassez l'air et soudez bien les bords."
  fry: "Faites frire les chaussons en plusieurs fois, en les retournant, jusqu'à ce qu'ils soient gonflés et dorés. Égouttez-les."
  tips: "Veillez à garder les bords bien secs, sinon les chaussons s'ouvriront à la friture et provoqueront des éclaboussures."
de:
  title: "Apulische Panzerotti"
  balls: "{Den dough} zu kleinen Kugeln formen und abgedeckt {time2} ruhen lassen. {Den mozzarella+tomato} abtropfen lassen und mit {dem oregano+salt} mischen."
  fill: "Die Kugeln zu Kreisen von {15 cm} ausrollen und je einen Löffel Füllung daraufgeben. Zuklappen, die Luft herausdrücken und fest verschließen."
  fry: "Die Taschen portionsweise unter Wenden goldbraun frittieren und abtropfen lassen."
  tips: "Die Ränder trocken halten, sonst platzen die Taschen auf und es spritzt."
it:
  title: "Panzerotti pugliesi"
  balls: "Dividete {il dough} in palline, copritele e fatele riposare per {time2}. Intanto, per il ripieno, scolate {il mozzarella+tomato} e conditeli con {il oregano+salt}."
  fill: "Stendete le palline in dischi di {15 cm} e farciteli con una cucchiaiata di ripieno. Chiudeteli a mezzaluna, facendo uscire l'aria, e sigillate bene i bordi."
  fry: "Friggete pochi panzerotti alla volta, girandoli, finché sono gonfi e dorati, poi scolateli."
  tips: "Tenete i bordi asciutti, altrimenti i panzerotti si apriranno e faranno schizzare l'olio."
