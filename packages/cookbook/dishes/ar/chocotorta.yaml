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
  layer: "Dip {the biscuit} briefly in {the coffee} and cover the base of a {pan 20x20} dish. Spread with a thin layer of the filling and repeat, ending with filling."
  set: "Refrigerate for at least {time}.[ Dust with {the cocoa} before cutting.]"
  tips: "Dip for a second only, or the layers collapse."
es:
  title: Chocotorta
  mix: "Bate {el dulce} con {el cheese} solo hasta que el color quede parejo."
  layer: "Moja apenas {el biscuit} en {el coffee} y cubre el fondo de una fuente de {pan 20x20}. Unta una capa fina de relleno y repite, terminando con relleno."
  set: "Refrigera al menos {time}.[ Espolvorea con {el cocoa} antes de cortar.]"
  tips: "Basta un segundo de remojo; si no, las capas se desarman."
pt:
  title: Chocotorta
  mix: "Bata {o dulce} com {o cheese} só até a cor ficar uniforme."
  layer: "Molhe rapidamente {o biscuit} {no coffee} e forre uma travessa de {pan 20x20}. Espalhe uma camada fina de recheio e repita, terminando com recheio."
  set: "Leve à geladeira por pelo menos {time}.[ Polvilhe com {o cocoa} antes de cortar.]"
  tips: "Molhe só por um segundo, ou as camadas desmancham."
fr:
  title: Chocotorta
  mix: "Fouettez {le dulce} avec {le cheese}, juste pour obtenir une couleur uniforme."
  layer: "Trempez rapidement {le biscuit} dans {le coffee} et tapissez un plat de {pan 20x20}. Étalez une fine couche de garniture et recommencez, en terminant par la garniture."
  set: "Réfrigérez au moins {time}.[ Saupoudrez {de cocoa} avant de couper.]"
  tips: "Une seconde de trempage suffit, sinon les couches s'affaissent."
de:
  title: Chocotorta
  mix: "{Den dulce} mit {dem cheese} kurz zu einer glatten Creme verrühren."
  layer: "{Den biscuit} nacheinander kurz in {den coffee} tauchen. Eine Form ({pan 20x20}) mit einer Lage davon auslegen und dünn mit Creme bestreichen. So weiterschichten und mit Creme abschließen."
  set: "Mindestens {time} kalt stellen.[ Vor dem Anschneiden mit {dem cocoa} bestäuben.]"
  tips: "{Den biscuit} jeweils nur eine Sekunde eintauchen, sonst zerfallen die Schichten."
it:
  title: Chocotorta
  mix: "Lavorate {il dulce} con {il cheese} solo finché il colore è uniforme."
  layer: "Bagnate appena {il biscuit} {nel coffee} e coprite il fondo di una pirofila da {pan 20x20}. Spalmate un velo di crema e ripetete, finendo con la crema."
  set: "Tenete in frigorifero almeno {time}.[ Spolverate con {il cocoa} prima di tagliare.]"
  tips: "Basta un secondo di inzuppo, o gli strati cedono."
