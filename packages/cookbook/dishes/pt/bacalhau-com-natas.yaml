home: [PT, BR]
family: gratin
classic: true
serves: 6
prep: 20
aka: [bacalhau com natas]
items:
  cod: salt-cod 600 g, core, desalted
  potato: 900 g, core, peeled-diced
  onion: 2, sliced-thin
  oil: olive-oil 6 tbsp
  butter: 40 g
  flour: or gluten-free-flour 40 g, minor
  milk: 600 ml
  cream: cooking-cream or cream 250 ml, core
  nutmeg: 1 pinch, optional
  cheese: 60 g, optional, grated
  salt: to-taste
steps: { heat-oven: 200C, potatoes: 20, poach: "8, during", onions: 10, sauce: 7, bake: 20 }
en:
  title: Bacalhau com natas
  aka: [Portuguese creamy salt cod gratin, salt cod with cream]
  potatoes: "Fry {the potato} in two thirds of {the oil} over a medium heat for {time}, until tender and pale gold."
  poach: "Poach {the cod} gently in {the milk} for {time}. Strain, keeping the liquid, then skin, bone and flake the fish."
  onions: "Soften {the onion} in the rest of {the oil} for {time}, then fold in {the cod+potato}."
  sauce: "Melt {the butter}, stir in {the flour} and whisk in the poaching liquid. Simmer until thick, add {the cream+nutmeg} and taste before adding {salt}."
  bake: "Stir two thirds of the sauce into the fish mixture and spread it in an ovenproof dish. Cover with the rest of the sauce[ and {the cheese}], and bake for {time}, until browned."
  serve: "With a simple {lettuce} salad."
es:
  title: Bacalhau com natas
  aka: [bacalao con nata, bacalao con crema, bacalao gratinado portugués]
  potatoes: "Fríe {el potato} en dos tercios {del oil} {time} a fuego medio, sin que {potato=se dore/doren} demasiado."
  poach: "Cuece {el cod} en {el milk} {time} a fuego suave. Cuela el líquido y resérvalo. Desmiga el pescado, retirando la piel y las espinas."
  onions: "Pocha {el onion} {time} en el resto {del oil} y añade {el cod+potato}."
  sauce: "Derrite {el butter}, añade {el flour} y vierte el líquido reservado sin dejar de batir. Cuando la salsa espese, agrega {el cream+nutmeg} y ajusta de {salt}."
  bake: "Mezcla el sofrito con dos tercios de la salsa, pásalo a una fuente de horno y cúbrelo con la salsa restante[ y {el cheese}]. Gratina {time}."
  serve: "Con una ensalada de {lettuce.sg}."
pt:
  title: Bacalhau com natas
  aka: [bacalhau cremoso, bacalhau gratinado, bacalhau com creme de leite]
  potatoes: "Frite {o potato} em dois terços {do oil}, em fogo médio, por {time}, sem deixar dourar muito."
  poach: "Escalfe {o cod} {no milk} em fogo baixo por {time}. Coe, guarde o líquido e desfaça o peixe em lascas, sem pele nem espinhas."
  onions: "Refogue {o onion} no resto {do oil} por {time}, junte {o cod+potato} e misture."
  sauce: "Derreta {o butter}, junte {o flour} e, aos poucos, o líquido reservado. Mexa até engrossar, adicione {o cream+nutmeg} e acerte {o salt}."
  bake: "Misture dois terços do molho {ao cod}, passe para um refratário e cubra com o restante do molho[ e {o cheese}]. Leve ao forno por {time}, até gratinar."
  serve: "Com salada de {lettuce.sg}."
pt-PT:
  potatoes: "Frite {o potato} em dois terços {do oil}, em lume médio, durante {time}, sem {potato=o} deixar alourar muito."
  bake: "Envolva dois terços do molho {no cod}, passe tudo para um recipiente de forno e cubra com o resto do molho[ e {o cheese}]. Leve ao forno durante {time}, até gratinar."
fr:
  title: Bacalhau com natas
  aka: [morue à la crème, gratin de morue portugais]
  potatoes: "Faites rissoler {le potato} {time} à feu moyen dans les deux tiers {du oil}, sans trop les laisser colorer."
  poach: "Pochez {le cod} {time} dans {le milk}. Filtrez et réservez {le milk}, puis effeuillez le poisson en retirant la peau et les arêtes."
  onions: "Faites fondre {le onion} {time} dans le reste {du oil}, puis ajoutez {le cod+potato}."
  sauce: "Faites fondre {le butter}, ajoutez {le flour}, puis versez {le milk} réservé en fouettant. Laissez épaissir et incorporez {le cream+nutmeg}. Goûtez et ajoutez {du salt} si nécessaire."
  bake: "Mélangez les deux tiers de la sauce avec le poisson et les légumes. Étalez le tout dans un plat et nappez du reste de sauce.[ Parsemez {de cheese}.] Faites gratiner {time}."
  serve: "Avec {du lettuce}."
de:
  title: Bacalhau com natas
  aka: [portugiesischer Stockfischauflauf]
  potatoes: "{Den potato} in zwei Dritteln {vom oil} bei mittlerer Hitze {time} weich braten, aber kaum bräunen."
  poach: "{Den cod} {im milk} bei milder Hitze {time} ziehen lassen. Abgießen und dabei den Sud auffangen. Den Fisch von Haut und Gräten befreien und zerpflücken."
  onions: "{Den onion} im Rest {vom oil} {time} dünsten, dann {den cod+potato} unterheben."
  sauce: "{Den butter} zerlassen, {den flour} und nach und nach den Sud einrühren. Dicklich kochen, {den cream+nutmeg} zugeben und mit {salt} abschmecken."
  bake: "Zwei Drittel der Sauce unter die Fischmischung heben und alles in eine Auflaufform füllen. Mit der übrigen Sauce bedecken[ und mit {dem cheese} bestreuen]. {time} goldbraun backen."
  serve: "Mit {lettuce}."
it:
  title: Bacalhau com natas
  aka: [baccalà alla panna, baccalà gratinato portoghese]
  potatoes: "Rosolate {il potato} in due terzi {del oil} per {time} a fuoco medio, senza far colorire troppo."
  poach: "Fate sobbollire {il cod} {nel milk} per {time}. Filtrate, conservate il liquido e sfaldate la polpa, eliminando pelle e lische."
  onions: "Stufate {il onion} nel resto {del oil} per {time}, poi unite {il cod+potato}."
  sauce: "Sciogliete {il butter}, unite {il flour} e versate il liquido tenuto da parte, mescolando con la frusta. Fate addensare, aggiungete {il cream+nutmeg} e regolate di {salt}."
  bake: "Incorporate due terzi della salsa {al cod+potato}, versate il tutto in una pirofila e coprite con la salsa rimasta[ e {il cheese}]. Fate gratinare in forno per {time}."
  serve: "Con un'insalata di {lettuce}."
