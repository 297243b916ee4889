home: [US, CA, GB, AU, DE]
family: muffin
classic: true
serves: 12
prep: 5
aka: [blueberry muffins]
items:
  flour: or gluten-free-flour 280 g, core
  sugar: 160 g
  baking-powder: 2.5 tsp, minor
  salt: 0.5 tsp
  milk: or buttermilk 180 ml
  butter: 110 g, melted
  egg: 2
  vanilla: 1 tsp, optional
  blueberry: 250 g, core
steps: { heat-oven: 200C, mix: 4, fill: 4, bake: 20-22 }
en:
  title: Blueberry muffins
  mix: "Mix {the flour+baking-powder+salt} with all but a little of {the sugar}. Add {the milk+butter+egg+vanilla} and stir just until moistened."
  fill: "Fold in {the blueberry}. Fill paper cases in a muffin tin almost to the top and sprinkle with the remaining {sugar}."
  bake: "Bake for {time}, until domed, golden and springy."
  tips: "If you use frozen berries, add them straight from the freezer so that they do not stain the batter."
es:
  title: "Muffins de {blueberry.pl}"
  mix: "Reserva una cucharada {del sugar} y mezcla el resto con {el flour+baking-powder+salt}. Añade {el milk+butter+egg+vanilla} y remueve solo hasta integrar los ingredientes."
  fill: "Incorpora {el blueberry}. Llena casi hasta arriba las cápsulas de un molde para muffins y espolvorea con el resto {del sugar}."
  bake: "Hornea los muffins {time}, hasta que suban y se doren."
  tips: "Si la fruta es congelada, añádela sin descongelar para que no tiña la masa."
pt:
  title: "Muffins de {blueberry.sg}"
  aka: [muffin de blueberry]
  mix: "Reserve uma colherada {do sugar} e misture o restante com {o flour+baking-powder+salt}. Junte {o milk+butter+egg+vanilla} e mexa só até ligar a massa."
  fill: "Incorpore {o blueberry}. Encha forminhas de muffin quase até a borda e polvilhe o restante {do sugar}."
  bake: "Asse por {time}, até os muffins crescerem e dourarem."
  tips: "Se usar fruta congelada, não a descongele, para não tingir a massa."
pt-PT:
  mix: "Reserve uma colherada {do sugar} e misture o resto com {o flour+baking-powder+salt}. Junte {o milk+butter+egg+vanilla} e mexa só até a massa ligar."
  fill: "Envolva {o blueberry}. Encha forminhas de muffin quase até à borda e polvilhe com o resto {do sugar}."
fr:
  title: "Muffins {au blueberry.pl}"
  mix: "Réservez une cuillerée {de sugar} et mélangez le reste avec {le flour+baking-powder+salt}. Ajoutez {le milk+butter+egg+vanilla}, puis remuez juste assez pour amalgamer la pâte."
  fill: "Incorporez {le blueberry}. Remplissez presque à ras les caissettes d'un moule à muffins et saupoudrez du reste {de sugar}."
  bake: "Enfournez {time}, jusqu'à ce que les muffins soient bombés et dorés."
  tips: "Si vous utilisez des fruits surgelés, ajoutez-les sans les décongeler, pour ne pas teinter la pâte."
de:
  title: "{blueberry~muffins}"
  aka: [Blaubeermuffins, Heidelbeermuffins]
  mix: "Einen Löffel {vom sugar} beiseitestellen, den Rest mit {dem flour+baking-powder+salt} mischen. {Den milk+butter+egg+vanilla} nur kurz unterrühren."
  fill: "{Den blueberry} unterheben. Papierförmchen in einem Muffinblech fast bis zum Rand mit Teig füllen und mit dem Rest {vom sugar} bestreuen."
  bake: "{time} backen, bis die Muffins gewölbt und goldbraun sind."
  tips: "Tiefgekühlte Früchte gefroren unterheben, dann färben sie den Teig nicht."
it:
  title: Muffin ai mirtilli
  mix: "Tenete da parte un cucchiaio di {sugar} e mescolate il resto con {il flour+baking-powder+salt}. Unite {il milk+butter+egg+vanilla} e lavorate l'impasto quel tanto che basta per amalgamarlo."
  fill: "Incorporate {il blueberry}. Riempite quasi fino all'orlo i pirottini in uno stampo da muffin e cospargete con il resto {del sugar}."
  bake: "Infornate per {time}, finché i muffin sono gonfi e dorati."
  tips: "Se usate frutta surgelata, unitela senza scongelarla, così non tinge l'impasto."
variants:
  vegan:
    items: { egg: plant-yogurt or apple-sauce 120 g }
    en: { title: Vegan blueberry muffins }
    es: { title: "Muffins veganos de {blueberry.pl}" }
    pt: { title: "Muffins veganos de {blueberry.sg}" }
    pt-PT:
      title: "Muffins vegan de {blueberry.sg}"
    fr: { title: "Muffins végans {au blueberry.pl}" }
    de: { title: "Vegane {blueberry~muffins}" }
    it: { title: Muffin vegani ai mirtilli }
