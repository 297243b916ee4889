home: [DE]
family: quiche
serves: 6
prep: 15
aka: [Zwiebelkuchen]
items:
  flour: 250 g, core
  yeast: 4 g
  milk: 140 ml, lukewarm
  butter: 70 g, softened
  onion: 800 g, core, sliced-thin
  bacon: 120 g, optional, diced
  cream: sour-cream 200 g
  egg: 3, core
  caraway: 1 tsp, optional
  salt: 1.5 tsp
steps: { knead: 8 + 45, soften: "20, during", heat-oven: 200C, fill: 8, bake: 35-40 }
en:
  title: German onion tart
  aka: [German onion pie]
  knead: "Knead {the flour+yeast+milk} with half each of {the butter+salt} for {time}. Cover and let rise for {time2}."
  soften: "Meanwhile, for the filling, cook {the onion+bacon} gently in the rest of {the butter} for {time}, until soft but not browned. Leave to cool a little."
  fill: "Line a {pan 28} springform tin with the dough. Stir {the cream+egg+caraway}, plus the remaining salt, into the filling and spread it over the dough."
  bake: "Bake for {time}, until set and golden."
  serve: "Warm, with a glass of young {white-wine}."
es:
  title: Tarta alemana de cebolla
  knead: "Amasa durante {time} {el flour+yeast+milk} con la mitad {del butter+salt}. Tapa la masa y déjala levar {time2}."
  soften: "Mientras, rehoga {el onion+bacon} en el resto {del butter} durante {time}, sin que se doren. Deja templar el sofrito."
  fill: "Forra con la masa un molde de {pan 28}. Mezcla el sofrito con la sal restante, {el cream+egg+caraway}, y viértelo sobre la base."
  bake: "Hornea {time}, hasta que cuaje y se dore."
  serve: "Tibia, con una copa de {white-wine} joven."
pt:
  title: Torta de cebola alemã
  knead: "Sove {o flour+yeast+milk} com metade {do butter+salt} por {time}. Cubra e deixe crescer por {time2}."
  soften: "Enquanto isso, refogue {o onion+bacon} no resto {do butter} por {time}, sem dourar. Deixe amornar."
  fill: "Forre uma forma de {pan 28} com a massa. Misture o refogado com {o cream+egg+caraway}, tempere com o sal restante e espalhe sobre a massa."
  bake: "Asse por {time}, até o recheio ficar firme e dourado."
  serve: "Morna, com um copo de {white-wine}."
fr:
  title: Tarte à l'oignon allemande
  knead: "Pétrissez {le flour+yeast+milk} {time} avec la moitié {du butter+salt}. Laissez lever {time2} à couvert."
  soften: "Pendant ce temps, faites revenir doucement {le onion+bacon} {time} dans le reste {du butter}, sans laisser colorer. Laissez tiédir."
  fill: "Foncez un moule de {pan 28} avec la pâte. Mélangez {le onion} avec {le cream+egg+caraway}, ajoutez le reste du sel, puis étalez cette garniture sur la pâte."
  bake: "Enfournez {time}, jusqu'à ce que le dessus soit pris et doré."
  serve: "Tiède, avec un verre {de white-wine} de l'année."
de:
  title: Schwäbischer Zwiebelkuchen
  knead: "{Den flour+yeast+milk} mit der Hälfte von {butter+salt} {time} kneten. Zugedeckt {time2} gehen lassen."
  soften: "Inzwischen {den onion+bacon} im Rest {vom butter} {time} weich dünsten, aber nicht bräunen. Etwas abkühlen lassen."
  fill: "Eine Springform ({pan 28}) mit dem Teig auskleiden. {Den cream+egg+caraway} sowie das übrige Salz unter {den onion} rühren und die Masse auf dem Teig verteilen."
  bake: "{time} backen, bis der Guss fest und goldbraun ist."
  serve: "Lauwarm, mit Federweißem."
it:
  title: Torta di cipolle tedesca
  knead: "Impastate {il flour+yeast+milk} con metà {del butter+salt} per {time}. Coprite e fate lievitare per {time2}."
  soften: "Intanto stufate {il onion+bacon} nel resto {del butter} per {time}, senza far colorire. Fate intiepidire."
  fill: "Rivestite con l'impasto uno stampo da {pan 28}. Unite al ripieno {il cream}, {il egg}[, {il caraway}] e il sale rimasto, poi versate il tutto nel guscio."
  bake: "Cuocete per {time}, finché la torta è rappresa e dorata."
  serve: "Tiepida, con un bicchiere di {white-wine} giovane."
