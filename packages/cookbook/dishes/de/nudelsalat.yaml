home: [DE, AT]
family: salad
serves: 6
prep: 8
aka: [Nudelsalat]
items:
  pasta: short-pasta 400 g, core
  mayo: mayonnaise 200 g, core
  yogurt: 150 g
  gherkin: 180 g, diced
  pea: 200 g
  sausage: bologna or ham 250 g, optional, diced
  egg: 3, optional, hard-boiled
  mustard: 2 tsp, minor
  salt: to-taste
  pepper: to-taste
steps: { boil: 8 + 3, dress: 3, toss: 3, chill: 60 }
en:
  title: German pasta salad
  boil: "Boil {the pasta} in salted water for {time}, add {the pea} and cook for {time2} more. Drain and rinse in cold water."
  dress: "Stir {the mayo+yogurt+mustard} with a good splash of the brine from {the gherkin}, and season with {salt+pepper}."
  toss: "Toss everything with {the gherkin+sausage}.[ Chop and fold in {the egg}.]"
  tips: "It soaks up the dressing, so loosen it with more brine before serving."
es:
  title: Ensalada de pasta alemana
  boil: "Cuece {el pasta} {time} en agua con sal, añade {el pea} y cuece {time2} más. Escurre todo y pásalo por agua fría."
  dress: "Mezcla {el mayo+yogurt+mustard} con un buen chorro del líquido {del gherkin} y sazona con {salt+pepper}."
  toss: "Mezcla {el pasta+pea} con la salsa y añade {el gherkin+sausage}.[ Pica {el egg} e {egg=incorpóralo}.]"
  tips: "La pasta absorbe la salsa al reposar: antes de servir, añade un poco más del líquido {del gherkin}."
pt:
  title: "Salada de {pasta} alemã"
  aka: [macarronese alemã]
  boil: "Cozinhe {o pasta} em água com sal por {time}, junte {o pea} e deixe mais {time2}. Escorra e passe por água fria."
  dress: "Misture {o mayo+yogurt+mustard} com um pouco do líquido {do gherkin} e tempere com {salt+pepper}."
  toss: "Misture {o pasta} com o molho e junte {o gherkin+sausage}.[ Pique {o egg} e {egg=acrescente-o} à salada.]"
  tips: "A salada absorve o molho: junte mais líquido da conserva antes de servir."
pt-PT:
  boil: "Coza {o pasta} em água com sal durante {time}, junte {o pea} e deixe cozer mais {time2}. Escorra tudo e passe por água fria."
fr:
  title: Salade de pâtes à l'allemande
  boil: "Cuisez {le pasta} {time} à l'eau salée, ajoutez {le pea} et comptez encore {time2}. Égouttez et rafraîchissez."
  dress: "Mélangez {le mayo+yogurt+mustard} avec un bon trait du jus {du gherkin} et assaisonnez avec {le salt+pepper}."
  toss: "Mélangez cette sauce avec {le pasta+pea+gherkin+sausage}.[ Hachez et ajoutez {le egg}.]"
  tips: "La salade absorbe la sauce en reposant : ajoutez un peu de jus {de gherkin} avant de servir."
de:
  title: Klassischer Nudelsalat
  aka: [Nudelsalat mit Mayo, Omas Nudelsalat]
  boil: "{Den pasta} {time} in Salzwasser kochen, {den pea} zugeben und {time2} mitgaren. Abgießen und kalt abschrecken."
  dress: "{Den mayo+yogurt+mustard} mit einem guten Schuss Einlegesud {vom gherkin} verrühren und mit {salt+pepper} würzen."
  toss: "Alles mit {dem gherkin+sausage} mischen.[ {Den egg} hacken und unterheben.]"
  tips: "Beim Durchziehen wird der Salat fester. Vor dem Servieren deshalb noch etwas Gurkenwasser unterrühren."
it:
  title: Insalata di pasta alla tedesca
  boil: "Lessate {il pasta} in acqua salata per {time}, unite {il pea} e cuocete altri {time2}. Scolate e raffreddate sotto l'acqua."
  dress: "Mescolate {il mayo+yogurt+mustard} con un po' del liquido {del gherkin} e regolate di {salt+pepper}."
  toss: "Mescolate {il pasta} con la salsa e unite {il gherkin+sausage}.[ Tritate {il egg} e {egg=aggiungetelo} all'insalata.]"
  tips: "L'insalata assorbe il condimento: prima di servirla, aggiungete ancora un po' del liquido {del gherkin}."
