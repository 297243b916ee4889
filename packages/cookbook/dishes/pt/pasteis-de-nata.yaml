home: [PT, BR]
family: pastry
classic: true
serves: 12
difficulty: medium
prep: 10
aka: [pastel de nata, pastéis de nata, pastel de Belém, pastéis de Belém]
items:
  pastry: puff-pastry 300 g, core, keep
  sugar: 200 g
  water: 100 ml
  stick: cinnamon-stick 1, optional
  flour: 35 g, minor
  milk: 330 ml, core
  yolk: egg-yolk 5, core
  zest: lemon-zest 1 tsp, optional
steps: { syrup: 6, custard: 6 + 10, heat-oven: 250C, line: 15, bake: 14-16 }
en:
  title: Pastéis de nata
  aka: [Portuguese custard tarts, Portuguese egg tarts]
  syrup: "Bring {the sugar+water+stick} to the boil and let it bubble for three minutes without stirring, to make a thin syrup."
  custard: "Whisk {the flour+zest} into {the milk} and stir over a medium heat until thickened. Whisk in the syrup, cool for {time2}, then add {the yolk} and strain."
  line: "Roll {the pastry} into a tight log and cut it into {2 cm} slices. Put the slices, cut side down, in the cups of a greased muffin tin and press them up the sides with wet thumbs."
  bake: "Fill the shells three quarters full and bake on the top shelf for {time}, until the pastry is crisp and the tops have dark blisters."
  tips: "For crisp bases, preheat a baking tray in the oven and stand the tin on it."
  serve: "Warm, dusted with {cinnamon}."
es:
  title: Pastéis de nata
  aka: [pasteles de Belém, pasteles de nata, pastelitos de Belém]
  syrup: "Hierve {el sugar+water+stick} tres minutos sin remover, hasta obtener un almíbar ligero."
  custard: "Mezcla {el flour+zest} con {el milk} y cocina a fuego medio, removiendo, hasta que espese. Añade el almíbar y deja templar {time2}. Incorpora {el yolk} y cuela la crema."
  line: "Enrolla {el pastry} bien apretado y córtalo en rodajas de {2 cm}. Ponlas en moldecitos engrasados, con la espiral hacia arriba, y estíralas hasta el borde con los pulgares mojados."
  bake: "Llena los moldes de crema hasta tres cuartos de su capacidad y hornea {time} en la parte alta del horno, hasta que la masa esté crujiente y salgan manchas oscuras en la superficie."
  tips: "Deja la bandeja dentro del horno mientras se precalienta, para que la base quede crujiente."
  serve: "Tibios, con {cinnamon}."
pt:
  title: Pastéis de nata
  aka: [natas, pastel de nata caseiro]
  syrup: "Ferva {o sugar+water+stick} durante três minutos, sem mexer, até obter uma calda leve."
  custard: "Dissolva {o flour} {no milk}[, junte {o zest}] e deixe engrossar em fogo médio, mexendo sempre. Acrescente a calda em fio, deixe amornar por {time2}, misture {o yolk} e coe."
  line: "Faça um rolo bem apertado com {o pastry} e corte rodelas de {2 cm}. Coloque-as em forminhas untadas, com a espiral para cima, e estenda-as pelas laterais com os polegares molhados."
  bake: "Encha três quartos de cada forminha com o creme e leve à parte alta do forno por {time}, até a massa ficar bem folhada e o creme ganhar manchas escuras."
  tips: "Deixe a assadeira no forno enquanto ele aquece, para a base dos pastéis ficar crocante."
  serve: "Mornos, polvilhados com {cinnamon}."
pt-PT:
  line: "Faça um rolo bem apertado com {o pastry} e corte rodelas de {2 cm}. Coloque-as em forminhas untadas, com a espiral para cima, e, com os polegares molhados, estenda a massa até à borda."
  bake: "Encha três quartos de cada forminha com o creme e leve a cozer na parte de cima do forno durante {time}, até a massa ficar bem folhada e o creme ganhar manchas escuras."
  tips: "Deixe o tabuleiro no forno enquanto este aquece, para a base dos pastéis ficar estaladiça."
fr:
  title: Pastéis de nata
  aka: [petits flans portugais, flans portugais]
  syrup: "Faites bouillir {le sugar+water+stick} trois minutes sans remuer, pour obtenir un sirop léger."
  custard: "Délayez {le flour+zest} dans {le milk} et faites épaissir à feu moyen en fouettant. Versez le sirop, laissez tiédir {time2}, ajoutez {le yolk} et filtrez."
  line: "Roulez {le pastry} en un boudin serré et coupez des tronçons de {2 cm}. Posez-les à plat dans des moules à muffins graissés et étirez-les jusqu'au bord, les pouces mouillés."
  bake: "Remplissez les fonds de pâte aux trois quarts avec la crème et faites cuire {time} en haut du four, jusqu'à ce que la pâte croustille et que la crème se tache de brun."
  tips: "Préchauffez la plaque avec le four, pour des fonds croustillants."
  serve: "Tièdes, saupoudrés {de cinnamon}."
de:
  title: Pastéis de nata
  aka: [portugiesische Puddingtörtchen, portugiesische Vanilletörtchen]
  syrup: "{Den sugar+water+stick} ohne Rühren drei Minuten zu einem dünnen Sirup kochen."
  custard: "{Den flour+zest} mit {dem milk} verquirlen und bei mittlerer Hitze unter Rühren andicken. Den Sirup einrühren, {time2} abkühlen lassen, {den yolk} zugeben und die Creme durch ein Sieb streichen."
  line: "{Den pastry} fest aufrollen und in Scheiben von {2 cm} schneiden. Die Scheiben flach in ein gefettetes Muffinblech legen und mit nassen Daumen bis zum Rand hochdrücken."
  bake: "Die Mulden zu drei Vierteln mit der Creme füllen und oben im Ofen {time} backen, bis der Teig knusprig ist und die Creme dunkle Flecken hat."
  tips: "Ein Blech mit aufheizen und die Form daraufstellen, so werden die Böden knusprig."
  serve: "Lauwarm, mit {cinnamon} bestäubt."
it:
  title: Pastéis de nata
  aka: [pasticcini portoghesi alla crema]
  syrup: "Fate bollire {il sugar+water+stick} per tre minuti senza mescolare, per ottenere uno sciroppo leggero."
  custard: "Stemperate {il flour+zest} {nel milk} e fate addensare a fuoco medio, mescolando. Unite lo sciroppo, fate intiepidire per {time2}, aggiungete {il yolk} e filtrate."
  line: "Arrotolate {il pastry} stringendo bene e tagliate rondelle di {2 cm}. Mettetele di piatto in stampini unti e stendetele fino al bordo con i pollici bagnati."
  bake: "Riempite i gusci di crema per tre quarti e cuoceteli nella parte alta del forno per {time}, finché la sfoglia è croccante e sulla crema compaiono delle macchie scure."
  tips: "Scaldate la teglia insieme al forno, per avere il fondo croccante."
  serve: "Tiepidi, con {cinnamon}."
