home: [DE, AT, CH]
family: cutlet
classic: true
serves: 4
prep: 5
aka: [Schnitzel Wiener Art, Schweineschnitzel]
items:
  pork: pork-escalope 600 g, core
  flour: or gluten-free-flour 50 g
  egg: 2, beaten
  crumbs: breadcrumbs 150 g, core
  oil: 200 ml, for-frying
  lemon: 1, optional, wedges
  salt: 0.75 tsp
  pepper: to-taste
steps: { pound: 4, coat: 6, fry: 3 + 3, finish: 7 }
en:
  title: German pork schnitzel
  aka: [pork schnitzel]
  pound: "Pound {the pork} between sheets of baking paper to a thickness of {5 mm} and season with {the salt+pepper}."
  coat: "Dip each piece in {the flour}, then in {the egg} and finally in {the crumbs}, shaking off any excess."
  fry: "Heat {the oil} in a wide frying pan over a medium-high heat. Fry half of the schnitzels for {time}, turn and fry for {time2}, until golden and cooked through."
  finish: "Drain on kitchen paper and fry the remaining schnitzels in the same way.[ Serve with {the lemon}.]"
  tips: "Do not press the coating on, and rock the pan as you fry so that the hot fat washes over the schnitzels."
  serve: "With fried {potato.pl} or chips."
en-US:
  serve: "With fried {potato.pl} or {fries}."
es:
  title: Schnitzel de cerdo
  aka: [escalope de cerdo empanado]
  pound: "Cubre {el pork} con papel de horno y {pork=aplánalo} hasta que {pork=tenga/tengan} unos {5 mm} de grosor. {pork=Sazónalo} con {el salt+pepper}."
  coat: "Pasa cada pieza de carne por {el flour}, luego por {el egg} y al final por {el crumbs}, sacudiendo lo que sobre."
  fry: "Calienta {el oil} en una sartén ancha a fuego medio-alto. Fríe la mitad de la carne {time} por un lado y {time2} por el otro, hasta que esté dorada y bien hecha."
  finish: "Escúrrela sobre papel de cocina y fríe el resto.[ Sirve con {el lemon}.]"
  tips: "No aprietes el empanado y mueve la sartén para que la grasa lo bañe."
  serve: "Con {potato.pl} salteadas o {fries}."
pt:
  title: Schnitzel de porco
  aka: [bife de porco empanado]
  pound: "Cubra {o pork} com papel-manteiga e {pork=bata-o} até {pork=ficar/ficarem} com {5 mm} de espessura. Tempere com {o salt+pepper}."
  coat: "Passe cada bife {no flour}, depois {no egg} e por fim {no crumbs}, tirando o excesso."
  fry: "Aqueça {o oil} em uma frigideira larga, em fogo médio-alto. Frite metade dos bifes por {time}, vire-os e deixe por mais {time2}, até ficarem dourados e cozidos por dentro."
  finish: "Escorra-os em papel absorvente e frite os outros.[ Sirva com {o lemon}.]"
  tips: "Não aperte a carne ao empanar. Durante a fritura, balance a frigideira para que a gordura quente passe por cima dos bifes."
  serve: "Com {potato.pl} salteadas ou {fries}."
pt-PT:
  coat: "Passe cada bife {pelo flour}, depois {pelo egg} e, por fim, {pelo crumbs}, sacudindo o excesso."
  tips: "Não pressione a carne ao panar. Durante a fritura, agite a frigideira para que a gordura quente passe por cima dos bifes."
fr:
  title: Schnitzel de porc
  aka: [escalope de porc panée]
  pound: "Aplatissez {le pork} à {5 mm} d'épaisseur sous du papier cuisson et {pork=assaisonnez-le} {de salt+pepper}."
  coat: "Passez chaque escalope dans {le flour}, puis dans {le egg} et enfin dans {le crumbs}, en la secouant pour retirer l'excédent."
  fry: "Chauffez {le oil} dans une grande poêle à feu assez vif. Faites-y dorer la moitié des escalopes {time} d'un côté, puis {time2} de l'autre, jusqu'à ce qu'elles soient cuites à cœur."
  finish: "Égouttez-les sur du papier absorbant et faites frire les autres de la même façon.[ Servez avec {le lemon}.]"
  tips: "N'appuyez pas sur la panure et, pendant la cuisson, agitez la poêle pour que la matière grasse recouvre les escalopes."
  serve: "Avec {du potato.pl} sautées ou {du fries}."
de:
  title: Schnitzel Wiener Art
  aka: [paniertes Schnitzel, paniertes Schweineschnitzel, Schweinsschnitzel]
  pound: "{Den pork} unter Backpapier {5 mm} dünn klopfen und mit {salt+pepper} würzen."
  coat: "Jedes Schnitzel {im flour} wenden, durch {den egg} ziehen und mit {dem crumbs} panieren. Überschüssige Panade abschütteln."
  fry: "{Den oil} in einer weiten Pfanne gut erhitzen. Die Hälfte der Schnitzel darin {time} backen, wenden und weitere {time2} backen, bis sie goldbraun und durchgegart sind."
  finish: "Auf Küchenpapier abtropfen lassen und die übrigen Schnitzel ebenso ausbacken.[ Mit {dem lemon} servieren.]"
  tips: "Die Panade nicht andrücken und die Pfanne beim Ausbacken schwenken, damit das heiße Fett über die Schnitzel schwappt."
  serve: "Dazu {potato~salat} oder {fries}."
it:
  title: Schnitzel di maiale
  aka: [cotoletta di maiale alla tedesca]
  pound: "Battete {il pork} sotto la carta forno fino a uno spessore di {5 mm} e condite con {il salt+pepper}."
  coat: "Passate ogni fetta {nel flour}, poi {nel egg} e infine {nel crumbs}, scuotendo via l'eccesso."
  fry: "Scaldate {il oil} in una padella larga a fuoco medio-alto. Friggete metà delle fette {time} da un lato e {time2} dall'altro, finché sono dorate e ben cotte."
  finish: "Scolatele su carta da cucina e friggete le altre.[ Servite con {il lemon}.]"
  tips: "Non premete la panatura e muovete la padella perché il grasso la ricopra."
  serve: "Con {potato.pl} saltate o {fries}."
