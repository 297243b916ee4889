home: [IE]
family: drink
serves: 2
prep: 2
aka: [Irish coffee]
items:
  coffee: 240 ml, core, hot, keep
  whisky: irish-whiskey or whisky 80 ml, core
  sugar: brown-sugar 4 tsp
  cream: 80 ml, core, cold
steps: { stir: 2, float: 2 }
en:
  title: Irish coffee
  stir: "Warm stemmed glasses with hot water and empty them. Dissolve {the sugar} in {the coffee} and add {the whisky}."
  float: "Whisk {the cream} until thick but still pourable, and float it on top by pouring it over the back of a spoon. Do not stir."
  tips: "Do not skip the sweetening: it makes the drink dense enough for the top layer to float."
es:
  title: Café irlandés
  stir: "Templa las copas con agua caliente y vacíalas. Disuelve {el sugar} en {el coffee} y añade {el whisky}."
  float: "Bate {el cream} solo hasta que espese un poco y {cream=viértelo} despacio en cada copa, sobre el dorso de una cuchara, para que flote en la superficie. No remuevas."
  tips: "No prescindas {del sugar}: hace que la bebida sea más densa y así {el cream} flota mejor."
pt:
  title: Café irlandês
  stir: "Aqueça as taças com água quente e esvazie-as. Dissolva {o sugar} {no coffee} e junte {o whisky}."
  float: "Bata {o cream} só até encorpar e despeje devagar em cada taça, sobre as costas de uma colher, para que fique na superfície. Não mexa."
  tips: "Não deixe de adoçar: assim a bebida fica mais densa e o creme não afunda."
pt-PT:
  stir: "Aqueça os copos com água quente e esvazie-os. Dissolva {o sugar} {no coffee} e junte {o whisky}."
  float: "Bata {o cream} só até {cream=engrossar/engrossarem} e {cream=deite-o} devagar em cada copo, sobre as costas de uma colher, para que {cream=fique/fiquem} à superfície. Não mexa."
fr:
  title: Irish coffee
  stir: "Réchauffez des verres à pied en les remplissant d'eau chaude, puis videz-les. Faites dissoudre {le sugar} dans {le coffee}, ajoutez {le whisky} et répartissez le tout dans les verres."
  float: "Fouettez légèrement {le cream} et {cream=versez-le} sur le dos d'une cuillère pour former une couche à la surface. Ne remuez pas."
  tips: "N'omettez pas {le sugar} : la boisson sucrée est plus dense et {le cream} y flotte mieux."
de:
  title: Irish Coffee
  stir: "Stielgläser heiß ausspülen. {Den sugar} {im coffee} auflösen, {den whisky} zugeben und alles auf die Gläser verteilen."
  float: "{Den cream} nur leicht anschlagen und über einen Löffelrücken auf {den coffee} gleiten lassen. Nicht umrühren."
  tips: "{Den coffee} unbedingt süßen, denn nur so bleibt {der cream} an der Oberfläche."
it:
  title: Irish coffee
  stir: "Scaldate i calici con acqua calda e svuotateli. Sciogliete {il sugar} {nel coffee} e unite {il whisky}."
  float: "Montate leggermente {il cream} e {cream=versatelo} nei calici {cream=facendolo} scivolare sul dorso di un cucchiaio, perché resti a galla. Non mescolate."
  tips: "Non rinunciate {al sugar}: rende la bevanda più densa e aiuta {il cream} a restare a galla."
