home: [DE, AT, CH]
family: cake
serves: 12
prep: 20
aka: [Zwetschgenkuchen, Zwetschgendatschi, Pflaumenkuchen]
items:
  plum: 1.5 kg, core, pitted
  flour: 375 g, core
  yeast: 7 g, core
  milk: 220 ml, lukewarm
  butter: 75 g, softened
  sugar: 120 g
  crumbs: breadcrumbs 3 tbsp, optional
  cinnamon: 1 tsp, minor
  salt: 1 pinch
steps: { knead: 8, rise: 60, heat-oven: 190C, top: 15, bake: 30-35 }
en:
  title: German plum cake
  aka: [plum sheet cake]
  knead: "Knead {the flour+yeast+milk+butter+salt} with half of {the sugar} for {time}, until smooth."
  top: "Roll out on a lined {pan 30x40} tray[ and sprinkle with {the crumbs}]. Open out {the plum} and arrange in tight overlapping rows, cut side up."
  bake: "Bake for {time}, until the edge is brown. Mix the rest of {the sugar} with {the cinnamon} and sprinkle over while hot."
  tips: "Firm, oval autumn fruit is best: round summer varieties make the base soggy."
es:
  title: Kuchen de ciruelas
  knead: "Amasa {el flour+yeast+milk+butter+salt} con la mitad {del sugar} {time}."
  top: "Extiende la masa en una bandeja forrada de {pan 30x40}[ y espolvorea {el crumbs}]. Abre {el plum} y {plum=colócalo} en filas apretadas, con el corte hacia arriba."
  bake: "Hornea {time}, hasta que el borde se dore. Mezcla el resto {del sugar} con {el cinnamon} y espolvorea la mezcla sobre el kuchen aún caliente."
  tips: "Elige {plum.pl} firmes, de una variedad alargada: las variedades redondas sueltan demasiado jugo."
pt:
  title: Bolo de ameixa alemão
  knead: "Sove {o flour+yeast+milk+butter+salt} com metade {do sugar} por {time}."
  top: "Estenda a massa em uma assadeira forrada de {pan 30x40}[ e polvilhe com {o crumbs}]. Abra {o plum} ao meio e {plum=disponha-o} em fileiras bem juntas, com o lado cortado para cima."
  bake: "Asse por {time}, até a borda dourar. Misture o resto {do sugar} com {o cinnamon} e polvilhe o bolo ainda quente."
  tips: "Prefira {plum.pl} ovais e firmes, pois as redondas encharcam a massa."
pt-PT:
  top: "Estenda a massa num tabuleiro forrado de {pan 30x40}[ e polvilhe-a com {o crumbs}]. Abra {o plum} ao meio e {plum=disponha-o} em filas bem juntas, com o lado cortado para cima."
  bake: "Leve ao forno durante {time}, até as bordas dourarem. Misture o resto {do sugar} com {o cinnamon} e polvilhe com esta mistura o bolo ainda quente."
  tips: "Prefira {plum.pl} ovais e firmes, pois as redondas ensopam a massa."
fr:
  title: Gâteau aux quetsches à l'allemande
  knead: "Pétrissez {le flour+yeast+milk+butter+salt} {time} avec la moitié {du sugar}."
  top: "Étalez la pâte sur une plaque de {pan 30x40} tapissée de papier cuisson[ et parsemez-la {de crumbs}]. Ouvrez {le plum} et {plum=disposez-le} en rangs serrés, chair vers le haut."
  bake: "Enfournez {time}, jusqu'à ce que le bord brunisse. Mêlez le reste {du sugar} {au cinnamon} et saupoudrez-en le gâteau encore chaud."
  tips: "Choisissez des fruits ovales et fermes : les variétés rondes, plus juteuses, détrempent la pâte."
de:
  title: Zwetschgendatschi
  aka: [Zwetschkenfleck, Quetschekuchen, Pflaumenkuchen mit Hefeteig]
  knead: "{Den flour+yeast+milk+butter+salt} mit der halben Menge {sugar} {time} glatt kneten."
  top: "Den Teig auf einem mit Backpapier belegten Blech ({pan 30x40}) ausrollen[ und mit {dem crumbs} bestreuen]. {Den plum} aufklappen und mit der Schnittfläche nach oben dachziegelartig dicht auf den Teig legen."
  bake: "{time} backen, bis der Rand braun ist. Den Rest {sugar} mit {dem cinnamon} mischen und auf den heißen Kuchen streuen."
  tips: "Am besten feste, längliche Spätsorten nehmen, denn runde Früchte sind sehr saftig und weichen den Boden auf."
de-AT:
  title: "Zwetschkenfleck"
it:
  title: Torta di prugne tedesca
  knead: "Impastate {il flour+yeast+milk+butter+salt} con metà {del sugar} per {time}."
  top: "Stendete l'impasto in una teglia foderata da {pan 30x40}[ e cospargetelo con {il crumbs}]. Aprite {il plum} e {plum=disponetelo} in file fitte, con il taglio verso l'alto."
  bake: "Cuocete {time}, finché il bordo è dorato. Mescolate il resto {del sugar} con {il cinnamon} e spolverate la torta ancora calda."
  tips: "Scegliete frutti ovali e sodi: quelli tondi bagnano la base."
