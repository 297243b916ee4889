family: porridge
serves: 2
prep: 1
needs: [grain, fruit, flavour, spice]
apart:
  [
    [apple, cocoa],
    [mango, cocoa],
    [peach, cocoa],
    [kiwi, cocoa],
    [dark-chocolate, apple],
    [chocolate-chip, apple],
    [dark-chocolate, kiwi],
    [chocolate-chip, kiwi],
    [dark-chocolate, mango],
    [chocolate-chip, mango],
    [dark-chocolate, peach],
    [chocolate-chip, peach],
    [peanut-butter, kiwi],
    [peanut-butter, mango],
    [peanut-butter, peach],
    [peanut-butter, fig],
    [kiwi, cinnamon],
    [bland, water],
  ]
items:
  salt: 1 pinch
slots:
  grain:
    pick: 1
    role: core
    from: { oats: "100 g, 5 min, as oaty", semolina: "60 g, 3 min, as bland", steel-cut-oats: "90 g, 25 min, as oaty", millet: "130 g, rinsed, 20 min, as bland", quinoa: "130 g, rinsed, 18 min, as bland", buckwheat: "130 g, rinsed, 15 min, as bland", cornmeal: "60 g, 10 min, as bland", oat-bran: "70 g, 3 min, as bland" }
  # Only oats taste of enough to be cooked in water.
  liquid: { pick: 1-2, usually: 2, role: minor, from: { water: 550 ml, milk: 550 ml } }
  # Titles name the fruits that come by the handful in the plural, and the others in the singular.
  fruit:
    pick: 0-2
    usually: 1
    from:
      banana: 1, sliced
      apple: 1, cored, diced-small
      pear: 1, cored, diced
      blueberry: 120 g, as several
      strawberry: 150 g, sliced, as several
      raspberry: or blackberry 120 g, as several
      peach: or apricot or plum 150 g, wedges, as several
      mango: 150 g, peeled-diced
      kiwi: 2, peeled-sliced
      fig: 120 g, quartered, as several
      raisin: or dried-cranberry 40 g, as several
      date: or prune or dried-apricot or dried-fig 50 g, chopped, as several
      apple-sauce: 120 g
  flavour: { pick: 0-1, from: { cocoa: 1 tbsp, dark-chocolate: "or milk-chocolate 30 g, chopped", chocolate-chip: 30 g, peanut-butter: or almond-butter 2 tbsp, desiccated-coconut: 2 tbsp } }
  spice: { pick: 0-2, seasoning: true, role: main, from: { cinnamon: 0.5 tsp, vanilla: 0.5 tsp, cardamom: 1 pinch } }
  sweet: { pick: 0-1, usually: 1, role: minor, use: [dessert-sweeteners], from: { honey: 1 tbsp, sugar: or brown-sugar 1 tbsp, jam: 2 tbsp } }
  rich: { pick: 0-1, role: minor, from: { yogurt: or quark 4 tbsp, cream: 3 tbsp, coconut-milk: 4 tbsp, butter: 15 g } }
  nut: { pick: 0-2, role: minor, from: { walnut: "25 g, chopped", almond: "or flaked-almond or hazelnut or cashew 25 g, chopped", chia-seed: 1 tbsp, flaxseed: or ground-flaxseed 1 tbsp, pumpkin-seed: or sunflower-seed or hemp-seed 2 tbsp } }
steps: { start: 3, simmer: grain, finish: 2 }
en:
  title: "[{?oaty}[{flavour+fruit.sg}//{spice}//Simple] porridge//{grain} porridge[ with {flavour+fruit}// with {spice}]]"
  start: "Put {the grain+salt} in a saucepan with {the liquid} and bring to a simmer, stirring all the time."
  simmer: "Cook over a low heat for {time}, stirring often, until soft and creamy. Add a splash of water if it gets too thick."
  finish: "[Off the heat, stir in {the flavour+spice+sweet+rich}. ][{!sweet}Sweeten to taste. ]Serve hot[, topped with {the fruit+nut}]."
  tips: "It thickens as it stands, so take it off the heat while still a little loose."
  serve: "[{!fruit}With fresh or dried fruit on top.]"
en-US:
  title: "[{?oaty}[{flavour+fruit.sg}//{spice}//Simple] oatmeal//{grain} porridge[ with {flavour+fruit}// with {spice}]]"
es:
  title: "Gachas de {grain}[{!several} con {flavour+fruit.sg}// con {flavour+fruit}// con {spice}]"
  start: "Pon en una olla {el grain+liquid+salt}. Calienta sin dejar de remover hasta que empiece a hervir."
  simmer: "Cuece {time} a fuego suave, removiendo a menudo, hasta que la mezcla esté cremosa. Añade un chorrito de agua si espesa demasiado."
  finish: "[Fuera del fuego, incorpora {el flavour+spice+sweet+rich}. ][{!sweet}Endulza las gachas al gusto y sírvelas//Sirve las gachas] calientes[, con {el fruit+nut} por encima]."
  tips: "La mezcla espesa al reposar, así que apaga el fuego cuando aún esté algo líquida."
  serve: "[{!fruit}Con fruta fresca o deshidratada por encima.]"
es-419:
  title: "{grain} {grain=cremoso}[{!several} con {flavour+fruit.sg}// con {flavour+fruit}// con {spice}]"
  finish: "[Fuera del fuego, incorpora {el flavour+spice+sweet+rich}. ][{!sweet}Endulza al gusto y sirve//Sirve] {el grain} bien caliente[, con {el fruit+nut} por encima]."
pt:
  title: "Mingau de {grain}[ com {flavour+fruit.sg}// com {spice}]"
  start: "Em uma panela, misture {o grain} com {o liquid+salt}. Leve ao fogo, mexendo sempre, até ferver."
  simmer: "Cozinhe em fogo baixo por {time}, mexendo com frequência, até o mingau ficar cremoso. Se engrossar demais, junte um pouco de água."
  finish: "[Fora do fogo, acrescente {o flavour+spice+sweet+rich} e mexa bem. ][{!sweet}Adoce a gosto e sirva//Sirva] o mingau quente[, com {o fruit+nut} por cima]."
  tips: "O mingau engrossa ao esfriar, por isso tire-o do fogo ainda um pouco mole."
  serve: "[{!fruit}Com frutas frescas ou secas por cima.]"
pt-PT:
  title: "Papas de {grain}[ com {flavour+fruit.sg}// com {spice}]"
  start: "Num tacho, misture {o grain} com {o liquid+salt}. Leve ao fogo, mexendo sempre, até levantar fervura."
  simmer: "Deixe cozer em fogo baixo por {time}, mexendo com frequência, até as papas ficarem cremosas. Se engrossarem demasiado, junte um pouco de água."
  finish: "[Fora do lume, acrescente {o flavour+spice+sweet+rich} e mexa bem. ][{!sweet}Adoce a gosto e sirva//Sirva] as papas quentes[, com {o fruit+nut} por cima]."
  tips: "As papas engrossam ao arrefecer, por isso retire-as do lume ainda um pouco líquidas."
  serve: "[{!fruit}Com fruta fresca ou seca por cima.]"
fr:
  title: "Porridge[{!oaty} {de grain}][{!several} {au flavour+fruit.sg}// {au flavour+fruit}// {au spice}//{?oaty} nature]"
  start: "Versez {le liquid} dans une casserole, ajoutez {le grain+salt}, puis portez à frémissement en remuant."
  simmer: "Laissez cuire {time} à feu doux en remuant souvent, jusqu'à obtenir une consistance crémeuse. Ajoutez un peu d'eau si la préparation devient trop épaisse."
  finish: "[Hors du feu, incorporez {le flavour+spice+sweet+rich}. ][{!sweet}Sucrez à votre goût. ][Répartissez {le fruit+nut} sur le dessus et servez//Servez] bien chaud."
  tips: "Le porridge épaissit en refroidissant : retirez-le du feu quand il est encore un peu coulant."
  serve: "[{!fruit}Avec des fruits frais ou séchés.]"
fr-CA:
  title: "Gruau[{!oaty} {de grain}][{!several} {au flavour+fruit.sg}// {au flavour+fruit}// {au spice}//{?oaty} nature]"
  tips: "Le gruau épaissit en refroidissant : retirez-le du feu quand il est encore un peu coulant."
de:
  title: "[{?oaty}Porridge//{?cornmeal}Maisbrei//{grain~brei}][{!several} mit {flavour+fruit.sg}// mit {flavour+fruit}// mit {spice}]"
  start: "{Den liquid} in einen Topf gießen. {Den grain+salt} einrühren und alles unter ständigem Rühren aufkochen."
  simmer: "Den Brei bei schwacher Hitze {time} köcheln lassen, bis er cremig ist, und dabei häufig umrühren. Wird er zu dick, etwas Wasser zugeben."
  finish: "[Den Topf vom Herd nehmen und {den flavour+spice+sweet+rich} unterrühren. ][{!sweet}Den Brei nach Geschmack süßen. ][{Den fruit+nut} darauf verteilen und warm//Warm] servieren."
  tips: "Den Brei vom Herd nehmen, solange er noch etwas flüssig ist, denn er dickt beim Stehen nach."
  serve: "[{!fruit}Dazu passt frisches oder getrocknetes Obst.]"
it:
  title: "Porridge[{!oaty} di {grain}][{!several} con {flavour+fruit.sg}// con {flavour+fruit}// {al spice}//{?oaty} classico]"
  start: "Mettete in una casseruola {il grain+salt}, versate {il liquid} e portate a bollore, mescolando di continuo."
  simmer: "Cuocete a fuoco basso per {time}, mescolando spesso, finché il porridge sarà morbido e cremoso. Se si addensa troppo, unite un goccio d'acqua."
  finish: "[Fuori dal fuoco, incorporate {il flavour+spice+sweet+rich}[{!sweet}, poi dolcificate a piacere]. //Dolcificate a piacere. ]Servite il porridge ben caldo[, guarnito con {il fruit+nut}]."
  tips: "Il porridge si addensa riposando: toglietelo dal fuoco quando è ancora un po' fluido."
  serve: "[{!fruit}Con frutta fresca o disidratata.]"
de-AT:
  title: "[{?oaty}Porridge//{?cornmeal}Maisbrei//{?semolina}Grießkoch//{grain~brei}][{!several} mit {flavour+fruit.sg}// mit {flavour+fruit}// mit {spice}]"
