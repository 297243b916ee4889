home: [PE]
family: soup
classic: true
serves: 6
least: 4
prep: 10
aka: [caldo de gallina, caldo de gallina peruano]
items:
  hen: stewing-hen 1600 g, core, jointed
  water: 3.5 l
  celery: 2 stalk
  ginger: 20 g, minor, sliced
  potato: andean-yellow-potato or potato 600 g, peeled-halved
  pasta: spaghetti 250 g
  egg: 6, optional, hard-boiled
  onion: spring-onion 3, optional, sliced-thin
  lime: 2, optional, wedges
  salt: 3 tsp
steps: { simmer: 135, cook: 10 + 10, finish: 3 }
en:
  title: "Caldo de gallina (Peruvian hen soup)"
  simmer: "Bring {the hen+water} to the boil and skim. Add {the celery+ginger+salt} and simmer half covered for {time}, until tender and cooked through. Remove the aromatics."
  cook: "Add {the potato} and cook for {time}, then add {the pasta} and cook for {time2} more."
  finish: "Ladle into deep bowls, with a piece of meat in each[, and add {the egg+onion+lime}]."
  tips: "Do not skim off all the golden fat, as it carries much of the flavour."
es:
  title: "Caldo de gallina peruano"
  simmer: "Pon {el hen} en una olla con {el water}, lleva a ebullición y retira la espuma. Añade {el celery+ginger+salt} y cocina {time} a fuego suave, con la olla medio tapada, hasta que la carne esté tierna y bien cocida. Retira {el celery+ginger}."
  cook: "Agrega {el potato} y cocina {time}; añade {el pasta} y cocina {time2} más."
  finish: "Sirve en platos hondos, con un trozo de carne en cada uno[, y acompaña con {el egg+onion+lime}]."
  tips: "No quites toda la grasa dorada: ahí está el sabor."
pt:
  title: "Caldo de gallina peruano"
  simmer: "Leve {o hen} ao fogo com {o water} e, quando ferver, retire a espuma. Junte {o celery+ginger+salt} e cozinhe em fogo baixo por {time}, com a tampa entreaberta, até a carne ficar macia e bem cozida. Retire {o celery+ginger}."
  cook: "Acrescente {o potato} e cozinhe por {time}; junte {o pasta} e cozinhe por mais {time2}."
  finish: "Sirva em pratos fundos, com um pedaço de carne em cada um[, e complete com {o egg+onion+lime}]."
  tips: "Não tire toda a gordura que sobe à superfície, pois é ela que dá sabor ao caldo."
pt-PT:
  simmer: "Leve {o hen} ao lume com {o water} e, quando ferver, retire a espuma. Junte {o celery+ginger+salt} e deixe cozer em lume brando durante {time}, com a tampa entreaberta, até a carne ficar tenra e bem cozida. Retire {o celery+ginger}."
  cook: "Acrescente {o potato} e deixe cozer durante {time}; junte {o pasta} e deixe cozer mais {time2}."
fr:
  title: "Caldo de gallina (soupe de poule péruvienne)"
  simmer: "Mettez {le hen} dans une marmite avec {le water}, portez à ébullition et écumez. Ajoutez {le celery+ginger+salt}, couvrez à demi et laissez frémir {time}, jusqu'à ce que la viande soit tendre et cuite à cœur. Retirez les aromates."
  cook: "Ajoutez {le potato} et laissez cuire {time}, puis ajoutez {le pasta} et comptez {time2} de plus."
  finish: "Servez dans de grands bols, avec un morceau de viande dans chacun[, et ajoutez {le egg+onion+lime}]."
  tips: "Ne dégraissez pas complètement le bouillon : c'est le gras qui lui donne son goût."
de:
  title: "Caldo de gallina (peruanische Hühnersuppe)"
  simmer: "{Den hen} {im water} aufkochen und abschäumen. {Den celery+ginger+salt} zugeben und halb zugedeckt {time} köcheln lassen, bis das Fleisch weich und durchgegart ist. {Den celery+ginger} entfernen."
  cook: "{Den potato} {time} mitkochen, dann {den pasta} zugeben und weitere {time2} garen."
  finish: "Die Suppe mit je einem Stück Fleisch in tiefe Schalen füllen[ und mit {egg+onion+lime} servieren]."
  tips: "Die Suppe nicht ganz entfetten, denn das Fett ist ein wichtiger Geschmacksträger."
it:
  title: "Caldo de gallina (zuppa di gallina peruviana)"
  simmer: "Mettete {il hen} in una pentola con {il water}, portate a bollore e schiumate. Unite {il celery+ginger+salt} e fate sobbollire con il coperchio socchiuso per {time}, finché la carne è tenera e ben cotta. Togliete gli odori."
  cook: "Aggiungete {il potato} e cuocete {time}, poi buttate {il pasta} e proseguite per altri {time2}."
  finish: "Servite nelle scodelle, mettendo in ciascuna un pezzo di carne[, e completate con {egg+onion+lime}]."
  tips: "Non sgrassate del tutto il brodo: un velo di grasso lo rende più saporito."
