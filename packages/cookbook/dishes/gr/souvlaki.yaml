home: [GR, CY, AU, DE]
family: skewer
classic: true
serves: 4
prep: 12
aka: [souvlaki, souvlakia, suvlaki, kalamaki]
items:
  meat: pork-neck or pork-shoulder or boneless-chicken or pork-leg or chicken-thigh or chicken-breast or turkey-breast 700 g, core, cubed, keep
  lemon: 1, juiced
  garlic: 2 clove, minor, crushed
  oregano: 1 tbsp, minor, dried
  oil: olive-oil 4 tbsp
  salt: 1 tsp
  pepper: 0.5 tsp
steps: { marinate: 2h, thread: 8, grill: 12-14, finish: 3 }
en:
  title: "Souvlaki"
  aka: [pork souvlaki, chicken souvlaki, Greek skewers, Greek kebabs]
  marinate: "Whisk the juice of {the lemon} with {the oil+oregano+pepper} and set a third aside. Mix the rest with {the meat+garlic} and chill for {time}."
  thread: "Thread the meat snugly onto skewers and season with {the salt}. Heat a griddle pan or barbecue until very hot."
  grill: "Cook for {time}, turning often, until charred at the edges and cooked through with no pink inside."
  finish: "Spoon over the reserved dressing and rest for {time}."
  tips: "Soak wooden skewers in water so that they do not burn."
  serve: "With {pitta}, {tzatziki}, {tomato} and {onion}."
es:
  title: "Souvlaki"
  aka: [brochetas griegas, souvlaki de cerdo, souvlaki de pollo]
  marinate: "Bate el zumo {del lemon} con {el oil+oregano+pepper} y aparta un tercio. Mezcla el resto con {el meat+garlic} y refrigera {time}."
  thread: "Ensarta la carne en brochetas y sazónala con {el salt}. Calienta bien la plancha o la parrilla."
  grill: "Asa las brochetas {time}, girándolas a menudo, hasta que los bordes se tuesten y el interior esté hecho, sin partes rosadas."
  finish: "Riega con el aliño reservado y deja reposar {time}."
  tips: "Remoja las brochetas de madera para que no se quemen."
  serve: "Con {pitta.sg}, {tzatziki}, {tomato.sg} y {onion.sg}."
pt:
  title: "Souvlaki"
  aka: [espetinho grego, espetadas gregas, souvlaki de frango]
  marinate: "Esprema {o lemon} e bata o suco com {o oil+oregano+pepper}. Reserve um terço desse molho, misture o restante com {o meat+garlic} e leve à geladeira por {time}."
  thread: "Monte os espetos e tempere com {o salt}. Aqueça bem a grelha."
  grill: "Grelhe por {time}, virando várias vezes, até a carne ficar tostada por fora e sem partes rosadas por dentro."
  finish: "Regue com o molho reservado e deixe descansar por {time}."
  tips: "Deixe os espetos de madeira de molho para não queimarem."
  serve: "Com {pitta.sg}, {tzatziki}, {tomato} e {onion}."
pt-PT:
  marinate: "Esprema {o lemon} e bata o sumo com {o oil+oregano+pepper}. Reserve um terço desse molho, misture o resto com {o meat+garlic} e leve ao frigorífico durante {time}."
  thread: "Monte as espetadas e tempere-as com {o salt}. Aqueça bem a grelha."
  grill: "Grelhe as espetadas durante {time}, virando-as várias vezes, até a carne ficar tostada por fora e sem partes rosadas por dentro."
  finish: "Regue-as com o molho reservado e deixe-as repousar durante {time}."
  tips: "Deixe os espetos de madeira de molho em água, para não se queimarem."
fr:
  title: "Souvlaki"
  aka: [brochettes grecques, souvlaki de porc, souvlaki de poulet]
  marinate: "Fouettez le jus {du lemon} avec {le oil+oregano+pepper}, puis réservez un tiers de cette marinade. Mélangez le reste avec {le meat+garlic} et laissez mariner {time} au frais."
  thread: "Enfilez la viande sur des brochettes et assaisonnez-la avec {le salt}. Faites bien chauffer un gril ou le barbecue."
  grill: "Faites griller les brochettes {time} en les retournant souvent, jusqu'à ce que la viande soit bien colorée et cuite à cœur."
  finish: "Arrosez-les de la marinade réservée et laissez-les reposer {time}."
  tips: "Faites tremper les piques en bois pour qu'elles ne brûlent pas."
  serve: "Avec {du pitta}, {du tzatziki}, {du tomato} et {du onion}."
de:
  title: "Souvlaki"
  aka: [Souvlaki-Spieße, griechische Fleischspieße]
  marinate: "Den Saft {vom lemon} mit {dem oil+oregano+pepper} verrühren und ein Drittel beiseitestellen. Den Rest mit {dem meat+garlic} mischen und {time} kalt stellen."
  thread: "Die Fleischwürfel dicht auf Spieße stecken und mit {dem salt} würzen. Grill oder Grillpfanne stark erhitzen."
  grill: "Die Spieße unter häufigem Wenden {time} grillen, bis die Ränder gebräunt sind und das Fleisch durchgegart ist."
  finish: "Mit der zurückbehaltenen Marinade beträufeln und {time} ruhen lassen."
  tips: "Holzspieße vorher wässern, damit sie nicht verbrennen."
  serve: "Mit {pitta.sg}, {tzatziki}, {tomato} und {onion}."
it:
  title: "Souvlaki"
  aka: [spiedini greci, souvlaki di pollo, souvlaki di maiale]
  marinate: "Emulsionate il succo {del lemon} con {il oil+oregano+pepper} e tenetene da parte un terzo. Mescolate il resto con {il meat+garlic} e fate marinare {time} in frigorifero."
  thread: "Infilzate la carne sugli spiedini e conditela con {il salt}. Scaldate bene la griglia."
  grill: "Cuocete gli spiedini per {time}, girandoli spesso, finché la carne è abbrustolita fuori e ben cotta al cuore."
  finish: "Irrorate con l'emulsione tenuta da parte e fate riposare {time}."
  tips: "Bagnate gli stecchi di legno perché non brucino."
  serve: "Con {pitta.sg}, {tzatziki}, {tomato} e {onion}."
