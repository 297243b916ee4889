home: [GB, IE, AU, NZ, AR]
family: sweet-bread
classic: true
serves: 8
prep: 3
aka: [scones, scone]
items:
  flour: 350 g, core
  powder: baking-powder 4 tsp
  butter: 85 g, core, cold-cubed
  sugar: 40 g, minor
  milk: 190 ml, core
  sultana: or raisin 75 g, optional
  salt: 1 pinch
steps: { heat-oven: 220C, rub: 4, cut: 5, bake: 12 }
en:
  title: Scones
  aka: [plain scones, fruit scones]
  rub: "Mix {the flour+powder+salt} and rub in {the butter} until the mixture looks like fine crumbs. Stir in {the sugar+sultana}."
  cut: "Mix in all but a spoonful of {the milk} with a knife. Pat the dough out {3 cm} thick, without kneading, and stamp out {6 cm} rounds."
  bake: "Set the scones on a lined tray, brush the tops with the remaining {milk} and bake for {time}, until risen and golden."
  tips: "Press the cutter straight down: twisting makes them rise crooked."
  serve: "Warm, with {jam} and {clotted-cream}."
es:
  title: Scones ingleses
  aka: [escones, scons]
  rub: "Mezcla {el flour+powder+salt}. Incorpora {el butter} frotando con los dedos, hasta obtener migas finas, y añade {el sugar+sultana}."
  cut: "Reserva una cucharada {del milk} e incorpora el resto, mezclando con un cuchillo. Sin amasar, aplana la masa hasta que tenga {3 cm} de grosor y corta discos de {6 cm}."
  bake: "Ponlos en una bandeja con papel de horno, píntalos con {el milk} que reservaste y hornéalos {time}, hasta que suban y se doren."
  tips: "Hunde el cortador sin girarlo para que los scones suban rectos."
  serve: "Tibios, con {jam} y {clotted-cream}."
pt:
  title: Scones
  rub: "Misture {o flour+powder+salt}, junte {o butter} e esfregue com a ponta dos dedos até a mistura parecer areia fina. Acrescente {o sugar+sultana}."
  cut: "Incorpore {o milk} com uma faca, reservando uma colherada. Achate a massa até ficar com {3 cm} de altura, sem sovar, e corte discos de {6 cm}."
  bake: "Ponha os discos em uma assadeira forrada, pincele com {o milk} que reservou e asse por {time}, até crescerem e dourarem."
  tips: "Não gire o cortador, para os scones crescerem por igual."
  serve: "Mornos, com {jam} e {clotted-cream}."
pt-PT:
  bake: "Ponha os discos num tabuleiro forrado, pincele-os com {o milk} que reservou e leve-os ao forno durante {time}, até crescerem e dourarem."
  tips: "Não rode o cortador, para os scones crescerem por igual."
fr:
  title: Scones
  rub: "Mélangez {le flour+powder+salt} et sablez du bout des doigts avec {le butter}. Ajoutez {le sugar+sultana}."
  cut: "Réservez une cuillerée {de milk} et incorporez le reste à l'aide d'un couteau. Aplatissez la pâte sur {3 cm} d'épaisseur sans la pétrir et découpez des disques de {6 cm}."
  bake: "Posez-les sur une plaque tapissée de papier cuisson, badigeonnez-les avec {le milk} réservé et faites-les dorer {time} au four."
  tips: "Enfoncez l'emporte-pièce sans le tourner : les scones lèveront droit."
  serve: "Tièdes, avec {du jam} et {du clotted-cream}."
de:
  title: Scones
  rub: "{Den flour+powder+salt} mischen und mit {dem butter} zu feinen Krümeln reiben. {Den sugar+sultana} untermischen."
  cut: "Einen Löffel {milk} zum Bestreichen beiseitestellen und den Rest mit einem Messer einarbeiten. Den Teig ohne Kneten {3 cm} dick flach drücken und Kreise von {6 cm} ausstechen."
  bake: "Die Scones auf ein Blech mit Backpapier setzen, mit dem Rest {vom milk} bestreichen und {time} goldgelb backen."
  tips: "Den Ausstecher nicht drehen, sonst gehen die Scones schief auf."
  serve: "Lauwarm mit {jam} und {clotted-cream}."
it:
  title: Scones
  rub: "Mescolate {il flour+powder+salt} e sabbiate con {il butter}. Unite {il sugar+sultana}."
  cut: "Tenete da parte un cucchiaio di {milk} e incorporate il resto mescolando con un coltello. Appiattite l'impasto a uno spessore di {3 cm}, senza lavorarlo, e ricavate dei dischi da {6 cm}."
  bake: "Disponeteli su una teglia foderata, spennellateli con {il milk} {milk=tenuto} da parte e infornateli per {time}, finché sono gonfi e dorati."
  tips: "Affondate il coppapasta senza ruotarlo: così gli scones cresceranno dritti."
  serve: "Tiepidi, con {jam} e {clotted-cream}."
