home: [KR]
family: rice
classic: true
serves: 4
prep: 15
aka: [bibimbap, bibimbab]
items:
  rice: short-grain-rice or rice 320 g, core
  paste: gochujang 4 tbsp, core
  spinach: 250 g
  sprout: bean-sprout 200 g, optional
  carrot: 2, matchsticks
  mushroom: shiitake or mushroom or zucchini 200 g, sliced-thin
  beef: ground-beef 200 g, optional
  egg: 4, optional
  garlic: 2 clove, minor, grated
  soy: soy-sauce 2 tbsp, minor
  sesame: sesame-oil 3 tbsp, minor
  sugar: 1 tbsp, minor
  oil: 2 tbsp
steps: { steam: "12 + 8, of rice", blanch: "8, during", fry: 12, bowl: 3 }
en:
  title: "Bibimbap"
  aka: [Korean rice bowl]
  steam: "Wash {the rice} until the water runs clear and put it in a pan with one and a quarter times its volume of unsalted water. Bring to the boil, cover and cook on the lowest heat for {time}, then leave covered off the heat for {time2}."
  blanch: "Blanch {the spinach+sprout} in boiling water until just tender. Cool, squeeze dry and dress with half each of {the garlic+soy+sesame}."
  fry: "Heat {the oil} in a frying pan over a high heat. Stir-fry {the carrot} until just tender and lift out. Stir-fry {the mushroom+beef} with the remaining {garlic+soy} until cooked through, keeping each topping separate.[ Fry {the egg} sunny side up.]"
  bowl: "Loosen {the paste} with {the sugar}, the remaining {sesame} and a splash of water. Arrange the toppings in separate heaps on {the rice} and add a spoonful of sauce."
  tips: "Mix everything thoroughly at the table before the first bite."
es:
  title: "Bibimbap"
  aka: [bol de arroz coreano]
  steam: "Lava {el rice} hasta que el agua salga limpia. Ponlo en una olla, sin sal, con una medida y cuarto de agua por cada medida de arroz. Cuando hierva, tapa y cuece {time} a fuego mínimo; déjalo reposar {time2} fuera del fuego, sin destapar."
  blanch: "Escalda {el spinach+sprout} en agua hirviendo. Enfría las verduras, escúrrelas apretando con las manos y aderézalas con la mitad {del garlic+soy+sesame}."
  fry: "Saltea {el carrot} en {el oil} a fuego fuerte y {carrot=resérvalo}. Después, saltea {el mushroom+beef} con el resto {del garlic+soy}, hasta que todo esté bien hecho, y reserva aparte.[ Fríe {el egg}.]"
  bowl: "Para la salsa, mezcla {el paste} con {el sugar}, el resto {del sesame} y un chorrito de agua. Reparte {el rice} en cuencos, coloca encima los demás ingredientes en montoncitos y añade una cucharada de salsa."
  tips: "Mézclalo todo bien en la mesa antes del primer bocado."
pt:
  title: "Bibimbap"
  aka: [arroz coreano misturado]
  steam: "Lave {o rice} até a água sair limpa. {rice=Ponha-o} em uma panela, sem sal, com uma medida e um quarto de água para cada medida de {rice}. Quando ferver, tampe e cozinhe por {time} em fogo bem baixo. Deixe descansar por {time2} fora do fogo, sem destampar."
  blanch: "Escalde {o spinach+sprout} em água fervente. Passe por água fria, esprema e tempere com metade {do garlic+soy+sesame}."
  fry: "Salteie {o carrot} {no oil}, em fogo alto, e reserve. Na mesma frigideira, salteie {o mushroom+beef}, com o resto {do garlic+soy}, até tudo estar bem cozido, e reserve à parte.[ Frite {o egg}.]"
  bowl: "Para o molho, misture {o paste} com {o sugar}, o resto {do sesame} e um pouco de água. Distribua {o rice} em tigelas, disponha por cima os outros ingredientes, em montinhos, e junte uma colher do molho."
  tips: "Misture tudo muito bem à mesa antes de comer."
pt-PT:
  steam: "Lave {o rice} até a água sair limpa. {rice=Ponha-o} num tacho, sem sal, com uma medida e um quarto de água para cada medida de {rice}. Quando ferver, tape e deixe cozer durante {time} em lume muito brando. Deixe repousar durante {time2} fora do lume, sem destapar."
  blanch: "Escalde {o spinach+sprout} em água a ferver. {spinach+sprout=Passe-o} por água fria, {spinach+sprout=esprema-o} e {spinach+sprout=tempere-o} com metade {do garlic+soy+sesame}."
  fry: "Salteie {o carrot} {no oil}, em lume forte, e reserve. Na mesma frigideira, salteie {o mushroom+beef}, com o resto {do garlic+soy}, até tudo estar bem cozido, e reserve à parte.[ Estrele {o egg}.]"
  bowl: "Para o molho, misture {o paste} com {o sugar}, o resto {do sesame} e um pouco de água. Distribua {o rice} por tigelas, disponha por cima os outros ingredientes, em montinhos, e junte uma colher do molho."
fr:
  title: "Bibimbap"
  aka: [bol de riz coréen]
  steam: "Lavez {le rice} jusqu'à ce que l'eau soit claire et mettez-le dans une casserole avec une fois et quart son volume d'eau, sans sel. Portez à ébullition, couvrez et faites cuire {time} à feu très doux, puis laissez reposer {time2} à couvert, hors du feu."
  blanch: "Blanchissez {le spinach+sprout} à l'eau bouillante. Rafraîchissez ces légumes, pressez-les et assaisonnez-les avec la moitié {du garlic+soy+sesame}."
  fry: "Faites sauter {le carrot} à feu vif dans {le oil}, puis faites cuire à cœur {le mushroom+beef} avec le reste {du garlic+soy}. Réservez chaque garniture séparément.[ Faites cuire {le egg} au plat.]"
  bowl: "Détendez {le paste} avec {le sugar}, le reste {du sesame} et un filet d'eau. Disposez les garnitures en petits tas sur {le rice} et ajoutez une cuillerée de sauce."
  tips: "Mélangez bien le tout à table avant de goûter."
de:
  title: "Bibimbap"
  aka: [koreanische Reisschale]
  steam: "{Den rice} waschen, bis das Wasser klar bleibt, und ohne Salz mit der eineinviertelfachen Menge Wasser aufkochen. Zugedeckt bei kleinster Hitze {time} garen, dann {time2} neben dem Herd ausquellen lassen."
  blanch: "{Den spinach+sprout} kurz blanchieren, abschrecken und ausdrücken. Mit jeweils der Hälfte von {garlic+soy+sesame} würzen."
  fry: "{Den carrot} {im oil} bei starker Hitze anbraten und herausnehmen. Dann {den mushroom+beef} mit dem Rest von {garlic+soy} gar braten. Alles getrennt beiseitestellen.[ {Den egg} in die Pfanne schlagen und braten.]"
  bowl: "{Den paste} mit {dem sugar}, dem Rest {vom sesame} und etwas Wasser zu einer glatten Sauce verrühren. Die vorbereiteten Zutaten in Häufchen auf {dem rice} anrichten und je einen Löffel Sauce daraufgeben."
  tips: "Am Tisch alles gründlich vermischen."
it:
  title: "Bibimbap"
  aka: [ciotola di riso coreana]
  steam: "Lavate {il rice} finché l'acqua è limpida e mettetelo in un pentolino con una volta e un quarto il suo volume d'acqua, senza sale. Al bollore coprite e cuocete per {time} al minimo, poi lasciate riposare per {time2} a fuoco spento, senza scoprire."
  blanch: "Sbollentate {il spinach+sprout}. Raffreddate le verdure, strizzatele e conditele con metà {del garlic+soy+sesame}."
  fry: "Saltate {nel oil}, a fuoco vivo, prima {il carrot} e poi {il mushroom+beef} con il resto {del garlic+soy}, fino a cottura completa. Tenete tutto separato.[ Cuocete {il egg} al tegamino.]"
  bowl: "Diluite {il paste} con {il sugar}, il resto {del sesame} e un goccio d'acqua. Disponete tutto a mucchietti {sul rice} e aggiungete un cucchiaio di salsa."
  tips: "Mescolate bene a tavola prima di assaggiare."
