home: [AR, UY]
family: cake
serves: 10
prep: 5
aka: [chocotorta]
items:
  biscuit: chocolate-biscuit 500 g, core
  dulce: dulce-de-leche 500 g, core
  cheese: cream-cheese 500 g, core
  coffee: or milk 250 ml, cold
  cocoa: 1 tbsp, optional
steps: { mix: 4, layer: 15, set: 6h }
en:
  title: Chocotorta
  mix: "Whisk {the dulce} with {the cheese} just until smooth and even in colour."
  layer: "Dip {the biscuit} briefly in {the coffee} and arrange a layer of them over the base of a {pan 20x20} dish. Spread with a thin layer of the filling, then repeat the layers, ending with filling."
  set: "Refrigerate for at least {time}.[ Dust with {the cocoa} before cutting.]"
  tips: "Keep the dipping very brief, just a second each time, or the layers will turn soggy and collapse."
es:
  title: Chocotorta
  mix: "Bate {el dulce} con {el cheese} solo hasta obtener una crema de color uniforme."
  layer: "Moja ligeramente {el biscuit} en {el coffee} y cubre con una capa el fondo de una fuente de {pan 20x20}. Extiende encima un poco de relleno y sigue alternando capas; la última debe ser de relleno."
  set: "Refrigera al menos {time}.[ Espolvorea con {el cocoa} antes de cortar.]"
  tips: "Basta con mojar {el biscuit} un segundo; si {biscuit=se empapa/empapan}, las capas se deshacen."
pt:
  title: Chocotorta
  mix: "Bata {o dulce} com {o cheese} só até a cor ficar uniforme."
  layer: "Molhe rapidamente {o biscuit} {no coffee} e use uma parte para forrar uma travessa de {pan 20x20}. Espalhe por cima uma camada fina do creme e repita as camadas, terminando com o creme."
  set: "Leve à geladeira por pelo menos {time}.[ Polvilhe com {o cocoa} antes de cortar.]"
  tips: "Molhe {o biscuit} só por um segundo, senão as camadas se desmancham."
pt-PT:
  tips: "Molhe {o biscuit} apenas um segundo, senão as camadas desfazem-se."
fr:
  title: Chocotorta
  mix: "Fouettez {le dulce} avec {le cheese}, juste assez pour obtenir une garniture de couleur uniforme."
  layer: "Trempez rapidement {le biscuit} dans {le coffee} et tapissez-en le fond d'un plat de {pan 20x20}. Étalez une fine couche de garniture, puis continuez à alterner les couches, en terminant par la garniture."
  set: "Placez le gâteau au moins {time} au réfrigérateur.[ Saupoudrez-le {de cocoa} avant de le découper.]"
  tips: "Ne trempez {le biscuit} qu'une seconde, sinon les couches s'affaisseront."
de:
  title: Chocotorta
  mix: "{Den dulce} mit {dem cheese} kurz zu einer glatten Creme verrühren."
  layer: "{Den biscuit} nacheinander kurz in {den coffee} tauchen. Eine Form ({pan 20x20}) mit einer Lage davon auslegen und dünn mit Creme bestreichen. So weiterschichten und mit Creme abschließen."
  set: "Mindestens {time} kalt stellen.[ Vor dem Anschneiden mit {dem cocoa} bestäuben.]"
  tips: "{Den biscuit} jeweils nur eine Sekunde eintauchen, sonst zerfallen die Schichten."
it:
  title: Chocotorta
  mix: "Lavorate {il dulce} con {il cheese} solo finché il colore è uniforme."
  layer: "Bagnate appena {il biscuit} {nel coffee} e usatene una parte per coprire il fondo di una pirofila da {pan 20x20}. Spalmatevi un velo di crema e continuate ad alternare gli strati, finendo con la crema."
  set: "Tenete in frigorifero almeno {time}.[ Spolverate con {il cocoa} prima di tagliare.]"
  tips: "Inzuppate i biscotti solo per un secondo, altrimenti gli strati cedono."
