home: [CL]
family: stew
serves: 4
prep: 15
aka: [charquicán]
items:
  potato: 800 g, core, peeled-diced
  pumpkin: 500 g, core, peeled-diced
  beef: ground-beef 300 g, optional
  onion: 1, chopped-fine
  carrot: 1, diced-small
  corn: sweetcorn 120 g
  pea: 100 g, optional
  paprika: 2 tsp, minor
  cumin: 0.5 tsp, minor
  egg: 4, optional
  water: 450 ml
  oil: 3 tbsp
  salt: 1.5 tsp
steps: { base: 6 + 5, simmer: 20, mash: 5 + 3 }
en:
  title: Charquicán
  base: "Soften {the onion+carrot} in {the oil} for {time} with {the paprika+cumin}.[ Add {the beef} and fry until no pink remains.]"
  simmer: "Add {the potato+pumpkin+water+salt}. Cover and simmer for {time}, until very soft."
  mash: "Add {the corn+pea} and cook for {time}, then crush to a moist, chunky mash.[ Fry {the egg} and serve on top.]"
  serve: "With {pickled-onion.pl} or pebre."
es:
  title: Charquicán
  base: "Sofríe {el onion+carrot} en {el oil} {time} con {el paprika+cumin}.[ Agrega {el beef} y cocina hasta que pierda el color rosado.]"
  simmer: "Añade {el potato+pumpkin+water+salt}. Tapa y cocina {time} a fuego bajo, hasta que todo esté muy blando."
  mash: "Agrega {el corn+pea}, cocina {time} y aplasta un poco las verduras: el guiso debe quedar jugoso y con algunos trozos.[ Fríe {el egg} y {egg=sírvelo} encima.]"
  serve: "Con {pickled-onion.pl} o pebre."
pt:
  title: Charquicán
  base: "Refogue {o onion+carrot} {no oil} por {time} com {o paprika+cumin}.[ Junte {o beef} e frite até perder o tom rosado.]"
  simmer: "Acrescente {o potato+pumpkin+water+salt}. Tampe e cozinhe por {time}, até os legumes ficarem bem macios."
  mash: "Junte {o corn+pea}, cozinhe por {time} e amasse grosseiramente.[ Frite {o egg} e sirva por cima.]"
  serve: "Com {pickled-onion.pl} ou pebre."
pt-PT:
  simmer: "Acrescente {o potato+pumpkin+water+salt}. Tape e deixe cozer durante {time}, até os legumes ficarem bem macios."
  mash: "Junte {o corn+pea}, cozinhe durante {time} e esmague tudo grosseiramente.[ Estrele {o egg} e {egg=sirva-o} por cima.]"
fr:
  title: Charquicán
  base: "Faites fondre {le onion+carrot} dans {le oil} {time} avec {le paprika+cumin}.[ Ajoutez {le beef} et {beef=faites-le} cuire complètement.]"
  simmer: "Ajoutez {le potato+pumpkin+water+salt}. Couvrez et laissez mijoter {time}, jusqu'à ce que tout soit fondant."
  mash: "Ajoutez {le corn+pea}, laissez cuire {time}, puis écrasez grossièrement le tout.[ Faites cuire {le egg} au plat et {egg=servez-le} sur le charquicán.]"
  serve: "Avec {du pickled-onion.pl} ou du pebre."
de:
  title: Charquicán
  base: "{Den onion+carrot} mit {dem paprika+cumin} {im oil} {time} dünsten.[ {Den beef} mitbraten, bis nichts mehr rosa ist.]"
  simmer: "{Den potato+pumpkin+water+salt} zugeben und zugedeckt {time} köcheln lassen, bis das Gemüse sehr weich ist."
  mash: "{Den corn+pea} {time} mitgaren und alles grob zerstampfen.[ {Den egg} braten und daraufsetzen.]"
  serve: "Mit {pickled-onion.pl} oder Pebre."
it:
  title: Charquicán
  base: "Fate appassire {il onion+carrot} {nel oil} per {time} con {il paprika+cumin}.[ Unite {il beef} e portate a completa cottura.]"
  simmer: "Aggiungete {il potato+pumpkin+water+salt}. Coprite e cuocete {time}, finché tutto è molto tenero."
  mash: "Unite {il corn+pea}, cuocete per {time} e schiacciate grossolanamente il tutto.[ Friggete {il egg} e {egg=adagiatelo} sullo stufato.]"
  serve: "Con {pickled-onion.pl} o pebre."
