home: [CO]
family: sauce
component: true
serves: 6
least: 2
prep: 8
aka: [hogao, hogado, guiso colombiano]
items:
  tomato: 4, core, chopped-fine
  scallion: spring-onion 5, core, chopped-fine
  garlic: 2 clove, optional, crushed
  cumin: 0.5 tsp, minor
  oil: 3 tbsp
  salt: 0.75 tsp
steps: { soften: 4, reduce: 15 }
en:
  title: Hogao
  aka: [Colombian creole sauce]
  soften: "Soften {the scallion+garlic} in {the oil} over a medium heat for {time}."
  reduce: "Add {the tomato+cumin+salt} and cook gently for {time}, stirring now and then, until thick and glossy."
  serve: "On patacones or arepas, or as the base of a stew."
es:
  title: Hogao colombiano
  soften: "Sofríe {el scallion+garlic} en {el oil} {time} a fuego medio."
  reduce: "Agrega {el tomato+cumin+salt} y cocina {time} a fuego bajo, removiendo de vez en cuando, hasta que el hogao quede espeso y brillante."
  serve: "Sobre patacones o arepas, o como base de un guiso."
pt:
  title: Hogao
  soften: "Refogue {o scallion+garlic} {no oil} em fogo médio por {time}."
  reduce: "Junte {o tomato+cumin+salt} e cozinhe em fogo baixo por {time}, mexendo de vez em quando, até o molho ficar espesso e brilhante."
  serve: "Sobre patacones ou arepas, ou como base de ensopados."
pt-PT:
  serve: "Sobre patacones ou arepas, ou como base de guisados."
fr:
  title: Hogao
  soften: "Faites fondre {le scallion+garlic} dans {le oil} {time} à feu moyen."
  reduce: "Ajoutez {le tomato+cumin+salt} et laissez compoter {time} à feu doux, jusqu'à obtenir une sauce épaisse et brillante."
  serve: "Sur des patacones ou des arepas, ou comme base de ragoût."
de:
  title: Hogao
  soften: "{Den scallion+garlic} {im oil} bei mittlerer Hitze {time} dünsten."
  reduce: "{Den tomato+cumin+salt} zugeben und {time} sanft zu einer dicken, glänzenden Sauce einkochen."
  serve: "Auf Patacones oder Arepas oder als Grundlage für Eintöpfe."
it:
  title: Hogao
  soften: "Fate appassire {il scallion+garlic} {nel oil} per {time} a fuoco medio."
  reduce: "Unite {il tomato+cumin+salt} e cuocete {time} a fuoco dolce, finché la salsa è densa e lucida."
  serve: "Su patacones o arepas, o come base per gli stufati."
