home: [CO]
family: fritter
serves: 4
prep: 5
aka: [aborrajados, aborrajado, aborrajados vallunos]
items:
  plantain: 2, core, very-ripe
  cheese: mozzarella or fresh-cheese 150 g, core, sliced
  flour: or gluten-free-flour 70 g
  egg: 1
  milk: 70 ml
  sugar: 1 tbsp, minor
  oil: for-frying
steps: { heat-frying-oil: "5, 175C, of oil", fry: 4, fill: 6, coat: 6 }
en:
  title: "Aborrajados"
  fry: "Peel {the plantain}, cut into thick pieces and fry for {time}, until golden and soft."
  fill: "Flatten the pieces between sheets of baking paper. Sandwich them in pairs around {the cheese} and pinch the edges shut."
  coat: "Whisk {the flour+egg+milk+sugar} to a thick batter. Dip the filled pieces in the batter and fry for {time}, turning once, until golden."
  tips: "The plantain skins should be nearly black."
es:
  title: "Aborrajados"
  fry: "Pela {el plantain}, {plantain=córtalo} en trozos gruesos y fríelos {time}, hasta que estén dorados y blandos."
  fill: "Aplástalos entre dos hojas de papel de horno. Únelos de dos en dos con {el cheese} en medio y sella los bordes."
  coat: "Bate {el flour+egg+milk+sugar} hasta obtener una mezcla espesa. Baña en ella los aborrajados y fríelos {time}, dándoles la vuelta una vez, hasta que se doren."
  tips: "Elige {plantain.pl} con la cáscara casi negra."
pt:
  title: "Aborrajados"
  fry: "Descasque {o plantain}, corte em pedaços grossos e frite-os por {time}, até ficarem dourados e macios."
  fill: "Achate os pedaços entre duas folhas de papel-manteiga. Una-os dois a dois, com {o cheese} no meio, e aperte as bordas para fechar."
  coat: "Bata {o flour+egg+milk+sugar} até obter uma massa grossa. Mergulhe nela os bolinhos e frite-os por {time}, virando uma vez, até dourarem."
  tips: "Use {plantain.pl} com a casca já quase preta, sinal de que a polpa está doce e macia."
pt-PT:
  fry: "Descasque {o plantain}, {plantain=corte-o} em pedaços grossos e frite-os durante {time}, até ficarem dourados e macios."
  coat: "Bata {o flour+egg+milk+sugar} até obter um polme grosso. Passe os bolinhos pelo polme e frite-os durante {time}, virando-os uma vez, até ficarem dourados."
fr:
  title: "Aborrajados"
  fry: "Pelez {le plantain}, {plantain=coupez-le} en gros tronçons et faites dorer ceux-ci {time} dans l'huile chaude."
  fill: "Aplatissez les tronçons entre deux feuilles de papier cuisson. Assemblez-les deux par deux en glissant {le cheese} au milieu, puis pincez les bords."
  coat: "Fouettez {le flour+egg+milk+sugar} en une pâte épaisse. Trempez-y les beignets et faites-les dorer {time} dans la friture, en les retournant une fois."
  tips: "Choisissez {du plantain.pl} à la peau presque noire."
de:
  title: "Aborrajados"
  fry: "{Den plantain} schälen, in dicke Stücke schneiden und {time} goldgelb und weich frittieren."
  fill: "Zwischen Backpapier flach drücken. Je zwei Stücke mit {cheese} dazwischen aufeinanderlegen und die Ränder zusammendrücken."
  coat: "{Den flour+egg+milk+sugar} zu einem dicken Teig verrühren. Die Taler eintauchen und {time} goldbraun frittieren, einmal wenden."
  tips: "Die Schale {vom plantain} sollte fast schwarz sein."
it:
  title: "Aborrajados"
  fry: "Sbucciate {il plantain}, {plantain=tagliatelo} a tocchi e friggete i pezzi per {time}, fino a doratura."
  fill: "Schiacciateli tra due fogli di carta forno. Uniteli a due a due, mettendo in mezzo {il cheese}, e sigillate i bordi."
  coat: "Sbattete {il flour+egg+milk+sugar} fino a ottenere una pastella densa. Immergetevi gli aborrajados e friggeteli per {time}, girandoli una volta, fino a doratura."
  tips: "Scegliete {plantain.pl} dalla buccia quasi nera: è segno che la polpa è ben matura."
