home: [IR]
family: rice
classic: true
serves: 4
difficulty: medium
prep: 5
aka: [tahdig, chelo, chelow]
items:
  rice: basmati-rice 350 g, core, keep
  saffron: 1 pinch, ground
  butter: 40 g, melted
  oil: 3 tbsp
  salt: to-taste
steps: { steep: 30, parboil: 5-6, mound: 3, steam: 8 + 35, turn: 3 }
en:
  title: "Persian rice with tahdig"
  aka: [Persian rice, Persian saffron rice]
  steep: "Wash {the rice} until the water runs clear and soak for {time}. Steep {the saffron} in a few spoonfuls of hot water."
  parboil: "Boil the rice in plenty of water with {salt} for {time}, until soft outside but firm in the centre. Drain and rinse."
  mound: "Put {the oil} and half of the {saffron} water in a non-stick pot. Press in a layer of rice, heap the rest loosely on top and poke a few steam holes."
  steam: "Cover and cook over a medium heat for {time}, until steaming. Pour in {the butter} and the remaining {saffron} water. Wrap the lid in a cloth, tying the ends on top to keep them clear of the flame, then cover again and cook over a low heat for {time2}."
  turn: "Stand the pot in cold water for a moment, then turn the rice out onto a platter, crust side up."
  tips: "Turn the pot now and then, so that the crust browns evenly."
es:
  title: "Arroz persa con tahdig"
  aka: [arroz persa]
  steep: "Lava {el rice} hasta que el agua salga limpia y {rice=déjalo} en remojo {time}. Infusiona {el saffron} en unas cucharadas de agua caliente."
  parboil: "Hierve el arroz {time} en abundante agua con {salt}, hasta que esté blando por fuera y firme por dentro. Escurre y enjuaga."
  mound: "Pon {el oil} y la mitad de la infusión en una olla antiadherente. Cubre el fondo con una capa de arroz bien apretada, amontona el resto encima y hazle unos agujeros para que salga el vapor."
  steam: "Tapa y cocina {time} a fuego medio. Riega el arroz con {el butter} y el resto de la infusión. Envuelve la tapa en un paño, con las puntas atadas arriba para alejarlas de la llama, tapa de nuevo y cocina {time2} a fuego mínimo."
  turn: "Sumerge un momento la base de la olla en agua fría y desmolda el arroz con la costra hacia arriba."
  tips: "Gira la olla de vez en cuando para que la costra se dore por igual."
pt:
  title: "Arroz persa com tahdig"
  aka: [arroz persa]
  steep: "Lave {o rice} até a água sair limpa e deixe de molho por {time}. Ponha {o saffron} em algumas colheres de água quente."
  parboil: "Ferva o arroz por {time} em bastante água com {salt}, até ficar macio por fora e firme no centro. Escorra e lave."
  mound: "Ponha {o oil} e metade da infusão de {saffron} em uma panela antiaderente. Aperte uma camada de arroz no fundo, amontoe o resto por cima e faça alguns furos para o vapor sair."
  steam: "Tampe e cozinhe por {time} em fogo médio. Regue com {o butter} e o resto da infusão. Embrulhe a tampa em um pano, prendendo as pontas longe da chama, volte a tampar e cozinhe por {time2} em fogo mínimo."
  turn: "Mergulhe o fundo da panela por um instante em água fria e desenforme com a crosta para cima."
  tips: "Gire a panela de vez em quando, para a crosta dourar por igual."
pt-PT:
  steep: "Lave {o rice} até a água sair limpa e {rice=deixe-o} de molho durante {time}. Ponha {o saffron} em algumas colheres de água quente."
  parboil: "Coza o arroz durante {time} em bastante água com {salt}, até ficar macio por fora e firme no centro. Escorra-o e passe-o por água."
  mound: "Ponha {o oil} e metade da infusão de {saffron} num tacho antiaderente. Calque uma camada de arroz no fundo, amontoe o resto por cima e faça alguns furos para o vapor sair."
  turn: "Mergulhe o fundo do tacho por um instante em água fria e desenforme o arroz com a crosta para cima."
  tips: "Rode o tacho de vez em quando, para a crosta dourar por igual."
fr:
  title: "Riz iranien au tahdig"
  aka: [riz iranien, riz persan]
  steep: "Lavez {le rice} jusqu'à ce que l'eau soit claire et laissez-le tremper {time}. Faites infuser {le saffron} dans quelques cuillerées d'eau chaude."
  parboil: "Faites cuire le riz {time} dans un grand volume d'eau bouillante additionnée {de salt} : le cœur des grains doit rester ferme. Égouttez-le et rincez-le."
  mound: "Versez {le oil} et la moitié de l'infusion dans une casserole antiadhésive. Tassez une couche de riz au fond, disposez le reste en dôme et creusez-y quelques trous pour laisser passer la vapeur."
  steam: "Couvrez et faites cuire {time} à feu moyen. Arrosez avec {le butter} et le reste de l'infusion. Nouez un linge autour du couvercle, en le tenant loin de la flamme, couvrez de nouveau et laissez cuire {time2} à feu très doux."
  turn: "Trempez un instant le fond de la casserole dans l'eau froide, puis retournez le riz sur un plat, la croûte vers le haut."
  tips: "Faites pivoter la casserole de temps en temps pour obtenir une croûte uniforme."
de:
  title: "Persischer Reis mit Tahdig"
  aka: [persischer Reis, persischer Safranreis]
  steep: "{Den rice} waschen, bis das Wasser klar bleibt, und {time} einweichen. {Den saffron} in einigen Löffeln heißem Wasser ziehen lassen."
  parboil: "Den Reis in reichlich Wasser mit {salt} {time} kochen, der Kern soll fest bleiben. Abgießen und abspülen."
  mound: "{Den oil} und die Hälfte des Safranwassers in einen beschichteten Topf geben. Eine Schicht Reis hineindrücken, den übrigen Reis locker daraufhäufen und mit einem Löffelstiel einige Löcher hineinstechen."
  steam: "Zugedeckt bei mittlerer Hitze {time} garen. {Den butter} und das übrige Safranwasser darübergießen. Den Deckel in ein Tuch einschlagen (die Zipfel oben verknoten und von der Flamme fernhalten), wieder auflegen und den Reis bei kleiner Hitze {time2} dämpfen."
  turn: "Den Topf kurz in kaltes Wasser stellen und den Reis stürzen."
  tips: "Den Topf ab und zu drehen, damit die Kruste gleichmäßig bräunt."
it:
  title: "Riso persiano con tahdig"
  aka: [riso persiano]
  steep: "Lavate {il rice} finché l'acqua è limpida e {rice=lasciatelo} in ammollo per {time}. Mettete {il saffron} in infusione in poca acqua calda."
  parboil: "Lessate il riso per {time} in abbondante acqua con {il salt}: il cuore del chicco deve restare sodo. Scolatelo e sciacquatelo."
  mound: "Versate {il oil} e metà dell'infuso in una pentola antiaderente. Pressate sul fondo uno strato di riso, ammucchiatevi sopra il resto e praticate qualche foro con il manico di un cucchiaio."
  steam: "Coprite e cuocete per {time} a fuoco medio. Irrorate con {il butter} e l'infuso rimasto. Avvolgete il coperchio in un telo, annodandone i lembi in alto, lontano dalla fiamma, poi coprite di nuovo e cuocete per {time2} a fuoco minimo."
  turn: "Immergete per un attimo il fondo della pentola in acqua fredda, poi capovolgete il riso su un piatto da portata."
  tips: "Ruotate ogni tanto la pentola per una crosta uniforme."
