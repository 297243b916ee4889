home: [DE]
family: salad
serves: 4
prep: 8
aka: [Kartoffelsalat mit Mayonnaise, Kartoffelsalat mit Mayo]
items:
  potato: waxy-potato or potato 1 kg, core, unpeeled
  mayo: mayonnaise 180 g, core
  yogurt: 100 g, optional
  gherkin: 150 g, diced
  onion: 1, chopped-fine
  egg: 3, optional, hard-boiled
  mustard: 2 tsp, minor
  salt: 1 tsp
  pepper: to-taste
steps: { boil-until-tender: "25, of potato", slice: 30, dress: 4, fold: 3, chill: 2h }
en:
  title: North German potato salad
  slice: "Let {the potato} cool for {time}, then peel and slice."
  dress: "Stir {the mayo+yogurt+mustard+salt+pepper} with a good splash of the brine from {the gherkin}."
  fold: "Gently fold in the slices with {the gherkin+onion}.[ Chop and add {the egg}.]"
  serve: "With {frankfurter.pl}, as is traditional in Germany on Christmas Eve."
es:
  title: "Ensalada alemana de {potato} con mayonesa"
  slice: "Deja enfriar {el potato} {time}, {potato=pélalo} y {potato=córtalo} en rodajas."
  dress: "Mezcla {el mayo+yogurt+mustard+salt+pepper} con un buen chorro del líquido {del gherkin}."
  fold: "Incorpora con cuidado {el potato+gherkin+onion}.[ Pica {el egg} y {egg=añádelo} a la ensalada.]"
  serve: "Con {frankfurter.pl}, como se hace en Alemania en Nochebuena."
pt:
  title: Salada de batata alemã com maionese
  slice: "Deixe {o potato} {potato=esfriar/esfriarem} por {time}, {potato=descasque-o} e corte em rodelas."
  dress: "Misture {o mayo+yogurt+mustard+salt+pepper} com um pouco do líquido {do gherkin}."
  fold: "Junte ao molho {o potato+gherkin+onion} e misture com cuidado.[ Pique {o egg} e {egg=acrescente-o} à salada.]"
  serve: "Com {frankfurter.pl}, como se faz na Alemanha na véspera de Natal."
pt-PT:
  slice: "Deixe arrefecer {o potato} durante {time}, {potato=descasque-o} e {potato=corte-o} às rodelas."
fr:
  title: Salade de pommes de terre allemande à la mayonnaise
  slice: "Laissez refroidir {le potato} {time}, puis {potato=pelez-le} et {potato=coupez-le} en rondelles."
  dress: "Mélangez {le mayo+yogurt+mustard+salt+pepper} avec un bon trait du jus {du gherkin}."
  fold: "Incorporez délicatement les rondelles avec {le gherkin+onion}.[ Hachez et ajoutez {le egg}.]"
  serve: "Avec {du frankfurter.pl}, comme au réveillon de Noël."
de:
  title: "{Potato~salat} mit Mayonnaise"
  aka: [norddeutscher Kartoffelsalat, rheinischer Kartoffelsalat, Mayonnaisesalat]
  slice: "{Den potato} {time} abkühlen lassen, pellen und in Scheiben schneiden."
  dress: "{Den mayo+yogurt+mustard+salt+pepper} mit einem guten Schuss Einlegesud der {gherkin.pl} verrühren."
  fold: "{Den potato+gherkin+onion} vorsichtig unterheben.[ {Den egg} hacken und zugeben.]"
  serve: "Dazu passen {frankfurter.pl}, ein Klassiker zu Weihnachten."
it:
  title: Insalata di patate tedesca con maionese
  slice: "Fate raffreddare {il potato} per {time}, poi {potato=pelatelo} e {potato=affettatelo}."
  dress: "Mescolate {il mayo+yogurt+mustard+salt+pepper} con un po' del liquido {del gherkin}."
  fold: "Unite alla salsa {il potato+gherkin+onion} e mescolate con delicatezza.[ Tritate {il egg} e {egg=aggiungetelo} all'insalata.]"
  serve: "Con {frankfurter.pl}, come si usa in Germania alla vigilia di Natale."
