home: [DE, AT, CH]
family: pudding
classic: true
serves: 4
prep: 0
aka: [Milchreis]
items:
  rice: short-grain-rice or risotto-rice 250 g, core
  milk: 1 l, core
  sugar: 60 g
  butter: 15 g, optional
  vanilla: 1 tsp, optional
  salt: 1 pinch
  cinnamon: 1 tsp, minor
steps: { boil: 5, swell: 25, top: 0.5 }
en:
  title: German rice pudding
  boil: "Bring {the milk+butter+vanilla+salt} to the boil in a heavy pan with half of {the sugar}, then stir in {the rice}."
  swell: "Cover and cook over the lowest heat for {time}, stirring now and then to prevent sticking, until soft and creamy."
  top: "Mix the rest of {the sugar} with {the cinnamon} and sprinkle over each bowl."
  serve: "Warm, with {apple-sauce} or stewed {sour-cherry.pl}."
es:
  title: Arroz con leche alemán
  boil: "Lleva a ebullición {el milk+butter+vanilla+salt} con la mitad {del sugar} en una olla gruesa y añade {el rice}."
  swell: "Tapa y cuece {time} a fuego mínimo, removiendo desde el fondo de vez en cuando, hasta que el arroz esté tierno y cremoso."
  top: "Mezcla el resto {del sugar} con {el cinnamon} y espolvorea un poco sobre cada porción."
  serve: "Caliente, con {apple-sauce} o {sour-cherry.pl} en almíbar."
pt:
  title: Arroz-doce alemão
  boil: "Em uma panela de fundo grosso, ferva {o milk+butter+vanilla+salt} com metade {do sugar} e junte {o rice}."
  swell: "Tampe e cozinhe no fogo mínimo por {time}, raspando o fundo de vez em quando, até ficar macio e cremoso."
  top: "Misture o resto {do sugar} com {o cinnamon} e polvilhe sobre cada porção."
  serve: "Quente, com {apple-sauce} ou {sour-cherry.pl} em calda."
pt-PT:
  top: "Misture o resto {do sugar} com {o cinnamon} e polvilhe cada dose com esta mistura."
fr:
  title: Riz au lait à l'allemande
  boil: "Dans une casserole à fond épais, portez à ébullition {le milk+butter+vanilla+salt} avec la moitié {du sugar}, puis versez {le rice}."
  swell: "Couvrez et laissez gonfler {time} à feu très doux, en raclant le fond de temps en temps, jusqu'à ce que {le rice} soit fondant."
  top: "Mélangez le reste {du sugar} avec {le cinnamon} et saupoudrez-en chaque assiette."
  serve: "Chaud, avec {du apple-sauce} ou {du sour-cherry.pl} au sirop."
de:
  title: Milchreis
  aka: [Milchreis mit Zimt und Zucker, Reisbrei]
  boil: "{Den milk+butter+vanilla+salt} mit der halben Menge {sugar} in einem schweren Topf aufkochen und {den rice} einrühren."
  swell: "Zugedeckt bei kleinster Hitze {time} weich und cremig quellen lassen. Ab und zu am Topfboden entlang rühren."
  top: "Den Rest {sugar} mit {dem cinnamon} mischen und über jede Portion streuen."
  serve: "Warm, mit {apple-sauce} oder heißen {sour-cherry.pl}."
it:
  title: Riso al latte alla tedesca
  boil: "Portate a bollore {il milk+butter+vanilla+salt} con metà {del sugar} in una pentola dal fondo spesso e versate {il rice}."
  swell: "Coprite e cuocete per {time} con la fiamma al minimo, mescolando ogni tanto fin sul fondo, finché {il rice} è morbido e cremoso."
  top: "Mescolate il resto {del sugar} con {il cinnamon} e spolverate ogni piatto."
  serve: "Caldo, con {apple-sauce} o {sour-cherry.pl} sciroppate."
