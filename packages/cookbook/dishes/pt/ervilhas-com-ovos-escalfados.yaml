home: [PT]
family: stew
classic: true
serves: 4
prep: 5
aka: [ervilhas com ovos escalfados, ervilhas com ovos]
items:
  pea: 700 g, core
  egg: 4, core
  chorizo: 120 g, optional, sliced
  onion: 1, chopped-fine
  garlic: 2 clove, chopped
  tomato: passata 100 g
  cilantro: 1 handful, optional, chopped
  oil: olive-oil 3 tbsp
  water: 300 ml
  salt: 0.5 tsp
steps: { fry: 6, simmer: 12, poach: 5 }
en:
  title: Portuguese peas with poached eggs
  fry: "Fry {the onion+garlic+chorizo} in {the oil} in a wide pot over a medium heat for {time}."
  simmer: "Add {the tomato+pea+water+salt}, cover and simmer for {time}, until tender."
  poach: "Make hollows and crack in {the egg}. Cover and cook gently for {time}, until the whites are set.[ Scatter with {the cilantro}.]"
es:
  title: "{Pea.pl} con huevo a la portuguesa"
  fry: "Sofríe {el onion+garlic+chorizo} en una olla ancha con {el oil}, {time} a fuego medio."
  simmer: "Añade {el tomato+pea+water+salt}, tapa y cuece {time}, hasta que todo esté tierno."
  poach: "Haz unos huecos y casca dentro {el egg}. Tapa y cuece {time} a fuego suave, hasta que cuajen las claras.[ Esparce {el cilantro}.]"
pt:
  title: Ervilhas com ovos escalfados
  fry: "Refogue {o onion+garlic+chorizo} {no oil}, em uma panela larga, por {time} em fogo médio."
  simmer: "Junte {o tomato+pea+water+salt}, tampe e cozinhe por {time}, até {o pea} {pea=ficar macio}."
  poach: "Abra pequenas cavidades com uma colher e quebre {o egg} dentro delas. Tampe e cozinhe em fogo baixo por {time}, até as claras firmarem.[ Polvilhe com {o cilantro}.]"
pt-PT:
  simmer: "Junte {o tomato+pea+water+salt}, tape e deixe estufar durante {time}, até {o pea} {pea=ficar tenro}."
  poach: "Abra pequenas covas com uma colher e parta {o egg} lá para dentro. Tape e deixe escalfar em lume brando durante {time}, até as claras ficarem firmes.[ Polvilhe com {o cilantro}.]"
fr:
  title: "{Pea.pl} aux œufs pochés à la portugaise"
  fry: "Faites revenir {le onion+garlic+chorizo} {time} à feu moyen dans une sauteuse avec {le oil}."
  simmer: "Ajoutez {le tomato+pea+water+salt}, couvrez et laissez mijoter {time}."
  poach: "Creusez des puits et cassez-y {le egg}. Couvrez et laissez cuire {time} à feu doux, jusqu'à ce que les blancs soient pris.[ Parsemez {de cilantro}.]"
de:
  title: Portugiesische Erbsen mit pochierten Eiern
  fry: "{Den onion+garlic+chorizo} in einem weiten Topf {im oil} bei mittlerer Hitze {time} anbraten."
  simmer: "{Den tomato+pea+water+salt} zugeben und zugedeckt {time} köcheln lassen."
  poach: "Mulden in das Gemüse drücken und {den egg} hineinschlagen. Zugedeckt bei milder Hitze {time} garen, bis das Eiweiß gestockt ist.[ Mit {dem cilantro} bestreuen.]"
it:
  title: Piselli con uova alla portoghese
  fry: "Soffriggete {il onion+garlic+chorizo} in un tegame con {il oil} per {time} a fuoco medio."
  simmer: "Unite {il tomato+pea+water+salt}, coprite e fate sobbollire {time}."
  poach: "Formate degli incavi con un cucchiaio e sgusciatevi dentro {il egg}. Coprite e cuocete per {time} a fuoco dolce, finché l'albume è rappreso.[ Cospargete con {il cilantro}.]"
