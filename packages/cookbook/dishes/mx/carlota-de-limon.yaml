home: [MX]
family: dessert
classic: true
serves: 8
least: 4
prep: 5
aka: [carlota de limón]
items:
  condensed: condensed-milk 390 g, core, keep
  evaporated: evaporated-milk 360 ml, core, keep
  lime: lime-juice 125 ml
  biscuit: plain-biscuit 300 g, core
steps: { blend: 2, layer: 10, chill: 4h }
en:
  title: Carlota de limón
  aka: [Mexican icebox cake]
  blend: "Blend {the condensed+evaporated}. With the motor running, trickle in {the lime}; the mixture thickens at once."
  layer: "In a {pan 20x20} dish, alternate single layers of {the biscuit} and thin layers of the mixture, ending with the mixture."
  tips: "Left overnight, it cuts like a cake."
es:
  title: Carlota de limón
  aka: [carlota, postre de limón]
  blend: "Bate {el condensed+evaporated}. Sin dejar de batir, añade {el lime} en un hilo fino; la mezcla espesará enseguida."
  layer: "En un molde de {pan 20x20}, alterna capas de {biscuit} con capas finas de la mezcla que has batido. La última capa debe ser de mezcla."
  tips: "Si la preparas de un día para otro, se corta mucho mejor."
pt:
  title: Carlota de limão
  aka: [pavê de limão]
  blend: "Misture {o condensed+evaporated} no liquidificador. Sem desligar, junte {o lime} em fio; a mistura engrossa na hora."
  layer: "Em um refratário de {pan 20x20}, alterne camadas de {biscuit} com camadas finas do creme, terminando com o creme."
  tips: "Se for feita na véspera, a carlota fica firme e pode ser fatiada como um bolo."
pt-PT:
  title: "Carlota de lima"
  blend: "Misture {o condensed+evaporated} na liquidificadora. Sem a desligar, junte {o lime} em fio; a mistura engrossa de imediato."
  layer: "Numa travessa funda de {pan 20x20}, alterne camadas de {biscuit} com camadas finas do creme, terminando com o creme."
fr:
  title: "Carlota de limón"
  blend: "Mixez {le condensed+evaporated}. Sans arrêter l'appareil, versez {le lime} en filet : le mélange épaissit aussitôt."
  layer: "Dans un plat de {pan 20x20}, alternez des couches {de biscuit} et de fines couches du mélange, en terminant par celui-ci."
  tips: "Après une nuit au frais, la carlota se tranche comme un gâteau."
de:
  title: Carlota de limón
  blend: "{Den condensed+evaporated} mixen. Bei laufendem Gerät {den lime} einlaufen lassen; die Masse dickt sofort an."
  layer: "{Den biscuit} und die Creme abwechselnd in dünnen Lagen in eine Form ({pan 20x20}) schichten und mit Creme abschließen."
  tips: "Über Nacht wird die Carlota schnittfest wie ein Kuchen."
it:
  title: Carlota messicana al lime
  blend: "Frullate {il condensed+evaporated}. Senza spegnere il frullatore, versate {il lime} a filo: il composto si addenserà subito."
  layer: "In una pirofila da {pan 20x20} alternate strati di {biscuit} e strati sottili di crema, finendo con la crema."
  tips: "Dopo una notte in frigorifero, la carlota si taglia a fette come una torta."
