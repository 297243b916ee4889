home: [FR, BE, CH]
family: gratin
serves: 4
least: 2
prep: 15
aka: [tartiflette]
items:
  potato: waxy-potato or potato 1 kg, core, peeled-chunks
  cheese: reblochon or raclette or camembert or morbier or tomme 450 g, core, keep
  lardons: or bacon 200 g, optional
  onion: 2, sliced-thin
  wine: white-wine 100 ml, optional
  cream: creme-fraiche or cream 100 ml, optional
  oil: 1 tbsp
  pepper: to-taste
steps: { boil-until-tender: "18, of potato", fry: "10, during", heat-oven: 200C, layer: 4, bake: 25 }
en:
  title: Tartiflette
  fry: "Fry {the onion+lardons} in {the oil} over a medium heat for {time}, until golden and cooked through.[ Add {the wine} and boil it away.]"
  layer: "Tip the contents of the pan into an ovenproof dish and mix with {the potato+cream+pepper}. Cut {the cheese} into thick slabs and lay them on top, rind side up."
  bake: "Bake for {time}, until bubbling and browned."
  tips: "Leave the rind on: it turns crisp while the inside melts down."
es:
  title: Tartiflette
  fry: "Sofríe {el onion+lardons} en {el oil} {time} a fuego medio, hasta que todo se dore.[ Vierte {el wine} y deja que se evapore.]"
  layer: "Mezcla el sofrito con {el potato+cream+pepper} en una fuente de horno. Corta {el cheese} en láminas gruesas y ponlas encima, con la corteza hacia arriba."
  bake: "Hornea {time}, hasta que el queso burbujee y se dore."
  tips: "No le quites la corteza al queso: queda crujiente mientras el interior se derrite."
pt:
  title: Tartiflette
  fry: "Refogue {o onion+lardons} {no oil} por {time}, em fogo médio, até dourar.[ Junte {o wine} e deixe evaporar.]"
  layer: "Em uma travessa, misture o refogado com {o potato+cream+pepper}. Corte {o cheese} em fatias grossas e cubra tudo com elas, deixando a casca virada para cima."
  bake: "Asse por {time}, até borbulhar e dourar."
  tips: "Não tire a casca {do cheese}: ela fica crocante enquanto o interior derrete."
pt-PT:
  tips: "Não tire a casca {do cheese}: fica crocante enquanto o interior derrete."
fr:
  title: Tartiflette
  aka: [tartiflette savoyarde, tartiflette au reblochon]
  fry: "Faites dorer {le onion+lardons} {time} à feu moyen dans {le oil}.[ Déglacez avec {le wine} et laissez évaporer.]"
  layer: "Dans un plat à gratin, mélangez le contenu de la poêle avec {le potato+cream+pepper}. Coupez {le cheese} en deux dans l'épaisseur et {cheese=posez-le} sur le dessus, croûte vers le haut."
  bake: "Enfournez {time}, jusqu'à ce que le dessus soit bien gratiné."
  tips: "Ne retirez pas la croûte {du cheese} : elle devient croustillante pendant que l'intérieur fond."
de:
  title: Tartiflette
  fry: "{Den onion+lardons} {im oil} bei mittlerer Hitze {time} goldbraun braten.[ Mit {dem wine} ablöschen und einkochen.]"
  layer: "{Den onion+lardons} in einer Auflaufform mit {dem potato+cream+pepper} mischen. {Den cheese} in dicke Scheiben teilen und mit der Rinde nach oben darauflegen."
  bake: "{time} backen, bis alles blubbert und gebräunt ist."
  tips: "Die Rinde dranlassen: Sie wird knusprig, während das Innere schmilzt."
it:
  title: Tartiflette
  fry: "Dorate {il onion+lardons} {nel oil} per {time} a fuoco medio.[ Sfumate con {il wine}.]"
  layer: "In una pirofila mescolate il soffritto con {il potato+cream+pepper}. Tagliate {il cheese} a fette spesse e adagiatele sopra, con la crosta verso l'alto."
  bake: "Infornate per {time}, finché la superficie è ben gratinata."
  tips: "Non togliete la crosta {al cheese}: diventa croccante mentre l'interno fonde."
