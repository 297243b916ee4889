home: [CA]
family: wrap
serves: 6
least: 4
prep: 10
aka: [donair, Halifax donair]
items:
  beef: ground-beef 750 g, core
  breadcrumbs: 50 g
  oregano: 2 tsp, minor, dried
  paprika: 2 tsp, minor
  cayenne: 0.5 tsp, optional
  garlic: garlic-powder 2 tsp, minor
  milk: condensed-milk 200 g, core
  vinegar: 4 tbsp
  pitta: 6, core
  tomato: 2, diced
  onion: 1, chopped-fine
  salt: 1.5 tsp
steps: { heat-oven: 160C, loaf: "8 + 75, by-size", sauce: 3 + 2h, sear: 6, build: 4 }
en:
  title: Halifax donair
  loaf: "Knead {the beef+breadcrumbs+oregano+paprika+cayenne+salt} with most of {the garlic} for {time}, until sticky. Shape into a tight loaf and bake for {time2}, until cooked through."
  sauce: "Fold {the vinegar} and the rest of {the garlic} gently into {the milk} until thick. Chill the sauce and the cooled loaf for {time2}."
  sear: "Slice the cold loaf as thinly as you can and sear the slices in a hot pan until the edges are crisp."
  build: "Dampen and warm {the pitta}, fill with the meat, top with {the tomato+onion}, spoon on the sauce and roll up."
  tips: "Bake the meat the day before, as it slices thinnest when fully cold. Do not beat the sauce, or it turns runny."
es:
  title: Donair de Halifax
  loaf: "Amasa durante {time} {el beef+breadcrumbs+oregano+paprika+cayenne+salt} con tres cuartas partes {del garlic}. Forma un rollo compacto y hornéalo {time2}, hasta que esté bien cocido."
  sauce: "Mezcla con suavidad {el vinegar}, el resto {del garlic} y {el milk} hasta obtener una salsa espesa. Deja templar la carne y refrigérala {time2}, al igual que la salsa."
  sear: "Corta la carne fría lo más fina que puedas y dórala en una sartén bien caliente, hasta que los bordes estén crujientes."
  build: "Humedece y calienta {el pitta}. {pitta=Rellénalo} con la carne, {el tomato+onion}, añade la salsa y {pitta=enróllalo}."
  tips: "Hornea la carne la víspera: bien fría se corta más fina. No batas la salsa, o se volverá líquida."
pt:
  title: Donair de Halifax
  loaf: "Amasse {o beef+breadcrumbs+oregano+paprika+cayenne+salt} com três quartos {do garlic} por {time}. Molde um rolo firme e asse por {time2}, até cozinhar por completo."
  sauce: "Junte {ao milk} {o vinegar} e o restante {do garlic} e mexa de leve, até engrossar. Quando a carne amornar, leve-a à geladeira, assim como o molho, por {time2}."
  sear: "Fatie a carne fria o mais fino que puder e doure em uma frigideira bem quente, até as bordas ficarem crocantes."
  build: "Umedeça e aqueça {o pitta}, recheie com a carne, junte {o tomato+onion}, regue com o molho e enrole."
  tips: "Asse a carne na véspera, pois bem fria ela é mais fácil de cortar em fatias finas. Não bata o molho, senão ele fica ralo."
pt-PT:
  sear: "Fatie a carne fria o mais fino que puder e aloure-a numa frigideira bem quente, até as bordas ficarem crocantes."
  build: "Humedeça e aqueça {o pitta}, {pitta=recheie-o} com a carne, junte {o tomato+onion}, regue com o molho e {pitta=enrole-o}."
  tips: "Asse a carne na véspera, porque bem fria é mais fácil de cortar em fatias finas. Não bata o molho, senão fica demasiado líquido."
fr:
  title: Donair d'Halifax
  loaf: "Malaxez {le beef+breadcrumbs+oregano+paprika+cayenne+salt} {time} avec les trois quarts {du garlic}. Façonnez un cylindre serré et enfournez {time2}, jusqu'à cuisson à cœur."
  sauce: "Incorporez doucement {le vinegar} et le reste {du garlic} {au milk}, jusqu'à ce que la sauce épaississe. Laissez tiédir la viande, puis placez-la {time2} au réfrigérateur, ainsi que la sauce."
  sear: "Tranchez la viande froide le plus finement possible et saisissez-la dans une poêle bien chaude, jusqu'à ce que les bords croustillent."
  build: "Humectez {le pitta}, {pitta=faites-le} chauffer et {pitta=garnissez-le} de viande. Ajoutez {le tomato+onion}, nappez de sauce et roulez."
  tips: "Cuisez la viande la veille : bien froide, elle se tranche plus finement. Ne fouettez pas la sauce, elle se liquéfierait."
de:
  title: Halifax Donair
  loaf: "{Den beef+breadcrumbs+oregano+paprika+cayenne+salt} mit drei Vierteln {vom garlic} {time} kneten, bis die Masse klebt. Einen festen Laib formen und {time2} backen, bis er durchgegart ist."
  sauce: "{Den vinegar} und den Rest {vom garlic} behutsam unter {den milk} ziehen, bis die Sauce andickt. Die Sauce und den abgekühlten Laib {time2} kalt stellen."
  sear: "Den kalten Laib möglichst dünn aufschneiden und die Scheiben in einer heißen Pfanne anbraten, bis die Ränder knusprig sind."
  build: "{Den pitta} anfeuchten, erwärmen, mit dem Fleisch belegen, {den tomato+onion} daraufgeben, mit Sauce beträufeln und aufrollen."
  tips: "Das Fleisch am Vortag backen, ganz kalt lässt es sich am dünnsten schneiden. Die Sauce nicht schlagen, sonst wird sie dünn."
it:
  title: Donair di Halifax
  loaf: "Impastate {il beef+breadcrumbs+oregano+paprika+cayenne+salt} con tre quarti {del garlic} per {time}. Formate un polpettone compatto e infornatelo per {time2}, finché è ben cotto."
  sauce: "Incorporate piano {il vinegar} e il resto {del garlic} {al milk}, finché la salsa si addensa. Lasciate la salsa e la carne intiepidita in frigorifero per {time2}."
  sear: "Affettate la carne fredda il più sottile possibile e rosolatela in una padella ben calda, finché i bordi sono croccanti."
  build: "Inumidite e scaldate {il pitta}, {pitta=farcitelo} con la carne, aggiungete {il tomato+onion}, condite con la salsa e arrotolate."
  tips: "Cuocete la carne il giorno prima: ben fredda si affetta più sottile. Non sbattete la salsa, o diventa liquida."
