home: [IN, PK, GB, BD, AU, IE]
family: curry
classic: true
serves: 4
prep: 10
aka: [murgh curry, chicken masala, tariwala murgh]
items:
  main: boneless-chicken 600 g, core, bite-size
  onion: 2, core, chopped-fine
  tomato: canned-tomato or passata 300 g
  garlic: 4 clove, minor, grated
  ginger: 20 g, optional, grated
  hot: green-chilli or chilli 1, optional, chopped-fine
  curry: curry-powder or garam-masala 2 tbsp
  cilantro: 1 handful, optional, chopped
  oil: 3 tbsp
  water: 250 ml
  salt: 1 tsp
steps: { fry: 10, masala: 1 + 6, simmer: 18 }
en:
  title: Chicken curry
  aka: [Indian chicken curry]
  fry: "Heat {the oil} in a deep pan and fry {the onion} over a medium heat for {time}, until deep golden."
  masala: "Stir in {the garlic+ginger+hot+curry} and cook for {time}. Add {the tomato+salt} and cook for {time2}, until the sauce is thick and the fat separates."
  simmer: "Turn {the main} in the sauce, add {the water}, cover and simmer for {time}, until cooked through.[ Scatter with {the cilantro}.]"
  tips: "Do not rush the first step: it gives the sauce its colour and sweetness."
  serve: "With {basmati-rice} or {chapati}."
es:
  title: Pollo al curry
  aka: [curry de pollo]
  fry: "Calienta {el oil} en una cazuela y sofríe {el onion} {time} a fuego medio, hasta que {onion=esté} bien {onion=dorado}."
  masala: "Añade {el garlic+ginger+hot+curry} y remueve {time}. Agrega {el tomato+salt} y cocina {time2}, hasta que la salsa espese y se separe la grasa."
  simmer: "Mezcla {el main} con la salsa, vierte {el water}, tapa y cuece {time} a fuego suave, hasta que todo esté bien cocido.[ Termina con {el cilantro}.]"
  tips: "No tengas prisa con el sofrito: es lo que le da color y dulzor a la salsa."
  serve: "Con {basmati-rice} o {chapati}."
pt:
  title: Frango ao curry
  aka: [curry de frango, caril de frango]
  fry: "Aqueça {o oil} em uma panela e refogue {o onion} em fogo médio por {time}, até dourar bem."
  masala: "Junte {o garlic+ginger+hot+curry} e mexa por {time}. Acrescente {o tomato+salt} e cozinhe por {time2}, até engrossar e a gordura se separar."
  simmer: "Acrescente {o main} e misture bem com o molho. Junte {o water}, tampe e deixe em fogo baixo por {time}, até cozinhar por completo.[ Finalize com {o cilantro}.]"
  tips: "Não apresse o refogado: é ele que dá cor e doçura ao molho."
  serve: "Com {basmati-rice} ou {chapati}."
pt-PT: { title: Caril de frango, fry: "Aqueça {o oil} num tacho e refogue {o onion} em lume médio durante {time}, até dourar bem." }
fr:
  title: Poulet au curry
  aka: [curry de poulet, cari de poulet, poulet curry]
  fry: "Chauffez {le oil} dans une sauteuse et faites bien dorer {le onion} {time} à feu moyen."
  masala: "Ajoutez {le garlic+ginger+hot+curry} et remuez {time}. Ajoutez {le tomato+salt} et laissez réduire {time2}, jusqu'à ce que le gras se sépare."
  simmer: "Enrobez {le main} de sauce, versez {le water}, couvrez et laissez mijoter {time}, jusqu'à ce que tout soit cuit à cœur.[ Parsemez {de cilantro}.]"
  tips: "Prenez le temps de bien dorer {le onion} : cette étape donne à la sauce sa couleur et sa douceur."
  serve: "Avec {du basmati-rice} ou {du chapati}."
de:
  title: Hähnchencurry
  aka: [Hühnercurry, Chicken Curry, Curryhuhn]
  fry: "{Den oil} in einem Topf erhitzen und {den onion} bei mittlerer Hitze in {time} goldbraun braten."
  masala: "{Den garlic+ginger+hot+curry} {time} mitbraten. {Den tomato+salt} zugeben und {time2} einkochen, bis sich das Fett absetzt."
  simmer: "{Den main} in der Sauce wenden, {den water} angießen und zugedeckt {time} köcheln lassen, bis alles durchgegart ist.[ Mit {dem cilantro} bestreuen.]"
  tips: "{Den onion} geduldig goldbraun braten, das gibt der Sauce Farbe und Süße."
  serve: "Mit {basmati-rice} oder {chapati}."
it:
  title: Pollo al curry
  aka: [curry di pollo]
  fry: "Scaldate {il oil} in un tegame e fate dorare bene {il onion} per {time} a fuoco medio."
  masala: "Unite {il garlic+ginger+hot+curry} e mescolate {time}. Aggiungete {il tomato+salt} e cuocete {time2}, finché il grasso affiora."
  simmer: "Rigirate {il main} nella salsa, versate {il water}, coprite e fate sobbollire {time}, finché tutto è ben cotto.[ Completate con {il cilantro}.]"
  tips: "Fate cuocere il soffritto senza fretta: è quello che dà colore e dolcezza alla salsa."
  serve: "Con {basmati-rice} o {chapati}."
variants:
  vegan:
    items: { main: "tofu 500 g, core, cubed" }
    steps: { fry: 10, masala: 1 + 6, simmer: 10 }
    en: { title: Indian tofu curry }
    es: { title: Curry indio de tofu }
    pt: { title: Curry indiano de tofu }
    pt-PT: { title: Caril indiano de tofu }
    fr: { title: Curry indien au tofu }
    de: { title: Indisches Tofu-Curry }
    it: { title: Curry indiano di tofu }
  vegetable:
    prep: 5
    aka: [mix veg curry]
    items: { main: "mixed-vegetables 650 g, core" }
    steps: { fry: 10, masala: 1 + 6, simmer: 8 }
    en: { title: Indian vegetable curry }
    es: { title: Curry indio de verduras }
    pt: { title: Curry indiano de legumes }
    pt-PT: { title: Caril indiano de legumes }
    fr: { title: Curry indien de légumes }
    de: { title: Indisches Gemüsecurry }
    it: { title: Curry indiano di verdure }
