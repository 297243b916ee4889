home: [DE]
family: sauce
serves: 4
prep: 10
aka: [Grüne Soße, Frankfurter Grüne Soße, Grie Soß]
items:
  parsley: 1 bunch, core
  chives: 1 bunch, core
  chervil: 1 bunch, optional
  sorrel: 40 g, optional
  cress: or watercress 30 g
  cream: sour-cream 300 g, core
  yogurt: 200 g
  mustard: 2 tsp, minor
  vinegar: 1 tbsp, minor
  egg: 4, optional, hard-boiled
  salt: to-taste
steps: { blend: 4, stir: 10, finish: 2 }
en:
  title: Frankfurt green sauce
  blend: "Chop {the parsley+chives+chervil+sorrel+cress} and blend briefly with {the yogurt}."
  stir: "Stir in {the cream+mustard+vinegar} by hand, season with {salt} and chill for {time}."
  finish: "Serve cold[, with {the egg} halved on top]."
  serve: "With hot boiled {potato.pl}."
es:
  title: Salsa verde de Fráncfort
  blend: "Pica {el parsley+chives+chervil+sorrel+cress}. Tritura brevemente estas hierbas con {el yogurt}."
  stir: "Incorpora con una cuchara {el cream+mustard+vinegar}, ajusta de {salt} y refrigera la salsa {time}."
  finish: "Sírvela fría[, con {el egg} {egg=cortado} por la mitad]."
  serve: "Con {potato.pl} cocidas."
pt:
  title: Molho verde de Frankfurt
  blend: "Pique {o parsley+chives+chervil+sorrel+cress} e triture rapidamente com {o yogurt}."
  stir: "Passe para uma tigela e misture {o cream+mustard+vinegar} com uma colher. Acerte {o salt} e leve à geladeira por {time}."
  finish: "Sirva o molho frio[, com {o egg} {egg=cortado} ao meio]."
  serve: "Com {potato.pl} cozidas."
fr:
  title: Sauce verte de Francfort
  blend: "Hachez {le parsley+chives+chervil+sorrel+cress}, puis mixez-les brièvement avec {le yogurt}."
  stir: "Incorporez à la cuillère {le cream+mustard+vinegar}. Goûtez, ajoutez {du salt} si nécessaire et réfrigérez {time}."
  finish: "Servez la sauce bien froide[, avec {le egg} {egg=coupé} en deux]."
  serve: "Avec {du potato.pl} à l'eau."
de:
  title: Frankfurter Grüne Sauce
  aka: [Grüne Sauce]
  blend: "{Den parsley+chives+chervil+sorrel+cress} hacken und mit {dem yogurt} kurz pürieren."
  stir: "{Den cream+mustard+vinegar} von Hand unterrühren, mit {salt} abschmecken und {time} kalt stellen."
  finish: "[{Den egg} halbieren und in die Sauce setzen. ]Kalt servieren."
  serve: "Mit gekochten {potato.pl}."
it:
  title: Salsa verde di Francoforte
  blend: "Tritate {il parsley+chives+chervil+sorrel+cress} e frullate brevemente il trito con {il yogurt}."
  stir: "Incorporate a mano {il cream+mustard+vinegar}, regolate di {salt} e tenete in frigorifero per {time}."
  finish: "Servite la salsa fredda[, con {il egg} {egg=tagliato} a metà]."
  serve: "Con {potato.pl} lesse."
