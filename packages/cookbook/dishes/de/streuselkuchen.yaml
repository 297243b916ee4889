home: [DE, AT, PL]
family: cake
serves: 12
prep: 5
aka: [Streuselkuchen]
items:
  flour: 300 g, core, for-dough
  milk: 170 ml, lukewarm
  yeast: 5 g, core
  sugar: 50 g, for-dough
  butter: 50 g, softened
  salt: 1 pinch
  top: flour 300 g, for-crumble
  fat: butter 200 g, core, for-crumble
  sweet: sugar 150 g, for-crumble
  cinnamon: 0.5 tsp, optional
steps: { knead: 8, rise: 45, crumbs: 5, spread: 5 + 15, heat-oven: 180C, bake: 25-30 }
en:
  title: German crumb cake
  aka: [streusel cake]
  knead: "For the dough, knead {the flour+milk+yeast+sugar+butter+salt} for {time}, until smooth."
  crumbs: "For the topping, rub {the top+fat+sweet+cinnamon} together and squeeze into large crumbs."
  spread: "Roll the dough to fit a lined {pan 25x35} tin, brush with water and cover with the crumbs. Leave for {time2}."
  bake: "Bake for {time}, until pale gold."
  tips: "Put a layer of {apple.pl} or {sour-cherry.pl} under the crumbs for a juicier cake."
es:
  title: Kuchen de miga alemán
  aka: [kuchen de migas, torta alemana]
  knead: "Amasa {el flour+milk+yeast+sugar+butter+salt} durante {time}, hasta obtener una masa lisa."
  crumbs: "Para la cobertura, frota con los dedos {el top+fat+sweet+cinnamon} y aprieta hasta formar migas gruesas."
  spread: "Extiende la masa en un molde forrado de {pan 25x35}, humedécela y cúbrela con las migas. Deja reposar {time2}."
  bake: "Hornea {time}, hasta que las migas se doren ligeramente."
  tips: "Queda más jugoso con una capa de {apple.pl} bajo las migas."
pt:
  title: Cuca alemã
  aka: [cuca]
  knead: "Para a massa, sove {o flour+milk+yeast+sugar+butter+salt} por {time}, até ficar lisa."
  crumbs: "Para a cobertura, esfarele com os dedos {o top+fat+sweet+cinnamon} e aperte para formar grumos grandes."
  spread: "Estenda a massa em uma forma forrada de {pan 25x35}, pincele com água e cubra com os grumos. Deixe crescer por {time2}."
  bake: "Asse por {time}, até dourar de leve."
  tips: "A cuca fica mais úmida com uma camada de {apple.pl} sob a cobertura."
pt-PT:
  title: "Bolo alemão com crumble (Streuselkuchen)"
  spread: "Estenda a massa numa forma forrada de {pan 25x35}, pincele-a com água e cubra-a com os grumos. Deixe levedar durante {time2}."
  tips: "O bolo fica mais húmido com uma camada de {apple.pl} sob a cobertura."
fr:
  title: Gâteau au streusel
  aka: [streusel]
  knead: "Pour la pâte, pétrissez {le flour+milk+yeast+sugar+butter+salt} {time}, jusqu'à ce qu'elle soit lisse."
  crumbs: "Pour le streusel, sablez {le top+fat+sweet+cinnamon}, puis pressez le mélange entre vos doigts pour former de grosses miettes."
  spread: "Étalez la pâte dans un moule chemisé de {pan 25x35}, humectez-la et couvrez-la de streusel. Laissez lever {time2}."
  bake: "Enfournez {time}, jusqu'à ce que le gâteau soit légèrement doré."
  tips: "Pour un gâteau plus moelleux, ajoutez une couche {de apple.pl} sous le streusel."
de:
  title: Streuselkuchen
  aka: [Streuselkuchen vom Blech, Butterstreuselkuchen]
  knead: "Für den Teig {den flour+milk+yeast+sugar+butter+salt} {time} glatt verkneten."
  crumbs: "{Den top+fat+sweet+cinnamon} für den Belag mit den Fingern zu dicken Streuseln verkneten."
  spread: "Den Teig in einer mit Backpapier ausgelegten Form ({pan 25x35}) ausrollen, mit Wasser bepinseln und die Streusel darauf verteilen. {time2} gehen lassen."
  bake: "Den Kuchen in {time} goldgelb backen."
  tips: "Saftiger wird der Kuchen mit einer Schicht {sour-cherry.pl} unter den Streuseln."
it:
  title: Streuselkuchen
  aka: [torta tedesca con briciole]
  knead: "Per la base, impastate {il flour+milk+yeast+sugar+butter+salt} per {time}, finché l'impasto è liscio."
  crumbs: "Per la copertura, lavorate con le dita {il top+fat+sweet+cinnamon} fino a ottenere grosse briciole."
  spread: "Stendete l'impasto in una teglia foderata da {pan 25x35}, inumiditelo e copritelo di briciole. Fate lievitare {time2}."
  bake: "Cuocete {time}, fino a leggera doratura."
  tips: "Con uno strato di {apple.pl} sotto le briciole la torta resta più umida."
