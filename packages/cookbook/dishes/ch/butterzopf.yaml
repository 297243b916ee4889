home: [CH, LI]
family: bread
serves: 10
prep: 5
difficulty: medium
aka: [Zopf, Butterzopf, Züpfe]
items:
  flour: bread-flour or flour 500 g, core, keep
  milk: 300 ml, core, lukewarm
  butter: 70 g, softened
  yeast: 2 tsp, core
  sugar: 1 tsp, minor
  salt: 1.5 tsp
  egg: 1, optional, beaten
steps: { knead: 12, rise: 90, plait: 10, prove: 25, heat-oven: 200C, bake: 35-40 }
en:
  title: "Swiss Zopf"
  aka: [Swiss braided bread, Swiss plaited loaf]
  knead: "Mix {the flour+yeast+sugar+salt} with {the milk}. Work in {the butter} and knead for {time}, until soft and smooth."
  plait: "Roll the dough into two long ropes, thinner at the ends, and lay one over the other in a cross. Cross the two ends of the lower rope over the centre so that they change places, then do the same with the upper rope. Repeat until the whole loaf is braided, then tuck the ends under."
  prove: "Set on a lined baking tray, cover and leave for {time}.[ Brush twice with {the egg}.]"
  bake: "Bake in the lower part of the oven for {time}, until the loaf is golden and sounds hollow when tapped underneath. Cool on a rack."
  tips: "For Sunday breakfast, let the dough rise overnight in the fridge."
es:
  title: "Trenza suiza Zopf"
  aka: [pan trenzado suizo]
  knead: "Mezcla {el flour+yeast+sugar+salt} con {el milk}. Incorpora {el butter} y amasa {time}, hasta que la masa esté suave y lisa."
  plait: "Forma dos tiras largas, más finas en las puntas, y ponlas en cruz. Cruza los extremos de la de abajo, luego los de la otra, y repite hasta el final. Esconde las puntas."
  prove: "Pasa la trenza a una bandeja forrada, tápala y déjala reposar {time}.[ Pinta la superficie dos veces con {el egg}.]"
  bake: "Hornéala {time} en la parte baja del horno, hasta que se dore y suene hueca al golpear la base. Déjala enfriar sobre una rejilla."
  tips: "Para el desayuno del domingo, deja levar la masa toda la noche en la nevera."
pt:
  title: "Trança suíça Zopf"
  aka: [pão trançado suíço]
  knead: "Misture {o flour+yeast+sugar+salt} com {o milk}. Incorpore {o butter} e amasse por {time}, até a massa ficar macia e lisa."
  plait: "Faça dois cordões compridos de massa, mais finos nas pontas, e ponha um sobre o outro, em cruz. Cruze as pontas do cordão de baixo, depois as do outro, e repita até completar a trança. Dobre as extremidades para baixo."
  prove: "Passe a trança para uma assadeira forrada, cubra e deixe descansar por {time}.[ Pincele duas vezes com {o egg}.]"
  bake: "Asse na parte baixa do forno por {time}, até a trança ficar dourada e soar oca quando se bate na base. Deixe esfriar sobre uma grade."
  tips: "Para assar a trança logo de manhã, deixe a massa crescer durante a noite na geladeira."
pt-PT:
  prove: "Passe a trança para um tabuleiro forrado, tape-a e deixe-a repousar durante {time}.[ Pincele-a duas vezes com {o egg}.]"
  bake: "Coza na parte de baixo do forno durante {time}, até a trança ficar dourada e soar a oco quando se bate na base. Deixe arrefecer sobre uma grelha."
  tips: "Para cozer a trança logo de manhã, deixe a massa levedar durante a noite no frigorífico."
fr:
  title: "Tresse au beurre"
  aka: [tresse du dimanche, tresse suisse]
  knead: "Mélangez {le flour+yeast+sugar+salt} avec {le milk}. Incorporez {le butter} et pétrissez {time}, jusqu'à ce que la pâte soit souple et lisse."
  plait: "Façonnez deux longs boudins effilés et posez-les en croix. Croisez les extrémités du boudin du dessous, puis celles de l'autre, et continuez ainsi jusqu'au bout. Repliez la pointe sous la tresse."
  prove: "Posez la tresse sur une plaque chemisée, couvrez-la et laissez-la lever {time}.[ Dorez deux fois avec {le egg}.]"
  bake: "Enfournez la tresse {time} dans le bas du four, jusqu'à ce qu'elle soit dorée et sonne creux. Laissez-la refroidir sur une grille."
  tips: "Pour le dimanche matin, faites lever la pâte une nuit au réfrigérateur."
de:
  title: "Butterzopf"
  aka: [Sonntagszopf, Berner Züpfe, Schweizer Zopf]
  knead: "{Den flour+yeast+sugar+salt} mit {dem milk} mischen. {Den butter} einarbeiten und {time} zu einem weichen, glatten Teig kneten."
  plait: "Aus dem Teig zwei lange, an den Enden dünnere Stränge rollen und über Kreuz legen. Abwechselnd die Enden des unteren und des oberen Strangs übereinanderschlagen. Zum Schluss die Spitzen zusammendrücken und unter den Zopf schieben."
  prove: "Den Zopf auf ein Blech mit Backpapier legen und zugedeckt {time} gehen lassen.[ Zweimal mit {dem egg} bestreichen.]"
  bake: "Unten im Ofen {time} backen, bis der Zopf goldbraun ist und beim Klopfen hohl klingt. Auf einem Gitter auskühlen lassen."
  tips: "Für den Sonntagmorgen den Teig über Nacht im Kühlschrank gehen lassen."
it:
  title: "Treccia svizzera"
  aka: [treccia al burro, treccia della domenica]
  knead: "Mescolate {il flour+yeast+sugar+salt} con {il milk}. Incorporate {il butter} e lavorate per {time}, finché l'impasto è morbido e liscio."
  plait: "Formate due lunghi filoni, più sottili alle estremità, e disponeteli a croce. Incrociate i due capi del filone inferiore, poi quelli del filone superiore, e continuate così fino a completare la treccia. Ripiegate le estremità sotto la treccia."
  prove: "Trasferite su una teglia foderata, coprite e fate riposare {time}.[ Spennellate due volte con {il egg}.]"
  bake: "Cuocete {time} nella parte bassa del forno, finché la treccia è dorata e, battuta sul fondo, suona a vuoto. Fate raffreddare su una gratella."
  tips: "Per sfornare la treccia la domenica mattina, preparate l'impasto la sera prima e fatelo lievitare in frigorifero."
