home: [MQ, GP, FR]
family: curry
classic: true
serves: 4
prep: 15
aka: [colombo de poulet, colombo, poulet colombo]
items:
  chicken: chicken-pieces 1 kg, core
  curry: curry-powder 2 tbsp, core
  lime: 1, juiced
  garlic: 3 clove, minor, crushed
  onion: 1, chopped
  potato: 400 g, peeled-chunks
  zucchini: or eggplant 1, chunks
  thyme: 2 sprig, optional
  chilli: habanero 1, optional, whole
  water: 400 ml
  oil: 2 tbsp
  salt: 1 tsp
steps: { marinate: 60, brown: 10, simmer: 20, finish: 20 }
en:
  title: "Chicken colombo"
  marinate: "Rub {the chicken} with {the garlic+salt}, half of {the curry} and half the juice of {the lime}. Chill for {time}."
  brown: "Brown the meat in {the oil} over a medium heat for {time}, adding {the onion} and the remaining spice towards the end."
  simmer: "Add {the water+potato+thyme}, cover and simmer for {time}."
  finish: "Add {the zucchini+chilli} and cook for {time}, until the meat is cooked through to the bone. Stir in the remaining juice[ and lift out {the chilli}, taking care not to burst {chilli=it/them}]."
  tips: "Use colombo powder, the mild Antillean blend, if you can find it."
  serve: "With {rice}."
es:
  title: "Colombo de pollo"
  marinate: "Frota {el chicken} con {el garlic+salt}, la mitad {del curry} y la mitad del zumo {del lime}. Refrigera {time}."
  brown: "Dora la carne en {el oil} {time} a fuego medio y añade al final {el onion} y el resto de las especias."
  simmer: "Agrega {el water+potato+thyme}, tapa y guisa {time} a fuego suave."
  finish: "Añade {el zucchini+chilli} y cocina {time}, hasta que la carne esté bien hecha junto al hueso. Incorpora el zumo restante[ y retira {el chilli} sin que se rompa]."
  tips: "Si la encuentras, usa la mezcla de especias antillana llamada colombo."
  serve: "Con {rice}."
pt:
  title: "Colombo de frango"
  marinate: "Tempere {o chicken} com {o garlic+salt} e esfregue com metade {do curry} e metade do suco {do lime}. Leve à geladeira por {time}."
  brown: "Doure a carne {no oil} por {time} em fogo médio, juntando no fim {o onion} e o resto {do curry}."
  simmer: "Acrescente {o water+potato+thyme}, tampe e cozinhe em fogo baixo por {time}."
  finish: "Junte {o zucchini+chilli} e cozinhe por {time}, até a carne estar cozida junto ao osso. Misture o suco restante[ e retire {o chilli} com cuidado]."
  tips: "Se encontrar colombo, a mistura de especiarias das Antilhas, use-o no lugar {do curry}."
  serve: "Com {rice}."
pt-PT:
  marinate: "Tempere {o chicken} com {o garlic+salt} e {chicken=esfregue-o} com metade {do curry} e metade do sumo {do lime}. Leve ao frigorífico durante {time}."
  tips: "Se encontrar colombo, a mistura de especiarias das Antilhas, use-o em vez {do curry}."
fr:
  title: "Colombo de poulet"
  marinate: "Frottez {le chicken} avec {le garlic+salt}, ainsi que la moitié {du curry} et la moitié du jus {du lime}. Laissez mariner {time} au frais."
  brown: "Faites dorer la viande {time} dans {le oil} à feu moyen, puis ajoutez {le onion} et le reste {du curry}."
  simmer: "Ajoutez {le water+potato+thyme}, couvrez et laissez mijoter {time}."
  finish: "Ajoutez {le zucchini+chilli}, puis laissez mijoter {time}, jusqu'à ce que la viande soit cuite à cœur. Versez le reste du jus {de lime.sg}[ et retirez {le chilli} sans {chilli=le} percer]."
  tips: "Prenez de la vraie poudre à colombo si vous en trouvez."
  serve: "Avec {du rice}."
de:
  title: "Colombo mit {chicken}"
  marinate: "{Den chicken} mit {garlic+salt} sowie je der Hälfte von {curry} und {lime~saft} einreiben. {time} kühl stellen."
  brown: "Das Fleisch {im oil} bei mittlerer Hitze {time} anbraten, zuletzt {den onion} und den Rest {vom curry} zugeben."
  simmer: "{Den water+potato+thyme} zugeben und zugedeckt {time} schmoren."
  finish: "{Den zucchini+chilli} zugeben und {time} schmoren, bis das Fleisch bis zum Knochen durchgegart ist. Den übrigen {lime~saft} einrühren[ und {den chilli} vorsichtig herausnehmen]."
  tips: "Am besten passt Colombo-Pulver, eine milde Gewürzmischung von den Antillen."
  serve: "Mit {rice}."
it:
  title: "Colombo di pollo"
  marinate: "Strofinate {il chicken} con {il garlic}, {il salt}, metà {del curry} e metà del succo {del lime}. Lasciate marinare in frigo per {time}."
  brown: "Rosolate la carne {nel oil} per {time} a fuoco medio, unendo alla fine {il onion} e il resto {del curry}."
  simmer: "Aggiungete {il water+potato+thyme}, coprite e stufate per {time}."
  finish: "Unite {il zucchini+chilli} e cuocete per {time}, finché la carne è cotta fino all'osso. Versate il succo rimasto[ e togliete {il chilli} senza {chilli=romperlo}]."
  tips: "Se la trovate, usate la miscela di spezie antillana detta colombo."
  serve: "Con {rice}."
