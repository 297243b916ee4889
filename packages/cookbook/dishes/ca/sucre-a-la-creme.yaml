home: [CA]
family: sweets
classic: true
serves: 12
least: 12
difficulty: medium
prep: 3
aka: [sucre à la crème]
items:
  brown: brown-sugar 220 g, core
  sugar: 200 g
  cream: 250 ml, core, keep
  butter: 15 g
  vanilla: 1 tsp, optional
steps: { boil: "15, 114C", cool: 30, beat: 5 + 60 }
en:
  title: Sucre à la crème (Quebec fudge)
  boil: "Heat {the brown+sugar+cream} in a deep pan, stirring, until the sugar has dissolved. Boil without stirring until the mixture reaches {temp}, or a drop forms a soft ball in cold water."
  cool: "Add {the butter+vanilla} and leave undisturbed for {time}, until just warm."
  beat: "Beat the mixture until it thickens and loses its shine. Spread it at once in a lined {pan 10x20} tin, leave to set for {time2} and cut into squares."
  tips: "If it turns grainy or will not set, melt it again with a splash of {cream} and boil once more."
es:
  title: Sucre à la crème de Quebec
  boil: "Calienta {el cream+sugar+brown} en una olla honda hasta que no queden cristales. Deja hervir la mezcla sin remover hasta que alcance {temp} o hasta que una gota forme una bola blanda en agua fría."
  cool: "Añade {el butter+vanilla} y deja templar {time} sin remover."
  beat: "Bate la mezcla hasta que espese y pierda el brillo. Extiéndela enseguida en un molde forrado de {pan 10x20}, déjala reposar {time2} y córtala en cuadrados."
  tips: "Si queda granuloso o no se endurece, fúndelo con un chorrito de {cream} y vuelve a hervirlo."
pt:
  title: Sucre à la crème do Quebec
  boil: "Aqueça {o cream} com {o brown} e {o sugar} branco em uma panela funda, até os cristais se dissolverem. Ferva sem mexer até a calda atingir {temp}; nesse ponto, uma gota forma uma bolinha mole em água fria."
  cool: "Junte {o butter+vanilla} e deixe amornar por {time}, sem mexer."
  beat: "Bata até engrossar e perder o brilho. Espalhe logo em uma forma forrada de {pan 10x20}, espere {time2} e corte em quadrados."
  tips: "Se o doce açucarar ou não endurecer, derreta-o com um pouco de {cream} e ferva de novo."
pt-PT:
  title: "Sucre à la crème do Quebeque"
  boil: "Aqueça {o cream} com {o brown} e {o sugar} branco num tacho fundo, até os cristais se dissolverem. Ferva sem mexer até a calda atingir {temp}; nesse ponto, uma gota forma uma bolinha mole em água fria."
  beat: "Bata até engrossar e perder o brilho. Espalhe logo o doce numa forma forrada de {pan 10x20}, espere {time2} e corte-o em quadrados."
  tips: "Se o doce cristalizar ou não endurecer, derreta-o com um pouco de {cream} e ferva-o de novo."
fr:
  title: Sucre à la crème
  boil: "Faites chauffer {le brown+sugar+cream} dans une casserole haute, en remuant pour dissoudre les cristaux. Faites bouillir le mélange sans remuer jusqu'à ce qu'il atteigne {temp} : une goutte plongée dans l'eau froide doit former une boule molle."
  cool: "Ajoutez {le butter+vanilla} et laissez tiédir {time} sans y toucher."
  beat: "Battez le mélange jusqu'à ce qu'il épaississe et devienne mat. Étalez-le aussitôt dans un moule de {pan 10x20} tapissé de papier cuisson, laissez-le figer {time2} et coupez-le en carrés."
  tips: "Si la préparation est granuleuse ou ne fige pas, faites-la refondre avec un trait {de cream} et portez-la de nouveau à ébullition."
de:
  title: Sucre à la crème aus Québec
  boil: "{Den brown+sugar} mit {dem cream} in einem hohen Topf unter Rühren erwärmen, bis sich die Kristalle aufgelöst haben. Ohne Rühren auf {temp} erhitzen, bis ein Tropfen der Masse in kaltem Wasser eine weiche Kugel bildet."
  cool: "{Den butter+vanilla} zugeben und {time} ohne Rühren abkühlen lassen."
  beat: "Die Masse schlagen, bis sie dick und matt wird. Sofort in eine mit Backpapier ausgelegte Form ({pan 10x20}) streichen und nach {time2} in Würfel schneiden."
  tips: "Ist die Masse körnig geraten oder wird sie nicht fest, kann man sie mit einem Schuss {cream} wieder schmelzen und erneut kochen."
it:
  title: Sucre à la crème del Québec
  boil: "Scaldate {il brown+sugar+cream} in una pentola alta, finché i cristalli si sciolgono. Fate bollire senza mescolare fino a {temp}: una goccia di composto versata in acqua fredda deve formare una pallina morbida."
  cool: "Unite {il butter+vanilla} e fate intiepidire per {time} senza mescolare."
  beat: "Sbattete finché il composto si addensa e diventa opaco. Stendetelo subito in uno stampo foderato da {pan 10x20}, attendete {time2} e tagliate a cubetti."
  tips: "Se il composto risulta granuloso o non si solidifica, scioglietelo con un goccio di {cream} e fatelo bollire di nuovo."
