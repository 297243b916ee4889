home: [SN, ML, GN, CI, GM, FR]
family: stew
classic: true
serves: 4
prep: 15
aka: [mafé, maafe, tigadèguèna, domoda]
items:
  meat: stewing-beef or chicken-pieces or lamb-shoulder 700 g, core, chunks
  peanut: peanut-butter 160 g, core
  onion: 2, chopped
  garlic: 3 clove, optional, crushed
  paste: tomato-paste 3 tbsp
  carrot: 2, optional, chunks
  sweet: sweet-potato or potato 400 g, peeled-chunks
  chilli: habanero or chilli 1, optional, whole
  oil: 2 tbsp
  water: 1 l
  salt: 1.25 tsp
steps: { brown: 12, simmer: 70, thicken: 35 }
en:
  title: Mafé
  aka: [West African peanut stew, groundnut stew, peanut stew]
  brown: "Brown {the meat} in {the oil} over a high heat. Add {the onion+garlic+paste} and fry until the mixture darkens."
  simmer: "Add {the water+salt}, cover and simmer for {time}."
  thicken: "Thin {the peanut} with a ladle of broth and stir in. Add {the sweet+carrot+chilli} and simmer gently for {time}, stirring often, until everything is tender and oil beads on top.[ Remove {the chilli} before serving.]"
  serve: "Over {rice}."
es:
  title: Mafé
  aka: [guiso de cacahuete, guiso de maní, mafe senegalés]
  brown: "Dora {el meat} en {el oil} a fuego fuerte. Añade {el onion+garlic+paste} y cocina hasta que el sofrito se oscurezca."
  simmer: "Agrega {el water+salt}, tapa y cuece {time}."
  thicken: "Diluye {el peanut} con un cucharón de caldo e incorpora la mezcla al guiso. Añade {el sweet+carrot+chilli} y cuece {time} a fuego suave, removiendo a menudo, hasta que todo esté tierno y aflore el aceite.[ Retira {el chilli} antes de servir.]"
  serve: "Sobre {rice}."
pt:
  title: Mafé
  aka: [ensopado de amendoim, caldo de mancarra]
  brown: "Doure {o meat} {no oil} em fogo alto. Junte {o onion+garlic+paste} e refogue até escurecer."
  simmer: "Acrescente {o water+salt}, tampe e cozinhe por {time}."
  thicken: "Dilua {o peanut} em uma concha do caldo e despeje na panela. Junte {o sweet+carrot+chilli} e cozinhe em fogo baixo por {time}, mexendo sempre, até tudo ficar macio e o óleo subir à superfície.[ Retire {o chilli} antes de servir.]"
  serve: "Sobre {rice}."
pt-PT:
  thicken: "Dilua {o peanut} numa concha do caldo e {peanut=deite-o} na panela. Junte {o sweet+carrot+chilli} e cozinhe em lume brando durante {time}, mexendo sempre, até tudo ficar macio e o óleo subir à superfície.[ Retire {o chilli} antes de servir.]"
fr:
  title: Mafé
  aka: [sauce arachide, mafé de bœuf, poulet mafé]
  brown: "Saisissez {le meat} dans {le oil} à feu vif. Ajoutez {le onion+garlic+paste} et faites revenir jusqu'à ce que le mélange fonce."
  simmer: "Ajoutez {le water+salt}, couvrez et laissez mijoter {time}."
  thicken: "Délayez {le peanut} avec une louche de bouillon et versez ce mélange dans la marmite. Ajoutez {le sweet+carrot+chilli}, puis laissez cuire {time} à feu doux en remuant souvent, jusqu'à ce que tout soit tendre et que l'huile perle à la surface.[ Retirez {le chilli} avant de servir.]"
  serve: "Sur {du rice}."
de:
  title: Mafé
  aka: [westafrikanischer Erdnusseintopf, Erdnusseintopf]
  brown: "{Den meat} {im oil} scharf anbraten. {Den onion+garlic+paste} zugeben und dunkel rösten."
  simmer: "{Den water+salt} zufügen und zugedeckt {time} köcheln lassen."
  thicken: "{Den peanut} mit einer Kelle Sud glatt rühren und zugeben. {Den sweet+carrot+chilli} einlegen und {time} unter häufigem Rühren sanft köcheln lassen, bis alles weich ist und sich Öl absetzt.[ {Den chilli} vor dem Servieren entfernen.]"
  serve: "Auf {rice}."
it:
  title: Mafé
  aka: [stufato di arachidi]
  brown: "Rosolate {il meat} {nel oil} a fuoco vivo. Unite {il onion+garlic+paste} e soffriggete finché il fondo scurisce."
  simmer: "Aggiungete {il water+salt}, coprite e cuocete per {time}."
  thicken: "Stemperate {il peanut} con un mestolo di brodo e {peanut=versatelo} in pentola. Unite {il sweet+carrot+chilli} e cuocete per {time} a fuoco dolce, mescolando spesso, finché tutto è tenero e l'olio affiora.[ Eliminate {il chilli} prima di servire.]"
  serve: "Con {rice}."
variants:
  vegan:
    drop: [meat]
    items:
      sweet: sweet-potato or potato 700 g, core, peeled-chunks
      cabbage: 300 g, chunks
      water: 750 ml
    steps: { brown: 7, simmer: 10, thicken: 25 }
    en: { title: Vegetable mafé, brown: "Soften {the onion+garlic} in {the oil}, add {the paste} and fry until it darkens.", simmer: "Add {the cabbage+water+salt}, cover and simmer for {time}." }
    es: { title: Mafé de verduras, brown: "Sofríe {el onion+garlic} en {el oil}, añade {el paste} y cocina hasta que el sofrito se oscurezca.", simmer: "Agrega {el cabbage+water+salt}, tapa y cuece {time}." }
    pt: { title: Mafé de legumes, brown: "Refogue {o onion+garlic} {no oil}, junte {o paste} e frite até escurecer.", simmer: "Acrescente {o cabbage+water+salt}, tampe e cozinhe por {time}." }
    fr: { title: Mafé de légumes, brown: "Faites fondre {le onion+garlic} dans {le oil}, ajoutez {le paste} et faites revenir jusqu'à ce que le mélange prenne une couleur foncée.", simmer: "Ajoutez {le cabbage+water+salt}, couvrez et laissez mijoter {time}." }
    de: { title: Gemüse-Mafé, brown: "{Den onion+garlic} {im oil} dünsten und {den paste} dunkel mitrösten.", simmer: "{Den cabbage+water+salt} zufügen und zugedeckt {time} köcheln lassen." }
    it: { title: Mafé di verdure, brown: "Soffriggete {il onion+garlic} {nel oil}, unite {il paste} e fate scurire.", simmer: "Aggiungete {il cabbage+water+salt}, coprite e cuocete per {time}." }
