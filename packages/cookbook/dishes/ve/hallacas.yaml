home: [VE]
family: tamale
classic: true
serves: 10
least: 4
difficulty: medium
prep: 45
aka: [hallacas, hallaca, hayacas]
items:
  beef: stewing-beef 500 g, core, diced-small
  pork: pork-shoulder 500 g, diced-small
  onion: 2, chopped
  red-pepper: 2, chopped
  garlic: 5 clove, minor, crushed
  wine: dessert-wine or red-wine 150 ml
  caper: 2 tbsp, minor
  flour: arepa-flour 500 g, core
  stock: chicken-stock 1.1 l
  annatto: ground-annatto 3 tsp, minor
  oil: 150 ml
  raisin: 60 g
  olive: stuffed-olive 100 g
  leaf: banana-leaf 12, core
  salt: 2 tsp
steps: { colour: 5, stew: 90 + 45, dough: "10, during", wrap: 45, boil: 60 }
en:
  title: "Hallacas"
  colour: "Warm {the oil} gently with {the annatto} in a small pan, until it turns deep orange."
  stew: "Soften {the onion+red-pepper+garlic} in a pot with a quarter of this oil. Add {the beef+pork+wine+caper+salt}, along with a quarter of {the stock}. Cover and simmer gently for {time}, adding a splash of water if the pot dries out, until the meat is cooked through and the sauce is thick. Leave to cool."
  dough: "Knead {the flour} with the rest of {the stock} and the remaining oil to make a soft dough."
  wrap: "Soften {the leaf} over a flame, then cut into squares and grease them. Press a ball of dough out thinly on a square and top it with some of the stew and a few of {the raisin+olive}. Fold into a parcel, wrap in a second square and tie with string. Repeat with the remaining dough and filling."
  boil: "Simmer the parcels in a large pot of salted water for {time}, and drain them well before opening."
  tips: "Make the stew a day ahead: it is easier to wrap when cold."
es:
  title: "Hallacas"
  colour: "Calienta {el oil} con {el annatto} a fuego suave, hasta que tome color."
  stew: "Sofríe {el onion+red-pepper+garlic} en una cuarta parte de ese aceite. Añade {el beef+pork+wine+caper+salt} junto con una cuarta parte {del stock}. Tapa y cocina {time} a fuego suave, hasta que el guiso espese y la carne esté bien cocida; agrega un poco de agua si se seca. Déjalo enfriar."
  dough: "Amasa {el flour} con el resto {del stock} y del aceite hasta tener una masa suave."
  wrap: "Ablanda {el leaf} sobre la llama, {leaf=córtalo} en cuadrados y engrásalos. Extiende sobre cada uno una bola de masa hasta dejarla bien fina y pon encima un poco de guiso con {el raisin+olive}. Dobla la hoja, envuelve el paquete con otro trozo de hoja y amárralo."
  boil: "Hierve las hallacas {time} en agua con sal y escúrrelas antes de abrirlas."
  tips: "Prepara el guiso la víspera: si está frío, es más fácil envolver las hallacas."
pt:
  title: "Hallacas"
  colour: "Aqueça {o oil} com {o annatto} em fogo baixo, até ganhar cor."
  stew: "Refogue {o onion+red-pepper+garlic} em um quarto desse óleo. Junte {o beef+pork+wine+caper+salt} com um quarto {do stock}. Tampe e cozinhe em fogo baixo por {time}, até o molho engrossar e a carne ficar bem cozida; se secar, junte um pouco de água. Deixe esfriar."
  dough: "Amasse {o flour} com o resto {do stock} e do óleo até obter uma massa macia."
  wrap: "Passe {o leaf} pela chama para {leaf=amolecer/amolecerem}, corte em quadrados e unte-os. Sobre cada quadrado, estenda uma bola de massa até ficar bem fina e ponha um pouco de recheio[, com {o raisin+olive}]. Dobre, embrulhe em outro pedaço de folha e amarre."
  boil: "Cozinhe as hallacas em água fervente com sal por {time} e escorra-as antes de abrir."
  tips: "Faça o recheio na véspera: com ele frio, fica mais fácil montar as hallacas."
pt-PT:
  stew: "Refogue {o onion+red-pepper+garlic} num quarto desse óleo. Junte {o beef+pork+wine+caper+salt} com um quarto {do stock}. Tape e cozinhe em lume brando durante {time}, até o molho engrossar e a carne ficar bem cozinhada; se secar, junte um pouco de água. Deixe arrefecer."
  wrap: "Passe {o leaf} pela chama para {leaf=amolecer/amolecerem}, {leaf=corte-o} em quadrados e unte-os. Sobre cada quadrado, estenda uma bola de massa até ficar bem fina e ponha por cima um pouco de recheio[, com {o raisin+olive}]. Dobre a folha, embrulhe a hallaca noutro pedaço de folha e ate-a."
  boil: "Coza as hallacas em água a ferver com sal durante {time} e escorra-as antes de as abrir."
  tips: "Faça o recheio na véspera: depois de frio, é mais fácil montar as hallacas."
fr:
  title: "Hallacas"
  colour: "Faites chauffer doucement {le oil} avec {le annatto}, jusqu'à obtenir une couleur orangée soutenue."
  stew: "Faites fondre {le onion+red-pepper+garlic} dans un quart de cette huile. Ajoutez {le beef+pork+wine+caper+salt}, plus un quart {du stock}. Couvrez et laissez mijoter {time} à feu doux, en ajoutant un peu d'eau si nécessaire, jusqu'à ce que la farce soit épaisse et cuite à cœur, puis laissez refroidir."
  dough: "Pétrissez {le flour} avec le reste {du stock} et de l'huile en une pâte souple."
  wrap: "Assouplissez {le leaf} au-dessus d'une flamme, puis découpez-y des carrés et huilez-les. Étalez finement une boule de pâte sur chacun et ajoutez de la farce, ainsi que {le raisin+olive}. Repliez en paquets, enveloppez chacun d'un second carré et ficelez."
  boil: "Faites cuire les hallacas {time} à l'eau salée frémissante et égouttez-les avant de les ouvrir."
  tips: "Préparez la farce la veille : une fois froide, elle est plus facile à manipuler."
de:
  title: "Hallacas"
  colour: "{Den oil} mit {dem annatto} sanft erwärmen, bis es tieforange ist."
  stew: "{Den onion+red-pepper+garlic} in einem Viertel des Öls dünsten. {Den beef+pork+wine+caper+salt} sowie ein Viertel {vom stock} zugeben. Zugedeckt bei milder Hitze {time} schmoren, bis das Fleisch durchgegart und die Sauce dick ist, dabei nach Bedarf etwas Wasser zugießen. Die Füllung abkühlen lassen."
  dough: "{Den flour} mit dem Rest {vom stock} und dem übrigen Öl zu einem weichen Teig verkneten."
  wrap: "{Den leaf} kurz über einer Flamme erhitzen, bis sie geschmeidig sind, dann in Quadrate schneiden und ölen. Je eine Teigkugel darauf flach drücken und etwas Füllung sowie {raisin+olive} daraufgeben. Zu Päckchen falten, in ein zweites Blatt wickeln und verschnüren."
  boil: "Die Päckchen in Salzwasser {time} köcheln und vor dem Öffnen abtropfen lassen."
  tips: "Die Füllung am Vortag kochen, kalt lässt sie sich besser einpacken."
it:
  title: "Hallacas"
  colour: "Scaldate piano {il oil} con {il annatto}, finché si colora."
  stew: "Fate appassire {il onion+red-pepper+garlic} in un quarto dell'olio. Unite {il beef+pork+wine+caper+salt} con un quarto {del stock}. Coprite e stufate a fuoco dolce per {time}, aggiungendo poca acqua se serve, finché la carne è ben cotta e il sugo denso, e fate raffreddare."
  dough: "Impastate {il flour} con il resto {del stock} e dell'olio."
  wrap: "Ammorbidite {il leaf} sulla fiamma, {leaf=tagliatelo} a quadrati e ungeteli. Stendete su ognuno una pallina d'impasto in uno strato sottile e farcite con lo stufato, aggiungendo {raisin+olive}. Chiudete a pacchetto, avvolgete in un secondo quadrato e legate."
  boil: "Lessate le hallacas in acqua salata per {time} e fatele sgocciolare prima di aprirle."
  tips: "Preparate lo stufato il giorno prima: con il ripieno freddo è più facile chiudere i pacchetti."
