home: [FR, BE, IT, ES]
family: fish
serves: 2
prep: 5
aka: [sole meunière]
items:
  fish: sole or plaice 400 g, core, skinless
  flour: or gluten-free-flour 3 tbsp, minor
  butter: 60 g, core, keep
  lemon: lemon-juice 2 tbsp
  parsley: 5 g, optional, chopped
  oil: 1 tbsp
  salt: 0.5 tsp
steps: { coat: 2, fry: 2-3 + 3, sauce: 2 }
en:
  title: Sole meunière
  coat: "Dry {the fish}, season with {the salt} and coat in {the flour}, shaking off the excess."
  fry: "Heat {the oil} with a third of {the butter} in a large frying pan over a medium-high heat. Fry the fish for {time} a side, basting it, until golden and opaque right through. Move to warm plates."
  sauce: "Wipe the pan and cook the rest of {the butter} until nut brown. Off the heat, add {the lemon+parsley} and pour over the fish."
  tips: "Coat only at the last moment, or the crust turns pasty."
es:
  title: Lenguado meunière
  aka: [lenguado a la menier, pescado a la molinera]
  coat: "Seca {el fish}, {fish=sazónalo} con {el salt} y {fish=pásalo} por {el flour}, sacudiendo el exceso."
  fry: "Calienta {el oil} con un tercio {del butter} en una sartén grande a fuego medio-alto. Dora el pescado {time} por cada lado, bañándolo con la grasa, hasta que el centro esté opaco. Pásalo a platos calientes."
  sauce: "Limpia la sartén y calienta el resto {del butter} hasta que se tueste. Fuera del fuego, añade {el lemon+parsley} y vierte esta salsa sobre el pescado."
  tips: "Enharina el pescado en el último momento para que la costra no quede pastosa."
pt:
  title: Linguado à meunière
  aka: [peixe à meunière]
  coat: "Seque {o fish}, tempere com {o salt} e passe {no flour}, sacudindo o excesso."
  fry: "Aqueça bem {o oil} com um terço {do butter} em uma frigideira grande. Doure o peixe por {time} de cada lado, regando-o com a gordura, até o centro ficar opaco. Passe para pratos quentes."
  sauce: "Limpe a frigideira e aqueça o restante {do butter} até dourar. Fora do fogo, junte {o lemon+parsley}. Despeje o molho sobre o peixe."
  tips: "Enfarinhe o peixe só na hora de fritar, para a crosta não ficar pastosa."
pt-PT:
  coat: "Seque {o fish}, {fish=tempere-o} com {o salt} e {fish=passe-o} {pelo flour}, sacudindo o excesso."
  tips: "Enfarinhe o peixe só no momento de o fritar, para a crosta não ficar pastosa."
fr:
  title: Sole meunière
  aka: [poisson meunière]
  coat: "Épongez {le fish} et {fish=assaisonnez-le} avec {le salt}. {fish=Passez-le} dans {le flour}, puis tapotez pour en ôter l'excédent."
  fry: "Chauffez {le oil} avec un tiers {du butter} dans une grande poêle, à feu assez vif. Faites dorer le poisson {time} de chaque côté en arrosant, jusqu'à ce que la chair soit opaque. Dressez sur des assiettes chaudes."
  sauce: "Essuyez la poêle et faites-y blondir le reste {du butter}. Hors du feu, ajoutez {le lemon+parsley} et nappez-en le poisson."
  tips: "Farinez au dernier moment, sinon la croûte sera pâteuse."
de:
  title: Seezunge Müllerin
  aka: [Seezunge nach Müllerinart]
  coat: "{Den fish} trocken tupfen, mit {salt} würzen, {im flour} wenden und abklopfen."
  fry: "{Den oil} mit einem Drittel {vom butter} in einer großen Pfanne gut erhitzen. Den Fisch pro Seite {time} braten, bis er goldbraun und gar ist, dabei immer wieder mit dem Bratfett begießen. Auf vorgewärmte Teller legen."
  sauce: "Die Pfanne auswischen und den Rest {vom butter} darin bräunen. Vom Herd nehmen, {den lemon+parsley} zugeben und alles über den Fisch gießen."
  tips: "Erst direkt vor dem Braten mehlieren, sonst wird die Kruste pappig."
it:
  title: Sogliola alla mugnaia
  coat: "Asciugate {il fish}, {fish=conditelo} con {il salt} e {fish=passatelo} {nel flour}, eliminando quella in eccesso."
  fry: "Scaldate bene {il oil} con un terzo {del butter} in una padella ampia. Dorate il pesce per {time} per lato, irrorandolo con il fondo, finché la polpa è opaca. Trasferite in piatti caldi."
  sauce: "Pulite la padella e fatevi imbiondire il resto {del butter}. Fuori dal fuoco unite {il lemon+parsley} e versate il condimento sul pesce."
  tips: "Infarinate all'ultimo, o la crosticina risulterà collosa."
