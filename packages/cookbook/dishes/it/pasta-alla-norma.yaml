home: [IT]
family: pasta
serves: 4
prep: 8
aka: [pasta alla norma, pasta norma, rigatoni alla norma]
items:
  pasta: rigatoni or short-pasta 360 g, core
  eggplant: 600 g, core, cubed
  tomato: canned-tomato or passata 600 g, core
  garlic: 2 clove, minor, bruised
  oil: olive-oil 120 ml
  salt: 0.75 tsp
  basil: 10 leaf, optional
  cheese: ricotta-salata or pecorino 80 g, optional, grated-coarse
steps: { sauce: 20, fry: "15, during", boil-pasta: "15, of pasta, during", toss: 2 }
en:
  title: "Pasta alla Norma"
  aka: [Sicilian aubergine pasta, Sicilian eggplant pasta]
  sauce: "Lightly brown {the garlic} in a little of {the oil}. Add {the tomato} and half of {the salt} and simmer for {time}, then remove {the garlic}."
  fry: "Meanwhile, fry {the eggplant} in the rest of the oil over a medium-high heat, in batches, until deep gold and soft inside. Drain on kitchen paper and season with the remaining salt."
  toss: "Toss {the pasta} with the sauce, half of {the eggplant} and a splash of cooking water. Top with the other half[, then {the basil+cheese}]."
  tips: "Let the oil get properly hot first, and less of it will be absorbed."
es:
  title: "Pasta a la Norma"
  aka: [pasta siciliana con berenjena]
  sauce: "Dora {el garlic} en un poco {del oil}. Añade {el tomato} y la mitad {del salt}, cuece {time} a fuego suave y retira {el garlic}."
  fry: "Mientras, fríe {el eggplant} por tandas en el resto del aceite, a fuego medio-alto, hasta que {eggplant=esté dorado}. {eggplant=Escúrrelo} sobre papel de cocina y {eggplant=sazónalo} con la sal restante."
  toss: "Mezcla {el pasta} con la salsa, la mitad {del eggplant} y un poco del agua de cocción. Reparte encima el resto {del eggplant}[ y termina con {el basil+cheese}]."
  tips: "Si el aceite está bien caliente, {el eggplant} {eggplant=absorbe/absorben} mucha menos grasa."
pt:
  title: "Massa à Norma"
  aka: [macarrão à norma, massa siciliana com berinjela]
  sauce: "Doure {o garlic} em um pouco {do oil}. Junte {o tomato} e metade {do salt}, cozinhe em fogo baixo por {time} e retire {o garlic}."
  fry: "Enquanto isso, frite {o eggplant} aos poucos no azeite restante, em fogo médio-alto, até dourar e amaciar. Escorra bem e tempere com o resto do sal."
  toss: "Misture {o pasta} com o molho, metade {do eggplant} e um pouco da água do cozimento. Cubra com a outra metade[ e finalize com {o basil+cheese}]."
  tips: "Com o azeite bem quente, {o eggplant} {eggplant=absorve/absorvem} muito menos gordura."
pt-PT:
  fry: "Entretanto, frite {o eggplant}, por partes, no azeite restante, em lume médio-forte, até {eggplant=ficar dourado} e {eggplant=macio}. {eggplant=Escorra-o} bem e tempere com o resto do sal."
fr:
  title: "Pâtes alla Norma"
  aka: [pâtes à la norma, pâtes siciliennes aux aubergines]
  sauce: "Faites blondir {le garlic} dans un peu {de oil}. Ajoutez {le tomato} et la moitié {du salt}, laissez mijoter {time}, puis retirez {le garlic}."
  fry: "Pendant ce temps, faites bien dorer {le eggplant} en plusieurs fois dans le reste d'huile, à feu assez vif. {eggplant=Égouttez-le} sur du papier absorbant et {eggplant=saupoudrez-le} du sel restant."
  toss: "Mélangez {le pasta} avec la sauce, la moitié {du eggplant} et un peu d'eau de cuisson. Répartissez par-dessus le reste {du eggplant}[, puis {le basil+cheese}]."
  tips: "Attendez que l'huile soit bien chaude : {le eggplant.pl} en absorberont moins."
de:
  title: "Pasta alla Norma"
  aka: [sizilianische Auberginenpasta]
  sauce: "{Den garlic} in etwas {oil} anbraten. {Den tomato} und die Hälfte {vom salt} zugeben, {time} köcheln lassen und {den garlic} entfernen."
  fry: "Inzwischen {den eggplant} portionsweise im übrigen Öl bei kräftiger Hitze goldbraun und weich braten. Auf Küchenpapier abtropfen lassen und mit dem restlichen Salz würzen."
  toss: "{Den pasta} mit der Sauce, der Hälfte {vom eggplant} und etwas Kochwasser mischen. Die übrigen {eggplant~würfel} daraufgeben[ und alles mit {dem basil+cheese} bestreuen]."
  tips: "Das Öl richtig heiß werden lassen, dann saugt das Gemüse weniger davon auf."
it:
  title: "Pasta alla Norma"
  sauce: "Dorate {il garlic} in un filo di {oil}. Unite {il tomato} e metà {del salt}, cuocete per {time} a fuoco dolce ed eliminate {il garlic}."
  fry: "Intanto friggete {il eggplant} nell'olio rimasto, in più riprese e a fuoco vivace, finché i cubetti sono dorati e morbidi. Scolateli su carta da cucina e conditeli con il resto del sale."
  toss: "Mescolate {il pasta} con il sugo, metà {del eggplant} e poca acqua di cottura. Distribuite sopra il resto {del eggplant}[ e completate con {il basil+cheese}]."
  tips: "Se l'olio è ben caldo, la frittura ne assorbe molto meno."
