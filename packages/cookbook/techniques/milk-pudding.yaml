family: pudding
serves: 4
prep: 2
needs: [flavour, tropical, rich, spice]
apart:
  [
    [citrus, cocoa],
    [instant-coffee, fruit],
    [matcha, cinnamon],
    [vanilla, vanilla-sugar],
    [tropical, desiccated-coconut],
    [matcha, spicy],
    [cocoa, mango],
    [cocoa, peach],
    [cocoa, apricot],
    [drinking-chocolate, mango],
    [drinking-chocolate, peach],
    [drinking-chocolate, apricot],
    [chocolate-spread, mango],
    [chocolate-spread, peach],
    [chocolate-spread, apricot],
    [chocolate-spread, passion-fruit],
    [coconut-milk, cream],
  ]
items:
  starch: cornstarch or potato-starch or custard-powder or flour 45 g
  sugar: or brown-sugar 70 g, minor
slots:
  liquid: { pick: 1, role: core, from: { milk: 600 ml, coconut-milk: "600 ml, as tropical" } }
  flavour:
    pick: 0-1
    from:
      cocoa: 30 g, as powder
      dark-chocolate: or milk-chocolate 80 g, chopped, as melts
      white-chocolate: 70 g, chopped, as melts
      instant-coffee: 1 tbsp, as powder
      drinking-chocolate: 40 g, as powder
      desiccated-coconut: 40 g, as powder
      dulce-de-leche: 100 g, as melts
      chocolate-spread: 80 g, as melts
      lemon: 1, zested, as citrus
      orange: 1, zested, as citrus
      matcha: 2 tsp, as powder
  spice: { pick: 0-2, usually: 1, seasoning: true, use: [dessert-spices] }
  yolk: { pick: 0-1, role: minor, from: { egg-yolk: 2 } }
  rich: { pick: 0-1, from: { cream: or cooking-cream 80 ml, butter: 20 g } }
  fruit: { pick: 0-1, use: [dessert-toppings] }
steps: { slake: 2, heat: 4, thicken: 2, pour: 1, chill: 2h, garnish: "1, if fruit" }
en:
  title: "[{flavour+tropical.sg}//{spicy}//{?vanillic}vanilla//Creamy] pudding[ with {fruit}]"
  slake: "Whisk {the starch+sugar+powder+yolk} with a little of {the liquid} until free of lumps."
  heat: "Bring the rest of {the liquid} just to a simmer in a saucepan[ with the zest of {the citrus}]."
  thicken: "Pour in the cold mixture, whisking all the time. Once it bubbles, whisk over a low heat for {time}, until thick and glossy."
  pour: "Take off the heat[, stir in {the melts+rich+spice}[{?melts} until smooth]] and pour into small bowls."
  garnish: "Top with {the fruit} just before serving."
  tips: "Press cling film onto the surface to stop a skin forming. It is also good eaten warm."
es:
  title: "Natillas[ de {flavour+tropical.sg}// de {spicy}//{?vanillic} de vainilla// caseras][ con {fruit}]"
  aka: [natillas, natilla, crema dulce, postre de maicena]
  slake: "En un bol, mezcla {el starch+sugar+powder+yolk} con un poco {del liquid} hasta que no queden grumos."
  heat: "Calienta el resto {del liquid} en una olla pequeña[ con la ralladura {del citrus}] hasta que empiece a hervir."
  thicken: "Vierte la mezcla del bol en la olla, sin dejar de batir. Cuando vuelva a hervir, cocina {time} a fuego suave, removiendo, hasta obtener una crema espesa y brillante."
  pour: "Retira la olla del fuego[ e incorpora {el melts+rich+spice}. Remueve bien] y reparte la preparación en vasitos."
  garnish: "Decora con {el fruit} justo antes de servir."
  tips: "Cubre la crema con film transparente, pegado a la superficie, para que no se forme costra. Tibia también está muy rica."
es-419:
  title: "Natilla[ de {flavour+tropical.sg}// de {spicy}//{?vanillic} de vainilla// casera][ con {fruit}]"
es-AR:
  title: "Postre cremoso[ de {flavour+tropical.sg}// de {spicy}//{?vanillic} de vainilla// de {liquid}][ con {fruit}]"
pt:
  title: "[{?melts}Sobremesa cremosa de {flavour}//Creme [{?tropical}{!flavour}de coco//de {flavour+tropical.sg}//de {spicy}//{?vanillic}de baunilha//doce]][ com {fruit}]"
  aka: [creme doce, creme de maisena]
  slake: "Em uma tigela, misture {o starch+sugar+powder+yolk} com um pouco {do liquid}, até não haver grumos."
  heat: "Em uma panela, aqueça o restante {do liquid}[ com as raspas {do citrus}] até começar a ferver."
  thicken: "Junte a mistura da tigela, mexendo sem parar. Quando borbulhar, abaixe o fogo e cozinhe por {time}, sempre mexendo, até o creme ficar espesso e brilhante."
  pour: "Retire do fogo[, acrescente {o melts+rich+spice}, mexa bem] e distribua o creme em taças."
  garnish: "Decore com {o fruit} na hora de servir."
  tips: "Cubra o creme com filme plástico, bem encostado à superfície, para não formar película. Também fica ótimo servido morno."
pt-PT:
  heat: "Num tacho, aqueça o restante {do liquid}[ com a raspa {do citrus}] até começar a ferver."
  thicken: "Junte a mistura da tigela, mexendo sem parar. Quando borbulhar, abaixe o fogo e cozinhe por {time}, sempre a mexer, até o creme ficar espesso e brilhante."
  pour: "Retire do fogo[, acrescente {o melts+rich+spice}, mexa bem] e distribua o creme por taças."
  tips: "Cubra o creme com filme plástico, bem encostada à superfície, para não ganhar crosta. Também fica ótimo servido morno."
fr:
  title: "Crème dessert[ {au flavour.sg} et {au fruit}// {au flavour+tropical.sg}[ et {au fruit}]//{?spicy} {au spicy+fruit}//{?vanillic} à la vanille[ et {au fruit}]// {au fruit}// maison]"
  aka: [crème dessert, crème]
  slake: "Dans un bol, délayez {le starch+sugar+powder+yolk} avec un petit verre {de liquid}, jusqu'à ce qu'il n'y ait plus de grumeaux."
  heat: "Dans une casserole, portez à frémissement le reste {du liquid}[ avec le zeste {du citrus}]."
  thicken: "Versez-y le contenu du bol en fouettant. Dès les premiers bouillons, baissez le feu et laissez épaissir {time} sans cesser de fouetter."
  pour: "Retirez la casserole du feu[, incorporez {le melts+rich+spice}], puis répartissez la préparation dans des ramequins."
  garnish: "Garnissez {de fruit} au moment de servir."
  tips: "Pour éviter qu'une peau ne se forme, posez du film alimentaire directement sur la surface. Ce dessert est aussi très bon tiède."
de:
  title: "[{flavour+tropical~pudding}//{spicy~pudding}//{?vanillic}Vanillepudding//Selbst gekochter Pudding][ mit {fruit}]"
  slake: "Ein kleines Glas {vom liquid} abnehmen und {den starch+sugar+powder+yolk} damit glatt rühren."
  heat: "Den Rest {vom liquid} in einem Topf[ mit der abgeriebenen Schale {vom citrus}] aufkochen."
  thicken: "Die angerührte Mischung mit dem Schneebesen einrühren. Den Pudding bei schwacher Hitze unter Rühren {time} köcheln lassen, bis er dick wird und glänzt."
  pour: "Den Topf vom Herd nehmen[ und {den melts+rich+spice} unterrühren]. Den Pudding in Schälchen füllen."
  garnish: "Kurz vor dem Servieren mit {dem fruit} garnieren."
  tips: "Damit sich keine Haut bildet, Frischhaltefolie direkt auf die Oberfläche legen. Der Pudding schmeckt auch warm."
it:
  title: "Budino[ {al flavour+tropical.sg}// {al spicy}//{?vanillic} alla vaniglia// cremoso][ con {fruit}]"
  slake: "In una ciotola stemperate {il starch+sugar+powder+yolk} con un bicchierino di {liquid}, mescolando finché non ci saranno più grumi."
  heat: "In un pentolino portate a leggero bollore il resto {del liquid}[ con la scorza {del citrus}]."
  thicken: "Versate nel pentolino il composto freddo, mescolando con la frusta. Quando riprende il bollore, cuocete a fuoco basso per {time}, finché la crema sarà densa e lucida."
  pour: "Togliete dal fuoco[, incorporate {il melts+rich+spice}, poi// e] distribuite il budino nelle coppette."
  garnish: "Al momento di servire, guarnite con {il fruit}."
  tips: "Coprite il budino con pellicola a contatto, così in superficie non si forma la pellicina. È buono anche tiepido."
