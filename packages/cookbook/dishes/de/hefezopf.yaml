home: [DE, AT, CH]
family: sweet-bread
classic: true
serves: 12
least: 12
prep: 5
aka: [Hefezopf, Osterzopf]
items:
  flour: or bread-flour 500 g, core, keep
  milk: 270 ml, lukewarm
  yeast: 7 g, core
  sugar: 75 g
  butter: 80 g, softened
  salt: 1 tsp
  raisin: 80 g, optional
  egg: 1, optional, for-brushing
  pearl: pearl-sugar or flaked-almond 2 tbsp, optional
steps: { knead: 10, rise: 60, plait: 8 + 40, heat-oven: 180C, bake: 28-32 + 30 }
en:
  title: German sweet plaited loaf
  aka: [German Easter bread]
  knead: "Knead {the flour+milk+yeast+sugar+salt} for {time}, adding {the butter} halfway through, until smooth and elastic.[ Work in {the raisin}.]"
  plait: "Roll into three {40 cm} ropes and plait loosely, tucking the ends under. Place on a lined tray, cover and leave for {time2}."
  bake: "[Brush with {the egg}. ][Sprinkle with {the pearl}. ]Bake for {time}, until golden and hollow-sounding. Cool on a rack for {time2}."
  tips: "Plait it loosely, or it tears as it rises."
en-US:
  title: "German sweet braided bread"
  plait: "Roll the dough into three {40 cm} ropes and braid loosely, tucking the ends under. Place on a lined baking sheet, cover and let rise for {time2}."
  tips: "Keep the braid loose, or it will tear as it rises."
es:
  title: Trenza dulce alemana
  aka: [trenza de Pascua alemana]
  knead: "Amasa {el flour+milk+yeast+sugar+salt} {time}, añadiendo {el butter} a mitad del amasado, hasta obtener una masa lisa y elástica.[ Incorpora {el raisin}.]"
  plait: "Forma tres cordones de {40 cm}, trénzalos sin apretar y esconde las puntas. Pon la trenza en una bandeja con papel, tápala y déjala crecer {time2}."
  bake: "[Pinta la superficie con {el egg}. ][Esparce {el pearl} por encima. ]Hornea la trenza {time}, hasta que se dore y suene hueca. Déjala enfriar {time2} en una rejilla."
  tips: "No aprietes demasiado la trenza, o la masa se rasgará al crecer."
pt:
  title: Trança doce alemã
  aka: [trança de Páscoa alemã]
  knead: "Sove {o flour+milk+yeast+sugar+salt} por {time}, juntando {o butter} na metade do tempo, até a massa ficar lisa e elástica.[ Incorpore {o raisin}.]"
  plait: "Faça três cordões de massa de {40 cm}, trance-os sem apertar e dobre as pontas para baixo. Ponha a trança em uma assadeira forrada, cubra e deixe crescer por {time2}."
  bake: "[Pincele com {o egg}. ][Polvilhe com {o pearl}. ]Asse por {time}, até a trança dourar e fazer um som oco quando se bate no fundo. Deixe esfriar sobre uma grade por {time2}."
  tips: "Não aperte demais a trança, senão a massa rasga ao crescer."
pt-PT:
  plait: "Faça três cordões de massa de {40 cm}, entrance-os sem apertar e dobre as pontas para baixo. Ponha a trança num tabuleiro forrado, tape-a e deixe-a levedar durante {time2}."
  tips: "Não aperte demasiado a trança, senão a massa rasga-se ao crescer."
fr:
  title: Tresse briochée allemande
  aka: [tresse de Pâques]
  knead: "Pétrissez {le flour+milk+yeast+sugar+salt} {time}, en ajoutant {le butter} à mi-parcours, jusqu'à obtenir une pâte lisse et élastique.[ Incorporez {le raisin}.]"
  plait: "Façonnez trois boudins de {40 cm}, tressez-les sans serrer et repliez les extrémités sous la tresse. Laissez lever {time2} à couvert sur une plaque chemisée."
  bake: "[Dorez avec {le egg}. ][Parsemez {de pearl}. ]Enfournez {time}, jusqu'à ce que la tresse soit dorée et sonne creux. Laissez refroidir {time2} sur une grille."
  tips: "Trop serrée, la tresse se déchire en gonflant."
de:
  title: Hefezopf
  aka: [Hefekranz, Striezel, Rosinenzopf, süßer Hefezopf]
  knead: "{Den flour+milk+yeast+sugar+salt} {time} zu einem glatten, elastischen Teig kneten, nach der halben Zeit {den butter} zugeben.[ {Den raisin} unterkneten.]"
  plait: "Den Teig zu drei Strängen von {40 cm} Länge rollen, diese locker zu einem Zopf flechten und die Enden nach unten einschlagen. Auf einem mit Backpapier belegten Blech zugedeckt {time2} gehen lassen."
  bake: "[Den Zopf mit {dem egg} bestreichen. ][{Den pearl} darüberstreuen. ]{time} backen, bis der Zopf goldbraun ist und beim Klopfen auf die Unterseite hohl klingt. {time2} auf einem Gitter abkühlen lassen."
  tips: "Den Zopf locker flechten, sonst reißt er beim Aufgehen."
it:
  title: Treccia dolce tedesca
  aka: [treccia di Pasqua tedesca]
  knead: "Impastate {il flour+milk+yeast+sugar+salt} per {time}, unendo a metà lavorazione {il butter}, finché l'impasto è liscio ed elastico.[ Incorporate {il raisin}.]"
  plait: "Formate tre cordoni di {40 cm}, intrecciateli senza stringere e ripiegate sotto le punte. Mettete la treccia su una teglia foderata, copritela e fatela lievitare per {time2}."
  bake: "[Spennellate con {il egg}. ][Cospargete con {il pearl}. ]Cuocete {time}, finché la treccia è dorata e suona a vuoto. Fate raffreddare {time2} su una gratella."
  tips: "Non intrecciate i cordoni troppo stretti, altrimenti l'impasto si strappa lievitando."
