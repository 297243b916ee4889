home: [PE]
family: pasta
serves: 4
prep: 8
aka: [tallarines verdes]
items:
  pasta: spaghetti 400 g, core
  spinach: 250 g, core, washed
  basil: 1 bunch, core, leaves
  onion: red-onion 0.5, chopped
  garlic: 2 clove, minor
  cheese: fresh-cheese or feta 150 g
  milk: evaporated-milk or milk 200 ml
  nuts: pecan or walnut 30 g, optional
  oil: 3 tbsp
  salt: to-taste
steps: { boil-pasta: "15, of pasta", wilt: "5 + 1, during", blend: 2, toss: 1 }
en:
  title: Tallarines verdes
  aka: [Peruvian green spaghetti]
  wilt: "Meanwhile, soften {the onion+garlic} in {the oil} for {time}. Add {the spinach+basil} and wilt for {time2}."
  blend: "Transfer to a blender, add {the cheese+milk+nuts} and blend to a smooth sauce. Season with {salt}."
  toss: "Toss the sauce with {the pasta} over a low heat for {time}, without letting it boil."
  serve: "On its own, or topped with a thin pan-fried {beef-steak.sg}."
es:
  title: Tallarines verdes
  wilt: "Mientras tanto, sofríe {el onion+garlic} en {el oil} {time}. Agrega {el spinach+basil} y saltea {time2}."
  blend: "Licúa el sofrito con {el cheese+milk+nuts} hasta que no queden grumos y ajusta de {salt}."
  toss: "Mezcla la salsa con {el pasta} y calienta todo {time} a fuego bajo, sin que hierva."
  serve: "Solos o con {beef-steak.sg} a la sartén."
pt:
  title: Tallarines verdes
  aka: [macarrão verde peruano]
  wilt: "Enquanto isso, refogue {o onion+garlic} {no oil} por {time}. Junte {o spinach+basil} e deixe murchar por {time2}."
  blend: "Triture o refogado com {o cheese+milk+nuts} até obter um molho liso. Acerte {o salt}."
  toss: "Misture o molho com {o pasta} e aqueça em fogo baixo por {time}, sem deixar ferver."
  serve: "Sem acompanhamento ou com {beef-steak.sg} feito na frigideira."
pt-PT:
  serve: "Sem acompanhamento ou com um {beef-steak.sg} feito na frigideira."
fr:
  title: Tallarines verdes
  wilt: "Pendant ce temps, faites fondre {le onion+garlic} dans {le oil} {time}. Ajoutez {le spinach+basil} et faites tomber les feuilles {time2}."
  blend: "Mixez finement le tout avec {le cheese+milk+nuts} et rectifiez l'assaisonnement en {salt}."
  toss: "Mélangez cette sauce avec {le pasta} {time} à feu doux, sans faire bouillir."
  serve: "Nature, ou avec un {beef-steak.sg} poêlé."
de:
  title: Tallarines verdes
  wilt: "Inzwischen {den onion+garlic} {im oil} {time} dünsten. {Den spinach+basil} {time2} darin zusammenfallen lassen."
  blend: "Mit {dem cheese+milk+nuts} fein pürieren und mit {salt} abschmecken."
  toss: "{Den pasta} bei milder Hitze {time} in der Sauce schwenken, ohne dass diese kocht."
  serve: "Pur oder mit {beef-steak.sg} aus der Pfanne."
it:
  title: Tallarines verdes
  wilt: "Intanto fate appassire {il onion+garlic} {nel oil} per {time}. Unite {il spinach+basil} e saltate {time2}."
  blend: "Frullate le verdure con {il cheese+milk+nuts} e regolate di {salt}."
  toss: "Mantecate {il pasta} con la salsa per {time} a fuoco basso, senza far bollire."
  serve: "Da soli o con una {beef-steak.sg} cotta in padella."
