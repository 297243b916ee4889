home: [IN, PK, GB, BD]
family: dip
classic: true
serves: 4
prep: 5
aka: [raita, kheera raita]
items:
  yogurt: 400 g, core
  cucumber: 200 g, core, grated-coarse
  cumin: 1 tsp, minor
  mint: or cilantro 2 tbsp, optional, chopped
  salt: 0.5 tsp
steps: { toast: 1, mix: 3 }
en:
  title: Cucumber raita
  toast: "Toast {the cumin} in a dry pan over a low heat for {time}, until fragrant."
  mix: "Whisk {the yogurt} with {the salt} and most of {the cumin}. Squeeze the excess liquid from {the cucumber} and stir {cucumber=it/them} in[, along with {the mint}]. Sprinkle with the remaining {cumin}."
  serve: "Cold, with biryani or any spicy dish."
es:
  title: Raita de pepino
  toast: "Tuesta {el cumin} {time} en una sartén seca a fuego suave."
  mix: "Bate {el yogurt} con {el salt} y la mayor parte {del cumin}. Escurre {el cucumber} e {cucumber=incorpóralo} a la mezcla[ junto con {el mint}]. Espolvorea por encima el resto {del cumin}."
  serve: "Fría, con biryani o cualquier plato picante."
pt:
  title: Raita de pepino
  toast: "Toste {o cumin} em uma frigideira seca, em fogo baixo, por {time}."
  mix: "Bata {o yogurt} com {o salt} e a maior parte {do cumin}. Esprema de leve {o cucumber}, junte {ao yogurt}[ com {o mint}] e polvilhe com o restante {do cumin}."
  serve: "Bem fria, com biryani ou qualquer prato picante."
pt-PT:
  mix: "Bata {o yogurt} com {o salt} e a maior parte {do cumin}. Esprema ligeiramente {o cucumber}, {cucumber=junte-o} {ao yogurt}[ com {o mint}] e polvilhe com o restante {do cumin}."
fr:
  title: Raïta de concombre
  toast: "Faites griller {le cumin} {time} à sec, à feu doux."
  mix: "Fouettez {le yogurt} avec {le salt} et la plus grande partie {du cumin}. Pressez un peu {le cucumber}, {cucumber=incorporez-le}[ avec {le mint}] et saupoudrez du reste {du cumin}."
  serve: "Bien frais, avec un biryani ou un plat relevé."
de:
  title: Gurken-Raita
  aka: [Joghurt-Raita]
  toast: "{Den cumin} ohne Fett bei kleiner Hitze {time} anrösten."
  mix: "{Den yogurt} mit {dem salt} und dem größten Teil {vom cumin} glatt rühren. {Den cucumber} leicht ausdrücken und[ mit {dem mint}] unterheben. Mit dem Rest {vom cumin} bestreuen."
  serve: "Kalt zu Biryani oder scharfen Gerichten."
it:
  title: Raita di cetrioli
  toast: "Tostate {il cumin} a secco per {time} a fuoco basso."
  mix: "Sbattete {il yogurt} con {il salt} e gran parte {del cumin}. Strizzate {il cucumber}, {cucumber=incorporatelo}[ insieme {al mint}] e spolverate con il resto {del cumin}."
  serve: "Fredda, con biryani o piatti piccanti."
