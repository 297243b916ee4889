home: [DE, AT, CH]
family: sausage
serves: 2
prep: 2
aka: [Leberkäse, Leberkäs, Fleischkäse]
items:
  loaf: leberkaese 300 g, core, sliced-thick
  egg: 2, core
  oil: 1 tbsp
  mustard: sweet-mustard or mustard 2 tbsp, minor
steps: { brown: 3 + 3, eggs: 4 }
en:
  title: Leberkäse with fried egg
  brown: "Nick the edges of {the loaf} so that the slices stay flat. Brown in {the oil} over a medium heat for {time} a side and keep warm.[{?single}// If the pan will not hold everything in one layer, work in batches.]"
  eggs: "Fry {the egg} in the same pan for {time}, until the white is set. Slide onto the slices and serve with {the mustard}."
es:
  title: Leberkäse con huevo frito
  brown: "Haz unos cortes en el borde {del loaf} para que no {loaf=se curve/curven}. {loaf=Dóralo} en {el oil} a fuego medio, {time} por lado, y {loaf=resérvalo} en un lugar caliente.[{?single}// Si no cabe todo en la sartén en una sola capa, trabaja por tandas.]"
  eggs: "Fríe {el egg} {time} en la misma sartén, hasta que cuaje la clara, {egg=colócalo} sobre {el loaf} y sirve con {el mustard}."
pt:
  title: Leberkäse com ovo
  brown: "Faça pequenos cortes na borda {do loaf} para as fatias não encurvarem. Doure {no oil} em fogo médio por {time} de cada lado e mantenha quente.[{?single}// Se não couber tudo na frigideira em uma só camada, faça em etapas.]"
  eggs: "Frite {o egg} na mesma frigideira por {time}, até a clara firmar. Coloque sobre as fatias e sirva com {o mustard}."
pt-PT:
  brown: "Faça pequenos golpes na borda {do loaf}, para as fatias não encurvarem. Aloure-as {no oil}, em lume médio, durante {time} de cada lado e mantenha-as quentes.[{?single}// Se não couber tudo na frigideira numa só camada, faça-o em várias vezes.]"
  eggs: "Estrele {o egg} na mesma frigideira durante {time}, até a clara prender. {egg=Coloque-o} sobre as fatias e sirva com {o mustard}."
fr:
  title: Leberkäse et œuf au plat
  brown: "Entaillez le bord {du loaf} pour que les tranches restent plates. Faites-les dorer dans {le oil} à feu moyen, {time} par face, puis gardez-les au chaud.[{?single}// Si tout ne tient pas dans la poêle en une seule couche, procédez en plusieurs fois.]"
  eggs: "Cassez {le egg} dans la poêle et laissez cuire {time}, jusqu'à ce que le blanc soit pris. {egg=Déposez-le} sur les tranches et servez avec {le mustard}."
de:
  title: "{Leberkaese} mit Spiegelei"
  brown: "{Den loaf} am Rand einschneiden, damit sich die Scheiben nicht wölben. {Im oil} bei mittlerer Hitze pro Seite {time} braten und warm halten.[{?single}// Passt nicht alles nebeneinander in die Pfanne, portionsweise braten.]"
  eggs: "{Den egg} in die Pfanne schlagen und {time} braten, bis das Weiße fest ist. Auf {den loaf} setzen und mit {dem mustard} servieren."
it:
  title: Leberkäse con uovo al tegamino
  brown: "Incidete il bordo {del loaf} perché le fette restino piatte. Rosolatele {nel oil} a fuoco medio, {time} per lato, e tenetele in caldo.[{?single}// Se la padella non contiene tutto in un solo strato, procedete in più riprese.]"
  eggs: "Rompete {il egg} nella padella e cuocete {time}, finché il bianco è rappreso. {egg=Adagiatelo} sulle fette e servite con {il mustard}."
