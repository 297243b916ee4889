family: crumble
serves: 6
least: 2
prep: 5
needs: [fruit]
apart:
  [
    [vanilla, vanilla-sugar],
    [banana, gooseberry],
    [banana, fig],
    [banana, plum],
    [mango, plum],
    [mango, fig],
    [mango, gooseberry],
    [mango, rhubarb],
    [pineapple, plum],
    [pineapple, fig],
    [pineapple, gooseberry],
    [banana, strawberry],
  ]
items:
  flour: or spelt-flour or wholemeal-flour or gluten-free-flour 170 g
  butter: or coconut-oil 110 g, cold-cubed
  sugar: or brown-sugar 130 g, minor
  salt: 1 pinch
slots:
  fruit:
    pick: 1-2
    role: core
    from:
      apple: 900 g, peeled-diced, 40 min
      pear: 900 g, peeled-diced, 35 min
      rhubarb: 700 g, chunks, 35 min, as sour
      plum: 800 g, pitted, quartered, 35 min
      peach: 800 g, pitted, wedges, 30 min
      apricot: 800 g, pitted, quartered, 30 min
      blackberry: 600 g, 30 min
      blueberry: 600 g, 30 min
      raspberry: 600 g, 30 min
      strawberry: 700 g, halved, 30 min
      cherry: or sour-cherry 700 g, pitted, 30 min
      gooseberry: or blackcurrant or redcurrant 600 g, 35 min, as sour
      banana: 600 g, sliced-thick, 25 min
      pineapple: 700 g, peeled-diced, 30 min
      mango: 700 g, peeled-diced, 25 min
      fig: 700 g, quartered, 30 min
      canned-peach: or canned-pear or canned-apricot or canned-pineapple 600 g, drained, chunks, 25 min
  crunch: { pick: 0-2, role: minor, use: [baking-nuts], from: { oats: 60 g, desiccated-coconut: 40 g, muesli: or granola 60 g } }
  spice: { pick: 0-2, usually: 1, seasoning: true, use: [dessert-spices], from: { cinnamon: 1 tsp, ground-ginger: 0.5 tsp, lemon-zest: 1 tsp } }
  side: { pick: 0-1, role: minor, from: { ice-cream: "300 g, to-serve", custard: "300 ml, to-serve", cream: "150 ml, to-serve", yogurt: "200 g, to-serve" } }
steps: { heat-oven: 190C, toss: 2, rub: 5, bake: fruit, rest: 10 }
en:
  title: "{fruit.sg} crumble"
  toss: "In a {pan 20x26} baking dish, toss {the fruit} with [{?sour}half//a quarter] of {the sugar}[, then mix in {the spice}]."
  rub: "Rub {the butter} into {the flour+salt} with your fingertips until coarse and clumpy. Mix in the remaining {sugar}[, then {the crunch}]."
  bake: "Scatter the crumble over the fruit without pressing it down. Bake for about {time}, until golden and bubbling at the edges."
  rest: "Leave to settle for {time} and serve warm[ with {the side}]."
  tips: "Taste the fruit first: if it is very sharp, add an extra spoonful of {sugar}."
es:
  title: "Crumble de {fruit}"
  toss: "En una fuente de horno de {pan 20x26}, mezcla {el fruit} con [{?sour}la mitad//una cuarta parte] {del sugar}.[ Aromatiza con {el spice}.]"
  rub: "En un bol, mezcla con los dedos {el butter+flour+salt} hasta formar migas gruesas. Añade el resto {del sugar}[ y, después, {el crunch}]."
  bake: "Reparte las migas sobre la fruta, sin apretarlas. Hornea {time}, hasta que la superficie esté dorada y la fruta burbujee por los bordes."
  rest: "Deja reposar el crumble {time} y sírvelo tibio[, con {el side}]."
  tips: "Prueba antes la fruta: si es muy ácida, ponle otra cucharada de {sugar}."
pt:
  title: "Crumble de {fruit.sg}"
  toss: "Em um refratário de {pan 20x26}, misture {o fruit} com [{o spice} e ][{?sour}metade//um quarto] {do sugar}."
  rub: "Com a ponta dos dedos, trabalhe {o butter} com {o flour+salt} até obter uma mistura esfarelada. Junte o restante {do sugar}[ e, por fim, {o crunch}]."
  bake: "Espalhe essa mistura sobre a fruta, sem apertar. Asse por cerca de {time}, até a cobertura dourar e a fruta borbulhar nas bordas."
  rest: "Espere {time} e sirva o crumble morno[, com {o side}]."
  tips: "Prove a fruta antes: se estiver muito ácida, junte mais uma colher de {sugar}."
pt-PT:
  rub: "Com a ponta dos dedos, trabalhe {o butter} com {o flour+salt} até obter uma mistura areada e com grumos. Junte o restante {do sugar}[ e, por fim, {o crunch}]."
  bake: "Espalhe essa mistura sobre a fruta, sem calcar. Leve ao forno por cerca de {time}, até a cobertura dourar e a fruta borbulhar nas bordas."
fr:
  title: "Crumble {au fruit}"
  toss: "Dans un plat de {pan 20x26}, mélangez {le fruit} avec [{?sour}la moitié//un quart] {du sugar}.[ Ajoutez {le spice}.]"
  rub: "Du bout des doigts, travaillez {le butter} avec {le flour+salt} jusqu'à obtenir de grosses miettes. Incorporez le reste {du sugar}[, puis {le crunch}]."
  bake: "Répartissez cette pâte sur les fruits, sans tasser. Faites cuire environ {time} au four, jusqu'à ce que le dessus soit doré et que le jus bouillonne sur les bords."
  rest: "Laissez reposer le crumble {time} et servez-le tiède[, avec {le side}]."
  tips: "Goûtez les fruits : s'ils sont très acides, ajoutez une cuillerée {de sugar}."
de:
  title: "{fruit~crumble}"
  toss: "{Den fruit} in einer Auflaufform ({pan 20x26}) mit [{?sour}der Hälfte//einem Viertel] {vom sugar}[ und {dem spice}] mischen."
  rub: "{Den butter} mit {dem flour+salt} zwischen den Fingern zu groben Streuseln verreiben. Den Rest {vom sugar}[ und {den crunch}] untermischen."
  bake: "Die Streusel locker auf dem Obst verteilen. Den Crumble etwa {time} backen, bis er goldbraun ist und der Fruchtsaft am Rand Blasen wirft."
  rest: "Den Crumble {time} ruhen lassen und noch warm[ mit {dem side}] servieren."
  tips: "Das Obst vorher probieren: Ist es sehr sauer, einen Löffel mehr {sugar} zugeben."
it:
  title: "Crumble di {fruit}"
  toss: "In una pirofila di {pan 20x26} mescolate {il fruit} con [{?sour}metà//un quarto] {del sugar}.[ Profumate con {il spice}.]"
  rub: "Mettete in una ciotola {il butter+flour+salt} e lavorateli con la punta delle dita fino a ottenere grosse briciole. Unite il resto {del sugar}[, poi {il crunch}]."
  bake: "Distribuite le briciole sulla frutta, senza premere. Infornate per circa {time}, finché la superficie sarà dorata e il succo sobbollirà lungo i bordi."
  rest: "Lasciate riposare il crumble per {time} e servitelo tiepido[ con {il side}]."
  tips: "Assaggiate prima la frutta: se è molto aspra, aggiungete un cucchiaio di {sugar}."
fr-CA:
  title: "Croustade {au fruit}"
