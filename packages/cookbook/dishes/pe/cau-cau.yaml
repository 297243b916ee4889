home: [PE]
family: stew
serves: 4
prep: 15
aka: [cau cau, cau cau de mondongo]
items:
  tripe: 600 g, core, cleaned
  potato: 600 g, core, peeled-diced
  onion: red-onion 1, chopped-fine
  garlic: 3 clove, minor, crushed
  amarillo: aji-amarillo-paste 3 tbsp
  turmeric: 1 tsp, minor
  pea: 100 g, optional
  mint: 4 sprig, minor
  water: 500 ml
  oil: 3 tbsp
  salt: 1.5 tsp
steps: { boil: 90, fry: 8, simmer: 20 }
en:
  title: "Cau cau"
  boil: "Simmer {the tripe} in plenty of water with half of {the mint} for {time}, until tender. Drain and cut into {1 cm} squares."
  fry: "Fry {the onion+garlic+amarillo+turmeric} in {the oil} over a medium heat for {time}."
  simmer: "Add {the tripe+potato+pea+water+salt} and simmer for {time}, until everything is tender and the sauce is thick. Chop the remaining mint and stir it in."
  tips: "Cut everything to the same small size."
  serve: "With {rice}."
es:
  title: "Cau cau"
  boil: "Cocina {el tripe} {time} en abundante agua con la mitad {del mint}, hasta que {tripe=esté tierno}. {tripe=Escúrrelo} y {tripe=córtalo} en cuadritos de {1 cm}."
  fry: "Sofríe {el onion+garlic+amarillo+turmeric} en {el oil} durante {time} a fuego medio."
  simmer: "Añade {el tripe+potato+pea+water+salt} y cocina {time}, hasta que todo esté tierno y el guiso espese. Pica {el mint} que queda y {mint=incorpóralo}."
  tips: "Corta {el tripe+potato} en trozos del mismo tamaño."
  serve: "Con {rice}."
pt:
  title: "Cau cau"
  boil: "Cozinhe {o tripe} em bastante água com metade {do mint} por {time}, até {tripe=ficar/ficarem} {tripe=macio}. Escorra e corte em quadradinhos de {1 cm}."
  fry: "Refogue {o onion+garlic+amarillo+turmeric} {no oil} por {time} em fogo médio."
  simmer: "Junte {o tripe+potato+pea+water+salt} e cozinhe por {time}, até tudo ficar macio e o molho engrossar. Pique o resto {do mint} e misture."
  tips: "Corte {o tripe+potato} em pedaços do mesmo tamanho."
  serve: "Com {rice}."
pt-PT:
  boil: "Coza {o tripe} em bastante água com metade {do mint} durante {time}, até {tripe=ficar/ficarem} {tripe=tenro}. {tripe=Escorra-o} e {tripe=corte-o} em quadradinhos de {1 cm}."
fr:
  title: "Cau cau"
  boil: "Faites cuire {le tripe} {time} dans un grand volume d'eau frémissante, avec la moitié {du mint}. {tripe=Égouttez-le} et {tripe=coupez-le} en carrés de {1 cm}."
  fry: "Faites revenir {le onion+garlic+amarillo+turmeric} {time} dans {le oil} à feu moyen."
  simmer: "Ajoutez {le tripe+potato+pea+water+salt}, puis laissez mijoter {time}, jusqu'à ce que tout soit tendre et que la sauce soit liée. Ciselez le reste {du mint} et incorporez-le au plat."
  tips: "Coupez {le tripe+potato} en morceaux de même taille."
  serve: "Avec {du rice}."
de:
  title: "Cau cau"
  boil: "{Den tripe} in reichlich Wasser mit etwas {mint} {time} weich köcheln. Abgießen und in Quadrate von {1 cm} schneiden."
  fry: "{Den onion+garlic+amarillo+turmeric} {im oil} bei mittlerer Hitze {time} braten."
  simmer: "{Den tripe+potato+pea+water+salt} zugeben und {time} köcheln lassen, bis alles weich und die Sauce sämig ist. Den Rest {vom mint} hacken und einrühren."
  tips: "{Den tripe+potato} in gleich kleine Würfel schneiden."
  serve: "Mit {rice}."
it:
  title: "Cau cau"
  boil: "Lessate {il tripe} per {time} in abbondante acqua con metà {del mint}. {tripe=Scolatelo} e {tripe=tagliatelo} a quadretti di {1 cm}."
  fry: "Soffriggete {il onion+garlic+amarillo+turmeric} {nel oil} per {time} a fuoco medio."
  simmer: "Unite {il tripe+potato+pea+water+salt} e cuocete per {time}, finché tutto è tenero e il sugo è denso. Tritate il resto {del mint} e {mint=unitelo} allo stufato."
  tips: "Tagliate tutto a pezzi della stessa misura."
  serve: "Con {rice}."
