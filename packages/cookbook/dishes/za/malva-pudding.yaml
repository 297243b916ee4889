home: [ZA]
family: pudding
classic: true
serves: 8
least: 4
prep: 5
aka: [malva pudding, malvapoeding, malva]
items:
  flour: 150 g, core
  sugar: 300 g
  egg: 2
  jam: apricot-jam 2 tbsp, core
  milk: 180 ml
  vinegar: 2 tsp, minor
  soda: baking-soda 1 tsp, minor
  cream: 250 ml, core
  butter: 100 g
steps: { heat-oven: 180C, mix: 8, bake: 35, drench: 4 + 15 }
en:
  title: Malva pudding
  mix: "Whisk {the egg+jam} with half of {the sugar} until fluffy. Stir in {the milk+vinegar}, then {the flour+soda}."
  bake: "Bake in a greased {pan 20x25} dish for {time}, until deep brown and springy."
  drench: "For the sauce, heat {the cream+butter} with the rest of {the sugar}, stirring until smooth. Prick the hot pudding all over, pour on the sauce and let it soak in for {time2}."
  tips: "Pour on the sauce a little at a time. It looks like too much, but the hot pudding soaks it all up."
es:
  title: Pudin malva sudafricano
  mix: "Bate {el egg+jam} con la mitad {del sugar} hasta que la mezcla esté espumosa. Añade {el milk+vinegar} y luego {el flour+soda}."
  bake: "Vierte la masa en una fuente engrasada de {pan 20x25} y hornea {time}, hasta que el pudin esté oscuro y esponjoso."
  drench: "Calienta {el cream+butter} con el resto {del sugar} hasta que se disuelva. Pincha el pudin caliente, báñalo con la salsa y deja que la absorba {time2}."
  tips: "Vierte la salsa poco a poco. Parece demasiada, pero el pudin caliente la absorbe toda."
pt:
  title: Pudim malva sul-africano
  mix: "Bata {o egg+jam} com metade {do sugar} até obter um creme fofo. Junte {o milk+vinegar} e, por último, {o flour+soda}."
  bake: "Asse em um refratário untado de {pan 20x25} por {time}, até ficar bem corado e firme."
  drench: "Aqueça {o cream+butter} com o restante {do sugar}, até {sugar=ele} se dissolver. Fure o pudim quente, regue com essa calda e deixe absorver por {time2}."
  tips: "Regue com a calda aos poucos. Parece demais, mas o pudim quente absorve tudo."
pt-PT:
  bake: "Deite a massa num recipiente untado de {pan 20x25} e leve ao forno durante {time}, até o pudim ficar bem corado e firme."
  drench: "Aqueça {o cream+butter} com o resto {do sugar}, até {sugar=este} se dissolver. Pique o pudim quente, regue-o com esta calda e deixe-o absorvê-la durante {time2}."
  tips: "Regue com a calda aos poucos. Parece demasiada, mas o pudim quente absorve-a toda."
fr:
  title: Malva pudding
  mix: "Faites mousser {le egg+jam} avec la moitié {du sugar}. Ajoutez {le milk+vinegar}, puis {le flour+soda}."
  bake: "Versez la pâte dans un plat graissé de {pan 20x25} et enfournez {time}, jusqu'à ce que le gâteau soit bien brun et souple au toucher."
  drench: "Faites fondre le reste {du sugar} avec {le cream+butter}. Piquez le gâteau chaud, arrosez-le de sauce et laissez-le s'imbiber {time2}."
  tips: "Versez la sauce peu à peu. Elle semble trop abondante, mais le gâteau chaud boit tout."
de:
  title: Malva Pudding
  mix: "{Den egg+jam} mit der Hälfte {vom sugar} schaumig schlagen. {Den milk+vinegar}, dann {den flour+soda} unterrühren."
  bake: "Den Teig in einer gefetteten Form ({pan 20x25}) {time} backen, bis der Kuchen tiefbraun ist und federt."
  drench: "Den Rest {vom sugar} mit {dem cream+butter} erhitzen, bis er sich aufgelöst hat. Den heißen Kuchen mehrmals einstechen, mit der Sauce übergießen und {time2} durchziehen lassen."
  tips: "Die Sauce nach und nach aufgießen. Es sieht nach zu viel aus, doch der heiße Kuchen saugt alles auf."
it:
  title: Malva pudding
  mix: "Montate {il egg+jam} con metà {del sugar}. Unite {il milk+vinegar}, poi {il flour+soda}."
  bake: "Infornate per {time} in una pirofila unta da {pan 20x25}, finché il dolce è scuro ed elastico."
  drench: "Sciogliete sul fuoco il resto {del sugar} con {il cream+butter}. Bucherellate il dolce caldo, irroratelo con questa salsa e lasciatela assorbire per {time2}."
  tips: "Versate la salsa poco alla volta. Sembra troppa, ma il dolce caldo la assorbe tutta."
