home: [US, CA, AU]
family: salad
classic: true
serves: 6
prep: 10
items:
  potato: 1000 g, core, peeled-chunks
  egg: 3, optional
  vinegar: cider-vinegar or vinegar 2 tbsp, minor
  mayonnaise: 200 g, core
  mustard: 1 tbsp, minor
  celery: 2 stalk, optional, diced-small
  onion: red-onion 0.5, minor, chopped-fine
  gherkin: 3, optional, chopped-fine
  salt: to-taste
  pepper: to-taste
steps: { boil-until-tender: "15, of potato", cool: 20 + 10, mix: 4, chill: 60 }
en:
  title: American potato salad
  aka: [potato salad, classic potato salad]
  cool: "Sprinkle {the potato} with {the vinegar} while hot and cool for {time}.[ Meanwhile, boil {the egg} for {time2}, then cool in cold water, peel and chop.]"
  mix: "Mix {the mayonnaise+mustard+celery+onion+gherkin}, fold in {the potato+egg} and season well with {salt+pepper}."
  tips: "Crush a few pieces into the dressing to help it cling."
es:
  title: "Ensalada de {potato} americana"
  cool: "Rocía {el potato} aún {potato=caliente} con {el vinegar} y {potato=déjalo} enfriar {time}.[ Mientras tanto, cuece {el egg} {time2}, hasta que {egg=esté duro}. Después, {egg=pélalo} y {egg=pícalo}.]"
  mix: "Mezcla {el mayonnaise+mustard+celery+onion+gherkin}, incorpora {el potato+egg} y sazona bien con {salt+pepper}."
  tips: "Aplasta algunos trozos de {potato.sg} con la salsa para que la ensalada quede más cremosa."
pt:
  title: Salada de batata americana
  cool: "Regue {o potato} ainda {potato=quente} com {o vinegar} e deixe esfriar por {time}.[ Enquanto isso, cozinhe {o egg} por {time2}, descasque e pique.]"
  mix: "Misture {o mayonnaise+mustard+celery+onion+gherkin}. Junte {o potato+egg}, mexa com cuidado e tempere bem com {salt+pepper}."
  tips: "Amasse alguns pedaços de {potato.sg} no molho, para deixá-lo mais cremoso."
pt-PT:
  cool: "Regue {o potato} ainda {potato=quente} com {o vinegar} e {potato=deixe-o} arrefecer durante {time}.[ Entretanto, coza {o egg} durante {time2}, {egg=descasque-o} e {egg=pique-o}.]"
  tips: "Esmague alguns pedaços de {potato.sg} no molho, para o tornar mais cremoso."
fr:
  title: Salade de pommes de terre américaine
  cool: "Arrosez aussitôt {le potato} {de vinegar} et {potato=laissez-le} refroidir {time}.[ Pendant ce temps, faites cuire {le egg} {time2} à l'eau bouillante, puis {egg=écalez-le} et {egg=hachez-le}.]"
  mix: "Mélangez {le mayonnaise+mustard+celery+onion+gherkin}. Incorporez {le potato+egg}, puis assaisonnez généreusement {de salt+pepper}."
  tips: "Écrasez quelques morceaux {de potato.sg} dans la sauce pour la lier."
de:
  title: "{potato~salat} auf amerikanische Art"
  aka: [amerikanischer Kartoffelsalat]
  cool: "{Den potato} noch heiß mit {dem vinegar} beträufeln und {time} abkühlen lassen.[ Inzwischen {den egg} {time2} hart kochen, schälen und hacken.]"
  mix: "{Den mayonnaise+mustard+celery+onion+gherkin} verrühren, {den potato+egg} unterheben und kräftig mit {salt+pepper} würzen."
  tips: "Einige {potato~stücke} im Dressing zerdrücken, dann wird es sämiger."
it:
  title: Insalata di patate americana
  cool: "Spruzzate subito {il potato} con {il vinegar} e fate raffreddare per {time}.[ Intanto rassodate {il egg} per {time2}, {egg=sgusciatelo} e {egg=tritatelo}.]"
  mix: "Mescolate {il mayonnaise+mustard+celery+onion+gherkin}, incorporate {il potato+egg} e regolate di {salt+pepper}."
  tips: "Schiacciate qualche pezzo di {potato.sg} nella salsa per legarla meglio."
