home: [BE]
family: mash
serves: 4
prep: 8
aka: [stoemp]
items:
  potato: 900 g, core, peeled-diced
  carrot: 400 g, core, sliced-thin
  leek: or onion 1, sliced-thin
  butter: 50 g, minor
  milk: 100 ml, minor
  nutmeg: 1 pinch, optional
  salt: to-taste
  pepper: to-taste
steps: { boil-until-tender: "18, of potato", stew: "18, during", mash: 3 }
en:
  title: Stoemp
  aka: [Belgian mash]
  stew: "Meanwhile, soften {the leek+carrot} in half of {the butter} in a large pan. Add a splash of water, cover and cook gently until tender."
  mash: "Add {the potato}, {the milk} and the rest of {the butter} and mash roughly over a low heat. Season with {salt+pepper+nutmeg}."
  tips: "Leave it chunky: the vegetables should still show."
  serve: "With {sausage} or {bacon}."
es:
  title: Stoemp
  aka: [puré belga]
  stew: "Rehoga {el leek+carrot} con la mitad {del butter}. Añade un chorrito de agua, tapa y cocina a fuego suave hasta que todo esté tierno."
  mash: "Añade {el potato}, {el milk} y el resto {del butter} y aplástalo todo a fuego suave, hasta obtener un puré grueso. Sazona con {salt+pepper+nutmeg}."
  tips: "El puré debe quedar rústico, con trozos de verdura a la vista."
  serve: "Con {sausage} o {bacon}."
pt:
  title: Stoemp
  aka: [purê belga]
  stew: "Refogue {o leek+carrot} em metade {do butter}. Junte um pouco de água, tampe e cozinhe em fogo baixo até os legumes ficarem macios."
  mash: "Junte {o potato}, {o milk} e o restante {do butter} e amasse grosseiramente, em fogo baixo. Tempere com {salt+pepper+nutmeg}."
  tips: "Não amasse demais: o stoemp deve ficar rústico, com pedaços de legumes à vista."
  serve: "Com {sausage} ou {bacon}."
pt-PT:
  tips: "Não esmague demasiado: o stoemp deve ficar rústico, com pedaços de legumes à vista."
fr:
  title: Stoemp aux carottes
  aka: [stoemp bruxellois]
  stew: "Faites suer {le leek+carrot} dans la moitié {du butter}. Ajoutez un fond d'eau, couvrez et laissez fondre à feu doux."
  mash: "Ajoutez {le potato}, {le milk} et le reste {du butter}, puis écrasez grossièrement sur feu doux. Assaisonnez avec {du salt+pepper+nutmeg}."
  tips: "N'écrasez pas trop le stoemp : on doit encore voir des morceaux de légumes."
  serve: "Avec {du sausage} ou {du bacon}."
de:
  title: Stoemp
  aka: [belgischer Stampf]
  stew: "{Den leek+carrot} in der Hälfte {vom butter} andünsten und mit einem Schuss Wasser zugedeckt weich garen."
  mash: "{Den potato}, {den milk} und den Rest {vom butter} zugeben und bei kleiner Hitze grob stampfen. Mit {salt+pepper+nutmeg} würzen."
  tips: "Nicht zu fein stampfen, denn die Gemüsestückchen sollen noch zu sehen sein."
  serve: "Mit {sausage} oder {bacon}."
it:
  title: Stoemp
  aka: [purè belga]
  stew: "Fate appassire {il leek+carrot} in metà {del butter}. Unite un goccio d'acqua, coprite e stufate finché tutto è tenero."
  mash: "Aggiungete {il potato}, {il milk} e il resto {del butter} e schiacciate grossolanamente a fuoco basso. Condite con {salt+pepper+nutmeg}."
  tips: "Lasciate allo stoemp una consistenza rustica: i pezzetti di verdura devono vedersi."
  serve: "Con {sausage} o {bacon}."
