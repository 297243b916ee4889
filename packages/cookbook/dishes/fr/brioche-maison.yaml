home: [FR, BE]
family: sweet-bread
serves: 8
least: 8
difficulty: medium
prep: 5
aka: [brioche]
items:
  flour: bread-flour or flour 350 g, core
  egg: 3, core
  butter: 150 g, core, softened
  milk: 70 ml, minor
  sugar: 45 g, minor
  yeast: 6 g
  salt: 1 tsp
  yolk: egg-yolk 1, minor, for-brushing
steps: { knead: 10 + 12, rise: 90, cold: 3h, shape: 10 + 90, heat-oven: 175C, bake: 28-32, cool-in-tin: 10 }
en:
  title: Homemade brioche
  knead: "Knead {the flour+sugar+yeast+salt+egg+milk} for {time}, ideally in a mixer. Add {the butter} bit by bit and knead for {time2}, until the dough comes away from the sides of the bowl."
  cold: "Knock back, cover and chill for at least {time}."
  shape: "Shape into tight balls and set side by side in a greased {pan 25} loaf tin. Cover and leave for {time2}, until level with the rim."
  bake: "Brush with {the yolk} and bake for {time}, until the brioche is deep golden and a skewer comes out dry."
  tips: "The dough is very sticky at first. Keep kneading rather than adding more flour."
es:
  title: Brioche casero
  aka: [pan brioche]
  knead: "Amasa {el flour+sugar+yeast+salt+egg+milk} {time}, mejor a máquina. Añade {el butter} poco a poco y amasa {time2}, hasta que la masa se despegue del bol."
  cold: "Desgasifica la masa, tápala y refrigérala al menos {time}."
  shape: "Forma bolas tensas y colócalas juntas en un molde alargado engrasado de {pan 25}. Tapa y deja crecer {time2}, hasta que la masa llegue al borde."
  bake: "Pinta la superficie con {el yolk} y hornea {time}, hasta que se dore bien y, al pincharla con un palillo, este salga seco."
  tips: "Al principio la masa se pega mucho: sigue amasando sin añadir nada."
pt:
  title: Brioche caseiro
  aka: [pão brioche]
  knead: "Sove {o flour+sugar+yeast+salt+egg+milk} por {time}, de preferência na batedeira. Junte {o butter} aos poucos e sove por {time2}, até a massa se soltar da tigela."
  cold: "Pressione a massa para tirar o ar, cubra e leve à geladeira por pelo menos {time}."
  shape: "Forme bolas firmes e arrume-as lado a lado em uma forma retangular de {pan 25}, untada. Cubra e deixe crescer por {time2}, até a massa chegar à borda."
  bake: "Pincele com {o yolk} e asse por {time}, até dourar bem e um palito sair seco."
  tips: "No início a massa é muito pegajosa: continue a sovar, sem acrescentar mais farinha."
pt-PT:
  cold: "Calque a massa para lhe tirar o ar, tape-a e leve-a ao frigorífico durante pelo menos {time}."
fr:
  title: Brioche maison
  aka: [brioche Nanterre, brioche au beurre]
  knead: "Pétrissez {le flour+sugar+yeast+salt+egg+milk} {time}, de préférence au robot. Ajoutez {le butter} peu à peu et pétrissez {time2}, jusqu'à ce que la pâte se décolle de la cuve."
  cold: "Dégazez la pâte, couvrez-la et réfrigérez-la au moins {time}."
  shape: "Façonnez des boules serrées et rangez-les dans un moule à cake graissé de {pan 25}. Couvrez et laissez lever {time2}, jusqu'à ce que la pâte atteigne le bord du moule."
  bake: "Dorez avec {le yolk} et enfournez {time} : la brioche doit être bien dorée et une lame doit ressortir sèche."
  tips: "La pâte colle beaucoup au début : continuez de pétrir sans rien ajouter."
de:
  title: Selbst gebackene Brioche
  knead: "{Den flour+sugar+yeast+salt+egg+milk} {time} kneten, am besten mit der Maschine. {Den butter} stückweise zugeben und {time2} weiterkneten, bis sich der Teig von der Schüssel löst."
  cold: "Den Teig zusammendrücken und zugedeckt mindestens {time} kalt stellen."
  shape: "Den Teig zu straffen Kugeln formen und diese in eine gefettete Kastenform ({pan 25}) setzen. Zugedeckt {time2} gehen lassen, bis der Teig den Rand der Form erreicht."
  bake: "Die Brioche mit {dem yolk} bestreichen und {time} goldbraun backen, bis ein Stäbchen trocken bleibt."
  tips: "Anfangs klebt der Teig stark. Trotzdem kein Mehl zugeben, sondern einfach weiterkneten."
it:
  title: Pan brioche francese
  aka: [pan brioche]
  knead: "Impastate {il flour+sugar+yeast+salt+egg+milk} per {time}, meglio in planetaria. Unite {il butter} poco alla volta e lavorate {time2}, finché l'impasto si incorda."
  cold: "Sgonfiatelo, copritelo e tenetelo in frigo almeno {time}."
  shape: "Formate palline ben strette e affiancatele in uno stampo da plumcake unto da {pan 25}. Coprite e fate lievitare {time2}, fino al bordo."
  bake: "Spennellate con {il yolk} e infornate per {time}, finché il pan brioche è ben dorato e uno stecchino esce asciutto."
  tips: "All'inizio l'impasto è molto appiccicoso: continuate a impastare senza aggiungere nulla."
