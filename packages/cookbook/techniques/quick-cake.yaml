family: cake
classic: true
serves: 8
prep: 5
needs: [flour, fruit, flavour, nut, cultured, spice]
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
  egg: 3
  sugar: or brown-sugar 180 g
  salt: 1 pinch
slots:
  flour:
    pick: 1
    role: core
    from:
      flour: or spelt-flour or wholemeal-flour or gluten-free-flour 250 g
      self-raising-flour: 250 g
  # Self-raising flour needs only a little help.
  lift: { pick: 1, role: minor, from: { full-lift: baking-powder 2.5 tsp, small-lift: baking-powder 0.5 tsp } }
  fat:
    {
      pick: 1,
      role: minor,
      from: { oil: 120 ml, butter: "140 g, melted", coconut-oil: "120 g, melted" },
    }
  fruit: { pick: 0-1, use: [baking-fruit], from: { apple: "2, peeled-diced, as pieces" } }
  liquid:
    pick: 0-1
    usually: 1
    role: minor
    from: { milk: 100 ml, yogurt: "125 g, as cultured", buttermilk: "or kefir 125 ml, as cultured", sour-cream: 125 g, cream: or cooking-cream 125 ml, ricotta: "or quark 150 g, as cultured", fruit-yogurt: 125 g, coconut-milk: 120 ml }
  flavour: { pick: 0-1, use: [baking-flavours] }
  nut: { pick: 0-1, use: [baking-nuts] }
  spice: { pick: 0-2, usually: 1, seasoning: true, use: [baking-spices] }
steps:
  {
    heat-oven: 180C,
    beat: 4,
    wet: 2,
    dry: 2,
    fold: "1, if pieces chips nut",
    bake: 40-50,
    cool-in-tin: 10,
  }
en:
  title: "[{?chips}{!fruit}Chocolate chip cake//{fruit+flavour.sg} cake//{nut.sg} cake//{cultured} cake//{spicy} cake//{?vanillic}vanilla cake//Plain cake]"
  aka: [cake]
  beat: "Whisk {the egg} with {the sugar} for {time}, until pale and foamy."
  wet: "Stir in {the fat+liquid+pulp+spice}[, then add the zest of {the citrus}]."
  dry: "Mix {the flour+lift+powder+salt} in another bowl, then stir into the wet ingredients just until no dry patches remain.[{!liquid}{!pulp} If the batter is too stiff to drop off a spoon, loosen it with a splash of water.]"
  fold: "Fold in {the pieces+chips+nut}."
  bake: "Scrape the batter into a lined {pan 22} round tin and bake for {time}, until a skewer pushed into the centre comes out clean."
  tips: "Keep the oven door shut for the first half hour. If the top browns too fast, cover it loosely with foil."
  serve: "With a dusting of {icing-sugar} and a cup of {coffee}."
es:
  title: "Bizcocho [{?chips}{!fruit}con trocitos de chocolate//de {fruit+flavour}//de {nut}//de {cultured}//de {spicy}//{?vanillic}de vainilla//casero]"
  aka: [bizcocho, torta, pastel, queque]
  beat: "En un bol, bate {el egg} con {el sugar} durante {time}, hasta que la mezcla esté pálida y espumosa."
  wet: "Añade {el fat+liquid+pulp+spice}[, junto con la ralladura {del citrus}]. Bate hasta que todo quede bien integrado."
  dry: "En otro bol, mezcla {el flour+lift+powder+salt}. Agrega estos ingredientes secos a la preparación anterior y remueve lo justo para integrarlos.[{!liquid}{!pulp} Si la masa queda tan espesa que no cae de la cuchara, aligérala con un chorrito de agua.]"
  fold: "Incorpora {el pieces+chips+nut} con una espátula."
  bake: "Forra con papel de horno un molde redondo de {pan 22} y vierte en él la masa. Hornea {time}, hasta que, al pinchar el centro con un palillo, este salga limpio."
  tips: "No abras el horno durante la primera media hora. Si después la superficie se dora demasiado rápido, cúbrela con papel de aluminio."
  serve: "Con un poco de {icing-sugar} por encima y una taza de {coffee}."
es-MX:
  title: "Panqué [{?chips}{!fruit}con chispas de chocolate//de {fruit+flavour}//de {nut.sg}//de {cultured}//de {spicy}//{?vanillic}de vainilla//casero]"
es-AR:
  title: "Torta [{?chips}{!fruit}con chispas de chocolate//de {fruit+flavour}//de {nut}//de {cultured}//de {spicy}//{?vanillic}de vainilla//casera]"
pt:
  title: "Bolo [{?chips}{!fruit}com gotas de chocolate//de {fruit+flavour.sg}//de {nut}//de {cultured}//de {spicy}//{?vanillic}de baunilha//simples]"
  aka: [bolo]
  beat: "Bata {o egg} com {o sugar} por {time}, até a mistura ficar clara e fofa."
  wet: "Junte {o fat+liquid+pulp+spice} e misture bem.[ Adicione as raspas {do citrus}.]"
  dry: "À parte, misture {o flour+lift+powder+salt}. Acrescente à massa e mexa só até não restarem partes secas.[{!liquid}{!pulp} Se a massa ficar tão espessa que não caia da colher, junte um pouco de água.]"
  fold: "Incorpore {o pieces+chips+nut} com uma espátula."
  bake: "Despeje a massa em uma forma redonda de {pan 22}, forrada com papel vegetal, e asse por {time}, até que um palito espetado no centro saia limpo."
  tips: "Não abra o forno na primeira meia hora. Se o bolo dourar rápido demais, cubra-o com papel-alumínio."
  serve: "Polvilhado com {icing-sugar}, para acompanhar o {coffee}."
pt-PT:
  dry: "À parte, misture {o flour+lift+powder+salt}. Acrescente à massa e envolva só até não restarem partes secas.[{!liquid}{!pulp} Se a massa ficar tão espessa que não caia da colher, junte um pouco de água.]"
  bake: "Verta a massa em uma forma redonda de {pan 22}, forrada com papel vegetal, e asse por {time}, até que um palito espetado no centro saia limpo."
  title: "Bolo [{?chips}{!fruit}com pepitas de chocolate//de {fruit+flavour.sg}//de {nut}//de {cultured}//de {spicy}//{?vanillic}de baunilha//simples]"
  wet: "Junte {o fat+liquid+pulp+spice} e misture bem.[ Adicione a raspa {do citrus}.]"
  tips: "Não abra o forno na primeira meia hora. Se o bolo dourar demasiado depressa, cubra-o com papel-alumínio."
fr:
  title: "Gâteau [{au citrus.sg} et {au fruit}//{au citrus.sg}//{?chips}{!fruit}aux pépites de chocolat//{au fruit+flavour}//{au nut}//{au cultured}//{au spicy}//{?vanillic}à la vanille//nature]"
  aka: [gâteau]
  beat: "Fouettez {le egg} avec {le sugar} pendant {time}, jusqu'à ce que le mélange blanchisse."
  wet: "Incorporez {le fat+liquid+pulp+spice}[, puis le zeste {du citrus}]."
  dry: "Mélangez à part {le flour+lift+powder+salt}, puis ajoutez ce mélange à la préparation, sans trop travailler la pâte.[{!liquid}{!pulp} Si elle est trop épaisse pour tomber de la cuillère, détendez-la avec un peu d'eau.]"
  fold: "Incorporez délicatement {le pieces+chips+nut} à l'aide d'une spatule."
  bake: "Versez la pâte dans un moule rond de {pan 22} tapissé de papier cuisson. Faites cuire {time} au four, jusqu'à ce que la lame d'un couteau plantée au centre ressorte sèche."
  tips: "N'ouvrez pas le four pendant la première demi-heure. Si le dessus dore trop vite, couvrez-le de papier d'aluminium."
  serve: "Saupoudré {de icing-sugar}, au goûter."
de:
  title: "[{?chips}{!fruit}Rührkuchen mit Schokostückchen//{fruit+flavour~kuchen}//{nut~kuchen}//{cultured~kuchen}//{spicy~kuchen}//{?vanillic}Vanillekuchen//Einfacher Rührkuchen]"
  aka: [Kuchen, Rührkuchen]
  beat: "{Den egg} mit {dem sugar} {time} hell und schaumig schlagen."
  wet: "{Den fat+liquid+pulp+spice}[ sowie die abgeriebene Schale {vom citrus}] unterrühren."
  dry: "{Den flour+lift+powder+salt} mischen, zugeben und nur so lange unterrühren, bis keine trockenen Stellen mehr zu sehen sind.[{!liquid}{!pulp} Ist der Teig so fest, dass er nicht vom Löffel fällt, einen Schuss Wasser einrühren.]"
  fold: "{Den pieces+chips+nut} unterheben."
  bake: "Den Teig in eine mit Backpapier ausgelegte Springform ({pan 22}) füllen und {time} backen, bis an einem hineingesteckten Holzstäbchen kein Teig mehr haftet."
  tips: "Die Ofentür in der ersten halben Stunde geschlossen lassen. Falls der Kuchen zu schnell bräunt, die Form locker mit Alufolie abdecken."
  serve: "Den Kuchen mit {icing-sugar} bestäuben und zum {coffee} servieren."
it:
  title: "Torta soffice[ {al citrus.sg} e {al fruit}// {al citrus.sg}//{?chips}{!fruit} con gocce di cioccolato// {al fruit+flavour}// {al nut}// {al cultured}// {al spicy}//{?vanillic} alla vaniglia]"
  aka: [torta]
  beat: "Montate {il egg} con {il sugar} per {time}, finché il composto è chiaro e spumoso."
  wet: "Aggiungete {il fat+liquid+pulp+spice}, continuando a mescolare.[ Profumate con la scorza {del citrus}.]"
  dry: "A parte mescolate {il flour+lift+powder+salt}, poi incorporateli al composto senza lavorarlo troppo.[{!liquid}{!pulp} Se l'impasto è così sodo da non cadere dal cucchiaio, ammorbiditelo con un goccio d'acqua.]"
  fold: "Unite {il pieces+chips+nut}, amalgamando delicatamente con una spatola."
  bake: "Versate l'impasto in uno stampo da {pan 22} foderato di carta forno e infornate per {time}, finché uno stecchino infilato al centro uscirà asciutto."
  tips: "Non aprite il forno nella prima mezz'ora. Se la superficie scurisce in fretta, copritela con un foglio di alluminio."
  serve: "Spolverata di {icing-sugar}, a colazione o a merenda."
