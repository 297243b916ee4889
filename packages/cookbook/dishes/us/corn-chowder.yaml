home: [US, CA]
family: soup
serves: 4
prep: 7
aka: [corn chowder]
items:
  corn: sweetcorn 500 g, core
  potato: 400 g, core, peeled-diced
  bacon: 100 g, optional, diced
  butter: 30 g
  onion: 1, chopped-fine
  stock: chicken-stock 750 ml
  thyme: 0.5 tsp, optional
  cream: or milk 200 ml
  salt: to-taste
  pepper: to-taste
steps: { soften: 5, simmer: 15, blend: 3 }
en:
  title: "{sweetcorn} chowder"
  soften: "Cook {the bacon+onion} in {the butter} over a medium heat for {time}."
  simmer: "Add {the potato+corn+stock+thyme} and simmer for {time}, until tender."
  blend: "Blend about a third of the soup and stir it back in with {the cream}. Heat through and season with {salt+pepper}."
  tips: "If you cut the kernels from fresh cobs, simmer the stripped cobs in the soup too, then remove them before blending."
en-US:
  title: "Corn chowder"
es:
  title: "Chowder de {sweetcorn}"
  aka: [sopa cremosa de maíz]
  soften: "Sofríe {el bacon+onion} en {el butter} {time} a fuego medio."
  simmer: "Añade {el potato+corn+stock+thyme} y cuece {time}, hasta que todo esté tierno."
  blend: "Tritura un tercio de la sopa y devuélvelo a la olla junto con {el cream}. Calienta la sopa y sazónala con {salt+pepper}."
  tips: "No tritures toda la sopa: deben quedar trozos enteros."
pt:
  title: Chowder de milho
  soften: "Refogue {o bacon+onion} {no butter} por {time}, em fogo médio."
  simmer: "Junte {o potato+corn+stock+thyme} e cozinhe por {time}, até os legumes ficarem macios."
  blend: "Triture um terço da sopa e devolva à panela com {o cream}. Aqueça e tempere com {salt+pepper}."
  tips: "Se usar espigas frescas, debulhe-as e cozinhe os sabugos na sopa, para dar mais sabor. Retire-os antes de triturar."
pt-PT:
  simmer: "Junte {o potato+corn+stock+thyme} e deixe cozer durante {time}, até os legumes ficarem macios."
  blend: "Triture um terço da sopa e volte a deitá-lo na panela, com {o cream}. Aqueça e tempere com {salt+pepper}."
  tips: "Se usar maçarocas frescas, debulhe-as e coza os carolos na sopa, para dar mais sabor. Retire-os antes de triturar."
fr:
  title: Chaudrée de maïs
  soften: "Faites revenir {le bacon+onion} {time} dans {le butter}, à feu moyen."
  simmer: "Ajoutez {le potato+corn+stock+thyme} et laissez frémir {time}, jusqu'à ce que tout soit tendre."
  blend: "Mixez un tiers de la soupe et reversez-le dans la casserole avec {le cream}. Réchauffez le tout et assaisonnez {de salt+pepper}."
  tips: "Si vous égrenez des épis frais, faites infuser les rafles dans la soupe."
de:
  title: Corn Chowder
  aka: [amerikanische Maissuppe]
  soften: "{Den bacon+onion} {im butter} bei mittlerer Hitze {time} andünsten."
  simmer: "{Den potato+corn+stock+thyme} zugeben und {time} weich köcheln."
  blend: "Ein Drittel der Suppe pürieren und mit {dem cream} wieder einrühren. Erhitzen und mit {salt+pepper} abschmecken."
  tips: "Wer die Körner frisch vom Kolben schneidet, kann die Kolben für mehr Aroma mitkochen."
it:
  title: Chowder di mais
  soften: "Fate appassire {il bacon+onion} {nel butter} per {time} a fuoco medio."
  simmer: "Unite {il potato+corn+stock+thyme} e fate sobbollire per {time}, finché tutto è tenero."
  blend: "Frullate un terzo della zuppa e rimettetelo in pentola insieme {al cream}. Scaldate e regolate di {salt+pepper}."
  tips: "Se sgranate pannocchie fresche, cuocete nella zuppa anche i tutoli."
