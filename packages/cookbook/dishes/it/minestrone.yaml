home: [IT, CH, GB, US, DE, FR, AU]
family: soup
classic: true
serves: 6
prep: 20
aka: [minestrone, minestrone di verdure]
items:
  beans: borlotti-bean or white-bean 250 g, drained
  potato: 300 g, core, peeled-diced
  carrot: 2, core, diced
  zucchini: 2, diced
  onion: 1, chopped
  celery: 2 stalk, optional, diced
  cabbage: savoy-cabbage or chard 200 g, optional, shredded
  tomato: canned-tomato or tomato 250 g
  pasta: soup-pasta or rice 120 g, optional
  oil: olive-oil 4 tbsp
  water: 1.6 l
  salt: 2 tsp
  cheese: parmesan 40 g, optional, grated
steps: { soften: 8, simmer: 30, more: 15, finish: 5 }
en:
  title: "Minestrone"
  aka: [minestrone soup, Italian vegetable soup]
  soften: "Soften {the onion+carrot+celery} in half of {the oil} in a large pan over a medium-low heat for {time}."
  simmer: "Add {the potato+cabbage+tomato+water+salt}. Bring to the boil and simmer half covered for {time}."
  more: "Add {the zucchini+beans+pasta} and cook for {time}, stirring often, until everything is tender and the soup is thick."
  finish: "Rest for {time}, then serve with the remaining oil[ and {the cheese}]."
  tips: "Simmer a {parmesan} rind in the soup for a deeper flavour."
es:
  title: "Minestrone"
  aka: [sopa minestrone, menestrón italiano, sopa italiana de verduras]
  soften: "Sofríe {el onion+carrot+celery} en la mitad {del oil}, en una olla grande, {time} a fuego medio-bajo."
  simmer: "Añade {el potato+cabbage+tomato+water+salt}. Cuando hierva, cuece {time} a fuego suave, con la olla medio tapada."
  more: "Agrega {el zucchini+beans+pasta} y cuece {time}, removiendo a menudo, hasta que todo esté tierno y la sopa espese."
  finish: "Deja reposar {time} y sirve con el resto del aceite[ y {el cheese}]."
  tips: "Si añades a la olla una corteza de {parmesan}, la sopa tendrá más sabor."
pt:
  title: "Minestrone"
  aka: [sopa minestrone, sopa italiana de legumes]
  soften: "Refogue {o onion+carrot+celery} em metade {do oil}, em uma panela grande, por {time} em fogo médio-baixo."
  simmer: "Junte {o potato+cabbage+tomato+water+salt}. Quando ferver, cozinhe em fogo baixo por {time}, com a tampa entreaberta."
  more: "Acrescente {o zucchini+beans+pasta} e cozinhe por {time}, mexendo, até tudo ficar macio e a sopa encorpar."
  finish: "Espere {time} e sirva com o azeite restante[ e {o cheese}]."
  tips: "Uma casca de {parmesan} na panela dá mais sabor."
fr:
  title: "Minestrone"
  aka: [soupe minestrone, soupe italienne aux légumes]
  soften: "Dans un faitout, faites fondre {le onion+carrot+celery} dans la moitié {du oil}, {time} à feu moyen-doux."
  simmer: "Ajoutez {le potato+cabbage+tomato+water+salt}. Portez à ébullition et laissez mijoter {time} à demi couvert."
  more: "Ajoutez {le zucchini+beans+pasta} et faites cuire {time} en remuant souvent, jusqu'à ce que tout soit tendre et la soupe épaisse."
  finish: "Laissez reposer {time} et servez avec le reste d'huile[ et {le cheese}]."
  tips: "Pour donner plus de goût à la soupe, faites-y mijoter une croûte {de parmesan}."
de:
  title: "Minestrone"
  aka: [italienische Gemüsesuppe]
  soften: "{Den onion+carrot+celery} in einem großen Topf in der Hälfte {vom oil} bei mäßiger Hitze {time} dünsten."
  simmer: "{Den potato+cabbage+tomato+water+salt} zugeben, aufkochen und halb zugedeckt {time} köcheln lassen."
  more: "{Den zucchini+beans+pasta} zugeben und unter häufigem Rühren {time} garen, bis alles weich und die Suppe dicklich ist."
  finish: "{time} ziehen lassen und mit dem übrigen Öl[ und {dem cheese}] servieren."
  tips: "Ein Stück Rinde {vom parmesan} mitkochen, das gibt mehr Würze."
it:
  title: "Minestrone di verdure"
  aka: [minestra di verdure]
  soften: "Fate appassire {il onion+carrot+celery} in metà {del oil}, in una pentola capiente, per {time} a fuoco medio-basso."
  simmer: "Unite {il potato+cabbage+tomato+water+salt}. Portate a bollore e fate sobbollire per {time} con il coperchio socchiuso."
  more: "Aggiungete {il zucchini+beans+pasta} e cuocete per {time} mescolando spesso, finché tutto è tenero e ben legato."
  finish: "Fate riposare per {time} e servite con l'olio rimasto[ e {il cheese}]."
  tips: "Per un minestrone più saporito, aggiungete in pentola una crosta di {parmesan}."
