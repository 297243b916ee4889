home: [PT]
family: seafood
serves: 4
prep: 20
aka: [cataplana, cataplana de marisco]
items:
  onion: 2, sliced
  pepper: red-pepper 1, strips
  garlic: 4 clove, minor, sliced
  oil: olive-oil 4 tbsp
  tomato: 4, chopped
  wine: white-wine 150 ml
  salt: 0.5 tsp
  fish: monkfish or white-fish 400 g, chunks
  shrimp: 400 g, core
  clam: or mussel 600 g, core, scrubbed
  cilantro: 1 handful, optional, chopped
steps: { base: 8 + 8, steam: 10 }
en:
  title: "Algarve seafood cataplana"
  base: "Soften {the onion+pepper+garlic} in {the oil} in a cataplana or lidded pot for {time}. Add {the tomato+wine+salt} and simmer for {time2}."
  steam: "Lay {the fish+shrimp+clam} on top, close the lid and cook over a medium heat for {time}, until the fish is opaque. Discard any shells that stay shut.[ Scatter with {the cilantro}.]"
  tips: "Open the pot at the table, tilting the lid away from you to avoid the steam."
es:
  title: "Cataplana de marisco"
  base: "Sofríe {el onion+pepper+garlic} en {el oil} {time}, en una cataplana u olla con tapa. Añade {el tomato+wine+salt} y cuece {time2}."
  steam: "Coloca encima {el fish+shrimp+clam}, tapa y cuece {time} a fuego medio. Desecha {el clam} que no se {clam=haya/hayan} abierto.[ Termina con {el cilantro}.]"
  tips: "Abre la cataplana en la mesa, con cuidado de no quemarte con el vapor."
pt:
  title: "Cataplana de marisco"
  aka: [cataplana algarvia]
  base: "Refogue {o onion+pepper+garlic} {no oil} por {time}, na cataplana ou em uma panela com tampa. Junte {o tomato+wine+salt} e cozinhe por {time2}."
  steam: "Disponha por cima {o fish+shrimp+clam}, tampe e cozinhe em fogo médio por {time}. Descarte as conchas que não abrirem.[ Finalize com {o cilantro}.]"
  tips: "Abra a cataplana só à mesa, tomando cuidado com o vapor."
fr:
  title: "Cataplana de fruits de mer"
  base: "Dans une cataplana ou une cocotte, faites fondre {le onion+pepper+garlic} {time} dans {le oil}. Ajoutez {le tomato+wine+salt}, puis laissez cuire {time2}."
  steam: "Disposez {le fish+shrimp+clam} sur les légumes, couvrez et faites cuire {time} à feu moyen. Jetez les coquillages restés fermés.[ Parsemez {de cilantro}.]"
  tips: "Soulevez le couvercle à table, en prenant garde à la vapeur."
de:
  title: "Cataplana mit Meeresfrüchten"
  base: "{Den onion+pepper+garlic} in der Cataplana oder einem Topf {im oil} {time} dünsten. {Den tomato+wine+salt} zugeben und {time2} köcheln."
  steam: "{Den fish+shrimp+clam} darauflegen und zugedeckt bei mittlerer Hitze {time} garen. Muscheln, die sich nicht geöffnet haben, wegwerfen.[ Mit {cilantro} bestreuen.]"
  tips: "Den Deckel erst am Tisch öffnen und dabei auf den heißen Dampf achten."
it:
  title: "Cataplana di frutti di mare"
  base: "Fate appassire {il onion+pepper+garlic} {nel oil} per {time}, nella cataplana o in un tegame. Unite {il tomato+wine+salt} e cuocete {time2}."
  steam: "Adagiate sulle verdure {il fish+shrimp+clam}, chiudete con il coperchio e cuocete per {time} a fuoco medio. Scartate i molluschi rimasti chiusi.[ Completate con {il cilantro}.]"
  tips: "Aprite la cataplana direttamente in tavola, facendo attenzione al vapore."
