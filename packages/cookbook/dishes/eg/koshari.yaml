home: [EG]
family: rice
classic: true
serves: 6
prep: 10
aka: [koshari, koshary, kushari]
items:
  lentil: 200 g, core, rinsed
  rice: 250 g, core, rinsed
  pasta: macaroni 200 g
  chickpea: 240 g, drained
  onion: 3, core, sliced-thin
  tomato: passata 600 g
  garlic: 5 clove, minor, crushed
  vinegar: 3 tbsp, minor
  cumin: 2 tsp, minor
  chilli: chilli-flakes 1 tsp, optional
  water: 480 ml
  oil: 150 ml
  salt: 2 tsp
steps: { boil: 20, fry: "20, during", steam: 20, sauce: "15, during", boil-pasta: "15, of pasta, during", plate: 3 }
en:
  title: "Koshari"
  boil: "Boil {the lentil} in plenty of water for {time}, until nearly tender, and drain."
  fry: "Fry {the onion} in {the oil} over a medium heat until deep brown. Drain on kitchen paper, keeping the oil."
  steam: "Put {the rice+lentil+water} in a pan with a little of that oil and half each of {the cumin+salt}. Cover and cook gently for {time}."
  sauce: "Fry {the garlic} in a little more of the oil. Add {the vinegar+tomato+chilli} with the rest of {the cumin+salt} and simmer for {time}."
  plate: "Warm {the chickpea}. Spoon the {rice} mixture into bowls, add {the pasta+chickpea} and top with the sauce and the fried {onion.pl}."
  boil-pasta: "Cook {the pasta} in plenty of boiling salted water for the shortest time given on the packet, then drain well."
  tips: "Spread the fried onions out so that they crisp as they cool."
es:
  title: "Koshari"
  boil: "Hierve {el lentil} {time} en abundante agua, hasta que {lentil=esté casi tierno}, y {lentil=escúrrelo}."
  fry: "Fríe {el onion} en {el oil} a fuego medio hasta que {onion=tome/tomen} un tono dorado oscuro. {onion=Escúrrelo} sobre papel de cocina y guarda el aceite."
  steam: "Pon {el rice+lentil+water} en una olla con una cucharada de ese aceite y la mitad {del cumin+salt}. Tapa y cocina {time} a fuego suave."
  sauce: "Sofríe {el garlic} en otra cucharada del aceite. Añade {el vinegar+tomato+chilli}, sazona con el resto {del cumin+salt} y cocina {time}."
  plate: "Calienta {el chickpea} y {chickpea=repártelo} sobre el arroz junto con {el pasta}. Termina con la salsa y {el onion} por encima."
  boil-pasta: "Cuece {el pasta} en abundante agua hirviendo con sal durante el tiempo mínimo que indique el paquete y {pasta=escúrrelo} bien."
  tips: "Extiende bien {el onion} sobre el papel: al enfriarse, {onion=queda/quedan} {onion=crujiente/crujientes}."
pt:
  title: "Koshari"
  boil: "Ferva {o lentil} em bastante água por {time}, até {lentil=ficar/ficarem} quase {lentil=macio}, e escorra."
  fry: "Frite {o onion} {no oil}, em fogo médio, até {onion=ficar/ficarem} bem {onion=dourado}. Escorra em papel absorvente e reserve o óleo."
  steam: "Ponha {o rice+lentil+water} em uma panela com uma colher desse óleo e metade {do cumin+salt}. Tampe e cozinhe em fogo baixo por {time}."
  sauce: "Para o molho, refogue {o garlic} em outra colher do óleo. Junte {o vinegar+tomato+chilli}, tempere com o restante {do cumin+salt} e cozinhe por {time}."
  plate: "Aqueça {o chickpea}. Distribua o arroz nos pratos, ponha por cima {o pasta+chickpea} e cubra com o molho e {o onion}."
  boil-pasta: "Cozinhe {o pasta} em bastante água fervente com sal, pelo tempo mínimo indicado na embalagem, e {pasta=escorra-o} bem."
  tips: "Espalhe bem a cebola frita sobre o papel: ela fica crocante ao esfriar."
pt-PT:
  boil: "Coza {o lentil} em bastante água durante {time}, até {lentil=ficar/ficarem} quase {lentil=tenro}, e {lentil=escorra-o}."
  plate: "Aqueça {o chickpea}. Distribua o arroz pelos pratos, ponha por cima {o pasta+chickpea} e cubra com o molho e {o onion}."
  boil-pasta: "Coza {o pasta} em bastante água a ferver com sal, durante o tempo mínimo indicado na embalagem, e {pasta=escorra-o} bem."
  tips: "Espalhe bem a cebola frita sobre o papel: fica estaladiça ao arrefecer."
fr:
  title: "Koshari"
  aka: [kochari]
  boil: "Faites cuire {le lentil} {time} dans un grand volume d'eau, en {lentil|le|la|les|les} gardant un peu {lentil=ferme}, puis {lentil=égouttez-le}."
  fry: "Faites brunir {le onion} dans {le oil} à feu moyen. {onion=Égouttez-le} sur du papier absorbant et conservez l'huile."
  steam: "Dans une casserole, réunissez {le rice+lentil+water} avec une cuillerée de cette huile et la moitié {du cumin+salt}. Couvrez et laissez cuire {time} à feu doux."
  sauce: "Faites revenir {le garlic} dans une autre cuillerée d'huile. Ajoutez {le vinegar+tomato+chilli} avec le reste de l'assaisonnement et laissez mijoter {time}."
  plate: "Réchauffez {le chickpea} et {chickpea=disposez-le} sur le riz avec {le pasta}. Nappez de sauce et terminez par {le onion}."
  boil-pasta: "Faites cuire {le pasta} dans un grand volume d'eau bouillante salée pendant le temps minimal indiqué sur le paquet, puis {pasta=égouttez-le} bien."
  tips: "Étalez bien {le onion} après la friture : {onion|il deviendra croustillant|elle deviendra croustillante|ils deviendront croustillants|elles deviendront croustillantes} en refroidissant."
de:
  title: "Koshari"
  aka: [Koschari]
  boil: "{Den lentil} in reichlich Wasser {time} knapp gar kochen und abgießen."
  fry: "{Den onion} {im oil} bei mittlerer Hitze dunkelbraun braten. Auf Küchenpapier abtropfen lassen und das Öl aufbewahren."
  steam: "{Den rice+lentil+water} mit einem Löffel des Öls und der Hälfte von {cumin+salt} zugedeckt {time} sanft garen."
  sauce: "{Den garlic} in einem weiteren Löffel Öl anbraten. {Den vinegar+tomato+chilli} mit den übrigen Gewürzen zugeben und {time} köcheln lassen."
  plate: "{Den chickpea} erwärmen. Mit {dem pasta} auf den Reis schichten, die Sauce und {den onion} daraufgeben."
  boil-pasta: "{Den pasta} in reichlich kochendem Salzwasser nach Packungsangabe bissfest garen, abgießen und gut abtropfen lassen."
  tips: "Die Zwiebeln gut ausbreiten, sie werden beim Abkühlen knusprig."
it:
  title: "Koshari"
  boil: "Lessate {il lentil} in abbondante acqua per {time}, finché {lentil=è/sono} quasi {lentil=cotto}, e {lentil=scolatelo}."
  fry: "Friggete {il onion} {nel oil} a fuoco medio, finché {onion=prende/prendono} un colore bruno intenso. {onion=Scolatelo} su carta da cucina e tenete da parte l'olio."
  steam: "Mettete in pentola {il rice+lentil+water} con un cucchiaio dell'olio tenuto da parte e metà {del cumin+salt}. Coprite e cuocete per {time} a fuoco dolce."
  sauce: "Soffriggete {il garlic} in un altro cucchiaio d'olio. Unite {il vinegar+tomato+chilli}, insaporite con il resto {del cumin+salt} e cuocete per {time}."
  plate: "Scaldate {il chickpea}. {chickpea=Disponetelo} sul riso con {il pasta} e completate con il sugo e {il onion}."
  boil-pasta: "Cuocete {il pasta} in abbondante acqua bollente salata per il tempo minimo indicato sulla confezione, poi {pasta=scolatelo} bene."
  tips: "Dopo la frittura allargate bene {il onion} sulla carta: raffreddandosi {onion=diventa/diventano} {onion=croccante}."
