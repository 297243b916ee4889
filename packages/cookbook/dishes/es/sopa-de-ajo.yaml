home: [ES]
family: soup
serves: 4
prep: 5
aka: [sopa de ajo, sopa castellana, sopas de ajo]
items:
  bread: 150 g, core, stale, sliced-thin
  garlic: 8 clove, core, sliced-thin
  ham: serrano-ham or cured-ham 80 g, optional, diced-small
  paprika: smoked-paprika or paprika 2 tsp
  stock: 1.3 l
  egg: 3, optional, beaten
  oil: olive-oil 4 tbsp
  salt: to-taste
steps: { fry: 3, toast: 3, simmer: 15, finish: 2 }
en:
  title: Castilian garlic soup
  aka: [Spanish garlic soup]
  fry: "Fry {the garlic+ham} gently in {the oil} for {time}, until pale gold."
  toast: "Add {the bread} and fry for {time}, turning the slices so that they soak up the oil. Take the pan off the heat and stir in {the paprika}."
  simmer: "Pour in {the stock} and simmer for {time}, breaking up the slices with a spoon."
  finish: "[Trickle in {the egg}, stirring until set in threads. ]Season with {salt} and serve very hot."
  tips: "Use a dense loaf, which turns silky in the soup; a soft one simply dissolves."
es:
  title: Sopa de ajo castellana
  fry: "Dora ligeramente {el garlic+ham} {time} en {el oil}, a fuego suave."
  toast: "Añade {el bread} y rehoga {time}. Incorpora {el paprika} fuera del fuego."
  simmer: "Vierte {el stock} y cuece {time} a fuego suave, rompiendo las rebanadas con la cuchara."
  finish: "[Añade {el egg} en un hilo y remueve hasta que se formen hebras. ]Ajusta de {salt} y sirve muy caliente."
  tips: "Usa una hogaza de miga densa, que da una textura melosa; el pan de miga blanda se deshace."
pt:
  title: Sopa de alho castelhana
  fry: "Doure de leve {o garlic+ham} {no oil} por {time}, em fogo baixo."
  toast: "Junte {o bread} e mexa por {time}. Acrescente {o paprika} fora do fogo."
  simmer: "Despeje {o stock} e cozinhe por {time}, desfazendo {o bread} com a colher."
  finish: "[Junte {o egg} em fio, mexendo até formar fiapos. ]Acerte {o salt} e sirva bem quente."
  tips: "Prefira {bread} de miolo denso, que fica aveludado na sopa; se for muito fofo, ele se desmancha."
pt-PT:
  finish: "[Junte {o egg} em fio, mexendo até se formarem farripas. ]Retifique {o salt} e sirva bem quente."
  tips: "Prefira {bread} de miolo denso, que fica aveludado na sopa; se for muito fofo, desfaz-se."
fr:
  title: Soupe à l'ail castillane
  fry: "Faites blondir {le garlic+ham} {time} dans {le oil}, à feu doux."
  toast: "Ajoutez {le bread} et remuez {time}. Incorporez {le paprika} hors du feu."
  simmer: "Versez {le stock} et laissez frémir {time}, en écrasant {le bread} à la cuillère."
  finish: "[Versez {le egg} en filet et remuez pour former des filaments. ]Goûtez, ajoutez {du salt} si nécessaire et servez la soupe très chaude."
  tips: "Choisissez un pain à la mie dense : il devient fondant, alors qu'une mie légère se délite dans le bouillon."
de:
  title: Kastilische Knoblauchsuppe
  aka: [spanische Knoblauchsuppe]
  fry: "{Den garlic+ham} {im oil} bei milder Hitze {time} hell anbraten."
  toast: "{Den bread} {time} mitrösten. Den Topf vom Herd nehmen und {den paprika} einrühren."
  simmer: "{Den stock} zugießen und alles {time} köcheln lassen, dabei {den bread} mit dem Kochlöffel zerteilen."
  finish: "[{Den egg} einlaufen lassen und unter Rühren stocken lassen. ]Mit {salt} abschmecken und sehr heiß servieren."
  tips: "Brot mit fester Krume wird in der Suppe schön zart, lockeres Brot zerfällt dagegen."
it:
  title: Zuppa d'aglio castigliana
  fry: "Fate imbiondire {il garlic+ham} {nel oil} per {time}, a fuoco dolce."
  toast: "Unite {il bread} e mescolate {time}. Aggiungete {il paprika} fuori dal fuoco."
  simmer: "Versate {il stock} e fate sobbollire per {time}, spezzettando {il bread} con il cucchiaio."
  finish: "[Versate {il egg} poco alla volta e mescolate finché si formano dei filamenti. ]Regolate di {salt} e servite la zuppa bollente."
  tips: "Scegliete un pane dalla mollica compatta: quello soffice si disfa nel brodo."
