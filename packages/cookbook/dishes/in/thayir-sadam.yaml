home: [IN]
family: rice
serves: 4
prep: 5
aka: [thayir sadam, curd rice, dahi chawal, mosaranna]
items:
  rice: cooked-rice 600 g, core
  yogurt: 450 g, core
  milk: 120 ml
  seed: mustard-seed 1 tsp, minor
  hot: green-chilli 1, optional, chopped-fine
  ginger: 10 g, optional, grated
  leaf: curry-leaf 10, optional
  oil: 1 tbsp
  salt: 1 tsp
steps: { mash: 4, temper: 2 }
en:
  title: Curd rice
  mash: "Lightly mash {the rice} with {the milk}, then stir in {the yogurt+salt} until loose and smooth."
  temper: "Heat {the oil} in a small pan and fry {the seed} until they pop.[ Add {the hot+ginger+leaf} and fry for a few seconds.] Stir it all into the bowl and serve cool."
  tips: "If you cook the rice specially, make it very soft, cool it quickly and keep it in the fridge until needed."
es:
  title: "Thayir sadam (arroz con {yogurt})"
  mash: "Aplasta un poco {el rice} con {el milk} y {rice=mézclalo} con {el yogurt+salt} hasta que quede cremoso."
  temper: "Calienta {el seed} en {el oil} hasta que empiecen a saltar[ y fríe un instante {el hot+ginger+leaf}]. Incorpora el sofrito {al rice} y sírvelo frío."
  tips: "Cuece {el rice} hasta que esté muy blando, enfríalo cuanto antes y guárdalo en la nevera."
pt:
  title: Thayir sadam (arroz com iogurte)
  mash: "Em uma tigela, amasse de leve {o rice} com {o milk}. Junte {o yogurt+salt} e misture até ficar cremoso."
  temper: "Aqueça {o seed} {no oil} até {seed=estalar/estalarem}.[ Junte {o hot+ginger+leaf} e frite rapidamente.] Despeje sobre {o rice}, misture e sirva frio."
  tips: "Cozinhe os grãos até ficarem bem macios, deixe-os esfriar depressa e guarde-os na geladeira."
pt-PT:
  mash: "Numa tigela, esmague ligeiramente {o rice} com {o milk}. Junte {o yogurt+salt} e misture até ficar cremoso."
  tips: "Coza o arroz até ficar bem macio, deixe-o arrefecer depressa e guarde-o no frigorífico."
fr:
  title: "Thayir sadam (riz {au yogurt})"
  mash: "Écrasez légèrement {le rice} avec {le milk}, puis incorporez {le yogurt+salt}."
  temper: "Faites éclater {le seed} dans {le oil}[, puis faites-y revenir un instant {le hot+ginger+leaf}]. Versez le tout sur {le rice}, mélangez et servez frais."
  tips: "Pour cette recette, faites cuire {le rice} jusqu'à ce que les grains soient très tendres, puis {rice=refroidissez-le} rapidement et {rice=gardez-le} au frais."
de:
  title: Südindischer Joghurtreis
  mash: "{Den rice} mit {dem milk} leicht zerdrücken und mit {dem yogurt+salt} cremig rühren."
  temper: "{Den seed} {im oil} erhitzen, bis es in der Pfanne knistert[, und {den hot+ginger+leaf} kurz mitbraten]. Das Würzöl unter den Reis rühren. Kühl servieren."
  tips: "Den Reis sehr weich kochen, rasch abkühlen lassen und im Kühlschrank aufbewahren."
it:
  title: Thayir sadam (riso allo yogurt)
  mash: "Schiacciate un poco {il rice} con {il milk} e mescolate con {il yogurt+salt} finché il composto è cremoso."
  temper: "Fate scoppiettare {il seed} {nel oil}[ e soffriggete un attimo {il hot+ginger+leaf}]. Unite il condimento {al rice} e servite il piatto fresco."
  tips: "Cuocete bene {il rice}, raffreddatelo in fretta e conservatelo in frigorifero."
