home: [AR]
family: stew
serves: 8
prep: 20
aka: [locro, locro criollo, locro argentino]
items:
  corn: dried-hominy 400 g, core
  beans: dried-white-bean 250 g
  pumpkin: 1 kg, core, peeled-diced
  pork: pork-shoulder or stewing-beef 700 g, cubed
  bacon: 150 g, diced
  chorizo: 200 g, sliced-thick
  water: 3 l
  scallion: spring-onion 5, sliced-thin
  paprika: 1 tbsp, minor
  chilli-flakes: 1 tsp, optional
  oil: 5 tbsp
  salt: 2 tsp
steps: { steep: 12h, boil: 10 + 60, stew: 90, sauce: "5, during" }
en:
  title: Argentine locro
  steep: "Soak {the corn+beans} in plenty of cold water for {time}, then drain."
  boil: "Put in a large pot with {the water}, boil hard for {time} and skim.[ Add {the pork+bacon}.] Simmer for {time2}."
  stew: "Add {the pumpkin+chorizo} and simmer for {time}, stirring often, until everything is cooked through and tender and the stew is thick and creamy. Season with {the salt}."
  sauce: "Soften {the scallion} in {the oil} for {time}, stir in {the paprika+chilli-flakes} off the heat and spoon some over each serving."
  tips: "The stew sticks easily near the end of cooking, so keep scraping the bottom of the pot and add hot water as needed."
es:
  title: Locro criollo
  aka: [locro patrio]
  steep: "Remoja {el corn+beans} {time} en abundante agua fría y escúrrelos."
  boil: "Pásalos a una olla grande con {el water}, hiérvelos {time} a fuego fuerte y retira la espuma.[ Agrega {el pork+bacon}.] Cocina {time2} a fuego bajo."
  stew: "Añade {el pumpkin+chorizo} y cocina {time}, removiendo a menudo, hasta que todo esté bien cocido y tierno y el guiso quede cremoso. Sazona con {el salt}."
  sauce: "Rehoga {el scallion} en {el oil} {time} y, fuera del fuego, agrega {el paprika+chilli-flakes}. Sirve una cucharada de esta salsa sobre cada plato de locro."
  tips: "Al final se pega con facilidad: raspa el fondo y agrega agua caliente si hace falta."
pt:
  title: Locro argentino
  steep: "Deixe {o corn+beans} de molho em bastante água fria por {time} e escorra."
  boil: "Ponha os grãos em uma panela grande com {o water}, ferva em fogo alto por {time} e retire a espuma.[ Junte {o pork+bacon}.] Cozinhe em fogo baixo por {time2}."
  stew: "Acrescente {o pumpkin+chorizo} e cozinhe por {time}, mexendo sempre, até tudo estar bem cozido e o caldo, cremoso. Tempere com {o salt}."
  sauce: "Refogue {o scallion} {no oil} por {time} e, fora do fogo, junte {o paprika+chilli-flakes}. Sirva o locro regado com esse molho."
  tips: "No final do cozimento, o locro gruda com facilidade: raspe o fundo da panela e junte água quente, se for preciso."
pt-PT:
  boil: "Ponha {o corn+beans} numa panela grande com {o water}, ferva em lume forte durante {time} e retire a espuma.[ Junte {o pork+bacon}.] Deixe cozer em lume brando durante {time2}."
fr:
  title: Locro argentin
  steep: "Faites tremper {le corn+beans} {time} dans beaucoup d'eau froide, puis égouttez-les."
  boil: "Versez-les dans une marmite avec {le water}, faites-les cuire {time} à gros bouillons et écumez.[ Ajoutez {le pork+bacon}.] Laissez mijoter {time2}."
  stew: "Ajoutez {le pumpkin+chorizo} et poursuivez la cuisson {time} en remuant souvent, jusqu'à ce que tout soit cuit à cœur et que le ragoût soit bien épais. Assaisonnez avec {le salt}."
  sauce: "Faites fondre {le scallion} {time} dans {le oil}, puis ajoutez {le paprika+chilli-flakes} hors du feu. Arrosez chaque assiette de cette sauce."
  tips: "Le locro attache vite en fin de cuisson : raclez le fond de la marmite et ajoutez de l'eau chaude au besoin."
de:
  title: Argentinischer Locro
  steep: "{Den corn+beans} {time} in reichlich kaltem Wasser einweichen und abgießen."
  boil: "Mit {dem water} in einem großen Topf {time} sprudelnd kochen und abschäumen.[ {Den pork+bacon} zugeben.] {time2} köcheln lassen."
  stew: "{Den pumpkin+chorizo} zugeben und unter häufigem Rühren {time} köcheln lassen, bis alles durchgegart und der Eintopf sämig ist. Mit {dem salt} würzen."
  sauce: "{Den scallion} {im oil} {time} dünsten. Die Pfanne vom Herd nehmen und {den paprika+chilli-flakes} einrühren. Etwas von diesem Würzöl auf jede Portion geben."
  tips: "Gegen Ende setzt der Eintopf leicht an, deshalb bis zum Topfboden durchrühren und bei Bedarf heißes Wasser zugießen."
it:
  title: Locro argentino
  steep: "Lasciate {il corn+beans} in ammollo per {time} e scolate."
  boil: "Mettete {il corn+beans} in una pentola capiente con {il water}, fate bollire per {time} a fuoco vivo e schiumate.[ Unite {il pork+bacon}.] Fate sobbollire per {time2}."
  stew: "Aggiungete {il pumpkin+chorizo} e cuocete per {time}, mescolando spesso, finché tutto è ben cotto e il locro è cremoso. Condite con {il salt}."
  sauce: "Fate appassire {il scallion} {nel oil} per {time}, unite {il paprika+chilli-flakes} fuori dal fuoco e versate un cucchiaio di questa salsa su ogni piatto."
  tips: "Verso fine cottura il locro tende ad attaccarsi: raschiate il fondo della pentola e allungate con acqua calda."
variants:
  vegan:
    drop: [pork, bacon, chorizo]
    items:
      paprika: smoked-paprika or paprika 1 tbsp, minor
      water: 2.5 l
    en: { title: Vegan locro }
    es: { title: Locro vegano }
    pt: { title: Locro vegano }
    fr: { title: Locro végane }
    de: { title: Veganer Locro }
    it: { title: Locro vegano }
