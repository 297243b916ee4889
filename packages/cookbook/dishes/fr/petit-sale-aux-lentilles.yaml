home: [FR]
family: stew
classic: true
serves: 6
prep: 10
aka: [petit salé aux lentilles, petit salé]
items:
  pork: salt-pork or gammon or ham-hock 1 kg, core
  lentil: 450 g, core, rinsed
  sausage: smoked-sausage 300 g, optional
  carrot: 3, rounds
  onion: 1, halved
  clove: 2, optional
  bouquet: bouquet-garni 1, minor
  pepper: to-taste
steps: { desalt: 2h, simmer: "90, by-size", finish: 35 }
en:
  title: "Petit salé (salt pork with lentils)"
  desalt: "Soak {the pork} in cold water in the fridge for {time}, changing the water once."
  simmer: "Drain the meat, put it in a large pot and cover with fresh water. Bring to the boil and skim off the foam. Add {the onion+clove+bouquet} and simmer for {time}."
  finish: "Ladle off some of the liquid, leaving just enough to cover the meat, and add {the lentil+carrot+sausage}. Simmer for {time}, until everything is tender and cooked through, adding more liquid as needed. Season with {pepper}, then slice the meat and serve it on top."
  tips: "If the broth tastes very salty, replace half with water before the lentils go in."
es:
  title: "Petit salé (lentejas con cerdo salado)"
  desalt: "Deja {el pork} en remojo en la nevera durante {time}, en agua fría, y cambia el agua una vez."
  simmer: "Pon la carne en una olla, cúbrela con agua limpia, lleva a ebullición y retira la espuma. Añade {el onion+clove+bouquet} y cocina {time} a fuego suave."
  finish: "Deja solo el líquido justo para cubrir la carne y agrega {el lentil+carrot+sausage}. Cocina {time}, añadiendo más líquido si hace falta, hasta que todo esté tierno y bien cocido. Sazona con {pepper}, corta la carne y sírvela sobre {el lentil}."
  tips: "Si el líquido está muy salado, cambia la mitad por agua antes de echar las lentejas."
pt:
  title: "Petit salé (lentilhas com porco salgado)"
  desalt: "Deixe {o pork} de molho na geladeira por {time}, trocando a água uma vez."
  simmer: "Escorra a carne, cubra-a com água limpa, deixe ferver e retire a espuma. Junte {o onion+clove+bouquet} e cozinhe em fogo baixo por {time}."
  finish: "Deixe na panela apenas caldo suficiente para cobrir os ingredientes e acrescente {o lentil+carrot+sausage}. Cozinhe por {time}, até tudo ficar macio e bem cozido, juntando mais caldo se precisar. Tempere com {pepper} e sirva com a carne fatiada por cima."
  tips: "Se o caldo estiver muito salgado, troque metade dele por água antes de juntar as lentilhas."
pt-PT:
  simmer: "Escorra a carne, cubra-a com água limpa, deixe ferver e retire a espuma. Junte {o onion+clove+bouquet} e deixe cozer em lume brando durante {time}."
  tips: "Se o caldo estiver muito salgado, substitua metade por água antes de juntar as lentilhas."
fr:
  title: "Petit salé aux lentilles"
  desalt: "Faites dessaler {le pork} {time} dans de l'eau froide, au frais, en changeant l'eau une fois."
  simmer: "Égouttez la viande, couvrez-la d'eau fraîche, portez à ébullition et écumez. Ajoutez {le onion+clove+bouquet}, puis laissez frémir {time}."
  finish: "Ne gardez que le liquide nécessaire pour couvrir la viande et ajoutez {le lentil+carrot+sausage}. Laissez mijoter {time}, en ajoutant de l'eau au besoin, jusqu'à ce que tout soit tendre et cuit à cœur. Assaisonnez {de pepper}, tranchez la viande et servez-la sur {le lentil}."
  tips: "Si le liquide est très salé, remplacez-en la moitié par de l'eau avant d'ajouter les lentilles."
de:
  title: "Petit salé (Pökelfleisch mit Linsen)"
  desalt: "{Den pork} {time} im Kühlschrank wässern, das Wasser einmal wechseln."
  simmer: "Das Fleisch in einem Topf mit frischem Wasser bedecken, aufkochen und abschäumen. {Den onion+clove+bouquet} zugeben und alles {time} köcheln lassen."
  finish: "Nur so viel Sud im Topf lassen, dass alles bedeckt ist, und {den lentil+carrot+sausage} zugeben. {time} köcheln lassen, bis alles weich und durchgegart ist, bei Bedarf Sud nachgießen. Mit {pepper} würzen und das Fleisch in Scheiben darauflegen."
  tips: "Sehr salzigen Sud vor dem Zugeben der Linsen zur Hälfte durch Wasser ersetzen."
it:
  title: "Petit salé (maiale salato con lenticchie)"
  desalt: "Tenete {il pork} in acqua fredda in frigo per {time}, cambiando l'acqua una volta."
  simmer: "Scolate la carne, copritela di acqua pulita, portate a bollore e schiumate. Unite {il onion+clove+bouquet} e fate sobbollire per {time}."
  finish: "Lasciate in pentola solo il liquido necessario a coprire la carne e unite {il lentil+carrot+sausage}. Cuocete per {time}, finché tutto è tenero e ben cotto, aggiungendo acqua se serve. Condite con {pepper} e servite con la carne a fette."
  tips: "Se il liquido è molto salato, sostituitene metà con acqua prima di unire le lenticchie."
variants:
  quick:
    least: 1
    prep: 5
    aka: [saucisses lentilles]
    drop: [pork, clove]
    items:
      lentil: cooked-lentil 1000 g, core, drained
      sausage: smoked-sausage 600 g, core, sliced-thick
      onion: 1, chopped
      water: 400 ml
    steps: { brown: 6, stew: 18 }
    en:
      title: "Quick French sausages and lentils"
      brown: "Brown {the sausage} in a casserole over a medium heat, then soften {the onion+carrot} in the fat."
      stew: "Add {the lentil+bouquet+water}, cover and simmer for {time}, until everything is tender and cooked through. Season with {pepper}."
      tips: "Taste before adding any salt."
    es:
      title: "Lentejas rápidas con embutido a la francesa"
      brown: "Dora {el sausage} en una cazuela a fuego medio y rehoga {el onion+carrot} en su grasa."
      stew: "Añade {el lentil+bouquet+water}, tapa y cocina {time}, hasta que todo esté tierno y bien cocido. Sazona con {pepper}."
      tips: "Prueba antes de salar."
    pt:
      title: "Lentilhas rápidas com linguiça à francesa"
      brown: "Doure {o sausage} em uma panela em fogo médio e refogue {o onion+carrot} na gordura."
      stew: "Junte {o lentil+bouquet+water}, tampe e cozinhe por {time}, até tudo ficar macio e bem cozido. Tempere com {pepper}."
      tips: "Prove antes de salgar."
    pt-PT:
      brown: "Aloure {o sausage} num tacho em lume médio e refogue {o onion+carrot} na gordura."
      tips: "Prove antes de juntar sal."
    fr:
      title: "Saucisses aux lentilles express"
      brown: "Faites dorer {le sausage} dans une cocotte à feu moyen, puis faites revenir {le onion+carrot} dans la graisse rendue."
      stew: "Ajoutez {le lentil+bouquet+water}, couvrez et laissez mijoter {time}, jusqu'à ce que tout soit tendre et cuit à cœur. Assaisonnez {de pepper}."
      tips: "Goûtez avant de saler."
    de:
      title: "Schnelle französische Linsen mit Wurst"
      brown: "{Den sausage} in einem Topf bei mittlerer Hitze anbraten und {den onion+carrot} im Fett andünsten."
      stew: "{Den lentil+bouquet+water} zugeben und zugedeckt {time} köcheln lassen, bis alles weich und durchgegart ist. Mit {pepper} würzen."
      tips: "Vor dem Salzen probieren, denn {der sausage} {sausage=gibt/geben} schon viel Salz ab."
    it:
      title: "Salsiccia e lenticchie veloci alla francese"
      brown: "Rosolate {il sausage} in una casseruola a fuoco medio, poi fate appassire {il onion+carrot} nel grasso rilasciato."
      stew: "Unite {il lentil+bouquet+water}, coprite e cuocete {time}, finché tutto è tenero e ben cotto. Condite con {pepper}."
      tips: "Assaggiate prima di salare."
