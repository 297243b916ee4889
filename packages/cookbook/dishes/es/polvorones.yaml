home: [ES]
family: cookie
classic: true
serves: 12
prep: 5
aka: [polvorones, polvorones de almendra]
items:
  flour: 300 g, core
  almond: ground-almond 100 g, core
  lard: or butter 160 g, core, softened
  sugar: icing-sugar 150 g
  cinnamon: 1 tsp, minor
steps: { heat-oven: 150C, toast: 30 + 30, shape: 12 + 30, bake: "10, 190C", cool: 60 }
en:
  title: "Spanish polvorones"
  toast: "Toast {the flour+almond} on a tray for {time}, stirring often, until very lightly coloured. Leave to cool for {time2}."
  shape: "Add {the lard}, {cinnamon} and most of {the sugar} to the toasted mixture and press together into a dough. Pat it out {1.5 cm} thick, cut out {4 cm} rounds and chill them on a lined tray for {time2}."
  bake: "Bake at {temp} for {time}, until barely coloured."
  cool: "Cool completely on the tray and dust with the remaining {sugar}."
  tips: "Do not touch them while warm, or they will fall apart."
es:
  title: "Polvorones de almendra"
  toast: "Tuesta {el flour+almond} en el horno, en una bandeja, durante {time}, removiendo a menudo, hasta que tomen un tono marfil. Deja enfriar {time2}."
  shape: "Añade {el lard}, {el cinnamon} y la mayor parte {del sugar} y amasa. Extiende la masa hasta que tenga {1.5 cm} de grosor, corta discos de {4 cm} y refrigéralos {time2} en una bandeja forrada."
  bake: "Hornea los polvorones {time} a {temp}, solo hasta que empiecen a tomar color."
  cool: "Déjalos enfriar del todo en la bandeja y espolvoréalos con el resto {del sugar}."
  tips: "No toques los polvorones mientras estén calientes, porque se deshacen."
pt:
  title: "Polvorones espanhóis"
  toast: "Espalhe {o flour+almond} em uma assadeira e toste no forno por {time}, mexendo com frequência, até a mistura ficar cor de marfim. Deixe esfriar por {time2}."
  shape: "Junte {o lard}, {o cinnamon} e a maior parte {do sugar} e amasse. Estenda a massa com {1.5 cm} de espessura, corte discos de {4 cm} e leve-os à geladeira, em uma assadeira forrada, por {time2}."
  bake: "Asse os polvorones a {temp} por {time}, até dourarem de leve."
  cool: "Deixe esfriar por completo na assadeira e polvilhe com o restante {do sugar}."
  tips: "Não mexa nos polvorones enquanto estiverem quentes, pois eles se desfazem."
pt-PT:
  bake: "Leve os polvorones ao forno a {temp} durante {time}, até dourarem ligeiramente."
  tips: "Não mexa nos polvorones enquanto estiverem quentes, porque se desfazem."
fr:
  title: "Polvorones espagnols"
  toast: "Étalez {le flour+almond} sur une plaque et faites-les griller {time} au four, en remuant souvent. Laissez refroidir {time2}."
  shape: "Ajoutez {le lard}, {le cinnamon} et la plus grande partie {du sugar}, puis amalgamez le tout. Aplatissez la pâte à {1.5 cm} d'épaisseur et découpez-y des disques de {4 cm}. Posez-les sur une plaque et réservez-les {time2} au frais."
  bake: "Enfournez pour {time} à {temp} : les biscuits doivent être à peine colorés."
  cool: "Laissez-les refroidir sur la plaque et saupoudrez-les du reste {de sugar}."
  tips: "Ne touchez pas aux polvorones tant qu'ils sont chauds : ils s'effriteraient."
de:
  title: "Spanische Polvorones"
  toast: "{Den flour+almond} auf einem Blech {time} hell rösten, oft wenden. {time2} abkühlen lassen."
  shape: "Die geröstete Mischung mit {dem lard}, {dem cinnamon} und dem Großteil {vom sugar} verkneten. Den Teig {1.5 cm} dick flach drücken, Taler von {4 cm} Durchmesser ausstechen und auf einem Blech {time2} kühlen."
  bake: "Den Backofen auf {temp} aufheizen und die Taler {time} hell backen."
  cool: "Auf dem Blech ganz auskühlen lassen und mit dem Rest {vom sugar} bestäuben."
  tips: "Die Plätzchen nicht anfassen, solange sie warm sind, sie zerfallen sonst."
it:
  title: "Polvorones spagnoli"
  toast: "Tostate {il flour+almond} in teglia per {time}, mescolando spesso. Fate raffreddare {time2}."
  shape: "Unite {il lard}, {il cinnamon} e gran parte {del sugar} e compattate l'impasto. Appiattitelo a uno spessore di {1.5 cm}, ritagliate dei dischi di {4 cm} e teneteli in frigorifero su una teglia per {time2}."
  bake: "Infornate a {temp} per {time}: devono colorirsi appena."
  cool: "Fate raffreddare sulla teglia e spolverate con il resto {del sugar}."
  tips: "Non toccate i polvorones finché sono caldi, perché si sbriciolano."
