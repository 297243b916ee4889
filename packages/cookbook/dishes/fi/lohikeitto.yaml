home: [FI, SE, NO]
family: soup
serves: 4
prep: 8
aka: [lohikeitto]
items:
  salmon: 450 g, core, skinless, cubed
  potato: 600 g, core, peeled-diced
  carrot: 2, sliced
  leek: or onion 1, sliced
  butter: 20 g, minor
  stock: fish-stock or vegetable-stock 1 l
  cream: 200 ml
  dill: 1 bunch, chopped
  salt: to-taste
  pepper: to-taste
steps: { soften: 3, simmer: 13, poach: 4 }
en:
  title: Finnish salmon soup
  soften: "Soften {the leek} in {the butter} over a medium heat for {time}."
  simmer: "Add {the potato+carrot+stock} and simmer for {time}, until just tender."
  poach: "Add {the cream+salmon} and poach without boiling for {time}, until the fish flakes. Gently stir in {the dill} and season with {salt+pepper}."
  serve: "With {rye-bread}."
es:
  title: Sopa finlandesa de salmón
  soften: "Rehoga {el leek} en {el butter} {time} a fuego medio."
  simmer: "Añade {el potato+carrot+stock} y cuece {time}, hasta que todo esté tierno."
  poach: "Agrega {el cream+salmon} y cocina {time} sin que llegue a hervir, hasta que el pescado se abra en lascas. Incorpora {el dill} y sazona con {salt+pepper}."
  serve: "Con {rye-bread}."
pt:
  title: Sopa finlandesa de salmão
  soften: "Refogue {o leek} {no butter} por {time}, em fogo médio."
  simmer: "Junte {o potato+carrot+stock} e cozinhe por {time}, até os legumes ficarem macios."
  poach: "Acrescente {o cream+salmon} e cozinhe por {time}, sem deixar ferver, até o peixe se separar em lascas. Junte {o dill} e tempere com {salt+pepper}."
  serve: "Com {rye-bread}."
pt-PT:
  simmer: "Junte {o potato+carrot+stock} e deixe cozer durante {time}, até os legumes ficarem macios."
fr:
  title: Soupe finlandaise au saumon
  soften: "Faites fondre {le leek} {time} dans {le butter}, à feu moyen."
  simmer: "Ajoutez {le potato+carrot+stock} et laissez frémir {time}, jusqu'à ce que tout soit tendre."
  poach: "Ajoutez {le cream+salmon} et pochez {time} sans faire bouillir, jusqu'à ce que le poisson s'effeuille. Incorporez {le dill} et assaisonnez avec {le salt+pepper}."
  serve: "Avec {du rye-bread}."
de:
  title: Finnische Lachssuppe
  soften: "{Den leek} {im butter} bei mittlerer Hitze {time} andünsten."
  simmer: "{Den potato+carrot+stock} zugeben und {time} knapp weich kochen."
  poach: "{Den cream+salmon} zugeben und {time} ziehen lassen, bis der Fisch blättrig zerfällt. {Den dill} vorsichtig einrühren und mit {salt+pepper} abschmecken."
  serve: "Mit {rye-bread}."
it:
  title: Zuppa finlandese di salmone
  soften: "Fate appassire {il leek} {nel butter} per {time} a fuoco medio."
  simmer: "Unite {il potato+carrot+stock} e fate sobbollire per {time}, finché tutto è tenero."
  poach: "Aggiungete {il cream+salmon} e cuocete per {time} senza far bollire, finché il pesce si sfalda. Unite {il dill} e regolate di {salt+pepper}."
  serve: "Con {rye-bread}."
