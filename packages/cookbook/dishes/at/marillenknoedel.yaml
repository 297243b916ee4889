home: [AT, CZ, DE]
family: dumpling
serves: 4
difficulty: medium
prep: 5
aka: [Marillenknödel]
items:
  apricot: or plum 480 g, core
  quark: 250 g, core, drained
  flour: 130 g
  semolina: 50 g
  egg: 1
  butter: 50 g, softened
  fat: butter 60 g, for-topping
  crumbs: breadcrumbs 100 g
  sugar: 50 g
  salt: 1 pinch
steps: { dough: 5, chill: 60, wrap: 15, poach: 12-15, toast: "6, during" }
en:
  title: Austrian apricot dumplings
  aka: [apricot dumplings]
  dough: "For the dough, work {the quark+butter+egg+flour+semolina+salt} together until soft and smooth."
  wrap: "Slit {the apricot} just enough to remove the stones. Wrap each fruit in a thin layer of dough and seal without gaps."
  poach: "Poach the dumplings in gently simmering water for {time}, until they float and roll over by themselves."
  toast: "Meanwhile, melt the remaining {fat} in a wide pan. Add {the crumbs+sugar} and stir over a medium heat for {time}, until golden. Drain the dumplings and roll them in the crumbs."
  tips: "If the fruit is tart, put a lump of {sugar} in place of each stone."
es:
  title: "Knödel de {apricot.sg}"
  dough: "Mezcla {el quark+butter+egg+flour+semolina+salt} hasta obtener una masa blanda."
  wrap: "Abre {el apricot} lo justo para poder {apricot=deshuesarlo}. Envuelve cada fruta en una capa fina de masa y ciérrala bien, formando una bola."
  poach: "Cuece las bolas {time} en agua que hierva suavemente, hasta que floten."
  toast: "Dora {el crumbs} con {el sugar} en {el fat} durante {time}. Escurre las bolas y rebózalas en esta mezcla."
  tips: "Si la fruta es ácida, rellénala con un terrón de {sugar}."
pt:
  title: "Knödel de {apricot.sg}"
  dough: "Misture {o quark+butter+egg+flour+semolina+salt} até obter uma massa macia."
  wrap: "Abra {o apricot} só o bastante para tirar o caroço. Envolva cada fruta em uma camada fina de massa e feche bem."
  poach: "Cozinhe os bolinhos por {time} em água, em fervura branda, até subirem à superfície."
  toast: "Doure {o crumbs+sugar} {no fat} por {time}. Escorra os bolinhos e passe-os nessa mistura."
  tips: "Se a fruta for ácida, ponha um cubo de {sugar} no lugar do caroço."
pt-PT:
  poach: "Coza os bolinhos durante {time} em água a fervilhar, até subirem à superfície."
  toast: "Aloure {o crumbs+sugar} {no fat} durante {time}. Escorra os bolinhos e passe-os por esta mistura."
fr:
  title: Knödel aux abricots
  aka: [quenelles aux abricots]
  dough: "Travaillez {le quark+butter+egg+flour+semolina+salt} jusqu'à obtenir une pâte souple."
  wrap: "Fendez {le apricot} juste assez pour retirer le noyau. Enveloppez chaque fruit d'une fine couche de pâte, bien soudée."
  poach: "Pochez les boules {time} à l'eau frémissante, jusqu'à ce qu'elles flottent."
  toast: "Faites dorer {le crumbs+sugar} {time} dans {le fat} {fat=prévu} pour la cuisson, puis roulez-y les boules égouttées."
  tips: "Si les fruits sont acides, remplacez le noyau par un morceau {de sugar}."
de:
  title: Marillenknödel
  aka: [Aprikosenknödel, Zwetschkenknödel]
  dough: "{Den quark+butter+egg+flour+semolina+salt} zu einem weichen Teig verarbeiten."
  wrap: "{Den apricot} nur so weit aufschneiden, dass sich der Kern lösen lässt. Jede Frucht dünn und lückenlos mit Teig umhüllen."
  poach: "Die Knödel in leise siedendem Wasser {time} ziehen lassen, bis sie aufsteigen und sich drehen."
  toast: "{Den crumbs+sugar} {im fat} {time} goldbraun rösten und die abgetropften Knödel darin wälzen."
  tips: "Bei sauren Früchten den Kern durch ein Stück Würfelzucker ersetzen."
it:
  title: Canederli alle albicocche
  dough: "Lavorate {il quark+butter+egg+flour+semolina+salt} fino a ottenere un impasto morbido."
  wrap: "Aprite {il apricot} quanto basta per togliere il nocciolo. Avvolgete ogni frutto in un velo di impasto e sigillate bene."
  poach: "Cuocete i canederli per {time} in acqua che sobbolle, finché galleggiano."
  toast: "Dorate {il crumbs+sugar} in padella {nel fat} per {time} e rotolatevi i canederli scolati."
  tips: "Se la frutta è aspra, mettete una zolletta di {sugar} al posto del nocciolo."
