home: [KR]
family: stir-fry
classic: true
serves: 4
prep: 12
aka: [bulgogi]
items:
  beef: beef-steak or ribeye-steak 600 g, core, sliced-thin
  soy: soy-sauce 5 tbsp, core
  pear: asian-pear or pear or apple 0.5, grated
  sugar: brown-sugar or sugar 2 tbsp, minor
  garlic: 4 clove, minor, grated
  sesame: sesame-oil 1.5 tbsp, minor
  onion: 1, sliced-thin
  green: spring-onion 3, optional, chunks
  seeds: sesame-seed 2 tsp, optional
  pepper: 0.25 tsp
  oil: 1 tbsp
steps: { marinate: 30, sear: 3 + 6, finish: 1 }
en:
  title: "Beef bulgogi"
  aka: [Korean barbecue beef, Korean BBQ beef]
  marinate: "Mix {the soy+pear+sugar+garlic+sesame+pepper}. Massage into {the beef} with {the onion} and chill for at least {time}."
  sear: "Heat {the oil} in a heavy pan until very hot. Sear the meat in small batches, for {time} per batch, until the juices evaporate and the edges caramelise."
  finish: "Return everything to the pan[ with {the green}] and toss once.[ Sprinkle with {the seeds}.]"
  tips: "Partly freezing the meat makes it easier to slice very thinly."
  serve: "Wrapped in {lettuce.sg} leaves, with {rice} and {kimchi}."
es:
  title: "Bulgogi"
  aka: [carne marinada coreana]
  marinate: "Mezcla {el soy+pear+sugar+garlic+sesame+pepper}. Añade {el beef+onion}, mezcla con las manos para que se impregnen bien del adobo y refrigera al menos {time}."
  sear: "Calienta muy bien {el oil} en una sartén de fondo grueso. Dora la carne en tandas pequeñas, {time} cada una, hasta que el líquido se evapore y los bordes se caramelicen."
  finish: "Vuelve a poner toda la carne en la sartén[ con {el green}] y saltéala unos segundos.[ Espolvorea con {el seeds}.]"
  tips: "Te será más fácil cortar la carne muy fina si está medio congelada."
  serve: "En hojas de {lettuce}, con {rice} y {kimchi}."
pt:
  title: "Bulgogi"
  aka: [churrasco coreano]
  marinate: "Misture {o soy+pear+sugar+garlic+sesame+pepper}. Esfregue bem {o beef+onion} com a marinada e leve à geladeira por pelo menos {time}."
  sear: "Aqueça muito bem {o oil} em uma frigideira de fundo grosso. Doure a carne em pequenas porções, por {time} cada uma, até o líquido secar e as bordas caramelizarem."
  finish: "Devolva tudo à frigideira[ com {o green}] e mexa rapidamente.[ Polvilhe com {o seeds}.]"
  tips: "Congele ligeiramente a carne para conseguir cortá-la em fatias bem finas."
  serve: "Em folhas de {lettuce}, com {rice} e {kimchi}."
pt-PT:
  finish: "Volte a pôr toda a carne na frigideira[ com {o green}] e mexa rapidamente.[ Polvilhe com {o seeds}.]"
  tips: "Congele ligeiramente a carne para a conseguir cortar em fatias bem finas."
fr:
  title: "Bœuf bulgogi"
  aka: [barbecue coréen, bœuf coréen]
  marinate: "Mélangez {le soy+pear+sugar+garlic+sesame+pepper}. Enrobez-en {le beef+onion} et laissez mariner au moins {time} au frais."
  sear: "Chauffez fortement {le oil} dans une poêle épaisse. Saisissez la viande {time}, par petites quantités, jusqu'à ce que le jus s'évapore et que les bords caramélisent."
  finish: "Remettez le tout dans la poêle[ avec {le green}] et remuez un instant.[ Parsemez {de seeds}.]"
  tips: "Raffermissez la viande au congélateur pour pouvoir la trancher très finement."
  serve: "Dans des feuilles {de lettuce}, avec {du rice} et {du kimchi}."
de:
  title: "Bulgogi"
  aka: [koreanisches Feuerfleisch]
  marinate: "{Den soy+pear+sugar+garlic+sesame+pepper} zu einer Marinade verrühren. {Den beef+onion} gründlich damit vermengen und mindestens {time} kalt stellen."
  sear: "{Den oil} in einer schweren Pfanne sehr stark erhitzen. {Den beef} darin in kleinen Portionen je {time} braten, bis der Saft verdampft ist und die Ränder karamellisieren."
  finish: "Alles[ mit {dem green}] zurück in die Pfanne geben und kurz schwenken.[ Mit {dem seeds} bestreuen.]"
  tips: "Angefroren lässt sich das Fleisch sehr dünn schneiden."
  serve: "In Salatblätter gewickelt, mit {rice} und {kimchi}."
it:
  title: "Bulgogi"
  aka: [manzo marinato coreano]
  marinate: "Mescolate {il soy+pear+sugar+garlic+sesame+pepper}. Massaggiate {il beef+onion} con questa marinata e lasciate riposare in frigorifero per almeno {time}."
  sear: "Scaldate molto bene {il oil} in una padella dal fondo spesso. Rosolate poca carne alla volta per {time}, finché il liquido evapora e i bordi si caramellano."
  finish: "Rimettete tutto in padella[ con {il green}] e saltate un istante.[ Cospargete con {il seeds}.]"
  tips: "Fate congelare parzialmente la carne per tagliarla a fette sottilissime."
  serve: "In foglie di {lettuce}, con {rice} e {kimchi}."
