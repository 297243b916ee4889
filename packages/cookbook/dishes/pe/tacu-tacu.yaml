home: [PE]
family: beans
serves: 2
prep: 6
aka: [tacu tacu, tacutacu]
items:
  beans: white-bean or pinto-bean 300 g, core, drained
  rice: cooked-rice 300 g, core
  onion: red-onion 0.5, chopped-fine
  garlic: 2 clove, minor, crushed
  paste: aji-amarillo-paste 1 tbsp, minor
  egg: 2, optional
  oil: 3 tbsp
  salt: 0.5 tsp
steps: { base: 5, mix: 3, crust: 6 + 8 }
en:
  title: Tacu tacu
  base: "Soften {the onion+garlic+paste} in a third of {the oil} for {time}."
  mix: "Add {the beans}, mash roughly with a splash of water and mix in {the rice+salt} to make a stiff mixture."
  crust: "Fry one portion at a time in the remaining oil over a medium-high heat for {time}, pushing it into an oval and turning once, until crusty and piping hot.[ Fry {the egg} and serve on top.]"
  serve: "With sarza criolla and fried {plantain.sg}."
es:
  title: Tacu tacu
  base: "Sofríe {el onion+garlic+paste} en un tercio {del oil} {time}."
  mix: "Agrega {el beans}, {beans=aplástalo} con un chorrito de agua y {beans=mézclalo} con {el rice+salt} hasta obtener una masa firme. Divídela en porciones."
  crust: "Dora cada porción en el aceite restante {time} a fuego medio-alto, dándole forma ovalada y volteándola una vez, hasta que tenga costra y esté muy caliente.[ Fríe {el egg} y {egg=sírvelo} encima.]"
  serve: "Con sarza criolla y {plantain.sg} frito."
pt:
  title: Tacu tacu
  base: "Refogue {o onion+garlic+paste} em um terço {do oil} por {time}."
  mix: "Junte {o beans} e amasse com um pouco de água. Acrescente {o rice+salt} e misture até formar uma massa firme."
  crust: "Divida a massa em porções de formato oval. Doure cada uma no óleo restante por {time}, em fogo médio-alto, virando uma vez, até criar uma crosta e ficar bem quente por dentro.[ Frite {o egg} e sirva por cima.]"
  serve: "Com sarza criolla e {plantain.sg} frita."
pt-PT:
  mix: "Junte {o beans} e {beans=esmague-o} com um pouco de água. Acrescente {o rice+salt} e misture até formar uma massa firme."
  crust: "Divida a massa em porções ovais. Aloure cada uma no óleo restante durante {time}, em lume médio-forte, virando-a uma vez, até criar uma crosta e ficar bem quente por dentro.[ Estrele {o egg} e {egg=sirva-o} por cima.]"
fr:
  title: Tacu tacu
  base: "Faites revenir {le onion+garlic+paste} {time} dans un tiers {du oil}."
  mix: "Ajoutez {le beans}, écrasez-les avec un filet d'eau et incorporez {le rice+salt} pour obtenir une préparation ferme."
  crust: "Façonnez chaque portion en ovale et faites-la dorer {time} à feu assez vif dans le reste de l'huile, en la retournant une fois : elle doit être croustillante et bien chaude à cœur.[ Faites cuire {le egg} au plat et garnissez-en chaque portion.]"
  serve: "Avec de la sarza criolla et {du plantain.sg} frite."
de:
  title: Tacu tacu
  base: "{Den onion+garlic+paste} in einem Drittel {vom oil} {time} dünsten."
  mix: "{Den beans} mit einem Schuss Wasser darin zerdrücken und mit {dem rice+salt} zu einer festen Masse mischen."
  crust: "Die Masse portionsweise ins übrige Öl geben, zu Ovalen formen und {time} kräftig braten, bis sie außen knusprig und innen dampfend heiß ist, dabei einmal wenden.[ {Den egg} braten und daraufsetzen.]"
  serve: "Mit Sarza criolla und gebratener {plantain.sg}."
it:
  title: Tacu tacu
  base: "Fate appassire {il onion+garlic+paste} in un terzo {del oil} per {time}."
  mix: "Unite {il beans}, {beans=schiacciatelo} con un goccio d'acqua e incorporate {il rice+salt} fino a ottenere un composto sodo."
  crust: "Rosolate ogni porzione nell'olio rimasto per {time}, dandole una forma ovale e girandola una volta, finché è croccante fuori e ben calda dentro.[ Friggete {il egg} e {egg=adagiatelo} sopra.]"
  serve: "Con sarza criolla e {plantain.sg} fritto."
