home: [FR]
family: pancake
serves: 4
difficulty: medium
prep: 2
aka: [galettes de sarrasin, galette bretonne, galette complète]
items:
  flour: buckwheat-flour 160 g, core
  water: 400 ml, cold
  salt: 0.5 tsp
  butter: 40 g, minor
  egg: 4, optional, for-filling
  ham: 4 slice, optional
  cheese: emmental or gouda or cheese 120 g, optional, grated
steps: { mix: 5, chill: 2h, cook: 20, fill: 12 }
en:
  title: Breton buckwheat galettes
  aka: [buckwheat crepes, savoury crepes]
  mix: "Beat {the flour+salt} hard with half of {the water} until smooth and stretchy, then thin with the rest."
  cook: "Grease a large, very hot frying pan with a little of {the butter}. Swirl in a ladleful of batter and cook until it is lacy and lifting at the edge, then flip it and cook the other side briefly. Repeat with the remaining batter."
  fill: "Return the galettes to the pan one at a time and crisp each in a little of the remaining {butter}.[ Top each with its share of {the egg+ham+cheese} and leave over the heat until the filling is cooked.] Fold the sides in to make a square."
  tips: "If the batter does not form small holes at once, thin it and get the pan hotter."
es:
  title: Galettes bretonas
  aka: [crepes de trigo sarraceno, crepes salados]
  mix: "Bate con fuerza {el flour+salt} con la mitad {del water} hasta que la masa esté lisa y elástica, y aligérala con el resto."
  cook: "Engrasa una sartén grande muy caliente con un poco {del butter}. Extiende un cucharón de masa, espera a que se despegue el borde y cocina un momento el otro lado. Haz lo mismo con el resto de la masa."
  fill: "Dora las galettes de una en una con el resto {del butter}[; reparte encima {el egg+ham+cheese} y cocina hasta que el relleno esté listo]. Dobla los lados formando un cuadrado."
  tips: "Si no se forman agujeritos nada más extender la masa, aligérala con un poco de agua y calienta más la sartén."
pt:
  title: Galettes bretãs
  aka: [crepe de trigo-sarraceno]
  mix: "Bata vigorosamente {o flour+salt} com metade {do water}, até a massa ficar lisa e elástica. Dilua com o restante {do water}."
  cook: "Unte uma frigideira grande bem quente com um pouco {do butter}. Espalhe uma concha de massa e espere a borda se soltar. Vire e deixe o outro lado cozinhar por alguns instantes. Repita com o restante da massa."
  fill: "Doure cada galette no restante {do butter}.[ Distribua por cima {o egg+ham+cheese} e deixe no fogo até o recheio cozinhar.] Dobre as bordas para dentro, formando um quadrado."
  tips: "Se não surgirem furinhos assim que espalhar a massa, dilua-a um pouco e aqueça mais a frigideira."
pt-PT:
  mix: "Bata vigorosamente {o flour+salt} com metade {do water}, até a massa ficar lisa e elástica. Dilua-a com o restante {do water}."
  cook: "Unte uma frigideira grande bem quente com um pouco {do butter}. Espalhe uma concha de massa e espere que a borda se solte. Vire a galette e deixe cozinhar o outro lado durante uns instantes. Repita com o resto da massa."
  fill: "Aloure cada galette no restante {do butter}.[ Distribua por cima {o egg+ham+cheese} e deixe ao lume até o recheio estar cozinhado.] Dobre as bordas para dentro, formando um quadrado."
fr:
  title: Galettes de sarrasin
  aka: [galettes de blé noir, crêpes salées, crêpes au sarrasin]
  mix: "Battez énergiquement {le flour+salt} avec la moitié {du water}, jusqu'à ce que la pâte fasse le ruban, puis délayez-la avec le reste {du water}."
  cook: "Graissez une grande poêle très chaude avec un peu {de butter}. Étalez-y une louche de pâte, attendez que le bord se décolle, puis retournez la galette et laissez-la cuire un instant. Recommencez avec le reste de la pâte."
  fill: "Faites dorer chaque galette dans le reste {du butter} pour la rendre croustillante.[ Répartissez dessus {le egg+ham+cheese}, puis laissez cuire la garniture.] Repliez les bords pour former un carré."
  tips: "Si de petits trous ne se forment pas aussitôt dans la pâte, allongez-la d'un peu d'eau et chauffez davantage la poêle."
de:
  title: Bretonische Galettes
  aka: [Buchweizen-Crêpes, Buchweizenpfannkuchen]
  mix: "{Den flour+salt} mit der Hälfte {vom water} kräftig zu einem zähen Teig schlagen, dann mit dem übrigen Wasser verdünnen."
  cook: "Eine große, sehr heiße Pfanne mit etwas {butter} fetten. Eine Kelle Teig darin verteilen und backen, bis sich der Rand löst. Die Galette wenden und kurz fertig backen. Den übrigen Teig ebenso verarbeiten."
  fill: "Die Galettes nacheinander im Rest {vom butter} knusprig braten[, dabei {den egg+ham+cheese} darauf verteilen und mitgaren]. Die Ränder so einschlagen, dass ein Quadrat entsteht."
  tips: "Bilden sich in der Pfanne nicht sofort kleine Löcher im Teig, etwas mehr Wasser unterrühren und die Hitze erhöhen."
it:
  title: Galette bretoni
  aka: [crêpes di grano saraceno]
  mix: "Sbattete con forza {il flour+salt} con metà {del water} fino a ottenere una pastella liscia ed elastica, poi diluite con il resto."
  cook: "Ungete una padella grande e rovente con un po' di {butter}. Stendete un mestolo di pastella, aspettate che il bordo si stacchi, girate la galette e cuocetela per un attimo dall'altro lato. Ripetete fino a esaurire la pastella."
  fill: "Rimettete in padella una galette alla volta con un po' {del butter} {butter=rimasto} e fatela diventare croccante.[ Intanto distribuitevi sopra {il egg+ham+cheese} e aspettate che il ripieno sia cotto.] Ripiegate i bordi verso il centro, formando un quadrato."
  tips: "Se non si formano subito dei forellini, diluite la pastella e scaldate di più la padella."
