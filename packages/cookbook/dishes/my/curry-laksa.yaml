home: [MY, SG, AU]
family: soup
classic: true
serves: 4
prep: 15
aka: [laksa, curry laksa, laksa lemak]
items:
  noodles: rice-noodles 300 g, core
  coconut: coconut-milk 400 ml, core
  stock: chicken-stock 900 ml
  shrimp: 300 g, deveined
  shallot: 5, chopped
  garlic: 3 clove, minor
  chilli: red-chilli or chilli 4, chopped
  grass: lemongrass 2 stalk, chopped-fine
  ginger: galangal or ginger 25 g, minor, chopped
  paste: shrimp-paste 1 tsp, optional
  curry: curry-powder 1.5 tbsp, minor
  sprout: bean-sprout 150 g, optional
  sugar: 2 tsp, minor
  oil: 4 tbsp
  salt: 1 tsp
steps: { fry: 10, simmer: 10 + 5, boil-noodles: "6, of noodles, during", bowl: 2 }
en:
  title: "Curry laksa"
  aka: [prawn laksa, laksa soup]
  fry: "Blend {the shallot+garlic+chilli+grass+ginger+paste+curry} with a splash of water until smooth. Fry in {the oil} over a medium-low heat for {time}, until the oil separates."
  simmer: "Add {the stock} and simmer for {time}. Add {the coconut+sugar+salt+shrimp+sprout} and simmer gently for {time2}, until cooked through."
  bowl: "Divide {the noodles} between deep bowls and ladle the soup over."
  tips: "Do not rush frying the paste, as it will taste raw until the oil separates."
  serve: "With {lime.sg} and {mint}."
es:
  title: "Laksa"
  aka: [sopa laksa]
  fry: "Tritura {el shallot+garlic+chilli+grass+ginger+paste+curry} con un chorrito de agua. Sofríe esta pasta en {el oil} {time} a fuego medio-bajo, hasta que el aceite se separe."
  simmer: "Añade {el stock} y cuece {time}. Agrega {el coconut+sugar+salt+shrimp+sprout} y cocina {time2} a fuego suave, hasta que todo esté hecho."
  bowl: "Reparte {el noodles} en cuencos hondos y vierte la sopa por encima."
  tips: "No tengas prisa con el sofrito: mientras no se separe el aceite, seguirá sabiendo a crudo."
  serve: "Con {lime.sg} y {mint}."
pt:
  title: "Laksa"
  aka: [sopa laksa]
  fry: "Triture {o shallot+garlic+chilli+grass+ginger+paste+curry} com um pouco de água. Refogue essa pasta {no oil} por {time}, em fogo baixo, até a gordura se separar."
  simmer: "Junte {o stock} e cozinhe por {time}. Acrescente {o coconut+sugar+salt+shrimp+sprout} e deixe em fogo baixo por {time2}, até tudo ficar bem cozido."
  bowl: "Distribua {o noodles} por tigelas fundas e cubra com a sopa."
  tips: "Não apresse o refogado: enquanto não soltar o óleo, a pasta ainda está crua."
  serve: "Com {lime.sg} e {mint}."
pt-PT:
  bowl: "Distribua {o noodles} por tigelas fundas e {noodles=cubra-o} com a sopa."
  tips: "Não apresse o refogado: enquanto não largar o óleo, a pasta ainda está crua."
fr:
  title: "Laksa"
  aka: [soupe laksa]
  fry: "Mixez {le shallot+garlic+chilli+grass+ginger+paste+curry} avec un filet d'eau. Faites revenir cette pâte dans {le oil} {time} à feu moyen-doux, jusqu'à ce que le gras remonte à la surface."
  simmer: "Versez {le stock} et laissez frémir {time}. Ajoutez {le coconut+sugar+salt+shrimp+sprout}, puis laissez mijoter {time2} à feu doux, jusqu'à ce que tout soit cuit."
  bowl: "Répartissez {le noodles} dans de grands bols et versez la soupe."
  tips: "Laissez bien revenir la pâte, sinon elle garde un goût de cru."
  serve: "Avec {du lime.sg} et {du mint}."
de:
  title: "Laksa"
  aka: [Laksa-Suppe]
  fry: "{Den shallot+garlic+chilli+grass+ginger+paste+curry} mit etwas Wasser fein mixen. Die Paste {im oil} bei mäßiger Hitze {time} braten, bis sich das Öl absetzt."
  simmer: "{Den stock} angießen und {time} köcheln. {Den coconut+sugar+salt+shrimp+sprout} zugeben und {time2} sanft durchgaren."
  bowl: "{Den noodles} auf tiefe Schalen verteilen und die Suppe darüberschöpfen."
  tips: "Die Paste lange genug braten, sonst schmeckt sie roh."
  serve: "Mit {lime.sg} und {mint}."
it:
  title: "Laksa"
  aka: [zuppa laksa]
  fry: "Frullate {il shallot+garlic+chilli+grass+ginger+paste+curry} con un goccio d'acqua. Soffriggete il composto {nel oil} per {time} a fuoco medio-basso, finché il grasso affiora in superficie."
  simmer: "Versate {il stock} e fate sobbollire {time}. Unite {il coconut+sugar+salt+shrimp+sprout} e proseguite per {time2} a fuoco dolce, fino a cottura completa."
  bowl: "Dividete {il noodles} in ciotole fonde e versate la zuppa."
  tips: "Fate cuocere il soffritto senza fretta, altrimenti le spezie sapranno di crudo."
  serve: "Con {lime.sg} e {mint}."
variants:
  vegan:
    drop: [paste]
    items:
      shrimp: tofu 350 g, cubed
    en: { title: "Tofu laksa" }
    es: { title: "Laksa de tofu" }
    pt: { title: "Laksa de tofu" }
    fr: { title: "Laksa au tofu" }
    de: { title: "Laksa mit Tofu" }
    it: { title: "Laksa al tofu" }
