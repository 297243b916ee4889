home: [GB]
family: mash
serves: 4
prep: 15
aka: [haggis, haggis neeps and tatties, neeps and tatties]
items:
  haggis: 500 g, core
  swede: 700 g, core, peeled-diced
  potato: 800 g, core, peeled-chunks
  butter: 80 g
  milk: 80 ml, hot
  salt: to-taste
  pepper: to-taste
steps: { poach: "50, by-size", boil: "30 + 20, during", mash: 5 }
en:
  title: Haggis, neeps and tatties
  poach: "Wrap {the haggis} in foil and keep at a bare simmer in a pan of water for {time}, until piping hot and cooked through."
  boil: "Meanwhile, in separate pans of salted water, boil {the swede} for {time} and {the potato} for {time2}, until tender. Drain and let them steam dry."
  mash: "Mash the two vegetables separately, each with half of {the butter}, adding {the milk} to {the potato}. Season with {salt+pepper}. Slit the casing open, spoon out the filling and serve it alongside."
  tips: "Never prick the casing or let the water boil hard, or the casing will burst. If the packet gives a longer cooking time, follow that instead."
es:
  title: Haggis con purés escoceses
  poach: "Envuelve {el haggis} en papel de aluminio y cuécelo {time} en agua que apenas hierva, hasta que esté bien hecho y muy caliente."
  boil: "Hierve {el swede} durante {time} y, en otra olla, {el potato} durante {time2}. Escurre bien ambas verduras."
  mash: "Haz un puré con cada verdura, repartiendo {el butter} entre los dos. Añade {el milk} al de {potato} y sazona ambos con {salt+pepper}. Abre {el haggis} y sirve el relleno junto a los purés."
  tips: "No pinches la tripa ni dejes que el agua hierva fuerte, o reventará. Si el envase indica más tiempo, respétalo."
pt:
  title: Haggis à escocesa
  poach: "Embrulhe {o haggis} em papel-alumínio e deixe em água quase fervente por {time}, até aquecer e cozinhar por completo."
  boil: "Cozinhe separadamente {o swede} por {time} e {o potato} por {time2}. Escorra bem."
  mash: "Amasse {o swede} com metade {do butter}. À parte, amasse {o potato} com {o milk} e o restante {do butter}. Tempere tudo com {salt+pepper}. Abra {o haggis} e sirva o recheio ao lado dos legumes amassados."
  tips: "Não fure {o haggis} nem deixe a água ferver com força, senão a tripa se rompe. Se a embalagem indicar mais tempo, siga as instruções dela."
pt-PT:
  poach: "Embrulhe {o haggis} em papel de alumínio e {haggis=deixe-o} em água quase a ferver durante {time}, até aquecer e cozer por completo."
  boil: "Coza separadamente {o swede} durante {time} e {o potato} durante {time2}. Escorra bem."
  mash: "Esmague {o swede} com metade {do butter}. À parte, esmague {o potato} com {o milk} e o restante {do butter}. Tempere tudo com {salt+pepper}. Abra {o haggis} e sirva o recheio ao lado dos legumes esmagados."
  tips: "Não fure {o haggis} nem deixe a água ferver com força, senão a tripa rebenta. Se a embalagem indicar mais tempo, siga essas instruções."
fr:
  title: Haggis et ses deux purées
  poach: "Emballez {le haggis} dans du papier d'aluminium et pochez-le {time} à l'eau frémissante, jusqu'à ce qu'il soit brûlant et cuit à cœur."
  boil: "Dans deux casseroles d'eau bouillante, faites cuire {le swede} {time} et {le potato} {time2}. Égouttez-les bien."
  mash: "Écrasez séparément les deux légumes, chacun avec la moitié {du butter}. Ajoutez {le milk} à la purée {de potato}, puis assaisonnez les deux purées {de salt+pepper}. Fendez la panse et servez la farce avec les purées."
  tips: "Ne piquez pas la panse et évitez les gros bouillons : elle risquerait d'éclater. Si l'emballage indique un temps de cuisson plus long, respectez-le."
de:
  title: Haggis mit Neeps and Tatties
  poach: "{Den haggis} in Alufolie wickeln und in siedendem Wasser {time} ziehen lassen, bis {haggis=er} heiß und durchgegart ist."
  boil: "{Den swede} {time} und {den potato} {time2} getrennt kochen. Abgießen und ausdampfen lassen."
  mash: "{Den milk} {zum potato} geben. Beide Gemüse getrennt mit {dem butter} stampfen und mit {salt+pepper} würzen. {Den haggis} aufschneiden und die Füllung mit den Pürees anrichten."
  tips: "Die Hülle nicht einstechen und das Wasser nie sprudelnd kochen lassen, sonst platzt sie. Steht auf der Packung eine längere Garzeit, diese einhalten."
it:
  title: Haggis con i due purè
  poach: "Avvolgete {il haggis} nell'alluminio e {haggis=fatelo} sobbollire in acqua per {time}, finché è bollente e ben cotto."
  boil: "Lessate separatamente {il swede} per {time} e {il potato} per {time2}. Scolate bene."
  mash: "Schiacciate ciascuna verdura con metà {del butter}, unite {il milk} al purè di {potato} e condite con {salt+pepper}. Incidete il budello e servite il ripieno accanto ai due purè."
  tips: "Non forate il budello e non fate bollire forte l'acqua, altrimenti {il haggis} scoppia. Se la confezione indica un tempo più lungo, rispettatelo."
