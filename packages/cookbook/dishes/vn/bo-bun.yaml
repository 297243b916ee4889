home: [VN, FR]
family: noodles
serves: 4
prep: 15
aka: [bo bun, bò bún, bun bo nam bo, bun bo xao]
items:
  beef: beef-steak 450 g, core, sliced-thin
  noodles: rice-noodles 300 g, core
  grass: lemongrass 2 stalk, minor, chopped-fine
  garlic: 3 clove, minor, chopped-fine
  onion: 1, sliced-thin
  lettuce: 8 leaf, shredded
  carrot: or cucumber 2, matchsticks
  mint: or cilantro 1 bunch, minor, leaves
  peanut: 50 g, optional, chopped
  fish: fish-sauce 5 tbsp, core
  lime: lime-juice 4 tbsp, minor
  sugar: 3 tbsp, minor
  water: 150 ml, lukewarm
  oil: 2 tbsp
steps: { marinate: 10, boil-noodles: "5, of noodles, during", sear: 3, bowl: 2 }
en:
  title: "Bò bún"
  aka: [Vietnamese beef noodle salad]
  marinate: "Mix {the beef} with {the grass}, most of {the garlic} and a little of {the fish}, and leave for {time}. For the dressing, stir the rest of {the garlic+fish} with {the sugar+water+lime}."
  sear: "Stir-fry {the onion} and the meat in {the oil} over a very high heat for {time}, until just browned."
  bowl: "Arrange {the lettuce+noodles+carrot+mint} in bowls. Add the hot meat[ and {the peanut}], and pour the dressing over."
  tips: "Sear the meat in batches, so that it browns instead of stewing."
es:
  title: "Bò bún"
  aka: [ensalada vietnamita de fideos]
  marinate: "Mezcla {el beef} con {el grass}, la mayor parte {del garlic} y una cucharada {del fish}, y deja marinar {time}. Para el aliño, mezcla {el sugar+water+lime} con el resto {del garlic+fish}."
  sear: "Saltea {el onion} y la carne en {el oil} {time} a fuego muy fuerte, solo hasta que se doren."
  bowl: "Reparte {el lettuce+noodles+carrot+mint} en cuencos. Añade la carne caliente[ y {el peanut}] y riega con el aliño."
  tips: "Saltea la carne por tandas para que se dore en vez de cocerse."
pt:
  title: "Bò bún"
  aka: [salada vietnamita de macarrão de arroz]
  marinate: "Misture {o beef} com {o grass}, a maior parte {do garlic} e uma colherada {do fish} e deixe marinar por {time}. Para o molho, misture o restante {do garlic+fish} com {o sugar+water+lime}."
  sear: "Salteie {o onion} e a carne {no oil} por {time} em fogo bem alto, só até dourar."
  bowl: "Disponha {o lettuce+noodles+carrot+mint} em tigelas. Junte a carne quente[ e {o peanut}] e regue com o molho."
  tips: "Salteie a carne aos poucos, para dourar sem soltar água."
pt-PT:
  bowl: "Distribua {o lettuce+noodles+carrot+mint} por taças. Junte a carne quente[ e {o peanut}] e regue com o molho."
  tips: "Salteie pouca carne de cada vez, para que aloure sem largar água."
fr:
  title: "Bò bún"
  aka: [bobun, bo bun au bœuf]
  marinate: "Mélangez {le beef} avec {le grass}, l'essentiel {du garlic} et une cuillerée {de fish}, et laissez mariner {time}. Pour la sauce, mélangez le reste {du garlic} et {du fish} avec {le sugar+water+lime}."
  sear: "Faites sauter {le onion} et la viande dans {le oil} {time} à feu très vif, juste le temps de les colorer."
  bowl: "Répartissez {le lettuce+noodles+carrot+mint} dans des bols. Ajoutez la viande chaude[ et {le peanut}], puis arrosez de sauce."
  tips: "Saisissez la viande en plusieurs fois pour qu'elle dore sans bouillir."
de:
  title: "Bún bò Nam Bộ"
  aka: [vietnamesischer Reisnudelsalat]
  marinate: "{Den beef} mit {dem grass}, dem Großteil {vom garlic} und einem Löffel {fish} mischen und {time} ziehen lassen. Den Rest {vom garlic+fish} mit {dem sugar+water+lime} zu einer Sauce verrühren."
  sear: "{Den onion} und das Fleisch {im oil} bei sehr starker Hitze {time} anbraten."
  bowl: "{Den lettuce+noodles+carrot+mint} auf Schalen verteilen. Das heiße Fleisch[ und {den peanut}] daraufgeben und mit der Sauce übergießen."
  tips: "Das Fleisch portionsweise braten, damit es bräunt und kein Wasser zieht."
it:
  title: "Bò bún"
  aka: [insalata vietnamita di noodles]
  marinate: "Mescolate {il beef} con {il grass}, gran parte {del garlic} e un cucchiaio di {fish}, e lasciate marinare per {time}. Per il condimento, mescolate il resto {del garlic+fish} con {il sugar+water+lime}."
  sear: "Saltate {il onion} e la carne {nel oil} per {time} a fuoco molto vivo, giusto per rosolare."
  bowl: "Dividete {il lettuce+noodles+carrot+mint} nelle ciotole. Aggiungete la carne calda[ e {il peanut}] e irrorate con il condimento."
  tips: "Saltate poca carne alla volta, così si rosola senza lessarsi."
