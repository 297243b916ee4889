home: [PK, IN, GB, AF]
family: curry
classic: true
serves: 4
prep: 10
aka: [chicken karahi, karahi, kadai chicken, murgh karahi]
items:
  chicken: chicken-pieces 1 kg, core, skinless
  tomato: 600 g, core, chopped
  garlic: 6 clove, minor, grated
  ginger: 40 g, matchsticks
  hot: green-chilli or chilli 3, minor, halved-lengthwise
  coriander: coriander-seed 1 tbsp, optional, crushed
  cumin: 1 tsp, minor
  yogurt: 80 g, optional
  oil: 6 tbsp
  pepper: 1 tsp
  salt: 1.25 tsp
steps: { sear: 7, soften: 20, reduce: 10 }
en:
  title: Chicken karahi
  sear: "Fry {the chicken} in {the oil} in a wok over a high heat for {time}. Stir in {the garlic}, {the salt} and half of {the ginger}."
  soften: "Add {the tomato+cumin+coriander}, cover and cook over a medium heat for {time}."
  reduce: "Uncover[, stir in {the yogurt}] and cook over a high heat for {time}, until the meat is cooked through and the sauce clings to it. Add {the hot}, {the pepper} and the rest of {the ginger}."
  serve: "Straight from the pan, with {naan.sg}."
es:
  title: Pollo karahi
  sear: "Dora {el chicken} en {el oil} {time} en un wok a fuego fuerte. Añade {el garlic}, {el salt} y la mitad {del ginger}."
  soften: "Agrega {el tomato+cumin+coriander}, tapa y cocina {time} a fuego medio."
  reduce: "Destapa[, incorpora {el yogurt}] y cocina {time} a fuego fuerte, hasta que la salsa espese y la carne esté bien cocida. Añade {el hot}, {el pepper} y el resto {del ginger}."
  serve: "En el propio wok, con {naan.sg}."
pt:
  title: Frango karahi
  sear: "Em uma wok, doure {o chicken} {no oil} por {time}, em fogo alto. Junte {o garlic}, {o salt} e metade {do ginger}."
  soften: "Acrescente {o tomato+cumin+coriander} e cozinhe com tampa, em fogo médio, por {time}."
  reduce: "Tire a tampa[, misture {o yogurt}] e deixe em fogo alto por {time}, até o molho apurar e a carne cozinhar por completo. Junte {o hot}, {o pepper} e o resto {do ginger}."
  serve: "Na própria wok, com {naan.sg}."
pt-PT:
  serve: "No próprio wok, com {naan.sg}."
fr:
  title: Poulet karahi
  sear: "Saisissez {le chicken} {time} dans un wok avec {le oil}. Ajoutez {le garlic}, {le salt} et la moitié {du ginger}."
  soften: "Ajoutez {le tomato+cumin+coriander}, couvrez et faites cuire {time} à feu moyen."
  reduce: "Découvrez[, incorporez {le yogurt}] et faites réduire {time} à feu vif, jusqu'à ce que la sauce soit nappante et que la viande soit cuite à cœur. Ajoutez {le hot}, {le pepper} et le reste {du ginger}."
  serve: "Dans le wok, avec {du naan.sg}."
de:
  title: Chicken Karahi
  sear: "{Den chicken} im Wok {time} {im oil} scharf anbraten. {Den garlic}, {den salt} und die Hälfte {vom ginger} einrühren."
  soften: "{Den tomato+cumin+coriander} zugeben und zugedeckt bei mittlerer Hitze {time} schmoren."
  reduce: "Den Deckel abnehmen[, {den yogurt} einrühren] und alles bei starker Hitze {time} einkochen, bis das Fleisch durchgegart ist und die Sauce daran haftet. {Den hot}, {den pepper} und den Rest {vom ginger} zugeben."
  serve: "Direkt aus dem Wok, mit {naan.sg}."
it:
  title: Pollo karahi
  sear: "Rosolate {il chicken} {nel oil} in un wok per {time} a fuoco vivo. Unite {il garlic}, {il salt} e metà {del ginger}."
  soften: "Aggiungete {il tomato+cumin+coriander}, coprite e cuocete {time} a fuoco medio."
  reduce: "Scoprite[, incorporate {il yogurt}] e fate restringere {time} a fuoco vivo, finché la carne è ben cotta. Unite {il hot}, {il pepper} e il resto {del ginger}."
  serve: "Nel wok, con {naan.sg}."
