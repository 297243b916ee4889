home: [FR]
family: pastry
serves: 8
difficulty: medium
prep: 5
aka: [cannelés, canelés, cannelés bordelais, canelés de Bordeaux]
items:
  milk: 500 ml, core
  butter: 50 g
  vanilla: vanilla-pod 1, minor, halved-lengthwise
  flour: 125 g, core
  sugar: 230 g
  egg: 2, core
  yolk: egg-yolk 2
  rum: 50 ml
  grease: butter 20 g, for-greasing
steps: { mix: 10, chill: 24h, heat-oven: 240C, bake: "10 + 50, 180C" }
en:
  title: "Canelés"
  mix: "Bring {the milk+butter+vanilla} to a simmer and leave to cool a little. Stir {the flour+sugar+egg+yolk} together in a bowl. Gradually stir in the warm liquid, without making it froth, then add {the rum}."
  bake: "Grease canelé moulds with {the grease}. Stir the batter and fill the moulds almost to the top. Bake for {time}, then lower the oven to {temp} and bake for {time2} more, until mahogany brown. Turn the canelés out while they are still hot."
  tips: "Let the canelés cool on a rack: the crust hardens as they cool."
es:
  title: "Canelés de Burdeos"
  mix: "Calienta {el milk} con {el butter+vanilla} hasta que rompa a hervir y deja templar. Mezcla {el flour+sugar+egg+yolk}, añade {el milk} poco a poco, sin hacer espuma, y por último {el rum}."
  bake: "Unta unos moldes de canelé con {el grease}. Remueve la masa y llena los moldes casi hasta el borde. Hornea {time}, baja el horno a {temp} y hornea {time2} más, hasta que los canelés tomen un color caoba. Desmóldalos en caliente."
  tips: "Déjalos enfriar en una rejilla: así se endurece la corteza."
pt:
  title: "Canelés de Bordéus"
  mix: "Aqueça {o milk+butter+vanilla} até ferver e deixe amornar. Misture {o flour+sugar+egg+yolk} e junte aos poucos o líquido morno, sem fazer espuma. Por último, acrescente {o rum}."
  bake: "Unte forminhas de canelé com {o grease}. Mexa a massa e encha as forminhas quase até a borda. Asse por {time}, baixe o forno para {temp} e asse por mais {time2}, até os canelés ficarem bem escuros. Desenforme-os ainda quentes."
  tips: "Deixe esfriar sobre uma grade, para a casca endurecer."
pt-PT:
  bake: "Unte forminhas de canelé com {o grease}. Mexa a massa e encha as forminhas quase até à borda. Leve ao forno durante {time}, baixe a temperatura para {temp} e deixe cozer durante mais {time2}, até os canelés ficarem bem escuros. Desenforme-os ainda quentes."
  tips: "Deixe-os arrefecer sobre uma grelha, para a crosta endurecer."
fr:
  title: "Cannelés bordelais"
  mix: "Faites frémir {le milk+butter+vanilla}, puis laissez tiédir. Mélangez {le flour+sugar+egg+yolk}, délayez peu à peu avec {le milk} tiède sans faire mousser, puis ajoutez {le rum}."
  bake: "Graissez des moules à cannelés avec {le grease}, remuez la pâte et remplissez-les presque à ras bord. Enfournez {time}, puis poursuivez la cuisson {time2} à {temp}, jusqu'à obtenir une couleur acajou. Démoulez les cannelés encore chauds."
  tips: "Laissez refroidir les cannelés sur une grille : c'est en refroidissant que leur croûte durcit."
de:
  title: "Cannelés"
  mix: "{Den milk+butter+vanilla} aufkochen und etwas abkühlen lassen. {Den flour+sugar+egg+yolk} verrühren. {Den milk} langsam einrühren, ohne dass Schaum entsteht, dann {den rum} zugeben."
  bake: "Cannelé-Förmchen mit {dem grease} fetten. Den Teig umrühren und die Förmchen fast bis zum Rand damit füllen. {time} backen, dann den Ofen auf {temp} herunterschalten und {time2} weiterbacken, bis die Cannelés dunkelbraun sind. Noch heiß aus den Förmchen stürzen."
  tips: "Die Cannelés auf einem Gitter abkühlen lassen, erst dann wird die Kruste knusprig."
it:
  title: "Cannelés di Bordeaux"
  mix: "Portate a bollore {il milk} con {il butter+vanilla} e fate intiepidire. Mescolate {il flour+sugar+egg+yolk}, unite poco alla volta {il milk}, senza fare schiuma, e infine aggiungete {il rum}."
  bake: "Ungete gli stampini da cannelé con {il grease}. Mescolate la pastella e versatela negli stampini quasi fino all'orlo. Infornate per {time}, poi abbassate il forno a {temp} e proseguite per {time2}, finché i cannelé sono color mogano. Sformateli ancora caldi."
  tips: "Fateli raffreddare su una gratella: è raffreddandosi che la crosta diventa croccante."
