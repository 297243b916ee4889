home: [IN]
family: dip
component: true
serves: 4
least: 4
prep: 5
aka: [nariyal chutney, thengai chutney]
items:
  coconut: or desiccated-coconut 100 g, core, grated
  hot: green-chilli 2, chopped
  ginger: 10 g, optional, chopped
  seed: mustard-seed 1 tsp, minor
  leaf: curry-leaf 8, optional
  oil: 1 tbsp
  water: 150 ml, lukewarm
  salt: 0.5 tsp
steps: { blend: 3, temper: 2 }
en:
  title: Coconut chutney
  blend: "Blend {the coconut+hot+ginger+salt} with {the water} to a fine, spoonable paste."
  temper: "Heat {the oil} in a small pan, add {the seed+leaf} and let the spices crackle. Pour over the chutney and stir."
  tips: "If you use dried coconut, soak it in the measured water before blending, or the chutney will be gritty."
  serve: "With idli or dosa, on the day it is made."
es:
  title: Chutney de coco
  blend: "Tritura {el coconut+hot+ginger+salt} con {el water} hasta obtener una crema fina."
  temper: "Calienta {el oil}, añade {el seed+leaf} y espera a que chisporroteen. Vierte este sofrito sobre el chutney y mezcla."
  tips: "Si usas coco deshidratado, remójalo en el agua de la receta antes de triturarlo; de lo contrario, el chutney quedará arenoso."
  serve: "Recién hecho, con idli o dosa."
pt:
  title: Chutney de coco
  blend: "Triture {o coconut+hot+ginger+salt} com {o water} até obter um creme fino."
  temper: "Aqueça {o oil}, junte {o seed+leaf} e deixe estalar. Despeje sobre o chutney e misture."
  tips: "Se usar {coconut} desidratado, deixe-o de molho na água da receita antes de triturar, para o chutney não ficar arenoso."
  serve: "Com idli ou dosa, no dia em que for preparado."
pt-PT:
  tips: "Se usar {coconut} desidratado, deixe-o de molho na água da receita antes de o triturar, para o chutney não ficar arenoso."
fr:
  title: Chutney de coco
  blend: "Mixez {le coconut+hot+ginger+salt} avec {le water}, jusqu'à obtenir une purée fine."
  temper: "Chauffez {le oil}, ajoutez {le seed+leaf} et laissez crépiter. Versez le tout sur le chutney et mélangez."
  tips: "Si vous utilisez {du coconut} {coconut=séché}, {coconut=faites-le} gonfler dans l'eau de la recette avant de mixer, sinon le chutney sera granuleux."
  serve: "Le jour même, avec des idlis ou des dosas."
de:
  title: Kokoschutney
  blend: "{Den coconut+hot+ginger+salt} mit {dem water} zu einer feinen Creme mixen."
  temper: "{Den oil} erhitzen und {den seed+leaf} darin anbraten, bis es knistert. Das Würzöl über das Chutney gießen und unterrühren."
  tips: "Statt frischer Kokosnuss kann man auch {desiccated-coconut} nehmen. Dann vor dem Mixen im abgemessenen Wasser quellen lassen, sonst wird das Chutney körnig."
  serve: "Frisch zu Idli oder Dosa."
it:
  title: Chutney di cocco
  blend: "Frullate {il coconut+hot+ginger+salt} con {il water} fino a ottenere una crema fine."
  temper: "Scaldate {il oil}, unite {il seed+leaf} e fate scoppiettare. Versate il condimento sul chutney e mescolate."
  tips: "Se usate {desiccated-coconut}, lasciatelo in ammollo nell'acqua prevista dalla ricetta prima di frullarlo, altrimenti il chutney resta granuloso."
  serve: "Da gustare in giornata, con idli o dosa."
