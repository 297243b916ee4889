home: [GH]
family: soup
serves: 4
prep: 10
aka: [nkatenkwan, nkate nkwan]
items:
  chicken: chicken-pieces 900 g, core
  paste: peanut-butter 180 g, core
  onion: 2, halved
  tomato: 3, whole
  hot: habanero or chilli 1, minor
  ginger: 20 g, minor, grated
  puree: tomato-paste 1 tbsp, optional
  water: 1.2 l
  salt: 1.5 tsp
steps: { steam: 10, boil: 10, blend: 5, simmer: 35 }
en:
  title: Ghanaian groundnut soup
  aka: [groundnut soup]
  steam: "Cook {the chicken+ginger+salt} with a splash of {the water}, covered, for {time}."
  boil: "Add {the onion+tomato+hot} with the remaining water and boil for {time}."
  blend: "Lift out the vegetables and blend with a ladleful of the liquid until smooth. Blend in {the paste+puree} and pour back into the pot."
  simmer: "Simmer for {time}, stirring often, until the meat is cooked through and red oil rises to the top."
  tips: "Use unsweetened {peanut-butter}, and scrape the bottom of the pot as you stir, because the soup sticks easily."
  serve: "With fufu or balls of soft {rice}."
es:
  title: Sopa ghanesa nkatenkwan
  steam: "Cocina {el chicken+ginger+salt} {time} en una olla tapada, con un chorrito {del water}."
  boil: "Añade {el onion+tomato+hot} con el resto del agua y hierve {time}."
  blend: "Saca las verduras y tritúralas con un poco del líquido. Añade {el paste+puree}, tritura de nuevo y devuelve todo a la olla."
  simmer: "Cuece {time} a fuego suave, removiendo a menudo, hasta que la carne esté bien hecha y aparezca un aceite rojizo en la superficie."
  tips: "Usa {peanut-butter} sin endulzar y raspa el fondo de la olla al remover, porque la sopa se pega con facilidad."
  serve: "Con fufu o bolas de {rice}."
pt:
  title: Sopa de amendoim ganesa
  steam: "Em uma panela tampada, cozinhe {o chicken} com {o ginger+salt} e um pouco {do water} por {time}."
  boil: "Junte {o onion+tomato+hot} com o restante da água e ferva por {time}."
  blend: "Retire os legumes e triture-os com uma concha do líquido até obter um creme liso. Junte {o paste+puree}, triture de novo e devolva à panela."
  simmer: "Deixe em fogo baixo por {time}, mexendo sempre, até a carne cozinhar por completo e um óleo avermelhado subir à superfície."
  tips: "Use {peanut-butter} sem açúcar e raspe o fundo da panela ao mexer: a sopa queima com facilidade."
  serve: "Com fufu ou bolinhos de {rice}."
pt-PT:
  blend: "Retire os legumes e triture-os com uma concha do líquido até obter um creme liso. Junte {o paste+puree}, triture de novo e volte a deitar tudo na panela."
fr:
  title: Soupe d'arachide ghanéenne
  steam: "Dans une marmite, faites étuver {le chicken} {time} à couvert avec {le ginger+salt}, dans un peu {de water}."
  boil: "Ajoutez {le onion+tomato+hot} avec le reste de l'eau, puis faites bouillir {time}."
  blend: "Retirez les légumes et mixez-les finement avec une louche de liquide. Ajoutez {le paste+puree}, mixez encore et reversez le tout dans la marmite."
  simmer: "Laissez mijoter {time} en remuant souvent, jusqu'à ce que la viande soit cuite à cœur et qu'une huile rouge remonte à la surface."
  tips: "Prenez {du peanut-butter} sans sucre et raclez le fond en remuant : la soupe attache vite."
  serve: "Avec du foufou ou des boules {de rice}."
de:
  title: Ghanaische Erdnusssuppe
  steam: "{Den chicken+ginger+salt} mit einem Schuss {water} zugedeckt {time} dünsten."
  boil: "{Den onion+tomato+hot} sowie das übrige Wasser zugeben und {time} kochen."
  blend: "Das Gemüse herausheben und mit einer Kelle Sud fein pürieren. {Den paste+puree} untermixen und alles zurück in den Topf gießen."
  simmer: "Unter häufigem Rühren {time} köcheln lassen, bis das Fleisch durchgegart ist und rotes Öl aufsteigt."
  tips: "{Den paste} ohne Zuckerzusatz kaufen. Beim Rühren gut über den Topfboden schaben, denn die Suppe brennt leicht an."
  serve: "Mit Fufu oder {rice~bällchen}."
it:
  title: Zuppa di arachidi ghanese
  steam: "Fate stufare {il chicken} con {il ginger+salt} e un goccio {del water} per {time}, in una pentola coperta."
  boil: "Unite {il onion+tomato+hot} con l'acqua rimasta e fate bollire {time}."
  blend: "Prelevate le verdure e frullatele con un mestolo di liquido. Unite {il paste+puree}, frullate ancora e rimettete in pentola."
  simmer: "Fate sobbollire per {time}, mescolando spesso, finché la carne è ben cotta e in superficie affiora un velo d'olio rosso."
  tips: "Usate {peanut-butter} senza zucchero e, quando mescolate, raschiate il fondo della pentola: la zuppa si attacca facilmente."
  serve: "Con fufu o palline di {rice}."
