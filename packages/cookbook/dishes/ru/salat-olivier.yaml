home: [RU, UA, IT, PL, RO, BG]
family: salad
serves: 6
prep: 10
aka: [Olivier, salat Olivier, Olivye]
items:
  potato: 500 g, core, unpeeled
  carrot: 2, unpeeled
  pea: 200 g
  gherkin: 150 g, diced-small
  egg: 4, optional
  ham: bologna or ham 250 g, optional, diced-small
  mayo: mayonnaise 200 g, core
  salt: to-taste
  pepper: to-taste
steps: { boil: 25 + 3, dice: 40, mix: 3, chill: 60 }
en:
  title: Olivier salad
  aka: [Russian salad]
  boil: "Boil {the potato+carrot} whole for {time}, adding {the pea} for the last {time2}.[ Hard-boil {the egg} alongside.]"
  dice: "Drain and cool completely, then peel and cut {the potato+carrot+egg} into small, even dice."
  mix: "Fold everything together with {the gherkin+ham+mayo} and season with {salt+pepper}."
  tips: "Everything must be cold before it is dressed, or the salad turns oily."
es:
  title: Ensalada Olivier
  boil: "Hierve {el potato+carrot} sin pelar {time} y añade {el pea} en los últimos {time2}.[ Cuece aparte {el egg} hasta que {egg=esté duro}.]"
  dice: "Escurre las verduras y déjalas enfriar por completo. Pela y corta en dados pequeños {el potato+carrot+egg}."
  mix: "Mézclalo todo con {el gherkin+ham+mayo} y sazona con {salt+pepper}."
  tips: "Todo debe estar frío antes de mezclar, o la salsa se corta."
pt:
  title: Salada Olivier
  aka: [salada russa]
  boil: "Cozinhe {o potato+carrot} com casca por {time}, juntando {o pea} nos últimos {time2}.[ Cozinhe bem {o egg} à parte.]"
  dice: "Escorra, deixe esfriar, descasque e corte {o potato+carrot+egg} em cubinhos."
  mix: "Misture tudo com {o gherkin+ham+mayo} e tempere com {salt+pepper}."
  tips: "Deixe todos os ingredientes esfriarem antes de misturar, senão o molho talha."
pt-PT:
  title: "Salada russa (Olivier)"
  boil: "Coza {o potato+carrot} com a casca durante {time}, juntando {o pea} nos últimos {time2}.[ Coza bem {o egg} à parte.]"
  tips: "Deixe arrefecer todos os ingredientes antes de os misturar, senão o molho talha."
fr:
  title: Salade Olivier
  aka: [salade russe]
  boil: "Faites cuire {le potato+carrot} avec leur peau {time} à l'eau bouillante, en ajoutant {le pea} {time2} avant la fin.[ Faites durcir {le egg} à part.]"
  dice: "Égouttez le tout et laissez refroidir. Épluchez {le potato+carrot+egg}, puis coupez-les en petits dés."
  mix: "Mélangez le tout avec {le gherkin+ham+mayo}, puis assaisonnez {de salt+pepper}."
  tips: "Attendez que tous les ingrédients soient froids pour les mélanger, sinon la sauce risque de tourner."
de:
  title: Oliviersalat
  aka: [russischer Salat, russischer Kartoffelsalat]
  boil: "{Den potato+carrot} mit Schale {time} kochen, {den pea} die letzten {time2} mitgaren.[ {Den egg} hart kochen.]"
  dice: "Abgießen und ganz auskühlen lassen. {Den potato+carrot+egg} pellen und klein würfeln."
  mix: "Alles mit {dem gherkin+ham+mayo} mischen und mit {salt+pepper} abschmecken."
  tips: "Alles muss vor dem Mischen kalt sein, sonst wird der Salat ölig."
it:
  title: Insalata russa Olivier
  aka: [insalata russa]
  boil: "Lessate {il potato+carrot} con la buccia per {time}, unendo {il pea} negli ultimi {time2}.[ Rassodate a parte {il egg}.]"
  dice: "Scolate tutto e fate raffreddare, poi pelate {il potato+carrot+egg} e tagliate a dadini."
  mix: "Amalgamate tutto con {il gherkin+ham+mayo} e regolate di {salt+pepper}."
  tips: "Condite l'insalata solo quando tutti gli ingredienti sono freddi, altrimenti la salsa si separa."
