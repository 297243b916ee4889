home: [DZ, TN, FR]
family: soup
classic: true
serves: 6
prep: 15
aka: [chorba frik, chorba, jari]
items:
  lamb: lamb-shoulder 400 g, core, diced
  frik: freekeh or bulgur 100 g, core, rinsed
  onion: 1, grated
  tomato: 4, chopped-fine
  paste: tomato-paste 1 tbsp, minor
  chickpea: 150 g, drained
  cilantro: 1 bunch, chopped-fine
  mint: 3 sprig, optional
  spice: ras-el-hanout 2 tsp, minor
  water: 1.8 l
  oil: 2 tbsp
  salt: 2 tsp
steps: { fry: 8 + 8, simmer: 45, finish: 25 }
en:
  title: "Chorba frik"
  aka: [Algerian lamb soup]
  fry: "Fry {the lamb+onion+spice+salt} in {the oil} over a medium heat for {time}. Add {the tomato+paste} with half of {the cilantro} and cook for {time2}."
  simmer: "Add {the water}, cover and simmer for {time}."
  finish: "Add {the frik+chickpea} and simmer for {time}, stirring often, until tender. Finish with the rest of {the cilantro}[ and {the mint}]."
  tips: "Use finely cracked grain, or pulse it briefly in a food processor first."
es:
  title: "Chorba frik"
  aka: [sopa argelina]
  fry: "Rehoga {el lamb+onion+spice+salt} en {el oil} {time} a fuego medio. Añade {el tomato+paste} con la mitad {del cilantro} y cocina {time2}."
  simmer: "Vierte {el water}, tapa y cocina {time} a fuego suave."
  finish: "Agrega {el frik+chickpea} y cocina {time}, removiendo a menudo, hasta que todo esté tierno. Termina con el resto {del cilantro}[ y {el mint}]."
  tips: "Usa {frik} de grano partido fino; si es de grano entero, tritúralo un instante."
pt:
  title: "Chorba frik"
  aka: [sopa argelina]
  fry: "Refogue {o lamb+onion+spice+salt} {no oil} por {time} em fogo médio. Junte {o tomato+paste} com metade {do cilantro} e cozinhe por {time2}."
  simmer: "Acrescente {o water}, tampe e cozinhe em fogo baixo por {time}."
  finish: "Junte {o frik+chickpea} e cozinhe por {time}, mexendo sempre, até amaciar. Finalize com o resto {do cilantro}[ e {o mint}]."
  tips: "Use {frik} de grão fino; se só encontrar o grosso, triture-o rapidamente."
pt-PT:
  finish: "Junte {o frik+chickpea} e deixe cozer durante {time}, mexendo sempre, até tudo ficar macio. Termine com o resto {do cilantro}[ e {o mint}]."
fr:
  title: "Chorba frik"
  aka: [chorba algérienne]
  fry: "Faites revenir {le lamb+onion+spice+salt} {time} dans {le oil} à feu moyen. Ajoutez {le tomato+paste} avec la moitié {du cilantro}, puis laissez cuire {time2}."
  simmer: "Versez {le water}, couvrez et laissez mijoter {time}."
  finish: "Ajoutez {le frik+chickpea}, puis laissez cuire {time} en remuant souvent, jusqu'à ce que tout soit tendre. Terminez avec le reste {du cilantro}[ et {le mint}]."
  tips: "Choisissez {du frik} finement {frik=concassé}, ou {frik=mixez-le} un instant."
de:
  title: "Chorba frik"
  aka: [algerische Suppe]
  fry: "{Den lamb+onion+spice+salt} {im oil} bei mittlerer Hitze {time} anbraten. {Den tomato+paste} mit der Hälfte {vom cilantro} {time2} mitdünsten."
  simmer: "{Den water} angießen und zugedeckt {time} köcheln lassen."
  finish: "{Den frik+chickpea} zugeben und unter häufigem Rühren {time} weich garen. Den Rest {vom cilantro}[ und {den mint}] einrühren."
  tips: "Am besten fein geschroteten {frik} nehmen oder ganze Körner kurz im Mixer zerkleinern."
it:
  title: "Chorba frik"
  aka: [zuppa algerina]
  fry: "Rosolate {il lamb+onion} {nel oil} con {il spice+salt} per {time} a fuoco medio. Unite {il tomato+paste} con metà {del cilantro} e cuocete per {time2}."
  simmer: "Versate {il water}, coprite e fate sobbollire per {time}."
  finish: "Aggiungete {il frik+chickpea} e cuocete per {time} mescolando spesso, finché tutto è tenero. Completate con il resto {del cilantro}[ e {il mint}]."
  tips: "Usate {il frik} a grana fine; se i chicchi sono interi, frullateli per un attimo."
variants:
  vegan:
    drop: [lamb]
    items:
      chickpea: 400 g, core, drained
      water: 1.5 l
    steps: { fry: 8 + 8, simmer: 15, finish: 25 }
    en:
      title: "Meatless chorba frik"
    es:
      title: "Chorba frik sin carne"
    pt:
      title: "Chorba frik sem carne"
    fr:
      title: "Chorba frik sans viande"
    de:
      title: "Chorba frik ohne Fleisch"
    it:
      title: "Chorba frik senza carne"
