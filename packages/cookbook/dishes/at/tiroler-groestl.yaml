home: [AT, DE]
family: saute
serves: 2
prep: 7
aka: [Tiroler Gröstl, Gröstl]
items:
  potato: boiled-potato 500 g, core, sliced
  meat: cooked-beef or smoked-sausage 200 g, core, strips
  onion: 1, sliced
  egg: 2, optional
  oil: 3 tbsp
  marjoram: 0.5 tsp, minor, dried
  caraway: 0.5 tsp, optional
  salt: to-taste
  pepper: to-taste
steps: { fry: 10, add: 6, top: 3 }
en:
  title: Tiroler Gröstl
  aka: [Tyrolean hash]
  fry: "Fry {the potato} in most of {the oil} over a medium-high heat for {time}, turning rarely, until crusty."
  add: "Add {the onion+meat} and fry for {time}, until browned and cooked through. Season with {the marjoram+caraway+salt+pepper}."
  top: "[Fry {the egg} in the remaining oil for {time} and set on top. ]Serve from the pan."
  tips: "Any leftover roast can go in."
es:
  title: Gröstl tirolés
  fry: "Dora {el potato} con la mayor parte {del oil} {time} a fuego medio-alto, removiendo poco."
  add: "Añade {el onion+meat} y saltea {time}, hasta que todo esté dorado y bien hecho. Sazona con {el marjoram+caraway+salt+pepper}."
  top: "[Fríe {el egg} {time} en el resto del aceite y {egg=colócalo} encima. ]Sirve en la misma sartén."
  tips: "Este plato es ideal para aprovechar las sobras de cualquier asado."
pt:
  title: Gröstl tirolês
  fry: "Doure {o potato} na maior parte {do oil} por {time}, em fogo médio-alto, mexendo pouco."
  add: "Junte {o onion+meat} e frite por {time}, até tudo estar dourado e bem cozido. Tempere com {o marjoram+caraway+salt+pepper}."
  top: "[À parte, frite {o egg} no restante {do oil} por {time} e {egg=ponha-o} por cima. ]Sirva o gröstl na própria frigideira."
  tips: "Este prato é ótimo para aproveitar qualquer sobra de assado."
pt-PT:
  add: "Junte {o onion+meat} e frite durante {time}, até tudo estar dourado e bem cozinhado. Tempere com {o marjoram+caraway+salt+pepper}."
  top: "[À parte, estrele {o egg} no resto {do oil} durante {time} e {egg=ponha-o} por cima. ]Sirva o gröstl na própria frigideira."
fr:
  title: Gröstl tyrolien
  aka: [poêlée tyrolienne]
  fry: "Faites rissoler {le potato} {time} dans la plus grande partie {du oil}, à feu assez vif, en remuant peu."
  add: "Ajoutez {le onion+meat} et faites dorer {time}, jusqu'à ce que la viande soit bien chaude à cœur. Assaisonnez avec {le marjoram+caraway+salt+pepper}."
  top: "[Faites cuire {le egg} au plat {time} dans le reste d'huile et {egg=déposez-le} sur le gröstl. ]Servez directement dans la poêle."
  tips: "Ce plat est idéal pour accommoder n'importe quel reste de rôti."
de:
  title: Tiroler Gröstl
  aka: [Bauerngröstl, Erdäpfelgröstl]
  fry: "{Den potato} im Großteil {vom oil} bei kräftiger Hitze {time} knusprig braten, selten wenden."
  add: "{Den onion+meat} {time} mitrösten, bis alles gebräunt und durchgegart ist. Mit {marjoram+caraway+salt+pepper} würzen."
  top: "[{Den egg} im übrigen Öl {time} braten und daraufsetzen. ]In der Pfanne servieren."
  tips: "Dafür eignet sich jeder Bratenrest."
it:
  title: Gröstl tirolese
  fry: "Rosolate {il potato} in gran parte {del oil} per {time} a fuoco medio-alto, girando di rado."
  add: "Unite {il onion+meat} e saltate {time}, finché tutto è dorato e ben cotto. Condite con {il marjoram+caraway+salt+pepper}."
  top: "[Cuocete {il egg} al tegamino nell'olio rimasto per {time} e {egg=adagiatelo} sopra. ]Servite nella padella."
  tips: "Va bene qualsiasi avanzo di arrosto."
