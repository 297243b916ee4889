home: [ES]
family: paella
classic: true
serves: 4
prep: 15
aka: [arroz negro, arròs negre, paella negra]
items:
  cuttlefish: or squid 500 g, core, diced
  oil: olive-oil 4 tbsp
  onion: 1, chopped-fine
  garlic: 3 clove, minor, chopped-fine
  tomato: 2, grated, keep
  rice: paella-rice 350 g, core
  ink: squid-ink 1 tbsp, core
  stock: fish-stock 1 l, hot
  salt: 0.5 tsp
steps: { fry: 5 + 12, cook: 8 + 10, rest: 5 }
en:
  title: "Arroz negro"
  aka: [black paella, squid ink paella]
  fry: "Brown {the cuttlefish} in {the oil} in a paella pan for {time}. Add {the onion+garlic+tomato} and fry gently for {time2}, until jammy."
  cook: "Stir in {the rice}, then {the stock} mixed with {the ink+salt}. Boil for {time}, then cook over a low heat for {time2} without stirring."
  rest: "Cover with a cloth and rest off the heat for {time}."
  tips: "The dark colour makes it hard to see whether the bottom is scorching, so listen instead: a light crackle means that it is ready."
  serve: "With {aioli}."
es:
  title: "Arroz negro"
  fry: "Dora {el cuttlefish} en {el oil} {time} en una paellera. Añade {el onion+garlic+tomato} y sofríe {time2} a fuego suave."
  cook: "Rehoga {el rice} y vierte {el stock} con {el ink+salt}. Cuece {time} a fuego fuerte y {time2} a fuego suave, sin remover."
  rest: "Tapa con un paño y deja reposar {time} fuera del fuego."
  tips: "Con el color negro no se ve si el arroz se quema, así que guíate por el oído: solo debe oírse un leve chisporroteo."
  serve: "Con {aioli}."
pt:
  title: "Arroz negro espanhol"
  fry: "Doure {o cuttlefish} {no oil} por {time} em uma paellera. Junte {o onion+garlic+tomato} e refogue em fogo baixo por {time2}."
  cook: "Junte {o rice}, mexa e acrescente {o stock}, {o ink+salt}. Cozinhe, sem mexer, por {time} em fogo alto e depois por {time2} em fogo baixo."
  rest: "Cubra com um pano e deixe descansar por {time}."
  tips: "A cor escura não deixa ver se o arroz está queimando: retire-o do fogo quando ouvir leves estalos no fundo."
  serve: "Com {aioli}."
pt-PT:
  tips: "A cor escura não deixa ver se o arroz se está a queimar: retire-o do lume quando ouvir ligeiros estalidos no fundo."
fr:
  title: "Arroz negro"
  aka: [riz noir à l'encre de seiche, paella noire]
  fry: "Faites dorer {le cuttlefish} {time} dans {le oil}, dans une poêle à paella. Ajoutez {le onion+garlic+tomato} et laissez compoter {time2}."
  cook: "Nacrez {le rice}, puis versez {le stock} avec {le ink+salt}. Cuisez {time} à feu vif et {time2} à feu doux, sans remuer."
  rest: "Couvrez d'un torchon et laissez reposer {time} hors du feu."
  tips: "La couleur noire empêche de voir si le fond brûle : fiez-vous à votre oreille, il doit seulement crépiter légèrement."
  serve: "Avec {du aioli}."
de:
  title: "Arroz negro"
  aka: [schwarze Paella]
  fry: "{Den cuttlefish} in einer Paellapfanne {im oil} {time} anbraten. {Den onion+garlic+tomato} {time2} sanft mitschmoren."
  cook: "{Den rice} einrühren, {den stock} mit {dem ink+salt} angießen. Ohne Rühren {time} bei starker und {time2} bei schwacher Hitze garen."
  rest: "Mit einem Tuch bedeckt {time} ruhen lassen."
  tips: "Wegen der dunklen Farbe sieht man nicht, ob {der rice} anbrennt. Deshalb gut hinhören: Am Pfannenboden darf es nur leise knistern."
  serve: "Mit {aioli}."
it:
  title: "Arroz negro"
  aka: [paella nera]
  fry: "Rosolate {il cuttlefish} {nel oil} per {time} in una paellera. Unite {il onion+garlic+tomato} e soffriggete piano per {time2}."
  cook: "Tostate {il rice} e versate {il stock} con {il ink+salt}. Cuocete {time} a fuoco vivo e {time2} a fuoco basso, senza mescolare."
  rest: "Coprite con un canovaccio e fate riposare {time}."
  tips: "Il colore nero non fa vedere se il riso sta bruciando, quindi regolatevi a orecchio: dovete sentire solo un leggero crepitio."
  serve: "Con {aioli}."
