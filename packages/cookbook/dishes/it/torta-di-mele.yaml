home: [IT]
family: cake
classic: true
serves: 8
prep: 15
aka: [torta di mele, torta di mele della nonna]
items:
  apple: 700 g, core, peeled, cored
  flour: or gluten-free-flour 250 g, core
  egg: 3, core
  sugar: 170 g
  butter: 100 g, melted
  milk: 120 ml
  powder: baking-powder 1 tbsp, minor
  lemon: 1, optional, zested-juiced
  salt: 1 pinch
steps: { heat-oven: 180C, cut: 5, batter: 6 + 3, top: 4, bake: 45-50, cool-in-tin: 20 }
en:
  title: "Italian apple cake"
  aka: [nonna's apple cake]
  cut: "Dice half of {the apple} and thinly slice the rest.[ Toss with the juice of {the lemon}.]"
  batter: "Whisk {the egg+salt} with all but a little of {the sugar} for {time}, until pale and thick. Stir in {the butter+milk}[ with the zest of {the lemon}], then fold in {the flour+powder}, followed by the diced fruit."
  top: "Spread the batter in a lined {pan 24} springform tin. Fan the fruit slices out on top and sprinkle with the rest of {the sugar}."
  bake: "Bake for {time}, until a skewer comes out clean."
  tips: "If the top browns early, cover it loosely with foil."
es:
  title: "Torta di mele"
  aka: [bizcocho italiano de manzana, torta de manzana italiana]
  cut: "Corta la mitad {del apple} en dados y el resto en láminas.[ Rocía la fruta con el zumo {del lemon}.]"
  batter: "Reserva una cucharada {del sugar} y bate el resto con {el egg+salt} durante {time}, hasta que la mezcla blanquee. Añade {el butter+milk}[ con la ralladura {del lemon}] y después {el flour+powder}. Por último, incorpora los dados de fruta."
  top: "Vierte la masa en un molde desmontable de {pan 24} forrado con papel de horno. Coloca encima las láminas de fruta en abanico y espolvoréalas con el resto {del sugar}."
  bake: "Hornea {time}, hasta que al pinchar el centro con un palillo este salga limpio."
  tips: "Si la superficie se dora demasiado rápido, cúbrela con papel de aluminio."
pt:
  title: "Bolo italiano de maçã"
  aka: [bolo de maçã da nonna]
  cut: "Corte metade {do apple} em cubos e o resto em fatias finas.[ Esprema {o lemon} por cima.]"
  batter: "Reserve uma colher {do sugar} e bata o restante com {o egg+salt} por {time}, até obter um creme claro. Junte {o butter+milk}[, com as raspas {do lemon}]. Incorpore delicadamente {o flour+powder} e, por fim, os cubos de {apple.sg}."
  top: "Espalhe a massa em uma forma de aro removível de {pan 24}, forrada. Disponha por cima as fatias de {apple.sg}, em leque, e polvilhe com o resto {do sugar}."
  bake: "Asse por {time}, até um palito sair limpo."
  tips: "Se o bolo dourar cedo demais, cubra-o com papel-alumínio."
pt-PT:
  batter: "Reserve uma colher {do sugar} e bata o resto com {o egg+salt} durante {time}, até obter um creme claro. Junte {o butter+milk}[, com a raspa {do lemon}]. Envolva delicadamente {o flour+powder} e, por fim, os cubos de {apple.sg}."
fr:
  title: "Gâteau aux pommes à l'italienne"
  aka: [gâteau italien aux pommes]
  cut: "Coupez la moitié {du apple} en dés et le reste en lamelles.[ Arrosez-les de jus {de lemon.sg}.]"
  batter: "Réservez une cuillerée {de sugar}. Fouettez le reste {time} avec {le egg+salt}, jusqu'à ce que le mélange blanchisse. Ajoutez {le butter+milk}[ avec le zeste {du lemon}], puis {le flour+powder}, et enfin les dés {de apple.sg}."
  top: "Versez la pâte dans un moule à charnière de {pan 24}, préalablement chemisé. Disposez les lamelles {de apple.sg} en rosace et saupoudrez-les du reste {du sugar}."
  bake: "Enfournez {time}, jusqu'à ce qu'une lame ressorte sèche."
  tips: "Si le dessus dore trop vite, couvrez d'aluminium."
de:
  title: "Italienischer Apfelkuchen"
  cut: "Die Hälfte {vom apple} würfeln, den Rest in dünne Spalten schneiden.[ Mit dem Saft {vom lemon} mischen.]"
  batter: "Einen Löffel {sugar} beiseitestellen, den Rest mit {dem egg+salt} {time} hell aufschlagen. {Den butter+milk}[ sowie die abgeriebene {lemon~schale}] einrühren, dann {den flour+powder} sowie die {apple~würfel} unterheben."
  top: "Den Teig in eine mit Backpapier ausgelegte Springform ({pan 24}) füllen. Die {apple~spalten} fächerförmig auflegen und mit dem Rest {vom sugar} bestreuen."
  bake: "{time} backen, bis an einem Holzstäbchen nichts mehr klebt."
  tips: "Bräunt der Kuchen zu früh, locker mit Alufolie abdecken."
it:
  title: "Torta di mele"
  aka: [torta di mele soffice]
  cut: "Tagliate metà {del apple} a cubetti e il resto a fettine.[ Irrorate con il succo {del lemon}.]"
  batter: "Tenete da parte un cucchiaio di {sugar} e montate il resto con {il egg+salt} per {time}, finché il composto è chiaro e gonfio. Unite {il butter+milk}[ con la scorza {del lemon}], poi {il flour+powder} e infine i cubetti di {apple.sg}."
  top: "Versate in uno stampo a cerniera foderato da {pan 24}. Disponete le fettine a raggiera e cospargete con il resto {del sugar}."
  bake: "Infornate per {time}, finché uno stecchino esce asciutto."
  tips: "Se la torta colorisce troppo presto, copritela con un foglio di alluminio."
