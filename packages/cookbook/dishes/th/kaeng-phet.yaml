home: [TH, DE]
family: curry
serves: 4
prep: 10
aka: [kaeng phet, gaeng phed, gaeng daeng]
items:
  chicken: boneless-chicken or beef-steak 500 g, core, sliced-thin
  paste: red-curry-paste 3 tbsp, core
  coconut: coconut-milk 400 ml, core
  bamboo: bamboo-shoot or green-bean 200 g, strips
  bell: red-pepper 1, optional, strips
  fish: fish-sauce 1.5 tbsp, minor
  sugar: palm-sugar or sugar 2 tsp, minor
  leaf: makrut-lime-leaf 4, optional, torn
  basil: thai-basil or basil 1 handful, optional
  oil: 1 tbsp
  water: 150 ml
steps: { fry: 4, coat: 3, simmer: 10, finish: 1 }
en:
  title: "Thai red curry"
  aka: [red curry]
  fry: "Fry {the paste} in {the oil} over a medium heat for {time}, gradually adding a little of {the coconut}, until beads of red oil appear on the surface."
  coat: "Add {the chicken} and cook for {time}, stirring to coat in the paste."
  simmer: "Add the remaining {coconut}, then {the water+bamboo+bell+leaf}. Simmer for {time}, until cooked through."
  finish: "Season with {the fish+sugar}: the curry should taste mainly salty, with a little sweetness.[ Stir in {the basil}.]"
  tips: "The sauce is meant to be thin enough to soak into the rice."
  serve: "With {jasmine-rice}."
es:
  title: "Curry rojo tailandés"
  aka: [curry rojo]
  fry: "Sofríe {el paste} en {el oil} {time} a fuego medio, añadiendo poco a poco un cucharón de {coconut}, hasta que asome un aceite rojo."
  coat: "Rehoga {el chicken} {time} en esa base."
  simmer: "Vierte el resto {del coconut} y añade {el water+bamboo+bell+leaf}. Cuece {time}, hasta que todo esté bien hecho."
  finish: "Sazona con {el fish+sugar}: el guiso debe quedar sabroso y ligeramente dulce.[ Incorpora {el basil}.]"
  tips: "La salsa ha de ser fluida, para empapar el arroz."
  serve: "Con {jasmine-rice}."
pt:
  title: "Curry vermelho tailandês"
  aka: [curry vermelho, caril vermelho]
  fry: "Frite {o paste} {no oil} por {time} em fogo médio, juntando aos poucos uma concha de {coconut}, até soltar um óleo vermelho."
  coat: "Junte {o chicken} e refogue por {time}, mexendo para envolver os pedaços no tempero."
  simmer: "Despeje o restante {do coconut} e junte {o water+bamboo+bell+leaf}. Deixe em fervura branda por {time}, até tudo ficar bem cozido."
  finish: "Tempere com {o fish+sugar}: o prato deve ficar salgado e só um pouco doce.[ Junte {o basil} e mexa.]"
  tips: "O molho deve ficar ralo, para que o arroz o absorva bem."
  serve: "Com {jasmine-rice}."
pt-PT:
  title: "Caril vermelho tailandês"
  simmer: "Deite o resto {do coconut} e junte {o water+bamboo+bell+leaf}. Deixe fervilhar em lume brando durante {time}, até tudo ficar bem cozido."
  tips: "O molho deve ficar bastante líquido, para que o arroz o absorva bem."
fr:
  title: "Curry rouge thaï"
  aka: [curry rouge, poulet au curry rouge]
  fry: "Faites revenir {le paste} dans {le oil} {time} à feu moyen, en ajoutant peu à peu une louche {de coconut}, jusqu'à ce qu'une huile rouge perle à la surface."
  coat: "Ajoutez {le chicken} et remuez {time} pour bien {chicken|l'enrober|l'enrober|les enrober|les enrober}."
  simmer: "Versez le reste {du coconut}, puis ajoutez {le water+bamboo+bell+leaf}. Laissez frémir {time}, jusqu'à cuisson complète."
  finish: "Assaisonnez avec {le fish+sugar} : la sauce doit être bien salée et à peine sucrée.[ Ajoutez {le basil}.]"
  tips: "La sauce doit rester fluide pour imbiber le riz."
  serve: "Avec {du jasmine-rice}."
de:
  title: "Rotes Thai-Curry"
  aka: [rotes Curry]
  fry: "{Den paste} {im oil} bei mittlerer Hitze {time} braten und nach und nach eine Kelle {coconut} zugeben, bis rotes Öl austritt."
  coat: "{Den chicken} {time} darin wenden."
  simmer: "Den Rest {coconut} sowie {den water+bamboo+bell+leaf} zufügen und {time} köcheln, bis alles durchgegart ist."
  finish: "Das Curry mit {dem fish+sugar} abschmecken. Es soll würzig und nur leicht süß sein.[ {Den basil} unterrühren.]"
  tips: "Die Sauce soll so dünn sein, dass sie in den Reis einzieht."
  serve: "Mit {jasmine-rice}."
it:
  title: "Curry rosso thailandese"
  aka: [curry rosso]
  fry: "Soffriggete {il paste} {nel oil} per {time} a fuoco medio, unendo poco a poco un mestolo di {coconut}, finché affiora un olio rosso."
  coat: "Fatevi insaporire {il chicken} per {time}."
  simmer: "Versate il resto {del coconut} e unite {il water+bamboo+bell+leaf}. Fate sobbollire {time}, fino a cottura completa."
  finish: "Condite con {il fish+sugar}: il curry deve essere sapido e appena dolce.[ Unite {il basil}.]"
  tips: "La salsa deve restare fluida, per bagnare il riso."
  serve: "Con {jasmine-rice}."
variants:
  vegan:
    items:
      chicken: tofu 400 g, core, cubed
      fish: soy-sauce 2 tbsp, minor
    en: { title: "Thai red curry with tofu" }
    es: { title: "Curry rojo con tofu" }
    pt: { title: "Curry vermelho com tofu" }
    pt-PT:
      title: "Caril vermelho de tofu"
    fr: { title: "Curry rouge au tofu" }
    de: { title: "Rotes Thai-Curry mit Tofu" }
    it: { title: "Curry rosso con tofu" }
