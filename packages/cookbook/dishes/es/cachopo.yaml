home: [ES]
family: cutlet
serves: 4
prep: 10
aka: [cachopo, cachopo asturiano]
items:
  beef: thin-beef-steak or veal-escalope 600 g, core, pounded
  ham: serrano-ham 100 g, core, sliced-thin
  cheese: 150 g, core, sliced-thin
  flour: 50 g, minor
  egg: 2, beaten
  breadcrumbs: 150 g
  oil: for-frying
steps: { fill: 5, coat: 5, fry: "2-3 + 7, 170C" }
en:
  title: "Asturian cachopo"
  fill: "Lay {the ham+cheese} on half of {the beef}, leaving a border. Cover with the other slices and press the edges together."
  coat: "Coat in {the flour}, then {the egg}, then {the breadcrumbs}."
  fry: "Heat {2 cm} of {the oil} to {temp} in a wide, deep frying pan. Fry the cachopos one at a time for {time} on each side, until the outside is golden and the filling has melted. Drain on kitchen paper."
  tips: "Coat the edges a second time so that nothing leaks."
es:
  title: "Cachopo asturiano"
  fill: "Reparte {el ham+cheese} sobre la mitad {del beef}, dejando libres los bordes. Cubre con el resto de la carne y presiona los bordes para sellarlos."
  coat: "Pasa cada cachopo por {el flour}, por {el egg} y por {el breadcrumbs}."
  fry: "Calienta {2 cm} de {oil} a {temp} en una sartén amplia y honda. Fríe los cachopos de uno en uno, {time} por lado, hasta que estén dorados y el queso se haya fundido. Escúrrelos."
  tips: "Empana los bordes otra vez para que no se salga el relleno."
pt:
  title: "Cachopo asturiano"
  fill: "Distribua {o ham+cheese} sobre metade {do beef}, deixando uma margem livre. Cubra com a carne restante e aperte as bordas."
  coat: "Passe cada cachopo {no flour}, depois {no egg} e por fim {no breadcrumbs}."
  fry: "Aqueça {2 cm} de {oil} a {temp} em uma frigideira larga e funda. Frite um cachopo de cada vez, por {time} de cada lado, até ficar dourado e {o cheese} derreter. Escorra."
  tips: "Empane as bordas de novo para o recheio não escapar."
pt-PT:
  coat: "Passe cada cachopo {pelo flour}, depois {pelo egg} e, por fim, {pelo breadcrumbs}."
fr:
  title: "Cachopo asturien"
  fill: "Répartissez {le ham+cheese} sur la moitié des tranches {de beef}, en laissant les bords libres. Couvrez avec les autres tranches et pressez les bords pour les souder."
  coat: "Passez les cachopos dans {le flour}, {le egg}, puis {le breadcrumbs}."
  fry: "Chauffez {2 cm} {de oil} à {temp} dans une grande sauteuse. Faites-y frire les cachopos un par un, {time} par face, jusqu'à ce qu'ils soient dorés et fondants à l'intérieur. Égouttez."
  tips: "Panez les bords une seconde fois pour que la garniture ne coule pas."
de:
  title: "Asturischer Cachopo"
  fill: "Die Hälfte {vom beef} mit {dem ham+cheese} belegen, einen Rand frei lassen. Die übrigen Scheiben auflegen und die Ränder andrücken."
  coat: "Die Cachopos {im flour}, {im egg} und {im breadcrumbs} wenden."
  fry: "{Den oil} {2 cm} hoch in eine große, tiefe Pfanne gießen und auf {temp} erhitzen. Die Cachopos einzeln pro Seite {time} goldbraun ausbacken und abtropfen lassen."
  tips: "Die Ränder doppelt panieren, damit nichts ausläuft."
it:
  title: "Cachopo asturiano"
  fill: "Distribuite {il ham+cheese} su metà {del beef}, lasciando un margine. Coprite con le altre fette e premete i bordi."
  coat: "Passate ogni cachopo {nel flour}, {nel egg} e {nel breadcrumbs}."
  fry: "Scaldate {2 cm} di {oil} a {temp} in una padella ampia e profonda. Friggete un cachopo alla volta, {time} per lato, finché è dorato. Scolate."
  tips: "Impanate di nuovo i bordi, così il ripieno non esce."
