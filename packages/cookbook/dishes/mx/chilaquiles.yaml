home: [MX, US]
family: saute
classic: true
serves: 4
prep: 7
aka: [chilaquiles, chilaquiles verdes, chilaquiles rojos]
items:
  tortilla: corn-tortilla 12, core, stale, quartered
  tomatillo: or tomato 600 g, core
  chilli: serrano-chilli or chilli 2
  garlic: 2 clove, minor
  onion: 60 g, minor, sliced-thin
  cheese: fresh-cheese or feta 100 g, optional, crumbled
  cream: sour-cream or creme-fraiche 100 g, optional
  oil: 150 ml
  salt: 1 tsp
steps: { boil: 10, fry: "10, during", sauce: 2 + 6, toss: 1 }
en:
  title: Chilaquiles
  boil: "Simmer {the tomatillo+chilli+garlic} in water for {time}, until soft."
  fry: "Meanwhile, fry {the tortilla} in {the oil} in batches until crisp. Drain, leaving a little oil in the pan."
  sauce: "Blend the boiled vegetables with {the salt} and a little of their cooking water. Pour carefully into the pan and simmer for {time2}."
  toss: "Toss the chips in the sauce for {time} and serve at once, topped with {the cream+cheese+onion}."
  serve: "With a fried {egg.sg} or {refried-beans}."
es:
  title: Chilaquiles
  boil: "Cuece {el tomatillo+chilli+garlic} en agua {time}, hasta que se ablanden."
  fry: "Mientras, fríe {el tortilla} por tandas en {el oil} hasta obtener unos totopos crujientes. Escúrrelos y deja solo una cucharada de aceite en la sartén."
  sauce: "Tritura {el tomatillo+chilli+garlic} con {el salt} y un cucharón del agua de cocción. Vierte la salsa con cuidado en la sartén y cocínala {time2}."
  toss: "Mezcla los totopos con la salsa durante {time} y sírvelos enseguida con {el cream+cheese+onion}."
  serve: "Con un {egg.sg} estrellado o {refried-beans}."
pt:
  title: Chilaquiles
  boil: "Cozinhe {o tomatillo+chilli+garlic} em água por {time}, até ficarem macios."
  fry: "Enquanto isso, frite {o tortilla} aos poucos {no oil}, até {tortilla=ficar/ficarem} {tortilla=crocante}. Escorra e deixe apenas uma colherada de óleo na frigideira."
  sauce: "Triture {o tomatillo+chilli+garlic} com {o salt} e uma concha da água do cozimento. Despeje com cuidado na frigideira e deixe apurar por {time2}."
  toss: "Envolva {o tortilla} no molho por {time} e sirva em seguida, com {o cream+cheese+onion}."
  serve: "Com um {egg.sg} frito ou {refried-beans}."
pt-PT:
  boil: "Coza {o tomatillo+chilli+garlic} em água durante {time}, até amolecerem."
  fry: "Entretanto, frite {o tortilla} {no oil}, por partes, até {tortilla=ficar/ficarem} {tortilla=estaladiço}. {tortilla=Escorra-o} e deixe apenas uma colherada de óleo na frigideira."
  serve: "Com um {egg.sg} estrelado ou {refried-beans}."
fr:
  title: Chilaquiles
  boil: "Faites pocher {le tomatillo+chilli+garlic} {time} dans de l'eau frémissante."
  fry: "Pendant ce temps, faites frire {le tortilla} dans {le oil}, en plusieurs fois, jusqu'à ce qu'elles soient croustillantes. Égouttez-les et ne gardez qu'une cuillerée d'huile dans la poêle."
  sauce: "Mixez les légumes avec {le salt} et une louche de leur eau de cuisson. Versez prudemment cette sauce dans la poêle et laissez-la mijoter {time2}."
  toss: "Ajoutez {le tortilla} et remuez {time} pour bien les enrober de sauce. Servez aussitôt avec {le cream+cheese+onion}."
  serve: "Avec un {egg.sg} au plat ou {du refried-beans}."
de:
  title: Chilaquiles
  boil: "{Den tomatillo+chilli+garlic} in Wasser {time} weich kochen."
  fry: "Inzwischen {den tortilla} portionsweise {im oil} knusprig braten. Abtropfen lassen, einen Löffel Öl in der Pfanne behalten."
  sauce: "Das Gemüse mit {dem salt} und einer Kelle Kochwasser pürieren. Vorsichtig in die Pfanne gießen und {time2} köcheln lassen."
  toss: "Die Chips {time} in der Sauce wenden und sofort anrichten. {Den cream+cheese+onion} daraufgeben."
  serve: "Mit einem gebratenen {egg.sg} oder {refried-beans}."
it:
  title: Chilaquiles
  boil: "Lessate {il tomatillo+chilli+garlic} per {time}, finché le verdure si ammorbidiscono."
  fry: "Intanto friggete {il tortilla} {nel oil}, poche alla volta, finché sono croccanti. Scolate e lasciate un cucchiaio d'olio in padella."
  sauce: "Frullate le verdure con {il salt} e un mestolo della loro acqua. Versate con cautela in padella e cuocete {time2}."
  toss: "Rigirate {il tortilla} nella salsa per {time} e servite subito con {il cream+cheese+onion}."
  serve: "Con un {egg.sg} fritto o {refried-beans}."
