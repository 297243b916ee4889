home: [US, CA]
family: fried
classic: true
serves: 4
difficulty: medium
prep: 5
aka: [fried chicken, southern fried chicken]
items:
  chicken: chicken-pieces or chicken-drumstick 1200 g, core
  buttermilk: or yogurt or milk 400 ml
  salt: 2 tsp
  flour: or gluten-free-flour 250 g, core
  cornstarch: 50 g, optional
  paprika: 1 tbsp, minor
  garlic-powder: 2 tsp, optional
  cayenne: 0.5 tsp, optional
  pepper: 1 tsp
  oil: for-frying
steps: { marinate: 4h, coat: 10, heat-frying-oil: "8, 170C, of oil", fry: 14-16 + 15 }
en:
  title: Southern fried chicken
  aka: [buttermilk fried chicken, crispy fried chicken]
  marinate: "Cover {the chicken} with {the buttermilk} and half of {the salt} and refrigerate for at least {time}."
  coat: "Mix {the flour+cornstarch+paprika+garlic-powder+cayenne+pepper} with the remaining {salt} and rub in a little of the marinade. Press each piece firmly into this shaggy coating."
  fry: "Fry in batches for {time} per batch, turning once, until deep golden and cooked through, with no pink at the bone. Drain on a rack."
  tips: "Let the oil come back up to temperature between batches."
es:
  title: Pollo frito americano
  aka: [pollo frito crujiente, pollo frito estilo sureño, pollo estilo Kentucky]
  marinate: "Cubre {el chicken} con {el buttermilk} y la mitad {del salt} y refrigera al menos {time}."
  coat: "Mezcla {el flour+cornstarch+paprika+garlic-powder+cayenne+pepper} con el resto {del salt} y unas cucharadas de marinada, para que se formen grumos. Reboza cada pieza apretando bien."
  fry: "Fríe el pollo por tandas durante {time}, dando la vuelta a las piezas una vez, hasta que estén doradas y bien cocidas junto al hueso. Escúrrelas sobre una rejilla."
  tips: "Deja que el aceite recupere el calor entre tandas."
pt:
  title: Frango frito americano
  aka: [frango frito crocante]
  marinate: "Cubra {o chicken} com {o buttermilk} e metade {do salt} e deixe na geladeira por pelo menos {time}."
  coat: "Misture {o flour+cornstarch+paprika+garlic-powder+cayenne+pepper} com o restante {do salt} e umas colheradas da marinada, formando grumos. Passe cada pedaço na mistura, apertando bem."
  fry: "Frite poucos pedaços de cada vez por {time}, virando-os na metade do tempo, até ficarem dourados e bem cozidos junto ao osso. Escorra sobre uma grade."
  tips: "Espere o óleo voltar à temperatura certa entre uma fritura e outra."
pt-PT:
  coat: "Misture {o flour+cornstarch+paprika+garlic-powder+cayenne+pepper} com o resto {do salt} e umas colheradas da marinada, formando grumos. Passe cada pedaço pela mistura, pressionando bem."
  tips: "Entre cada fritura, espere que o óleo volte à temperatura certa."
fr:
  title: Poulet frit à l'américaine
  aka: [poulet frit, poulet frit croustillant]
  marinate: "Couvrez {le chicken} avec {le buttermilk} et la moitié {du salt}, et laissez mariner au moins {time} au réfrigérateur."
  coat: "Mélangez {le flour+cornstarch+paprika+garlic-powder+cayenne+pepper}. Ajoutez le reste {du salt} et quelques cuillerées de marinade pour former des grumeaux. Enrobez chaque morceau {de chicken} de ce mélange en pressant bien."
  fry: "Faites frire les morceaux {time}, par petites quantités, en les retournant une fois, jusqu'à ce qu'ils soient dorés et cuits à cœur. Égouttez-les sur une grille."
  tips: "Laissez l'huile remonter en température entre les fournées."
de:
  title: Southern Fried Chicken
  aka: [frittiertes Hähnchen, amerikanisches Backhähnchen]
  marinate: "{Den chicken} mit {dem buttermilk} und der Hälfte {vom salt} mischen und mindestens {time} kalt stellen."
  coat: "{Den flour+cornstarch+paprika+garlic-powder+cayenne+pepper} mit dem Rest {vom salt} und einigen Löffeln Marinade zu Krümeln verreiben. Jedes Fleischstück darin wenden und die Panade fest andrücken."
  fry: "Die Fleischstücke portionsweise je {time} frittieren, bis sie goldbraun und bis zum Knochen durchgegart sind, dabei einmal wenden. Auf einem Gitter abtropfen lassen."
  tips: "Das Öl zwischen den Portionen wieder heiß werden lassen."
it:
  title: Pollo fritto all'americana
  aka: [pollo fritto americano, pollo fritto croccante]
  marinate: "Coprite {il chicken} con {il buttermilk} e metà {del salt} e lasciate in frigorifero per almeno {time}."
  coat: "Mescolate {il flour+cornstarch+paprika+garlic-powder+cayenne+pepper} con il resto {del salt} e qualche cucchiaio di marinata, in modo che si formino dei piccoli grumi. Passate {il chicken} in questa panatura, premendo bene."
  fry: "Friggete pochi pezzi alla volta per {time}, girandoli a metà cottura, finché sono dorati e ben cotti fino all'osso. Scolateli su una griglia."
  tips: "Tra una frittura e l'altra riportate l'olio in temperatura."
