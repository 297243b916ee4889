home: [CO]
family: soup
serves: 2
prep: 5
aka: [changua, changua bogotana]
items:
  milk: 400 ml, core
  water: 300 ml
  egg: 2, core
  scallion: spring-onion 2, chopped-fine
  cilantro: 4 sprig, minor, chopped
  bread: 2 slice, optional, stale
  salt: 0.5 tsp
steps: { simmer: 7, poach: 4 }
en:
  title: Changua
  aka: [Colombian milk and egg soup]
  simmer: "Bring {the milk+water+scallion+salt} to a simmer and cook gently for {time}, watching that it does not boil over."
  poach: "Crack in {the egg} and poach without stirring for {time}, until the whites are set. Ladle into bowls[ over {the bread}] and scatter with {the cilantro}."
  tips: "Put cubes of {fresh-cheese} in the bowls: they soften in the hot soup."
es:
  title: Changua
  aka: [changua con huevo]
  simmer: "Calienta {el milk+water+scallion+salt} en una olla y cocina {time} a fuego bajo, cuidando que el caldo no se derrame."
  poach: "Casca {el egg} sobre el caldo y cocina {time} sin remover, hasta que cuajen las claras. Sirve la changua[ sobre {el bread}] con {el cilantro} por encima."
  tips: "Pon unos cubos de {fresh-cheese} en cada plato: se ablandarán con el calor de la sopa."
pt:
  title: Changua
  simmer: "Aqueça {o milk+water+scallion+salt} e cozinhe em fogo baixo por {time}, sem deixar transbordar."
  poach: "Quebre {o egg} na panela e cozinhe sem mexer por {time}, até a clara firmar. Sirva[ sobre {o bread}] com {o cilantro} por cima."
  tips: "Se quiser, ponha alguns cubos de {fresh-cheese} em cada prato: eles amolecem com o calor da sopa."
pt-PT:
  poach: "Parta {o egg} para dentro do tacho e deixe escalfar, sem mexer, durante {time}, até a clara prender. Sirva[ sobre {o bread},] com {o cilantro} por cima."
  tips: "Se quiser, ponha alguns cubos de {fresh-cheese} em cada prato: vão amolecer com o calor da sopa."
fr:
  title: Changua
  simmer: "Faites frémir {le milk+water+scallion+salt} {time}, sans laisser déborder."
  poach: "Cassez-y {le egg} et {egg=faites-le} pocher {time} sans remuer, jusqu'à ce que le blanc soit pris. Servez la soupe[ sur {le bread}] et parsemez-la {de cilantro}."
  tips: "Ajoutez quelques dés {de fresh-cheese} dans chaque bol : la chaleur de la soupe les rendra fondants."
de:
  title: Changua
  simmer: "{Den milk+water+scallion+salt} erhitzen und {time} leise köcheln lassen, ohne dass die Suppe überkocht."
  poach: "{Den egg} hineinschlagen und ohne Rühren {time} stocken lassen. [{Den bread} auf Schalen verteilen und die Suppe darüberschöpfen//Die Suppe in Schalen füllen]. Mit {dem cilantro} bestreuen."
  tips: "Ein paar Würfel {fresh-cheese} werden in der heißen Suppe schön weich."
it:
  title: Changua
  simmer: "Fate sobbollire {il milk+water+scallion+salt} per {time}, badando che il liquido non trabocchi."
  poach: "Rompete {il egg} nella pentola e cuocete per {time} senza mescolare, finché l'albume si rapprende. Servite la zuppa[ {sul bread}] e cospargetela con {il cilantro}."
  tips: "Aggiungete nelle ciotole qualche cubetto di {fresh-cheese}: si ammorbidirà con il calore della zuppa."
