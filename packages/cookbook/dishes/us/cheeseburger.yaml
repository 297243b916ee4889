home: [US, CA, GB, AU, BR, MX, FR, DE, ES, AR, IT]
family: burger
classic: true
serves: 4
prep: 10
aka: [cheeseburger, burger, hamburger]
items:
  beef: ground-beef 600 g, core
  bun: burger-bun or bread-roll 4, core, halved
  cheese: cheddar or processed-cheese or cheese 4 slice
  lettuce: 4 leaf, optional
  tomato: 1, optional, sliced, keep
  gherkin: 2, optional, sliced
  ketchup: or mayonnaise 4 tbsp, minor
  oil: 1 tbsp
  salt: 0.75 tsp
  pepper: to-taste
steps: { shape: 4, toast: 2, fry: 4 + 4, build: 2 }
en:
  title: Classic cheeseburger
  aka: [beef burger, homemade burgers]
  shape: "Without kneading, shape {the beef} into one patty per person, {15 mm} thick, and press a dimple into the centre of each. Season the outside with {the salt+pepper}."
  toast: "Toast the cut sides of {the bun} in a heavy frying pan and set aside."
  fry: "Heat {the oil} over a high heat and sear the meat for {time}. Flip, top with {the cheese}, cover and cook over a medium heat for {time2}, until cooked through with no pink inside.[{?single}// If the pan will not hold everything in one layer, work in batches.]"
  build: "Spread {the bun} with {the ketchup} and fill with the meat[, adding {the lettuce+tomato+gherkin}]."
  tips: "Choose meat that is about one-fifth fat, and never press the patties as they cook."
es:
  title: Hamburguesa clásica con queso
  aka: [hamburguesa, hamburguesa con queso, hamburguesas caseras]
  shape: "Divide {el beef} en una porción por persona y, sin amasar, forma hamburguesas de {15 mm} de grosor. Húndelas un poco en el centro y sazónalas por fuera con {el salt+pepper}."
  toast: "Tuesta {el bun} por el lado del corte en una sartén de fondo grueso y {bun=resérvalo}."
  fry: "Calienta {el oil} a fuego fuerte y dora la carne {time}. Dale la vuelta, cúbrela con {el cheese}, tapa y cocina {time2} a fuego medio, hasta que la carne ya no esté rosada por dentro.[{?single}// Si no cabe todo en la sartén en una sola capa, trabaja por tandas.]"
  build: "Unta {el bun} con {el ketchup} y {bun=rellénalo} con la carne.[ Añade {el lettuce+tomato+gherkin}.]"
  tips: "Elige carne con algo de grasa y no la aplastes mientras se hace."
pt:
  title: Cheeseburger clássico
  aka: [hambúrguer caseiro, x-burguer, x-salada]
  shape: "Sem amassar {o beef}, molde um hambúrguer por pessoa, com {15 mm} de espessura, e faça uma leve cavidade no centro. Tempere por fora com {o salt+pepper}."
  toast: "Em uma frigideira de fundo grosso, toste {o bun} com o lado cortado para baixo. Reserve."
  fry: "Aqueça {o oil} em fogo alto e sele a carne por {time}. Vire, cubra com {o cheese}, tampe e deixe por {time2} em fogo médio, até a carne perder o tom rosado por dentro.[{?single}// Se não couber tudo na frigideira em uma só camada, faça em etapas.]"
  build: "Passe {o ketchup} {no bun} e recheie com a carne.[ Complete com {o lettuce+tomato+gherkin}.]"
  tips: "Escolha carne com alguma gordura e não a aperte na frigideira."
pt-PT:
  shape: "Sem amassar {o beef}, molde um hambúrguer por pessoa, com {15 mm} de espessura, e faça uma ligeira cavidade no centro. Tempere os hambúrgueres por fora com {o salt+pepper}."
  fry: "Aqueça {o oil} em lume forte e sele a carne durante {time}. Vire-a, cubra-a com {o cheese}, tape e deixe cozinhar durante {time2} em lume médio, até a carne perder o tom rosado por dentro.[{?single}// Se não couber tudo na frigideira numa só camada, faça-o em várias vezes.]"
  build: "Barre {o bun} com {o ketchup} e {bun=recheie-o} com a carne.[ Junte {o lettuce+tomato+gherkin}.]"
fr:
  title: Cheeseburger maison
  aka: [burger maison, hamburger maison]
  shape: "Façonnez {le beef}, sans {beef|le|la|les|les} pétrir, en steaks de {15 mm} d'épaisseur, à raison d'un par personne, et creusez-les un peu au centre. Assaisonnez-les avec {le salt+pepper}."
  toast: "Faites griller {le bun} côté mie dans une poêle à fond épais, puis {bun=réservez-le}."
  fry: "Faites chauffer {le oil} à feu vif et saisissez les steaks {time}. Retournez-les, posez {le cheese} dessus, couvrez et laissez cuire {time2} à feu moyen, jusqu'à ce qu'ils soient cuits à cœur.[{?single}// Si tout ne tient pas dans la poêle en une seule couche, procédez en plusieurs fois.]"
  build: "Tartinez {le bun} {de ketchup} et {bun=garnissez-le} avec les steaks[, puis ajoutez {le lettuce+tomato+gherkin}]."
  tips: "Prenez une viande assez grasse et ne l'écrasez pas pendant la cuisson."
de:
  title: Klassischer Cheeseburger
  aka: [selbstgemachte Burger]
  shape: "Aus {dem beef} ohne Kneten pro Person ein {15 mm} dickes Patty formen und die Mitte eindrücken. Außen mit {dem salt+pepper} würzen."
  toast: "{Den bun} auf den Schnittflächen in einer schweren Pfanne rösten und herausnehmen."
  fry: "{Den oil} stark erhitzen und die Pattys {time} anbraten. Wenden, mit {dem cheese} belegen und zugedeckt bei mittlerer Hitze {time2} braten, bis sie durchgegart sind.[{?single}// Passt nicht alles nebeneinander in die Pfanne, portionsweise braten.]"
  build: "{Den bun} mit {dem ketchup} bestreichen und mit dem Fleisch[ sowie {dem lettuce+tomato+gherkin}] belegen."
  tips: "Nicht zu mageres Fleisch nehmen und beim Braten nie flach drücken."
it:
  title: Cheeseburger classico
  aka: [hamburger fatto in casa]
  shape: "Senza impastare, formate con {il beef} un hamburger a testa, spesso {15 mm}, e incavate il centro. Condite l'esterno con {il salt+pepper}."
  toast: "Tostate {il bun} dal lato del taglio in una padella pesante e {bun=tenetelo} da parte."
  fry: "Scaldate {il oil} a fuoco vivo e rosolate gli hamburger per {time}. Girateli, adagiatevi {il cheese}, coprite e cuocete per {time2} a fuoco medio, finché la carne non è più rosa all'interno.[{?single}// Se la padella non contiene tutto in un solo strato, procedete in più riprese.]"
  build: "Spalmate {il ketchup} {sul bun} e farcite con la carne[, aggiungendo {il lettuce+tomato+gherkin}]."
  tips: "Scegliete carne un po' grassa e non schiacciatela in cottura."
