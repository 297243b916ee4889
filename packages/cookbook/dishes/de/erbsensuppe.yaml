home: [DE, NL]
family: soup
serves: 6
prep: 12
aka: [Erbsensuppe, Erbseneintopf]
items:
  pea: split-pea 400 g, core, rinsed
  potato: 400 g, peeled-diced
  carrot: 2, diced
  leek: or onion 1, sliced
  celeriac: 150 g, optional, peeled-diced
  bacon: 150 g, optional, diced
  sausage: frankfurter or smoked-sausage 300 g, optional, sliced
  stock: vegetable-stock 2 l
  marjoram: 2 tsp, minor, dried
  oil: 2 tbsp
  salt: to-taste
steps: { fry: 5, simmer: 10 + 40, veg: 25, finish: 5 }
en:
  title: German split pea soup
  fry: "Fry {the bacon+leek} in {the oil} in a large pot for {time}."
  simmer: "Add {the pea+stock}, boil hard for {time} and skim. Cover and simmer for {time2}."
  veg: "Add {the potato+carrot+celeriac+marjoram} and cook for {time}, stirring often, until thick and soft."
  finish: "[Warm {the sausage} through in the soup. ]Season with {salt}."
  tips: "The soup thickens a lot overnight, so thin it with water when you reheat it."
es:
  title: "Sopa alemana de {pea}"
  fry: "Sofríe {el bacon+leek} en una olla con {el oil} {time}."
  simmer: "Añade {el pea+stock}, hierve {time} a fuego fuerte y retira la espuma. Tapa y cuece {time2} a fuego suave."
  veg: "Agrega {el potato+carrot+celeriac+marjoram} y cuece {time}, removiendo a menudo, hasta que la sopa espese."
  finish: "[Calienta {el sausage} en la sopa. ]Ajusta de {salt}."
  tips: "Al enfriarse espesa mucho: recaliéntala con un poco de agua."
pt:
  title: Sopa de ervilha alemã
  fry: "Refogue {o bacon+leek} {no oil} por {time}."
  simmer: "Junte {o pea+stock}, ferva em fogo alto por {time} e retire a espuma. Tampe e cozinhe em fogo baixo por {time2}."
  veg: "Acrescente {o potato+carrot+celeriac+marjoram} e cozinhe por {time}, mexendo com frequência, até a sopa engrossar."
  finish: "[Aqueça {o sausage} na sopa. ]Acerte {o salt}."
  tips: "A sopa engrossa muito ao esfriar: reaqueça-a com um pouco de água."
pt-PT:
  title: "Sopa de ervilhas alemã"
  simmer: "Junte {o pea+stock}, ferva em lume forte durante {time} e retire a espuma. Tape e deixe cozer em lume brando durante {time2}."
  veg: "Acrescente {o potato+carrot+celeriac+marjoram} e deixe cozer durante {time}, mexendo com frequência, até a sopa engrossar."
fr:
  title: Soupe de pois cassés à l'allemande
  fry: "Faites revenir {le bacon+leek} {time} dans {le oil}."
  simmer: "Ajoutez {le pea+stock}, faites bouillir {time} à gros bouillons et écumez. Couvrez et laissez frémir {time2}."
  veg: "Ajoutez {le potato+carrot+celeriac+marjoram}, puis laissez cuire {time} en remuant souvent, jusqu'à ce que la soupe épaississe."
  finish: "[Réchauffez {le sausage} dans la soupe. ]Goûtez et ajoutez {du salt} si nécessaire."
  tips: "La soupe fige en refroidissant : détendez-la avec un peu d'eau pour la réchauffer."
de:
  title: Deftige Erbsensuppe
  fry: "{Den bacon+leek} in einem großen Topf {im oil} {time} andünsten."
  simmer: "{Den pea+stock} zugeben, {time} sprudelnd kochen und abschäumen. Zugedeckt {time2} köcheln lassen."
  veg: "{Den potato+carrot+celeriac+marjoram} zugeben und {time} sämig kochen, dabei oft umrühren."
  finish: "[{Den sausage} in der Suppe erwärmen. ]Mit {salt} abschmecken."
  tips: "Über Nacht dickt die Suppe stark nach, deshalb beim Aufwärmen mit etwas Wasser verdünnen."
it:
  title: Zuppa di piselli secchi alla tedesca
  fry: "Rosolate {il bacon+leek} {nel oil} per {time}."
  simmer: "Unite {il pea+stock}, fate bollire per {time} a fuoco vivo e schiumate. Coprite e fate sobbollire per {time2}."
  veg: "Aggiungete {il potato+carrot+celeriac+marjoram} e cuocete per {time}, mescolando spesso, finché la zuppa è densa."
  finish: "[Scaldate {il sausage} nella zuppa. ]Regolate di {salt}."
  tips: "Raffreddandosi si addensa: scaldatela con un po' d'acqua."
