home: [MX, US]
family: beans
classic: true
serves: 4
prep: 4
aka: [frijoles refritos, refritos]
items:
  beans: pinto-bean or black-bean 600 g, core, drained
  onion: 80 g, minor, chopped-fine
  fat: lard or oil 3 tbsp, minor
  water: 200 ml
  cheese: fresh-cheese or cotija 40 g, optional, crumbled
  salt: to-taste
steps: { fry: 5, mash: 5, thicken: 5 }
en:
  title: Refried beans
  fry: "Fry {the onion} in {the fat} over a medium heat for {time}, until golden."
  mash: "Add {the beans+water} and mash as they heat, until as smooth as you like."
  thicken: "Stir for {time}, until the paste comes away from the pan. Season with {salt}[ and top with {the cheese}]."
  tips: "If you boiled the beans yourself, use their broth in place of the water."
es:
  title: Frijoles refritos
  fry: "Fríe {el onion} {time} en {el fat}, a fuego medio, hasta que {onion=se dore/doren}."
  mash: "Añade {el beans+water} y, mientras se calientan, machaca {el beans} hasta lograr la textura que te guste."
  thicken: "Remueve {time}, hasta que la pasta se despegue de la sartén. Ajusta de {salt}[ y sirve con {el cheese}]."
  tips: "Si tienes el caldo de cocción {del beans}, úsalo en lugar del agua."
pt:
  title: Feijão refrito mexicano
  aka: [feijão refrito]
  fry: "Doure {o onion} {no fat} em fogo médio por {time}."
  mash: "Junte {o beans+water} e amasse enquanto aquece, até obter a textura que preferir."
  thicken: "Mexa por {time}, até a pasta se soltar da frigideira. Acerte {o salt}[ e sirva com {o cheese}]."
  tips: "Se tiver o caldo do cozimento, use-o no lugar da água."
pt-PT:
  mash: "Junte {o beans+water} e vá esmagando enquanto aquece, até obter a textura que preferir."
fr:
  title: Frijoles refritos
  aka: [haricots frits mexicains, purée de haricots mexicaine]
  fry: "Faites dorer {le onion} {time} dans {le fat}, à feu moyen."
  mash: "Ajoutez {le beans+water}, puis écrasez le tout sur le feu, plus ou moins finement selon votre goût."
  thicken: "Remuez {time}, jusqu'à ce que la purée se détache de la poêle. Goûtez et ajoutez {du salt} si nécessaire[, puis parsemez {de cheese}]."
  tips: "Si vous avez le jus de cuisson des haricots, utilisez-le à la place de l'eau."
de:
  title: Frijoles refritos
  aka: [mexikanisches Bohnenmus, Refried Beans]
  fry: "{Den onion} {im fat} bei mittlerer Hitze in {time} goldgelb braten."
  mash: "{Den beans+water} zugeben, erhitzen und dabei je nach Geschmack grob oder fein zerstampfen."
  thicken: "{time} rühren, bis sich das Mus von der Pfanne löst. Mit {salt} abschmecken[ und mit {dem cheese} bestreuen]."
  tips: "Wer keine Dosenware verwendet, nimmt statt Wasser den Kochsud."
it:
  title: Frijoles refritos
  aka: [fagioli rifritti]
  fry: "Dorate {il onion} {nel fat} per {time} a fuoco medio."
  mash: "Unite {il beans+water} e, tenendo la padella sul fuoco, schiacciate il tutto fino alla consistenza che preferite."
  thicken: "Mescolate {time}, finché la purea si stacca dalla padella. Regolate di {salt}[ e completate con {il cheese}]."
  tips: "Se avete il brodo di cottura {del beans}, usatelo al posto dell'acqua."
