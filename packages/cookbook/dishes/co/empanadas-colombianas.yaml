home: [CO]
family: empanada
serves: 6
difficulty: medium
prep: 15
aka: [empanadas colombianas, empanadas vallunas, empanadas paisas, empanadas]
items:
  meal: arepa-flour 300 g, core
  water: 480 ml, lukewarm
  annatto: ground-annatto or turmeric 0.5 tsp, optional
  potato: 400 g, core, peeled-diced
  beef: ground-beef 250 g
  scallion: spring-onion 4, chopped-fine
  tomato: 2, chopped-fine
  cumin: 1 tsp, minor
  fat: oil 1 tbsp
  oil: for-frying
  salt: 2 tsp
steps: { boil-until-tender: "15, of potato", filling: "14, during", dough: 10, shape: 20, heat-frying-oil: "5, 180C, of oil", fry: 4-5 + 10 }
en:
  title: Colombian empanadas
  filling: "Soften {the scallion+tomato} in {the fat} with {the cumin} and half {the salt}.[ Add {the beef} and fry until cooked through.] Mash in {the potato} roughly and cool."
  dough: "Knead {the meal+water+annatto} with the remaining salt and rest for {time}."
  shape: "Flatten small balls of dough between sheets of cling film until they are {3 mm} thick. Put some filling on each round and use the cling film to fold it in half, then trim and seal the edge with the rim of a cup."
  fry: "Fry in batches for {time}, until crisp and golden, and drain."
  serve: "With Colombian ají and wedges of {lime.sg}."
es:
  title: Empanadas colombianas
  filling: "Para el hogao, sofríe {el scallion+tomato+cumin} en {el fat} y sazona con la mitad {del salt}.[ Agrega {el beef} y sofríe hasta que {beef=esté bien cocido}.] Incorpora {el potato}, {potato=aplástalo} un poco y deja enfriar el relleno."
  dough: "Amasa {el meal+water+annatto} con el resto de la sal y deja reposar {time}."
  shape: "Forma bolitas de masa y aplánalas entre dos láminas de plástico hasta que tengan {3 mm} de grosor. Pon un poco de relleno en cada disco y dóblalo con ayuda del plástico. Por último, recorta y sella las empanadas presionando con el borde de una taza."
  fry: "Fríe las empanadas por tandas {time}, hasta que estén doradas y crujientes, y escúrrelas."
  serve: "Con {chilli.sg} casero y {lime.sg}."
pt:
  title: Empanadas colombianas
  filling: "Refogue {o scallion+tomato} {no fat} com {o cumin} e metade {do salt}.[ Junte {o beef} e frite até cozinhar por completo.] Misture {o potato}, amassando um pouco, e deixe esfriar."
  dough: "Amasse {o meal+water+annatto} com o resto do sal e deixe descansar por {time}."
  shape: "Faça bolinhas de massa e achate-as entre dois plásticos até ficarem com {3 mm} de espessura. Recheie cada disco e dobre-o com a ajuda do plástico. Pressione com a borda de uma xícara para fechar e cortar o excesso de massa."
  fry: "Frite poucas empanadas de cada vez, por {time}, até ficarem douradas e crocantes, e escorra-as."
  serve: "Com ají colombiano e {lime.sg}."
pt-PT:
  filling: "Refogue {o scallion+tomato} {no fat} com {o cumin} e metade {do salt}.[ Junte {o beef} e frite até cozer por completo.] Misture {o potato}, {potato=esmagando-o} um pouco, e deixe arrefecer."
fr:
  title: Empanadas colombiennes
  filling: "Faites fondre {le scallion+tomato} dans {le fat} avec {le cumin} et la moitié {du salt}.[ Ajoutez {le beef} et {beef=faites-le} cuire à cœur.] Incorporez {le potato} en les écrasant grossièrement, puis laissez refroidir."
  dough: "Pétrissez {le meal+water+annatto} avec le reste du sel et laissez reposer {time}."
  shape: "Aplatissez des boulettes de pâte sur {3 mm} d'épaisseur entre deux feuilles de film alimentaire. Garnissez chaque disque de farce, repliez-le en vous aidant de la feuille du dessous et soudez-le avec le bord d'une tasse."
  fry: "Faites frire les empanadas {time}, par petites quantités, jusqu'à ce qu'elles soient dorées, puis égouttez-les."
  serve: "Avec de l'ají colombien et {du lime.sg}."
de:
  title: Kolumbianische Empanadas
  filling: "{Den scallion+tomato} mit {dem cumin} und der Hälfte {vom salt} {im fat} weich dünsten.[ {Den beef} mitbraten, bis alles durchgegart ist.] {Den potato} grob zerdrücken, untermischen und die Füllung abkühlen lassen."
  dough: "{Den meal+water+annatto} mit dem übrigen Salz verkneten und {time} ruhen lassen."
  shape: "Kleine Teigkugeln zwischen Folie {3 mm} dünn drücken. Etwas Füllung daraufgeben, den Teig mithilfe der Folie zuklappen und mit dem Rand einer Tasse Halbmonde ausstechen."
  fry: "Die Empanadas portionsweise {time} knusprig frittieren und abtropfen lassen."
  serve: "Mit kolumbianischem Ají und {lime.sg}."
it:
  title: Empanadas colombiane
  filling: "Stufate {il scallion+tomato} {nel fat} con {il cumin} e metà {del salt}.[ Unite {il beef} e portate a completa cottura.] Aggiungete {il potato}, {potato=schiacciatelo} grossolanamente e fate raffreddare il ripieno."
  dough: "Impastate {il meal+water+annatto} con il sale rimasto e fate riposare {time}."
  shape: "Dividete l'impasto in palline e appiattitele tra due fogli di pellicola fino a {3 mm} di spessore. Farcite i dischi, piegateli a mezzaluna e sigillateli con il bordo di una tazza."
  fry: "Friggete le empanadas poche alla volta per {time}, finché sono dorate, e scolatele."
  serve: "Con ají colombiano e {lime.sg}."
variants:
  vegan:
    drop: [beef]
    items:
      potato: 650 g, core, peeled-diced
    en: { title: "Colombian {potato.sg} empanadas" }
    es: { title: "Empanadas colombianas de {potato.sg}" }
    pt: { title: "Empanadas colombianas de {potato.sg}" }
    fr: { title: "Empanadas colombiennes {au potato}" }
    de: { title: "Kolumbianische Empanadas mit {potato}" }
    it: { title: "Empanadas colombiane di {potato}" }
