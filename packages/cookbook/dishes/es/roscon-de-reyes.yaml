home: [ES, MX, AR, UY]
family: sweet-bread
serves: 10
difficulty: medium
prep: 10
aka: [roscón de Reyes, rosca de Reyes, roscón]
items:
  flour: bread-flour or flour 500 g, core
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
  tips: "Make the hole far bigger than looks right, as it closes up."
es:
  title: Roscón de Reyes
  knead: "Bate {el egg} y aparta un poco para pintar; aparta también una cucharada {del sugar}. Amasa el resto de ambos {time} con {el flour+yeast+milk+zest+blossom+salt}; añade {el butter} y sigue amasando {time2}, hasta que la masa esté elástica."
  shape: "Forma una bola, abre un agujero y estírala en un aro amplio sobre una bandeja con papel. Tapa y deja reposar {time}, hasta que doble su volumen."
  bake: "Pinta el roscón[, decora con {el fruit+almond}] y reparte {el sugar} que apartaste, con unas gotas de agua. Hornea {time}, hasta que se dore."
  tips: "Haz el agujero muy grande, porque se cierra al crecer."
es-419: { title: Rosca de Reyes }
pt:
  title: Rosca de Reis espanhola
  aka: [rosca de reis]
  knead: "Bata {o egg} e reserve um pouco para pincelar. Separe também uma colher {do sugar}. Sove o que sobrou com {o flour+yeast+milk+zest+blossom+salt} por {time}; junte {o butter} e sove por {time2}, até a massa ficar elástica."
  shape: "Faça uma bola, abra um furo no centro e estique até formar uma argola larga, na assadeira forrada. Cubra e espere {time}, até dobrar de volume."
  bake: "Pincele[, decore com {o fruit+almond}] e espalhe {o sugar} que reservou, com umas gotas de água. Asse por {time}, até dourar."
  tips: "Faça o furo bem grande, pois ele fecha ao crescer."
fr:
  title: Roscón de Reyes
  aka: [couronne des rois espagnole]
  knead: "Battez {le egg} et gardez-en un peu pour dorer, ainsi qu'une cuillerée {de sugar}. Pétrissez tout le reste {time} avec {le flour+yeast+milk+zest+blossom+salt}, puis {time2} avec {le butter}, jusqu'à ce que la pâte soit élastique."
  shape: "Formez une boule, percez-la et étirez-la en large couronne sur une plaque chemisée. Couvrez et laissez doubler de volume pendant {time}."
  bake: "Dorez[, décorez avec {le fruit+almond}] et parsemez du reste {de sugar} à peine humecté. Enfournez {time}."
  tips: "Faites un très grand trou, car il se referme à la pousse."
de:
  title: Roscón de Reyes
  aka: [spanischer Dreikönigskranz]
  knead: "{Den egg} verquirlen, etwas davon und einen Löffel {vom sugar} aufheben. Den Rest von beidem mit {dem flour+yeast+milk+zest+blossom+salt} {time} kneten, dann {den butter} {time2} einarbeiten."
  shape: "Eine Kugel formen, durchstechen und auf Backpapier zu einem weiten Ring ziehen. Zugedeckt {time} auf doppelte Größe gehen lassen."
  bake: "Den Ring mit dem übrigen Ei bestreichen[, mit {dem fruit+almond} belegen] und den Rest {vom sugar} angefeuchtet darüberstreuen. {time} goldbraun backen."
  tips: "Das Loch sehr groß ziehen, es schließt sich beim Gehen."
it:
  title: Roscón de Reyes
  aka: [ciambella dei Re Magi]
  knead: "Sbattete {il egg} e tenetene un po' per spennellare, con un cucchiaio di {sugar}. Impastate il resto di entrambi con {il flour+yeast+milk+zest+blossom+salt} per {time}, poi con {il butter} per {time2}, finché la pasta è elastica."
  shape: "Formate una palla, bucatela e allargatela ad anello su una teglia foderata. Coprite e fate lievitare per {time}, fino al raddoppio."
  bake: "Spennellate[, decorate con {il fruit+almond}] e cospargete con il resto {del sugar} appena inumidito. Infornate per {time}, fino a doratura."
  tips: "Fate un buco molto largo, perché lievitando si chiude."
