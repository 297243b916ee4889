home: [IN, LK]
family: dal
serves: 4
prep: 10
aka: [sambar, sambhar]
items:
  dal: toor-dal or red-lentil 180 g, core, rinsed
  water: 1 l
  turmeric: 0.5 tsp, minor
  onion: 1, wedges
  carrot: or pumpkin or eggplant 300 g, chunks
  tomato: 2, optional, chopped
  tamarind: tamarind-paste 1 tbsp, core
  spice: curry-powder 1.5 tbsp, minor
  mustard: mustard-seed 1 tsp, minor
  leaf: curry-leaf 10, optional
  hot: dried-chilli 2, optional
  oil: 2 tbsp
  salt: 1.25 tsp
steps: { boil: 10 + 30, veg: 15 + 5, temper: 2 }
en:
  title: Sambar
  boil: "Boil {the dal+turmeric} hard in {the water} for {time}, then simmer, half covered, for {time2}, until soft. Whisk until smooth."
  veg: "Add {the onion+carrot+tomato+spice+salt} and simmer for {time}, until tender. Add {the tamarind}, thin with hot water until pourable, and simmer for {time2}."
  temper: "Heat {the oil} in a small pan, fry {the mustard+hot+leaf} until they crackle, then tip everything into the pot."
  tips: "If you can find South Indian sambar powder, use it as the spice blend, in the same amount."
es:
  title: Sambar
  boil: "Hierve {el dal+turmeric} en {el water} {time} a fuego fuerte y cuece {time2} más con la olla medio tapada. Bate hasta que {el dal} se {dal=deshaga/deshagan}."
  veg: "Añade {el onion+carrot+tomato+spice+salt} y cuece {time}, hasta que todo esté tierno. Agrega {el tamarind}, aligera con agua caliente y cuece {time2}."
  temper: "Calienta {el oil} en una sartén pequeña, fríe {el mustard+hot+leaf} hasta que las semillas chisporroteen y vierte el sofrito en la olla."
  tips: "Si encuentras mezcla de especias para sambar, úsala en lugar {del spice}, en la misma cantidad."
pt:
  title: Sambar
  boil: "Ferva {o dal+turmeric} {no water} em fogo alto por {time} e cozinhe em fogo baixo por mais {time2}. Bata até obter um creme."
  veg: "Junte {o onion+carrot+tomato+spice+salt} e cozinhe por {time}, até os legumes ficarem macios. Acrescente {o tamarind}, dilua com água quente e ferva por {time2}."
  temper: "Aqueça {o oil} em uma frigideira, frite {o mustard+hot+leaf} até os temperos estalarem e despeje tudo na panela."
  tips: "Se encontrar a mistura de especiarias própria para sambar, use-a no lugar {do spice}, na mesma quantidade."
pt-PT:
  boil: "Ferva {o dal+turmeric} {no water} em lume forte durante {time} e deixe cozer em lume brando mais {time2}. Bata até obter um creme."
  veg: "Junte {o onion+carrot+tomato+spice+salt} e cozinhe durante {time}, até os legumes ficarem macios. Acrescente {o tamarind}, dilua com água quente e deixe ferver durante {time2}."
  tips: "Se encontrar a mistura de especiarias própria para sambar, use-a em vez {do spice}, na mesma quantidade."
fr:
  title: Sambar
  boil: "Faites cuire {le dal+turmeric} {time} à gros bouillons dans {le water}, puis laissez mijoter {time2} en couvrant à demi. Fouettez pour obtenir une purée lisse."
  veg: "Ajoutez {le onion+carrot+tomato+spice+salt} et faites cuire {time}. Ajoutez {le tamarind}, détendez à l'eau chaude et laissez frémir {time2}."
  temper: "Faites chauffer {le oil} dans une petite poêle, faites-y crépiter {le mustard+hot+leaf}, puis versez le tout dans la casserole."
  tips: "Si vous trouvez du mélange d'épices pour sambar, utilisez-le à la place {du spice}, dans les mêmes proportions."
de:
  title: Sambar
  boil: "{Den dal+turmeric} {time} {im water} sprudelnd kochen, dann halb zugedeckt {time2} köcheln lassen, bis {der dal} weich {dal=ist/sind}. Glatt rühren."
  veg: "{Den onion+carrot+tomato+spice+salt} zugeben und {time} weich garen. {Den tamarind} einrühren, das Sambar mit heißem Wasser verdünnen und {time2} köcheln lassen."
  temper: "{Den oil} in einer kleinen Pfanne erhitzen und {den mustard+hot+leaf} darin anbraten, bis es knistert. Das Würzöl in den Topf geben."
  tips: "Wer Sambar-Gewürzmischung bekommt, ersetzt {den spice} durch die gleiche Menge davon."
it:
  title: Sambar
  boil: "Fate bollire {il dal+turmeric} {nel water} a fuoco vivo per {time}, poi lasciate sobbollire per {time2}. Sbattete con una frusta fino a ridurre i legumi in crema."
  veg: "Unite {il onion+carrot+tomato+spice+salt} e cuocete {time}. Aggiungete {il tamarind}, allungate con acqua calda e fate sobbollire {time2}."
  temper: "Scaldate {il oil} in un padellino, fatevi scoppiettare {il mustard+hot+leaf} e versate il tutto nella pentola."
  tips: "Se trovate la miscela di spezie per sambar, usatela nella stessa dose."
