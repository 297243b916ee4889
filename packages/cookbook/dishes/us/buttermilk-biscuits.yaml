home: [US]
family: bread
classic: true
serves: 8
prep: 3
aka: [buttermilk biscuits, American biscuits]
items:
  flour: 300 g, core
  baking-powder: 1 tbsp
  sugar: 2 tsp, optional
  salt: 0.75 tsp
  butter: 115 g, core, cold-cubed
  milk: buttermilk or milk 200 ml, cold
steps: { heat-oven: 220C, rub: 4, fold: 5, bake: 13-15 }
en:
  title: Southern buttermilk biscuits
  rub: "Mix {the flour+baking-powder+sugar+salt} and rub in {the butter}, leaving coarse flakes. Stir in {the milk} to make a shaggy dough."
  fold: "Pat the dough out and fold it in half, then repeat a few times. Pat it to a thickness of {25 mm} and cut out {6 cm} rounds."
  bake: "Set close together on a lined tray and bake for {time}, until tall and golden."
  tips: "Push the cutter straight down: twisting seals the layers."
es:
  title: Biscuits americanos
  aka: [bísquets, panecillos americanos]
  rub: "Mezcla {el flour+baking-powder+sugar+salt} e incorpora {el butter} con la punta de los dedos, dejando algunos trocitos enteros. Añade {el milk} y une la masa sin amasarla."
  fold: "Aplana la masa y dóblala por la mitad; repite la operación varias veces. Estírala hasta que tenga {25 mm} de grosor y corta discos de {6 cm}."
  bake: "Ponlos juntos en una bandeja con papel de horno y hornéalos {time}, hasta que suban y se doren."
  tips: "Hunde el cortador sin girarlo; si lo giras, las capas se pegan y la masa sube menos."
pt:
  title: Biscuits americanos
  aka: [pãezinhos americanos]
  rub: "Misture {o flour+baking-powder+sugar+salt}. Incorpore {o butter} com a ponta dos dedos, deixando alguns pedacinhos inteiros. Junte {o milk} e misture, sem sovar."
  fold: "Achate a massa, dobre-a ao meio e repita algumas vezes. Deixe-a com {25 mm} de altura e corte discos de {6 cm}."
  bake: "Disponha-os juntos em uma assadeira forrada e asse por {time}, até crescerem e dourarem."
  tips: "Corte sem girar o cortador, para não selar as camadas."
pt-PT:
  tips: "Corte sem rodar o cortador, para não colar as camadas."
  bake: "Disponha-os juntos num tabuleiro forrado e leve-os ao forno durante {time}, até crescerem e dourarem."
fr:
  title: Petits pains américains au babeurre
  rub: "Mélangez {le flour+baking-powder+sugar+salt}, puis sablez grossièrement ce mélange avec {le butter}. Incorporez {le milk} sans pétrir."
  fold: "Aplatissez la pâte, pliez-la et recommencez plusieurs fois. Abaissez-la sur {25 mm} d'épaisseur et découpez des disques de {6 cm}."
  bake: "Disposez-les côte à côte sur une plaque tapissée de papier cuisson et enfournez-les pour {time}, jusqu'à ce qu'ils soient gonflés et dorés."
  tips: "Enfoncez l'emporte-pièce sans le tourner, pour ne pas souder les couches."
de:
  title: Amerikanische Buttermilch-Biscuits
  rub: "{Den flour+baking-powder+sugar+salt} mischen und mit {dem butter} grob verreiben. {Den milk} nur kurz einrühren."
  fold: "Den Teig mehrmals flach drücken und zusammenklappen. Zuletzt {25 mm} dick ausrollen und Kreise von {6 cm} Durchmesser ausstechen."
  bake: "Die Biscuits dicht an dicht auf ein Blech mit Backpapier setzen und {time} goldbraun backen."
  tips: "Den Ausstecher nicht drehen, sonst verkleben die Schichten."
it:
  title: Biscuits americani al latticello
  rub: "Mescolate {il flour+baking-powder+sugar+salt} e incorporate {il butter} con la punta delle dita, lasciando dei pezzetti visibili. Unite {il milk} e mescolate solo finché l'impasto sta insieme."
  fold: "Appiattitelo, piegatelo a metà e ripetete più volte. Stendete a {25 mm} e ricavate dischi di {6 cm}."
  bake: "Disponeteli vicini su una teglia foderata e infornate per {time}, finché sono alti e dorati."
  tips: "Affondate il coppapasta senza ruotarlo, per non sigillare gli strati."
