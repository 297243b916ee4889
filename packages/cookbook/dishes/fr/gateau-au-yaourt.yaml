home: [FR, BE]
family: cake
classic: true
serves: 8
prep: 3
aka: [gâteau au yaourt]
items:
  yogurt: 125 g, core
  egg: 3, core
  flour: or gluten-free-flour 220 g, core
  sugar: 180 g
  oil: 80 ml
  baking-powder: 2.5 tsp, minor
  zest: lemon-zest or vanilla 1 tsp, optional
steps: { heat-oven: 180C, whisk: 3, fold: 3, bake: 30-35, cool-in-tin: 10 }
en:
  title: French yogurt cake
  whisk: "Whisk {the egg} with {the sugar} until frothy, then whisk in {the yogurt+zest}."
  fold: "Stir in {the flour+baking-powder}, then {the oil}, just until smooth."
  bake: "Pour into a greased {pan 22} cake tin and bake for {time}, until a knife comes out dry."
  tips: "Fold in diced {apple} for a moister cake."
es:
  title: Bizcocho de yogur francés
  whisk: "Bate {el egg} con {el sugar} hasta que la mezcla esté espumosa y añade {el yogurt+zest}."
  fold: "Incorpora {el flour+baking-powder} y después {el oil}, mezclando lo justo."
  bake: "Vierte la masa en un molde engrasado de {pan 22} y hornea {time}, hasta que, al pinchar el centro con un cuchillo, este salga seco."
  tips: "Queda más húmedo si añades a la masa unos cubos de {apple.sg}."
es-MX:
  title: "Panqué francés de yogur"
pt:
  title: Bolo de iogurte francês
  whisk: "Bata {o egg} com {o sugar} até espumar e junte {o yogurt+zest}."
  fold: "Incorpore {o flour+baking-powder}. Junte {o oil} e mexa só até a massa ficar lisa."
  bake: "Despeje em uma forma untada de {pan 22} e asse por {time}, até uma faca sair seca."
  tips: "Para um bolo mais úmido, junte cubos de {apple.sg} à massa."
pt-PT:
  bake: "Deite a massa numa forma untada de {pan 22} e leve ao forno durante {time}, até uma faca sair seca."
fr:
  title: "Gâteau {au yogurt}"
  whisk: "Fouettez {le egg} avec {le sugar} jusqu'à ce que le mélange mousse, puis ajoutez {le yogurt+zest}."
  fold: "Incorporez {le flour+baking-powder}, puis {le oil}, sans trop travailler la pâte."
  bake: "Versez dans un moule graissé de {pan 22} et enfournez {time} : la lame d'un couteau doit ressortir sèche."
  tips: "Quelques dés {de apple.sg} le rendent encore plus moelleux."
de:
  title: Französischer Joghurtkuchen
  whisk: "{Den egg} mit {dem sugar} schaumig schlagen und {den yogurt+zest} einrühren."
  fold: "Erst {den flour+baking-powder}, dann {den oil} kurz unterrühren."
  bake: "Den Teig in eine gefettete Form ({pan 22}) füllen und {time} backen, bis an einem Stäbchen nichts mehr klebt."
  tips: "Mit gewürfeltem {apple.sg} wird der Kuchen noch saftiger."
it:
  title: "Torta allo yogurt alla francese"
  aka: [torta 7 vasetti, torta dei sette vasetti]
  whisk: "Sbattete {il egg} con {il sugar} fino a ottenere un composto spumoso e unite {il yogurt+zest}."
  fold: "Incorporate {il flour+baking-powder} e poi {il oil}, mescolando il meno possibile."
  bake: "Versate in uno stampo unto da {pan 22} e infornate per {time}, finché uno stecchino esce asciutto."
  tips: "Con qualche dadino di {apple.sg} resta più umida."
