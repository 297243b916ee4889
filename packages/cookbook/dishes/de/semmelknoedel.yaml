home: [DE, AT, CZ]
family: dumpling
serves: 4
least: 2
prep: 8
aka: [Semmelknödel]
items:
  roll: bread-roll 5, core, stale, diced-small
  milk: 250 ml
  egg: 3, core
  onion: 1, chopped-fine
  butter: 20 g, minor
  parsley: 0.5 bunch, optional, chopped
  nutmeg: 1 pinch, optional
  salt: 1 tsp
steps: { steep: 4 + 15, shape: 6, poach: 18-20 }
en:
  title: Bavarian bread dumplings
  aka: [bread dumplings]
  steep: "Soften {the onion} in {the butter} for {time}. Add {the milk}, heat until steaming and pour over the diced {roll.pl}. Cover and leave for {time2}."
  shape: "Work in {the egg+parsley+nutmeg+salt} lightly, and shape into firm {6 cm} balls with wet hands."
  poach: "Slide the dumplings into barely simmering salted water and poach uncovered for {time}, until they float and feel springy."
  tips: "Poach one small dumpling first as a test; if it falls apart, add some {breadcrumbs} to the mixture."
es:
  title: Semmelknödel
  aka: [albóndigas de pan, knödel de pan]
  steep: "Sofríe {el onion} en {el butter} {time}. Añade {el milk}, calienta sin que llegue a hervir y vierte todo sobre {el roll}. Tapa y deja reposar {time2}."
  shape: "Añade {el egg+parsley+nutmeg+salt} y mezcla sin apretar demasiado. Con las manos mojadas, forma bolas firmes de {6 cm}."
  poach: "Cuécelas {time} en agua con sal, a hervor muy suave y sin tapar, hasta que floten y estén elásticas al tacto."
  tips: "Haz primero una prueba con una bola pequeña: si se deshace en el agua, añade un poco de {breadcrumbs} a la masa."
pt:
  title: Semmelknödel
  aka: [bolinhos de pão alemães]
  steep: "Refogue {o onion} {no butter} por {time}. Junte {o milk}, aqueça sem ferver e despeje sobre {o roll}. Tampe e deixe descansar por {time2}."
  shape: "Junte {o egg+parsley+nutmeg+salt} e misture de leve. Com as mãos molhadas, molde bolas firmes de {6 cm}."
  poach: "Cozinhe as bolas por {time} em água quase fervente com sal, sem tampa, até boiarem e ficarem firmes."
  tips: "Cozinhe primeiro uma bola pequena, para testar; se ela se desmanchar, junte {breadcrumbs} à massa."
pt-PT:
  steep: "Refogue {o onion} {no butter} durante {time}. Junte {o milk}, aqueça sem deixar ferver e deite tudo sobre {o roll}. Tape e deixe repousar durante {time2}."
  poach: "Coza as bolas durante {time} em água com sal quase a ferver, sem tampa, até virem à superfície e ficarem firmes."
  tips: "Coza primeiro uma bola pequena, para testar; caso se desfaça, junte {breadcrumbs} à massa."
fr:
  title: Knödel au pain
  aka: [quenelles de pain]
  steep: "Faites fondre {le onion} {time} dans {le butter}. Ajoutez {le milk}, faites chauffer sans laisser bouillir et versez le tout sur {le roll}. Couvrez et laissez gonfler {time2}."
  shape: "Incorporez délicatement {le egg+parsley+nutmeg+salt}. Avec les mains mouillées, façonnez des boules fermes de {6 cm}."
  poach: "Pochez-les {time} à découvert dans l'eau salée à peine frémissante : elles doivent flotter et être souples."
  tips: "Faites d'abord un essai avec une petite boule ; si elle se défait, ajoutez {du breadcrumbs}."
de:
  title: Semmelknödel
  aka: [Semmelklöße, Brotknödel, Knödel]
  steep: "{Den onion} {im butter} {time} glasig dünsten. {Den milk} darin erhitzen und über {den roll} gießen. Zugedeckt {time2} ziehen lassen."
  shape: "{Den egg+parsley+nutmeg+salt} locker untermengen und mit nassen Händen feste Knödel von {6 cm} formen."
  poach: "Die Knödel in leicht siedendem Salzwasser offen {time} ziehen lassen, bis sie oben schwimmen und sich elastisch anfühlen."
  tips: "Erst einen kleinen Probeknödel kochen. Zerfällt er, etwas {breadcrumbs} einarbeiten."
it:
  title: Canederli di pane
  aka: [canederli]
  steep: "Fate appassire {il onion} {nel butter} per {time}. Unite {il milk}, scaldate senza far bollire e versate il tutto {sul roll}. Coprite e fate riposare per {time2}."
  shape: "Amalgamate il composto con {il egg+parsley+nutmeg+salt} e, con le mani bagnate, formate dei canederli compatti di {6 cm}."
  poach: "Cuoceteli per {time} senza coperchio, in acqua salata che sobbolle appena, finché vengono a galla e sono elastici al tatto."
  tips: "Cuocete prima un piccolo canederlo di prova: se si sfalda, aggiungete all'impasto un po' di {breadcrumbs}."
