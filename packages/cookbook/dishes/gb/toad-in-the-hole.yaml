home: [GB]
family: sausage
classic: true
serves: 4
prep: 2
aka: [toad in the hole]
items:
  sausage: 500 g, core
  flour: 140 g, core
  egg: 3, core
  milk: 250 ml
  mustard: 1 tsp, optional
  oil: 2 tbsp
  salt: 0.5 tsp
steps: { heat-oven: 220C, brown: 15, batter: "5, during", bake: 25-30 }
en:
  title: Toad in the hole
  brown: "Roast {the sausage} with {the oil} in a {pan 20x30} metal tin for {time}, until starting to brown."
  batter: "Meanwhile, whisk {the flour+salt+egg+mustard}, adding {the milk} gradually, until smooth."
  bake: "Pour the batter into the sizzling hot tin and bake for {time} without opening the oven door, until risen, golden and cooked through."
  serve: "With {onion.sg} gravy and {pea.pl}."
es:
  title: Toad in the hole
  brown: "Hornea {el sausage} con {el oil} en un molde metálico de {pan 20x30} durante {time}, hasta que {sausage=empiece/empiecen} a dorarse."
  batter: "Mientras tanto, bate {el flour+salt+egg+mustard} y ve añadiendo {el milk} poco a poco, hasta obtener una masa sin grumos."
  bake: "Vierte la masa en el molde muy caliente y hornea {time} sin abrir el horno, hasta que la masa haya subido y esté dorada y todo esté bien cocido."
  serve: "Con salsa de {onion.sg} y {pea.pl}."
pt:
  title: Toad in the hole
  brown: "Asse {o sausage} com {o oil} em uma forma de metal de {pan 20x30} por {time}, até {sausage=começar/começarem} a dourar."
  batter: "Enquanto isso, bata {o flour+salt+egg+mustard}, juntando {o milk} aos poucos, até obter uma massa lisa."
  bake: "Despeje a massa na forma bem quente e asse por {time} sem abrir o forno, até crescer, dourar e cozinhar por completo."
  serve: "Com {pea.pl} e molho de {onion.sg}."
pt-PT:
  bake: "Deite a massa na forma bem quente e deixe cozer durante {time}, sem abrir o forno, até a massa crescer e ficar dourada e bem cozida."
fr:
  title: Toad in the hole
  brown: "Faites rôtir {le sausage} {time} avec {le oil} dans un moule en métal de {pan 20x30}."
  batter: "Pendant ce temps, fouettez {le flour+salt+egg+mustard} en versant peu à peu {le milk}."
  bake: "Versez la pâte dans le moule brûlant et faites cuire {time} sans ouvrir le four, jusqu'à ce que tout soit gonflé, doré et cuit à cœur."
  serve: "Avec une sauce {au onion.pl} et {du pea.pl}."
de:
  title: Toad in the Hole
  brown: "{Den sausage} mit {dem oil} in einer Metallform ({pan 20x30}) {time} im Ofen anbräunen."
  batter: "Inzwischen {den flour+salt+egg+mustard} verquirlen und nach und nach mit {dem milk} glatt rühren."
  bake: "Den Teig in die heiße Form gießen und {time} backen, ohne die Ofentür zu öffnen, bis alles aufgegangen, goldbraun und durchgegart ist."
  serve: "Mit {onion~sauce} und {pea.pl}."
it:
  title: Toad in the hole
  brown: "Rosolate in forno {il sausage} con {il oil} in una teglia di metallo da {pan 20x30} per {time}."
  batter: "Intanto sbattete {il flour+salt+egg+mustard}, versando {il milk} a filo."
  bake: "Versate la pastella nella teglia rovente e cuocete per {time} senza aprire il forno, finché è gonfia e dorata e {il sausage} {sausage=è/sono} ben {sausage=cotto}."
  serve: "Con salsa di {onion.pl} e {pea.pl}."
