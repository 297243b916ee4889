home: [ID, MY, NL]
family: skewer
classic: true
serves: 4
prep: 15
aka: [sate ayam, satay, sate, satay ayam]
items:
  chicken: chicken-thigh or chicken-breast 600 g, core, diced
  peanut: peanut-butter 120 g, core
  kecap: sweet-soy-sauce 5 tbsp
  garlic: 3 clove, minor, grated
  shallot: 2, minor, chopped-fine
  chilli: 1, optional, chopped-fine
  coriander: ground-coriander 2 tsp, minor
  lime: lime-juice 1 tbsp, minor
  water: 200 ml
  oil: 2 tbsp
  salt: 0.5 tsp
steps: { marinate: 30, sauce: "3 + 5, during", grill: 10 }
en:
  title: "Chicken satay"
  aka: [satay chicken, satay skewers]
  marinate: "Mix {the chicken} with {the coriander+salt}, plus half each of {the kecap+garlic+oil}. Chill for {time}. Meanwhile, soak some wooden skewers in water."
  sauce: "For the sauce, fry {the shallot+chilli} with the remaining {garlic+oil} for {time}. Add {the peanut+water}, plus the remaining {kecap}, and simmer for {time2}, until creamy. Stir in {the lime}."
  grill: "Thread the meat onto the skewers and cook over hot coals or on a griddle for {time}, turning often, until charred and cooked through. Serve with the sauce."
  tips: "Small pieces stay juiciest, because they cook so quickly."
  serve: "With {rice} and {cucumber.sg}."
es:
  title: "Satay de pollo"
  aka: [pollo satay, brochetas satay]
  marinate: "Sazona {el chicken} con {el coriander+salt} y {chicken=mézclalo} con la mitad {del kecap+garlic+oil}. Refrigera {time} y, mientras tanto, remoja en agua unas brochetas de madera."
  sauce: "Sofríe {el shallot+chilli} {time} con el resto {del garlic+oil}. Añade {el peanut}, {el water} y el resto {del kecap}. Cuece {time2}, hasta que la salsa esté cremosa, y agrega {el lime}."
  grill: "Ensarta la carne en las brochetas y ásala {time} a la brasa o a la plancha, girándola de vez en cuando, hasta que esté dorada y bien hecha. Sírvela con la salsa."
  tips: "Los trozos pequeños quedan más jugosos, porque se hacen enseguida."
  serve: "Con {rice} y {cucumber.sg}."
pt:
  title: "Satay de frango"
  aka: [frango satay, espetinho satay]
  marinate: "Misture {o chicken} com {o coriander+salt} e junte metade {do kecap+garlic+oil}. Leve à geladeira por {time} e deixe os espetos de madeira de molho."
  sauce: "Refogue {o shallot+chilli} por {time} com o resto {do garlic+oil}. Junte o resto {do kecap}, {o peanut+water}. Cozinhe por {time2}, até o molho ficar cremoso, e acrescente {o lime}."
  grill: "Monte os espetos e grelhe-os por {time} na brasa ou na chapa, virando, até a carne ficar tostada e bem cozida. Sirva com o molho."
  tips: "Pedaços pequenos ficam mais suculentos, porque grelham depressa."
  serve: "Com {rice} e {cucumber.sg}."
pt-PT:
  grill: "Monte as espetadas e grelhe-as durante {time} nas brasas ou na chapa, virando-as, até a carne ficar tostada e bem cozinhada. Sirva com o molho."
  tips: "Os pedaços pequenos ficam mais suculentos, porque grelham depressa."
fr:
  title: "Poulet satay"
  aka: [brochettes satay, poulet saté]
  marinate: "Mélangez {le chicken} avec {le coriander+salt}, ainsi que la moitié {du kecap+garlic+oil}. Laissez mariner {time} au frais et faites tremper des piques en bois."
  sauce: "Faites revenir {le shallot+chilli} {time} avec le reste {du garlic+oil}. Ajoutez {le peanut+water}, ainsi que le reste {du kecap}, laissez épaissir {time2} et relevez avec {le lime}."
  grill: "Embrochez la viande et grillez-la {time} à feu vif, en la tournant, jusqu'à ce qu'elle soit dorée et cuite à cœur. Servez avec la sauce."
  tips: "Coupez la viande en petits morceaux : ils cuisent vite et restent plus juteux."
  serve: "Avec {du rice} et {du cucumber.sg}."
de:
  title: "Saté-Spieße"
  aka: [Satay-Spieße, Hähnchenspieße mit Erdnusssauce]
  marinate: "{Den chicken} mit {dem coriander+salt} sowie jeweils der Hälfte von {kecap+garlic+oil} mischen. {time} kalt stellen und Holzspieße wässern."
  sauce: "{Den shallot+chilli} mit dem Rest von {garlic+oil} {time} anbraten. {Den peanut+water} sowie den Rest {kecap} zugeben. Die Sauce {time2} köcheln lassen, bis sie cremig ist, und mit {dem lime} abschmecken."
  grill: "Das Fleisch aufspießen und bei starker Hitze {time} grillen, dabei oft wenden, bis es gebräunt und durchgegart ist. Mit der Sauce servieren."
  tips: "Kleine Stücke garen schnell und bleiben am saftigsten."
  serve: "Mit {rice} und {cucumber.sg}."
it:
  title: "Satay di pollo"
  aka: [pollo satay, spiedini satay]
  marinate: "Mescolate {il chicken} con {il coriander+salt}, poi unite metà {del kecap+garlic+oil}. Lasciate {time} in frigorifero e ammollate degli stecchi di legno."
  sauce: "Soffriggete {il shallot+chilli} per {time} con il resto {del garlic+oil}. Unite {il peanut+water} con il resto {del kecap}, fate addensare {time2} e aggiungete {il lime}."
  grill: "Infilate la carne sugli stecchi e grigliatela per {time} a fuoco vivo, girandola spesso, finché è dorata e ben cotta. Servite gli spiedini con la salsa."
  tips: "I pezzi piccoli cuociono in fretta e restano più succosi."
  serve: "Con {rice} e {cucumber.sg}."
