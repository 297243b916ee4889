home: [BR]
family: porridge
serves: 4
prep: 8
aka: [pirão, pirão de peixe]
items:
  onion: 1, chopped-fine
  tomato: 1, chopped-fine
  garlic: 2 clove, minor, crushed
  annatto: ground-annatto or paprika 1 tsp, optional
  oil: 2 tbsp
  stock: fish-stock 800 ml, core, room-temperature, keep
  flour: cassava-flour 120 g, core
  cilantro: 1 handful, optional, chopped
  salt: to-taste
steps: { fry: 6, thicken: 10 }
en:
  title: "Pirão"
  fry: "Soften {the onion+tomato+garlic+annatto} in {the oil} for {time}. In a bowl, stir {the flour} to a paste with some of {the stock}. Pour the remaining {stock} into the pan and bring to the boil."
  thicken: "Whisk in the paste and stir over a low heat for {time}, until glossy and soft. Finish with {salt+cilantro}."
  tips: "Pirão thickens as it cools, so take it off the heat while it is still a little runny."
es:
  title: "Pirão"
  fry: "Sofríe {el onion+tomato+garlic+annatto} en {el oil} {time}. Humedece {el flour} con un vaso {del stock}; vierte el resto {del stock} en la olla y lleva a ebullición."
  thicken: "Añade {el flour} sin dejar de batir y remueve {time} a fuego suave, hasta que el pirão esté brillante. Termina con {salt+cilantro}."
  tips: "Déjalo algo líquido, porque espesa al enfriarse."
pt:
  title: "Pirão de peixe"
  fry: "Refogue {o onion+tomato+garlic+annatto} {no oil} por {time}. À parte, umedeça {o flour} com um copo {do stock}. Junte o resto {do stock} ao refogado e deixe ferver."
  thicken: "Acrescente {o flour} à panela, batendo bem, e mexa em fogo baixo por {time}, até o pirão ficar brilhante. Finalize com {salt+cilantro}."
  tips: "Deixe o pirão um pouco mais mole, pois engrossa ao esfriar."
pt-PT:
  thicken: "Acrescente {o flour} ao refogado, batendo bem, e mexa em lume brando durante {time}, até o pirão ficar brilhante. Tempere com {salt+cilantro}."
fr:
  title: "Pirão"
  fry: "Faites fondre {le onion+tomato+garlic+annatto} {time} dans {le oil}. Délayez {le flour} dans un verre {de stock} ; versez le reste dans la casserole et faites bouillir."
  thicken: "Ajoutez {le flour} {flour=délayé} en fouettant et remuez {time} à feu doux. Terminez avec {du salt+cilantro}."
  tips: "Le pirão épaissit en refroidissant : arrêtez la cuisson quand il est encore un peu coulant."
de:
  title: "Pirão"
  fry: "{Den onion+tomato+garlic+annatto} {im oil} {time} dünsten. {Den flour} mit einem Glas {stock} anrühren. Den Rest {vom stock} in den Topf gießen und aufkochen."
  thicken: "Die angerührte Masse zugeben und bei schwacher Hitze {time} rühren, bis der Brei glänzt. Mit {salt+cilantro} abschmecken."
  tips: "Der Pirão dickt noch nach und sollte deshalb etwas flüssiger vom Herd kommen."
it:
  title: "Pirão"
  fry: "Soffriggete {il onion+tomato+garlic+annatto} {nel oil} per {time}. Stemperate {il flour} in un bicchiere di {stock}; versate in pentola il resto {del stock} e portate a bollore."
  thicken: "Unite {il flour} {flour=stemperato}, mescolando con la frusta, e cuocete per {time} a fuoco dolce senza smettere di girare. Completate con {salt+cilantro}."
  tips: "Raffreddandosi, il pirão si addensa: toglietelo dal fuoco quando è ancora morbido."
