home: [AR, UY]
family: empanada
classic: true
serves: 4
prep: 15
aka: [empanadas de carne, empanadas criollas, empanadas argentinas, empanadas]
items:
  discs: empanada-wrapper 12, core
  beef: ground-beef 400 g, core
  onion: 400 g, chopped
  fat: oil or lard 2 tbsp
  paprika: 2 tsp, minor
  cumin: 1 tsp, optional
  egg: 2, optional
  olive: green-olive 50 g, optional, chopped
  salt: 1 tsp
steps: { hard-boil: "10, of egg, if egg", fry: 8 + 7, cool: 60, heat-oven: 230C, fill: 15, bake: 15-18 }
en:
  title: Argentine beef empanadas
  aka: [beef empanadas]
  fry: "Soften {the onion} in {the fat} over a medium heat for {time}. Add {the beef+paprika+cumin+salt} and cook for {time2}, until no pink remains but the meat is still juicy."
  cool: "Spread out in a dish and refrigerate for {time}.[ Chop {the egg} and fold in.][ Add {the olive}.]"
  fill: "Put a spoonful of filling on each of {the discs}. Dampen the edge, fold in half and crimp in small overlapping pleats."
  bake: "Bake on a greased tray for {time}, until blistered and golden."
  tips: "Make sure the filling is cold, so that it does not soak the pastry; it will turn juicy again in the oven."
es:
  title: Empanadas de carne argentinas
  aka: [empanadas de carne al horno]
  fry: "Rehoga {el onion} en {el fat} {time} a fuego medio. Agrega {el beef+paprika+cumin+salt} y cocina {time2}, hasta que la carne pierda el color rosado pero siga jugosa."
  cool: "Extiende el relleno en una fuente y refrigera {time}.[ Pica {el egg} e {egg=incorpóralo}.][ Agrega {el olive}.]"
  fill: "Reparte el relleno sobre {el discs}. Humedece el borde, dobla por la mitad y cierra con un repulgue."
  bake: "Hornea las empanadas {time} en una bandeja engrasada, hasta que la masa se dore y forme ampollas."
  tips: "El relleno frío no moja la masa y recupera su jugo en el horno."
pt:
  title: Empanadas argentinas de carne
  aka: [empanada argentina]
  fry: "Refogue {o onion} {no fat} em fogo médio por {time}. Junte {o beef+paprika+cumin+salt} e cozinhe por {time2}, até a carne perder o tom rosado, sem secar."
  cool: "Espalhe o recheio em uma travessa e leve à geladeira por {time}.[ Pique {o egg} e {egg=misture-o} ao recheio.][ Junte {o olive}.]"
  fill: "Distribua o recheio sobre {o discs}. Umedeça a borda, dobre ao meio e feche com pequenas pregas."
  bake: "Asse as empanadas em uma assadeira untada por {time}, até a massa dourar e formar bolhas."
  tips: "O recheio frio não encharca a massa e volta a ficar suculento no forno."
pt-PT:
  cool: "Espalhe o recheio numa travessa e leve-o ao frigorífico durante {time}.[ Pique {o egg} e {egg=envolva-o} no recheio.][ Junte {o olive}.]"
  fill: "Distribua o recheio {pelo discs}. Humedeça a borda de cada um, dobre-o ao meio e feche-o com pequenas pregas."
  bake: "Leve as empanadas ao forno, num tabuleiro untado, durante {time}, até a massa dourar e formar bolhas."
fr:
  title: Empanadas argentines au bœuf
  aka: [empanadas à la viande]
  fry: "Faites fondre {le onion} dans {le fat} {time} à feu moyen. Ajoutez {le beef+paprika+cumin+salt} et cuisez {time2} : la viande ne doit plus être rosée, mais rester juteuse."
  cool: "Étalez la farce dans un plat et réfrigérez-la {time}.[ Hachez et incorporez {le egg}.][ Ajoutez {le olive}.]"
  fill: "Répartissez la farce sur {le discs}. Humectez les bords, pliez chaque disque en deux et fermez-le en formant de petits plis."
  bake: "Enfournez {time} sur une plaque graissée, jusqu'à ce que la pâte cloque et dore."
  tips: "Une farce bien froide ne détrempe pas la pâte."
de:
  title: Argentinische Empanadas
  aka: [Empanadas mit Hackfleisch]
  fry: "{Den onion} {im fat} bei mittlerer Hitze {time} dünsten. {Den beef+paprika+cumin+salt} zugeben und {time2} braten, bis das Fleisch nicht mehr rosa, aber noch saftig ist."
  cool: "Die Füllung in einer flachen Form ausbreiten und {time} kalt stellen.[ {Den egg} hacken und unterheben.][ {Den olive} zugeben.]"
  fill: "Die Füllung auf {den discs} verteilen. Den Rand anfeuchten, den Teig zusammenklappen und mit kleinen Falten verschließen."
  bake: "Die Empanadas auf einem gefetteten Blech {time} goldbraun backen."
  tips: "Eine kalte Füllung weicht den Teig nicht auf."
it:
  title: Empanadas argentine di carne
  aka: [empanadas di carne]
  fry: "Fate appassire {il onion} {nel fat} per {time} a fuoco medio. Unite {il beef+paprika+cumin+salt} e cuocete per {time2}, finché la carne non è più rosa ma resta succosa."
  cool: "Allargate il ripieno in un piatto e tenetelo in frigorifero per {time}.[ Tritate e incorporate {il egg}.][ Unite {il olive}.]"
  fill: "Distribuite il ripieno {sul discs}. Inumidite i bordi, piegate le empanadas a mezzaluna e sigillatele formando un cordoncino."
  bake: "Infornate su una teglia unta per {time}, fino a doratura."
  tips: "Il ripieno freddo non inzuppa la pasta."
