home: [AR, UY]
family: stew
serves: 6
prep: 15
aka: [guiso de lentejas]
items:
  lentil: 400 g, core, rinsed
  bacon: 120 g, optional, diced
  chorizo: 150 g, optional, sliced
  onion: 1, chopped
  bell: red-pepper 1, diced
  carrot: 2, diced
  potato: 2, peeled-diced
  pumpkin: or sweet-potato 300 g, optional, peeled-diced
  passata: 350 g
  paprika: 2 tsp, minor
  bay-leaf: 1, optional
  stock: 1.4 l
  oil: 2 tbsp
  salt: to-taste
steps: { fry: 10, simmer: 15, finish: 25 + 10 }
en:
  title: Argentine lentil stew
  fry: "Heat {the oil} in a large pot and fry {the bacon+chorizo+onion+bell+carrot} over a medium heat for {time}, until lightly browned."
  simmer: "Stir in {the paprika}, then {the passata+lentil+bay-leaf+stock}. Simmer half covered for {time}."
  finish: "Add {the potato+pumpkin} and cook for {time}, until everything is tender and the stew is thick. Season with {salt} and rest for {time2}."
  tips: "It thickens overnight, so add water when reheating."
es:
  title: Guiso de lentejas argentino
  fry: "Calienta {el oil} en una olla grande y rehoga {el bacon+chorizo+onion+bell+carrot} {time} a fuego medio, hasta que todo tome color."
  simmer: "Agrega {el paprika} y enseguida {el passata+lentil+bay-leaf+stock}. Cocina {time} a fuego bajo, con la olla medio tapada."
  finish: "Suma {el potato+pumpkin} y cocina {time}, hasta que todo esté tierno y el guiso espese. Ajusta de {salt} y deja reposar {time2}."
  tips: "El guiso se espesa de un día para otro: agrégale un poco de agua al recalentarlo."
pt:
  title: Guisado de lentilha argentino
  fry: "Aqueça {o oil} em uma panela grande e refogue {o bacon+chorizo+onion+bell+carrot} em fogo médio por {time}, até dourar de leve."
  simmer: "Junte {o paprika} e, em seguida, {o passata+lentil+bay-leaf+stock}. Cozinhe com a panela meio tampada por {time}."
  finish: "Acrescente {o potato+pumpkin} e cozinhe por {time}, até tudo ficar macio e o caldo engrossar. Acerte {o salt} e espere {time2} antes de servir."
  tips: "O caldo engrossa de um dia para o outro: junte um pouco de água ao reaquecer."
pt-PT:
  title: "Guisado de lentilhas argentino"
  fry: "Aqueça {o oil} num tacho grande e refogue {o bacon+chorizo+onion+bell+carrot} em lume médio durante {time}, até dourar ligeiramente."
  simmer: "Junte {o paprika} e, de seguida, {o passata+lentil+bay-leaf+stock}. Cozinhe com o tacho meio tapado durante {time}."
fr:
  title: Ragoût de lentilles argentin
  fry: "Chauffez {le oil} dans une cocotte et faites revenir {le bacon+chorizo+onion+bell+carrot} {time} à feu moyen."
  simmer: "Ajoutez {le paprika}, puis {le passata+lentil+bay-leaf+stock}. Laissez mijoter {time} à demi couvert."
  finish: "Ajoutez {le potato+pumpkin}, puis poursuivez la cuisson {time}, jusqu'à ce que tout soit tendre et que la sauce ait épaissi. Goûtez, ajoutez {du salt} si nécessaire et laissez reposer {time2}."
  tips: "Le ragoût épaissit pendant la nuit : allongez-le d'un peu d'eau en le réchauffant."
de:
  title: Argentinischer Linseneintopf
  fry: "{Den oil} in einem großen Topf erhitzen und {den bacon+chorizo+onion+bell+carrot} bei mittlerer Hitze {time} anbraten."
  simmer: "{Den paprika} einrühren, dann {den passata+lentil+bay-leaf+stock}. Halb zugedeckt {time} köcheln lassen."
  finish: "{Den potato+pumpkin} {time} mitkochen, bis alles weich und sämig ist. Mit {salt} abschmecken und {time2} ruhen lassen."
  tips: "Der Eintopf dickt über Nacht nach; beim Aufwärmen Wasser zugeben."
it:
  title: Stufato di lenticchie argentino
  fry: "Scaldate {il oil} in una pentola e rosolate {il bacon+chorizo+onion+bell+carrot} per {time} a fuoco medio."
  simmer: "Unite {il paprika}, poi {il passata+lentil+bay-leaf+stock}. Fate sobbollire per {time} con il coperchio socchiuso."
  finish: "Aggiungete {il potato+pumpkin} e cuocete per {time}, finché le verdure sono tenere e lo stufato è denso. Regolate di {salt} e fate riposare per {time2}."
  tips: "Dopo una notte di riposo lo stufato si addensa: allungatelo con un po' d'acqua quando lo scaldate."
