home: [US]
family: dessert
serves: 6
prep: 15
aka: [strawberry shortcake]
items:
  strawberry: 600 g, core, sliced
  sugar: 100 g
  flour: 250 g, core
  powder: baking-powder 1 tbsp, minor
  salt: 1 pinch
  butter: 90 g, cold-cubed
  milk: 150 ml, cold
  cream: 250 ml, cold
steps: { heat-oven: 220C, dough: "10, during", bake: 14 + 15, fill: 6 }
en:
  title: "Strawberry shortcake"
  dough: "Toss {the strawberry} with half of {the sugar} and set aside. Mix {the flour+powder+salt} with the remaining {sugar}, rub in {the butter}, then stir in {the milk}. Pat the dough out to a thickness of {2.5 cm} and cut it into rounds."
  bake: "Bake the rounds on a lined baking tray for {time}, until golden, and cool for {time2}."
  fill: "Whip {the cream} to soft peaks. Split the rounds and fill with the fruit, its syrup and {the cream}."
  tips: "Press the cutter straight down, without twisting, for an even rise."
es:
  title: "Shortcake de {strawberry}"
  dough: "Mezcla {el strawberry} con la mitad {del sugar}. Aparte, combina el resto {del sugar} con {el flour+powder+salt}, incorpora {el butter} con la punta de los dedos y añade {el milk}. Estira la masa hasta que tenga {2.5 cm} de grosor y corta discos."
  bake: "Hornéalos {time} en una bandeja forrada, hasta que se doren, y déjalos enfriar {time2}."
  fill: "Bate {el cream} hasta que forme picos suaves. Abre los discos por la mitad y rellénalos con {el strawberry}, su jugo y {el cream}."
  tips: "Hunde el cortador sin girarlo para que los discos crezcan de manera uniforme."
pt:
  title: "Shortcake de morango"
  dough: "Misture {o strawberry} com metade {do sugar} e reserve. Em outra tigela, misture com a ponta dos dedos {o butter+flour+powder+salt}. Junte o restante {do sugar} e {o milk}. Estenda a massa com {2.5 cm} de espessura e corte discos."
  bake: "Asse em uma assadeira forrada por {time}, até dourar, e deixe esfriar por {time2}."
  fill: "Bata {o cream} até formar picos moles. Corte os discos ao meio e recheie-os com {o strawberry}, a calda que se formou e o creme batido."
  tips: "Aperte o cortador sem girar, para os discos crescerem por igual."
pt-PT:
  fill: "Bata {o cream} até formar picos suaves. Corte os discos ao meio e recheie-os com {o strawberry}, a calda que se formou e {o cream} {cream=batido}."
  tips: "Carregue no cortador sem o rodar, para os discos crescerem por igual."
fr:
  title: "Shortcake aux fraises"
  dough: "Mélangez {le strawberry} avec la moitié {du sugar}. Sablez {le butter} avec {le flour+powder+salt}, ainsi que le reste {du sugar}, puis ajoutez {le milk}. Étalez la pâte sur {2.5 cm} d'épaisseur et découpez-y des disques."
  bake: "Déposez les disques sur une plaque tapissée de papier cuisson et enfournez-les {time}, jusqu'à ce que le dessus soit doré. Laissez-les tiédir {time2}."
  fill: "Fouettez {le cream}. Ouvrez les shortcakes en deux et garnissez-les avec les fruits, leur jus et {le cream}."
  tips: "Enfoncez l'emporte-pièce sans le tourner, pour que la pâte gonfle régulièrement."
de:
  title: "Erdbeer-Shortcake"
  dough: "{Den strawberry} mit der Hälfte {vom sugar} mischen. {Den butter} mit {dem flour+powder+salt} sowie dem Rest {vom sugar} verreiben und {den milk} einrühren. Den Teig auf {2.5 cm} Dicke flach drücken und Kreise ausstechen."
  bake: "Die Küchlein auf einem Blech mit Backpapier {time} goldbraun backen und {time2} abkühlen lassen."
  fill: "{Den cream} halbsteif schlagen. Das Gebäck halbieren und mit den Früchten samt Saft und {dem cream} füllen."
  tips: "Den Ausstecher nicht drehen, so gehen die Küchlein gerade auf."
it:
  title: "Shortcake alle fragole"
  dough: "Mescolate {il strawberry} con metà {del sugar}. In un'altra ciotola unite {il flour+powder+salt} al resto {del sugar} e incorporate {il butter} con la punta delle dita, poi versate {il milk}. Appiattite l'impasto a {2.5 cm} di spessore e ritagliate dei dischi."
  bake: "Infornate su una teglia foderata per {time}, fino a doratura, e fate intiepidire per {time2}."
  fill: "Montate {il cream} lasciando una consistenza morbida. Tagliate i dischi a metà e farciteli con la frutta, il suo succo e {il cream}."
  tips: "Affondate il tagliapasta senza ruotarlo, così i dischi crescono dritti."
