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
  warm: "Aqueça {o dairy+rich}[ com {o powder+spice}] em uma panela, mexendo, até soltar vapor, sem deixar ferver.[ Junte as raspas {do citrus} e deixe em infusão por alguns instantes.]"
  whisk: "Bata {o egg} com {o sweet} sem fazer espuma. Junte aos poucos a mistura quente, mexendo sempre, coe e distribua em forminhas."
  bake: "Coloque-as em uma assadeira com água quente até meia altura. Asse por {time}, até firmarem e o centro tremer só de leve."
  cool: "Retire da água e deixe esfriar por {time}. Sirva mornos ou bem gelados[, com {o fruit} por cima]."
  tips: "A água não deve ferver, ou o pudim fica cheio de furinhos."
fr:
  title: "Petits pots de crème [{au flavour+tropical.sg}//{au spicy}//{?vanillic}à la vanille//aux œufs]"
  aka: [crème aux œufs, œufs au lait]
  warm: "Faites chauffer {le dairy+rich}[ avec {le powder+spice}] dans une casserole en fouettant, sans laisser bouillir.[ Ajoutez le zeste {du citrus} et laissez infuser un instant.]"
  whisk: "Battez {le egg} avec {le sweet} sans faire mousser. Versez le mélange chaud en filet sans cesser de fouetter, filtrez et répartissez dans des ramequins."
  bake: "Placez-les dans un plat rempli d'eau chaude à mi-hauteur. Enfournez {time}, jusqu'à ce que la crème soit prise et tremble à peine au centre."
  cool: "Sortez-les de l'eau et laissez tiédir {time}. Servez tiède ou bien frais[, avec {le fruit}]."
  tips: "L'eau ne doit jamais bouillir, sinon la crème sera pleine de trous."
de:
  title: "[{flavour+tropical~creme}//{spicy~creme}//{?vanillic}Vanillecreme//Eiercreme] aus dem Ofen[ mit {fruit}]"
  aka: [Eiercreme, Flan]
  warm: "{Den dairy+rich}[ mit {dem powder+spice}] in einem Topf unter Rühren erhitzen, aber nicht kochen lassen.[ Die abgeriebene Schale {vom citrus} zugeben und kurz ziehen lassen.]"
  whisk: "{Den egg} mit {dem sweet} verrühren, ohne Schaum zu schlagen. Die heiße Mischung langsam einrühren und alles durch ein Sieb in ofenfeste Förmchen gießen."
  bake: "In eine Auflaufform stellen und bis zur halben Höhe heißes Wasser angießen. {time} backen, bis die Creme gestockt ist und nur in der Mitte leicht wackelt."
  cool: "Aus dem Wasserbad nehmen und {time} abkühlen lassen. Lauwarm oder gut gekühlt[ mit {dem fruit}] servieren."
  tips: "Das Wasser darf nicht kochen, sonst bekommt die Creme Löcher."
it:
  title: "Crema cotta[ {al flavour+tropical.sg}// {al spicy}//{?vanillic} alla vaniglia// in forno][ con {fruit}]"
  aka: [crema cotta, latte in piedi]
  warm: "Scaldate {il dairy+rich}[ con {il powder+spice}] in un pentolino, mescolando con la frusta, senza arrivare al bollore.[ Unite la scorza {del citrus} e lasciate brevemente in infusione.]"
  whisk: "Sbattete {il egg} con {il sweet} senza fare schiuma. Versate a filo il composto caldo, sempre mescolando, poi filtrate e dividete negli stampini."
  bake: "Sistemateli in una teglia con acqua calda fino a metà altezza. Cuocete per {time}, finché la crema è rappresa e trema appena al centro."
  cool: "Toglieteli dall'acqua e lasciate intiepidire per {time}. Servite la crema tiepida o ben fredda[, con {il fruit}]."
  tips: "L'acqua non deve mai bollire, altrimenti la crema si riempie di buchi."
