home: [AT, DE, IT]
family: dumpling
serves: 4
prep: 10
aka: [Spinatknödel]
items:
  bread: 250 g, core, stale, diced-small
  spinach: 400 g, core, washed
  onion: 1, chopped-fine
  milk: 125 ml
  egg: 2, core
  flour: 2 tbsp, minor
  butter: 80 g
  cheese: parmesan or alpine-cheese 50 g, optional, grated
  salt: 1 tsp
steps: { wilt: 7, mix: 15, poach: 15, finish: "4, during" }
en:
  title: Spinatknödel (spinach dumplings)
  aka: [spinach dumplings]
  wilt: "Soften {the onion} in a little of {the butter} in a large pan. Add {the spinach} and let the leaves wilt, then cool a little, squeeze dry and blend with {the milk+egg}."
  mix: "Knead the purée with {the bread+flour+salt} and leave to stand for {time}."
  poach: "With wet hands, shape into firm {5 cm} balls. Poach in barely simmering salted water for {time}."
  finish: "Brown the rest of {the butter} and spoon it over the drained dumplings.[ Sprinkle with {the cheese}.]"
  tips: "Poach one first as a test; if it falls apart, work in some {breadcrumbs}."
es:
  title: Spinatknödel tiroleses
  wilt: "Pocha {el onion} con un poco {del butter}. Añade {el spinach} y cocina hasta que {spinach=pierda/pierdan} volumen. Exprime bien la verdura y tritúrala con {el milk+egg}."
  mix: "Amasa este puré con {el bread+flour+salt} y deja reposar la masa {time}."
  poach: "Con las manos mojadas, forma bolas firmes de {5 cm}. Cuécelas {time} en agua con sal, sin que llegue a hervir a borbotones."
  finish: "Escurre las bolas. Calienta el resto {del butter} hasta que se dore y {butter=viértelo} por encima.[ Espolvorea con {el cheese}.]"
  tips: "Cuece primero una bola de prueba; si se deshace, añade un poco de {breadcrumbs} a la masa."
pt:
  title: Spinatknödel do Tirol
  wilt: "Refogue {o onion} em um pouco {do butter}. Junte {o spinach} e deixe murchar; esprema bem e triture com {o milk+egg}."
  mix: "Junte a esse creme {o bread+flour+salt}, amasse bem e deixe descansar por {time}."
  poach: "Com as mãos molhadas, faça bolas firmes de {5 cm}. Cozinhe por {time} em água com sal, sem deixar borbulhar."
  finish: "Aqueça o resto {do butter} até dourar e despeje sobre as bolas já escorridas.[ Polvilhe com {o cheese}.]"
  tips: "Cozinhe primeiro uma bola, para testar; se desmanchar, junte um pouco de {breadcrumbs}."
pt-PT:
  wilt: "Refogue {o onion} num pouco {do butter}. Junte {o spinach} e {spinach=deixe-o} murchar; {spinach=esprema-o} bem e {spinach=triture-o} com {o milk+egg}."
  poach: "Com as mãos molhadas, faça bolas firmes de {5 cm}. Coza-as durante {time} em água com sal, sem deixar borbulhar."
  tips: "Coza primeiro uma bola, para testar; caso se desfaça, junte um pouco de {breadcrumbs} à massa."
fr:
  title: Knödel aux épinards
  wilt: "Faites fondre {le onion} dans une partie {du butter}. Faites-y tomber {le spinach}, puis pressez bien le tout et mixez-le avec {le milk+egg}."
  mix: "Malaxez cette purée avec {le bread+flour+salt}, puis laissez reposer {time}."
  poach: "Les mains mouillées, formez des boules fermes de {5 cm}. Pochez-les {time} à l'eau salée à peine frémissante."
  finish: "Faites blondir le reste {du butter} et arrosez-en les knödel égouttés.[ Parsemez {de cheese}.]"
  tips: "Pochez d'abord un knödel pour tester ; s'il se défait, ajoutez un peu {de breadcrumbs}."
de:
  title: Tiroler Spinatknödel
  wilt: "{Den onion} in etwas {butter} glasig dünsten. {Den spinach} darin zusammenfallen lassen, gut ausdrücken und mit {dem milk+egg} pürieren."
  mix: "Mit {dem bread+flour+salt} verkneten und {time} ruhen lassen."
  poach: "Mit nassen Händen feste Knödel von {5 cm} formen und in leise siedendem Salzwasser {time} ziehen lassen."
  finish: "Den Rest {vom butter} bräunen und über die abgetropften Knödel geben.[ Mit {dem cheese} bestreuen.]"
  tips: "Erst einen Probeknödel garen; zerfällt er, noch {breadcrumbs} einarbeiten."
it:
  title: Canederli agli spinaci
  wilt: "Fate appassire {il onion} in una parte {del butter}. Unite {il spinach} e {spinach=saltatelo}, poi {spinach=strizzatelo} bene e {spinach=frullatelo} con {il milk+egg}."
  mix: "Impastate la purea con {il bread+flour+salt} e lasciate riposare per {time}."
  poach: "Con le mani bagnate formate delle palline compatte di {5 cm}. Cuocetele per {time} in acqua salata a leggerissimo bollore."
  finish: "Fate dorare il resto {del butter} e condite i canederli scolati.[ Cospargete con {il cheese}.]"
  tips: "Cuocete prima un canederlo di prova: se si sfalda, aggiungete all'impasto un po' di {breadcrumbs}."
