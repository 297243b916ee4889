home: [AR, UY, PE, CL, PY, BO]
family: cookie
classic: true
serves: 8
prep: 5
aka: [alfajores, alfajor, alfajores de maicena]
items:
  starch: cornstarch 200 g, core
  flour: or gluten-free-flour 130 g
  butter: 130 g, softened
  sugar: icing-sugar or sugar 100 g
  yolk: egg-yolk 2
  baking-powder: 1.5 tsp, minor
  zest: lemon-zest 1 tsp, optional
  dulce: dulce-de-leche 400 g, core
  coconut: desiccated-coconut 40 g, optional
steps: { dough: 8, chill: 30, heat-oven: 170C, bake: 10 + 10-12, fill: 30 }
en:
  title: Alfajores
  aka: [dulce de leche sandwich biscuits]
  dough: "Cream {the butter} with {the sugar} and beat in {the yolk+zest}. Sift in {the starch+flour+baking-powder} and press together without kneading."
  bake: "Roll out {6 mm} thick and cut {5 cm} rounds. Bake on a lined tray for {time2}, until dry on top but still pale."
  fill: "Cool completely, then sandwich in pairs with {the dulce}.[ Roll the sides in {the coconut}.]"
  tips: "They are more tender after a night in an airtight box."
es:
  title: Alfajores de maicena
  aka: [alfajorcitos]
  dough: "Bate {el butter} con {el sugar} y agrega {el yolk+zest}. Tamiza encima {el starch+flour+baking-powder} y une los ingredientes sin amasar."
  bake: "Estira la masa hasta que tenga {6 mm} de grosor y corta discos de {5 cm}. Hornéalos {time2} en una bandeja forrada: deben quedar secos, pero blancos."
  fill: "Déjalos enfriar por completo y únelos de dos en dos con {el dulce}.[ Pasa los bordes por {el coconut}.]"
  tips: "Quedan más tiernos tras una noche en un recipiente cerrado."
pt:
  title: Alfajores argentinos
  aka: [alfajor de maisena]
  dough: "Bata {o butter} com {o sugar} e junte {o yolk+zest}. Peneire {o starch+flour+baking-powder} por cima e misture sem sovar."
  bake: "Estenda a massa com {6 mm} de espessura e corte discos de {5 cm}. Asse em assadeira forrada por {time2}: devem ficar secos, mas claros."
  fill: "Deixe esfriar e una os discos dois a dois com {o dulce}.[ Passe as laterais {no coconut}.]"
  tips: "Os alfajores ficam mais macios depois de uma noite em um pote fechado."
pt-PT:
  bake: "Estenda a massa com {6 mm} de espessura e corte discos de {5 cm}. Leve-os ao forno, num tabuleiro forrado, durante {time2}: devem ficar secos, mas claros."
  fill: "Deixe arrefecer os discos e una-os dois a dois com {o dulce}.[ Passe os lados {no coconut}.]"
  tips: "Os alfajores ficam mais macios depois de uma noite numa caixa fechada."
fr:
  title: Alfajores
  dough: "Battez {le butter} avec {le sugar} jusqu'à obtenir un mélange crémeux, puis ajoutez {le yolk+zest}. Tamisez par-dessus {le starch+flour+baking-powder}, puis rassemblez la pâte sans la pétrir."
  bake: "Étalez la pâte sur {6 mm} d'épaisseur et découpez des disques de {5 cm}. Enfournez-les {time2} sur une plaque tapissée de papier cuisson : ils doivent rester pâles."
  fill: "Laissez-les refroidir, puis assemblez-les deux par deux avec {le dulce}.[ Roulez les bords dans {le coconut}.]"
  tips: "Ils sont plus fondants après une nuit en boîte hermétique."
de:
  title: Alfajores
  dough: "{Den butter} mit {dem sugar} cremig schlagen, {den yolk+zest} einrühren. {Den starch+flour+baking-powder} darübersieben und alles nur kurz zu einem Teig zusammendrücken."
  bake: "Den Teig {6 mm} dick ausrollen und Kreise von {5 cm} ausstechen. Auf Backpapier {time2} backen; sie sollen hell bleiben."
  fill: "Die Kekse auskühlen lassen und je zwei mit {dem dulce} zusammensetzen.[ Die Ränder {im coconut} rollen.]"
  tips: "Nach einer Nacht in der Dose sind die Alfajores noch zarter."
it:
  title: Alfajores
  dough: "Montate {il butter} con {il sugar} e unite {il yolk+zest}. Setacciate sopra {il starch+flour+baking-powder} e compattate senza impastare."
  bake: "Stendete l'impasto a uno spessore di {6 mm} e ritagliate dei dischi di {5 cm}. Infornateli su carta forno per {time2}: devono restare chiari."
  fill: "Fateli raffreddare e accoppiateli con {il dulce}.[ Passate i bordi {nel coconut}.]"
  tips: "Dopo una notte in una scatola chiusa sono più teneri."
