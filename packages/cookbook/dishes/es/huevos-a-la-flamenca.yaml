home: [ES]
family: eggs
serves: 2
prep: 5
aka: [huevos a la flamenca, huevos al plato]
items:
  egg: 4, core
  tomato: canned-tomato 400 g, core
  pea: 100 g
  onion: 1, chopped-fine
  chorizo: 50 g, optional, sliced
  ham: serrano-ham 40 g, optional, diced
  oil: olive-oil 2 tbsp
  salt: to-taste
steps: { heat-oven: 200C, sauce: 5 + 10, bake: 8-10 }
en:
  title: Huevos a la flamenca
  aka: [flamenco eggs]
  sauce: "Fry {the onion+ham} in {the oil} for {time}. Add {the tomato+pea}, simmer for {time2}, until thick, and season with {salt}."
  bake: "Divide the sauce between small baking dishes, make hollows in it and crack in {the egg}.[ Tuck {the chorizo} around the edges.] Bake for {time}, until the whites are set."
es:
  title: Huevos a la flamenca
  sauce: "Sofríe {el onion+ham} en {el oil} {time}. Añade {el tomato+pea} y cocina {time2}, hasta que la salsa espese. Ajusta de {salt}."
  bake: "Reparte la salsa en cazuelitas, haz unos huecos y casca dentro {el egg}.[ Coloca {el chorizo} alrededor.] Hornea {time}, hasta que cuajen las claras."
pt:
  title: Ovos à flamenca
  sauce: "Refogue {o onion+ham} {no oil} por {time}. Junte {o tomato+pea}, cozinhe por {time2}, até engrossar, e acerte {o salt}."
  bake: "Distribua o molho em travessas de forno individuais, abra cavidades e quebre {o egg} dentro delas.[ Arrume {o chorizo} em volta.] Asse por {time}, até as claras firmarem."
pt-PT:
  bake: "Distribua o molho por recipientes individuais, abra umas covas e parta {o egg} lá para dentro.[ Disponha {o chorizo} à volta.] Leve ao forno durante {time}, até as claras ficarem firmes."
fr:
  title: Œufs à la flamenca
  sauce: "Faites revenir {le onion+ham} {time} dans {le oil}. Ajoutez {le tomato+pea}, puis laissez réduire {time2}. Goûtez et ajoutez {du salt} si nécessaire."
  bake: "Répartissez la sauce dans des cassolettes, creusez des puits et cassez-y {le egg}.[ Disposez {le chorizo} autour.] Enfournez {time}, jusqu'à ce que les blancs soient pris."
de:
  title: Huevos a la flamenca
  aka: [Flamenco-Eier]
  sauce: "{Den onion+ham} {im oil} {time} anbraten. {Den tomato+pea} zugeben, {time2} dicklich einkochen und mit {salt} abschmecken."
  bake: "Die Sauce auf ofenfeste Förmchen verteilen, Mulden eindrücken und {den egg} hineinschlagen.[ {Den chorizo} rundherum verteilen.] {time} backen, bis das Eiweiß gestockt ist."
it:
  title: Uova alla flamenca
  sauce: "Soffriggete {il onion+ham} {nel oil} per {time}. Unite {il tomato+pea}, fate restringere {time2} e regolate di {salt}."
  bake: "Dividete il sugo in tegamini da forno, formate degli incavi e rompetevi {il egg}.[ Disponete intorno {il chorizo}.] Infornate per {time}, finché l'albume è rappreso."
