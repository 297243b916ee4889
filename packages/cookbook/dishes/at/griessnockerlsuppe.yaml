home: [AT, DE]
family: soup
serves: 4
prep: 0
aka: [Grießnockerlsuppe, Grießnockerl]
items:
  semolina: 110 g, core
  egg: 1, core
  butter: 50 g, softened
  nutmeg: 1 pinch, optional
  salt: 0.25 tsp
  stock: beef-stock 1.2 l, core
  chives: 2 tbsp, optional, chopped
steps: { mix: 4 + 15, shape: 5, poach: 10 + 15, ladle: 2 }
en:
  title: Austrian semolina dumpling soup
  mix: "Beat {the butter} until fluffy, then mix in {the egg+semolina+salt+nutmeg}. Rest for {time2}."
  shape: "Using two wet teaspoons, shape the mixture into small oval dumplings."
  poach: "Simmer gently in salted water for {time}, then cover and leave off the heat for {time2} to swell."
  ladle: "Heat {the stock} and ladle it over the dumplings.[ Scatter with {the chives}.]"
  tips: "To check that the dumplings are done, cut one open: it should not have a hard yellow core."
es:
  title: Sopa de bolitas de sémola
  mix: "Bate {el butter} hasta que {butter=esté cremoso} y añade {el egg+semolina+salt+nutmeg}. Deja reposar la masa {time2}."
  shape: "Forma bolitas ovaladas con dos cucharitas mojadas."
  poach: "Cuécelas {time} a fuego suave en agua con sal; tapa y deja que se hinchen {time2} fuera del fuego."
  ladle: "Calienta {el stock} y sírvelo con las bolitas.[ Espolvorea con {el chives}.]"
  tips: "Para comprobar el punto, abre una bolita: no debe tener el centro duro."
pt:
  title: "Sopa de bolinhos de {semolina}"
  mix: "Bata {o butter} até obter um creme leve. Junte {o egg+semolina+salt+nutmeg}, misture e deixe descansar por {time2}."
  shape: "Molde bolinhos ovais com duas colheres pequenas molhadas."
  poach: "Cozinhe os bolinhos em água com sal por {time}, em fogo baixo. Tampe a panela e deixe-os inchar por {time2}, fora do fogo."
  ladle: "Aqueça {o stock} e sirva com os bolinhos.[ Polvilhe com {o chives}.]"
  tips: "Para ver se os bolinhos estão prontos, corte um ao meio: o centro não deve estar duro."
pt-PT:
  poach: "Coza os bolinhos em água com sal durante {time}, em lume brando. Tape a panela e deixe-os inchar durante {time2}, fora do lume."
fr:
  title: Potage aux quenelles de semoule
  mix: "Travaillez {le butter} en pommade, puis ajoutez {le egg+semolina+salt+nutmeg}. Laissez reposer {time2}."
  shape: "Façonnez de petites quenelles à l'aide de deux cuillères mouillées."
  poach: "Pochez-les {time} dans de l'eau salée frémissante, puis laissez-les gonfler {time2} à couvert, hors du feu."
  ladle: "Faites chauffer {le stock} et {stock=versez-le} sur les quenelles égouttées.[ Parsemez {de chives}.]"
  tips: "Pour vérifier la cuisson, coupez une quenelle en deux : le cœur ne doit plus être dur."
de:
  title: Grießnockerlsuppe
  aka: [Grießklößchensuppe, Grießklößchen]
  mix: "{Den butter} schaumig rühren, {den egg+semolina+salt+nutmeg} untermischen und {time2} quellen lassen."
  shape: "Mit zwei nassen Teelöffeln kleine Nockerl formen."
  poach: "Die Nockerl in Salzwasser {time} leise köcheln, dann zugedeckt neben dem Herd {time2} ziehen lassen."
  ladle: "{Den stock} erhitzen und über die Nockerl schöpfen.[ Mit {dem chives} bestreuen.]"
  tips: "Ein Nockerl zur Probe teilen: Es darf keinen harten Kern haben."
it:
  title: Gnocchetti di semolino in brodo
  mix: "Montate {il butter}, poi unite {il egg+semolina+salt+nutmeg}. Fate riposare {time2}."
  shape: "Con due cucchiaini bagnati formate degli gnocchetti ovali."
  poach: "Fateli sobbollire {time} in acqua salata, poi coprite e lasciateli gonfiare {time2} a fuoco spento."
  ladle: "Scaldate {il stock} e {stock=versatelo} nei piatti con gli gnocchetti.[ Cospargete con {il chives}.]"
  tips: "Per controllare la cottura, tagliate a metà uno gnocchetto: il cuore non deve essere duro."
