home: [MX]
family: ceviche
serves: 4
prep: 12
aka: [aguachile, aguachile verde]
items:
  shrimp: 500 g, core, deveined
  lime: lime-juice 150 ml, core
  chilli: serrano-chilli or jalapeno 3, core
  cilantro: 1 handful
  cucumber: 1, half-moons
  onion: red-onion 1, sliced-thin
  salt: 1 tsp
steps: { poach: 2 + 3, blend: 2, dress: 10 }
en:
  title: Aguachile
  poach: "Butterfly {the shrimp} and simmer in water for {time}, until pink and opaque. Cool in very cold water and drain."
  blend: "Blend {the lime+chilli+cilantro+salt} with a few slices of {cucumber.sg}."
  dress: "Lay {the shrimp+cucumber+onion} on a platter, pour over the sauce and refrigerate for {time}."
  serve: "With {avocado.sg} and {tortilla-chips}."
es:
  title: Aguachile verde
  aka: [aguachile de camarón]
  poach: "Abre {el shrimp} en mariposa y {shrimp=cuécelo} {time} en agua, hasta que la carne esté opaca. {shrimp=Pásalo} a agua muy fría y {shrimp=escúrrelo}."
  blend: "Tritura {el lime+chilli+cilantro+salt} con unos trozos de {cucumber.sg}."
  dress: "Extiende {el shrimp+cucumber+onion} en un plato grande, baña con la salsa y refrigera {time}."
  serve: "Con {avocado.sg} y {tortilla-chips}."
pt:
  title: Aguachile mexicano
  poach: "Abra {o shrimp} em borboleta e cozinhe em água por {time}, até a carne ficar opaca. Passe para água bem fria e escorra."
  blend: "Triture no liquidificador {o lime+chilli+cilantro+salt} com algumas fatias de {cucumber.sg}."
  dress: "Disponha {o shrimp+cucumber+onion} em uma travessa, regue com o molho e leve à geladeira por {time}."
  serve: "Com fatias de {avocado.sg} e {tortilla-chips}."
pt-PT:
  poach: "Abra {o shrimp} em borboleta e {shrimp=coza-o} em água durante {time}, até {shrimp=ficar opaco}. {shrimp=Passe-o} para água bem fria e {shrimp=escorra-o}."
fr:
  title: Aguachile mexicain
  poach: "Ouvrez {le shrimp} en papillon et {shrimp=faites-le} pocher {time} à l'eau frémissante, jusqu'à ce que la chair soit opaque. {shrimp=Plongez-le} dans de l'eau très froide, puis {shrimp=égouttez-le}."
  blend: "Mixez {le lime+chilli+cilantro+salt} avec quelques tranches {de cucumber.sg}."
  dress: "Étalez {le shrimp+cucumber+onion} sur un plat, arrosez de sauce et réservez {time} au frais."
  serve: "Avec {du avocado.sg} et {du tortilla-chips}."
de:
  title: Aguachile
  poach: "{Den shrimp} längs einschneiden, aufklappen und {time} in siedendem Wasser garen, bis {shrimp=er} nicht mehr glasig {shrimp=ist/sind}. Eiskalt abschrecken und abtropfen lassen."
  blend: "{Den lime+chilli+cilantro+salt} mit ein paar {cucumber~scheiben} fein pürieren."
  dress: "{Den shrimp+cucumber+onion} auf einer Platte auslegen, mit der Sauce übergießen und {time} kalt stellen."
  serve: "Mit {avocado.sg} und {tortilla-chips}."
it:
  title: Aguachile messicano
  poach: "Aprite {il shrimp} a libro e {shrimp=lessatelo} per {time}, finché la polpa è opaca. {shrimp=Passatelo} in acqua freddissima e {shrimp=scolatelo}."
  blend: "Frullate {il lime+chilli+cilantro+salt} con qualche fetta di {cucumber.sg}."
  dress: "Disponete {il shrimp+cucumber+onion} su un vassoio, irrorate con la salsa e lasciate {time} in frigorifero."
  serve: "Con {avocado.sg} e {tortilla-chips}."
