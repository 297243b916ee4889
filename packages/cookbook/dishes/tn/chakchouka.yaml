home: [TN, DZ, LY, MA, IL, EG, FR]
family: eggs
classic: true
serves: 2
prep: 6
aka: [shakshuka, chakchouka, shakshouka, tchoutchouka]
items:
  egg: 4, core
  tomato: or canned-tomato 400 g, core, chopped
  bell: bell-pepper 1, strips
  onion: 1, minor, sliced-thin
  garlic: 2 clove, minor, crushed
  cumin: 1 tsp, minor
  harissa: or paprika 2 tsp, minor
  oil: olive-oil 3 tbsp
  salt: 0.5 tsp
steps: { soften: 8, simmer: 15-20, poach: 5-6 }
en:
  title: Shakshuka
  aka: [eggs in spicy tomato sauce]
  soften: "Soften {the onion+bell} in {the oil} in a wide frying pan over a medium heat for {time}, then stir in {the garlic+cumin+harissa}."
  simmer: "Add {the tomato+salt} and simmer for {time}, until a spoon leaves a trail."
  poach: "Make hollows and crack in {the egg}. Cover and cook gently for {time}, until the whites are set."
  serve: "Straight from the pan, with {bread}."
es:
  title: Shakshuka
  soften: "Sofríe {el onion+bell} en {el oil} {time} a fuego medio e incorpora {el garlic+cumin+harissa}."
  simmer: "Añade {el tomato+salt} y cuece {time}, hasta que la salsa esté tan espesa que la cuchara deje un surco."
  poach: "Haz unos huecos y casca dentro {el egg}. Tapa y cocina {time} a fuego suave, hasta que cuajen las claras."
  serve: "En la sartén, con {bread}."
pt:
  title: Shakshuka
  soften: "Refogue {o onion+bell} {no oil} por {time}, em fogo médio, e misture {o garlic+cumin+harissa}."
  simmer: "Junte {o tomato+salt} e cozinhe por {time}, até o molho engrossar e a colher deixar um rastro no fundo da frigideira."
  poach: "Abra cavidades no molho e quebre nelas {o egg}. Tampe e cozinhe em fogo baixo por {time}, até as claras firmarem."
  serve: "Na própria frigideira, com {bread}."
pt-PT:
  simmer: "Junte {o tomato+salt} e cozinhe durante {time}, até o molho engrossar e a colher deixar um rasto no fundo da frigideira."
  poach: "Abra cavidades no molho e parta {o egg} lá para dentro. Tape e cozinhe em lume brando durante {time}, até as claras ficarem firmes."
fr:
  title: Chakchouka
  aka: [shakshuka aux œufs]
  soften: "Faites fondre {le onion+bell} {time} à feu moyen dans {le oil}, puis ajoutez {le garlic+cumin+harissa}."
  simmer: "Ajoutez {le tomato+salt} et laissez réduire {time}, jusqu'à ce que la cuillère laisse un sillon."
  poach: "Creusez des puits et cassez-y {le egg}. Couvrez et laissez cuire {time} à feu doux, jusqu'à ce que les blancs soient pris."
  serve: "Dans la poêle, avec {du bread}."
de:
  title: Shakshuka
  aka: [Schakschuka]
  soften: "{Den onion+bell} {im oil} bei mittlerer Hitze {time} dünsten, dann {den garlic+cumin+harissa} einrühren."
  simmer: "{Den tomato+salt} zugeben und {time} einkochen, bis der Löffel eine Spur hinterlässt."
  poach: "Mulden in die Sauce drücken und {den egg} hineinschlagen. Zugedeckt bei kleiner Hitze {time} garen, bis das Eiweiß fest ist."
  serve: "Direkt in der Pfanne servieren und {bread} dazu reichen."
it:
  title: Shakshuka
  soften: "Fate appassire {il onion+bell} {nel oil} per {time} a fuoco medio, poi unite {il garlic+cumin+harissa}."
  simmer: "Aggiungete {il tomato+salt} e fate restringere per {time}, finché il cucchiaio lascia un solco."
  poach: "Formate degli incavi e rompetevi {il egg}. Coprite e cuocete per {time} a fuoco dolce, finché gli albumi sono rappresi."
  serve: "Direttamente nella padella, con {bread}."
