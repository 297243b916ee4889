home: [CL]
family: dip
serves: 4
prep: 8
aka: [chancho en piedra]
items:
  tomato: 4, core, very-ripe, keep
  garlic: 2 clove
  chilli: green-chilli 1, seeded-chopped
  oregano: 0.5 tsp, optional
  oil: 2 tbsp
  salt: 0.75 tsp
steps: { pound: 3, crush: 6 }
en:
  title: "Chancho en piedra (Chilean mortar salsa)"
  pound: "Pound {the garlic+chilli+salt} to a paste in a large mortar."
  crush: "Peel and chop {the tomato}, add gradually and crush to a rough sauce. Stir in {the oil+oregano}."
  tips: "A blender makes it pale and frothy, so keep to the mortar."
  serve: "Straight from the mortar, with warm {bread}."
es:
  title: "Chancho en piedra"
  pound: "Machaca {el garlic+chilli+salt} en un mortero grande hasta tener una pasta."
  crush: "Pela y pica {el tomato}, {tomato=añádelo} poco a poco y muele hasta lograr una salsa rústica. Aliña con {el oil+oregano}."
  tips: "Es mejor usar el mortero: con la batidora de vaso, la salsa queda pálida y espumosa."
  serve: "En el mismo mortero, con {bread}."
pt:
  title: "Chancho en piedra"
  pound: "Soque {o garlic+chilli+salt} em um pilão grande até obter uma pasta."
  crush: "Tire a pele {do tomato} e {tomato=pique-o}. {tomato=Junte-o} aos poucos à pasta, amassando até obter um molho rústico. Misture {o oil+oregano}."
  tips: "Prefira o pilão: no liquidificador, o molho fica pálido e espumoso."
  serve: "No próprio pilão, com {bread}."
pt-PT:
  pound: "Pise {o garlic+chilli+salt} num almofariz grande até obter uma pasta."
  crush: "Pele {o tomato} e {tomato=pique-o}. {tomato=Junte-o} aos poucos à pasta, esmagando até obter um molho rústico. Misture {o oil+oregano}."
  tips: "Prefira o almofariz: triturado na máquina, o molho fica pálido e espumoso."
  serve: "No próprio almofariz, com {bread}."
fr:
  title: "Chancho en piedra"
  pound: "Dans un grand mortier, pilez {le garlic+chilli+salt} jusqu'à obtenir une pâte."
  crush: "Pelez et concassez {le tomato}, ajoutez la chair peu à peu et écrasez-la grossièrement. Incorporez {le oil+oregano}."
  tips: "Préférez le mortier au mixeur, qui fait pâlir et mousser la sauce."
  serve: "Dans le mortier, avec {du bread}."
de:
  title: "Chancho en piedra"
  pound: "{Den garlic+chilli+salt} in einem großen Mörser zu einer Paste zerstoßen."
  crush: "{Den tomato} häuten, hacken, nach und nach zugeben und grob zerstoßen. {Den oil+oregano} einrühren."
  tips: "Im Mixer wird die Sauce blass und schaumig."
  serve: "Direkt aus dem Mörser, mit {bread}."
it:
  title: "Chancho en piedra"
  pound: "Pestate {il garlic+chilli+salt} in un mortaio grande fino a ottenere una crema."
  crush: "Pelate e spezzettate {il tomato}, {tomato=unitelo} poco alla volta e pestate grossolanamente. Condite con {il oil+oregano}."
  tips: "Frullata, la salsa sbianca e fa schiuma: meglio il mortaio."
  serve: "Nel mortaio, con {bread}."
