home: [JP]
family: rice
serves: 2
prep: 5
aka: [oyakodon, oyako donburi]
items:
  rice: short-grain-rice or rice 160 g, core
  chicken: boneless-chicken 220 g, core, bite-size
  egg: 4, core
  onion: 1, sliced-thin
  dashi: or stock 150 ml
  soy: soy-sauce 2 tbsp
  mirin: 2 tbsp, optional
  sugar: 2 tsp, minor
steps: { steam: "12 + 8, of rice", simmer: "4 + 6, during", set: 2 + 1, bowl: 1 }
en:
  title: "Oyakodon"
  aka: [Japanese chicken and egg rice bowl]
  steam: "Wash {the rice} until the water runs clear and put it in a pan with one and a quarter times its volume of unsalted water. Bring to the boil, cover and cook on the lowest heat for {time}, then leave covered off the heat for {time2}."
  simmer: "Simmer {the onion} with {the dashi+soy+mirin+sugar} for {time}, in a frying pan wide enough to hold everything in a shallow layer. Add {the chicken} and simmer for {time2}, until cooked through."
  set: "Beat {the egg} very lightly. Pour most of the mixture into the simmering pan and cook for {time}, then add the rest, cover and leave for {time2}, until softly set."
  bowl: "Divide {the rice} between bowls and slide the topping over with its broth."
  tips: "Leave streaks of white and yolk when you beat the eggs, as they give the topping its silky texture."
es:
  title: "Oyakodon"
  aka: [arroz japonés con pollo y huevo]
  steam: "Lava {el rice} hasta que el agua salga limpia y ponlo en una olla, sin sal, con una medida y cuarto de agua por cada medida de arroz. Cuando hierva, tapa y cuece {time} a fuego mínimo; deja reposar {time2} fuera del fuego, sin destapar."
  simmer: "Cuece {el onion} con {el dashi+soy+mirin+sugar} {time} en una sartén donde todo quepa en una capa fina. Añade {el chicken} y cuece {time2}, hasta que la carne esté bien hecha."
  set: "Bate ligeramente {el egg}. Vierte la mayor parte en la sartén y deja que cuaje {time}; añade el resto, tapa y cocina {time2} más."
  bowl: "Reparte {el rice} en cuencos y desliza encima el guiso con su caldo."
  tips: "No batas {el egg} del todo: si quedan vetas de clara y yema, la textura será más sedosa."
pt:
  title: "Oyakodon"
  aka: [oyako don]
  steam: "Lave {o rice} até a água sair limpa. {rice=Ponha-o} em uma panela, sem sal, com uma medida e um quarto de água para cada medida de {rice}. Quando ferver, tampe e cozinhe por {time} em fogo bem baixo. Deixe descansar por {time2} fora do fogo, sem destampar."
  simmer: "Cozinhe {o onion} com {o dashi+soy+mirin+sugar} por {time} em uma frigideira onde tudo caiba em uma camada rasa. Junte {o chicken} e deixe por {time2}, até cozinhar por completo."
  set: "Bata de leve {o egg}. Despeje quase tudo na frigideira e cozinhe por {time}; junte o resto, tampe e deixe firmar por {time2}."
  bowl: "Distribua {o rice} por tigelas e cubra com o conteúdo da frigideira, incluindo o caldo."
  tips: "Bata pouco {o egg}, sem misturar por completo a clara e a gema: a textura fica mais sedosa."
pt-PT:
  steam: "Lave {o rice} até a água sair limpa. {rice=Ponha-o} num tacho, sem sal, com uma medida e um quarto de água por cada medida de {rice}. Quando ferver, tape e deixe cozer durante {time} em lume muito brando. Deixe repousar durante {time2} fora do lume, sem destapar."
  simmer: "Cozinhe {o onion} com {o dashi+soy+mirin+sugar} durante {time}, numa frigideira onde tudo caiba numa camada fina. Junte {o chicken} e deixe ao lume durante {time2}, até a carne estar bem cozinhada."
fr:
  title: "Oyakodon"
  aka: [donburi au poulet]
  steam: "Lavez {le rice} jusqu'à ce que l'eau soit claire et mettez-le dans une casserole avec une fois et quart son volume d'eau, sans sel. Portez à ébullition, couvrez et faites cuire {time} à feu très doux, puis laissez reposer {time2} à couvert, hors du feu."
  simmer: "Faites frémir {le onion} {time} avec {le dashi+soy+mirin+sugar}, dans une poêle assez large pour tout contenir en une couche mince. Ajoutez {le chicken} et comptez {time2}, jusqu'à ce que la viande soit cuite à cœur."
  set: "Battez à peine {le egg}. Versez-en la plus grande partie, laissez prendre {time}, puis ajoutez le reste et couvrez {time2}."
  bowl: "Répartissez {le rice} dans des bols et faites glisser la garniture dessus avec son jus."
  tips: "Ne battez pas trop {le egg} : si le blanc et le jaune restent un peu distincts, la texture sera plus soyeuse."
de:
  title: "Oyakodon"
  aka: [japanische Reisschale mit Huhn und Ei]
  steam: "{Den rice} waschen, bis das Wasser klar bleibt, und ohne Salz mit der eineinviertelfachen Menge Wasser (nach Volumen) aufkochen. Zugedeckt bei kleinster Hitze {time} garen, dann {time2} neben dem Herd ausquellen lassen."
  simmer: "{Den onion} mit {dem dashi+soy+mirin+sugar} in einer weiten Pfanne {time} köcheln lassen. {Den chicken} zugeben und in {time2} gar ziehen lassen."
  set: "{Den egg} nur leicht verquirlen. Den Großteil davon in die Pfanne gießen und {time} stocken lassen, dann den Rest zugeben und zugedeckt {time2} ziehen lassen."
  bowl: "{Den rice} auf Schalen verteilen und das Fleisch mit der Eimasse und dem Sud daraufgleiten lassen."
  tips: "{Den egg} nur so kurz verquirlen, dass noch Schlieren zu sehen sind. So wird die Eimasse seidig."
it:
  title: "Oyakodon"
  aka: [riso giapponese con pollo e uova]
  steam: "Lavate {il rice} finché l'acqua è limpida e mettetelo in una casseruola con acqua non salata, calcolandone un quarto in più del suo volume. Quando bolle, coprite e cuocete per {time} con la fiamma al minimo, poi lasciate riposare per {time2} a fuoco spento, senza togliere il coperchio."
  simmer: "Fate sobbollire {il onion} con {il dashi+soy+mirin+sugar} per {time} in una padella abbastanza larga da contenere tutto in uno strato basso. Unite {il chicken} e proseguite {time2}, finché la carne è ben cotta."
  set: "Sbattete appena {il egg}. Versatene la maggior parte in padella e cuocete per {time}, poi unite il resto, coprite e proseguite per {time2}."
  bowl: "Dividete {il rice} nelle ciotole e fatevi scivolare sopra il tutto con il suo brodo."
  tips: "Sbattete poco {il egg}, senza amalgamare del tutto tuorli e albumi: la consistenza sarà più setosa."
