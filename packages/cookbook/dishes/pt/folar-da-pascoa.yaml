home: [PT]
family: sweet-bread
classic: true
serves: 8
least: 8
difficulty: medium
prep: 5
aka: [folar da Páscoa, folar de Páscoa, folar, folar doce]
items:
  flour: 500 g, core
  yeast: 7 g, core
  milk: 150 ml, lukewarm
  sugar: 120 g
  butter: 80 g, softened
  egg: 3, core, beaten
  aniseed: 1 tsp, minor, ground
  cinnamon: 1 tsp, minor
  salt: 0.5 tsp
  whole: egg 2, hard-boiled
steps: { knead: 15, rise: 2h, shape: 10 + 45, heat-oven: "180C, during", bake: 35 }
en:
  title: Folar (Portuguese Easter bread)
  aka: [Portuguese Easter bread]
  knead: "Set aside a spoonful of the beaten {egg} for the glaze. Mix the rest with {the flour+yeast+milk+sugar+aniseed+cinnamon+salt}, then work in {the butter} and knead for {time}, until elastic."
  shape: "Set a piece of dough aside and shape the rest into a round on a lined tray. Press the hard-boiled {whole} into the top, unpeeled, and hold in place with crossed strips of the spare dough. Leave to rise for {time2}."
  bake: "Brush with the glaze and bake for {time}, until the loaf is deep brown and sounds hollow when tapped."
  tips: "A rich dough rises slowly, so go by its size rather than the clock."
es:
  title: Folar (pan de Pascua portugués)
  knead: "Reserva una cucharada de {egg.sg} batido para pintar el pan. Mezcla el resto con {el flour+yeast+milk+sugar+aniseed+cinnamon+salt}, integra {el butter} y amasa {time}, hasta obtener una masa elástica."
  shape: "Aparta un trozo de masa, forma una bola con el resto y ponla en una bandeja forrada con papel de horno. Hunde en ella {el whole}, ya {whole=cocido} y con cáscara, y {whole=sujétalo} con tiras de la masa apartada, colocadas en cruz. Deja levar {time2}."
  bake: "Pinta el pan y hornéalo {time}, hasta que esté bien dorado y suene hueco."
  tips: "Las masas dulces crecen despacio: guíate por el volumen."
pt:
  title: Folar da Páscoa
  knead: "Reserve uma colher {do egg} para pincelar. Amasse o restante com {o flour+yeast+milk+sugar+aniseed+cinnamon+salt}. Incorpore {o butter} e continue a amassar até a massa ficar elástica, o que leva cerca de {time} ao todo."
  shape: "Separe um pedaço da massa. Com o restante, forme uma bola e ponha-a em uma assadeira forrada. Encaixe no centro {o whole}, já {whole=cozido} e com casca, e {whole=prenda-o} com tiras da massa separada, dispostas em cruz. Deixe crescer por {time2}."
  bake: "Pincele com {o egg.sg} que reservou e asse por {time}, até o folar ficar bem dourado e soar oco quando se bate na base."
  tips: "A massa doce cresce devagar: guie-se pelo volume."
fr:
  title: Folar (brioche de Pâques portugaise)
  knead: "Réservez une cuillerée {de egg.sg} pour la dorure. Pétrissez le reste avec {le flour+yeast+milk+sugar+aniseed+cinnamon+salt}, puis incorporez {le butter}. Comptez {time} de pétrissage en tout, jusqu'à obtenir une pâte élastique."
  shape: "Réservez un morceau de pâte, façonnez le reste en boule et posez celle-ci sur une plaque chemisée. Enfoncez-y {le whole} {whole=dur}, sans retirer la coquille, et croisez par-dessus des bandes taillées dans la pâte réservée. Laissez lever {time2}."
  bake: "Badigeonnez le folar de dorure et enfournez-le pour {time}, jusqu'à ce qu'il soit bien brun et sonne creux."
  tips: "Une pâte riche lève lentement : fiez-vous à son volume."
de:
  title: Folar (portugiesisches Osterbrot)
  knead: "Einen Löffel verquirltes Ei zum Bestreichen beiseitestellen. Den Rest {vom egg} mit {flour+yeast+milk+sugar+aniseed+cinnamon+salt} verkneten. {Den butter} einarbeiten und den Teig insgesamt {time} kneten, bis er elastisch ist."
  shape: "Ein Stück Teig abnehmen und den Rest auf Backpapier zu einem runden Laib formen. Die hart gekochten {whole.pl} ungeschält hineindrücken. Aus dem abgenommenen Teig Streifen formen und über Kreuz darüberlegen. {time2} gehen lassen."
  bake: "Den Laib mit dem beiseitegestellten Ei bestreichen und {time} backen, bis er kräftig braun ist und beim Klopfen hohl klingt."
  tips: "Der schwere Teig geht nur langsam auf, deshalb lieber auf sein Volumen als auf die Uhr achten."
it:
  title: Folar (pane di Pasqua portoghese)
  knead: "Tenete da parte un cucchiaio di {egg.sg} sbattuto per spennellare. Impastate il resto con {il flour+yeast+milk+sugar+aniseed+cinnamon+salt}, poi incorporate {il butter}. Lavorate l'impasto per {time} in tutto, finché è elastico."
  shape: "Mettete da parte un pezzo d'impasto e con il resto formate una pagnotta su una teglia foderata di carta forno. Affondatevi {il whole} {whole=sodo}, con il guscio, e {whole=fermatelo} con strisce d'impasto disposte a croce. Fate lievitare per {time2}."
  bake: "Spennellate il folar con {il egg.sg} tenuto da parte e infornatelo per {time}, finché è ben dorato e, battuto sul fondo, suona vuoto."
  tips: "Un impasto ricco lievita lentamente: regolatevi sul volume più che sul tempo."
