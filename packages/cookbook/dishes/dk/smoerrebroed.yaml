home: [DK, NO, SE]
family: sandwich
serves: 2
prep: 8
aka: [smørrebrød, smorrebrod]
items:
  bread: rye-bread 4 slice, core
  butter: 30 g, softened
  top: cooked-shrimp or smoked-salmon or boiled-potato 160 g, core
  egg: 2, optional, hard-boiled
  mayo: mayonnaise 2 tbsp
  onion: red-onion 0.25, optional, rings
  dill: or chives 2 tbsp, minor
  pepper: to-taste
steps: { spread: 2, pile: 4, finish: 2 }
en:
  title: Danish smørrebrød
  aka: [Danish open sandwiches]
  spread: "Spread {the bread} with {the butter}, right to the edges."
  pile: "[Slice {the egg} and lay the slices on the bread in overlapping rows. ]Pile {the top} generously on top, so that the bread is hidden."
  finish: "Dot with {the mayo} and finish with {the onion+dill+pepper}."
  tips: "Assemble the sandwiches just before serving, and eat them with a knife and fork."
es:
  title: Smørrebrød danés
  spread: "Unta {el bread} con {el butter} hasta los bordes."
  pile: "[Corta {el egg} en rodajas y repártelas por encima. ]Coloca {el top} en una capa generosa, hasta cubrir por completo {el bread}."
  finish: "Añade unos puntos de {mayo} y termina con {el onion+dill+pepper}."
  tips: "Prepara los smørrebrød justo antes de servir; se comen con cuchillo y tenedor."
pt:
  title: Smørrebrød dinamarquês
  aka: [sanduíche aberto dinamarquês]
  spread: "Espalhe {o butter} {no bread}, até as bordas."
  pile: "[Fatie {o egg} e distribua as rodelas sobre {o bread}. ]Disponha {o top} por cima, em quantidade generosa, até esconder {o bread}."
  finish: "Distribua pequenas porções de {mayo} por cima e finalize com {o onion+dill+pepper}."
  tips: "Monte na hora de servir e coma com garfo e faca."
pt-PT:
  spread: "Barre {o bread} com {o butter}, até às bordas."
  pile: "[Corte {o egg} às rodelas e distribua-as sobre {o bread}. ]Disponha {o top} por cima, em quantidade generosa, até esconder {o bread}."
  tips: "Monte o smørrebrød no momento de servir e coma-o de faca e garfo."
fr:
  title: Smørrebrød danois
  aka: [tartines danoises]
  spread: "Tartinez {le bread} {de butter}, jusqu'aux bords."
  pile: "[Tranchez {le egg} et {egg=répartissez-le} sur les tartines. ]Disposez généreusement {le top}, de façon à cacher le pain."
  finish: "Ajoutez quelques touches {de mayo} et terminez par {le onion+dill+pepper}."
  tips: "Garnissez les tartines au dernier moment et dégustez-les avec un couteau et une fourchette."
de:
  title: Dänisches Smørrebrød
  aka: [Smörrebröd]
  spread: "{Den bread} bis zum Rand mit {dem butter} bestreichen."
  pile: "[{Den egg} in Scheiben schneiden und auflegen. ]{Den top} so üppig darauf anrichten, dass vom Brot nichts mehr zu sehen ist."
  finish: "{Den mayo} in Tupfen daraufsetzen und mit {onion+dill+pepper} garnieren."
  tips: "Erst kurz vor dem Servieren belegen und mit Messer und Gabel essen."
it:
  title: Smørrebrød danese
  aka: [tartine danesi]
  spread: "Spalmate {il butter} {sul bread}, fino ai bordi."
  pile: "[Affettate {il egg} e {egg=distribuitelo} {sul bread}. ]Disponete sopra {il top} in abbondanza, in modo che il pane non si veda più."
  finish: "Aggiungete ciuffi di {mayo} e completate con {il onion+dill+pepper}."
  tips: "Componeteli all'ultimo e mangiateli con le posate."
