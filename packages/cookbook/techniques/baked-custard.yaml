family: custard
serves: 4
least: 2
prep: 2
needs: [sweet, flavour, spice, fruit]
apart:
  [
    [citrus, powder],
    [condensed-milk, cocoa],
    [instant-coffee, fruit],
    [powder, mango],
    [powder, peach],
    [powder, apricot],
    [dulce-de-leche, citrus],
    [cream, mascarpone],
    [coconut-milk, cream],
  ]
items:
  egg: 4, core
slots:
  sweet:
    pick: 1
    from: { sugar: or brown-sugar 80 g, honey: 4 tbsp, condensed-milk: 200 g, dulce-de-leche: 180 g }
  dairy:
    pick: 1-2
    role: core
    from: { milk: 500 ml, cream: or cooking-cream 450 ml, evaporated-milk: 450 ml, coconut-milk: "450 ml, as tropical" }
  rich: { pick: 0-1, from: { mascarpone: 100 g } }
  flavour:
    pick: 0-1
    from:
      dark-chocolate: or milk-chocolate 80 g, chopped-fine, as powder
      cocoa: 2 tbsp, sifted, as powder
      instant-coffee: 2 tsp, as powder
      lemon: 1, zested, as citrus
      orange: 1, zested, as citrus
  spice: { pick: 0-1, usually: 1, seasoning: true, use: [dessert-spices] }
  fruit: { pick: 0-1, use: [dessert-toppings] }
steps: { heat-oven: 160C, warm: "5, during", whisk: "3, during", bake: 35-40, cool: 20 }
en:
  title: "Baked [{flavour+tropical.sg} //{spicy} //{?vanillic}vanilla //egg ]custard[ with {fruit}]"
  aka: [baked custard, egg custard]
  warm: "Warm {the dairy+rich}[ with {the powder+spice}] in a saucepan, whisking, until smooth and steaming. Don't let it boil.[ Add the zest of {the citrus} and leave to infuse briefly.]"
  whisk: "Whisk {the egg} with {the sweet} until just combined but not frothy. Slowly pour in the hot mixture, whisking all the time, then strain into ramekins."
  bake: "Stand the ramekins in a roasting tin and pour in enough hot water to come halfway up their sides. Bake for {time}, until set with a slight wobble in the centre."
  cool: "Lift out of the water and leave to cool for {time}. Serve warm or well chilled[, topped with {the fruit}]."
  tips: "The water should never bubble, or the custard will be full of holes."
es:
  title: "Flan [de {flavour+tropical.sg}//de {spicy}//{?vanillic}de vainilla//de huevo] en vasitos[ con {fruit}]"
  aka: [flan, flan al horno]
  warm: "Calienta {el dairy+rich}[ con {el powder+spice}] en una olla pequeña, removiendo, hasta que la mezcla empiece a humear, sin que llegue a hervir.[ Añade la ralladura {del citrus} y déjala infusionar un momento.]"
  whisk: "Bate {el egg} con {el sweet}, procurando no hacer espuma. Vierte encima la mezcla caliente poco a poco, sin dejar de batir. Cuela la preparación y repártela en moldes individuales."
  bake: "Coloca los moldes en una fuente de horno y vierte en ella agua caliente hasta cubrirlos por la mitad. Hornea {time}, hasta que los flanes estén cuajados y solo tiemblen un poco en el centro."
  cool: "Saca los flanes del agua y déjalos templar {time}. Sírvelos tibios o bien fríos[, con {el fruit} por encima]."
  tips: "Procura que el agua de la fuente no hierva; de lo contrario, los flanes saldrán llenos de agujeros."
pt:
  title: "Pudinzinhos [de {flavour+tropical.sg}//de {spicy}//{?vanillic}de baunilha//de ovos][ com {fruit}]"
  aka: [pudim de forno, pudinzinho]
  warm: "Em uma panela, aqueça {o dairy+rich}[ com {o powder+spice}], mexendo, até começar a sair vapor, sem deixar ferver.[ Junte as raspas {do citrus} e deixe em infusão por alguns instantes.]"
  whisk: "Bata {o egg} com {o sweet}, sem fazer espuma. Acrescente aos poucos a mistura quente, mexendo sempre. Coe e distribua em forminhas."
  bake: "Coloque as forminhas em uma assadeira e junte água quente até metade da altura delas. Asse em banho-maria por {time}, até os pudins ficarem firmes, mas ainda um pouco moles no centro."
  cool: "Retire os pudins do banho-maria e deixe-os esfriar por {time}. Sirva-os mornos ou bem gelados[, com {o fruit} por cima]."
  tips: "A água do banho-maria não deve ferver, senão os pudins ficam cheios de furinhos."
pt-PT:
  warm: "Num tacho, aqueça {o dairy+rich}[ com {o powder+spice}], mexendo, até a mistura começar a fumegar, sem deixar ferver.[ Junte a raspa {do citrus} e deixe em infusão por alguns instantes.]"
  bake: "Coloque as forminhas em uma assadeira e junte água quente até metade da altura delas. Leve ao forno, em banho-maria, por {time}, até os pudins ficarem firmes, mas ainda um pouco trémulos no centro."
  cool: "Retire os pudins do banho-maria e deixe-os esfriar por {time}. Sirva-os mornos ou bem frescos[, com {o fruit} por cima]."
  tips: "A água do banho-maria não deve ferver, senão os pudins ficam cheios de buraquinhos."
fr:
  title: "Petits pots de crème [{au flavour+tropical.sg}//{au spicy}//{?vanillic}à la vanille//aux œufs]"
  aka: [crème aux œufs, œufs au lait]
  warm: "Dans une casserole, faites chauffer {le dairy+rich}[ avec {le powder+spice}] en fouettant, sans laisser bouillir.[ Ajoutez le zeste {du citrus} et laissez infuser quelques instants.]"
  whisk: "Battez {le egg} avec {le sweet} sans faire mousser. Versez le liquide chaud en filet par-dessus, sans cesser de fouetter. Filtrez la préparation et répartissez-la dans des ramequins."
  bake: "Placez les ramequins dans un plat et versez-y de l'eau chaude jusqu'à mi-hauteur. Faites cuire {time} au four, jusqu'à ce que la crème soit prise, mais encore légèrement tremblotante au centre."
  cool: "Sortez les ramequins du bain-marie et laissez-les reposer {time}. Servez les petits pots tièdes ou bien frais[, avec {le fruit}]."
  tips: "L'eau du bain-marie ne doit jamais bouillir, sinon la crème ne sera pas lisse."
de:
  title: "[{flavour+tropical~creme}//{spicy~creme}//{?vanillic}Vanillecreme//Eiercreme] aus dem Ofen[ mit {fruit}]"
  aka: [Eiercreme, Flan]
  warm: "{Den dairy+rich}[ mit {dem powder+spice}] in einem Topf unter Rühren erhitzen, aber nicht kochen lassen.[ Die abgeriebene Schale {vom citrus} zugeben und kurz ziehen lassen.]"
  whisk: "{Den egg} mit {dem sweet} verrühren, aber nicht schaumig schlagen. Die heiße Flüssigkeit unter Rühren langsam dazugießen. Die Masse durch ein Sieb in ofenfeste Förmchen füllen."
  bake: "Die Förmchen in eine Auflaufform stellen und so viel heißes Wasser angießen, dass sie zur Hälfte darin stehen. Die Creme im Ofen {time} garen, bis sie gestockt ist und nur noch in der Mitte leicht wackelt."
  cool: "Die Förmchen aus dem Wasserbad nehmen und {time} abkühlen lassen. Die Creme lauwarm oder gut gekühlt[ mit {dem fruit}] servieren."
  tips: "Das Wasserbad darf nicht kochen, sonst wird die Creme löchrig."
it:
  title: "Crema cotta[ {al flavour+tropical.sg}// {al spicy}//{?vanillic} alla vaniglia// in forno][ con {fruit}]"
  aka: [crema cotta, latte in piedi]
  warm: "In un pentolino scaldate {il dairy+rich}[ con {il powder+spice}], mescolando con la frusta, senza arrivare al bollore.[ Unite la scorza {del citrus} e lasciatela brevemente in infusione.]"
  whisk: "Sbattete {il egg} con {il sweet} senza formare schiuma. Versate a filo il liquido caldo, sempre mescolando, poi filtrate il composto e distribuitelo negli stampini."
  bake: "Sistemate gli stampini in una teglia e versatevi attorno acqua calda fino a metà della loro altezza. Infornate per {time}, finché la crema si sarà rappresa e tremerà appena al centro."
  cool: "Togliete gli stampini dall'acqua e lasciateli intiepidire per {time}. Servite la crema tiepida o ben fredda[, guarnita con {il fruit}]."
  tips: "L'acqua del bagnomaria non deve mai bollire, altrimenti nella crema si formano tanti forellini."
