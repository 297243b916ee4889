home: [GB, IE, AU]
family: potatoes
serves: 4
prep: 5
aka: [bubble and squeak]
items:
  potato: boiled-potato or mashed-potato 600 g, core, cold
  cabbage: or brussels-sprout 300 g, core, shredded
  onion: 1, sliced-thin
  butter: 30 g, minor
  oil: 2 tbsp
  salt: to-taste
steps: { soften: 8, fry: 7 + 6 }
en:
  title: Bubble and squeak
  soften: "Fry {the onion+cabbage} in {the butter} in a non-stick frying pan for {time}, until soft. Crush with {the potato} in a bowl and season with {salt}."
  fry: "Heat {the oil} in the pan, press in the mixture and fry undisturbed for {time}, until crusty. Turn with the help of a plate and fry for {time2} more."
  tips: "You can add any vegetables left over from a roast dinner."
es:
  title: Bubble and squeak
  soften: "Sofríe {el onion+cabbage} en {el butter} {time} en una sartén antiadherente. Pasa el sofrito a un bol, aplástalo con {el potato} y ajusta de {salt}."
  fry: "Calienta {el oil} en la sartén, extiende la mezcla presionándola bien y cocínala {time} sin tocarla, hasta que se forme una costra. Dale la vuelta con un plato y dórala {time2} más."
  tips: "Admite cualquier verdura que haya sobrado de un asado."
pt:
  title: Bubble and squeak
  soften: "Refogue {o onion+cabbage} {no butter} por {time} em uma frigideira antiaderente. Passe o refogado para uma tigela, amasse-o com {o potato} e acerte {o salt}."
  fry: "Aqueça {o oil} na frigideira, espalhe nela a mistura, pressionando bem, e deixe fritar por {time} sem mexer, até formar uma crosta. Vire com a ajuda de um prato e doure o outro lado por {time2}."
  tips: "Aproveite nesta receita os legumes que sobrarem de um assado."
pt-PT:
  soften: "Refogue {o onion+cabbage} {no butter} durante {time} numa frigideira antiaderente. Passe o refogado para uma tigela, esmague-o com {o potato} e retifique {o salt}."
  fry: "Aqueça {o oil} na frigideira, espalhe nela a mistura, pressionando bem, e deixe fritar durante {time} sem mexer, até formar uma crosta. Vire-a com a ajuda de um prato e aloure o outro lado durante {time2}."
fr:
  title: Bubble and squeak
  soften: "Faites fondre {le onion+cabbage} {time} dans une poêle antiadhésive avec {le butter}. Écrasez ces légumes avec {le potato}, puis goûtez et ajoutez {du salt} si nécessaire."
  fry: "Faites chauffer {le oil} dans la poêle, tassez-y le mélange et laissez une croûte se former pendant {time}, sans remuer. Retournez la galette à l'aide d'une assiette et faites-la dorer encore {time2}."
  tips: "Vous pouvez y ajouter tous les restes de légumes cuits du repas de la veille."
de:
  title: Bubble and Squeak
  soften: "{Den onion+cabbage} in einer beschichteten Pfanne {time} {im butter} weich braten. In einer Schüssel mit {dem potato} zerdrücken und mit {salt} abschmecken."
  fry: "{Den oil} erhitzen, die Masse in die Pfanne drücken und {time} ohne Rühren knusprig braten. Mithilfe eines Tellers wenden und weitere {time2} braten."
  tips: "Auch andere Gemüsereste vom Vortag lassen sich gut untermischen."
it:
  title: Bubble and squeak
  soften: "Fate appassire {il onion+cabbage} {nel butter} per {time} in una padella antiaderente. Trasferite le verdure in una ciotola, schiacciatele con {il potato} e regolate di {salt}."
  fry: "Scaldate {il oil}, pressate il composto in padella e cuocete {time} senza toccarlo, finché fa la crosta. Giratelo con un piatto e doratelo per altri {time2}."
  tips: "Potete usare qualsiasi avanzo di verdure cotte, come il contorno di un arrosto."
