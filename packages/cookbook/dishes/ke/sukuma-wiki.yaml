home: [KE, TZ, UG]
family: vegetables
serves: 4
prep: 10
aka: [sukuma wiki, sukuma]
items:
  greens: collard-greens or kale 500 g, core, shredded
  onion: 1, chopped
  tomato: 2, chopped
  garlic: 2 clove, optional, crushed
  oil: 2 tbsp
  salt: 0.75 tsp
steps: { base: 5 + 4, wilt: 6 }
en:
  title: Sukuma wiki
  aka: [Kenyan greens]
  base: "Fry {the onion} in {the oil} over a medium heat until golden. Add {the garlic+tomato+salt} and cook for {time2}, until pulpy."
  wilt: "Add {the greens} a handful at a time and toss, uncovered, for {time}, until tender but still bright green."
  tips: "Roll the leaves into a tight bundle to shred them finely."
  serve: "With ugali."
es:
  title: Sukuma wiki
  base: "Dora {el onion} en {el oil} a fuego medio. Añade {el garlic+tomato+salt} y cocina {time2}, hasta formar una salsa."
  wilt: "Agrega {el greens} a puñados y saltea {time} sin tapa, hasta que las hojas estén tiernas y aún muy verdes."
  tips: "Enrolla las hojas bien apretadas para cortarlas finas."
  serve: "Con ugali."
pt:
  title: Sukuma wiki
  base: "Doure {o onion} {no oil} em fogo médio. Junte {o garlic+tomato+salt} e cozinhe por {time2}, até obter um molho."
  wilt: "Acrescente {o greens} aos punhados e refogue sem tampa por {time}, até {greens=ficar macio}, sem perder a cor."
  tips: "Enrole bem as folhas para cortá-las fininhas."
  serve: "Com ugali."
pt-PT:
  tips: "Enrole bem as folhas para as cortar bem fininhas."
fr:
  title: Sukuma wiki
  base: "Faites dorer {le onion} dans {le oil} à feu moyen. Ajoutez {le garlic+tomato+salt} et laissez compoter {time2}."
  wilt: "Ajoutez {le greens} par poignées et faites sauter {time} à découvert : les feuilles doivent être tendres et encore bien vertes."
  tips: "Roulez les feuilles bien serré pour les émincer finement."
  serve: "Avec de l'ugali."
de:
  title: Sukuma Wiki
  base: "{Den onion} {im oil} bei mittlerer Hitze goldgelb braten. {Den garlic+tomato+salt} zugeben und {time2} schmoren, bis {der tomato} {tomato=zerfällt/zerfallen}."
  wilt: "{Den greens} nach und nach zugeben und offen unter Wenden {time} garen, bis die Blätter zart, aber noch grün sind."
  tips: "Fest aufgerollt lassen sich die Blätter fein schneiden."
  serve: "Mit Ugali."
it:
  title: Sukuma wiki
  base: "Dorate {il onion} {nel oil} a fuoco medio. Unite {il garlic+tomato+salt} e cuocete per {time2}, fino a ottenere un sugo."
  wilt: "Aggiungete {il greens} a manciate e saltate per {time} senza coperchio, finché le foglie sono tenere e ancora verdi."
  tips: "Arrotolate strette le foglie per tagliarle a striscioline sottili."
  serve: "Con l'ugali."
