home: [GB, IE, AU, NZ]
family: pastry
serves: 12
prep: 10
aka: [mince pies, mince pie]
items:
  pastry: sweet-pastry or shortcrust-pastry 400 g, core
  fruit: raisin or sultana 220 g, core
  apple: 1, peeled-grated
  orange: 1, minor, zested-juiced
  sugar: brown-sugar 70 g
  butter: 40 g, minor
  spice: mixed-spice or cinnamon 1.5 tsp, minor
  brandy: 2 tbsp, optional
steps: { simmer: 10 + 40, heat-oven: 200C, fill: 15, bake: 18-20, cool-in-tin: 10 }
en:
  title: Mince pies
  simmer: "Simmer {the fruit+apple+sugar+butter+spice} with the zest and juice of {the orange} for {time}, until sticky.[ Stir in {the brandy}.] Cool for {time2}."
  fill: "Roll {the pastry} {3 mm} thick and line a shallow bun tin with {8 cm} rounds. Fill, and top with stars cut from the trimmings."
  bake: "Bake for {time}, until golden."
  tips: "Do not overfill them, or they will stick to the tin."
es:
  title: Mince pies navideños
  simmer: "Cuece {el fruit+apple+sugar+butter+spice} con la ralladura y el zumo {del orange} durante {time}, hasta que el relleno espese.[ Añade {el brandy}.] Deja enfriar {time2}."
  fill: "Estira {el pastry} hasta que tenga {3 mm} de grosor, corta discos de {8 cm} y forra con ellos unos moldes de tartaleta. Reparte el relleno y cúbrelo con estrellas hechas con los recortes de masa."
  bake: "Hornea las tartaletas {time}, hasta que se doren."
  tips: "No llenes demasiado las tartaletas, porque el relleno se saldría y se pegarían al molde."
pt:
  title: Mince pies de Natal
  simmer: "Cozinhe {o fruit+apple+sugar+butter+spice} com as raspas e o suco {do orange} por {time}, até apurar.[ Junte {o brandy}.] Deixe esfriar por {time2}."
  fill: "Estenda {o pastry} com {3 mm} de espessura, corte discos de {8 cm} e forre as forminhas com eles. Recheie e cubra com estrelas recortadas das aparas."
  bake: "Asse por {time}, até dourar."
  tips: "Não encha demais as tortinhas, senão ficam presas nas forminhas."
pt-PT:
  simmer: "Cozinhe {o fruit+apple+sugar+butter+spice} com a raspa e o sumo {do orange} durante {time}, até apurar.[ Junte {o brandy}.] Deixe arrefecer durante {time2}."
  tips: "Não encha demasiado as tarteletes, senão ficam presas às forminhas."
fr:
  title: Mince pies de Noël
  simmer: "Faites compoter {le fruit+apple+sugar+butter+spice} {time} avec le zeste et le jus {du orange}.[ Ajoutez {le brandy}.] Laissez refroidir {time2}."
  fill: "Étalez {le pastry} sur {3 mm} d'épaisseur, découpez-y des disques de {8 cm} et foncez-en des moules à tartelettes. Garnissez-les de la préparation aux fruits et couvrez-les d'étoiles découpées dans les chutes de pâte."
  bake: "Enfournez {time}, jusqu'à ce que les tartelettes soient dorées."
  tips: "Ne remplissez pas trop les tartelettes : elles déborderaient et colleraient au moule."
de:
  title: Mince Pies
  simmer: "{Den fruit+apple+sugar+butter+spice} mit Abrieb und Saft {vom orange} {time} dicklich einkochen.[ {Den brandy} einrühren.] {time2} abkühlen lassen."
  fill: "{Den pastry} {3 mm} dick ausrollen, Kreise von {8 cm} ausstechen und die Mulden eines Muffinblechs damit auslegen. Die Fruchtmasse einfüllen. Aus den Teigresten Sterne ausstechen und darauflegen."
  bake: "Die Pies {time} goldbraun backen."
  tips: "Nicht zu viel Füllung nehmen, sonst kleben die Pies in der Form."
it:
  title: Mince pies di Natale
  simmer: "Cuocete {il fruit+apple+sugar+butter+spice} con scorza e succo {del orange} per {time}, finché il composto si addensa.[ Unite {il brandy}.] Fate raffreddare {time2}."
  fill: "Stendete {il pastry} a {3 mm} e foderate degli stampini con dischi da {8 cm}. Farcite e coprite con stelle ricavate dai ritagli."
  bake: "Infornate {time}, fino a doratura."
  tips: "Non riempite troppo le tortine, o si attaccano allo stampo."
