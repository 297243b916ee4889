home: [MX]
family: soup
classic: true
serves: 6
prep: 20
aka: [caldo de res, cocido de res]
items:
  beef: beef-shin 1200 g, core, chunks
  water: 3 l
  onion: 1
  garlic: 3 clove, minor
  salt: 2.5 tsp
  corn: corn-cob 2, chunks
  carrot: 3, chunks
  potato: 400 g, peeled-chunks
  zucchini: or chayote 2, chunks
  cabbage: 300 g, optional, wedges
  cilantro: 1 handful, optional
  lime: 2, optional, wedges
steps: { simmer: 2h, veg: 15 + 15 }
en:
  title: "Caldo de res"
  aka: [Mexican beef soup]
  simmer: "Bring {the beef+onion+garlic+salt} to the boil in {the water}. Skim and simmer, half covered, for {time}, until almost tender."
  veg: "Add {the corn+carrot+potato} and cook for {time}, then add {the zucchini+cabbage+cilantro} and cook for {time2}, until the vegetables are tender but still hold their shape.[ Serve with {the lime}.]"
  tips: "Adding a marrow bone to the pot gives the soup more body."
es:
  title: "Caldo de res"
  simmer: "Hierve {el beef+onion+garlic+salt} en {el water}. Retira la espuma y cuece {time} a fuego suave, con la olla medio tapada, hasta que la carne esté casi tierna."
  veg: "Añade {el corn+carrot+potato} y cuece {time}. Agrega luego {el zucchini+cabbage+cilantro} y cuece {time2} más, cuidando que las verduras no se deshagan.[ Sirve con {el lime}.]"
  tips: "Añade un hueso con tuétano para darle más cuerpo al caldo."
pt:
  title: "Caldo de res mexicano"
  simmer: "Ferva {o beef+onion+garlic+salt} {no water}. Retire a espuma e cozinhe em fogo baixo por {time}, até a carne ficar quase macia."
  veg: "Junte {o corn+carrot+potato} e cozinhe por {time}; acrescente {o zucchini+cabbage+cilantro} e cozinhe por mais {time2}.[ Sirva com {o lime}.]"
  tips: "Um osso com tutano deixa o caldo mais encorpado."
pt-PT:
  simmer: "Ferva {o beef+onion+garlic+salt} {no water}. Retire a espuma e deixe cozer em lume brando durante {time}, até a carne ficar quase tenra."
fr:
  title: "Caldo de res"
  aka: [pot-au-feu mexicain]
  simmer: "Mettez {le beef+onion+garlic+salt} dans {le water} et portez à ébullition. Écumez et laissez frémir {time}, à demi couvert."
  veg: "Ajoutez {le corn+carrot+potato} et laissez cuire {time}. Ajoutez ensuite {le zucchini+cabbage+cilantro}, puis poursuivez la cuisson {time2}, jusqu'à ce que tout soit tendre.[ Servez avec {le lime}.]"
  tips: "Un os à moelle donnera plus de corps au bouillon."
de:
  title: "Caldo de res"
  aka: [mexikanische Rindfleischsuppe]
  simmer: "{Den beef+onion+garlic+salt} {im water} aufkochen. Abschäumen und halb zugedeckt {time} köcheln lassen, bis das Fleisch fast weich ist."
  veg: "{Den corn+carrot+potato} {time} mitkochen, dann {den zucchini+cabbage+cilantro} zugeben und {time2} garen.[ Mit {dem lime} servieren.]"
  tips: "Ein Markknochen macht die Suppe kräftiger."
it:
  title: "Caldo de res"
  simmer: "Mettete in una pentola {il beef+onion+garlic+salt} con {il water} e portate a bollore. Schiumate e fate sobbollire per {time}, finché la carne è quasi tenera."
  veg: "Unite {il corn+carrot+potato} e cuocete per {time}, poi aggiungete {il zucchini+cabbage+cilantro} e proseguite per altri {time2}.[ Servite con {il lime}.]"
  tips: "Un osso con il midollo dà più corpo al brodo."
