home: [IN, PK]
family: rice
serves: 4
prep: 2
aka: [jeera rice, jeera chawal, zeera rice]
items:
  rice: basmati-rice or jasmine-rice 300 g, core, rinsed, keep
  cumin: cumin-seed 1 tbsp, core
  bay: bay-leaf 1, optional
  fat: ghee or oil 2 tbsp, minor
  water: 520 ml
  salt: 1 tsp
steps: { fry: 2, cook: 12 + 8 }
en:
  title: Jeera rice
  aka: [cumin rice]
  fry: "Sizzle {the cumin+bay} in {the fat} over a medium heat until fragrant, then gently stir in {the rice}."
  cook: "Add {the water+salt} and bring to the boil. Cover tightly and cook over a very low heat for {time}. Leave covered for {time2} and fluff with a fork."
  tips: "Rinse until the water runs clear and drain well, so that the grains stay separate."
es:
  title: "Arroz con comino (jeera rice)"
  fry: "Fríe {el cumin+bay} en {el fat} a fuego medio hasta que se note el aroma. Añade {el rice} y mézclalo con suavidad."
  cook: "Añade {el water+salt} y lleva a ebullición. Tapa y cuece {time} a fuego mínimo. Deja reposar {time2} sin destapar y suelta los granos con un tenedor."
  tips: "Lava los granos hasta que el agua salga clara y escúrrelos bien para que queden sueltos."
pt:
  title: "Arroz indiano com cominho (jeera rice)"
  fry: "Frite {o cumin+bay} {no fat} em fogo médio, até soltar o aroma. Junte {o rice} e refogue, mexendo com delicadeza."
  cook: "Junte {o water+salt} e deixe ferver. Tampe e cozinhe em fogo mínimo por {time}. Espere {time2} sem destampar e solte com um garfo."
  tips: "Lave o arroz até a água sair limpa e escorra bem, para os grãos ficarem soltos."
pt-PT:
  title: "Arroz indiano com cominhos (jeera rice)"
  fry: "Frite {o cumin+bay} {no fat} em lume médio, até se libertar o aroma. Junte {o rice} e refogue, mexendo delicadamente."
  cook: "Junte {o water+salt} e deixe ferver. Tape e deixe cozer em lume mínimo durante {time}. Espere {time2} sem destapar e solte {o rice} com um garfo."
  tips: "Lave o arroz até a água sair limpa e escorra-o bem, para os grãos ficarem soltos."
fr:
  title: Riz jeera au cumin
  fry: "Faites grésiller {le cumin+bay} dans {le fat} à feu moyen, puis nacrez délicatement {le rice}."
  cook: "Ajoutez {le water+salt}, puis portez à ébullition. Couvrez et faites cuire {time} à feu très doux. Laissez reposer {time2} à couvert, puis égrenez {le rice} à la fourchette."
  tips: "Rincez {le rice} jusqu'à ce que l'eau soit claire et égouttez-le bien, pour que les grains se détachent."
de:
  title: Jeera-Reis
  aka: [Kreuzkümmelreis]
  fry: "{Den cumin+bay} {im fat} bei mittlerer Hitze anrösten, bis es duftet, dann {den rice} behutsam unterrühren."
  cook: "{Den water+salt} zugeben und aufkochen. Zugedeckt bei kleinster Hitze {time} garen, {time2} ruhen lassen und auflockern."
  tips: "Den Reis waschen, bis das Wasser klar bleibt, und gut abtropfen lassen, dann klebt er nicht."
it:
  title: Riso jeera al cumino
  fry: "Fate sfrigolare {il cumin+bay} {nel fat} a fuoco medio, poi tostate delicatamente {il rice}."
  cook: "Unite {il water+salt} e portate a bollore. Coprite e cuocete per {time} a fuoco minimo. Fate riposare per {time2} senza togliere il coperchio, poi sgranate {il rice} con una forchetta."
  tips: "Sciacquate {il rice} finché l'acqua è limpida e scolatelo bene, perché i chicchi restino sgranati."
