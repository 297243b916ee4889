home: [CO]
family: braise
serves: 6
prep: 12
aka: [sobrebarriga, sobrebarriga en salsa criolla, sobrebarriga a la criolla]
items:
  beef: flank-steak 1200 g, core, trimmed
  tomato: 4, core, chopped
  onion: 2, sliced
  garlic: 4 clove, minor, crushed
  cumin: 1 tsp, minor
  annatto: ground-annatto or paprika 1 tsp, optional
  water: 1.2 l
  oil: 2 tbsp
  salt: 2 tsp
steps: { simmer: 120, fry: "12, during", finish: 25 }
en:
  title: "Sobrebarriga (Colombian braised flank steak)"
  simmer: "Cut {the beef} into portions and simmer covered with {the water+garlic+salt} for {time}, until a fork twists easily in the meat."
  fry: "Soften {the onion} in {the oil}, add {the tomato+cumin+annatto} and cook for {time} to make a thick sauce."
  finish: "Add the meat and some of its cooking liquid. Simmer for {time}, basting often."
  tips: "Leave a thin layer of fat on the meat to keep it juicy."
  serve: "With {rice}, {potato} and {avocado.sg}."
es:
  title: "Sobrebarriga en salsa criolla"
  simmer: "Corta {el beef} en porciones y cocínalas {time} con {el water+garlic+salt}, con tapa y a fuego suave, hasta que la carne ceda al pincharla con un tenedor."
  fry: "Sofríe {el onion} en {el oil}, añade {el tomato+cumin+annatto} y cocina {time}, hasta tener un guiso espeso."
  finish: "Agrega la carne y dos cucharones de su caldo. Cocínala {time} a fuego suave, bañándola a menudo con la salsa."
  tips: "Al limpiar la carne, déjale una capa fina de grasa para que quede jugosa."
  serve: "Con {rice}, {potato} y {avocado.sg}."
pt:
  title: "Sobrebarriga ao molho crioulo"
  simmer: "Corte {o beef} em porções e cozinhe com {o water+garlic+salt} por {time}, em fogo baixo e com a panela tampada, até um garfo entrar com facilidade."
  fry: "Refogue {o onion} {no oil}, junte {o tomato+cumin+annatto} e cozinhe por {time}, até encorpar."
  finish: "Acrescente a carne e duas conchas do caldo do cozimento. Cozinhe por {time}, regando-a com o molho de vez em quando."
  tips: "Deixe uma camada fina de gordura, para a carne ficar suculenta."
  serve: "Com {rice}, {potato} e {avocado.sg}."
pt-PT:
  title: "Sobrebarriga com molho crioulo"
  simmer: "Corte {o beef} em porções e coza-as com {o water+garlic+salt} durante {time}, em lume brando e com o tacho tapado, até um garfo entrar com facilidade."
fr:
  title: "Sobrebarriga en sauce créole"
  simmer: "Détaillez {le beef} en portions et faites-les mijoter {time} à couvert avec {le water+garlic+salt}, jusqu'à ce que la viande cède sous la fourchette."
  fry: "Faites fondre {le onion} dans {le oil}, ajoutez {le tomato+cumin+annatto} et laissez compoter {time}."
  finish: "Ajoutez la viande et deux louches de son bouillon de cuisson. Laissez mijoter {time} en arrosant souvent."
  tips: "Laissez une fine couche de gras sur la viande : elle restera plus moelleuse."
  serve: "Avec {du rice}, {du potato} et {du avocado.sg}."
de:
  title: "Sobrebarriga in kreolischer Sauce"
  simmer: "{Den beef} in Portionsstücke schneiden und mit {dem water+garlic+salt} zugedeckt {time} köcheln lassen, bis das Fleisch sehr weich ist."
  fry: "{Den onion} {im oil} andünsten, {den tomato+cumin+annatto} zugeben und alles {time} zu einer dicken Sauce einkochen."
  finish: "Das Fleisch und zwei Kellen Sud zugeben. {time} schmoren und das Fleisch dabei oft mit der Sauce begießen."
  tips: "Eine dünne Fettschicht hält das Fleisch saftig."
  serve: "Mit {rice}, {potato} und {avocado.sg}."
it:
  title: "Sobrebarriga in salsa creola"
  simmer: "Tagliate {il beef} in porzioni e fatele sobbollire, a pentola coperta, con {water+garlic+salt} per {time}, finché sono tenere alla prova della forchetta."
  fry: "Fate appassire {il onion} {nel oil}, unite {il tomato+cumin+annatto} e fate restringere per {time}."
  finish: "Aggiungete la carne e due mestoli del suo brodo. Stufatela per {time}, irrorandola spesso con il sugo."
  tips: "Lasciate un velo di grasso perché la carne resti succosa."
  serve: "Con {rice}, {potato} e {avocado.sg}."
