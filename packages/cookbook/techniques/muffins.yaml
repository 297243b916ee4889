family: muffin
serves: 12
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
  ]
items:
  egg: 2
  sugar: or brown-sugar 140 g
  fat: oil 100 ml, minor
  salt: 1 pinch
slots:
  flour:
    pick: 1
    role: core
    from:
      flour: or spelt-flour or wholemeal-flour or gluten-free-flour 260 g
      self-raising-flour: 260 g
  liquid: { pick: 1, from: { milk: or buttermilk or kefir or cream 150 ml, yogurt: or sour-cream 150 g } }
  # Self-raising flour needs only a little help.
  lift: { pick: 1, role: minor, from: { full-lift: baking-powder 2.5 tsp, small-lift: baking-powder 0.5 tsp } }
  fruit: { pick: 0-1, use: [baking-fruit], from: { blueberry: "180 g, as pieces" } }
  flavour: { pick: 0-1, use: [baking-flavours] }
  nut: { pick: 0-1, use: [baking-nuts] }
  spice: { pick: 0-2, usually: 1, seasoning: true, use: [baking-spices] }
steps:
  {
    heat-oven: 190C,
    beat: 2,
    wet: 1,
    dry: 2,
    fold: "1, if pieces chips nut",
    bake: 20-25,
    cool-in-tin: 5,
  }
en:
  title: "[{?chips}{!fruit}Chocolate chip muffins//{fruit+flavour.sg} muffins//{nut.sg} muffins//{spicy} muffins//{?vanillic}vanilla muffins//Plain muffins]"
  beat: "Whisk {the egg} with {the sugar} for {time}, until pale and foamy."
  wet: "Stir in {the fat+liquid+pulp+spice}[, then add the zest of {the citrus}]."
  dry: "Mix {the flour+lift+powder+salt} in another bowl, then stir into the wet ingredients just until no dry patches remain."
  fold: "Fold in {the pieces+chips+nut}."
  bake: "Line a muffin tin with paper cases and fill each three-quarters full. Bake for {time}, until they are well risen and a skewer comes out clean."
  tips: "A few lumps do no harm: too much stirring makes muffins tough."
  serve: "While still warm, or cold in a packed lunch."
es:
  title: "Muffins [{?chips}{!fruit}con trocitos de chocolate//de {fruit+flavour}//de {nut}//de {spicy}//{?vanillic}de vainilla//caseros]"
  beat: "En un bol, bate {el egg} con {el sugar} durante {time}, hasta que la mezcla esté pálida y espumosa."
  wet: "Añade {el fat+liquid+pulp+spice}[, junto con la ralladura {del citrus}]. Bate hasta que todo quede bien integrado."
  dry: "En otro bol, mezcla {el flour+lift+powder+salt}. Agrega estos ingredientes secos a la preparación anterior y remueve lo justo para integrarlos."
  fold: "Incorpora {el pieces+chips+nut} con una espátula."
  bake: "Pon cápsulas de papel en un molde para muffins y llénalas de masa hasta tres cuartos de su altura. Hornea {time}, hasta que los muffins suban y, al pincharlos con un palillo, este salga limpio."
  tips: "No importa que quede algún grumo en la masa: si la bates demasiado, los muffins saldrán duros."
  serve: "Tibios, para el desayuno o la merienda."
es-MX:
  bake: "Pon capacillos en un molde para muffins y llénalos de masa hasta tres cuartos de su altura. Hornea {time}, hasta que los muffins suban y, al picarlos con un palillo, este salga limpio."
es-AR:
  bake: "Pon pirotines en un molde para muffins y llénalos de masa hasta tres cuartos de su altura. Hornea {time}, hasta que los muffins suban y, al pincharlos con un palillo, este salga limpio."
pt:
  title: "Muffins [{?chips}{!fruit}com gotas de chocolate//de {fruit+flavour.sg}//de {nut}//de {spicy}//{?vanillic}de baunilha//simples]"
  beat: "Bata {o egg} com {o sugar} por {time}, até a mistura ficar clara e fofa."
  wet: "Junte {o fat+liquid+pulp+spice} e misture bem.[ Adicione as raspas {do citrus}.]"
  dry: "À parte, misture {o flour+lift+powder+salt}. Junte aos ingredientes líquidos e mexa só até a massa ficar ligada, sem partes secas."
  fold: "Incorpore {o pieces+chips+nut} com uma espátula."
  bake: "Forre uma forma de muffins com forminhas de papel e encha-as com a massa até três quartos da altura. Asse por {time}, até os muffins crescerem e um palito espetado no centro sair limpo."
  tips: "Não faz mal se ficarem alguns grumos: mexer demais deixa a massa pesada."
  serve: "Mornos, na hora do lanche."
pt-PT:
  dry: "À parte, misture {o flour+lift+powder+salt}. Junte aos ingredientes líquidos e envolva só até a massa ficar ligada, sem partes secas."
  title: "Muffins [{?chips}{!fruit}com pepitas de chocolate//de {fruit+flavour.sg}//de {nut}//de {spicy}//{?vanillic}de baunilha//simples]"
  wet: "Junte {o fat+liquid+pulp+spice} e misture bem.[ Adicione a raspa {do citrus}.]"
  tips: "Não faz mal se ficarem alguns grumos: mexer demasiado deixa a massa pesada."
  serve: "Mornos, ao lanche."
fr:
  title: "Muffins [{au citrus.sg} et {au fruit}//{au citrus.sg}//{?chips}{!fruit}aux pépites de chocolat//{au fruit+flavour}//{au nut}//{au spicy}//{?vanillic}à la vanille//nature]"
  beat: "Fouettez {le egg} avec {le sugar} pendant {time}, jusqu'à ce que le mélange soit mousseux."
  wet: "Incorporez {le fat+liquid+pulp+spice}[, puis le zeste {du citrus}]."
  dry: "Mélangez à part {le flour+lift+powder+salt}, puis ajoutez ce mélange à la préparation, sans trop travailler la pâte."
  fold: "Incorporez délicatement {le pieces+chips+nut} à l'aide d'une spatule."
  bake: "Garnissez un moule à muffins de caissettes en papier et remplissez-les de pâte aux trois quarts. Faites cuire {time} au four, jusqu'à ce que la lame d'un couteau plantée au centre d'un muffin ressorte sèche."
  tips: "Ce n'est pas grave s'il reste quelques grumeaux : une pâte trop travaillée donne des muffins compacts."
  serve: "Encore tièdes, au goûter."
de:
  title: "[{?chips}{!fruit}Muffins mit Schokostückchen//{fruit+flavour~muffins}//{nut~muffins}//{spicy~muffins}//{?vanillic}Vanillemuffins//Einfache Muffins]"
  beat: "{Den egg} mit {dem sugar} {time} hell und schaumig schlagen."
  wet: "{Den fat+liquid+pulp+spice}[ sowie die abgeriebene Schale {vom citrus}] unterrühren."
  dry: "{Den flour+lift+powder+salt} mischen, zugeben und nur so lange unterrühren, bis keine trockenen Stellen mehr zu sehen sind."
  fold: "{Den pieces+chips+nut} unterheben."
  bake: "Ein Muffinblech mit Papierförmchen auslegen und diese zu drei Vierteln mit dem Teig füllen. Die Muffins {time} backen, bis an einem hineingesteckten Holzstäbchen kein Teig mehr haftet."
  tips: "Ein paar Klümpchen im Teig schaden nicht. Wird er zu lange gerührt, werden die Muffins zäh."
  serve: "Die Muffins schmecken lauwarm am besten. Sie lassen sich auch gut einzeln als Pausensnack einfrieren."
it:
  title: "Muffin [{al citrus.sg} e {al fruit}//{al citrus.sg}//{?chips}{!fruit}con gocce di cioccolato//{al fruit+flavour}//{al nut}//{al spicy}//{?vanillic}alla vaniglia//semplici]"
  beat: "Montate {il egg} con {il sugar} per {time}, finché il composto è chiaro e spumoso."
  wet: "Aggiungete {il fat+liquid+pulp+spice}, continuando a mescolare.[ Profumate con la scorza {del citrus}.]"
  dry: "A parte mescolate {il flour+lift+powder+salt}, poi incorporateli al composto senza lavorarlo troppo."
  fold: "Unite {il pieces+chips+nut}, amalgamando delicatamente con una spatola."
  bake: "Sistemate i pirottini in uno stampo da muffin e riempiteli per tre quarti con l'impasto. Infornate per {time}, finché i muffin saranno gonfi e uno stecchino infilato al centro uscirà asciutto."
  tips: "Qualche grumo non è un problema: se mescolate troppo l'impasto, i muffin diventano gommosi."
  serve: "Tiepidi, a colazione o a merenda."
