family: cake
serves: 8
prep: 5
needs: [flour, fruit, flavour, nut, spice]
apart:
  [
    [fruit, instant-coffee],
    [fruit, matcha],
    [carrot, cocoa],
    [carrot, drinking-chocolate],
    [rhubarb, cocoa],
    [pineapple, cocoa],
    [mango, cocoa],
    [apple, cocoa],
    [peach, cocoa],
    [matcha, cinnamon],
    [lime, cinnamon],
    [vanilla, vanilla-sugar],
    [drinking-chocolate, rhubarb],
    [drinking-chocolate, pineapple],
    [drinking-chocolate, mango],
    [drinking-chocolate, apple],
    [drinking-chocolate, peach],
    [drinking-chocolate, apricot],
    [drinking-chocolate, apple-sauce],
    [cocoa, apricot],
    [poppy-seed, pineapple],
    [poppy-seed, mango],
    [poppy-seed, carrot],
    [poppy-seed, date],
    [poppy-seed, prune],
    [poppy-seed, fig],
    [poppy-seed, peanut],
    [matcha, spicy],
    [matcha, peanut],
    [carrot, chips],
    [peanut, citrus],
    [peanut, pieces],
    [lime, spicy],
    [lime, apple],
    [lime, pear],
    [lime, plum],
    [lime, prune],
    [lime, date],
    [mixed-spice, cardamom],
    [mixed-spice, strawberry],
    [dark-chocolate, rhubarb], [chocolate-chip, rhubarb],
    [dark-chocolate, pineapple], [chocolate-chip, pineapple],
    [dark-chocolate, peach], [chocolate-chip, peach],
    [self-raising-flour, full-lift],
    [cocoa, flavour],
  ]
items:
  sugar: or brown-sugar 170 g
  fat: oil 90 ml, minor
  liquid: water or milk or apple-juice or coconut-milk 240 ml, minor
  salt: 1 pinch
slots:
  flour:
    pick: 1
    role: core
    from:
      flour: or spelt-flour or wholemeal-flour 280 g
      self-raising-flour: 280 g
  # Self-raising flour needs only a little help.
  lift: { pick: 1, role: minor, from: { full-lift: baking-powder 3 tsp, small-lift: baking-powder 0.5 tsp } }
  fruit:
    {
      pick: 0-1,
      use: [baking-fruit],
      from: { apple: "2, peeled-diced, as pieces", banana: "1, very-ripe, mashed, as pulp" },
    }
  flavour: { pick: 0-1, use: [baking-flavours] }
  nut: { pick: 0-1, use: [baking-nuts] }
  spice: { pick: 0-2, usually: 1, seasoning: true, use: [baking-spices] }
steps:
  {
    heat-oven: 180C,
    whisk: 2,
    dry: 2,
    fold: "1, if pieces chips nut",
    bake: 40-45,
    cool-in-tin: 20,
  }
en:
  title: "Eggless [{?chips}{!fruit}chocolate chip //{fruit+flavour.sg} //{nut.sg} //{spicy} //{?vanillic}vanilla ]cake"
  aka: [eggless cake, egg-free cake, wacky cake]
  whisk: "Whisk {the sugar} with {the liquid+fat+pulp+spice}[, plus the zest of {the citrus},] until {the sugar} has mostly dissolved."
  dry: "Mix {the flour+lift+powder+salt} in another bowl, then stir into the wet ingredients just until no dry patches remain."
  fold: "Fold in {the pieces+chips+nut}."
  bake: "Scrape the batter into a lined {pan 22} round tin and bake for {time}, until a skewer pushed into the centre comes out clean."
  tips: "Get the batter into the oven as soon as it is mixed, and let the cake cool before slicing: it is fragile while warm."
  serve: "Dusted with {icing-sugar}, or with a spoonful of {jam}."
es:
  title: "Bizcocho [{?chips}{!fruit}con trocitos de chocolate //de {fruit+flavour} //de {nut} //de {spicy} //{?vanillic}de vainilla ]sin huevo"
  aka: [bizcocho sin huevo, torta sin huevo, pastel sin huevo]
  whisk: "En un bol, bate {el sugar} con {el liquid+fat+pulp+spice} hasta que {sugar=esté} casi {sugar=disuelto}.[ Añade la ralladura {del citrus}.]"
  dry: "En otro bol, mezcla {el flour+lift+powder+salt}. Agrega estos ingredientes secos a la preparación anterior y remueve lo justo para integrarlos."
  fold: "Incorpora {el pieces+chips+nut} con una espátula."
  bake: "Forra con papel de horno un molde redondo de {pan 22} y vierte en él la masa. Hornea {time}, hasta que, al pinchar el centro con un palillo, este salga limpio."
  tips: "Hornea la masa en cuanto esté mezclada. Deja que se enfríe del todo antes de cortar las porciones, porque en caliente se rompen con facilidad."
  serve: "Con {icing-sugar} por encima o una cucharada de {jam}."
es-MX:
  title: "Panqué [{?chips}{!fruit}con chispas de chocolate //de {fruit+flavour} //de {nut.sg} //de {spicy} //{?vanillic}de vainilla ]sin huevo"
pt:
  title: "Bolo [{?chips}{!fruit}com gotas de chocolate //de {fruit+flavour.sg} //de {nut} //de {spicy} //{?vanillic}de baunilha //simples ]sem ovos"
  aka: [bolo sem ovo, bolo sem ovos]
  whisk: "Em uma tigela, bata {o sugar} com {o liquid+fat+pulp+spice}, até {o sugar} estar quase {sugar=dissolvido}.[ Junte as raspas {do citrus}.]"
  dry: "À parte, misture {o flour+lift+powder+salt}. Junte aos ingredientes líquidos e mexa só até a massa ficar ligada, sem partes secas."
  fold: "Incorpore {o pieces+chips+nut} com uma espátula."
  bake: "Despeje a massa em uma forma redonda de {pan 22}, forrada com papel vegetal, e asse por {time}, até que um palito espetado no centro saia limpo."
  tips: "Leve a massa ao forno assim que estiver pronta e só corte o bolo depois de frio, porque ainda quente se desfaz com facilidade."
  serve: "Polvilhado com {icing-sugar} ou com uma colherada de {jam}."
pt-PT:
  title: "Bolo [{?chips}{!fruit}com pepitas de chocolate //de {fruit+flavour.sg} //de {nut} //de {spicy} //{?vanillic}de baunilha //simples ]sem ovos"
  whisk: "Em uma tigela, bata {o sugar} com {o liquid+fat+pulp+spice}, até {o sugar} estar quase {sugar=dissolvido}.[ Junte a raspa {do citrus}.]"
  dry: "À parte, misture {o flour+lift+powder+salt}. Junte aos ingredientes líquidos e envolva só até a massa ficar ligada, sem partes secas."
  bake: "Verta a massa em uma forma redonda de {pan 22}, forrada com papel vegetal, e asse por {time}, até que um palito espetado no centro saia limpo."
fr:
  title: "Gâteau sans œufs[ {au citrus.sg} et {au fruit}// {au citrus.sg}//{?chips}{!fruit} aux pépites de chocolat// {au fruit+flavour}// {au nut}// {au spicy}//{?vanillic} à la vanille]"
  aka: [gâteau sans œufs, gâteau sans œuf]
  whisk: "Dans un saladier, fouettez {le sugar} avec {le liquid+fat+pulp+spice}[, ainsi que le zeste {du citrus}], jusqu'à ce que {le sugar} {sugar=soit} {sugar|dissous|dissoute|dissous|dissoutes}."
  dry: "Mélangez à part {le flour+lift+powder+salt}, puis ajoutez ce mélange à la préparation, sans trop travailler la pâte."
  fold: "Incorporez délicatement {le pieces+chips+nut} à l'aide d'une spatule."
  bake: "Versez la pâte dans un moule rond de {pan 22} tapissé de papier cuisson. Faites cuire {time} au four, jusqu'à ce que la lame d'un couteau plantée au centre ressorte sèche."
  tips: "Enfournez dès que la pâte est prête. Laissez refroidir le gâteau avant de le couper, car il est fragile tant qu'il est chaud."
  serve: "Saupoudré {de icing-sugar} ou avec une cuillerée {de jam}."
de:
  title: "[{?chips}{!fruit}Rührkuchen ohne Ei mit Schokostückchen//[{fruit+flavour~kuchen}//{nut~kuchen}//{spicy~kuchen}//{?vanillic}Vanillekuchen//Rührkuchen] ohne Ei]"
  aka: [Kuchen ohne Ei, Kuchen ohne Eier]
  whisk: "{Den sugar} in einer Schüssel mit {dem liquid+fat+pulp+spice}[ sowie der abgeriebenen Schale {vom citrus}] verrühren, bis er sich fast aufgelöst hat."
  dry: "{Den flour+lift+powder+salt} mischen, zugeben und nur so lange unterrühren, bis keine trockenen Stellen mehr zu sehen sind."
  fold: "{Den pieces+chips+nut} unterheben."
  bake: "Den Teig in eine mit Backpapier ausgelegte Springform ({pan 22}) füllen und {time} backen, bis an einem hineingesteckten Holzstäbchen kein Teig mehr haftet."
  tips: "Den Teig gleich nach dem Anrühren backen. Den Kuchen erst anschneiden, wenn er ausgekühlt ist, denn warm bricht er leicht."
  serve: "Den Kuchen mit {icing-sugar} bestäuben oder mit einem Löffel {jam} servieren."
it:
  title: "Torta [{al citrus.sg} e {al fruit} //{al citrus.sg} //{?chips}{!fruit}con gocce di cioccolato //{al fruit+flavour} //{al nut} //{al spicy} //{?vanillic}alla vaniglia ]senza uova"
  aka: [torta senza uova, "torta all'acqua"]
  whisk: "In una ciotola mescolate con la frusta {il sugar+liquid+fat+pulp+spice}, finché {il sugar} si {sugar=sarà} quasi {sugar=sciolto}.[ Profumate con la scorza {del citrus}.]"
  dry: "A parte mescolate {il flour+lift+powder+salt}, poi incorporateli al composto senza lavorarlo troppo."
  fold: "Unite {il pieces+chips+nut}, amalgamando delicatamente con una spatola."
  bake: "Versate l'impasto in uno stampo da {pan 22} foderato di carta forno e infornate per {time}, finché uno stecchino infilato al centro uscirà asciutto."
  tips: "Infornate appena l'impasto è pronto e tagliate la torta solo quando è fredda: da calda tende a rompersi."
  serve: "Spolverata di {icing-sugar} o con un cucchiaio di {jam}."
variants:
  chocolate:
    items:
      powder: cocoa 35 g, core, as cocoa
    en:
      title: "Eggless chocolate cake[ with {fruit}]"
      aka: [eggless chocolate cake, egg-free chocolate cake]
    es:
      title: "Bizcocho de chocolate[ y {fruit}] sin huevo"
      aka: [bizcocho de chocolate sin huevo, torta de chocolate sin huevo, pastel de chocolate sin huevo]
    es-MX:
      title: "Panqué de chocolate[ y {fruit}] sin huevo"
    pt:
      title: "Bolo de chocolate[ e {fruit.sg}] sem ovos"
      aka: [bolo de chocolate sem ovos]
    fr:
      title: "Gâteau sans œufs au chocolat[ et {au fruit}]"
      aka: [gâteau au chocolat sans œufs]
    de:
      title: "Schokoladenkuchen ohne Ei[ mit {fruit}]"
      aka: [Schokoladenkuchen ohne Ei, Schokokuchen ohne Ei]
    it:
      title: "Torta al cioccolato[ e {al fruit}] senza uova"
      aka: [torta al cioccolato senza uova]
