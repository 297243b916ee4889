home: [IN, PK]
family: sweets
classic: true
serves: 6
least: 3
difficulty: medium
prep: 5
aka: [jalebi, jilebi]
items:
  flour: 125 g, core
  starch: cornstarch 2 tbsp, minor
  yogurt: 100 g
  warm: water 100 ml, lukewarm, for-batter
  soda: baking-soda 1 pinch, minor
  sugar: 300 g, core, keep
  water: 180 ml, for-syrup
  saffron: 1 pinch, optional
  lemon: lemon-juice 1 tsp, minor
  oil: for-frying
steps: { batter: 12h, syrup: 7, heat-frying-oil: "5, 170C, of oil", fry: 10, dip: 5 }
en:
  title: Jalebi
  batter: "For the batter, whisk {the flour+starch+yogurt+warm} until thick and smooth but still pourable. Cover and leave for {time}, until bubbly and slightly sour."
  syrup: "For the syrup, boil {the sugar+water+saffron+lemon} for {time}, until a cooled drop pulls into a thread. Keep warm."
  fry: "Beat {the soda} into the batter and spoon it into a piping bag fitted with a fine tip. Pipe a few spirals at a time into the oil, working from the centre outwards, and fry until crisp on both sides."
  dip: "Drain each batch of jalebi, dip them briefly in the warm syrup and serve straight away."
  tips: "Keep the syrup warm, not hot: hot syrup softens the spirals, and cold syrup does not soak in."
es:
  title: Jalebi
  batter: "Bate {el flour+starch+yogurt+warm} hasta obtener una masa espesa pero fluida. Tapa y deja fermentar {time}, hasta que burbujee."
  syrup: "Hierve {el sugar+water+saffron+lemon} {time}, hasta obtener un almíbar a punto de hebra. Mantenlo tibio."
  fry: "Añade {el soda} a la masa y pásala a una manga de boquilla fina. Traza unas pocas espirales en el aceite, del centro hacia fuera, y fríelas hasta que estén crujientes por ambos lados."
  dip: "Escurre las espirales, pásalas un momento por el almíbar tibio y sírvelas enseguida."
  tips: "El almíbar debe estar tibio: si está muy caliente, ablanda las espirales, y si está frío, no lo absorben."
pt:
  title: Jalebi
  batter: "Bata {o flour+starch+yogurt+warm} até obter uma massa grossa, mas fluida. Cubra e deixe fermentar por {time}, até borbulhar."
  syrup: "Ferva {o sugar+water+saffron+lemon} por {time}, até o ponto de fio. Mantenha a calda morna."
  fry: "Misture {o soda} com a massa e passe-a para uma bisnaga de bico fino. Desenhe poucas espirais de cada vez no óleo, do centro para fora, e frite até ficarem crocantes dos dois lados."
  dip: "Escorra as espirais à medida que ficarem prontas, passe-as rapidamente pela calda morna e sirva logo."
  tips: "Mantenha a calda morna: se estiver muito quente, amolece as espirais; se estiver fria, não é absorvida."
pt-PT:
  syrup: "Ferva {o sugar+water+saffron+lemon} durante {time}, até atingir o ponto de fio. Mantenha a calda morna."
fr:
  title: Jalebi
  batter: "Fouettez {le flour+starch+yogurt+warm} en une pâte épaisse mais coulante. Couvrez et laissez fermenter {time}, jusqu'à ce qu'elle fasse des bulles."
  syrup: "Faites bouillir {le sugar+water+saffron+lemon} {time}, jusqu'à ce que le sirop forme un fil. Gardez-le au chaud."
  fry: "Incorporez {le soda} à la pâte et remplissez-en une poche munie d'une douille fine. Tracez quelques spirales dans l'huile, du centre vers l'extérieur, et faites-les frire jusqu'à ce qu'elles soient croustillantes des deux côtés."
  dip: "Égouttez les jalebis au fur et à mesure, trempez-les brièvement dans le sirop tiède en les retournant et servez aussitôt."
  tips: "Gardez le sirop tiède : brûlant, il ramollit les spirales, et froid, il ne pénètre pas."
de:
  title: Jalebi
  batter: "{Den flour+starch+yogurt+warm} zu einem dickflüssigen Teig rühren. Zugedeckt {time} stehen lassen, bis er Blasen wirft."
  syrup: "{Den sugar+water+saffron+lemon} {time} zu einem Sirup kochen, bis ein abgekühlter Tropfen einen Faden zieht. Warm halten."
  fry: "{Den soda} unter den Teig schlagen und diesen in einen Spritzbeutel mit feiner Tülle füllen. Portionsweise Spiralen von innen nach außen ins Öl spritzen und beidseitig knusprig frittieren."
  dip: "Jede Portion abtropfen lassen, kurz im warmen Sirup wenden und gleich essen."
  tips: "Den Sirup nur warm halten: Ist er heiß, weichen die Spiralen auf, ist er kalt, zieht er nicht ein."
it:
  title: Jalebi
  batter: "Sbattete {il flour+starch+yogurt+warm} fino a ottenere una pastella densa ma fluida. Coprite e lasciate fermentare {time}, finché fa le bolle."
  syrup: "Fate bollire {il sugar+water+saffron+lemon} per {time}, finché lo sciroppo fa il filo. Tenete in caldo."
  fry: "Unite {il soda} alla pastella e versatela in una tasca con bocchetta fine. Disegnate poche spirali alla volta nell'olio, dal centro verso l'esterno, e friggetele finché sono croccanti sui due lati."
  dip: "Scolatele man mano, rigiratele un attimo nello sciroppo tiepido e servite subito."
  tips: "Tenete lo sciroppo tiepido: se è bollente ammorbidisce le spirali, se è freddo non penetra."
