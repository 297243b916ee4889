home: [PK, IN, GB]
family: skewer
serves: 4
prep: 10
aka: [seekh kebab, seekh kabab, sheekh kebab]
items:
  meat: ground-lamb or ground-beef 600 g, core
  onion: 1, grated, squeezed-dry
  garlic: 3 clove, minor, grated
  ginger: 20 g, minor, grated
  hot: green-chilli or chilli 2, optional, chopped-fine
  cilantro: 1 handful, optional, chopped-fine
  masala: garam-masala 1 tbsp
  oil: 1 tbsp
  salt: 1 tsp
steps: { knead: 5 + 30, shape: 8, cook: 10-12 }
en:
  title: Seekh kebabs
  knead: "Knead {the meat} with {the onion+garlic+ginger+hot+cilantro+masala+salt} for {time}, until sticky. Chill for {time2}."
  shape: "With wet hands, press the mixture around skewers in logs {25 mm} thick and brush with {the oil}."
  cook: "Cook over coals or under a hot grill for {time}, turning, until charred and cooked through."
  tips: "Use fatty meat and keep the mixture dry, so that the kebabs stay on the skewers."
es:
  title: Seekh kebab
  knead: "Amasa {el meat} con {el onion+garlic+ginger+hot+cilantro+masala+salt} durante {time}, hasta que la mezcla quede pegajosa. Refrigérala {time2}."
  shape: "Con las manos mojadas, moldea la carne alrededor de unas brochetas, formando cilindros de {25 mm} de grosor, y píntalos con {el oil}."
  cook: "Ásalos {time} a la brasa o bajo el grill, girándolos, hasta que estén tostados y cocidos por dentro."
  tips: "Para que los kebabs no se caigan de la brocheta, usa carne con algo de grasa y procura que la mezcla no quede húmeda."
pt:
  title: Seekh kebab
  knead: "Amasse {o meat} com {o onion+garlic+ginger+hot+cilantro+masala+salt} por {time}, até a mistura ficar homogênea. Leve à geladeira por {time2}."
  shape: "Com as mãos molhadas, modele a carne em volta de espetos, formando rolos de {25 mm} de espessura. Pincele-os com {o oil}."
  cook: "Asse na brasa ou no grill por {time}, virando, até tostar e cozinhar por dentro."
  tips: "Com carne gorda e uma mistura bem seca, os rolos não caem do espeto."
pt-PT:
  cook: "Grelhe as espetadas nas brasas ou no grelhador durante {time}, virando-as, até ficarem tostadas e bem cozinhadas por dentro."
fr:
  title: Seekh kebab
  knead: "Malaxez {le meat} {time} avec {le onion+garlic+ginger+hot+cilantro+masala+salt}, jusqu'à ce que la farce devienne collante. Réservez-la {time2} au frais."
  shape: "Les mains mouillées, façonnez la farce autour des brochettes en cylindres de {25 mm} d'épaisseur, puis badigeonnez-les {de oil}."
  cook: "Faites griller les brochettes {time} sur la braise ou sous le gril, en les retournant, jusqu'à ce qu'elles soient cuites à cœur."
  tips: "La farce tient mieux sur la brochette si la viande est assez grasse et {le onion} bien {onion=essoré}."
de:
  title: Seekh Kebab
  knead: "{Den meat} mit {dem onion+garlic+ginger+hot+cilantro+masala+salt} {time} kneten, bis die Masse klebt. {time2} kalt stellen."
  shape: "Die Masse mit nassen Händen {25 mm} dick um Spieße drücken und mit {dem oil} bestreichen."
  cook: "Die Spieße über der Glut oder unter dem Backofengrill {time} rundum bräunen und durchgaren."
  tips: "Die Kebabs halten am besten am Spieß, wenn das Fleisch nicht zu mager und die Masse nicht zu feucht ist."
it:
  title: Seekh kebab
  knead: "Impastate {il meat} con {il onion+garlic+ginger+hot+cilantro+masala+salt} per {time}, finché il composto è ben legato. Lasciate in frigorifero per {time2}."
  shape: "Con le mani bagnate modellate il composto attorno agli spiedi, formando dei cilindri spessi {25 mm}, e spennellateli con {il oil}."
  cook: "Cuocete i kebab sulla brace o sotto il grill per {time}, girandoli, finché sono abbrustoliti e ben cotti."
  tips: "Se la carne è grassa e il composto asciutto, i kebab tengono meglio sullo spiedo."
