home: [DE, CH, AT]
family: salad
serves: 4
prep: 12
aka: [Wurstsalat, Schweizer Wurstsalat, bayerischer Wurstsalat]
items:
  sausage: bologna 500 g, core, strips
  cheese: emmental 150 g, optional, strips
  gherkin: 150 g, strips
  onion: red-onion or onion 1, rings
  vinegar: 4 tbsp
  oil: 4 tbsp
  mustard: 1 tsp, minor
  chives: 2 tbsp, optional, chopped
  salt: to-taste
  pepper: to-taste
steps: { dress: 2, toss: 15 }
en:
  title: German sausage salad
  aka: [Swiss sausage salad]
  dress: "Whisk {the vinegar+oil+mustard} with a good splash of the brine from {the gherkin} and season with {salt+pepper}."
  toss: "Toss the dressing with {the sausage+cheese+gherkin+onion} and leave to stand for at least {time}.[ Scatter with {the chives}.]"
  tips: "Cut the strips as thin as you can, so that they soak up the dressing."
  serve: "With {rye-bread}."
es:
  title: Wurstsalat
  aka: [ensalada alemana de embutido]
  dress: "Bate {el vinegar+oil+mustard} con un buen chorro del líquido {del gherkin} y sazona con {salt+pepper}."
  toss: "Mezcla la vinagreta con {el sausage+cheese+gherkin+onion} y deja reposar la ensalada al menos {time}.[ Espolvoréala con {el chives}.]"
  tips: "Corta las tiras muy finas para que absorban bien la vinagreta."
  serve: "Con {rye-bread}."
pt:
  title: Wurstsalat
  aka: [salada alemã de salsichão]
  dress: "Bata {o vinegar+oil+mustard} com um pouco do líquido {do gherkin} e tempere com {salt+pepper}."
  toss: "Misture o molho com {o sausage+cheese+gherkin+onion} e deixe descansar por pelo menos {time}.[ Polvilhe com {o chives}.]"
  tips: "Corte as tiras bem finas, para absorverem o molho."
  serve: "Com {rye-bread}."
fr:
  title: Salade de cervelas
  aka: [salade alsacienne, salade cervelas gruyère]
  dress: "Fouettez {le vinegar+oil+mustard} avec un bon trait du jus {du gherkin}, puis assaisonnez {de salt+pepper}."
  toss: "Mélangez cette vinaigrette avec {le sausage+cheese+gherkin+onion}, puis laissez reposer au moins {time}.[ Parsemez {de chives}.]"
  tips: "Taillez des lanières très fines : elles s'imprégneront mieux de vinaigrette."
  serve: "Avec {du rye-bread}."
de:
  title: Wurstsalat
  aka: [Wurst-Käse-Salat, Straßburger Wurstsalat, saure Wurst]
  dress: "{Den vinegar+oil+mustard} mit einem guten Schuss Einlegesud {vom gherkin} verrühren und mit {salt+pepper} würzen."
  toss: "Die Marinade mit {dem sausage+cheese+gherkin+onion} mischen und den Salat mindestens {time} durchziehen lassen.[ Mit {dem chives} bestreuen.]"
  tips: "Je feiner die Streifen, desto besser nehmen sie die Marinade auf."
  serve: "Mit {rye-bread}."
it:
  title: Wurstsalat
  aka: [insalata di würstel]
  dress: "Emulsionate {il vinegar+oil+mustard} con un po' del liquido {del gherkin} e regolate di {salt+pepper}."
  toss: "Mescolate il condimento con {il sausage+cheese+gherkin+onion} e fate riposare per almeno {time}.[ Cospargete con {il chives}.]"
  tips: "Più le listarelle sono sottili, meglio assorbono il condimento."
  serve: "Con {rye-bread}."
