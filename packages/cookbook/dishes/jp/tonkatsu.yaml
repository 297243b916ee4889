home: [JP]
family: cutlet
serves: 4
prep: 10
aka: [tonkatsu, katsu]
items:
  pork: pork-loin or pork-chop 600 g, core, boneless, sliced-thick
  panko: or breadcrumbs 120 g, core
  egg: 2, beaten
  flour: or cornstarch 4 tbsp, minor
  ketchup: 4 tbsp, minor
  worcester: worcestershire-sauce or soy-sauce 2 tbsp, minor
  salt: 0.5 tsp
  oil: for-frying
steps: { coat: 8, heat-frying-oil: "5, 170C, of oil, during", fry: 6-7, rest: 4 }
en:
  title: "Tonkatsu"
  aka: [pork katsu, Japanese pork cutlet]
  coat: "Snip the fatty edge of {the pork}, pound lightly and season with {the salt}. Coat in {the flour}, then {the egg}, then {the panko}, pressing firmly."
  fry: "Fry for {time}, turning once, until golden and cooked through."
  rest: "Rest on a rack for {time}, then cut into strips. Stir {the ketchup+worcester} together and serve alongside."
  tips: "Stand the cutlets on their edges to drain, so that they stay crisp on both sides."
  serve: "With {rice} and finely shredded {cabbage}."
es:
  title: "Tonkatsu"
  aka: [cerdo empanado japonés]
  coat: "Haz unos cortes en el borde graso {del pork}, aplana un poco la carne y sazónala con {el salt}. Pásala por {flour}, luego por {egg.sg} y por último por {panko}, apretando bien."
  fry: "Fríe los filetes {time}, dándoles la vuelta una vez, hasta que estén dorados por fuera y bien hechos por dentro."
  rest: "Déjalos reposar {time} en una rejilla y córtalos en tiras. Para la salsa, mezcla {el ketchup+worcester}."
  tips: "Escurre los filetes apoyados de canto para que el rebozado no se ablande por debajo."
  serve: "Con {rice} y {cabbage} en juliana fina."
pt:
  title: "Tonkatsu"
  aka: [porco empanado japonês]
  coat: "Faça pequenos cortes na gordura {do pork}, bata as fatias de leve com um martelo e tempere com {o salt}. Passe-as {no flour}, {no egg} e por fim {no panko}, apertando bem."
  fry: "Frite por {time}, virando uma vez, até dourar e cozinhar por completo."
  rest: "Deixe descansar por {time} sobre uma grade e corte em tiras. Para o molho, misture {o ketchup+worcester}."
  tips: "Depois de fritar, deixe as fatias escorrerem em pé, para a crosta não amolecer por baixo."
  serve: "Com {rice} e {cabbage} em tiras bem finas."
pt-PT:
  coat: "Dê pequenos golpes na gordura {do pork}, bata ligeiramente as fatias com um martelo e tempere-as com {o salt}. Passe-as {pelo flour}, {pelo egg} e, por fim, {pelo panko}, pressionando bem."
  fry: "Frite os panados durante {time}, virando-os uma vez, até ficarem dourados e bem cozinhados."
  rest: "Deixe-os repousar durante {time} sobre uma grelha e corte-os em tiras. Para o molho, misture {o ketchup+worcester}."
  tips: "Depois de fritos, deixe os panados escorrer ao alto, para a crosta não amolecer por baixo."
fr:
  title: "Tonkatsu"
  aka: [porc pané japonais]
  coat: "Entaillez le bord gras {du pork}, aplatissez un peu la viande et assaisonnez-la avec {le salt}. Passez-la dans {le flour}, {le egg} puis {le panko}, en pressant bien."
  fry: "Faites frire la viande {time} en la retournant une fois, jusqu'à ce qu'elle soit dorée et cuite à cœur."
  rest: "Laissez-la reposer {time} sur une grille, puis coupez-la en lanières. Préparez la sauce en mélangeant {le ketchup+worcester}."
  tips: "Égouttez les escalopes à la verticale : elles resteront croustillantes des deux côtés."
  serve: "Avec {du rice} et {du cabbage} en fines lanières."
de:
  title: "Tonkatsu"
  aka: [japanisches Schnitzel]
  coat: "{Den pork} am Fettrand einschneiden, leicht klopfen und mit {dem salt} würzen. Nacheinander in {flour}, {egg.sg} und {panko} wenden und die Panade gut andrücken."
  fry: "Die Schnitzel {time} frittieren, bis sie goldbraun und durchgegart sind, dabei einmal wenden."
  rest: "{time} auf einem Gitter ruhen lassen und in Streifen schneiden. {Den ketchup+worcester} zu einer Sauce verrühren und dazu reichen."
  tips: "Die Schnitzel hochkant abtropfen lassen, dann bleibt auch die Unterseite knusprig."
  serve: "Mit {rice} und {cabbage} in feinen Streifen."
it:
  title: "Tonkatsu"
  aka: [cotoletta giapponese]
  coat: "Incidete il bordo grasso {del pork}, battete leggermente la carne e insaporitela con {il salt}. Passatela {nel flour}, {nel egg} e infine {nel panko}, premendo bene."
  fry: "Friggete {time}, girando una volta, finché la carne è dorata e ben cotta."
  rest: "Fate riposare le cotolette su una griglia per {time} e tagliatele a strisce. Mescolate {il ketchup+worcester} e usate il composto come condimento."
  tips: "Scolate le cotolette in verticale: restano croccanti anche sotto."
  serve: "Con {rice} e {cabbage} a julienne."
