home: [PE]
family: rice
classic: true
serves: 4
prep: 10
aka: [arroz con mariscos, arroz con mariscos peruano]
items:
  rice: 300 g, core
  seafood: seafood-mix 600 g, core, thawed
  onion: red-onion 1, chopped-fine
  garlic: 3 clove, minor, crushed
  amarillo: aji-amarillo-paste 3 tbsp
  panca: aji-panca-paste 1 tbsp, optional
  red-pepper: 0.5, diced-small
  pea: 100 g, optional
  wine: white-wine 80 ml, optional
  stock: fish-stock 150 ml
  cilantro: 2 tbsp, optional, chopped
  oil: 3 tbsp
  salt: to-taste
steps: { cook-rice: "12 + 5, of rice", fry: "10, during", cook: 4, mix: 3 }
en:
  title: "Peruvian seafood rice"
  fry: "Soften {the onion+garlic+red-pepper} in {the oil} over a medium heat. Add {the amarillo+panca} and fry until the oil separates."
  cook: "Raise the heat, add {the seafood+wine+stock+pea} and cook for {time}, until opaque and cooked through."
  mix: "Fold in {the rice} and cook for {time}, until moist but not soupy. Season with {salt}[ and add {the cilantro}]."
  tips: "Keep the rice slightly firm when you boil it, as it will soften as it soaks up the sauce."
es:
  title: "Arroz con mariscos peruano"
  fry: "Sofríe {el onion+garlic+red-pepper} en {el oil} a fuego medio. Añade {el amarillo+panca} y cocina hasta que el aceite se separe del sofrito."
  cook: "Sube el fuego, agrega {el seafood+wine+stock+pea} y cocina {time}, hasta que {el seafood} {seafood=esté opaco} y bien {seafood=cocido}."
  mix: "Incorpora {el rice} y mezcla {time}, hasta que quede jugoso. Ajusta de {salt}[ y añade {el cilantro}]."
  tips: "Procura que el arroz quede suelto y algo firme, porque después absorberá la salsa."
pt:
  title: "Arroz de mariscos peruano"
  fry: "Refogue {o onion+garlic+red-pepper} {no oil} em fogo médio. Junte {o amarillo+panca} e frite até o óleo se separar."
  cook: "Aumente o fogo, acrescente {o seafood+wine+stock+pea} e cozinhe por {time}, até {o seafood} {seafood=ficar/ficarem} {seafood=opaco} e bem {seafood=cozido}."
  mix: "Junte {o rice} e misture por {time}, até absorver o molho e ficar úmido. Acerte {o salt}[ e acrescente {o cilantro}]."
  tips: "Cozinhe o arroz de modo que fique bem solto, pois ele ainda vai absorver o molho."
pt-PT:
  title: "Arroz de marisco peruano"
  mix: "Junte {o rice} e envolva durante {time}, até {rice=absorver/absorverem} o molho e ficar húmido. Retifique {o salt}[ e acrescente {o cilantro}]."
  tips: "Coza o arroz de modo que fique bem solto, porque ainda vai absorver o molho."
fr:
  title: "Riz péruvien aux fruits de mer"
  fry: "Faites fondre {le onion+garlic+red-pepper} dans {le oil} à feu moyen. Ajoutez {le amarillo+panca} et cuisez jusqu'à ce que l'huile se sépare."
  cook: "Montez le feu, ajoutez {le seafood+wine+stock+pea} et cuisez {time}, jusqu'à ce que tout soit opaque et cuit à cœur."
  mix: "Incorporez {le rice} et remuez {time} : le plat doit rester moelleux. Rectifiez l'assaisonnement en {salt}[ et ajoutez {le cilantro}]."
  tips: "Le riz doit rester un peu ferme après la première cuisson, car il absorbe ensuite la sauce."
de:
  title: "Peruanischer Meeresfrüchtereis"
  fry: "{Den onion+garlic+red-pepper} {im oil} bei mittlerer Hitze dünsten. {Den amarillo+panca} mitbraten, bis sich das Öl absetzt."
  cook: "Die Hitze erhöhen, {den seafood+wine+stock+pea} zugeben und {time} kochen, bis alles durchgegart ist."
  mix: "{Den rice} unterheben und {time} mitgaren, bis alles saftig ist. Mit {salt} abschmecken[ und {den cilantro} zugeben]."
  tips: "Den Reis nicht zu weich kochen, denn er saugt später noch die Sauce auf."
it:
  title: "Riso peruviano ai frutti di mare"
  fry: "Fate appassire {il onion+garlic+red-pepper} {nel oil} a fuoco medio. Unite {il amarillo+panca} e soffriggete finché l'olio si separa."
  cook: "Alzate il fuoco, aggiungete {il seafood+wine+stock+pea} e cuocete per {time}, finché {il seafood} {seafood=è/sono} ben {seafood=cotto}."
  mix: "Incorporate {il rice} e mescolate {time}: il tutto deve restare morbido. Regolate di {salt}[ e unite {il cilantro}]."
  tips: "Tenete il riso al dente, perché continuerà a cuocere assorbendo il sugo."
