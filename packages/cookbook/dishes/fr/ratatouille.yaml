home: [FR, BE, CH, DE, GB]
family: vegetables
classic: true
serves: 4
prep: 15
aka: [ratatouille]
items:
  eggplant: 400 g, core, cubed
  zucchini: 400 g, core, cubed
  bell: bell-pepper 2, strips
  tomato: or canned-tomato 600 g, core, chopped
  onion: 1, sliced
  garlic: 3 clove, minor, chopped
  herbs: thyme or herbes-de-provence 1 tsp, optional
  oil: olive-oil 6 tbsp
  salt: 1 tsp
steps: { fry: 15, base: 8, stew: 30 }
en:
  title: Ratatouille
  fry: "In a wide pot over a fairly high heat, brown {the eggplant} in a third of {the oil}, then brown {the zucchini} in another third. Set both aside."
  base: "Soften {the onion+bell} in the remaining oil for {time}, then add {the garlic+tomato+herbs+salt}."
  stew: "Return all the vegetables to the pot and simmer gently, half covered, for {time}, until soft and no longer watery."
  tips: "Browning the vegetables separately keeps them from turning to mush."
  serve: "Hot with {rice}, or cold the next day."
es:
  title: Ratatouille
  aka: [pisto francés, ratatuille]
  fry: "En una olla ancha, a fuego vivo, dora primero {el eggplant.pl} y después {el zucchini}, con un tercio {del oil} cada vez. Retira las verduras y resérvalas."
  base: "Sofríe {el onion+bell} {time} en el resto del aceite y añade {el garlic+tomato+herbs+salt}."
  stew: "Devuelve a la olla las verduras reservadas y cuece todo {time} a fuego suave, con la olla medio tapada, hasta que estén tiernas y no quede líquido."
  tips: "Dorar las verduras por separado evita que se deshagan."
  serve: "Caliente con {rice}, o fría al día siguiente."
pt:
  title: Ratatouille
  fry: "Doure separadamente {o eggplant.pl} e {o zucchini} em uma panela larga, em fogo alto, com um terço {do oil} de cada vez. Reserve."
  base: "Refogue {o onion+bell} no azeite restante por {time} e junte {o garlic+tomato+herbs+salt}."
  stew: "Devolva à panela os legumes reservados e cozinhe em fogo baixo por {time}, com a tampa entreaberta, até ficarem macios e o líquido secar."
  tips: "Dourar os legumes separadamente evita que se desmanchem."
  serve: "Quente com {rice}, ou frio no dia seguinte."
pt-PT:
  stew: "Volte a pôr no tacho os legumes reservados e cozinhe em lume brando durante {time}, com a tampa entreaberta, até ficarem macios e o líquido secar."
  tips: "Alourar os legumes em separado evita que se desfaçam."
  serve: "Quente com {rice}, ou fria no dia seguinte."
fr:
  title: Ratatouille
  aka: [ratatouille niçoise, ratatouille provençale]
  fry: "Dans une cocotte, faites dorer séparément {le eggplant.pl} puis {le zucchini} à feu assez vif, avec un tiers {du oil} à chaque fois. Réservez."
  base: "Faites fondre {le onion+bell} {time} dans le reste d'huile, puis ajoutez {le garlic+tomato+herbs+salt}."
  stew: "Réunissez tous les légumes et laissez mijoter {time} à demi couvert, jusqu'à ce qu'ils soient confits et le jus réduit."
  tips: "Saisis séparément, les légumes ne se réduisent pas en purée."
  serve: "Chaude avec {du rice}, ou froide le lendemain."
de:
  title: Ratatouille
  fry: "Erst {den eggplant.pl}, dann {den zucchini} in einem weiten Topf in je einem Drittel {vom oil} kräftig anbraten. Beiseitestellen."
  base: "{Den onion+bell} im übrigen Öl {time} dünsten, dann {den garlic+tomato+herbs+salt} zugeben."
  stew: "Das angebratene Gemüse wieder in den Topf geben und alles halb zugedeckt {time} sanft schmoren, bis das Gemüse weich und der Saft eingekocht ist."
  tips: "Getrennt angebraten zerfällt das Gemüse nicht."
  serve: "Warm mit {rice} oder am nächsten Tag kalt."
it:
  title: Ratatouille
  aka: [ratatuia]
  fry: "In un tegame largo rosolate separatamente {il eggplant.pl} e {il zucchini} a fuoco vivace, ogni volta con un terzo {del oil}. Tenete da parte."
  base: "Fate appassire {il onion+bell} nell'olio rimasto per {time}, poi unite {il garlic+tomato+herbs+salt}."
  stew: "Riunite tutte le verdure e stufate {time} a tegame semicoperto, finché sono tenere e il fondo è ristretto."
  tips: "Rosolare le verdure separatamente evita che si disfino in cottura."
  serve: "Calda con {rice}, o fredda il giorno dopo."
