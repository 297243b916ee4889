home: [US]
family: salad
classic: true
serves: 4
prep: 12
aka: [Cobb salad]
items:
  egg: 4
  bacon: 6 slice, core
  romaine: 400 g, core, chopped
  chicken: cooked-chicken 350 g, core, diced
  avocado: 2, diced
  tomato: 2, diced
  cheese: blue-cheese 100 g, crumbled
  oil: olive-oil 5 tbsp
  vinegar: red-wine-vinegar 2 tbsp, minor
  mustard: 2 tsp, minor
  salt: to-taste
steps: { hard-boil: "10, of egg", fry: "8, during", build: 5 }
en:
  title: "Cobb salad"
  fry: "Fry {the bacon} over a medium heat until crisp, then drain and crumble."
  build: "Whisk {the oil+vinegar+mustard} with {salt} and toss {the romaine} in half of this dressing. Chop {the egg} and arrange on top in rows with {the chicken+bacon+avocado+tomato+cheese}. Spoon the remaining dressing over the salad."
  tips: "Cut everything to the same size and toss at the table."
es:
  title: "Ensalada Cobb"
  fry: "Dora {el bacon} a fuego medio, {bacon=escúrrelo} y {bacon=desmenúzalo}."
  build: "Bate {el oil+vinegar+mustard} con {salt} y mezcla la mitad de esta vinagreta con {el romaine}. Pica {el egg} y {egg=colócalo} encima, en filas, junto con {el chicken+bacon+avocado+tomato+cheese}. Riega con el resto de la vinagreta."
  tips: "Corta todos los ingredientes del mismo tamaño y mezcla la ensalada en la mesa."
pt:
  title: "Salada Cobb"
  fry: "Doure {o bacon} em fogo médio, escorra e esfarele."
  build: "Bata {o oil+vinegar+mustard} com {salt} e tempere {o romaine} com metade desse molho. Pique {o egg} e {egg=disponha-o} por cima, em fileiras, com {o chicken+bacon+avocado+tomato+cheese}. Regue com o restante do molho."
  tips: "Corte tudo do mesmo tamanho e misture à mesa."
pt-PT:
  fry: "Aloure {o bacon} em lume médio, {bacon=escorra-o} e {bacon=parta-o} em pedacinhos."
fr:
  title: "Salade Cobb"
  fry: "Faites dorer {le bacon} à feu moyen, puis {bacon=égouttez-le} et {bacon=émiettez-le}."
  build: "Fouettez {le oil+vinegar+mustard} avec {du salt} et mélangez la moitié de cette vinaigrette avec {le romaine}. Hachez {le egg} et {egg=disposez-le} en rangées sur la salade, avec {le chicken+bacon+avocado+tomato+cheese}. Arrosez du reste de vinaigrette."
  tips: "Coupez tous les ingrédients en morceaux de même taille et mélangez la salade à table."
de:
  title: "Cobb-Salat"
  fry: "{Den bacon} bei mittlerer Hitze knusprig braten, abtropfen lassen und zerbröseln."
  build: "{Den oil+vinegar+mustard} mit {salt} verquirlen, die Hälfte mit {dem romaine} mischen. {Den egg} hacken und mit {dem chicken+bacon+avocado+tomato+cheese} in Reihen darauflegen. Mit dem übrigen Dressing beträufeln."
  tips: "Alles gleich groß schneiden und erst am Tisch mischen."
it:
  title: "Insalata Cobb"
  fry: "Rosolate {il bacon} a fuoco medio finché le fette sono croccanti, poi scolatele e sbriciolatele."
  build: "Emulsionate {il oil+vinegar+mustard} con {salt} e versate metà del condimento {sul romaine}. Tritate {il egg} e {egg=disponetelo} sull'insalata in file ordinate, insieme {al chicken+bacon+avocado+tomato+cheese}. Irrorate con il condimento rimasto."
  tips: "Tagliate tutto a pezzi della stessa misura e mescolate in tavola."
