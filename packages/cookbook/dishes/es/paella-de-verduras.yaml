home: [ES]
family: paella
serves: 4
least: 2
prep: 12
aka: [paella de verduras]
items:
  rice: paella-rice or short-grain-rice 360 g, core
  green: runner-bean or green-bean 200 g, core, chunks
  red-pepper: 1, strips
  artichoke: artichoke-heart or cauliflower 200 g, quartered
  tomato: 2, grated, keep
  garlic: 3 clove, minor, chopped-fine
  paprika: 1 tsp, minor
  saffron: 1 pinch, minor
  stock: vegetable-stock 1 l, hot
  oil: olive-oil 5 tbsp
  salt: to-taste
steps: { brown: 10, fry: 5, cook: 8 + 10, rest: 5 }
en:
  title: Vegetable paella
  aka: [vegan paella, vegetarian paella]
  brown: "Brown {the green+red-pepper+artichoke} in {the oil} in a wide paella pan for {time}."
  fry: "Stir in {the garlic+paprika}, then {the tomato}, and cook for {time}, until dry."
  cook: "Stir in {the rice+stock+saffron} and season with {salt}. Without stirring again, cook over a high heat for {time}, then over a low heat for {time2}."
  rest: "When the liquid has been absorbed and you can hear the bottom crackling, take the pan off the heat and let the paella rest for {time}."
  tips: "Brown the vegetables well, as they give the paella its depth of flavour."
es:
  title: Paella de verduras
  aka: [paella vegetariana, paella vegana]
  brown: "Dora {el green+red-pepper+artichoke} {time} en una paellera amplia con {el oil}."
  fry: "Añade {el garlic+paprika}, luego {el tomato}, y sofríe {time}, hasta que se evapore el agua."
  cook: "Incorpora {el rice+stock+saffron} y ajusta de {salt}. Sin remover más, cuece {time} a fuego fuerte y {time2} a fuego suave."
  rest: "Cuando la paella esté seca y el fondo crepite, deja reposar {time} fuera del fuego."
  tips: "Dora bien la verdura: de ahí sale todo el sabor."
pt:
  title: Paella de legumes
  aka: [paella vegetariana, paella vegana]
  brown: "Doure {o green+red-pepper+artichoke} {no oil} por {time}, em uma paellera larga."
  fry: "Junte {o garlic+paprika}, depois {o tomato}, e refogue por {time}, até secar."
  cook: "Misture {o rice+stock+saffron} e acerte {o salt}. Sem mexer mais, cozinhe por {time} em fogo alto e {time2} em fogo baixo."
  rest: "Quando o caldo secar e o arroz começar a estalar no fundo, tire do fogo e deixe descansar por {time}."
  tips: "Doure bem os legumes: é deles que vem o sabor."
pt-PT:
  brown: "Aloure {o green+red-pepper+artichoke} {no oil} durante {time}, numa frigideira larga para paella."
  cook: "Junte {o rice+stock+saffron} e retifique {o salt}. Sem mexer mais, cozinhe durante {time} em lume forte e {time2} em lume brando."
fr:
  title: Paella aux légumes
  aka: [paella végétarienne]
  brown: "Faites dorer {le green+red-pepper+artichoke} {time} dans {le oil}, dans une grande poêle à paella."
  fry: "Ajoutez {le garlic+paprika}, puis {le tomato}, et laissez réduire {time}."
  cook: "Incorporez {le rice+stock+saffron} et rectifiez l'assaisonnement en {salt}. Sans plus remuer, cuisez {time} à feu vif, puis {time2} à feu doux."
  rest: "Quand le fond est sec et crépite, laissez reposer {time} hors du feu."
  tips: "Colorez bien les légumes, tout le goût vient de là."
de:
  title: Gemüsepaella
  aka: [vegetarische Paella, vegane Paella]
  brown: "{Den green+red-pepper+artichoke} in einer weiten Paellapfanne {im oil} {time} anbraten."
  fry: "{Den garlic+paprika}, dann {den tomato} einrühren und {time} einkochen."
  cook: "{Den rice+stock+saffron} unterrühren und mit {salt} abschmecken. Ohne Rühren {time} bei starker, dann {time2} bei schwacher Hitze garen."
  rest: "Wenn die Flüssigkeit aufgesogen ist und es am Pfannenboden knistert, die Paella vom Herd nehmen und {time} ruhen lassen."
  tips: "Das Gemüse kräftig bräunen, davon lebt der Geschmack."
it:
  title: Paella di verdure
  aka: [paella vegetariana]
  brown: "Rosolate {il green+red-pepper+artichoke} {nel oil} per {time}, in un'ampia paellera."
  fry: "Unite {il garlic+paprika}, poi {il tomato}, e fate asciugare {time}."
  cook: "Aggiungete {il rice+stock+saffron} e regolate di {salt}. Senza più mescolare, cuocete {time} a fuoco vivo e {time2} a fuoco basso."
  rest: "Quando il fondo è asciutto e sfrigola, fate riposare {time} fuori dal fuoco."
  tips: "Rosolate bene le verdure: sono loro a dare sapore alla paella."
