home: [AR, UY, CL]
family: casserole
classic: true
serves: 6
prep: 15
aka: [pastel de papa, pastel de papas]
items:
  potato: 1.2 kg, core, peeled-chunks
  beef: ground-beef or plant-mince 700 g, core
  onion: 2, chopped
  bell: red-pepper 1, optional, diced-small
  paprika: 2 tsp, minor
  cumin: 1 tsp, optional
  olive: green-olive 60 g, optional, sliced
  milk: 120 ml
  butter: 50 g
  cheese: 80 g, optional, grated
  oil: 2 tbsp
  salt: 1.5 tsp
steps: { boil-until-tender: "25, of potato", fry: "8 + 10, during", heat-oven: 220C, mash: 4, bake: 20 + 10 }
en:
  title: Argentine pastel de papa
  aka: [Argentine cottage pie]
  fry: "Meanwhile, soften {the onion+bell} in {the oil} for {time}. Add {the beef+paprika+cumin} with half {the salt} and fry for {time2}, until cooked through.[ Stir in {the olive}.]"
  mash: "Mash {the potato} with {the butter+milk}, then season with the remaining salt."
  bake: "Spread the filling in a {pan 20x30} dish, cover with the mash and ridge with a fork.[ Scatter with {the cheese}.] Bake for {time}, until golden, and rest for {time2}."
  tips: "In the north-west the top gets a dusting of {sugar} before baking."
es:
  title: "Pastel de {potato.sg} argentino"
  aka: [pastel de carne uruguayo]
  fry: "Mientras tanto, rehoga {el onion+bell} en {el oil} {time}. Agrega {el beef+paprika+cumin} con la mitad {del salt} y cocina {time2}, hasta que todo esté bien cocido.[ Suma {el olive}.]"
  mash: "Haz un puré con {el potato+butter+milk}. Sazona con el resto de la sal."
  bake: "Extiende el relleno en una fuente de {pan 20x30}, cubre con el puré y ráyalo con un tenedor.[ Reparte encima {el cheese}.] Gratina {time} y deja reposar {time2}."
  tips: "En el noroeste argentino se espolvorea con {sugar} antes de hornearlo."
pt:
  title: Pastel de papa argentino
  fry: "Enquanto isso, refogue {o onion+bell} {no oil} por {time}. Junte {o beef+paprika+cumin} com metade {do salt} e frite por {time2}, até cozinhar por completo.[ Misture {o olive}.]"
  mash: "Amasse {o potato} com {o butter+milk}. Tempere com o resto do sal."
  bake: "Espalhe o recheio em uma travessa de {pan 20x30}, cubra com o purê e risque com um garfo.[ Polvilhe com {o cheese}.] Gratine por {time} e espere {time2} para servir."
  tips: "No noroeste da Argentina, é costume polvilhar o purê com {sugar} antes de levar ao forno."
pt-PT:
  mash: "Esmague {o potato} com {o butter+milk}. Tempere com o resto do sal."
  bake: "Espalhe o recheio numa travessa de {pan 20x30}, cubra com o puré e risque-o com um garfo.[ Polvilhe com {o cheese}.] Gratine durante {time} e espere {time2} antes de servir."
  tips: "No noroeste da Argentina, é costume polvilhar o puré com {sugar} antes de o levar ao forno."
fr:
  title: Pastel de papa argentin
  aka: [parmentier argentin]
  fry: "Pendant ce temps, faites fondre {le onion+bell} {time} dans {le oil}. Ajoutez {le beef+paprika+cumin} avec la moitié {du salt}, puis faites revenir {time2}, jusqu'à ce que la farce soit bien cuite.[ Ajoutez {le olive}.]"
  mash: "Écrasez {le potato} avec {le butter+milk}, puis ajoutez le reste du sel."
  bake: "Étalez la farce dans un plat de {pan 20x30}, couvrez-la de purée et striez le dessus à la fourchette.[ Parsemez {de cheese}.] Faites gratiner {time} et laissez reposer {time2}."
  tips: "Dans le nord-ouest de l'Argentine, on saupoudre le dessus {de sugar} avant d'enfourner."
de:
  title: Argentinischer Pastel de papa
  fry: "Inzwischen {den onion+bell} {im oil} {time} dünsten. {Den beef+paprika+cumin} sowie die Hälfte {vom salt} zugeben und {time2} braten, bis alles durchgegart ist.[ {Den olive} untermischen.]"
  mash: "{Den potato} mit {dem butter+milk} sowie dem übrigen Salz stampfen."
  bake: "Die Füllung in eine Form ({pan 20x30}) geben, das Püree daraufstreichen und mit der Gabel Rillen ziehen.[ Mit {dem cheese} bestreuen.] {time} goldbraun backen und {time2} ruhen lassen."
  tips: "Im Nordwesten Argentiniens wird der Auflauf vor dem Backen mit etwas {sugar} bestreut."
it:
  title: Pastel de papa argentino
  fry: "Intanto fate appassire {il onion+bell} {nel oil} per {time}. Unite {il beef+paprika+cumin} con metà {del salt} e rosolate {time2}, finché tutto è ben cotto.[ Aggiungete {il olive}.]"
  mash: "Schiacciate {il potato} con {il butter+milk}, poi unite il sale rimasto."
  bake: "Stendete il ripieno in una pirofila da {pan 20x30}, coprite con il purè e rigate con la forchetta.[ Cospargete con {il cheese}.] Gratinate {time} e fate riposare {time2}."
  tips: "Nel nord-ovest dell'Argentina si spolvera la superficie di {sugar} prima di infornare."
