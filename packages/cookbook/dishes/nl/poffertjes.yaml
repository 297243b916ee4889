home: [NL, BE]
family: pancake
serves: 4
prep: 2
aka: [poffertjes]
items:
  flour: 125 g, core
  buckwheat: buckwheat-flour or flour 125 g
  milk: 350 ml, core, lukewarm
  yeast: 5 g, core
  egg: 1
  salt: 1 pinch
  butter: 60 g
  icing: icing-sugar 40 g
steps: { mix: 4, rise: 45, fry: 2 + 1, finish: 15 }
en:
  title: Poffertjes
  aka: [Dutch mini pancakes]
  mix: "Whisk {the flour+buckwheat+yeast+salt} with {the milk+egg} to make a smooth, thick batter."
  fry: "Heat a poffertjes pan over a medium heat, grease it with a little of {the butter} and almost fill the hollows with batter. Cook for {time}, then flip the poffertjes with a fork while the tops are still wet and cook for {time2} more."
  finish: "Cook the remaining batter, and serve hot with the rest of {the butter} and a thick dusting of {the icing}."
  tips: "If you have no poffertjes pan, drop teaspoonfuls into a frying pan."
es:
  title: Poffertjes
  aka: [minitortitas holandesas]
  mix: "Bate {el flour+buckwheat+yeast+salt} con {el milk+egg} hasta obtener una masa lisa y espesa."
  fry: "Calienta a fuego medio una sartén para poffertjes, engrásala con un poco {del butter} y llena los huecos de masa casi hasta el borde. Cocina los poffertjes {time}, gíralos con un tenedor cuando aún estén húmedos por arriba y déjalos {time2} más."
  finish: "Repite la operación hasta terminar la masa y sírvelos calientes, con {el icing} y el resto {del butter}."
  tips: "Si no tienes la sartén especial, echa cucharaditas de masa en una sartén normal."
pt:
  title: Poffertjes
  aka: [minipanquecas holandesas]
  mix: "Bata {o flour+buckwheat+yeast+salt} com {o milk+egg} até a massa ficar lisa e espessa."
  fry: "Aqueça uma frigideira própria para poffertjes em fogo médio, unte as cavidades com um pouco {do butter} e encha-as de massa quase até a borda. Cozinhe por {time}, vire os poffertjes com um garfo enquanto ainda estão úmidos por cima e deixe por mais {time2}."
  finish: "Repita até acabar a massa. Sirva os poffertjes quentes, com o resto {do butter} e {o icing}."
  tips: "Se não tiver a frigideira própria, use uma frigideira comum e despeje a massa em pequenas colheradas."
pt-PT:
  fry: "Aqueça uma frigideira própria para poffertjes em lume médio, unte as cavidades com um pouco {do butter} e encha-as de massa quase até à borda. Cozinhe durante {time}, vire os poffertjes com um garfo enquanto ainda estão húmidos por cima e deixe-os cozinhar mais {time2}."
fr:
  title: Poffertjes
  aka: [mini-crêpes hollandaises]
  mix: "Fouettez {le flour+buckwheat+yeast+salt} avec {le milk+egg} en une pâte lisse et épaisse."
  fry: "Chauffez une poêle à poffertjes à feu moyen, graissez-la avec un peu {de butter} et remplissez les alvéoles presque à ras bord. Faites cuire {time}, retournez les poffertjes à la fourchette quand le dessus est encore humide et poursuivez la cuisson {time2}."
  finish: "Recommencez jusqu'à épuisement de la pâte et servez chaud, avec le reste {du butter} et {le icing}."
  tips: "Si vous n'avez pas de poêle à poffertjes, déposez de petites cuillerées de pâte dans une poêle ordinaire."
de:
  title: Poffertjes
  aka: [holländische Minipfannkuchen]
  mix: "{Den flour+buckwheat+yeast+salt} mit {dem milk+egg} zu einem glatten, dicken Teig verrühren."
  fry: "Eine Poffertjespfanne auf mittlerer Stufe erhitzen, mit etwas {butter} fetten und die Mulden nicht ganz voll mit Teig füllen. Die Poffertjes {time} backen, mit einer Gabel wenden, solange sie oben noch feucht sind, und {time2} fertig backen."
  finish: "Den übrigen Teig ebenso backen. Die Poffertjes heiß mit dem Rest {vom butter} anrichten und dick mit {dem icing} bestäuben."
  tips: "Ohne Spezialpfanne den Teig teelöffelweise in einer normalen Pfanne backen."
it:
  title: Poffertjes
  aka: [frittelline olandesi]
  mix: "Sbattete {il flour+buckwheat+yeast+salt} con {il milk+egg} fino a ottenere una pastella liscia e densa."
  fry: "Scaldate a fuoco medio l'apposita padella con gli incavi, ungetela con un po' di {butter} e riempite gli incavi quasi fino al bordo. Cuocete per {time}, girate i poffertjes con una forchetta quando la superficie è ancora umida e proseguite per {time2}."
  finish: "Cuocete gli altri e serviteli caldi con il resto {del butter} e {il icing}."
  tips: "Se non avete la padella apposita, versate la pastella a cucchiaini in una padella normale."
