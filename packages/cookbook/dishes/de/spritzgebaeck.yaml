home: [DE, AT, FR]
family: cookie
serves: 10
prep: 5
aka: [Spritzgebäck, spritz bredele]
items:
  butter: 200 g, core, softened
  sugar: icing-sugar 120 g
  flour: 280 g, core
  almond: ground-almond or ground-hazelnut 70 g
  milk: 4 tbsp
  vanilla: 1 tsp, minor
  salt: 1 pinch
  chocolate: dark-chocolate 100 g, optional, melted
steps: { beat: 5 + 2, pipe: 15 + 20, heat-oven: 180C, bake: 10-12 + 20 }
en:
  title: German spritz biscuits
  aka: [spritz cookies]
  beat: "Beat {the butter+sugar+vanilla+salt} for {time}, until very pale. Briefly stir in {the flour+almond+milk}."
  pipe: "Pipe {6 cm} sticks, rings and S shapes through a large star nozzle onto lined trays. Refrigerate for {time2}."
  bake: "Bake for {time}, until golden at the edges, and cool on a rack for {time2}.[ Dip the ends in {the chocolate} and leave to set.]"
  tips: "Put only a little dough in the bag at a time: it is much easier to squeeze."
en-US:
  title: "German spritz cookies"
  pipe: "Using a large star tip, pipe {6 cm} sticks, rings and S shapes onto lined baking sheets. Refrigerate for {time2}."
es:
  title: Pastas rizadas alemanas
  aka: [galletas spritz]
  beat: "Bate {el butter+sugar+vanilla+salt} {time}, hasta que la mezcla blanquee. Añade {el flour+almond+milk} y mezcla solo hasta integrar."
  pipe: "Pon la masa en una manga pastelera con boquilla de estrella grande y forma bastones, aros y eses de {6 cm} sobre bandejas forradas con papel de horno. Refrigera {time2}."
  bake: "Hornea {time}, hasta que los bordes se doren, y deja enfriar {time2} en una rejilla.[ Baña las puntas en {el chocolate} y espera a que se endurezca.]"
  tips: "No llenes mucho la manga: así te costará menos apretarla."
es-419:
  title: "Galletas rizadas alemanas"
pt:
  title: Spritzgebäck
  aka: [biscoitos spritz]
  beat: "Bata {o butter+sugar+vanilla+salt} por {time}, até obter um creme bem claro. Incorpore rapidamente {o flour+almond+milk}."
  pipe: "Ponha a massa em um saco de confeitar com bico estrela grande e faça biscoitos de {6 cm}, em forma de bastão, de argola ou de S, sobre assadeiras forradas. Leve à geladeira por {time2}."
  bake: "Asse por {time}, até as bordas dourarem, e deixe esfriar sobre uma grade por {time2}.[ Mergulhe as pontas {no chocolate} e deixe firmar.]"
  tips: "Ponha pouca massa no saco de cada vez: fica mais fácil apertar."
pt-PT:
  pipe: "Ponha a massa num saco de pasteleiro com uma boquilha grande em estrela e faça biscoitos de {6 cm}, em forma de bastão, de argola ou de S, sobre tabuleiros forrados. Leve ao frigorífico durante {time2}."
  bake: "Leve ao forno durante {time}, até as bordas dourarem, e deixe os biscoitos arrefecer sobre uma grelha durante {time2}.[ Mergulhe as pontas {no chocolate} e deixe solidificar.]"
fr:
  title: Sablés spritz
  aka: [spritz de Noël, spritzbredele]
  beat: "Battez {le butter+sugar+vanilla+salt} {time} jusqu'à ce que le mélange blanchisse. Incorporez rapidement {le flour+almond+milk}."
  pipe: "À l'aide d'une poche munie d'une grosse douille cannelée, dressez des bâtonnets, des anneaux et des S de {6 cm} sur des plaques tapissées de papier cuisson. Réfrigérez {time2}."
  bake: "Enfournez {time}, jusqu'à ce que les bords dorent, et laissez refroidir {time2} sur une grille.[ Trempez les extrémités des sablés dans {le chocolate} et laissez prendre.]"
  tips: "Ne remplissez pas trop la poche : elle sera bien plus facile à presser."
de:
  title: Spritzgebäck
  aka: [Omas Spritzgebäck]
  beat: "{Den butter+sugar+vanilla+salt} {time} hellcremig schlagen. {Den flour+almond+milk} nur kurz unterrühren."
  pipe: "Den Teig in einen Spritzbeutel mit großer Sterntülle füllen und etwa {6 cm} große Stangen, Kränze und S-Formen auf mit Backpapier belegte Bleche spritzen. {time2} kalt stellen."
  bake: "Das Gebäck {time} backen, bis die Ränder goldgelb sind, und {time2} auf einem Gitter auskühlen lassen.[ Jeweils mit einem Ende in {den chocolate} tauchen und trocknen lassen.]"
  tips: "Immer nur wenig Teig in den Beutel füllen, dann spritzt es sich leichter."
it:
  title: Frollini montati tedeschi
  aka: [biscotti spritz]
  beat: "Montate {il butter+sugar+vanilla+salt} per {time}, finché il composto è chiarissimo. Incorporate brevemente {il flour+almond+milk}."
  pipe: "Con una tasca da pasticciere dotata di una grossa bocchetta a stella formate su teglie foderate dei biscotti di {6 cm}: a bastoncino, ad anello o a forma di S. Teneteli in frigorifero per {time2}."
  bake: "Cuocete i biscotti per {time}, finché i bordi sono dorati, e fateli raffreddare per {time2} su una gratella.[ Intingetene le estremità {nel chocolate} e lasciate rapprendere.]"
  tips: "Mettete nella tasca poco impasto alla volta: farlo uscire sarà molto più facile."
