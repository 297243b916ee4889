home: [DE, AT, CH]
family: cookie
serves: 10
prep: 3
aka: [Plätzchen, Butterplätzchen, Ausstechplätzchen]
items:
  flour: 300 g, core
  butter: 200 g, core, cold-cubed
  sugar: 100 g, core
  yolk: egg-yolk 1, optional
  vanilla: 1 tsp, optional
  salt: 1 pinch
  icing: icing-sugar 120 g, optional
steps: { knead: 5, chill: 60, heat-oven: 180C, cut: 20, bake: 9-11 + 20 }
en:
  title: German Christmas cut-out cookies
  aka: [German butter cookies]
  knead: "Knead {the flour+butter+sugar+yolk+vanilla+salt} quickly into a smooth dough."
  cut: "Working with one portion at a time, roll out the dough until {4 mm} thick. Cut out shapes and lay them on lined trays."
  bake: "Bake for {time}, until pale gold at the edges, and cool for {time2}.[ Mix {the icing} with a few drops of water and brush this glaze over the tops.]"
  tips: "Keep the rest of the dough in the fridge while you roll each portion."
es:
  title: Galletas alemanas de Navidad
  knead: "Amasa rápido {el flour+butter+sugar+yolk+vanilla+salt} hasta obtener una masa lisa."
  cut: "Estira la masa por partes hasta que tenga {4 mm} de grosor, corta figuras y pásalas a bandejas forradas con papel de horno."
  bake: "Hornéalas {time}, hasta que los bordes empiecen a dorarse, y déjalas enfriar {time2}.[ Mezcla {el icing} con unas gotas de agua y cúbrelas con este glaseado.]"
  tips: "Mantén en frío la masa que no estés estirando."
pt:
  title: Amanteigados alemães de Natal
  aka: [bolacha pintada]
  knead: "Amasse rapidamente {o flour+butter+sugar+yolk+vanilla+salt} até a massa ficar lisa."
  cut: "Estenda uma parte da massa de cada vez, com {4 mm} de espessura. Corte os biscoitos com cortadores e passe-os para assadeiras forradas."
  bake: "Asse por {time}, até as bordas dourarem, e deixe esfriar por {time2}.[ Misture {o icing} com algumas gotas de água e pincele os biscoitos com esse glacê.]"
  tips: "Mantenha na geladeira a massa que ainda não for estender."
pt-PT:
  title: "Bolachas de manteiga alemãs de Natal"
  cut: "Estenda uma parte da massa de cada vez, com {4 mm} de espessura. Corte as bolachas com cortadores e passe-as para tabuleiros forrados."
  bake: "Leve ao forno durante {time}, até as bordas dourarem, e deixe arrefecer durante {time2}.[ Misture {o icing} com algumas gotas de água e pincele as bolachas com esta cobertura.]"
  tips: "Mantenha no frigorífico a massa que não estiver a estender."
fr:
  title: Sablés de Noël allemands
  aka: [sablés de Noël]
  knead: "Pétrissez rapidement {le flour+butter+sugar+yolk+vanilla+salt} en une pâte lisse."
  cut: "Abaissez la pâte sur {4 mm} d'épaisseur, une portion à la fois. Découpez des sablés à l'emporte-pièce et posez-les sur des plaques chemisées."
  bake: "Enfournez {time}, jusqu'à ce que les bords blondissent, et laissez refroidir {time2}.[ Délayez {le icing} avec quelques gouttes d'eau et glacez les sablés.]"
  tips: "Laissez au réfrigérateur la pâte que vous n'utilisez pas tout de suite."
de:
  title: Butterplätzchen zum Ausstechen
  aka: [Weihnachtsplätzchen, Mürbeteigplätzchen, Plätzchenteig, Ausstecherle]
  knead: "{Den flour+butter+sugar+yolk+vanilla+salt} rasch zu einem glatten Teig verkneten."
  cut: "Den Teig portionsweise {4 mm} dünn ausrollen, Plätzchen ausstechen und auf mit Backpapier belegte Bleche legen."
  bake: "Die Plätzchen {time} backen, bis die Ränder goldgelb sind, und {time2} abkühlen lassen.[ {Den icing} mit wenig Wasser verrühren und die Plätzchen damit bestreichen.]"
  tips: "Den Teig, der gerade nicht ausgerollt wird, im Kühlschrank lassen."
it:
  title: Frollini di Natale tedeschi
  knead: "Impastate in fretta {il flour+butter+sugar+yolk+vanilla+salt} fino a ottenere un panetto liscio."
  cut: "Stendete l'impasto, un po' per volta, a uno spessore di {4 mm}. Ritagliate i biscotti con le formine e disponeteli su teglie foderate di carta forno."
  bake: "Cuocete per {time}, finché i bordi sono appena dorati, e fate raffreddare per {time2}.[ Stemperate {il icing} con poche gocce d'acqua e glassate i biscotti.]"
  tips: "Tenete in frigorifero l'impasto che non state stendendo."
