home: [IN, GB]
family: curry
classic: true
serves: 4
prep: 5
aka: [paneer butter masala, paneer makhani, butter paneer]
items:
  main: paneer 400 g, core, cubed
  tomato: canned-tomato 400 g, core
  onion: 1, chopped
  cashew: 40 g
  garlic: 3 clove, minor, chopped
  ginger: 15 g, optional, chopped
  masala: garam-masala 2 tsp, minor
  paprika: 2 tsp, minor
  butter: 50 g, minor
  cream: 80 ml, optional
  water: 200 ml
  salt: 1 tsp
steps: { fry: 5, simmer: 12 + 3, finish: 5 }
en:
  title: Paneer butter masala
  aka: [paneer curry]
  fry: "Soften {the onion+garlic+ginger} in {the butter} for {time}."
  simmer: "Add {the paprika+tomato+cashew+water+salt} and simmer for {time}. Blend until silky and return to the pan."
  finish: "Add {the main+masala+cream} and heat gently for {time}."
  serve: "With {naan.sg}."
es:
  title: Paneer butter masala
  fry: "Sofríe {el onion+garlic+ginger} en {el butter} {time}."
  simmer: "Añade {el paprika+tomato+cashew+water+salt} y cuece {time}. Tritura la salsa hasta que quede muy fina y devuélvela a la sartén."
  finish: "Agrega {el main+masala+cream} y calienta {time} a fuego suave."
  serve: "Con {naan.sg}."
pt:
  title: Paneer butter masala
  fry: "Refogue {o onion+garlic+ginger} {no butter} por {time}."
  simmer: "Junte {o paprika+tomato+cashew+water+salt} e cozinhe por {time}. Triture até ficar bem liso e devolva à panela."
  finish: "Acrescente {o main+masala+cream} e aqueça em fogo baixo por {time}."
  serve: "Com {naan.sg}."
pt-PT:
  simmer: "Junte {o paprika+tomato+cashew+water+salt} e cozinhe durante {time}. Triture até obter um molho bem liso e volte a deitá-lo no tacho."
fr:
  title: Paneer butter masala
  fry: "Faites fondre {le onion+garlic+ginger} {time} dans {le butter}."
  simmer: "Ajoutez {le paprika+tomato+cashew+water+salt}, puis laissez mijoter {time}. Mixez finement la sauce et reversez-la dans la sauteuse."
  finish: "Ajoutez {le main+masala+cream} et chauffez {time} à feu doux."
  serve: "Avec {du naan.sg}."
de:
  title: Paneer Butter Masala
  fry: "{Den onion+garlic+ginger} {time} {im butter} andünsten."
  simmer: "{Den paprika+tomato+cashew+water+salt} zugeben und {time} köcheln lassen. Fein pürieren und zurück in den Topf geben."
  finish: "{Den main+masala+cream} zugeben und {time} sanft erhitzen."
  serve: "Mit {naan.sg}."
it:
  title: Paneer butter masala
  fry: "Fate appassire {il onion+garlic+ginger} {nel butter} per {time}."
  simmer: "Unite {il paprika+tomato+cashew+water+salt} e fate sobbollire {time}. Frullate finemente e rimettete nel tegame."
  finish: "Aggiungete {il main+masala+cream} e scaldate {time} a fuoco dolce."
  serve: "Con {naan.sg}."
variants:
  vegan:
    items: { main: "tofu 450 g, core, cubed" }
    en: { title: Tofu makhani }
    es: { title: Tofu makhani }
    pt: { title: Tofu makhani }
    fr: { title: Tofu makhani }
    de: { title: Tofu Makhani }
    it: { title: Tofu makhani }
