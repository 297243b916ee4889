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
  toast: "Toast {the flour+almond} on a tray for {time}, stirring often, until ivory. Cool for {time2}."
  shape: "Press together with {the lard}, {cinnamon} and most of {the sugar}. Pat {1.5 cm} thick, cut out {4 cm} rounds and chill on a lined tray for {time2}."
  bake: "Bake at {temp} for {time}, until barely coloured."
  cool: "Cool completely on the tray and dust with the remaining {sugar}."
  tips: "Do not touch them while warm, or they will fall apart."
es:
  title: "Polvorones de almendra"
  toast: "Tuesta {el flour+almond} en una bandeja {time}, removiendo a menudo, hasta obtener un tono marfil. Deja enfriar {time2}."
  shape: "Une con {el lard}, {el cinnamon} y la mayor parte {del sugar}. Aplana a {1.5 cm}, corta discos de {4 cm} y refrigera {time2} en una bandeja forrada."
  bake: "Hornea {time} a {temp}, hasta que apenas tomen color."
  cool: "Deja enfriar del todo en la bandeja y espolvorea el resto {del sugar}."
  tips: "No los toques en caliente: se deshacen."
pt:
  title: "Polvorones espanhóis"
  toast: "Espalhe {o flour+almond} em uma assadeira e toste no forno por {time}, mexendo com frequência, até a mistura ficar cor de marfim. Deixe esfriar por {time2}."
  shape: "Junte {o lard}, {o cinnamon} e a maior parte {do sugar} e amasse. Estenda a massa com {1.5 cm} de espessura, corte discos de {4 cm} e leve-os à geladeira, em uma assadeira forrada, por {time2}."
  bake: "Asse os polvorones a {temp} por {time}, até dourarem de leve."
  cool: "Deixe esfriar por completo na assadeira e polvilhe com o restante {do sugar}."
  tips: "Não mexa nos polvorones enquanto estiverem quentes, pois eles se desfazem."
fr:
  title: "Polvorones espagnols"
  toast: "Torréfiez {le flour+almond} {time} sur une plaque, en remuant souvent. Laissez refroidir {time2}."
  shape: "Amalgamez avec {le lard}, {le cinnamon} et l'essentiel {du sugar}. Aplatissez à {1.5 cm}, découpez des disques de {4 cm} et réservez {time2} au froid sur une plaque."
  bake: "Enfournez {time} à {temp} : les biscuits doivent à peine colorer."
  cool: "Laissez refroidir sur la plaque et poudrez du reste {du sugar}."
  tips: "N'y touchez pas à chaud : ils s'effritent."
de:
  title: "Spanische Polvorones"
  toast: "{Den flour+almond} auf einem Blech {time} hell rösten, oft wenden. {time2} abkühlen lassen."
  shape: "Die geröstete Mischung mit {dem lard}, {dem cinnamon} und dem Großteil {vom sugar} verkneten. Den Teig {1.5 cm} dick flach drücken, Taler von {4 cm} Durchmesser ausstechen und auf einem Blech {time2} kühlen."
  bake: "Bei {temp} {time} hell backen."
  cool: "Auf dem Blech ganz auskühlen lassen und mit dem Rest {vom sugar} bestäuben."
  tips: "Die Plätzchen nicht anfassen, solange sie warm sind, sie zerfallen sonst."
it:
  title: "Polvorones spagnoli"
  toast: "Tostate {il flour+almond} in teglia per {time}, mescolando spesso. Fate raffreddare {time2}."
  shape: "Compattate con {il lard}, {il cinnamon} e gran parte {del sugar}. Appiattite a {1.5 cm}, ritagliate dischi di {4 cm} e tenete in frigorifero su una teglia per {time2}."
  bake: "Infornate a {temp} per {time}: devono colorirsi appena."
  cool: "Fate raffreddare sulla teglia e spolverate con il resto {del sugar}."
  tips: "Non toccateli da caldi: si sbriciolano."
