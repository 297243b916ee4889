home: [IN]
family: curry
classic: true
serves: 4
prep: 15
aka: [pav bhaji, pao bhaji]
items:
  potato: 450 g, core, peeled-diced
  cauliflower: 200 g, optional, florets
  pea: 120 g
  onion: 2, chopped-fine
  capsicum: green-pepper 1, optional, chopped-fine
  tomato: 4, core, chopped
  paste: ginger-garlic-paste 1 tbsp, minor
  masala: garam-masala 1 tbsp, minor
  paprika: 2 tsp, optional
  butter: 80 g
  roll: bread-roll 8, core, halved
  water: 500 ml
  salt: 1.5 tsp
steps: { boil: 15, fry: "6 + 8, during", mash: 10, toast: 3 }
en:
  title: Pav bhaji
  boil: "Simmer {the potato+cauliflower+pea} in {the water}, covered, for {time}, until very soft."
  fry: "Meanwhile, soften {the onion+capsicum} in two thirds of {the butter} for {time}. Add {the paste+tomato+masala+paprika+salt} and cook for {time2}."
  mash: "Add the vegetables with their liquid and simmer for {time}, mashing until thick and almost smooth."
  toast: "Toast {the roll} in a pan in the rest of {the butter}, and serve alongside."
  tips: "Use pav bhaji masala if you can find it, and finish with a squeeze of {lime.sg}."
es:
  title: Pav bhaji
  boil: "Cuece {el potato+cauliflower+pea} en {el water} {time} con tapa, hasta que todo esté muy tierno."
  fry: "Mientras, sofríe {el onion+capsicum} {time} en dos tercios {del butter}. Añade {el paste+tomato+masala+paprika+salt} y cocina {time2}."
  mash: "Agrega las verduras cocidas con su líquido y cuece {time}, aplastándolas hasta obtener un puré espeso."
  toast: "Dora {el roll} en una sartén con el resto {del butter} y {roll=sírvelo} al lado."
  tips: "Usa masala para pav bhaji si lo encuentras, y termina con unas gotas de {lime.sg}."
pt:
  title: Pav bhaji
  boil: "Cozinhe {o potato+cauliflower+pea} {no water} por {time}, com a panela tampada, até os legumes ficarem bem macios."
  fry: "Enquanto isso, refogue {o onion+capsicum} em dois terços {do butter} por {time}. Junte {o paste+tomato+masala+paprika+salt} e cozinhe por {time2}."
  mash: "Acrescente os legumes com a água do cozimento e cozinhe por {time}, amassando-os até obter um purê espesso e quase liso."
  toast: "Doure {o roll} na frigideira com o restante {do butter} e sirva ao lado."
  tips: "Se encontrar, use a mistura de especiarias própria para pav bhaji. Finalize o prato com algumas gotas de {lime.sg}."
pt-PT:
  boil: "Coza {o potato+cauliflower+pea} {no water} durante {time}, com a panela tapada, até os legumes ficarem bem macios."
  mash: "Acrescente os legumes com a água da cozedura e cozinhe durante {time}, esmagando-os até obter um puré espesso e quase liso."
  toast: "Aloure {o roll} na frigideira com o resto {do butter} e {roll=sirva-o} à parte."
  tips: "Se encontrar a mistura de especiarias própria para pav bhaji, use-a. No fim, regue o prato com umas gotas de {lime.sg}."
fr:
  title: Pav bhaji
  boil: "Faites cuire {le potato+cauliflower+pea} {time} à couvert dans {le water}, jusqu'à ce que tout soit très tendre."
  fry: "Pendant ce temps, faites fondre {le onion+capsicum} {time} dans les deux tiers {du butter}. Ajoutez {le paste+tomato+masala+paprika+salt}, puis laissez cuire {time2}."
  mash: "Ajoutez les légumes avec leur eau de cuisson, puis laissez mijoter {time} en les écrasant, jusqu'à obtenir une purée épaisse."
  toast: "Faites dorer {le roll} à la poêle dans le reste {du butter} et {roll=servez-le} en accompagnement."
  tips: "Prenez du masala à pav bhaji si vous en trouvez, et terminez par un filet de {lime.sg}."
de:
  title: Pav Bhaji
  boil: "{Den potato+cauliflower+pea} {im water} zugedeckt {time} sehr weich kochen."
  fry: "Inzwischen {den onion+capsicum} in zwei Dritteln {vom butter} {time} dünsten. {Den paste+tomato+masala+paprika+salt} zugeben und {time2} schmoren."
  mash: "Das gekochte Gemüse samt Kochwasser zugeben, {time} köcheln lassen und dabei zu einem dicken Mus stampfen."
  toast: "{Den roll} in einer Pfanne im Rest {vom butter} rösten und dazu reichen."
  tips: "Am besten die Gewürzmischung Pav-Bhaji-Masala verwenden und das Gericht mit einem Spritzer {lime~saft} abrunden."
it:
  title: Pav bhaji
  boil: "Lessate {il potato+cauliflower+pea} {nel water} per {time} con il coperchio, finché tutto è morbidissimo."
  fry: "Intanto fate appassire {il onion+capsicum} per {time} in due terzi {del butter}. Unite {il paste+tomato+masala+paprika+salt} e cuocete {time2}."
  mash: "Aggiungete le verdure con il loro liquido e cuocete {time}, schiacciando fino a ottenere una purea densa."
  toast: "Tostate {il roll} in padella con il resto {del butter} e {roll=servitelo} a parte."
  tips: "Usate il masala per pav bhaji, se lo trovate, e completate con qualche goccia di {lime.sg}."
