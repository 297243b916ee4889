home: [FR, BE]
family: cake
classic: true
serves: 10
prep: 5
aka: [pain d'épices, pain d'épice]
items:
  honey: 250 g, core
  milk: 150 ml
  butter: 50 g
  sugar: brown-sugar 50 g
  flour: rye-flour or flour 250 g, core
  soda: baking-soda 1 tsp, minor
  spice: mixed-spice or cinnamon 3 tsp, minor
  aniseed: 1 tsp, optional, ground
steps: { heat-oven: 160C, warm: 4, mix: 4, bake: 50-55, cool-in-tin: 15 }
en:
  title: "Pain d'épices (French spice loaf)"
  warm: "Warm {the honey+milk+butter+sugar} until melted, without boiling."
  mix: "Mix {the flour+soda+spice+aniseed} and gradually whisk in the liquid until smooth."
  bake: "Pour into a lined {pan 24} loaf tin and bake for {time}, until a skewer comes out clean."
  tips: "Wrap the loaf and keep it for a day or two before slicing, as it softens with time."
es:
  title: "Pan de especias francés"
  aka: [pan de especias]
  warm: "Calienta {el honey+milk+butter+sugar} hasta que todo se funda, sin que hierva."
  mix: "Mezcla {el flour+soda+spice+aniseed} y añade el líquido poco a poco, batiendo hasta que no haya grumos."
  bake: "Vierte la masa en un molde alargado de {pan 24} forrado con papel de horno y hornéala {time}, hasta que al pincharla el palillo salga limpio."
  tips: "Envuélvelo y espera un par de días antes de comerlo: estará más tierno."
pt:
  title: "Pão de especiarias francês"
  warm: "Aqueça {o honey+milk+butter+sugar} até obter uma mistura homogênea, sem deixar ferver."
  mix: "Misture {o flour+soda+spice+aniseed}. Junte aos poucos o líquido quente, batendo até a massa ficar lisa."
  bake: "Despeje em uma forma retangular forrada de {pan 24} e asse por {time}, até o palito sair limpo."
  tips: "Embrulhe o pão e espere um ou dois dias antes de servir: ele fica mais macio."
pt-PT:
  bake: "Deite a massa numa forma retangular forrada de {pan 24} e leve ao forno durante {time}, até um palito sair limpo."
  tips: "Embrulhe o pão e espere um ou dois dias antes de servir: fica mais macio."
fr:
  title: "Pain d'épices"
  warm: "Faites chauffer {le honey+milk+butter+sugar} à feu doux, sans faire bouillir, jusqu'à ce que tout soit fondu."
  mix: "Mélangez {le flour+soda+spice+aniseed}, puis incorporez peu à peu la préparation chaude, jusqu'à obtenir une pâte lisse."
  bake: "Versez la pâte dans un moule à cake chemisé de {pan 24} et enfournez pour {time}, jusqu'à ce que la lame d'un couteau ressorte sèche."
  tips: "Emballez le gâteau et patientez un jour ou deux avant de le déguster : il gagnera en moelleux."
de:
  title: "Französischer Gewürzkuchen"
  aka: [Honigkuchen]
  warm: "{Den honey+milk+butter+sugar} erwärmen, bis alles geschmolzen ist, aber nicht kochen lassen."
  mix: "{Den flour+soda+spice+aniseed} mischen. Die warme Flüssigkeit nach und nach einrühren, bis ein glatter Teig entsteht."
  bake: "Den Teig in eine mit Backpapier ausgelegte Kastenform ({pan 24}) füllen und {time} backen, bis an einem Holzstäbchen kein Teig mehr haftet."
  tips: "Den Kuchen gut einwickeln und ein bis zwei Tage durchziehen lassen."
it:
  title: "Pain d'épices"
  aka: [pan di spezie]
  warm: "Scaldate {il honey+milk+butter+sugar} finché tutto è sciolto, senza far bollire."
  mix: "Mescolate {il flour+soda+spice+aniseed} e unite il liquido poco alla volta, fino a ottenere un impasto liscio."
  bake: "Versate in uno stampo da plumcake foderato da {pan 24} e infornate per {time}, finché uno stecchino esce asciutto."
  tips: "Avvolgete il dolce nella pellicola e aspettate un paio di giorni prima di mangiarlo: diventerà più morbido."
