home: [DE, AT]
family: porridge
serves: 2
prep: 0
aka: [Grießbrei, Grießkoch]
items:
  milk: 500 ml, core
  semolina: 55 g, core
  sugar: 2 tbsp
  butter: 10 g, optional
  cinnamon: 0.5 tsp, optional
  salt: 1 pinch
steps: { boil: 4, cook: 2 + 5, finish: 1 }
en:
  title: German semolina pudding
  aka: [semolina porridge]
  boil: "Bring {the milk+sugar+salt} just to the boil."
  cook: "Sprinkle in {the semolina}, whisking, and stir over a low heat for {time}. Cover and leave off the heat for {time2}."
  finish: "Beat[ in {the butter} and keep beating] until creamy, then spoon into bowls.[ Dust with {the cinnamon}.]"
  serve: "With {apple-sauce} or stewed fruit."
es:
  title: Crema dulce de sémola
  aka: [sémola con leche]
  boil: "Lleva a ebullición {el milk} con {el sugar+salt}."
  cook: "Añade {el semolina} en forma de lluvia, sin dejar de batir, y remueve {time} a fuego suave. Tapa y deja reposar {time2} fuera del fuego."
  finish: "Bate bien la crema[ con {el butter}] y repártela en platos.[ Espolvoréala con {el cinnamon}.]"
  serve: "Con {apple-sauce} o fruta cocida."
pt:
  title: "Mingau de {semolina}"
  aka: [papas de sêmola]
  boil: "Leve {o milk+sugar+salt} ao fogo até ferver."
  cook: "Junte {o semolina} aos poucos e mexa por {time} em fogo baixo. Tampe e deixe descansar por {time2} fora do fogo."
  finish: "[Junte {o butter}. ]Mexa vigorosamente e distribua em tigelas.[ Polvilhe com {o cinnamon}.]"
  serve: "Com {apple-sauce} ou fruta cozida."
pt-PT:
  title: Papas de sêmola
fr:
  title: Semoule au lait
  boil: "Portez à ébullition {le milk+sugar+salt}."
  cook: "Versez {le semolina} en pluie et fouettez {time} à feu doux. Couvrez et laissez gonfler {time2} hors du feu."
  finish: "[Ajoutez {le butter}. ]Fouettez bien la préparation et répartissez-la dans des bols.[ Saupoudrez {de cinnamon}.]"
  serve: "Avec {du apple-sauce} ou des fruits pochés."
de:
  title: Grießbrei
  aka: [Grießpudding]
  boil: "{Den milk} mit {dem sugar+salt} aufkochen."
  cook: "{Den semolina} unter Rühren einrieseln lassen und bei kleiner Hitze {time} rühren. Zugedeckt neben dem Herd {time2} quellen lassen."
  finish: "Den Brei[ mit {dem butter}] cremig rühren und auf Teller verteilen.[ Mit {cinnamon} bestreuen.]"
  serve: "Mit {apple-sauce} oder Kompott."
it:
  title: Semolino dolce al latte
  boil: "Portate a bollore {il milk+sugar+salt}."
  cook: "Versate {il semolina} a pioggia e mescolate {time} a fuoco dolce. Coprite e fate gonfiare {time2} a fuoco spento."
  finish: "Lavorate la crema con la frusta[, incorporando {il butter},] e distribuitela nelle ciotole.[ Spolverate con {il cinnamon}.]"
  serve: "Con {apple-sauce} o frutta cotta."
