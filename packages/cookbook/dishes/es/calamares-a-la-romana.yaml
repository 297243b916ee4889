home: [ES, AR]
family: fried
serves: 4
prep: 8
aka: [calamares a la romana, calamares fritos, rabas]
items:
  squid: 600 g, core, rings, patted-dry
  flour: 150 g, core
  powder: baking-powder 1 tsp, minor
  fizz: sparkling-water or beer 180 ml, ice-cold
  lemon: 1, optional, wedges
  oil: for-frying
  salt: 1 tsp
steps: { batter: 3, heat-frying-oil: "5, 185C, of oil", fry: 2 + 7, drain: 1 }
en:
  title: Calamares a la romana
  aka: [fried calamari, battered squid rings, calamari]
  batter: "Toss {the squid} in a little of {the flour}. Whisk the rest with {the powder+salt+fizz} to make a batter thick enough to cling to the rings."
  fry: "Dip the rings in the batter and fry a few at a time for {time}, until puffed and golden."
  drain: "Drain on a rack and serve at once[, with {the lemon}]."
  tips: "Dry the rings very well, or they spit and shed their coating."
es:
  title: Calamares a la romana
  aka: [calamares rebozados]
  batter: "Espolvorea {el squid} con una cucharada {del flour}. Bate el resto {del flour} con {el powder+salt+fizz} hasta obtener una masa espesa."
  fry: "Baña los aros en la masa y fríelos por tandas {time}, hasta que se inflen y se doren."
  drain: "Escúrrelos sobre una rejilla y sírvelos enseguida[, con {el lemon}]."
  tips: "Seca muy bien los aros, o saltarán y perderán el rebozado."
pt:
  title: Lulas à romana
  aka: [lula à dorê, anéis de lula empanados]
  batter: "Passe {o squid} em uma colher {do flour}. Bata o restante {do flour} com {o powder+salt+fizz} até obter uma massa espessa."
  fry: "Mergulhe os anéis na massa e frite aos poucos por {time}, até dourar."
  drain: "Escorra sobre uma grade e sirva logo[, com {o lemon}]."
  tips: "Seque muito bem os anéis, senão a gordura espirra e a massa se solta."
pt-PT:
  tips: "Seque muito bem as argolas, senão a gordura salta e o polme não agarra."
  batter: "Passe {o squid} por uma colher {do flour}. Bata o resto {do flour} com {o powder+salt+fizz} até obter um polme espesso."
  fry: "Mergulhe as argolas no polme e frite-as, poucas de cada vez, durante {time}, até ficarem douradas."
  drain: "Escorra-as sobre uma grelha e sirva-as de imediato[, com {o lemon}]."
fr:
  title: Calamars à la romaine
  aka: [beignets de calamars, calamars frits]
  batter: "Roulez {le squid} dans une cuillerée {de flour}. Fouettez le reste {du flour} avec {le powder+salt+fizz} pour obtenir une pâte qui nappe la cuillère."
  fry: "Trempez les anneaux dans la pâte et faites-les frire {time}, par petites quantités, jusqu'à ce qu'ils soient gonflés et dorés."
  drain: "Égouttez-les sur une grille et servez-les aussitôt[, avec {le lemon}]."
  tips: "Séchez très bien les anneaux, sinon l'huile gicle et la pâte se détache."
de:
  title: Calamares a la romana
  aka: [frittierte Tintenfischringe, Calamari]
  batter: "{Den squid} in einem Löffel {flour} wenden. Den Rest {vom flour} mit {dem powder+salt+fizz} zu einem dicklichen Teig verrühren."
  fry: "Die Ringe durch den Teig ziehen und portionsweise {time} goldgelb frittieren."
  drain: "Auf einem Gitter abtropfen lassen und sofort[ mit {dem lemon}] servieren."
  tips: "Die Ringe gut trocknen, sonst spritzt es und der Teig hält nicht."
it:
  title: Calamari in pastella alla spagnola
  aka: [anelli di calamaro in pastella]
  batter: "Passate {il squid} in un cucchiaio di {flour}. Sbattete il resto {del flour} con {il powder+salt+fizz} fino a ottenere una pastella densa."
  fry: "Immergete gli anelli nella pastella e friggeteli pochi alla volta per {time}, finché sono gonfi e dorati."
  drain: "Scolate su una gratella e servite subito[, con {il lemon}]."
  tips: "Asciugate benissimo gli anelli, o schizzano e perdono la pastella."
