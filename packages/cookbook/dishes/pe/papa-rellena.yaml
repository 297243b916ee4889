home: [PE, CL, CO]
family: fritter
serves: 4
difficulty: medium
prep: 15
aka: [papa rellena, papas rellenas]
items:
  potato: 1 kg, core, scrubbed
  beef: ground-beef or plant-mince 300 g, core
  onion: red-onion 1, chopped-fine
  garlic: 2 clove, minor, crushed
  panca: aji-panca-paste or paprika 1 tbsp, minor
  raisin: 30 g, optional
  olive: black-olive 6, optional, chopped
  flour: or cornstarch 50 g, for-coating
  fat: oil 1 tbsp
  oil: for-frying
  salt: 1.5 tsp
steps: { boil-until-tender: "30, of potato", filling: "6 + 8, during", shape: 25, fry: 6 + 6 }
en:
  title: Papa rellena
  aka: [Peruvian stuffed potatoes]
  filling: "Soften {the onion+garlic+panca} in {the fat} for {time}. Add {the beef} and half {the salt} and fry for {time2}, until cooked through.[ Stir in {the raisin+olive}.]"
  shape: "Peel {the potato} and press through a ricer. Leave to cool, then knead with the remaining salt until smooth. Flatten a handful at a time on your palm, add some filling, close into an oval and roll in {the flour}."
  fry: "Heat {2 cm} of {oil} over a medium-high heat. Fry two at a time for {time}, turning gently, until crusted and golden."
  tips: "Shape the ovals just before frying, as the mash softens if it is left to stand."
es:
  title: Papa rellena
  filling: "Sofríe {el onion+garlic+panca} en {el fat} {time}. Agrega {el beef} y la mitad {del salt} y cocina {time2}, hasta que todo esté bien cocido.[ Añade {el raisin+olive}.]"
  shape: "Pela {el potato}, haz un puré, déjalo enfriar y amásalo con el resto de la sal. Aplana cada porción en la palma de la mano, pon relleno en el centro, ciérrala dándole forma ovalada y pásala por {el flour}."
  fry: "Calienta {2 cm} de {oil} a fuego medio-alto. Fríe {el potato.pl} rellenas de dos en dos durante {time}, dándoles la vuelta con cuidado, hasta que se forme una costra dorada."
  tips: "Ármalas justo antes de freírlas: la masa se ablanda con la espera."
pt:
  title: Papa rellena
  aka: [batata recheada peruana]
  filling: "Refogue {o onion+garlic+panca} {no fat} por {time}. Junte {o beef} e metade {do salt} e frite por {time2}, até cozinhar por completo.[ Misture {o raisin+olive}.]"
  shape: "Descasque e esprema {o potato}, deixe esfriar e amasse com o resto do sal. Achate uma porção de massa na mão, ponha o recheio no centro e feche, formando um bolinho oval. Repita com o restante da massa e passe os bolinhos {no flour}."
  fry: "Aqueça {2 cm} de {oil} em fogo médio-alto. Frite dois bolinhos de cada vez por {time}, virando-os com cuidado, até dourarem."
  tips: "Modele os bolinhos só na hora de fritar, pois a massa amolece com o tempo."
pt-PT:
  filling: "Refogue {o onion+garlic+panca} {no fat} durante {time}. Junte {o beef} e metade {do salt} e frite durante {time2}, até estar bem {beef=cozinhado}.[ Misture {o raisin+olive}.]"
  shape: "Descasque {o potato} e {potato=reduza-o} a puré; deixe-o arrefecer e amasse-o com o resto do sal. Espalme uma porção de massa na mão, ponha o recheio no centro e feche, formando um bolinho oval. Repita com o resto da massa e passe os bolinhos {pelo flour}."
  tips: "Molde os bolinhos só no momento de os fritar, pois a massa amolece com o tempo."
fr:
  title: Papa rellena
  filling: "Faites revenir {le onion+garlic+panca} {time} dans {le fat}. Ajoutez {le beef} et la moitié {du salt}, puis faites revenir {time2}, jusqu'à ce que la farce soit cuite à cœur.[ Incorporez {le raisin+olive}.]"
  shape: "Pelez et écrasez {le potato}. Laissez refroidir la purée, puis pétrissez-la avec le reste du sel. Aplatissez-en des portions dans le creux de la main, garnissez-les de farce et refermez-les en croquettes ovales. Roulez celles-ci dans {le flour}."
  fry: "Chauffez {2 cm} {de oil} à feu assez vif. Faites dorer les croquettes deux par deux pendant {time}, en les retournant délicatement."
  tips: "Façonnez les croquettes au dernier moment : la purée ramollit si elle attend."
de:
  title: Papa rellena
  filling: "{Den onion+garlic+panca} {im fat} {time} dünsten. {Den beef} mit der Hälfte {vom salt} {time2} mitbraten, bis alles durchgegart ist.[ {Den raisin+olive} untermischen.]"
  shape: "{Den potato} pellen, durch die Presse drücken, abkühlen lassen und mit dem übrigen Salz verkneten. Den Teig portionsweise in der Hand flach drücken, etwas Füllung daraufgeben und verschließen. Zu ovalen Kroketten formen und {im flour} wenden."
  fry: "{Den oil} {2 cm} hoch in eine Pfanne füllen und erhitzen. Jeweils zwei Kroketten darin {time} goldbraun ausbacken und dabei behutsam wenden."
  tips: "Die Kroketten erst kurz vor dem Ausbacken formen, denn der Teig wird beim Stehen weich."
it:
  title: Papa rellena
  filling: "Fate appassire {il onion+garlic+panca} {nel fat} per {time}. Unite {il beef} e metà {del salt} e rosolate per {time2}, finché tutto è ben cotto.[ Aggiungete {il raisin+olive}.]"
  shape: "Pelate e schiacciate {il potato}, fate raffreddare la purea e impastatela con il sale rimasto. Prelevate una porzione d'impasto alla volta e appiattitela sul palmo della mano, poi farcitela, richiudetela dandole una forma ovale e passatela {nel flour}."
  fry: "Scaldate {2 cm} di {oil} a fuoco medio-alto. Friggete due crocchette alla volta per {time}, girandole con delicatezza, fino a doratura."
  tips: "Formatele all'ultimo: con l'attesa l'impasto si ammorbidisce."
