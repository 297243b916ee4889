home: [CO]
family: beans
classic: true
serves: 4
difficulty: medium
prep: 15
aka: [bandeja paisa]
items:
  beans: kidney-bean or pinto-bean 720 g, core, drained
  belly: pork-belly 400 g, core, strips
  beef: ground-beef 300 g
  chorizo: fresh-chorizo or chorizo 250 g
  rice: 280 g, core
  plantain: 1, ripe, peeled-sliced
  egg: 4
  tomato: 3, chopped-fine
  scallion: spring-onion 4, chopped-fine
  cumin: 1 tsp, minor
  avocado: 1, optional, wedges
  arepa: 4, optional, hot
  oil: 3 tbsp
  salt: 1.5 tsp
steps: { crackling: 40, cook-rice: "15 + 5, of rice, during", stew: 10 + 15, meats: "15, during", plate: 10 }
en:
  title: Bandeja paisa
  crackling: "Score {the belly} down to the rind, rub with a third of {the salt} and barely cover with water in a pan. Boil until the water has gone, then let the meat fry in its own fat until crisp and cooked through, about {time} in all."
  stew: "Cook {the scallion+tomato+cumin} with the remaining salt in half {the oil} for {time}. Set half aside; add {the beans} and a little water to the rest and simmer for {time2}."
  meats: "Brown {the chorizo} in a frying pan and lift out. Add {the beef} and the reserved sauce to the pan and fry until no pink remains. Allow about {time} in all."
  plate: "Fry {the plantain} in the remaining oil until golden, then fry {the egg}. Arrange everything side by side on large plates[, with {the avocado+arepa}]."
  tips: "The rind spits as it crisps, so keep a lid ajar over the pan."
es:
  title: Bandeja paisa
  crackling: "Haz cortes en {el belly} hasta la piel, frota la carne con un tercio {del salt} y cúbrela apenas con agua en una olla. Cocina hasta que el agua se evapore y deja que se fría en su grasa, unos {time} en total, hasta que esté crujiente y bien cocida."
  stew: "Haz un hogao: sofríe {el scallion+tomato+cumin} en la mitad {del oil}, con el resto de la sal, durante {time}. Aparta la mitad; al resto agrégale {el beans} y un vaso de agua, y cocina {time2}."
  meats: "Dora {el chorizo} en una sartén y luego {el beef} con el hogao reservado, {time} en total, hasta que la carne pierda el color rosado."
  plate: "Dora {el plantain} en el aceite restante y después fríe {el egg}. Sirve todo junto en platos grandes[, con {el avocado+arepa}]."
  tips: "La piel salpica al tostarse: deja la olla medio tapada."
pt:
  title: Bandeja paisa
  crackling: "Faça cortes {no belly} até chegar à pele, tempere com um terço {do salt} e leve ao fogo com um pouco de água. Deixe a água secar e a carne fritar na própria gordura, por cerca de {time} ao todo, até ficar crocante e bem cozida."
  stew: "Refogue {o scallion+tomato+cumin} com o resto do sal em metade {do oil} por {time}. Reserve metade do refogado. Junte à outra metade {o beans} e um copo de água e cozinhe por {time2}."
  meats: "Doure {o chorizo} e depois {o beef} com o refogado reservado, por {time} ao todo, até a carne perder todo o tom rosado."
  plate: "Doure {o plantain} no óleo restante e frite {o egg}. Arrume tudo lado a lado em pratos grandes[, com {o avocado+arepa}]."
  tips: "A pele espirra ao fritar, por isso deixe a panela semitampada."
pt-PT:
  crackling: "Faça golpes {no belly} até chegar ao courato, {belly=tempere-o} com um terço {do salt} e {belly=leve-o} ao lume com um pouco de água. Deixe a água evaporar e a carne fritar na própria gordura, durante cerca de {time} ao todo, até ficar estaladiça e bem cozinhada."
  plate: "Aloure {o plantain} no óleo restante e estrele {o egg}. Disponha tudo lado a lado em pratos grandes[, com {o avocado+arepa}]."
  tips: "O courato salpica ao fritar, por isso deixe o tacho meio tapado."
fr:
  title: Bandeja paisa
  crackling: "Entaillez {le belly} jusqu'à la couenne, {belly=frottez-le} avec un tiers {du salt} et {belly=couvrez-le} à peine d'eau. Faites cuire jusqu'à évaporation, puis laissez rissoler la viande, qui doit être croustillante et cuite à cœur : comptez {time} en tout."
  stew: "Faites compoter {le scallion+tomato+cumin} avec le reste du sel {time} dans la moitié {du oil}. Réservez-en la moitié ; ajoutez au reste {le beans} et un verre d'eau, et laissez mijoter {time2}."
  meats: "Faites dorer {le chorizo}, puis {le beef} avec la sauce réservée, {time} en tout : rien ne doit rester rosé."
  plate: "Dorez {le plantain} dans le reste d'huile, puis cuisez {le egg} au plat. Disposez le tout sur de grandes assiettes[, avec {le avocado+arepa}]."
  tips: "La couenne provoque des projections en grillant : couvrez la poêle à demi."
de:
  title: Bandeja paisa
  crackling: "{Den belly} bis zur Schwarte einschneiden, mit einem Drittel {vom salt} einreiben und in einer Pfanne knapp mit Wasser bedecken. Das Wasser verkochen lassen und das Fleisch im eigenen Fett braten, bis es knusprig und durchgegart ist. Das dauert insgesamt etwa {time}."
  stew: "{Den scallion+tomato+cumin} mit dem übrigen Salz in der Hälfte {vom oil} {time} zu einer Sauce schmoren. Die Hälfte der Sauce beiseitestellen, den Rest mit {dem beans} und einem Glas Wasser {time2} köcheln lassen."
  meats: "Erst {den chorizo} braten. Dann {den beef} mit der beiseitegestellten Sauce braten, bis das Fleisch nicht mehr rosa ist. Das dauert insgesamt etwa {time}."
  plate: "{Den plantain} im restlichen Öl bräunen, danach {den egg} darin braten. Alles nebeneinander auf großen Tellern anrichten[, dazu {den avocado+arepa} reichen]."
  tips: "Beim Braten der Schwarte spritzt es, deshalb einen Deckel schräg auflegen."
it:
  title: Bandeja paisa
  crackling: "Incidete {il belly} fino alla cotenna, {belly=strofinatelo} con un terzo {del salt} e {belly=mettetelo} in padella con acqua a filo. Fate evaporare l'acqua, poi lasciate rosolare la carne finché è croccante e ben cotta: ci vorranno {time} in tutto."
  stew: "Stufate {il scallion+tomato+cumin} con il sale rimasto in metà {del oil} per {time}. Tenete da parte metà del sugo; all'altra metà unite {il beans} e un bicchiere d'acqua e cuocete per {time2}."
  meats: "Rosolate prima {il chorizo} e poi {il beef} con il sugo tenuto da parte, per {time} in tutto, finché la carne non è più rosa."
  plate: "Dorate {il plantain} nell'olio rimasto, poi friggete {il egg}. Disponete tutto in piatti grandi[, con {il avocado+arepa}]."
  tips: "La cotenna schizza: tenete il coperchio socchiuso."
