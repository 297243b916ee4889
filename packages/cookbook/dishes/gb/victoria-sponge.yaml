home: [GB, IE, AU]
family: cake
classic: true
serves: 10
prep: 5
aka: [Victoria sponge, Victoria sandwich]
items:
  butter: 200 g, core, softened
  sugar: 200 g
  egg: 4, core
  flour: or gluten-free-flour 200 g, core
  powder: baking-powder 2.5 tsp, minor
  jam: raspberry-jam or strawberry-jam 150 g
  cream: 200 ml, optional, keep, cold
  icing: icing-sugar 1 tbsp, optional
steps: { heat-oven: 180C, mix: 4 + 4, bake: 22-25 + 45, fill: 6 }
en:
  title: Victoria sponge
  mix: "Beat {the butter+sugar} for {time}, until pale and fluffy. Beat in {the egg} gradually, then fold in {the flour+powder}."
  bake: "Divide between a pair of lined {pan 20} tins and bake for {time}, until golden and springy. Turn out and cool for {time2}."
  fill: "Spread {the jam} over one sponge.[ Softly whip {the cream} and spread it on top.] Cover with the second sponge.[ Dust with {the icing}.]"
  tips: "Have everything at room temperature so that the batter does not curdle."
es:
  title: Bizcocho Victoria
  aka: [tarta Victoria]
  mix: "Bate {el butter+sugar} {time}, hasta que la mezcla blanquee. Añade {el egg} poco a poco e incorpora {el flour+powder} con suavidad."
  bake: "Reparte la masa en dos moldes forrados de {pan 20} y hornea {time}, hasta que los bizcochos estén dorados y elásticos. Desmóldalos y déjalos enfriar {time2}."
  fill: "Cubre uno de los bizcochos con {el jam}[ y con {el cream} {cream=batido}] y coloca el otro encima.[ Espolvorea con {el icing}.]"
  tips: "Ten todo a temperatura ambiente para que la masa no se corte."
pt:
  title: Bolo Victoria
  mix: "Bata {o butter+sugar} por {time}, até clarear. Junte {o egg} aos poucos e incorpore {o flour+powder} com delicadeza."
  bake: "Divida a massa entre duas formas forradas de {pan 20} e asse por {time}, até os bolos dourarem e ficarem elásticos ao toque. Desenforme e deixe esfriar por {time2}."
  fill: "Cubra um dos discos com {o jam}[ e {o cream} {cream=batido} em ponto de chantili] e ponha o outro disco por cima.[ Polvilhe com {o icing}.]"
  tips: "Use os ingredientes da massa em temperatura ambiente, para que ela não talhe."
pt-PT:
  mix: "Bata {o butter+sugar} durante {time}, até obter um creme esbranquiçado. Junte {o egg} aos poucos e envolva delicadamente {o flour+powder}."
  bake: "Divida a massa por duas formas forradas de {pan 20} e leve ao forno durante {time}, até os bolos dourarem e ficarem elásticos ao toque. Desenforme-os e deixe-os arrefecer durante {time2}."
  fill: "Cubra um dos discos com {o jam}[ e {o cream} {cream=batido} em chantilly] e ponha o outro disco por cima.[ Polvilhe com {o icing}.]"
  tips: "Use os ingredientes da massa à temperatura ambiente, para que esta não talhe."
fr:
  title: Victoria sponge cake
  aka: [gâteau Victoria]
  mix: "Battez {le butter+sugar} {time}, jusqu'à ce que le mélange blanchisse. Ajoutez peu à peu {le egg}, puis incorporez {le flour+powder}."
  bake: "Répartissez la pâte dans deux moules chemisés de {pan 20} et enfournez pour {time}, jusqu'à ce que le dessus soit doré et souple. Démoulez les gâteaux et laissez-les refroidir {time2}."
  fill: "Étalez {le jam} sur l'un des gâteaux[, ajoutez {le cream} {cream=monté} en chantilly], puis posez le second gâteau dessus.[ Saupoudrez {de icing}.]"
  tips: "Sortez les ingrédients du réfrigérateur à l'avance : s'ils sont à température ambiante, la pâte restera homogène."
de:
  title: Victoria Sponge Cake
  mix: "{Den butter+sugar} {time} hell und cremig schlagen. Nach und nach {den egg} einrühren, dann {den flour+powder} unterheben."
  bake: "Den Teig auf zwei mit Backpapier ausgelegte Formen ({pan 20}) verteilen und {time} backen, bis die Böden goldgelb sind und auf leichten Druck zurückfedern. Stürzen und {time2} abkühlen lassen."
  fill: "Einen Boden mit {dem jam} bestreichen.[ {Den cream} steif schlagen und darauf verteilen.] Den zweiten Boden auflegen.[ Mit {dem icing} bestäuben.]"
  tips: "Alle Zutaten für den Teig sollten zimmerwarm sein, damit er nicht gerinnt."
it:
  title: Victoria sponge
  aka: [torta Victoria]
  mix: "Montate {il butter+sugar} per {time}, finché il composto è chiaro. Unite {il egg} poco alla volta e incorporate {il flour+powder}."
  bake: "Dividete l'impasto in due tortiere foderate da {pan 20} e infornate per {time}, finché i dischi sono dorati ed elastici. Sformate e fate raffreddare {time2}."
  fill: "Spalmate {il jam} su un disco[, aggiungete {il cream} {cream=montato}] e coprite con l'altro.[ Spolverate con {il icing}.]"
  tips: "Usate ingredienti a temperatura ambiente, così l'impasto non impazzisce."
