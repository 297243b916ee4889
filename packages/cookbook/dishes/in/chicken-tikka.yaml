home: [IN, PK, GB]
family: skewer
classic: true
serves: 4
prep: 10
aka: [chicken tikka, murgh tikka]
items:
  chicken: chicken-thigh or chicken-breast 700 g, core, bite-size
  yogurt: greek-yogurt 150 g, core
  paste: ginger-garlic-paste 1.5 tbsp, minor
  masala: tandoori-masala or garam-masala 1 tbsp, minor
  paprika: 2 tsp, minor
  cumin: 1 tsp, optional
  lemon: lemon-juice 2 tbsp, minor
  oil: 2 tbsp
  salt: 1 tsp
steps: { marinate: 2h, heat-oven: 240C, thread: 5, roast: 15-18 }
en:
  title: "Chicken tikka"
  marinate: "Mix {the yogurt+paste+masala+paprika+cumin+lemon+salt}. Coat {the chicken} in this marinade, cover and chill for at least {time}."
  thread: "Thread the pieces loosely onto skewers, lay these across a roasting tin and brush the meat with {the oil}."
  roast: "Roast near the top of the oven for {time}, turning once, until charred at the edges and cooked through, with no pink in the middle."
  tips: "Soak wooden skewers in water beforehand so that they do not burn."
  serve: "With {naan.sg} and rings of {red-onion.sg}."
es:
  title: "Pollo tikka"
  aka: [tikka de pollo]
  marinate: "Mezcla {el yogurt+paste+masala+paprika+cumin+lemon+salt}. Embadurna {el chicken} con este adobo, tapa el recipiente y déjalo en la nevera al menos {time}."
  thread: "Ensarta los trozos en brochetas sin apretarlos, apóyalas sobre los bordes de una fuente de horno y pinta la carne con {el oil}."
  roast: "Asa las brochetas {time} en la parte alta del horno, girándolas una vez, hasta que los bordes se tuesten y la carne esté bien hecha, sin partes rosadas."
  tips: "Si las brochetas son de madera, remójalas antes en agua para que no se quemen."
  serve: "Con {naan.sg} y aros de {red-onion.sg}."
pt:
  title: "Frango tikka"
  aka: [tikka de frango]
  marinate: "Misture {o yogurt+paste+masala+paprika+cumin+lemon+salt}. Envolva {o chicken} nessa marinada, cubra e leve à geladeira por pelo menos {time}."
  thread: "Coloque os pedaços em espetos, sem apertar, apoie-os nas bordas de uma assadeira e pincele a carne com {o oil}."
  roast: "Asse na parte de cima do forno por {time}, virando uma vez, até as pontas tostarem e a carne ficar bem cozida, sem partes rosadas."
  tips: "Se os espetos forem de madeira, deixe-os antes de molho em água para que não queimem."
  serve: "Com {naan.sg} e rodelas de {red-onion.sg}."
pt-PT:
  marinate: "Misture {o yogurt+paste+masala+paprika+cumin+lemon+salt}. Envolva {o chicken} nesta marinada, tape e leve ao frigorífico durante pelo menos {time}."
  thread: "Enfie os pedaços em espetos, sem os apertar. Apoie as espetadas nas bordas de um tabuleiro e pincele-as com {o oil}."
  roast: "Asse as espetadas na parte de cima do forno durante {time}, virando-as uma vez, até as pontas ficarem tostadas e a carne bem passada, sem partes rosadas."
  tips: "Se os espetos forem de madeira, ponha-os primeiro de molho em água, para não se queimarem."
fr:
  title: "Poulet tikka"
  aka: [brochettes de poulet tikka]
  marinate: "Mélangez {le yogurt+paste+masala+paprika+cumin+lemon+salt}. Enrobez {le chicken} de cette marinade, couvrez et réservez au moins {time} au réfrigérateur."
  thread: "Enfilez les morceaux sur des brochettes sans les serrer, posez celles-ci en travers d'un plat et badigeonnez la viande avec {le oil}."
  roast: "Faites rôtir les brochettes {time} en haut du four, en les retournant une fois, jusqu'à ce que la viande soit grillée sur les bords et cuite à cœur, sans trace rosée."
  tips: "Si les brochettes sont en bois, faites-les d'abord tremper dans l'eau pour qu'elles ne brûlent pas."
  serve: "Avec {du naan.pl} et des rondelles {de red-onion.sg}."
de:
  title: "Chicken Tikka"
  aka: [Hähnchen Tikka]
  marinate: "{Den yogurt+paste+masala+paprika+cumin+lemon+salt} verrühren. {Den chicken} darin wenden und abgedeckt mindestens {time} im Kühlschrank marinieren."
  thread: "Die Stücke locker auf Spieße stecken, diese quer über eine Auflaufform legen und das Fleisch mit {dem oil} bestreichen."
  roast: "Die Spieße auf der obersten Schiene {time} rösten und dabei einmal wenden, bis das Fleisch an den Rändern dunkel, durchgegart und innen nicht mehr rosa ist."
  tips: "Holzspieße vorher in Wasser legen, damit sie nicht verbrennen."
  serve: "Mit {naan.sg} und {onion~ringen}."
it:
  title: "Pollo tikka"
  aka: [spiedini di pollo tikka]
  marinate: "Mescolate {il yogurt+paste+masala+paprika+cumin+lemon+salt}. Rigirate {il chicken} in questa marinata, coprite e lasciate riposare in frigorifero per almeno {time}."
  thread: "Infilate i bocconcini sugli spiedini senza stringerli, appoggiate gli spiedini sui bordi di una teglia e spennellate la carne con {il oil}."
  roast: "Cuocete gli spiedini per {time} nella parte alta del forno, girandoli una volta, finché la carne è abbrustolita sui bordi e ben cotta, senza parti rosate."
  tips: "Se gli spiedini sono di legno, metteteli prima a bagno in acqua, così non bruciano."
  serve: "Con {naan.sg} e anelli di {red-onion.sg}."
