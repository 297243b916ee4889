home: [MA, DZ]
family: pancake
classic: true
serves: 4
prep: 3
aka: [baghrir, beghrir]
items:
  semolina: 250 g, core
  flour: 60 g
  yeast: 5 g, core
  powder: baking-powder 2 tsp
  water: 500 ml, lukewarm
  salt: 0.5 tsp
  butter: 50 g
  honey: 80 g
steps: { blend: 3 + 30, cook: 25, dress: 2 }
en:
  title: "Baghrir (thousand-hole pancakes)"
  blend: "Blend {the semolina+flour+yeast+powder+water+salt} for {time}, until perfectly smooth. Cover and leave for {time2}, until frothy."
  cook: "Pour small ladlefuls of batter into a dry non-stick pan over a medium heat. Cook the pancakes on one side only, until they are covered in holes and dry on top."
  dress: "Melt {the butter} with {the honey} and spoon the mixture over the pancakes."
  tips: "If few holes form, thin the batter with a little water."
es:
  title: "Baghrir (crepes de mil agujeros)"
  blend: "Tritura {el semolina+flour+yeast+powder+water+salt} durante {time}, hasta obtener una masa muy lisa. Tápala y déjala reposar {time2}, hasta que esté espumosa."
  cook: "Vierte cucharones pequeños de masa en una sartén antiadherente seca, a fuego medio. Cocina los baghrir por un solo lado, hasta que se llenen de agujeros y se sequen."
  dress: "Derrite {el butter} con {el honey} y vierte la mezcla por encima."
  tips: "Si salen pocos agujeros, aligera la masa con un poco de agua."
pt:
  title: "Baghrir (panquecas de mil furos)"
  blend: "Bata {o semolina+flour+yeast+powder+water+salt} no liquidificador por {time}, até obter uma massa bem lisa. Cubra e deixe descansar por {time2}, até espumar."
  cook: "Despeje pequenas conchas de massa em uma frigideira antiaderente seca, em fogo médio. Cozinhe de um lado só, até a massa se encher de furos e secar por cima."
  dress: "Derreta {o butter} com {o honey} e regue as panquecas."
  tips: "Se surgirem poucos furos, dilua a massa com um pouco de água."
pt-PT:
  blend: "Triture {o semolina+flour+yeast+powder+water+salt} na liquidificadora durante {time}, até obter uma massa bem lisa. Tape e deixe repousar durante {time2}, até fazer espuma."
  cook: "Deite pequenas conchas de massa numa frigideira antiaderente sem gordura, em lume médio. Cozinhe só de um lado, até a massa se encher de furos e secar por cima."
fr:
  title: "Baghrir (crêpes mille trous)"
  aka: [crêpes mille trous]
  blend: "Mixez {le semolina+flour+yeast+powder+water+salt} pendant {time}, jusqu'à obtenir une pâte très lisse. Couvrez-la et laissez-la reposer {time2}, le temps qu'elle devienne mousseuse."
  cook: "Versez une petite louche de pâte dans une poêle antiadhésive non graissée, à feu moyen. Faites cuire la crêpe d'un seul côté, jusqu'à ce que le dessus soit sec et criblé de trous. Recommencez avec le reste de la pâte."
  dress: "Faites fondre {le butter} avec {le honey} et arrosez-en les crêpes."
  tips: "S'il y a peu de trous, détendez la pâte avec un peu d'eau."
de:
  title: "Baghrir (Tausend-Löcher-Fladen)"
  blend: "{Den semolina+flour+yeast+powder+water+salt} {time} ganz glatt mixen. Den Teig zugedeckt {time2} gehen lassen, bis er schaumig ist."
  cook: "Pro Fladen eine kleine Kelle Teig in eine beschichtete Pfanne ohne Fett geben. Bei mittlerer Hitze nur von einer Seite backen, bis die Oberfläche löchrig und trocken ist."
  dress: "{Den butter} mit {dem honey} schmelzen und über die Fladen träufeln."
  tips: "Bilden sich kaum Löcher, den Teig mit etwas Wasser verdünnen."
it:
  title: "Baghrir (crespelle dai mille buchi)"
  blend: "Frullate {il semolina+flour+yeast+powder+water+salt} per {time}, finché la pastella è liscissima. Coprite e lasciate riposare per {time2}, finché fa la schiuma."
  cook: "Versate un mestolino di pastella alla volta in una padella antiaderente asciutta, a fuoco medio. Cuocete da un solo lato, finché la superficie è bucherellata e asciutta."
  dress: "Sciogliete {il butter} con {il honey} e irrorate le crespelle."
  tips: "Se si formano pochi buchi, allungate la pastella con un po' d'acqua."
