home: [ES, MX, AR, UY]
family: sweet-bread
serves: 10
difficulty: medium
prep: 10
aka: [roscón de Reyes, rosca de Reyes, roscón]
items:
  flour: bread-flour or flour 500 g, core, keep
  yeast: 7 g, core
  milk: 160 ml, lukewarm
  egg: 3
  sugar: 120 g
  butter: 90 g, softened
  zest: orange-zest 1 tbsp, minor
  blossom: orange-blossom-water 1 tbsp, minor
  fruit: candied-fruit 100 g, optional
  almond: flaked-almond 25 g, optional
  salt: 0.5 tsp
steps: { knead: 10 + 10, rise: 3h, shape: 90, heat-oven: "180C, during", bake: 20-25 }
en:
  title: Roscón de Reyes
  aka: [Three Kings bread, Spanish kings cake]
  knead: "Beat {the egg} and save a little for glazing, along with a little of {the sugar}. Knead the remaining {egg.sg} and {sugar} with {the flour+yeast+milk+zest+blossom+salt} for {time}, then work in {the butter} for {time2}, until elastic."
  shape: "Shape into a ball, push a hole through the middle and stretch into a wide ring on a lined baking tray. Cover and leave for {time}, until doubled."
  bake: "Brush the ring with the saved {egg.sg}[, decorate with {the fruit+almond}] and scatter with the saved {sugar}, slightly dampened. Bake for {time}, until golden."
  tips: "Make the hole much bigger than you think it needs to be, as it closes up while the dough rises."
es:
  title: Roscón de Reyes
  knead: "Bate {el egg} y reserva un poco para pintar la masa; aparta también una cucharada {del sugar}. Amasa el resto de ambos ingredientes con {el flour+yeast+milk+zest+blossom+salt} durante {time}. Añade {el butter} y sigue amasando {time2}, hasta que la masa esté elástica."
  shape: "Forma una bola, hazle un agujero en el centro y ve agrandándolo hasta obtener un aro amplio. Ponlo en una bandeja con papel de horno, tápalo y déjalo reposar {time}, hasta que doble su volumen."
  bake: "Pinta el roscón con {el egg.sg} que reservaste[, decóralo con {el fruit+almond}] y reparte por encima {el sugar} que apartaste, {sugar=humedecido} con unas gotas de agua. Hornéalo {time}, hasta que se dore."
  tips: "Haz el agujero muy grande, porque tiende a cerrarse cuando la masa crece."
es-419: { title: Rosca de Reyes, bake: "Pinta la rosca con {el egg.sg} que reservaste[, decórala con {el fruit+almond}] y reparte por encima {el sugar} que apartaste, {sugar=humedecido} con unas gotas de agua. Hornéala {time}, hasta que se dore." }
pt:
  title: Rosca de Reis espanhola
  aka: [rosca de reis]
  knead: "Bata {o egg} e reserve um pouco para pincelar. Separe também uma colherada {do sugar}. Misture o restante de ambos com {o flour+yeast+milk+zest+blossom+salt} e sove por {time}. Junte {o butter} e sove por mais {time2}, até a massa ficar elástica."
  shape: "Faça uma bola com a massa, abra um furo no centro e estique até formar uma argola larga. Coloque-a na assadeira forrada, cubra e deixe crescer por {time}, até dobrar de volume."
  bake: "Pincele a rosca com o que reservou {do egg}[, decore com {o fruit+almond}] e espalhe por cima o restante {do sugar}, umedecido com umas gotas de água. Asse por {time}, até dourar."
  tips: "Faça o furo bem grande, pois ele fecha ao crescer."
pt-PT:
  title: "Bolo-rei espanhol (roscón de Reyes)"
  knead: "Bata {o egg} e reserve um pouco para pincelar. Separe também uma colherada {do sugar}. Misture o resto de ambos com {o flour+yeast+milk+zest+blossom+salt} e amasse durante {time}. Junte {o butter} e amasse durante mais {time2}, até a massa ficar elástica."
  shape: "Faça uma bola com a massa, abra um buraco no centro e alargue-o até formar uma argola larga. Coloque-a no tabuleiro forrado, tape-a e deixe-a levedar durante {time}, até duplicar de volume."
  tips: "Faça o buraco bem grande, porque tende a fechar quando a massa cresce."
fr:
  title: Roscón de Reyes
  aka: [couronne des rois espagnole]
  knead: "Battez {le egg} et gardez-en un peu pour la dorure. Réservez aussi une cuillerée {de sugar}. Pétrissez le reste {du egg+sugar} {time} avec {le flour+yeast+milk+zest+blossom+salt}. Ajoutez {le butter} et pétrissez encore {time2}, jusqu'à ce que la pâte soit élastique."
  shape: "Formez une boule, percez-la et étirez-la en large couronne sur une plaque chemisée. Couvrez et laissez doubler de volume pendant {time}."
  bake: "Badigeonnez la couronne avec la dorure[, décorez-la avec {le fruit+almond}] et parsemez-la du reste {de sugar} à peine humecté. Enfournez {time}."
  tips: "Faites un très grand trou au centre, car il se resserre pendant que la pâte lève."
de:
  title: Roscón de Reyes
  aka: [spanischer Dreikönigskranz]
  knead: "{Den egg} verquirlen. Etwas davon sowie einen Löffel {sugar} für später beiseitestellen. Das übrige Ei und den übrigen Zucker mit {dem flour+yeast+milk+zest+blossom+salt} {time} kneten, dann {den butter} {time2} lang unterkneten."
  shape: "Den Teig zu einer Kugel formen, in die Mitte ein Loch drücken und ihn auf Backpapier zu einem weiten Ring auseinanderziehen. Zugedeckt {time} auf die doppelte Größe aufgehen lassen."
  bake: "Den Ring mit dem beiseitegestellten Ei bestreichen[ und mit {dem fruit+almond} belegen]. Den Rest {vom sugar} leicht anfeuchten und darüberstreuen. {time} goldbraun backen."
  tips: "Das Loch in der Mitte sollte sehr groß sein, denn beim Gehen wird es deutlich kleiner."
it:
  title: Roscón de Reyes
  aka: [ciambella dei Re Magi]
  knead: "Sbattete {il egg} e tenetene da parte un po' per spennellare; mettete da parte anche un cucchiaio di {sugar}. Impastate per {time} il resto {del egg+sugar} con {il flour+yeast+milk+zest+blossom+salt}, poi incorporate {il butter} e lavorate ancora per {time2}, finché l'impasto è elastico."
  shape: "Formate una palla, bucatela e allargatela ad anello su una teglia foderata. Coprite e fate lievitare per {time}, fino al raddoppio."
  bake: "Spennellate la ciambella con {il egg.sg}[, decoratela con {il fruit+almond}] e cospargetela con il resto {del sugar} appena inumidito. Infornate per {time}, fino a doratura."
  tips: "Fate un buco molto largo, perché durante la lievitazione tende a chiudersi."
