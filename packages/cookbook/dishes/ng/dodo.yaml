home: [NG, GH]
family: fried
serves: 4
prep: 5
aka: [dodo]
items:
  plantain: 3, core, ripe
  oil: 150 ml
  salt: 1 pinch
steps: { cut: 2, fry: 2-3 + 7 }
en:
  title: Dodo (Nigerian fried plantain)
  aka: [Nigerian fried plantain]
  cut: "Peel {the plantain}, cut on the diagonal into {1 cm} slices and sprinkle with {the salt}."
  fry: "Heat {the oil} in a frying pan over a medium heat. Fry the slices in a single layer for {time} a side, until deep gold. Drain on kitchen paper."
  tips: "Choose fruit with yellow skins and plenty of black patches."
es:
  title: Dodo (plátano frito nigeriano)
  cut: "Pela {el plantain}, {plantain=córtalo} al bies en rodajas de {1 cm} y espolvoréalas con {el salt}."
  fry: "Calienta {el oil} en una sartén a fuego medio y fríe las rodajas en una sola capa, {time} por lado, hasta que estén bien doradas. Escurre sobre papel."
  tips: "Elige {plantain.pl} con la piel amarilla y muchas manchas negras."
pt:
  title: Dodo (banana frita nigeriana)
  cut: "Descasque {o plantain}, corte na diagonal em fatias de {1 cm} e polvilhe com {o salt}."
  fry: "Aqueça {o oil} em uma frigideira, em fogo médio, e frite as fatias em uma só camada, por {time} de cada lado, até dourarem bem. Escorra em papel absorvente."
  tips: "Escolha {plantain.pl} de casca amarela, com muitas manchas pretas."
pt-PT:
  cut: "Descasque {o plantain}, {plantain=corte-o} na diagonal em fatias de {1 cm} e polvilhe-as com {o salt}."
  fry: "Aqueça {o oil} numa frigideira, em lume médio, e frite as fatias numa só camada, durante {time} de cada lado, até dourarem bem. Escorra-as em papel absorvente."
fr:
  title: Dodo (plantain frit nigérian)
  cut: "Pelez {le plantain}, {plantain=coupez-le} en biais en tranches de {1 cm} et saupoudrez celles-ci {de salt}."
  fry: "Chauffez {le oil} dans une poêle, à feu moyen, et faites-y bien dorer les tranches en une seule couche, {time} par face. Égouttez-les sur du papier absorbant."
  tips: "Choisissez {du plantain.pl} à la peau jaune, largement tachée de noir."
de:
  title: Dodo (nigerianische Kochbananen)
  cut: "{Den plantain} schälen, schräg in {1 cm} dicke Scheiben schneiden und mit {dem salt} bestreuen."
  fry: "{Den oil} in einer Pfanne mäßig erhitzen und die Scheiben nebeneinander pro Seite {time} goldbraun braten. Abtropfen lassen."
  tips: "Die Früchte haben die richtige Reife, wenn ihre Schale gelb ist und viele schwarze Flecken hat."
it:
  title: Dodo (platano fritto nigeriano)
  cut: "Sbucciate {il plantain}, {plantain=tagliatelo} in diagonale a fette di {1 cm} e cospargete le fette con {il salt}."
  fry: "Scaldate {il oil} in una padella a fuoco medio e dorate bene le fette in un solo strato, {time} per lato. Scolatele su carta da cucina."
  tips: "Scegliete {plantain.pl} dalla buccia gialla, con molte macchie nere."
