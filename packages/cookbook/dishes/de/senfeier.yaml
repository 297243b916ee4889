home: [DE]
family: eggs
serves: 4
prep: 2
aka: [Senfeier, Eier in Senfsoße]
items:
  egg: 8, core
  mustard: 4 tbsp, core
  butter: 40 g
  flour: or gluten-free-flour 35 g
  stock: vegetable-stock 300 ml
  milk: 300 ml
  sugar: 1 tsp, minor
  chives: or dill 2 tbsp, optional, chopped
  salt: to-taste
steps: { boil: 8, roux: "8, during", season: 1, finish: 5 }
en:
  title: Eggs in mustard sauce
  boil: "Boil {the egg} for {time}, then cool under the tap."
  roux: "Meanwhile cook {the flour} in {the butter} without browning, whisk in {the stock+milk} and simmer for {time}."
  season: "Off the heat, stir in {the mustard+sugar} and season with {salt}."
  finish: "Peel {the egg} and warm through in the sauce.[ Scatter with {the chives}.]"
  serve: "With boiled {potato.pl}."
es:
  title: Huevos en salsa de mostaza
  boil: "Hierve {el egg} {time} y {egg=enfríalo} con agua."
  roux: "Mientras, rehoga {el flour} en {el butter} sin que se dore, añade {el stock+milk} sin dejar de batir y cuece la salsa {time}."
  season: "Fuera del fuego, incorpora {el mustard+sugar} y ajusta de {salt}."
  finish: "Pela {el egg} y {egg=caliéntalo} en la salsa.[ Espolvorea con {el chives}.]"
  serve: "Con {potato.pl} cocidas."
pt:
  title: Ovos ao molho de mostarda
  boil: "Cozinhe {o egg} por {time} e passe por água fria."
  roux: "Enquanto isso, cozinhe {o flour} {no butter}, sem deixar dourar. Junte {o stock+milk}, mexendo sempre, e ferva por {time}."
  season: "Fora do fogo, incorpore ao molho {o mustard+sugar}. Acerte {o salt}."
  finish: "Descasque {o egg} e aqueça no molho.[ Polvilhe com {o chives}.]"
  serve: "Com {potato.pl} cozidas."
pt-PT:
  title: "Ovos com molho de mostarda"
  boil: "Coza {o egg} durante {time} e {egg=passe-o} por água fria."
  season: "Fora do lume, incorpore no molho {o mustard+sugar}. Retifique {o salt}."
  finish: "Descasque {o egg} e {egg=aqueça-o} no molho.[ Polvilhe com {o chives}.]"
fr:
  title: Œufs sauce moutarde
  boil: "Faites cuire {le egg} {time} à l'eau bouillante, puis {egg=passez-le} sous l'eau froide."
  roux: "Pendant ce temps, faites un roux blanc avec {le butter+flour}, délayez avec {le stock+milk} et laissez frémir {time}."
  season: "Hors du feu, ajoutez {le mustard+sugar}. Goûtez et ajoutez {du salt} si nécessaire."
  finish: "Écalez {le egg} et {egg=réchauffez-le} dans la sauce.[ Parsemez {de chives}.]"
  serve: "Avec {du potato.pl} à l'eau."
de:
  title: Senfeier
  aka: [Eier in Senfsauce]
  boil: "{Den egg} {time} kochen und kalt abschrecken."
  roux: "Inzwischen {den flour} {im butter} hell anschwitzen, {den stock+milk} einrühren und {time} köcheln lassen."
  season: "Die Sauce vom Herd ziehen, {den mustard+sugar} einrühren und mit {salt} abschmecken."
  finish: "{Den egg} pellen und in der Sauce erwärmen.[ Mit {dem chives} bestreuen.]"
  serve: "Mit gekochten {potato.pl}."
it:
  title: Uova in salsa di senape
  boil: "Lessate {il egg} per {time} e {egg=raffreddatelo} sotto l'acqua."
  roux: "Intanto cuocete {il flour} {nel butter} senza far colorire, stemperate con {il stock+milk} e fate sobbollire {time}."
  season: "Fuori dal fuoco unite {il mustard+sugar} e regolate di {salt}."
  finish: "Sgusciate {il egg} e {egg=scaldatelo} nella salsa.[ Cospargete con {il chives}.]"
  serve: "Con {potato.pl} lesse."
