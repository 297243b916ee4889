home: [IN, PK, BD, NP]
family: rice
serves: 4
prep: 2
aka: [khichdi, khichri, kitchari, khichuri]
items:
  rice: 180 g, core, rinsed
  lentil: red-lentil 180 g, core, rinsed
  ghee: or oil 3 tbsp
  cumin: cumin-seed 1.5 tsp, minor
  ginger: 15 g, optional, grated
  turmeric: 1 tsp, minor
  water: 1.3 l
  salt: 1.25 tsp
steps: { fry: 2, simmer: 25 }
en:
  title: Khichdi
  fry: "Let {the cumin+ginger} sizzle in half of {the ghee}, then add {the rice+lentil+turmeric} and stir for {time}."
  simmer: "Add {the water+salt} and simmer, partly covered, for {time}, stirring now and then, until the khichdi is soft enough to drop easily from the spoon. Top with the rest of {the ghee}."
  serve: "With {yogurt} and pickle."
es:
  title: Khichdi
  fry: "Sofríe {el cumin+ginger} en una olla con la mitad {del ghee}. Cuando chisporroteen, añade {el rice+lentil+turmeric} y remueve {time}."
  simmer: "Agrega {el water+salt} y cuece {time} con la olla medio tapada, removiendo de vez en cuando, hasta que el khichdi quede muy tierno y meloso. Sírvelo con el resto {del ghee}."
  serve: "Con {yogurt} y achar."
pt:
  title: Khichdi
  fry: "Frite {o cumin+ginger} em metade {do ghee} até começarem a chiar. Junte {o rice+lentil+turmeric} e mexa por {time}."
  simmer: "Acrescente {o water+salt} e cozinhe em fogo baixo por {time}, mexendo de vez em quando, até os grãos ficarem bem macios e o khichdi, cremoso. Regue com o resto {do ghee}."
  serve: "Com {yogurt} e picles."
pt-PT:
  serve: "Com {yogurt} e pickles."
fr:
  title: Khichdi
  fry: "Faites grésiller {le cumin+ginger} dans la moitié {du ghee}, ajoutez {le rice+lentil+turmeric} et remuez {time}."
  simmer: "Ajoutez {le water+salt} et laissez mijoter {time} à demi couvert en remuant parfois, jusqu'à ce que tout soit fondant. Arrosez du reste {du ghee}."
  serve: "Avec {du yogurt} et des achards."
de:
  title: Khichdi
  fry: "{Den cumin+ginger} in der Hälfte {vom ghee} anrösten, {den rice+lentil+turmeric} {time} mitrösten."
  simmer: "{Den water+salt} zugeben und halb zugedeckt {time} köcheln lassen, bis ein weicher Brei entsteht. Ab und zu umrühren. Den Rest {vom ghee} darübergeben."
  serve: "Mit {yogurt} und Pickles."
it:
  title: Khichdi
  fry: "Fate sfrigolare {il cumin+ginger} in metà {del ghee}, unite {il rice+lentil+turmeric} e fate tostare per {time}."
  simmer: "Aggiungete {il water+salt} e fate sobbollire {time}, mescolando ogni tanto, finché il tutto è morbido e cremoso. Condite con il resto {del ghee}."
  serve: "Con {yogurt} e sottaceti."
