home: [DE, AT]
family: stew
classic: true
serves: 4
prep: 12
aka: [Linseneintopf]
items:
  lentil: 300 g, core, rinsed
  potato: 400 g, peeled-diced
  carrot: 2, diced
  leek: or onion 1, sliced
  celeriac: 150 g, optional, peeled-diced
  bacon: 100 g, optional, diced
  sausage: frankfurter 200 g, optional, sliced
  stock: vegetable-stock 1.5 l
  oil: 2 tbsp
  vinegar: 2 tbsp, minor
  sugar: 1 tsp, optional
  salt: to-taste
steps: { fry: 5, simmer: 20, veg: 20, finish: 4 }
en:
  title: German lentil stew
  aka: [German lentil soup]
  fry: "Fry {the bacon+leek} in {the oil} in a large pot over a medium heat for {time}."
  simmer: "Add {the lentil+stock}, cover and simmer for {time}."
  veg: "Add {the potato+carrot+celeriac} and cook for {time}, until everything is soft."
  finish: "[Warm {the sausage} through in the stew. ]Season generously with {the vinegar+sugar+salt}."
  tips: "Add {the vinegar} last, since acid stops the vegetables from softening."
es:
  title: Guiso alemán de lentejas
  fry: "Sofríe {el bacon+leek} en una olla con {el oil} {time} a fuego medio."
  simmer: "Añade {el lentil+stock}, tapa y cuece {time} a fuego suave."
  veg: "Agrega {el potato+carrot+celeriac} y cuece {time}, hasta que todo esté tierno."
  finish: "[Calienta {el sausage} en el guiso. ]Sazona con {el vinegar+sugar+salt}."
  tips: "Deja {el vinegar} para el final: el ácido endurece las verduras."
pt:
  title: Ensopado alemão de lentilha
  fry: "Refogue {o bacon+leek} {no oil} por {time}, em fogo médio."
  simmer: "Junte {o lentil+stock}, tampe e cozinhe em fogo baixo por {time}."
  veg: "Acrescente {o potato+carrot+celeriac} e cozinhe por {time}, até tudo ficar macio."
  finish: "[Aqueça {o sausage} na panela. ]Tempere bem com {o vinegar+sugar+salt}."
  tips: "Deixe {o vinegar} para o fim: a acidez endurece os legumes."
pt-PT:
  title: "Guisado alemão de lentilhas"
fr:
  title: Potée de lentilles à l'allemande
  fry: "Faites revenir {le bacon+leek} {time} dans {le oil}, à feu moyen."
  simmer: "Ajoutez {le lentil+stock}, couvrez et laissez frémir {time}."
  veg: "Ajoutez {le potato+carrot+celeriac} et poursuivez {time}, jusqu'à ce que tout soit tendre."
  finish: "[Réchauffez {le sausage} dans la marmite. ]Relevez franchement avec {le vinegar+sugar+salt}."
  tips: "Gardez {le vinegar} pour la fin : l'acidité empêche les légumes de cuire."
de:
  title: Omas Linseneintopf
  aka: [Linsensuppe]
  fry: "{Den bacon+leek} in einem großen Topf {im oil} bei mittlerer Hitze {time} andünsten."
  simmer: "{Den lentil+stock} zugeben und zugedeckt {time} köcheln lassen."
  veg: "{Den potato+carrot+celeriac} zugeben und {time} garen, bis alles weich ist."
  finish: "[{Den sausage} im Eintopf erwärmen. ]Mit {vinegar+sugar+salt} kräftig abschmecken."
  tips: "{Den vinegar} erst zum Schluss zugeben, denn mit Säure wird das Gemüse nicht weich."
it:
  title: Zuppa di lenticchie alla tedesca
  fry: "Rosolate {il bacon+leek} {nel oil} per {time} a fuoco medio."
  simmer: "Unite {il lentil+stock}, coprite e fate sobbollire per {time}."
  veg: "Aggiungete {il potato+carrot+celeriac} e cuocete per {time}, finché tutto è tenero."
  finish: "[Scaldate {il sausage} nella zuppa. ]Insaporite con {il vinegar+sugar+salt}."
  tips: "Aggiungete {il vinegar} solo alla fine: l'acidità indurisce le verdure."
