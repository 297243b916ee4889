home: [US, CA]
family: tart
classic: true
serves: 8
difficulty: medium
prep: 20
aka: [apple pie]
items:
  flour: 320 g, core
  salt: 0.5 tsp
  butter: 225 g, core, cold-cubed
  water: 90 ml, ice-cold
  apple: 1100 g, core, peeled-sliced
  sugar: 140 g
  cornstarch: 3 tbsp, minor
  cinnamon: 1.5 tsp, minor
  lemon: lemon-juice 1 tbsp, optional
steps:
  { dough: 10 + 60, heat-oven: "200C, during", fill: 10, close: 5, bake: "20 + 40, 180C", rest: 2h }
en:
  title: American apple pie
  dough: "Rub {the butter} into {the flour+salt}, leaving coarse flakes. Bind with {the water}, pat into two discs and chill for {time2}."
  fill: "Roll out one disc and line a {pan 23} pie dish. Toss {the apple} with {the sugar+cornstarch+cinnamon+lemon} and pack in tightly."
  close: "Roll out the other disc, lay it on top, crimp the edge and cut a few steam vents."
  bake: "Bake on the bottom shelf for {time}, then at {temp} for {time2}, until golden with the juices bubbling through the vents."
  rest: "Cool for {time}, so that the filling sets."
  tips: "Use a mix of tart and sweet varieties, and put a tray under the pie to catch any drips."
es:
  title: Apple pie (pastel de manzana americano)
  aka: [tarta de manzana americana, pay de manzana, pie de manzana]
  dough: "Mezcla {el butter} con {el flour+salt} usando la punta de los dedos, de modo que aún se vean algunos trocitos. Añade {el water}, une la masa, forma dos discos y refrigéralos {time2}."
  fill: "Estira un disco y forra con él un molde de {pan 23}. Mezcla {el apple} con {el sugar+cornstarch+cinnamon+lemon} y rellena el molde sin dejar huecos."
  close: "Estira el otro disco y cubre con él el relleno. Sella el borde y haz unos cortes para que salga el vapor."
  bake: "Hornea en la parte baja del horno {time} y luego {time2} a {temp}, hasta que la masa se dore y el relleno burbujee por los cortes."
  rest: "Deja enfriar {time} para que el relleno se asiente."
  tips: "Combina variedades de manzana ácidas y dulces, y pon una bandeja debajo del molde por si gotea el relleno."
pt:
  title: Torta de maçã americana
  dough: "Com a ponta dos dedos, misture {o butter} com {o flour+salt}, deixando pedacinhos visíveis. Junte {o water} para dar liga, divida a massa em dois discos e leve à geladeira por {time2}."
  fill: "Estenda um dos discos e forre com ele uma forma de {pan 23}. Misture {o apple} com {o sugar+cornstarch+cinnamon+lemon} e arrume sobre a massa, sem deixar espaços."
  close: "Estenda o outro disco, cubra o recheio, aperte a borda e faça alguns cortes para o vapor sair."
  bake: "Asse na parte baixa do forno por {time} e depois a {temp} por {time2}, até dourar e o recheio borbulhar."
  rest: "Deixe esfriar por {time} para o recheio firmar."
  tips: "Misture {apple.pl} ácidas e doces. Ao assar, ponha uma assadeira por baixo da forma, para o caso de o recheio escorrer."
pt-PT: { title: Tarte de maçã americana, dough: "Com a ponta dos dedos, misture {o butter} com {o flour+salt}, deixando pedacinhos visíveis. Junte {o water} para ligar a massa, divida-a em dois discos e leve-os ao frigorífico durante {time2}.", fill: "Estenda um dos discos e forre com ele uma tarteira de {pan 23}. Misture {o apple} com {o sugar+cornstarch+cinnamon+lemon} e disponha este recheio sobre a massa, sem deixar espaços.", bake: "Coza na parte de baixo do forno durante {time} e depois a {temp} durante {time2}, até a massa dourar e o recheio borbulhar.", tips: "Misture {apple.pl} ácidas e doces. No forno, ponha um tabuleiro por baixo da tarteira, para o caso de o recheio escorrer." }
fr:
  title: "Tarte aux pommes à l'américaine"
  aka: [tourte aux pommes, tarte aux pommes américaine]
  dough: "Sablez {le butter} avec {le flour+salt}, en laissant de petits morceaux {de butter}. Liez la pâte avec {le water}, partagez-la en deux disques et réfrigérez-les {time2}."
  fill: "Étalez le premier disque et foncez-en un moule de {pan 23}. Mélangez {le apple} avec {le sugar+cornstarch+cinnamon+lemon}, puis garnissez-en le moule en tassant bien."
  close: "Étalez le second disque et posez-le sur les fruits. Pincez le bord pour le souder et entaillez le dessus."
  bake: "Faites cuire la tarte {time} dans le bas du four, puis {time2} à {temp}, jusqu'à ce que la pâte soit dorée et que le jus bouillonne."
  rest: "Laissez refroidir {time} pour que la garniture se tienne."
  tips: "Mélangez des variétés {de apple.pl} acidulées et douces, et glissez une plaque sous le moule pour recueillir le jus."
de:
  title: Amerikanischer Apple Pie
  aka: [amerikanischer Apfelkuchen]
  dough: "{Den butter} mit {dem flour+salt} grob verreiben. Mit {dem water} rasch zu einem Teig verkneten, diesen halbieren, flach drücken und {time2} kühlen."
  fill: "Eine Hälfte ausrollen und eine Pieform ({pan 23}) damit auslegen. {Den apple} mit {dem sugar+cornstarch+cinnamon+lemon} mischen und dicht einschichten."
  close: "Den übrigen Teig ausrollen, auflegen, den Rand zusammendrücken und den Deckel einschneiden."
  bake: "Den Pie unten im Ofen {time} backen. Dann auf {temp} herunterschalten und {time2} weiterbacken, bis der Teig goldbraun ist und der Saft blubbert."
  rest: "{time} abkühlen lassen, damit die Füllung fest wird."
  tips: "Am besten säuerliche und süße {apple~sorten} mischen. Ein Blech unter der Form fängt überlaufenden Saft auf."
it:
  title: Apple pie americana
  aka: [torta di mele americana]
  dough: "Usando la punta delle dita, lavorate {il butter} con {il flour+salt}, lasciando dei pezzetti visibili. Unite {il water} per legare l'impasto, dividetelo a metà e formate due dischi. Fateli riposare in frigorifero per {time2}."
  fill: "Stendete un disco di pasta e foderate uno stampo da {pan 23}. Mescolate {il apple} con {il sugar+cornstarch+cinnamon+lemon} e riempite il guscio senza lasciare vuoti."
  close: "Stendete l'altro disco e adagiatelo sul ripieno. Pizzicate il bordo per sigillarlo e fate qualche taglio in superficie, per far uscire il vapore."
  bake: "Cuocete nella parte bassa del forno per {time}, poi proseguite per {time2} a {temp}, finché la torta è dorata e attraverso i tagli si vede il succo sobbollire."
  rest: "Fate raffreddare per {time}, perché il ripieno si rassodi."
  tips: "Usate {apple.pl} di varietà diverse, acidule e dolci, e mettete una teglia sotto lo stampo per raccogliere il succo che cola."
