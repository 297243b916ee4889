home: [IE]
family: soup
serves: 4
prep: 10
aka: [seafood chowder]
items:
  fish: white-fish 250 g, core, bite-size
  salmon: 200 g, bite-size
  smoked: smoked-haddock 150 g, optional, bite-size
  potato: 350 g, core, peeled-diced
  leek: or onion 1, chopped-fine
  butter: 30 g
  flour: or cornstarch 2 tbsp, minor
  stock: fish-stock 650 ml
  cream: 200 ml
  dill: or parsley 10 g, optional, chopped
  salt: to-taste
  pepper: to-taste
steps: { soften: 4, simmer: 11, poach: 5 }
en:
  title: Irish seafood chowder
  soften: "Soften {the leek} in {the butter} for {time}, then stir in {the flour}."
  simmer: "Gradually add {the stock}, then {the potato}, and simmer for {time}, until tender."
  poach: "Pour in {the cream} and add {the fish}, followed by {the salmon+smoked}. Poach without boiling for {time}, until the flesh flakes.[ Finish with {the dill}.] Season with {salt+pepper}."
  tips: "Keep the pieces fairly large and stir as little as possible once they are in, or they fall apart."
es:
  title: Chowder irlandés de pescado
  soften: "Rehoga {el leek} en {el butter} {time} y añade {el flour}."
  simmer: "Vierte {el stock} poco a poco, agrega {el potato} y cuece {time}, hasta que todo esté tierno."
  poach: "Añade {el cream+fish}. Incorpora también {el salmon+smoked} y cocina {time}, sin que llegue a hervir, hasta que el pescado se separe en lascas.[ Agrega {el dill}.] Sazona con {salt+pepper}."
  tips: "No cortes el pescado demasiado pequeño y muévelo lo menos posible, o se deshará."
pt:
  title: Chowder irlandês de peixe
  soften: "Refogue {o leek} {no butter} por {time} e misture {o flour}."
  simmer: "Junte {o stock} aos poucos. Acrescente {o potato} e cozinhe por {time}, até que {potato=fique/fiquem} {potato=macio}."
  poach: "Acrescente {o cream+fish}. Junte também {o salmon+smoked} e cozinhe sem ferver por {time}, até o peixe se separar em lascas.[ Finalize com {o dill}.] Tempere com {salt+pepper}."
  tips: "Mexa o mínimo possível, para os pedaços de peixe não se desfazerem."
pt-PT:
  simmer: "Junte {o stock} aos poucos. Acrescente {o potato} e deixe cozer durante {time}, até que {potato=fique/fiquem} {potato=tenro}."
fr:
  title: Chaudrée irlandaise
  soften: "Faites fondre {le leek} {time} dans {le butter}, puis ajoutez {le flour}."
  simmer: "Versez {le stock} peu à peu, ajoutez {le potato} et cuisez {time}, jusqu'à ce que les légumes soient tendres."
  poach: "Ajoutez {le cream+fish}. Incorporez aussi {le salmon+smoked} et pochez {time} sans faire bouillir, jusqu'à ce que la chair s'effeuille.[ Terminez par {le dill}.] Assaisonnez avec {le salt+pepper}."
  tips: "Coupez le poisson en morceaux pas trop petits et remuez à peine, sinon ils se déferont."
de:
  title: Irische Fischsuppe
  soften: "{Den leek} {im butter} {time} dünsten und {den flour} einrühren."
  simmer: "Nach und nach {den stock} angießen, {den potato} zugeben und {time} weich köcheln."
  poach: "{Den cream+fish} zugeben, dann auch {den salmon+smoked} einlegen. Alles {time} gar ziehen lassen, die Suppe soll dabei nicht kochen. Mit {salt+pepper} abschmecken[ und mit {dem dill} bestreuen]."
  tips: "Den Fisch nicht zu klein schneiden und nur vorsichtig umrühren, damit er nicht zerfällt."
it:
  title: Zuppa di pesce irlandese
  soften: "Fate appassire {il leek} {nel butter} per {time} e unite {il flour}."
  simmer: "Versate {il stock} poco alla volta, aggiungete {il potato} e cuocete {time}, finché tutto è tenero."
  poach: "Unite {il cream+fish}. Aggiungete anche {il salmon+smoked} e cuocete {time} senza far bollire, finché la polpa si sfalda.[ Completate con {il dill}.] Regolate di {salt+pepper}."
  tips: "Lasciate il pesce a pezzi piuttosto grandi e mescolate il meno possibile, altrimenti si disfa."
