home: [LB, SY, BR]
family: meatloaf
classic: true
serves: 6
prep: 15
aka: [kibbeh, kibbeh bil sanieh, kibbe, kebbe]
items:
  meat: ground-beef or ground-lamb 750 g, core
  bulgur: 250 g, core
  onion: 2, chopped-fine
  mint: 1 handful, minor, chopped-fine
  spice: baharat or allspice 2 tsp, minor
  pine: pine-nut or walnut 40 g, optional
  oil: olive-oil 5 tbsp
  salt: 2 tsp
steps: { steep: 20, filling: "10, during", heat-oven: 200C, knead: 6, layer: 8, bake: 35 + 10 }
en:
  title: "Baked kibbeh"
  aka: [kibbeh in a tray]
  steep: "Soak {the bulgur} in cold water for {time} and squeeze dry."
  filling: "Brown a third of {the meat} with half of {the onion+spice+salt} in a little of {the oil} for {time}.[ Stir in {the pine}.]"
  knead: "Knead the raw meat with {the bulgur+mint}, plus the remaining {onion+spice+salt}, wetting your hands with iced water, until smooth."
  layer: "Press half of the kibbeh mixture into an oiled {pan 20x30} tin and spread the filling over it. Flatten the other half, a handful at a time, and lay it on top. Smooth the surface, score it into diamonds and drizzle with the remaining oil."
  bake: "Bake for {time}, until browned and cooked through. Rest for {time2} before cutting."
  tips: "Use the most finely ground grain you can find, or the layers will crumble."
  serve: "With {yogurt} and {cucumber.sg}."
es:
  title: "Kibbeh al horno"
  aka: [kepe, kipe, quibbe]
  steep: "Remoja {el bulgur} {time} en agua fría y {bulgur=exprímelo}."
  filling: "Para el relleno, calienta una cucharada {del oil} y dora durante {time} un tercio {del meat} con la mitad {del onion+spice+salt}.[ Añade {el pine}.]"
  knead: "Mezcla la carne cruda con {el bulgur+mint}. Añade el resto {del onion+spice+salt} y amasa, mojándote las manos en agua helada, hasta obtener una pasta fina."
  layer: "Extiende la mitad de la pasta en un molde engrasado de {pan 20x30}, reparte encima el relleno y cúbrelo con la otra mitad. Alisa la superficie, marca rombos con un cuchillo y riega con el aceite que queda."
  bake: "Hornea {time}, hasta que esté dorado y bien hecho. Deja reposar {time2} antes de cortar."
  tips: "Usa {bulgur} del grano más fino; de lo contrario, las capas se desmoronarán."
  serve: "Con {yogurt} y {cucumber.sg}."
pt:
  title: "Quibe assado"
  aka: [quibe, kibe, quibe de forno, kibe assado]
  steep: "Deixe {o bulgur} de molho em água fria por {time} e esprema."
  filling: "Para o recheio, aqueça uma colher {do oil} e doure um terço {do meat} por {time}, com metade {do onion+spice+salt}.[ Junte {o pine}.]"
  knead: "Junte à carne crua {o bulgur+mint}, com o resto {do onion+spice+salt}. Amasse bem, molhando as mãos em água gelada, até obter uma massa homogênea."
  layer: "Pressione metade da massa em uma assadeira untada de {pan 20x30}, espalhe o recheio e cubra com a outra metade. Alise, risque losangos com uma faca e regue com o azeite restante."
  bake: "Asse por {time}, até dourar e cozinhar por completo. Espere {time2} antes de cortar."
  tips: "Use {o bulgur} mais fino que encontrar, senão as camadas se esfarelam."
  serve: "Com {yogurt} e {cucumber.sg}."
pt-PT:
  title: "Quibe no forno"
  steep: "Demolhe {o bulgur} em água fria durante {time} e {bulgur=esprema-o} bem."
  layer: "Calque metade da massa num tabuleiro untado de {pan 20x30}, espalhe o recheio e cubra com a outra metade. Alise, marque losangos com uma faca e regue com o azeite restante."
  bake: "Leve ao forno durante {time}, até o quibe estar dourado e bem cozinhado. Espere {time2} antes de o cortar."
  tips: "Use {o bulgur} mais fino que encontrar, senão as camadas esfarelam-se."
fr:
  title: "Kebbé au four"
  aka: [kebbé au plateau]
  steep: "Faites tremper {le bulgur} {time} dans de l'eau froide, puis {bulgur=essorez-le} entre vos mains."
  filling: "Pour la farce, faites dorer un tiers {du meat} pendant {time} dans une cuillerée {de oil}, avec la moitié {du onion+spice+salt}.[ Ajoutez {le pine}.]"
  knead: "Mouillez-vous les mains à l'eau glacée et pétrissez la viande crue avec {le bulgur+mint}, ainsi que le reste {du onion+spice+salt}, jusqu'à obtenir une pâte fine."
  layer: "Tassez la moitié de cette pâte dans un plat huilé de {pan 20x30}, étalez la farce par-dessus et couvrez avec l'autre moitié. Lissez la surface, tracez-y des losanges et arrosez-la du reste d'huile."
  bake: "Enfournez pour {time}, jusqu'à ce que le kebbé soit doré et cuit à cœur. Attendez {time2} avant de le découper."
  tips: "Choisissez {du bulgur} à grain très fin, sinon le kebbé s'émiettera."
  serve: "Avec {du yogurt} et {du cucumber.sg}."
de:
  title: "Kibbeh aus dem Ofen"
  aka: [Kibbeh vom Blech]
  steep: "{Den bulgur} {time} in kaltem Wasser einweichen und ausdrücken."
  filling: "Für die Füllung ein Drittel {vom meat} mit jeweils der Hälfte von {onion+spice+salt} in einem Löffel {oil} {time} braun braten.[ {Den pine} zugeben.]"
  knead: "Das übrige rohe Fleisch mit {dem bulgur+mint} sowie dem Rest von {onion+spice+salt} zu einem glatten Teig verkneten, die Hände dabei immer wieder in Eiswasser tauchen."
  layer: "Die Hälfte des Teigs in eine geölte Form ({pan 20x30}) drücken, die Füllung darauf verteilen und mit dem restlichen Teig bedecken. Die Oberfläche glatt streichen, rautenförmig einritzen und mit dem übrigen Öl beträufeln."
  bake: "{time} backen, bis alles gebräunt und durchgegart ist. Vor dem Schneiden {time2} ruhen lassen."
  tips: "Möglichst feinen {bulgur} verwenden, sonst werden die Schichten bröselig."
  serve: "Mit {yogurt} und {cucumber.sg}."
it:
  title: "Kibbeh al forno"
  steep: "Ammollate {il bulgur} per {time} in acqua fredda e {bulgur=strizzatelo}."
  filling: "Rosolate per {time} un terzo {del meat} con metà {del onion+spice+salt} in un cucchiaio di {oil}.[ Unite {il pine}.]"
  knead: "Impastate la carne cruda con {il bulgur+mint}, unendo il resto {del onion+spice+salt}, finché il composto è omogeneo; ogni tanto bagnatevi le mani in acqua gelata."
  layer: "Pressate metà dell'impasto in una teglia unta da {pan 20x30}, distribuitevi la carne rosolata e coprite con l'impasto rimasto. Livellate la superficie, incidetela a rombi e irroratela con il resto dell'olio."
  bake: "Infornate per {time}, finché il kibbeh è dorato e ben cotto. Attendete {time2} prima di tagliare."
  tips: "Scegliete {il bulgur} a grana più fine, altrimenti gli strati si sbriciolano."
  serve: "Con {yogurt} e {cucumber.sg}."
