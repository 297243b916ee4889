home: [JP, US]
family: soup
classic: true
serves: 2
prep: 6
aka: [ramen, shoyu ramen, lamen]
items:
  noodles: ramen-noodles or egg-noodles 180 g, core
  stock: chicken-stock 900 ml, core
  pork: pork-belly or chicken-thigh 200 g, optional, sliced-thin
  egg: 2, optional
  soy: soy-sauce 3 tbsp
  mirin: 1 tbsp, optional
  ginger: 15 g, minor, sliced
  garlic: 2 clove, minor, crushed
  green: spring-onion 2, sliced-thin
  nori: 1, optional
  sesame: sesame-oil or oil 2 tsp
steps: { broth: 1 + 15, toppings: "7 + 7, during", boil-noodles: "4, of noodles", bowl: 2 }
en:
  title: "Shoyu ramen"
  aka: [homemade ramen, ramen soup]
  broth: "Fry {the ginger+garlic} in {the sesame} for {time}. Add {the stock} and simmer, covered, for {time2}."
  toppings: "Meanwhile, warm the bowls.[ Boil {the egg} for {time}, until the white is set and the yolk still soft, then cool, peel and halve.][ Fry {the pork} over a high heat until browned and cooked through.]"
  bowl: "Divide {the soy+mirin} between the bowls and strain in the boiling broth. Add {the noodles} and top with {the pork+egg+green+nori}."
  tips: "Have every topping ready first: noodles soften quickly in hot broth."
es:
  title: "Ramen shoyu"
  aka: [ramen casero, sopa ramen]
  broth: "Sofríe {el ginger+garlic} en {el sesame} {time}. Añade {el stock} y cuece {time2} con tapa."
  toppings: "Mientras, calienta los cuencos.[ Cuece {el egg} {time}, hasta que la clara cuaje y la yema siga cremosa; {egg=enfríalo}, {egg=pélalo} y {egg=pártelo} por la mitad.][ Dora {el pork} a fuego fuerte hasta que se haga por dentro.]"
  bowl: "Reparte {el soy+mirin} en los cuencos y cuela encima el caldo hirviendo. Añade {el noodles} y corona con {el pork+egg+green+nori}."
  tips: "Ten todo listo de antemano: en el caldo, la pasta se ablanda enseguida."
pt:
  title: "Lámen shoyu"
  aka: [lámen caseiro]
  broth: "Refogue {o ginger+garlic} {no sesame} por {time}. Junte {o stock} e cozinhe com tampa por {time2}."
  toppings: "Enquanto isso, aqueça as tigelas.[ Cozinhe {o egg} por {time} em água fervente, para a clara ficar firme e a gema, cremosa. Passe por água fria, descasque e corte ao meio.][ Doure {o pork} em fogo alto até cozinhar por completo.]"
  bowl: "Divida {o soy+mirin} pelas tigelas e coe por cima o caldo fervente. Junte {o noodles} e cubra com {o pork+egg+green+nori}."
  tips: "Deixe tudo pronto antes: a massa amolece depressa no caldo."
pt-PT:
  title: "Ramen shoyu"
  broth: "Refogue {o ginger+garlic} {no sesame} durante {time}. Junte {o stock} e deixe ferver, com o tacho tapado, durante {time2}."
  toppings: "Entretanto, aqueça as tigelas.[ Coza {o egg} durante {time} em água a ferver, para a clara ficar firme e a gema, cremosa. {egg=Passe-o} por água fria, {egg=descasque-o} e {egg=corte-o} ao meio.][ Aloure {o pork} em lume forte até {pork=ficar/ficarem} bem {pork=cozinhado}.]"
fr:
  title: "Ramen shoyu"
  aka: [ramen maison, soupe ramen]
  broth: "Faites revenir {le ginger+garlic} {time} dans {le sesame}. Ajoutez {le stock} et laissez frémir {time2} à couvert."
  toppings: "Pendant ce temps, chauffez les bols.[ Faites cuire {le egg} {time} à l'eau bouillante, pour que le jaune reste coulant, puis {egg=passez-le} sous l'eau froide, {egg=écalez-le} et {egg=coupez-le} en deux.][ Faites dorer {le pork} à feu vif jusqu'à cuisson complète.]"
  bowl: "Répartissez {le soy+mirin} dans les bols et filtrez-y le bouillon brûlant. Ajoutez {le noodles} et garnissez avec {le pork+egg+green+nori}."
  tips: "Préparez toute la garniture d'avance : les nouilles ramollissent vite."
de:
  title: "Shoyu-Ramen"
  aka: [Ramensuppe]
  broth: "{Den ginger+garlic} {time} {im sesame} anbraten. {Den stock} angießen und zugedeckt {time2} köcheln lassen."
  toppings: "Inzwischen die Schalen vorwärmen.[ {Den egg} {time} wachsweich kochen, abschrecken, schälen und halbieren.][ {Den pork} bei starker Hitze bräunen und durchgaren.]"
  bowl: "{Den soy+mirin} auf die Schalen verteilen und die kochende Suppe durch ein Sieb daraufgießen. {Den noodles} hineingeben und mit {dem pork+egg+green+nori} belegen."
  tips: "Alle Einlagen vorher bereitstellen, denn die Nudeln weichen schnell auf."
it:
  title: "Ramen shoyu"
  aka: [ramen fatto in casa]
  broth: "Soffriggete {il ginger+garlic} {nel sesame} per {time}. Unite {il stock} e fate sobbollire {time2} con il coperchio."
  toppings: "Intanto scaldate le ciotole.[ Lessate {il egg} per {time}, in modo che il tuorlo resti morbido, poi {egg=raffreddatelo}, {egg=sgusciatelo} e {egg=tagliatelo} a metà.][ Rosolate {il pork} a fuoco vivo fino a cottura completa.]"
  bowl: "Dividete {il soy+mirin} nelle ciotole e filtratevi il brodo bollente. Unite {il noodles} e completate con {il pork+egg+green+nori}."
  tips: "Preparate prima tutte le guarnizioni: nel brodo {il noodles} {noodles=scuoce/scuociono} in fretta."
