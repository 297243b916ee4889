family: pancake
serves: 4
prep: 3
apart:
  [
    [apple, cocoa],
    [peach, cocoa],
    [vanilla, vanilla-sugar],
    [lemon, chocolate-spread],
    [lemon, peanut-butter],
    [lemon, dulce-de-leche],
    [peach, chips],
    [peach, peanut-butter],
  ]
items:
  flour: or spelt-flour or wholemeal-flour or self-raising-flour or oat-flour or gluten-free-flour 200 g, core
  milk: or buttermilk or kefir 240 ml
  egg: 2
  baking-powder: 2 tsp, minor
  fat: oil or butter 2 tbsp, minor
  salt: 1 pinch
slots:
  sweet: { pick: 0-1, usually: 1, role: minor, from: { sugar: or brown-sugar 2 tbsp } }
  fruit:
    pick: 0-1
    from:
      banana: 2, mashed
      blueberry: 150 g
      apple: 1, peeled-grated
      raspberry: or blackberry 150 g
      strawberry: 150 g, diced-small
      pear: 1, peeled-grated
      peach: 150 g, diced-small
      raisin: 60 g
  flavour:
    pick: 0-1
    from: { cocoa: "2 tbsp, as powder", dark-chocolate: "or milk-chocolate 70 g, chopped, as chips", chocolate-chip: "70 g, as chips", ricotta: "or quark or cottage-cheese 125 g, as curd", oats: "30 g, as powder", desiccated-coconut: "3 tbsp, as powder", lemon: "lemon-zest 2 tsp, as curd" }
  spice: { pick: 0-2, seasoning: true, use: [dessert-spices] }
  topping:
    pick: 0-1
    usually: 1
    role: minor
    from: { honey: "4 tbsp, to-serve", jam: "4 tbsp, to-serve", chocolate-spread: "4 tbsp, to-serve", dulce-de-leche: "4 tbsp, to-serve", golden-syrup: "4 tbsp, to-serve", yogurt: "150 g, to-serve", peanut-butter: "3 tbsp, to-serve" }
steps: { batter: 3, rest: 5, fry: "2 + 1", repeat: 12 }
en:
  title: "[{fruit+flavour.sg} pancakes//Fluffy pancakes]"
  batter: "Mix {the flour+baking-powder+sweet+powder+salt} in a bowl. Whisk in {the egg+milk+curd+spice} to make a thick batter; a few lumps are fine."
  rest: "[Fold in {the fruit+chips}. ]Leave the batter to stand for {time}."
  fry: "Heat a little of {the fat} in a frying pan over a medium heat. Spoon in the batter to make rounds {10 cm} across and cook for {time}, until bubbles burst on top, then flip and cook for {time2} more."
  repeat: "Repeat with the rest of the batter, keeping the stack warm under a cloth.[ Serve with {the topping}.]"
  tips: "If they brown before the middle sets, turn the heat down."
  serve: "[{!topping}With {jam} or fresh fruit.]"
es:
  title: "Tortitas [de {fruit+flavour}//esponjosas]"
  batter: "Mezcla en un bol {el flour+baking-powder+sweet+powder+salt}. Añade {el egg+milk+curd+spice}. Bate hasta obtener una masa espesa."
  rest: "[Incorpora {el fruit+chips}. ]Deja reposar la masa {time}."
  fry: "Calienta un poco {del fat} en una sartén a fuego medio. Vierte porciones de masa formando discos de {10 cm} y cocínalos {time}, hasta que salgan burbujas en la superficie. Dales la vuelta y cocínalos {time2} más."
  repeat: "Repite con el resto de la masa y cubre con un paño las tortitas ya hechas para que no se enfríen.[ Sírvelas con {el topping}.]"
  tips: "Si la masa se dora por fuera antes de estar hecha por dentro, baja el fuego."
  serve: "[{!topping}Con {jam} o fruta fresca.]"
es-419:
  title: "Pancakes [de {fruit+flavour}//esponjosos]"
  repeat: "Repite con el resto de la masa y cubre con un paño los que ya estén listos para que no se enfríen.[ Sírvelos con {el topping}.]"
es-MX:
  title: "Hot cakes [de {fruit+flavour}//esponjosos]"
pt:
  title: "Panquecas americanas [de {fruit+flavour}//fofinhas]"
  batter: "Em uma tigela, misture {o flour+baking-powder+sweet+powder+salt}. Junte {o egg+milk+curd+spice} e bata até obter uma massa espessa."
  rest: "[Incorpore {o fruit+chips}. ]Deixe a massa descansar por {time}."
  fry: "Aqueça um pouco {do fat} em uma frigideira, em fogo médio. Despeje colheradas de massa, formando discos de {10 cm}, e cozinhe por {time}, até surgirem bolhas na superfície. Vire as panquecas e deixe mais {time2}."
  repeat: "Repita com o restante da massa, mantendo as panquecas prontas cobertas com um pano.[ Sirva com {o topping}.]"
  tips: "Se as panquecas dourarem antes de cozinhar por dentro, abaixe o fogo."
  serve: "[{!topping}Com {jam} ou frutas frescas.]"
pt-PT:
  title: "Panquecas [de {fruit+flavour}//fofas]"
  tips: "Se as panquecas dourarem antes de cozerem por dentro, abaixe o fogo."
  serve: "[{!topping}Com {jam} ou fruta fresca.]"
fr:
  title: "Pancakes [{au fruit+flavour}//moelleux]"
  batter: "Dans un saladier, mélangez {le flour+baking-powder+sweet+powder+salt}. Ajoutez {le egg+milk+curd+spice}, puis fouettez jusqu'à obtenir une pâte épaisse."
  rest: "[Incorporez {le fruit+chips}. ]Laissez reposer la pâte {time}."
  fry: "Faites chauffer un peu {de fat} dans une poêle à feu moyen. Versez-y de petites louches de pâte pour former des disques de {10 cm}. Laissez cuire {time}, jusqu'à ce que des bulles éclatent à la surface, puis retournez les pancakes et poursuivez la cuisson {time2}."
  repeat: "Procédez de même avec le reste de la pâte, en gardant les pancakes au chaud sous un torchon.[ Servez-les avec {le topping}.]"
  tips: "Si les pancakes dorent avant d'être cuits à cœur, baissez le feu."
  serve: "[{!topping}Avec {du jam} ou des fruits frais.]"
de:
  title: "[Pancakes mit {fruit+flavour}//Fluffige Pancakes]"
  batter: "{Den flour+baking-powder+sweet+powder+salt} in einer Schüssel mischen. {Den egg+milk+curd+spice} zugeben und alles zu einem dickflüssigen Teig verrühren."
  rest: "[{Den fruit+chips} unterheben. ]Den Teig {time} ruhen lassen."
  fry: "Etwas {fat} in einer Pfanne erhitzen. Den Teig portionsweise hineingeben, sodass etwa {10 cm} große Pancakes entstehen. Bei mittlerer Hitze {time} backen, bis an der Oberfläche Bläschen aufplatzen. Wenden und noch {time2} backen."
  repeat: "Mit dem übrigen Teig ebenso verfahren. Die fertigen Pancakes stapeln und unter einem Küchentuch warm halten.[ Mit {dem topping} servieren.]"
  tips: "Werden die Pancakes braun, bevor sie in der Mitte fest sind, die Hitze etwas reduzieren."
  serve: "[{!topping}Dazu passt {jam} oder frisches Obst.]"
it:
  title: "Pancake [{al fruit+flavour}//soffici]"
  batter: "Mescolate in una ciotola {il flour+baking-powder+sweet+powder+salt}. Unite {il egg+milk+curd+spice} e lavorate con la frusta fino a ottenere una pastella densa."
  rest: "[Incorporate {il fruit+chips}. ]Lasciate riposare la pastella per {time}."
  fry: "Scaldate un po' di {fat} in una padella a fuoco medio. Versate la pastella formando dei dischi di {10 cm} e cuoceteli per {time}, finché in superficie compaiono delle bollicine. Girateli e cuoceteli ancora per {time2}."
  repeat: "Continuate fino a esaurire la pastella, impilando i pancake sotto un canovaccio per tenerli in caldo.[ Serviteli con {il topping}.]"
  tips: "Se i pancake scuriscono prima di essere cotti all'interno, abbassate il fuoco."
  serve: "[{!topping}Con {jam} o frutta fresca.]"
