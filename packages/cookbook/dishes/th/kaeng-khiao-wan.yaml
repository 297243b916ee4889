home: [TH, GB, AU]
family: curry
classic: true
serves: 4
prep: 10
aka: [kaeng khiao wan, gaeng keow wan]
items:
  chicken: boneless-chicken 500 g, core, sliced
  paste: green-curry-paste 3 tbsp, core
  coconut: coconut-milk 400 ml, core
  eggplant: or zucchini 250 g, bite-size
  fish: fish-sauce 1.5 tbsp, minor
  sugar: palm-sugar or sugar 2 tsp, minor
  leaf: makrut-lime-leaf 4, optional, torn
  basil: thai-basil or basil 1 handful, optional
  oil: 1 tbsp
  water: 200 ml
steps: { fry: 4, coat: 2, simmer: 12, finish: 1 }
en:
  title: "Thai green curry"
  aka: [green curry, Thai green chicken curry, Thai curry]
  fry: "Boil a little of {the coconut} with {the oil} until thick. Add {the paste} and fry over a medium heat until it is fragrant and the fat separates. This will take about {time} in all."
  coat: "Add {the chicken} and stir for {time}, until well coated."
  simmer: "Add the remaining {coconut}, then {the water+eggplant+leaf}. Simmer gently for {time}, until tender and cooked through."
  finish: "Season with {the fish+sugar}.[ Stir in {the basil} off the heat.]"
  tips: "Pastes vary in heat and saltiness, so taste before seasoning."
  serve: "With {jasmine-rice}."
es:
  title: "Curry verde tailandés"
  aka: [curry verde, curry tailandés]
  fry: "Calienta {el oil} con un cucharón de {coconut} y deja que se reduzca. Añade {el paste} y sofríe a fuego medio hasta que se separe la grasa; tardará unos {time} en total."
  coat: "Agrega {el chicken} y rehoga {time}."
  simmer: "Vierte el resto {del coconut} y añade {el water+eggplant+leaf}. Cuece {time} a fuego suave, hasta que todo esté tierno y bien hecho."
  finish: "Sazona con {el fish+sugar}.[ Incorpora {el basil} fuera del fuego.]"
  tips: "Según la marca, {el paste} puede ser más o menos picante y {paste=salado}: prueba la salsa antes de sazonarla."
  serve: "Con {jasmine-rice}."
pt:
  title: "Curry verde tailandês"
  aka: [curry verde, caril verde, curry tailandês]
  fry: "Ferva uma concha de {coconut} com {o oil} até reduzir. Junte {o paste} e frite em fogo médio até a gordura se separar, o que leva cerca de {time} ao todo."
  coat: "Acrescente {o chicken} e refogue por {time}, mexendo para cobrir bem os pedaços com o tempero."
  simmer: "Despeje o resto {do coconut} e junte {o water+eggplant+leaf}. Deixe em fogo baixo por {time}, até tudo ficar macio e bem cozido."
  finish: "Tempere com {o fish+sugar}.[ Misture {o basil} fora do fogo.]"
  tips: "Conforme a marca, {o paste} pode ser mais ou menos picante e ter mais ou menos sal; prove o molho antes de temperar."
  serve: "Com {jasmine-rice}."
pt-PT:
  title: "Caril verde tailandês"
fr:
  title: "Curry vert thaï"
  aka: [curry vert, poulet au curry vert, curry thaï]
  fry: "Faites réduire une louche {de coconut} avec {le oil}. Ajoutez {le paste} et faites revenir à feu moyen jusqu'à ce que le gras se sépare, {time} en tout."
  coat: "Ajoutez {le chicken} et remuez {time} pour bien enrober les morceaux."
  simmer: "Versez le reste {du coconut}, puis ajoutez {le water+eggplant+leaf}. Laissez frémir {time}, jusqu'à ce que tout soit tendre et cuit à cœur."
  finish: "Assaisonnez avec {le fish+sugar}.[ Ajoutez {le basil} hors du feu.]"
  tips: "La force de la pâte varie selon les marques : goûtez avant d'assaisonner."
  serve: "Avec {du jasmine-rice}."
de:
  title: "Grünes Thai-Curry"
  aka: [grünes Curry, Thai-Curry]
  fry: "Eine Kelle {coconut} mit {dem oil} einkochen. {Den paste} einrühren und bei mittlerer Hitze braten, bis sich das Fett absetzt. Das dauert insgesamt etwa {time}."
  coat: "{Den chicken} zugeben und {time} darin wenden."
  simmer: "Den Rest {vom coconut} sowie {den water+eggplant+leaf} zufügen. {time} sanft köcheln lassen, bis alles gar ist."
  finish: "Mit {dem fish+sugar} abschmecken.[ Vom Herd nehmen und {den basil} unterrühren.]"
  tips: "Currypasten sind unterschiedlich scharf und salzig, deshalb das Gericht vor dem Würzen probieren."
  serve: "Mit {jasmine-rice}."
it:
  title: "Curry verde thailandese"
  aka: [curry verde, curry thai]
  fry: "Fate ridurre un mestolo di {coconut} con {il oil}. Unite {il paste} e soffriggete a fuoco medio finché il grasso si separa, {time} in tutto."
  coat: "Aggiungete {il chicken} e fate insaporire {time}."
  simmer: "Versate il resto {del coconut} e unite {il water+eggplant+leaf}. Fate sobbollire {time}, finché tutto è tenero e ben cotto."
  finish: "Condite con {il fish+sugar}.[ Unite {il basil} a fuoco spento.]"
  tips: "La pasta di curry è più o meno piccante e salata a seconda della marca: assaggiate prima di condire."
  serve: "Con {jasmine-rice}."
variants:
  vegan:
    items:
      chicken: tofu 400 g, core, cubed
      fish: soy-sauce 2 tbsp, minor
    en: { title: "Thai green curry with tofu" }
    es: { title: "Curry verde con tofu" }
    pt: { title: "Curry verde com tofu" }
    pt-PT:
      title: "Caril verde com tofu"
    fr: { title: "Curry vert au tofu" }
    de: { title: "Grünes Thai-Curry mit Tofu" }
    it: { title: "Curry verde con tofu" }
