home: [IT]
family: soup
serves: 6
prep: 20
aka: [ribollita, ribollita toscana]
items:
  beans: white-bean 600 g, core, drained
  kale: cavolo-nero or kale 350 g, core, shredded
  bread: 300 g, core, stale
  cabbage: savoy-cabbage or chard 250 g, optional, shredded
  onion: 1, chopped
  carrot: 2, diced
  celery: 2 stalk, optional, diced
  potato: 1, optional, peeled-diced
  paste: tomato-paste 2 tbsp, minor
  oil: olive-oil 6 tbsp
  water: 1.8 l
  salt: 2 tsp
  pepper: to-taste
steps: { soften: 10, simmer: 60, steep: 60, reboil: 10 }
en:
  title: "Ribollita"
  aka: [Tuscan bean and bread soup, Tuscan bean soup]
  soften: "Soften {the onion+carrot+celery} in half of {the oil} over a medium-low heat for {time}. Stir in {the paste}."
  simmer: "Blend half of {the beans} with {the water} and add with {the kale+cabbage+potato+salt}. Simmer covered for {time}."
  steep: "Add the rest of {the beans}, then {the bread} in thin slices. Leave off the heat for {time}."
  reboil: "Bring back to a simmer and cook for {time}, stirring, until thick enough to stand a spoon in. Serve with the remaining oil and {pepper}."
  tips: "The name means “reboiled”, and the soup is best chilled overnight and then reheated."
es:
  title: "Ribollita"
  aka: [sopa toscana de pan y verduras]
  soften: "Sofríe {el onion+carrot+celery} en la mitad {del oil} {time} a fuego medio-bajo. Incorpora {el paste}."
  simmer: "Tritura la mitad {del beans} con {el water} y añade el puré a la olla con {el kale+cabbage+potato+salt}. Tapa y cuece {time} a fuego suave."
  steep: "Agrega el resto {del beans} y {el bread} en rebanadas finas. Deja reposar {time} fuera del fuego."
  reboil: "Vuelve a hervir la sopa {time}, removiendo, hasta que quede muy espesa. Sirve con el resto del aceite y {pepper}."
  tips: "Su nombre significa «hervida de nuevo»: esta sopa sabe aún mejor recalentada al día siguiente."
pt:
  title: "Ribollita"
  aka: [sopa toscana de feijão e pão]
  soften: "Refogue {o onion+carrot+celery} em metade {do oil} por {time}, em fogo médio-baixo. Junte {o paste} e mexa."
  simmer: "Triture metade {do beans} com {o water} e despeje na panela. Junte {o kale+cabbage+potato+salt}, tampe e cozinhe em fogo baixo por {time}."
  steep: "Acrescente o restante {do beans} e {o bread}, em fatias finas. Deixe descansar fora do fogo por {time}."
  reboil: "Ferva de novo por {time}, mexendo, até a sopa ficar bem espessa. Sirva com o azeite restante e {pepper}."
  tips: "Ribollita quer dizer “fervida de novo”: a sopa fica ainda melhor reaquecida no dia seguinte."
fr:
  title: "Ribollita"
  aka: [soupe toscane]
  soften: "Faites fondre {le onion+carrot+celery} {time} à feu moyen-doux dans la moitié {du oil}. Incorporez {le paste}."
  simmer: "Mixez la moitié {du beans} avec {le water} et versez cette purée dans la casserole. Ajoutez {le kale+cabbage+potato+salt}, couvrez et laissez mijoter {time}."
  steep: "Ajoutez le reste {du beans}, puis {le bread} en fines tranches. Laissez reposer {time} hors du feu."
  reboil: "Faites de nouveau bouillir la soupe {time} en remuant, jusqu'à ce que la cuillère y tienne debout. Servez-la avec le reste d'huile et {du pepper}."
  tips: "Ribollita signifie « rebouillie » : cette soupe est encore meilleure réchauffée le lendemain."
de:
  title: "Ribollita"
  aka: [toskanische Bohnensuppe]
  soften: "{Den onion+carrot+celery} in der Hälfte {vom oil} bei mäßiger Hitze {time} dünsten. {Den paste} einrühren."
  simmer: "Die Hälfte {vom beans} mit {dem water} pürieren und mit {dem kale+cabbage+potato+salt} zugeben. Zugedeckt {time} köcheln lassen."
  steep: "Den Rest {vom beans} und {den bread} in dünnen Scheiben zugeben. Vom Herd nehmen und {time} ziehen lassen."
  reboil: "Die Suppe erneut {time} unter Rühren köcheln lassen, bis sie so dick ist, dass der Löffel darin stehen bleibt. Mit dem übrigen Öl und {pepper} servieren."
  tips: "Der Name bedeutet „wieder gekocht“: Am nächsten Tag schmeckt die Suppe am besten."
it:
  title: "Ribollita toscana"
  aka: [zuppa di pane toscana]
  soften: "Fate appassire {il onion+carrot+celery} in metà {del oil} per {time} a fuoco medio-basso. Stemperatevi {il paste}."
  simmer: "Frullate metà {del beans} con {il water} e versate in pentola con {il kale+cabbage+potato+salt}. Coprite e fate sobbollire per {time}."
  steep: "Aggiungete il resto {del beans} e {il bread} a fette sottili. Fate riposare per {time} a fuoco spento."
  reboil: "Fate ribollire per {time} mescolando, finché la zuppa è così densa che il cucchiaio sta in piedi. Servite con l'olio rimasto e un po' di {pepper}."
  tips: "Dà il meglio il giorno dopo, ribollita ancora una volta."
