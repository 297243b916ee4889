home: [DE, AT, CH, FR]
family: fish
serves: 2
prep: 5
aka: [Forelle Müllerin, Forelle Müllerin Art, truite meunière]
items:
  trout: 700 g, core, cleaned
  flour: or gluten-free-flour 3 tbsp
  butter: 50 g
  oil: 2 tbsp
  lemon: lemon-juice 2 tbsp
  parsley: 2 tbsp, optional, chopped
  salt: 0.75 tsp
  pepper: to-taste
steps: { dust: 3, fry: 6-7 + 6, sauce: 3 }
en:
  title: Trout meunière
  aka: [pan-fried whole trout]
  dust: "Pat {the trout} dry, season inside and out with {the salt+pepper} and coat in {the flour}."
  fry: "Fry in {the oil} in a large frying pan over a medium heat for {time}. Turn carefully and fry for another {time2}, until the skin is crisp and the flesh is opaque at the bone."
  sauce: "Transfer the fish to warm plates and wipe out the pan. Add {the butter} and let it foam until nut-brown, then stir in {the lemon+parsley} and spoon over the fish."
  tips: "The fish is done when the back fin pulls out easily."
es:
  title: Trucha a la molinera
  aka: [trucha meunière]
  dust: "Seca {el trout}, {trout=sazónalo} por dentro y por fuera con {el salt+pepper} y {trout=pásalo} por {el flour}."
  fry: "{trout=Fríelo} en una sartén grande con {el oil} {time} a fuego medio. Da la vuelta al pescado con cuidado y déjalo {time2} más, hasta que la piel esté crujiente y la carne, opaca junto a la espina."
  sauce: "Pásalo a platos calientes y limpia la sartén. Calienta en ella {el butter} hasta que se tueste, añade {el lemon+parsley} y vierte esta salsa sobre el pescado."
  tips: "El pescado está en su punto cuando la aleta dorsal se desprende sin esfuerzo."
pt:
  title: Truta à meunière
  aka: [truta à moleira]
  dust: "Seque {o trout}, tempere por dentro e por fora com {o salt+pepper} e passe {no flour}."
  fry: "Frite o peixe {no oil} por {time}, em uma frigideira grande, em fogo médio. Vire com cuidado e frite por mais {time2}, até a pele ficar crocante e a carne ficar opaca junto à espinha."
  sauce: "Passe o peixe para pratos aquecidos e limpe a frigideira. Doure nela {o butter}, junte {o lemon+parsley} e regue o peixe com esse molho."
  tips: "O peixe está no ponto quando a barbatana dorsal se solta com facilidade."
pt-PT:
  dust: "Seque {o trout}, {trout=tempere-o} por dentro e por fora com {o salt+pepper} e {trout=passe-o} {pelo flour}."
  fry: "Frite o peixe {no oil} durante {time}, numa frigideira grande, em lume médio. Vire-o com cuidado e frite-o durante mais {time2}, até a pele ficar crocante e a carne ficar opaca junto à espinha."
fr:
  title: Truite meunière
  dust: "Épongez {le trout}, {trout=assaisonnez-le} {de salt+pepper} à l'intérieur comme à l'extérieur, puis {trout=passez-le} dans {le flour}."
  fry: "Dans une grande poêle, {trout=faites-le} dorer {time} dans {le oil}, à feu moyen. {trout=Retournez-le} délicatement et poursuivez la cuisson {time2}, jusqu'à ce que la chair soit opaque près de l'arête."
  sauce: "Dressez {le trout} sur des assiettes chaudes et essuyez la poêle. Faites-y blondir {le butter}, ajoutez {le lemon+parsley}, puis nappez le poisson de cette sauce."
  tips: "Le poisson est cuit quand la nageoire dorsale se détache sans effort."
de:
  title: Forelle Müllerin
  aka: [gebratene Forelle, Forelle nach Müllerinart]
  dust: "{Den trout} trocken tupfen, innen und außen mit {salt+pepper} würzen und {im flour} wenden."
  fry: "In einer großen Pfanne {im oil} bei mittlerer Hitze {time} braten. Vorsichtig wenden und noch {time2} braten, bis die Haut knusprig und der Fisch an der Gräte nicht mehr glasig ist."
  sauce: "Den Fisch auf warme Teller legen und die Pfanne auswischen. {Den butter} darin nussbraun aufschäumen, {den lemon+parsley} zugeben und alles über den Fisch geben."
  tips: "Der Fisch ist gar, wenn sich die Rückenflosse leicht herausziehen lässt."
it:
  title: Trota alla mugnaia
  dust: "Asciugate {il trout}, {trout=conditelo} dentro e fuori con {il salt+pepper} e {trout=passatelo} {nel flour}."
  fry: "Rosolate il pesce {nel oil} in una padella larga per {time} a fuoco medio. Giratelo con delicatezza e proseguite per {time2}, finché la pelle è croccante e la polpa è opaca fino alla lisca."
  sauce: "Trasferite il pesce su piatti caldi e pulite la padella. Fatevi imbiondire {il butter}, unite {il lemon+parsley} e versate il condimento sul pesce."
  tips: "Il pesce è cotto quando la pinna dorsale si sfila facilmente."
