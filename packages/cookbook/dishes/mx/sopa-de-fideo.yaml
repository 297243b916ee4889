home: [MX]
family: soup
serves: 4
prep: 4
aka: [sopa de fideo, sopa aguada]
items:
  pasta: vermicelli or soup-pasta 180 g, core
  tomato: 3, core, chunks
  onion: 0.5, minor
  garlic: 1 clove, minor
  stock: 1.3 l
  oil: 2 tbsp
  salt: to-taste
steps: { blend: 2, toast: 3, fry: 4, simmer: 10 }
en:
  title: Sopa de fideo
  aka: [Mexican noodle soup]
  blend: "Blend {the tomato+onion+garlic} with a little of {the stock}."
  toast: "Fry {the pasta} in {the oil} over a medium heat for {time}, stirring, until golden."
  fry: "Pour the purée into the pan through a sieve and cook for {time}, until it darkens."
  simmer: "Add the rest of {the stock} and simmer for {time}, until the strands are tender. Season with {salt}."
  serve: "With {avocado.sg} and a squeeze of {lime.sg}."
es:
  title: Sopa de fideo mexicana
  aka: [sopa de pasta]
  blend: "Tritura {el tomato+onion+garlic} con un cucharón {del stock}."
  toast: "Fríe {el pasta} {time} en {el oil}, a fuego medio y sin dejar de remover, hasta que {pasta=se dore/doren}."
  fry: "Cuela la salsa sobre {el pasta} y cocínala {time}, hasta que cambie de color."
  simmer: "Añade el resto {del stock} y cuece {time}, hasta que {el pasta} {pasta=esté tierno}. Ajusta de {salt}."
  serve: "Con {avocado.sg} y unas gotas de {lime.sg}."
pt:
  title: Sopa de fideo
  aka: [sopa mexicana de macarrão]
  blend: "Triture {o tomato+onion+garlic} com uma concha {do stock}."
  toast: "Frite {o pasta} {no oil} em fogo médio por {time}, mexendo, até dourar."
  fry: "Despeje o molho na panela, passando-o por uma peneira, e deixe apurar por {time}."
  simmer: "Junte o restante {do stock} e cozinhe por {time}, até {o pasta} {pasta=ficar/ficarem} {pasta=macio}. Acerte {o salt}."
  serve: "Com {avocado.sg} e umas gotas de {lime.sg}."
pt-PT:
  fry: "Deite o molho no tacho, passando-o por um passador, e deixe apurar durante {time}."
  simmer: "Junte o restante {do stock} e deixe cozer durante {time}, até {o pasta} {pasta=ficar/ficarem} {pasta=macio}. Retifique {o salt}."
fr:
  title: Soupe mexicaine aux vermicelles
  blend: "Mixez {le tomato+onion+garlic} avec une louche {de stock}."
  toast: "Faites dorer {le pasta} {time} dans {le oil}, à feu moyen, en remuant."
  fry: "Versez le coulis par-dessus à travers une passoire fine et laissez réduire {time}."
  simmer: "Ajoutez le reste {du stock} et laissez frémir {time}. Rectifiez l'assaisonnement en {salt}."
  serve: "Avec {du avocado.sg} et un filet {de lime.sg}."
de:
  title: Mexikanische Nudelsuppe
  blend: "{Den tomato+onion+garlic} mit einer Kelle {stock} pürieren."
  toast: "{Den pasta} {im oil} bei mittlerer Hitze unter Rühren in {time} goldbraun rösten."
  fry: "Das Püree durch ein Sieb in den Topf streichen und {time} einkochen."
  simmer: "Den Rest {vom stock} zugießen und {time} köcheln lassen. Mit {salt} abschmecken."
  serve: "Mit {avocado.sg} und einem Spritzer {lime~saft}."
it:
  title: Minestrina messicana
  blend: "Frullate {il tomato+onion+garlic} con un mestolo di {stock}."
  toast: "Dorate {il pasta} {nel oil} per {time} a fuoco medio, mescolando."
  fry: "Unite la salsa passandola al setaccio e fate restringere {time}."
  simmer: "Unite il resto {del stock} e cuocete {time}. Regolate di {salt}."
  serve: "Con {avocado.sg} e qualche goccia di {lime.sg}."
