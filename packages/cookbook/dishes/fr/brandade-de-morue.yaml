home: [FR, ES]
family: gratin
serves: 4
prep: 10
aka: [brandade de morue, brandade]
items:
  cod: salt-cod 500 g, core
  potato: 700 g, core, peeled-chunks
  milk: 400 ml
  garlic: 3 clove, minor, crushed
  oil: olive-oil 120 ml
  crumbs: breadcrumbs 2 tbsp, optional
  pepper: to-taste
steps: { desalt: 24h, boil-until-tender: "20, of potato", poach: "10, during", heat-oven: 210C, beat: 6, bake: 15 }
en:
  title: "Salt cod brandade"
  desalt: "Soak {the cod} in cold water in the fridge for {time}, changing the water several times."
  poach: "Poach the fish with {the garlic} in {the milk} at a bare simmer for {time}. Drain, reserving the liquid, and flake the fish, removing the skin and bones."
  beat: "Mash the fish and garlic in a pan over a low heat, trickling in {the oil}. Mash in {the potato} with enough of the poaching liquid to make the mixture creamy, and season with {pepper}."
  bake: "Spread in a dish[, scatter with {the crumbs}] and bake for {time}, until golden."
  tips: "Taste before adding any salt."
es:
  title: "Brandada de bacalao"
  aka: [brandada]
  desalt: "Deja {el cod} en remojo {time} en la nevera y cambia el agua varias veces."
  poach: "Escalfa el pescado con {el garlic} en {el milk} {time}, sin que llegue a hervir. Guarda el líquido y desmiga el pescado, sin piel ni espinas."
  beat: "Machaca el pescado y el ajo en una olla a fuego suave, añadiendo {el oil} en hilo. Incorpora {el potato} y {potato=aplástalo}. Aligera el puré con el líquido reservado y sazona con {pepper}."
  bake: "Extiende la brandada en una fuente[, espolvoréala con {el crumbs}] y hornéala {time}, hasta que se dore."
  tips: "Prueba la brandada antes de añadir sal, porque el pescado ya es salado."
pt:
  title: "Brandade de bacalhau"
  desalt: "Deixe {o cod} de molho na geladeira por {time}, trocando a água várias vezes."
  poach: "Cozinhe o peixe com {o garlic} {no milk} por {time}, sem deixar ferver. Escorra e reserve o líquido. Retire a pele e as espinhas e desfie o peixe."
  beat: "Em uma panela em fogo baixo, amasse o peixe e o alho, juntando {o oil} em fio. Acrescente {o potato} e continue a amassar. Junte o líquido reservado aos poucos, até obter um purê cremoso, e tempere com {pepper}."
  bake: "Espalhe em uma travessa de forno[, polvilhe com {o crumbs}] e asse por {time}, até dourar."
  tips: "Prove antes de salgar."
pt-PT:
  poach: "Coza o peixe com {o garlic} {no milk} durante {time}, sem deixar ferver. Escorra-o e reserve o líquido. Retire a pele e as espinhas e desfie o peixe."
  beat: "Num tacho, em lume brando, esmague o peixe e o alho, juntando {o oil} em fio. Acrescente {o potato} e continue a esmagar. Junte o líquido reservado aos poucos, até obter um puré cremoso, e tempere com {pepper}."
  tips: "Prove antes de juntar sal."
fr:
  title: "Brandade de morue"
  aka: [brandade parmentière]
  desalt: "Faites dessaler {le cod} {time} au frais, en changeant l'eau plusieurs fois."
  poach: "Pochez le poisson {time} dans {le milk} avec {le garlic}, à tout petit frémissement. Réservez le liquide de cuisson et effeuillez la chair en retirant la peau et les arêtes."
  beat: "Écrasez le poisson et l'ail à feu doux en versant {le oil} en filet. Incorporez {le potato} en écrasant bien, détendez la brandade avec le liquide de cuisson et assaisonnez-la {de pepper}."
  bake: "Étalez la brandade dans un plat[, parsemez-la {de crumbs}] et faites-la gratiner {time}."
  tips: "Goûtez avant de saler."
de:
  title: "Brandade (Stockfischpüree)"
  desalt: "{Den cod} {time} im Kühlschrank wässern, das Wasser mehrmals wechseln."
  poach: "Den Fisch mit {dem garlic} in {dem milk} {time} sanft ziehen lassen. Herausheben und den Sud aufbewahren. Haut und Gräten entfernen und den Fisch zerpflücken."
  beat: "Den Fisch mit {dem garlic} bei milder Hitze zerstampfen und dabei {den oil} einlaufen lassen. {Den potato} zugeben und mitstampfen. Das Püree mit etwas Sud cremig rühren und mit {pepper} würzen."
  bake: "Das Püree in eine Form streichen[, mit {crumbs} bestreuen] und {time} goldbraun backen."
  tips: "Das Püree vor dem Nachsalzen probieren, denn der Fisch ist oft schon salzig genug."
it:
  title: "Brandade di baccalà"
  desalt: "Tenete {il cod} in ammollo in frigo per {time}, cambiando l'acqua più volte."
  poach: "Cuocete il pesce con {il garlic} {nel milk} per {time}, senza far bollire. Tenete da parte il liquido di cottura e sfaldate la polpa, eliminando pelle e lische."
  beat: "In una casseruola, a fuoco dolce, schiacciate il pesce con {il garlic}, versando {il oil} a filo. Unite {il potato} e {potato=schiacciatelo}, poi ammorbidite il composto con il liquido di cottura e condite con {pepper}."
  bake: "Stendete il composto in una pirofila[, cospargetelo con {il crumbs}] e fatelo gratinare per {time}."
  tips: "Assaggiate prima di salare."
