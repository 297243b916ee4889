home: [JM, TT]
family: stew
serves: 4
prep: 15
aka: [brown stew chicken]
items:
  chicken: chicken-pieces 1 kg, core, skinless
  onion: 1, sliced
  capsicum: bell-pepper 1, sliced
  garlic: 3 clove, minor, crushed
  thyme: 4 sprig, minor
  allspice: 0.5 tsp, minor
  hot: habanero 1, optional, seeded-chopped
  soy: soy-sauce 2 tbsp, minor
  sugar: brown-sugar 1 tbsp, minor
  ketchup: 2 tbsp, minor
  oil: 3 tbsp
  water: 400 ml
  salt: 0.5 tsp
steps: { marinate: 2h, brown: 12, stew: 3 + 35 }
en:
  title: Jamaican brown stew chicken
  marinate: "Toss {the chicken} with {the onion+capsicum+garlic+thyme+allspice+hot+soy+sugar+salt} and chill for {time}."
  brown: "Lift out the meat, scraping the vegetables back into the marinade. Fry the pieces in {the oil} in a heavy pot over a medium-high heat for {time}, until very dark brown all over."
  stew: "Add the marinade with its vegetables and fry for {time}, then add {the ketchup+water}. Simmer half covered for {time2}, until the meat is cooked through and the sauce is thick."
  tips: "Pat the pieces of meat dry and brown only a few at a time, as a dark crust is what gives the sauce its colour."
es:
  title: Pollo guisado jamaicano
  marinate: "Mezcla {el chicken} con {el onion+capsicum+garlic+thyme+allspice+hot+soy+sugar+salt} y refrigera {time}."
  brown: "Saca la carne y reserva el adobo. Fríe la carne en {el oil} {time} a fuego medio-alto, hasta que esté muy dorada."
  stew: "Incorpora el adobo con sus verduras, rehoga {time} y añade {el ketchup+water}. Cuece {time2} con la olla medio tapada, hasta que la carne esté bien hecha y la salsa haya espesado."
  tips: "Seca bien la carne y dórala por tandas: ese dorado es lo que le da color a la salsa."
pt:
  title: Frango ensopado jamaicano
  marinate: "Misture {o chicken} com {o onion+capsicum+garlic+thyme+allspice+hot+soy+sugar+salt} e leve à geladeira por {time}."
  brown: "Retire a carne da marinada e reserve o líquido e os legumes. Frite a carne {no oil} em fogo alto por {time}, até ficar bem corada."
  stew: "Junte a marinada reservada, refogue por {time} e acrescente {o ketchup+water}. Cozinhe por {time2} com a panela semitampada, até a carne ficar bem cozida e o molho engrossar."
  tips: "Seque bem a carne e doure poucos pedaços de cada vez: é a crosta dourada que dá cor ao molho."
pt-PT:
  title: "Frango guisado à jamaicana"
fr:
  title: Ragoût de poulet jamaïcain
  marinate: "Mélangez {le chicken} avec {le onion+capsicum+garlic+thyme+allspice+hot+soy+sugar+salt} et réfrigérez {time}."
  brown: "Égouttez les morceaux en réservant la marinade et ses légumes. Faites bien brunir la viande {time} dans {le oil} à feu assez vif."
  stew: "Ajoutez la marinade et ses légumes, faites revenir {time}, puis versez {le ketchup+water}. Laissez mijoter {time2} à demi couvert, jusqu'à ce que la viande soit cuite à cœur et la sauce épaisse."
  tips: "Épongez la viande et faites-la dorer par petites quantités : c'est en brunissant qu'elle donne sa couleur à la sauce."
de:
  title: Brown Stew Chicken aus Jamaika
  marinate: "{Den chicken} mit {dem onion+capsicum+garlic+thyme+allspice+hot+soy+sugar+salt} mischen und {time} kalt stellen."
  brown: "Die Marinade vom Fleisch abstreifen und aufbewahren. Das Fleisch {im oil} bei kräftiger Hitze {time} rundum dunkel anbraten."
  stew: "Die Marinade {time} mitbraten, dann {den ketchup+water} zugeben. Halb zugedeckt {time2} schmoren, bis das Fleisch durchgegart und die Sauce sämig ist."
  tips: "Das Fleisch trocken tupfen und portionsweise anbraten, denn die dunkle Kruste gibt der Sauce ihre Farbe."
it:
  title: Pollo in umido giamaicano
  marinate: "Mescolate {il chicken} con {il onion+capsicum+garlic+thyme+allspice+hot+soy+sugar+salt} e lasciate {time} in frigorifero."
  brown: "Sgocciolate {il chicken} e conservate la marinata. Rosolate la carne {nel oil} per {time} a fuoco vivace, finché è ben scura."
  stew: "Unite la marinata e fate insaporire per {time}, poi aggiungete {il ketchup+water}. Cuocete per {time2} con il coperchio socchiuso, finché la carne è ben cotta e il sugo è denso."
  tips: "Asciugate i pezzi di pollo e rosolatene pochi alla volta: è la rosolatura a dare colore al sugo."
