home: [CO]
family: drink
serves: 2
prep: 3
aka: [limonada de coco]
items:
  coconut: coconut-cream or coconut-milk 250 ml, core, cold
  lime: 3, core
  sugar: 3 tbsp
  ice: 300 g
steps: { squeeze: 2, blend: 1 }
en:
  title: Colombian coconut limeade
  aka: [coconut lemonade]
  squeeze: "Squeeze {the lime} into a blender and add {the coconut+sugar+ice}."
  blend: "Blend for {time}, until smooth and frothy, and serve at once."
  tips: "Squeeze the fruit at the last moment, as the juice turns bitter if it is left to stand."
es:
  title: Limonada de coco
  squeeze: "Exprime {el lime} y pon el zumo en la batidora de vaso con {el coconut+sugar+ice}."
  blend: "Tritura {time} a máxima potencia, hasta que la limonada quede cremosa y espumosa, y sirve enseguida."
  tips: "Exprime {el lime} en el último momento, porque el zumo se pone amargo con el reposo."
pt:
  title: Limonada de coco
  squeeze: "Esprema {o lime} no liquidificador e junte {o coconut+sugar+ice}."
  blend: "Bata por {time}, até a limonada ficar cremosa e espumante, e sirva na hora."
  tips: "Só esprema {o lime} na hora de servir, porque a limonada amarga com o tempo."
pt-PT:
  squeeze: "Esprema {o lime} para o copo da liquidificadora e junte {o coconut+sugar+ice}."
  blend: "Triture durante {time}, até a limonada ficar cremosa e com espuma, e sirva de imediato."
fr:
  title: Limonada de coco
  squeeze: "Pressez {le lime} et versez le jus dans un blender. Ajoutez {le coconut+sugar+ice}."
  blend: "Mixez {time}, jusqu'à obtenir une boisson mousseuse, et servez aussitôt."
  tips: "Pressez {le lime} au dernier moment : le jus devient amer s'il attend."
de:
  title: Kolumbianische Kokoslimonade
  squeeze: "{Den lime} in den Mixer pressen und {den coconut+sugar+ice} zugeben."
  blend: "{time} schaumig mixen und sofort servieren."
  tips: "Den Saft erst im letzten Moment auspressen, sonst wird er bitter."
it:
  title: Limonata al cocco colombiana
  squeeze: "Spremete {il lime} nel frullatore e unite {il coconut+sugar+ice}."
  blend: "Frullate {time}, finché la bevanda è cremosa e spumosa, e servite subito."
  tips: "Spremete {il lime} all'ultimo momento: se riposa, il succo diventa amaro."
